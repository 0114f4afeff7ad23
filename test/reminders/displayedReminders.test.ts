import {getInstant} from '../../core/test/builders';
import {createMetforminFixture, LISINOPRIL} from './createReminderFixture';

let fixture;

beforeEach(async () => {
  fixture = await createMetforminFixture();
});

const listDisplayedInstants = async () =>
  (await fixture.notifications.listDisplayed()).map(({at}) => at);

test('an opening clears the displayed reminder', async () => {
  await fixture.clock.advanceTo(getInstant('08:10'));
  expect(await listDisplayedInstants()).toEqual([getInstant('08:00')]);

  await fixture.saveOpening();

  expect(fixture.getDisplayed()).toEqual([]);
});

test.each(['taken', 'skipped'])(
  'a %s mark clears the displayed reminder',
  async kind => {
    await fixture.clock.advanceTo(getInstant('08:10'));

    await fixture.saveDoseAction(kind);

    expect(fixture.getDisplayed()).toEqual([]);
  },
);

test('a shared reminder silently drops the resolved medication', async () => {
  await fixture.saveMedication(LISINOPRIL);
  await fixture.clock.advanceTo(getInstant('08:10'));

  await fixture.saveDoseAction('taken');

  expect(fixture.getDisplayed()).toMatchObject([
    {
      body: 'Lisinopril at 08:00.',
      notification: {
        android: {onlyAlertOnce: true},
        ios: {interruptionLevel: 'passive'},
      },
    },
  ]);
});

test('a repeat replaces the earlier reminder of the same dose', async () => {
  await fixture.clock.advanceTo(getInstant('08:35'));

  expect(await listDisplayedInstants()).toEqual([getInstant('08:30')]);
});

test('a reminder is cleared when its window closes', async () => {
  await fixture.clock.advanceTo(getInstant('11:00'));
  expect(await listDisplayedInstants()).toEqual([getInstant('09:30')]);

  await fixture.clock.advanceTo(getInstant('11:01'));

  expect(fixture.getDisplayed()).toEqual([]);
});

test('a dismissed reminder does not return', async () => {
  await fixture.clock.advanceTo(getInstant('08:05'));
  fixture.center.dismissNotification(fixture.getDisplayed()[0].id);

  await fixture.scheduler.reconcile();

  expect(fixture.getDisplayed()).toEqual([]);
});

test("a caregiver's alert stays on display", async () => {
  const alert = {title: 'Missed dose', body: 'Ann missed the 08:00 dose.'};
  fixture.center.displayPush(alert);

  await fixture.scheduler.reconcile();

  expect(fixture.getDisplayed()).toMatchObject([alert]);
});

test('of the reminders that a force-stop dropped, only the latest is displayed', async () => {
  await fixture.scheduler.stop();
  fixture.center.dropAlarms();
  await fixture.clock.advanceTo(getInstant('08:40'));

  await fixture.startScheduler();

  expect(await listDisplayedInstants()).toEqual([getInstant('08:30')]);
});

describe('when the system delivers late', () => {
  beforeEach(async () => {
    fixture.center.setExactAlarmAllowed(false);
    await fixture.scheduler.reconcile();
    await fixture.clock.advanceTo(getInstant('08:00:30'));
  });

  test('an overdue reminder is not cancelled as obsolete', async () => {
    await fixture.scheduler.reconcile();
    await fixture.scheduler.stop();

    await fixture.clock.advanceTo(getInstant('08:14'));

    expect(await listDisplayedInstants()).toEqual([getInstant('08:00')]);
  });

  test('a running app displays it after a minute and cancels its alarm', async () => {
    await fixture.clock.advanceTo(getInstant('08:01'));

    expect(await listDisplayedInstants()).toEqual([getInstant('08:00')]);
    expect(fixture.getPending()[0].at).toBe(getInstant('08:15'));
  });

  test('it counts against the cap of 50', async () => {
    await fixture.saveMedication({times: ['08:00', '14:00', '20:00']});

    expect(fixture.getPending()).toHaveLength(50);
    expect(fixture.getPending().at(-1).title).toMatch(/^Open Lidwell/);
  });

  test('it is displayed at once if its text is out of date', async () => {
    await fixture.saveOpening({openedAt: getInstant('06:40')});

    expect(fixture.getDisplayed()).toMatchObject([
      {body: expect.stringContaining('opened at 06:40')},
    ]);
  });

  test('an opening cancels it', async () => {
    await fixture.saveOpening();
    await fixture.scheduler.stop();

    await fixture.clock.advanceTo(getInstant('08:14'));

    expect(fixture.getDisplayed()).toEqual([]);
  });
});
