const FILE_SCHEME = 'file://';

export function toFileUri(pathOrUri) {
  return pathOrUri.startsWith(FILE_SCHEME)
    ? pathOrUri
    : FILE_SCHEME + encodeURI(pathOrUri);
}

export function toFilePath(uri) {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
