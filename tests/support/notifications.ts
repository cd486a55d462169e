import { MINUTE_MS } from '@footing/domain/dates';
import { buildUser } from '../../dev/fixtures/builders';
import { callMutation } from './calls';

/** Returns a scheduled run whose clock stands at `time`. */
export function buildRun(time: number) {
  return { startedAt: time, getTime: () => time };
}

export function buildRunAfter(minuteCount: number) {
  return buildRun(Date.now() + minuteCount * MINUTE_MS);
}

/** Returns the overrides of a user whose only enabled toggle, or only disabled one, is `settingName`. */
export function buildToggleOverrides(settingName: string, isEnabled: boolean) {
  const names = Object.keys(buildUser().notificationSettings);
  return {
    notificationSettings: Object.fromEntries(names.map(name => [name, (name === settingName) === isEnabled])),
  };
}

export function flagTransactions({ company, accountant, transactions }) {
  return callMutation(accountant, 'transitionFlags', company.id, {
    targets: transactions.map(({ id, flagVersion }) => ({ transactionId: id, flagVersion })),
    toState: 'flagged',
    question: 'What is this for?',
  });
}
