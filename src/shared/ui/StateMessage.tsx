import type {PropsWithChildren} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Column} from './layout';
import {radii, spacing, type Tone} from './theme';
import {useColors} from './themeHooks';
import {useAnnouncement} from './useAnnouncement';

export type StateMessageProps = PropsWithChildren<{
  icon: IconName | 'spinner';
  title: string;
  message?: string;
  tone?: Tone;
}>;

/** A centred empty, waiting or failed state. `children` are its actions. */
export const StateMessage = ({
  icon,
  title,
  message,
  tone = 'info',
  children,
}: StateMessageProps) => {
  const {text, fill} = useColors().tones[tone];
  useAnnouncement(title);
  return (
    <Column gap="xl" style={styles.container}>
      <Column>
        <View style={[styles.iconCircle, {backgroundColor: fill}]}>
          {icon === 'spinner' ? (
            <ActivityIndicator aria-label={title} size="large" color={text} />
          ) : (
            <Icon name={icon} size={48} color={text} />
          )}
        </View>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="muted" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children ? <Column>{children}</Column> : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: {paddingVertical: spacing.sm},
  iconCircle: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
