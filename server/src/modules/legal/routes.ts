import { definePage } from '../../http/route.js';
import { renderContactPage, renderPrivacyPage, renderTermsPage } from './pages.js';

export const legalRoutes = [
  definePage({
    path: '/terms',
    operationId: 'getTermsPage',
    summary: 'The terms of use',
    render: ({ dependencies }) => renderTermsPage(dependencies.config.OPERATOR_EMAIL),
  }),
  definePage({
    path: '/privacy',
    operationId: 'getPrivacyPage',
    summary: 'The privacy policy',
    render: ({ dependencies }) => renderPrivacyPage(dependencies.config.OPERATOR_EMAIL),
  }),
  definePage({
    path: '/contact',
    operationId: 'getContactPage',
    summary: 'How to reach the operator',
    render: ({ dependencies }) => renderContactPage(dependencies.config.OPERATOR_EMAIL),
  }),
];
