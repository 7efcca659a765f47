export interface Speech {
  /** Resolves true when an English voice that needs no network is installed. */
  hasOfflineVoice(): Promise<boolean>;
  /** Speaks with that voice, ducks other audio, and replaces any utterance in progress. */
  speak(text: string): Promise<void>;
}
