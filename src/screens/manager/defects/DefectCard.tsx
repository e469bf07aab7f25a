import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Defect } from '@/api/schema';
import { Badge, Button, Caption, Card, isTextLarge, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/dateFormatter';
import type { Navigation } from '@/navigation/routes';
import { AnsweredQuestion } from '@/screens/manager/parts/AnsweredQuestion';
import { ReportAttachments } from '@/screens/manager/parts/ReportAttachments';
import type { PhotoOpenHandler } from '@/screens/manager/parts/usePhotoViewer';
import { colors, spacing } from '@/theme';

import { getDefectBadge } from './defectBadge';
import { ResolutionNote } from './ResolutionNote';

interface DefectCardProps {
  defect: Defect;
  today: string;
  onOpenPhoto: PhotoOpenHandler;
}

export function DefectCard({ defect, today, onOpenPhoto }: DefectCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { formatRelativeTime } = useDateFormatter();
  const { id: defectId, truck } = defect;
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('DefectDetail', { defectId })}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="heading" style={styles.fleetNumber}>
              {truck.fleetNumber}
            </Text>
            {truck.deleted && <Badge label={t('fleet.truckDeleted')} />}
            <Badge {...getDefectBadge(defect, t)} />
          </View>
          <ChevronRight size={20} color={colors.iconMuted} />
        </View>
        <AnsweredQuestion texts={defect.texts} answer={defect.answer} />
      </Pressable>
      <ReportAttachments report={defect} onOpenPhoto={onOpenPhoto} />
      <View style={styles.footer}>
        <Caption style={!isTextLarge() && styles.reporter}>
          {defect.driver.displayName} · {formatRelativeTime(defect.reportedAtLocal, today)}
        </Caption>
        {defect.status === 'open' && (
          <Button
            variant="outline"
            size="sm"
            icon={Wrench}
            label={t('fleet.defects.resolve')}
            onPress={() => navigation.navigate('ResolveDefect', { defectId })}
          />
        )}
      </View>
      <ResolutionNote defect={defect} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { gap: spacing.sm },
  pressed: { opacity: 0.6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  fleetNumber: { flexGrow: 1, maxWidth: '100%' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceVariant,
  },
  reporter: { flexGrow: 1, flexBasis: 100 },
});
