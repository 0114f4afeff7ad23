import {useTodayLogQuery} from '../../features/doses/doseHooks';
import {listTodayDoses} from '../../features/doses/todayOverview';
import {usePatient} from '../../features/patient/patientContext';
import {DayDoses} from '../doses/DayDoses';
import {OpeningsCard} from '../doses/OpeningsCard';
import {QueryContent} from '../feedback/QueryContent';
import {LowBatteryBanner} from '../pillbox/PillboxBanners';
import {NextDoseCard} from '../today/NextDoseCard';

export const FollowedToday = () => {
  const {now, today} = usePatient();
  const logQuery = useTodayLogQuery();
  return (
    <QueryContent query={logQuery}>
      {log => (
        <>
          <LowBatteryBanner />
          <NextDoseCard log={log} />
          <DayDoses date={today} doses={listTodayDoses(log, now)} />
          <OpeningsCard openings={log.unscheduledOpenings} />
        </>
      )}
    </QueryContent>
  );
};
