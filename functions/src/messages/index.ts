export { markMessagesRead } from './markMessagesRead';
