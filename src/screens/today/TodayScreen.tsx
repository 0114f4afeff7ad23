import {useIsFocused} from '@react-navigation/native';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTodayLogQuery} from '../../features/doses/doseHooks';
import {listTodayDoses} from '../../features/doses/todayOverview';
import {usePatient} from '../../features/patient/patientContext';
import {Gradient} from '../../shared/ui/Gradient';
import {Column} from '../../shared/ui/layout';
import {ScrollBody} from '../../shared/ui/ScrollBody';
import {spacing} from '../../shared/ui/theme';
import {createThemedStyles} from '../../shared/ui/themeHooks';
import {DayDoses} from '../../widgets/doses/DayDoses';
import {OpeningsCard} from '../../widgets/doses/OpeningsCard';
import {QueryContent} from '../../widgets/feedback/QueryContent';
import {useSyncRefreshControl} from '../../widgets/feedback/useSyncRefreshControl';
import {FirstMedicationCard} from '../../widgets/medications/FirstMedicationCard';
import {PillboxBanners} from '../../widgets/pillbox/PillboxBanners';
import {NextDoseCard} from '../../widgets/today/NextDoseCard';
import {ReminderBanner} from '../../widgets/today/ReminderBanner';
import {
  TimezoneBanner,
  WrongClockBanner,
} from '../../widgets/today/TimeBanners';
import {TodayHeader} from '../../widgets/today/TodayHeader';

export const TodayScreen = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const {medications, now, today} = usePatient();
  const logQuery = useTodayLogQuery();
  const refreshControl = useSyncRefreshControl();
  const hasMedications = medications.length > 0;

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={{height: insets.top}}>
        <Gradient />
      </View>
      <ScrollBody refreshControl={refreshControl}>
        <TodayHeader>
          {hasMedications && logQuery.isSuccess && (
            <NextDoseCard log={logQuery.data} />
          )}
        </TodayHeader>
        <Column style={styles.content}>
          <ReminderBanner />
          <WrongClockBanner />
          <TimezoneBanner />
          <PillboxBanners />
          <QueryContent query={logQuery}>
            {log => (
              <>
                {hasMedications ? (
                  <DayDoses date={today} doses={listTodayDoses(log, now)} />
                ) : (
                  <FirstMedicationCard />
                )}
                <OpeningsCard openings={log.unscheduledOpenings} />
              </>
            )}
          </QueryContent>
        </Column>
      </ScrollBody>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  content: {padding: spacing.md, paddingBottom: spacing.xl},
}));
