import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { BottomSheet } from './BottomSheet';
import { ListGroup } from './ListGroup';
import { NoOptionsState } from './NoOptionsState';
import { OptionRow } from './OptionRow';
import { SearchableOptionList } from './SearchableOptionList';
import type { SelectOption, SheetProps } from './types';

export const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  text?: string;
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  /** Called after the sheet is dismissed, so it can open another sheet or a system picker. */
  onSelect: (value: NoInfer<Value>) => void;
  /** Calls `onSelect` on the press instead, for a handler that presents nothing. */
  isImmediate?: boolean;
  hasAvatars?: boolean;
  searchPlaceholder?: string;
  /** Shown when there are no options. */
  emptyText?: string;
}

/** A sheet for choosing one value. A long list is virtualized and gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  isImmediate = false,
  hasAvatars = false,
  searchPlaceholder,
  emptyText,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { closeWithAction, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectOption(option: SelectOption<Value>): void {
    closeWithAction(() => onSelect(option.value));
    if (isImmediate) {
      runDeferredAction();
    }
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <OptionRow
        option={option}
        isSelected={option.value === value}
        hasAvatar={hasAvatars}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps} isFullHeight={isSearchable} onDismissed={runDeferredAction}>
      {isSearchable ? (
        <SearchableOptionList
          options={options}
          searchPlaceholder={searchPlaceholder ?? t('search')}
          renderOption={renderOption}
        />
      ) : (
        <ListGroup>
          {options.map(option => (
            <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
          ))}
        </ListGroup>
      )}
      {options.length === 0 && <NoOptionsState text={emptyText} />}
    </BottomSheet>
  );
}
