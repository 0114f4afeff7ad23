import {spawnSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {playScenario} from '../../dev/replay/playScenario';
import {scenarioSchema} from '../../dev/replay/scenario';

const SCENARIO_DIRECTORY = join(__dirname, '../scenarios');

const readScenario = name =>
  JSON.parse(readFileSync(join(SCENARIO_DIRECTORY, name), 'utf8'));

test.each(readdirSync(SCENARIO_DIRECTORY))('%s', async name => {
  const scenario = readScenario(name);
  expect(await playScenario(scenarioSchema.parse(scenario))).toEqual(
    scenario.expect,
  );
});

describe('npm run replay', () => {
  const runReplay = scenario => {
    const directory = mkdtempSync(join(tmpdir(), 'lidwell-replay-'));
    const file = join(directory, 'scenario.json');
    writeFileSync(file, JSON.stringify(scenario));
    const result = spawnSync('npm', ['run', '-s', 'replay', '--', file], {
      encoding: 'utf8',
      env: {...process.env, TZ: 'Pacific/Chatham'},
    });
    rmSync(directory, {recursive: true});
    return {...result, file};
  };

  test("prints the result as JSON, whatever the machine's zone", () => {
    const scenario = readScenario('slots-spring-forward.json');
    const {status, stdout, file} = runReplay(scenario);
    expect([status, JSON.parse(stdout)]).toEqual([
      0,
      {file, ...scenario.expect},
    ]);
  });

  test('exits with 1 and shows the difference from "expect"', () => {
    const scenario = readScenario('check-04-late.json');
    scenario.expect.looks[0].slots[0].status = 'taken';
    expect(runReplay(scenario)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/'late'[^]*'taken'/),
    });
  });

  test('names the invalid field of a malformed file', () => {
    expect(runReplay({timezone: 'Mars/Olympus', steps: []})).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(
        'timezone: must be an IANA time zone name',
      ),
    });
  });
});
