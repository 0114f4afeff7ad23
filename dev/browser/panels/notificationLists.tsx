import {memo} from 'react';
import {useStore} from 'zustand';

import type {VirtualNotification} from '../../standIns/VirtualNotificationCenter';
import {formatInstant} from '../bench/benchTime';
import type {BenchPhone} from '../phone/BenchPhone';
import {Disclosure} from './controls';

// Memoised, because this list renders on the same thread as the app.
const NotificationText = memo(
  ({
    phone,
    notification,
  }: {
    phone: BenchPhone;
    notification: VirtualNotification;
  }) => {
    const timezone = useStore(
      phone.system.settings,
      settings => settings.timezone,
    );
    return (
      <div>
        <strong>{notification.title}</strong>
        <p className="hint">
          {formatInstant(notification.at, 'ddd HH:mm', timezone)} ·{' '}
          {notification.body}
        </p>
      </div>
    );
  },
);

export const DisplayedNotifications = ({phone}: {phone: BenchPhone}) => {
  const {notificationCenter} = phone;
  const displayed = useStore(
    notificationCenter.state,
    state => state.displayed,
  );
  if (displayed.length === 0) {
    return <p className="hint">No notifications.</p>;
  }
  return (
    <ul className="list" aria-label="Notifications">
      {displayed.toReversed().map(notification => (
        <li key={notification.id}>
          <NotificationText phone={phone} notification={notification} />
          <button
            onClick={() =>
              notificationCenter.pressNotification(notification.id)
            }>
            Open
          </button>
          <button
            aria-label="Dismiss"
            onClick={() =>
              notificationCenter.dismissNotification(notification.id)
            }>
            ×
          </button>
        </li>
      ))}
    </ul>
  );
};

export const PendingNotifications = ({phone}: {phone: BenchPhone}) => {
  const pending = useStore(
    phone.notificationCenter.state,
    state => state.pending,
  );
  return (
    <Disclosure title={`Scheduled notifications (${pending.length})`}>
      <ul className="list" aria-label="Scheduled notifications" tabIndex={0}>
        {pending.map(notification => (
          <li key={notification.id}>
            <NotificationText phone={phone} notification={notification} />
          </li>
        ))}
      </ul>
    </Disclosure>
  );
};
