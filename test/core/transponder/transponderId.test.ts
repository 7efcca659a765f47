import fc from 'fast-check';

import {
  formatTransponderId,
  parseTransponderId,
} from '../../../src/core/transponder/transponderId';
import { transponderIdSchema } from '../../../src/models/Settings';
import vectors from '../../vectors/transponder-ids.json';

describe('parseTransponderId', () => {
  it.each(vectors.typed)('parses $input as $expected', ({ input, expected }) => {
    expect(parseTransponderId(input).transponderId).toBe(expected);
  });

  it.each([
    ['a non-breaking hyphen', 'AB\u201112345'],
    ['a minus sign', 'AB\u221212345'],
    ['a soft hyphen', 'AB\u00AD12345'],
    ['a zero-width space', 'AB12345\u200B'],
    ['direction marks', '\u202AAB-12345\u202C'],
    ['a byte order mark', '\uFEFFAB12345\r\n'],
  ])('ignores %s in pasted text', (_description, input) => {
    expect(parseTransponderId(input).transponderId).toBe('AB12345');
  });

  it.each([
    [' - ', { kind: 'empty' }],
    ['AB-1234', { kind: 'wrongLength', characterCount: 6 }],
    ['AB-123456', { kind: 'wrongLength', characterCount: 8 }],
    ['AB_12345', { kind: 'invalidCharacter', character: '_' }],
    ['AB1234⛸', { kind: 'invalidCharacter', character: '⛸' }],
    ['AB1234😀', { kind: 'invalidCharacter', character: '😀' }],
    ['АB12345', { kind: 'invalidCharacter', character: 'А' }],
  ])('names the cause for %j', (input, expectedError) => {
    expect(parseTransponderId(input).error).toEqual(expectedError);
  });

  it('returns a storable ID or an error for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 12 }), (text) => {
        const { transponderId, error } = parseTransponderId(text);

        expect(transponderIdSchema.safeParse(transponderId).success).toBe(error === null);
      }),
    );
  });
});

describe('formatTransponderId', () => {
  it('adds the hyphen between two letters and five digits', () => {
    expect(formatTransponderId('AB12345')).toBe('AB-12345');
  });

  it.each(['1234567', 'ZQXED44'])('leaves %s as it is', (transponderId) => {
    expect(formatTransponderId(transponderId)).toBe(transponderId);
  });

  it('is reversed by parseTransponderId', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^([A-Z]{2}[0-9]{5}|[A-Z0-9]{7})$/), (transponderId) => {
        const text = formatTransponderId(transponderId);

        expect(parseTransponderId(text).transponderId).toBe(transponderId);
      }),
    );
  });
});
