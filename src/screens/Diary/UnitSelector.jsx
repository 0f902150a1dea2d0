import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Field from '../../components/form/Field';
import SegmentedControl from '../../components/SegmentedControl';
import { saveUnit, selectUnit, UNIT_OPTIONS } from '../../store/diary/units';

/** Changes the user's unit preference `name`, a key of UNIT_OPTIONS. */
export default function UnitSelector({ name, label, style }) {
  const { t } = useTranslation('diary');
  const dispatch = useDispatch();
  const unit = useSelector(state => selectUnit(state, name));

  return (
    <Field label={label} style={style}>
      <SegmentedControl
        label={t('unitOf', { quantity: t(`unitSettings.${name}`) })}
        options={UNIT_OPTIONS[name].map(value => ({
          value,
          label: t(`units.${value}`),
        }))}
        value={unit}
        onChange={value => dispatch(saveUnit(name, value))}
      />
    </Field>
  );
}
