export const LONG_TITLE =
  'Send the signed and countersigned master services agreement, with every amendment and statement of work since last year';
