import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { IconButton, ProgressBar } from '@/components/ui';
import { useSessionValue } from '@/hooks/useSessions';

import type { RunnerPageProps } from './runnerPage';

export function RunnerHeader(props: RunnerPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionId, snapshot, onEvent } = props;
  const fleetNumber = useSessionValue(sessionId, ({ truck }) => truck.fleetNumber);
  const hasPreviousPage = useSessionValue(sessionId, ({ questionIndex }) => questionIndex > 0);
  return (
    <ScreenHeader
      title={fleetNumber ?? ''}
      subtitle={snapshot.name}
      onBack={hasPreviousPage ? () => onEvent({ type: 'open_previous_page' }) : null}
      headerAction={
        <IconButton icon={X} label={t('driver.runner.leave')} onPress={() => navigation.goBack()} />
      }
      toolbar={<RunnerProgress {...props} />}
    />
  );
}

function RunnerProgress({ sessionId, snapshot }: RunnerPageProps): ReactElement {
  const { t } = useTranslation();
  const questionCount = snapshot.questions.length;
  const position = useSessionValue(sessionId, ({ questionIndex, answers, skippedQuestionIds }) =>
    questionIndex < questionCount
      ? questionIndex + 1
      : Object.keys(answers).length + skippedQuestionIds.length,
  );
  return (
    <ProgressBar
      fraction={(position ?? 0) / questionCount}
      accessibilityLabel={t('driver.runner.progressLabel')}
    />
  );
}
