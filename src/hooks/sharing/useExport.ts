import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLanguage } from '../../i18n/LanguageProvider';
import { useSession } from '../session/useSession';
import { useToday } from '../useToday';
import { useFileShare } from './useFileShare';

export const EXPORT_FORMATS = ['csv', 'fhir'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** `unsent`: the server lacks records of this device, so its file would be incomplete. */
type ExportOutcome = 'shared' | 'offline' | 'unsent';

const FILE_TYPES = {
  csv: { extension: 'zip', mimeType: 'application/zip' },
  fhir: { extension: 'json', mimeType: 'application/fhir+json' },
};

export function useExport(): UseMutationResult<
  ExportOutcome,
  Error,
  { profileId: string; format: ExportFormat }
> {
  const { sync } = useSession();
  const fileShare = useFileShare();
  const language = useLanguage();
  const today = useToday();
  return useMutation({
    async mutationFn({ profileId, format }): Promise<ExportOutcome> {
      await sync.syncNow();
      const { isOffline, pendingCount } = sync.getStatus();
      if (isOffline) return 'offline';
      if (pendingCount > 0) return 'unsent';
      const { extension, mimeType } = FILE_TYPES[format];
      await fileShare.mutateAsync({
        method: 'GET',
        path: `/profiles/${profileId}/export?format=${format}&language=${language}`,
        fileName: `ayumi-${today}.${extension}`,
        mimeType,
      });
      return 'shared';
    },
  });
}
