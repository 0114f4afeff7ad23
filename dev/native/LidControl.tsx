import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {Button} from '../../src/shared/ui/Button';
import {Column} from '../../src/shared/ui/layout';
import {spacing} from '../../src/shared/ui/theme';
import type {VirtualPillbox} from '../pillbox/VirtualPillbox';
import type {VirtualRadio} from '../pillbox/VirtualRadio';

type LidControlProps = {pillbox: VirtualPillbox; radio: VirtualRadio};

export const LidControl = ({pillbox, radio}: LidControlProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isInRange = useStore(radio.settings, () => radio.canReach(pillbox));
  const isPairingMode = useStore(pillbox.state, state => state.isPairingMode);

  return (
    <Column gap="xs" style={styles.overlay}>
      <Button
        label={isExpanded ? 'Hide' : 'Box'}
        variant="secondary"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Button label="Open lid" onPress={() => pillbox.openLid()} />
          <Button
            label={isInRange ? 'Move out of range' : 'Move into range'}
            variant="tinted"
            onPress={() => radio.setInRange(pillbox, !isInRange)}
          />
          {!isPairingMode && (
            <Button
              label="Enter pairing mode"
              variant="tinted"
              onPress={() => pillbox.setPairingMode(true)}
            />
          )}
        </>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: '45%',
    right: spacing.xs,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
