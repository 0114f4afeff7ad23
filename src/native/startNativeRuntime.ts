import type {Services} from '../app/services';
import {AppRuntime} from '../features/session/AppRuntime';
import {registerBackgroundFetch} from './backgroundFetch';

/** Starts the process's one runtime and connects every background wake-up to it. */
export const startNativeRuntime = (
  createServices: (runBackgroundSync: () => Promise<void>) => Services,
): AppRuntime => {
  const runBackgroundSync = (): Promise<void> => runtime.runBackgroundSync();
  const runtime = new AppRuntime(createServices(runBackgroundSync));
  registerBackgroundFetch(runBackgroundSync);
  void runtime.start();
  return runtime;
};
