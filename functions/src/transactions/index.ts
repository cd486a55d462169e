export { importTransactions } from './importTransactions';
