import supertest, { type Test } from 'supertest';

export interface ApiClient {
  get(path: string, query?: object): Test;
  post(path: string, body?: object): Test;
  put(path: string, body?: object): Test;
  delete(path: string, query?: object): Test;
}

export function createApiClient(url: string, accessToken?: string): ApiClient {
  const headers = accessToken === undefined ? {} : { Authorization: `Bearer ${accessToken}` };
  const agent = supertest(url);
  return {
    get: (path, query = {}) => agent.get(path).set(headers).query(query),
    post: (path, body) => agent.post(path).set(headers).send(body),
    put: (path, body) => agent.put(path).set(headers).send(body),
    delete: (path, query = {}) => agent.delete(path).set(headers).query(query),
  };
}
