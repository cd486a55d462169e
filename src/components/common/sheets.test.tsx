import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { ComponentProviders } from '../../../tests/support/ComponentProviders';
import { ActionSheet } from './ActionSheet';
import { BottomSheet } from './BottomSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { OptionSheet } from './OptionSheet';
import type { SheetProps } from './types';

type SheetRenderer = (props: SheetProps) => ReactNode;

function SheetOwner({ renderSheet }: { renderSheet: SheetRenderer }) {
  const [isVisible, setIsVisible] = useState(true);
  return renderSheet({ isVisible, onClose: () => setIsVisible(false) });
}

function renderOpenSheet(renderSheet: SheetRenderer) {
  render(<SheetOwner renderSheet={renderSheet} />, { wrapper: ComponentProviders });
}

async function waitForDismissal() {
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('BottomSheet', () => {
  it('keeps its content while it closes', () => {
    renderOpenSheet(props => <BottomSheet {...props} title={props.isVisible ? 'Maya Chen' : ''} />);

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByRole('heading', { name: 'Maya Chen' })).toBeOnTheScreen();
  });

  it("closes on Android's Back", () => {
    const onClose = jest.fn();
    renderOpenSheet(props => <BottomSheet {...props} onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ActionSheet', () => {
  it('runs the action only after the modal is dismissed', async () => {
    const onPress = jest.fn();
    renderOpenSheet(props => <ActionSheet {...props} actions={[{ label: 'Files', onPress }]} />);

    fireEvent.press(screen.getByRole('button', { name: 'Files' }));
    expect(onPress).not.toHaveBeenCalled();
    await waitForDismissal();

    await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
  });

  it('runs the action when closing unmounts the sheet', () => {
    const onPress = jest.fn();
    renderOpenSheet(
      props => props.isVisible && <ActionSheet {...props} actions={[{ label: 'Files', onPress }]} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Files' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('ConfirmSheet', () => {
  it('does not confirm on Cancel', async () => {
    const onConfirm = jest.fn();
    renderOpenSheet(props => (
      <ConfirmSheet {...props} title="Delete?" confirmLabel="Delete" onConfirm={onConfirm} />
    ));

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await waitForDismissal();

    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('OptionSheet', () => {
  const labels = ['Café Métro', ...Array.from({ length: 10 }, (_, index) => `Company ${index}`)];
  const options = labels.map(label => ({ value: label, label }));

  beforeEach(() => {
    renderOpenSheet(props => (
      <OptionSheet {...props} title="Company" options={options} value="Company 0" onSelect={jest.fn()} />
    ));
  });

  it('checks the current value', () => {
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Company 0');
  });

  it('searches a long list without regard to case or accents', () => {
    fireEvent.changeText(screen.getByRole('searchbox'), 'CAFE');

    expect(screen.getByRole('radio')).toHaveTextContent('Café Métro');
  });

  it('says when no option matches', () => {
    fireEvent.changeText(screen.getByRole('searchbox'), 'Northwind');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});
