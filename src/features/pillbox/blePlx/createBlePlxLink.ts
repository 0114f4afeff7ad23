import {noop, once} from 'es-toolkit';
import EventEmitter from 'eventemitter3';

import type {Clock} from '../../../shared/clock';
import {
  PillboxError,
  type PillboxLink,
  type PillboxLinkEvents,
} from '../PillboxLink';
import type {BleClient} from './BleClient';
import {
  decodeBatteryLevel,
  decodePage,
  decodeSerial,
  decodeStatus,
  decodeText,
  encodeInstant,
  encodeUint32,
} from './codec';
import {RADIO_STATES} from './errorMapping';
import {GattConnection} from './GattConnection';
import {OperationScope} from './OperationScope';
import {startScan} from './startScan';

export type BlePlxLinkOptions = {
  /** Called at the link's first use, because constructing a manager raises iOS's permission prompt. */
  createManager: () => BleClient;
  clock: Clock;
};

const createCancellation = () =>
  new PillboxError('cancelled', 'the operation was cancelled by the app');

export const createBlePlxLink = ({
  createManager,
  clock,
}: BlePlxLinkOptions): PillboxLink => {
  const getManager = once(createManager);
  const events = new EventEmitter<PillboxLinkEvents>();
  let currentConnection: GattConnection | null = null;
  let currentScan: OperationScope | null = null;

  const getConnection = () => {
    if (!currentConnection) {
      throw new PillboxError('disconnected', 'connect has not been called');
    }
    return currentConnection;
  };

  const readStatus = async () =>
    decodeStatus(await getConnection().readValue('status'));

  const disconnect = async () => currentConnection?.close(createCancellation());

  return {
    readStatus,
    disconnect,

    onRadioChange: listener => {
      const subscription = getManager().onStateChange(bleState => {
        const state = RADIO_STATES[bleState];
        if (state) {
          listener(state);
        }
      }, false);
      return () => subscription.remove();
    },

    scan: (onAdvertisement, onError) => {
      // ble-plx leaks the listener of a scan that is started over another.
      currentScan?.close(createCancellation());
      const scope = new OperationScope(clock);
      currentScan = scope;
      scope.onClose(reason => {
        if (reason.code !== 'cancelled') {
          onError(reason);
        }
      });
      void startScan(getManager(), scope, onAdvertisement);
      return () => scope.close(createCancellation());
    },

    connect: async (bleId, {mode, signal}) => {
      await disconnect();
      if (signal.aborted) {
        throw createCancellation();
      }
      const connection = new GattConnection(getManager(), clock, bleId);
      currentConnection = connection;
      const handleAbort = () => void connection.close(createCancellation());
      signal.addEventListener('abort', handleAbort);
      connection.onClose(reason => {
        signal.removeEventListener('abort', handleAbort);
        events.emit('disconnect', reason);
      });
      await connection.open(mode);
    },

    readInfo: async () => {
      const connection = getConnection();
      return {
        serial: decodeSerial(await connection.readValue('serial')),
        firmware: decodeText(await connection.readValue('firmware')),
        batteryPct: decodeBatteryLevel(await connection.readValue('battery')),
      };
    },

    startNotifications: async () => {
      const connection = getConnection();
      // A monitor has no ready signal, so a read establishes the encryption that it needs.
      await readStatus();
      await connection.monitorValue(
        'status',
        value => events.emit('status', decodeStatus(value)),
        error => void connection.close(error),
      );
      // A box that fails to notify its battery level must still deliver its openings.
      await connection.monitorValue(
        'battery',
        value => events.emit('battery', decodeBatteryLevel(value)),
        noop,
      );
    },

    eventsAfter: async seq => {
      const connection = getConnection();
      await connection.writeValue('cursor', encodeUint32(seq));
      return decodePage(await connection.readValue('page'));
    },

    setClock: async instant =>
      getConnection().writeValue('clock', encodeInstant(instant)),

    subscribe: listeners => {
      events.on('status', listeners.status);
      events.on('battery', listeners.battery);
      events.on('disconnect', listeners.disconnect);
      return () => {
        events.off('status', listeners.status);
        events.off('battery', listeners.battery);
        events.off('disconnect', listeners.disconnect);
      };
    },
  };
};
