import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Forklift from 'lucide-react-native/icons/forklift';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checklist } from '@/api/schema';
import { useConfirm } from '@/components/shared/ConfirmDialog';
import { showToast } from '@/components/shared/toast';
import { IconButton, OptionSheet } from '@/components/ui';
import {
  type ChecklistAction,
  createCopyName,
  getChecklistActions,
} from '@/domain/checklistEditing';
import { useDeleteChecklist, useDuplicateChecklist } from '@/hooks/useChecklists';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { Navigation } from '@/navigation/routes';

const actionAppearances = {
  showQr: { icon: QrCode },
  duplicate: { icon: Copy },
  reassign: { icon: Forklift },
  withdraw: { icon: Ban, tone: 'danger' },
  delete: { icon: Trash, tone: 'danger' },
} as const;

interface ChecklistMenuProps {
  checklist: Checklist;
  /** Called before the editor closes. */
  onDeleted: () => void;
}

export function ChecklistMenu({ checklist, onDeleted }: ChecklistMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const confirmAction = useConfirm();
  const showError = useErrorToast();
  const [isOpen, setIsOpen] = useState(false);
  const { id: checklistId, name } = checklist;
  const duplication = useDuplicateChecklist(checklistId);
  const deletion = useDeleteChecklist(checklistId);

  function duplicateChecklist(): void {
    const request = { name: createCopyName(name, t('catalogue.checklistMenu.copySuffix')) };
    duplication.mutate(request, {
      onError: showError,
      onSuccess(copy) {
        showToast(t('catalogue.checklistMenu.duplicated'));
        // The original's editor stays below, with its unsaved edits.
        navigation.push('ChecklistEditor', { checklistId: copy.id });
      },
    });
  }

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('catalogue.checklistMenu.deleteTitle'),
      message: t('catalogue.checklistMenu.deleteMessage', { name }),
      confirmLabel: t('catalogue.checklistMenu.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onError: showError,
      onSuccess() {
        showToast(t('catalogue.checklistMenu.deleted'));
        onDeleted();
        navigation.goBack();
      },
    });
  }

  const actionHandlers: Record<ChecklistAction, () => void> = {
    showQr: () => navigation.navigate('ChecklistQr', { checklistId }),
    duplicate: duplicateChecklist,
    reassign: () => navigation.navigate('AssignChecklist'),
    withdraw: () => navigation.navigate('WithdrawChecklist', { checklistId }),
    delete: () => void deleteDraft(),
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('catalogue.checklistMenu.open')}
        isDisabled={duplication.isPending || deletion.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={getChecklistActions(checklist).map((value) => ({
            value,
            label: t(`catalogue.checklistMenu.actions.${value}`),
            ...actionAppearances[value],
          }))}
          onSelect={(action) => actionHandlers[action]()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
