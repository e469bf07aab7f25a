import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useQuestions, useQuestionTitle } from '@/hooks/useQuestions';

export interface ReviewNoticeProps {
  /** The archived questions that the import of a starter checklist left out. */
  omittedQuestionIds?: string[];
}

export function ReviewNotice({ omittedQuestionIds = [] }: ReviewNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { data: questions = [] } = useQuestions();
  const getTitle = useQuestionTitle();
  const titles = questions.filter(({ id }) => omittedQuestionIds.includes(id)).map(getTitle);
  const count = omittedQuestionIds.length;
  return (
    <>
      <Banner icon={BookOpen} title={t('catalogue.starters.reviewTitle')}>
        {t('catalogue.starters.reviewMessage')}
      </Banner>
      {count > 0 && (
        <Banner tone="warning" icon={Archive} title={t('catalogue.starters.omitted', { count })}>
          {titles.join('\n')}
        </Banner>
      )}
    </>
  );
}
