export interface StaffMutations {}

export interface StaffCallables {}

export type StaffErrorCode = never;
