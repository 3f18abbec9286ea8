import type { ReactElement, ReactNode } from 'react';

import { ChoiceRow } from '../../components/ChoiceRow';
import { useShowError } from '../../hooks/forms/useFeedback';
import { usePreferences } from '../../hooks/usePreferences';
import type { Preferences } from '../../lib/preferences';
import { SettingsSection } from './SettingsSection';

interface PreferenceChoicesProps<Name extends keyof Preferences> {
  name: Name;
  label: string;
  /** Shows `label` as a heading, for a screen with several groups. */
  hasHeading?: boolean;
  values: readonly Preferences[Name][];
  getLabel(value: Preferences[Name]): string;
  renderSample?(value: Preferences[Name]): ReactNode;
}

/** Radio rows for one preference. A choice applies at once. */
export function PreferenceChoices<Name extends keyof Preferences>({
  name,
  label,
  hasHeading = false,
  values,
  getLabel,
  renderSample,
}: PreferenceChoicesProps<Name>): ReactElement {
  const { preferences, updatePreferences } = usePreferences();
  const showError = useShowError();
  return (
    <SettingsSection title={hasHeading ? label : undefined} radioGroupLabel={label}>
      {values.map((value) => (
        <ChoiceRow
          key={value}
          role="radio"
          title={getLabel(value)}
          trailing={renderSample?.(value)}
          isChecked={preferences[name] === value}
          onPress={() => void updatePreferences({ [name]: value }).catch(showError)}
        />
      ))}
    </SettingsSection>
  );
}
