import {View} from 'react-native';

import {AppText} from './AppText';
import type {ChoiceProps} from './ChoiceField';
import {radii, spacing} from './theme';
import {createThemedStyles} from './themeHooks';
import {Touchable} from './Touchable';

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & {label: string}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.thumb]}>
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'primary' : 'muted'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  thumb: {backgroundColor: colors.card},
}));
