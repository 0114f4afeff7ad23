const formatStandardUuid = (shortUuid: string) =>
  `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

const formatLidLogUuid = (shortUuid: string) =>
  `7c1d${shortUuid}-5b8e-4f3a-9c62-e1a47d90b3f5`;

const DEVICE_INFORMATION_SERVICE = formatStandardUuid('180a');
const BATTERY_SERVICE = formatStandardUuid('180f');
export const LID_LOG_SERVICE = formatLidLogUuid('0001');

export const CHARACTERISTICS = {
  serial: {
    service: DEVICE_INFORMATION_SERVICE,
    uuid: formatStandardUuid('2a25'),
  },
  firmware: {
    service: DEVICE_INFORMATION_SERVICE,
    uuid: formatStandardUuid('2a26'),
  },
  battery: {service: BATTERY_SERVICE, uuid: formatStandardUuid('2a19')},
  status: {service: LID_LOG_SERVICE, uuid: formatLidLogUuid('0002')},
  cursor: {service: LID_LOG_SERVICE, uuid: formatLidLogUuid('0003')},
  page: {service: LID_LOG_SERVICE, uuid: formatLidLogUuid('0004')},
  clock: {service: LID_LOG_SERVICE, uuid: formatLidLogUuid('0005')},
};

export type CharacteristicName = keyof typeof CHARACTERISTICS;
