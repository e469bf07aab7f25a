import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxCard } from '@/components/shared/CheckboxCard';
import { ListScreen } from '@/components/shared/ListScreen';
import { showToast } from '@/components/shared/toast';
import { useUnsavedChangesGuard } from '@/components/shared/useUnsavedChangesGuard';
import { Button } from '@/components/ui';
import { addQuestions, MAXIMUM_QUESTION_COUNT, removeQuestion } from '@/domain/checklistEditing';
import type { ScreenProps } from '@/navigation/routes';

import { buttonRowStyles } from './buttonRowStyles';
import { NoQuestionsMessage } from '../questions/NoQuestionsMessage';
import { QuestionSummary } from '../questions/QuestionSummary';
import { useQuestionList } from '../questions/useQuestionList';

/** The selection is a route parameter, so that the question editor can add a new question to it. */
export function QuestionPickerScreen({
  navigation,
  route,
}: ScreenProps<'QuestionPicker'>): ReactElement {
  const { t } = useTranslation();
  const { questionIds } = route.params;
  const [initialIds] = useState(questionIds);
  const list = useQuestionList(({ id, archived }) => !archived || initialIds.includes(id));
  const allowLeaving = useUnsavedChangesGuard(questionIds.join() !== initialIds.join());

  function showLimitWarning(): void {
    showToast(t('catalogue.picker.limitReached', { maximum: MAXIMUM_QUESTION_COUNT }), 'warning');
  }

  function selectQuestions(addedIds: string[]): void {
    const combinedIds = addQuestions(questionIds, addedIds);
    if (combinedIds) navigation.setParams({ questionIds: combinedIds });
    else showLimitWarning();
  }

  function toggleQuestion(questionId: string): void {
    if (!questionIds.includes(questionId)) return selectQuestions([questionId]);
    navigation.setParams({ questionIds: removeQuestion(questionIds, questionId) });
  }

  function writeQuestion(): void {
    if (questionIds.length === MAXIMUM_QUESTION_COUNT) return showLimitWarning();
    navigation.navigate('QuestionEditor', {
      initialCategory: list.selectedCategory,
      pickerQuestionIds: questionIds,
    });
  }

  function confirmSelection(): void {
    allowLeaving();
    navigation.popTo('ChecklistEditor', { pickedQuestionIds: questionIds }, { merge: true });
  }

  const footer = (
    <View style={buttonRowStyles.row}>
      <Button
        label={t('catalogue.picker.newQuestion')}
        icon={Plus}
        variant="outline"
        style={buttonRowStyles.button}
        onPress={writeQuestion}
      />
      <Button label={t('common.done')} style={buttonRowStyles.button} onPress={confirmSelection} />
    </View>
  );

  return (
    <ListScreen
      title={t('catalogue.picker.title')}
      subtitle={t('catalogue.picker.selectedTotal', { total: questionIds.length })}
      toolbar={list.toolbar}
      query={list.query}
      emptyState={
        list.hasQuestions ? list.noMatchesMessage : <NoQuestionsMessage onAdd={writeQuestion} />
      }
      listAction={{
        icon: ListChecks,
        label: t('catalogue.picker.selectAll'),
        onPress: () => selectQuestions(list.matchingQuestions.map(({ id }) => id)),
      }}
      list={{
        ...list.listProps,
        extraData: questionIds,
        renderItem: ({ item }) => (
          <CheckboxCard
            isChecked={questionIds.includes(item.id)}
            onPress={() => toggleQuestion(item.id)}
          >
            <QuestionSummary question={item} />
          </CheckboxCard>
        ),
      }}
      footer={list.hasQuestions && footer}
    />
  );
}
