import escapeHtml from 'escape-html';
import { readAsset } from '../assets.js';
import type { Species } from '../domain/plans.js';

/** `title` and `description` are plain text. `content` is HTML that the caller has escaped. */
interface PageContent {
  title: string;
  description: string;
  content?: string;
}

/** Pictures are inline, so that a page takes one request. */
function getSvgUrl(name: string): string {
  return `data:image/svg+xml;base64,${readAsset(`${name}.svg`).toString('base64')}`;
}

function renderLayout({ title, description }: PageContent, article: string): string {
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
<link rel="icon" href="${getSvgUrl('paw')}">
<style>${readAsset('page.css').toString()}</style>
</head>
<body>
<header><img src="${getSvgUrl('paw')}" width="26" height="26" alt=""><span>Paw<b>pact</b></span></header>
<main>${article}</main>
<footer><a href="/terms">Terms</a><a href="/privacy">Privacy</a><a href="/contact">Contact</a></footer>
</body>
</html>`;
}

function renderText({ title, description, content = '' }: PageContent): string {
  return `<h1>${escapeHtml(title)}</h1><p>${escapeHtml(description)}</p>${content}`;
}

export function renderDocument(page: PageContent): string {
  return renderLayout(page, `<article>${renderText(page)}</article>`);
}

/** A centred card under a pet in its meadow. Without `species`, the pet is asleep. */
export function renderCard(page: PageContent & { species?: Species }): string {
  const scene = `<div class="scene"><picture>
<source media="(prefers-color-scheme: dark)" srcset="${getSvgUrl('scene-night')}">
<img src="${getSvgUrl('scene-day')}" alt=""></picture>
<img class="pet" src="${getSvgUrl(page.species ? `${page.species}-happy` : 'shiba-sleepy')}" alt="">
</div>`;
  return renderLayout(page, `<article class="card">${scene}${renderText(page)}</article>`);
}
