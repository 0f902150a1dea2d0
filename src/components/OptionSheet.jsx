import CardList from './CardList';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

/** Selects one of `options` (`{ value, label }`) and closes. */
export default function OptionSheet({
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}) {
  const selectOption = option => {
    onClose();
    onChange(option.value);
  };

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <CardList role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
