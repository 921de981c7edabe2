import { ApiError } from '@services/apiError';
import { getPhotoPath } from '@services/device/paths';
import {
  fetchJob,
  putIssue,
  putJob,
  putNote,
  putResolution,
  putVerification,
} from '@services/job.service';
import { uploadPhoto } from '@services/photo.service';
import { putRoute } from '@services/route.service';
import { putYard } from '@services/yard.service';
import type { PhotoWrite } from '@typings/api';

import type { SyncContext } from './context';
import type { Acknowledgement, SyncItem } from './types';

async function sendPhoto(context: SyncContext, photoId: string, fields: PhotoWrite): Promise<void> {
  if (await context.device.files.getSize(getPhotoPath(photoId))) {
    return uploadPhoto(context.http, photoId, fields);
  }
  // The app can stop between moving an acknowledged file and removing its queue item.
  const job = await fetchJob(context.http.api, fields.jobId);
  if (!job.photos.some(photo => photo.id === photoId)) {
    throw new ApiError('photo_file_missing');
  }
}

/** Resolves once the server has committed `item`. */
export async function sendItem(context: SyncContext, item: SyncItem): Promise<Acknowledgement> {
  const { api } = context.http;
  switch (item.entity) {
    case 'yard':
      return { item, yard: await putYard(api, item.entityId, item.payload) };
    case 'route':
      return { item, route: await putRoute(api, item.entityId, item.payload) };
    case 'job':
      return { item, job: await putJob(api, item.entityId, item.payload) };
    case 'photo':
      await sendPhoto(context, item.entityId, item.payload);
      return { item };
    case 'note':
      await putNote(api, item.entityId, item.payload);
      return { item };
    case 'issue':
      await putIssue(api, item.entityId, item.payload);
      return { item };
    case 'verification':
      await putVerification(api, item.entityId);
      return { item };
    case 'resolution':
      await putResolution(api, item.entityId);
      return { item };
  }
}
