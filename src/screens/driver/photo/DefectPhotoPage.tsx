import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChecklistSnapshot, SnapshotQuestion } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import { PressGuard } from '@/components/shared/PressGuard';
import { Screen } from '@/components/shared/Screen';
import { useAnnouncement } from '@/components/shared/useAnnouncement';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Banner, Button, Input, isTextLarge, Text } from '@/components/ui';
import { type CheckSession, getQuestionPhotos } from '@/domain/checkSession';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/defectReport';
import { getQuestionText } from '@/domain/questionText';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useRuntime } from '@/hooks/useRuntime';
import { useLanguage } from '@/i18n/useLanguage';
import { fonts, tones } from '@/theme';
import { addDefectPhoto, removeDefectPhoto } from '@/workflows/checkProgress';

import { DefectPhotos } from './DefectPhotos';
import { PhotoCamera } from './PhotoCamera';
import { useDefectNote } from './useDefectNote';
import { CameraProblem, CameraRecoveryButton, isCameraUnavailable } from '../parts/CameraProblem';

const LONG_QUESTION_LENGTH = 90;

interface DefectPhotoPageProps {
  session: CheckSession;
  snapshot: ChecklistSnapshot;
  question: SnapshotQuestion;
  onBack: () => void;
  onFinish: (isPhotoUnavailable: boolean) => void;
}

export function DefectPhotoPage({
  session,
  snapshot,
  question,
  onBack,
  onFinish,
}: DefectPhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmAction = useConfirm();
  const showError = useErrorToast();
  const isCompact = useIsCompact();
  const access = useCameraAccess();
  const { note, setNote, saveNote } = useDefectNote(session, question.id);
  const [capturedUri, setCapturedUri] = useState<string | null>(null);
  const confirmation = useMutation({
    mutationFn: (uri: string) => addDefectPhoto(runtime, session.id, question, uri),
    onSuccess: (_result, uri) => discardCapture(uri),
    onError: showError,
  });
  useAnnouncement(t('driver.photo.title'));

  const { text } = getQuestionText(question.texts, useLanguage(), snapshot.languages);
  const answerValue = session.answers[question.id]?.value;
  const answer = answerValue ? t(`common.${answerValue}`) : '';
  const photos = getQuestionPhotos(session, question.id);
  const isRunning = session.state === 'in_progress';
  const needsPhoto = isRunning && photos.length === 0;
  const hasCameraProblem = isCameraUnavailable(access) && !capturedUri;
  // Above the camera, a tall question would push the shutter off the screen.
  const isQuestionBelowCamera = isTextLarge() || (isCompact && text.length > LONG_QUESTION_LENGTH);

  function discardCapture(uri: string): void {
    setCapturedUri(null);
    runtime.services.camera.discardCapture(uri);
  }

  function finishReport(isPhotoUnavailable: boolean): void {
    saveNote().then(() => onFinish(isPhotoUnavailable), showError);
  }

  async function reportWithoutPhoto(): Promise<void> {
    const isConfirmed =
      !question.mandatory ||
      (await confirmAction({
        title: t('driver.photo.withoutPhotoTitle'),
        message: t('driver.photo.withoutPhotoMessage'),
        confirmLabel: t('driver.photo.withoutPhoto'),
        isDestructive: true,
      }));
    if (isConfirmed) finishReport(true);
  }

  const footer = capturedUri ? (
    <View style={styles.choices}>
      <Button
        variant="outline"
        label={t('driver.photo.retake')}
        isDisabled={confirmation.isPending}
        onPress={() => discardCapture(capturedUri)}
        style={styles.choice}
      />
      <Button
        label={t('driver.photo.confirm')}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate(capturedUri)}
        style={styles.choice}
      />
    </View>
  ) : (
    <PressGuard>
      {hasCameraProblem && <CameraRecoveryButton access={access} />}
      {hasCameraProblem && needsPhoto ? (
        <Button
          variant="outline"
          label={t('driver.photo.withoutPhoto')}
          onPress={() => void reportWithoutPhoto()}
        />
      ) : (
        <Button
          variant={hasCameraProblem ? 'outline' : 'primary'}
          label={t(isRunning ? 'common.next' : 'common.done')}
          isDisabled={needsPhoto}
          onPress={() => finishReport(false)}
        />
      )}
    </PressGuard>
  );

  return (
    <Screen title={t('driver.photo.title')} onBack={onBack} footer={footer}>
      {!isQuestionBelowCamera && (
        <Banner tone="warning">
          {text}{' '}
          <Text variant="notice" color={tones.warning.foreground} style={styles.answer}>
            {answer}
          </Text>
        </Banner>
      )}
      {hasCameraProblem ? (
        <CameraProblem access={access} />
      ) : (
        <PhotoCamera
          access={access}
          photoCount={photos.length}
          capturedUri={capturedUri}
          onCapture={setCapturedUri}
        />
      )}
      {isQuestionBelowCamera && (
        <Banner tone="warning" title={t('driver.runner.givenAnswer', { answer })}>
          {text}
        </Banner>
      )}
      {photos.length > 0 && (
        <DefectPhotos
          photos={photos}
          caption={text}
          onDelete={
            isRunning
              ? (photoId) => void removeDefectPhoto(runtime, session.id, photoId).catch(showError)
              : undefined
          }
        />
      )}
      <Input
        label={t('driver.photo.note')}
        placeholder={t('driver.photo.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        maxLength={MAXIMUM_NOTE_LENGTH}
        hasCounter
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { fontFamily: fonts.bold },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  choice: { flexGrow: 1, minWidth: '45%' },
});
