import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { DEFAULT_LANGUAGE } from '../languages.ts';
import { hasDeletionMarker } from './accountRepository.ts';
import { deleteAccount, signIn } from './accounts.ts';
import {
  accountStatusRequestSchema,
  accountStatusSchema,
  codeRequestSchema,
  codeVerificationSchema,
  mailSenderSchema,
  refreshRequestSchema,
  tokenPairSchema,
} from './schema.ts';
import { deleteOtherSessions, deleteSession } from './sessionRepository.ts';
import { refreshSession } from './sessions.ts';
import { requestCode } from './signInCodes.ts';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/auth/mail-sender',
    operationId: 'getMailSender',
    summary: "Get the address that codes come from, to allow in a carrier's mail filter",
    response: mailSenderSchema,
    handle: async ({ mailer }) => ({ address: mailer.senderAddress }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/request-code',
    operationId: 'requestCode',
    summary: 'Mail a six-digit sign-in code, in Japanese unless language is en',
    body: codeRequestSchema,
    errorStatuses: [429],
    handle: (context) =>
      requestCode(context, {
        email: context.body.email,
        language: context.body.language ?? DEFAULT_LANGUAGE,
        purpose: 'signIn',
        ipAddress: context.request.ip ?? '',
      }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify-code',
    operationId: 'verifyCode',
    summary: 'Exchange a code for tokens; the first sign-in creates the account',
    body: codeVerificationSchema,
    response: tokenPairSchema,
    errorStatuses: [429],
    handle: (context) => signIn(context, context.body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new pair',
    body: refreshRequestSchema,
    response: tokenPairSchema,
    errorStatuses: [401],
    handle: (context) => refreshSession(context, context.body.refreshToken),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/account-status',
    operationId: 'getAccountStatus',
    summary: 'Tell whether an account was deleted; an unknown id is answered like an existing one',
    body: accountStatusRequestSchema,
    response: accountStatusSchema,
    handle: async ({ database, body }) => ({
      isDeleted: await hasDeletionMarker(database, body.accountId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: "End the caller's session",
    handle: ({ database, accountId, sessionId }) =>
      deleteSession(database, { accountId, sessionId }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out-others',
    operationId: 'signOutOthers',
    summary: "End every session of the account except the caller's",
    handle: ({ database, accountId, sessionId }) =>
      deleteOtherSessions(database, { accountId, sessionId }),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Erase the account with all its sessions, profiles and records',
    handle: (context) => deleteAccount(context, context.accountId),
  }),
];
