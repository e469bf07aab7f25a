import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import type { Member } from '@/api/schema';
import { Button, Caption, ListCard, ListRow, Sheet, Text } from '@/components/ui';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIssueResetCode } from '@/hooks/useMembers';
import { colors, spacing } from '@/theme';

import { AccessCodeBox } from './AccessCodeBox';

export function ResetCodeRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { data: resetCode, mutate, isPending, reset } = useIssueResetCode(member.id);

  function issueCode(): void {
    // Each new code revokes the previous one.
    if (!isPending) mutate(undefined, { onError: showErrorToast });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={KeyRound}
          tone="neutral"
          title={t('team.resetCode.action')}
          subtitle={t('team.resetCode.hint')}
          {...(isPending && { trailing: <ActivityIndicator color={colors.primary700} /> })}
          onPress={issueCode}
        />
      </ListCard>
      {resetCode && (
        <Sheet title={t('team.resetCode.title', { name: member.displayName })} onClose={reset}>
          <ScrollView contentContainerStyle={styles.content}>
            <AccessCodeBox code={resetCode.code} />
            <Text selectable variant="bodyStrong" isCentered>
              {resetCode.email}
            </Text>
            <Text color={colors.textSecondary} isCentered>
              {t('team.resetCode.instructions')}
            </Text>
            <Caption isCentered>
              {t('team.resetCode.lifetime', { count: resetCode.lifetimeMinutes })}
            </Caption>
          </ScrollView>
          <Button label={t('common.done')} onPress={reset} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.md },
});
