import { deleteUnusedMedia } from '../services/media/mediaService.js';
import {
  processMedia,
  PROCESSING_JOB_BY_KIND,
  resumeProcessing,
} from '../services/media/processing.js';

export default [
  ...Object.values(PROCESSING_JOB_BY_KIND).map((name) => ({
    name,
    handler: ({ mediaId }, context) => processMedia(context, mediaId),
  })),
  {
    name: 'resume-media-processing',
    cron: '* * * * *',
    handler: (_data, context) => resumeProcessing(context),
  },
  {
    name: 'delete-unused-media',
    cron: '* * * * *',
    handler: (_data, context) => deleteUnusedMedia(context),
  },
];
