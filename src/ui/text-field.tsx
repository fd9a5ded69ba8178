import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE, useTheme } from './theme';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown beside the input, such as "min before the end". */
  unit?: string;
  isLarge?: boolean;
  /** The message goes in a `FieldError`, which two narrow fields can share. */
  isInvalid: boolean;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, unit, isLarge = false, isInvalid, ...inputProps } = props;
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      <View style={styles.inputRow}>
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={unit}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isLarge && styles.largeInput,
            unit === undefined ? styles.wideInput : styles.narrowInput,
            {
              color: colors.text,
              backgroundColor: colors.background,
              borderColor: isInvalid ? colors.danger : validBorderColor,
            },
          ]}
        />
        {unit !== undefined && (
          <Text aria-hidden color="textSecondary">
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon glyph={CircleAlert} color="danger" size={18} />
      <Text variant="secondary" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  largeInput: {
    fontFamily: TEXT_STYLES.countdown.fontFamily,
    fontSize: TEXT_STYLES.countdown.fontSize,
    textAlign: 'center',
  },
  wideInput: { flex: 1, minWidth: 0 },
  narrowInput: { width: 80, textAlign: 'center' },
  error: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
});
