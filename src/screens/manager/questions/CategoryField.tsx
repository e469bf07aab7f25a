import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuestionCreate } from '@/api/schema';
import { Input, SelectField } from '@/components/ui';
import { MAXIMUM_CATEGORY_LENGTH } from '@/domain/questionCatalogue';

import { getCategoryOptions } from './categoryOptions';

interface CategoryFieldProps {
  control: Control<QuestionCreate>;
  categories: readonly string[];
}

export function CategoryField({ control, categories }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'category' });
  const [isNewCategory, setIsNewCategory] = useState(false);
  return (
    <>
      <SelectField
        label={t('catalogue.questionEditor.category')}
        options={[
          {
            value: null,
            label: t('catalogue.questionEditor.newCategory'),
            icon: Plus,
            tone: 'neutral',
          },
          ...getCategoryOptions(categories, t),
        ]}
        value={isNewCategory ? null : value}
        error={isNewCategory ? undefined : error?.message}
        onChange={(category) => {
          setIsNewCategory(category === null);
          if (category !== null || !isNewCategory) onChange(category ?? '');
        }}
      />
      {isNewCategory && (
        <Input
          ref={ref}
          label={t('catalogue.questionEditor.categoryName')}
          value={value}
          error={error?.message}
          maxLength={MAXIMUM_CATEGORY_LENGTH}
          returnKeyType="done"
          onChangeText={onChange}
          onBlur={onBlur}
        />
      )}
    </>
  );
}
