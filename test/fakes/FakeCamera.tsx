import { useEffect, useRef, useSyncExternalStore } from 'react';

import { CLEAR_SCENE, measureLabel, renderFrame, type Scene } from '../../dev/bench/qr/renderFrame';
import type {
  Camera,
  CameraFailure,
  CameraFrame,
  CameraStream,
  CameraViewProps,
  FrameRequest,
  ViewPoint,
} from '../../src/core/device/Camera';
import { createEmitter } from '../../src/core/util/emitter';

const PREVIEW_REQUEST: FrameRequest = { cropFraction: 1, maxSizePx: 360 };
const CODE_VIEW_FRACTION = 0.62;
const MAX_UPRIGHT_MODULE_PX = 4;
const MIN_MODULE_PX = 2;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Generating a frame is slow in Jest, so all cameras of a process share their frames. */
const frameCache = new Map<string, CameraFrame>();

function renderView(payload: string | null, request: FrameRequest): CameraFrame {
  const { cropFraction, maxSizePx } = request;
  const scene: Scene = { ...CLEAR_SCENE, payload, errorCorrectionLevel: 'L' };
  const labelSize = payload ? measureLabel(payload, scene.errorCorrectionLevel) : 1;
  const modulePx = (CODE_VIEW_FRACTION * maxSizePx) / labelSize;
  // A dense code is held closer and straight, as a person would hold it.
  const closeModulePx = Math.max(MIN_MODULE_PX, Math.floor(maxSizePx / labelSize));
  const pose =
    modulePx > MAX_UPRIGHT_MODULE_PX
      ? { modulePx: modulePx / cropFraction, rotationRad: -0.08 }
      : { modulePx: closeModulePx / cropFraction, blurPx: 0 };
  return renderFrame({ ...scene, ...pose }, maxSizePx);
}

function getFrame(payload: string | null, request: FrameRequest): CameraFrame {
  const key = JSON.stringify([payload, request]);
  const frame = frameCache.get(key) ?? renderView(payload, request);
  frameCache.set(key, frame);
  return frame;
}

/** Sees a printed QR code with the payload `qrText`, or no code when that is null. */
export function createFakeCamera(options: { qrText: string | null }) {
  const changes = createEmitter();
  const state = {
    isRunning: false,
    isTorchOn: false,
    hasTorch: true,
    focusPoints: [] as ViewPoint[],
    captureCount: 0,
  };
  let { qrText } = options;
  let status: 'streaming' | 'stalled' | CameraFailure = 'streaming';

  function createStream(): CameraStream {
    return {
      hasTorch: state.hasTorch,
      async captureFrame(request) {
        state.captureCount += 1;
        return getFrame(qrText, request);
      },
      setTorch(isOn) {
        state.isTorchOn = isOn;
      },
      focusAt: (point) => state.focusPoints.push(point),
    };
  }

  /** A canvas needs no import of react-native, which plain Node cannot load. Jest gives it no ref. */
  function FakeCameraView({ onStreamChange, onFailure }: CameraViewProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const currentText = useSyncExternalStore(changes.subscribe, () => qrText);
    const currentStatus = useSyncExternalStore(changes.subscribe, () => status);

    useEffect(() => {
      const context = canvasRef.current?.getContext('2d');
      if (context) {
        const { width, height, data } = getFrame(currentText, PREVIEW_REQUEST);
        context.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
      }
    }, [currentText, currentStatus]);

    useEffect(() => {
      state.isRunning = currentStatus === 'streaming';
      if (currentStatus === 'streaming' || currentStatus === 'stalled') {
        onStreamChange(state.isRunning ? createStream() : null);
      } else {
        onFailure(currentStatus);
      }
      return () => {
        state.isRunning = false;
        state.isTorchOn = false;
      };
    }, [currentStatus, onStreamChange, onFailure]);

    const { maxSizePx } = PREVIEW_REQUEST;
    return currentStatus === 'streaming' ? (
      <canvas ref={canvasRef} width={maxSizePx} height={maxSizePx} style={CANVAS_STYLE} />
    ) : null;
  }

  const camera: Camera = { View: FakeCameraView };
  return {
    ...camera,
    state,
    showCode(payload: string | null) {
      qrText = payload;
      changes.emit();
    },
    /** A `stalled` camera delivers no image and reports no error, as when another app holds it. */
    setStatus(value: typeof status) {
      status = value;
      changes.emit();
    },
  };
}
