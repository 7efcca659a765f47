/** Runs React Native's codegen, and fails when a Kotlin module does not match its generated spec. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { codegenConfig } from '../../package.json';
import { createOutputDirectory, reportErrors, runNodeScript } from './checkSupport';
import { findSpecMismatches } from './specComparison';

const KOTLIN_DIRECTORY = 'android/app/src/main/java';

function readSourceFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => readFileSync(path.join(directory, file), 'utf8'));
}

function generateJavaSpecs(): string[] {
  const outputDirectory = createOutputDirectory('codegen');
  const schemaPath = path.join(outputDirectory, 'schema.json');
  // The two commands that the React Native Gradle plugin runs.
  runNodeScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform=android',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
  return readSourceFiles(outputDirectory, '.java');
}

const javaSpecs = generateJavaSpecs();
const kotlinSources = readSourceFiles(KOTLIN_DIRECTORY, '.kt');
const errors = javaSpecs.flatMap((javaSpec) => findSpecMismatches(javaSpec, kotlinSources));

const declaredSpecCount = readdirSync(codegenConfig.jsSrcsDir).length;
if (javaSpecs.length !== declaredSpecCount) {
  errors.push(`Codegen generated ${javaSpecs.length} specs from ${declaredSpecCount} files`);
}
reportErrors(errors, `${javaSpecs.length} TurboModule specs match their Kotlin modules.`);
