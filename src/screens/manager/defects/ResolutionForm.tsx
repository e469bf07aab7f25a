import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import type { Defect } from '@/api/schema';
import { StaleDataBanner } from '@/components/shared/ErrorState';
import type { QueryState } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { useUnsavedChangesGuard } from '@/components/shared/useUnsavedChangesGuard';
import { Banner, Button, Card, FormInput, SwitchRow } from '@/components/ui';
import { getLockOutEffect, type LockOutEffect, planResolution } from '@/domain/defectResolution';
import { useResolveDefect } from '@/hooks/useDefects';
import { useServerFormErrors } from '@/hooks/useServerFormErrors';
import { AnsweredQuestion } from '@/screens/manager/parts/AnsweredQuestion';

import { RelatedReports } from './RelatedReports';

const MAXIMUM_RESOLUTION_NOTE_LENGTH = 500;

const effectAppearances = {
  released: { icon: LockOpen, tone: 'warning' },
  stillLockedOut: { icon: Lock, tone: 'danger' },
  notLockedOut: { icon: Info, tone: 'info' },
} as const;

interface ResolutionFormProps {
  defect: Defect;
  query: QueryState<Defect>;
  /** Receives the effect that the server reported, which can differ from the announced one. */
  onResolved: (effect: LockOutEffect) => void;
}

export function ResolutionForm({ defect, query, onResolved }: ResolutionFormProps): ReactElement {
  const { t } = useTranslation();
  const schema = z.object({ note: z.string().trim().min(1, t('fleet.resolve.noteRequired')) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '' } });
  const { errors, isDirty } = form.formState;
  const [acceptedIds, setAcceptedIds] = useState<string[]>([]);
  const mutation = useResolveDefect(defect.id);
  const showServerError = useServerFormErrors(form);
  useUnsavedChangesGuard(isDirty);

  const { effect, relatedDefectIds, remainingLockOutCount } = planResolution(defect, acceptedIds);
  const { relatedDefects, truck } = defect;
  const isRelease = effect === 'released';

  const submitForm = form.handleSubmit(({ note }) =>
    mutation.mutate(
      { note, relatedDefectIds },
      {
        onSuccess: (result) => onResolved(getLockOutEffect(defect, result)),
        onError: showServerError,
      },
    ),
  );

  return (
    <Screen
      title={t('fleet.resolve.title')}
      subtitle={truck.fleetNumber}
      variant="cards"
      footer={
        <>
          {errors.root && <Banner tone="danger">{errors.root.message}</Banner>}
          <Button
            icon={isRelease ? LockOpen : undefined}
            label={t(isRelease ? 'fleet.resolve.submitAndRelease' : 'fleet.resolve.submit')}
            isBusy={mutation.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {!!query.error && !errors.root && (
        <StaleDataBanner error={query.error} onRetry={() => void query.refetch()} />
      )}
      <Card>
        <AnsweredQuestion texts={defect.texts} answer={defect.answer} />
        {relatedDefects.length > 0 && (
          <SwitchRow
            label={t('fleet.resolve.includeRelated', { count: relatedDefects.length })}
            description={t('fleet.resolve.includeRelatedHint')}
            value={relatedDefectIds.length > 0}
            onChange={(isOn) => setAcceptedIds(isOn ? relatedDefects.map(({ id }) => id) : [])}
          />
        )}
      </Card>
      <Banner
        {...effectAppearances[effect]}
        title={t(`fleet.resolve.before.${effect}.title`, { fleetNumber: truck.fleetNumber })}
      >
        {isRelease && truck.deleted
          ? t('fleet.resolve.deletedTruckRelease')
          : t(`fleet.resolve.before.${effect}.message`, { count: remainingLockOutCount })}
      </Banner>
      <FormInput
        control={form.control}
        name="note"
        label={t('fleet.resolve.note')}
        placeholder={t('fleet.resolve.notePlaceholder')}
        maxLength={MAXIMUM_RESOLUTION_NOTE_LENGTH}
        multiline
        hasCounter
      />
      <RelatedReports reports={relatedDefects} />
    </Screen>
  );
}
