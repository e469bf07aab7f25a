import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';
import { useLanguage } from '@/i18n/useLanguage';
import { OrganisationForm } from '@/screens/manager/organisation/OrganisationForm';
import { createOrganisation } from '@/workflows/membership';

export function CreateOrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  return (
    <OrganisationForm
      title={t('account.create.title')}
      submitLabel={t('account.create.submit')}
      defaultValues={{
        name: '',
        languages: [language],
        timeZone: getCalendars()[0].timeZone ?? 'UTC',
      }}
      onSubmit={(request) => createOrganisation(runtime, request)}
    />
  );
}
