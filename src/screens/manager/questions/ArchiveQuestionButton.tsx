import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/api/schema';
import { Button } from '@/components/ui';

import { useArchiveToggle } from './useArchiveToggle';

export function ArchiveQuestionButton({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const { toggleArchived, isPending } = useArchiveToggle(question);
  return (
    <Button
      label={t(question.archived ? 'catalogue.archive.restore' : 'catalogue.archive.archive')}
      icon={question.archived ? ArchiveRestore : Archive}
      variant="outline"
      size="sm"
      isBusy={isPending}
      onPress={toggleArchived}
    />
  );
}
