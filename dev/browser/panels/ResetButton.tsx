import type {Instant} from '@lidwell/core';
import {useRef} from 'react';

import type {Bench} from '../bench/Bench';
import {getStartInstant} from '../bench/benchTime';

export const ResetButton = ({bench}: {bench: Bench}) => {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const resetBench = (startInstant: Instant) =>
    void bench.runAction('Resetting', () => bench.reset(startInstant));
  return (
    <>
      <button onClick={() => dialogRef.current?.showModal()}>Reset…</button>
      <dialog ref={dialogRef} aria-label="Reset the bench">
        <form className="card" method="dialog">
          <h2>Reset the bench?</h2>
          <p>
            This erases every account on the dev server, both phones and both
            pillboxes, and starts the clock again.
          </p>
          <div className="row">
            <button>Cancel</button>
            <button onClick={() => resetBench(Date.now())}>
              Reset to real time
            </button>
            <button
              className="primary"
              onClick={() => resetBench(getStartInstant())}>
              Reset to 06:00
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
};
