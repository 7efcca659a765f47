import fc from 'fast-check';

import { parseMeasurementBpm } from '../../../src/core/heartRate/measurement';
import vectors from '../../vectors/heart-rate.json';

describe('parseMeasurementBpm', () => {
  it.each(vectors.cases)('reads $expectedBpm from: $name', ({ hex, expectedBpm }) => {
    const payload = Buffer.from(hex.replaceAll(' ', ''), 'hex');

    expect(parseMeasurementBpm(payload)).toBe(expectedBpm);
  });

  it('returns null or a bpm from 30 to 240 for any payload', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 20 }), (payload) => {
        const bpm = parseMeasurementBpm(payload);

        expect(bpm === null || (Number.isInteger(bpm) && bpm >= 30 && bpm <= 240)).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });

  it('reads the same bpm whatever fields follow it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 30, max: 240 }),
        fc.constantFrom(0x00, 0x06, 0x08, 0x10, 0x1e),
        fc.uint8Array({ maxLength: 18 }),
        (bpm, flags, trailingBytes) => {
          expect(parseMeasurementBpm(Uint8Array.of(flags, bpm, ...trailingBytes))).toBe(bpm);
        },
      ),
    );
  });
});
