import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createInMemoryApi, SIGN_IN_CODE, TEST_EMAIL } from '../../../test/api/inMemoryApi';
import {
  createFamilyProfile,
  createMeal,
  createProfile,
  FAMILY_PROFILE_ID,
  PROFILE_ID,
} from '../../../test/factories/records';
import { createTestClock, createTestServices } from '../../../test/support/createTestServices';
import { signIn } from '../../../test/support/signIn';
import { useMeals } from '../records/useMeals';
import { useProfiles } from '../records/useProfiles';
import { useStoreQuery } from '../store/useStoreQuery';
import { ServicesContext } from '../useServices';
import { SessionProvider } from './SessionProvider';
import { useAccountSetup } from './useAccountSetup';
import { useSession, useSessionManager, useSessionState } from './useSession';

const TODAY = { from: '2026-06-15', to: '2026-06-15' };

function SignedInOnly({ children }) {
  return useSessionState().status === 'signedIn' ? children : null;
}

/** Renders `useValue` while a session exists. */
async function renderSessionHook(useValue) {
  const api = createInMemoryApi(createTestClock());
  api.seed(TEST_EMAIL, 'profiles', [createProfile(), createFamilyProfile()]);
  const services = createTestServices({ httpAdapter: api.adapter });
  await signIn(services);
  const wrapper = ({ children }) => (
    <ServicesContext.Provider value={services}>
      <SessionProvider>
        <SignedInOnly>{children}</SignedInOnly>
      </SessionProvider>
    </ServicesContext.Provider>
  );
  const { result } = renderHook(
    () => ({ session: useSession(), manager: useSessionManager(), value: useValue() }),
    { wrapper },
  );
  await waitFor(() => expect(result.current).not.toBeNull());
  return { api, result };
}

it('shows a pulled record in a mounted query', async () => {
  const { api, result } = await renderSessionHook(() => useMeals(PROFILE_ID, TODAY).data);
  await waitFor(() => expect(result.current.value).toEqual([]));
  api.seed(TEST_EMAIL, 'meals', [createMeal()]);
  await act(() => result.current.session.sync.syncNow());
  await waitFor(() => expect(result.current.value).toHaveLength(1));
});

it("does not read a query again for another profile's save", async () => {
  const read = jest.fn(async () => 'value');
  const { result } = await renderSessionHook(
    () => useStoreQuery({ key: ['test'], profileId: PROFILE_ID, topics: ['meals'], read }).data,
  );
  const meal = createMeal({ profileId: FAMILY_PROFILE_ID });
  await act(() => result.current.session.store.saveRecord('meals', meal, null));
  await waitFor(() => expect(result.current.value).toBe('value'));
  expect(read).toHaveBeenCalledTimes(1);
});

it('replaces a first read that was in flight during a save', async () => {
  const read = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('current');
  const { result } = await renderSessionHook(
    () => useStoreQuery({ key: ['test'], profileId: PROFILE_ID, topics: ['meals'], read }).data,
  );
  await act(() => result.current.session.store.saveRecord('meals', createMeal(), null));
  await waitFor(() => expect(result.current.value).toBe('current'));
});

it("never renders one account's cached data for the next account", async () => {
  const renderedNames = new Set();
  const { result } = await renderSessionHook(() => {
    const { email } = useSession();
    const { data } = useProfiles();
    data?.forEach(({ name }) => renderedNames.add(`${email} ${name}`));
    return data;
  });
  await waitFor(() => expect(result.current.value).toHaveLength(2));
  const { manager } = result.current;
  await act(() => manager.signOut());
  await act(() => manager.verifyCode({ email: 'other@example.com', code: SIGN_IN_CODE }));
  await waitFor(() => expect(result.current.value).toEqual([]));
  expect([...renderedNames]).toEqual([`${TEST_EMAIL} Taro`, `${TEST_EMAIL} Hana`]);
});

it('never asks a returning user for a name during the first pull', async () => {
  const statuses = new Set();
  const { api, result } = await renderSessionHook(() => {
    const { status } = useAccountSetup();
    statuses.add(status);
    return status;
  });
  const { manager } = result.current;
  await act(() => manager.signOut());
  api.delayMs = 20;
  await act(() => manager.verifyCode({ email: TEST_EMAIL, code: SIGN_IN_CODE }));
  await waitFor(() => expect(result.current.value).toBe('ready'));
  expect(statuses).toContain('pulling');
  expect(statuses).not.toContain('needsSelfProfile');
});
