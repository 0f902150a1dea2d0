import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { api } from '../../api/generated/endpoints';
import Card from '../../components/Card';
import CardSectionList from '../../components/CardSectionList';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import ResultNotices from '../../components/ResultNotices';
import Screen from '../../components/Screen';
import ShareSheet from '../../components/ShareSheet';
import SyncGate from '../../components/SyncGate';
import { useTheme } from '../../context/ThemeContext';
import { useActivateProfile } from '../../hooks/useActivateProfile';
import { selectActiveProfileId } from '../../store/account';
import { selectHistory } from '../../store/trends/selectors';
import CyclePhaseNote from '../Cycle/CyclePhaseNote';
import IllnessNote from '../Illness/IllnessNote';
import SourceCrop from '../Original/SourceCrop';
import ReminderButton from '../Reminders/ReminderButton';
import { useReport } from '../Reports/useReport';
import ExplanationCard from './ExplanationCard';
import HistoryRow from './HistoryRow';
import TrendCard from './TrendCard';

// The history starts below the chart and the explanation.
const INITIAL_ROW_COUNT = 6;

/**
 * Shows the result `valueId` of the report `reportId` if given, else the latest result of
 * `analyteCode`. `profileId` switches to that profile first.
 */
export default function ValueDetailScreen({ route }) {
  const { analyteCode, profileId, reportId, valueId } = route.params;
  const activeProfileId = useSelector(selectActiveProfileId);
  useActivateProfile(profileId);
  const history = useSelector(state => selectHistory(state, analyteCode));
  const report = useReport(reportId);
  const result = report?.values.find(({ id }) => id === valueId);
  const entry =
    result?.analyteCode === analyteCode ? { result, report } : history[0];

  if (profileId && profileId !== activeProfileId) {
    return null;
  }
  return entry ? (
    <ValueDetail entry={entry} history={history} />
  ) : (
    <MissingValue />
  );
}

function ValueDetail({ entry, history }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');
  const [isSharing, setIsSharing] = useState(false);
  const { result, report } = entry;

  return (
    <Screen
      showsProfile
      title={result.displayName}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Share}
          color="primary"
          label={t('share.valueTitle')}
          onPress={() => setIsSharing(true)}
        />
      }
      footer={history.length > 0 && <ReminderButton result={result} />}
    >
      <CardSectionList
        initialRowCount={INITIAL_ROW_COUNT}
        sections={[{ key: 'history', title: t('history'), data: history }]}
        renderRow={item => <HistoryRow entry={item} />}
        header={
          <View style={tw`gap-3`}>
            <ResultNotices entries={[entry]} />
            {report.status === 'needs_review' && (
              <Notice tone="discuss" message={t('unconfirmed')} />
            )}
            <TrendCard entry={entry} history={history} />
            <CyclePhaseNote report={report} results={[result]} />
            <IllnessNote report={report} />
            <ExplanationCard result={result} />
            {result.source && (
              <Card>
                <SourceCrop reportId={report.id} valueId={result.id} />
              </Card>
            )}
          </View>
        }
      />
      <ShareSheet
        isVisible={isSharing}
        title={t('share.valueTitle')}
        endpoint={api.endpoints.getValueShareText}
        args={{ reportId: report.id, valueId: result.id }}
        onClose={() => setIsSharing(false)}
      />
    </Screen>
  );
}

function MissingValue() {
  const { t } = useTranslation('trends');
  const navigation = useNavigation();

  return (
    <Screen showsProfile>
      <SyncGate>
        <EmptyState
          icon={ChartLine}
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
          actionLabel={t('common:addReport')}
          onAction={() => navigation.navigate('AddReport')}
        />
      </SyncGate>
    </Screen>
  );
}
