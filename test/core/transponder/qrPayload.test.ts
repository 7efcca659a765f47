import { runInNewContext } from 'node:vm';

import fc from 'fast-check';

import { extractTransponderId, MAX_PAYLOAD_LENGTH } from '../../../src/core/transponder/qrPayload';
import { transponderIdSchema } from '../../../src/models/Settings';
import vectors from '../../vectors/transponder-ids.json';

/** Only a runaway regular expression reaches it. Jest's own timeout cannot interrupt one. */
const STALL_TIMEOUT_MS = 2000;

const fragmentArbitrary = fc.constantFrom(
  ...['https://', 'www.', '?', '&', '=', '#', '/', '.', '-', ' ', '%', '%2D', '%E0', '\uD800'],
  ...['chip', 'transponder', 'AB', 'a', '12345', '1', 'ß', 'ﬃ', '{"', '"}'],
);
const fragmentsArbitrary = fc.string({ unit: fragmentArbitrary, minLength: 1 });
const payloadArbitrary = fc.oneof(
  fragmentsArbitrary,
  fc.string({ unit: 'binary', maxLength: MAX_PAYLOAD_LENGTH / 2 - 0.5, size: 'max' }),
  fc
    .tuple(fragmentsArbitrary, fc.string({ unit: fragmentArbitrary, minLength: 1, maxLength: 2 }))
    .map(([prefix, repeated]) => prefix.padEnd(MAX_PAYLOAD_LENGTH, repeated)),
);

it.each(vectors.scanned)('extracts $expected from $input', ({ input, expected }) => {
  expect(extractTransponderId(input)).toBe(expected);
});

it.each([
  ['a parameter name in any case', 'https://r.example/?myChipId=zq-xed44', 'ZQXED44'],
  ['an escaped hyphen', 'https://r.example/?chip=AB%2D12345', 'AB12345'],
  ['a plus sign for a space', 'https://r.example/?chip=AB+12345', 'AB12345'],
  ['a parameter in the fragment', 'https://r.example/#/live?transponder=1234567', '1234567'],
  ['a parameter before another token', 'https://r.example/CD67890?chip=AB12345', 'AB12345'],
  ['a token beside a malformed escape', 'https://r.example/%E0%/AB-12345', 'AB12345'],
  ['a token after an escaped space', 'https://r.example/Chip%20AB-12345', 'AB12345'],
  ['a token beside a host like an ID', 'https://cd67890.example/AB-12345', 'AB12345'],
  ['a token after a URL in JSON', '{"url":"https://r.example","id":"AB12345"}', 'AB12345'],
])('accepts %s', (_description, payload, expectedId) => {
  expect(extractTransponderId(payload)).toBe(expectedId);
});

it.each([
  ['an empty payload', ''],
  ['a parameter without a digit', 'https://r.example/?chip=unknown'],
  ['parameters with different IDs', 'https://r.example/?chip=1234567&chip=7654321'],
  ['a host without a scheme', 'ab12345.example/support'],
  ['a host within text', 'Visit www.ab12345.example today'],
  ['a user name before the host', 'https://ab12345@r.example/'],
  ['the digits of an escape', 'https://r.example/%C3%AB12345'],
  ['a payload longer than a QR code', 'AB12345'.padEnd(MAX_PAYLOAD_LENGTH + 1)],
])('rejects %s', (_description, payload) => {
  expect(extractTransponderId(payload)).toBeNull();
});

it('finds an ID at the end of the longest payload', () => {
  expect(extractTransponderId(' AB-12345'.padStart(MAX_PAYLOAD_LENGTH, '9'))).toBe('AB12345');
});

it('neither throws, stalls nor yields an invalid ID for any payload', () => {
  fc.assert(
    fc.property(payloadArbitrary, (payload) => {
      const transponderId = runInNewContext(
        'extractTransponderId(payload)',
        { extractTransponderId, payload },
        { timeout: STALL_TIMEOUT_MS },
      );

      expect(transponderIdSchema.nullable().safeParse(transponderId).success).toBe(true);
    }),
    { numRuns: 300 },
  );
});
