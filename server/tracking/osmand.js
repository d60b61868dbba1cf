// Reads a position report in the OsmAnd protocol, as query parameters, a form body or Traccar Client's JSON.
import { promisify } from 'node:util';
import { positionSchema } from '@cellhaul/domain';
import express from 'express';
import { z } from 'zod';
import { parseFields } from '../http/input.js';

// The protocol reads a smaller integer timestamp as seconds, and any other as milliseconds.
const MAX_EPOCH_SECONDS = 2 ** 31 - 1;
const TIME_WITHOUT_ZONE = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/;
const TOKEN_MESSAGE = 'Send the tracking token as the device id';

const readFormBody = promisify(express.urlencoded());
const readJsonBody = promisify(express.json());

const tokenSchema = z.object({ id: z.string(TOKEN_MESSAGE).trim().min(1, TOKEN_MESSAGE) });

/** Every parameter is optional here, because a JSON report has none. */
export const osmAndParametersSchema = z
  .object({
    id: z.string(),
    deviceid: z.string(),
    lat: z.string(),
    lon: z.string(),
    location: z.string(),
    timestamp: z.string(),
    valid: z.string(),
  })
  .partial();

function parseCoordinate(text) {
  return text?.trim() ? Number(text) : undefined;
}

/** Returns `timestamp` in ISO 8601 if the protocol defines its format, and unchanged otherwise. */
function normalizeTimestamp(timestamp) {
  if (TIME_WITHOUT_ZONE.test(timestamp)) return `${timestamp.replace(' ', 'T')}Z`;
  if (!/^\d{1,14}(\.\d+)?$/.test(timestamp)) return timestamp;

  const epochValue = Number(timestamp);
  return new Date(epochValue < MAX_EPOCH_SECONDS ? epochValue * 1000 : epochValue).toISOString();
}

function readParameters(parameters) {
  const { id, deviceid, lat, lon, location, timestamp, valid } = parseFields(osmAndParametersSchema, parameters);
  // A tracker without a GPS fix sends stale or zero coordinates.
  if (/^(false|0)$/i.test(valid)) return { id: id ?? deviceid };

  const [latitude, longitude] = (location?.split(',') ?? [lat, lon]).map(parseCoordinate);
  return { id: id ?? deviceid, latitude, longitude, timestamp: normalizeTimestamp(timestamp) };
}

/** A token in the URL takes precedence, as it does over a form body: the device id can be the tracker's default. */
function readJsonReport({ device_id: deviceId, location }, query) {
  const { latitude, longitude } = location?.coords ?? {};
  return { id: query.id ?? query.deviceid ?? deviceId, latitude, longitude, timestamp: location?.timestamp };
}

/** Returns `{ token, position }`. `position` is null for a report without coordinates, which trackers also send. */
export async function readOsmAndReport(request, response) {
  await readFormBody(request, response);
  await readJsonBody(request, response);
  const { body = {}, query } = request;
  const isJsonReport = 'device_id' in body || typeof body.location === 'object';
  const report = isJsonReport ? readJsonReport(body, query) : readParameters({ ...body, ...query });

  const { id: token } = parseFields(tokenSchema, report);
  if (report.latitude === undefined && report.longitude === undefined) return { token, position: null };

  const capturedAt = report.timestamp || new Date().toISOString();
  return { token, position: parseFields(positionSchema, { ...report, capturedAt }) };
}
