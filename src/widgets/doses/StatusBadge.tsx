import type {SlotStatus} from '@lidwell/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../shared/ui/AppText';
import {Icon, type IconName} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/layout';
import {radii, spacing, type Tone} from '../../shared/ui/theme';
import {useColors} from '../../shared/ui/themeHooks';

const STATUS_STYLES: Record<SlotStatus, {tone: Tone; icon: IconName}> = {
  upcoming: {tone: 'info', icon: 'clock'},
  due: {tone: 'accent', icon: 'bell'},
  taken: {tone: 'success', icon: 'circleCheck'},
  late: {tone: 'warning', icon: 'clockCheck'},
  missed: {tone: 'danger', icon: 'circleX'},
  skipped: {tone: 'neutral', icon: 'skipForward'},
};

export const StatusBadge = ({
  status,
  isAwaitingSync,
}: {
  status: SlotStatus;
  isAwaitingSync: boolean;
}) => {
  const {t} = useTranslation();
  const {tone, icon} = STATUS_STYLES[status];
  const {text, fill} = useColors().tones[tone];
  return (
    <Row gap="sm" wraps>
      <Row style={[styles.badge, {backgroundColor: fill}]}>
        <Icon name={icon} size={18} color={text} />
        <AppText variant="label" style={{color: text}}>
          {t(`doses:status.${status}`)}
        </AppText>
      </Row>
      {isAwaitingSync && (
        <AppText variant="label" color="muted">
          {t('doses:awaitingSync')}
        </AppText>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
