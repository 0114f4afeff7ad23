import {useStore} from 'zustand';

import {PHONE_TITLES, type Bench} from '../bench/Bench';
import type {BenchPhone} from '../phone/BenchPhone';
import {BluetoothSettings} from './BluetoothSettings';
import {Card, Disclosure, SwitchField} from './controls';
import {
  DisplayedNotifications,
  PendingNotifications,
} from './notificationLists';
import {SharedItems} from './SharedItems';
import {DisplaySettings, PermissionSettings} from './systemSettings';

export const PhoneCard = ({
  bench,
  phone,
}: {
  bench: Bench;
  phone: BenchPhone;
}) => {
  const {settings} = phone.system;
  const {isOnline, isForeground, openedSettingsPage} = useStore(settings);
  const isBusy = useStore(bench.state, state => state.activity !== null);
  return (
    <Card title={PHONE_TITLES[phone.id]}>
      <DisplayedNotifications phone={phone} />
      <SharedItems phone={phone} />
      {openedSettingsPage && (
        <p role="status">
          The app opened the system’s {openedSettingsPage} settings. Change them
          below.
        </p>
      )}
      <div>
        <SwitchField
          label="Network"
          value={isOnline}
          onChange={value => settings.setState({isOnline: value})}
        />
        <SwitchField
          label="App in foreground"
          value={isForeground}
          onChange={value => settings.setState({isForeground: value})}
        />
        <fieldset className="row" disabled={isBusy}>
          <button onClick={() => void phone.runBackgroundSync()}>
            Background wake-up
          </button>
          <button
            onClick={() =>
              void bench.runAction('Restarting the app', () =>
                phone.restartApp(),
              )
            }>
            Restart app
          </button>
        </fieldset>
      </div>
      <PendingNotifications phone={phone} />
      <Disclosure title="Bluetooth and radio faults">
        <BluetoothSettings radio={phone.radio} />
      </Disclosure>
      <Disclosure title="Permissions">
        <PermissionSettings phone={phone} />
      </Disclosure>
      <Disclosure title="Time and display">
        <DisplaySettings phone={phone} />
      </Disclosure>
    </Card>
  );
};
