import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import {
  profileSelected,
  selectActiveProfile,
  selectProfiles,
} from '../store/account';
import Avatar from './Avatar';
import Button from './Button';
import CardList from './CardList';
import CompactTouchable from './CompactTouchable';
import Icon from './Icon';
import OptionRow from './OptionRow';
import Sheet from './Sheet';
import Text from './Text';

export default function ProfileSwitcher() {
  const { tw } = useTheme();
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfiles);
  const activeProfile = useSelector(selectActiveProfile);
  const [isOpen, setIsOpen] = useState(false);

  const selectProfile = profileId => {
    setIsOpen(false);
    dispatch(profileSelected(profileId));
  };

  const addProfile = () => {
    setIsOpen(false);
    navigation.navigate('AddProfile');
  };

  if (!activeProfile) {
    return null;
  }
  return (
    <>
      <CompactTouchable
        aria-label={t('switcher.label', { name: activeProfile.label })}
        onPress={() => setIsOpen(true)}
        style={tw`max-w-40 shrink`}
        surfaceStyle={tw`min-h-9.5 flex-row items-center gap-1.5 rounded-full border border-line bg-card pl-1 pr-2.5`}
      >
        <Avatar name={activeProfile.label} size={28} />
        <Text
          variant="link"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={tw`shrink`}
        >
          {activeProfile.label}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </CompactTouchable>
      <Sheet
        isVisible={isOpen}
        title={t('switcher.title')}
        onClose={() => setIsOpen(false)}
      >
        <CardList role="radiogroup">
          {profiles.map(profile => (
            <OptionRow
              key={profile.id}
              leading={<Avatar name={profile.label} />}
              title={profile.label}
              isSelected={profile.id === activeProfile.id}
              onPress={() => selectProfile(profile.id)}
            />
          ))}
        </CardList>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('add')}
          onPress={addProfile}
        />
      </Sheet>
    </>
  );
}
