import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { SearchableOptionList } from './SearchableOptionList';
import type { SelectOption } from './types';

/** A searchable list that fills a screen. */
export function SearchablePage<Option extends SelectOption<string>>(
  props: ComponentProps<typeof SearchableOptionList<Option>>,
): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <SearchableOptionList {...props} />
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  page: { flex: 1, gap: spacing.md, paddingHorizontal: layout.screenPadding },
}));
