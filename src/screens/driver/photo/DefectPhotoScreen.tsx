import type { ReactElement } from 'react';

import { useSession, useSessionSnapshot } from '@/hooks/useSessions';
import type { ScreenProps } from '@/navigation/routes';

import { DefectPhotoPage } from './DefectPhotoPage';

/** Adds photos to a defect after a shutdown has ended the check. */
export function DefectPhotoScreen({
  navigation,
  route,
}: ScreenProps<'DefectPhoto'>): ReactElement | null {
  const session = useSession(route.params.sessionId);
  const snapshot = useSessionSnapshot(session);
  const question = snapshot?.questions.find(({ id }) => id === route.params.questionId);
  if (!session || !snapshot || !question) return null;

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <DefectPhotoPage
      session={session}
      snapshot={snapshot}
      question={question}
      onBack={closeScreen}
      onFinish={closeScreen}
    />
  );
}
