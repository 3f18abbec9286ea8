import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import { useLanguage } from '../i18n/LanguageProvider';
import type { DateTimePickerProps } from '../platform/services';
import { useTheme } from '../themes/ThemeProvider';
import { EqualColumns } from './AdaptiveRow';
import { Button } from './Button';
import { Dialog } from './Dialog';

export interface PickerDialogProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'prefersWheels' | 'onDismiss'
> {
  title: string;
  onConfirm(value: Date): void;
}

/** The phone's own date or time picker. Visible while mounted. */
export function PickerDialog({ title, onConfirm, ...props }: PickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { presentation, Picker } = useServices().dateTimePicker;
  const { isDark } = useTheme();
  const language = useLanguage();
  const [selection, setSelection] = useState(props.value);
  const pickerProps = { ...props, value: selection, language, isDark, accessibilityLabel: title };

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={onConfirm} />;
  return (
    <Dialog title={title} onDismiss={props.onDismiss}>
      <Picker {...pickerProps} onChange={setSelection} />
      <EqualColumns>
        <Button variant="tinted" label={t('actions.cancel')} onPress={props.onDismiss} />
        <Button label={t('actions.done')} onPress={() => onConfirm(selection)} />
      </EqualColumns>
    </Dialog>
  );
}
