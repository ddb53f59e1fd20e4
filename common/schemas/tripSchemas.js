import { z } from 'zod';
import { DESTINATION_COUNTRY_CODES } from '../rules/countryNames.js';
import { normalizeDocumentCode } from '../rules/passportInput.js';
import { addIssue, createParsedSchema } from './issues.js';
import { MAX_PASSPORT_COUNT } from './passportSchemas.js';
import {
  allowBlank,
  countryCodeSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from './primitives.js';

// An IATA (KE, 7C, Z2) or ICAO (KAL) airline code, one to four digits and an optional suffix.
const FLIGHT_NUMBER_PATTERN = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])\d{1,4}[A-Z]?$/;

const flightNumberSchema = createParsedSchema((text) => {
  const value = normalizeDocumentCode(text);
  return FLIGHT_NUMBER_PATTERN.test(value) ? { value } : { reason: 'flightNumberInvalid' };
}, 20);

/** Dates are calendar dates at the destination. `correctedLastDate` is read from the entry stamp. */
export const tripFormSchema = z
  .object({
    destination: countryCodeSchema.pipe(z.enum(DESTINATION_COUNTRY_CODES)),
    arrivalDate: dateSchema,
    departureDate: allowBlank(dateSchema),
    arrivalFlight: allowBlank(flightNumberSchema),
    departureFlight: allowBlank(flightNumberSchema),
    accommodationName: allowBlank(createTextSchema({ max: 100 })),
    accommodationAddress: allowBlank(createTextSchema({ max: 215 })),
    travelerIds: z
      .array(idSchema)
      .max(MAX_PASSPORT_COUNT)
      .transform((ids) => [...new Set(ids)])
      .default([]),
    correctedLastDate: allowBlank(dateSchema),
  })
  .superRefine((trip, context) => {
    for (const field of ['departureDate', 'correctedLastDate']) {
      if (trip[field] && trip[field] < trip.arrivalDate) {
        addIssue(context, { reason: 'dateBeforeArrival', path: [field] });
      }
    }
  });
