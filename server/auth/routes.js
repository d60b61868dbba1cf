// Routes for signing in and out.
import { codeRequestSchema, codeVerificationSchema } from '@cellhaul/domain';
import { sendSignInCode, verifySignInCode } from './service.js';
import { endSession } from './sessions.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'E-mail a sign-in code to an invited address',
    isPublic: true,
    body: codeRequestSchema,
    status: 204,
    handler: sendSignInCode,
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    isPublic: true,
    body: codeVerificationSchema,
    handler: verifySignInCode,
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End the current session',
    status: 204,
    handler: endSession,
  },
  {
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    handler: (_database, { user }) => user,
  },
];
