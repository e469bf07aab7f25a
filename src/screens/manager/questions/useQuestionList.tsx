import type { FlashListProps } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/api/schema';
import { getCategoryLabel } from '@/components/shared/categories';
import type { QueryState } from '@/components/shared/QueryContent';
import { StateMessage } from '@/components/shared/StateMessage';
import { Button, Chip, ChipRow, SearchField } from '@/components/ui';
import { filterQuestions, getUsedCategories } from '@/domain/questionCatalogue';
import { useQuestions } from '@/hooks/useQuestions';
import { useScrollReset } from '@/screens/manager/parts/useScrollReset';

import { getCategoryOptions } from './categoryOptions';

interface QuestionList {
  query: QueryState<Question[]>;
  /** Whether the list has any question before the search and the category filter apply. */
  hasQuestions: boolean;
  matchingQuestions: Question[];
  listProps: Omit<FlashListProps<Question>, 'renderItem'>;
  selectedCategory: string | undefined;
  toolbar: ReactNode;
  noMatchesMessage: ReactElement;
}

/** The questions for which `isListed` is true, with a search field and a category filter. */
export function useQuestionList(isListed: (question: Question) => boolean): QuestionList {
  const { t } = useTranslation();
  const query = useQuestions();
  const [searchText, setSearchText] = useState('');
  const [requestedCategory, setRequestedCategory] = useState<string | null>(null);
  const questions = useNewQuestionsFirst(query.data).filter(isListed);
  const hasQuestions = questions.length > 0;
  const categories = getUsedCategories(questions);
  // A category's chip disappears with its last question.
  const category = categories.find((candidate) => candidate === requestedCategory) ?? null;
  const matchingQuestions = filterQuestions(questions, { searchText, category }, (value) =>
    getCategoryLabel(value, t),
  );
  const scrollResetProps = useScrollReset(`${category}/${searchText}/${questions[0]?.id}`);

  function clearFilters(): void {
    setSearchText('');
    setRequestedCategory(null);
  }

  const chips = [
    { value: null, label: t('catalogue.questions.allCategories') },
    ...getCategoryOptions(categories, t),
  ];
  return {
    query,
    hasQuestions,
    matchingQuestions,
    listProps: { ...scrollResetProps, data: matchingQuestions, keyExtractor: ({ id }) => id },
    selectedCategory: category ?? undefined,
    toolbar: (hasQuestions || query.isPending) && (
      <>
        <SearchField
          placeholder={t('catalogue.questions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipRow>
          {chips.map(({ value, label }) => (
            <Chip
              key={value ?? ''}
              label={label}
              isSelected={value === category}
              onPress={() => setRequestedCategory(value)}
            />
          ))}
        </ChipRow>
      </>
    ),
    noMatchesMessage: (
      <StateMessage
        icon={SearchX}
        tone="neutral"
        title={t('catalogue.questions.noMatchesTitle')}
        message={t('catalogue.questions.noMatchesMessage')}
      >
        <Button label={t('catalogue.questions.showAll')} variant="outline" onPress={clearFilters} />
      </StateMessage>
    ),
  };
}

/** The server lists the oldest first, which would put a question that was just written out of view. */
function useNewQuestionsFirst(questions: Question[] | undefined): Question[] {
  const [initialIds, setInitialIds] = useState<Set<string>>();
  if (questions && !initialIds) setInitialIds(new Set(questions.map(({ id }) => id)));
  if (!questions || !initialIds) return [];
  const newQuestions = questions.filter(({ id }) => !initialIds.has(id)).reverse();
  return [...newQuestions, ...questions.filter(({ id }) => initialIds.has(id))];
}
