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
  expect(screen.getAllByText('0')).toHaveLength(3);
});
