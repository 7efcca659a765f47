import type { Scenario } from '../Scenario';

export const watchScenarios: Scenario[] = [];
