import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/api/schema';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { useQuestions } from '@/hooks/useQuestions';
import type { ScreenProps } from '@/navigation/routes';

import { QuestionForm } from './QuestionForm';

export function QuestionEditorScreen({
  navigation,
  route,
}: ScreenProps<'QuestionEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuestions();
  const { questionId, initialCategory, pickerQuestionIds } = route.params;

  function closeEditor({ id }: Question): void {
    if (!pickerQuestionIds) return navigation.goBack();
    navigation.popTo('QuestionPicker', { questionIds: [...pickerQuestionIds, id] });
  }

  if (!questionId) return <QuestionForm initialCategory={initialCategory} onSaved={closeEditor} />;
  return (
    <RecordLoader
      title={t('catalogue.questionEditor.editTitle')}
      query={query}
      recordId={questionId}
    >
      {(question) => <QuestionForm question={question} onSaved={closeEditor} />}
    </RecordLoader>
  );
}
