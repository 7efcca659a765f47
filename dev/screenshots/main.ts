import { startPreviewHost } from '../browser/previewHost';
import { captureScenario } from './captureScenario';
import { backupScenarios } from './scenarios/backup';
import { heartRateScenarios } from './scenarios/heartRate';
import { lapsScenarios } from './scenarios/laps';
import { launchScenarios } from './scenarios/launch';
import { liveScenarios } from './scenarios/live';
import { ridesScenarios } from './scenarios/rides';
import { settingsScenarios } from './scenarios/settings';
import { transponderScenarios } from './scenarios/transponder';
import { watchScenarios } from './scenarios/watch';

const OUTPUT_DIRECTORY = 'build/screenshots';

const SCENARIOS = [
  ...launchScenarios,
  ...transponderScenarios,
  ...liveScenarios,
  ...lapsScenarios,
  ...ridesScenarios,
  ...settingsScenarios,
  ...heartRateScenarios,
  ...watchScenarios,
  ...backupScenarios,
];

/** Captures the scenarios whose name starts with one of the arguments; without arguments, all. */
async function main(): Promise<void> {
  const prefixes = process.argv.length > 2 ? process.argv.slice(2) : [''];
  const scenarios = SCENARIOS.filter(({ name }) =>
    prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (scenarios.length === 0) {
    throw new Error(`No scenario name starts with: ${prefixes.join(', ')}`);
  }
  const host = await startPreviewHost();
  for (const scenario of scenarios) {
    const problems = await captureScenario(host, scenario, OUTPUT_DIRECTORY).catch((error) => [
      String(error),
    ]);
    console.log([`${OUTPUT_DIRECTORY}/${scenario.name}.png`, ...problems].join('\n  '));
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
  await host.close();
}

main();
