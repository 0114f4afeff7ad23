import {
  addDays,
  getLocalDate,
  getTimingAt,
  SLOT_REACH_DAYS,
  toEpochDay,
  type DateRange,
  type Instant,
  type LocalDate,
  type PillboxSyncState,
} from '@lidwell/core';
import {range as createRange} from 'es-toolkit';
import Papa from 'papaparse';

import type {SharedFile} from '../../app/services';
import {loadDoseLog} from '../doses/doseQueries';
import {i18n} from '../localisation/i18n';
import {getSettings} from '../settings/settingsQueries';
import type {AccountStore} from '../storage/AccountStore';
import {findHistoryStart, listRecords} from '../storage/recordRepository';
import {COLUMNS, createRows} from './historyRows';

const DAYS_PER_BATCH = 60;
const LINE_BREAK = '\r\n';
// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses a formula that spans lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const splitIntoBatches = (
  firstDate: LocalDate,
  lastDate: LocalDate,
): DateRange[] => {
  const dayCount = toEpochDay(lastDate) - toEpochDay(firstDate) + 1;
  return createRange(0, dayCount, DAYS_PER_BATCH).map(offset => ({
    fromDate: addDays(firstDate, offset),
    toDate: addDays(firstDate, Math.min(offset + DAYS_PER_BATCH, dayCount) - 1),
  }));
};

/** Exports every slot through today and every unscheduled opening. Reading in batches keeps the store responsive. */
export const createHistoryCsv = async (
  store: AccountStore,
  pillboxSync: PillboxSyncState | null,
  onProgress: (fraction: number) => void,
): Promise<SharedFile> => {
  const {ownerId} = store;
  const now = store.clock.now();
  const {timezone} = await store.read(sql => getSettings(sql, ownerId));
  const timingChanges = await store.read(sql =>
    listRecords(sql, ownerId, 'timingChange'),
  );
  const getTimezoneAt = (instant: Instant) =>
    getTimingAt(timingChanges, instant)?.timezone ?? timezone;
  const historyStart =
    (await store.read(sql => findHistoryStart(sql, ownerId))) ?? now;
  const today = getLocalDate(now, timezone);
  const batches = splitIntoBatches(
    addDays(getLocalDate(historyStart, timezone), -SLOT_REACH_DAYS),
    today,
  );

  const blocks = [
    Papa.unparse([COLUMNS.map(column => i18n.t(`csv:columns.${column}`))]),
  ];
  for (const [index, range] of batches.entries()) {
    const rows = createRows(
      await store.read(sql => loadDoseLog(sql, ownerId, range, timezone)),
      {now, pillboxSync, getTimezoneAt},
    );
    if (rows.length > 0) {
      blocks.push(
        Papa.unparse(rows, {
          columns: [...COLUMNS],
          header: false,
          newline: LINE_BREAK,
          escapeFormulae: FORMULA_PATTERN,
        }),
      );
    }
    onProgress((index + 1) / batches.length);
  }
  return {
    name: i18n.t('csv:fileName', {date: today}),
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + blocks.join(LINE_BREAK),
  };
};
