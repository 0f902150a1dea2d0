import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { toDownloadError } from '../../api/errors';
import { createAuthHeaders } from '../../api/httpClient';
import { PDF_MEDIA_TYPE } from '../../api/reportFiles';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { presentSystemModal } from '../../store/device';
import { selectToken } from '../../store/session/slice';
import { getTimeZone, getToday } from '../../utils/dates';

export function useShareVisitPdf() {
  const { t } = useTranslation('trends');
  const { apiUrl, files, share } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const token = useSelector(selectToken);
  const [state, setState] = useState({ isSharing: false });

  const sharePdf = async (profileId, language) => {
    const query = `language=${language}&timeZone=${encodeURIComponent(getTimeZone())}`;
    setState({ isSharing: true });
    try {
      const uri = await files.download(
        `${apiUrl}/profiles/${profileId}/visit/pdf?${query}`,
        {
          headers: createAuthHeaders(token),
          fileName: `Plainlab-${getToday()}.pdf`,
          reload: true,
        },
      );
      setState({ isSharing: false });
      dispatch(
        presentSystemModal(() => share.shareFile(uri, PDF_MEDIA_TYPE)),
      ).catch(() => showToast(t('share.failed')));
    } catch (error) {
      setState({ isSharing: false, error: toDownloadError(error) });
    }
  };

  return { sharePdf, ...state };
}
