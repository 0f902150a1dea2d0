import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that is one choice of several. */
export default function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={rowProps.title}
      trailing={
        isSelected ? (
          <Icon icon={CircleCheck} color="primary" />
        ) : (
          <Icon icon={Circle} color="muted" />
        )
      }
      {...rowProps}
    />
  );
}
