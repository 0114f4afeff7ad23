import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/IconButton';
import {Column, Row} from '../../shared/ui/layout';
import {Logo} from '../../shared/ui/Logo';
import {ScrollBody} from '../../shared/ui/ScrollBody';
import {radii, spacing} from '../../shared/ui/theme';
import {createThemedStyles} from '../../shared/ui/themeHooks';

type BrandedPageProps = PropsWithChildren<{
  title?: string;
  message?: string;
  onBack?: () => void;
}>;

/** The layout of sign-in and onboarding: the logo above a white panel. */
export const BrandedPage = ({
  title,
  message,
  onBack,
  children,
}: BrandedPageProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, {paddingTop: insets.top}]}>
      <ScrollBody>
        <Row style={styles.brand}>
          {onBack && (
            <View style={styles.back}>
              <IconButton
                icon="chevronLeft"
                label={t('common:back')}
                onPress={onBack}
              />
            </View>
          )}
          <Logo size={44} />
          <AppText variant="title">{t('common:appName')}</AppText>
        </Row>
        <Column
          gap="lg"
          style={[styles.panel, {paddingBottom: insets.bottom + spacing.xl}]}>
          {title !== undefined && (
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText color="muted" isCentered>
              {message}
            </AppText>
          )}
          {children}
        </Column>
      </ScrollBody>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  brand: {justifyContent: 'center', paddingVertical: spacing.xl},
  back: {position: 'absolute', left: spacing.xs},
  panel: {
    flexGrow: 1,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
