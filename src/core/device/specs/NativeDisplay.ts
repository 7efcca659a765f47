import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  setKeepScreenOn(isEnabled: boolean): void;
  setFullscreen(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapboardDisplay');
