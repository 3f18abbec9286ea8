import type { Page } from '@playwright/test';

import { signIn, type Tokens } from '../../dev/runner/apiClient';
import type { Backend } from '../../dev/runner/backend';
import type { FakeHealthStoreState } from '../../dev/standIns/healthStore';
import type { NotificationsState } from '../../dev/standIns/notifications';
import type { Language } from '../../src/i18n/resources';
import { PREFERENCES_KEY, type Preferences } from '../../src/lib/preferences';
import { storeSignIn } from '../../src/lib/session/credentials';
import type { LocalNotification } from '../../src/platform/services';
import { createTestServices } from '../support/createTestServices';
import { NOW } from './environment';

export interface PhoneSettings {
  language: Language;
  preferences: Partial<Preferences>;
}

/** Controls the simulated phone in `page`. Every setter works before the launch too. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly backend: Backend,
  ) {}

  /** Turns the phone on, with its clock at `NOW` and the app not yet launched. */
  async start({ language, preferences }: PhoneSettings): Promise<void> {
    await this.closeApp();
    await this.setTime(NOW);
    await this.page.evaluate((code) => window.device.locale.setLanguageCodes([code]), language);
    await this.writeStorage({ [PREFERENCES_KEY]: JSON.stringify(preferences) });
  }

  /** With `account`, the app starts as it is after a sign-in on this phone, before its first sync. */
  async launchApp(account?: { email: string }): Promise<void> {
    if (account) {
      const { tokens } = await signIn(this.backend, account.email);
      await this.storeSession(account.email, tokens);
    }
    await this.page.evaluate(() => window.launchApp());
  }

  /** Ends the app without notice, as the system does. */
  async closeApp(): Promise<void> {
    await this.loadPage('/app?paused');
  }

  async restartApp(): Promise<void> {
    await this.loadPage('/app');
  }

  /** Erases the app's storage and launches it. The keychain survives, as it does on iOS. */
  async reinstallApp(): Promise<void> {
    await this.loadPage('/app?fresh-install');
  }

  async enterForeground(): Promise<void> {
    await this.page.evaluate(() => window.device.lifecycle.enterForeground());
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.page.evaluate((value) => window.device.network.setConnected(!value), isOn);
  }

  /** The clock keeps running from `time`. */
  async setTime(time: Date | string): Promise<void> {
    await this.page.evaluate((value) => window.device.clock.setTime(value), time);
  }

  async setDiskFull(isFull: boolean): Promise<void> {
    await this.page.evaluate((value) => window.device.storage.setDiskFull(value), isFull);
  }

  async updateHealthStore(changes: Partial<FakeHealthStoreState>): Promise<void> {
    await this.page.evaluate((value) => window.device.healthStore.updateState(value), changes);
  }

  async updateNotifications(changes: Partial<NotificationsState>): Promise<void> {
    await this.page.evaluate((value) => window.device.notifications.updateState(value), changes);
  }

  listScheduledNotifications(): Promise<LocalNotification[]> {
    return this.page.evaluate(() => window.device.notifications.listScheduled());
  }

  async tapNotification(profileId: string | null): Promise<void> {
    await this.page.evaluate((value) => window.device.notifications.simulateTap(value), profileId);
  }

  readKeychain(): Promise<string | null> {
    return this.page.evaluate(() => window.device.keychain.readSecret());
  }

  readStorage(): Promise<Record<string, string | null>> {
    return this.page.evaluate(async () => {
      const { storage } = window.device;
      return storage.getMany(await storage.getAllKeys());
    });
  }

  async readStorageText(): Promise<string> {
    return JSON.stringify(await this.readStorage());
  }

  async writeStorage(entries: Record<string, string>): Promise<void> {
    await this.page.evaluate((value) => window.device.storage.setMany(value), entries);
  }

  /** The app's own code writes the session in this process, and the result is copied to the page. */
  private async storeSession(email: string, tokens: Tokens): Promise<void> {
    const { storage, keychain } = createTestServices();
    await storeSignIn({ storage, keychain }, email, tokens);
    const secret = await keychain.readSecret();
    await this.page.evaluate((value) => window.device.keychain.writeSecret(value!), secret);
    const entries = await storage.getMany(await storage.getAllKeys());
    await this.writeStorage(entries as Record<string, string>);
  }

  private async loadPage(url: string): Promise<void> {
    await this.page.goto(url);
    await this.page.waitForFunction(() => 'device' in window);
  }
}
