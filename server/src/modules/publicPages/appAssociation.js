import { LINK_PATH_PREFIX } from '@dandali/common/links.js';
import { PAGE_ROUTE_OPTIONS } from '../../plugins/pages.js';

const APPLICATION_ID = 'com.dandali.app';

function buildAssetLinks(fingerprints) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}

function buildAppleAssociation(teamId) {
  return {
    applinks: {
      details: [
        {
          appIDs: [`${teamId}.${APPLICATION_ID}`],
          components: [{ '/': `${LINK_PATH_PREFIX}/*` }],
        },
      ],
    },
  };
}

/** Serves the files by which Android and iOS verify that the app may open this server's https links. */
export function registerAppAssociationRoutes(app) {
  const { ANDROID_CERT_FINGERPRINTS, APPLE_TEAM_ID } = app.context.config;
  if (ANDROID_CERT_FINGERPRINTS) {
    app.get('/.well-known/assetlinks.json', PAGE_ROUTE_OPTIONS, async () =>
      buildAssetLinks(ANDROID_CERT_FINGERPRINTS),
    );
  }
  if (APPLE_TEAM_ID) {
    app.get(
      '/.well-known/apple-app-site-association',
      PAGE_ROUTE_OPTIONS,
      async () => buildAppleAssociation(APPLE_TEAM_ID),
    );
  }
}
