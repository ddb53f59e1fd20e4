const findBrowserVoice = (predicate) => window.speechSynthesis.getVoices().find(predicate);

export const browserSpeech = {
  async findVoice(languageCode) {
    const voice = findBrowserVoice(
      ({ lang, localService }) => localService && lang.split('-')[0] === languageCode,
    );
    return voice && { identifier: voice.voiceURI, language: voice.lang };
  },

  speakText(text, { voice, rate }) {
    return new Promise((resolve) => {
      const utterance = Object.assign(new window.SpeechSynthesisUtterance(text), {
        voice: findBrowserVoice(({ voiceURI }) => voiceURI === voice.identifier),
        rate,
        onend: resolve,
        onerror: resolve,
      });
      window.speechSynthesis.speak(utterance);
    });
  },

  stopSpeech: async () => window.speechSynthesis.cancel(),
};
