import type { Scenario } from '../Scenario';

export const lapsScenarios: Scenario[] = [];
