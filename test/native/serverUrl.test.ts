import {transformSync} from '@babel/core';

const SOURCE =
  "import {LIDWELL_SERVER_URL} from '@env'; connect(LIDWELL_SERVER_URL);";

const compileWithServerUrl = (serverUrl, envName) => {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    LIDWELL_SERVER_URL: serverUrl,
  });
  return transformSync(SOURCE, {filename: 'source.js', envName}).code;
};

afterEach(() => jest.restoreAllMocks());

test('a release inlines an https address', () => {
  expect(
    compileWithServerUrl('https://api.example.com', 'production'),
  ).toContain('connect("https://api.example.com")');
});

test.each([
  'api.example.com',
  'http://api.example.com',
  'https://localhost:4100',
  'https://127.0.0.1',
  'https://[::1]',
  'https://10.0.2.2',
])('a release refuses %s', serverUrl => {
  expect(() => compileWithServerUrl(serverUrl, 'production')).toThrow(
    'a release needs LIDWELL_SERVER_URL',
  );
});

test('a debug build accepts the local dev server', () => {
  expect(
    compileWithServerUrl('http://localhost:4100', 'development'),
  ).toContain('connect("http://localhost:4100")');
});
