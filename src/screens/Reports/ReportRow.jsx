import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import SwipeToDelete, {
  useDeleteActionProps,
} from '../../components/SwipeToDelete';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getFailureKey, STATUS_TONES } from './reportStatus';

function ReportRow({ report, onDelete }) {
  const { tw } = useTheme();
  const { t } = useTranslation('reports');
  const { formatDate } = useFormat();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const requestDeletion = () => onDelete(report.id);
  const deleteActionProps = useDeleteActionProps(requestDeletion);
  const { id, status, labDate, labName, fileName } = report;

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
        trailing={
          <Badge
            label={t(`status.${status}`)}
            tone={STATUS_TONES[status]}
            style={tw`max-w-2/5`}
          />
        }
        onPress={() => navigation.navigate('ReportDetail', { reportId: id })}
        {...deleteActionProps}
      />
    </SwipeToDelete>
  );
}

export default memo(ReportRow);
