// Sends several related requests with the test API client.
import { getSuccessBody } from './fixtures.js';

/** Calls `sendRequest(index)` `requestCount` times without waiting, and resolves with all the responses. */
export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_value, index) => sendRequest(index)));
}

/** Follows `nextCursor` to the last page, and returns the items of every page. */
export async function listAllItems(client, path, query = {}) {
  const { items, nextCursor } = await getSuccessBody(client.get(`${path}?${new URLSearchParams(query)}`));
  if (nextCursor === null) return items;
  return [...items, ...(await listAllItems(client, path, { ...query, cursor: nextCursor }))];
}
