import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';

import {parseInput} from '@lidwell/core';

import {playScenario} from './playScenario';
import {scenarioSchema} from './scenario';

/** Prints the result of one file, and throws if the file is invalid or its `expect` differs. */
const replayFile = async (file: string): Promise<void> => {
  // npm runs scripts in the project root; INIT_CWD is where the user typed the path.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  const scenario = parseInput(
    scenarioSchema,
    JSON.parse(new TextDecoder().decode(bytes)),
  );
  if (!scenario.success) {
    throw new Error(scenario.message);
  }
  const result = await playScenario(scenario.data);
  console.log(JSON.stringify({file, ...result}));
  if (scenario.data.expect !== undefined) {
    assert.deepEqual(result, scenario.data.expect);
  }
};

const replayFiles = async (files: string[]): Promise<void> => {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      await replayFile(file);
    } catch (error) {
      console.error(
        `${file}: ${error instanceof Error ? error.message : String(error)}`,
      );
      process.exitCode = 1;
    }
  }
};

void replayFiles(process.argv.slice(2));
