import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';

import type { AnswerValue, Language, SnapshotQuestion } from '@/api/schema';
import { getCategoryIcon, getCategoryLabel } from '@/components/shared/categories';
import { useAnnouncement } from '@/components/shared/useAnnouncement';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Badge, BadgeRow, IconTile, Text, useSlideOffset } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { getQuestionText } from '@/domain/questionText';
import { useLanguage } from '@/i18n/useLanguage';
import { colors, spacing } from '@/theme';

const LONG_QUESTION_LENGTH = 100;

interface QuestionPromptProps {
  question: SnapshotQuestion;
  /** The organisation's languages, in fallback order. */
  languages: readonly Language[];
  progress: string;
  givenAnswer?: AnswerValue;
}

export function QuestionPrompt({
  question,
  languages,
  progress,
  givenAnswer,
}: QuestionPromptProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const driverLanguage = useLanguage();
  const { text, language } = getQuestionText(question.texts, driverLanguage, languages);
  const translateX = useSlideOffset(spacing.lg, question.id);
  useAnnouncement(`${progress}. ${text}`);

  return (
    <Animated.View
      style={[styles.prompt, !isCompact && styles.spacious, { transform: [{ translateX }] }]}
    >
      {!isCompact && <IconTile icon={getCategoryIcon(question.category)} size="lg" />}
      <Text
        variant="action"
        color={colors.primary700}
        numberOfLines={1}
        style={!isCompact && styles.category}
      >
        {getCategoryLabel(question.category, t)}
      </Text>
      <Text
        role="heading"
        variant={getTextVariant(text, isCompact)}
        accessibilityLanguage={language}
      >
        {text}
      </Text>
      <BadgeRow>
        {language !== driverLanguage && (
          <Badge
            icon={Languages}
            label={t('driver.runner.fallbackLanguage', { language: LANGUAGE_NAMES[language] })}
          />
        )}
        {givenAnswer && (
          <Badge label={t('driver.runner.givenAnswer', { answer: t(`common.${givenAnswer}`) })} />
        )}
      </BadgeRow>
    </Animated.View>
  );
}

/** Long questions get smaller type, so that the driver sees all of one before answering. */
function getTextVariant(text: string, isCompact: boolean): 'display' | 'title' | 'heading' {
  const isLong = text.length > LONG_QUESTION_LENGTH;
  if (isCompact) return isLong ? 'heading' : 'title';
  return isLong ? 'title' : 'display';
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xs },
  spacious: { paddingTop: 40 },
  category: { marginTop: spacing.md },
});
