import { setImmediate } from 'node:timers/promises';

import { CLEAR_SCENE, renderFrame } from '../../../dev/bench/qr/renderFrame';
import {
  FRAME_INTERVAL_MS,
  FRAME_SIZE_PX,
  MAX_CAPTURE_FAILURE_COUNT,
  startQrScanner,
  UNUSABLE_CODE_TIMEOUT_MS,
} from '../../../src/core/transponder/qrScanner';
import { createFakeClock } from '../../fakes/FakeClock';

const [ID_FRAME, URL_FRAME, EMPTY_FRAME] = ['AB12345', 'https://example.com', null].map((payload) =>
  renderFrame({ ...CLEAR_SCENE, payload, modulePx: 4 }, 128),
);

function startScanner(captureFrame: jest.Mock) {
  const clock = createFakeClock(0, () => setImmediate());
  const listeners = {
    onTransponderId: jest.fn(),
    onUnusableCodeChange: jest.fn(),
    onCaptureFailure: jest.fn(),
  };
  const stream = { hasTorch: false, captureFrame, setTorch: jest.fn(), focusAt: jest.fn() };
  const stopScanner = startQrScanner({ stream, clock, ...listeners });
  const advanceFrames = (frameCount: number) => clock.advance(frameCount * FRAME_INTERVAL_MS);
  return { clock, stopScanner, advanceFrames, ...listeners };
}

it('reports an ID that is in view for 30 frames once', async () => {
  const scanner = startScanner(jest.fn().mockResolvedValue(ID_FRAME));

  await scanner.advanceFrames(30);

  expect(scanner.onTransponderId.mock.calls).toEqual([['AB12345']]);
});

it('reports an unusable code that is in view for 30 frames once', async () => {
  const scanner = startScanner(jest.fn().mockResolvedValue(URL_FRAME));

  await scanner.advanceFrames(30);

  expect(scanner.onUnusableCodeChange.mock.calls).toEqual([[true]]);
});

it('reports that an unusable code is gone only after the timeout', async () => {
  const scanner = startScanner(
    jest.fn().mockResolvedValueOnce(URL_FRAME).mockResolvedValue(EMPTY_FRAME),
  );

  await scanner.clock.advance(UNUSABLE_CODE_TIMEOUT_MS - 1);
  expect(scanner.onUnusableCodeChange).toHaveBeenLastCalledWith(true);
  await scanner.clock.advance(1);
  expect(scanner.onUnusableCodeChange).toHaveBeenLastCalledWith(false);
});

it('continues after an unusable code', async () => {
  const scanner = startScanner(
    jest.fn().mockResolvedValueOnce(URL_FRAME).mockResolvedValue(ID_FRAME),
  );

  await scanner.advanceFrames(1);

  expect(scanner.onTransponderId).toHaveBeenCalledWith('AB12345');
});

it('requests no frame while one is pending', async () => {
  const captureFrame = jest.fn().mockReturnValue(new Promise(() => undefined));

  await startScanner(captureFrame).advanceFrames(30);

  expect(captureFrame).toHaveBeenCalledTimes(1);
});

it('alternates between the whole view and its centre, both downscaled', async () => {
  const captureFrame = jest.fn().mockResolvedValue(EMPTY_FRAME);

  await startScanner(captureFrame).advanceFrames(2);

  expect(captureFrame.mock.calls.flat()).toEqual(
    [1, 0.5, 1].map((cropFraction) => ({ cropFraction, maxSizePx: FRAME_SIZE_PX })),
  );
});

it('ignores a frame that arrives after it was stopped', async () => {
  const scanner = startScanner(jest.fn().mockResolvedValue(ID_FRAME));

  scanner.stopScanner();
  await scanner.advanceFrames(1);

  expect(scanner.onTransponderId).not.toHaveBeenCalled();
});

it('requests no frame after it was stopped', async () => {
  const captureFrame = jest.fn().mockResolvedValue(EMPTY_FRAME);
  const scanner = startScanner(captureFrame);
  await scanner.advanceFrames(0);

  scanner.stopScanner();
  await scanner.advanceFrames(5);

  expect(captureFrame).toHaveBeenCalledTimes(1);
});

it('tolerates captures that fail between good ones', async () => {
  const captureFrame = jest.fn(async ({ cropFraction }) =>
    cropFraction === 1 ? EMPTY_FRAME : Promise.reject(new Error('No image')),
  );
  const scanner = startScanner(captureFrame);

  await scanner.advanceFrames(3 * MAX_CAPTURE_FAILURE_COUNT);

  expect(scanner.onCaptureFailure).not.toHaveBeenCalled();
});

it('stops and reports captures that keep failing', async () => {
  const captureFrame = jest.fn().mockRejectedValue(new Error('No image'));
  const scanner = startScanner(captureFrame);

  await scanner.advanceFrames(3 * MAX_CAPTURE_FAILURE_COUNT);

  expect(scanner.onCaptureFailure).toHaveBeenCalledTimes(1);
  expect(captureFrame).toHaveBeenCalledTimes(MAX_CAPTURE_FAILURE_COUNT);
});
