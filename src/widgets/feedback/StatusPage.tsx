import type {PropsWithChildren} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';

import {ScrollBody} from '../../shared/ui/ScrollBody';
import {spacing} from '../../shared/ui/theme';
import {createThemedStyles} from '../../shared/ui/themeHooks';

/** A page without navigation, with its content centred. */
export const StatusPage = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollBody contentContainerStyle={styles.content}>{children}</ScrollBody>
    </SafeAreaView>
  );
};

const useStyles = createThemedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  content: {justifyContent: 'center', padding: spacing.xl},
}));
