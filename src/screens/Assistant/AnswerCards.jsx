import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';
import LinkCard from './LinkCard';
import ValueCard from './ValueCard';

// More would push the answer's text out of view.
const COLLAPSED_CARD_COUNT = 2;

export default function AnswerCards({ cards, isExpanded, onExpand }) {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const isCollapsed = !isExpanded && cards.length > COLLAPSED_CARD_COUNT + 1;
  const visibleCards = isCollapsed
    ? cards.slice(0, COLLAPSED_CARD_COUNT)
    : cards;

  if (cards.length === 0) {
    return null;
  }
  return (
    <View style={tw`gap-1.5`}>
      {visibleCards.map((card, index) =>
        card.kind === 'value' ? (
          <ValueCard key={index} card={card} />
        ) : (
          <LinkCard key={index} card={card} />
        ),
      )}
      {isCollapsed && (
        <Button
          variant="link"
          label={t('cards.showAll')}
          onPress={onExpand}
          style={tw`-my-1.5`}
        />
      )}
    </View>
  );
}
