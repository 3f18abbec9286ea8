import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { HealthStore } from './healthStore';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds one secret value. A rejected `readSecret` means unreadable now, not absent. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface Clock {
  getTime(): Date;
}

export interface Locale {
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
}

export interface Haptics {
  playFeedback(kind: 'success' | 'selection' | 'error'): void;
}

export interface ScreenReader {
  moveFocus(view: HostInstance): void;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  /** The profile to open on a tap; `null` opens the app only. */
  profileId: string | null;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False when Android delays reminders because the user has not allowed exact alarms. */
  canScheduleExactly(): Promise<boolean>;
  /** Replaces every scheduled notification. `channelName` appears in Android's settings. */
  replaceScheduled(notifications: LocalNotification[], channelName: string): Promise<void>;
  /** Cancels scheduled notifications and removes displayed ones. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (profileId: string | null) => void): Unsubscribe;
  openSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

export interface FileRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
  fileName: string;
  mimeType: string;
}

export interface FileSharing {
  /**
   * Streams the response to a temporary file and, on status 200, opens the share sheet with it.
   * Resolves with the HTTP status; rejects on a network failure or an incomplete download.
   */
  downloadAndShare(request: FileRequest): Promise<number>;
  /** Deletes the files that `downloadAndShare` wrote. */
  deleteDownloads(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Wheels reach a distant year faster than a calendar does. */
  prefersWheels?: boolean;
  language: string;
  isDark: boolean;
  accessibilityLabel: string;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * `dialog`: mounting `Picker` opens a system dialog that ends with `onChange` or `onDismiss`.
   * `inline`: `Picker` is a control that calls `onChange` on each edit; the app adds the dialog.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

/** Everything through which the app reaches the device and the network. */
export interface Services {
  apiBaseUrl: string;
  /** The transport of the axios client. */
  httpAdapter: AxiosAdapter;
  storage: KeyValueStorage;
  keychain: Keychain;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  clock: Clock;
  locale: Locale;
  haptics: Haptics;
  screenReader: ScreenReader;
  healthStore: HealthStore;
  notifications: Notifications;
  fileSharing: FileSharing;
  dateTimePicker: DateTimePicker;
}
