import type {LocalDate} from '@lidwell/core';
import {minBy} from 'es-toolkit';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';

import type {DaySummary} from '../../features/history/historySummary';
import {
  formatDate,
  formatPercentage,
} from '../../features/localisation/formatters';
import {i18n} from '../../features/localisation/i18n';
import {AppText} from '../../shared/ui/AppText';
import {Column, Row} from '../../shared/ui/layout';
import {useColors} from '../../shared/ui/themeHooks';

const CHART_HEIGHT = 120;
const BAR_WIDTH_RATIO = 0.68;
// Keeps a day at 0% distinguishable from a day on which no dose counts.
const MIN_BAR_HEIGHT = 3;
const MAX_LABELLED_DAYS = 7;

const describeChart = (days: readonly DaySummary[]): string => {
  const countedDays = days.filter(day => day.adherence !== null);
  const lowestDay = minBy(countedDays, day => day.adherence ?? 0);
  if (!lowestDay) {
    return i18n.t('history:chart.empty');
  }
  return i18n.t('history:chart.summary', {
    completeCount: countedDays.filter(day => day.adherence === 100).length,
    count: countedDays.length,
    lowest: formatPercentage(lowestDay.adherence),
    date: formatDate(lowestDay.date, 'long'),
  });
};

const DayLabels = ({days}: {days: readonly DaySummary[]}) =>
  days.length <= MAX_LABELLED_DAYS ? (
    <View style={styles.labels}>
      {days.map(({date, adherence}) => (
        <View key={date} style={styles.dayLabel}>
          <AppText variant="small" maxFontSizeMultiplier={1}>
            {formatDate(date, 'weekday')}
          </AppText>
          <AppText variant="small" color="muted" maxFontSizeMultiplier={1}>
            {formatPercentage(adherence)}
          </AppText>
        </View>
      ))}
    </View>
  ) : (
    <Row style={styles.labels}>
      {[...days.slice(0, 1), ...days.slice(-1)].map(({date}) => (
        <AppText key={date} variant="small" color="muted">
          {formatDate(date, 'dayMonth')}
        </AppText>
      ))}
    </Row>
  );

type AdherenceChartProps = {
  days: readonly DaySummary[];
  onSelectDay: (date: LocalDate) => void;
};

/** One bar a day. A tap opens the nearest day; the grid below offers the same days as full-size targets. */
export const AdherenceChart = ({days, onSelectDay}: AdherenceChartProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const pressedXRef = useRef(0);
  const dayWidth = width / days.length;
  const barWidth = dayWidth * BAR_WIDTH_RATIO;

  const openPressedDay = () => {
    const day = days[Math.floor(pressedXRef.current / dayWidth)];
    if (day) {
      onSelectDay(day.date);
    }
  };

  return (
    <Column gap="sm">
      <AppText variant="label" color="muted">
        {t('history:chart.title')}
      </AppText>
      <Pressable
        role="img"
        aria-label={describeChart(days)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onPressIn={event => (pressedXRef.current = event.nativeEvent.locationX)}
        onPress={openPressedDay}>
        <Column gap="xs" style={styles.chart}>
          <Svg width="100%" height={CHART_HEIGHT}>
            {days.map(({date, adherence}, index) => {
              const bar = {
                x: index * dayWidth + (dayWidth - barWidth) / 2,
                width: barWidth,
                rx: Math.min(barWidth / 2, 8),
              };
              const height = Math.max(
                ((adherence ?? 0) / 100) * CHART_HEIGHT,
                MIN_BAR_HEIGHT,
              );
              return (
                <G key={date}>
                  <Rect
                    {...bar}
                    height={CHART_HEIGHT}
                    fill={
                      adherence === null
                        ? colors.field
                        : colors.tones.danger.fill
                    }
                  />
                  {adherence !== null && (
                    <Rect
                      {...bar}
                      y={CHART_HEIGHT - height}
                      height={height}
                      fill={colors.primary}
                    />
                  )}
                </G>
              );
            })}
          </Svg>
          <DayLabels days={days} />
        </Column>
      </Pressable>
    </Column>
  );
};

const styles = StyleSheet.create({
  // Makes `locationX` relative to the whole chart and not to a label.
  chart: {pointerEvents: 'none'},
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
  dayLabel: {flex: 1, alignItems: 'center'},
});
