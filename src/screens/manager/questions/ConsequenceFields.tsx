import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuestionCreate } from '@/api/schema';
import { SegmentedField } from '@/components/shared/SegmentedField';
import { Banner, SwitchRow } from '@/components/ui';

const ANSWERS = ['yes', 'no'] as const;
const ACTIONS = ['photo', 'shutdown'] as const;

export function ConsequenceFields({ control }: { control: Control<QuestionCreate> }): ReactElement {
  const { t } = useTranslation();
  const [okAnswer, onNotOk] = useWatch({ control, name: ['okAnswer', 'onNotOk'] });
  const {
    field: { value: isMandatory, onChange: setMandatory },
  } = useController({ control, name: 'mandatory' });
  const notOkAnswer = t(okAnswer === 'yes' ? 'common.no' : 'common.yes');
  return (
    <>
      <SegmentedField
        control={control}
        name="okAnswer"
        label={t('catalogue.questionEditor.okAnswer')}
        options={ANSWERS.map((value) => ({ value, label: t(`common.${value}`) }))}
      />
      <SegmentedField
        control={control}
        name="onNotOk"
        label={t('catalogue.questionEditor.onNotOk', { answer: notOkAnswer })}
        hint={t(`catalogue.questionEditor.consequences.${onNotOk}`)}
        options={ACTIONS.map((value) => ({
          value,
          label: t(`catalogue.questionEditor.actions.${value}`),
        }))}
      />
      <SwitchRow
        label={t('common.mandatory')}
        description={t(`catalogue.questionEditor.${isMandatory ? 'cannotSkip' : 'canSkip'}`)}
        value={isMandatory}
        onChange={setMandatory}
      />
      {!isMandatory && onNotOk === 'shutdown' && (
        <Banner tone="warning">{t('catalogue.questionEditor.optionalShutdown')}</Banner>
      )}
    </>
  );
}
