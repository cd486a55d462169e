import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { FilterPill, PILL_HIT_SLOP } from './FilterPill';
import type { FilterOption } from './types';

interface FilterPillsProps<Value> {
  options: readonly FilterOption<Value>[];
  /** No pill is selected when this matches no option. */
  value?: Value | null;
  onChange: (value: NoInfer<Value>) => void;
  /** The parent's horizontal padding, which the row scrolls across. Defaults to the screen's padding. */
  parentPadding?: number;
  accessibilityLabel?: string;
}

export function FilterPills<Value extends string | number | null>({
  options,
  value,
  onChange,
  parentPadding,
  accessibilityLabel,
}: FilterPillsProps<Value>): ReactElement {
  const styles = useStyles();
  const { layout } = useTheme();
  const { t } = useTranslation();
  const padding = parentPadding ?? layout.screenPadding;

  return (
    <ScrollView
      horizontal
      aria-label={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, { marginHorizontal: -padding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
    >
      {options.map(({ value: optionValue, label, count }) => (
        <FilterPill
          key={String(optionValue)}
          label={count ? t('labelWithCount', { label, count }) : label}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ScrollView>
  );
}

// A scroll view clips hit slop, so the row is padded by it and the margin cancels that padding.
const useStyles = createStyles(({ spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginVertical: -PILL_HIT_SLOP },
  content: { gap: spacing.sm, paddingVertical: PILL_HIT_SLOP },
}));
