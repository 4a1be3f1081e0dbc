import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string | null;
  code: string | null;
  attachmentTypes: string[];
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  listMessages: (to?: string) => InboxMessage[];
  clear: () => void;
  stop: () => Promise<void>;
}

/** An SMTP server on a free loopback port that keeps every message in memory. */
export async function startInbox(onMessage?: (message: InboxMessage) => void): Promise<Inbox> {
  let messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
        const attachmentTypes = attachments.map((attachment) => attachment.contentType);
        const code = /\b\d{6}\b/.exec(subject)?.[0] ?? null;
        const recipients = session.envelope.rcptTo;
        for (const { address } of recipients) {
          const message = { to: address, subject, text, html: html || null, code, attachmentTypes };
          messages.unshift(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listMessages: (to) => messages.filter((message) => to === undefined || message.to === to),
    clear() {
      messages = [];
    },
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
