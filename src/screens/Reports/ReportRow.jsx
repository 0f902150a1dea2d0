import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import SwipeToDelete, {
  useDeleteActionProps,
} from '../../components/SwipeToDelete';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { OUTSIDE_FLAGS } from '../../theme/flags';
import { getFailureKey, STATUS_TONES } from './reportStatus';

function ReportRow({ report, onDelete }) {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation('reports');
  const { formatDate } = useFormat();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const requestDeletion = () => onDelete(report.id);
  const deleteActionProps = useDeleteActionProps(requestDeletion);
  const { id, status, labDate, labName, fileName } = report;
  // The flags of an unconfirmed report may rest on a misread number.
  const outsideCount =
    status === 'ready'
      ? report.values.filter(({ flag }) => OUTSIDE_FLAGS.includes(flag)).length
      : 0;
  const badge = (
    <Badge
      label={t(`status.${status}`)}
      tone={STATUS_TONES[status]}
      style={isLargeText ? tw`mt-1 self-start` : tw`max-w-1/2`}
    />
  );

  return (
    <SwipeToDelete onDelete={requestDeletion}>
      <ListRow
        icon={isNarrow ? undefined : FileText}
        title={
          labDate
            ? formatDate(labDate, 'dayMonth')
            : (fileName ?? t('untitled'))
        }
        subtitle={
          status === 'failed' ? t(`${getFailureKey(report)}.title`) : labName
        }
        trailing={!isLargeText && badge}
        onPress={() => navigation.navigate('ReportDetail', { reportId: id })}
        {...deleteActionProps}
      >
        {outsideCount > 0 && (
          <Text variant="captionStrong" color="outside">
            {t('common:flagCounts.outside', { count: outsideCount })}
          </Text>
        )}
        {isLargeText && badge}
      </ListRow>
    </SwipeToDelete>
  );
}

export default memo(ReportRow);
