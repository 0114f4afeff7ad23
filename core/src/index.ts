export * from './doses/adherence';
export * from './doses/changeScope';
export * from './doses/incrementalReplay';
export {canMarkSlot, canUndoSlot} from './doses/markRules';
export {
  findUnmatchedOpeningIds,
  matchesCompartment,
  isMatchable,
  isReopening,
} from './doses/matchingRules';
export * from './doses/replay';
export {isNamedBySchedule} from './doses/scheduleRules';
export * from './doses/slot';
export {SLOT_REACH_DAYS} from './doses/SlotCalendar';
export * from './doses/timing';
export {findHalvedGaps, type DoseGap} from './doses/timingRules';
export * from './forms/formSchemas';
export * from './records/changes';
export * from './records/facts';
export * from './records/fields';
export * from './records/ids';
export * from './records/issues';
export * from './records/merge';
export * from './records/mutableRecords';
export * from './records/responses';
export * from './reminders/reminderPlan';
export * from './time/durations';
export * from './time/localDate';
export * from './time/timezone';
