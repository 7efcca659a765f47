import type { Scenario } from '../Scenario';

export const backupScenarios: Scenario[] = [];
