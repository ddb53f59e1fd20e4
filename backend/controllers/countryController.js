import { requireRecord } from '@majung/common/ApiError.js';
import { COUNTRY_BUNDLE } from '@majung/common/content/countryBundle.js';
import mapValues from 'lodash-es/mapValues.js';
import { listEdits, listPublishedData } from '../models/countryRecordModel.js';
import { toSinglePage } from '../models/fragments/pagination.js';

/** Replaces each `{ ko, en }` inside `value` with its text in `language`. */
function localizeTexts(value, language) {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => localizeTexts(item, language));
  return value[language] ?? mapValues(value, (item) => localizeTexts(item, language));
}

async function listLocalizedRecords(database, collection, { params, query }) {
  return localizeTexts(await listPublishedData(database, collection, params.code), query.language);
}

export async function getCountry(input, { database }) {
  const [country] = await listLocalizedRecords(database, 'countries', input);
  return requireRecord(country, `Country ${input.params.code}`);
}

export async function getDeclarationTemplate(input, { database }) {
  const [template] = await listLocalizedRecords(database, 'declarationTemplates', input);
  return requireRecord(template, `The declaration template of ${input.params.code}`);
}

export async function listAppLinks(input, { database }) {
  return toSinglePage(await listLocalizedRecords(database, 'appLinks', input));
}

/** Returns what an app with `bundleRevision` lacks, as the input of `mergeCountryContent`. */
export async function getContentUpdate({ query }, { database }) {
  return {
    bundle: query.bundleRevision < COUNTRY_BUNDLE.revision ? COUNTRY_BUNDLE : null,
    edits: await listEdits(database),
  };
}
