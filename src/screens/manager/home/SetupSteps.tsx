import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Forklift from 'lucide-react-native/icons/forklift';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChecklistStatus } from '@/api/schema';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { ListCard, ListRow, ProgressBar, Text } from '@/components/ui';
import type { SetupAction, SetupStep } from '@/domain/siteSetup';
import { useChecklists } from '@/hooks/useChecklists';
import type { Navigation } from '@/navigation/routes';
import { colors, spacing } from '@/theme';

const stepIcons = { checklist: ClipboardCheck, truck: Forklift, drivers: UserRoundPlus };

export function SetupSteps({ steps }: { steps: SetupStep[] }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const actionHandlers = useActionHandlers();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const nextStep = steps.find(({ isDone }) => !isDone);
  const progress = t('fleet.setup.progress', { doneCount, total: steps.length });

  function renderStep(step: SetupStep): ReactElement {
    const title = t(`fleet.setup.${step.name}`);
    return step.isDone ? (
      <ListRow
        key={step.name}
        icon={Check}
        tone="success"
        title={title}
        subtitle={t('fleet.setup.done')}
      />
    ) : (
      <ListRow
        key={step.name}
        icon={stepIcons[step.name]}
        tone={step === nextStep ? 'info' : 'neutral'}
        title={title}
        subtitle={t(`fleet.setup.actions.${step.action}`)}
        onPress={actionHandlers[step.action]}
      />
    );
  }

  return (
    <ListCard>
      <View style={styles.header}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {t(doneCount === 0 ? 'fleet.setup.welcome' : 'fleet.setup.title')}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color={colors.textSecondary}>
          {doneCount === 0 ? t('fleet.setup.welcomeMessage') : progress}
        </Text>
        {doneCount > 0 && (
          <View aria-hidden>
            <ProgressBar fraction={doneCount / steps.length} accessibilityLabel={progress} />
          </View>
        )}
      </View>
      {steps.map(renderStep)}
    </ListCard>
  );
}

function useActionHandlers(): Record<SetupAction, () => void> {
  const navigation = useNavigation<Navigation>();
  const { data: checklists = [] } = useChecklists();

  /** Undefined if the manager has to choose between several. */
  function findOnlyChecklistId(status: ChecklistStatus): string | undefined {
    const matches = checklists.filter((checklist) => checklist.status === status);
    return matches.length === 1 ? matches[0]?.id : undefined;
  }

  const draftId = findOnlyChecklistId('draft');
  const publishedId = findOnlyChecklistId('published');
  return {
    importStarter: () => navigation.navigate('StarterChecklists'),
    publishDraft: () =>
      draftId
        ? navigation.navigate('ChecklistEditor', { checklistId: draftId, reviewNotice: {} })
        : navigation.navigate('Checklists'),
    addTruck: () => navigation.navigate('TruckEditor', { initialChecklistId: publishedId }),
    assignChecklist: () => navigation.navigate('AssignChecklist', { checklistId: publishedId }),
    shareInviteCode: () => navigation.navigate('Team'),
  };
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.lg },
});
