import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { DoseStatus } from '../../../server/src/domain/records';
import { EqualColumns } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { TapGuard } from '../../components/TapGuard';
import { Text } from '../../components/Text';
import type { NamedDose } from '../../lib/medication/dayPlan';
import { DoseTitle } from './DoseTitle';
import { useDoseText } from './useDoseText';

export interface DoseActions {
  setStatus(doses: NamedDose[], status: DoseStatus): void;
  openChangeDialog(dose: NamedDose): void;
}

interface DoseRowProps {
  dose: NamedDose;
  /** The only dose at its time shows the time, and has the group's main button. */
  isAlone: boolean;
  isOverdue: boolean;
  actions: DoseActions;
}

/** No check mark on these buttons: it would read as a dose that is already taken. */
function StatusButtons({ dose, isAlone, isOverdue, actions }: DoseRowProps): ReactElement {
  const { t } = useTranslation('medication');
  const { getActionLabel } = useDoseText();
  const secondaryVariant = isOverdue ? 'surface' : 'tinted';
  return (
    <EqualColumns>
      <Button
        variant={isAlone ? 'primary' : secondaryVariant}
        label={t('dose.actions.taken')}
        accessibilityLabel={getActionLabel(dose, 'taken')}
        onPress={() => actions.setStatus([dose], 'taken')}
      />
      <Button
        variant={secondaryVariant}
        label={t('dose.actions.skipped')}
        accessibilityLabel={getActionLabel(dose, 'skipped')}
        onPress={() => actions.setStatus([dose], 'skipped')}
      />
    </EqualColumns>
  );
}

/** As tall as the buttons that it replaces, so that marking a dose moves no other dose. */
function RecordedStatus({ dose, actions }: DoseRowProps): ReactElement {
  const { t } = useTranslation('medication');
  const { describeStatus, getChangeLabel } = useDoseText();
  const isTaken = dose.status === 'taken';
  const color = isTaken ? 'success' : 'muted';
  return (
    <Pressable
      role="button"
      aria-label={getChangeLabel(dose)}
      onPress={() => actions.openChangeDialog(dose)}
      className={`min-h-[52px] flex-row flex-wrap content-center items-center justify-between gap-x-gap rounded-control px-4 py-2 active:opacity-70 ${isTaken ? 'bg-successTint' : 'bg-background'}`}
    >
      <View className="shrink flex-row items-center gap-2">
        <Icon icon={isTaken ? Check : Minus} color={color} />
        <Text weight="medium" color={color} className="shrink">
          {describeStatus(dose)}
        </Text>
      </View>
      <Text color={color} className="underline">
        {t('dose.change')}
      </Text>
    </Pressable>
  );
}

export function DoseRow(props: DoseRowProps): ReactElement {
  const { dose, isAlone, isOverdue } = props;
  return (
    <View className="gap-1.5">
      <DoseTitle time={isAlone ? dose.time : undefined} title={dose.name} isOverdue={isOverdue}>
        {dose.doseText !== '' && (
          <Text color="muted" className="max-w-full">
            {dose.doseText}
          </Text>
        )}
      </DoseTitle>
      <TapGuard layoutKey={dose.status}>
        {dose.status === 'pending' ? <StatusButtons {...props} /> : <RecordedStatus {...props} />}
      </TapGuard>
    </View>
  );
}
