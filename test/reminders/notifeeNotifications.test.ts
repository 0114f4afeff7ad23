import {getInstant} from '../../core/test/builders';
import {VirtualClock} from '../../dev/standIns/VirtualClock';
import {VirtualNotificationCenter} from '../../dev/standIns/VirtualNotificationCenter';
import {VirtualSystem} from '../../dev/standIns/VirtualSystem';
import {createNotifeeNotifications} from '../../src/features/reminders/notifeeNotifications';

const REMINDER = {
  id: 'dose-1',
  kind: 'dose',
  at: getInstant('08:00'),
  title: 'Dose not recorded yet',
  body: "St John's wort <300 mg> &amp; zinc at 08:00.",
  slotIds: ['earliest-slot', 'later-slot'],
};

let clock, system, center, notifications, onBackgroundDelivery, pressListener;

const createAdapter = () =>
  createNotifeeNotifications(center, {
    platform: 'android',
    logError: jest.fn(),
    onBackgroundDelivery,
  });

beforeEach(async () => {
  clock = new VirtualClock(getInstant('05:00'));
  system = new VirtualSystem();
  center = new VirtualNotificationCenter({clock, system});
  onBackgroundDelivery = jest.fn(async () => {});
  pressListener = jest.fn();
  notifications = createAdapter();
  await notifications.schedule(REMINDER, {isExact: true});
});

test('a pending reminder reads back unchanged', async () => {
  expect(await notifications.listPending()).toEqual([REMINDER]);
});

test('a reminder has a sound and is time-sensitive on iOS', () => {
  expect(center.state.getState().pending[0].notification.ios).toEqual({
    sound: 'default',
    interruptionLevel: 'timeSensitive',
  });
});

test('the Android channel has a sound', async () => {
  const createChannel = jest.spyOn(center, 'createChannel');

  await createAdapter().schedule(REMINDER, {isExact: true});

  expect(createChannel.mock.calls).toMatchObject([[{sound: 'default'}]]);
});

test.each([
  {isForeground: false, expectedCallCount: 1},
  {isForeground: true, expectedCallCount: 0},
])(
  'a delivery with isForeground $isForeground starts $expectedCallCount background syncs',
  async ({isForeground, expectedCallCount}) => {
    system.settings.setState({isForeground});

    await clock.advanceTo(REMINDER.at);

    expect(onBackgroundDelivery).toHaveBeenCalledTimes(expectedCallCount);
  },
);

describe('a press', () => {
  beforeEach(() => clock.advanceTo(REMINDER.at));

  test.each([true, false])(
    'gives the earliest slot when isForeground is %s',
    isForeground => {
      system.settings.setState({isForeground});
      notifications.onReminderPress(pressListener);

      center.pressNotification(REMINDER.id);

      expect(pressListener.mock.calls).toEqual([['earliest-slot']]);
    },
  );

  test('before any listener is delivered exactly once', async () => {
    center.pressNotification(REMINDER.id);

    const unsubscribe = notifications.onReminderPress(pressListener);
    await clock.flush();
    unsubscribe();
    notifications.onReminderPress(pressListener);
    await clock.flush();

    expect(pressListener.mock.calls).toEqual([['earliest-slot']]);
  });

  test('that launched the app is delivered', async () => {
    center.pressNotification(REMINDER.id);

    createAdapter().onReminderPress(pressListener);
    await clock.flush();

    expect(pressListener.mock.calls).toEqual([['earliest-slot']]);
  });
});
