import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {Gradient} from './Gradient';
import {useColors} from './themeHooks';

export const Logo = ({size}: {size: number}) => {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.tile, {borderRadius: size / 4}]}>
      <Gradient />
      <View>
        <Svg width={size} height={size} viewBox="0 0 64 64">
          <Rect
            x="13"
            y="22"
            width="38"
            height="7"
            rx="3.5"
            transform="rotate(-17 16 26)"
            fill={colors.onFill}
          />
          <Rect
            x="14"
            y="31"
            width="36"
            height="21"
            rx="6"
            fill={colors.onFill}
          />
          <Path
            d="M25 41.5l5 5 9.5-9.5"
            fill="none"
            stroke={colors.gradientStart}
            strokeWidth="4"
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({tile: {overflow: 'hidden'}});
