import { createRuntimeAtom } from './runtimeAtoms';

export const heartRateReadingAtom = createRuntimeAtom(({ heartRate }) => heartRate.reading);
export const strapReadingAtom = createRuntimeAtom(({ heartRate }) => heartRate.strapReading);
export const watchReadingAtom = createRuntimeAtom(({ heartRate }) => heartRate.watchReading);
export const bluetoothStatusAtom = createRuntimeAtom(({ heartRate }) => heartRate.bluetooth.status);
export const pairingStepAtom = createRuntimeAtom(({ heartRate }) => heartRate.pairing.step);
export const discoveredStrapsAtom = createRuntimeAtom(({ heartRate }) => heartRate.pairing.straps);
