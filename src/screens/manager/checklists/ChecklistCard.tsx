import { useNavigation } from '@react-navigation/native';
import Forklift from 'lucide-react-native/icons/forklift';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Checklist } from '@/api/schema';
import { Badge, BadgeRow, Card, IconButton, ListRow } from '@/components/ui';
import type { Navigation } from '@/navigation/routes';
import { colors, spacing } from '@/theme';

const NO_BREAK_SPACE = '\u00a0';

export function ChecklistCard({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { id: checklistId, name, area, version, questionCount, truckCount } = checklist;
  const isPublished = checklist.status === 'published';
  const questionTotal = t('common.questionCount', { count: questionCount }).replace(
    ' ',
    NO_BREAK_SPACE,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <ListRow
          title={name}
          subtitle={[area, questionTotal].filter(Boolean).join(' · ')}
          {...(isPublished && { trailing: null })}
          onPress={() => navigation.navigate('ChecklistEditor', { checklistId })}
        >
          {version > 0 && (
            <BadgeRow>
              <Badge
                tone={isPublished ? 'info' : 'neutral'}
                label={t('common.version', { version })}
              />
              {isPublished && (
                <Badge
                  icon={Forklift}
                  label={t('catalogue.checklists.truckCount', { count: truckCount })}
                />
              )}
              {isPublished && checklist.hasUnpublishedChanges && (
                <Badge
                  tone="warning"
                  icon={PencilLine}
                  label={t('catalogue.checklists.unpublishedChanges')}
                />
              )}
              {!isPublished && truckCount > 0 && (
                <Badge
                  tone="danger"
                  icon={Forklift}
                  label={t('catalogue.checklists.blockedTruckCount', { count: truckCount })}
                />
              )}
            </BadgeRow>
          )}
        </ListRow>
      </View>
      {isPublished && (
        <View style={styles.qrButton}>
          <IconButton
            icon={QrCode}
            label={t('catalogue.checklists.showQrOf', { name })}
            onPress={() => navigation.navigate('ChecklistQr', { checklistId })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  summary: { flex: 1 },
  qrButton: {
    justifyContent: 'center',
    marginVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
});
