import type { Scenario } from '../Scenario';

export const ridesScenarios: Scenario[] = [];
