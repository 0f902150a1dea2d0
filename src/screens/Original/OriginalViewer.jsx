import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { describeOriginal, isPdf } from '../../api/reportFiles';
import ErrorNotice from '../../components/ErrorNotice';
import Pager from '../../components/Pager';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useDownload } from '../../hooks/useDownload';
import ZoomableImage from './ZoomableImage';

const RENDER_ERROR = { code: 'file_unreadable' };

function OriginalFile({ report, index }) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation('review');
  const { PdfView } = useServices();
  const { uri, error, retry } = useDownload(describeOriginal(report, index));
  const [hasRenderError, setHasRenderError] = useState(false);
  const showRenderError = () => setHasRenderError(true);

  const reload = () => {
    setHasRenderError(false);
    retry();
  };

  if (error || hasRenderError) {
    return (
      <ErrorNotice
        error={error ?? RENDER_ERROR}
        onRetry={reload}
        style={tw`mx-4 my-auto`}
      />
    );
  }
  if (!uri) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        size="large"
        color={colors.primary}
        style={tw`flex-1`}
      />
    );
  }
  return isPdf(report.files[index]) ? (
    <PdfView
      uri={uri}
      onError={showRenderError}
      style={tw`flex-1 bg-neutralTint`}
    />
  ) : (
    <ZoomableImage
      uri={uri}
      label={t('original.photo')}
      onError={showRenderError}
    />
  );
}

/** Shows a report's files one at a time. */
export default function OriginalViewer({ report, style }) {
  const { tw } = useTheme();
  const { t } = useTranslation('review');
  const [index, setIndex] = useState(0);
  const fileCount = report.files.length;

  return (
    <View style={[tw`bg-neutralTint`, style]}>
      <OriginalFile key={index} report={report} index={index} />
      {fileCount > 1 && (
        <View style={tw`bg-background px-1.5`}>
          <Pager
            title={t('original.page', {
              page: index + 1,
              pageCount: fileCount,
            })}
            previousLabel={t('original.previous')}
            nextLabel={t('original.next')}
            onPrevious={index > 0 ? () => setIndex(index - 1) : undefined}
            onNext={
              index < fileCount - 1 ? () => setIndex(index + 1) : undefined
            }
          />
        </View>
      )}
    </View>
  );
}
