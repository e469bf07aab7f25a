import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Forklift from 'lucide-react-native/icons/forklift';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import type { Navigation } from '@/navigation/routes';

const COUNTED_SECTIONS = [
  { routeName: 'Trucks', icon: Forklift, titleKey: 'fleet.trucks.title' },
  { routeName: 'Checklists', icon: ClipboardCheck, titleKey: 'fleet.home.checklists' },
  { routeName: 'Defects', icon: TriangleAlert, titleKey: 'fleet.defects.title' },
] as const;

const OTHER_SECTIONS = [
  { routeName: 'QuestionCatalogue', icon: ListChecks, titleKey: 'fleet.home.catalogue' },
  { routeName: 'CheckHistory', icon: History, titleKey: 'fleet.history.title' },
  { routeName: 'Team', icon: Users, titleKey: 'team.title' },
] as const;

interface SectionLinksProps {
  /** Adds the sections that the count tiles otherwise open. */
  replacesCountTiles: boolean;
}

export function SectionLinks({ replacesCountTiles }: SectionLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const sections = replacesCountTiles ? [...COUNTED_SECTIONS, ...OTHER_SECTIONS] : OTHER_SECTIONS;
  return (
    <ListCard>
      {sections.map(({ routeName, icon, titleKey }) => (
        <ListRow
          key={routeName}
          icon={icon}
          tone="neutral"
          title={t(titleKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListCard>
  );
}
