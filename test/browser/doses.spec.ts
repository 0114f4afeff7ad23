import {
  addMedication,
  getButton,
  getDoseRow,
  getTab,
  getTextField,
} from './support/appSteps';
import {expect, test} from './support/fixtures';
import {auditScreen} from './support/screenAudit';
import {
  getHeading,
  getNextReminderInstant,
  getRadio,
  getSheetButton,
  getText,
  goBack,
  setUpMetforminPatient,
} from './support/screenSteps';
import {getInstant} from './support/testTime';

const getMorningDose = phone => getDoseRow(phone, '08:00', 'Metformin');

const startMark = async (phone, action) => {
  await getMorningDose(phone).click();
  await getButton(phone, action).click();
};

test.beforeEach(({bench}) => setUpMetforminPatient(bench));

test('a manual mark requires a reason', async ({bench: {phone}}) => {
  await startMark(phone, 'Mark taken manually');
  await getButton(phone, 'Mark this dose taken').click();
  await expect(phone.getByRole('alert')).toHaveText("This can't be empty.");

  await getRadio(phone, 'Away from my pillbox').click();
  await getButton(phone, 'Mark this dose taken').click();

  await expect(getText(phone, 'Marked by you')).toBeVisible();
  await expect(getText(phone, 'Reason: Away from my pillbox')).toBeVisible();
});

test('a skip keeps its note and ends its reminders', async ({bench}) => {
  await startMark(bench.phone, 'Skip');
  await getTextField(bench.phone, 'Note (optional)').fill(
    '<b>Fasting</b> {{note}}',
  );

  await getButton(bench.phone, 'Skip this dose').click();

  await expect(
    getText(bench.phone, 'Note: <b>Fasting</b> {{note}}'),
  ).toBeVisible();
  await expect
    .poll(() => getNextReminderInstant(bench))
    .toBe(getInstant('20:00'));
});

test('a skip and its undo can apply to every dose at that time', async ({
  bench: {phone},
}) => {
  await addMedication(phone, {name: 'Ramipril'});
  await startMark(phone, 'Skip');
  await getRadio(phone, 'Every dose at 08:00').click();
  await getButton(phone, 'Skip 2 doses').click();
  await getButton(phone, 'Undo').waitFor();
  await goBack(phone);
  await expect(getButton(phone, /^08:00/)).toContainText([
    'Skipped',
    'Skipped',
  ]);

  await startMark(phone, 'Undo');
  await getSheetButton(phone, 'Undo every dose at 08:00').click();
  await goBack(phone);

  await expect(getButton(phone, /^08:00/)).toContainText([
    'Upcoming',
    'Upcoming',
  ]);
});

test('undoing a refill brings the reminder back', async ({bench}) => {
  await bench.setClock('07:10');
  await bench.openLid(1);
  await startMark(bench.phone, 'Undo');

  await getSheetButton(bench.phone, 'Undo for Metformin').click();

  await expect(
    getText(bench.phone, 'Opened at 07:10, but that opening was undone.'),
  ).toBeVisible();
  await expect
    .poll(() => getNextReminderInstant(bench))
    .toBe(getInstant('08:00'));
});

test("Today lists last night's dose until its window closes", async ({
  bench,
}) => {
  await addMedication(bench.phone, {name: 'Zopiclone', times: ['23:00']});
  const lastNightDose = getButton(bench.phone, /Yesterday.*Zopiclone.*Due/);

  await bench.setClock('00:30', '2027-01-12');
  await expect(getHeading(bench.phone, 'Tuesday 12 January')).toBeVisible();
  await expect(lastNightDose).toBeVisible();

  await bench.setClock('02:01');
  await expect(getButton(bench.phone, /Yesterday/)).toHaveCount(0);
});

test('History qualifies a miss that is awaiting sync', async ({bench}) => {
  await bench.pillboxPanel.setControl('In range', false);
  await bench.setClock('12:00');

  await getTab(bench.phone, 'History').click();

  await expect(
    getText(
      bench.phone,
      '1 missed dose is awaiting sync, and may have been taken',
    ),
  ).toBeVisible();
  await auditScreen(bench.phonePanel, 'states/history-awaiting-sync');
});

test('statuses catch up after the app was suspended', async ({bench}) => {
  await bench.phonePanel.setControl('App in foreground', false);
  await bench.setClock('19:30');

  await bench.phonePanel.setControl('App in foreground', true);

  await expect(getButton(bench.phone, /Metformin/)).toContainText([
    'Missed',
    'Due',
  ]);
});

test('allowing notifications later schedules reminders without a restart', async ({
  bench,
}) => {
  await bench.phonePanel.setControl('Notification permission', 'Refused');
  await expect.poll(() => getNextReminderInstant(bench)).toBeUndefined();

  await bench.phonePanel.setControl('Notification permission', 'Allowed');

  await expect
    .poll(() => getNextReminderInstant(bench))
    .toBe(getInstant('08:00'));
});

test('Today offers the exact-alarm setting', async ({bench}) => {
  await bench.phonePanel.setControl('Exact alarms', false);
  await getButton(bench.phone, 'Allow alarms').click();
  await expect(bench.phonePanel.card).toContainText('alarms settings');
});

test.describe('in Paris at 08:30 New York time', () => {
  test.beforeEach(async ({bench}) => {
    await bench.setClock('08:30');
    await bench.openLid(1);
    await bench.phonePanel.setControl('Time zone', 'Europe/Paris');
  });

  test('"Keep home time" leaves the doses and names their zone', async ({
    bench,
  }) => {
    await getButton(bench.phone, 'Keep home time').click();

    await expect(
      getText(bench.phone, 'Times are in New York time.'),
    ).toBeVisible();
    expect(await getNextReminderInstant(bench)).toBe(getInstant('20:00'));
  });

  for (const [choice, status] of [
    ['Keep the second', 'Upcoming'],
    ['Skip the second', 'Skipped'],
  ]) {
    test(`"Use local time" asks about the halved gap: ${choice}`, async ({
      bench: {phone},
    }) => {
      await getButton(phone, 'Use local time').click();
      await expect(
        getText(phone, 'Metformin: today at 14:00, then today at 20:00'),
      ).toBeVisible();
      await expect(getSheetButton(phone, 'Change time zone')).toBeDisabled();

      await getRadio(phone, choice).click();
      await getSheetButton(phone, 'Change time zone').click();

      await expect(getButton(phone, 'Use local time')).toHaveCount(0);
      await expect(getDoseRow(phone, '20:00', 'Metformin')).toContainText(
        status,
      );
    });
  }
});
