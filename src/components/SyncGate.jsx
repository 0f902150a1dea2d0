import { useDispatch, useSelector } from 'react-redux';
import { selectHasSynced, selectSyncError } from '../store/sync/slice';
import { syncAccount } from '../store/sync/thunks';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Shows a skeleton or an error until the active profile's first sync has completed. */
export default function SyncGate({ skeletonStyle, children = null }) {
  const dispatch = useDispatch();
  const hasSynced = useSelector(selectHasSynced);
  const error = useSelector(selectSyncError);

  if (hasSynced) {
    return children;
  }
  return error ? (
    <ErrorState error={error} onRetry={() => dispatch(syncAccount())} />
  ) : (
    <Skeleton style={skeletonStyle} />
  );
}
