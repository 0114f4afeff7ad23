import {StyleSheet} from 'react-native';

import {Gradient} from './Gradient';
import {Icon, type IconName} from './Icon';
import {radii} from './theme';
import {useColors} from './themeHooks';
import {Touchable} from './Touchable';

export const FLOATING_BUTTON_SIZE = 64;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFloating?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  isFloating = false,
}: IconButtonProps) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating]}>
      {isFloating && <Gradient />}
      {isFloating ? (
        <Icon name={icon} size={36} color={colors.onFill} />
      ) : (
        <Icon name={icon} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  floating: {width: FLOATING_BUTTON_SIZE, height: FLOATING_BUTTON_SIZE},
});
