import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildCsv } from '../../../dev/fixtures/ledgerFiles';
import { HEADER } from '../../functions/ledger/ledgerCalls';
import { launchAs, pressButton, pressTab } from '../../support/app';
import { pickLedgerFile } from '../../support/ledgerSteps';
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

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

describe('for a client', () => {
  beforeEach(async () => {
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
});

it("returns from an import's result to the first step of Import", async () => {
  await pickLedgerFile(await seedCompany(), buildCsv(`${HEADER},Account`, '2026-03-14,Cafe,-4.50,Card'));
  await pressButton('Import 1 transaction');
  await screen.findByRole('button', { name: /^Import another/ });

  pressHardwareBack();

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
