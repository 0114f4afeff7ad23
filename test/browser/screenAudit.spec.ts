import {range} from 'es-toolkit';

import {DEMO_MEDICATIONS} from '../../dev/demo/demoAccounts';
import {
  getButton,
  getDoseRow,
  getTab,
  getTextField,
  pickDateOrTime,
  signIn,
} from './support/appSteps';
import {test} from './support/fixtures';
import {auditScreen} from './support/screenAudit';
import {
  copyInviteCode,
  getHeading,
  getRadio,
  getSheetButton,
  getText,
  goBack,
  openMedication,
  openSetting,
} from './support/screenSteps';

const LONGEST_NAME =
  'Hydrochlorothiazide and Amiloride prolonged-release tablets.';

const DISPLAYS = [
  {name: 'default', colorScheme: 'light', controls: {}},
  {
    name: 'narrow-dark',
    colorScheme: 'dark',
    controls: {'Screen width': '320 points'},
  },
  {
    name: 'narrow-large-text',
    colorScheme: 'light',
    controls: {'Screen width': '320 points', 'Text size': '200%'},
  },
];

for (const {name: displayName, colorScheme, controls} of DISPLAYS) {
  /** Applies the display's settings to a phone, and returns functions that audit its screens. */
  const createAuditor = async panel => {
    for (const [label, value] of Object.entries(controls)) {
      await panel.setControl(label, value);
    }
    const auditPage = async (name, expectedText) => {
      await getText(panel.screen, expectedText).first().waitFor();
      await auditScreen(panel, `${displayName}/${name}`);
    };
    const auditSheet = async (name, closeLabel = 'Cancel') => {
      await getSheetButton(panel.screen, closeLabel).waitFor();
      await auditScreen(panel, `${displayName}/${name}`);
      await getSheetButton(panel.screen, closeLabel).click();
    };
    return {auditPage, auditSheet};
  };

  test.describe(`the ${displayName} display is accessible`, () => {
    test.use({colorScheme});
    test.slow();

    test('from sign-in to the empty tabs', async ({bench}) => {
      const {phone} = bench;
      const {auditPage} = await createAuditor(bench.phonePanel);
      await auditPage('welcome', 'Welcome');
      await getTextField(phone, 'E-mail address').fill('ada@example.com');
      await getButton(phone, 'Send code').click();
      await getTextField(phone, '6-digit code').fill(
        await bench.readSignInCode('ada@example.com'),
      );
      await auditPage('code', 'Check your e-mail');
      await getButton(phone, 'Sign in').click();
      await getTextField(phone, 'Your name').fill('Ada');
      await auditPage('onboarding-name', 'What is your name?');
      for (const [button, name, expectedText] of [
        ['Continue', 'onboarding-notifications', 'Get reminders'],
        ['Allow notifications', 'onboarding-bluetooth', 'Use Bluetooth'],
        ['I only follow someone', 'onboarding-invite', 'Invite code'],
        ['Back', 'onboarding-bluetooth', 'Use Bluetooth'],
        ['Allow Bluetooth', 'onboarding-pillbox', 'Set up your pillbox'],
        ['Pair pillbox', 'pairing-instructions', 'Get your pillbox ready'],
        ['Search for pillbox', 'pairing-list', 'Pillbox 0001'],
        [/^Pillbox 0001/, 'pairing-name', 'Name your pillbox'],
        ['Save pillbox', 'today-empty', 'No medications yet'],
      ]) {
        await getButton(phone, button).click();
        await auditPage(name, expectedText);
      }
      await getTab(phone, 'History').click();
      await auditPage('history-empty', 'Nothing to count yet');
      await getTab(phone, 'Medications').click();
      await auditPage('medications-empty', 'No medications yet');
      await getButton(phone, 'Add medication').click();
      await getRadio(phone, 'Chosen days').click();
      await getButton(phone, 'Save').click();
      await auditPage('editor-errors', "This can't be empty");
    });

    test('on Today and its doses', async ({bench}) => {
      const {phone} = bench;
      await bench.signInDemoAccount('patient');
      const {auditPage, auditSheet} = await createAuditor(bench.phonePanel);
      await bench.setClock('06:32');
      await bench.openLid(1);
      await bench.setClock('07:40');
      await auditPage('today', 'Box last opened today');
      await getDoseRow(phone, '06:30', 'Levothyroxine').click();
      await auditPage('dose-taken', 'Box opened 06:32');
      await getButton(phone, 'Undo').click();
      await auditSheet('undo');
      await goBack(phone);
      await getDoseRow(phone, '20:00', 'Metformin').click();
      await auditPage('dose-upcoming', 'counts as this dose');
      await getButton(phone, 'Mark taken manually').click();
      await auditPage('mark-taken', 'Why was it not recorded?');
      await goBack(phone);
      await goBack(phone);

      await bench.pillboxPanel.setControl('Battery', 12);
      await getText(phone, 'Pillbox battery is low').waitFor();
      await bench.pillboxPanel.setControl('In range', false);
      await bench.phonePanel.setControl('24-hour clock', false);
      await bench.phonePanel.setControl('Exact alarms', false);
      await bench.phonePanel.setControl('Time zone', 'Europe/Paris');
      await bench.setClock('08:30');
      await auditPage('today-warnings', 'awaiting sync');
      await getButton(phone, 'Use local time').click();
      await auditSheet('timezone-change');
    });

    test('on Medications', async ({bench}) => {
      const {phone} = bench;
      await bench.signInDemoAccount('patient');
      const {auditPage, auditSheet} = await createAuditor(bench.phonePanel);
      await getTab(phone, 'Medications').click();
      await getButton(phone, 'Archived (1)').click();
      await auditPage('medications', 'Lisinopril');
      await getButton(phone, 'Restore Lisinopril').click();
      await auditSheet('restore');
      await openMedication(phone, 'Levothyroxine');
      await auditPage('editor', 'Next dose:');
      await getButton(phone, 'Delete').click();
      await auditSheet('delete-refused');
      await pickDateOrTime(phone, 'Time 1', '09:00');
      await getButton(phone, 'Save').click();
      await auditSheet('dropped-dose');
      await goBack(phone);
      await auditSheet('discard', 'Keep editing');
    });

    test('on Settings', async ({bench}) => {
      const {phone} = bench;
      await bench.signInDemoAccount('patient');
      const {auditPage, auditSheet} = await createAuditor(bench.phonePanel);
      await getTab(phone, 'Settings').click();
      await auditPage('settings', 'Export history');
      for (const [title, name, expectedText] of [
        ['Reminders and timing', 'dose-timing', 'Grace windows'],
        ['Time zone', 'timezone', 'Search for a city'],
        ['Rename pillbox', 'rename-pillbox', 'Nickname'],
        ['Pair another pillbox', 'pair-device', 'Get your pillbox ready'],
        ['Name', 'edit-name', 'Your name'],
      ]) {
        await openSetting(phone, title);
        await auditPage(name, expectedText);
        await goBack(phone);
      }
      for (const [title, name] of [
        ['Unpair', 'unpair'],
        ['Sign out', 'sign-out'],
        ['Delete account', 'delete-account'],
      ]) {
        await openSetting(phone, title);
        await auditSheet(name);
      }
      await openSetting(phone, 'Caregivers');
      await getButton(phone, 'Enter a code').click();
      await auditPage('follow-patient', 'Invite code');
      await goBack(phone);
      await copyInviteCode(bench);
      await auditPage('caregivers', 'Works once');
    });

    test("on a caregiver's screens", async ({bench}) => {
      const phone = bench.secondPhone;
      await bench.signInDemoAccount('patient');
      await bench.signInDemoAccount('caregiver');
      const {auditPage} = await createAuditor(bench.secondPhonePanel);
      await bench.pillboxPanel.setControl('Battery', 12);
      await bench.openLid(1);
      await bench.setClock('11:05');
      await auditPage('following', 'Adherence today: 50%');
      await getButton(phone, /^Margaret/).click();
      await auditPage('patient-today', 'Next dose');
      await getRadio(phone, 'History').click();
      await auditPage('patient-history', 'By time of day');
    });

    test('on 90 days of ten medications, one with the longest name', async ({
      bench,
    }) => {
      const {phone} = bench;
      const medications = range(10).map(index => {
        const medication = DEMO_MEDICATIONS[index % 5];
        return {
          ...medication,
          name: index === 0 ? LONGEST_NAME : `${medication.name} ${index}`,
        };
      });
      await bench.pushHistory(
        await bench.createAccount('ada@example.com', 'Ada'),
        {medications, dayCount: 90},
      );
      const {auditPage} = await createAuditor(bench.phonePanel);
      await signIn(bench, 'ada@example.com');
      for (const name of ['Allow notifications', 'Allow Bluetooth', 'Skip']) {
        await getButton(phone, name).click();
      }
      await getTab(phone, 'History').click();
      await getRadio(phone, '90 days').click();
      await auditPage('history-90-days', 'Lisinopril 9');
      await getButton(phone, /^Sun 10 Jan/).click();
      await getHeading(phone, 'Sunday 10 January').waitFor();
      await auditPage('day', 'Adherence on this day');
      await getDoseRow(phone, '06:30', LONGEST_NAME).click();
      await auditPage('dose-long-name', 'What Lidwell knows');
    });
  });
}
