import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChecklistCreate } from '@/api/schema';
import { QueryContent } from '@/components/shared/QueryContent';
import { Button, Caption, FieldError, ListCard, ListRow, Text } from '@/components/ui';
import { MAXIMUM_QUESTION_COUNT } from '@/domain/checklistEditing';
import { useQuestions } from '@/hooks/useQuestions';
import type { Navigation } from '@/navigation/routes';
import { spacing } from '@/theme';

import { OrderedQuestions } from './OrderedQuestions';

export function ChecklistQuestionsField({
  control,
}: {
  control: Control<ChecklistCreate>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const query = useQuestions();
  const {
    field: { value: questionIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'questionIds' });

  function openPicker(): void {
    navigation.navigate('QuestionPicker', { questionIds });
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t('catalogue.checklistEditor.questions')}
          </Text>
          <Caption>
            {t('catalogue.checklistEditor.questionTotal', {
              total: questionIds.length,
              maximum: MAXIMUM_QUESTION_COUNT,
            })}
          </Caption>
        </View>
        <Button
          label={t('catalogue.checklistEditor.add')}
          accessibilityLabel={t('catalogue.checklistEditor.addQuestions')}
          icon={Plus}
          variant="ghost"
          size="sm"
          style={styles.addButton}
          onPress={openPicker}
        />
      </View>
      {!!error?.message && <FieldError message={error.message} />}
      {questionIds.length === 0 ? (
        <ListCard>
          <ListRow
            icon={ListPlus}
            title={t('catalogue.picker.title')}
            subtitle={t('catalogue.checklistEditor.noQuestions')}
            onPress={openPicker}
          />
        </ListCard>
      ) : (
        <QueryContent query={query}>
          {(questions) => (
            <OrderedQuestions questionIds={questionIds} questions={questions} onChange={onChange} />
          )}
        </QueryContent>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  addButton: { gap: 6, marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
