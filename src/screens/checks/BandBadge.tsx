import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckBand } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { BAND_TONES } from './checkIcons';

export function BandBadge({ band }: { band: CheckBand }): ReactElement {
  const { t } = useTranslation('checks');
  return <Badge tone={BAND_TONES[band]} label={t(`bands.${band}.name`)} />;
}
