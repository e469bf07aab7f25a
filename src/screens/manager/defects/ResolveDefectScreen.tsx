import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PressGuard } from '@/components/shared/PressGuard';
import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { StateMessage } from '@/components/shared/StateMessage';
import { Banner, Button } from '@/components/ui';
import type { LockOutEffect } from '@/domain/defectResolution';
import { useDefect } from '@/hooks/useDefects';
import type { ScreenProps } from '@/navigation/routes';

import { ResolutionForm } from './ResolutionForm';
import { ResolutionNote } from './ResolutionNote';

const outcomeAppearances = {
  released: { icon: LockOpen, tone: 'success' },
  stillLockedOut: { icon: Lock, tone: 'danger' },
  notLockedOut: { icon: CircleCheck, tone: 'success' },
} as const;

export function ResolveDefectScreen({
  navigation,
  route,
}: ScreenProps<'ResolveDefect'>): ReactElement {
  const { t } = useTranslation();
  const query = useDefect(route.params.defectId);
  const [reportedEffect, setReportedEffect] = useState<LockOutEffect | null>(null);
  const defect = query.data;

  if (!defect) {
    return (
      <Screen title={t('fleet.resolve.title')} variant="cards">
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  if (defect.status === 'open' && !reportedEffect) {
    return <ResolutionForm defect={defect} query={query} onResolved={setReportedEffect} />;
  }

  // Without a reported effect, another manager was first or the response was lost.
  const effect = reportedEffect ?? (defect.truckLockedOut ? 'stillLockedOut' : 'notLockedOut');
  const { truck } = defect;
  return (
    <Screen
      title={t('fleet.resolve.title')}
      footer={
        <PressGuard>
          {effect === 'stillLockedOut' && (
            <Button
              label={t('fleet.resolve.showOpenDefects')}
              onPress={() => navigation.replace('Defects', { truck })}
            />
          )}
          <Button
            variant={effect === 'stillLockedOut' ? 'outline' : 'primary'}
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </PressGuard>
      }
    >
      {!reportedEffect && (
        <>
          <Banner>{t('errors.defect_already_resolved')}</Banner>
          <ResolutionNote defect={defect} />
        </>
      )}
      <StateMessage
        {...outcomeAppearances[effect]}
        title={t(`fleet.resolve.after.${effect}.title`, { fleetNumber: truck.fleetNumber })}
        message={t(
          effect === 'released' && truck.deleted
            ? 'fleet.resolve.deletedTruckRelease'
            : `fleet.resolve.after.${effect}.message`,
        )}
      />
    </Screen>
  );
}
