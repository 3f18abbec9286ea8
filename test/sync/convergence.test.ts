import { checkConvergence } from './convergence';
import { startSyncBackend, type SyncBackend } from './syncBackend';

const SEED = 20_270_110;
const SEQUENCE_COUNT = 100;
const TIMEOUT_MS = 300_000;

let backend: SyncBackend;

beforeAll(async () => {
  backend = await startSyncBackend();
}, TIMEOUT_MS);

afterAll(() => backend?.stop());

it(
  'three devices and the server agree on records and points, and lose no write',
  () => expect(checkConvergence(backend, SEED, SEQUENCE_COUNT)).resolves.toBeUndefined(),
  TIMEOUT_MS,
);
