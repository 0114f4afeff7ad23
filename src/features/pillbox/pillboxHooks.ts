import {useEffect, useState} from 'react';
import {useStore} from 'zustand';

import {useSession} from '../session/sessionContext';

export const usePillboxState = () => useStore(useSession().pillbox.state);

/** The flow lasts as long as the component, so leaving the screen stops the scan. */
export const usePairingFlow = () => {
  const {pillbox} = useSession();
  const [flow] = useState(() => pillbox.createPairingFlow());
  useEffect(() => () => flow.close(), [flow]);
  return {flow, state: useStore(flow.state)};
};
