import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, heights, radii, spacing, typography } from '@/theme';

import type { DateInputProps } from './datePicker';

export function DeviceDateInput({
  accessibilityLabel,
  value,
  formattedValue,
  language,
  maximumDate,
  onChange,
}: DateInputProps): ReactElement {
  // parseISO and formatISO use the phone's time zone, as the picker does, so the day never shifts.
  const pickerProps = {
    mode: 'date' as const,
    value: parseISO(value),
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatISO(date, { representation: 'date' })),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.row}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          locale={language}
          accentColor={colors.primary700}
          accessibilityLabel={accessibilityLabel}
        />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={formattedValue}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({ pressed }) => [styles.row, styles.field, pressed && styles.pressed]}
    >
      <Text style={styles.value}>{formattedValue}</Text>
      <Calendar size={20} color={colors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: heights.input },
  field: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  value: { ...typography.body, flex: 1, color: colors.text },
});
