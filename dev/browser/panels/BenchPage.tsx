import {compact} from 'es-toolkit';
import {useStore} from 'zustand';

import type {Bench} from '../bench/Bench';
import iconUrl from '../icon.svg';
import {ClockControls} from './ClockControls';
import {DemoCard} from './DemoCard';
import {InboxCard} from './InboxCard';
import {PhoneCard} from './PhoneCard';
import {PhoneFrame} from './PhoneFrame';
import {PillboxCard} from './PillboxCard';
import {ResetButton} from './ResetButton';

export const BenchPage = ({bench}: {bench: Bench}) => {
  const {phones, errorMessage} = useStore(bench.state);
  const {hasSecondPhone, hasSecondPillbox} = useStore(bench.layout);
  const openPhones = compact([phones.first, hasSecondPhone && phones.second]);
  return (
    <>
      <header className="header">
        <h1>
          <img src={iconUrl} alt="" width={28} height={28} />
          Lidwell bench
        </h1>
        <ClockControls bench={bench} />
        <div className="row">
          <button
            aria-pressed={hasSecondPhone}
            onClick={() =>
              bench.layout.setState({hasSecondPhone: !hasSecondPhone})
            }>
            Second phone
          </button>
          <button
            aria-pressed={hasSecondPillbox}
            onClick={() =>
              bench.layout.setState({hasSecondPillbox: !hasSecondPillbox})
            }>
            Second pillbox
          </button>
          <ResetButton bench={bench} />
        </div>
      </header>
      <main className="workspace">
        <div className="phones">
          <PhoneFrame id="first" phone={phones.first} />
          {/* Once loaded, the frame stays, because the phone's stand-ins live in it. */}
          {(hasSecondPhone || phones.second) && (
            <PhoneFrame
              id="second"
              phone={phones.second}
              isHidden={!hasSecondPhone}
            />
          )}
        </div>
        <div className="panels">
          <div className="stack">
            <DemoCard bench={bench} />
            <PillboxCard
              title="Pillbox"
              pillbox={bench.pillboxes[0]}
              phones={openPhones}
            />
            {hasSecondPillbox && (
              <PillboxCard
                title="Second pillbox"
                pillbox={bench.pillboxes[1]}
                phones={openPhones}
              />
            )}
          </div>
          <div className="stack">
            <InboxCard bench={bench} />
            {openPhones.map(phone => (
              <PhoneCard key={phone.id} bench={bench} phone={phone} />
            ))}
          </div>
        </div>
      </main>
      {errorMessage && (
        <div className="error" role="alert">
          {errorMessage}
          <button onClick={() => bench.state.setState({errorMessage: null})}>
            Dismiss
          </button>
        </div>
      )}
    </>
  );
};
