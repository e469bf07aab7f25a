import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/shared/ListScreen';
import { StateMessage } from '@/components/shared/StateMessage';

import { QuestionCard } from './QuestionCard';
import { useQuestionList } from './useQuestionList';

export function ArchivedQuestionsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useQuestionList(({ archived }) => archived);
  const emptyMessage = (
    <StateMessage
      icon={Archive}
      title={t('catalogue.archive.emptyTitle')}
      message={t('catalogue.archive.emptyMessage')}
    />
  );
  return (
    <ListScreen
      title={t('catalogue.archive.title')}
      toolbar={list.toolbar}
      query={list.query}
      emptyState={list.hasQuestions ? list.noMatchesMessage : emptyMessage}
      list={{
        ...list.listProps,
        renderItem: ({ item }) => <QuestionCard question={item} />,
      }}
    />
  );
}
