import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useListWindow } from '../../hooks/useListWindow';
import Thumbnail from './Thumbnail';

const THUMBNAIL_WIDTH = 48;

/** The pages taken so far. Pressing one selects it for a retake. */
export default function PageStrip({ files, selectedIndex, onSelect }) {
  const { tw } = useTheme();
  const { t } = useTranslation('upload');
  const listRef = useRef(null);
  const maxWidthRef = useRef(0);
  const windowProps = useListWindow();

  const showLastPage = width => {
    windowProps.onContentSizeChange();
    // The width also varies as thumbnails are unmounted, which must not interrupt a scroll back.
    if (width - maxWidthRef.current >= THUMBNAIL_WIDTH) {
      maxWidthRef.current = width;
      listRef.current.scrollToEnd();
    }
  };

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={files}
      extraData={selectedIndex}
      keyExtractor={file => file.uri}
      {...windowProps}
      onContentSizeChange={showLastPage}
      style={tw`h-19 shrink-0 grow-0`}
      contentContainerStyle={tw`items-center px-3`}
      renderItem={({ item, index }) => (
        <Touchable
          aria-label={t('camera.retakePage', { pageNumber: index + 1 })}
          accessibilityState={{ selected: index === selectedIndex }}
          onPress={() => onSelect(index === selectedIndex ? null : index)}
          style={tw`mx-1`}
        >
          <Thumbnail
            uri={item.uri}
            width={THUMBNAIL_WIDTH}
            style={index === selectedIndex && tw`border-4 border-inRangeFill`}
          />
          <View style={tw`absolute bottom-1 right-1 rounded-full bg-brand p-1`}>
            <Icon icon={RotateCcw} color="onGradient" size={12} />
          </View>
        </Touchable>
      )}
    />
  );
}
