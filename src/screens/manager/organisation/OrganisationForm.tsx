import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/v3';

import type { OrganisationCreate } from '@/api/schema';
import { Banner, FormInput } from '@/components/ui';
import { LANGUAGES } from '@/domain/languages';
import { createAccountFields } from '@/screens/parts/accountFields';
import { FormScreen, type FormScreenProps } from '@/screens/parts/FormScreen';

import { LanguagesField } from './LanguagesField';
import { TimeZoneField } from './TimeZoneField';

interface OrganisationFormProps extends Omit<
  FormScreenProps<OrganisationCreate>,
  'form' | 'children'
> {
  defaultValues: OrganisationCreate;
  languageChangeNotice?: string;
}

export function OrganisationForm({
  defaultValues,
  languageChangeNotice,
  ...screenProps
}: OrganisationFormProps): ReactElement {
  const { t } = useTranslation();
  const { organisationName } = createAccountFields(t);
  const schema = z.object({
    name: organisationName.schema,
    timeZone: z.string(),
    languages: z.array(z.enum(LANGUAGES)),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  return (
    <FormScreen {...screenProps} form={form}>
      {() => (
        <>
          <FormInput
            {...organisationName.inputProps}
            control={form.control}
            name="name"
            autoFocus={defaultValues.name === ''}
            returnKeyType="done"
          />
          <Controller
            control={form.control}
            name="timeZone"
            render={({ field, fieldState }) => (
              <TimeZoneField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={form.control}
            name="languages"
            render={({ field }) => (
              <>
                <LanguagesField value={field.value} onChange={field.onChange} />
                {!!languageChangeNotice &&
                  field.value.join() !== defaultValues.languages.join() && (
                    <Banner>{languageChangeNotice}</Banner>
                  )}
              </>
            )}
          />
        </>
      )}
    </FormScreen>
  );
}
