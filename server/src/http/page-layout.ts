import escapeHtml from 'escape-html';

const STYLES = `
:root { color-scheme: light dark; --page: #fff2ec; --surface: #fff; --text: #171717;
  --muted: #616161; --border: #eee; --tint: #fff2ec; --accent: #c5380b; }
@media (prefers-color-scheme: dark) {
  :root { --page: #121212; --surface: #1e1e1e; --text: #eee; --muted: #a8a8a8;
    --border: #2c2c2c; --tint: #35201a; --accent: #ff8a65; }
}
* { box-sizing: border-box; }
body { margin: 0; padding: 32px 16px; background: var(--page); color: var(--text);
  font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: center; align-items: center; gap: 8px;
  margin-bottom: 24px; font-size: 24px; font-weight: 800; }
header b { color: #ff5722; font-weight: inherit; }
main { max-width: 640px; margin: auto; padding: 32px 24px; background: var(--surface);
  border: 1px solid var(--border); border-radius: 24px; }
main:has(.invite) { max-width: 420px; }
h1 { margin: 0 0 8px; font-size: clamp(22px, 7vw, 28px); line-height: 1.2; text-wrap: balance; }
h2 { margin: 24px 0 4px; font-size: 18px; }
p { margin: 0 0 8px; color: var(--muted); }
a { color: var(--accent); }
.invite { text-align: center; }
.seal { display: grid; place-items: center; width: 96px; height: 96px; margin: 0 auto 20px;
  border: 3px solid #ff5722; border-radius: 50%; background: var(--tint); rotate: -8deg;
  outline: 1px solid #ff572280; outline-offset: -10px; }
dl { margin: 20px 0; padding: 8px 16px; border: 1px solid var(--border); border-radius: 16px; }
dl div { display: flex; justify-content: space-between; gap: 16px; padding: 6px 0; }
dt { flex: none; color: var(--muted); }
dd { margin: 0; font-weight: 600; text-align: right; }
.button { display: block; margin: 20px 0; padding: 14px; border-radius: 14px; background: #d63f0c;
  color: #fff; font-weight: 600; text-decoration: none; }
.button:active { opacity: 0.85; }
.code { margin: 0; padding: 8px; border-radius: 14px; background: var(--tint); color: var(--accent);
  font-size: 28px; font-weight: 800; letter-spacing: 0.2em; text-indent: 0.2em; user-select: all; }`;

function renderPawIcon(size: number): string {
  return `<svg width="${size}" height="${size}" viewBox="0 0 24 24" fill="#ff5722" aria-hidden="true">
<ellipse cx="3.600" cy="10.600" rx="2.300" ry="3" transform="rotate(-22 3.600 10.600)"/>
<ellipse cx="8.800" cy="5.600" rx="2.500" ry="3.400" transform="rotate(-8 8.800 5.600)"/>
<ellipse cx="15.200" cy="5.600" rx="2.500" ry="3.400" transform="rotate(8 15.200 5.600)"/>
<ellipse cx="20.400" cy="10.600" rx="2.300" ry="3" transform="rotate(22 20.400 10.600)"/>
<path d="M12 11c3.500 0 7 4.800 7 8 0 4.200-4.500 2.200-7 2.200S5 23.200 5 19c0-3.200 3.500-8 7-8z"/></svg>`;
}

/** `title` and `description` are plain text; `content` is HTML that the caller has escaped. */
export function renderLayout(title: string, description: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:site_name" content="Pawpact">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(description)}">
<title>${escapeHtml(title)} · Pawpact</title>
<style>${STYLES}</style>
</head>
<body>
<header>${renderPawIcon(26)}<span>Paw<b>pact</b></span></header>
<main>${content}</main>
</body>
</html>`;
}

/** A page of one centred card, with the same parameters as `renderLayout`. */
export function renderCard(title: string, description: string, content: string): string {
  const seal = `<div class="seal">${renderPawIcon(44)}</div>`;
  const heading = `<h1>${escapeHtml(title)}</h1><p>${escapeHtml(description)}</p>`;
  return renderLayout(title, description, `<div class="invite">${seal}${heading}${content}</div>`);
}
