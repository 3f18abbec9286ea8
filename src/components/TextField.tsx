import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, useEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo, Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { getFontFamily, getTextMetrics } from '../themes/typography';
import { ErrorScrollingContext } from './errorScrolling';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {label}
    </Text>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const scrollToError = useContext(ErrorScrollingContext);
  const viewRef = useRef<View>(null);
  const isShown = Boolean(message);
  useEffect(() => {
    if (isShown && viewRef.current) scrollToError?.(viewRef.current);
  }, [isShown, scrollToError]);
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!isShown) return null;
  return (
    <View
      ref={viewRef}
      role="alert"
      aria-live="assertive"
      className="flex-row items-center gap-1.5"
    >
      <Icon icon={TriangleAlert} color="danger" size={20} />
      <Text color="danger" weight="medium" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

// `maxLength` is omitted because it breaks kana conversion on iOS; validate on submit.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  value: string;
  error?: string;
  /** Marks the field without a message, when one message covers several fields. */
  isInvalid?: boolean;
  hint?: string;
  unit?: string;
  /** Large bold digits for a measured value. */
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  hint,
  unit,
  isLarge = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, textScale, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { placeholder = '', multiline } = inputProps;
  const focusBorder = isFocused ? 'border-2 border-accent' : 'border border-inputBorder p-px';
  return (
    <View className="gap-1.5">
      <FieldLabel label={label} />
      <View
        className={`flex-row items-center rounded-control bg-surface ${isInvalid ? 'border-2 border-danger' : focusBorder}`}
      >
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`w-0 grow px-3.5 py-3 ${multiline ? 'min-h-20' : 'min-h-[52px]'}`}
          style={{
            color: colors.text,
            outlineStyle: 'solid',
            outlineWidth: 0,
            fontSize: getTextMetrics(isLarge ? 'valueLarge' : 'body', textScale).fontSize,
            // Not chosen by `value`: a font change in mid-input ends kana conversion.
            fontFamily: isLarge
              ? getFontFamily('', 'bold')
              : getFontFamily(label + placeholder, 'regular'),
          }}
          {...inputProps}
        />
        {unit ? (
          <Text variant="caption" color="muted" className="pr-3">
            {unit}
          </Text>
        ) : null}
      </View>
      <FieldError message={error} />
      {hint ? <FieldLabel label={hint} /> : null}
    </View>
  );
}
