import {parseSettings} from '../src/settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://db.example.com/lidwell',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Lidwell <lidwell@example.com>',
  PORT: '8080',
};

test('four settings are enough', () => {
  expect(parseSettings(ENVIRONMENT)).toEqual({
    ...ENVIRONMENT,
    PORT: 8080,
    LOG_LEVEL: 'info',
  });
});

test('every missing or blank setting is named', () => {
  expect(() => parseSettings({PORT: '8080', SMTP_URL: ' '})).toThrow(
    'Missing settings: DATABASE_URL, SMTP_URL, MAIL_FROM',
  );
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'db.example.com'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['MAIL_FROM', 'Lidwell'],
])('%s=%s is named as invalid', (name, value) => {
  expect(() => parseSettings({...ENVIRONMENT, [name]: value})).toThrow(
    `Invalid settings: ${name}`,
  );
});

test.each([
  ['1', 1],
  ['true', true],
  ['false', false],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('TRUST_PROXY=%s is parsed as %j', (value, expected) => {
  expect(parseSettings({...ENVIRONMENT, TRUST_PROXY: value}).TRUST_PROXY).toBe(
    expected,
  );
});
