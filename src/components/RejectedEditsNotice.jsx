import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorText } from '../api/errors';
import { useTheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import {
  editsRemoved,
  rejectedEditsRetried,
  selectRejectedEdits,
} from '../store/outbox/slice';
import Button from './Button';
import CardRow from './CardRow';
import ListRow from './ListRow';
import Notice from './Notice';
import Sheet from './Sheet';

/** Shows the outbox's edits that the server refused, until the user retries, corrects or discards them. */
export default function RejectedEditsNotice() {
  const { tw } = useTheme();
  const { t } = useTranslation('offline');
  const { formatDate } = useFormat();
  const dispatch = useDispatch();
  const edits = useSelector(selectRejectedEdits);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (edits.length === 0) {
    return null;
  }

  const title = t('rejected.title', { count: edits.length });
  const resolveEdits = action => {
    setIsSheetOpen(false);
    dispatch(action);
  };

  const renderEdit = ({
    item: { collection, createdAt, errorCode },
    index,
  }) => (
    <CardRow isFirst={index === 0} isLast={index === edits.length - 1}>
      <ListRow
        title={t('rejected.edit', {
          subject: t([
            `rejected.subjects.${collection}`,
            'rejected.subjects.other',
          ]),
          date: formatDate(createdAt, 'dayMonth'),
          time: formatDate(createdAt, 'time'),
        })}
        subtitle={getErrorText(t, { code: errorCode })}
      />
    </CardRow>
  );

  return (
    <>
      <Notice
        role="alert"
        tone="outside"
        icon={CircleAlert}
        message={title}
        actionLabel={t('rejected.details')}
        onAction={() => setIsSheetOpen(true)}
        style={tw`mx-4 mb-2`}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={title}
        description={t('rejected.message')}
        list={{ data: edits, renderItem: renderEdit }}
        onClose={() => setIsSheetOpen(false)}
      >
        <Button
          label={t('common:retry')}
          onPress={() => resolveEdits(rejectedEditsRetried())}
        />
        <Button
          variant="secondary"
          label={t('common:discard.confirm')}
          onPress={() => resolveEdits(editsRemoved(edits.map(edit => edit.id)))}
        />
      </Sheet>
    </>
  );
}
