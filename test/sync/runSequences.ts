import { parseArgs } from 'node:util';

import { checkConvergence } from './convergence';
import { startSyncBackend } from './syncBackend';

const PROGRESS_INTERVAL = 100;

async function runSequences(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      count: { type: 'string', default: '10000' },
    },
  });
  const [seed, sequenceCount] = [Number(values.seed), Number(values.count)];
  if (!Number.isInteger(seed) || !Number.isInteger(sequenceCount) || sequenceCount < 1) {
    throw new Error('--seed must be an integer and --count a positive integer');
  }
  const backend = await startSyncBackend();
  const startMs = Date.now();
  try {
    let passedCount = 0;
    await checkConvergence(backend, seed, sequenceCount, () => {
      passedCount += 1;
      if (passedCount % PROGRESS_INTERVAL === 0) console.log(`${passedCount} passed`);
    });
    const durationSeconds = Math.round((Date.now() - startMs) / 1000);
    console.log(`${sequenceCount} sequences of seed ${seed} passed in ${durationSeconds} s`);
  } finally {
    await backend.stop();
  }
}

runSequences().catch((error) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
