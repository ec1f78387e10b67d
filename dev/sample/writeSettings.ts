import {ADD_ON_IDS} from '../../src/domain/addOns';
import {DEFAULT_SETTINGS, type Settings} from '../../src/domain/settings';
import type {KeyValueStorage} from '../../src/services/AppServices';
import {PREFERENCES_KEY} from '../../src/services/storage/preferenceStorage';
import {SCHEMA_VERSION} from '../../src/services/storage/recordCodec';

/** Completes onboarding and enables every add-on in the stored settings, then applies `overrides`. Takes effect at the next launch. */
export async function writeSettings(
  storage: KeyValueStorage,
  overrides: Partial<Settings> = {},
): Promise<void> {
  const entries = await storage.getMany([PREFERENCES_KEY]);
  const preferences = JSON.parse(entries[PREFERENCES_KEY] ?? '{}') as {settings?: string};
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    ...(JSON.parse(preferences.settings ?? '{}') as Partial<Settings>),
    onboardingComplete: true,
    enabledAddOns: [...ADD_ON_IDS],
    ...overrides,
  };
  await storage.setMany({
    [PREFERENCES_KEY]: JSON.stringify({
      ...preferences,
      settings: JSON.stringify(settings),
      _persist: JSON.stringify({version: SCHEMA_VERSION, rehydrated: true}),
    }),
  });
}
