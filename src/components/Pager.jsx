import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import IconButton from './IconButton';
import Text from './Text';

/** A `title` between a previous and a next button. A button without a handler is disabled. */
export default function Pager({
  title,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
}) {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row items-center`}>
      <IconButton
        icon={ChevronLeft}
        size={20}
        label={previousLabel}
        isDisabled={!onPrevious}
        onPress={onPrevious}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="button"
        style={tw`flex-1 text-center`}
      >
        {title}
      </Text>
      <IconButton
        icon={ChevronRight}
        size={20}
        label={nextLabel}
        isDisabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}
