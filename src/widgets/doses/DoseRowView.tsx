import type {SlotStatus} from '@lidwell/core';
import {compact} from 'es-toolkit';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Dose} from '../../features/doses/doseQueries';
import {
  formatAmount,
  formatMedicationName,
} from '../../features/localisation/formatters';
import {useMainNavigation} from '../../features/navigation/routes';
import {AppText} from '../../shared/ui/AppText';
import {Column} from '../../shared/ui/layout';
import {spacing} from '../../shared/ui/theme';
import {
  createThemedStyles,
  useIsStackedLayout,
} from '../../shared/ui/themeHooks';
import {Touchable} from '../../shared/ui/Touchable';
import {MedicationEmblem} from '../medications/MedicationEmblem';
import {StatusBadge} from './StatusBadge';

type DoseRowViewProps = {
  dose: Dose;
  time: string;
  /** The dose's date and zone, where they are not those of the list. */
  timeContext: string;
  status: SlotStatus;
  isAwaitingSync: boolean;
};

/** Memoised, because the current time re-renders every row's parent while few rows change. */
export const DoseRowView = memo(
  ({dose, time, timeContext, status, isAwaitingSync}: DoseRowViewProps) => {
    const {t} = useTranslation();
    const navigation = useMainNavigation();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const name = formatMedicationName(dose);
    const amount = formatAmount(dose);

    return (
      <Touchable
        aria-label={compact([
          time,
          timeContext,
          name,
          amount,
          t(`doses:status.${status}`),
          isAwaitingSync && t('doses:awaitingSync'),
        ]).join(', ')}
        onPress={() =>
          navigation.navigate('DoseDetail', {
            ownerId: dose.ownerId,
            slotId: dose.id,
          })
        }
        style={[styles.row, isStacked && styles.stackedRow]}>
        <View style={!isStacked && styles.timeColumn}>
          <AppText variant="strong" color="muted" isCentered={!isStacked}>
            {isStacked ? time : time.replace(/\s/, '\n')}
          </AppText>
        </View>
        <Column gap="xs" fillsRow={!isStacked}>
          <View>
            {timeContext !== '' && (
              <AppText variant="label" color="primary">
                {timeContext}
              </AppText>
            )}
            <AppText variant="strong">{name}</AppText>
            <AppText color="muted">{amount}</AppText>
          </View>
          <StatusBadge status={status} isAwaitingSync={isAwaitingSync} />
        </Column>
        {!isStacked && (
          <MedicationEmblem doseUnit={dose.doseUnit} colour={dose.colour} />
        )}
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  stackedRow: {flexDirection: 'column', alignItems: 'stretch', gap: 0},
  timeColumn: {
    minWidth: 62,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.track,
  },
}));
