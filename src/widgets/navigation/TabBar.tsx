import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform, useWindowDimensions, View} from 'react-native';

import type {TabParamList} from '../../features/navigation/routes';
import {AppText} from '../../shared/ui/AppText';
import {Icon, type IconName} from '../../shared/ui/Icon';
import {radii, spacing} from '../../shared/ui/theme';
import {createThemedStyles, useColors} from '../../shared/ui/themeHooks';
import {Touchable} from '../../shared/ui/Touchable';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'calendarCheck',
  Medications: 'pill',
  History: 'chartColumn',
  Following: 'heartHandshake',
  Settings: 'settings',
};

// Labels grow only as far as the bar's width allows. On iOS, a long press shows a label in large type.
const AVERAGE_LABEL_WIDTH = 64;

// iOS maps the tab role to no trait, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const maxLabelScale = Math.max(
    1,
    useWindowDimensions().width / (state.routes.length * AVERAGE_LABEL_WIDTH),
  );
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common:tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                isSelected && styles.selectedIndicator,
              ]}>
              <Icon name={TAB_ICONS[name]} color={colors[color]} />
            </View>
            <AppText
              variant="small"
              color={color}
              maxFontSizeMultiplier={maxLabelScale}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  tab: {flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  indicator: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIndicator: {backgroundColor: colors.tones.info.fill},
}));
