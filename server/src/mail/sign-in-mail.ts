import { readAsset } from '../assets.js';
import { LIMITS } from '../domain/limits.js';
import type { Mail } from './mailer.js';

const INSTRUCTION = `Enter it in the app within ${LIMITS.signInCodeMinutes} minutes. It works once.`;
const FOOTNOTE = 'If you didn’t ask for a code, you can ignore this e-mail.';
const ICON_CONTENT_ID = 'icon@pawpact';

// Many mail clients drop style sheets, so the light look is inline and the dark one overrides it.
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
.page { background: #121212 !important; }
.card { background: #1e1e1e !important; color: #eeeeee !important; }
.code { background: #35201a !important; color: #ff8a65 !important; }
.muted { color: #a8a8a8 !important; }
}`;

function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Your Pawpact code</title>
<style>${DARK_STYLES}</style>
</head>
<body class="page" style="margin:0;padding:24px 16px;background:#fff2ec;font:16px/1.5 system-ui,Arial,sans-serif;text-align:center">
<div class="card" style="max-width:380px;margin:auto;padding:28px 20px;border-radius:24px;background:#ffffff;color:#171717">
<img src="cid:${ICON_CONTENT_ID}" width="72" height="72" alt="" style="border-radius:18px">
<p style="margin:0 0 20px;font-size:24px;font-weight:800">Paw<span style="color:#ff5722">pact</span></p>
<h1 style="margin:0 0 12px;font-size:18px">Here’s your sign-in code</h1>
<p class="code" style="margin:0 0 12px;padding:10px 0 10px 6px;border-radius:14px;background:#fff2ec;color:#c5380b;font-size:32px;font-weight:800;letter-spacing:6px">${code}</p>
<p class="muted" style="margin:0;color:#616161;font-size:14px">${INSTRUCTION}</p>
</div>
<p class="muted" style="margin:16px 24px 0;color:#616161;font-size:12px">${FOOTNOTE}</p>
</body>
</html>`;
}

export function createSignInMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Pawpact code`,
    text: `Your Pawpact code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: renderHtml(code),
    attachments: [
      { filename: 'pawpact.png', content: readAsset('icon.png'), cid: ICON_CONTENT_ID },
    ],
  };
}
