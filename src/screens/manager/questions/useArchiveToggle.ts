import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/api/schema';
import { showToast } from '@/components/shared/toast';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSetQuestionArchived } from '@/hooks/useQuestions';

interface ArchiveToggle {
  isPending: boolean;
  /** Archives or restores the question, then closes its editor. */
  toggleArchived: () => void;
}

export function useArchiveToggle({ id, archived }: Question): ArchiveToggle {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { mutateAsync, isPending } = useSetQuestionArchived();

  function closeEditor(): void {
    showToast(t(archived ? 'catalogue.archive.restored' : 'catalogue.archive.archived'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    isPending,
    // The result unmounts the calling button, which would cancel the callbacks of `mutate`.
    toggleArchived: () =>
      void mutateAsync({ id, archived: !archived }).then(closeEditor, showError),
  };
}
