import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash-2';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';

/** A closed row. `isUnchecked` means that it is uncertain and has not been opened yet. */
export default function CollapsedRow({ index, isUnchecked, onOpen }) {
  const { t } = useTranslation('review');
  const { name, result, unit, reason, isRemoved } = useWatch({
    name: `rows.${index}`,
  });
  const { errors } = useFormState({ name: `rows.${index}` });
  const rowProps = { title: name.trim() || t('row.new'), onPress: onOpen };

  if (isRemoved) {
    const undoLabel = (
      <Text variant="link" color="primary">
        {t('row.undo')}
      </Text>
    );
    return (
      <ListRow
        {...rowProps}
        icon={Trash}
        tone="neutral"
        titleColor="muted"
        subtitle={t('row.removed')}
        trailing={undoLabel}
      />
    );
  }
  if (errors.rows?.[index]) {
    return (
      <ListRow
        {...rowProps}
        icon={CircleAlert}
        tone="danger"
        subtitle={t('row.invalid')}
      />
    );
  }
  if (isUnchecked || !result.trim()) {
    return (
      <ListRow
        {...rowProps}
        icon={PenLine}
        tone="discuss"
        subtitle={t(reason ? `reasons.${reason}` : 'errors.resultRequired')}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      icon={Check}
      // Green would read as "in range" on a row that was never in doubt.
      tone={reason ? 'inRange' : 'neutral'}
      subtitle={`${result} ${unit}`.trim()}
    />
  );
}
