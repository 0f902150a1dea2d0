import Baby from 'lucide-react-native/icons/baby';
import Pill from 'lucide-react-native/icons/pill';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunset from 'lucide-react-native/icons/sunset';

export const STATE_ICONS = {
  pregnancy: Baby,
  contraception: Pill,
  fertility_treatment: Sprout,
  menopause: Sunset,
};
