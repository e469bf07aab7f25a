import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistSnapshot } from '@/api/schema';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { IconButton, ProgressBar } from '@/components/ui';
import type { RunnerEvent } from '@/domain/checkRunner';
import type { CheckSession } from '@/domain/checkSession';

export interface RunnerPageProps {
  session: CheckSession;
  snapshot: ChecklistSnapshot;
  onEvent: (event: RunnerEvent) => void;
}

export function RunnerHeader({ session, snapshot, onEvent }: RunnerPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { questionIndex } = session;
  const questionCount = snapshot.questions.length;
  const completedCount = Object.keys(session.answers).length + session.skippedQuestionIds.length;
  const position = questionIndex < questionCount ? questionIndex + 1 : completedCount;
  const openPreviousPage = (): void =>
    onEvent({ type: 'open_page', questionIndex: questionIndex - 1 });
  return (
    <ScreenHeader
      title={session.truck.fleetNumber}
      subtitle={snapshot.name}
      onBack={questionIndex > 0 ? openPreviousPage : null}
      headerAction={
        <IconButton icon={X} label={t('driver.runner.leave')} onPress={() => navigation.goBack()} />
      }
      toolbar={
        <ProgressBar
          fraction={position / questionCount}
          accessibilityLabel={t('driver.runner.progressLabel')}
        />
      }
    />
  );
}
