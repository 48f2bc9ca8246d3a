import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { defineStyles, getTextStyle, RADII, SPACING, usePalette } from '../../theme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  /** Shown beside the label, for example a character count. */
  hint?: string;
}

export function TextField({ label, error, hint, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const enclosingSheet = useBottomSheetInternal(true);
  const [isFocused, setIsFocused] = useState(false);

  /** A sheet rises above the keyboard only while it knows that one of its fields has the focus. */
  function setSheetKeyboardTarget(target: number | undefined) {
    enclosingSheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {hint && (
          <AppText variant="mono" color={error ? 'error' : 'textTertiary'}>
            {hint}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textTertiary}
        cursorColor={palette.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          setSheetKeyboardTarget(event.nativeEvent.target);
        }}
        onBlur={() => {
          setIsFocused(false);
          setSheetKeyboardTarget(undefined);
        }}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid, style]}
      />
      {error && (
        <AppText role="alert" accessibilityLiveRegion="polite" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  field: { gap: SPACING.sm },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  input: {
    ...getTextStyle('lead'),
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: palette.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: palette.card,
    color: palette.text,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.error },
}));
