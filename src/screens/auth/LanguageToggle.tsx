import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useShowError } from '../../hooks/forms/useFeedback';
import { usePreferences } from '../../hooks/usePreferences';
import { useLanguage } from '../../i18n/LanguageProvider';
import { resources } from '../../i18n/resources';

/** Offers the other language under its own name, as Settings is out of reach before sign-in. */
export function LanguageToggle(): ReactElement {
  const { updatePreferences } = usePreferences();
  const showError = useShowError();
  const otherLanguage = useLanguage() === 'ja' ? 'en' : 'ja';
  return (
    <View className="items-end">
      <Chip
        icon={Globe}
        label={resources[otherLanguage].settings.language.ownName}
        onPress={() => void updatePreferences({ language: otherLanguage }).catch(showError)}
      />
    </View>
  );
}
