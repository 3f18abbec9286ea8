import { launchApp } from './startTestApp';

export const TRUNCATED_VALUE = '{"version":1,"ite';

type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Corrupts every key of the account that ends with `keySuffix`, and launches the app offline. */
export async function relaunchCorrupted(
  { manager, services }: TestApp,
  keySuffix: string,
  value = TRUNCATED_VALUE,
): Promise<TestApp> {
  await manager.stop();
  const keys = (await services.storage.getAllKeys()).filter(
    (key) => key.startsWith('account/') && key.endsWith(keySuffix),
  );
  if (keys.length === 0) throw new Error(`No key ends with ${keySuffix}`);
  await services.storage.setMany(Object.fromEntries(keys.map((key) => [key, value])));
  services.network.setConnected(false);
  return launchApp(services);
}
