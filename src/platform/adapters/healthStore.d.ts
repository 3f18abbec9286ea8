import type { HealthStore } from '../healthStore';

/** Metro resolves this module to the file of the platform, so only one library is bundled. */
export declare const healthStore: HealthStore;
