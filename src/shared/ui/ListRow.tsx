import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {sizes, spacing} from './theme';
import {useColors, useIsStackedLayout} from './themeHooks';
import {Touchable} from './Touchable';

type ListRowProps = {
  title: string;
  /** Lines below the title. Empty entries are left out. */
  details?: readonly (string | false | null | undefined)[];
  icon?: IconName;
  /** Shown instead of an icon. */
  leading?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Set on a row that expands a group. */
  isExpanded?: boolean;
};

export const ListRow = ({
  title,
  details = [],
  icon,
  leading,
  onPress,
  isDestructive = false,
  isExpanded,
}: ListRowProps) => {
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  const lines = compact(details);
  const content = (
    <>
      {!isStacked &&
        (icon ? (
          <Icon
            name={icon}
            color={isDestructive ? colors.error : colors.primary}
          />
        ) : (
          leading
        ))}
      <View style={styles.text}>
        <AppText variant="strong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {lines.map((line, index) => (
          <AppText key={index} color="muted">
            {line}
          </AppText>
        ))}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  const expandIcon = isExpanded ? 'chevronUp' : 'chevronDown';
  return (
    <Touchable
      aria-label={[title, ...lines].join(', ')}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      <Icon
        name={isExpanded === undefined ? 'chevronRight' : expandIcon}
        color={colors.placeholder}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
});
