import type { Scenario } from '../Scenario';

export const liveScenarios: Scenario[] = [{ name: 'live-waiting' }];
