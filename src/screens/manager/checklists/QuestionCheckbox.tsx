import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Question } from '@/api/schema';
import { Card } from '@/components/ui';
import { colors } from '@/theme';

import { QuestionSummary } from '../questions/QuestionSummary';

interface QuestionCheckboxProps {
  question: Question;
  isSelected: boolean;
  onPress: () => void;
}

export function QuestionCheckbox({
  question,
  isSelected,
  onPress,
}: QuestionCheckboxProps): ReactElement {
  const Icon = isSelected ? SquareCheck : Square;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Card style={isSelected && styles.selected}>
        <QuestionSummary
          question={question}
          leading={<Icon size={26} color={isSelected ? colors.primary700 : colors.iconMuted} />}
        />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  selected: { backgroundColor: colors.primary50 },
});
