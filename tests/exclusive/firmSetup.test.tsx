import { screen } from '@testing-library/react-native';
import { searchAndSelect, submitInvitation } from '../support/adminSteps';
import { closeApp, createTestDevice, pressButton, renderApp, typeText } from '../support/app';
import { runCreateAdmin } from '../support/runCreateAdmin';
import { clearEmulators } from '../support/server';
import { signInWithEmailedCode } from '../support/signInSteps';

beforeEach(clearEmulators);

async function signInForFirstTime(email, displayName) {
  const device = await createTestDevice();
  await renderApp(device);
  await signInWithEmailedCode(email);
  await typeText('Full name', displayName);
  await pressButton('Save');
  await screen.findByText('Name saved');
  return device;
}

it('takes an empty project to a client who is all caught up, with only the script and the screens', async () => {
  await runCreateAdmin('priya@firm.example');
  const adminDevice = await signInForFirstTime('priya@firm.example', 'Priya Shah');

  await pressButton('Add the first company');
  await typeText('Company name', 'Kelp Bio');
  await searchAndSelect('Time zone', 'Los Angeles');
  await pressButton('Create company');
  await submitInvitation('dana@firm.example', 'Accountant');
  await screen.findByText('Invitation sent to dana@firm.example');
  await submitInvitation('ravi@kelp.example', 'Client');
  await screen.findByText('Invitation sent to ravi@kelp.example');
  await closeApp(adminDevice);

  await signInForFirstTime('ravi@kelp.example', 'Ravi Menon');

  expect(await screen.findByText("You're all caught up.")).toBeOnTheScreen();
  expect(screen.getByText('Kelp Bio')).toBeOnTheScreen();
});
