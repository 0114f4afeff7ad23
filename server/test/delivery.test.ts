import {getInstant} from '../../core/test/builders';
import {buildActionChange} from './support/changes';
import {createFollowedPatient} from './support/patients';
import {
  startTestServer,
  START_TIME,
  type TestServer,
} from './support/testServer';
import {linkCaregiver, signIn} from './support/users';
import {waitUntil} from './support/waitUntil';

let server: TestServer;
let patient;
let caregiver;
let link;
/** Runs before each send to `caregiver`, and fails it unless a test replaces the implementation. */
let interceptSend;

beforeAll(async () => {
  server = await startTestServer({
    pushSender: {
      send: async (userId, title, body) => {
        if (userId === caregiver.id) {
          await interceptSend();
        }
        await server.pushSender.send(userId, title, body);
      },
    },
  });
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.setTime(START_TIME);
  ({patient, caregiver, link} = await createFollowedPatient(server));
  interceptSend = jest
    .fn()
    .mockRejectedValue(new Error('push service unavailable'));
});
afterEach(async () => {
  await patient.api.fetchJson('DELETE', '/account');
  await runPendingRetries();
});

const runPendingRetries = async () => {
  await server.runSql(
    "UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'",
  );
  await server.sweep();
};

test('a failed send is delivered once by its retry', async () => {
  await server.sweepAt(getInstant('11:01'));
  interceptSend.mockResolvedValue();
  await runPendingRetries();
  await runPendingRetries();
  expect(server.listAlerts(caregiver)).toHaveLength(1);
});

test('a send is retried three times and then dropped, leaving the slot missed', async () => {
  await server.sweepAt(getInstant('11:01'));
  for (let count = 0; count < 5; count += 1) {
    await runPendingRetries();
  }
  expect(interceptSend).toHaveBeenCalledTimes(4);
  expect(server.logLines.join('')).toContain('alert dropped');
  expect(
    await server.runSql(
      "SELECT status FROM dose_slots WHERE owner_id = $1 AND date = '2027-01-11'",
      [patient.id],
    ),
  ).toEqual([{status: 'missed'}]);
});

test('retries are scheduled further and further apart', async () => {
  await server.sweepAt(getInstant('11:01'));
  for (const minDelaySeconds of [15, 30, 60]) {
    const [{delaySeconds}] = await server.runSql(
      `SELECT extract(epoch FROM start_after - started_on)::float AS "delaySeconds"
       FROM pgboss.job WHERE state = 'retry'`,
    );
    expect(delaySeconds).toBeGreaterThanOrEqual(minDelaySeconds);
    await runPendingRetries();
  }
});

test("one caregiver's failure neither blocks nor repeats another's alert", async () => {
  const secondCaregiver = await signIn(server);
  await linkCaregiver(patient, secondCaregiver);
  await server.sweepAt(getInstant('11:01'));
  await runPendingRetries();
  expect(server.listAlerts(secondCaregiver)).toHaveLength(1);
});

test('a send that hangs does not block alerts that are queued later', async () => {
  const secondCaregiver = await signIn(server);
  await linkCaregiver(patient, secondCaregiver);
  let finishSend;
  interceptSend.mockReturnValue(new Promise(resolve => (finishSend = resolve)));
  server.setTime(getInstant('11:01'));
  await waitUntil(() => interceptSend.mock.calls.length > 0);

  server.setTime(getInstant('11:01', 12));
  await waitUntil(() => server.listAlerts(secondCaregiver).length === 2);
  finishSend();

  expect(server.logLines.join('')).not.toContain('TimeoutError');
});

test('the link is checked again at sending', async () => {
  await server.sweepAt(getInstant('11:01'));
  await patient.api.fetchJson('DELETE', `/links/${link.id}`);
  interceptSend.mockResolvedValue();
  await runPendingRetries();
  expect(server.listAlerts(caregiver)).toEqual([]);
});

test('a retry of an alert is not sent after its correction', async () => {
  await server.sweepAt(getInstant('11:01'));
  interceptSend.mockResolvedValue();
  await patient.api.pushChanges([buildActionChange(patient)]);
  await server.sweep();
  await runPendingRetries();
  expect(server.listAlerts(caregiver)).toMatchObject([
    {body: 'Ada skipped the 08:00 dose.'},
  ]);
});
