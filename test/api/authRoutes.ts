import { v4 as createUuid } from 'uuid';

import { normalizeEmail } from '../../server/src/domain/signIn';
import {
  createOkResponse,
  createProblem,
  NO_CONTENT,
  type ApiRequest,
  type ApiResponse,
} from './http';
import { getOrCreateAccount, type ServerSession, type ServerState } from './serverState';

export const SIGN_IN_CODE = '012345';
const MAIL_SENDER = 'no-reply@example.com';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

function issueTokens(state: ServerState, session: ServerSession): ApiResponse {
  const claims = {
    sub: getOrCreateAccount(state, session.email).id,
    exp: Math.floor(state.clock.getTime().getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS,
    jti: createUuid(),
  };
  const accessToken = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.unsigned`;
  session.accessTokens.add(accessToken);
  return createOkResponse({ accessToken, refreshToken: session.refreshToken });
}

/** Returns `null` for a route that needs a session. */
export function handlePublicRoute(state: ServerState, request: ApiRequest): ApiResponse | null {
  const body = (request.body ?? {}) as Record<string, string | undefined>;
  const email = normalizeEmail(body.email ?? '');
  const invalidEmail = createProblem(422, [{ field: 'email', code: 'invalidEmail' }]);
  switch (`${request.method} ${request.path}`) {
    case 'GET /auth/mail-sender':
      return createOkResponse({ address: MAIL_SENDER });
    case 'POST /auth/request-code':
      return email ? NO_CONTENT : invalidEmail;
    case 'POST /auth/verify-code': {
      if (!email) return invalidEmail;
      if (body.code !== SIGN_IN_CODE) {
        return createProblem(422, [{ field: 'code', code: 'invalidCode' }]);
      }
      const session = { email, accessTokens: new Set<string>(), refreshToken: createUuid() };
      state.sessions.push(session);
      return issueTokens(state, session);
    }
    case 'POST /auth/refresh': {
      const session = state.sessions.find(({ refreshToken }) => refreshToken === body.refreshToken);
      return session ? issueTokens(state, session) : createProblem(401);
    }
    case 'POST /auth/account-status':
      return createOkResponse({ isDeleted: state.deletedAccountIds.has(body.accountId ?? '') });
    default:
      return null;
  }
}

/** Returns `null` for a route that does not end sessions. */
export function handleSessionRoute(
  state: ServerState,
  session: ServerSession,
  request: ApiRequest,
): ApiResponse | null {
  const isOtherAccount = ({ email }: ServerSession): boolean => email !== session.email;
  switch (`${request.method} ${request.path}`) {
    case 'POST /auth/sign-out':
      state.sessions = state.sessions.filter((other) => other !== session);
      return NO_CONTENT;
    case 'POST /auth/sign-out-others':
      state.sessions = [session, ...state.sessions.filter(isOtherAccount)];
      return NO_CONTENT;
    case 'DELETE /account':
      state.sessions = state.sessions.filter(isOtherAccount);
      state.deletedAccountIds.add(getOrCreateAccount(state, session.email).id);
      state.accountsByEmail.delete(session.email);
      return NO_CONTENT;
    default:
      return null;
  }
}
