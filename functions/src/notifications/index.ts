export { remindClient } from './reminders/remindClient';
