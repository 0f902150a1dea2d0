import Pdf from 'react-native-pdf';

/**
 * A scrollable, zoomable PDF.
 *
 * @param {object} props
 * @param {string} props.uri From `files.download`.
 * @param {(error: Error) => void} props.onError
 * @param {object} props.style
 */
export function PdfView({ uri, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
