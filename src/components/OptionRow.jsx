import Check from 'lucide-react-native/icons/check';
import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that is one choice of several. */
export default function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={rowProps.title}
      trailing={isSelected && <Icon icon={Check} color="primary" />}
      {...rowProps}
    />
  );
}
