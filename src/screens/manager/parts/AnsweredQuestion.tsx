import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnswerValue, Defect } from '@/api/schema';
import { Text } from '@/components/ui';
import { useQuestionTitle } from '@/hooks/useQuestions';

interface AnsweredQuestionProps {
  texts: Defect['texts'];
  answer: AnswerValue | null;
}

export function AnsweredQuestion({ texts, answer }: AnsweredQuestionProps): ReactElement {
  const { t } = useTranslation();
  const text = useQuestionTitle()({ texts });
  return (
    <Text>
      {text} {answer && <Text variant="bodyStrong">{t(`common.${answer}`)}</Text>}
    </Text>
  );
}
