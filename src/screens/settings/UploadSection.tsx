import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/components/shared/toast';
import { Banner, Button, Card, RowContent, SectionHeading } from '@/components/ui';
import type { CheckSession } from '@/domain/checkSession';
import { getUploadError, hasPendingUpload, isUnsent } from '@/domain/sessionUpload';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { useOwnSessions, useSessionSelector } from '@/hooks/useSessions';
import { useDateFormatter } from '@/i18n/dateFormatter';
import { sendSessions } from '@/workflows/uploads';

export function UploadSection(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { state } = useRuntime().stores.sessions;
  const unreadableCount = useStore(state, (records) => records.unreadableCount);
  const ownSessions = useOwnSessions(isUnsent);
  const otherSessions = useSessionSelector((sessions) =>
    sessions.filter((session) => session.driverId !== account?.id && isUnsent(session)),
  );
  const pendingSessions = ownSessions.filter(hasPendingUpload);

  return (
    <>
      <SectionHeading title={t('uploads.title')} />
      {ownSessions.length + otherSessions.length + unreadableCount === 0 && (
        <Card>
          <RowContent
            icon={CloudCheck}
            tone="success"
            title={t('uploads.allSent')}
            subtitle={t('uploads.allSentHint')}
          />
        </Card>
      )}
      {pendingSessions.length > 0 && (
        <Card>
          <RowContent
            icon={CloudUpload}
            tone="warning"
            title={t('uploads.pending', { count: pendingSessions.length })}
            subtitle={t('uploads.pendingHint')}
          />
          <SendButton label={t('uploads.sendNow')} sessions={pendingSessions} />
        </Card>
      )}
      {ownSessions.filter(getUploadError).map((session) => (
        <FailedUploadCard key={session.id} session={session} />
      ))}
      {otherSessions.length > 0 && <OtherUsersCard sessions={otherSessions} />}
      {unreadableCount > 0 && (
        <Banner tone="danger">{t('uploads.unreadable', { count: unreadableCount })}</Banner>
      )}
    </>
  );
}

function FailedUploadCard({ session }: { session: CheckSession }): ReactElement {
  const { t } = useTranslation();
  const time = useDateFormatter().formatRelativeTime(
    session.finishedAt ?? session.startedAt,
    useCurrentTime(),
  );
  return (
    <Card>
      <RowContent
        icon={CloudAlert}
        tone="danger"
        title={`${session.truck.fleetNumber} · ${time}`}
        subtitle={t(`uploads.errors.${getUploadError(session) ?? 'refused'}`)}
      />
      <SendButton label={t('common.retry')} sessions={[session]} />
    </Card>
  );
}

/** A driver sees only the count. A manager sees whose they are, and can send them. */
function OtherUsersCard({ sessions }: { sessions: CheckSession[] }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isManager = account?.membership?.role === 'manager' && account.membership.active;
  const managedSessions = sessions.filter(
    (session) => isManager && session.orgId === account.organisation?.id,
  );
  const names = [...new Set(managedSessions.map((session) => session.driverName))].join(', ');
  return (
    <Card>
      <RowContent
        icon={Users}
        tone="warning"
        title={t('uploads.others', { count: sessions.length })}
        subtitle={names ? t('uploads.othersManagerHint', { names }) : t('uploads.othersHint')}
      />
      {!!names && <SendButton label={t('uploads.sendForOthers')} sessions={managedSessions} />}
    </Card>
  );
}

function SendButton({
  label,
  sessions,
}: {
  label: string;
  sessions: CheckSession[];
}): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      sendSessions(
        runtime,
        sessions.map((session) => session.id),
      ),
    onSuccess() {
      if (runtime.stores.network.getState().isUploadDelayed)
        showToast(t('errors.network'), 'warning');
    },
  });
  return <Button variant="outline" label={label} isBusy={isPending} onPress={mutate} />;
}
