import { COUNTRY_BUNDLE } from '@majung/common/content/countryBundle.js';
import { ID_KEY_BY_COLLECTION } from '@majung/common/rules/countryContent.js';
import { replaceBundledRecords } from '../models/countryRecordModel.js';

export default async function loadCountryBundle(transaction, bundle = COUNTRY_BUNDLE) {
  const rows = Object.entries(ID_KEY_BY_COLLECTION).flatMap(([collection, idKey]) =>
    bundle[collection].map((bundledData, bundleIndex) => ({
      collection,
      id: bundledData[idKey],
      bundledData,
      bundleIndex,
    })),
  );
  await replaceBundledRecords(transaction, rows);
}
