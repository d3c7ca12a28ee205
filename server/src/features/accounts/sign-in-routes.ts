import { defineRoute } from '../../http/route.ts';
import {
  sendCodeBodySchema,
  sendCodeReplySchema,
  signInSchema,
  verifyBodySchema,
} from './schemas.ts';
import { sendSignInCode, signOut, verifySignInCode } from './sign-in.ts';

export const signInRoutes = [
  defineRoute({
    operationId: 'sendSignInCode',
    summary: 'Send a sign-in code over WhatsApp',
    method: 'post',
    path: '/auth/send-code',
    auth: 'none',
    body: sendCodeBodySchema,
    reply: sendCodeReplySchema,
    errorCodes: ['resend_too_soon', 'code_send_failed'],
    handler: ({ context, body, request }) => sendSignInCode(context, body.phone, request.ip ?? ''),
  }),
  defineRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    method: 'post',
    path: '/auth/verify',
    auth: 'none',
    body: verifyBodySchema,
    reply: signInSchema,
    errorCodes: ['sign_in_code_incorrect', 'sign_in_code_expired', 'sign_in_code_locked'],
    handler: ({ context, body }) => verifySignInCode(context, body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'End the session and close its sockets',
    method: 'post',
    path: '/auth/sign-out',
    auth: 'user',
    handler: ({ context, session }) => signOut(context, session.id),
  }),
];
