import NativeSpeech, { type Voice } from '../specs/NativeSpeech';
import type { Speech } from '../Speech';

function isOfflineEnglishVoice(voice: Voice): boolean {
  return /^en(-|$)/.test(voice.languageTag) && voice.isInstalled && !voice.isNetworkRequired;
}

/** Prefers the system's default voice, then quality. The name makes the choice repeatable. */
function compareVoices(first: Voice, second: Voice): number {
  return (
    Number(second.isDefault) - Number(first.isDefault) ||
    second.quality - first.quality ||
    first.name.localeCompare(second.name)
  );
}

export function createAndroidSpeech(): Speech {
  let selectedVoice: Voice | undefined;

  async function selectVoice(): Promise<Voice | undefined> {
    // A phone without a text-to-speech engine rejects.
    const voices = await NativeSpeech.listVoices().catch(() => []);
    selectedVoice = voices.filter(isOfflineEnglishVoice).sort(compareVoices)[0];
    return selectedVoice;
  }

  return {
    hasOfflineVoice: async () => (await selectVoice()) !== undefined,
    async speak(text) {
      const voice = selectedVoice ?? (await selectVoice());
      if (!voice) {
        throw new Error('No offline English voice is installed');
      }
      try {
        await NativeSpeech.speak(text, voice.name);
      } catch (error) {
        // The voice may have been uninstalled.
        selectedVoice = undefined;
        throw error;
      }
    },
  };
}
