import { fileURLToPath } from 'node:url';
import { urlencoded } from 'express';
import { z } from 'zod';
import {
  getDeletionPage,
  getLegalPage,
  submitDeletionCode,
  submitDeletionIdentifier,
} from '../controllers/pageController.js';

const FONT_DIRECTORY = fileURLToPath(new URL('../pages/fonts', import.meta.url));
const fontParamsSchema = z.object({
  fileName: z.enum(['Pretendard-Regular.subset.woff2', 'Pretendard-Bold.subset.woff2']),
});

function sendPage(response, { status = 200, markup }) {
  response.status(status).set('Cache-Control', 'no-store').type('html').send(markup.text);
}

const pageRoute = { method: 'get', access: 'guest', send: sendPage };
// The controllers validate and rate-limit a form, so that they can show the error beside its field.
const formRoute = { ...pageRoute, method: 'post', middleware: urlencoded({ limit: '8kb' }) };

export default [
  { ...pageRoute, path: '/legal/:id', controller: getLegalPage },
  { ...pageRoute, path: '/account-deletion', controller: getDeletionPage },
  { ...formRoute, path: '/account-deletion', controller: submitDeletionIdentifier },
  { ...formRoute, path: '/account-deletion/confirmation', controller: submitDeletionCode },
  {
    ...pageRoute,
    path: '/fonts/:fileName',
    params: fontParamsSchema,
    controller: ({ params }) => params.fileName,
    send: (response, fileName) =>
      response.sendFile(fileName, { root: FONT_DIRECTORY, maxAge: '30d' }),
  },
];
