import {useStore} from 'zustand';

import type {DemoRole} from '../../demo/demoAccounts';
import type {Bench} from '../bench/Bench';
import {signInDemoAccount} from '../bench/signInDemoAccount';
import {Card} from './controls';

export const DemoCard = ({bench}: {bench: Bench}) => {
  const isBusy = useStore(bench.state, state => state.activity !== null);
  const signIn = (role: DemoRole) =>
    void bench.runAction('Signing in', () => signInDemoAccount(bench, role));
  return (
    <Card title="Start here">
      <p>
        Sign in on the phone with any e-mail address; the code arrives in the
        mail inbox. Or use a demo account with 90 days of history.
      </p>
      <fieldset className="row" disabled={isBusy}>
        <button className="primary" onClick={() => signIn('patient')}>
          Demo patient
        </button>
        <button onClick={() => signIn('caregiver')}>Demo caregiver</button>
      </fieldset>
    </Card>
  );
};
