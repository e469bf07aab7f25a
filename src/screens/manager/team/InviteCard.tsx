import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import type { Organisation } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import type { QueryState } from '@/components/shared/QueryContent';
import { Skeleton } from '@/components/shared/Skeleton';
import { showToast } from '@/components/shared/toast';
import { Banner, Button, Card, RowContent } from '@/components/ui';
import { formatAccessCode } from '@/domain/accessCode';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useRotateInviteCode } from '@/hooks/useOrganisation';
import { spacing } from '@/theme';

import { AccessCodeBox } from './AccessCodeBox';

export function InviteCard({ query }: { query: QueryState<Organisation> }): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const showErrorToast = useErrorToast();
  const rotation = useRotateInviteCode();

  if (!query.data) {
    if (!query.error) return <Skeleton rowCount={1} />;
    return (
      <Banner tone="warning" onPress={() => void query.refetch()}>
        {t('team.invite.loadFailed')}
      </Banner>
    );
  }
  const { name, inviteCode } = query.data;

  function shareCode(): void {
    const message = t('team.invite.message', {
      organisation: name,
      code: formatAccessCode(inviteCode),
    });
    Share.share({ message }).catch(() => showToast(t('team.invite.shareFailed'), 'warning'));
  }

  async function rotateCode(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('team.invite.rotateTitle'),
      message: t('team.invite.rotateMessage'),
      confirmLabel: t('team.invite.rotateConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    rotation.mutate(undefined, {
      onSuccess: () => showToast(t('team.invite.rotated')),
      onError: showErrorToast,
    });
  }

  return (
    <Card>
      <RowContent title={t('team.invite.code')} subtitle={t('team.invite.hint')} />
      <AccessCodeBox code={inviteCode} />
      <View style={styles.actions}>
        <Button
          size="sm"
          icon={ShareIcon}
          label={t('team.invite.share')}
          isDisabled={rotation.isPending}
          style={styles.action}
          onPress={shareCode}
        />
        <Button
          variant="outline"
          size="sm"
          icon={RefreshCw}
          label={t('team.invite.rotate')}
          isBusy={rotation.isPending}
          style={styles.action}
          onPress={() => void rotateCode()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
