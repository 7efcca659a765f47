import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Voice {
  name: string;
  /** BCP 47, for example `en-GB`. */
  languageTag: string;
  isInstalled: boolean;
  isNetworkRequired: boolean;
  /** True for the voice that is selected in the system's settings. */
  isDefault: boolean;
  /** From 100 (very low) to 500 (very high). */
  quality: number;
}

export interface Spec extends TurboModule {
  /** Rejects when no text-to-speech engine starts. */
  listVoices(): Promise<Voice[]>;
  /**
   * Resolves once `text` has replaced any utterance in progress.
   * Rejects when the engine refuses `voiceName`, or audio focus is denied, as during a call.
   */
  speak(text: string, voiceName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LapboardSpeech');
