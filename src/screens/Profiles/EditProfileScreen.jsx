import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDeleteProfileMutation } from '../../api/generated/endpoints';
import CardList from '../../components/CardList';
import CommandSheet from '../../components/CommandSheet';
import DangerRow from '../../components/DangerRow';
import { useTheme } from '../../context/ThemeContext';
import { useGoBackWhenMissing } from '../../hooks/useGoBackWhenMissing';
import { selectProfiles } from '../../store/account';
import ProfileFormScreen from './ProfileFormScreen';
import { useProfileForm } from './useProfileForm';

function ProfileEditor({ profile }) {
  const { tw } = useTheme();
  const { t } = useTranslation('profiles');
  const form = useProfileForm(profile);
  const deletion = useDeleteProfileMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ProfileFormScreen title={t('edit')} message={t('editMessage')} form={form}>
      <CardList style={tw`mt-3`}>
        <DangerRow
          icon={Trash}
          title={t('delete.label')}
          onPress={() => setIsConfirming(true)}
        />
      </CardList>
      <CommandSheet
        isVisible={isConfirming}
        textKey="profiles:delete"
        textValues={{ name: profile.label }}
        mutation={deletion}
        args={{ profileId: profile.id }}
        onClose={() => setIsConfirming(false)}
      />
    </ProfileFormScreen>
  );
}

export default function EditProfileScreen({ route }) {
  const profile = useSelector(selectProfiles).find(
    ({ id }) => id === route.params.profileId,
  );

  useGoBackWhenMissing(profile);

  return profile ? <ProfileEditor profile={profile} /> : null;
}
