// Routes for the photos of checklist entries and defects.
import { checklistPhotoSchema, defectPhotoSchema } from '@cellhaul/domain';
import { inspectPhoto } from '../files/inspection.js';
import { sendStoredFile } from '../files/response.js';
import { addChecklistPhoto, addDefectPhoto, getPhotoFile, getThumbnailFile, removePhoto } from './service.js';

export const photoRoutes = [
  {
    method: 'post',
    path: '/checklist-photos',
    summary: 'Add a photo to a checklist entry',
    body: checklistPhotoSchema,
    inspectFile: inspectPhoto,
    status: 201,
    handler: addChecklistPhoto,
  },
  {
    method: 'post',
    path: '/defects/:defectId/photos',
    summary: 'Add a photo to a defect',
    body: defectPhotoSchema,
    inspectFile: inspectPhoto,
    status: 201,
    handler: addDefectPhoto,
  },
  {
    method: 'get',
    path: '/photos/:photoId',
    summary: 'Download a photo',
    handler: getPhotoFile,
    sendResult: sendStoredFile,
  },
  {
    method: 'get',
    path: '/photos/:photoId/thumbnail',
    summary: "Download a photo's JPEG thumbnail",
    handler: getThumbnailFile,
    sendResult: sendStoredFile,
  },
  {
    method: 'delete',
    path: '/photos/:photoId',
    summary: 'Remove a photo from a checklist entry',
    status: 204,
    handler: removePhoto,
  },
];
