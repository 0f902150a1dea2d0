import EqualNot from 'lucide-react-native/icons/equal-not';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { formatQuantity } from '../../utils/results';
import { formatDelta } from '../../utils/trend';

const ICON_BY_DIRECTION = {
  rose: TrendingUp,
  fell: TrendingDown,
  not_comparable: EqualNot,
};

export default function ChangeRow({ result, onPress }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');
  const { formatDecimal } = useFormat();
  const { displayName, change } = result;
  const current = formatQuantity(result, formatDecimal);
  const isComparable = change.delta !== null;
  const previous = isComparable && formatDecimal(change.previousValue);
  const delta = isComparable && formatDelta(change.delta, formatDecimal);
  const description = t(`changes.${change.direction}`, {
    previous,
    current,
    delta,
  });
  const remarks = [
    change.isBackInRange && t('changes.backInRange'),
    change.isPhaseDifferent && t('changes.differentPhase'),
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[displayName, description, ...remarks].join(', ')}
      onPress={onPress}
      style={tw`min-h-12 flex-row items-center gap-3 px-4 py-2.5`}
    >
      <Icon
        icon={ICON_BY_DIRECTION[change.direction]}
        color="muted"
        size={18}
      />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong">{displayName}</Text>
        <Text variant="caption" color="muted">
          {[
            isComparable ? `${previous} → ${current}` : description,
            ...remarks,
          ].join(' · ')}
        </Text>
      </View>
      {isComparable && <Text variant="bodyStrong">{delta}</Text>}
    </Touchable>
  );
}
