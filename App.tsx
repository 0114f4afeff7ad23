import {LidwellApp} from './src/app/LidwellApp';
import {createNativeServices} from './src/native/createNativeServices';
import {startNativeRuntime} from './src/native/startNativeRuntime';

/** Starts the runtime on the phone's services, and returns the root component. */
export const startApp = () => {
  const runtime = startNativeRuntime(createNativeServices);
  return function App() {
    return <LidwellApp runtime={runtime} />;
  };
};
