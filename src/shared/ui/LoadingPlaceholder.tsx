import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from './Card';
import {radii} from './theme';
import {createThemedStyles} from './themeHooks';

const LINE_WIDTHS = ['45%', '85%', '65%'] as const;

export const LoadingPlaceholder = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common:loading')}>
      <Card>
        {LINE_WIDTHS.map(width => (
          <View key={width} style={[styles.line, {width}]} />
        ))}
      </Card>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  line: {height: 20, borderRadius: radii.pill, backgroundColor: colors.field},
}));
