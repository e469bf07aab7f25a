import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AnswerDetail } from '@/api/schema';
import { Badge, BadgeRow, Button, NumberTile } from '@/components/ui';
import type { Navigation } from '@/navigation/routes';
import { AnsweredQuestion } from '@/screens/manager/parts/AnsweredQuestion';
import { ReportAttachments } from '@/screens/manager/parts/ReportAttachments';
import type { PhotoOpenHandler } from '@/screens/manager/parts/usePhotoViewer';
import { spacing } from '@/theme';

interface AnswerRowProps {
  answer: AnswerDetail;
  number: number;
  onOpenPhoto: PhotoOpenHandler;
}

export function AnswerRow({ answer, number, onOpenPhoto }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { result, defect } = answer;
  return (
    <View style={styles.row}>
      <NumberTile value={number} />
      <View style={styles.content}>
        <AnsweredQuestion texts={answer.question.texts} answer={answer.value} />
        {(result === 'skipped' || result === 'unanswered') && (
          <BadgeRow>
            <Badge label={t(`common.${result}`)} />
          </BadgeRow>
        )}
        {defect && (
          <>
            <BadgeRow>
              {defect.locksOut ? (
                <Badge tone="danger" icon={Lock} label={t('fleet.check.seriousDefect')} />
              ) : (
                <Badge tone="warning" icon={TriangleAlert} label={t('fleet.defect.title')} />
              )}
              {defect.status === 'resolved' && (
                <Badge tone="success" icon={Check} label={t('fleet.defects.resolved')} />
              )}
            </BadgeRow>
            <ReportAttachments report={answer} onOpenPhoto={onOpenPhoto} />
            <Button
              variant="outline"
              size="sm"
              label={t('fleet.check.viewDefect')}
              onPress={() => navigation.navigate('DefectDetail', { defectId: defect.id })}
            />
          </>
        )}
      </View>
      {result === 'ok' && <Badge tone="success" label={t('fleet.check.ok')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.sm, paddingTop: 3 },
});
