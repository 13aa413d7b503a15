import { HttpError } from '../http/errors';
import type { Feature } from '../http/feature';

const APP_ID = 'com.baytill.app';

const apple = { summary: "Lets the iOS app use this domain's passkeys", security: [] };

const android = { summary: "Lets the Android app use this domain's passkeys", security: [] };

export const wellKnownRoutes: Feature = async (app, { config }) => {
  app.get('/.well-known/apple-app-site-association', { schema: apple }, async () => {
    if (!config.APPLE_TEAM_ID) {
      throw new HttpError(404, 'Passkeys on iOS are not set up: this server has no APPLE_TEAM_ID.');
    }
    return { webcredentials: { apps: [`${config.APPLE_TEAM_ID}.${APP_ID}`] } };
  });

  app.get('/.well-known/assetlinks.json', { schema: android }, async () => {
    if (config.ANDROID_CERT_FINGERPRINTS.length === 0) {
      throw new HttpError(404, 'Passkeys on Android are not set up: this server has no ANDROID_CERT_FINGERPRINTS.');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
        },
      },
    ];
  });
};
