import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import { FormInput } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { createAccountFields } from '@/screens/parts/accountFields';
import { FormScreen } from '@/screens/parts/FormScreen';
import { joinOrganisation } from '@/workflows/membership';

export function JoinOrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { accessCode } = createAccountFields(t);
  const form = useForm({
    resolver: zodResolver(z.object({ inviteCode: accessCode.schema })),
    defaultValues: { inviteCode: '' },
  });
  return (
    <FormScreen
      form={form}
      title={t('account.join.title')}
      introduction={t('account.join.introduction')}
      submitLabel={t('account.join.submit')}
      onSubmit={(request) => joinOrganisation(runtime, request)}
    >
      {(submitForm) => (
        <FormInput
          {...accessCode.inputProps}
          control={form.control}
          name="inviteCode"
          label={t('team.invite.code')}
          hint={t('account.join.hint')}
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
    </FormScreen>
  );
}
