// Reads and validates a request's path parameters, query, body and file.
import { promisify } from 'node:util';
import { ApiError, createFieldError, MAX_FILE_SIZE_BYTES } from '@cellhaul/domain';
import express from 'express';
import multer from 'multer';
import { z } from 'zod';

export const MAX_BODY_SIZE_BYTES = 1024 * 1024;
const MAX_MULTIPART_FIELD_COUNT = 20;

const pathParametersSchema = z.record(z.string(), z.guid('The id in the address must be a UUID').toLowerCase());

// Every Content-Type is read as JSON. A skipped body would make a PATCH succeed and change nothing.
const readJsonBody = promisify(express.json({ limit: MAX_BODY_SIZE_BYTES, type: () => true }));
const readMultipartBody = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: MAX_FILE_SIZE_BYTES,
      files: 1,
      fields: MAX_MULTIPART_FIELD_COUNT,
      fieldSize: MAX_BODY_SIZE_BYTES,
      fieldNestingDepth: 0,
    },
  }).single('file'),
);

/** Returns `value` parsed by `schema`, or throws a 400 error with the first message for each invalid field. */
export function parseFields(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const fields = {};
  for (const { path, message } of result.error.issues) fields[path[0] ?? 'body'] ??= message;
  throw createFieldError(fields);
}

/** React Native percent-encodes a file name. Other clients do not, so a name such as "100%.pdf" is kept as it is. */
function decodeFileName(name) {
  try {
    return decodeURIComponent(name);
  } catch (error) {
    if (error instanceof URIError) return name;
    throw error;
  }
}

async function readUploadedFile(request, response) {
  try {
    await readMultipartBody(request, response);
  } catch (error) {
    // With memory storage, multer fails only on what the client sent.
    if (error.code === 'LIMIT_FILE_SIZE') throw new ApiError('FILE_TOO_LARGE');
    throw new ApiError('MALFORMED_REQUEST', { message: `The upload could not be read: ${error.message}` });
  }
  if (!request.file) throw createFieldError({ file: 'Attach a file' });
  return { name: decodeFileName(request.file.originalname), bytes: request.file.buffer };
}

/** Returns the path parameters, query fields and body fields of `request` as one object, with `file` for an upload. */
export async function readInput(request, response, route) {
  if (route.readInput) return route.readInput(request, response);

  const input = parseFields(pathParametersSchema, { ...request.params });
  if (route.query) Object.assign(input, parseFields(route.query, request.query));
  if (!route.body) return input;

  if (!route.inspectFile) {
    await readJsonBody(request, response);
    return { ...parseFields(route.body, request.body ?? {}), ...input };
  }
  const uploadedFile = await readUploadedFile(request, response);
  return { ...parseFields(route.body, request.body), ...input, file: await route.inspectFile(uploadedFile) };
}
