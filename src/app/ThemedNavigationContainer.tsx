import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useColors} from '../shared/ui/themeHooks';

export const ThemedNavigationContainer = ({children}: PropsWithChildren) => {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: colors.page},
    }),
    [colors],
  );
  return (
    <SafeAreaView
      edges={['left', 'right']}
      style={[styles.page, {backgroundColor: colors.page}]}>
      <NavigationContainer theme={theme}>{children}</NavigationContainer>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({page: {flex: 1}});
