import {createRoot} from 'react-dom/client';

import {Bench} from './bench/Bench';
import {getStartInstant} from './bench/benchTime';
import {eraseStaleData} from './bench/browserStorage';
import {openServerBench} from './bench/controlRequests';
import {BenchPage} from './panels/BenchPage';

// During a reload, the previous page holds the lock for a moment.
const LOCK_NOTICE_DELAY_MS = 500;

const root = createRoot(document.getElementById('root') as HTMLElement);

const showNotice = (message: string) =>
  root.render(<p className="notice">{message}</p>);

/** Holds a lock until the page closes, because two tabs would overwrite each other's phone data. */
const acquireTabLock = () =>
  new Promise<void>(resolve => {
    const timeoutId = setTimeout(
      () =>
        showNotice(
          'The bench is open in another tab. Close that tab to continue here.',
        ),
      LOCK_NOTICE_DELAY_MS,
    );
    void navigator.locks.request('lidwell-bench', () => {
      clearTimeout(timeoutId);
      resolve();
      return new Promise(() => {});
    });
  });

const openBench = async (): Promise<void> => {
  await acquireTabLock();
  const snapshot = await openServerBench(getStartInstant());
  await eraseStaleData(snapshot.benchId);
  window.lidwellBench = new Bench(snapshot);
  root.render(<BenchPage bench={window.lidwellBench} />);
};

openBench().catch((error: Error) => showNotice(error.message));
