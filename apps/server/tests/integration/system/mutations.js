import { nanoid } from 'nanoid';
import { encodeCursor } from './samples.js';

const NESTING_DEPTH = 1000;
const INVALID_TEXTS = ['a\0', 'x'.repeat(9000)];

/** For each part of a request, the values that none of its fields accepts. An array repeats a field. */
const INVALID_VALUES = {
  params: ['a%00', '%E0%A4%A', '%ED%A0%80', 'x'.repeat(9000)],
  query: ['a%00', ['1', '1'], 'x'.repeat(9000)],
  form: [...INVALID_TEXTS, '../..', ['a', 'a']],
  body: [
    ...INVALID_TEXTS,
    '\uD800',
    Number.MAX_VALUE,
    { toString: 1, length: 1e9 },
    JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  ],
};

const NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 15, 2 ** 31, 2 ** 63, 1e-320, 'NaN', '1e999'];
const DATES = ['0000-01-01', '1970-01-01', '2027-02-29', '2199-12-31', '+275760-09-13'];
const INSTANTS = [
  ...DATES.map((date) => `${date}T00:00:00+23:59`),
  '2027-06-30T23:59:60Z',
  '2027-06-12T08:00:00+99:99',
  `2027-06-12T08:00:00.${'9'.repeat(200)}Z`,
];
const TIME_ZONES = ['Mars/Olympus', '+23:59', '-0530', '−05:00', 'zulu', 'EST5EDT', 'Factory'];
const TEXTS = ['', '__proto__', `'"\\{%_$1`, '\u0301', '\uFDFA'.repeat(20), '\u{1F3CC}'];
const CURSORS = [
  '!',
  ...NUMBERS.map((number) => encodeCursor(number)),
  ...[...DATES, ...INSTANTS, 'infinity'].map((value) => encodeCursor(value, 'id')),
  encodeCursor('2027-06-12T08:00:00Z', '\0'),
];

const VALUES_BY_NAME_PATTERN = [
  [/^cursor$/, CURSORS],
  [/^timeZone$/, TIME_ZONES],
  [/date$/i, DATES],
  [/At$/, INSTANTS],
];

/** Returns values at the edges of the type of `sample`. A field may accept some of them. */
function listEdgeValues(fieldName, sample) {
  if (typeof sample === 'number') {
    return NUMBERS;
  }
  if (typeof sample !== 'string') {
    return [[], {}, true, 'true'];
  }

  return VALUES_BY_NAME_PATTERN.find(([pattern]) => pattern.test(fieldName))?.[1] ?? TEXTS;
}

/** Returns `{ path, sample }` for each field at any depth of `value`. An array has only its first. */
function listFields(value, parentPath) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(
    ([key, sample]) => {
      const path = [...parentPath, key];
      return [{ path, sample }, ...listFields(sample, path)];
    },
  );
}

function replaceField(parent, [key, ...childPath], value) {
  const child = childPath.length === 0 ? value : replaceField(parent[key], childPath, value);
  return Array.isArray(parent) ? parent.with(key, child) : { ...parent, [key]: child };
}

/** Gives a request that creates a record an unused ID, because a repeated one stores nothing. */
function assignUnusedId(request) {
  const isCreatedAtPath = /^PUT \/[\w-]+\/:id$/.test(request.name);
  const part = isCreatedAtPath ? 'params' : ['body', 'form'].find((key) => request[key]?.id);
  return part ? replaceField(request, [part, 'id'], nanoid()) : request;
}

function listMutations(request, listValues) {
  const fields = Object.keys(INVALID_VALUES).flatMap((part) => listFields(request[part], [part]));
  return fields.flatMap(({ path, sample }) =>
    listValues(path, sample).map((value) => ({
      ...replaceField(assignUnusedId(request), path, value),
      description: `${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`,
    })),
  );
}

/** Returns copies of a row of `ROUTES` or `SOCKET_EVENTS` that each have one invalid field. */
export function listInvalidRequests(request) {
  return listMutations(request, (path) =>
    path.at(-1) === request.lenientField ? [] : INVALID_VALUES[path[0]],
  );
}

/** Returns copies of such a row that each have one field at the edge of its type. */
export function listEdgeRequests(request) {
  return listMutations(request, (path, sample) => {
    const values =
      path.at(-1) === request.lenientField
        ? INVALID_VALUES.body
        : [null, ...listEdgeValues(path.at(-1), sample)];
    return ['params', 'query'].includes(path[0]) ? values.map(encodeURIComponent) : values;
  });
}
