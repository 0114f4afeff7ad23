import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {DayOutcome} from '../../features/history/historySummary';
import {radii, type Colors} from '../../shared/ui/theme';
import {useColors} from '../../shared/ui/themeHooks';

const CELL_SIZE = 32;

const GLYPH_PATHS: Record<DayOutcome, string> = {
  taken: 'M3 8.5l3.5 3.5L13 4.5',
  late: 'M8 2a6 6 0 100 12A6 6 0 008 2zm0 3v3h2.5',
  partlyMissed: 'M8 2.5v7m0 3.5v.5',
  missed: 'M4 4l8 8m0-8l-8 8',
  skipped: 'M3.5 4l5 4-5 4m9-8v8',
  pending: 'M8 4a4 4 0 100 8 4 4 0 000-8z',
  none: 'M6 8h4',
};

const getCellColors = (
  colors: Colors,
): Record<DayOutcome, {text: string; fill: string}> => ({
  taken: colors.tones.success,
  late: colors.tones.warning,
  partlyMissed: colors.tones.danger,
  missed: {text: colors.onFill, fill: colors.dangerFill},
  skipped: colors.tones.neutral,
  pending: colors.tones.info,
  none: {text: colors.border, fill: colors.page},
});

export const OutcomeCell = ({outcome}: {outcome: DayOutcome}) => {
  const {text, fill} = getCellColors(useColors())[outcome];
  return (
    <View aria-hidden style={[gridStyles.cell, {backgroundColor: fill}]}>
      <Svg width={16} height={16}>
        <Path
          d={GLYPH_PATHS[outcome]}
          fill="none"
          stroke={text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

export const gridStyles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 17,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
  },
  keyCell: {width: CELL_SIZE, flexDirection: 'row'},
});
