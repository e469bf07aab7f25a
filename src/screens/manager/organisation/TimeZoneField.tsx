import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SelectField } from '@/components/ui';
import { useTimeZones } from '@/hooks/useOrganisation';

interface TimeZoneFieldProps {
  value: string;
  error: string | undefined;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField(props: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useTimeZones();
  // The selected zone comes first. A phone can report one that the server accepts but does not list.
  const timeZones = [...new Set([props.value, ...(data?.items ?? [])])];
  return (
    <>
      <SelectField
        {...props}
        label={t('team.organisation.timeZone')}
        hint={t('team.organisation.timeZoneHint')}
        options={timeZones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
      />
      {!data && error && (
        <Banner tone="warning" onPress={() => void refetch()}>
          {t('team.organisation.timeZonesFailed')}
        </Banner>
      )}
    </>
  );
}
