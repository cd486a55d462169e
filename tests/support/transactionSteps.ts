import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, pressTab } from './app';
import { DEFAULT_FIELDS } from './transactions';

export async function openAllTransactions() {
  await pressTab(/^Transactions/);
  await pressTab('All');
}

export async function openTransaction(payee = DEFAULT_FIELDS.payee) {
  await openAllTransactions();
  await pressButton(new RegExp(payee));
  await screen.findByRole('heading', { name: payee });
}

export async function pickOption(fieldLabel: string, optionName: string) {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await pressByRole('radio', new RegExp(optionName));
}
