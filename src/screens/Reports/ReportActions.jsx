import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet';
import IconButton from '../../components/IconButton';
import DeleteReportSheet from './DeleteReportSheet';
import EditDateSheet from './EditDateSheet';
import MoveReportSheet from './MoveReportSheet';
import { hasViewableOriginal } from './reportStatus';

/** The header button of a report and its menu. */
export default function ReportActions({ report }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isEditingDate, setIsEditingDate] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const reportId = report.id;

  const actions = [
    hasViewableOriginal(report) && {
      icon: FileText,
      title: t('viewOriginal'),
      onPress: () => navigation.navigate('Original', { reportId }),
    },
    report.values.length > 0 && {
      icon: PenLine,
      title: t('editValues'),
      onPress: () => navigation.navigate('Review', { reportId }),
    },
    report.status === 'ready' && {
      icon: Calendar,
      title: t('trends:date.title'),
      onPress: () => setIsEditingDate(true),
    },
    report.values.length > 0 && {
      icon: UsersRound,
      title: t('move.action'),
      onPress: () => setIsMoving(true),
    },
    {
      icon: Trash,
      tone: 'danger',
      title: t('delete.action'),
      onPress: () => setIsDeleting(true),
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="primary"
        label={t('actions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        actions={actions.filter(Boolean)}
        onClose={() => setIsMenuOpen(false)}
      />
      <EditDateSheet
        report={report}
        isVisible={isEditingDate}
        onClose={() => setIsEditingDate(false)}
      />
      <MoveReportSheet
        report={report}
        isVisible={isMoving}
        onClose={() => setIsMoving(false)}
      />
      <DeleteReportSheet
        reportId={isDeleting ? reportId : null}
        onClose={() => setIsDeleting(false)}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
