import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ClassificationField } from '@footing/domain/transactions/classifications';
import type { Transaction } from '@footing/domain/transactions/types';
import { useClassificationName } from '../../hooks/transactions/useClassificationName';
import {
  useClassificationOptions,
  type ClassificationOption,
} from '../../hooks/transactions/useClassificationOptions';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { SearchField } from '../common/SearchField';
import { ValueRow } from '../common/ValueRow';

interface ClassificationPickerProps {
  transaction: Transaction;
  field: ClassificationField;
  isReadOnly: boolean;
  onChange: (id: string | null) => void;
}

/**
 * A row that opens a searchable dropdown. The dropdown's own trigger has no role or press feedback, so it is
 * hidden. VoiceOver reads the dropdown's whole modal as one element, so it gets the options in a sheet.
 */
export function ClassificationPicker({
  transaction,
  field,
  isReadOnly,
  onChange,
}: ClassificationPickerProps): ReactElement {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const { t } = useTranslation(['transactions', 'common']);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisible();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [query, setQuery] = useState('');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = useClassificationName(transaction, field);
  const options = useClassificationOptions(field, query, transaction[field] !== null);
  const label = t(`field.${field}`);

  if (isReadOnly) {
    return (
      <ValueRow label={label} value={name ?? t('common:none')} valueColor={name ? 'text' : 'textSecondary'} />
    );
  }

  function openDropdown(): void {
    Keyboard.dismiss();
    setQuery('');
    dropdownRef.current?.open();
  }

  function openSheet(): void {
    setQuery('');
    setIsSheetVisible(true);
  }

  function selectOption(option: ClassificationOption): void {
    dropdownRef.current?.close();
    onChange(option.id);
  }

  function renderHeader(): ReactElement {
    return (
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="section">
            {label}
          </AppText>
          <IconButton
            icon={X}
            accessibilityLabel={t('common:close')}
            onPress={() => dropdownRef.current?.close()}
          />
        </View>
        <SearchField value={query} placeholder={t(`picker.${field}.search`)} onChangeText={setQuery} />
        {options.length === 0 && (
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {query ? t('common:noResultsTitle') : t(`picker.${field}.empty`)}
          </AppText>
        )}
      </View>
    );
  }

  function renderOption(option: ClassificationOption): ReactElement {
    const isSelected = option.id === transaction[field];
    return (
      <ListRow
        role="radio"
        isChecked={isSelected}
        title={option.name}
        titleColor={isSelected ? 'primary' : 'text'}
        value={option.detail}
        trailing={isSelected && <Icon icon={Check} size={18} color="primary" />}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <View>
      <ValueRow
        label={label}
        value={name ?? t('common:choose')}
        valueColor={name ? 'text' : 'textSecondary'}
        icon={ChevronDown}
        onPress={openDropdown}
        onAccessibilityTap={openSheet}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        isImmediate
        title={label}
        options={options.map(option => ({
          value: option.id,
          label: option.name,
          description: option.detail,
        }))}
        value={transaction[field]}
        searchPlaceholder={t(`picker.${field}.search`)}
        emptyText={t(`picker.${field}.empty`)}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
      <Dropdown
        ref={dropdownRef}
        testID="dropdown"
        mode="modal"
        search
        data={options}
        labelField="name"
        valueField="id"
        autoScroll={false}
        activeColor={colors.surfaceMuted}
        backgroundColor={colors.scrim}
        value={transaction[field]}
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        containerStyle={[
          styles.panel,
          isKeyboardVisible && styles.aboveKeyboard,
          { top: insets.top + spacing.md },
        ]}
        itemContainerStyle={styles.option}
        renderRightIcon={() => null}
        renderInputSearch={renderHeader}
        renderItem={renderOption}
        onChange={selectOption}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radius, spacing }) => ({
  hidden: { display: 'none' },
  panel: {
    position: 'absolute',
    maxHeight: '74%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  aboveKeyboard: { maxHeight: '50%' },
  option: { borderTopWidth: 1, borderTopColor: colors.border },
  header: { paddingHorizontal: layout.cardPadding, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -10,
  },
  emptyText: { paddingVertical: spacing.xxl },
}));
