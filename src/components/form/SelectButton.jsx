import { useTheme } from '../../context/ThemeContext';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** Looks like a text field and opens a picker. */
export default function SelectButton({
  label,
  text,
  placeholder,
  icon,
  hasError,
  onPress,
}) {
  const { tw } = useTheme();

  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={tw.style(
        'min-h-11.5 flex-row items-center gap-2 rounded-xl bg-card py-2',
        hasError
          ? 'border-2 border-danger px-[11px]'
          : 'border border-line px-3',
      )}
    >
      <Text
        color={text ? 'foreground' : 'muted'}
        style={tw`flex-1 text-[16px]`}
      >
        {text ?? placeholder}
      </Text>
      <Icon icon={icon} color="muted" size={18} />
    </Touchable>
  );
}
