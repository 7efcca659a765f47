import { CLEAR_SCENE, renderFrame, type Scene } from '../../../dev/bench/qr/renderFrame';
import { decodeQrFrame } from '../../../src/core/transponder/qrDecoder';

const SIZE_PX = 220;

function decodeScene(changes: Partial<Scene>): string | null {
  const scene = { ...CLEAR_SCENE, payload: 'AB12345', modulePx: 5, ...changes };
  return decodeQrFrame(renderFrame(scene, SIZE_PX));
}

it.each<[string, Partial<Scene>]>([
  ['upright', {}],
  ['upside down', { rotationRad: Math.PI }],
  ['tilted by 35 degrees', { tiltRad: 0.61, rotationRad: 0.5 }],
  ['tilted and inverted', { tiltRad: 0.61, rotationRad: 2, inkLuma: 215, paperLuma: 35 }],
  ['blurred', { blurPx: 1.6 }],
  ['dim', { inkLuma: 15, paperLuma: 60, noiseLuma: 4 }],
  ['in glare', { glare: { x: 3, y: 3, radius: 4, opacity: 0.7 } }],
  ['scratched', { scratches: [{ angleRad: 0.8, distance: 6, width: 0.3 }] }],
  ['3 pixels a module', { modulePx: 3, rotationRad: 0.4 }],
])('reads a code that is %s', (_description, changes) => {
  expect(decodeScene(changes)).toBe('AB12345');
});

it('reads bytes as UTF-8', () => {
  expect(decodeScene({ payload: 'ab–12345' })).toBe('ab–12345');
});

it('returns null for a frame without a code', () => {
  expect(decodeScene({ payload: null })).toBeNull();
});

it('returns null for a located code whose data is worn off', () => {
  expect(decodeScene({ scratches: [{ angleRad: 0.79, distance: 8, width: 12 }] })).toBeNull();
});

it('reads bytes without TextDecoder, which Hermes lacks', () => {
  const payload = 'https://rink.example/t/ab12345';
  const frame = renderFrame({ ...CLEAR_SCENE, payload, modulePx: 5 }, SIZE_PX);
  const decodeSpy = jest.spyOn(TextDecoder.prototype, 'decode').mockImplementation(() => {
    throw new ReferenceError("Property 'TextDecoder' doesn't exist");
  });

  const decodedPayload = decodeQrFrame(frame);
  decodeSpy.mockRestore();

  expect(decodedPayload).toBe(payload);
});
