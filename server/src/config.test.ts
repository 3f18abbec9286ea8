import { expect, test } from 'vitest';
import { loadConfig, loadDatabaseUrl } from './config.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/ayumi',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'ayumi@example.com',
};

test.each(Object.keys(ENVIRONMENT))('a missing %s is named', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/ayumi'],
  ['JWT_SECRET', 'x'.repeat(31)],
  ['SMTP_URL', 'https://localhost'],
  ['MAIL_FROM', 'Ayumi'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'nginx'],
  ['LOG_LEVEL', 'verbose'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});

test('the defaults listen on loopback and trust no proxy', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', trustProxy: 0 });
});

test('an empty variable has its default', () => {
  expect(loadConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(3000);
});

test.each([
  ['2', 2],
  ['true', 1],
  ['off', 0],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s trusts %j', (value, expected) => {
  expect(loadConfig({ ...ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toEqual(expected);
});

test('an operator command needs only DATABASE_URL', () => {
  expect(loadDatabaseUrl({ DATABASE_URL: 'postgres:///ayumi' })).toBe('postgres:///ayumi');
});
