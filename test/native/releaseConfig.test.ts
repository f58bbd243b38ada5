import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import appConfig from '../../app.config.json';
import { commands } from '../../react-native.config';
import { listCaptures, readProjectFile, ROOT_DIRECTORY } from './projectFiles';

// The check only parses URLs: no test here makes a request.
const PUBLIC_URL = 'https://guide.not-an-example.org';

afterEach(() => jest.restoreAllMocks());

test('the Play URL follows from applicationId', () => {
  expect(appConfig.storeUrls.android).toBe(
    `https://play.google.com/store/apps/details?id=${appConfig.applicationId}`,
  );
});

describe('check-release-config', () => {
  function checkServerUrl(serverUrl) {
    jest.replaceProperty(appConfig, 'serverUrl', serverUrl);
    commands.find(command => command.name === 'check-release-config').func();
  }

  test('accepts a public https origin', () => {
    expect(() => checkServerUrl(PUBLIC_URL)).not.toThrow();
  });

  test.each(['', 'jalon.example', PUBLIC_URL.replace('https', 'http')])(
    'refuses "%s" as not https',
    serverUrl => {
      expect(() => checkServerUrl(serverUrl)).toThrow('serverUrl must be an https URL');
    },
  );

  test.each([
    'localhost',
    '127.0.0.1:3000',
    '10.0.2.2',
    '192.168.1.20',
    '[::1]',
    'laptop',
    'laptop.local',
    'api.localhost',
  ])('refuses the local host %s', host => {
    expect(() => checkServerUrl(`https://${host}`)).toThrow('must name a public domain');
  });

  test.each(['jalon.example', 'example.org', 'api.example.com', 'jalon.test'])(
    'refuses the reserved domain %s',
    host => {
      expect(() => checkServerUrl(`https://${host}`)).toThrow('reserved example domain');
    },
  );

  test.each(['/', '/api', ':8443'])('refuses an origin followed by "%s"', suffix => {
    expect(() => checkServerUrl(PUBLIC_URL + suffix)).toThrow('no port, path or trailing slash');
  });
});

describe("the script of Xcode's build phase", () => {
  const script = listCaptures(
    readProjectFile('ios/Jalon.xcodeproj/project.pbxproj'),
    /shellScript = (".*check-release-config.*");/g,
  ).map(literal => JSON.parse(literal))[0];
  let projectDirectory;

  beforeAll(() => {
    projectDirectory = mkdtempSync(join(tmpdir(), 'jalon-release-'));
    for (const path of ['package.json', 'react-native.config.js', 'ios/.xcode.env']) {
      cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path));
    }
    symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  });
  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test.each([
    ['Release', 'https://jalon.example', 1],
    ['Release', PUBLIC_URL, 0],
    ['Debug', 'https://jalon.example', 0],
  ])('in %s with %s exits with status %d', (configuration, serverUrl, expected) => {
    writeFileSync(join(projectDirectory, 'app.config.json'), JSON.stringify({ serverUrl }));
    const env = {
      ...process.env,
      CONFIGURATION: configuration,
      SRCROOT: join(projectDirectory, 'ios'),
      PODFILE_DIR: join(projectDirectory, 'ios'),
      REACT_NATIVE_PATH: join(projectDirectory, 'node_modules/react-native'),
    };
    expect(spawnSync('bash', ['-c', script], { env }).status).toBe(expected);
  });
});
