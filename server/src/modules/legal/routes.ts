import { definePage } from '../../http/route.js';
import { renderPrivacyPage, renderTermsPage } from './pages.js';

export const legalRoutes = [
  definePage({
    path: '/terms',
    operationId: 'getTermsPage',
    summary: 'The terms of use',
    render: ({ dependencies }) => renderTermsPage(dependencies.config.MAIL_FROM),
  }),
  definePage({
    path: '/privacy',
    operationId: 'getPrivacyPage',
    summary: 'The privacy policy',
    render: ({ dependencies }) => renderPrivacyPage(dependencies.config.MAIL_FROM),
  }),
];
