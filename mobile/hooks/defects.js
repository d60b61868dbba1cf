// Mutations for defects. Reporting, photos and resolving go through the queue.
import { useServices } from '../contexts/UserContext.js';
import { createUnitAction } from '../services/queue/actions.js';
import { useWrite } from './queries.js';

export function useDefectMutations(unit) {
  const sendWrite = useWrite();
  const { queue, photoCapture } = useServices();
  const createAction = (kind, fields) => createUnitAction(kind, unit, fields);

  return {
    reportDefect: (fields) => queue.enqueueAction(createAction('reportDefect', fields)),
    addPhotos: ({ id }, source) => photoCapture.capturePhotos(source, createAction('addDefectPhoto', { defectId: id })),
    resolveDefect: ({ id }, note) => queue.enqueueAction(createAction('resolveDefect', { defectId: id, note })),
    closeDefect: ({ id }) => sendWrite('post', `/defects/${id}/close`),
    reopenDefect: ({ id }) => sendWrite('post', `/defects/${id}/reopen`),
  };
}
