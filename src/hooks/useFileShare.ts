import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { shareFile, type FileShareRequest } from '../api/fileShare';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useFileShare(): UseMutationResult<void, Error, FileShareRequest> {
  const services = useServices();
  const session = useSession();
  return useMutation({ mutationFn: (request) => shareFile(services, session, request) });
}
