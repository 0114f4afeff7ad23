import {deriveDeviceId, shortTextField, type Device} from '@lidwell/core';

import {findRecord} from '../../storage/recordRepository';
import type {SqlExecutor} from '../../storage/sql';
import type {StoreTransaction} from '../../storage/StoreTransaction';
import {
  findPairedDevice,
  listPairedDevices,
  saveDeviceEdits,
  unpairDevices,
} from '../deviceRepository';
import {
  connectionTargetValue,
  getEraOffsetsValue,
  isClockSetPendingValue,
} from '../localState';
import {addMeasurement} from '../sync/eraOffsets';
import type {InspectedPillbox} from './inspectPillbox';

export const loadNicknames = async (
  sql: SqlExecutor,
  ownerId: string,
  serial: string,
): Promise<{knownNickname: string | null; replacedNickname: string | null}> => {
  const deviceId = deriveDeviceId(ownerId, serial);
  const knownDevice = await findRecord(sql, ownerId, 'device', deviceId);
  const pairedDevice = await findPairedDevice(sql, ownerId);
  const replacedDevice = pairedDevice?.id === deviceId ? null : pairedDevice;
  return {
    knownNickname: knownDevice?.nickname ?? null,
    replacedNickname: replacedDevice?.nickname ?? null,
  };
};

/** Starts after the newest record: earlier openings are a factory's or another person's. */
const createDevice = (
  ownerId: string,
  {info, status}: InspectedPillbox,
): Omit<Device, 'nickname' | 'status'> => ({
  ...info,
  id: deriveDeviceId(ownerId, info.serial),
  ownerId,
  updatedAt: 0,
  bleId: null,
  logId: status.logId,
  lastSeq: status.newestSeq,
  lastSeenAt: status.requestedAt,
});

/** Makes `pillbox` the account's only paired box. A box that the account knows keeps its `logId` and `lastSeq`. */
export const savePairing = async (
  transaction: StoreTransaction,
  pillbox: InspectedPillbox,
  nickname: string,
): Promise<void> => {
  const {sql, ownerId} = transaction;
  const deviceId = deriveDeviceId(ownerId, pillbox.info.serial);
  const pairedDevices = await listPairedDevices(sql, ownerId);
  await unpairDevices(
    transaction,
    pairedDevices.filter(device => device.id !== deviceId),
  );

  const knownDevice = await findRecord(sql, ownerId, 'device', deviceId);
  await saveDeviceEdits(transaction, [
    {
      ...(knownDevice ?? createDevice(ownerId, pillbox)),
      nickname: shortTextField.parse(nickname),
      status: 'offline',
    },
  ]);

  const offsetsValue = getEraOffsetsValue(deviceId);
  const offsets = addMeasurement(await offsetsValue.read(sql), pillbox.status);
  await offsetsValue.write(sql, offsets);
  await isClockSetPendingValue.write(sql, true);
  await connectionTargetValue.write(sql, {deviceId, bleId: pillbox.bleId});
};
