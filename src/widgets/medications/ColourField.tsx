import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {MedicationFormControl} from '../../features/medications/medicationForm';
import {Field} from '../../shared/ui/Field';
import {Icon} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/layout';
import {radii, sizes, TAG_COLORS} from '../../shared/ui/theme';
import {useColors} from '../../shared/ui/themeHooks';
import {Touchable} from '../../shared/ui/Touchable';

const TAG_NAMES = Object.keys(TAG_COLORS) as (keyof typeof TAG_COLORS)[];

export const ColourField = ({control}: {control: MedicationFormControl}) => {
  const {t} = useTranslation();
  const colors = useColors();
  const {field} = useController({control, name: 'colour'});
  return (
    <Field label={t('medications:field.colour')}>
      <Row
        role="radiogroup"
        aria-label={t('medications:field.colour')}
        gap="sm"
        wraps>
        {TAG_NAMES.map(name => {
          const colour = TAG_COLORS[name];
          const isSelected = colour === field.value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`medications:colour.${name}`)}
              aria-checked={isSelected}
              onPress={() => field.onChange(colour)}
              style={[styles.swatch, {backgroundColor: colour}]}>
              {isSelected && <Icon name="check" color={colors.onFill} />}
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
