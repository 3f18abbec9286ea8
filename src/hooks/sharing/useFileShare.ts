import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { shareFile, type FileShareRequest } from '../../api/fileShare';
import { useSession } from '../session/useSession';
import { useServices } from '../useServices';

export function useFileShare(): UseMutationResult<void, Error, FileShareRequest> {
  const services = useServices();
  const session = useSession();
  return useMutation({ mutationFn: (request) => shareFile(services, session, request) });
}
