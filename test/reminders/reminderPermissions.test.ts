import {uniq} from 'es-toolkit';

import {getInstant} from '../../core/test/builders';
import {createMetforminFixture} from './createReminderFixture';

const listAlarmKinds = fixture =>
  uniq(fixture.getPending().map(({alarm}) => alarm));

test.each(['blocked', 'requestable'])(
  'nothing is scheduled while the permission is %s',
  async notificationsPermission => {
    const fixture = await createMetforminFixture({notificationsPermission});

    expect(fixture.getPending()).toEqual([]);
    expect(fixture.scheduler.state.getState().isPermissionGranted).toBe(false);
  },
);

test('granting the permission schedules reminders without a restart', async () => {
  const fixture = await createMetforminFixture({
    notificationsPermission: 'blocked',
  });

  fixture.system.settings.setState({notificationsPermission: 'granted'});
  await fixture.returnToForeground();

  expect(fixture.getPending()[0].at).toBe(getInstant('08:00'));
  expect(fixture.scheduler.state.getState().isPermissionGranted).toBe(true);
});

test('revoking the permission cancels pending reminders', async () => {
  const fixture = await createMetforminFixture();

  fixture.system.settings.setState({notificationsPermission: 'blocked'});
  await fixture.returnToForeground();

  expect(fixture.getPending()).toEqual([]);
});

test('a blocked Android channel counts as a denied permission', async () => {
  const fixture = await createMetforminFixture();

  fixture.center.state.setState({isChannelBlocked: true});
  await fixture.returnToForeground();

  expect(fixture.scheduler.state.getState().isPermissionGranted).toBe(false);
});

test('revoking exact alarms re-arms every reminder as inexact', async () => {
  const fixture = await createMetforminFixture();

  fixture.center.setExactAlarmAllowed(false);
  await fixture.returnToForeground();

  expect(listAlarmKinds(fixture)).toEqual(['inexact']);
  expect(fixture.scheduler.state.getState().needsExactAlarmPermission).toBe(
    true,
  );
});

test('granting exact alarms re-arms every reminder as exact', async () => {
  const fixture = await createMetforminFixture();
  fixture.center.setExactAlarmAllowed(false);
  await fixture.returnToForeground();

  fixture.center.setExactAlarmAllowed(true);
  await fixture.returnToForeground();

  expect(listAlarmKinds(fixture)).toEqual(['exact']);
  expect(fixture.scheduler.state.getState().needsExactAlarmPermission).toBe(
    false,
  );
});
