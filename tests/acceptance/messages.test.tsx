import { screen } from '@testing-library/react-native';
import { getScreen, launchAs, pressButton, pressTab, typeText } from '../support/app';
import { seedCompany } from '../support/server';

it("acceptance 12: the client sees the accountant's message, and the accountant sees it marked read", async () => {
  const { accountant, client } = await seedCompany({
    company: { name: 'Northwind Labs' },
    client: { displayName: 'Maya Chen' },
  });
  const accountantScreen = getScreen(await launchAs(accountant));
  await pressTab(/^Messages/);
  await pressButton(/^Northwind Labs/);
  await typeText('Message the client', 'November is closed.');
  await pressButton('Send message');
  await screen.findByText('Sent');

  await launchAs(client);
  await pressTab(/^Messages/);

  expect(await screen.findByText('November is closed.')).toBeOnTheScreen();
  expect(await accountantScreen.findByText('Read by Maya')).toBeTruthy();
});
