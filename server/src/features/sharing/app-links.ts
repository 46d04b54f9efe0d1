import { PAGES_ROOT } from '@portal/domain/page-paths';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../../settings';

/** Serves the file with which each platform verifies that the phone app may open our URLs. */
export function registerAppLinkRoutes(app: FastifyInstance, settings: Settings): void {
  const { iosAppId, androidAppId, androidCertificateFingerprints } = settings;

  if (iosAppId) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: {
        details: [
          { appIDs: [iosAppId], components: [{ '/': PAGES_ROOT }, { '/': `${PAGES_ROOT}/*` }] },
        ],
      },
    }));
  }

  if (androidAppId && androidCertificateFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidAppId,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
