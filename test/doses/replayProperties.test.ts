import {
  addDays,
  compareSlots,
  formatSlotId,
  getLatestTiming,
  getLocalDate,
  HORIZON_DAYS,
  HOUR_MS,
  MINUTE_MS,
  replayFacts,
} from '@lidwell/core';
import fc from 'fast-check';

import {
  buildDoseAction,
  buildLidEvent,
  buildSchedule,
  buildTimingChange,
  getInstant,
  MEDICATION_ID,
  OWNER_ID,
} from '../../core/test/builders';
import {listRecords} from '../../src/features/storage/recordRepository';
import {listSlots} from '../../src/features/storage/slotRepository';
import {createTestStore} from '../support/createTestStore';

const RUN_OPTIONS = {
  seed: 20270111,
  numRuns: Number(process.env.PROPERTY_RUNS ?? 60),
};
const DAY_COUNT = 10;
const TIMES = ['00:00', '08:00', '09:00', '16:00', '23:30'];
const ZONES = [
  'America/New_York',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const idArbitrary = fc.noShrink(fc.noBias(fc.uuid()));
const dayArbitrary = fc.noBias(fc.nat(DAY_COUNT));
const medicationIdArbitrary = fc.constantFrom(
  MEDICATION_ID,
  '00000000-0000-4000-8000-0000000000a2',
);

// Few distinct values, so that ties, reopenings and window edges are common.
const instantArbitrary = fc
  .tuple(
    dayArbitrary,
    fc.constantFrom(0, 7, 8, 9, 11, 16, 23),
    fc.constantFrom(0, 4, 5, 8),
  )
  .map(
    ([day, hour, minute]) =>
      getInstant('00:00', 1 + day) + hour * HOUR_MS + minute * MINUTE_MS,
  );

const createScheduleArbitrary = effectiveFrom =>
  fc
    .record({
      id: idArbitrary,
      effectiveFrom,
      medicationId: medicationIdArbitrary,
      times: fc.shuffledSubarray(TIMES, {minLength: 1}),
      active: fc.constantFrom(true, true, true, false),
      compartment: fc.constantFrom(null, 1, 2),
      doseAmount: fc.constantFrom(0.5, 1, 2),
    })
    .map(fields => [{type: 'schedule', record: buildSchedule(fields)}]);

const timingArbitrary = fc
  .tuple(
    fc.record({id: idArbitrary, effectiveFrom: instantArbitrary}),
    fc.constantFrom(
      ...ZONES.map(timezone => ({timezone})),
      {
        timezone: null,
        earlyWindowMin: 240,
        onTimeWindowMin: 240,
        lateWindowMin: 720,
      },
      {
        timezone: null,
        earlyWindowMin: 0,
        onTimeWindowMin: 5,
        lateWindowMin: 60,
      },
    ),
  )
  .map(([fields, timing]) => [
    {type: 'timingChange', record: buildTimingChange({...fields, ...timing})},
  ]);

const markArbitrary = fc
  .record({
    id: idArbitrary,
    at: instantArbitrary,
    kind: fc.constantFrom('taken', 'skipped', 'unmark'),
    slotId: fc
      .tuple(
        medicationIdArbitrary,
        dayArbitrary,
        fc.constantFrom('08:00', '23:30'),
      )
      .map(([id, day, time]) =>
        formatSlotId(id, addDays('2027-01-01', day), time),
      ),
  })
  .map(fields => [{type: 'doseAction', record: buildDoseAction(fields)}]);

const openingArbitrary = fc
  .tuple(
    instantArbitrary,
    fc.record({
      id: idArbitrary,
      seq: fc.nat(3),
      compartment: fc.constantFrom(null, 1, 2),
      timeUnknown: fc.constantFrom(false, false, false, true),
    }),
  )
  .map(([openedAt, fields]) => [
    {type: 'lidEvent', record: buildLidEvent(openedAt, fields)},
  ]);

const undoneOpeningArbitrary = fc
  .tuple(openingArbitrary, idArbitrary, fc.nat(120))
  .map(([[opening], id, delayHours]) => {
    const {id: lidEventId, openedAt} = opening.record;
    const slotId = formatSlotId(
      MEDICATION_ID,
      getLocalDate(openedAt, ZONES[0]),
      '08:00',
    );
    return [
      opening,
      {
        type: 'doseAction',
        record: buildDoseAction({
          id,
          kind: 'unmatch',
          at: openedAt + delayHours * HOUR_MS,
          slotId,
          lidEventId,
        }),
      },
    ];
  });

const factsArbitrary = fc
  .tuple(
    createScheduleArbitrary(fc.constant(getInstant('00:00', 1))),
    fc.array(
      fc.oneof(
        createScheduleArbitrary(instantArbitrary),
        timingArbitrary,
        markArbitrary,
        undoneOpeningArbitrary,
        {arbitrary: openingArbitrary, weight: 4},
      ),
      {minLength: 15, maxLength: 40},
    ),
  )
  .map(groups => groups.flat(2));

const createShuffleArbitrary = changes =>
  fc.shuffledSubarray(changes, {minLength: changes.length});
const arrivalsArbitrary = factsArbitrary.chain(createShuffleArbitrary);

const replayFromScratch = async (sql, now) => {
  const [timingChanges, schedules, lidEvents, doseActions] = await Promise.all(
    ['timingChange', 'schedule', 'lidEvent', 'doseAction'].map(type =>
      listRecords(sql, OWNER_ID, type),
    ),
  );
  const horizonDate = addDays(
    getLocalDate(now, getLatestTiming(timingChanges).timezone),
    HORIZON_DAYS,
  );
  return replayFacts(
    {timingChanges, schedules, lidEvents, doseActions},
    horizonDate,
  ).sort(compareSlots);
};

/** Saves each change in its own transaction. The horizon starts before the facts and moves past them. */
const storeOneByOne = async changes => {
  const {store, clock, driver} = await createTestStore();
  for (const [index, change] of changes.entries()) {
    clock.jumpTo(
      getInstant('12:00') - (changes.length - 1 - index) * 19 * HOUR_MS,
    );
    await store.write(transaction => transaction.saveChanges([change]));
  }
  const storedSlots = await store.read(sql =>
    listSlots(sql, OWNER_ID, {fromDate: '2026-01-01', toDate: '2028-01-01'}),
  );
  const replayedSlots = await store.read(sql =>
    replayFromScratch(sql, clock.now()),
  );
  driver.dispose();
  return {storedSlots, replayedSlots};
};

test('the incremental result equals a replay from nothing', () =>
  fc.assert(
    fc.asyncProperty(arrivalsArbitrary, async changes => {
      const {storedSlots, replayedSlots} = await storeOneByOne(changes);
      expect(storedSlots).toEqual(replayedSlots);
    }),
    RUN_OPTIONS,
  ));

test('any order of arrival gives the same slots', () =>
  fc.assert(
    fc.asyncProperty(
      factsArbitrary.chain(changes =>
        fc.tuple(
          createShuffleArbitrary(changes),
          createShuffleArbitrary(changes),
        ),
      ),
      async ([firstOrder, secondOrder]) => {
        expect((await storeOneByOne(firstOrder)).storedSlots).toEqual(
          (await storeOneByOne(secondOrder)).storedSlots,
        );
      },
    ),
    {...RUN_OPTIONS, numRuns: 20},
  ));

test('a repeated fact changes nothing', () =>
  fc.assert(
    fc.asyncProperty(arrivalsArbitrary, async changes => {
      expect(
        (await storeOneByOne([...changes, ...changes.slice(0, 10)]))
          .storedSlots,
      ).toEqual((await storeOneByOne(changes)).storedSlots);
    }),
    {...RUN_OPTIONS, numRuns: 20},
  ));

test('a late-arriving opening shifts every match of a chain of overlapping windows', async () => {
  const times = ['00:00', '08:00', '16:00'];
  const [firstOpening, ...laterOpenings] = Array.from(
    {length: 27},
    (_, index) => ({
      type: 'lidEvent',
      record: buildLidEvent(getInstant('00:00', 2) + index * 8 * HOUR_MS),
    }),
  );
  const {storedSlots} = await storeOneByOne([
    {
      type: 'timingChange',
      record: buildTimingChange({
        effectiveFrom: getInstant('20:00', 1),
        earlyWindowMin: 60,
        onTimeWindowMin: 60,
        lateWindowMin: 720,
      }),
    },
    {
      type: 'schedule',
      record: buildSchedule({effectiveFrom: getInstant('21:00', 1), times}),
    },
    ...laterOpenings,
    firstOpening,
  ]);
  expect(
    storedSlots.filter(slot => slot.openedAt === slot.scheduledAt),
  ).toHaveLength(27);
});
