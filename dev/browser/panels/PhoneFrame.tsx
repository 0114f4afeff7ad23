import {compact} from 'es-toolkit';
import {useStore} from 'zustand';

import {PHONE_TITLES, type PhoneId} from '../bench/Bench';
import type {BenchPhone} from '../phone/BenchPhone';
import {Disclosure} from './controls';
import {DisplayedNotifications} from './notificationLists';
import {useFormattedTime} from './useFormattedTime';

const usePhoneTime = ({clock, system}: BenchPhone): string => {
  const {timezone, uses24HourClock} = useStore(system.settings);
  return useFormattedTime(
    clock,
    uses24HourClock ? 'HH:mm' : 'h:mm A',
    timezone,
  );
};

/** Closes when `count` changes, so that pressing a notification uncovers the app. */
const NotificationShade = ({phone}: {phone: BenchPhone}) => {
  const count = useStore(
    phone.notificationCenter.state,
    state => state.displayed.length,
  );
  return count === 0 ? null : (
    <Disclosure
      key={count}
      title={count === 1 ? '1 notification' : `${count} notifications`}>
      <DisplayedNotifications phone={phone} />
    </Disclosure>
  );
};

/** Its width sets the width of the frame. */
const StatusBar = ({phone}: {phone: BenchPhone}) => {
  const {screenWidth} = useStore(phone.state);
  const {isOnline} = useStore(phone.system.settings);
  const {bluetoothState} = useStore(phone.radio.settings);
  const problems = compact([
    !isOnline && 'No network',
    bluetoothState !== 'PoweredOn' && 'No Bluetooth',
  ]);
  return (
    <div className="status-bar" style={{width: screenWidth}}>
      <span>{usePhoneTime(phone)}</span>
      <NotificationShade phone={phone} />
      <span>{problems.join(' · ') || PHONE_TITLES[phone.id]}</span>
    </div>
  );
};

const LockScreen = ({phone}: {phone: BenchPhone}) => {
  const {settings} = phone.system;
  const time = usePhoneTime(phone);
  return useStore(settings).isForeground ? null : (
    <div className="lock-screen">
      <strong>{time}</strong>
      <p>Lidwell is in the background</p>
      <DisplayedNotifications phone={phone} />
      <button onClick={() => settings.setState({isForeground: true})}>
        Open Lidwell
      </button>
    </div>
  );
};

type PhoneFrameProps = {
  id: PhoneId;
  phone: BenchPhone | undefined;
  isHidden?: boolean;
};

export const PhoneFrame = ({id, phone, isHidden}: PhoneFrameProps) => (
  <div className="phone" hidden={isHidden}>
    {phone ? (
      <StatusBar phone={phone} />
    ) : (
      <div className="status-bar">Starting…</div>
    )}
    <div className="screen">
      <iframe name={id} title={PHONE_TITLES[id]} src="/phone.html" />
      {phone && <LockScreen phone={phone} />}
    </div>
  </div>
);
