import {getButton, getDoseRow, getTab, getTextField} from './support/appSteps';
import {expect, test} from './support/fixtures';
import {auditScreen} from './support/screenAudit';
import {
  getSheetButton,
  getText,
  goBack,
  openSetting,
  setUpCaregiver,
  setUpMetforminPatient,
} from './support/screenSteps';

const openPatient = ({secondPhone}) => getButton(secondPhone, /^Ada/).click();
const getMorningDose = ({secondPhone}) =>
  getDoseRow(secondPhone, '08:00', 'Metformin');

test.beforeEach(async ({bench}) => {
  await setUpMetforminPatient(bench);
  await setUpCaregiver(bench);
});

test('an alert about a box that has not synced is followed by one correction', async ({
  bench,
}) => {
  await bench.pillboxPanel.setControl('In range', false);
  await bench.setClock('08:05');
  await bench.openLid(1);
  await bench.setClock('11:01');
  const alertText =
    /No opening received for the 08:00 dose. The pillbox last synced at 06:0\d/;
  await expect(bench.secondPhonePanel.notifications).toHaveText([alertText]);

  await bench.setClock('12:00');
  await bench.pillboxPanel.setControl('In range', true);

  await expect(bench.secondPhonePanel.notifications).toHaveText([
    /opened at 08:05/,
    alertText,
  ]);
});

test("a caregiver's fast clock does not make a due dose missed", async ({
  bench,
}) => {
  await bench.setClock('10:30');
  await bench.secondPhonePanel.setControl('Phone clock', '1 hour fast');
  await expect(
    getText(bench.secondPhone, "This phone's clock is wrong"),
  ).toBeVisible();

  await openPatient(bench);

  await expect(getMorningDose(bench)).toContainText('Due');
});

test('a caregiver who has been offline for six hours sees how old the data is', async ({
  bench,
}) => {
  await bench.secondPhonePanel.setControl('Network', false);

  await bench.setClock('12:00');

  await expect(
    getText(bench.secondPhone, 'Last updated 6 hours ago'),
  ).toBeVisible();
  await auditScreen(bench.secondPhonePanel, 'states/following-offline');
  await openPatient(bench);
  await expect(getMorningDose(bench)).toContainText('awaiting sync');
  await auditScreen(bench.secondPhonePanel, 'states/caregiver-offline');
});

test("a patient's doses are shown in the patient's zone", async ({bench}) => {
  await bench.secondPhonePanel.setControl('Time zone', 'Asia/Tokyo');
  await bench.setClock('12:00');

  await openPatient(bench);

  await expect(getText(bench.secondPhone, 'Monday 11 January')).toBeVisible();
  await expect(getMorningDose(bench)).toContainText('Missed');
});

test("a patient's dose offers the caregiver no action", async ({bench}) => {
  await openPatient(bench);
  await getMorningDose(bench).click();

  await getText(bench.secondPhone, 'What Lidwell knows').waitFor();
  await expect(bench.secondPhone.getByRole('button')).toHaveAccessibleName(
    'Back',
  );
});

test('a caregiver can stop following', async ({bench: {secondPhone}}) => {
  await openSetting(secondPhone, 'Caregivers');
  await getButton(secondPhone, 'Stop following Ada').click();

  await getSheetButton(secondPhone, 'Stop following').click();

  await goBack(secondPhone);
  await getTab(secondPhone, 'Settings').waitFor();
  await expect(getTab(secondPhone, 'Following')).toHaveCount(0);
});

test('an unknown invite code is explained', async ({
  bench: {phone},
  errorLog,
}) => {
  errorLog.allowFailedRequests('/links');
  await openSetting(phone, 'Caregivers');
  await getButton(phone, 'Enter a code').click();
  await getTextField(phone, 'Invite code').fill('aaa-aaa');

  await getButton(phone, 'Follow').click();

  await expect(phone.getByRole('alert')).toContainText(
    'wrong, already used or expired',
  );
});
