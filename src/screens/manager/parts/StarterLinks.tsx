import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListCard, ListRow } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import type { Navigation } from '@/navigation/routes';
import { spacing } from '@/theme';

/** The actions of an empty state: a starter checklist, or adding a record by hand. */
export function StarterOrAddButtons(
  addProps: Pick<ButtonProps, 'label' | 'onPress'>,
): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <View style={styles.buttons}>
      <Button
        icon={LibraryBig}
        label={t('catalogue.starters.use')}
        onPress={() => navigation.navigate('StarterChecklists')}
      />
      <Button variant="outline" icon={Plus} {...addProps} />
    </View>
  );
}

export function StarterLinkCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <ListCard>
      <ListRow
        icon={LibraryBig}
        title={t('catalogue.starters.use')}
        subtitle={t('catalogue.starters.summary')}
        onPress={() => navigation.navigate('StarterChecklists')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
});
