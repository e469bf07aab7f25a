import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { AnswerValue } from '@/api/schema';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Text } from '@/components/ui';
import { colors, heights, radii, shadows, spacing } from '@/theme';

const ANSWER_VALUES = ['yes', 'no'] as const;

/** Both look alike and never move, because either can be the OK answer. */
export function AnswerButtons({
  onAnswer,
}: {
  onAnswer: (value: AnswerValue) => void;
}): ReactElement {
  const { t } = useTranslation();
  // On a short phone, a long question needs the space.
  const height = useIsCompact() ? heights.compactAnswer : heights.answer;
  return (
    <View style={[styles.row, { height }]}>
      {ANSWER_VALUES.map((value) => (
        <Pressable
          key={value}
          role="button"
          onPress={() => onAnswer(value)}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Text variant="display" color={colors.textInverse} style={styles.label}>
            {t(`driver.runner.${value}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.answer,
    backgroundColor: colors.answer,
    boxShadow: shadows.raised,
  },
  pressed: { backgroundColor: colors.answerPressed },
  label: { letterSpacing: 1 },
});
