import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { selectUnsentUploadCount } from '../../store/uploads/selectors';

/** Points to reports that the report list cannot show yet, because only this device has them. */
export default function UnsentUploadsNotice() {
  const { t } = useTranslation('upload');
  const navigation = useNavigation();
  const count = useSelector(selectUnsentUploadCount);

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      icon={CloudUpload}
      message={t('unsent.message', { count })}
      actionLabel={t('unsent.action')}
      onAction={() => navigation.navigate('AddReport')}
    />
  );
}
