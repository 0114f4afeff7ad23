import {HOUR_MS, MINUTE_MS} from '@lidwell/core';
import moment from 'moment-timezone';
import {useStore} from 'zustand';

import type {PermissionStatus} from '../../../src/app/services';
import type {SystemSettings} from '../../standIns/VirtualSystem';
import type {BenchPhone} from '../phone/BenchPhone';
import {SelectField, SwitchField, type Options} from './controls';

const PERMISSION_STATUSES: Options<PermissionStatus> = [
  ['requestable', 'Not asked yet'],
  ['granted', 'Allowed'],
  ['blocked', 'Refused'],
  ['unavailable', 'Unavailable'],
];
const PROMPT_ANSWERS: Options<SystemSettings['promptAnswer']> = [
  ['granted', 'Allow'],
  ['blocked', 'Refuse'],
];
const TIMEZONES: Options<string> = moment.tz.names().map(name => [name, name]);
const CLOCK_ERRORS: Options<number> = [
  [-HOUR_MS, '1 hour slow'],
  [-10 * MINUTE_MS, '10 min slow'],
  [0, 'Correct'],
  [10 * MINUTE_MS, '10 min fast'],
  [HOUR_MS, '1 hour fast'],
];
const SCREEN_WIDTHS: Options<number> = [
  [390, '390 points'],
  [320, '320 points'],
];
const FONT_SCALES: Options<number> = [
  [1, '100%'],
  [1.5, '150%'],
  [2, '200%'],
];

const useSettingBinder = (phone: BenchPhone) => {
  const settings = useStore(phone.system.settings);
  return <Key extends keyof SystemSettings>(key: Key) => ({
    value: settings[key],
    onChange: (value: SystemSettings[Key]) =>
      phone.changeSystemSettings(() =>
        phone.system.settings.setState({[key]: value}),
      ),
  });
};

export const PermissionSettings = ({phone}: {phone: BenchPhone}) => {
  const {notificationCenter} = phone;
  const bindSetting = useSettingBinder(phone);
  const isExactAlarmAllowed = useStore(
    notificationCenter.state,
    state => state.isExactAlarmAllowed,
  );
  return (
    <>
      <SelectField
        label="Notification permission"
        options={PERMISSION_STATUSES}
        {...bindSetting('notificationsPermission')}
      />
      <SelectField
        label="Bluetooth permission"
        options={PERMISSION_STATUSES}
        {...bindSetting('bluetoothPermission')}
      />
      <SelectField
        label="Answer to prompts"
        options={PROMPT_ANSWERS}
        {...bindSetting('promptAnswer')}
      />
      <SwitchField
        label="Exact alarms"
        value={isExactAlarmAllowed}
        onChange={isAllowed =>
          phone.changeSystemSettings(() =>
            notificationCenter.setExactAlarmAllowed(isAllowed),
          )
        }
      />
    </>
  );
};

export const DisplaySettings = ({phone}: {phone: BenchPhone}) => {
  const bindSetting = useSettingBinder(phone);
  const state = useStore(phone.state);
  return (
    <>
      <SelectField
        label="Time zone"
        options={TIMEZONES}
        {...bindSetting('timezone')}
      />
      <SwitchField label="24-hour clock" {...bindSetting('uses24HourClock')} />
      <SelectField
        label="Phone clock"
        options={CLOCK_ERRORS}
        value={state.clockErrorMs}
        onChange={clockErrorMs =>
          phone.changeSystemSettings(() => phone.state.setState({clockErrorMs}))
        }
      />
      <SelectField
        label="Screen width"
        options={SCREEN_WIDTHS}
        value={state.screenWidth}
        onChange={screenWidth => phone.state.setState({screenWidth})}
      />
      <SelectField
        label="Text size"
        options={FONT_SCALES}
        value={state.fontScale}
        onChange={fontScale => phone.state.setState({fontScale})}
      />
    </>
  );
};
