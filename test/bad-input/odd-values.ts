import fc from 'fast-check';

const DATES = [
  '1900-01-01',
  '2199-12-30',
  '2199-12-31',
  '0000-01-01',
  '9999-12-27',
  '2016-02-29',
  '2027-02-30',
  '2026-12-28',
  '2027-01-04',
  '2027-01-05',
  '2027-03-22',
];
const INSTANTS = [
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999-23:59',
  '1970-01-01T00:00:00Z',
  '2027-01-07T09:00:00.000Z',
  '2027-01-07T09:00Z',
  '2027-03-28T01:30:00.1234567890123Z',
  '2027-06-30T23:59:60Z',
  '+275760-09-13T00:00:00Z',
];
const TIMES = ['00:00', '01:30', '23:59', '24:00', '7:5', '12:00:00'];
const ZONES = [
  'UTC',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
  'Asia/Kathmandu',
  'europe/london',
  '+05:30',
  'Mars/Olympus',
];
const NUMBERS = [0, -1, 1, 0.5, 7, 72, 100, 100_000, 2 ** 31, 2 ** 53, 1e308, '١٢', '１２', '1e3', 'NaN', ''];
const TEXTS = [
  '',
  ' ',
  '\0',
  '\ud83e',
  '🦆',
  '\u202e',
  "'; DROP TABLE tasks; --",
  '{{name}} $t(x)',
  '__proto__',
  'constructor',
  '../../x',
  'x'.repeat(5000),
];
const CHOICES = ['task', 'job', 'achievement', 'voice', 'firstTo', 'mostPoints', 'both', 'term', 'ar'];

/** Values that look like the valid one, since only those get past a schema to the rules behind it. */
function lookalikesOf(valid, ids) {
  if (typeof valid === 'number') return NUMBERS;
  if (typeof valid === 'boolean') return [true, false];
  if (Array.isArray(valid)) return [[], [...valid, ...valid], valid.slice(1), [valid]];
  if (typeof valid !== 'string') return [...ids, ...NUMBERS];
  if (/^[\da-f-]{36}/.test(valid)) return [...ids, valid.toUpperCase()];
  if (/^[\d-]{10}T/.test(valid)) return INSTANTS;
  if (/^[\d-]{10}$/.test(valid)) return DATES;
  if (/^\d\d:\d\d$/.test(valid)) return TIMES;
  return valid.includes('/') ? ZONES : [...TEXTS, ...CHOICES];
}

/** Every value within a request, with the keys that lead to it. */
function listPlaces(value, keys) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, valid]) => [
    { keys: [...keys, key], valid },
    ...listPlaces(valid, [...keys, key]),
  ]);
}

function replaceAt(whole, [key, ...deeper], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: replaceAt(copy[key], deeper, value) });
}

const placesIn = (request) => listPlaces(request, []).filter(({ keys }) => keys.length > 1);

/** One or two values of a valid request, each left out or swapped for an odd one. */
export function oddChangesTo(request, ids) {
  const changes = placesIn(request).map(({ keys, valid }) =>
    fc.record({
      keys: fc.constant(keys),
      value: fc.oneof(
        { weight: 5, arbitrary: fc.constantFrom(...lookalikesOf(valid, ids)) },
        fc.constantFrom(undefined, null),
        fc.constantFrom(...TEXTS),
        fc.jsonValue({ maxDepth: 2 }),
      ),
    }),
  );
  return fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 2 });
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
const mapValues = (object = {}, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

export function applyChanges(request, changes) {
  const { params, query, body } = changes.reduce(
    (changed, { keys, value }) => replaceAt(changed, keys, value),
    request,
  );
  return {
    body,
    params: mapValues(params, (value) => encodeURIComponent(asText(value))),
    query: mapValues(query, (value) => (Array.isArray(value) ? value.map(asText) : asText(value))),
  };
}
