import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, heights, MAXIMUM_CONTROL_FONT_SCALE, radii, typography } from '@/theme';

import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Search size={20} color={colors.textSecondary} />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAXIMUM_CONTROL_FONT_SCALE}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: heights.target,
    paddingHorizontal: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
