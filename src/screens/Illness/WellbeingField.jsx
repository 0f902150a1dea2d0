import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Field from '../../components/form/Field';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { WELLBEING_ICONS } from './episodes';

export default function WellbeingField({ control }) {
  const { tw } = useTheme();
  const { t } = useTranslation('illness');
  const { field, fieldState } = useController({
    control,
    name: 'wellbeing',
    rules: { required: t('diary:choiceRequired') },
  });

  const renderOption = score => {
    const isSelected = field.value === score;
    const color = isSelected ? 'onPrimary' : 'neutral';
    return (
      <Touchable
        key={score}
        role="radio"
        aria-checked={isSelected}
        aria-label={t(`wellbeing.${score}`)}
        onPress={() => field.onChange(score)}
        style={tw`flex-1 items-center gap-0.5 rounded-xl py-2 ${isSelected ? 'bg-primary' : 'bg-neutralTint'}`}
      >
        <Icon icon={WELLBEING_ICONS[score]} color={color} size={26} />
        <Text variant="label" color={color}>
          {score}
        </Text>
      </Touchable>
    );
  };

  return (
    <Field
      label={t('wellbeing.label')}
      hint={field.value ? t(`wellbeing.${field.value}`) : t('wellbeing.hint')}
      error={fieldState.error?.message}
    >
      <View
        role="radiogroup"
        aria-label={t('wellbeing.label')}
        style={tw`flex-row gap-2`}
      >
        {Object.keys(WELLBEING_ICONS).map(Number).map(renderOption)}
      </View>
    </Field>
  );
}
