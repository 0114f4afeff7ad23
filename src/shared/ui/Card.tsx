import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {radii, spacing} from './theme';
import {createThemedStyles} from './themeHooks';

type CardProps = PropsWithChildren<{
  /** Shown in a band above the card. */
  title?: string;
  /** For children that are rows with their own padding. */
  isList?: boolean;
}>;

export const Card = ({title, isList = false, children}: CardProps) => {
  const styles = useStyles();
  const card = (
    <View style={[styles.card, isList ? styles.list : styles.padded]}>
      {children}
    </View>
  );
  if (title === undefined) {
    return card;
  }
  return (
    <View style={styles.band}>
      <AppText role="heading" variant="strong" isCentered style={styles.title}>
        {title}
      </AppText>
      {card}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  band: {
    borderRadius: radii.card,
    borderBottomLeftRadius: radii.card + 2,
    borderBottomRightRadius: radii.card + 2,
    backgroundColor: colors.track,
  },
  title: {paddingVertical: spacing.md, paddingHorizontal: spacing.lg},
  card: {borderRadius: radii.card, backgroundColor: colors.card},
  list: {paddingVertical: spacing.sm},
  padded: {paddingHorizontal: spacing.lg, paddingVertical: 20, gap: spacing.lg},
}));
