import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Flame from 'lucide-react-native/icons/flame';
import Fuel from 'lucide-react-native/icons/fuel';
import Package from 'lucide-react-native/icons/package';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ApiError } from '@/api/apiError';
import type { StarterChecklist, StarterChecklistKey } from '@/api/schema';
import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { useIsCompact } from '@/components/shared/useIsCompact';
import { Banner, Button, ListCard, ListRow, Text } from '@/components/ui';
import { useImportStarterChecklist, useStarterChecklists } from '@/hooks/useChecklists';
import { getErrorMessage } from '@/i18n/errorMessage';
import type { ScreenProps } from '@/navigation/routes';
import { colors } from '@/theme';

const starterIcons: Record<StarterChecklistKey, LucideIcon> = {
  electric_counterbalance: BatteryCharging,
  lpg: Flame,
  diesel: Fuel,
  reach_truck: Warehouse,
  powered_pallet_truck: Package,
};

export function StarterChecklistsScreen({
  navigation,
}: ScreenProps<'StarterChecklists'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const query = useStarterChecklists();
  const starterImport = useImportStarterChecklist();
  const { error, isPending } = starterImport;

  function importStarter(key: StarterChecklistKey): void {
    starterImport.mutate(key, {
      onSuccess: ({ checklist, archivedQuestionIds }) =>
        navigation.replace('ChecklistEditor', {
          checklistId: checklist.id,
          reviewNotice: { omittedQuestionIds: archivedQuestionIds },
        }),
    });
  }

  function renderStarter({ key, name, questionCount }: StarterChecklist): ReactElement {
    const isImporting = isPending && starterImport.variables === key;
    return (
      <ListRow
        key={key}
        icon={starterIcons[key]}
        tone={isPending && !isImporting ? 'neutral' : 'info'}
        title={name}
        subtitle={t('common.questionCount', { count: questionCount })}
        onPress={isPending ? undefined : () => importStarter(key)}
        // On a small phone, the longest German name needs the chevron's width.
        {...(isCompact && { trailing: null })}
        {...(isImporting && {
          subtitle: t('catalogue.starters.importing'),
          trailing: <ActivityIndicator aria-hidden color={colors.primary700} />,
        })}
      />
    );
  }

  const errorBanner = error && (
    <Banner tone="danger">
      {error instanceof ApiError && error.code === 'question_archived'
        ? t('catalogue.starters.allArchived')
        : getErrorMessage(error, t)}
    </Banner>
  );

  return (
    <Screen
      title={t('catalogue.starters.title')}
      variant="cards"
      footer={errorBanner}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(starters) => (
          <>
            <Text color={colors.textSecondary}>{t('catalogue.starters.introduction')}</Text>
            <ListCard>{starters.map(renderStarter)}</ListCard>
            <Button
              variant="ghost"
              size="sm"
              label={t('catalogue.starters.writeOwn')}
              isDisabled={isPending}
              onPress={() => navigation.replace('ChecklistEditor')}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
