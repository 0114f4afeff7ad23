import {DAY_MS, HOUR_MS, MINUTE_MS, type Instant} from '@lidwell/core';
import {useState} from 'react';
import {useStore} from 'zustand';

import type {Bench} from '../bench/Bench';
import {BROWSER_TIMEZONE, getNextOccurrence} from '../bench/benchTime';
import {useFormattedTime} from './useFormattedTime';

const STEPS = {
  '+1 min': MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

export const ClockControls = ({bench}: {bench: Bench}) => {
  const {clock} = bench;
  const activity = useStore(bench.state, state => state.activity);
  const [targetTime, setTargetTime] = useState('08:10');
  const advanceClock = (instant: Instant) =>
    void bench.runAction('Moving the clock', () => bench.advanceClock(instant));

  return (
    <fieldset className="clock" aria-label="Clock" disabled={activity !== null}>
      <time>{useFormattedTime(clock, 'HH:mm:ss')}</time>
      <p>
        {useFormattedTime(clock, 'ddd D MMM YYYY')}
        <br />
        <span role="status">
          {activity ? `${activity}…` : BROWSER_TIMEZONE}
        </span>
      </p>
      <div className="segments">
        {Object.entries(STEPS).map(([label, durationMs]) => (
          <button
            key={label}
            onClick={() => advanceClock(clock.now() + durationMs)}>
            {label}
          </button>
        ))}
      </div>
      <form
        className="segments"
        onSubmit={event => {
          event.preventDefault();
          advanceClock(getNextOccurrence(targetTime, clock.now()));
        }}>
        <input
          type="time"
          aria-label="Time to go to"
          required
          value={targetTime}
          onChange={event => setTargetTime(event.target.value)}
        />
        <button>Go to time</button>
      </form>
    </fieldset>
  );
};
