import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { COUNTRIES } from '@majung/common/content/countries/index.js';
import { roundAmount } from '@majung/common/rules/money.js';
import { createBusinessFormSchema } from '@majung/common/schemas/businessSchemas.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import lookUpTimeZone from '@photostructure/tz-lookup';
import upperFirst from 'lodash-es/upperFirst.js';
import { listNearbyBusinesses, listPopularBusinesses } from '../models/businessListModel.js';
import * as businessModel from '../models/businessModel.js';
import { mapPage } from '../models/fragments/pagination.js';
import { countMenuItems } from '../models/menuItemModel.js';
import { refreshPromotionPeriods } from '../models/promotionModel.js';
import { findAccount } from '../models/userModel.js';
import { recordAdminAction } from '../services/auditService.js';
import { notifyUser } from '../services/notificationService.js';
import { consumeSignInCode } from '../services/signInCodeService.js';
import { checkBankQr } from '../services/stores/bankQr.js';
import * as businessService from '../services/stores/businessService.js';

/** Both lookups can be wrong beside a border, so the owner's `countryCode` takes precedence. */
async function locateBusiness(database, { lat, lng }, chosenCountryCode) {
  const countryCode =
    chosenCountryCode ?? (await businessModel.findNearestCountryCode(database, { lat, lng }));
  const country = COUNTRIES.find(({ code }) => code === countryCode);
  const timeZone =
    country?.timeZones.length === 1 ? country.timeZones[0] : lookUpTimeZone(lat, lng);
  return { countryCode, timeZone };
}

/** Returns the columns for `fields`, read in the currency and country that the store will have. */
async function parseBusinessFields(database, fields, business) {
  const changesRegion = fields.lat !== undefined || fields.countryCode !== undefined;
  const region = changesRegion
    ? await locateBusiness(database, { ...business, ...fields }, fields.countryCode)
    : {};
  const schema = createBusinessFormSchema({ ...business, ...fields, ...region });
  return { ...parseInput(schema.omit({ photoId: true }).partial(), fields, 'body'), ...region };
}

async function saveBusinessDerivedRecords(transaction, context, { business, fields, viewer }) {
  const { photoId, name, specialty, description, address } = fields;
  await businessService.setPhoto(transaction, {
    photoId,
    uploaderId: viewer.id,
    ownerType: 'business',
    ownerId: business.id,
  });
  await businessModel.refreshSearchColumns(transaction, business.id);
  await businessService.screenBusinessTexts(transaction, context, business, [
    name,
    specialty,
    description,
    address,
  ]);
}

/** An amount is stored with its currency's decimals, and returned as stored. */
function getDefaultDeliveryPrices(currency) {
  const zero = roundAmount(0, currency);
  return { deliveryFee: zero, deliveryMinimum: zero };
}

/** A new currency would silently change what existing prices mean. */
async function checkCurrencyChange(transaction, { id, currency, bankQr }) {
  if (!bankQr && (await countMenuItems(transaction, id)) === 0) return;
  throw new ApiError(
    'STORE_CURRENCY_LOCKED',
    `Business ${id} has a menu or payment details in ${currency}`,
  );
}

async function saveBusinessChanges(transaction, context, { business, fields, viewer }) {
  let columns = await parseBusinessFields(transaction, fields, business);
  if (fields.currency && fields.currency !== business.currency) {
    await checkCurrencyChange(transaction, business);
    columns = { ...getDefaultDeliveryPrices(fields.currency), ...columns };
  }
  await businessModel.updateBusiness(transaction, business.id, columns);
  if (columns.timeZone)
    await refreshPromotionPeriods(transaction, business.id, context.clock.now());
  await saveBusinessDerivedRecords(transaction, context, { business, fields, viewer });
}

async function loadManagedPage(context, viewer, query) {
  const page = await businessModel.listManagedBusinesses(context.database, {
    ...query,
    now: context.clock.now(),
  });
  return mapPage(page, (row) => businessService.serializeBusiness(context, row, viewer));
}

/** Without a position, lists the popular stores of `countryCode` or of the viewer's current country. */
export function listBusinesses({ viewer, query }, context) {
  const listStores = query.lat === undefined ? listPopularBusinesses : listNearbyBusinesses;
  return listStores(context, {
    ...query,
    countryCode: query.countryCode ?? viewer.currentCountry,
    viewerId: viewer.id,
    now: context.clock.now(),
  });
}

export function listOwnBusinesses({ viewer, query }, context) {
  return loadManagedPage(context, viewer, { ...query, ownerId: viewer.id });
}

export function listBusinessesAsAdmin({ viewer, query }, context) {
  return loadManagedPage(context, viewer, query);
}

export async function getBusiness({ viewer, params: { id } }, context) {
  const business = await businessService.requireReadableBusiness(context, id, viewer);
  return businessService.serializeBusiness(context, business, viewer);
}

export async function createBusiness({ viewer, body: { clientId, ...fields } }, context) {
  const { database, clock } = context;
  const columns = await parseBusinessFields(database, fields);
  const ownerId = viewer.id;
  const businessId = await database.transaction(async (transaction) => {
    const { id, isNew } = await businessModel.insertBusiness(transaction, {
      ...getDefaultDeliveryPrices(fields.currency),
      ...columns,
      ownerId,
      clientId,
      createdAt: clock.now(),
    });
    if (isNew) {
      await saveBusinessDerivedRecords(transaction, context, {
        business: { id, ownerId },
        fields,
        viewer,
      });
      await businessModel.grantBusinessRole(transaction, ownerId);
    }
    return id;
  });
  return getBusiness({ viewer, params: { id: businessId } }, context);
}

export async function updateBusiness({ viewer, params, body: fields }, context) {
  await context.database.transaction(async (transaction) => {
    const business = await businessService.lockOwnBusiness(transaction, params.id, viewer);
    await saveBusinessChanges(transaction, context, { business, fields, viewer });
  });
  return getBusiness({ viewer, params }, context);
}

export async function resubmitBusiness({ viewer, params }, context) {
  await context.database.transaction(async (transaction) => {
    const { id, status } = await businessService.lockOwnBusiness(transaction, params.id, viewer);
    if (!['rejected', 'pending'].includes(status)) {
      throw new ApiError('CONFLICT', `Business ${id} has status ${status}, not rejected`);
    }
    await businessModel.updateBusiness(transaction, id, { status: 'pending', statusNote: null });
  });
  return getBusiness({ viewer, params }, context);
}

/** The details are checked first, so that a typing mistake does not use up the code. */
export async function updatePaymentDetails({ viewer, params, body: { code, bankQr } }, context) {
  const { database } = context;
  const { id, currency } = await businessService.requireOwnBusiness(database, params.id, viewer);
  if (bankQr) checkBankQr(bankQr, currency);
  const { authId } = await findAccount(database, viewer.id);
  await consumeSignInCode(context, { authId, code });
  await businessModel.updateBusiness(database, id, { bankQr });
  return getBusiness({ viewer, params }, context);
}

export async function updateBusinessAsAdmin({ viewer, params, body }, context) {
  const { id } = params;
  const { status, statusNote = null, ...fields } = body;
  await context.database.transaction(async (transaction) => {
    requireRecord(await businessModel.lockBusiness(transaction, id), `Business ${id}`);
    const business = await businessModel.findBusinessSettings(transaction, id);
    const recordAction = (action) =>
      recordAdminAction(transaction, context, {
        adminId: viewer.id,
        action,
        targetType: 'business',
        targetId: id,
      });

    if (Object.keys(fields).length > 0) {
      await saveBusinessChanges(transaction, context, { business, fields, viewer });
      await recordAction('businessEdited');
    }
    if (!status) return;
    const action = `business${upperFirst(status)}`;
    await businessModel.updateBusiness(transaction, id, { status, statusNote });
    await recordAction(action);
    if (status === business.status) return;
    await notifyUser(transaction, context, {
      userId: business.ownerId,
      kind: action,
      data: { businessName: business.name },
      link: `/business/${id}`,
    });
  });
  return getBusiness({ viewer, params }, context);
}
