import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checklist } from '@/api/schema';
import { Banner } from '@/components/ui';

interface ChecklistStatusBannerProps {
  checklist: Checklist;
  /** Includes the edits that are not saved yet. */
  hasChanges: boolean;
}

/** Says what drivers currently get. */
export function ChecklistStatusBanner({
  checklist,
  hasChanges,
}: ChecklistStatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const { status, version, hasUnpublishedChanges } = checklist;
  if (status === 'draft') return <Banner>{t('catalogue.checklistEditor.draftNotice')}</Banner>;
  if (status === 'withdrawn') {
    return <Banner tone="warning">{t('catalogue.checklistEditor.withdrawnNotice')}</Banner>;
  }
  if (!hasChanges) {
    return (
      <Banner tone="success">{t('catalogue.checklistEditor.publishedNotice', { version })}</Banner>
    );
  }
  return (
    <Banner
      tone={hasUnpublishedChanges ? 'warning' : 'info'}
      title={hasUnpublishedChanges ? t('catalogue.checklists.unpublishedChanges') : undefined}
    >
      {t('catalogue.checklistEditor.changedNotice', { version })}
    </Banner>
  );
}
