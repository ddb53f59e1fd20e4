import { LOCAL_LANGUAGES } from '@majung/common/rules/language/languages.js';
import { resolveLanguagePair } from '@majung/common/rules/language/phraseLookup.js';
import { getPhrase } from '@majung/common/rules/language/phrases.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTextTranslation } from '../services/translationService.js';
import { usePhraseOptions, useStudyLanguage } from '../state/languageSettingsStore.js';
import { useAccountId } from '../state/storeHooks.js';
import { usePosition } from './usePosition.js';

/** A chosen pair holds until the app's language or the study language changes elsewhere. */
function useLanguagePair() {
  const { sourceLang: appLanguage } = usePhraseOptions();
  const [studyLanguage, setStudyLanguage] = useStudyLanguage();
  const [choice, setChoice] = useState({});

  function setPair(pair) {
    const localLanguage = [pair.targetLang, pair.sourceLang, studyLanguage].find((language) =>
      LOCAL_LANGUAGES.includes(language),
    );
    setStudyLanguage(localLanguage);
    setChoice({ pair, appLanguage, studyLanguage: localLanguage });
  }

  const isChoiceCurrent =
    choice.appLanguage === appLanguage && choice.studyLanguage === studyLanguage;
  return [
    isChoiceCurrent ? choice.pair : { sourceLang: appLanguage, targetLang: studyLanguage },
    setPair,
  ];
}

/** The translate box's state. `phrase` is only ever the translation of `text` into `pair`'s target. */
export function useTranslateBox() {
  const [text, setText] = useState('');
  const [pair, setPair] = useLanguagePair();
  const { speaker } = usePhraseOptions();
  const translation = useTextTranslation(usePosition().position);
  const result = translation.data?.targetLang === pair.targetLang ? translation.data : null;

  function changeText(newText) {
    setText(newText);
    translation.reset();
  }

  // The tab stays mounted through a sign-out, and the next user must not see the text.
  const accountId = useAccountId();
  const clearText = useEffectEvent(() => changeText(''));
  useEffect(() => (accountId === null ? undefined : () => clearText()), [accountId]);

  function submitText(changes) {
    const request = { text, ...pair, ...changes };
    const resolvedPair = resolveLanguagePair(request);
    Keyboard.dismiss();
    setText(request.text);
    setPair(resolvedPair);
    if (request.text.trim() !== '') translation.mutate({ ...request, ...resolvedPair });
  }

  function changePair(newPair) {
    translation.reset();
    if (newPair.sourceLang === pair.sourceLang) submitText(newPair);
    else setPair(newPair);
  }

  return {
    text,
    pair,
    translation,
    // A phrasebook result follows a later change of the speaker setting.
    phrase: result && (getPhrase(result.id, { ...result, speaker }) ?? result),
    submitText: () => submitText(),
    translateText: (newText) => submitText({ text: newText }),
    changePair,
    changeText,

    swapLanguages() {
      const swappedPair = { sourceLang: pair.targetLang, targetLang: pair.sourceLang };
      if (result) submitText({ ...swappedPair, text: result.translatedText });
      else changePair(swappedPair);
    },
  };
}
