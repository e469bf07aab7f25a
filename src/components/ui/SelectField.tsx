import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

import { Field, fieldBoxStyles, type FieldProps } from './Field';
import { type Option, OptionSheet } from './OptionSheet';
import { Text } from './Text';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  placeholder?: string;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | null>({
  options,
  value,
  placeholder = '',
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [
          fieldBoxStyles.box,
          styles.box,
          !!fieldProps.error && fieldBoxStyles.invalid,
          pressed && styles.pressed,
        ]}
      >
        <Text
          color={selectedOption ? colors.text : colors.textPlaceholder}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        <ChevronDown size={20} color={colors.text} />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.surfaceVariant },
  value: { flex: 1 },
});
