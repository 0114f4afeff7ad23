import type {DoseUnit} from '@lidwell/core';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '../../shared/ui/Icon';
import {radii, TAG_COLORS} from '../../shared/ui/theme';
import {useColors} from '../../shared/ui/themeHooks';

const UNIT_ICONS: Record<DoseUnit, IconName> = {
  pill: 'pill',
  tablet: 'tablets',
  capsule: 'pill',
  ml: 'droplet',
  drop: 'droplet',
};

export const MedicationEmblem = ({
  doseUnit,
  colour,
}: {
  doseUnit: DoseUnit;
  colour: string | null;
}) => (
  <View style={[styles.emblem, {backgroundColor: colour ?? TAG_COLORS.grey}]}>
    <Icon name={UNIT_ICONS[doseUnit]} color={useColors().onFill} />
  </View>
);

const styles = StyleSheet.create({
  emblem: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
