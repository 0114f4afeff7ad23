import {useStore} from 'zustand';

import type {RadioSettings} from '../../pillbox/radioSettings';
import type {VirtualRadio} from '../../pillbox/VirtualRadio';
import {SelectField, SwitchField, type Options} from './controls';

const BLUETOOTH_STATES: Options<RadioSettings['bluetoothState']> = [
  ['PoweredOn', 'On'],
  ['PoweredOff', 'Off'],
  ['Unsupported', 'Unsupported'],
];
const FAILING_CONNECT_COUNTS: Options<number> = [
  [0, 'None'],
  [1, 'The next one'],
  [2, 'The next two'],
  [3, 'The next three'],
];
const PAGE_FAULTS: Options<RadioSettings['pageFault']> = [
  [null, 'Succeeds'],
  ['repeat', 'Repeats records'],
  ['drop', 'Drops the link'],
  ['garbage', 'Returns garbage'],
  ['hang', 'Never answers'],
];
const LATENCIES: Options<number> = [
  [0, 'None'],
  [100, '100 ms'],
  [1000, '1 s'],
];

export const BluetoothSettings = ({radio}: {radio: VirtualRadio}) => {
  const settings = useStore(radio.settings);
  const bindSetting = <Key extends keyof RadioSettings>(key: Key) => ({
    value: settings[key],
    onChange: (value: RadioSettings[Key]) =>
      radio.settings.setState({[key]: value}),
  });
  return (
    <>
      <SelectField
        label="Bluetooth"
        options={BLUETOOTH_STATES}
        {...bindSetting('bluetoothState')}
      />
      <SwitchField label="Location" {...bindSetting('isLocationEnabled')} />
      <SwitchField
        label="Accept the pairing prompt"
        {...bindSetting('acceptsBondPrompt')}
      />
      <SelectField
        label="Failing connections"
        options={FAILING_CONNECT_COUNTS}
        {...bindSetting('failingConnectCount')}
      />
      <SelectField
        label="Next page read"
        options={PAGE_FAULTS}
        {...bindSetting('pageFault')}
      />
      <SelectField
        label="Latency"
        options={LATENCIES}
        {...bindSetting('latencyMs')}
      />
      <SwitchField
        label="Drop at the next status read"
        {...bindSetting('dropsAtNextStatusRead')}
      />
      <div className="row">
        <button onClick={() => radio.dropConnections()}>Drop connection</button>
      </div>
    </>
  );
};
