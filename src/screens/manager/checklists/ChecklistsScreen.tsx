import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/shared/ListScreen';
import { StateMessage } from '@/components/shared/StateMessage';
import { Button, FloatingButton, SectionHeading } from '@/components/ui';
import { groupByStatus } from '@/domain/checklistEditing';
import { useChecklists } from '@/hooks/useChecklists';
import type { ScreenProps } from '@/navigation/routes';

import { ChecklistCard } from './ChecklistCard';

export function ChecklistsScreen({ navigation }: ScreenProps<'Checklists'>): ReactElement {
  const { t } = useTranslation();
  const query = useChecklists();
  const rows = groupByStatus(query.data ?? []);
  const addButtonProps = {
    label: t('catalogue.checklists.add'),
    onPress: () => navigation.navigate('ChecklistEditor'),
  };
  return (
    <ListScreen
      title={t('catalogue.checklists.title')}
      query={query}
      emptyState={
        <StateMessage
          icon={ClipboardList}
          title={t('catalogue.checklists.emptyTitle')}
          message={t('catalogue.checklists.emptyMessage')}
        >
          <Button icon={Plus} {...addButtonProps} />
        </StateMessage>
      }
      list={{
        data: rows,
        keyExtractor: (row) => (typeof row === 'string' ? row : row.id),
        getItemType: (row) => typeof row,
        renderItem: ({ item }) =>
          typeof item === 'string' ? (
            <SectionHeading title={t(`catalogue.checklists.sections.${item}`)} />
          ) : (
            <ChecklistCard checklist={item} />
          ),
      }}
      floatingButton={rows.length > 0 && <FloatingButton {...addButtonProps} />}
    />
  );
}
