import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/shared/ErrorState';
import { Screen } from '@/components/shared/Screen';
import { Skeleton } from '@/components/shared/Skeleton';
import { useOrganisation } from '@/hooks/useOrganisation';
import { useRuntime } from '@/hooks/useRuntime';
import { updateOrganisation } from '@/workflows/membership';

import { OrganisationForm } from './OrganisationForm';

export function OrganisationScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { data, error, isFetchedAfterMount, refetch } = useOrganisation();
  const title = t('team.organisation.title');

  // A form that started from cached values could undo another manager's change.
  if (!data || !isFetchedAfterMount) {
    return (
      <Screen title={title}>
        {error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <Skeleton rowCount={3} />
        )}
      </Screen>
    );
  }
  const { name, timeZone, languages } = data;
  return (
    <OrganisationForm
      title={title}
      submitLabel={t('account.save')}
      successMessage={t('team.organisation.saved')}
      shouldCloseOnSuccess
      defaultValues={{ name, timeZone, languages }}
      languageChangeNotice={t('team.organisation.republish')}
      onSubmit={(update) => updateOrganisation(runtime, update)}
    />
  );
}
