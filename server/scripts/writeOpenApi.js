// `npm run openapi`: regenerates docs/openapi.json. It needs the development dependencies.
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { createOpenApiDocument, OPENAPI_FILE_URL } from '../openapi/document.js';
import { routes } from '../routes.js';

const formatOptions = { ...(await resolveConfig(OPENAPI_FILE_URL)), parser: 'json' };
await writeFile(OPENAPI_FILE_URL, await format(JSON.stringify(createOpenApiDocument(routes)), formatOptions));
console.log(`Wrote ${routes.length} operations to docs/openapi.json`);
