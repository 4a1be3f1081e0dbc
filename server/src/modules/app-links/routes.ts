import { defineRoute } from '../../http/route.js';
import { AndroidAssetLinksSchema, AppleAssociationSchema } from './schemas.js';
import { getAndroidAssetLinks, getAppleAssociation } from './service.js';

export const appLinkRoutes = [
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    operationId: 'getAppleAssociation',
    summary: 'Lets iOS open invite links in the app; 404 unless configured',
    access: 'public',
    response: AppleAssociationSchema,
    handle: async ({ dependencies }) => getAppleAssociation(dependencies.config),
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    operationId: 'getAndroidAssetLinks',
    summary: 'Lets Android open invite links in the app; 404 unless configured',
    access: 'public',
    response: AndroidAssetLinksSchema,
    handle: async ({ dependencies }) => getAndroidAssetLinks(dependencies.config),
  }),
];
