import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';
import { ApiError } from '../domain/errors.js';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** One with a `cid` is shown inside the HTML, as `cid:<value>`. */
  attachments?: { filename: string; content: Buffer; cid?: string }[];
}

export interface Mailer {
  /** Throws `mail_unavailable` unless the SMTP server accepts the message. */
  send: (mail: Mail) => Promise<void>;
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from: config.MAIL_FROM });
      } catch (cause) {
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', {
          cause,
        });
      }
    },
  };
}
