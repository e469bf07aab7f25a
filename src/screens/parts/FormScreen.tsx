import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shared/Screen';
import { showToast } from '@/components/shared/toast';
import { useUnsavedChangesGuard } from '@/components/shared/useUnsavedChangesGuard';
import { Banner, Button, Text } from '@/components/ui';
import { type SubmissionOptions, useFormSubmission } from '@/hooks/useFormSubmission';
import { colors, spacing } from '@/theme';

export interface FormScreenProps<Values extends FieldValues> extends SubmissionOptions<Values> {
  form: UseFormReturn<Values>;
  title: string;
  introduction?: string;
  submitLabel: string;
  successMessage?: string;
  shouldCloseOnSuccess?: boolean;
  shouldGuardChanges?: boolean;
  isDestructive?: boolean;
  secondaryAction?: ReactNode;
  /** Renders the fields. The last one submits with the keyboard's return key. */
  children: (submitForm: () => void) => ReactNode;
}

/** A form that is sent in one request, with its busy, error and unsaved states. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  introduction,
  submitLabel,
  successMessage,
  shouldCloseOnSuccess = false,
  shouldGuardChanges = true,
  isDestructive = false,
  secondaryAction,
  children,
  onSubmit,
  confirmSubmission,
  onSuccess,
}: FormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useUnsavedChangesGuard(shouldGuardChanges && isDirty);
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, {
    confirmSubmission,
    async onSubmit(values) {
      await onSubmit(values);
      if (successMessage) showToast(successMessage);
    },
    onSuccess() {
      allowLeaving();
      onSuccess?.();
      if (shouldCloseOnSuccess) navigation.goBack();
    },
  });
  return (
    <Screen
      title={title}
      footer={
        <>
          {!!errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            isBusy={isPending}
            onPress={submitForm}
          />
          {secondaryAction}
        </>
      }
    >
      <View style={styles.fields}>
        {!!introduction && <Text color={colors.textSecondary}>{introduction}</Text>}
        {children(submitForm)}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
