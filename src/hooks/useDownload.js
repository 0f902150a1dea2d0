import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { toDownloadError } from '../api/errors';
import { createAuthHeaders } from '../api/httpClient';
import { useServices } from '../context/ServicesContext';
import { selectIsOnline } from '../store/device';
import { selectToken } from '../store/session/slice';

/**
 * Downloads an API `path` into the cache under `fileName`, and again after a reconnect.
 * Returns `{ uri, error, retry }`; both values are undefined while it loads.
 */
export function useDownload({ path, fileName }) {
  const { apiUrl, files } = useServices();
  const token = useSelector(selectToken);
  const isOnline = useSelector(selectIsOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({});
  const requestKey = `${path}#${retryCount}`;

  useEffect(() => {
    let isCurrent = true;
    files
      .download(apiUrl + path, {
        headers: createAuthHeaders(token),
        fileName,
        reload: retryCount > 0,
      })
      .then(
        uri => isCurrent && setResult({ requestKey, uri }),
        error =>
          isCurrent && setResult({ requestKey, error: toDownloadError(error) }),
      );
    return () => {
      isCurrent = false;
    };
  }, [apiUrl, fileName, files, isOnline, path, requestKey, retryCount, token]);

  const { uri, error } = result.requestKey === requestKey ? result : {};
  return { uri, error, retry: () => setRetryCount(retryCount + 1) };
}
