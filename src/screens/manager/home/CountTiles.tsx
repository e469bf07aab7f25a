import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Forklift from 'lucide-react-native/icons/forklift';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Dashboard } from '@/api/schema';
import { Caption, Card, IconTile, isTextLarge, Text } from '@/components/ui';
import { getPeriodRange } from '@/domain/checkHistory';
import type { Navigation } from '@/navigation/routes';
import { spacing, type Tone } from '@/theme';

/** Below this width, at normal text size, a label does not fit beside its icon. */
const NARROW_WIDTH = 380;

export function CountTiles({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { today, openDefectCount } = dashboard;
  const rowStyle = isTextLarge() ? styles.column : styles.row;
  return (
    <>
      <View style={rowStyle}>
        <CountTile
          icon={Forklift}
          count={dashboard.truckCount}
          label={t('fleet.trucks.title')}
          onPress={() => navigation.navigate('Trucks')}
        />
        <CountTile
          icon={ClipboardCheck}
          count={dashboard.checklistCount}
          label={t('fleet.home.checklists')}
          onPress={() => navigation.navigate('Checklists')}
        />
      </View>
      <View style={rowStyle}>
        <CountTile
          icon={CircleCheck}
          tone={dashboard.todayCheckCount > 0 ? 'success' : 'neutral'}
          count={dashboard.todayCheckCount}
          label={t('fleet.home.checksToday')}
          onPress={() =>
            navigation.navigate('CheckHistory', { range: getPeriodRange('today', today) })
          }
        />
        <CountTile
          icon={TriangleAlert}
          tone={openDefectCount > 0 ? 'danger' : 'neutral'}
          count={openDefectCount}
          label={t('fleet.home.openDefects')}
          onPress={() => navigation.navigate('Defects')}
        />
      </View>
    </>
  );
}

interface CountTileProps {
  icon: LucideIcon;
  tone?: Tone;
  count: number;
  label: string;
  onPress: () => void;
}

function CountTile({ icon, tone, count, label, onPress }: CountTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH && !isTextLarge();
  return (
    <Card onPress={onPress} style={[styles.tile, !isTextLarge() && styles.halfWidth]}>
      <View style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="title">{count}</Text>
          {!isNarrow && <Caption>{label}</Caption>}
        </View>
      </View>
      {isNarrow && <Caption>{label}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.md },
  halfWidth: { flex: 1 },
  // The label stands above the count, where its plural form suits any count.
  tile: {
    flexDirection: 'column-reverse',
    gap: 6,
    paddingVertical: 14,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, flexDirection: 'column-reverse' },
});
