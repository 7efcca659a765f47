import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  vibrate(patternMs: number[]): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapboardVibration');
