import {deviceSchema} from '@lidwell/core';
import fc from 'fast-check';

import {PillboxError} from '../PillboxLink';
import {
  decodeBatteryLevel,
  decodePage,
  decodeSerial,
  decodeStatus,
  decodeText,
  encodeInstant,
  encodeUint32,
} from './codec';

const EXAMPLE_STATUS = '01 01 0300 e8f63d6b 78563412 01000000 29000000';
const EXAMPLE_RECORD = '29000000 d8f63d6b 0300 02 01';
const FUZZ_OPTIONS = {seed: 1, numRuns: 5000};

const toBase64 = (hex: string) =>
  Buffer.from(hex.replaceAll(' ', ''), 'hex').toString('base64');

const matchErrorCode = (code: string) => expect.objectContaining({code});

// Most random values fail the version check, so half of them get a valid first byte.
const randomValues = fc
  .oneof(
    fc.uint8Array({maxLength: 600, size: 'max'}),
    fc
      .uint8Array({minLength: 17, maxLength: 23})
      .map(bytes => Uint8Array.of(1, ...bytes)),
  )
  .map(bytes => Buffer.from(bytes).toString('base64'));

describe('decodeStatus', () => {
  test("decodes the protocol's example", () => {
    expect(decodeStatus(toBase64(EXAMPLE_STATUS))).toEqual({
      isClockSet: true,
      era: 3,
      boxTime: Date.parse('2027-01-06T08:10:16Z'),
      logId: 0x12345678,
      oldestSeq: 1,
      newestSeq: 41,
    });
  });

  test('ignores the unassigned flag bits', () => {
    const status = decodeStatus(
      toBase64(EXAMPLE_STATUS.replace('01 01', '01 fe')),
    );

    expect(status.isClockSet).toBe(false);
  });

  test('reports an unknown version of any length', () => {
    expect(() => decodeStatus(toBase64('02 01 03'))).toThrow(
      matchErrorCode('unsupportedVersion'),
    );
  });

  test.each([
    ['no bytes', ''],
    ['19 bytes', EXAMPLE_STATUS.slice(0, -2)],
    ['21 bytes', `${EXAMPLE_STATUS} 00`],
    [
      'oldestSeq above newestSeq',
      '01 01 0300 e8f63d6b 78563412 2a000000 29000000',
    ],
    [
      'oldestSeq 0 in a log with records',
      '01 01 0300 e8f63d6b 78563412 00000000 29000000',
    ],
  ])('rejects %s', (_description, hex) => {
    expect(() => decodeStatus(toBase64(hex))).toThrow(
      matchErrorCode('invalidData'),
    );
  });
});

describe('decodePage', () => {
  test("decodes the protocol's example", () => {
    expect(decodePage(toBase64(EXAMPLE_RECORD))).toEqual([
      {
        seq: 41,
        boxTime: Date.parse('2027-01-06T08:10:00Z'),
        era: 3,
        compartment: 2,
        isClockSet: true,
      },
    ]);
  });

  test('decodes compartment 0 as none', () => {
    expect(decodePage(toBase64('29000000 d8f63d6b 0300 00 01'))).toMatchObject([
      {compartment: null},
    ]);
  });

  test('rejects a page that is cut mid-record', () => {
    expect(() => decodePage(toBase64(`${EXAMPLE_RECORD} 2a00`))).toThrow(
      matchErrorCode('invalidData'),
    );
  });
});

test('decodeSerial removes NUL padding', () => {
  expect(decodeSerial(toBase64('4c572d31 000000'))).toBe('LW-1');
});

test('decodeSerial rejects a blank serial', () => {
  expect(() => decodeSerial(toBase64('20 00'))).toThrow(
    matchErrorCode('invalidData'),
  );
});

test('decodeBatteryLevel caps the level at 100', () => {
  expect(decodeBatteryLevel(toBase64('ff'))).toBe(100);
});

test('encodeUint32 writes little-endian bytes', () => {
  expect(encodeUint32(0xf2345678)).toBe(toBase64('785634f2'));
});

test('encodeInstant writes whole Unix seconds', () => {
  expect(encodeInstant(Date.parse('2027-01-06T08:10:16.999Z'))).toBe(
    toBase64('e8f63d6b'),
  );
});

describe('random bytes', () => {
  test.each(
    Object.entries({
      decodeStatus,
      decodePage,
      decodeSerial,
      decodeBatteryLevel,
    }),
  )('%s returns a value or throws a PillboxError', (_name, decodeValue) => {
    const isHandled = (value: string) => {
      try {
        return decodeValue(value) !== undefined;
      } catch (error) {
        return error instanceof PillboxError;
      }
    };

    fc.assert(fc.property(randomValues, isHandled), FUZZ_OPTIONS);
  });

  test('decodeText returns text that the server accepts', () => {
    const isAccepted = (value: string) =>
      deviceSchema.shape.firmware.safeParse(decodeText(value)).success;

    fc.assert(fc.property(randomValues, isAccepted), FUZZ_OPTIONS);
  });
});
