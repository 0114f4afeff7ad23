import {toPillboxError} from './errorMapping';

test.each([
  ['a native timeout', {errorCode: 3}, 'timeout'],
  ['an id from another iPhone', {errorCode: 204}, 'unknownBleId'],
  [
    'an Android link loss with HCI reason 8',
    {errorCode: 201, attErrorCode: 8},
    'disconnected',
  ],
  [
    'an Android link loss for a missing key',
    {errorCode: 201, attErrorCode: 6},
    'bondFailed',
  ],
  [
    'a read with ATT error 6',
    {errorCode: 402, attErrorCode: 6},
    'operationFailed',
  ],
  [
    'a read with insufficient authentication',
    {errorCode: 402, attErrorCode: 5},
    'bondFailed',
  ],
  [
    'a read with insufficient encryption',
    {errorCode: 402, attErrorCode: 15},
    'bondFailed',
  ],
  [
    'an Android authentication failure',
    {errorCode: 402, androidErrorCode: 137},
    'bondFailed',
  ],
  [
    'an iOS connect to a box that removed the bond',
    {errorCode: 200, iosErrorCode: 14},
    'bondFailed',
  ],
])('%s (%j) maps to %s', (_description, codes, expectedCode) => {
  const error = Object.assign(new Error('native failure'), codes);

  expect(toPillboxError('read status', error).code).toBe(expectedCode);
});
