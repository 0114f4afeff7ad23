import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from './AppText';
import {Column} from './layout';
import {radii, sizes, spacing} from './theme';
import {createThemedStyles} from './themeHooks';

const Backdrop = (props: BottomSheetBackdropProps) => {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common:close')}
      accessibilityHint=""
    />
  );
};

// The library's own background and handle announce themselves as sliders.
const Background = ({style}: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
);
const Handle = () => <View style={useStyles().handle} />;

type SheetProps = PropsWithChildren<{title: string; onClose: () => void}>;

/** A bottom sheet that is open while mounted. The native modal confines screen readers to it and handles Back. */
export const Sheet = ({title, onClose, children}: SheetProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + sizes.touchTarget}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}>
          <BottomSheetScrollView>
            <Column
              style={[
                styles.content,
                {paddingBottom: insets.bottom + spacing.lg},
              ]}>
              <AppText role="heading" variant="title" isCentered>
                {title}
              </AppText>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.card,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
}));
