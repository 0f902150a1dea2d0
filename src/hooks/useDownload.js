import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { NETWORK_ERROR_CODE } from '../api/errors';
import { createAuthHeaders } from '../api/httpClient';
import { useServices } from '../context/ServicesContext';
import { selectIsOnline } from '../store/device';
import { selectToken } from '../store/session/slice';

const ERROR_CODES_BY_STATUS = {
  401: 'session_expired',
  404: 'not_found',
  422: 'file_unreadable',
};

function toDownloadError({ status }) {
  return {
    code: status
      ? (ERROR_CODES_BY_STATUS[status] ?? 'service_unavailable')
      : NETWORK_ERROR_CODE,
  };
}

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
