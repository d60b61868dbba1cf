// The list of pending actions. Every change is stored on the device before it appears in `store`.
import { createStore } from 'zustand';
import { throwStorageError } from '../errors.js';
import { createMutex } from '../storageAccess.js';

/**
 * @typedef {object} PendingAction
 * @property {string} id Also the Idempotency-Key, and the id of the record that the action creates.
 * @property {number} sequence
 * @property {string} kind A key of the tables in requests.js and projection.js.
 * @property {object} payload Has `unitId` or `shipmentId`.
 * @property {string} subject The serial or reference that the user knows the record by.
 * @property {object} [templateItem] The checklist item that the action concerns.
 * @property {object} [file]
 * @property {string} createdAt When the work was done.
 * @property {number} attempts
 * @property {'pending' | 'failed' | 'conflict'} status A conflict is a refused advance, kept until it is dismissed.
 * @property {{ message: string, isTransient: boolean }} [error]
 */

export function createQueue({ queueStorage, createUuid }) {
  const store = createStore(() => ({ actions: [], isLoaded: false, hasLoadFailed: false }));
  const getActions = () => store.getState().actions;
  const runExclusively = createMutex();
  const runStorageOperation = (operation) => runExclusively(operation).catch(throwStorageError);

  async function ensureLoaded() {
    if (store.getState().isLoaded) return;
    try {
      store.setState({ actions: await queueStorage.loadActions(), isLoaded: true, hasLoadFailed: false });
    } catch (error) {
      store.setState({ hasLoadFailed: true });
      throw error;
    }
  }

  /** Resolves with the action once it is stored, and rejects with a StorageError if it is not. */
  function enqueueAction(fields) {
    const id = createUuid();
    const createdAt = new Date().toISOString();
    return runStorageOperation(async () => {
      await ensureLoaded();
      const sequence = (getActions().at(-1)?.sequence ?? 0) + 1;
      const action = await queueStorage.insertAction({
        ...fields,
        id,
        sequence,
        createdAt,
        attempts: 0,
        status: 'pending',
      });
      store.setState({ actions: [...getActions(), action] });
      return action;
    });
  }

  function updateAction(actionId, changes) {
    return runStorageOperation(async () => {
      const action = getActions().find(({ id }) => id === actionId);
      if (!action) return;
      const updatedAction = { ...action, ...changes };
      await queueStorage.saveAction(updatedAction);
      store.setState({ actions: getActions().map((other) => (other === action ? updatedAction : other)) });
    });
  }

  function removeAction(action) {
    return runStorageOperation(async () => {
      await queueStorage.deleteAction(action);
      store.setState({ actions: getActions().filter(({ id }) => id !== action.id) });
    });
  }

  return {
    store,
    getActions,
    loadQueue: () => runStorageOperation(ensureLoaded),
    enqueueAction,
    updateAction,
    removeAction,
    retryAction: ({ id }) => updateAction(id, { status: 'pending', attempts: 0, error: undefined }),
  };
}
