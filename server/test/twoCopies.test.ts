import {HOUR_MS, MINUTE_MS} from '@lidwell/core';
import {difference} from 'es-toolkit';

import {createTemporaryDatabase} from '../../dev/server/databases';
import {startMailInbox} from '../../dev/server/mailInbox';
import {ApiClient} from './support/ApiClient';
import {
  buildOpeningChanges,
  buildScheduleChange,
  getRecordIds,
} from './support/changes';
import {startServerProcess} from './support/serverProcess';
import {connectSqlClient} from './support/sqlClient';
import {generateEmail, linkCaregiver, signIn} from './support/users';
import {waitUntil} from './support/waitUntil';

let database;
let inbox;
let sqlClient;
let copies;
let alertedUserIds;
let handleAlert;

const startCopy = async name => {
  const databaseUrl = new URL(database.url);
  databaseUrl.searchParams.set('application_name', name);
  const copy = {
    name,
    inbox,
    ...(await startServerProcess({
      databaseUrl: databaseUrl.href,
      smtpUrl: inbox.smtpUrl,
      onAlert: message => handleAlert(message, copy),
    })),
  };
  return copy;
};

const recordAlert = ({userId}) => alertedUserIds.push(userId);

beforeEach(async () => {
  database = await createTemporaryDatabase();
  inbox = await startMailInbox();
  sqlClient = await connectSqlClient(database.url);
  alertedUserIds = [];
  handleAlert = recordAlert;
  copies = await Promise.all(['first', 'second'].map(startCopy));
});
afterEach(async () => {
  await Promise.all(copies.map(copy => copy.kill('SIGKILL')));
  await sqlClient.close();
  await inbox.stop();
  await database.drop();
});

/** Creates a patient whose dose window closed an hour ago, and returns the caregiver's id. */
const createOverduePatient = async () => {
  const patient = await signIn(copies[0], {timezone: 'UTC'});
  const caregiver = await signIn(copies[1]);
  const link = await linkCaregiver(patient, caregiver);
  await sqlClient.runSql(
    'UPDATE caregiver_links SET created_at = 0 WHERE id = $1',
    [link.id],
  );
  const scheduledAt = Date.now() - 4 * HOUR_MS;
  await patient.api.pushChanges([
    buildScheduleChange(patient, {
      effectiveFrom: scheduledAt - HOUR_MS,
      startDate: '2020-01-01',
      times: [new Date(scheduledAt).toISOString().slice(11, 16)],
    }),
  ]);
  return caregiver.id;
};

/** The copies run on real time, and would otherwise wait 20 s for further pushes. */
const expireSyncGrace = () =>
  sqlClient.runSql(
    'UPDATE accounts SET facts_received_at = facts_received_at - $1',
    [MINUTE_MS],
  );

const waitForCompletedJobs = jobCount =>
  waitUntil(async () => {
    const jobs = await sqlClient.runSql('SELECT state FROM pgboss.job');
    return (
      jobs.length >= jobCount && jobs.every(({state}) => state === 'completed')
    );
  });

/** Runs `trigger`, and kills the first copy to insert into `table` in the middle of that transaction. */
const killCopyDuringInsert = async (table, trigger = async () => {}) => {
  const lockClient = await connectSqlClient(database.url);
  try {
    await lockClient.runSql(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
    await trigger();
    let blockedCopy;
    await waitUntil(async () => {
      const [backend] = await sqlClient.runSql(
        `SELECT application_name FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event = 'relation' AND query LIKE $1`,
        [`INSERT INTO ${table} %`],
      );
      blockedCopy = copies.find(({name}) => name === backend?.application_name);
      return blockedCopy !== undefined;
    });
    await blockedCopy.kill('SIGKILL');
  } finally {
    await lockClient.close();
  }
};

test('the copies share rate limits', async () => {
  const email = generateEmail();
  const requestCode = copy =>
    new ApiClient(copy.url).sendRequest('POST', '/auth/code', {email});
  await Promise.all(Array.from({length: 10}, () => requestCode(copies[0])));
  expect((await requestCode(copies[1])).status).toBe(429);
});

test('killing a copy during pushes loses no acknowledged record', async () => {
  const user = await signIn(copies[0]);
  const acknowledgedIds = [];
  let isPushing = true;
  const runWriter = async copy => {
    const api = new ApiClient(copy.url, user.token);
    while (isPushing) {
      const changes = buildOpeningChanges(user, 5);
      await api.pushChanges(changes);
      acknowledgedIds.push(...getRecordIds(changes));
    }
    await api.fetchJson('GET', '/health');
    return api;
  };
  const writers = Promise.allSettled([...copies, ...copies].map(runWriter));

  await waitUntil(() => acknowledgedIds.length >= 100);
  await killCopyDuringInsert('records');
  const countAtKill = acknowledgedIds.length;
  await waitUntil(() => acknowledgedIds.length >= countAtKill + 100);
  isPushing = false;

  const survivingWriters = (await writers).filter(
    result => result.status === 'fulfilled',
  );
  expect(survivingWriters).toHaveLength(2);
  const {changes} = await survivingWriters[0].value.pullAllPages();
  expect(difference(acknowledgedIds, getRecordIds(changes))).toEqual([]);
});

test('killing a copy during a sweep neither loses nor repeats an alert', async () => {
  const caregiverIds = [];
  for (let count = 0; count < 5; count += 1) {
    caregiverIds.push(await createOverduePatient());
  }

  await killCopyDuringInsert('alerts', expireSyncGrace);

  await waitForCompletedJobs(caregiverIds.length);
  expect(alertedUserIds.sort()).toEqual(caregiverIds.sort());
});

test('an alert whose copy is killed in mid-send is sent by the other copy', async () => {
  const caregiverId = await createOverduePatient();
  const killResult = new Promise(resolve => {
    handleAlert = async (_message, copy) => {
      resolve(copy.kill('SIGKILL'));
    };
  });
  await expireSyncGrace();
  await killResult;

  handleAlert = recordAlert;
  await sqlClient.runSql(
    'UPDATE pgboss.job SET started_on = started_on - expire_in, retry_delay = 0',
  );

  await waitForCompletedJobs(1);
  expect(alertedUserIds).toEqual([caregiverId]);
});

test('a copy that gets SIGTERM finishes its send and exits with code 0', async () => {
  await createOverduePatient();
  const exitResult = new Promise(resolve => {
    handleAlert = async (_message, copy) => {
      resolve(copy.kill('SIGTERM'));
      await waitUntil(() => copy.hasLogged('server stopping'));
    };
  });
  await expireSyncGrace();

  expect(await exitResult).toMatchObject({exitCode: 0});
  expect(await sqlClient.runSql('SELECT state FROM pgboss.job')).toEqual([
    {state: 'completed'},
  ]);
});
