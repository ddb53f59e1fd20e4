import { roundToArea } from '@majung/common/rules/language/areas.js';
import { detectLanguage } from '@majung/common/rules/language/languages.js';
import { findPhraseId, translatePhrase } from '@majung/common/rules/language/phraseLookup.js';
import { translationRequestSchema } from '@majung/common/schemas/languageSchemas.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocale } from '../hooks/useLocale.js';
import { useLanguageSettings, usePhraseOptions } from '../state/languageSettingsStore.js';
import { useIsSignedIn } from '../state/storeHooks.js';
import { useApiMutation, usePagedQuery } from './apiHooks.js';
import { useCapabilities } from './capabilityService.js';

const NEARBY_PHRASES_KEY = ['nearbyPhrases'];
const NEARBY_PAGE_SIZE = 10;

/**
 * Returns a mutation from `{ text, sourceLang, targetLang }` to a phrase. The bundled phrasebook
 * answers at once, and the server then only counts the use. `position` is rounded before it is sent.
 */
export function useTextTranslation(position) {
  const { speaker } = useLanguageSettings();
  const isSignedIn = useIsSignedIn();
  const serverTranslation = useApiMutation({
    sendRequest: (apiClient, body) => apiClient.post('/translate', { body }),
    invalidatedKeys: isSignedIn ? [NEARBY_PHRASES_KEY] : [],
    isErrorHandled: true,
  });

  return useMutation({
    async mutationFn(request) {
      const body = parseInput(
        translationRequestSchema,
        { ...request, speaker, ...(position && roundToArea(position)) },
        'request',
      );
      const phrase = translatePhrase(body);
      if (!phrase) return serverTranslation.mutateAsync(body);
      if (isSignedIn) serverTranslation.mutate(body);
      return phrase;
    },
  });
}

/**
 * Translates a chat message into the app's language on request. The server neither stores nor
 * counts it. `canTranslate` is true for foreign text that the phrasebook or a model can handle.
 */
export function useMessageTranslation(text) {
  const { t, language: targetLang } = useLocale();
  const { hasTranslationModel } = useCapabilities();
  const sourceLang = detectLanguage(text ?? '');
  const body = { text, sourceLang, targetLang, isPrivate: true };
  const mutation = useApiMutation({
    sendRequest: async (apiClient) =>
      translatePhrase(body) ?? apiClient.post('/translate', { body }),
    isErrorHandled: true,
  });
  // A list recycles its rows, so the mutation can belong to another message.
  const { data, error = null, isPending = false } = mutation.variables === text ? mutation : {};

  return {
    canTranslate:
      translationRequestSchema.safeParse(body).success &&
      (hasTranslationModel || findPhraseId(text, sourceLang) !== null),
    sourceLanguageName: sourceLang && t(`languageNames.${sourceLang}`),
    translateMessage: () => mutation.mutate(text),
    translatedText: data?.translatedText ?? null,
    isPending,
    error,
  };
}

export function useNearbyPhrasesRefresh() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: NEARBY_PHRASES_KEY });
}

function useUsedPhrases({ position, sort, enabled }) {
  const query = {
    ...usePhraseOptions(),
    ...(position && roundToArea(position)),
    sort,
    limit: NEARBY_PAGE_SIZE,
  };
  return usePagedQuery({
    queryKey: [...NEARBY_PHRASES_KEY, query],
    path: '/phrases',
    query,
    enabled,
  });
}

/**
 * Returns `{ query, isNearby }`. Without `position`, or when nothing is popular around it, `query`
 * lists the phrases that are most used anywhere.
 */
export function useNearbyPhrases({ position, sort, enabled }) {
  const nearbyQuery = useUsedPhrases({ position, sort, enabled });
  const needsFallback = Boolean(position) && sort === 'popular' && nearbyQuery.data?.length === 0;
  const fallbackQuery = useUsedPhrases({ sort: 'popular', enabled: needsFallback });
  return needsFallback
    ? { query: fallbackQuery, isNearby: false }
    : { query: nearbyQuery, isNearby: Boolean(position) };
}
