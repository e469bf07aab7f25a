import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmDialog';

/** Asks before a form with changes is left. Call the returned function after a save, to leave. */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    if (isLeavingAllowed.current) return true;
    return confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
