import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './layout';
import {radii, spacing} from './theme';
import {useColors} from './themeHooks';

const TOAST_DURATION_MS = 5000;

type ToastTone = 'success' | 'danger';

export const showToast = (tone: ToastTone, message: string): void => {
  Toast.show({type: tone, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
};

const ToastPill = ({tone, message}: {tone: ToastTone; message?: string}) => {
  const {text, fill} = useColors().tones[tone];
  return (
    <Row
      role="status"
      gap="sm"
      style={[styles.pill, {backgroundColor: fill, borderColor: text}]}>
      <Icon
        name={tone === 'success' ? 'circleCheck' : 'circleAlert'}
        color={text}
      />
      <AppText variant="strong" style={{color: text}}>
        {message}
      </AppText>
    </Row>
  );
};

const TOAST_CONFIG: ToastConfig = {
  success: ({text1, isVisible}) =>
    isVisible && <ToastPill tone="success" message={text1} />,
  danger: ({text1, isVisible}) =>
    isVisible && <ToastPill tone="danger" message={text1} />,
};

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      visibilityTime={TOAST_DURATION_MS}
    />
  );
};

const styles = StyleSheet.create({
  // The side margins leave the Back button uncovered.
  pill: {
    marginHorizontal: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
