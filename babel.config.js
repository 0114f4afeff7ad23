const {existsSync} = require('node:fs');
const path = require('node:path');

const RELEASE_ENV_PATH = path.join(__dirname, '.env.production');
// 10.0.2.2 is the Android emulator's name for its host.
const LOCAL_HOSTNAME =
  /^(localhost|.+\.local(host)?|127(\.\d+){3}|0\.0\.0\.0|10\.0\.2\.2|\[::1\])$/;

const assertReleaseServerUrl = serverUrl => {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : null;
  if (url?.protocol !== 'https:' || LOCAL_HOSTNAME.test(url.hostname)) {
    throw new Error(
      `a release needs LIDWELL_SERVER_URL to be a non-local https URL, set in .env.production or the environment; got ${serverUrl}`,
    );
  }
};

module.exports = api => {
  api.cache.using(() => process.env.LIDWELL_SERVER_URL);
  if (api.env('production')) {
    // The environment outranks every .env file, so the checked value is the inlined one.
    if (existsSync(RELEASE_ENV_PATH)) {
      process.loadEnvFile(RELEASE_ENV_PATH);
    }
    assertReleaseServerUrl(process.env.LIDWELL_SERVER_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', {allowUndefined: false}],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
