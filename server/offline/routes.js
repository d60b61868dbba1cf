// Routes from which a phone fills its offline cache.
import { MAX_OFFLINE_BATCH_SIZE, unitIdsSchema } from '@cellhaul/domain';
import { z } from 'zod';
import { getOfflineManifest, listOfflineUnits } from './queries.js';

const commaSeparatedUnitIdsSchema = z
  .string('unitIds must be a comma-separated list of ids')
  .transform((text) => text.split(','))
  .pipe(unitIdsSchema.max(MAX_OFFLINE_BATCH_SIZE, `unitIds can hold at most ${MAX_OFFLINE_BATCH_SIZE} ids`));

export const offlineRoutes = [
  {
    method: 'get',
    path: '/offline/manifest',
    summary: 'List the id and version of each unit and shipment that the phone stores for offline use',
    handler: getOfflineManifest,
  },
  {
    method: 'get',
    path: '/offline/units',
    summary: 'Get the details of several units',
    query: z.object({ unitIds: commaSeparatedUnitIdsSchema }),
    handler: listOfflineUnits,
  },
];
