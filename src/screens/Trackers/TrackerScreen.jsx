import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardSectionList from '../../components/CardSectionList';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { selectTrackerEntries } from '../../store/diary/trackers';
import { containsDate } from '../../utils/dates';
import { getLocalDate, toWallClock } from '../../utils/timestamps';
import {
  findSpan,
  getSpanRange,
  TRACKER_SPANS,
} from '../../utils/trackerStats';
import { joinCaptionParts } from '../../utils/format';
import TrackerChartCard from './TrackerChartCard';
import { TRACKERS } from './trackers';
import { useTrackerFormat } from './useTrackerFormat';

function TrackerEntryRow({ entry }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const { formatDate } = useFormat();
  const { unitLabel, formatEntryFigure } = useTrackerFormat(entry.kind);
  const navigation = useNavigation();
  const wallClock = toWallClock(entry.at);
  const details = [
    `${formatDate(wallClock, 'dayMonthShort')}, ${formatDate(wallClock, 'time')}`,
    entry.pulse && t('pulseValue', { pulse: entry.pulse }),
    entry.mealContext && t(`mealContext.${entry.mealContext}`),
  ];

  return (
    <ListRow
      title={`${formatEntryFigure(entry)} ${unitLabel}`}
      subtitle={joinCaptionParts(details)}
      onPress={() =>
        navigation.navigate('TrackerEntry', {
          kind: entry.kind,
          entryId: entry.id,
        })
      }
      style={tw`py-2.5`}
    >
      {entry.note ? (
        <Text variant="caption" numberOfLines={2}>
          {entry.note}
        </Text>
      ) : null}
    </ListRow>
  );
}

function TrackerHistory({ kind, entries }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const today = useToday();
  // An entry from a time zone further east may be dated tomorrow.
  const newestDate = getLocalDate(entries[0].at);
  const lastDate = newestDate > today ? newestDate : today;
  const [{ span, pageIndex }, setPage] = useState({
    span: findSpan(newestDate, lastDate),
    pageIndex: 0,
  });
  const range = useMemo(
    () => getSpanRange(span, pageIndex, lastDate),
    [span, pageIndex, lastDate],
  );
  const spanEntries = useMemo(
    () => entries.filter(entry => containsDate(range, getLocalDate(entry.at))),
    [entries, range],
  );
  const hasEarlierEntries =
    getLocalDate(entries[entries.length - 1].at) < range.startDate;

  return (
    <CardSectionList
      sections={[{ key: 'entries', title: t('entries'), data: spanEntries }]}
      renderRow={entry => <TrackerEntryRow entry={entry} />}
      header={
        <View style={tw`gap-3`}>
          <SegmentedControl
            label={t('span.label')}
            options={Object.keys(TRACKER_SPANS).map(value => ({
              value,
              label: t(`span.${value}`),
            }))}
            value={span}
            onChange={value => setPage({ span: value, pageIndex: 0 })}
          />
          <TrackerChartCard
            kind={kind}
            span={span}
            range={range}
            entries={spanEntries}
            onPrevious={
              hasEarlierEntries
                ? () => setPage({ span, pageIndex: pageIndex + 1 })
                : undefined
            }
            onNext={
              pageIndex > 0
                ? () => setPage({ span, pageIndex: pageIndex - 1 })
                : undefined
            }
          />
        </View>
      }
    />
  );
}

export default function TrackerScreen({ route, navigation }) {
  const { kind } = route.params;
  const { t } = useTranslation('trackers');
  const entries = useSelector(state => selectTrackerEntries(state, kind));
  const isEmpty = entries.length === 0;

  return (
    <Screen
      showsProfile
      title={t(`${kind}.title`)}
      isScrollable={isEmpty}
      footer={
        <Button
          icon={Plus}
          label={t('diary:addEntry')}
          onPress={() => navigation.navigate('TrackerEntry', { kind })}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={TRACKERS[kind].icon}
          tone={TRACKERS[kind].tone}
          title={t('diary:noEntries')}
          message={t(`${kind}.empty`)}
        />
      ) : (
        <TrackerHistory kind={kind} entries={entries} />
      )}
    </Screen>
  );
}
