import {
  getButton,
  getTab,
  getTextField,
  pairPillbox,
  setUpPatient,
} from './support/appSteps';
import {expect, test} from './support/fixtures';
import {auditScreen} from './support/screenAudit';
import {
  getHeading,
  getSheetButton,
  getText,
  goBack,
  openSetting,
} from './support/screenSteps';

const startScan = ({phone}) => getButton(phone, 'Search for pillbox').click();
const getFoundPillbox = ({phone}) =>
  getButton(phone, 'Pillbox 0001, Strong signal');

const expectPairingState = async (bench, title) => {
  await expect(getHeading(bench.phone, title)).toBeVisible();
  await auditScreen(bench.phonePanel, `pairing/${title}`);
};

test.describe('Pair Device', () => {
  test.beforeEach(async ({bench}) => {
    await setUpPatient(bench, {hasPillbox: false});
    await getButton(bench.phone, 'No pillbox').click();
  });

  test('resumes the scan by itself when Bluetooth is turned on', async ({
    bench,
  }) => {
    await bench.phonePanel.setControl('Bluetooth', 'Off');
    await startScan(bench);
    await expectPairingState(bench, 'Turn on Bluetooth');

    await bench.phonePanel.setControl('Bluetooth', 'On');

    await expect(getFoundPillbox(bench)).toBeVisible();
  });

  test('offers a retry when no box is found', async ({bench}) => {
    await bench.pillboxPanel.setControl('In range', false);
    await startScan(bench);
    await bench.setClock('06:05');
    await expectPairingState(bench, 'No pillbox found');

    await bench.pillboxPanel.setControl('In range', true);
    await getButton(bench.phone, 'Try again').click();

    await expect(getFoundPillbox(bench)).toBeVisible();
  });

  for (const [control, value, title, settingsPage] of [
    [
      'Bluetooth permission',
      'Refused',
      'Bluetooth is not allowed',
      'application',
    ],
    ['Location', false, 'Turn on Location', 'location'],
  ]) {
    test(`links "${title}" to the settings`, async ({bench}) => {
      await bench.phonePanel.setControl(control, value);
      await startScan(bench);
      await expectPairingState(bench, title);

      await getButton(bench.phone, 'Open settings').click();

      await expect(bench.phonePanel.card).toContainText(
        `${settingsPage} settings`,
      );
    });
  }

  test('says so when the device has no Bluetooth', async ({bench}) => {
    await bench.phonePanel.setControl('Bluetooth', 'Unsupported');
    await startScan(bench);
    await expectPairingState(bench, 'This device has no Bluetooth');
  });

  for (const [panel, control, value, title] of [
    ['phonePanel', 'Accept the pairing prompt', false, 'Pairing was refused'],
    [
      'phonePanel',
      'Drop at the next status read',
      true,
      'The connection was lost',
    ],
    [
      'pillboxPanel',
      'Unknown protocol version',
      true,
      'Lidwell needs an update',
    ],
  ]) {
    test(`saves nothing after "${title}"`, async ({bench}) => {
      await bench[panel].setControl(control, value);
      await startScan(bench);
      await getFoundPillbox(bench).click();
      await expectPairingState(bench, title);

      await goBack(bench.phone);

      await expect(getButton(bench.phone, 'No pillbox')).toBeVisible();
    });
  }

  test('shows progress, then the serial and battery', async ({bench}) => {
    await bench.phonePanel.setControl('Latency', '1 s');
    await startScan(bench);

    await getFoundPillbox(bench).click();

    await expect(
      getHeading(bench.phone, 'Connecting to Pillbox 0001…'),
    ).toBeVisible();
    await expect(
      getText(bench.phone, 'Serial LW-0001 Battery 87%'),
    ).toBeVisible();
  });

  test('stops the scan when the user leaves', async ({bench, page}) => {
    const isScanning = () =>
      page.evaluate(
        () =>
          window.lidwellBench.state.getState().phones.first.radio.isScanning,
      );
    await startScan(bench);
    await expect.poll(isScanning).toBe(true);

    await goBack(bench.phone);

    await expect.poll(isScanning).toBe(false);
  });
});

test.describe('with a paired box', () => {
  test.beforeEach(({bench}) => setUpPatient(bench));

  test('pairing another box replaces the first', async ({bench}) => {
    await bench.addSecondPillbox();
    await openSetting(bench.phone, 'Pair another pillbox');

    await pairPillbox(bench.phone, 'Pillbox 0002');

    await expect(getText(bench.phone, /^Serial/)).toHaveText([
      'Serial LW-0002',
    ]);
  });

  test('a lost bond asks for pairing, which brings the openings since', async ({
    bench,
  }) => {
    await bench.pillboxPanel.pressButton('Forget bonds');
    await bench.openLid(4);
    await getButton(bench.phone, 'Pair again').click();

    await bench.pillboxPanel.setControl('Pairing mode', true);
    await pairPillbox(bench.phone);

    await expect(getText(bench.phone, 'Compartment 4')).toBeVisible();
  });

  test('the chip says when an offline box was last seen', async ({bench}) => {
    await bench.pillboxPanel.setControl('In range', false);
    await expect(
      getButton(
        bench.phone,
        /^Offline, Battery 87%, Last seen today at 06:0\d$/,
      ),
    ).toBeVisible();
  });

  test('the battery banner appears below 20%', async ({bench}) => {
    await bench.pillboxPanel.setControl('Battery', 20);
    await getButton(bench.phone, 'Connected, Battery 20%').waitFor();
    await expect(getText(bench.phone, 'Pillbox battery is low')).toHaveCount(0);

    await bench.pillboxPanel.setControl('Battery', 19);

    await expect(
      getText(bench.phone, 'Pillbox battery is low (19%)'),
    ).toBeVisible();
  });

  test('an opening between two power losses is listed with an unknown time', async ({
    bench,
  }) => {
    await bench.pillboxPanel.setControl('In range', false);
    await bench.pillboxPanel.pressButton('Lose power');
    await bench.openLid(1);
    await bench.pillboxPanel.pressButton('Lose power');

    await bench.pillboxPanel.setControl('In range', true);

    await expect(getText(bench.phone, 'Opening, time unknown')).toBeVisible();
  });

  test('a rename shows in Settings', async ({bench}) => {
    await openSetting(bench.phone, 'Rename pillbox');
    await getTextField(bench.phone, 'Nickname').fill('  Bedside ');

    await getButton(bench.phone, 'Save').click();

    await expect(getText(bench.phone, /^Bedside$/)).toBeVisible();
  });

  test('unpairing keeps past openings', async ({bench}) => {
    await bench.openLid(3);
    await openSetting(bench.phone, 'Unpair');

    await getSheetButton(bench.phone, 'Unpair pillbox').click();

    await getTab(bench.phone, 'Today').click();
    await expect(getButton(bench.phone, 'No pillbox')).toBeVisible();
    await expect(getText(bench.phone, 'Compartment 3')).toBeVisible();
  });
});
