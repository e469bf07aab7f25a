import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Role } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import { showToast } from '@/components/shared/toast';
import { SelectField } from '@/components/ui';
import { useUpdateMember } from '@/hooks/useMembers';
import { getErrorMessage } from '@/i18n/errorMessage';

const ROLES = ['driver', 'manager'] as const satisfies Role[];

interface RoleFieldProps {
  member: Member;
  isOwnAccount: boolean;
}

export function RoleField({ member, isOwnAccount }: RoleFieldProps): ReactElement {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { mutate, error, isPending, variables } = useUpdateMember(member.id);
  const selectedRole = (isPending && variables.role) || member.role;

  async function changeRole(role: Role): Promise<void> {
    if (role === member.role || isPending) return;
    const change = isOwnAccount ? 'own' : role;
    const isConfirmed = await confirmAction({
      title: t(`team.role.${change}.title`, { name: member.displayName }),
      message: t(`team.role.${change}.message`),
      confirmLabel: t('team.role.confirm'),
      isDestructive: isOwnAccount,
    });
    if (isConfirmed) mutate({ role }, { onSuccess: () => showToast(t('team.role.done')) });
  }

  return (
    <SelectField
      label={t('team.role.label')}
      hint={t(`team.role.${selectedRole}.hint`)}
      error={error ? getErrorMessage(error, t) : undefined}
      options={ROLES.map((value) => ({
        value,
        label: t(`settings.roles.${value}`),
        description: t(`team.role.${value}.hint`),
      }))}
      value={selectedRole}
      onChange={(role) => void changeRole(role)}
    />
  );
}
