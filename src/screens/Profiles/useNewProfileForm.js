import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useCreateProfileMutation } from '../../api/generated/endpoints';
import { selectLanguage } from '../../store/preferences';

/** The form of a new profile, which becomes the active one when it is created. */
export function useNewProfileForm() {
  const language = useSelector(selectLanguage);
  const [createProfile, { error, isLoading, isSuccess }] =
    useCreateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { label: '', sex: null, birthDate: null, language },
  });
  const submit = handleSubmit(profileInput => createProfile({ profileInput }));

  return {
    control,
    submit,
    error,
    isLoading,
    isSuccess,
    isDirty: formState.isDirty,
  };
}
