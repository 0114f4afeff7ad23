import {StyleSheet, View} from 'react-native';

import {AppText} from '../../shared/ui/AppText';
import {radii, TAG_COLORS} from '../../shared/ui/theme';

export const MedicationEmblem = ({
  name,
  colour,
}: {
  name: string;
  colour: string | null;
}) => (
  <View
    aria-hidden
    style={[styles.emblem, {backgroundColor: colour ?? TAG_COLORS.grey}]}>
    <AppText variant="label" color="onFill" maxFontSizeMultiplier={1.2}>
      {[...name].slice(0, 2).join('')}
    </AppText>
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
