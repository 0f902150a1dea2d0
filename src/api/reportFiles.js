// Binary endpoints bypass the generated client. Each function returns the argument of `useDownload`.

export const PDF_MEDIA_TYPE = 'application/pdf';

export const isPdf = file => file.mediaType === PDF_MEDIA_TYPE;

/** An image is served as an upright JPEG, because not every phone can show HEIC or WebP. */
export function describeOriginal(report, index) {
  const [resource, extension] = isPdf(report.files[index])
    ? ['file', 'pdf']
    : ['preview', 'jpg'];
  return {
    path: `/reports/${report.id}/${resource}?index=${index}`,
    fileName: `report-${report.id}-${index + 1}.${extension}`,
  };
}

export function describeValueCrop(reportId, valueId) {
  return {
    path: `/reports/${reportId}/values/${valueId}/crop`,
    fileName: `crop-${valueId}.jpg`,
  };
}

export function describeUnreadLineCrop(reportId, lineIndex) {
  return {
    path: `/reports/${reportId}/unread-lines/${lineIndex}/crop`,
    fileName: `line-${reportId}-${lineIndex}.jpg`,
  };
}
