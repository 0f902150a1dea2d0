import { Children } from 'react';
import { View } from 'react-native';
import CardRow from './CardRow';

/** A card with a divider between its children. For long lists, use CardRow in a ScreenList. */
export default function CardList({ children, ...viewProps }) {
  const rows = Children.toArray(children);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <CardRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </CardRow>
      ))}
    </View>
  );
}
