export const LONG_TITLE =
  'Send the signed and countersigned master services agreement, with every amendment and statement of work since last year';

export const LONG_PAYEE =
  'International Laboratory Equipment Leasing and Maintenance Services Corporation of Northern California';
export const LONG_EMAIL = 'maximiliana.featherstonehaugh@finance.northwindlaboratories.example';
