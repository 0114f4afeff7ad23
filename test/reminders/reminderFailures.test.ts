import {MINUTE_MS} from '@lidwell/core';

import {getInstant} from '../../core/test/builders';
import {
  createMetforminFixture,
  createReminderFixture,
} from './createReminderFixture';

describe('when the system refuses one notification', () => {
  const error = new Error('alarm refused');
  let fixture;

  beforeEach(async () => {
    fixture = await createReminderFixture();
    jest
      .spyOn(fixture.center, 'createTriggerNotification')
      .mockRejectedValueOnce(error);
    await fixture.saveMedication({times: ['08:00', '14:00', '20:00']});
  });

  test('the others are scheduled', () => {
    expect(fixture.getPending()).toHaveLength(49);
  });

  test('the failure is reported', () => {
    expect(fixture.scheduler.state.getState().hasSchedulingFailed).toBe(true);
    expect(fixture.logError).toHaveBeenCalledWith(expect.any(String), error);
  });

  test('a retry schedules it a minute later', async () => {
    await fixture.clock.advanceBy(MINUTE_MS);

    expect(fixture.getPending()[0].at).toBe(getInstant('08:00'));
    expect(fixture.scheduler.state.getState().hasSchedulingFailed).toBe(false);
  });
});

test('a failed database read keeps the pending reminders', async () => {
  const fixture = await createMetforminFixture();
  const pendingBeforeFailure = fixture.getPending();
  await fixture.store.close();

  await fixture.scheduler.reconcile();

  expect(fixture.getPending()).toEqual(pendingBeforeFailure);
  expect(fixture.scheduler.state.getState().hasSchedulingFailed).toBe(true);
});

test('a reminder whose instant passes during a run is displayed', async () => {
  const fixture = await createReminderFixture();
  await fixture.clock.advanceTo(getInstant('07:59:59'));
  jest
    .spyOn(fixture.center, 'getDisplayedNotifications')
    .mockImplementationOnce(async () => {
      fixture.clock.jumpTo(getInstant('08:00:01'));
      return [];
    });

  await fixture.saveMedication();

  expect(fixture.getDisplayed()).toMatchObject([
    {body: 'Metformin 500\u00a0mg at 08:00.'},
  ]);
});
