// Seeded inputs for a zod schema: well-shaped ones, the same with one bad field, and plain junk.
import fc from 'fast-check';
import { z } from 'zod';

const DEEP = 'deeply nested';
const DEPTH = 20_000;

const AWKWARD_TEXT = ['', ' ', '\0', 'a\0b', '🧘‍♀️', '\ud83d', 'a\udc00', "'; --", '%', '__proto__', 'x'.repeat(5000)];
const AWKWARD = [...AWKWARD_TEXT, DEEP, null, true, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], [null], {}, { length: 1e9 }];

export const awkwardText = fc.constantFrom(...AWKWARD_TEXT);

const instant = fc.date({ min: new Date('2026-01-01'), max: new Date('2027-01-01'), noInvalidDate: true });
const FORMATS = {
  uuid: fc.uuid(),
  date: instant.map((date) => date.toISOString().slice(0, 10)),
  'date-time': instant.map((date) => date.toISOString()),
};

// A JSON schema cannot show a refinement, so a few fields are known by name.
const BY_NAME = {
  email: fc.uuid().map((id) => `${id}@example.com`),
  icon: fc.constant('💧'),
  timeZone: fc.constant('Asia/Tokyo'),
  number: fc.constant('4242 4242 4242 4242'),
};

function shaped(schema, name) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => shaped(choice, name)));
  if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [key, shaped(field, key)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(shaped(schema.items ?? {}), { minLength: 1, maxLength: 3 });
    case 'integer':
    case 'number':
      return fc.integer({ min: Math.max(schema.minimum ?? 0, -9999), max: Math.min(schema.maximum ?? 9, 9999) });
    case 'boolean':
      return fc.boolean();
    case 'string': {
      const pattern = new RegExp(schema.pattern?.startsWith('^') ? schema.pattern : '^[a-z]{8,12}$');
      return BY_NAME[name] ?? FORMATS[schema.format] ?? fc.stringMatching(pattern);
    }
    default:
      return fc.constant(null);
  }
}

export const wellShaped = (schema) => shaped(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));

/** Every copy of `value` that has one part, at any depth, replaced by `bad`. */
function spoiled(value, bad) {
  if (value === null || typeof value !== 'object') return [bad];
  const replace = (key, part) => Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: part });
  return [bad, ...Object.keys(value).flatMap((key) => spoiled(value[key], bad).map((part) => replace(key, part)))];
}

/** Request bodies as text, around an arbitrary of valid ones. */
export function bodiesAround(valid) {
  const oneBadField = fc
    .tuple(valid, fc.constantFrom(...AWKWARD))
    .chain(([value, bad]) => fc.constantFrom(...spoiled(value, bad)));
  return fc
    .oneof(valid, { arbitrary: oneBadField, weight: 6 }, fc.jsonValue({ stringUnit: 'binary' }))
    .map((body) => JSON.stringify(body).replace(`"${DEEP}"`, '['.repeat(DEPTH) + ']'.repeat(DEPTH)));
}
