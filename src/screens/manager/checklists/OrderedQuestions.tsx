import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Question } from '@/api/schema';
import { Caption, ListCard } from '@/components/ui';
import { moveQuestion, removeQuestion } from '@/domain/checklistEditing';
import { useQuestionTitle } from '@/hooks/useQuestions';

import { OrderedQuestionRow } from './OrderedQuestionRow';
import { QuestionPositionSheet } from './QuestionPositionSheet';

interface OrderedQuestionsProps {
  questionIds: string[];
  /** The whole catalogue. */
  questions: Question[];
  onChange: (questionIds: string[]) => void;
}

export function OrderedQuestions({
  questionIds,
  questions,
  onChange,
}: OrderedQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const getQuestionTitle = useQuestionTitle();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [movedId, setMovedId] = useState<string | null>(null);
  const questionsById = new Map(questions.map((question) => [question.id, question]));

  function getTitle(questionId: string): string {
    const question = questionsById.get(questionId);
    return question ? getQuestionTitle(question) : t('catalogue.order.deletedQuestion');
  }

  function handleMove(questionId: string, targetIndex: number): void {
    onChange(moveQuestion(questionIds, questionId, targetIndex));
    setMovedId(questionId);
    AccessibilityInfo.announceForAccessibility(
      t('catalogue.order.position', { number: targetIndex + 1 }),
    );
  }

  return (
    <>
      <Caption>{t('catalogue.order.hint')}</Caption>
      <ListCard>
        {questionIds.map((id, index) => (
          <OrderedQuestionRow
            key={id}
            title={getTitle(id)}
            index={index}
            isLast={index === questionIds.length - 1}
            isArchived={questionsById.get(id)?.archived ?? false}
            isHighlighted={id === movedId}
            onPress={() => setSelectedId(id)}
            onMove={(targetIndex) => handleMove(id, targetIndex)}
          />
        ))}
      </ListCard>
      {selectedId !== null && (
        <QuestionPositionSheet
          questionTitle={getTitle(selectedId)}
          currentIndex={questionIds.indexOf(selectedId)}
          questionCount={questionIds.length}
          onMove={(targetIndex) => handleMove(selectedId, targetIndex)}
          onRemove={() => onChange(removeQuestion(questionIds, selectedId))}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
