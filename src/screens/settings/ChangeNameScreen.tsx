import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import { FormInput } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useRuntime } from '@/hooks/useRuntime';
import { createAccountFields } from '@/screens/parts/accountFields';
import { FormScreen } from '@/screens/parts/FormScreen';
import { changeName } from '@/workflows/account';

export function ChangeNameScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAccount();
  const { displayName } = createAccountFields(t);
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: displayName.schema })),
    defaultValues: { displayName: account?.displayName ?? '' },
  });
  return (
    <FormScreen
      form={form}
      title={t('account.name.title')}
      submitLabel={t('account.save')}
      successMessage={t('account.name.done')}
      shouldCloseOnSuccess
      onSubmit={(values) => changeName(runtime, values.displayName)}
    >
      {(submitForm) => (
        <FormInput
          {...displayName.inputProps}
          control={form.control}
          name="displayName"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormScreen>
  );
}
