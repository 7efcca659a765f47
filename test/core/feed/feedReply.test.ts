import fc from 'fast-check';

import { createSamplePassing } from '../../../dev/scriptedSkater';
import { parseFeedReply } from '../../../src/core/feed/feedReply';
import { passingSchema } from '../../../src/models/Passing';

const passing = createSamplePassing('finish', 1000);

function parseRecords(records) {
  return parseFeedReply(JSON.stringify({ passings: records, cursor: '1' }), 'AB12345').passings;
}

it("drops another transponder's passing", () => {
  expect(parseRecords([{ ...passing, transponderId: 'CD67890' }, passing])).toEqual([passing]);
});

it('accepts a transponder ID as it is printed', () => {
  expect(parseRecords([{ ...passing, transponderId: 'AB-12345' }])).toEqual([passing]);
});

it('rounds a fractional timestamp', () => {
  expect(parseRecords([{ ...passing, timestampMs: 999.6 }])).toEqual([passing]);
});

it('names the field that a reply lacks', () => {
  expect(() => parseFeedReply('{"passings": []}', 'AB12345')).toThrow('at cursor');
});

it('keeps the good record and returns only valid ones, whatever the other records hold', () => {
  const damagedRecord = fc
    .tuple(fc.constantFrom(...Object.keys(passing)), fc.jsonValue())
    .map(([field, value]) => ({ ...passing, [field]: value }));

  fc.assert(
    fc.property(fc.array(fc.oneof(fc.jsonValue(), damagedRecord)), (records) => {
      const passings = parseRecords([...records, passing]);

      expect(passings.at(-1)).toEqual(passing);
      expect(passingSchema.array().parse(passings)).toEqual(passings);
    }),
  );
});

it('rejects a reply that is cut at any length', () => {
  const body = JSON.stringify({ passings: [passing], cursor: '1' });

  for (let length = 0; length < body.length; length += 1) {
    expect(() => parseFeedReply(body.slice(0, length), 'AB12345')).toThrow(SyntaxError);
  }
});
