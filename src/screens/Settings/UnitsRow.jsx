import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { selectUnit, UNIT_OPTIONS } from '../../store/diary/units';
import UnitSelector from '../Diary/UnitSelector';

const UNIT_NAMES = Object.keys(UNIT_OPTIONS);

export default function UnitsRow() {
  const { t } = useTranslation('diary');
  const units = useSelector(
    state => UNIT_NAMES.map(name => selectUnit(state, name)),
    shallowEqual,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={Ruler}
        title={t('unitSettings.title')}
        subtitle={units.map(unit => t(`units.${unit}`)).join(' · ')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={t('unitSettings.title')}
        description={t('unitSettings.description')}
        onClose={closeSheet}
      >
        {UNIT_NAMES.map(name => (
          <UnitSelector
            key={name}
            name={name}
            label={t(`unitSettings.${name}`)}
          />
        ))}
        <Button label={t('common:done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
