import { LOOPBACK_HOST, type ServiceAddresses } from './ServiceAddresses';

export async function startMailInbox(
  { ports }: ServiceAddresses,
  mailDirectory: string,
): Promise<{ stop(): Promise<void> }> {
  // maildev is published only as an ES module.
  const { MailDev } = await import('maildev');
  const mailInbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: ports.smtp,
    webIp: LOOPBACK_HOST,
    web: ports.mailInbox,
    mailDirectory,
    // Its certificate is self-signed, so a client that upgrades the connection would refuse it.
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  await mailInbox.start();
  return mailInbox;
}
