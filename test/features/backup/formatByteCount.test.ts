import { formatByteCount } from '../../../src/features/backup/formatByteCount';

it.each([
  [49_152, '49 kB'],
  [999_499, '999 kB'],
  [999_500, '1 MB'],
  [2_440_000, '2.4 MB'],
  [999_960_000, '1 GB'],
  [2_000_000_000, '2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
