import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

export default function ExplanationCard({ result }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');

  return (
    <Card style={tw`gap-2`}>
      <Text role="heading" variant="section">
        {t('meaning')}
      </Text>
      {result.fullExplanation.split('\n\n').map(paragraph => (
        <Text key={paragraph} color="muted">
          {paragraph}
        </Text>
      ))}
      {result.printedName !== result.displayName && (
        <Text variant="caption" color="muted">
          {t('printedAs', { name: result.printedName })}
        </Text>
      )}
    </Card>
  );
}
