import { useNavigation } from '@react-navigation/native';
import Forklift from 'lucide-react-native/icons/forklift';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/shared/StateMessage';
import { Button } from '@/components/ui';
import type { Navigation } from '@/navigation/routes';

interface NoTrucksMessageProps {
  /** Trucks exist, but the search or the filter hides them all. */
  isFiltered: boolean;
  /** Preselected for the truck that the manager adds. */
  initialChecklistId?: string;
  onClearFilters: () => void;
}

export function NoTrucksMessage({
  isFiltered,
  initialChecklistId,
  onClearFilters,
}: NoTrucksMessageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  if (isFiltered) {
    return (
      <StateMessage
        icon={SearchX}
        tone="neutral"
        title={t('fleet.trucks.noMatchTitle')}
        message={t('fleet.trucks.noMatchMessage')}
      >
        <Button variant="outline" label={t('fleet.clearFilters')} onPress={onClearFilters} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={Forklift}
      title={t('fleet.trucks.emptyTitle')}
      message={t('fleet.trucks.emptyMessage')}
    >
      <Button
        icon={Plus}
        label={t('fleet.trucks.add')}
        onPress={() => navigation.navigate('TruckEditor', { initialChecklistId })}
      />
    </StateMessage>
  );
}
