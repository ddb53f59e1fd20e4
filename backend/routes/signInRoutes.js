import {
  codeRequestSchema,
  codeVerificationSchema,
} from '@majung/common/schemas/accountSchemas.js';
import { renewToken, requestCode, signOut, verifyCode } from '../controllers/signInController.js';

// The limits per IP address are loose, because a hotel's guests share one.
export default [
  {
    method: 'post',
    path: '/auth/request-code',
    access: 'guest',
    rateLimit: { name: 'codeRequests', maxCount: 300, windowSeconds: 3600 },
    body: codeRequestSchema,
    controller: requestCode,
  },
  {
    method: 'post',
    path: '/auth/verify',
    access: 'guest',
    rateLimit: { name: 'codeVerifications', maxCount: 1000, windowSeconds: 3600 },
    body: codeVerificationSchema,
    controller: verifyCode,
  },
  { method: 'post', path: '/auth/renew', access: 'user', controller: renewToken },
  { method: 'post', path: '/auth/sign-out', access: 'user', controller: signOut },
];
