import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

export const speech = {
  /** Resolves to `{ identifier, language }` of an installed voice for `languageCode`, or undefined. */
  async findVoice(languageCode) {
    const voices = await getAvailableVoicesAsync();
    // Android also lists voices that send the text to a server, and so fail offline.
    return voices.find(
      ({ identifier, language }) =>
        language.split(/[-_]/)[0] === languageCode && !identifier.endsWith('-network'),
    );
  },

  /** Resolves when the speech ends or is stopped. A `rate` of 1 is the normal speed. */
  speakText(text, { voice, rate }) {
    // Android cannot select a voice by a tag such as th-TH. iOS selects the user's own choice,
    // whereas the first voice in its list can be a novelty voice.
    const identifier = Platform.OS === 'android' ? voice.identifier : undefined;
    return new Promise((resolve, reject) => {
      const callbacks = { onDone: resolve, onStopped: resolve, onError: reject };
      speak(text, { voice: identifier, language: voice.language, rate, ...callbacks });
    });
  },

  stopSpeech: stop,
};
