import escapeHtml from 'escape-html';
import { renderDocument } from '../../http/page-layout.js';
import type { Page } from '../../http/route.js';
import { CONTACT, PRIVACY, TERMS, type Sections } from './texts.js';

function renderSection([heading, text]: [string, Sections[string]]): string {
  if (typeof text === 'string') return `<h2>${heading}</h2><p>${text}</p>`;
  return `<h2>${heading}</h2><ul>${text.map((item) => `<li>${item}</li>`).join('')}</ul>`;
}

function renderLegalPage(
  title: string,
  description: string,
  sections: Sections,
  email: string,
): Page {
  const address = escapeHtml(email);
  const body = [
    ...Object.entries(sections).map(renderSection),
    `<h2>Questions</h2><p>Write to <a href="mailto:${address}">${address}</a>.</p>`,
  ];
  return { status: 200, html: renderDocument({ title, description, content: body.join('\n') }) };
}

export function renderTermsPage(email: string): Page {
  const description = 'By using Pawpact, you agree to these terms.';
  return renderLegalPage('Terms of Use', description, TERMS, email);
}

export function renderPrivacyPage(email: string): Page {
  const description = 'Pawpact keeps only what your pacts need.';
  return renderLegalPage('Privacy Policy', description, PRIVACY, email);
}

export function renderContactPage(email: string): Page {
  const description = 'Have an idea, or has something gone wrong? We would like to hear.';
  return renderLegalPage('Contact', description, CONTACT, email);
}
