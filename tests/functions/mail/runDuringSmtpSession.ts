import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Calls `startSending` and holds its SMTP session open while `runAction` runs. The session is then forwarded
 * to the inbox. Returns the result of `runAction`.
 */
export async function runDuringSmtpSession(startSending, runAction) {
  const proxy = createServer().listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const inboxUrl = process.env.SMTP_URL;
  process.env.SMTP_URL = `smtp://127.0.0.1:${proxy.address().port}`;
  const sending = startSending();
  const [socket] = await once(proxy, 'connection');
  process.env.SMTP_URL = inboxUrl;
  try {
    return await runAction();
  } finally {
    const { port, hostname } = new URL(inboxUrl);
    socket.pipe(connect(Number(port), hostname)).pipe(socket);
    await sending;
    proxy.close();
  }
}
