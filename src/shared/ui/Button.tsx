import {ActivityIndicator, StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Gradient} from './Gradient';
import {Icon, type IconName} from './Icon';
import {radii, sizes, spacing} from './theme';
import {useColors, useIsStackedLayout} from './themeHooks';
import {Touchable} from './Touchable';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?:
    'primary' | 'secondary' | 'tinted' | 'plain' | 'danger' | 'dangerTinted';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps) => {
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  const {text, fill} = {
    primary: {text: colors.onFill, fill: colors.gradientEnd},
    secondary: {text: colors.text, fill: colors.track},
    tinted: colors.tones.info,
    plain: {text: colors.text, fill: colors.card},
    danger: {text: colors.onFill, fill: colors.dangerFill},
    dangerTinted: colors.tones.danger,
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: fill},
        isDisabled && styles.disabled,
      ]}>
      {variant === 'primary' && <Gradient />}
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && !isStacked && <Icon name={icon} color={text} />}
      <AppText variant="strong" isCentered style={{color: text}}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  disabled: {opacity: 0.7},
});
