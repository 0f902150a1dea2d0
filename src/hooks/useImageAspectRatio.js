import { useEffect, useState } from 'react';
import { Image } from 'react-native';

/** Returns an image's width divided by its height, or `fallbackRatio` until that is known. */
export function useImageAspectRatio(uri, fallbackRatio) {
  const [ratio, setRatio] = useState(fallbackRatio);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setRatio(width / height),
      () => setRatio(fallbackRatio),
    );
  }, [uri, fallbackRatio]);

  return ratio;
}
