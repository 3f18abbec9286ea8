import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../server/src/domain/records';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** Leads to the visit summary while the tab has no clinical data. */
export function SummaryEntry({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('clinical');
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        icon={FileText}
        title={t('shortcuts.summary')}
        subtitle={t('summaryHint')}
        onPress={() => navigation.navigate('VisitSummary', { profile })}
      />
    </RowCard>
  );
}
