import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  useCreateProfileMutation,
  useUpdateProfileMutation,
} from '../../api/generated/endpoints';
import { selectLanguage } from '../../store/preferences';

/** The form of `profile` or, without one, of a new profile, which becomes active when it is created. */
export function useProfileForm(profile) {
  const interfaceLanguage = useSelector(selectLanguage);
  const creation = useCreateProfileMutation();
  const update = useUpdateProfileMutation();
  const [saveProfile, { error, isLoading, isSuccess }] = profile
    ? update
    : creation;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      label: profile?.label ?? '',
      sex: profile?.sex ?? null,
      birthDate: profile?.birthDate ?? null,
      language: profile?.language ?? interfaceLanguage,
    },
  });
  const submit = handleSubmit(profileInput =>
    saveProfile({ profileId: profile?.id, profileInput }),
  );

  return {
    control,
    submit,
    error,
    isLoading,
    isSuccess,
    isDirty: formState.isDirty,
  };
}
