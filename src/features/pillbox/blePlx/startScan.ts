import {noop} from 'es-toolkit';
import type {ScanMode} from 'react-native-ble-plx';

import type {Advertisement} from '../PillboxLink';
import type {BleClient, BleListener, ScannedDevice} from './BleClient';
import {toPillboxError} from './errorMapping';
import {LID_LOG_SERVICE} from './gattProfile';
import type {OperationScope} from './OperationScope';
import {waitForRadio} from './waitForRadio';

// Android's default, low power, can take many seconds to find a box.
const LOW_LATENCY_SCAN_MODE = 2 as ScanMode.LowLatency;

/** Scans until `scope` closes. A failure closes `scope` with its error. */
export const startScan = async (
  manager: BleClient,
  scope: OperationScope,
  onAdvertisement: (advertisement: Advertisement) => void,
): Promise<void> => {
  const handleResult: BleListener<ScannedDevice> = (error, device) => {
    if (error) {
      scope.close(toPillboxError('scan', error));
    } else if (device) {
      onAdvertisement({
        bleId: device.id,
        // `name` comes from the system's cache; `localName` is the advertised one.
        name: device.localName ?? device.name,
        rssi: device.rssi,
      });
    }
  };

  try {
    await waitForRadio(manager, scope);
    await scope.runOperation('scan', null, () => {
      // Stopping fails only when the radio has already ended the scan.
      scope.onClose(() => void manager.stopDeviceScan().catch(noop));
      return manager.startDeviceScan(
        [LID_LOG_SERVICE],
        {scanMode: LOW_LATENCY_SCAN_MODE, allowDuplicates: true},
        handleResult,
      );
    });
  } catch (error) {
    scope.close(toPillboxError('scan', error));
  }
};
