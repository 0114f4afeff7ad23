import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import type {TimeOfDaySummary} from '../../features/history/historySummary';
import {formatWallTime} from '../../features/localisation/formatters';
import {useTimeFormat} from '../../features/patient/patientContext';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Column, Row} from '../../shared/ui/layout';
import {useColors} from '../../shared/ui/themeHooks';

const BAR_HEIGHT = 12;

export const TimeOfDayCard = ({
  timesOfDay,
}: {
  timesOfDay: readonly TimeOfDaySummary[];
}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {uses24HourClock} = useTimeFormat();
  return (
    <Card title={t('history:byTimeOfDay')}>
      {timesOfDay.map(({time, missedCount, countedCount}) => {
        const timeText = formatWallTime(time, uses24HourClock);
        const missedText = t('history:missedOf', {missedCount, countedCount});
        return (
          <Column
            key={time}
            accessible
            role="img"
            aria-label={`${timeText}, ${missedText}`}
            gap="xs">
            <Row gap="xs" wraps style={styles.labels}>
              <AppText variant="strong">{timeText}</AppText>
              <AppText color="muted">{missedText}</AppText>
            </Row>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect
                width="100%"
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={colors.track}
              />
              <Rect
                width={`${(missedCount / countedCount) * 100}%`}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={colors.error}
              />
            </Svg>
          </Column>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({labels: {justifyContent: 'space-between'}});
