// These hooks return data at once: the bundled content, with the server's latest update over it.
import { COUNTRY_BUNDLE } from '@majung/common/content/countryBundle.js';
import { getAppLinkUrl } from '@majung/common/rules/appLinks.js';
import { mergeCountryContent } from '@majung/common/rules/countryContent.js';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useApiQuery } from './apiHooks.js';

export const COUNTRY_CONTENT_KEY = ['countryContent'];

const applyUpdate = (update) => mergeCountryContent(COUNTRY_BUNDLE, update);

/** For pull to refresh, and for the state of a country that is not bundled. */
export function useCountryContentQuery() {
  return useApiQuery({
    queryKey: COUNTRY_CONTENT_KEY,
    path: '/country-content',
    query: { bundleRevision: COUNTRY_BUNDLE.revision },
    isPublic: true,
    select: applyUpdate,
  });
}

function useCountryContent() {
  return useCountryContentQuery().data ?? COUNTRY_BUNDLE;
}

export function useCountries() {
  return useCountryContent().countries;
}

/** Never null for a code in DESTINATION_COUNTRY_CODES. */
export function useCountry(code) {
  return useCountries().find((country) => country.code === code) ?? null;
}

/** Null for a country without a form, as after an admin has deleted it. */
export function useDeclarationTemplate(code) {
  const { declarationTemplates } = useCountryContent();
  return declarationTemplates.find(({ countryCode }) => countryCode === code) ?? null;
}

/** Omits an app that has neither a website nor a store page for this platform. */
export function useAppLinks(code) {
  const { appLinks } = useCountryContent();
  return useMemo(
    () => appLinks.filter((link) => link.countryCode === code && getAppLinkUrl(link, Platform.OS)),
    [appLinks, code],
  );
}
