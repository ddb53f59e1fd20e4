import { z } from 'zod';
import { ATTRACTION_ICONS } from '../content/attractionIcons.js';
import { parseVoltageInput, PLUG_TYPES } from '../rules/power.js';
import { isTimeZone } from '../rules/timeZones.js';
import { createParsedSchema } from './issues.js';
import {
  acceptNumericString,
  allowBlank,
  countryCodeSchema,
  createLocalizedTextSchema,
  createTextSchema,
  dateSchema,
  httpsUrlSchema,
  latitudeSchema,
  longitudeSchema,
} from './primitives.js';
import { requireUniqueProperty } from './uniqueProperty.js';
import { verificationSchema } from './verificationSchemas.js';

export const VISA_REQUIREMENTS = [
  'visaFree',
  'travelAuthorization',
  'visaOnArrival',
  'eVisa',
  'visaRequired',
];
export const EMERGENCY_KINDS = ['police', 'ambulance', 'fire', 'touristHelp', 'other'];

const nameSchema = createLocalizedTextSchema({ max: 80 });
const noteSchema = createLocalizedTextSchema({ max: 500 }).nullish();

const dialNumberSchema = createParsedSchema((text) => {
  const number = text
    .normalize('NFKC')
    .split(/[\s().\p{Pd}]+/u)
    .filter(Boolean)
    .join('-');
  return /^\+?\d(-?\d){1,14}$/.test(number) ? { value: number } : { reason: 'dialNumberInvalid' };
}, 30);

const timeZoneSchema = createParsedSchema((text) =>
  // Node also accepts UTC offsets and abbreviations, which a phone may refuse.
  text.includes('/') && isTimeZone(text) ? { value: text } : { reason: 'timeZoneInvalid' },
);

const visaRuleSchema = z.object({
  nationality: countryCodeSchema,
  requirement: z.enum(VISA_REQUIREMENTS),
  permittedDayCount: allowBlank(acceptNumericString(z.int().min(1).max(366))),
  // False where the visa has fixed dates, so that the arrival date does not give the last day.
  isCountedFromEntry: z.boolean().default(true),
  validUntil: allowBlank(dateSchema),
  note: noteSchema,
  officialUrl: allowBlank(httpsUrlSchema),
  verification: verificationSchema,
});

const emergencyContactSchema = z.object({
  kind: z.enum(EMERGENCY_KINDS).default('other'),
  service: nameSchema,
  number: dialNumberSchema,
  alternateNumber: allowBlank(dialNumberSchema),
  note: noteSchema,
  verification: verificationSchema,
});

const missionSchema = z.object({
  name: nameSchema,
  officeNumber: dialNumberSchema,
  consularNumber: allowBlank(dialNumberSchema),
  emergencyNumber: allowBlank(dialNumberSchema),
  verification: verificationSchema,
  address: allowBlank(createTextSchema({ max: 200 })),
  lat: latitudeSchema,
  lng: longitudeSchema,
  locationVerification: verificationSchema,
  note: noteSchema,
});

const attractionSchema = z.object({
  name: nameSchema,
  description: createLocalizedTextSchema({ max: 120 }).nullish(),
  icon: z.enum(ATTRACTION_ICONS).default(ATTRACTION_ICONS[0]),
  lat: latitudeSchema,
  lng: longitudeSchema,
  verification: verificationSchema,
});

/** A new country requires only `code`, `visaText` and `timeZones`, the main zone first. */
export const countryInfoSchema = z.object({
  code: countryCodeSchema,
  visaText: createLocalizedTextSchema({ max: 1000 }),
  visaUrl: allowBlank(httpsUrlSchema),
  visaVerification: verificationSchema,
  visaRules: z
    .array(visaRuleSchema)
    .max(250)
    .superRefine(requireUniqueProperty('nationality'))
    .default([]),
  passportRule: z
    .object({
      minimumMonthCount: acceptNumericString(z.int().min(0).max(12)),
      note: noteSchema,
      verification: verificationSchema,
    })
    .nullish(),
  timeZones: z.array(timeZoneSchema).min(1).max(12),
  timeZoneVerification: verificationSchema,
  voltage: allowBlank(createParsedSchema(parseVoltageInput, 20)),
  frequencyHz: allowBlank(acceptNumericString(z.literal([50, 60]))),
  plugTypes: z
    .array(z.string().trim().toUpperCase().pipe(z.enum(PLUG_TYPES)))
    .max(PLUG_TYPES.length)
    .default([]),
  powerNote: noteSchema,
  powerVerification: verificationSchema,
  emergency: z.array(emergencyContactSchema).max(12).default([]),
  missions: z.array(missionSchema).max(20).default([]),
  attractions: z.array(attractionSchema).max(30).default([]),
});
