import {encodeChange} from '@lidwell/core';

import {getInstant, MEDICATION_ID} from '../../core/test/builders';
import {
  buildActionChange,
  buildDeviceChange,
  buildMedicationChange,
  buildOpeningChange,
  buildScheduleChange,
  buildTimezoneChange,
} from './support/changes';
import {startTestServer, type TestServer} from './support/testServer';
import {signIn} from './support/users';

let user;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await signIn(server);
});

const VERIFY_BODY = {email: 'ada@example.com', code: '123456', timezone: 'UTC'};

const listLoggedErrors = () =>
  server.logLines
    .map(line => JSON.parse(line))
    .filter(entry => 'error' in entry);

test.each([
  ['/auth/code', undefined, 'email'],
  ['/auth/code', '{"email":', 'body'],
  ['/auth/code', 'null', 'body'],
  ['/auth/code', [], 'object'],
  ['/auth/code', {email: 'ada\0@example.com'}, 'email'],
  ['/auth/code', {email: 'ada@example.com\r\nBcc: ben@example.com'}, 'email'],
  ['/auth/code', {email: ['ada@example.com']}, 'email'],
  ['/auth/verify', {...VERIFY_BODY, code: 123456}, 'code'],
  ['/auth/verify', {...VERIFY_BODY, code: '12345\0'}, 'code'],
  ['/auth/verify', {...VERIFY_BODY, timezone: undefined}, 'timezone'],
  ['/auth/verify', {...VERIFY_BODY, timezone: '__proto__'}, 'timezone'],
  ['/auth/verify', {...VERIFY_BODY, timezone: 'constructor'}, 'timezone'],
  ['/sync/push', {}, 'changes'],
  ['/sync/push', {changes: {length: 1}}, 'changes'],
  ['/links', {code: 'ACDEF\0'}, 'code'],
  ['/links', {code: {}}, 'code'],
])(
  'POST %s with %j answers 400 and names %s',
  async (path, body, expectedCause) => {
    expect(await user.api.sendRequest('POST', path, body)).toMatchObject({
      status: 400,
      body: {
        error: {
          code: 'invalid_request',
          message: expect.stringContaining(expectedCause),
        },
      },
    });
  },
);

test.each([
  ['GET', '/sync/pull?since=not-a-cursor', 400],
  ['GET', '/sync/pull?since=%00', 400],
  ['GET', '/sync/pull?since=0.99999999999999999999', 400],
  ['GET', '/sync/pull?since=0.1&since=0.2', 400],
  ['GET', '/sync/pull?patientId=1', 400],
  ['DELETE', '/links/not-a-uuid', 404],
  ['DELETE', '/links/%00', 404],
  ['DELETE', '/links/%E0%A4%A', 400],
  ['GET', '/unknown', 404],
  ['PUT', '/sync/push', 404],
])(
  '%s %s answers %i with an error body',
  async (method, path, expectedStatus) => {
    expect(await user.api.sendRequest(method, path)).toMatchObject({
      status: expectedStatus,
      body: {error: {code: expect.any(String), message: expect.any(String)}},
    });
  },
);

test.each([
  {'Content-Type': 'text/plain'},
  {'Content-Type': 'application/json; charset=koi8-r'},
  {'Content-Encoding': 'gzip'},
  {'Content-Encoding': 'unknown'},
])('a push with the header %j answers 400', async headers => {
  expect(
    (await user.api.sendRequest('POST', '/sync/push', {changes: []}, headers))
      .status,
  ).toBe(400);
});

test('changes of the wrong shape are rejected with whatever identifies them', async () => {
  const changes = [
    null,
    7,
    {type: 'medication'},
    {type: 'doseSlot', record: {id: 'a'}},
    {type: {}, record: {id: []}},
  ];
  const {rejected} = await user.api.fetchJson('POST', '/sync/push', {changes});
  expect(rejected).toMatchObject([
    {type: null, id: null},
    {type: null, id: null},
    {type: 'medication', id: null},
    {type: 'doseSlot', id: 'a'},
    {type: null, id: null},
  ]);
});

test('a deeply nested change is rejected', async () => {
  const body = `{"changes":[${'['.repeat(100_000)}${']'.repeat(100_000)}]}`;
  expect(
    (await user.api.fetchJson('POST', '/sync/push', body)).rejected,
  ).toHaveLength(1);
});

test('a schedule with a huge invalid array is rejected', async () => {
  const {type, record} = encodeChange(buildScheduleChange(user));
  const changes = [{type, record: {...record, times: Array(900_000).fill(0)}}];
  expect(
    (await user.api.fetchJson('POST', '/sync/push', {changes})).rejected,
  ).toMatchObject([{message: expect.stringContaining('record.times')}]);
});

test.each([
  ['NUL', 'a\0b'],
  ['an unpaired surrogate', 'a\ud800'],
  ['a long string', 'x'.repeat(5000)],
  ['a huge number', 1e308],
  ['a negative number', -1],
  ['an object', {toString: 1}],
])('%s is rejected in every field of every record', async (_title, value) => {
  const changes = [
    {type: 'profile', record: user.profile} as const,
    buildDeviceChange(user),
    buildMedicationChange(user),
    buildTimezoneChange(user),
    buildScheduleChange(user),
    buildOpeningChange(user, getInstant('08:00')),
    buildActionChange(user),
  ]
    .map(encodeChange)
    .flatMap(({type, record}) =>
      Object.keys(record).map(field => ({
        type,
        record: {...record, [field]: value},
      })),
    );
  const {rejected} = await user.api.fetchJson('POST', '/sync/push', {changes});
  expect(rejected).toHaveLength(changes.length);
});

test.each([
  '0000-01-01',
  '1969-12-31',
  '1970-01-01',
  '2015-01-01',
  '9998-12-31',
  '9999-12-31',
])(
  'the date %s in facts causes no error in the push, the sweep or the pull',
  async date => {
    const instant = `${date}T00:00:00.000Z`;
    const overrideFields = (change, fields) => ({
      type: change.type,
      record: {...encodeChange(change).record, ...fields},
    });
    await user.api.fetchJson('POST', '/sync/push', {
      changes: [
        overrideFields(buildScheduleChange(user), {startDate: date}),
        overrideFields(buildScheduleChange(user), {
          startDate: date,
          effectiveFrom: instant,
        }),
        overrideFields(buildTimezoneChange(user), {effectiveFrom: instant}),
        overrideFields(buildOpeningChange(user, 0), {
          openedAt: instant,
          receivedAt: instant,
        }),
        overrideFields(buildActionChange(user), {at: instant}),
        overrideFields(buildActionChange(user), {
          slotId: `${MEDICATION_ID}/${date}/08:00`,
        }),
      ],
    });
    await server.sweep();
    await user.api.pullPage();
    expect(listLoggedErrors()).toEqual([]);
  },
);
