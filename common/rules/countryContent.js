/** The collections of a country bundle, and the property that identifies a record in each. */
export const ID_KEY_BY_COLLECTION = {
  countries: 'code',
  declarationTemplates: 'countryCode',
  appLinks: 'id',
};

function applyEdits(bundle, collection, edits) {
  const idKey = ID_KEY_BY_COLLECTION[collection];
  const recordById = new Map(bundle[collection].map((record) => [record[idKey], record]));
  for (const edit of edits) {
    if (edit.collection === collection) recordById.set(edit.id, edit.data);
  }
  return [...recordById.values()].filter(Boolean);
}

/**
 * Returns each collection as users see it: the newer of `appBundle` and the server's `bundle`, with
 * the admins' `edits` applied. An edit whose `data` is null is a deletion.
 */
export function mergeCountryContent(appBundle, { bundle, edits }) {
  const newestBundle = bundle?.revision > appBundle.revision ? bundle : appBundle;
  return Object.fromEntries(
    Object.keys(ID_KEY_BY_COLLECTION).map((collection) => [
      collection,
      applyEdits(newestBundle, collection, edits),
    ]),
  );
}
