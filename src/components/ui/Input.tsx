import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, heights, shadows, spacing, typography } from '@/theme';

import { Field, fieldBoxStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Caption } from './Text';

export interface InputProps extends FieldProps, Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<TextInput>;
  value: string;
  isPassword?: boolean;
  /** Shows the length against `maxLength`. */
  hasCounter?: boolean;
}

export function Input({
  label,
  hint,
  error,
  isPassword = false,
  hasCounter = false,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldBoxStyles.box,
          props.multiline && styles.multilineBox,
          isFocused && (error ? styles.focusedInvalid : styles.focused),
          !!error && fieldBoxStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textPlaceholder}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline ? styles.multilineInput : styles.singleLineInput]}
        />
        {hasCounter && (
          <Caption style={[styles.counter, props.multiline && styles.multilineCounter]}>
            {props.value.length}/{props.maxLength}
          </Caption>
        )}
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary600, boxShadow: shadows.focus },
  focusedInvalid: { boxShadow: shadows.invalidFocus },
  // No lineHeight: on iOS it moves single-line text off centre.
  input: {
    paddingHorizontal: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: heights.input - 2 },
  multilineBox: { flexDirection: 'column', alignItems: 'stretch' },
  multilineInput: { minHeight: 84, paddingTop: spacing.md, textAlignVertical: 'top' },
  counter: { paddingRight: 14 },
  multilineCounter: { alignSelf: 'flex-end', paddingBottom: spacing.sm },
});
