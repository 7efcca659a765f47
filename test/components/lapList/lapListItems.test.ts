import { createLapListItems } from '../../../src/components/lapList/lapListItems';
import { createRideRecord } from '../../support/rideRecords';

function getBarFractions(lapTimesMs: number[]) {
  return createLapListItems(createRideRecord(lapTimesMs).laps)
    .flatMap((item) => (item.type === 'lap' ? [item.row.barFraction] : []))
    .reverse();
}

it('scales the bars to the slowest lap that is not a rest lap', () => {
  expect(getBarFractions([34_000, 35_000, 38_000, 80_000])).toEqual([null, 0.25, 1, null]);
});

it('does not let one slow warm-up lap shrink the other bars', () => {
  expect(getBarFractions([49_000, 34_000, 34_600, 35_000, 35_000])).toEqual([
    1,
    null,
    0.2,
    1 / 3,
    1 / 3,
  ]);
});

it('keeps the bar of a tenth short when it is the largest delta', () => {
  expect(getBarFractions([34_000, 34_100])).toEqual([null, 0.1]);
});

it("keeps a lap's key when a late passing shifts its index", () => {
  const getNewestLapKey = (lapTimesMs: number[]) =>
    createLapListItems(createRideRecord(lapTimesMs).laps).find((item) => item.type === 'lap')?.key;

  expect(getNewestLapKey([35_000, 35_000, 36_000])).toBe(getNewestLapKey([70_000, 36_000]));
});
