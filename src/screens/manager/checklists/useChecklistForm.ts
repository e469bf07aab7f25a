import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import * as z from 'zod/v3';

import type { Checklist, ChecklistCreate } from '@/api/schema';
import { showToast } from '@/components/shared/toast';
import { useUnsavedChangesGuard } from '@/components/shared/useUnsavedChangesGuard';
import { canPublish, INTENSITIES } from '@/domain/checklistEditing';
import { singleLineSchema } from '@/domain/singleLineText';
import { usePublishChecklist, useSaveChecklist } from '@/hooks/useChecklists';
import { useServerFormErrors } from '@/hooks/useServerFormErrors';
import type { Navigation } from '@/navigation/routes';

type SubmitAction = 'save' | 'publish';

interface ChecklistFormState {
  form: UseFormReturn<ChecklistCreate>;
  /** Null while no request runs. */
  pendingAction: SubmitAction | null;
  submitForm: (action: SubmitAction) => void;
  allowLeaving: () => void;
}

const EMPTY_VALUES: ChecklistCreate = { name: '', area: '', intensity: 'normal', questionIds: [] };

/** The inputs' `maxLength` and the question picker enforce the upper limits. */
function createChecklistSchema(t: TFunction): z.ZodType<ChecklistCreate> {
  return z.object({
    name: singleLineSchema.pipe(z.string().min(1, t('catalogue.checklistEditor.nameRequired'))),
    area: singleLineSchema,
    intensity: z.enum(INTENSITIES),
    questionIds: z.array(z.string()).min(1, t('errors.checklist_empty')),
  });
}

export function useChecklistForm(checklist: Checklist | undefined): ChecklistFormState {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { name, area, intensity, questionIds } = checklist ?? EMPTY_VALUES;
  const form = useForm<ChecklistCreate>({
    resolver: zodResolver(createChecklistSchema(t)),
    // Unedited fields follow each refetch, so that a save does not revert another manager's change.
    values: { name, area, intensity, questionIds },
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const showServerError = useServerFormErrors(form);
  // Set by the first save, so that a retry after a failed publish updates instead of creating.
  const [savedId, setSavedId] = useState(checklist?.id);
  const [latestAction, setLatestAction] = useState<SubmitAction>('save');
  const saving = useSaveChecklist(savedId);
  const publishing = usePublishChecklist();

  function showQrCode({ id, version }: Checklist): void {
    // The QR card shows the new version. A toast would cover that screen's Back and Print buttons.
    AccessibilityInfo.announceForAccessibility(
      t('catalogue.checklistEditor.published', { version }),
    );
    allowLeaving();
    navigation.replace('ChecklistQr', { checklistId: id });
  }

  function publishChecklist(savedChecklist: Checklist): void {
    // An earlier publish can have succeeded although its response was lost.
    if (!canPublish(savedChecklist)) return showQrCode(savedChecklist);
    publishing.mutate(savedChecklist.id, { onSuccess: showQrCode, onError: showServerError });
  }

  function saveChecklist(values: ChecklistCreate, action: SubmitAction): void {
    setLatestAction(action);
    saving.mutate(values, {
      onError: showServerError,
      onSuccess(savedChecklist) {
        setSavedId(savedChecklist.id);
        form.reset(values, { keepDirtyValues: false });
        if (action === 'publish') return publishChecklist(savedChecklist);
        showToast(t('catalogue.checklistEditor.saved'));
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  return {
    form,
    allowLeaving,
    pendingAction: saving.isPending || publishing.isPending ? latestAction : null,
    submitForm: (action) => void form.handleSubmit((values) => saveChecklist(values, action))(),
  };
}
