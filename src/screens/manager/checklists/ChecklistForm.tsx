import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Checklist } from '@/api/schema';
import { Screen } from '@/components/shared/Screen';
import { SegmentedField } from '@/components/shared/SegmentedField';
import { Banner, Button, FormInput } from '@/components/ui';
import { canPublish, INTENSITIES, MAXIMUM_CHECKLIST_TEXT_LENGTH } from '@/domain/checklistEditing';
import type { Navigation } from '@/navigation/routes';

import { buttonRowStyles } from './buttonRowStyles';
import { ChecklistMenu } from './ChecklistMenu';
import { ChecklistQuestionsField } from './ChecklistQuestionsField';
import { ChecklistStatusBanner } from './ChecklistStatusBanner';
import { ReviewNotice, type ReviewNoticeProps } from './ReviewNotice';
import { useChecklistForm } from './useChecklistForm';

interface ChecklistFormProps {
  /** Undefined creates a checklist. */
  checklist?: Checklist;
  pickedQuestionIds?: string[];
  /** Shown in place of a draft's status. */
  reviewNotice?: ReviewNoticeProps;
}

export function ChecklistForm({
  checklist,
  pickedQuestionIds,
  reviewNotice,
}: ChecklistFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { form, pendingAction, submitForm, allowLeaving } = useChecklistForm(checklist);
  const { control, setFocus, setValue } = form;
  const { errors, isDirty } = useFormState({ control });
  const hasChanges = !checklist || isDirty || canPublish(checklist);

  useEffect(() => {
    if (!pickedQuestionIds) return;
    setValue('questionIds', pickedQuestionIds, { shouldDirty: true, shouldValidate: true });
  }, [pickedQuestionIds, setValue]);

  const qrButton = checklist && (
    <Button
      label={t('catalogue.checklistMenu.actions.showQr')}
      icon={QrCode}
      onPress={() => navigation.navigate('ChecklistQr', { checklistId: checklist.id })}
    />
  );
  const submitActions = (
    <>
      {errors.root && <Banner tone="danger">{errors.root.message}</Banner>}
      {/* The error at the top of a long question list can be scrolled out of view. */}
      {errors.questionIds?.type === 'server' && (
        <Banner tone="danger">{t('catalogue.checklistEditor.questionsRefused')}</Banner>
      )}
      <View style={buttonRowStyles.row}>
        <Button
          label={t('catalogue.checklistEditor.saveDraft')}
          variant="outline"
          isBusy={pendingAction === 'save'}
          isDisabled={pendingAction === 'publish'}
          style={buttonRowStyles.button}
          onPress={() => submitForm('save')}
        />
        <Button
          label={t('catalogue.checklistEditor.publish')}
          isBusy={pendingAction === 'publish'}
          isDisabled={pendingAction === 'save'}
          style={buttonRowStyles.button}
          onPress={() => submitForm('publish')}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={t(`catalogue.checklistEditor.${checklist ? 'editTitle' : 'newTitle'}`)}
      variant="cards"
      headerAction={checklist && <ChecklistMenu checklist={checklist} onDeleted={allowLeaving} />}
      footer={hasChanges || pendingAction ? submitActions : qrButton}
    >
      {reviewNotice && checklist?.status === 'draft' ? (
        <ReviewNotice {...reviewNotice} />
      ) : (
        checklist && <ChecklistStatusBanner checklist={checklist} hasChanges={hasChanges} />
      )}
      <FormInput
        control={control}
        name="name"
        label={t('catalogue.checklistEditor.name')}
        placeholder={t('catalogue.checklistEditor.namePlaceholder')}
        maxLength={MAXIMUM_CHECKLIST_TEXT_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('area')}
      />
      <FormInput
        control={control}
        name="area"
        label={t('catalogue.checklistEditor.area')}
        placeholder={t('catalogue.checklistEditor.areaPlaceholder')}
        maxLength={MAXIMUM_CHECKLIST_TEXT_LENGTH}
        returnKeyType="done"
      />
      <SegmentedField
        control={control}
        name="intensity"
        label={t('catalogue.checklistEditor.intensity')}
        options={INTENSITIES.map((value) => ({
          value,
          label: t(`catalogue.intensities.${value}`),
        }))}
      />
      <ChecklistQuestionsField control={control} />
    </Screen>
  );
}
