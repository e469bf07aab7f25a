import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignedChecklist } from '@/api/schema';
import { Banner, type Option, SelectField } from '@/components/ui';
import { useChecklists } from '@/hooks/useChecklists';

interface ChecklistFieldProps {
  value: string | null;
  /** Offers "No checklist". */
  isOptional?: boolean;
  /** Stays on offer if it is withdrawn, or the checklists have not loaded. */
  currentChecklist?: AssignedChecklist | null;
  error?: string;
  onChange: (checklistId: string | null) => void;
}

/** Selects one of the published checklists. */
export function ChecklistField({
  isOptional = false,
  currentChecklist,
  ...fieldProps
}: ChecklistFieldProps): ReactElement {
  const { t } = useTranslation();
  const query = useChecklists();
  const published = query.data?.filter(({ status }) => status === 'published');
  const options: Option<string | null>[] = (published ?? []).map(({ id, name, area }) => ({
    value: id,
    label: name,
    description: area,
  }));
  if (currentChecklist && !options.some(({ value }) => value === currentChecklist.id)) {
    const { id, name, status } = currentChecklist;
    const label = status === 'withdrawn' ? t('fleet.editor.withdrawnChecklist', { name }) : name;
    options.push({ value: id, label });
  }
  if (isOptional) options.push({ value: null, label: t('fleet.trucks.statuses.noChecklist') });

  return (
    <>
      <SelectField
        {...fieldProps}
        label={t('fleet.truck.checklist')}
        placeholder={t(query.isPending ? 'common.loading' : 'fleet.editor.chooseChecklist')}
        hint={published?.length === 0 ? t('fleet.editor.noPublishedChecklist') : undefined}
        options={options}
      />
      {query.isLoadingError && (
        <Banner tone="warning" onPress={() => void query.refetch()}>
          {t('fleet.editor.checklistsFailed')}
        </Banner>
      )}
    </>
  );
}
