import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Text from '../Text';

/** The label above a control, and its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  const { tw } = useTheme();

  return (
    <View style={[tw`gap-1`, style]}>
      {label ? (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
