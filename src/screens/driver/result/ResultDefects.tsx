import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SnapshotQuestion } from '@/api/schema';
import { Badge, Button, Caption, Card, RowContent, SectionHeading } from '@/components/ui';
import { type CheckSession, getQuestionPhotos } from '@/domain/checkSession';
import { canAddPhoto, hasDefect } from '@/domain/defectReport';
import { getQuestionText } from '@/domain/questionText';
import { useResultStatus, useSessionSnapshot } from '@/hooks/useSessions';
import { useLanguage } from '@/i18n/useLanguage';
import type { Navigation } from '@/navigation/routes';
import { spacing } from '@/theme';

import { DefectPhotos } from '../photo/DefectPhotos';

export function ResultDefects({ session }: { session: CheckSession }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const snapshot = useSessionSnapshot(session);
  const status = useResultStatus(session);
  if (!snapshot) return null;
  const defects = snapshot.questions.filter((question) => hasDefect(session, question));
  if (defects.length === 0) {
    if (!['passed', 'unlocked', 'completed'].includes(status)) return null;
    return (
      <Card>
        <RowContent
          icon={ClipboardCheck}
          tone="neutral"
          title={t('driver.result.noDefects')}
          subtitle={snapshot.name}
        />
      </Card>
    );
  }
  const sortedDefects = [
    ...defects.filter((question) => question.onNotOk === 'shutdown'),
    ...defects.filter((question) => question.onNotOk === 'photo'),
  ];
  return (
    <>
      <SectionHeading
        title={
          session.state === 'failed'
            ? t('driver.result.whatFailed')
            : t('driver.result.defectsNoted', { count: defects.length })
        }
      />
      {sortedDefects.map((question) => (
        <DefectCard
          key={question.id}
          session={session}
          question={question}
          text={getQuestionText(question.texts, language, snapshot.languages).text}
        />
      ))}
    </>
  );
}

interface DefectCardProps {
  session: CheckSession;
  question: SnapshotQuestion;
  text: string;
}

function DefectCard({ session, question, text }: DefectCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const answer = session.answers[question.id];
  const photos = getQuestionPhotos(session, question.id);
  const isEditable = useResultStatus(session) !== 'released' && canAddPhoto(session, question);
  const tone = question.onNotOk === 'shutdown' ? 'danger' : 'warning';
  return (
    <Card>
      <RowContent
        title={text}
        trailing={answer && <Badge tone={tone} label={t(`common.${answer.value}`)} />}
      />
      {!!answer?.note && <Caption style={styles.note}>{answer.note}</Caption>}
      {(photos.length > 0 || isEditable) && (
        <DefectPhotos photos={photos} caption={text}>
          {isEditable && (
            <Button
              variant="outline"
              icon={Camera}
              label={t('driver.result.addPhoto')}
              onPress={() =>
                navigation.navigate('DefectPhoto', {
                  sessionId: session.id,
                  questionId: question.id,
                })
              }
              style={styles.addButton}
            />
          )}
        </DefectPhotos>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -spacing.sm },
  addButton: { flexGrow: 1, flexBasis: 170, minHeight: 64 },
});
