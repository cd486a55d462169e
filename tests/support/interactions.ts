import { fireEvent, screen, type within } from '@testing-library/react-native';

/** A string must equal the whole text. */
type TextMatch = string | RegExp;

/** `screen`, `within(element)` or `getScreen(device)`. */
type QueryScope = ReturnType<typeof within>;

/** Waits until exactly one such control is visible and enabled, then presses it. */
export async function pressByRole(role: string, name: TextMatch, scope: QueryScope = screen): Promise<void> {
  fireEvent.press(await scope.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: TextMatch, scope?: QueryScope): Promise<void> {
  return pressByRole('button', name, scope);
}

export function pressTab(name: TextMatch, scope?: QueryScope): Promise<void> {
  return pressByRole('tab', name, scope);
}

/** Presses the control that contains `text`, such as a list row. */
export async function pressText(text: TextMatch, scope: QueryScope = screen): Promise<void> {
  fireEvent.press(await scope.findByText(text));
}

/** Replaces the content of the field labelled `label` in one change, as a paste does. */
export async function typeText(label: TextMatch, text: string, scope: QueryScope = screen): Promise<void> {
  const input = await scope.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text.slice(0, input.props.maxLength));
}
