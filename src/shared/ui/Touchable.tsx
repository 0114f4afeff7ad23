import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {sizes} from './theme';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a minimum target size, a role and visible press feedback. */
export const Touchable = ({style, ...pressableProps}: TouchableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: 0.6},
});
