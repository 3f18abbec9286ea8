import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { FLOATING_SHADOW } from '../themes/shadows';
import type { TabParams } from './stack';

const TAB_BAR_HEIGHT = 68;
const MIN_BOTTOM_MARGIN = 10;

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Home: House,
  Records: NotebookPen,
  Checks: ClipboardCheck,
  Clinical: Hospital,
};

/** The height that the floating tab bar covers, from the bottom of the window. */
export function getTabBarOverlap(bottomInset: number): number {
  return TAB_BAR_HEIGHT + Math.max(bottomInset, MIN_BOTTOM_MARGIN);
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="absolute w-full max-w-xl self-center px-4"
      style={{ bottom: getTabBarOverlap(insets.bottom) - TAB_BAR_HEIGHT }}
    >
      <View
        role="tablist"
        className="flex-row rounded-full border border-border bg-surface p-1"
        style={[FLOATING_SHADOW, { height: TAB_BAR_HEIGHT }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'muted';
          const selectTab = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name, route.params);
          };
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              className={`flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-70 ${isSelected ? 'bg-accentTint' : 'bg-transparent'}`}
            >
              <Icon icon={TAB_ICONS[name]} color={color} size={24} />
              <Text
                variant="tabLabel"
                color={color}
                weight={isSelected ? 'medium' : 'regular'}
                numberOfLines={1}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
