// The box's side of the protocol. It shares no code with the app's codec, so that each checks the other.
import {Buffer} from 'buffer';
import {range} from 'es-toolkit';

import type {VirtualPillbox, VirtualRecord} from './VirtualPillbox';

export const RECORD_BYTE_COUNT = 12;
export const MAX_PAGE_RECORD_COUNT = 42;
export const LID_LOG_SERVICE = '7c1d0001-5b8e-4f3a-9c62-e1a47d90b3f5';

export type Attribute =
  'serial' | 'firmware' | 'battery' | 'status' | 'cursor' | 'page' | 'clock';

const GATT_TABLE: Record<string, Record<string, Attribute>> = {
  '0000180a-0000-1000-8000-00805f9b34fb': {
    '00002a25-0000-1000-8000-00805f9b34fb': 'serial',
    '00002a26-0000-1000-8000-00805f9b34fb': 'firmware',
  },
  '0000180f-0000-1000-8000-00805f9b34fb': {
    '00002a19-0000-1000-8000-00805f9b34fb': 'battery',
  },
  [LID_LOG_SERVICE]: {
    '7c1d0002-5b8e-4f3a-9c62-e1a47d90b3f5': 'status',
    '7c1d0003-5b8e-4f3a-9c62-e1a47d90b3f5': 'cursor',
    '7c1d0004-5b8e-4f3a-9c62-e1a47d90b3f5': 'page',
    '7c1d0005-5b8e-4f3a-9c62-e1a47d90b3f5': 'clock',
  },
};

export const findAttribute = (
  serviceUuid: string,
  characteristicUuid: string,
): Attribute | undefined => GATT_TABLE[serviceUuid]?.[characteristicUuid];

const encodeInteger = (value: number, byteCount: number) =>
  range(byteCount).map(index => (value >>> (8 * index)) & 0xff);

const encodeRecord = (record: VirtualRecord) => [
  ...encodeInteger(record.seq, 4),
  ...encodeInteger(record.timeSeconds, 4),
  ...encodeInteger(record.era, 2),
  record.compartment ?? 0,
  Number(record.isClockSet),
];

export const encodeStatus = (pillbox: VirtualPillbox): Buffer => {
  const {protocolVersion, isClockSet, era, logId, records} =
    pillbox.state.getState();
  return Buffer.from([
    protocolVersion,
    Number(isClockSet),
    ...encodeInteger(era, 2),
    ...encodeInteger(pillbox.getClockSeconds(), 4),
    ...encodeInteger(logId, 4),
    ...encodeInteger(records.at(0)?.seq ?? 0, 4),
    ...encodeInteger(records.at(-1)?.seq ?? 0, 4),
  ]);
};

export const encodePage = (pillbox: VirtualPillbox, cursor: number): Buffer =>
  Buffer.from(
    pillbox.state
      .getState()
      .records.filter(record => record.seq > cursor)
      .slice(0, MAX_PAGE_RECORD_COUNT)
      .flatMap(encodeRecord),
  );
