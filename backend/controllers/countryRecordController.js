// The admin controllers of every collection. The route table binds `collection`.
import { isDeepStrictEqual } from 'node:util';
import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { ID_KEY_BY_COLLECTION } from '@majung/common/rules/countryContent.js';
import {
  deleteCountryRecords,
  discardEdit,
  findCountryRecord,
  listCountryRecords,
  lockCountryRecords,
  upsertEdit,
} from '../models/countryRecordModel.js';
import { toSinglePage } from '../models/fragments/pagination.js';
import { recordAdminAction } from '../services/auditService.js';

const TARGET_TYPE_BY_COLLECTION = {
  countries: 'country',
  declarationTemplates: 'declarationTemplate',
  appLinks: 'appLink',
};

async function requireCountryRecord(database, collection, id) {
  const record = await findCountryRecord(database, collection, id);
  return requireRecord(record, `Record ${id} of ${collection}`);
}

/** Runs `writeRecord(transaction)`, and adds an audit entry such as `appLinkSaved`. */
function runAuditedWrite({ collection, actionSuffix, input, context }, writeRecord) {
  const targetType = TARGET_TYPE_BY_COLLECTION[collection];
  return context.database.transaction(async (transaction) => {
    await lockCountryRecords(transaction);
    await recordAdminAction(transaction, context, {
      adminId: input.viewer.id,
      action: targetType + actionSuffix,
      targetType,
      targetId: input.params.id,
    });
    return writeRecord(transaction);
  });
}

/** A request that is repeated after a lost response has a stale version but the stored data. */
function assertCurrentVersion(record, expectedVersion, data) {
  const version = record?.version ?? 0;
  if (expectedVersion === undefined || expectedVersion === version) return;
  if (record?.state !== 'deleted' && isDeepStrictEqual(record?.data, data)) return;
  throw new ApiError(
    'RECORD_VERSION_CONFLICT',
    `query.version is ${expectedVersion}, but the record has version ${version}`,
  );
}

export async function listRecords(collection, { query }, { database }) {
  const items = await listCountryRecords(database, collection, query.countryCode);
  return toSinglePage(items);
}

export function saveRecord(collection, input, context) {
  const { id } = input.params;
  const idKey = ID_KEY_BY_COLLECTION[collection];
  const data = { [idKey]: id, ...input.body };
  if (data[idKey] !== id) {
    throw new ApiError('VALIDATION_FAILED', `body.${idKey} is ${data[idKey]}, expected ${id}`);
  }

  const write = { collection, actionSuffix: 'Saved', input, context };
  return runAuditedWrite(write, async (transaction) => {
    if (data.countryCode) await requireCountryRecord(transaction, 'countries', data.countryCode);
    const record = await findCountryRecord(transaction, collection, id);
    assertCurrentVersion(record, input.query.version, data);
    await upsertEdit(transaction, { collection, id, data, createdAt: context.clock.now() });
    return findCountryRecord(transaction, collection, id);
  });
}

/** A country that an admin added is deleted with its form and links. */
export function deleteRecord(collection, input, context) {
  const { id } = input.params;
  const isCountry = collection === 'countries';
  const write = { collection, actionSuffix: 'Deleted', input, context };
  return runAuditedWrite(write, async (transaction) => {
    const { state } = await requireCountryRecord(transaction, collection, id);
    if (isCountry && state !== 'added') {
      throw new ApiError('DESTINATION_REQUIRED', `Country ${id} is a bundled destination`);
    }
    await deleteCountryRecords(transaction, isCountry ? { countryCode: id } : { collection, id });
  });
}

export function restoreRecord(collection, input, context) {
  const { id } = input.params;
  const write = { collection, actionSuffix: 'Restored', input, context };
  return runAuditedWrite(write, async (transaction) => {
    const isBundled = await discardEdit(transaction, collection, id);
    requireRecord(isBundled, `Bundled record ${id} of ${collection}`);
    return findCountryRecord(transaction, collection, id);
  });
}
