import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/shared/ListScreen';
import { FloatingButton, IconButton } from '@/components/ui';
import type { ScreenProps } from '@/navigation/routes';

import { NoQuestionsMessage } from './NoQuestionsMessage';
import { QuestionCard } from './QuestionCard';
import { useQuestionList } from './useQuestionList';

export function QuestionCatalogueScreen({
  navigation,
}: ScreenProps<'QuestionCatalogue'>): ReactElement {
  const { t } = useTranslation();
  const list = useQuestionList(({ archived }) => !archived);

  function addQuestion(): void {
    navigation.navigate('QuestionEditor', { initialCategory: list.selectedCategory });
  }

  return (
    <ListScreen
      title={t('catalogue.questions.title')}
      headerAction={
        <IconButton
          icon={Archive}
          label={t('catalogue.archive.title')}
          onPress={() => navigation.navigate('ArchivedQuestions')}
        />
      }
      toolbar={list.toolbar}
      query={list.query}
      emptyState={
        list.hasQuestions ? (
          list.noMatchesMessage
        ) : (
          <NoQuestionsMessage offersStarters onAdd={addQuestion} />
        )
      }
      list={{
        ...list.listProps,
        renderItem: ({ item }) => <QuestionCard question={item} />,
      }}
      floatingButton={
        list.hasQuestions && (
          <FloatingButton label={t('catalogue.questions.add')} onPress={addQuestion} />
        )
      }
    />
  );
}
