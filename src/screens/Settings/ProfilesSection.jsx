import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Avatar from '../../components/Avatar';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useFormat } from '../../hooks/useFormat';
import { LANGUAGE_NAMES } from '../../locales/languages';
import { selectProfiles } from '../../store/account';

export default function ProfilesSection() {
  const { t } = useTranslation('profiles');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const profiles = useSelector(selectProfiles);

  return (
    <>
      <SectionHeader title={t('title')} />
      <CardList>
        {profiles.map(({ id, label, birthDate, language }) => (
          <ListRow
            key={id}
            leading={<Avatar name={label} />}
            title={label}
            subtitle={`${formatDate(birthDate)} · ${LANGUAGE_NAMES[language]}`}
            accessibilityHint={t('edit')}
            onPress={() =>
              navigation.navigate('EditProfile', { profileId: id })
            }
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('add')}
          titleColor="primary"
          onPress={() => navigation.navigate('AddProfile')}
        />
      </CardList>
    </>
  );
}
