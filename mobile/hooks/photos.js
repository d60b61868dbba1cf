// Resolves a photo's URL to an image source: the queued file on the phone, or the server's copy.
import { getThumbnailUrl } from '@cellhaul/domain';
import { useMemo } from 'react';
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { useQueuedAction } from './queue.js';

export function getPhotoId(photoUrl) {
  return photoUrl.split('/').at(-1);
}

/** Returns `{ source, thumbnailSource, action }`. `action` is the photo's upload while it is queued. */
export function usePhoto(photoUrl) {
  const { api } = useServices();
  const { files } = useAdapters();
  const action = useQueuedAction(getPhotoId(photoUrl));

  return useMemo(() => {
    if (!action) {
      return { source: api.getImageSource(photoUrl), thumbnailSource: api.getImageSource(getThumbnailUrl(photoUrl)) };
    }
    const source = { uri: files.getDocumentUri(action.file.path) };
    return { source, thumbnailSource: source, action };
  }, [action, api, files, photoUrl]);
}
