import {addMedication, getDoseRow, setUpPatient} from './support/appSteps';
import {expect, test} from './support/fixtures';
import {getInstant} from './support/testTime';

test('a new user opens the lid, and the dose turns taken and its repeats go', async ({
  bench,
}) => {
  const morningDose = getDoseRow(bench.phone, '08:00', 'Metformin 500 mg');
  const eveningDose = getDoseRow(bench.phone, '20:00', 'Metformin 500 mg');
  const getNextReminderInstant = async () =>
    (await bench.phonePanel.listScheduledNotifications())[0]?.at;

  await setUpPatient(bench);
  await addMedication(bench.phone, {
    name: 'Metformin',
    strength: '500 mg',
    times: ['08:00', '20:00'],
  });
  await bench.setClock('08:10');

  await expect(morningDose).toContainText('Due');
  await expect(bench.phonePanel.notifications).toHaveText([
    /Metformin 500\smg/,
  ]);
  await expect.poll(getNextReminderInstant).toBe(getInstant('08:15'));

  await bench.openLid(1);

  await expect(morningDose).toContainText('Taken');
  await expect(eveningDose).toContainText('Upcoming');
  await expect(bench.phonePanel.notifications).toHaveCount(0);
  await expect.poll(getNextReminderInstant).toBe(getInstant('20:00'));
});
