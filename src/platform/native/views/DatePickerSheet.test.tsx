import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { i18n } from '../../../i18n/i18n';
import { DARK_THEME } from '../../../theme/theme';
import { ThemeContext } from '../../../theme/useTheme';
import { DatePickerSheet } from './DatePickerSheet';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onConfirm = jest.fn();
const onCancel = jest.fn();
const getCalendar = () => screen.UNSAFE_getByType('DateTimePicker');

/** Runs the exit animation, then the timeout that stands in for iOS's `onDismiss`. */
function finishDismissal() {
  act(() => jest.runAllTimers());
  act(() => jest.runAllTimers());
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ThemeContext value={DARK_THEME}>
          <DatePickerSheet value="2026-03-14" onConfirm={onConfirm} onCancel={onCancel} />
        </ThemeContext>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
});

describe('DatePickerSheet', () => {
  it('follows the theme', () => {
    expect(getCalendar().props).toMatchObject({
      themeVariant: 'dark',
      accentColor: DARK_THEME.colors.primary,
    });
  });

  it('confirms the selected day on Done', () => {
    fireEvent(getCalendar(), 'valueChange', {}, new Date(2026, 3, 15, 23, 30));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    finishDismissal();

    expect(onConfirm.mock.calls).toEqual([['2026-04-15']]);
  });

  it('cancels when the sheet is closed', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    finishDismissal();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
