import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from './theme';

type LayoutProps = ViewProps & {gap?: keyof typeof spacing};

/** `fillsRow` makes the column take the remaining width of its `Row`. */
export const Column = ({
  gap = 'md',
  fillsRow = false,
  style,
  ...viewProps
}: LayoutProps & {fillsRow?: boolean}) => (
  <View
    {...viewProps}
    style={[{gap: spacing[gap]}, fillsRow && styles.fill, style]}
  />
);

export const Row = ({
  gap = 'md',
  wraps = false,
  style,
  ...viewProps
}: LayoutProps & {wraps?: boolean}) => (
  <View
    {...viewProps}
    style={[styles.row, {gap: spacing[gap]}, wraps && styles.wrap, style]}
  />
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
});
