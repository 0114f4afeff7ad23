import {deburr, once, uniq} from 'es-toolkit';
import moment from 'moment-timezone';

import {formatTimezone} from '../localisation/formatters';

// The zones that countries use, without the database's aliases and bare offsets.
const listTimezones = once(() =>
  uniq(
    moment.tz
      .countries()
      .flatMap(country => moment.tz.zonesForCountry(country)),
  ),
);

const normalizeText = (text: string): string =>
  deburr(text)
    .toLowerCase()
    .replace(/[^a-z]/g, '');

export const searchTimezones = (query: string): string[] => {
  const normalizedQuery = normalizeText(query);
  return listTimezones()
    .filter(timezone => normalizeText(timezone).includes(normalizedQuery))
    .sort((first, second) =>
      formatTimezone(first).localeCompare(formatTimezone(second)),
    );
};
