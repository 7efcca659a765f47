import { fitFigureSize } from '../../../src/features/live/fitFigureSize';

it('returns maxSize for a time that fits', () => {
  expect(fitFigureSize('34.10', 320, 56)).toBe(56);
});

it('reduces the size of a time that is too wide', () => {
  expect(fitFigureSize('1:24.30', 130, 56)).toBe(41);
});

it('returns a positive size for an area without height', () => {
  expect(fitFigureSize('34.10', 320, 0)).toBeGreaterThan(0);
});
