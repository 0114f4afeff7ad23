import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../shared/ui/AppText';
import {Gradient} from '../../shared/ui/Gradient';
import {Column, Row} from '../../shared/ui/layout';
import {radii, spacing} from '../../shared/ui/theme';
import {ConnectionChip} from '../pillbox/ConnectionChip';

export const TodayHeader = ({children}: PropsWithChildren) => {
  const {t} = useTranslation();
  return (
    <Column gap="lg" style={styles.header}>
      <Gradient />
      <Row gap="sm" wraps style={styles.titleRow}>
        <AppText
          role="heading"
          variant="display"
          color="onFill"
          style={styles.title}>
          {t('common:tabs.Today')}
        </AppText>
        <ConnectionChip />
      </Row>
      {children}
    </Column>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: 'hidden',
  },
  titleRow: {justifyContent: 'space-between'},
  title: {paddingLeft: spacing.sm},
});
