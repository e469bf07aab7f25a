import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui';
import { colors } from '@/theme';

interface CheckboxCardProps {
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function CheckboxCard({ isChecked, onPress, children }: CheckboxCardProps): ReactElement {
  const Icon = isChecked ? SquareCheck : Square;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card style={[styles.card, isChecked && styles.checked]}>
        <Icon size={26} color={isChecked ? colors.primary700 : colors.iconMuted} />
        <View style={styles.content}>{children}</View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  card: { flexDirection: 'row', alignItems: 'center' },
  checked: { backgroundColor: colors.primary50 },
  content: { flex: 1 },
});
