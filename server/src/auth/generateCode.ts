import {randomInt} from 'node:crypto';

import {CODE_LENGTH} from '@lidwell/core';

export const generateCode = (alphabet: string): string =>
  Array.from({length: CODE_LENGTH}, () =>
    alphabet.charAt(randomInt(alphabet.length)),
  ).join('');
