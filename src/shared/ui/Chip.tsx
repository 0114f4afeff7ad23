import {AppText} from './AppText';
import {Icon} from './Icon';
import {radii, spacing} from './theme';
import {createThemedStyles, useColors} from './themeHooks';
import {Touchable} from './Touchable';

type ChipProps = {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
};

export const Chip = ({
  label,
  role,
  isSelected,
  onPress,
  accessibilityLabel = label,
}: ChipProps) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={20} color={colors.onPrimary} />}
      <AppText color={isSelected ? 'onPrimary' : 'text'}>{label}</AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  selected: {backgroundColor: colors.primary},
}));
