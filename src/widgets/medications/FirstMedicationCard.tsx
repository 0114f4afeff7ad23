import {useTranslation} from 'react-i18next';

import {useMainNavigation} from '../../features/navigation/routes';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {StateMessage} from '../../shared/ui/StateMessage';

export const FirstMedicationCard = () => {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Card>
      <StateMessage
        icon="pill"
        title={t('medications:empty.title')}
        message={t('medications:empty.message')}>
        <Button
          label={t('medications:empty.action')}
          onPress={() => navigation.navigate('MedicationEditor')}
        />
      </StateMessage>
    </Card>
  );
};
