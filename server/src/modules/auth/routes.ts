import { defineRoute } from '../../http/route.js';
import { revokeSession } from '../sessions/service.js';
import {
  AppleSignInRequestSchema,
  EmailCodeRequestSchema,
  EmailSignInRequestSchema,
  SessionSchema,
} from './schemas.js';
import { signInWithApple, signInWithCode } from './service.js';
import { sendSignInCode } from './sign-in-codes.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/email/request',
    operationId: 'sendSignInCode',
    summary: 'E-mail a sign-in code',
    access: 'public',
    rateLimit: 'signInCodeByIp',
    body: EmailCodeRequestSchema,
    handle: ({ dependencies, body }) => sendSignInCode(dependencies, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/email/verify',
    operationId: 'signInWithCode',
    summary: 'Exchange a sign-in code for a session',
    access: 'public',
    rateLimit: 'signInByIp',
    body: EmailSignInRequestSchema,
    response: SessionSchema,
    handle: ({ dependencies, body }) => signInWithCode(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/apple',
    operationId: 'signInWithApple',
    summary: 'Exchange an Apple identity token for a session',
    access: 'public',
    rateLimit: 'signInByIp',
    body: AppleSignInRequestSchema,
    response: SessionSchema,
    handle: ({ dependencies, body }) => signInWithApple(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the session and disconnect its sockets',
    access: 'session',
    handle: ({ dependencies, caller }) => revokeSession(dependencies, caller.sessionId),
  }),
];
