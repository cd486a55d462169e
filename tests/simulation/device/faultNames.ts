export const FAULT_NAMES = [
  'lostRequest',
  'lostResponse',
  'disconnect',
  'captivePortal',
  'processKill',
  'refusedStorageWrite',
  'clockSkew',
  'sessionExpiry',
  'memberRemoval',
  'reinvitation',
] as const;

export type FaultName = (typeof FAULT_NAMES)[number];
