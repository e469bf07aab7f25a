import ListChecks from 'lucide-react-native/icons/list-checks';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { PressGuard } from '@/components/shared/PressGuard';
import { ScrollScreen } from '@/components/shared/Screen';
import { type ScrollViewRef, useScrollToTop } from '@/components/shared/useScrollToTop';
import { Badge, Button, Chip } from '@/components/ui';
import type { CheckSession } from '@/domain/checkSession';
import { useSessionTruck } from '@/hooks/useSessions';
import { spacing } from '@/theme';

import { AnswerButtons } from './AnswerButtons';
import { QuestionPrompt } from './QuestionPrompt';
import { RunnerHeader } from './RunnerHeader';
import type { RunnerPageProps } from './runnerPage';
import { useCurrentQuestion } from './useCurrentQuestion';
import { StaleTruckBanner } from '../parts/StaleTruckBanner';

export function QuestionPage(props: RunnerPageProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      header={<RunnerHeader {...props} />}
      footer={<QuestionFooter {...props} />}
    >
      <QuestionContent {...props} scrollViewRef={scrollViewRef} />
    </ScrollScreen>
  );
}

function QuestionFooter(props: RunnerPageProps): ReactElement | null {
  const current = useCurrentQuestion(props);
  if (!current) return null;
  // The key also cancels a press that began on the previous question.
  return (
    <PressGuard key={current.question.id}>
      <AnswerButtons onAnswer={(value) => void current.answerQuestion(value)} />
    </PressGuard>
  );
}

function QuestionContent({
  scrollViewRef,
  ...props
}: RunnerPageProps & { scrollViewRef: ScrollViewRef }): ReactElement | null {
  const { t } = useTranslation();
  const current = useCurrentQuestion(props);
  useScrollToTop(scrollViewRef, current?.question.id);
  if (!current) return null;

  const { session, question, answerQuestion } = current;
  const { snapshot, onEvent } = props;
  const total = snapshot.questions.length;
  const progress = t('driver.runner.progress', { number: session.questionIndex + 1, total });
  return (
    <>
      <View style={styles.progressRow}>
        <Chip
          role="button"
          icon={ListChecks}
          label={progress}
          accessibilityLabel={`${progress}. ${t('driver.runner.allAnswers')}`}
          isSelected={false}
          onPress={() => onEvent({ type: 'open_page', questionIndex: total })}
        />
        {question.mandatory ? (
          <Badge tone="info" label={t('common.mandatory')} />
        ) : (
          <PressGuard key={question.id}>
            <Button
              variant="outline"
              size="sm"
              icon={SkipForward}
              label={t('driver.runner.skip')}
              onPress={() => void answerQuestion(null)}
            />
          </PressGuard>
        )}
      </View>
      <QuestionPrompt
        question={question}
        languages={snapshot.languages}
        progress={progress}
        givenAnswer={session.answers[question.id]?.value}
      />
      {session.questionIndex === 0 && <TruckStatus session={session} />}
    </>
  );
}

function TruckStatus({ session }: { session: CheckSession }): ReactElement {
  return <StaleTruckBanner truck={useSessionTruck(session)} />;
}

const styles = StyleSheet.create({
  progressRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
  },
});
