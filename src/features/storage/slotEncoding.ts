import {formatSlotId, type DoseSlot, type LocalDate} from '@lidwell/core';

// The order of the values is part of the database format.
const toTuple = (slot: DoseSlot) =>
  [
    slot.medicationId,
    slot.time,
    slot.timezone,
    slot.scheduledAt,
    slot.windowOpensAt - slot.scheduledAt,
    slot.onTimeUntil - slot.scheduledAt,
    slot.windowClosesAt - slot.scheduledAt,
    slot.strength,
    slot.doseAmount,
    slot.doseUnit,
    slot.compartment,
    slot.lidEventId,
    slot.openedAt,
    slot.openingReceivedAt,
    slot.mark,
    slot.markedAt,
    slot.note,
  ] as const;

export const encodeDaySlots = (slots: readonly DoseSlot[]): string =>
  JSON.stringify(slots.map(toTuple));

export const decodeDaySlots = (
  json: string,
  ownerId: string,
  date: LocalDate,
): DoseSlot[] =>
  (JSON.parse(json) as ReturnType<typeof toTuple>[]).map(tuple => ({
    id: formatSlotId(tuple[0], date, tuple[1]),
    ownerId,
    medicationId: tuple[0],
    date,
    time: tuple[1],
    timezone: tuple[2],
    scheduledAt: tuple[3],
    windowOpensAt: tuple[3] + tuple[4],
    onTimeUntil: tuple[3] + tuple[5],
    windowClosesAt: tuple[3] + tuple[6],
    strength: tuple[7],
    doseAmount: tuple[8],
    doseUnit: tuple[9],
    compartment: tuple[10],
    lidEventId: tuple[11],
    openedAt: tuple[12],
    openingReceivedAt: tuple[13],
    mark: tuple[14],
    markedAt: tuple[15],
    note: tuple[16],
  }));
