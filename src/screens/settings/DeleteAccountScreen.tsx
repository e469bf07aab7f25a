import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';
import { deleteAccount } from '@/workflows/account';

import { MembershipEndForm } from './MembershipEndForm';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <MembershipEndForm
      action="delete"
      consequence={t('account.delete.confirmMessage')}
      onSubmit={(request) => deleteAccount(runtime, request)}
    />
  );
}
