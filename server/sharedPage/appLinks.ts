import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import appConfig from '../../app.config.json';

const FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

export interface AppLinkSettings {
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidCertFingerprints?: string[];
  iosTeamId?: string;
}

/** The environment variables behind `AppLinkSettings`. */
export const appLinkEnvironmentEntries = {
  ANDROID_CERT_FINGERPRINTS: v.optional(
    v.pipe(
      v.string(),
      v.toUpperCase(),
      v.transform(list => list.trim().split(/[\s,]+/)),
      v.everyItem(
        fingerprint => FINGERPRINT_PATTERN.test(fingerprint),
        'Expected SHA-256 fingerprints (32 bytes, as in 14:6D:E9:…) separated by commas',
      ),
    ),
  ),
  IOS_TEAM_ID: v.optional(
    v.pipe(v.string(), v.regex(/^[0-9A-Z]{10}$/, 'Expected 10 capital letters or digits')),
  ),
};

/** The files that let Android and iOS open shared links in the app. Each needs its setting. */
export async function appLinkRoutes(
  app: FastifyInstance,
  { settings }: { settings: AppLinkSettings },
): Promise<void> {
  const { androidCertFingerprints, iosTeamId } = settings;
  if (androidCertFingerprints?.length) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appConfig.applicationId,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  }
  if (iosTeamId) {
    const appId = `${iosTeamId}.${appConfig.applicationId}`;
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [appId], components: [{ '/': '/s/*' }] }] },
    }));
  }
}
