import { z } from 'zod';
import {
  parseNationality,
  parsePassportName,
  parsePassportNumber,
  parseSex,
} from '../rules/passportInput.js';
import { addIssue, createParsedSchema } from './issues.js';
import { allowBlank, dateSchema } from './primitives.js';

export const MAX_PASSPORT_COUNT = 10;
export const PASSPORT_SEXES = ['F', 'M', 'X'];

const nameSchema = allowBlank(createParsedSchema(parsePassportName, 60)).transform(
  (name) => name ?? '',
);

const passportShape = {
  surname: nameSchema,
  givenNames: nameSchema,
  number: createParsedSchema(parsePassportNumber, 30),
  nationality: createParsedSchema(parseNationality),
  birthDate: dateSchema,
  sex: createParsedSchema(parseSex),
  issueDate: dateSchema,
  expiryDate: dateSchema,
};

export const PASSPORT_KEYS = Object.keys(passportShape);

/** A holder with a single name has an empty `surname` or `givenNames`. An expired passport passes. */
export const passportSchema = z.object(passportShape).superRefine((passport, context) => {
  if (!passport.surname && !passport.givenNames) {
    addIssue(context, { reason: 'passportNameRequired', path: ['surname'] });
  }
  if (passport.issueDate && passport.issueDate < passport.birthDate) {
    addIssue(context, { reason: 'issueBeforeBirth', path: ['issueDate'] });
  }
  if (passport.expiryDate && passport.expiryDate <= passport.issueDate) {
    addIssue(context, { reason: 'expiryNotAfterIssue', path: ['expiryDate'] });
  }
});
