import { screen } from '@testing-library/react-native';
import { seedCompany } from '../support/server';
import { launchSignedOut, signInWithEmailedCode } from '../support/signInSteps';

it('acceptance 1: an invited client enters the e-mailed code and sees an empty Home', async () => {
  const { client } = await seedCompany({
    company: { name: 'Juniper Coffee' },
    client: { firstSignedInAt: null },
  });
  await launchSignedOut();

  await signInWithEmailedCode(client.email);

  expect(await screen.findByText("You're all caught up.")).toBeOnTheScreen();
  expect(screen.getByText('Juniper Coffee')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open to-dos, 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Transactions to review, 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unread messages, 0')).toBeOnTheScreen();
});
