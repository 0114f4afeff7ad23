import {
  buildDoseAction,
  buildLidEvent,
  buildMedication,
  buildSchedule,
  getInstant,
  MEDICATION_ID,
} from '../../core/test/builders';
import {pushChanges} from '../../dev/demo/apiAccount';
import {
  addMedication,
  getButton,
  getDoseRow,
  getTab,
  setUpPatient,
} from './support/appSteps';
import {expect, test} from './support/fixtures';
import {
  getHeading,
  getNextReminderInstant,
  getSheetButton,
  getText,
  openMedication,
  openSetting,
  setUpCaregiver,
  setUpMetforminPatient,
} from './support/screenSteps';

const getMorningDose = bench => getDoseRow(bench.phone, '08:00', 'Metformin');

test('check 1: a new account starts empty', async ({bench}) => {
  await setUpPatient(bench, {hasPillbox: false});

  await expect(
    getButton(bench.phone, 'Add your first medication'),
  ).toBeVisible();
  await getTab(bench.phone, 'History').click();
  await expect(getHeading(bench.phone, '—')).toBeVisible();
});

test('check 2: a schedule creates slots', async ({bench}) => {
  await setUpMetforminPatient(bench);

  await expect(
    getButton(bench.phone, /Metformin 500 mg, 1 tablet, Upcoming$/),
  ).toContainText(['08:00', '20:00']);
  await getTab(bench.phone, 'Medications').click();
  await expect(getButton(bench.phone, /Metformin/)).toHaveCount(1);
});

test('check 3: an on-time opening marks taken', async ({bench}) => {
  await setUpMetforminPatient(bench);
  await bench.setClock('08:10');
  expect(await getNextReminderInstant(bench)).toBe(getInstant('08:15'));

  await bench.openLid(1);

  await expect(getMorningDose(bench)).toContainText('Taken');
  await expect
    .poll(() => getNextReminderInstant(bench))
    .toBe(getInstant('20:00'));
});

test('check 4: a late opening marks late', async ({bench}) => {
  await setUpMetforminPatient(bench);
  await bench.setClock('10:30');

  await bench.openLid(1);

  await expect(getMorningDose(bench)).toContainText('Late');
  await getTab(bench.phone, 'History').click();
  await expect(getHeading(bench.phone, '100%')).toBeVisible();
});

test('check 5: no opening marks missed', async ({bench}) => {
  await setUpMetforminPatient(bench);
  await setUpCaregiver(bench);

  await bench.setClock('11:01');

  await expect(getMorningDose(bench)).toContainText('Missed');
  await expect(bench.secondPhonePanel.notifications).toHaveText([
    /Ada missed the 08:00 dose/,
  ]);
});

test('check 6: offline openings sync back', async ({bench}) => {
  await setUpMetforminPatient(bench);
  await bench.pillboxPanel.setControl('In range', false);
  await bench.setClock('08:05');
  await bench.openLid(2);
  await bench.setClock('12:00');
  await expect(getMorningDose(bench)).toHaveAccessibleName(
    /Missed, awaiting sync$/,
  );

  await bench.pillboxPanel.setControl('In range', true);

  await expect(getMorningDose(bench)).toContainText('Taken');
  await getMorningDose(bench).click();
  await expect(
    getText(bench.phone, 'Box opened 08:05, compartment 2'),
  ).toBeVisible();
});

test('check 7: duplicate events are ignored', async ({bench}) => {
  for (let seq = 1; seq <= 40; seq += 1) {
    await bench.pillboxPanel.card
      .getByRole('button', {name: 'Open lid 1'})
      .dispatchEvent('click');
  }
  await setUpPatient(bench);
  await bench.phonePanel.setControl('Next page read', 'Repeats records');

  await bench.openLid(2);

  await expect(bench.pillboxPanel.card).toContainText('41 openings logged');
  await bench.waitUntilIdle();
  await expect(getText(bench.phone, 'Not counted as a dose')).toHaveCount(1);
});

test('check 8: the adherence formula', async ({bench}) => {
  await setUpPatient(bench);
  const account = await bench.createAccount('ada@example.com', 'Ada');
  const ownerId = account.profile.id;
  const openingTimesByDay = {
    6: ['08:00', '14:00', '20:00'],
    7: ['08:00', '14:00', '20:00'],
    8: ['08:00', '14:00', '20:00'],
    9: ['08:00', '16:00', '22:00'],
  };
  const openingInstants = Object.entries(openingTimesByDay).flatMap(
    ([day, times]) => times.map(time => getInstant(time, Number(day))),
  );
  await pushChanges(account, [
    {type: 'medication', record: buildMedication({ownerId})},
    {
      type: 'schedule',
      record: buildSchedule({
        ownerId,
        effectiveFrom: getInstant('05:00', 6),
        times: ['08:00', '14:00', '20:00'],
      }),
    },
    {
      type: 'doseAction',
      record: buildDoseAction({
        ownerId,
        at: getInstant('08:00', 10),
        slotId: `${MEDICATION_ID}/2027-01-10/08:00`,
      }),
    },
    ...openingInstants.map(openedAt => ({
      type: 'lidEvent',
      record: buildLidEvent(openedAt, {ownerId}),
    })),
  ]);
  await getButton(bench.phone, /^Connected/).click();

  await getTab(bench.phone, 'History').click();

  await expect(
    getText(bench.phone, '10 taken, 2 late, 2 missed, 1 skipped'),
  ).toBeVisible();
  await expect(getHeading(bench.phone, '86%')).toBeVisible();
});

test('check 9: notifications denied', async ({bench}) => {
  await bench.phonePanel.setControl('Answer to prompts', 'Refuse');
  await setUpPatient(bench, {hasPillbox: false});
  await addMedication(bench.phone, {name: 'Metformin'});

  await expect(getText(bench.phone, 'Reminders are off')).toBeVisible();
  await getButton(bench.phone, 'Open settings').click();
  await expect(bench.phonePanel.card).toContainText('notifications settings');
  expect(await bench.phonePanel.listScheduledNotifications()).toEqual([]);
});

test('check 10: caregiver access ends on removal', async ({bench}) => {
  await setUpMetforminPatient(bench);
  await setUpCaregiver(bench);
  await getButton(bench.secondPhone, /^Ada/).click();
  await getDoseRow(bench.secondPhone, '08:00', 'Metformin').waitFor();

  await openSetting(bench.phone, 'Caregivers');
  await getButton(bench.phone, 'Remove Ben').click();
  await getSheetButton(bench.phone, 'Remove').click();
  await getText(bench.phone, 'Nobody follows you yet').waitFor();
  await bench.setClock('06:10');

  await expect(getHeading(bench.secondPhone, 'Today')).toBeVisible();
  await expect(getTab(bench.secondPhone, 'Following')).toHaveCount(0);
  await expect(bench.secondPhone.getByText(/Ada|Metformin/)).toHaveCount(0);
});

test('check 11: delete needs an empty history', async ({bench}) => {
  await setUpMetforminPatient(bench);
  await bench.setClock('08:00');
  await bench.openLid(1);
  await openMedication(bench.phone, 'Metformin');

  await getButton(bench.phone, 'Delete').click();

  await expect(
    getHeading(bench.phone, "Metformin can't be deleted"),
  ).toBeVisible();
  await getSheetButton(bench.phone, 'Archive medication').click();
  await expect(getButton(bench.phone, 'Archived (1)')).toBeVisible();
});
