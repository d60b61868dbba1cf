// Builds a queue that is only stored, for tests that need no server.
import { createQueue } from '../../services/queue/queue.js';
import { createQueueStorage } from '../../services/queue/storage.js';

export const USER_ID = 'user-1';

/** A second call with the same `adapters` simulates the next launch. */
export function createLocalQueue({ storage, files, crypto }) {
  const queueStorage = createQueueStorage({ storage, files, userId: USER_ID });
  return createQueue({ queueStorage, createUuid: crypto.createUuid });
}

export async function loadStoredActions(adapters) {
  const queue = createLocalQueue(adapters);
  await queue.loadQueue();
  return queue.getActions();
}
