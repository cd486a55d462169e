import type { ValidationMessage } from '@footing/domain/validation';

export const validation = {
  required: "This can't be empty.",
  tooLong: 'This is too long. Shorten it to continue.',
  invalidDate: 'Choose a valid date.',
  dateInPast: 'Choose today or a later date.',
  repeatNeedsDueDate: 'Choose a due date to repeat from.',
  invalidEmail: 'Enter an e-mail address like name@company.com.',
  invalidAmount: 'Enter an amount like 129.00.',
  invalidYear: 'Enter a year like 2026.',
  invalidId: 'Choose one of the options.',
} satisfies Record<ValidationMessage, string> & Record<string, string>;
