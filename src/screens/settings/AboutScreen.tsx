import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { CardSlice } from '../../components/CardSlice';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/stack';
import { APP_VERSION, LICENSED_PACKAGES } from './licenses';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <ListScreen
      title={t('about.title')}
      list={{
        data: LICENSED_PACKAGES,
        keyExtractor: ({ name }) => name,
        ListHeaderComponent: (
          <View className="items-center gap-1 pb-gap pt-4">
            <AppLogo size={80} />
            <Text variant="title">{t('common:appName')}</Text>
            <Text color="muted">{t('about.version', { version: APP_VERSION })}</Text>
            <Text variant="caption" color="muted" className="self-stretch px-2 pt-5">
              {t('about.licenses')}
            </Text>
          </View>
        ),
        renderItem: ({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === LICENSED_PACKAGES.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => navigation.navigate('License', item)}
            />
          </CardSlice>
        ),
      }}
    />
  );
}
