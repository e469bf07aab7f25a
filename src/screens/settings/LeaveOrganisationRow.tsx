import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { Navigation } from '@/navigation/routes';

export function LeaveOrganisationRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <ListRow
      icon={DoorOpen}
      tone="neutral"
      title={t('account.leave.title')}
      subtitle={t('account.leave.hint')}
      onPress={() => navigation.navigate('LeaveOrganisation')}
    />
  );
}
