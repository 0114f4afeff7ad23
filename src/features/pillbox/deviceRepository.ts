import {shortTextField, type Change, type Device} from '@lidwell/core';
import {orderBy} from 'es-toolkit';

import {listRecords} from '../storage/recordRepository';
import type {SqlExecutor} from '../storage/sql';
import {
  getEditTimestamp,
  type StoreTransaction,
} from '../storage/StoreTransaction';

/** Two offline phones can each pair a box. The one edited last comes first. */
export const listPairedDevices = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<Device[]> => {
  const devices = await listRecords(sql, ownerId, 'device');
  return orderBy(
    devices.filter(device => device.status !== 'unpaired'),
    ['updatedAt', 'id'],
    ['desc', 'asc'],
  );
};

export const findPairedDevice = async (
  sql: SqlExecutor,
  ownerId: string,
): Promise<Device | null> => {
  const [device] = await listPairedDevices(sql, ownerId);
  return device ?? null;
};

/** Stores `devices` as a user's edit, which is the only write that moves `updatedAt`. */
export const saveDeviceEdits = async (
  transaction: StoreTransaction,
  devices: readonly Device[],
): Promise<void> => {
  const timestamp = await transaction.createTimestamp();
  await transaction.saveChanges(
    devices.map((device): Change => ({
      type: 'device',
      record: {...device, updatedAt: getEditTimestamp(timestamp, device)},
    })),
  );
};

export const renamePairedDevice = async (
  transaction: StoreTransaction,
  nickname: string,
): Promise<void> => {
  const device = await findPairedDevice(transaction.sql, transaction.ownerId);
  if (!device) {
    throw new Error(`owner ${transaction.ownerId} has no paired device`);
  }
  await saveDeviceEdits(transaction, [
    {...device, nickname: shortTextField.parse(nickname)},
  ]);
};

export const unpairDevices = (
  transaction: StoreTransaction,
  devices: readonly Device[],
): Promise<void> =>
  saveDeviceEdits(
    transaction,
    devices.map(device => ({...device, status: 'unpaired'})),
  );
