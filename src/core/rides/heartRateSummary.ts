import { max, mean } from 'd3-array';

import type { HeartRateSample } from '../../models/HeartRateSample';

export interface HeartRateSummary {
  avgBpm: number;
  maxBpm: number;
}

/** Returns null without samples. */
export function summariseHeartRate(samples: HeartRateSample[]): HeartRateSummary | null {
  const avgBpm = mean(samples, ({ bpm }) => bpm);
  const maxBpm = max(samples, ({ bpm }) => bpm);
  return avgBpm === undefined || maxBpm === undefined
    ? null
    : { avgBpm: Math.round(avgBpm), maxBpm };
}
