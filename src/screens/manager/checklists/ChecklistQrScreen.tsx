import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/shared/RecordLoader';
import { Screen } from '@/components/shared/Screen';
import { StateMessage } from '@/components/shared/StateMessage';
import { Button } from '@/components/ui';
import { useChecklists } from '@/hooks/useChecklists';
import type { ScreenProps } from '@/navigation/routes';

import { PublishedChecklistPage } from './PublishedChecklistPage';

export function ChecklistQrScreen({ navigation, route }: ScreenProps<'ChecklistQr'>): ReactElement {
  const { t } = useTranslation();
  const query = useChecklists();
  const { checklistId } = route.params;

  const unpublishedPage = (
    <Screen title={t('catalogue.qr.title')} onRefresh={query.refetch}>
      <StateMessage
        icon={Ban}
        tone="warning"
        title={t('catalogue.qr.unpublishedTitle')}
        message={t('catalogue.qr.unpublishedMessage')}
      >
        <Button label={t('common.close')} variant="outline" onPress={() => navigation.goBack()} />
      </StateMessage>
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
