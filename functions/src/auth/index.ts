export { copyProfileToMemberships } from './copyProfileToMemberships';
