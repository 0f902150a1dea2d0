import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useUpdateReportMutation } from '../../api/generated/endpoints';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import ErrorNotice from '../../components/ErrorNotice';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/useFormat';
import { selectProfiles } from '../../store/account';

export default function MoveReportSheet({ report, onClose, ...sheetProps }) {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const showToast = useToast();
  const otherProfiles = useSelector(selectProfiles).filter(
    ({ id }) => id !== report.profileId,
  );
  const [updateReport, { error, isLoading, reset }] = useUpdateReportMutation();

  const moveTo = async profile => {
    const result = await updateReport({
      reportId: report.id,
      reportUpdate: { profileId: profile.id },
    });
    if (!result.error) {
      onClose();
      showToast(t('move.done', { name: profile.label }));
    }
  };

  const addProfile = () => {
    onClose();
    navigation.navigate('AddProfile');
  };

  return (
    <Sheet
      title={t('move.title')}
      onClose={onClose}
      onHidden={reset}
      {...sheetProps}
    >
      {otherProfiles.length > 0 && (
        <CardList>
          {otherProfiles.map(profile => (
            <ListRow
              key={profile.id}
              leading={<Avatar name={profile.label} />}
              title={profile.label}
              subtitle={`${t(`profiles:sex.${profile.sex}`)} · ${formatDate(profile.birthDate)}`}
              isDisabled={isLoading}
              onPress={() => moveTo(profile)}
            />
          ))}
        </CardList>
      )}
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('profiles:add')}
        onPress={addProfile}
      />
    </Sheet>
  );
}
