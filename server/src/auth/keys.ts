import { createHmac, hkdfSync, subtle, type webcrypto } from 'node:crypto';

export interface Keys {
  accessTokenKey: webcrypto.CryptoKey;
  /** A keyed hash: without the secret, a database dump does not reveal a short `value`. */
  hashValue(value: string): string;
}

export async function createKeys(secret: string): Promise<Keys> {
  const hashKey = Buffer.from(hkdfSync('sha256', secret, '', 'ayumi keyed hash', 32));
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return {
    accessTokenKey: await subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
      'sign',
      'verify',
    ]),
    hashValue: (value) => createHmac('sha256', hashKey).update(value).digest('base64url'),
  };
}
