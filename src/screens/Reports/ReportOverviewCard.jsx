import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FlagCountBar from '../../components/FlagCountBar';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';

export default function ReportOverviewCard({ report }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation('reports');
  const navigation = useNavigation();

  return (
    <Card style={tw`gap-3`}>
      <View
        style={tw.style(
          'gap-3',
          isLargeText ? 'items-start' : 'flex-row items-center',
        )}
      >
        <Text variant="bodyStrong" style={!isLargeText && tw`flex-1`}>
          {report.labName ?? t('valueCount', { count: report.values.length })}
        </Text>
        {report.files.length > 0 && (
          <Button
            variant="link"
            label={t('viewOriginal')}
            onPress={() =>
              navigation.navigate('Original', { reportId: report.id })
            }
            style={tw.style('-my-3', !isLargeText && 'max-w-1/2')}
          />
        )}
      </View>
      <FlagCountBar values={report.values} />
      {report.headline ? (
        <View style={tw`gap-0.5 border-t border-line pt-3`}>
          <Text variant="bodyStrong">{report.headline}</Text>
          <Text variant="note" color="muted">
            {report.summary}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
