import type { Config } from '../../config.js';
import { ApiError } from '../../domain/errors.js';
import type { AndroidAssetLinks, AppleAssociation } from './schemas.js';

export function getAppleAssociation(config: Config): AppleAssociation {
  if (!config.APPLE_TEAM_ID) throw new ApiError('not_found', 'APPLE_TEAM_ID is not configured');
  const appIDs = [`${config.APPLE_TEAM_ID}.${config.APPLE_BUNDLE_ID}`];
  const components = [{ '/': '/join/*' }, { '/': '/invite/*' }];
  return { applinks: { details: [{ appIDs, components }] } };
}

export function getAndroidAssetLinks(config: Config): AndroidAssetLinks {
  if (!config.ANDROID_CERT_FINGERPRINTS) {
    throw new ApiError('not_found', 'ANDROID_CERT_FINGERPRINTS is not configured');
  }
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE,
        sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}
