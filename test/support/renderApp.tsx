import { render, screen, userEvent } from '@testing-library/react-native';

import type { RecordByResource, Resource } from '../../server/src/domain/records';
import { App } from '../../src/App';
import type { Language } from '../../src/i18n/resources';
import { createInMemoryApi, TEST_EMAIL, type InMemoryApi } from '../api/inMemoryApi';
import { createProfile } from '../factories/records';
import { createTestClock, createTestServices, type TestServices } from './createTestServices';
import { signIn } from './signIn';
import { createTranslator, type Translate } from './translator';

interface AppEnvironment {
  api: InMemoryApi;
  services: TestServices;
}

interface RenderedApp extends AppEnvironment {
  user: ReturnType<typeof userEvent.setup>;
  t: Translate;
}

interface RenderAppOptions {
  /** The account's records. `profiles` defaults to the self profile of `createProfile`. */
  records?: { [R in Resource]?: RecordByResource[R][] };
  language?: Language;
  isSignedIn?: boolean;
  /** Runs after the sign-in and before the launch. */
  prepare?(environment: AppEnvironment): unknown;
}

/** Launches the whole app on the in-memory API. Signed in, it resolves once Home is shown. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { language = 'en', isSignedIn = true, prepare } = options;
  const clock = createTestClock();
  const api = createInMemoryApi(clock);
  const services = createTestServices({ clock, httpAdapter: api.adapter });
  services.locale.setLanguageCodes([language]);

  const recordsByResource = { profiles: [createProfile()], ...options.records };
  for (const [resource, records] of Object.entries(recordsByResource)) {
    api.seed(TEST_EMAIL, resource as Resource, records);
  }
  if (isSignedIn) await signIn(services);
  await prepare?.({ api, services });

  const t = createTranslator(language);
  render(<App services={services} />);
  if (isSignedIn) await screen.findByRole('tab', { name: t('tabs.Home') });
  return { api, services, user: userEvent.setup(), t };
}
