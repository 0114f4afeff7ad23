import type {Device} from '@lidwell/core';

const LOW_BATTERY_PCT = 20;

export const isBatteryLow = (device: Device): boolean =>
  device.batteryPct < LOW_BATTERY_PCT;
