/** Writes the licence of each package in the bundle that `npm run check:bundle` built last. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { groups, sort } from 'd3-array';

const SOURCE_MAP_PATH = 'build/checks/bundle/index.android.bundle.map';
const OUTPUT_PATH = 'src/generated/licences.json';

const FONT_LICENCE = {
  name: 'Barlow fonts',
  licence: 'OFL-1.1',
  text: readFileSync('assets/fonts/OFL.txt', 'utf8'),
};

function listBundledPackageDirectories(): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8'));
  const directories = sources.flatMap(
    (source) => /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/.exec(source)?.[0] ?? [],
  );
  return [...new Set(directories)];
}

function readPackageLicence(directory: string): typeof FONT_LICENCE {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName ? readFileSync(join(directory, fileName), 'utf8') : '';
  return { name, licence: license, text };
}

/**
 * Joins the lines of each paragraph, so that the text wraps at the width of a phone. A line of
 * dashes ends a paragraph.
 */
function unwrapParagraphs(text: string): string {
  const paragraphs = text
    .replace(/^[ \t]*-{3,}[ \t]*$/gm, '')
    .trim()
    .split(/\r?\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

const licences = [FONT_LICENCE, ...listBundledPackageDirectories().map(readPackageLicence)];
const entries = groups(licences, ({ name }) => name).map(([, [entry]]) => ({
  ...entry!,
  text: unwrapParagraphs(entry!.text),
}));
const sortedEntries = sort(entries, ({ name }) => name.replace('@', '').toLowerCase());
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sortedEntries, null, 2)}\n`);
console.log(`${OUTPUT_PATH} lists ${sortedEntries.length} licences.`);
