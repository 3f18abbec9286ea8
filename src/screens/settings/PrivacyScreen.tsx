import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { PRIVACY_POLICY } from '../../../server/src/domain/privacyPolicy';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../i18n/LanguageProvider';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { apiBaseUrl } = useServices();
  const showError = useShowError();
  const language = useLanguage();
  const { title, introduction, sections, revision } = PRIVACY_POLICY[language];
  return (
    <Screen title={t('privacy.title')}>
      <EmptyState icon={ShieldCheck} title={title} message={introduction} />
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading} className="gap-2">
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
      <Button
        variant="surface"
        icon={ExternalLink}
        label={t('privacy.contact')}
        onPress={() =>
          void Linking.openURL(`${apiBaseUrl}/privacy?language=${language}`).catch(showError)
        }
      />
      <Text variant="caption" color="muted" className="text-center">
        {revision}
      </Text>
    </Screen>
  );
}
