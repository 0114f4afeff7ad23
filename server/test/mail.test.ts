import {once} from 'node:events';

import {SMTPServer} from 'smtp-server';

import {getInstant} from '../../core/test/builders';
import {createFollowedPatient} from './support/patients';
import {
  startTestServer,
  START_TIME,
  type TestServer,
} from './support/testServer';

let server: TestServer;

describe('without a PushSender', () => {
  beforeAll(async () => {
    server = await startTestServer({pushSender: undefined});
  });
  afterAll(() => server.stop());

  const raiseAlert = async patientName => {
    server.setTime(START_TIME);
    const {caregiver} = await createFollowedPatient(server, patientName);
    server.inbox.clear();
    await server.sweepAt(getInstant('11:01'));
    return {caregiver, messages: server.inbox.listMessages()};
  };

  test('an alert is sent by e-mail and names no medication', async () => {
    const {caregiver, messages} = await raiseAlert('Ada');
    expect(messages).toMatchObject([
      {
        to: caregiver.email,
        subject: 'Ada may have missed the 08:00 dose on Monday 11 January',
        text: expect.stringContaining(
          'No opening received for the 08:00 dose.',
        ),
      },
    ]);
    expect(JSON.stringify(messages)).not.toContain('Metformin');
  });

  test('markup and line breaks in a name stay text', async () => {
    const {caregiver, messages} = await raiseAlert(
      '<b>Zoë</b>\r\nBcc: ben@example.com',
    );
    const expectedText = expect.stringContaining(
      '<b>Zoë</b> Bcc: ben@example.com may have missed',
    );
    expect(messages).toMatchObject([
      {to: caregiver.email, subject: expectedText, text: expectedText},
    ]);
  });
});

describe('when the SMTP server refuses a sign-in code', () => {
  let responseCode;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({address}, _session, callback) =>
      callback(Object.assign(new Error(`${address} refused`), {responseCode})),
  });

  beforeAll(async () => {
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    server = await startTestServer({
      smtpUrl: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    });
  });
  afterAll(async () => {
    await server.stop();
    await new Promise<void>(resolve => smtpServer.close(resolve));
  });

  const requestCode = () =>
    server.api.sendRequest('POST', '/auth/code', {email: 'ada@example.com'});

  test('a permanent refusal of the address answers 400', async () => {
    responseCode = 550;
    expect(await requestCode()).toMatchObject({
      status: 400,
      body: {error: {message: expect.stringContaining('email')}},
    });
  });

  test('a temporary failure answers 503 and does not count towards the rate limit', async () => {
    responseCode = 451;
    for (let count = 0; count < 11; count += 1) {
      expect(await requestCode()).toMatchObject({
        status: 503,
        body: {error: {code: 'mail_unavailable'}},
      });
    }
  });

  test('the failure is logged without the address', async () => {
    responseCode = 451;
    await requestCode();
    expect(server.logLines.join('')).toContain('EENVELOPE');
    expect(server.logLines.join('')).not.toContain('ada@example.com');
  });
});
