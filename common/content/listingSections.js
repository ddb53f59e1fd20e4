// The six Community sections. The schemas, compose forms, filters and detail tables all derive
// from these declarations.
//
// A field has a `name` and a `kind`: choice, text, number, amount, boolean, date or time. It may have:
// - `isRequired`: the app's form asks for it. The API accepts a listing without it
// - `isFilter`: lists filter by its value, or by a range for a number or an amount
// - `isInSummary`: a row shows it
// - `formRow`: fields with the same value share a line of the form
// - `hasHint`: the form shows its `hint` from the locales
// - `excludedBy`: the `[name, value]` of another field under which it does not apply

export const LISTING_STATUSES = ['active', 'reserved', 'closed'];

const NOTICE_SECTION = { statuses: ['active', 'closed'], sorts: ['latest'] };
const MARKET_SECTION = {
  statuses: LISTING_STATUSES,
  sorts: ['latest', 'lowestPrice', 'highestPrice'],
};
const MARKET_PRICE_FIELD = { name: 'price', kind: 'amount', isRequired: true, isFilter: true };

function defineChoice(name, options, properties) {
  return { name, kind: 'choice', options, isFilter: true, ...properties };
}

function defineNumber(name, [min, max], properties) {
  return { name, kind: 'number', min, max, decimalCount: 0, ...properties };
}

export const LISTING_SECTIONS = {
  travelInfo: {
    ...NOTICE_SECTION,
    fields: [
      defineChoice(
        'topic',
        ['question', 'visa', 'transport', 'money', 'food', 'health', 'dailyLife'],
        { isRequired: true },
      ),
    ],
  },
  job: {
    ...NOTICE_SECTION,
    fields: [
      defineChoice('jobKind', ['hiring', 'seeking'], { isRequired: true }),
      { name: 'employer', kind: 'text', isInSummary: true, excludedBy: ['jobKind', 'seeking'] },
      { name: 'workplace', kind: 'text', isInSummary: true },
      { name: 'price', kind: 'amount' },
      defineChoice('payPeriod', ['month', 'day', 'hour', 'year']),
      {
        name: 'hasWorkPermitSupport',
        kind: 'boolean',
        isFilter: true,
        excludedBy: ['jobKind', 'seeking'],
      },
    ],
  },
  meetup: {
    ...NOTICE_SECTION,
    sorts: ['soonest', 'latest'],
    fields: [
      { name: 'date', kind: 'date', isRequired: true },
      { name: 'time', kind: 'time', isRequired: true, isInSummary: true },
      { name: 'venue', kind: 'text', isRequired: true, isInSummary: true },
      defineNumber('capacity', [2, 200], { isRequired: true, hasHint: true }),
      { name: 'price', kind: 'amount' },
    ],
  },
  realEstate: {
    ...MARKET_SECTION,
    fields: [
      defineChoice('dealType', ['rent', 'sale'], { isRequired: true, isInSummary: true }),
      MARKET_PRICE_FIELD,
      { name: 'deposit', kind: 'amount', excludedBy: ['dealType', 'sale'] },
      defineNumber('roomCount', [0, 99], {
        formRow: 'size',
        hasHint: true,
        isFilter: true,
        isInSummary: true,
      }),
      defineNumber('areaSqm', [1, 1_000_000], {
        formRow: 'size',
        decimalCount: 2,
        unit: 'm²',
        isFilter: true,
        isInSummary: true,
      }),
    ],
  },
  usedCar: {
    ...MARKET_SECTION,
    fields: [
      MARKET_PRICE_FIELD,
      { name: 'make', kind: 'text', formRow: 'vehicle', isRequired: true },
      { name: 'model', kind: 'text', formRow: 'vehicle', isRequired: true },
      defineNumber('year', [1950, 2100], {
        formRow: 'usage',
        isRequired: true,
        isFilter: true,
        isInSummary: true,
      }),
      defineNumber('mileageKm', [0, 2_000_000], {
        formRow: 'usage',
        unit: 'km',
        isFilter: true,
        isInSummary: true,
      }),
      defineChoice('fuel', ['gasoline', 'diesel', 'hybrid', 'electric', 'lpg'], {
        isInSummary: true,
      }),
      defineChoice('transmission', ['automatic', 'manual']),
    ],
  },
  secondHand: {
    ...MARKET_SECTION,
    fields: [
      // A price of zero means that the item is free.
      { ...MARKET_PRICE_FIELD, offersFree: true },
      { name: 'isNegotiable', kind: 'boolean', excludedBy: ['price', '0'] },
      defineChoice(
        'category',
        [
          'furniture',
          'appliances',
          'electronics',
          'household',
          'kids',
          'sports',
          'fashion',
          'books',
          'other',
        ],
        { isRequired: true },
      ),
      defineChoice('condition', ['new', 'likeNew', 'good', 'worn']),
    ],
  },
};

export const LISTING_TYPES = Object.keys(LISTING_SECTIONS);
