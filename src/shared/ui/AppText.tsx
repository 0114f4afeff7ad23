import {StyleSheet, Text, type TextProps} from 'react-native';

import {typography} from './theme';
import {useColors} from './themeHooks';

type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: 'text' | 'muted' | 'primary' | 'error' | 'onFill' | 'onPrimary';
  isCentered?: boolean;
};

// Text that starts large grows less, as in the system's own type scale, so that a word still fits a line.
const MAX_FONT_SIZE = 40;

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE / typography[variant].fontSize}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  text: {flexShrink: 1, maxWidth: '100%'},
  centered: {textAlign: 'center'},
});
