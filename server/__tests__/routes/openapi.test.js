// Tests the OpenAPI document.
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createOpenApiDocument, OPENAPI_FILE_URL } from '../../openapi/document.js';
import { routes } from '../../routes.js';

const document = JSON.parse(JSON.stringify(createOpenApiDocument(routes)));

test('docs/openapi.json is current', async () => {
  expect(JSON.parse(await readFile(OPENAPI_FILE_URL)), 'Run: npm run openapi').toEqual(document);
});

test('states the limits of the schema that validates a request', () => {
  const { schema } = document.paths['/units'].post.requestBody.content['application/json'];

  expect(schema.properties.capacityKwh).toEqual({ type: 'number', minimum: 1, maximum: 100_000 });
});

test('describes the file, boolean and JSON fields of a multipart request', () => {
  const { schema } = document.paths['/imports/units'].post.requestBody.content['multipart/form-data'];

  expect(schema.properties).toMatchObject({
    file: { format: 'binary' },
    dryRun: { type: 'boolean' },
    columnMapping: { contentMediaType: 'application/json', contentSchema: { properties: { serial: {} } } },
  });
});

test('throws for a route whose response has no description', () => {
  expect(() => createOpenApiDocument([{ method: 'get', path: '/new' }])).toThrow('no description for GET /new');
});
