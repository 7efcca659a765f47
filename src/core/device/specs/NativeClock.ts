import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** `SystemClock.elapsedRealtime()`, which includes deep sleep. */
  getElapsedRealtimeMs(): number;
  /** Replaces a pending timer with the same `timerId`. Deep sleep does not count toward `delayMs`. */
  startTimer(timerId: number, delayMs: number): void;
  cancelTimer(timerId: number): void;
  /** Carries the `timerId`. */
  readonly onTimerElapsed: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapboardClock');
