import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';

/** A scroll view that keeps the focused field above the keyboard: by insets on iOS, by resizing on Android. */
export const ScrollBody = ({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) => (
  <KeyboardAvoidingView
    behavior="padding"
    enabled={Platform.OS === 'android'}
    style={styles.container}>
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {flexGrow: 1},
});
