import { RESOURCES } from '../../src/lib/storage/records/recordSchemas';
import type { AnyRecord } from './account';
import { handlePublicRoute, handleSessionRoute } from './authRoutes';
import {
  createOkResponse,
  createProblem,
  selectPage,
  type ApiRequest,
  type ApiResponse,
} from './http';
import { listChanges, listClinicalRows } from './readRoutes';
import { getOrCreateAccount, type ServerState } from './serverState';
import { deleteRecord, putBatch, putRecord } from './writeRoutes';

function handleDataRoute(state: ServerState, email: string, request: ApiRequest): ApiResponse {
  const { method, path, query, body } = request;
  const account = getOrCreateAccount(state, email);
  const [, name, ...parameters] = path.split('/');
  const [id] = parameters;
  const resource = RESOURCES.find((candidate) => candidate === name);
  if (method === 'GET') {
    if (path === '/changes/start') return createOkResponse({ cursor: `${state.epoch}.0` });
    if (name === 'changes') return listChanges(state, account, query);
    if (name === 'clinical') return listClinicalRows(state, account, parameters, query);
    if (path === '/profiles')
      return createOkResponse(selectPage(account.listRecords('profiles'), query));
  }
  if (method === 'PUT' && resource) {
    return id
      ? putRecord(state, account, resource, { ...(body as AnyRecord), id })
      : putBatch(state, account, resource, (body as { items: AnyRecord[] }).items);
  }
  if (method === 'DELETE' && resource && id) {
    return deleteRecord(state, account, resource, id, query.deletedAt);
  }
  return createProblem(404);
}

export function handleRequest(
  state: ServerState,
  request: ApiRequest,
  accessToken: string,
): ApiResponse {
  const publicResponse = handlePublicRoute(state, request);
  if (publicResponse) return publicResponse;
  const session = state.sessions.find(({ accessTokens }) => accessTokens.has(accessToken));
  if (!session) return createProblem(401);
  return (
    handleSessionRoute(state, session, request) ?? handleDataRoute(state, session.email, request)
  );
}
