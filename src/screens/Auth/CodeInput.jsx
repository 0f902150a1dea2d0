import { OtpInput } from 'react-native-otp-entry';
import { useTheme } from '../../context/ThemeContext';
import { TYPOGRAPHY } from '../../theme/tokens';

export const CODE_LENGTH = 6;

export default function CodeInput({ label, hasError, ...inputProps }) {
  const { tw, colors } = useTheme();

  return (
    <OtpInput
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      focusColor={colors.primary}
      textInputProps={{ 'aria-label': label }}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      theme={{
        containerStyle: tw`gap-2`,
        pinCodeContainerStyle: tw.style(
          'h-14 w-auto flex-1 rounded-xl bg-card',
          hasError ? 'border-danger' : 'border-line',
        ),
        focusedPinCodeContainerStyle: tw`border-2`,
        pinCodeTextStyle: { ...TYPOGRAPHY.heading, color: colors.foreground },
      }}
      {...inputProps}
    />
  );
}
