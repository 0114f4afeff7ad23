import {useStore} from 'zustand';

import type {Bench} from '../bench/Bench';
import {Card, Disclosure} from './controls';
import type {BenchSnapshot} from '../../server/benchProtocol';

const MailList = ({mail}: Pick<BenchSnapshot, 'mail'>) => (
  <ul className="list" tabIndex={0}>
    {mail.map(({to, subject, text, receivedAt, signInCode}) => (
      <li key={`${to}/${receivedAt}`} title={text}>
        <div>
          <strong>{subject}</strong>
          <p className="hint">To {to}</p>
        </div>
        {signInCode && <code>{signInCode}</code>}
      </li>
    ))}
  </ul>
);

export const InboxCard = ({bench}: {bench: Bench}) => {
  const [newestMail, ...olderMail] = useStore(bench.snapshot).mail.toReversed();
  return (
    <Card title="Mail inbox">
      {newestMail ? (
        <MailList mail={[newestMail]} />
      ) : (
        <p className="hint">No mail yet. Sign-in codes arrive here.</p>
      )}
      {olderMail.length > 0 && (
        <Disclosure title={`Older mail (${olderMail.length})`}>
          <MailList mail={olderMail} />
        </Disclosure>
      )}
    </Card>
  );
};
