import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

/** One card for each key of `icons`, with the `title` and `text` under `<textKey>.<key>`. */
export default function TopicCards({ textKey, icons }) {
  const { tw } = useTheme();
  const { t } = useTranslation();

  return Object.entries(icons).map(([topic, icon]) => (
    <Card key={topic} style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={icon} />
        <Text role="heading" variant="section" style={tw`flex-1`}>
          {t(`${textKey}.${topic}.title`)}
        </Text>
      </View>
      <Text color="muted">{t(`${textKey}.${topic}.text`)}</Text>
    </Card>
  ));
}
