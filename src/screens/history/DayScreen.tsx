import {formatDate} from '../../features/localisation/formatters';
import type {MainScreenProps} from '../../features/navigation/routes';
import {Screen} from '../../shared/ui/Screen';
import {DayView} from '../../widgets/history/DayView';
import {PatientScope} from '../../widgets/patient/PatientScope';

export const DayScreen = ({navigation, route}: MainScreenProps<'Day'>) => {
  const {ownerId, date} = route.params;
  return (
    <Screen
      title={formatDate(date, 'withYear')}
      onBack={() => navigation.goBack()}>
      <PatientScope ownerId={ownerId}>
        <DayView date={date} />
      </PatientScope>
    </Screen>
  );
};
