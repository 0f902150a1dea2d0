import { useRef } from 'react';
import CardList from './CardList';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A menu of `actions` (ListRow props). The chosen `onPress` runs once the sheet is hidden,
 * so it may open another sheet or a system dialog.
 */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  const chosenAction = useRef(null);

  const chooseAction = action => {
    chosenAction.current = action;
    onClose();
  };

  const runChosenAction = () => {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  };

  return (
    <Sheet onClose={onClose} onHidden={runChosenAction} {...sheetProps}>
      <CardList>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
