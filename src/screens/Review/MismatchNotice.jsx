import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { selectProfiles } from '../../store/account';
import MoveReportSheet from '../Reports/MoveReportSheet';

/** Warns when the printed sex or birth date contradicts the report's profile. */
export default function MismatchNotice({ report }) {
  const { t } = useTranslation('review');
  const { formatDate } = useFormat();
  const { isDirty } = useFormState();
  const profile = useSelector(selectProfiles).find(
    ({ id }) => id === report.profileId,
  );
  const [isMoving, setIsMoving] = useState(false);

  const printedFacts = [
    report.reviewReasons.includes('sex_mismatch') &&
      t(`mismatch.${report.printedSex}`),
    report.reviewReasons.includes('birth_date_mismatch') &&
      t('mismatch.birthDate', { date: formatDate(report.printedBirthDate) }),
  ].filter(Boolean);

  if (printedFacts.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        icon={UserRoundSearch}
        tone="outside"
        title={t('mismatch.title')}
        message={t('mismatch.message', {
          facts: printedFacts.join(', '),
          name: profile.label,
        })}
        actionLabel={t('reports:move.action')}
        onAction={() => setIsMoving(true)}
      />
      <MoveReportSheet
        report={report}
        isVisible={isMoving}
        description={isDirty ? t('mismatch.resetsChanges') : undefined}
        onClose={() => setIsMoving(false)}
      />
    </>
  );
}
