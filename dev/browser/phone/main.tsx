import {createRoot, type Root} from 'react-dom/client';

import {LidwellApp} from '../../../src/app/LidwellApp';
import type {Bench, PhoneId} from '../bench/Bench';
import {BenchPhone} from './BenchPhone';
import {enableFontScaling, setFontScale} from './fontScale';
import {createPersistentSqlDriver} from './persistentSqlDriver';

/** Mounts the screens when the app starts, and unmounts them before it stops. */
const renderApp = (phone: BenchPhone): void => {
  let root: Root | undefined;
  phone.app.subscribe(({runtime}, previous) => {
    if (runtime && !previous.runtime) {
      root = createRoot(document.getElementById('root') as HTMLElement);
      root.render(<LidwellApp runtime={runtime} />);
    } else if (!runtime) {
      root?.unmount();
    }
  });
};

const startPhone = async (bench: Bench, id: PhoneId): Promise<void> => {
  const sqlDriver = await createPersistentSqlDriver(id, bench.pendingWork);
  const phone = new BenchPhone(id, bench, sqlDriver);

  enableFontScaling();
  setFontScale(phone.state.getState().fontScale);
  phone.state.subscribe(({fontScale}) => setFontScale(fontScale));
  renderApp(phone);

  const applyLayout = () =>
    id === 'first' || bench.layout.getState().hasSecondPhone
      ? phone.startApp()
      : phone.stopApp();
  bench.layout.subscribe(() => void applyLayout());
  await applyLayout();
  bench.attachPhone(phone);
};

const bench = window.parent.window.lidwellBench;
if (bench) {
  void startPhone(bench, window.name as PhoneId);
} else {
  location.replace('/');
}
