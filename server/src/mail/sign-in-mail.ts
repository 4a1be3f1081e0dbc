import { LIMITS } from '../domain/limits.js';
import type { Mail } from './mailer.js';

export function createSignInMail(to: string, code: string): Mail {
  const instruction = `Enter it in the app within ${LIMITS.signInCodeMinutes} minutes. It works once.`;
  const footnote = 'If you did not ask for a code, you can ignore this e-mail.';
  return {
    to,
    subject: `${code} is your Pawpact code`,
    text: `Your Pawpact code is ${code}\n\n${instruction}\n\n${footnote}\n`,
    // Mail clients drop style sheets, so the styles are inline.
    html: `<div style="padding:32px 16px;background:#fff2ec;font-family:system-ui,Arial,sans-serif">
<div style="max-width:380px;margin:auto;padding:32px 24px;border-radius:16px;background:#ffffff;color:#171717;text-align:center">
<p style="margin:0 0 24px;font-size:24px;font-weight:bold">Paw<span style="color:#ff5722">pact</span></p>
<p style="margin:0 0 12px;font-size:16px">Here is your sign-in code</p>
<p style="margin:0 0 12px;padding:12px;border-radius:12px;background:#fff2ec;color:#c5380b;font-size:32px;font-weight:bold;letter-spacing:6px">${code}</p>
<p style="margin:0 0 24px;font-size:14px">${instruction}</p>
<p style="margin:0;color:#616161;font-size:12px">${footnote}</p>
</div>
</div>`,
  };
}
