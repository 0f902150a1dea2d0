import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';

export const FLAG_APPEARANCE = {
  in_range: { tone: 'inRange', icon: Check },
  low: { tone: 'outside', icon: ArrowDown },
  high: { tone: 'outside', icon: ArrowUp },
  discuss: { tone: 'discuss', icon: MessageCircle },
  unknown: { tone: 'neutral', icon: Minus },
};

export const OUTSIDE_FLAGS = ['low', 'high'];
