import { FlatList } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { LIST_WINDOW_PROPS } from './listWindow';

/** A FlatList with the screen padding and pull to refresh. */
export default function ScreenList({ contentContainerStyle, ...listProps }) {
  const { tw } = useTheme();
  const refreshControl = useRefreshControl();

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      {...LIST_WINDOW_PROPS}
      refreshControl={refreshControl}
      contentContainerStyle={[tw`grow px-4 pb-4 pt-1`, contentContainerStyle]}
      {...listProps}
    />
  );
}
