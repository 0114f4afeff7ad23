import axios, {AxiosError, type AxiosAdapter} from 'axios';
import {noop} from 'es-toolkit';

import type {Services} from '../../../src/app/services';
import {createBlePlxLink} from '../../../src/features/pillbox/blePlx/createBlePlxLink';
import {createNotifeeNotifications} from '../../../src/features/reminders/notifeeNotifications';
import {API_PATH} from '../../server/benchProtocol';
import type {Bench} from '../bench/Bench';
import {createKeyValueStore} from '../bench/browserStorage';
import type {BenchPhone} from './BenchPhone';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';

const createHttpAdapter = (phone: BenchPhone, bench: Bench): AxiosAdapter => {
  const sendRequest: AxiosAdapter = async request => {
    if (!phone.system.settings.getState().isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    // If the dev server is down, the request itself reports that.
    await bench.alignServerClock().catch(noop);
    return axios.getAdapter('xhr')(request);
  };
  return request => bench.pendingWork.track(sendRequest(request));
};

/** The services of one run of the app on `phone`. */
export const createBrowserServices = (
  phone: BenchPhone,
  bench: Bench,
): Services => {
  const {clock, system, radio, sqlDriver, app} = phone;
  const logError: Services['logError'] = (operation, error) =>
    console.error(`Failed to ${operation}:`, error);
  return {
    serverUrl: API_PATH,
    httpAdapter: createHttpAdapter(phone, bench),
    clock,
    sqlDriver,
    pillboxLink: createBlePlxLink({createManager: radio.createManager, clock}),
    notifications: createNotifeeNotifications(phone.notificationCenter, {
      platform: 'android',
      logError,
      onBackgroundDelivery: () => phone.runBackgroundSync(),
    }),
    permissions: system.permissions,
    lifecycle: system.lifecycle,
    connectivity: system.connectivity,
    locale: system.locale,
    keyValueStore: createKeyValueStore(phone.id),
    copyToClipboard: clipboardText => {
      app.setState({clipboardText});
      // The bench shows the text, so it does not matter if the browser refuses.
      navigator.clipboard.writeText(clipboardText).catch(noop);
    },
    shareFile: async file =>
      app.setState(({sharedFiles}) => ({sharedFiles: [...sharedFiles, file]})),
    DateTimePicker: BrowserDateTimePicker,
    logError,
  };
};
