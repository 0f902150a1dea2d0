import { useDeleteReportMutation } from '../../api/generated/endpoints';
import CommandSheet from '../../components/CommandSheet';

/** Confirms and deletes the report `reportId`; hidden while that is null. */
export default function DeleteReportSheet({ reportId, onClose, onDeleted }) {
  const deletion = useDeleteReportMutation();

  return (
    <CommandSheet
      isVisible={reportId !== null}
      textKey="reports:delete"
      mutation={deletion}
      args={{ reportId }}
      onClose={onClose}
      onDone={onDeleted}
    />
  );
}
