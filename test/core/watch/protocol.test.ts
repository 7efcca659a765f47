import fc from 'fast-check';

import {
  decodeWatchPayload,
  encodePhoneMessage,
  MAX_MESSAGE_BYTES,
} from '../../../src/core/watch/protocol';
import vectors from '../../vectors/watch-messages.json';

const CORRUPT = { type: 'rejected', reason: 'corrupt' };

function decodeText(payload) {
  return decodeWatchPayload(payload, Buffer.byteLength(payload));
}

function decodeRideWith(changes) {
  return decodeText(
    JSON.stringify({ ...vectors.ride, ride: { ...vectors.ride.ride, ...changes } }),
  );
}

it.each(['ride', 'settings', 'heartRate', 'heartRateStopped'])('decodes the %s vector', (name) => {
  const { version, ...expected } = vectors[name];

  expect(decodeText(JSON.stringify(vectors[name]))).toEqual(expected);
});

it.each(['rideAck', 'settings', 'syncRequest'])('encodes the %s vector', (name) => {
  const { version, ...message } = vectors[name];

  expect(JSON.parse(encodePhoneMessage(message))).toEqual(vectors[name]);
});

it('reports a newer version whatever the rest of the message holds', () => {
  expect(decodeText('{"version":2,"type":"route"}')).toEqual({
    type: 'rejected',
    reason: 'newerVersion',
  });
});

it.each(['', 'null', '[]', '{"type":"settings"}', '{"version":0}', '{"version":1,"type":"x"}'])(
  'reports %j as corrupt',
  (payload) => {
    expect(decodeText(payload)).toEqual(CORRUPT);
  },
);

it.each([
  ['that is not finished', { endedAt: null }],
  ['that ends before it starts', { endedAt: 1 }],
  ['without a transponder that is not a test', { transponderId: null }],
  ['with a malformed transponder ID', { transponderId: 'ab-1' }],
  ['with a malformed passing', { passings: [{ loopId: 'finish' }] }],
  ['whose layout is not a closed ring', { layout: { ...vectors.ride.ride.layout, sections: [] } }],
])('reports a ride %s as corrupt', (_description, changes) => {
  expect(decodeRideWith(changes)).toEqual(CORRUPT);
});

it('discards a bpm outside 30 to 240 and keeps the ride', () => {
  const heartRateSamples = [29, 30, 240, 241].map((bpm) => ({ timestampMs: bpm, bpm }));

  const { ride } = decodeRideWith({ heartRateSamples });

  expect(ride.heartRateSamples.map(({ bpm }) => bpm)).toEqual([30, 240]);
});

it('accepts a message of exactly the size limit', () => {
  const payload = JSON.stringify(vectors.settings).padEnd(MAX_MESSAGE_BYTES);

  expect(decodeText(payload).type).toBe('settings');
});

it('refuses a message one byte above the size limit', () => {
  const payload = JSON.stringify(vectors.settings).padEnd(MAX_MESSAGE_BYTES + 1);

  expect(decodeText(payload)).toEqual({ type: 'rejected', reason: 'tooLarge' });
});

it('reports every truncation of a ride as corrupt', () => {
  const payload = JSON.stringify(vectors.ride);

  for (let length = 0; length < payload.length; length += 1) {
    expect(decodeText(payload.slice(0, length))).toEqual(CORRUPT);
  }
});

it('rejects arbitrary text and JSON without throwing', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (payload) => {
      expect(decodeText(payload).type).toBe('rejected');
    }),
  );
});
