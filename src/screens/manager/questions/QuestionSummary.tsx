import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/api/schema';
import { Badge, BadgeRow, RowContent } from '@/components/ui';
import { getMissingLanguages } from '@/domain/questionCatalogue';
import { useQuestionLanguages, useQuestionTitle } from '@/hooks/useQuestions';

interface QuestionSummaryProps {
  question: Question;
  trailing?: ReactNode;
}

/** A question's text and badges, for use inside a Card. */
export function QuestionSummary({ question, trailing }: QuestionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const getTitle = useQuestionTitle();
  const missingLanguages = getMissingLanguages(question.texts, useQuestionLanguages());
  return (
    <RowContent title={getTitle(question)} trailing={trailing}>
      <BadgeRow>
        {question.onNotOk === 'shutdown' ? (
          <Badge tone="danger" icon={Lock} label={t('catalogue.questions.locksTruck')} />
        ) : (
          <Badge tone="warning" icon={Camera} label={t('catalogue.questions.photo')} />
        )}
        {question.mandatory && <Badge tone="info" label={t('common.mandatory')} />}
        {missingLanguages[0] && (
          <Badge
            icon={Languages}
            label={t('catalogue.questions.missingTranslations', {
              count: missingLanguages.length,
              language: t(`catalogue.languageNames.${missingLanguages[0]}`),
            })}
          />
        )}
        {question.archived && <Badge icon={Archive} label={t('catalogue.archive.badge')} />}
      </BadgeRow>
    </RowContent>
  );
}
