import { useTranslation } from 'react-i18next';
import { enums, limits } from '../../api/generated/limits';
import FormDateField from '../../components/form/FormDateField';
import FormSegmentedField from '../../components/form/FormSegmentedField';
import FormSelectField from '../../components/form/FormSelectField';
import FormTextField from '../../components/form/FormTextField';
import { LANGUAGE_OPTIONS } from '../../locales/languages';
import { findBirthDateError } from './profileRules';

// Where the picker opens, so that most adults scroll only a little.
const INITIAL_BIRTH_DATE = '1985-01-01';

/** The fields of a `ProfileInput`. */
export default function ProfileFields({ control }) {
  const { t } = useTranslation('profiles');

  const validateBirthDate = birthDate => {
    const errorKey = findBirthDateError(birthDate);
    return errorKey ? t(errorKey) : true;
  };

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        rules={{
          validate: label => label.trim() !== '' || t('form.nameRequired'),
        }}
        label={t('form.name')}
        hint={t('form.nameHint')}
        maxLength={limits.ProfileInput.label.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormSegmentedField
        control={control}
        name="sex"
        rules={{ required: t('form.sexRequired') }}
        label={t('form.sex')}
        options={enums.Sex.map(sex => ({ value: sex, label: t(`sex.${sex}`) }))}
      />
      <FormDateField
        control={control}
        name="birthDate"
        rules={{ validate: validateBirthDate }}
        label={t('form.birthDate')}
        initialDate={INITIAL_BIRTH_DATE}
      />
      <FormSelectField
        control={control}
        name="language"
        label={t('form.language')}
        hint={t('form.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
    </>
  );
}
