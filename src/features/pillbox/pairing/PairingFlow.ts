import {MAX_NAME_LENGTH} from '@lidwell/core';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {PermissionStatus} from '../../../app/services';
import type {PillboxDependencies} from '../PillboxDependencies';
import {getErrorCode, type RadioState} from '../PillboxLink';
import {isRadioProblem, PERMISSION_PROBLEMS} from '../radioProblems';
import type {Unsubscribe} from '../../../shared/unsubscribe';
import {inspectPillbox, type InspectedPillbox} from './inspectPillbox';
import {loadNicknames, savePairing} from './pairingRepository';
import {
  getPairingProblem,
  type FoundPillbox,
  type PairingProblem,
  type PairingState,
} from './pairingState';
import {scanForPillboxes} from './scanForPillboxes';

type PairingHost = {
  onStart: () => void;
  /** Gives `operation` exclusive use of the link's connection. */
  runWithLink: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  onSaved: () => Promise<void>;
};

/** The steps of Pair Device. Nothing is stored before `save`. Failures appear in `state`; no method rejects. */
export class PairingFlow {
  readonly state: StoreApi<PairingState> = createStore<PairingState>(() => ({
    step: 'instructions',
  }));

  private readonly dependencies: PillboxDependencies;
  private readonly host: PairingHost;
  private stepController = new AbortController();
  private inspectedPillbox: InspectedPillbox | null = null;
  private unsubscribeFromRadio: Unsubscribe | null = null;
  private unsubscribeFromLifecycle: Unsubscribe | null = null;

  constructor(dependencies: PillboxDependencies, host: PairingHost) {
    this.dependencies = dependencies;
    this.host = host;
  }

  /** Asks for permission if needed, and scans. It is also the retry after any failure. */
  startScan(): Promise<void> {
    this.host.onStart();
    // The permission prompt itself changes the app state, which must not restart the scan.
    this.removeSubscriptions();
    return this.scanIfPermitted(
      this.dependencies.permissions.request('bluetooth'),
    );
  }

  /** Connects to a listed box. Ignored unless the list is showing. */
  async selectPillbox(bleId: string): Promise<void> {
    const state = this.state.getState();
    const pillboxes = state.step === 'scanning' ? state.pillboxes : [];
    const pillbox = pillboxes.find(candidate => candidate.bleId === bleId);
    if (pillbox) {
      const signal = this.enterStep({step: 'connecting', pillbox});
      await this.connectToPillbox(pillbox, signal).catch(error =>
        this.handleError(error, signal, 'connectionFailed'),
      );
    }
  }

  /** Completes the pairing. A blank `nickname` stands for the suggested one. */
  async save(nickname: string): Promise<void> {
    const state = this.state.getState();
    const pillbox = this.inspectedPillbox;
    if (state.step !== 'naming' || state.saveStatus === 'saving' || !pillbox) {
      return;
    }
    const signal = this.enterStep({...state, saveStatus: 'saving'});
    const chosenNickname = nickname.trim() || state.suggestedNickname;
    let nextState: PairingState = {step: 'paired'};
    try {
      await this.dependencies.store.write(transaction =>
        savePairing(transaction, pillbox, chosenNickname),
      );
      await this.host.onSaved();
    } catch (error) {
      this.dependencies.logError('save pillbox pairing', error);
      nextState = {...state, saveStatus: 'failed'};
    }
    if (!signal.aborted) {
      this.enterStep(nextState);
    }
  }

  /** Stops the scan or the connection in progress. `startScan` can start the flow again. */
  close(): void {
    this.removeSubscriptions();
    this.enterStep({step: 'instructions'});
  }

  /** Aborts the work of the previous step, and returns the signal of the new one. */
  private enterStep(state: PairingState): AbortSignal {
    this.stepController.abort();
    this.stepController = new AbortController();
    const {signal} = this.stepController;
    this.state.setState(state, true);
    return signal;
  }

  private async scanIfPermitted(
    pendingPermission: Promise<PermissionStatus>,
  ): Promise<void> {
    const {link, lifecycle, store} = this.dependencies;
    const signal = this.enterStep({step: 'scanning', pillboxes: []});
    try {
      const permissionProblem = PERMISSION_PROBLEMS[await pendingPermission];
      if (signal.aborted) {
        return;
      }
      this.unsubscribeFromLifecycle ??= lifecycle.subscribe(
        this.handleLifecycleChange,
      );
      if (permissionProblem) {
        this.showProblem(permissionProblem);
        return;
      }
      this.unsubscribeFromRadio ??= link.onRadioChange(this.handleRadioChange);
      const stopScan = scanForPillboxes(link, store.clock, {
        onChange: pillboxes => this.state.setState({pillboxes}),
        onProblem: problem => this.showProblem(problem),
      });
      signal.addEventListener('abort', stopScan);
    } catch (error) {
      this.handleError(error, signal, 'scanFailed');
    }
  }

  private async connectToPillbox(
    {bleId, name}: FoundPillbox,
    signal: AbortSignal,
  ): Promise<void> {
    const {link, store} = this.dependencies;
    const pillbox = await this.host.runWithLink(() =>
      inspectPillbox(link, store.clock, bleId, signal),
    );
    const {knownNickname, replacedNickname} = await store.read(sql =>
      loadNicknames(sql, store.ownerId, pillbox.info.serial),
    );
    if (!signal.aborted) {
      const nickname = knownNickname ?? name ?? pillbox.info.serial;
      this.inspectedPillbox = pillbox;
      this.enterStep({
        step: 'naming',
        ...pillbox.info,
        suggestedNickname: nickname.slice(0, MAX_NAME_LENGTH),
        replacedNickname,
        saveStatus: 'idle',
      });
    }
  }

  private readonly handleRadioChange = (radioState: RadioState): void => {
    if (radioState === 'ready') {
      this.resumeScanAfterSettingsChange();
    } else if (
      ['scanning', 'connecting', 'failed'].includes(this.state.getState().step)
    ) {
      this.showProblem(radioState);
    }
  };

  private readonly handleLifecycleChange = (isForeground: boolean): void => {
    const isScanning = this.state.getState().step === 'scanning';
    if (isScanning && isForeground) {
      this.resumeScan();
    } else if (isScanning) {
      // A low-latency scan left running in the background drains the battery.
      this.stepController.abort();
    } else if (isForeground) {
      this.resumeScanAfterSettingsChange();
    }
  };

  private resumeScanAfterSettingsChange(): void {
    const state = this.state.getState();
    const problem = state.step === 'failed' ? state.problem : null;
    if (isRadioProblem(problem) || problem === 'locationOff') {
      this.resumeScan();
    }
  }

  private resumeScan(): void {
    const {permissions} = this.dependencies;
    void this.scanIfPermitted(permissions.getStatus('bluetooth'));
  }

  private handleError(
    error: unknown,
    signal: AbortSignal,
    defaultProblem: PairingProblem,
  ): void {
    const code = getErrorCode(error);
    if (code === null) {
      this.dependencies.logError('pair pillbox', error);
    }
    if (!signal.aborted) {
      this.showProblem(getPairingProblem(code) ?? defaultProblem);
    }
  }

  private showProblem(problem: PairingProblem): void {
    this.enterStep({step: 'failed', problem});
  }

  private removeSubscriptions(): void {
    this.unsubscribeFromRadio?.();
    this.unsubscribeFromRadio = null;
    this.unsubscribeFromLifecycle?.();
    this.unsubscribeFromLifecycle = null;
  }
}
