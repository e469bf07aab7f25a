import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Chip, Field, Sheet, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';

interface QuestionPositionSheetProps {
  questionTitle: string;
  currentIndex: number;
  questionCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function QuestionPositionSheet({
  questionTitle,
  currentIndex,
  questionCount,
  onMove,
  onRemove,
  onClose,
}: QuestionPositionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('catalogue.order.sheetTitle', { number: currentIndex + 1 })} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text color={colors.textSecondary}>{questionTitle}</Text>
        <Field label={t('catalogue.order.moveTo')}>
          <View role="radiogroup" aria-label={t('catalogue.order.moveTo')} style={styles.grid}>
            {Array.from({ length: questionCount }, (_, index) => (
              <View key={index} style={styles.cell}>
                <Chip
                  label={String(index + 1)}
                  accessibilityLabel={t('catalogue.order.position', { number: index + 1 })}
                  isSelected={index === currentIndex}
                  onPress={() => {
                    onClose();
                    onMove(index);
                  }}
                />
              </View>
            ))}
          </View>
        </Field>
      </ScrollView>
      <Button
        label={t('catalogue.order.remove')}
        icon={ListX}
        variant="dangerOutline"
        onPress={() => {
          onClose();
          onRemove();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 5 },
  cell: { minWidth: 52 },
});
