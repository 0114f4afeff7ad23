import {getInstant} from '../../core/test/builders';
import {createMetforminFixture} from './createReminderFixture';

let fixture;

beforeEach(async () => {
  fixture = await createMetforminFixture();
});

const listPendingInstants = () => fixture.getPending().map(({at}) => at);

test('a dose is reminded at its time and six more times', () => {
  const expectedTimes = [
    '08:00',
    '08:15',
    '08:30',
    '08:45',
    '09:00',
    '09:15',
    '09:30',
    '20:00',
  ];

  expect(listPendingInstants().slice(0, 8)).toEqual(
    expectedTimes.map(time => getInstant(time)),
  );
});

test('the last of 50 notifications asks the user to open the app', async () => {
  await fixture.saveMedication({times: ['08:00', '14:00', '20:00']});

  expect(fixture.getPending()).toHaveLength(50);
  expect(fixture.getPending().at(-1).title).toMatch(/^Open Lidwell/);
});

test('the list is refilled as reminders are delivered', async () => {
  await fixture.clock.advanceTo(getInstant('08:50'));

  expect(listPendingInstants()).toContain(getInstant('20:45', 12));
});

test('an opening cancels the remaining repeats', async () => {
  await fixture.clock.advanceTo(getInstant('08:10'));

  await fixture.saveOpening();

  expect(listPendingInstants()[0]).toBe(getInstant('20:00'));
});

test('undoing a skip restores the remaining repeats', async () => {
  await fixture.clock.advanceTo(getInstant('08:10'));
  await fixture.saveDoseAction('skipped');

  await fixture.saveDoseAction('unmark');

  expect(listPendingInstants()[0]).toBe(getInstant('08:15'));
});

test('a moved dose is not reminded at its old time', async () => {
  await fixture.saveMedication({times: ['10:00', '20:00']});

  expect(listPendingInstants()[0]).toBe(getInstant('10:00'));
});

test('archiving the only medication cancels everything', async () => {
  await fixture.saveMedication({active: false});

  expect(fixture.getPending()).toEqual([]);
});

test('an unchanged plan causes no write to the system', async () => {
  const createTrigger = jest.spyOn(fixture.center, 'createTriggerNotification');
  const cancelTriggers = jest.spyOn(
    fixture.center,
    'cancelTriggerNotifications',
  );

  await fixture.scheduler.reconcile();

  expect(createTrigger).not.toHaveBeenCalled();
  expect(cancelTriggers).not.toHaveBeenCalled();
});

test('only the notification that the system lost is recreated', async () => {
  const [{id}] = fixture.getPending();
  await fixture.center.cancelTriggerNotifications([id]);
  const createTrigger = jest.spyOn(fixture.center, 'createTriggerNotification');

  await fixture.returnToForeground();

  expect(createTrigger.mock.calls.map(([created]) => created.id)).toEqual([id]);
});

test("a change of the phone's zone recreates every trigger", async () => {
  const createTrigger = jest.spyOn(fixture.center, 'createTriggerNotification');

  fixture.system.settings.setState({timezone: 'Europe/London'});
  await fixture.returnToForeground();

  expect(createTrigger).toHaveBeenCalledTimes(fixture.getPending().length);
});

test('the start after a force-stop re-arms the dropped alarms', async () => {
  await fixture.scheduler.stop();
  fixture.center.dropAlarms();

  await fixture.startScheduler();

  expect(new Set(fixture.getPending().map(({alarm}) => alarm))).toEqual(
    new Set(['exact']),
  );
});

test('the system delivers reminders after the scheduler stops', async () => {
  await fixture.scheduler.stop();

  await fixture.clock.advanceTo(getInstant('08:00'));

  expect(fixture.getDisplayed()).toHaveLength(1);
});

test('sign-out during a run leaves no notification and no timer', async () => {
  await fixture.clock.advanceTo(getInstant('08:00'));
  fixture.system.settings.setState({timezone: 'Europe/London'});
  const hasRunStarted = new Promise(resolve =>
    fixture.center.state.subscribe(resolve),
  );
  void fixture.scheduler.reconcile();
  await hasRunStarted;

  await fixture.scheduler.stop();
  await fixture.scheduler.cancelAll();
  await fixture.returnToForeground();

  expect(fixture.center.state.getState()).toMatchObject({
    pending: [],
    displayed: [],
  });
  expect(fixture.clock.pendingTimerCount).toBe(0);
});

test('a course that starts beyond the horizon gets the notice the day before', async () => {
  await fixture.saveMedication({startDate: '2027-01-31'});

  expect(fixture.getPending()).toMatchObject([
    {
      at: getInstant('12:00', 30),
      title: expect.stringMatching(/^Open Lidwell/),
    },
  ]);
});
