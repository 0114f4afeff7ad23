import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type PropsWithChildren} from 'react';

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
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
};
