// Mutations for checklist entries and their photos. Each goes through the queue.
import { useMemo } from 'react';
import { useServices } from '../contexts/UserContext.js';
import { createChecklistAction } from '../services/queue/actions.js';
import { getPhotoId } from './photos.js';

/** The returned object is stable, so that a tick does not re-render the other rows. */
export function useChecklistMutations({ unitId, serial }) {
  const { queue, photoCapture } = useServices();

  return useMemo(() => {
    function createAction(kind, templateItem, fields) {
      return createChecklistAction(kind, { id: unitId, serial }, templateItem, fields);
    }

    function removePhoto(templateItem, photoUrl) {
      const photoId = getPhotoId(photoUrl);
      const upload = queue.getActions().find(({ id }) => id === photoId);
      const isRefusedUpload = upload?.status === 'failed' && !upload.error.isTransient;
      if (isRefusedUpload) return queue.removeAction(upload);
      return queue.enqueueAction(createAction('removePhoto', templateItem, { photoId }));
    }

    return {
      updateEntry: (templateItem, update) => queue.enqueueAction(createAction('updateEntry', templateItem, update)),
      addPhotos: (templateItem, source) =>
        photoCapture.capturePhotos(source, createAction('addChecklistPhoto', templateItem)),
      removePhoto,
    };
  }, [queue, photoCapture, unitId, serial]);
}
