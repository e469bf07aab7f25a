import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { colors, fonts, radii, spacing } from '@/theme';

interface PanelSectionProps {
  title: string;
  icon: LucideIcon;
  /** Marks the section that the app is waiting for. */
  isActive?: boolean;
  children: ReactNode;
}

export function PanelSection({
  title,
  icon: Icon,
  isActive,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <Card style={[styles.section, isActive && styles.activeSection]}>
      <View style={styles.row}>
        <Icon size={18} color={colors.primary700} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function PanelNote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text selectable variant="badge" color={colors.textSecondary} style={styles.note}>
      {children}
    </Text>
  );
}

interface PanelRowProps {
  title: string;
  description?: string;
  children?: ReactNode;
}

export function PanelRow({ title, description, children }: PanelRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text selectable variant="label">
          {title}
        </Text>
        {description && <PanelNote>{description}</PanelNote>}
      </View>
      {children}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** Makes the button a radio button. */
  isChecked?: boolean;
  onPress: () => void;
}

export function PanelButton({
  label,
  accessibilityLabel,
  isChecked,
  isPrimary = isChecked,
  isDisabled,
  onPress,
}: PanelButtonProps): ReactElement {
  const isFilled = isPrimary && !isDisabled;
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      hitSlop={6}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isFilled && styles.filledButton,
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      <Text variant="badge" color={isFilled ? colors.textInverse : colors.text}>
        {label}
      </Text>
    </Pressable>
  );
}

export function ButtonGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label" style={styles.groupLabel}>
        {label}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface ChoiceGroupProps<Value extends string> {
  label: string;
  /** Labels by value. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <ButtonGroup label={label}>
      {(Object.keys(options) as Value[]).map((option) => (
        <PanelButton
          key={option}
          label={options[option]}
          isChecked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ButtonGroup>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: 'none',
  },
  activeSection: { borderColor: colors.primary600 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  note: { fontFamily: fonts.regular },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceVariant,
  },
  filledButton: { backgroundColor: colors.primary700 },
  dimmed: { opacity: 0.5 },
  group: { flexDirection: 'row' },
  groupLabel: { width: 76, paddingTop: 6 },
  buttons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
