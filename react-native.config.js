const { isIP } = require('node:net');
const appConfig = require('./app.config.json');

const EXAMPLE_DOMAIN = /(^|\.)(example(\.(com|net|org))?|test|invalid)\.?$/;
const LOCAL_DOMAIN = /(^|\.)(localhost|localdomain|local|lan|home|internal|home\.arpa)\.?$/;

/**
 * @param {string} serverUrl
 * @returns {string | undefined} The requirement that `serverUrl` fails, if any.
 */
function findUnmetRequirement(serverUrl) {
  if (!URL.canParse(serverUrl)) return 'must be an https URL';
  const { protocol, hostname } = new URL(serverUrl);
  if (protocol !== 'https:') return 'must be an https URL';
  // An IPv6 literal has no dot once URL has normalized it.
  if (isIP(hostname) || !hostname.includes('.') || LOCAL_DOMAIN.test(hostname)) {
    return 'must name a public domain, not an IP address or a local host';
  }
  if (EXAMPLE_DOMAIN.test(hostname)) return 'must not be a reserved example domain';
  if (serverUrl !== `https://${hostname}`) {
    return 'must be a lower-case origin with no port, path or trailing slash';
  }
  return undefined;
}

function checkReleaseConfig() {
  const { serverUrl } = appConfig;
  const requirement = findUnmetRequirement(serverUrl);
  if (requirement) {
    throw new Error(`app.config.json: serverUrl ${requirement}, received "${serverUrl}"`);
  }
}

module.exports = {
  commands: [
    {
      name: 'check-release-config',
      description: 'Checks app.config.json. Gradle and Xcode run it in every release build.',
      func: checkReleaseConfig,
    },
  ],
};
