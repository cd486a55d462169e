export { sendDigests } from './digests/sendDigests';
export { openApp } from './links/openApp';
export { remindClient } from './reminders/remindClient';
export { sendDueDateReminders } from './reminders/sendDueDateReminders';
