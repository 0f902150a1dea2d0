import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CardSectionList from '../../components/CardSectionList';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ResultNotices from '../../components/ResultNotices';
import ResultRow from '../../components/ResultRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import CyclePhaseNote from '../Cycle/CyclePhaseNote';
import IllnessNote from '../Illness/IllnessNote';
import ReportOverviewCard from './ReportOverviewCard';
import { groupResults } from './resultSections';
import { useInsightSections } from './useInsightSections';

/** The results of a ready report, or of one that needs review. */
export default function ReportResults({ report }) {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { uncertain, notable, panels } = groupResults(report.values);
  const openReview = () =>
    navigation.navigate('Review', { reportId: report.id });
  const openValue = ({ analyteCode, id }) =>
    navigation.navigate('ValueDetail', {
      analyteCode,
      reportId: report.id,
      valueId: id,
    });
  const insightSections = useInsightSections(report, openValue);

  // An uncertain row shows no number: it may have been misread.
  const renderUncertainRow = result => (
    <ListRow
      icon={PenLine}
      tone="discuss"
      title={result.displayName}
      subtitle={t(`review:reasons.${result.reviewReason}`)}
      onPress={openReview}
    />
  );

  const sections = [
    {
      key: 'uncertain',
      title: t('sections.uncertain'),
      data: uncertain,
      renderRow: renderUncertainRow,
    },
    { key: 'notable', title: t('sections.notable'), data: notable },
    ...insightSections,
    ...panels.map(([panel, data]) => ({
      key: `panel:${panel}`,
      title: panel ?? t('sections.other'),
      data,
    })),
  ];

  return (
    <CardSectionList
      sections={sections}
      renderRow={result => (
        <ResultRow result={result} onPress={() => openValue(result)} />
      )}
      header={
        <View style={tw`gap-3`}>
          <ResultNotices
            entries={report.values.map(result => ({ result, report }))}
          />
          {report.duplicateOfId && (
            <Notice tone="neutral" message={t('trends:duplicate')} />
          )}
          {report.status === 'needs_review' && (
            <Notice
              icon={PenLine}
              tone="discuss"
              title={t('needsReview.title')}
              message={t('needsReview.message')}
              actionLabel={t('needsReview.action')}
              onAction={openReview}
            />
          )}
          <ReportOverviewCard report={report} />
          <IllnessNote report={report} />
          <CyclePhaseNote report={report} results={report.values} />
        </View>
      }
      footer={
        <Text variant="caption" color="muted" style={tw`px-4 pt-5 text-center`}>
          {t('common:disclaimer')}
        </Text>
      }
    />
  );
}
