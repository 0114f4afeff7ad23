import {StyleSheet} from 'react-native';

import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './layout';
import {radii, spacing, type Tone} from './theme';
import {useColors, useIsStackedLayout} from './themeHooks';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: readonly ButtonProps[];
};

export const Notice = ({
  message,
  title,
  tone = 'info',
  icon = 'info',
  actions = [],
}: NoticeProps) => {
  const {text, fill} = useColors().tones[tone];
  const isStacked = useIsStackedLayout();
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: fill}]}>
      <Row style={styles.summary}>
        {!isStacked && <Icon name={icon} color={text} />}
        <Column gap="xs" fillsRow>
          {title !== undefined && (
            <AppText variant="strong" style={{color: text}}>
              {title}
            </AppText>
          )}
          <AppText>{message}</AppText>
        </Column>
      </Row>
      {actions.map(action => (
        <Button key={action.label} variant="plain" {...action} />
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  notice: {padding: spacing.lg, borderRadius: radii.control},
  summary: {alignItems: 'flex-start'},
});
