import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createClient } from './client.js';
import { addInstance } from './server.js';

/** A client of an instance whose SMTP server refuses every connection, or never greets. */
export async function addInstanceWithoutMail(token = '', outage: 'refuse' | 'stall' = 'refuse') {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      if (outage === 'refuse') callback(new Error('Service unavailable'));
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void smtpServer.close());
  const SMTP_URL = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return createClient(token, await addInstance({ SMTP_URL, LOG_LEVEL: 'silent' }));
}
