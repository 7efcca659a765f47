import type { Scenario } from '../Scenario';

export const heartRateScenarios: Scenario[] = [];
