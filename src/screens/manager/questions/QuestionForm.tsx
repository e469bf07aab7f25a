import { zodResolver } from '@hookform/resolvers/zod';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Question, QuestionCreate } from '@/api/schema';
import { BUILT_IN_CATEGORIES } from '@/components/shared/categories';
import { Screen } from '@/components/shared/Screen';
import { showToast } from '@/components/shared/toast';
import { useUnsavedChangesGuard } from '@/components/shared/useUnsavedChangesGuard';
import { Banner, Button } from '@/components/ui';
import { LANGUAGES } from '@/domain/languages';
import { getUsedCategories } from '@/domain/questionCatalogue';
import { useQuestions, useSaveQuestion } from '@/hooks/useQuestions';
import { useServerFormErrors } from '@/hooks/useServerFormErrors';

import { ArchiveQuestionButton } from './ArchiveQuestionButton';
import { CategoryField } from './CategoryField';
import { ConsequenceFields } from './ConsequenceFields';
import { DeleteQuestionButton } from './DeleteQuestionButton';
import { createQuestionSchema } from './questionSchema';
import { QuestionTextsField } from './QuestionTextsField';

interface QuestionFormProps {
  /** Undefined creates a question. */
  question?: Question;
  initialCategory?: string;
  onSaved: (question: Question) => void;
}

export function QuestionForm({
  question,
  initialCategory = 'general',
  onSaved,
}: QuestionFormProps): ReactElement {
  const { t } = useTranslation();
  const usedCategories = getUsedCategories(useQuestions().data ?? []);
  const categories = [...new Set([...BUILT_IN_CATEGORIES, ...usedCategories])];
  const form = useForm<QuestionCreate>({
    resolver: zodResolver(createQuestionSchema(categories, t)),
    // Unedited fields follow each refetch, so that a save does not revert another manager's change.
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    values: {
      texts: {
        ...Object.fromEntries(LANGUAGES.map((language) => [language, ''])),
        ...question?.texts,
      },
      category: question?.category ?? initialCategory,
      mandatory: question?.mandatory ?? true,
      okAnswer: question?.okAnswer ?? 'yes',
      onNotOk: question?.onNotOk ?? 'photo',
    },
  });
  const {
    control,
    handleSubmit,
    formState: { errors, isDirty },
  } = form;
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const showServerError = useServerFormErrors(form);
  const mutation = useSaveQuestion(question?.id);

  function saveQuestion(values: QuestionCreate): void {
    mutation.mutate(values, {
      onError: showServerError,
      onSuccess(savedQuestion) {
        const needsPublishing = isDirty && savedQuestion.usedBy.length > 0;
        showToast(t(`catalogue.questionEditor.${needsPublishing ? 'savedUnpublished' : 'saved'}`));
        allowLeaving();
        onSaved(savedQuestion);
      },
    });
  }

  return (
    <Screen
      title={t(`catalogue.questionEditor.${question ? 'editTitle' : 'newTitle'}`)}
      headerAction={
        question && <DeleteQuestionButton question={question} onDeleted={allowLeaving} />
      }
      footer={
        <>
          {errors.root && <Banner tone="danger">{errors.root.message}</Banner>}
          <Button
            label={t('catalogue.questionEditor.save')}
            isBusy={mutation.isPending}
            onPress={() => void handleSubmit(saveQuestion)()}
          />
        </>
      }
    >
      {question?.archived && (
        <>
          <Banner tone="neutral" icon={Archive}>
            {t('catalogue.archive.notice')}
          </Banner>
          <ArchiveQuestionButton question={question} />
        </>
      )}
      <QuestionTextsField control={control} />
      <CategoryField control={control} categories={categories} />
      <ConsequenceFields control={control} />
      {!!question?.usedBy.length && (
        <Banner title={t('catalogue.questionEditor.usedBy', { count: question.usedBy.length })}>
          {t('catalogue.questionEditor.republishNotice')}
        </Banner>
      )}
      {question && !question.archived && <ArchiveQuestionButton question={question} />}
    </Screen>
  );
}
