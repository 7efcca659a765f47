import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts or updates the service. Resolves once Android has put it in the foreground. */
  startService(title: string, text: string, usesStrap: boolean): Promise<void>;
  stopService(): void;
  showAlert(title: string, text: string): void;
  dismissAlert(): void;
  /** Resolves true once for each press, including one that came before JavaScript had loaded. */
  consumeNotificationPress(): Promise<boolean>;
  readonly onNotificationPress: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapboardSession');
