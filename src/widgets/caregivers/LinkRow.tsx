import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {endLink} from '../../features/caregivers/caregiverCommands';
import {useCommand} from '../../features/forms/useCommand';
import {useSession} from '../../features/session/sessionContext';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Row} from '../../shared/ui/layout';
import {ConfirmSheet} from '../feedback/ConfirmSheet';

type LinkRowProps = {
  linkId: string;
  name: string;
  action: 'remove' | 'stopFollowing';
};

export const LinkRow = ({linkId, name, action}: LinkRowProps) => {
  const {t} = useTranslation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const endCommand = useCommand(() => endLink(session, linkId), {
    isRepeatable: true,
    onSuccess: closeSheet,
  });
  const label = t(`caregivers:${action}.action`);
  return (
    <Row wraps style={styles.row}>
      <AppText variant="strong">{name}</AppText>
      <Button
        variant="dangerTinted"
        label={label}
        accessibilityLabel={`${label} ${name}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`caregivers:${action}.title`, {name})}
          message={t(`caregivers:${action}.message`)}
          command={endCommand}
          actions={[{variant: 'danger', label, onPress: endCommand.run}]}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({row: {justifyContent: 'space-between'}});
