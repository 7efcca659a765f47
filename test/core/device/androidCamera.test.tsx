import { act, render, screen } from '@testing-library/react-native';
import { Camera as VisionCameraView, getDefaultCameraDevice } from 'react-native-vision-camera';

import { createAndroidCamera } from '../../../src/core/device/android/androidCamera';

const mockCameraRef = {
  takeSnapshot: jest.fn(),
  focusTo: jest.fn(),
  controller: { setZoom: jest.fn(), setTorchMode: jest.fn() },
};

jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  Camera({ ref }) {
    jest.requireActual('react').useImperativeHandle(ref, () => mockCameraRef);
    return null;
  },
}));

/** As on Android, an operation that keeps the size shares its bitmap, and a recycled one is unusable. */
function createFakeSnapshot(snapshotWidth: number, snapshotHeight: number, pixelFormat = 'RGBA') {
  const bitmaps: { isRecycled: boolean }[] = [];
  const cropRectangles: number[][] = [];

  function createImage(width: number, height: number, sharedBitmap?: { isRecycled: boolean }) {
    const bitmap = sharedBitmap ?? { isRecycled: false };
    bitmaps.push(bitmap);
    function assertUsable() {
      if (bitmap.isRecycled) {
        throw new Error('Cannot use a recycled bitmap');
      }
    }
    async function resizeAsync(newWidth: number, newHeight: number) {
      assertUsable();
      const isSameSize = newWidth === width && newHeight === height;
      return createImage(newWidth, newHeight, isSameSize ? bitmap : undefined);
    }
    return {
      width,
      height,
      resizeAsync,
      cropAsync(startX: number, startY: number, endX: number, endY: number) {
        cropRectangles.push([startX, startY, endX, endY]);
        return resizeAsync(endX - startX, endY - startY);
      },
      async toRawPixelDataAsync() {
        assertUsable();
        return { buffer: new ArrayBuffer(width * height * 4), width, height, pixelFormat };
      },
      dispose() {
        bitmap.isRecycled = true;
      },
    };
  }

  mockCameraRef.takeSnapshot.mockResolvedValue(createImage(snapshotWidth, snapshotHeight));
  return {
    cropRectangles,
    countLiveBitmaps: () => bitmaps.filter(({ isRecycled }) => !isRecycled).length,
  };
}

async function renderCamera() {
  const { View } = createAndroidCamera();
  const listeners = { onStreamChange: jest.fn(), onFailure: jest.fn() };
  render(<View {...listeners} />);
  await act(async () => undefined);
  return listeners;
}

function getLibraryProps() {
  return screen.UNSAFE_getByType(VisionCameraView).props;
}

async function startStream() {
  const listeners = await renderCamera();
  getLibraryProps().onPreviewStarted();
  return { ...listeners, stream: listeners.onStreamChange.mock.lastCall[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
  getDefaultCameraDevice.mockResolvedValue({ hasTorch: true });
  mockCameraRef.focusTo.mockResolvedValue(undefined);
  mockCameraRef.controller.setZoom.mockResolvedValue(undefined);
  mockCameraRef.controller.setTorchMode.mockResolvedValue(undefined);
});

describe('the view', () => {
  it('runs the back camera', async () => {
    await renderCamera();

    expect(getDefaultCameraDevice).toHaveBeenCalledWith('back');
    expect(getLibraryProps()).toMatchObject({ isActive: true, device: { hasTorch: true } });
  });

  it('reports a phone without a back camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    expect((await renderCamera()).onFailure).toHaveBeenCalledWith('noCamera');
  });

  it('reports that the cameras cannot be listed', async () => {
    getDefaultCameraDevice.mockRejectedValue(new Error('CameraX initialization failed'));

    expect((await renderCamera()).onFailure).toHaveBeenCalledWith('cameraError');
  });

  it('reports an error of the session', async () => {
    const { onFailure } = await renderCamera();

    getLibraryProps().onError(new Error('Camera is disabled'));

    expect(onFailure).toHaveBeenCalledWith('cameraError');
  });

  it('offers no stream before the preview starts', async () => {
    expect((await renderCamera()).onStreamChange).not.toHaveBeenCalled();
  });

  it('withdraws the stream when the preview stops', async () => {
    const { onStreamChange } = await startStream();

    getLibraryProps().onPreviewStopped();

    expect(onStreamChange).toHaveBeenLastCalledWith(null);
  });

  it('streams from a camera that cannot zoom', async () => {
    mockCameraRef.controller.setZoom.mockRejectedValue(new Error('`zoom` is out of range!'));

    const { stream, onFailure } = await startStream();
    await act(async () => undefined);

    expect(stream.hasTorch).toBe(true);
    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('the stream', () => {
  it('switches the torch', async () => {
    const { stream } = await startStream();

    stream.setTorch(true);
    stream.setTorch(false);

    expect(mockCameraRef.controller.setTorchMode.mock.calls).toEqual([['on'], ['off']]);
  });

  it('focuses at a point of the view', async () => {
    const { stream } = await startStream();

    stream.focusAt({ x: 40, y: 90 });

    expect(mockCameraRef.focusTo).toHaveBeenCalledWith({ x: 40, y: 90 });
  });

  it('crops the centred square', async () => {
    const snapshot = createFakeSnapshot(800, 1001);

    await (await startStream()).stream.captureFrame({ cropFraction: 0.5, maxSizePx: 360 });

    expect(snapshot.cropRectangles).toEqual([[200, 300, 600, 700]]);
  });

  it.each([
    ['scales a large snapshot down', 800, 360],
    ['keeps the size of a small snapshot', 300, 300],
  ])('%s', async (_description, snapshotSizePx, expectedSizePx) => {
    createFakeSnapshot(snapshotSizePx, snapshotSizePx);
    const { stream } = await startStream();

    const { width, height, data } = await stream.captureFrame({ cropFraction: 1, maxSizePx: 360 });

    expect([width, height, data.length]).toEqual([
      expectedSizePx,
      expectedSizePx,
      expectedSizePx ** 2 * 4,
    ]);
  });

  it('disposes every image', async () => {
    const snapshot = createFakeSnapshot(800, 800);

    await (await startStream()).stream.captureFrame({ cropFraction: 0.5, maxSizePx: 360 });

    expect(snapshot.countLiveBitmaps()).toBe(0);
  });

  it('rejects another pixel format, and still disposes every image', async () => {
    const snapshot = createFakeSnapshot(800, 800, 'ABGR');
    const { stream } = await startStream();

    await expect(stream.captureFrame({ cropFraction: 1, maxSizePx: 360 })).rejects.toThrow('ABGR');
    expect(snapshot.countLiveBitmaps()).toBe(0);
  });
});
