import type { KeyValueStorage, Unsubscribe } from '../../../platform/services';
import { createMutex } from '../../mutex';
import { StoreError } from '../errors';
import { PENDING_ERASURES } from '../records/partitions';
import { requestRepair } from '../replication/repairRequests';
import type { StoreChange } from '../types';
import { PartitionCache } from './partitionCache';
import { removeKeysWithPrefix } from './storedValues';
import { Transaction } from './transaction';
import { readQueueEntries, WriteQueue, type QueueEntries } from './writeQueue';

const ACCOUNT_KEY_PREFIX = 'account/';

export interface WriteContext {
  transaction: Transaction;
  queue: WriteQueue;
}

type ChangeListener = (changes: StoreChange[]) => void;

export function eraseAllAccounts(storage: KeyValueStorage): Promise<void> {
  return removeKeysWithPrefix(storage, ACCOUNT_KEY_PREFIX);
}

export function getStoreKeyPrefix(storeId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${storeId}/`;
}

/** The device holds the keys of at most one account. */
export async function findStoreId(storage: KeyValueStorage): Promise<string | null> {
  const key = (await storage.getAllKeys()).find((item) => item.startsWith(ACCOUNT_KEY_PREFIX));
  return key?.split('/')[1] ?? null;
}

/** Stores a repair request in the same write if the transaction has read a corrupt value. */
async function commitTransaction(context: WriteContext): Promise<StoreChange[]> {
  const { transaction } = context;
  if (transaction.corruptPartitions.length === 0) return transaction.commit();
  await requestRepair(context);
  return [{ topic: 'repairs', profileId: null }, ...(await transaction.commit())];
}

/** One account's keys in the storage. Writes are atomic and run one at a time. */
export class Database {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly cache = new PartitionCache();
  private readonly runExclusively = createMutex();
  private readonly listeners = new Set<ChangeListener>();
  private queueEntries: QueueEntries | null = null;
  private isClosed = false;

  constructor(storage: KeyValueStorage, storeId: string) {
    this.storage = storage;
    this.keyPrefix = getStoreKeyPrefix(storeId);
  }

  /**
   * Does not wait for a running write; subscribers read again after its commit. If `operation`
   * reads a corrupt value, it runs again after the write that restores the queued records.
   */
  async read<T>(operation: (transaction: Transaction) => Promise<T>): Promise<T> {
    const transaction = this.createTransaction();
    const result = await operation(transaction);
    const { corruptPartitions } = transaction;
    if (corruptPartitions.length === 0) return result;
    // Only a write can store the repair request. If it fails, the next read repeats it.
    await this.write((context) => context.transaction.prefetch(corruptPartitions)).catch(
      () => undefined,
    );
    return operation(this.createTransaction());
  }

  write<T>(operation: (context: WriteContext) => Promise<T>): Promise<T> {
    return this.runExclusively(async () => {
      const queue = new WriteQueue(await this.openQueue());
      const transaction = this.createTransaction();
      const result = await operation({ transaction, queue });
      const queueEntries = await queue.flush(transaction);
      const changes = await commitTransaction({ transaction, queue });
      this.queueEntries = queueEntries;
      this.notifyListeners(changes);
      if (changes.some(({ topic }) => topic === 'profiles')) await this.eraseRemovedProfiles();
      return result;
    });
  }

  /** The queue after every write that has been requested so far. */
  loadQueueEntries(): Promise<QueueEntries> {
    return this.runExclusively(() => this.openQueue());
  }

  /** Empty until the first write or `loadQueueEntries`. */
  getQueueEntries(): QueueEntries {
    return this.queueEntries ?? new Map();
  }

  subscribe(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves when the writes requested so far have ended. Later ones are rejected. */
  close(): Promise<void> {
    return this.runExclusively(async () => {
      this.isClosed = true;
      this.listeners.clear();
      this.cache.clear();
    });
  }

  private createTransaction(): Transaction {
    return new Transaction(this.storage, this.keyPrefix, this.cache);
  }

  private notifyListeners(changes: StoreChange[]): void {
    if (changes.length > 0) this.listeners.forEach((listener) => listener(changes));
  }

  private async openQueue(): Promise<QueueEntries> {
    if (this.isClosed) throw new StoreError('closed', 'The database is closed');
    if (this.queueEntries === null) {
      const transaction = this.createTransaction();
      const queueEntries = await readQueueEntries(transaction);
      const changes = await commitTransaction({ transaction, queue: new WriteQueue(queueEntries) });
      this.queueEntries = queueEntries;
      this.notifyListeners([{ topic: 'queue', profileId: null }, ...changes]);
      await this.eraseRemovedProfiles();
    }
    return this.queueEntries;
  }

  private async eraseRemovedProfiles(): Promise<void> {
    try {
      const transaction = this.createTransaction();
      for (const prefix of await transaction.read(PENDING_ERASURES)) {
        await removeKeysWithPrefix(this.storage, this.keyPrefix + prefix);
        this.cache.clear();
      }
      await transaction.update(PENDING_ERASURES, () => []);
      await transaction.commit();
    } catch {
      // The removal itself is committed. PENDING_ERASURES makes the next launch try again.
    }
  }
}
