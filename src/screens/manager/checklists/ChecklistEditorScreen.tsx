import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/shared/RecordLoader';
import { useChecklists } from '@/hooks/useChecklists';
import type { ScreenProps } from '@/navigation/routes';

import { ChecklistForm } from './ChecklistForm';

export function ChecklistEditorScreen({ route }: ScreenProps<'ChecklistEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useChecklists();
  const { checklistId, pickedQuestionIds, reviewNotice } = route.params ?? {};
  if (!checklistId) return <ChecklistForm pickedQuestionIds={pickedQuestionIds} />;
  return (
    <RecordLoader
      title={t('catalogue.checklistEditor.editTitle')}
      query={query}
      recordId={checklistId}
    >
      {(checklist) => (
        <ChecklistForm
          key={checklistId}
          checklist={checklist}
          pickedQuestionIds={pickedQuestionIds}
          reviewNotice={reviewNotice}
        />
      )}
    </RecordLoader>
  );
}
