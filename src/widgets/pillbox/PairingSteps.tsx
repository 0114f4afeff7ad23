import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePairingFlow} from '../../features/pillbox/pillboxHooks';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Row} from '../../shared/ui/layout';
import {ListRow} from '../../shared/ui/ListRow';
import {StateMessage} from '../../shared/ui/StateMessage';
import {radii} from '../../shared/ui/theme';
import {createThemedStyles} from '../../shared/ui/themeHooks';
import {useAnnouncement} from '../../shared/ui/useAnnouncement';
import {PairingFailure} from './PairingFailure';
import {PairingNameForm} from './PairingNameForm';

const INSTRUCTIONS = ['near', 'pairingMode', 'search'] as const;

export const PairingSteps = ({onPaired}: {onPaired: () => void}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {flow, state} = usePairingFlow();
  useAnnouncement(
    state.step === 'scanning' && state.pillboxes.length > 0
      ? t('pillbox:pairing.listed')
      : undefined,
  );
  const startScan = () => void flow.startScan();

  const reportPaired = useEffectEvent(onPaired);
  useEffect(() => {
    if (state.step === 'paired') {
      reportPaired();
    }
  }, [state.step]);

  switch (state.step) {
    case 'instructions':
      return (
        <>
          <StateMessage icon="bluetooth" title={t('pillbox:pairing.title')} />
          {INSTRUCTIONS.map((instruction, index) => (
            <Row key={instruction} accessible style={styles.instruction}>
              <AppText
                variant="strong"
                color="primary"
                style={styles.instructionNumber}>
                {index + 1}
              </AppText>
              <AppText>
                {t(`pillbox:pairing.instructions.${instruction}`)}
              </AppText>
            </Row>
          ))}
          <Button label={t('pillbox:pairing.search')} onPress={startScan} />
        </>
      );
    case 'scanning':
      return (
        <StateMessage
          icon="spinner"
          title={t('pillbox:pairing.scanning')}
          message={t('pillbox:pairing.scanningHint')}>
          {state.pillboxes.map(({bleId, name, signal}) => (
            <View key={bleId} style={styles.result}>
              <ListRow
                icon="signal"
                title={name ?? t('pillbox:title')}
                details={[t(`pillbox:signal.${signal}`)]}
                onPress={() => void flow.selectPillbox(bleId)}
              />
            </View>
          ))}
        </StateMessage>
      );
    case 'connecting':
      return (
        <StateMessage
          icon="spinner"
          title={t('pillbox:pairing.connecting', {
            name: state.pillbox.name ?? t('pillbox:title'),
          })}
          message={t('pillbox:pairing.connectingHint')}>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => flow.close()}
          />
        </StateMessage>
      );
    case 'naming':
      return (
        <PairingNameForm
          state={state}
          onSave={nickname => void flow.save(nickname)}
        />
      );
    case 'paired':
      return (
        <StateMessage
          icon="circleCheck"
          tone="success"
          title={t('pillbox:pairing.paired')}
        />
      );
    case 'failed':
      return <PairingFailure problem={state.problem} onRetry={startScan} />;
  }
};

const useStyles = createThemedStyles(colors => ({
  instruction: {alignItems: 'baseline'},
  instructionNumber: {flexShrink: 0},
  result: {
    borderRadius: radii.control,
    backgroundColor: colors.tones.info.fill,
  },
}));
