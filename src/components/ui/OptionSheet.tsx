import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet } from 'react-native';

import { filterBySearch } from '@/domain/textSearch';
import { colors, heights, radii, spacing, type Tone } from '@/theme';

import { RowContent } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Caption } from './Text';

const MINIMUM_SEARCHABLE_OPTION_COUNT = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly Option<Value>[];
  /** Leave it undefined for a menu of actions. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet {...sheetProps}>
      {options.length >= MINIMUM_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FlatList
        data={filterBySearch(options, searchText, ({ label, description = '' }) => [
          label,
          description,
        ])}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Caption style={styles.empty}>{t('common.noMatches')}</Caption>}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={selectedValue === undefined ? undefined : item.value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onSelect(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

interface OptionRowProps {
  option: Omit<Option<unknown>, 'value'>;
  /** Undefined makes the row an action instead of a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <RowContent
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        tone={option.tone}
        trailing={isSelected && <Check size={22} color={colors.primary700} />}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    justifyContent: 'center',
    minHeight: heights.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.primary50 },
  pressed: { backgroundColor: colors.surfaceVariant },
  empty: { padding: spacing.md },
});
