import { screen } from '@testing-library/react-native';
import { waitUntil } from '../../dev/services/waitUntil';
import { pressButton, pressByRole, typeText } from './interactions';

/** Picks from the searchable sheet of the select field `label`. */
export async function searchAndSelect(label: string, query: string): Promise<void> {
  await pressButton(label);
  await typeText(/^Search by/, query);
  await pressByRole('radio', new RegExp(query));
  await waitUntil(() => !screen.queryByLabelText(/^Search by/));
}

/** Starts on a company's screen in Admin. */
export async function submitInvitation(email: string, roleName: 'Client' | 'Accountant'): Promise<void> {
  await pressButton('Invite someone');
  await typeText('E-mail address', email);
  await pressButton(roleName);
  await pressButton('Send invitation');
}
