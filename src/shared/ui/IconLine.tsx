import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {useColors, useIsStackedLayout} from './themeHooks';

type IconLineProps = {icon: IconName; text: string; color?: 'muted' | 'error'};

export const IconLine = ({icon, text, color = 'muted'}: IconLineProps) => {
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  return (
    <Row gap="sm">
      {!isStacked && <Icon name={icon} color={colors[color]} />}
      <AppText color={color}>{text}</AppText>
    </Row>
  );
};
