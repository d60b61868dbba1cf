// Generates malformed variants of a valid request. A mutation is a list of `[path, value]` replacements.
import fc from 'fast-check';
import { JPEG_FILE } from '../../support/files.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const EDGE_TEXTS = ['', ' ', '\0', 'a\0b', '\ud800', '%', '\\', "'; --", '<b>', '__proto__', 'constructor', 'İß😀'];
const LONG_TEXTS = [200, 201, 800, 1500].map((length) => '電'.repeat(length));
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, 'NaN', 'Infinity', '1e999', '9'.repeat(14)];
const EDGE_DATES = ['0000-01-01', '2026-02-30', '9999-12-31'];
const EDGE_TIMES = ['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59-23:59', '2026-03-01T08:30:00+23:59'];
const OTHER_TYPES = [undefined, null, true, [], [null], [[]], ['a', 'b'], {}, { toString: null }, { length: 1e9 }];

const CONTENT_TYPES = [
  'application/json',
  'application/json; charset=utf-7',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'text/plain',
  ';',
];
const RAW_BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  'a=%',
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
];

/** Returns the path of every value that is nested in `value`. Of an array, it visits only the first element. */
function listValuePaths(value, path) {
  if (value === null || typeof value !== 'object') return [];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return keys.flatMap((key) => [[...path, key], ...listValuePaths(value[key], [...path, key])]);
}

/** Includes the optional fields of the route's schemas, which `request` omits. */
function listFieldPaths(route, request) {
  const parameterPaths = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ['params', name]);
  const schemaPaths = ['query', 'body'].flatMap((part) => {
    const emptyFields = Object.fromEntries(Object.keys(route[part]?.shape ?? {}).map((name) => [name, null]));
    return listValuePaths({ ...emptyFields, ...request[part] }, [part]);
  });
  return [...parameterPaths, ...schemaPaths];
}

/** `recordIds` are the ids of existing records, which are well-formed but mostly of the wrong kind. */
function createValueArbitrary(recordIds) {
  const groups = [
    EDGE_TEXTS,
    LONG_TEXTS,
    EDGE_NUMBERS,
    [...EDGE_DATES, ...EDGE_TIMES],
    OTHER_TYPES,
    [UNKNOWN_ID, ...recordIds],
  ];
  return fc.oneof(
    ...groups.map((values) => fc.constantFrom(...values)),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
}

function createCursorArbitrary(valueArbitrary) {
  const sortKeys = valueArbitrary.chain((value) =>
    fc.constantFrom([value], [value, UNKNOWN_ID], ['a', value], ['Packed', value, UNKNOWN_ID]),
  );
  return fc.oneof(
    valueArbitrary,
    sortKeys.map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url')),
  );
}

function createReplacement(path, arbitrary) {
  return arbitrary.map((value) => [path, value]);
}

function listFileMutations({ bytes }) {
  const truncatedBytes = [bytes, JPEG_FILE.bytes].map((content) =>
    fc.nat(content.length).map((size) => content.subarray(0, size)),
  );
  return [
    createReplacement(['file', 'name'], fc.constantFrom(...EDGE_TEXTS, ...LONG_TEXTS, '../../file.pdf')),
    createReplacement(['file', 'bytes'], fc.oneof(fc.uint8Array(), ...truncatedBytes)),
  ].map((replacement) => fc.tuple(replacement));
}

/** Returns one arbitrary for each part of `request` that can be malformed. */
export function listMutationArbitraries(route, request, recordIds) {
  const valueArbitrary = createValueArbitrary(recordIds);
  const fieldMutations = listFieldPaths(route, request).map((path) =>
    fc.tuple(createReplacement(path, path[1] === 'cursor' ? createCursorArbitrary(valueArbitrary) : valueArbitrary)),
  );
  const headerName = route.method === 'get' ? 'Authorization' : 'Idempotency-Key';
  const headerMutation = fc.tuple(
    createReplacement(['headers', headerName], fc.constantFrom('', 'Bearer ÿ', 'k'.repeat(3000))),
  );
  const bodyMutation = fc.tuple(
    createReplacement(['rawBody'], fc.oneof(fc.constantFrom(...RAW_BODIES), fc.uint8Array())),
    createReplacement(['headers', 'Content-Type'], fc.constantFrom(...CONTENT_TYPES)),
  );
  return [
    ...fieldMutations,
    headerMutation,
    ...(route.method === 'get' ? [] : [bodyMutation]),
    ...(request.file ? listFileMutations(request.file) : []),
  ];
}

function replaceValue(target, [key, ...remainingPath], value) {
  const newValue = remainingPath.length === 0 ? value : replaceValue(target?.[key], remainingPath, value);
  return Array.isArray(target) ? target.with(key, newValue) : { ...target, [key]: newValue };
}

export function applyMutation(request, mutation) {
  return mutation.reduce((result, [path, value]) => replaceValue(result, path, value), request);
}
