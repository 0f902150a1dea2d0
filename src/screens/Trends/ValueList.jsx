import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardSectionList from '../../components/CardSectionList';
import EmptyState from '../../components/EmptyState';
import TextField from '../../components/form/TextField';
import SyncGate from '../../components/SyncGate';
import TrendRow from '../../components/TrendRow';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { selectHistories } from '../../store/trends/selectors';
import { groupHistories } from './valueSections';

/** The "By value" view: every analyte's latest result, with a search. */
export default function ValueList() {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');
  const { locale } = useFormat();
  const navigation = useNavigation();
  const histories = useSelector(selectHistories);
  const [query, setQuery] = useState('');
  const { notable, panels } = useMemo(
    () => groupHistories([...histories.values()], query, locale),
    [histories, query, locale],
  );

  const sections = [
    { key: 'notable', title: t('reports:sections.notable'), data: notable },
    ...panels.map(([panel, data]) => ({
      key: `panel:${panel}`,
      title: panel ?? t('reports:sections.other'),
      data,
    })),
  ];

  const emptyState =
    histories.size > 0 ? (
      <EmptyState
        icon={Search}
        tone="neutral"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
        actionLabel={t('list.clearSearch')}
        onAction={() => setQuery('')}
      />
    ) : (
      <EmptyState
        icon={ChartLine}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        actionIcon={Plus}
        actionLabel={t('common:addReport')}
        onAction={() => navigation.navigate('AddReport')}
      />
    );

  return (
    <>
      {histories.size > 0 && (
        <TextField
          aria-label={t('list.search')}
          placeholder={t('list.search')}
          icon={Search}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          autoCapitalize="none"
          clearButtonMode="while-editing"
          returnKeyType="search"
          style={tw`px-4 pb-1 pt-2`}
        />
      )}
      <CardSectionList
        sections={sections}
        keyboardDismissMode="on-drag"
        renderRow={history => <TrendRow showsDate history={history} />}
        emptyState={<SyncGate>{emptyState}</SyncGate>}
      />
    </>
  );
}
