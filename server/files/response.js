// Sends a stored file as an HTTP response.
import { pipeline } from 'node:stream/promises';
import { ApiError } from '@cellhaul/domain';

/** Pipes `stream` to `response`. A client that disconnects early is not an error. */
export async function sendStream(response, stream) {
  try {
    await pipeline(stream, response);
  } catch (error) {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}

export async function sendStoredFile(response, { sha256, sizeBytes, contentType, fileName }, { mediaStore }) {
  const fileHandle = await mediaStore.openFile(sha256);
  const { size } = await fileHandle.stat();
  if (size !== sizeBytes) {
    await fileHandle.close();
    const cause = new Error(`Stored file ${sha256} has ${size} bytes; expected ${sizeBytes}`);
    throw new ApiError('STORAGE_UNAVAILABLE', { cause });
  }
  response.attachment(fileName).set({ 'Content-Type': contentType, 'Content-Length': sizeBytes });
  await sendStream(response, fileHandle.createReadStream());
}
