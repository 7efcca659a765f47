import type { Scenario } from '../Scenario';

export const transponderScenarios: Scenario[] = [];
