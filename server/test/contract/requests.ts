import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import supertest, { type Test } from 'supertest';
import { encodeCursor } from '../../src/http/pagination.ts';
import {
  createCheck,
  createDoseLog,
  createMeal,
  createMedication,
  createProfile,
  createTimestamp,
  createVital,
  DATE,
  type RecordBody,
} from '../factories.ts';
import { createSummary } from '../visitSummaryFactories.ts';
import type { Operation } from './openApi.ts';

/** What a valid request needs from its account. */
interface Fixture {
  email: string;
  refreshToken: string;
  profileId: string;
  medicationId: string;
  linkCode: string;
}

interface ApiRequest {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

const EXTREME_TIMESTAMPS = ['1900-01-01T00:00:00+14:59', '9999-12-31T23:59:59.999999999-14:59'];
const EXTREME_DATES = ['1900-01-01', '9999-12-31'];

const BAD_VALUES = [
  ...[undefined, null, true, false, [], {}, [null], [[]], ['a', 'b'], { length: 1e9 }],
  ...[0, -0, -1, 0.5, 5e-324, 1e308, 2 ** 31, 2 ** 53, '1e3', 'NaN'],
  ...['', ' ', '\0', 'a\0', '\ud800', '\\u0000', "'; --", '%', '__proto__', '𠮷'.repeat(3_000)],
  ...['2025-02-30', '0000-01-01', '24:00', '2025-03-10T07:10:60Z', '2025-03-10T07:10:00+23:00'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...EXTREME_TIMESTAMPS,
  ...EXTREME_DATES,
];

export function createRecords(fixture: Fixture): Record<string, RecordBody> {
  const { profileId, medicationId, linkCode } = fixture;
  const updatedAt = createTimestamp('13:00');
  const pastSchedules = [{ until: '2025-03-05', times: ['09:00'], weekdays: [1], doseText: '1' }];
  const schedule = { weekdays: [1], doseText: '2', endDate: DATE, asNeeded: false, pastSchedules };
  const details = { birthDate: DATE, sex: 'f', isSelf: false, healthStoreLinked: false };
  const origin = { source: 'healthStore', externalId: randomUUID() };
  return {
    profiles: createProfile({ ...details, clinicalLinkCode: linkCode, createdAt: updatedAt }),
    vitals: createVital(profileId, { ...origin, note: 'Note', updatedAt }),
    medications: createMedication(profileId, { ...schedule, updatedAt }),
    'dose-logs': createDoseLog(medicationId, { loggedAt: updatedAt, updatedAt }),
    meals: createMeal(profileId, { waterMl: 200, updatedAt }),
    checks: createCheck(profileId, { updatedAt }),
    points: { id: randomUUID(), profileId, date: DATE, reason: 'bpMeasured', points: 10 },
  };
}

function createBody({ path }: Operation, fixture: Fixture): unknown {
  const { email, refreshToken } = fixture;
  const bodies: Record<string, unknown> = {
    '/auth/request-code': { email, language: 'en' },
    '/auth/verify-code': { email, code: '012345', consentVersion: '1' },
    '/auth/refresh': { refreshToken },
    '/auth/account-status': { accountId: randomUUID() },
    '/visit-summary': createSummary(),
  };
  for (const [resource, record] of Object.entries(createRecords(fixture))) {
    bodies[`/${resource}`] = { items: [record] };
    bodies[`/${resource}/{id}`] = { ...record, id: undefined };
  }
  if (!(path in bodies)) throw new Error(`createBody has no example for ${path}`);
  return bodies[path];
}

/** A request that `operation` accepts, with every documented parameter as a key. */
export function createValidRequest(operation: Operation, fixture: Fixture): ApiRequest {
  const values: Record<string, unknown> = {
    id: operation.method === 'get' ? fixture.profileId : randomUUID(),
    code: fixture.linkCode,
    profileId: fixture.profileId,
    from: DATE,
    to: DATE,
    deletedAt: createTimestamp('14:00'),
    format: 'fhir',
  };
  const request: ApiRequest = { path: {}, query: {} };
  for (const { name, in: location } of operation.parameters ?? []) {
    request[location][name] = values[name];
  }
  if (operation.requestBody) request.body = createBody(operation, fixture);
  return request;
}

/** The key path of every value inside `value`, at any depth. */
function listKeyPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

function replaceAt(target: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  if (typeof target !== 'object' || target === null) return target;
  const child = replaceAt((target as Record<string, unknown>)[key], rest, value);
  return Object.assign(Array.isArray(target) ? [...target] : { ...target }, { [key]: child });
}

/** `request` with one or two values replaced by a malformed, extreme or foreign one. */
export function createMutationArbitrary(
  request: ApiRequest,
  foreignValues: string[],
): fc.Arbitrary<ApiRequest> {
  const keyPaths = listKeyPaths(request).filter((keys) => keys.length > 1 || keys[0] === 'body');
  const extremeValue = fc.constantFrom(...EXTREME_TIMESTAMPS, ...EXTREME_DATES, ...foreignValues);
  const badValue = fc.constantFrom(...BAD_VALUES);
  const cursor = fc.array(fc.oneof(extremeValue, badValue), { maxLength: 3 }).map(encodeCursor);
  const value = fc.oneof(badValue, badValue, extremeValue, cursor, fc.jsonValue());
  return fc
    .array(fc.tuple(fc.constantFrom(...keyPaths), value), { minLength: 1, maxLength: 2 })
    .map(
      (mutations) =>
        mutations.reduce<unknown>(
          (mutated, [keyPath, newValue]) => replaceAt(mutated, keyPath, newValue),
          request,
        ) as ApiRequest,
    );
}

function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  // Byte by byte, because encodeURIComponent throws on an unpaired surrogate.
  return Buffer.from(text).subarray(0, 2_000).toString('hex').replace(/../g, '%$&');
}

export function sendRequest(
  url: string,
  accessToken: string,
  { method, path }: Operation,
  request: ApiRequest,
): Test {
  const pathname = path.replace(
    /\{(\w+)\}/g,
    // An empty or dot segment would address another route.
    (_match, name: string) => encodeParameter(request.path[name]).replace(/^(%2e)*$/, '%20'),
  );
  const query = Object.entries(request.query)
    .flatMap(([name, value]) => [value].flat().map((item) => ({ name, item })))
    .filter(({ item }) => item !== undefined)
    .map(({ name, item }) => `${name}=${encodeParameter(item)}`)
    .join('&');
  const agent = supertest(url);
  return agent[method](`${pathname}?${query}`)
    .auth(accessToken, { type: 'bearer' })
    .type('json')
    .send(JSON.stringify(request.body));
}
