import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { enums } from '../../api/generated/limits';
import CardList from '../../components/CardList';
import Chip from '../../components/Chip';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/OptionSheet';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectIsOnline } from '../../store/device';
import { setReportPhase } from '../../store/diary/cycle';
import { selectHasPendingEdits } from '../../store/outbox/slice';
import { useCycleStatus } from './useCycleStatus';

const PHASES = enums.CyclePhase.filter(phase => phase !== 'none');
const FROM_LOG = 'log';

/** Says which phase the hormones among `results` are read against, and offers to supply or change it. */
export default function CyclePhaseNote({ report, results }) {
  const { tw } = useTheme();
  const { t } = useTranslation('cycle');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { isWaitingForNetwork } = useCycleStatus();
  const hasUnsentReportEdit = useSelector(
    state => selectHasPendingEdits(state, 'reports') && !selectIsOnline(state),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hormone = results.find(
    result => result.isCycleDataMissing || result.cyclePhase !== 'none',
  );

  if (!hormone || !report.labDate) {
    return null;
  }

  const { labDate, selectedCyclePhase } = report;
  const phase = selectedCyclePhase ?? hormone.cyclePhase;
  const isMissing = phase === 'none';
  const sourceKey = selectedCyclePhase ? 'note.selected' : 'note.logged';
  const options = [
    ...PHASES.map(value => ({ value, label: t(`trends:phases.${value}`) })),
    { value: FROM_LOG, label: t('note.useLog') },
  ];

  return (
    <CardList>
      <ListRow
        icon={CalendarHeart}
        tone="cycle"
        title={isMissing ? t('note.missingTitle') : t(`trends:phases.${phase}`)}
        subtitle={t(isMissing ? 'note.missing' : sourceKey)}
        style={tw`items-start`}
      >
        {(isWaitingForNetwork || hasUnsentReportEdit) && (
          <Text variant="captionStrong">{t('note.offline')}</Text>
        )}
        <View style={tw`mt-2 flex-row flex-wrap gap-2`}>
          {isMissing && (
            <Chip
              tone="cycle"
              label={t('logPeriod.title')}
              onPress={() => navigation.navigate('LogPeriod', { labDate })}
            />
          )}
          <Chip
            tone="cycle"
            label={t(isMissing ? 'note.setPhase' : 'note.changePhase')}
            onPress={() => setIsSheetOpen(true)}
          />
          {isMissing && (
            <Chip
              tone="neutral"
              label={t('note.otherState')}
              onPress={() => navigation.navigate('ReproductiveState')}
            />
          )}
        </View>
        <OptionSheet
          isVisible={isSheetOpen}
          title={t('note.sheetTitle')}
          description={t('note.sheetDescription')}
          options={options}
          value={selectedCyclePhase ?? FROM_LOG}
          onChange={value =>
            dispatch(setReportPhase(report, value === FROM_LOG ? null : value))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      </ListRow>
    </CardList>
  );
}
