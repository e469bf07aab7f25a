import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageSheet } from '@/components/shared/LanguageSheet';
import { Chip } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { useRuntime } from '@/hooks/useRuntime';
import { useLanguage } from '@/i18n/useLanguage';
import { changeLanguage } from '@/workflows/authentication';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      <Chip
        role="button"
        icon={Globe}
        label={languageName}
        accessibilityLabel={`${t('settings.language')}: ${languageName}`}
        isSelected={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LanguageSheet
          onSelect={(language) => void changeLanguage(runtime, language)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
});
