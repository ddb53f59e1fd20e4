import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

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
    return new Promise((resolve, reject) => {
      const callbacks = { onDone: resolve, onStopped: resolve, onError: reject };
      speak(text, { voice: voice.identifier, language: voice.language, rate, ...callbacks });
    });
  },

  stopSpeech: stop,
};
