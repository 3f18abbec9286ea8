import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider, RowCard } from '../../components/Card';
import { Text } from '../../components/Text';

interface SettingsSectionProps {
  title?: string;
  /** Makes the rows one group of radio buttons, with this label. */
  radioGroupLabel?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function SettingsSection({
  title,
  radioGroupLabel,
  children,
}: SettingsSectionProps): ReactElement {
  return (
    <View className="gap-1.5">
      {title !== undefined && (
        <Text
          role="heading"
          variant="caption"
          weight="medium"
          color="muted"
          className="px-2 pt-1.5"
        >
          {title}
        </Text>
      )}
      <View role={radioGroupLabel ? 'radiogroup' : undefined} aria-label={radioGroupLabel}>
        <RowCard>
          {Children.toArray(children).map((row, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
        </RowCard>
      </View>
    </View>
  );
}
