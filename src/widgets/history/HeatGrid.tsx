import type {LocalDate} from '@lidwell/core';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {
  DAY_OUTCOMES,
  type DaySummary,
  type HistorySummary,
  type MedicationSummary,
} from '../../features/history/historySummary';
import {
  formatDate,
  formatMedicationName,
  formatPercentage,
} from '../../features/localisation/formatters';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Column, Row} from '../../shared/ui/layout';
import {PagedList} from '../../shared/ui/PagedList';
import {spacing, TAG_COLORS} from '../../shared/ui/theme';
import {Touchable} from '../../shared/ui/Touchable';
import {gridStyles, OutcomeCell} from './OutcomeCell';

// Keeps the column numbers in view while scrolling.
const ROWS_PER_HEADER = 7;

const ColumnNumber = ({
  medication,
  index,
}: {
  medication: MedicationSummary;
  index: number;
}) => (
  <View
    aria-hidden
    style={[
      gridStyles.cell,
      {backgroundColor: medication.colour ?? TAG_COLORS.grey},
    ]}>
    <AppText variant="small" color="onFill" maxFontSizeMultiplier={1}>
      {index + 1}
    </AppText>
  </View>
);

const MedicationKey = ({
  medications,
}: {
  medications: readonly MedicationSummary[];
}) => (
  <Column gap="sm" style={styles.key}>
    {medications.map((medication, index) => (
      <Row key={medication.medicationId} accessible>
        <View style={gridStyles.keyCell}>
          <ColumnNumber medication={medication} index={index} />
        </View>
        <View style={styles.keyText}>
          <AppText>{formatMedicationName(medication)}</AppText>
          <AppText color="muted">
            {formatPercentage(medication.adherence)}
          </AppText>
        </View>
      </Row>
    ))}
  </Column>
);

const Legend = () => {
  const {t} = useTranslation();
  return (
    <Row aria-hidden wraps style={styles.key}>
      {DAY_OUTCOMES.map(outcome => (
        <Row key={outcome} gap="sm" style={styles.legendItem}>
          <View style={gridStyles.keyCell}>
            <OutcomeCell outcome={outcome} />
          </View>
          <AppText variant="caption">{t(`history:outcome.${outcome}`)}</AppText>
        </Row>
      ))}
    </Row>
  );
};

type HeatGridProps = {
  summary: HistorySummary;
  onSelectDay: (date: LocalDate) => void;
};

/** A column for each medication and a row for each day, so that every day is a full-width target. */
export const HeatGrid = ({
  summary: {medications, days},
  onSelectDay,
}: HeatGridProps) => {
  const {t} = useTranslation();

  const headerRow = (
    <View style={styles.row}>
      <View style={styles.dateColumn} />
      {medications.map((medication, index) => (
        <ColumnNumber
          key={medication.medicationId}
          medication={medication}
          index={index}
        />
      ))}
    </View>
  );

  const renderDay = ({date, adherence, outcomes}: DaySummary) => {
    const spokenOutcomes = outcomes.map(
      (outcome, index) =>
        `${medications[index]?.name}: ${t(`history:outcome.${outcome}`)}`,
    );
    return (
      <Touchable
        aria-label={[
          formatDate(date, 'short'),
          formatPercentage(adherence),
          ...spokenOutcomes,
        ].join(', ')}
        onPress={() => onSelectDay(date)}
        style={styles.row}>
        <View style={styles.dateColumn}>
          <AppText variant="small" color="muted" maxFontSizeMultiplier={1.1}>
            {formatDate(date, 'weekday')}
          </AppText>
          <AppText variant="small" maxFontSizeMultiplier={1.1}>
            {formatDate(date, 'dayMonth')}
          </AppText>
        </View>
        {outcomes.map((outcome, index) => (
          <OutcomeCell key={index} outcome={outcome} />
        ))}
      </Touchable>
    );
  };

  return (
    <Card title={t('history:byMedication')} isList>
      <MedicationKey medications={medications} />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.grid}>
        <PagedList
          items={[...days].reverse()}
          initialCount={14}
          renderItem={(day, index) => (
            <Fragment key={day.date}>
              {index % ROWS_PER_HEADER === 0 && headerRow}
              {renderDay(day)}
            </Fragment>
          )}
        />
      </ScrollView>
      <Legend />
    </Card>
  );
};

const styles = StyleSheet.create({
  key: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  keyText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legendItem: {minWidth: '45%'},
  grid: {flexDirection: 'column', flexGrow: 1, paddingTop: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.lg,
  },
  dateColumn: {width: 56},
});
