import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Chip from '../Chip';
import Field from './Field';

/** Selects one of `options` (`{ value, label }`). */
export default function ChoiceChips({
  label,
  error,
  options,
  value,
  tone,
  onChange,
}) {
  const { tw } = useTheme();

  return (
    <Field label={label} error={error}>
      <View
        role="radiogroup"
        aria-label={label}
        style={tw`flex-row flex-wrap gap-2`}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            tone={tone}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
