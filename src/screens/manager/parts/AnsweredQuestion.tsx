import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnswerValue, Defect } from '@/api/schema';
import { Text } from '@/components/ui';
import { getQuestionText } from '@/domain/questionText';
import { useAccount } from '@/hooks/useAccount';
import { useLanguage } from '@/i18n/useLanguage';

interface AnsweredQuestionProps {
  texts: Defect['texts'];
  answer: AnswerValue | null;
}

export function AnsweredQuestion({ texts, answer }: AnsweredQuestionProps): ReactElement {
  const { t } = useTranslation();
  const languages = useAccount()?.organisation?.languages ?? [];
  const { text } = getQuestionText(texts, useLanguage(), languages);
  return (
    <Text>
      {text} {answer && <Text variant="bodyStrong">{t(`common.${answer}`)}</Text>}
    </Text>
  );
}
