import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { limits } from '../../api/generated/limits';
import Chip from '../../components/Chip';
import Field from '../../components/form/Field';
import TextField from '../../components/form/TextField';
import { useTheme } from '../../context/ThemeContext';

const { maxItems, items } = limits.IllnessEntryInput.symptoms;

/**
 * Selects any number of `suggestions`, and takes the user's own text. `getLabel` formats a value.
 * Typed text is added as it is typed, so that saving or leaving the screen cannot lose it.
 */
export default function LabelChips({
  label,
  addLabel,
  suggestions,
  values,
  tone,
  getLabel = String,
  onChange,
}) {
  const { tw } = useTheme();
  // While typing: the text, and the values without it.
  const [draft, setDraft] = useState(null);
  const chosenValues = draft?.otherValues ?? values;
  const options = [...new Set([...suggestions, ...chosenValues])];
  const isFull = chosenValues.length >= maxItems;

  const toggleValue = value => {
    setDraft(null);
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );
  };

  const changeText = text => {
    setDraft({ ...draft, text });
    onChange([...new Set([...draft.otherValues, text.trim()])].filter(Boolean));
  };

  return (
    <Field label={label}>
      <View
        role="group"
        aria-label={label}
        style={tw`flex-row flex-wrap gap-2`}
      >
        {options.map(value => (
          <Chip
            key={value}
            label={getLabel(value)}
            tone={tone}
            isSelected={values.includes(value)}
            isDisabled={isFull && !values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
        {!draft && !isFull && (
          <Chip
            icon={Plus}
            label={addLabel}
            onPress={() => setDraft({ text: '', otherValues: values })}
          />
        )}
      </View>
      {draft && (
        <TextField
          autoFocus
          aria-label={addLabel}
          placeholder={addLabel}
          value={draft.text}
          maxLength={items.maxLength}
          returnKeyType="done"
          onChangeText={changeText}
          onSubmitEditing={() => setDraft(null)}
          style={tw`mt-1`}
        />
      )}
    </Field>
  );
}
