import { zodResolver } from '@hookform/resolvers/zod';
import Nfc from 'lucide-react-native/icons/nfc';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod/v3';

import type { Truck } from '@/api/schema';
import { Screen } from '@/components/shared/Screen';
import { showToast } from '@/components/shared/toast';
import { useUnsavedChangesGuard } from '@/components/shared/useUnsavedChangesGuard';
import { Banner, Button, FormInput } from '@/components/ui';
import { useServerFormErrors } from '@/hooks/useServerFormErrors';
import { type TruckSaveTarget, useSaveTruck } from '@/hooks/useTrucks';
import type { ScreenProps } from '@/navigation/routes';

import { ChecklistField } from './ChecklistField';
import { RestoreTruckSheet } from './RestoreTruckSheet';

const MAXIMUM_LENGTHS = { fleetNumber: 40, model: 80, nfcModuleId: 128 };

interface TruckFormProps extends ScreenProps<'TruckEditor'> {
  /** Undefined for a new truck. */
  truck?: Truck;
  otherTrucks: Truck[];
}

export function TruckForm({ navigation, route, truck, otherTrucks }: TruckFormProps): ReactElement {
  const { t } = useTranslation();
  const schema = z.object({
    fleetNumber: z.string().trim().min(1, t('fleet.editor.fleetNumberRequired')),
    model: z.string().trim(),
    nfcModuleId: z
      .string()
      .trim()
      .min(1, t('fleet.editor.moduleRequired'))
      .superRefine((moduleId, context) => {
        const owner = otherTrucks.find(({ nfcModuleId }) => nfcModuleId === moduleId);
        if (!owner) return;
        const message = t('fleet.editor.moduleTaken', { fleetNumber: owner.fleetNumber });
        context.addIssue({ code: 'custom', message });
      }),
    checklistId: z.string().nullable(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    // Untouched fields follow the server, so that a save does not undo another manager's change.
    values: {
      fleetNumber: truck?.fleetNumber ?? '',
      model: truck?.model ?? '',
      nfcModuleId: truck?.nfcModuleId ?? '',
      checklistId: truck?.checklistId ?? route.params?.initialChecklistId ?? null,
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
  const { control, setValue, formState } = form;
  const allowLeaving = useUnsavedChangesGuard(Object.keys(formState.dirtyFields).length > 0);
  const showServerError = useServerFormErrors(form);
  const mutation = useSaveTruck();

  const tappedModuleId = route.params?.tappedModuleId;
  useEffect(() => {
    if (!tappedModuleId) return;
    setValue('nfcModuleId', tappedModuleId, { shouldDirty: true, shouldValidate: true });
    navigation.setParams({ tappedModuleId: undefined });
  }, [tappedModuleId, setValue, navigation]);

  function saveTruck(target: TruckSaveTarget): void {
    void form.handleSubmit((values) => {
      Keyboard.dismiss();
      mutation.mutate(
        { ...target, values },
        {
          onSuccess(result) {
            if (!('savedTruck' in result)) return;
            const key = target.action === 'restore' ? 'fleet.restore.done' : 'fleet.editor.saved';
            showToast(t(key, { fleetNumber: result.savedTruck.fleetNumber }));
            allowLeaving();
            navigation.goBack();
          },
          onError: showServerError,
        },
      );
    })();
  }

  return (
    <Screen
      title={t(truck ? 'fleet.truck.edit' : 'fleet.trucks.add')}
      footer={
        <>
          {formState.errors.root && <Banner tone="danger">{formState.errors.root.message}</Banner>}
          <Button
            label={t('fleet.editor.save')}
            isBusy={mutation.isPending}
            onPress={() =>
              saveTruck(truck ? { action: 'update', truckId: truck.id } : { action: 'register' })
            }
          />
        </>
      }
    >
      <FormInput
        control={control}
        name="fleetNumber"
        label={t('fleet.editor.fleetNumber')}
        placeholder={t('fleet.editor.fleetNumberPlaceholder')}
        maxLength={MAXIMUM_LENGTHS.fleetNumber}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('model')}
      />
      <FormInput
        control={control}
        name="model"
        label={t('fleet.editor.model')}
        placeholder={t('fleet.editor.modelPlaceholder')}
        maxLength={MAXIMUM_LENGTHS.model}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormInput
        control={control}
        name="nfcModuleId"
        label={t('fleet.truck.moduleId')}
        placeholder={t('fleet.editor.modulePlaceholder')}
        hint={truck?.lockedOut ? t('errors.truck_locked_out') : undefined}
        // A change that was typed before the lock-out arrived can still be undone.
        editable={!truck?.lockedOut || !!formState.dirtyFields.nfcModuleId}
        maxLength={MAXIMUM_LENGTHS.nfcModuleId}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        variant="outline"
        icon={Nfc}
        label={t('fleet.editor.readModule')}
        isDisabled={truck?.lockedOut}
        onPress={() => navigation.navigate('ReadModule')}
      />
      <Controller
        control={control}
        name="checklistId"
        render={({ field, fieldState }) => (
          <ChecklistField
            isOptional
            currentChecklist={truck?.checklist}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {mutation.data && 'restorableTrucks' in mutation.data && (
        <RestoreTruckSheet
          trucks={mutation.data.restorableTrucks}
          onSelect={(target) => {
            mutation.reset();
            saveTruck(target);
          }}
          onClose={mutation.reset}
        />
      )}
    </Screen>
  );
}
