import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { launchAs, pressTab } from '../../support/app';
import { seedCompany } from '../../support/server';
import { openTodo } from '../../support/todoSteps';

const TITLE = 'Send the lease';
const backListeners = new Set();

/** Returns whether the app handled the press. Android exits the app when it did not. */
function pressHardwareBack() {
  let isHandled;
  act(() => {
    isHandled = [...backListeners].reverse().some(listener => listener());
  });
  return isHandled;
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const { client } = await seedCompany({ records: { todos: [{ title: TITLE }] } });
  await launchAs(client);
});

it('returns from a to-do to the tab that opened it', async () => {
  await openTodo(TITLE);
  await screen.findByLabelText('Add a comment');

  pressHardwareBack();

  expect(await screen.findByRole('tab', { name: /^To-dos/ })).toBeSelected();
});

it('returns from any tab to Home', async () => {
  await pressTab(/^To-dos/);
  await pressTab(/^Messages/);

  pressHardwareBack();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('exits from Home, whichever tabs were visited before', async () => {
  await pressTab(/^To-dos/);
  await pressTab('Home');

  expect(pressHardwareBack()).toBe(false);
});
