import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/apiError';
import type { Question } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import { showToast } from '@/components/shared/toast';
import { IconButton } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDeleteQuestion, useQuestions } from '@/hooks/useQuestions';

import { useArchiveToggle } from './useArchiveToggle';

interface DeleteQuestionButtonProps {
  question: Question;
  /** Called before the editor closes. */
  onDeleted: () => void;
}

export function DeleteQuestionButton({
  question,
  onDeleted,
}: DeleteQuestionButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const showError = useErrorToast();
  const { refetch } = useQuestions();
  const deletion = useDeleteQuestion(question.id);
  const archiving = useArchiveToggle(question);

  async function offerArchiving({ usedBy, archived }: Question): Promise<void> {
    const reason = [
      t('catalogue.deleteQuestion.blockedReason', { count: usedBy.length }),
      ...usedBy.map(({ name }) => `• ${name}`),
    ].join('\n');
    if (archived) return showToast(reason, 'warning');
    const isConfirmed = await confirmAction({
      title: t('catalogue.deleteQuestion.blockedTitle'),
      message: `${reason}\n\n${t('catalogue.deleteQuestion.archiveOffer')}`,
      confirmLabel: t('catalogue.deleteQuestion.archiveInstead'),
    });
    if (isConfirmed) archiving.toggleArchived();
  }

  async function handleRefusal(error: Error): Promise<void> {
    if (!hasStatus(error, 409)) return showError(error);
    // Another manager published the question after this list was loaded.
    const currentQuestion = (await refetch()).data?.find(({ id }) => id === question.id);
    if (currentQuestion?.usedBy.length) await offerArchiving(currentQuestion);
    else showError(error);
  }

  async function requestDeletion(): Promise<void> {
    if (question.usedBy.length > 0) return offerArchiving(question);
    const isConfirmed = await confirmAction({
      title: t('catalogue.deleteQuestion.title'),
      message: t('catalogue.deleteQuestion.message'),
      confirmLabel: t('catalogue.deleteQuestion.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onError: (error) => void handleRefusal(error),
      onSuccess() {
        showToast(t('catalogue.deleteQuestion.deleted'));
        onDeleted();
        navigation.goBack();
      },
    });
  }

  return (
    <IconButton
      icon={Trash}
      label={t('catalogue.deleteQuestion.action')}
      isDisabled={deletion.isPending || archiving.isPending}
      onPress={() => void requestDeletion()}
    />
  );
}
