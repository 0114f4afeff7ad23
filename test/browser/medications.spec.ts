import {
  getButton,
  getDoseRow,
  getTab,
  getTextField,
  pickDateOrTime,
  setUpPatient,
} from './support/appSteps';
import {expect, test} from './support/fixtures';
import {
  getRadio,
  getSheetButton,
  getText,
  goBack,
  openMedication,
  setUpMetforminPatient,
} from './support/screenSteps';

test.describe('a new medication', () => {
  test.beforeEach(async ({bench}) => {
    await setUpPatient(bench, {hasPillbox: false});
    await getButton(bench.phone, 'Add your first medication').click();
    await getTextField(bench.phone, 'Name').fill('Aspirin');
  });

  test('needs only a name, and a double tap saves it once', async ({bench}) => {
    await getButton(bench.phone, 'Save').evaluate(button => [
      button.click(),
      button.click(),
    ]);

    await getDoseRow(bench.phone, '08:00', 'Aspirin').waitFor();
    await bench.waitUntilIdle();
    const {client} = await bench.createAccount('ada@example.com', 'Ada');
    const {changes} = (await client.get('/sync/pull')).data;
    expect(changes.filter(change => change.type === 'schedule')).toHaveLength(
      1,
    );
  });

  test('keeps what was typed beside its error, and accepts a decimal comma', async ({
    bench: {phone},
  }) => {
    await getTextField(phone, 'Amount per dose').fill('1,000');
    await getButton(phone, 'Save').click();
    await expect(phone.getByRole('alert')).toContainText(
      'could be read as a thousands number',
    );
    await expect(getTextField(phone, 'Amount per dose')).toHaveValue('1,000');

    await getTextField(phone, 'Amount per dose').fill('1,5');
    await getButton(phone, 'Save').click();

    await expect(getDoseRow(phone, '08:00', 'Aspirin')).toContainText(
      '1.5 tablets',
    );
  });

  test('shows its next dose before it is saved', async ({bench: {phone}}) => {
    await getRadio(phone, 'Chosen days').click();
    await phone.getByRole('checkbox', {name: 'Friday'}).click();

    await expect(
      getText(phone, 'Next dose: Fri 15 Jan at 08:00'),
    ).toBeVisible();
  });

  test('updates its next dose when that time passes', async ({bench}) => {
    await getText(bench.phone, 'Next dose: today at 08:00').waitFor();

    await bench.setClock('08:01');

    await expect(
      getText(bench.phone, 'Next dose: tomorrow at 08:00'),
    ).toBeVisible();
  });

  test('asks before it is discarded', async ({bench: {phone}}) => {
    await goBack(phone);
    await getSheetButton(phone, 'Keep editing').click();
    await expect(getTextField(phone, 'Name')).toHaveValue('Aspirin');

    await goBack(phone);
    await getSheetButton(phone, 'Discard changes').click();

    await expect(getButton(phone, 'Add your first medication')).toBeVisible();
  });

  test('is listed as ended after its end date', async ({bench}) => {
    await pickDateOrTime(bench.phone, 'End date (optional)', '2027-01-11');
    await getButton(bench.phone, 'Save').click();
    await getTab(bench.phone, 'Medications').click();

    await bench.setClock('00:05', '2027-01-12');

    await expect(getButton(bench.phone, /^Aspirin/)).toContainText(
      'Course ended 11 Jan 2027',
    );
  });
});

test.describe('an existing medication', () => {
  test.beforeEach(async ({bench}) => {
    await setUpMetforminPatient(bench);
    await openMedication(bench.phone, 'Metformin');
  });

  for (const [choice, expectedRows] of [
    ['Skip and save', [/^08:00.*Skipped/, /^09:00.*Upcoming/, /^20:00/]],
    ['Keep and save', [/^08:00.*Due/, /^20:00/]],
  ]) {
    test(`asks about a due dose that an edit drops: ${choice}`, async ({
      bench,
    }) => {
      await bench.setClock('07:30');
      await pickDateOrTime(bench.phone, 'Time 1', '09:00');
      await getButton(bench.phone, 'Save').click();

      await getSheetButton(bench.phone, choice).click();

      await getTab(bench.phone, 'Today').click();
      await expect(getButton(bench.phone, /Metformin/)).toHaveText(
        expectedRows,
      );
    });
  }

  test('can be deleted while it has no history', async ({bench: {phone}}) => {
    await getButton(phone, 'Delete').click();
    await getSheetButton(phone, 'Delete medication').click();

    await expect(getButton(phone, 'Add your first medication')).toBeVisible();
  });

  test('can be archived and restored, with its next doses shown first', async ({
    bench,
  }) => {
    const {phone} = bench;
    await getButton(phone, 'Archive').click();
    await getSheetButton(phone, 'Archive medication').click();
    await bench.setClock('12:00');
    await getButton(phone, 'Archived (1)').click();

    await getButton(phone, 'Restore Metformin').click();
    await expect(phone.getByRole('dialog')).toContainText(
      'Next dosesToday at 20:00',
    );
    await getSheetButton(phone, 'Restore').click();

    await getTab(phone, 'Today').click();
    await expect(getButton(phone, /Metformin/)).toHaveText([/^20:00/]);
  });
});
