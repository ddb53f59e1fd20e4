// A declaration is `{ isAutofilled, answers }`, where `answers` holds the typed text by field key.
// `sourceValues` is a result of `autofillDeclaration`.
import { parseDeclarationAnswer } from './declaration.js';

/** Returns the value that Autofill has for `field`, unless it is blank or the portal refuses it. */
function getValidSourceValue(template, field, sourceValues) {
  return parseDeclarationAnswer(template, field, sourceValues[field.key] ?? '').value || null;
}

/**
 * Returns `{ text, issue, differsFromSource }` for `field`. A typed answer overrides an autofilled
 * one, and both are validated. `text` is in the portal's format, or unchanged if it has an `issue`.
 */
export function resolveAnswer(template, field, declaration, sourceValues) {
  const autofilledText = declaration.isAutofilled ? sourceValues[field.key] : undefined;
  const text = declaration.answers[field.key] ?? autofilledText ?? '';
  const result = parseDeclarationAnswer(template, field, text);
  if (result.reason) return { text, issue: result, differsFromSource: false };

  const sourceValue = getValidSourceValue(template, field, sourceValues);
  const differsFromSource = Boolean(result.value && sourceValue) && result.value !== sourceValue;
  return { text: result.value, issue: null, differsFromSource };
}

/** Returns the declaration after Autofill. A typed answer yields only to a valid source value. */
export function applyAutofill(template, declaration, sourceValues) {
  const answers = { ...declaration.answers };
  for (const field of template.fields) {
    if (!answers[field.key] || getValidSourceValue(template, field, sourceValues)) {
      delete answers[field.key];
    }
  }
  return { isAutofilled: true, answers };
}

/** Counts `fields`, each with its resolved `answer`. A blank optional field is not counted. */
export function countFilledFields(fields) {
  const countedFields = fields.filter(({ isOptional, answer }) => !isOptional || answer.text);
  return {
    filledCount: countedFields.filter(({ answer }) => answer.text && !answer.issue).length,
    totalCount: countedFields.length,
  };
}
