import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { TextField, type TextFieldProps } from './TextField';

/** Opens the Latin layout instead of the kana one. */
const LATIN_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export function LinkCodeField(props: TextFieldProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <TextField
      // In large text the placeholder is wider than the field.
      placeholder={isStacked ? undefined : 'XXXX-XXXX-XXXX'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={LATIN_KEYBOARD_TYPE}
      {...props}
    />
  );
}
