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
    <Column style={styles.header}>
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
    padding: spacing.md,
    borderBottomLeftRadius: radii.card + spacing.md,
    borderBottomRightRadius: radii.card + spacing.md,
    overflow: 'hidden',
  },
  titleRow: {justifyContent: 'space-between'},
  title: {paddingLeft: spacing.md},
});
