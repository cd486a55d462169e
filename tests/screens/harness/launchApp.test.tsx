import { screen } from '@testing-library/react-native';
import { getScreen, launchAs, pressTab, restartApp } from '../../support/app';
import { seedCompany, seedRecords } from '../../support/server';

describe('the app on a test device', () => {
  it('shows saved to-dos after an offline restart', async () => {
    const { client } = await seedCompany({ records: { todos: [{ title: 'Send the lease' }] } });
    const device = await launchAs(client);
    await screen.findByText('Send the lease');

    device.connectivity.setConnected(false);
    await restartApp(device);
    await pressTab(/^To-dos/);

    expect(await screen.findByText('Send the lease')).toBeOnTheScreen();
  });

  it('receives the changes that it missed once it reconnects', async () => {
    const seededCompany = await seedCompany();
    const device = await launchAs(seededCompany.client);
    device.connectivity.setConnected(false);
    await seedRecords(seededCompany, { todos: [{ title: 'Send the lease' }] });

    device.connectivity.setConnected(true);

    expect(await screen.findByText('Send the lease')).toBeOnTheScreen();
  });

  it('keeps two devices of one user on their own companies', async () => {
    const { client } = await seedCompany({
      company: { name: 'Juniper Coffee' },
      records: { todos: [{ title: 'Send the lease' }] },
    });
    await seedCompany({
      company: { name: 'Maple Studio' },
      client,
      records: { todos: [{ title: 'Sign the return' }] },
    });

    const firstDevice = await launchAs(client, { companyName: 'Juniper Coffee' });
    const secondDevice = await launchAs(client, { companyName: 'Maple Studio' });

    expect(await getScreen(secondDevice).findByText('Sign the return')).toBeOnTheScreen();
    expect(await getScreen(firstDevice).findAllByText('Send the lease')).toHaveLength(1);
  });
});
