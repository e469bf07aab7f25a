import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DefectMailPreference } from '@/api/schema';
import { ListRow, OptionSheet } from '@/components/ui';
import { useDefectMailSettings, useUpdateDefectMail } from '@/hooks/useDefectMail';
import { useErrorToast } from '@/hooks/useErrorToast';

const PREFERENCES = ['all', 'lockouts', 'none'] as const satisfies DefectMailPreference[];

export function DefectMailRow(): ReactElement {
  const { t } = useTranslation();
  const { data: settings, error, refetch } = useDefectMailSettings();
  const mutation = useUpdateDefectMail();
  const showErrorToast = useErrorToast();
  const [isOpen, setIsOpen] = useState(false);
  const rowProps = { icon: Mail, tone: 'neutral', title: t('settings.defectMail.title') } as const;

  if (!settings && error) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('settings.defectMail.loadFailed')}
        onPress={() => void refetch()}
      />
    );
  }
  if (!settings) return <ListRow {...rowProps} subtitle={t('common.loading')} />;
  if (!settings.mailConfigured) {
    return <ListRow {...rowProps} subtitle={t('settings.defectMail.notConfigured')} />;
  }

  const preference = mutation.isPending ? mutation.variables : settings.preference;
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={t(`settings.defectMail.${preference}.label`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={PREFERENCES.map((value) => ({
            value,
            label: t(`settings.defectMail.${value}.label`),
            description: t(`settings.defectMail.${value}.description`),
          }))}
          selectedValue={preference}
          onSelect={(value) => mutation.mutate(value, { onError: showErrorToast })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
