import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checklist, ChecklistStatus } from '@/api/schema';
import { ListScreen } from '@/components/shared/ListScreen';
import { StateMessage } from '@/components/shared/StateMessage';
import { FloatingButton, SectionHeading } from '@/components/ui';
import { groupByStatus } from '@/domain/checklistEditing';
import { useChecklists } from '@/hooks/useChecklists';
import type { ScreenProps } from '@/navigation/routes';
import { StarterLinkCard, StarterOrAddButtons } from '@/screens/manager/parts/StarterLinks';

import { ChecklistCard } from './ChecklistCard';

type Row = 'starterLink' | ChecklistStatus | Checklist;

export function ChecklistsScreen({ navigation }: ScreenProps<'Checklists'>): ReactElement {
  const { t } = useTranslation();
  const query = useChecklists();
  const rows: Row[] = query.data?.length ? ['starterLink', ...groupByStatus(query.data)] : [];
  const addButtonProps = {
    label: t('catalogue.checklists.add'),
    onPress: () => navigation.navigate('ChecklistEditor'),
  };

  function renderRow(row: Row): ReactElement {
    if (row === 'starterLink') return <StarterLinkCard />;
    if (typeof row !== 'string') return <ChecklistCard checklist={row} />;
    return <SectionHeading title={t(`catalogue.checklists.sections.${row}`)} />;
  }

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
          <StarterOrAddButtons {...addButtonProps} />
        </StateMessage>
      }
      list={{
        data: rows,
        keyExtractor: (row) => (typeof row === 'string' ? row : row.id),
        getItemType: (row) => typeof row,
        renderItem: ({ item }) => renderRow(item),
      }}
      floatingButton={rows.length > 0 && <FloatingButton {...addButtonProps} />}
    />
  );
}
