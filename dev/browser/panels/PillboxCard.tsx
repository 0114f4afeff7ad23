import {range} from 'es-toolkit';
import {useStore} from 'zustand';

import type {
  VirtualPillbox,
  VirtualPillboxState,
} from '../../pillbox/VirtualPillbox';
import type {BenchPhone} from '../phone/BenchPhone';
import {Card, Disclosure, PercentField, SwitchField} from './controls';

const COMPARTMENTS = range(1, 8);
const DRIFT_SECONDS = 600;
const LID_KEYFRAMES = {
  transform: ['none', 'rotateX(72deg)', 'rotateX(72deg)', 'none'],
};

const describeClock = ({
  isClockSet,
  clockErrorSeconds,
}: VirtualPillboxState): string => {
  const minutes = Math.round(clockErrorSeconds / 60);
  if (!isClockSet) {
    return 'clock not set';
  }
  return minutes === 0
    ? 'clock correct'
    : `clock ${Math.abs(minutes)} min ${minutes > 0 ? 'fast' : 'slow'}`;
};

const RangeSwitch = ({
  pillbox,
  phone,
}: {
  pillbox: VirtualPillbox;
  phone: BenchPhone;
}) => {
  const {outOfRangeSerials} = useStore(phone.radio.settings);
  return (
    <SwitchField
      label={phone.id === 'first' ? 'In range' : 'In range of the second phone'}
      value={!outOfRangeSerials.includes(pillbox.serial)}
      onChange={isInRange => phone.radio.setInRange(pillbox, isInRange)}
    />
  );
};

type PillboxCardProps = {
  title: string;
  pillbox: VirtualPillbox;
  phones: BenchPhone[];
};

export const PillboxCard = ({title, pillbox, phones}: PillboxCardProps) => {
  const state = useStore(pillbox.state);
  const openingCount = state.records.length;
  return (
    <Card
      title={title}
      accessory={<span className="badge">{state.serial}</span>}>
      <div className="lids">
        {COMPARTMENTS.map(compartment => (
          <span key={compartment}>
            <button
              aria-label={`Open lid ${compartment}`}
              onClick={event => {
                pillbox.openLid(compartment);
                event.currentTarget.animate(LID_KEYFRAMES, 700);
              }}>
              {compartment}
            </button>
          </span>
        ))}
      </div>
      <p className="hint">
        Click a lid to open it. {openingCount}{' '}
        {openingCount === 1 ? 'opening' : 'openings'} logged,{' '}
        {describeClock(state)}.
      </p>
      <div>
        {phones.map(phone => (
          <RangeSwitch key={phone.id} pillbox={pillbox} phone={phone} />
        ))}
        <SwitchField
          label="Pairing mode"
          value={state.isPairingMode}
          onChange={isOn => pillbox.setPairingMode(isOn)}
        />
        <PercentField
          label="Battery"
          value={state.batteryPct}
          onChange={batteryPct => pillbox.setBatteryLevel(batteryPct)}
        />
      </div>
      <Disclosure title="Faults">
        <SwitchField
          label="Unknown protocol version"
          value={state.protocolVersion !== 1}
          onChange={isUnknown => pillbox.setProtocolVersion(isUnknown ? 2 : 1)}
        />
        <div className="row">
          <button onClick={() => pillbox.shiftClock(DRIFT_SECONDS)}>
            Drift +10 min
          </button>
          <button onClick={() => pillbox.shiftClock(-DRIFT_SECONDS)}>
            Drift -10 min
          </button>
          <button onClick={() => pillbox.losePower()}>Lose power</button>
          <button onClick={() => pillbox.eraseLog()}>Erase log</button>
          <button onClick={() => pillbox.forgetBonds()}>Forget bonds</button>
        </div>
      </Disclosure>
    </Card>
  );
};
