import {SECOND_MS, type Instant} from '@lidwell/core';
import {Buffer} from 'buffer';
import {range} from 'es-toolkit';

import {PillboxError, type LogRecord, type LogStatus} from '../PillboxLink';

const PROTOCOL_VERSION = 1;
const STATUS_BYTE_COUNT = 20;
const RECORD_BYTE_COUNT = 12;
const MAX_TEXT_BYTE_COUNT = 128;
const CLOCK_SET_FLAG = 0x01;

const createDataError = (message: string) =>
  new PillboxError('invalidData', message);

const hasClockSetFlag = (flags: number) => (flags & CLOCK_SET_FLAG) !== 0;

export const decodeStatus = (base64: string): LogStatus => {
  const bytes = Buffer.from(base64, 'base64');
  // Another version may have another length, so the version is checked first.
  const version = bytes[0];
  if (version !== undefined && version !== PROTOCOL_VERSION) {
    throw new PillboxError(
      'unsupportedVersion',
      `Status has version ${version}, expected ${PROTOCOL_VERSION}`,
    );
  }
  if (bytes.length !== STATUS_BYTE_COUNT) {
    throw createDataError(
      `Status has ${bytes.length} bytes, expected ${STATUS_BYTE_COUNT}`,
    );
  }
  const oldestSeq = bytes.readUInt32LE(12);
  const newestSeq = bytes.readUInt32LE(16);
  if (oldestSeq > newestSeq || (oldestSeq === 0 && newestSeq !== 0)) {
    throw createDataError(
      `Status has an invalid range: oldestSeq ${oldestSeq}, newestSeq ${newestSeq}`,
    );
  }
  return {
    isClockSet: hasClockSetFlag(bytes.readUInt8(1)),
    era: bytes.readUInt16LE(2),
    boxTime: bytes.readUInt32LE(4) * SECOND_MS,
    logId: bytes.readUInt32LE(8),
    oldestSeq,
    newestSeq,
  };
};

export const decodePage = (base64: string): LogRecord[] => {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length % RECORD_BYTE_COUNT !== 0) {
    throw createDataError(
      `Page has ${bytes.length} bytes, expected a multiple of ${RECORD_BYTE_COUNT}`,
    );
  }
  return range(0, bytes.length, RECORD_BYTE_COUNT).map(offset => ({
    seq: bytes.readUInt32LE(offset),
    boxTime: bytes.readUInt32LE(offset + 4) * SECOND_MS,
    era: bytes.readUInt16LE(offset + 8),
    compartment: bytes.readUInt8(offset + 10) || null,
    isClockSet: hasClockSetFlag(bytes.readUInt8(offset + 11)),
  }));
};

/** Firmware often pads a fixed-size string with NUL, which the server cannot store. */
export const decodeText = (base64: string): string =>
  Buffer.from(base64, 'base64')
    .toString('utf8', 0, MAX_TEXT_BYTE_COUNT)
    .replaceAll('\0', '')
    .trim();

export const decodeSerial = (base64: string): string => {
  const serial = decodeText(base64);
  if (serial === '') {
    throw createDataError('Serial is empty');
  }
  return serial;
};

export const decodeBatteryLevel = (base64: string): number => {
  const level = Buffer.from(base64, 'base64')[0];
  if (level === undefined) {
    throw createDataError('Battery Level is empty');
  }
  return Math.min(level, 100);
};

export const encodeUint32 = (value: number): string => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value, 0);
  return bytes.toString('base64');
};

export const encodeInstant = (instant: Instant): string =>
  encodeUint32(Math.floor(instant / SECOND_MS));
