import { autofillDeclaration, listDeclarationSections } from '@majung/common/rules/declaration.js';
import { applyAutofill, resolveAnswer } from '@majung/common/rules/declarationAnswers.js';
import { getDeclaration, useVault } from '../state/vaultStore.js';
import { useActiveTripStatus } from './tripService.js';

/** Returns the sections of `template`, each field with its `answer` for `passport`, and actions. */
export function useDeclaration(template, passport) {
  const { declarations, updateDeclaration } = useVault();
  const trip = useActiveTripStatus()?.trip;
  const key = { passportId: passport?.id, countryCode: template.countryCode };
  const declaration = getDeclaration(declarations, key);
  const isTraveler = trip?.travelerIds.includes(passport?.id);
  const sourceValues = autofillDeclaration(template, passport, isTraveler ? trip : null);

  const addAnswer = (field) => ({
    ...field,
    isWordingSourced: template.wordingVerification.status === 'sourced',
    answer: resolveAnswer(template, field, declaration, sourceValues),
  });
  return {
    sections: listDeclarationSections(template).map((section) => ({
      ...section,
      fields: section.fields.map(addAnswer),
    })),
    autofillAnswers: () =>
      updateDeclaration(key, applyAutofill(template, declaration, sourceValues)),
    saveAnswer: (fieldKey, text) =>
      updateDeclaration(key, { answers: { ...declaration.answers, [fieldKey]: text } }),
    clearAnswers: () => updateDeclaration(key, { isAutofilled: false, answers: {} }),
  };
}
