import {createContext, use} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {DARK_COLORS, LIGHT_COLORS, type Colors} from './theme';

/** Provided once, so that each text and icon needs no subscription to the system's appearance. */
export const DarkModeContext = createContext(false);

export const useColors = (): Colors =>
  use(DarkModeContext) ? DARK_COLORS : LIGHT_COLORS;

/** Returns a hook that gives the style sheet for the current colour scheme. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  defineStyles: (colors: Colors) => Styles,
) => {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return use(DarkModeContext) ? darkStyles : lightStyles;
  };
};

const MIN_ROW_WIDTH = 300;

/** Whether the text is so large for the screen that side-by-side content must stack. */
export const useIsStackedLayout = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
};
