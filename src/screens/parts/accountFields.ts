import type { TFunction } from 'i18next';
import * as z from 'zod/v3';

import type { InputProps } from '@/components/ui/Input';
import { ACCESS_CODE_LENGTH, normalizeAccessCode } from '@/domain/accessCode';
import { singleLineSchema } from '@/domain/singleLineText';

const MINIMUM_PASSWORD_LENGTH = 8;
const MAXIMUM_PASSWORD_LENGTH = 128;
const MAXIMUM_NAME_LENGTH = 80;
const MAXIMUM_EMAIL_LENGTH = 254;

interface AccountField {
  schema: z.ZodType<string>;
  inputProps: Omit<InputProps, 'ref' | 'value'>;
}

type FieldName =
  'email' | 'currentPassword' | 'newPassword' | 'displayName' | 'organisationName' | 'accessCode';

/** The validation rules, label, keypad and autofill of each field, for all account forms. */
export function createAccountFields(t: TFunction): Record<FieldName, AccountField> {
  function createNameSchema(requiredMessage: string): z.ZodType<string> {
    return singleLineSchema.pipe(
      z
        .string()
        .min(1, requiredMessage)
        .max(MAXIMUM_NAME_LENGTH, t('auth.tooLong', { maximum: MAXIMUM_NAME_LENGTH })),
    );
  }
  // No maxLength on the input, which would truncate a pasted password unnoticed.
  const passwordSchema = z
    .string()
    .max(MAXIMUM_PASSWORD_LENGTH, t('auth.tooLong', { maximum: MAXIMUM_PASSWORD_LENGTH }));
  const passwordRule = t('auth.passwordRule', { minimum: MINIMUM_PASSWORD_LENGTH });

  return {
    email: {
      schema: z
        .string()
        .trim()
        .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('auth.emailInvalid')),
      inputProps: {
        label: t('auth.email'),
        maxLength: MAXIMUM_EMAIL_LENGTH,
        inputMode: 'email',
        autoComplete: 'username',
        autoCapitalize: 'none',
        autoCorrect: false,
      },
    },
    currentPassword: {
      schema: passwordSchema.min(1, t('auth.passwordRequired')),
      inputProps: { label: t('auth.password'), isPassword: true, autoComplete: 'current-password' },
    },
    newPassword: {
      schema: passwordSchema.min(MINIMUM_PASSWORD_LENGTH, passwordRule),
      inputProps: {
        label: t('auth.newPassword'),
        hint: passwordRule,
        isPassword: true,
        autoComplete: 'new-password',
      },
    },
    displayName: {
      schema: createNameSchema(t('auth.nameRequired')),
      inputProps: {
        label: t('auth.name'),
        hint: t('auth.nameHint'),
        autoComplete: 'name',
        autoCapitalize: 'words',
        autoCorrect: false,
      },
    },
    organisationName: {
      schema: createNameSchema(t('team.organisation.nameRequired')),
      inputProps: {
        label: t('team.organisation.name'),
        placeholder: t('team.organisation.namePlaceholder'),
        autoCapitalize: 'words',
        autoCorrect: false,
      },
    },
    accessCode: {
      schema: z
        .string()
        .transform(normalizeAccessCode)
        .pipe(
          z
            .string()
            .length(ACCESS_CODE_LENGTH, t('auth.codeLength', { length: ACCESS_CODE_LENGTH })),
        ),
      inputProps: {
        label: t('auth.code'),
        placeholder: 'XXXX-XXXX',
        autoComplete: 'one-time-code',
        autoCapitalize: 'characters',
        autoCorrect: false,
      },
    },
  };
}

/** The return key moves on without closing the keyboard. */
export function getNextKeyProps(
  focusNextField: () => void,
): Pick<InputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
