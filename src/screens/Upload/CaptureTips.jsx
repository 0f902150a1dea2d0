import FileCheck from 'lucide-react-native/icons/file-check';
import Layers from 'lucide-react-native/icons/layers';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useTheme } from '../../context/ThemeContext';

const TIP_ICONS = { pdf: FileCheck, light: Sun, history: Layers };

export default function CaptureTips() {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');

  return (
    <View style={tw`gap-3`}>
      <SectionHeader title={t('tips.title')} />
      <CardList>
        {Object.entries(TIP_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`tips.${name}`)}
            subtitle={t(`tips.${name}Hint`)}
          />
        ))}
      </CardList>
    </View>
  );
}
