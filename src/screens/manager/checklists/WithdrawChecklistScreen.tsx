import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import type { Checklist } from '@/api/schema';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { Screen } from '@/components/shared/Screen';
import { showToast } from '@/components/shared/toast';
import { Banner, Button, Card, RowContent, Text } from '@/components/ui';
import { useChecklists, useWithdrawChecklist } from '@/hooks/useChecklists';
import { getErrorMessage } from '@/i18n/errorMessage';
import type { ScreenProps } from '@/navigation/routes';
import { colors } from '@/theme';

import { TruckReassignment } from './TruckReassignment';

export function WithdrawChecklistScreen({ route }: ScreenProps<'WithdrawChecklist'>): ReactElement {
  const { t } = useTranslation();
  const query = useChecklists();
  return (
    <RecordLoader
      title={t('catalogue.withdraw.title')}
      query={query}
      recordId={route.params.checklistId}
    >
      {(checklist) => <WithdrawalForm checklist={checklist} />}
    </RecordLoader>
  );
}

function WithdrawalForm({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [replacementChecklistId, setReplacementChecklistId] = useState<string | null>(null);
  const { mutate, reset, error, isPending } = useWithdrawChecklist(checklist.id);
  const errorMessage = error ? getErrorMessage(error, t) : undefined;
  const isReplacementRefused =
    error instanceof ApiError && error.fields.includes('replacementChecklistId');

  function closeScreen(): void {
    showToast(t('catalogue.withdraw.withdrawn'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('catalogue.withdraw.title')}
      variant="cards"
      footer={
        <>
          {error && !isReplacementRefused && <Banner tone="danger">{errorMessage}</Banner>}
          <Button
            label={t(
              `catalogue.withdraw.${replacementChecklistId ? 'confirmAndReassign' : 'confirm'}`,
            )}
            variant="danger"
            isBusy={isPending}
            onPress={() => mutate({ replacementChecklistId }, { onSuccess: closeScreen })}
          />
        </>
      }
    >
      <Card>
        <RowContent
          icon={Ban}
          tone="danger"
          title={checklist.name}
          subtitle={t('common.version', { version: checklist.version })}
        />
        <Text color={colors.textSecondary}>{t('catalogue.withdraw.consequence')}</Text>
      </Card>
      {checklist.truckCount === 0 ? (
        <Banner>{t('catalogue.checklists.noTrucks')}</Banner>
      ) : (
        <TruckReassignment
          checklist={checklist}
          replacementId={replacementChecklistId}
          error={isReplacementRefused ? errorMessage : undefined}
          onChange={(replacementId) => {
            setReplacementChecklistId(replacementId);
            if (error) reset();
          }}
        />
      )}
    </Screen>
  );
}
