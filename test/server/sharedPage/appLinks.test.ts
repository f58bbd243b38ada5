import Fastify from 'fastify';
import * as v from 'valibot';
import appConfig from '../../../app.config.json';
import { appLinkEnvironmentEntries, appLinkRoutes } from '../../../server/sharedPage/appLinks';

const FINGERPRINT = Array(32).fill('AB').join(':');

function requestFile(fileName, settings) {
  return Fastify().register(appLinkRoutes, { settings }).inject(`/.well-known/${fileName}`);
}

describe('appLinkRoutes', () => {
  it('associates the Android app with its signing certificates', async () => {
    const response = await requestFile('assetlinks.json', {
      androidCertFingerprints: [FINGERPRINT],
    });
    expect(response.json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appConfig.applicationId,
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  it('associates the iOS app with shared links only', async () => {
    const response = await requestFile('apple-app-site-association', { iosTeamId: 'ABCDE12345' });
    expect(response.json().applinks.details).toEqual([
      { appIDs: [`ABCDE12345.${appConfig.applicationId}`], components: [{ '/': '/s/*' }] },
    ]);
  });

  it.each(['assetlinks.json', 'apple-app-site-association'])(
    'answers 404 for %s without its setting',
    async fileName => {
      expect((await requestFile(fileName, {})).statusCode).toBe(404);
    },
  );
});

describe('appLinkEnvironmentEntries', () => {
  it('reads a list of fingerprints in either case', () => {
    const list = `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`;
    expect(v.parse(appLinkEnvironmentEntries.ANDROID_CERT_FINGERPRINTS, list)).toEqual([
      FINGERPRINT,
      FINGERPRINT,
    ]);
  });

  it('refuses a SHA-1 fingerprint', () => {
    const sha1Fingerprint = Array(20).fill('AB').join(':');
    expect(v.is(appLinkEnvironmentEntries.ANDROID_CERT_FINGERPRINTS, sha1Fingerprint)).toBe(false);
  });

  it('refuses a team id followed by the bundle id', () => {
    expect(v.is(appLinkEnvironmentEntries.IOS_TEAM_ID, 'ABCDE12345.org.jalon.app')).toBe(false);
  });
});
