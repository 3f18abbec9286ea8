import { randomUUID } from 'node:crypto';

import { seedDemoAccount } from '../../dev/demo/seedAccount';
import { signIn, type ApiClient } from '../../dev/runner/apiClient';
import type { Backend } from '../../dev/runner/backend';
import { formatTimestamp } from '../../server/src/domain/dates';
import { NOW } from './environment';

export interface Account {
  email: string;
  /** A session of its own, as of another device. */
  api: ApiClient;
  /** The id of the self profile. */
  profileId: string;
}

export interface DemoAccount extends Account {
  hanaId: string;
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** An account with a self profile and no records. */
export async function createAccount(backend: Backend, name = '太郎'): Promise<Account> {
  const email = createEmail();
  const api = await signIn(backend, email);
  const profileId = randomUUID();
  await api.putRecords('profiles', [
    {
      id: profileId,
      name,
      isSelf: true,
      relation: 'self',
      sex: 'unset',
      createdAt: formatTimestamp(NOW),
    },
  ]);
  return { email, api, profileId };
}

export async function createDemoAccount(
  backend: Backend,
  hanaLinkCode: string,
): Promise<DemoAccount> {
  const email = createEmail();
  const api = await signIn(backend, email);
  const { taroId, hanaId } = await seedDemoAccount(api, hanaLinkCode, NOW);
  return { email, api, profileId: taroId, hanaId };
}
