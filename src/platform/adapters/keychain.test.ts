import * as Library from 'react-native-keychain';

import { createKeychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const library = jest.mocked(Library);

function createInstallation() {
  const values = {};
  return createKeychain({
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values[key] ?? null])),
    setMany: async (entries) => void Object.assign(values, entries),
  });
}

beforeEach(() => {
  let credentials = false;
  library.getGenericPassword.mockImplementation(async () => credentials);
  library.setGenericPassword.mockImplementation(async (username, password, { service }) => {
    credentials = { username, password, service, storage: 'keychain' };
    return { service, storage: 'keychain' };
  });
  library.resetGenericPassword.mockImplementation(async () => {
    credentials = false;
    return true;
  });
});

test('reads the secret that it wrote', async () => {
  const keychain = createInstallation();
  await keychain.writeSecret('tokens');

  expect(await keychain.readSecret()).toBe('tokens');
});

test('reads null after a deletion', async () => {
  const keychain = createInstallation();
  await keychain.writeSecret('tokens');
  await keychain.deleteSecret();

  expect(await keychain.readSecret()).toBeNull();
});

test('erases the secret of a previous installation', async () => {
  await createInstallation().writeSecret('tokens');

  expect(await createInstallation().readSecret()).toBeNull();
  expect(await library.getGenericPassword()).toBe(false);
});

test('rejects when the keychain is unreadable', async () => {
  const keychain = createInstallation();
  await keychain.writeSecret('tokens');
  library.getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keychain.readSecret()).rejects.toThrow('not allowed');
});

test('rejects when the keychain refuses a write', async () => {
  library.setGenericPassword.mockResolvedValue(false);

  await expect(createInstallation().writeSecret('tokens')).rejects.toThrow('refused');
});
