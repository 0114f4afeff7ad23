import {getInstant} from '../../core/test/builders';
import {
  createMetforminFixture,
  createReminderFixture,
  LISINOPRIL,
} from './createReminderFixture';

const getBodyAt = (fixture, time) =>
  fixture.getPending().find(({at}) => at === getInstant(time)).body;

test('a reminder names the medication and says that it is not recorded', async () => {
  const fixture = await createMetforminFixture();

  expect(fixture.getPending()[0]).toMatchObject({
    title: 'Dose not recorded yet',
    body: 'Metformin 500\u00a0mg at 08:00.',
  });
});

test('medications of one instant share a notification', async () => {
  const fixture = await createMetforminFixture();

  await fixture.saveMedication(LISINOPRIL);

  expect(getBodyAt(fixture, '08:00')).toBe(
    'Lisinopril, Metformin 500\u00a0mg at 08:00.',
  );
});

test('a repeat that coincides with a later dose gives both times', async () => {
  const fixture = await createMetforminFixture();

  await fixture.saveMedication({...LISINOPRIL, times: ['08:30']});

  expect(getBodyAt(fixture, '08:30')).toBe(
    'Metformin 500\u00a0mg at 08:00. Lisinopril at 08:30.',
  );
});

test('a resolved medication leaves the text of shared repeats', async () => {
  const fixture = await createMetforminFixture();
  await fixture.saveMedication(LISINOPRIL);

  await fixture.saveDoseAction('skipped');

  expect(getBodyAt(fixture, '08:15')).toBe('Lisinopril at 08:00.');
});

test('a rename changes the pending text', async () => {
  const fixture = await createMetforminFixture();

  await fixture.saveMedication({name: 'Glucophage'});

  expect(getBodyAt(fixture, '08:00')).toBe('Glucophage 500\u00a0mg at 08:00.');
});

test('only reminders within four hours of an opening mention it', async () => {
  const fixture = await createMetforminFixture();

  await fixture.saveOpening({openedAt: getInstant('04:15')});

  expect(getBodyAt(fixture, '08:15')).toBe(
    'Metformin 500\u00a0mg at 08:00. The pillbox was opened at 04:15.',
  );
  expect(getBodyAt(fixture, '08:30')).toBe('Metformin 500\u00a0mg at 08:00.');
});

test.each([
  ['of unknown time', {timeUnknown: true}],
  ['dated after the reminder', {openedAt: getInstant('13:00')}],
])('an opening %s is not mentioned', async (_description, opening) => {
  const fixture = await createMetforminFixture();

  await fixture.saveOpening(opening);

  expect(getBodyAt(fixture, '08:00')).toBe('Metformin 500\u00a0mg at 08:00.');
});

test("times follow the phone's 12-hour clock", async () => {
  const fixture = await createMetforminFixture({uses24HourClock: false});

  expect(getBodyAt(fixture, '20:00')).toMatch(/at 8:00\sPM\.$/);
});

test("a name with markup survives Android's HTML parsing", async () => {
  const fixture = await createReminderFixture();

  await fixture.saveMedication({
    name: 'Calcium & D3 <chewable>',
    strength: null,
  });

  expect(getBodyAt(fixture, '08:00')).toBe('Calcium & D3 <chewable> at 08:00.');
});
