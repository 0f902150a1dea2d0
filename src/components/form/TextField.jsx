import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../theme/tokens';
import Icon from '../Icon';
import Text from '../Text';
import Field from './Field';

/** A labelled input. `highlightTone` outlines it while unfocused; `suffix` shows a unit. */
export default function TextField({
  label,
  hint,
  error,
  icon,
  suffix,
  highlightTone,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { tw, colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const outlineTone = error
    ? 'danger'
    : (highlightTone ?? (isFocused && 'primary'));

  const handleFocus = event => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={tw.style(
          'flex-row items-center gap-2 rounded-xl bg-card',
          outlineTone
            ? `border-2 border-${outlineTone} px-[11px]`
            : 'border border-line px-3 py-px',
        )}
      >
        {icon && <Icon icon={icon} color="muted" size={18} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={tw.style(
            '-my-px min-h-11 min-w-0 flex-1 px-0 py-2.5 text-[16px] text-foreground',
            inputProps.multiline && 'min-h-20',
            {
              fontFamily: FONTS.regular,
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
          )}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
