import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import { showToast } from '@/components/shared/toast';
import { Banner, Button } from '@/components/ui';
import { useUpdateMember } from '@/hooks/useMembers';
import { getErrorMessage } from '@/i18n/errorMessage';

export function ActivationButton({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { mutate, error, isPending } = useUpdateMember(member.id);
  const { displayName: name, active } = member;
  const action = active ? 'deactivate' : 'reactivate';

  async function toggleActivation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`team.${action}.title`, { name }),
      message: t(`team.${action}.message`),
      confirmLabel: t(`team.${action}.action`),
      isDestructive: active,
    });
    if (!isConfirmed) return;
    mutate({ active: !active }, { onSuccess: () => showToast(t(`team.${action}.done`, { name })) });
  }

  return (
    <>
      {error && <Banner tone="danger">{getErrorMessage(error, t)}</Banner>}
      <Button
        variant={active ? 'dangerOutline' : 'primary'}
        icon={active ? UserRoundX : UserRoundCheck}
        label={t(`team.${action}.action`)}
        isBusy={isPending}
        onPress={() => void toggleActivation()}
      />
    </>
  );
}
