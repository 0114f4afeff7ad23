import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from './AppText';
import {FLOATING_BUTTON_SIZE, IconButton} from './IconButton';
import {Column, Row} from './layout';
import {ScrollBody} from './ScrollBody';
import {radii, sizes, spacing} from './theme';
import {createThemedStyles, useIsStackedLayout} from './themeHooks';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

type ScreenProps = PropsWithChildren<{
  title: string;
  /** Omitted on a tab, whose tab bar also covers the bottom inset. */
  onBack?: () => void;
  /** Pinned below the content, unless the keyboard would cover it or large text leaves no space. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
}>;

export const Screen = ({
  title,
  onBack,
  footer,
  floatingButton,
  refreshControl,
  children,
}: ScreenProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFooterPinned = Boolean(footer) && !isStacked && !isKeyboardVisible;
  const bottomInset = onBack ? insets.bottom : 0;
  const contentBottomPadding =
    spacing.xl +
    (isFooterPinned ? 0 : bottomInset) +
    (floatingButton ? FLOATING_BUTTON_SIZE : 0);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
        },
      ]}>
      <Row gap="xs" style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack && (
          <IconButton
            icon="chevronLeft"
            label={t('common:back')}
            onPress={onBack}
          />
        )}
        <AppText role="heading" variant={onBack ? 'heading' : 'title'}>
          {title}
        </AppText>
      </Row>
      <ScrollBody
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: contentBottomPadding},
        ]}>
        {children}
        {!isFooterPinned && footer}
      </ScrollBody>
      {isFooterPinned && (
        <Column
          gap="sm"
          style={[styles.footer, {paddingBottom: spacing.md + bottomInset}]}>
          {footer}
        </Column>
      )}
      {floatingButton && (
        <View style={styles.floatingButton}>{floatingButton}</View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  header: {
    minHeight: sizes.control + spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
  },
  headerWithBack: {paddingLeft: spacing.xs},
  content: {paddingHorizontal: spacing.md, gap: spacing.md},
  footer: {
    padding: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  floatingButton: {position: 'absolute', right: spacing.lg, bottom: spacing.lg},
}));
