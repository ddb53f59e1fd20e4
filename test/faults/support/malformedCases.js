// A case is a list of changes, each `{ path, value }`, to a valid example of a schema's input.
import fc from 'fast-check';
import cloneDeep from 'lodash-es/cloneDeep.js';
import get from 'lodash-es/get.js';
import partition from 'lodash-es/partition.js';
import set from 'lodash-es/set.js';
import { z } from 'zod';
import { MALFORMED_CURSORS, MALFORMED_VALUES } from './malformedValues.js';

const SEED = 20270108;
// Multiplies the sample sizes, for a longer run by hand.
const SCALE = Number(process.env.MALFORMED_INPUT_SCALE ?? 1);
const MAX_CANDIDATES_PER_SCHEMA = 700 * SCALE;
const ACCEPTED_CASES_PER_FIELD = 6 * SCALE;
const REFUSED_CASES_PER_FIELD = SCALE;
const COMBINED_CASE_COUNT = 8 * SCALE;
const CURSOR_CASE_COUNT = 20 * SCALE;

function sampleItems(items, count, seed) {
  const length = Math.min(count, items.length);
  const arbitrary = fc.shuffledSubarray(items, { minLength: length, maxLength: length });
  return fc.sample(arbitrary, { seed, numRuns: 1, unbiased: true })[0];
}

function listBoundaryValues({ enum: options = [], minimum, maximum, maxLength }) {
  const longTexts = maxLength ? ['a', 'ﷺ'].map((letter) => letter.repeat(maxLength)) : [];
  return [...options, ...longTexts, ...[minimum, maximum].filter(Number.isFinite)];
}

/** Returns `{ path, values }` for each field at any depth of `jsonSchema`. */
function listFields(jsonSchema, example, parentPath = []) {
  const { properties = {}, items } = jsonSchema;
  const children = items ? [[0, items]] : Object.entries(properties);
  return children.flatMap(([key, child]) => {
    const path = [...parentPath, key];
    const variants = child.anyOf ?? child.oneOf ?? [child];
    const validValue = get(example, path);
    const values = [
      ...MALFORMED_VALUES,
      ...variants.flatMap(listBoundaryValues),
      ...(typeof validValue === 'string' ? [`${validValue}\0a`, `${validValue}\ud800`] : []),
    ];
    return [{ path, values }, ...variants.flatMap((variant) => listFields(variant, example, path))];
  });
}

export function applyChanges(example, changes) {
  const input = cloneDeep(example);
  for (const { path, value } of changes) set(input, path, cloneDeep(value));
  return input;
}

/** Most of the cases pass `schema`, because only those reach the code and SQL behind it. */
export function generateCases(schema, example) {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const variants = jsonSchema.anyOf ?? jsonSchema.oneOf ?? jsonSchema.allOf ?? [jsonSchema];
  const fields = variants.flatMap((variant) => listFields(variant, example));
  // Each schema gets another sample, so that the routes together cover every value.
  const seed = SEED + JSON.stringify(jsonSchema).length;
  const listIssues = (changes) =>
    schema.safeParse(applyChanges(example, changes)).error?.issues ?? [];
  const isAccepted = (changes) => listIssues(changes).length === 0;

  const cursorPath = fields.find(({ path }) => path.at(-1) === 'cursor')?.path;
  const candidatesPerField = Math.ceil(MAX_CANDIDATES_PER_SCHEMA / fields.length);
  const cases = [];
  const combinableChangesByField = [];
  for (const [index, { path, values }] of fields.entries()) {
    const candidates = sampleItems(values, candidatesPerField, seed + index);
    const changes = candidates.map((value) => ({
      path,
      value,
      issues: listIssues([{ path, value }]),
    }));
    const [acceptedChanges, refusedChanges] = partition(
      changes,
      ({ issues }) => issues.length === 0,
    );
    const selectedChanges = [
      ...sampleItems(acceptedChanges, ACCEPTED_CASES_PER_FIELD, seed + index),
      ...sampleItems(refusedChanges, REFUSED_CASES_PER_FIELD, seed + index),
    ];
    cases.push(...selectedChanges.map(({ value }) => [{ path, value }]));

    // A value such as `lat` is valid only together with another field.
    const combinableChanges = changes.filter(({ issues }) =>
      issues.every(({ code }) => code === 'custom'),
    );
    if (combinableChanges.length > 0 && path !== cursorPath) {
      combinableChangesByField.push(combinableChanges.map(({ value }) => ({ path, value })));
    }
  }

  const combinationArbitrary = fc
    .subarray(combinableChangesByField)
    .chain((lists) => fc.tuple(...lists.map((changes) => fc.constantFrom(...changes))));
  const combinedCases = fc
    .sample(combinationArbitrary, { seed, numRuns: 10 * COMBINED_CASE_COUNT, unbiased: true })
    .filter((changes) => changes.length > 1 && isAccepted(changes))
    .slice(0, COMBINED_CASE_COUNT);

  const cursors = cursorPath ? sampleItems(MALFORMED_CURSORS, CURSOR_CASE_COUNT, seed) : [];
  const cursorCases = cursors.flatMap((value, index) =>
    sampleItems([[], ...combinedCases], SCALE, seed + index).map((changes) => [
      ...changes,
      { path: cursorPath, value },
    ]),
  );
  return [...cases, ...combinedCases, ...cursorCases];
}
