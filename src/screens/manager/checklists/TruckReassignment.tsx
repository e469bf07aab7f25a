import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checklist } from '@/api/schema';
import { Badge, BadgeRow, Banner, Card, SelectField, Text } from '@/components/ui';
import { useChecklists } from '@/hooks/useChecklists';

interface TruckReassignmentProps {
  /** The checklist to withdraw. */
  checklist: Checklist;
  replacementId: string | null;
  error?: string;
  onChange: (replacementId: string | null) => void;
}

export function TruckReassignment({
  checklist,
  replacementId,
  error,
  onChange,
}: TruckReassignmentProps): ReactElement {
  const { t } = useTranslation();
  const { data: checklists = [] } = useChecklists();
  const count = checklist.truckCount;
  const options = checklists
    .filter(({ id, status }) => status === 'published' && id !== checklist.id)
    .map(({ id, name, area }) => ({ value: id, label: name, description: area }));
  return (
    <>
      <SelectField
        label={t('catalogue.withdraw.replacement')}
        placeholder={t('catalogue.withdraw.chooseReplacement')}
        options={[...options, { value: null, label: t('catalogue.withdraw.noReplacement') }]}
        value={replacementId}
        hint={options.length === 0 ? t('catalogue.withdraw.noOtherChecklist') : undefined}
        error={error}
        onChange={onChange}
      />
      {replacementId === null && (
        <Banner tone="warning">{t('catalogue.withdraw.trucksBlocked', { count })}</Banner>
      )}
      <Card>
        <Text role="heading" variant="bodyStrong">
          {t('catalogue.checklists.usedByTrucks', { count })}
        </Text>
        <BadgeRow>
          {checklist.trucks.map(({ id, fleetNumber }) => (
            <Badge key={id} icon={Forklift} label={fleetNumber} />
          ))}
        </BadgeRow>
      </Card>
    </>
  );
}
