import { VITAL_TYPES, type Profile, type VitalType } from '../../../server/src/domain/records';
import type { HealthStore } from '../../platform/healthStore';
import type { Clock, Unsubscribe } from '../../platform/services';
import { createMutex } from '../mutex';
import { createObservable } from '../observable';
import type { Store } from '../storage/store';
import { getCursorKey, HEALTH_LINK_KEY, type HealthLink } from './documents';
import { importType, type ImportScope } from './importType';
import {
  getHealthCondition,
  listTypesWithOutcome,
  type HealthSyncStatus,
  type TypeOutcome,
} from './status';
import { sumVitalPoints } from './vitalPoints';

export const MIN_SYNC_INTERVAL_MS = 60_000;

interface HealthSyncDependencies {
  healthStore: HealthStore;
  store: Store;
  clock: Clock;
  /** Aborted at sign-out. */
  signal: AbortSignal;
}

/** The connection of one installation to the health store. It runs one import at a time. */
export class HealthSync {
  private readonly dependencies: HealthSyncDependencies;
  private readonly runExclusively = createMutex();
  private readonly pointListeners = new Set<(points: number) => void>();
  private pendingTaskCount = 0;
  private readonly status = createObservable<HealthSyncStatus>({
    isLoaded: false,
    link: null,
    availability: 'available',
    progress: null,
    outcomes: {},
    lastSyncedAt: null,
  });

  constructor(dependencies: HealthSyncDependencies) {
    this.dependencies = dependencies;
  }

  getStatus = this.status.getValue;

  subscribe = this.status.subscribe;

  /** Calls `listener` after each import that earned points. */
  subscribeToPoints(listener: (points: number) => void): Unsubscribe {
    this.pointListeners.add(listener);
    return () => void this.pointListeners.delete(listener);
  }

  /** For launch and resume. Never rejects; the status reports a failure. */
  syncIfDue(): Promise<void> {
    if (this.pendingTaskCount > 0 || this.isUpToDate()) return Promise.resolve();
    return this.enqueueTask(() => this.runSync('recent'));
  }

  /** For an explicit request. Never rejects; the status reports a failure. */
  syncFully(): Promise<void> {
    return this.enqueueTask(() => this.runSync('full'));
  }

  /** Resolves once the user has answered the system prompt; the import then continues. */
  async connect(): Promise<void> {
    await this.dependencies.healthStore.requestAccess();
    await this.enqueueTask(() => this.saveLink({ dismissedTypes: [] }));
    void this.syncFully();
  }

  /** Stops importing. Imported records stay, and so does the permission in the system. */
  async disconnect(): Promise<void> {
    const { store } = this.dependencies;
    await store.deleteDocument(HEALTH_LINK_KEY);
    this.updateStatus({ link: null, progress: null, outcomes: {}, lastSyncedAt: null });
    await this.enqueueTask(async () => {
      for (const type of VITAL_TYPES) await store.deleteDocument(getCursorKey(type));
      await this.saveLinkedFlag(false);
    });
  }

  dismissPartialAccess(): Promise<void> {
    return this.saveLink({ dismissedTypes: listTypesWithOutcome(this.getStatus(), 'unreadable') });
  }

  private updateStatus(changes: Partial<HealthSyncStatus>): void {
    this.status.setValue({ ...this.getStatus(), ...changes });
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.pendingTaskCount += 1;
    return this.runExclusively(task).finally(() => {
      this.pendingTaskCount -= 1;
    });
  }

  /** In any other condition, the user may be returning from the system settings. */
  private isUpToDate(): boolean {
    const { lastSyncedAt } = this.getStatus();
    if (lastSyncedAt === null || getHealthCondition(this.getStatus()) !== 'connected') return false;
    const elapsedMs = this.dependencies.clock.getTime().getTime() - lastSyncedAt.getTime();
    return Math.abs(elapsedMs) < MIN_SYNC_INTERVAL_MS;
  }

  private isActive(): boolean {
    return this.getStatus().link !== null && !this.dependencies.signal.aborted;
  }

  private async saveLink(link: HealthLink): Promise<void> {
    await this.dependencies.store.writeDocument(HEALTH_LINK_KEY, link);
    this.updateStatus({ link });
  }

  private async getSelfProfile(): Promise<Profile> {
    const profile = (await this.dependencies.store.listProfiles()).find(({ isSelf }) => isSelf);
    if (!profile) throw new Error('The health import requires a self profile');
    return profile;
  }

  private async saveLinkedFlag(healthStoreLinked: boolean): Promise<void> {
    const profile = await this.getSelfProfile();
    if (profile.healthStoreLinked === healthStoreLinked) return;
    await this.dependencies.store.saveRecord(
      'profiles',
      { ...profile, healthStoreLinked },
      profile,
    );
  }

  private async runSync(scope: ImportScope): Promise<void> {
    const { healthStore, store, clock } = this.dependencies;
    let outcomes: HealthSyncStatus['outcomes'];
    try {
      if (!this.getStatus().isLoaded) {
        this.updateStatus({ isLoaded: true, link: await store.readDocument(HEALTH_LINK_KEY) });
      }
      if (this.isActive()) this.updateStatus({ progress: 0 });
      const { availability, readableTypes } = await healthStore.getStatus();
      this.updateStatus({ availability });
      if (!this.isActive()) return;
      outcomes = await this.importTypes(readableTypes, scope);
    } catch {
      outcomes = Object.fromEntries(VITAL_TYPES.map((type) => [type, 'failed']));
    }
    if (!this.isActive()) return;
    const hasFailed = Object.values(outcomes).includes('failed');
    const lastSyncedAt = hasFailed ? this.getStatus().lastSyncedAt : clock.getTime();
    this.updateStatus({ progress: null, outcomes, lastSyncedAt });
  }

  private async importTypes(
    readableTypes: VitalType[],
    scope: ImportScope,
  ): Promise<HealthSyncStatus['outcomes']> {
    const outcomes: HealthSyncStatus['outcomes'] = {};
    const { store, clock } = this.dependencies;
    const { id: profileId } = await this.getSelfProfile();
    const previousPoints = await sumVitalPoints(store, profileId, clock);
    if (readableTypes.length > 0) await this.saveLinkedFlag(true);
    for (const type of VITAL_TYPES) {
      if (!this.isActive()) break;
      outcomes[type] = readableTypes.includes(type)
        ? await this.importReadableType(profileId, type, scope)
        : await this.resetUnreadableType(type);
    }
    const earnedPoints = (await sumVitalPoints(store, profileId, clock)) - previousPoints;
    if (earnedPoints > 0) this.pointListeners.forEach((listener) => listener(earnedPoints));
    return outcomes;
  }

  private async importReadableType(
    profileId: string,
    type: VitalType,
    scope: ImportScope,
  ): Promise<TypeOutcome> {
    const onProgress = (fraction: number): void => {
      const progress = (VITAL_TYPES.indexOf(type) + fraction) / VITAL_TYPES.length;
      if (this.isActive()) this.updateStatus({ progress });
    };
    onProgress(0);
    try {
      const task = { ...this.dependencies, profileId, type, scope, onProgress };
      return (await importType(task)) > 0 ? 'imported' : 'empty';
    } catch {
      // The cursor has not advanced, so the next sync repeats this type; the others continue.
      return 'failed';
    }
  }

  /** A new grant limits Health Connect to 30 days back again, so an older cursor is unusable. */
  private async resetUnreadableType(type: VitalType): Promise<TypeOutcome> {
    const { store } = this.dependencies;
    if (await store.readDocument(getCursorKey(type)))
      await store.deleteDocument(getCursorKey(type));
    return 'unreadable';
  }
}
