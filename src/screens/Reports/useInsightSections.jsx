import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useCopyText } from '../../hooks/useCopyText';
import ChangeRow from './ChangeRow';
import { listChangedResults } from './resultSections';

const COLLAPSED_CHANGE_COUNT = 5;

/** Returns the "Changes since previous" and "Questions for your doctor" sections of a CardSectionList. */
export function useInsightSections(report, onResultPress) {
  const { tw } = useTheme();
  const { t } = useTranslation('trends');
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const changedResults = listChangedResults(report.values);
  const toggleLabel = isExpanded
    ? t('changes.showFewer')
    : t('changes.showAll', { total: changedResults.length });

  return [
    {
      key: 'changes',
      title: t('changes.title'),
      actionLabel:
        changedResults.length > COLLAPSED_CHANGE_COUNT && toggleLabel,
      onAction: () => setIsExpanded(!isExpanded),
      data: isExpanded
        ? changedResults
        : changedResults.slice(0, COLLAPSED_CHANGE_COUNT),
      renderRow: result => (
        <ChangeRow result={result} onPress={() => onResultPress(result)} />
      ),
    },
    {
      key: 'questions',
      title: t('questions.title'),
      actionLabel: t('questions.copy'),
      onAction: () =>
        copyText(
          report.doctorQuestions.map(question => `• ${question}`).join('\n'),
        ),
      data: report.doctorQuestions,
      renderRow: question => <Text style={tw`px-4 py-3`}>{question}</Text>,
    },
  ];
}
