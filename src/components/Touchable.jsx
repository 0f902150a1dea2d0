import { Pressable } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** A Pressable with the button role and the app's pressed and disabled feedback. */
export default function Touchable({
  style,
  isDisabled = false,
  ...pressableProps
}) {
  const { tw } = useTheme();

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && tw`opacity-70`,
        isDisabled && tw`opacity-50`,
      ]}
      {...pressableProps}
    />
  );
}
