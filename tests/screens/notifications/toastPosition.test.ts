import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { launchAs, pressButton } from '../../support/app';
import { seedCompany } from '../../support/server';
import { openTodo } from '../../support/todoSteps';

const BANNER_LAYOUT = { x: 16, y: 56, width: 358, height: 56 };
const BANNER_BOTTOM = BANNER_LAYOUT.y + BANNER_LAYOUT.height;

async function showToastWhileOffline() {
  const { client } = await seedCompany({ records: { todos: [{ title: 'Signed lease' }] } });
  const device = await launchAs(client);
  await openTodo('Signed lease');
  device.connectivity.setConnected(false);
  fireEvent(await screen.findByText('Offline'), 'layout', { nativeEvent: { layout: BANNER_LAYOUT } });
  await pressButton('Mark as submitted');
  await screen.findByText('Marked as submitted');
  return device;
}

function getToastTop() {
  const toast = screen.getByTestId('toast', { includeHiddenElements: true });
  return StyleSheet.flatten(toast.props.style).paddingTop;
}

describe('a toast', () => {
  it('appears below the offline banner', async () => {
    await showToastWhileOffline();

    expect(getToastTop()).toBeGreaterThan(BANNER_BOTTOM);
  });

  it('moves up when the banner is gone', async () => {
    const device = await showToastWhileOffline();

    device.connectivity.setConnected(true);

    await waitFor(() => expect(getToastTop()).toBeLessThan(BANNER_BOTTOM));
  });
});
