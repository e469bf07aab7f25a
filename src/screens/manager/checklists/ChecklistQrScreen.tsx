import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundMessage } from '@/components/shared/NotFoundMessage';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { Screen } from '@/components/shared/Screen';
import { useChecklists } from '@/hooks/useChecklists';
import type { ScreenProps } from '@/navigation/routes';

import { PublishedChecklistPage } from './PublishedChecklistPage';

export function ChecklistQrScreen({ route }: ScreenProps<'ChecklistQr'>): ReactElement {
  const { t } = useTranslation();
  const query = useChecklists();
  const { checklistId } = route.params;

  const unpublishedPage = (
    <Screen title={t('catalogue.qr.title')} onRefresh={query.refetch}>
      <NotFoundMessage
        icon={Ban}
        tone="warning"
        title={t('catalogue.qr.unpublishedTitle')}
        message={t('catalogue.qr.unpublishedMessage')}
      />
    </Screen>
  );

  return (
    <RecordLoader title={t('catalogue.qr.title')} query={query} recordId={checklistId}>
      {(checklist) =>
        checklist.status === 'published' ? (
          <PublishedChecklistPage checklist={checklist} />
        ) : (
          unpublishedPage
        )
      }
    </RecordLoader>
  );
}
