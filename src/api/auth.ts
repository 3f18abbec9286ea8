import type { AxiosInstance } from 'axios';

import type { operations } from './schema';
import type { ApiSchemas } from './types';

export type Tokens = ApiSchemas['TokenPair'];
export type CodeRequest = ApiSchemas['CodeRequest'];
export type CodeVerification = ApiSchemas['CodeVerification'];

type MailSender = operations['getMailSender']['responses'][200]['content']['application/json'];

export async function requestCode(client: AxiosInstance, body: CodeRequest): Promise<void> {
  await client.post('/auth/request-code', body);
}

export async function getMailSender(client: AxiosInstance): Promise<string> {
  return (await client.get<MailSender>('/auth/mail-sender')).data.address;
}

export async function verifyCode(client: AxiosInstance, body: CodeVerification): Promise<Tokens> {
  return (await client.post<Tokens>('/auth/verify-code', body)).data;
}

export async function refreshTokens(client: AxiosInstance, refreshToken: string): Promise<Tokens> {
  return (await client.post<Tokens>('/auth/refresh', { refreshToken })).data;
}

/** Rejects unless the server is reachable and accepts the session. */
export async function checkSession(client: AxiosInstance): Promise<void> {
  await client.get('/profiles');
}

export async function signOut(client: AxiosInstance): Promise<void> {
  await client.post('/auth/sign-out');
}

export async function signOutOthers(client: AxiosInstance): Promise<void> {
  await client.post('/auth/sign-out-others');
}

/** Needs no session. False for an account that the server merely lacks, as after a restore. */
export async function isAccountDeleted(client: AxiosInstance, accountId: string): Promise<boolean> {
  const { data } = await client.post<ApiSchemas['AccountStatus']>('/auth/account-status', {
    accountId,
  });
  return data.isDeleted === true;
}

export async function deleteAccount(client: AxiosInstance): Promise<void> {
  await client.delete('/account');
}
