import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Logo} from '../../shared/ui/Logo';
import {StatusPage} from './StatusPage';

export const LaunchPage = () => {
  const {t} = useTranslation();
  return (
    <StatusPage>
      <View
        accessible
        role="progressbar"
        aria-label={t('common:loading')}
        style={styles.logo}>
        <Logo size={96} />
      </View>
    </StatusPage>
  );
};

const styles = StyleSheet.create({logo: {alignSelf: 'center'}});
