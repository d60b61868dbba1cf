// The settings of `npm run dev`. Each has a default.
import { fileURLToPath } from 'node:url';
import { databaseSettingsSchema, readSettings } from '@cellhaul/server/settings.js';
import { z } from 'zod';
import { findLanAddress } from './network.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/cellhaul_dev';
const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL('.data/media', import.meta.url));
const PORT_MESSAGE = 'must be an integer from 1 to 65535';

const portSchema = z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(1, PORT_MESSAGE).max(65_535, PORT_MESSAGE);

function hasDatabaseName(url) {
  return URL.canParse(url) && new URL(url).pathname.length > 1;
}

const settingsSchema = z.object({
  DATABASE_URL: databaseSettingsSchema.shape.DATABASE_URL.pipe(
    z.string().refine(hasDatabaseName, `must name a host and a database, as in ${DEFAULT_DATABASE_URL}`),
  ).default(DEFAULT_DATABASE_URL),
  MEDIA_DIRECTORY: z.string().default(DEFAULT_MEDIA_DIRECTORY),
  // The address at which a phone reaches this computer. With 127.0.0.1, nothing listens on the network.
  LAN_ADDRESS: z.ipv4('must be an IPv4 address of this computer').default(() => findLanAddress()),
  PORT: portSchema.default(4000),
  EXPO_PORT: portSchema.default(8081),
  PREVIEW_PORT: portSchema.default(8082),
});

export function readDevelopmentSettings(environment) {
  return readSettings(settingsSchema, environment);
}
