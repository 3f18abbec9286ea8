import { z } from 'zod';

import type { KeyValueStorage } from '../platform/services';
import { ACCENTS } from '../themes/palettes';

export const PREFERENCES_KEY = 'preferences';
export const LANGUAGE_SETTINGS = ['system', 'ja', 'en'] as const;
export const COLOR_SCHEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const TEXT_SCALES = [1, 1.2, 1.5, 2] as const;

// Each field falls back by itself, so one bad value keeps the other settings.
const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  colorScheme: z.enum(COLOR_SCHEME_SETTINGS).catch('system'),
  accent: z.enum(ACCENTS).catch('blue'),
  textScale: z.literal(TEXT_SCALES).catch(1),
});

/** Settings of the device. They hold no personal data, so they outlive a sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

/** Unreadable preferences give the defaults: they must never keep the app from launching. */
export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  try {
    const values = await storage.getMany([PREFERENCES_KEY]);
    return preferencesSchema.parse(JSON.parse(values[PREFERENCES_KEY] ?? '{}'));
  } catch {
    return preferencesSchema.parse({});
  }
}

export function writePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setMany({ [PREFERENCES_KEY]: JSON.stringify(preferences) });
}
