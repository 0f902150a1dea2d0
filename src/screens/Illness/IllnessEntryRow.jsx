import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { WELLBEING_ICONS } from './episodes';
import { useIllnessFormat } from './useIllnessFormat';

const NEUTRAL_WELLBEING = 3;

export default function IllnessEntryRow({ entry }) {
  const { tw } = useTheme();
  const { t } = useTranslation('illness');
  const format = useIllnessFormat();
  const navigation = useNavigation();
  const { temperatureC, wellbeing, medications, note } = entry;
  const titleParts = [
    temperatureC !== null && format.formatTemperature(temperatureC),
    t(`wellbeing.${wellbeing}`),
  ];

  return (
    <ListRow
      icon={WELLBEING_ICONS[wellbeing]}
      tone={wellbeing > NEUTRAL_WELLBEING ? 'inRange' : 'outside'}
      title={titleParts.filter(Boolean).join(' · ')}
      subtitle={format.formatSymptoms(entry.symptoms)}
      trailing={
        <Text variant="caption" color="muted">
          {format.formatTime(entry)}
        </Text>
      }
      onPress={() =>
        navigation.navigate('IllnessEntry', {
          episodeId: entry.episodeId,
          entryId: entry.id,
        })
      }
    >
      {medications.length > 0 && (
        <View style={tw`mt-1 flex-row flex-wrap gap-1`}>
          {medications.map(name => (
            <Badge key={name} icon={Pill} tone="discuss" label={name} />
          ))}
        </View>
      )}
      {note ? (
        <Text variant="caption" numberOfLines={3}>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}
