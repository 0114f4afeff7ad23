import {
  addMedication,
  getButton,
  getDoseRow,
  getTab,
  getTextField,
  pairPillbox,
  signIn,
} from './support/appSteps';
import {expect, test} from './support/fixtures';
import {auditScreen} from './support/screenAudit';
import {
  getHeading,
  getNextReminderInstant,
  getSheetButton,
  getText,
  openSetting,
  setUpMetforminPatient,
} from './support/screenSteps';
import {getInstant} from './support/testTime';

const EMAIL = 'ada@example.com';

test.describe('sign-in', () => {
  const requestCode = async ({phone}) => {
    await getTextField(phone, 'E-mail address').fill(' Ada@Example.com ');
    await getButton(phone, 'Send code').click();
  };
  const submitCode = async ({phone}, code) => {
    await getTextField(phone, '6-digit code').fill(code);
    await getButton(phone, 'Sign in').click();
  };

  test('explains a wrong code, and accepts a new one pasted with spaces', async ({
    bench,
    errorLog,
  }) => {
    errorLog.allowFailedRequests('/auth/verify');
    await requestCode(bench);
    await submitCode(
      bench,
      (await bench.readSignInCode(EMAIL)) === '000000' ? '000001' : '000000',
    );
    await expect(bench.phone.getByRole('alert')).toContainText(
      'That code is wrong or has expired.',
    );
    await auditScreen(bench.phonePanel, 'states/wrong-code');

    await getButton(bench.phone, 'Send a new code').click();
    await submitCode(
      bench,
      ` ${(await bench.readSignInCode(EMAIL)).replace(/^.../, '$& ')} `,
    );

    await expect(getHeading(bench.phone, 'What is your name?')).toBeVisible();
  });

  test('lets the user change the address', async ({bench}) => {
    await requestCode(bench);
    await getButton(bench.phone, 'Change address').click();

    await signIn(bench, 'other@example.com');

    await expect(getHeading(bench.phone, 'What is your name?')).toBeVisible();
  });

  test('says how long to wait after too many tries', async ({
    bench,
    server,
    request,
    errorLog,
  }) => {
    errorLog.allowFailedRequests('/auth/code');
    for (let index = 0; index < 10; index += 1) {
      await request.post(`${server.apiUrl}/auth/code`, {data: {email: EMAIL}});
    }

    await requestCode(bench);

    await expect(bench.phone.getByRole('alert')).toContainText(
      /Too many tries. Wait \d+ minutes/,
    );
  });

  test("offers a retry when it can't connect", async ({bench}) => {
    await bench.phonePanel.setControl('Network', false);
    await requestCode(bench);
    await expect(bench.phone.getByRole('alert')).toContainText("Can't connect");
    await auditScreen(bench.phonePanel, 'states/cannot-connect');

    await bench.phonePanel.setControl('Network', true);
    await getButton(bench.phone, 'Try again').click();

    await expect(getHeading(bench.phone, 'Check your e-mail')).toBeVisible();
  });
});

test.describe('a patient', () => {
  test.beforeEach(({bench}) => setUpMetforminPatient(bench));

  test("restores on a new phone and connects it to the account's box", async ({
    bench,
    page,
  }) => {
    const {secondPhone} = bench;
    await bench.openSecondPhone();
    let releasePulls;
    const pullsReleased = new Promise(resolve => (releasePulls = resolve));
    await page.route('**/sync/pull*', route =>
      pullsReleased.then(() => route.continue()),
    );

    await signIn(bench, EMAIL, secondPhone);
    await expect(
      getHeading(secondPhone, 'Restoring your medications…'),
    ).toBeVisible();
    await auditScreen(bench.secondPhonePanel, 'states/restoring');
    releasePulls();
    for (const name of [
      'Allow notifications',
      'Allow Bluetooth',
      'Connect this phone',
    ]) {
      await getButton(secondPhone, name).click();
    }
    await bench.pillboxPanel.setControl('Pairing mode', true);
    await pairPillbox(secondPhone);

    await expect(getButton(secondPhone, /^Connected/)).toBeVisible();
    await expect(getDoseRow(secondPhone, '08:00', 'Metformin')).toBeVisible();
  });

  test('sees a failed restore instead of an empty Today', async ({
    bench,
    page,
    errorLog,
  }) => {
    errorLog.allowFailedRequests('/sync/pull');
    await bench.openSecondPhone();
    await page.route('**/sync/pull*', route => route.abort());

    await signIn(bench, EMAIL, bench.secondPhone);

    await expect(
      getHeading(bench.secondPhone, "Can't restore yet"),
    ).toBeVisible();
    await auditScreen(bench.secondPhonePanel, 'states/restore-failed');
  });

  test('sees the grace windows in clock times', async ({bench: {phone}}) => {
    await openSetting(phone, 'Reminders and timing');
    await getTextField(phone, 'Late: minutes after the dose').fill('90');

    await expect(
      getText(
        phone,
        'from 07:00 to 09:00 counts as taken, and until 09:30 as late',
      ),
    ).toBeVisible();
  });

  test('can be reminded early', async ({bench}) => {
    await openSetting(bench.phone, 'Reminders and timing');
    await getTextField(bench.phone, 'Remind me early, in minutes').fill('10');

    await getButton(bench.phone, 'Save').click();

    await expect
      .poll(() => getNextReminderInstant(bench))
      .toBe(getInstant('07:50'));
  });

  test('can choose a time zone by city', async ({bench}) => {
    await openSetting(bench.phone, 'Time zone');
    await getTextField(bench.phone, 'Search for a city').fill(' los angeles');
    await getButton(bench.phone, /^Los Angeles/).click();

    await getSheetButton(bench.phone, 'Change time zone').click();

    await expect(
      getButton(bench.phone, 'Time zone, Los Angeles'),
    ).toBeVisible();
    await expect
      .poll(() => getNextReminderInstant(bench))
      .toBe(getInstant('11:00'));
  });

  test('finds a change that the server refused in Settings, and can retry it', async ({
    bench,
    page,
  }) => {
    await page.route('**/sync/push', route =>
      route.continue({
        postData: route.request().postData().replace('Ramipril', ''),
      }),
    );
    await addMedication(bench.phone, {name: 'Ramipril'});

    await openSetting(bench.phone, '1 refused change');
    await expect(getText(bench.phone, 'Reason: record.name')).toBeVisible();
    await auditScreen(bench.phonePanel, 'states/refused-changes');
    await page.unrouteAll();
    await getButton(bench.phone, 'Try again').click();

    await expect(getHeading(bench.phone, 'No refused changes')).toBeVisible();
  });

  test('is told of changes that are not uploaded before signing out', async ({
    bench,
  }) => {
    await bench.waitUntilIdle();
    await bench.phonePanel.setControl('Network', false);
    await addMedication(bench.phone, {name: 'Ramipril'});

    await openSetting(bench.phone, 'Sign out');

    await expect(bench.phone.getByRole('dialog')).toContainText(
      '2 changes are not uploaded yet',
    );
    await getSheetButton(bench.phone, 'Sign out').click();
    await expect(getHeading(bench.phone, 'Welcome')).toBeVisible();
  });

  test('is asked to sign in after a 401', async ({bench, errorLog}) => {
    errorLog.allowFailedRequests('/sync/');
    await (await bench.createAccount(EMAIL, 'Ada')).client.delete('/account');

    await bench.openLid(1);

    await expect(getHeading(bench.phone, 'Please sign in again')).toBeVisible();
    await auditScreen(bench.phonePanel, 'states/expired');
  });

  test('starts afresh after deleting the account', async ({bench}) => {
    await openSetting(bench.phone, 'Delete account');
    await getSheetButton(bench.phone, 'Delete everything').click();

    await signIn(bench, EMAIL);

    await expect(getHeading(bench.phone, 'What is your name?')).toBeVisible();
  });

  test('can recover from a crash', async ({bench, page, errorLog}) => {
    errorLog.allowErrors('simulated crash');
    await page.evaluate(() => {
      window.lidwellBench.state.getState().phones.first.system.locale.uses24HourClock =
        () => {
          if (!window.isRepaired) {
            throw new Error('simulated crash');
          }
          return true;
        };
    });
    await getTab(bench.phone, 'Medications').click();
    await expect(getHeading(bench.phone, 'Something went wrong')).toBeVisible();
    await auditScreen(bench.phonePanel, 'states/crash');

    await page.evaluate(() => (window.isRepaired = true));
    await getButton(bench.phone, 'Try again').click();

    await expect(getDoseRow(bench.phone, '08:00', 'Metformin')).toBeVisible();
  });
});
