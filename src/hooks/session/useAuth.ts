import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { signOutOthers, type CodeRequest, type CodeVerification } from '../../api/auth';
import { useSession, useSessionManager } from './useSession';

export function useRequestCode(): UseMutationResult<void, Error, CodeRequest> {
  return useMutation({ mutationFn: useSessionManager().requestCode });
}

export function useMailSender(): UseQueryResult<string> {
  return useQuery({ queryKey: ['mailSender'], queryFn: useSessionManager().getMailSender });
}

export function useVerifyCode(): UseMutationResult<void, Error, CodeVerification> {
  return useMutation({ mutationFn: useSessionManager().verifyCode });
}

/** Erases the account from the device, unsent records included. Works offline. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useSessionManager().signOut });
}

export function useSignOutOthers(): UseMutationResult<void, Error, void> {
  const { client } = useSession();
  return useMutation({ mutationFn: () => signOutOthers(client) });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const manager = useSessionManager();
  const session = useSession();
  return useMutation({ mutationFn: () => manager.deleteAccount(session) });
}
