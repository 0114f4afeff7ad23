import {dateField, wallTimeField} from '@lidwell/core';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {DateTimePickerProps} from '../../../src/app/services';
import {Button} from '../../../src/shared/ui/Button';
import {Sheet} from '../../../src/shared/ui/Sheet';
import {radii, spacing, typography} from '../../../src/shared/ui/theme';
import {useColors} from '../../../src/shared/ui/themeHooks';

// A larger date does not fit a narrow screen.
const MAX_FONT_SCALE = 1.3;

export const BrowserDateTimePicker = ({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) => {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const [draft, setDraft] = useState(value);
  const isValid = (mode === 'date' ? dateField : wallTimeField).safeParse(
    draft,
  ).success;
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={draft}
        onChange={event => setDraft(event.target.value)}
        style={{
          padding: `${spacing.lg}px ${spacing.xl}px`,
          border: `2px solid ${isValid ? colors.primary : colors.error}`,
          borderRadius: radii.control,
          backgroundColor: colors.field,
          color: colors.text,
          colorScheme: 'light dark',
          fontFamily: 'inherit',
          fontSize:
            typography.title.fontSize * Math.min(fontScale, MAX_FONT_SCALE),
          fontWeight: 600,
          textAlign: 'center',
        }}
      />
      <Button
        label="Done"
        isDisabled={!isValid}
        onPress={() => onConfirm(draft)}
      />
    </Sheet>
  );
};
