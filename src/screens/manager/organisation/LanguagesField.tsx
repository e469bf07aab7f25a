import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Language } from '@/api/schema';
import { Chip, Field, IconButton, ListCard, NumberTile, Text } from '@/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/languages';
import { spacing } from '@/theme';

interface LanguagesFieldProps {
  value: Language[];
  onChange: (languages: Language[]) => void;
}

export function LanguagesField({ value, onChange }: LanguagesFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('team.organisation.languages')} hint={t('team.organisation.languagesHint')}>
      <ListCard>
        {value.map((language, index) => {
          const name = LANGUAGE_NAMES[language];
          const others = value.filter((other) => other !== language);
          return (
            <View key={language} style={styles.row}>
              <NumberTile value={index + 1} />
              <Text variant="bodyStrong" style={styles.name}>
                {name}
              </Text>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  label={t('team.organisation.moveLanguageUp', { name })}
                  onPress={() =>
                    onChange([...others.slice(0, index - 1), language, ...others.slice(index - 1)])
                  }
                />
              )}
              <IconButton
                icon={X}
                label={t('team.organisation.removeLanguage', { name })}
                isDisabled={others.length === 0}
                onPress={() => onChange(others)}
              />
            </View>
          );
        })}
      </ListCard>
      <View style={styles.chips}>
        {LANGUAGES.filter((language) => !value.includes(language)).map((language) => (
          <Chip
            key={language}
            role="button"
            icon={Plus}
            label={LANGUAGE_NAMES[language]}
            accessibilityLabel={t('team.organisation.addLanguage', {
              name: LANGUAGE_NAMES[language],
            })}
            isSelected={false}
            onPress={() => onChange([...value, language])}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.md },
  name: { flex: 1, marginLeft: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
