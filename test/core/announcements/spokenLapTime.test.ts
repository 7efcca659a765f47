import { range } from 'd3-array';

import { formatSpokenLapTime } from '../../../src/core/announcements/spokenLapTime';

describe('formatSpokenLapTime', () => {
  it.each([
    [34_100, 'thirty-four one'],
    [34_199, 'thirty-four one'],
    [35_000, 'thirty-five zero'],
    [30_100, 'thirty point one'],
    [59_996, 'fifty-nine nine'],
    [60_000, 'one minute zero point zero'],
    [64_300, 'one minute four point three'],
    [75_500, 'one minute fifteen five'],
    [144_300, 'two minutes twenty-four three'],
  ])('speaks %i ms as "%s"', (durationMs, expectedText) => {
    expect(formatSpokenLapTime(durationMs)).toBe(expectedText);
  });

  it('gives every tenth of a valid lap a different sequence of words', () => {
    const durationsMs = range(20_000, 300_001, 100);

    const texts = durationsMs.map((durationMs) =>
      formatSpokenLapTime(durationMs).replace('-', ' '),
    );

    expect(new Set(texts).size).toBe(durationsMs.length);
  });
});
