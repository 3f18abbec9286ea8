import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Prescription } from '../../../server/src/domain/clinical';
import type { Medication, Profile } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { useClinicalData } from '../../hooks/records/useClinical';
import { useFormatter } from '../../hooks/useFormatter';
import { findSameDrug, listLatestPrescriptions } from '../../lib/medication/prescriptions';

/** A dialog is not virtualized, and older prescriptions are unlikely to be taken still. */
const MAX_PRESCRIPTION_COUNT = 40;

interface PrescriptionPickerProps {
  profile: Profile;
  listedMedications: Medication[];
  onSelect(prescription: Prescription): void;
}

/** A button that opens the profile's cached prescriptions; nothing if there are none. */
export function PrescriptionPicker({
  profile,
  listedMedications,
  onSelect,
}: PrescriptionPickerProps): ReactElement | null {
  const { t } = useTranslation(['medication', 'common']);
  const { formatDay } = useFormatter();
  const allPrescriptions = useClinicalData(profile)?.prescriptions;
  const prescriptions = useMemo(
    () => listLatestPrescriptions(allPrescriptions ?? []).slice(0, MAX_PRESCRIPTION_COUNT),
    [allPrescriptions],
  );
  const [isOpen, setIsOpen] = useState(false);
  if (prescriptions.length === 0) return null;

  const renderRow = (prescription: Prescription): ReactElement => (
    <Fragment key={prescription.id}>
      <Divider />
      <ListRow
        title={prescription.drugName}
        subtitle={[formatDay(prescription.prescribedOn), prescription.usage]
          .filter(Boolean)
          .join(t('separator'))}
        onPress={() => {
          setIsOpen(false);
          onSelect(prescription);
        }}
      >
        {findSameDrug(prescription.drugName, listedMedications) && (
          <Badge label={t('prescription.listed')} />
        )}
      </ListRow>
    </Fragment>
  );
  return (
    <>
      <Button
        variant="tinted"
        icon={ClipboardList}
        label={t('prescription.choose')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Dialog
          title={t('prescription.title')}
          onDismiss={() => setIsOpen(false)}
          actions={
            <Button
              variant="tinted"
              label={t('common:actions.close')}
              onPress={() => setIsOpen(false)}
            />
          }
        >
          <View>{prescriptions.map(renderRow)}</View>
        </Dialog>
      )}
    </>
  );
}
