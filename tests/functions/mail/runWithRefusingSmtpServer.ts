import { once } from 'node:events';
import { createServer } from 'node:net';

/** Points this process's SMTP_URL at a local server that refuses every session, while `runAction` runs. */
export async function runWithRefusingSmtpServer(runAction) {
  const server = createServer(socket => socket.resume().end('554 No service\r\n')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const originalUrl = process.env.SMTP_URL;
  process.env.SMTP_URL = `smtp://user:secret-password@127.0.0.1:${server.address().port}`;
  try {
    return await runAction();
  } finally {
    process.env.SMTP_URL = originalUrl;
    server.close();
  }
}
