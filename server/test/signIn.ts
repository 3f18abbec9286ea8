import { randomUUID } from 'node:crypto';
import type { TokenPair } from '../src/auth/sessions.ts';
import { createApiClient, type ApiClient } from './apiClient.ts';
import type { TestServer } from './testServer.ts';

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export function toFullWidthDigits(text: string): string {
  return text.replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit)));
}

export function getLatestCode({ smtp }: Pick<TestServer, 'smtp'>): string {
  return smtp.mails.at(-1)?.text.match(/\d{6}/)?.[0] ?? '';
}

/** Requests a code and reads it from the mail. */
export async function receiveCode(server: TestServer, email: string): Promise<string> {
  await server.post('/auth/request-code', { email }).expect(204);
  return getLatestCode(server);
}

/** Starts a session by the whole code flow, as a new device does. */
export async function signIn(server: TestServer, email: string): Promise<ApiClient & TokenPair> {
  const code = await receiveCode(server, email);
  const { body } = await server.post('/auth/verify-code', { email, code }).expect(200);
  return { ...createApiClient(server.url, body.accessToken), ...body };
}
