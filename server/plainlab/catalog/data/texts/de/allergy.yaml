dust_mite_pteronyssinus_ige:
  name: IgE gegen Hausstaubmilbe D. pteronyssinus
  brief: Sucht nach Allergie-Antikörpern gegen die Hausstaubmilbe D. pteronyssinus.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er ändert sich mit dem Kontakt im Lauf der Zeit. Antihistaminika beeinflussen ihn nicht.

dust_mite_farinae_ige:
  name: IgE gegen Hausstaubmilbe D. farinae
  brief: Sucht nach Allergie-Antikörpern gegen die Hausstaubmilbe D. farinae.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er ändert sich mit dem Kontakt im Lauf der Zeit. Antihistaminika beeinflussen ihn nicht.

cat_ige:
  name: IgE gegen Katzenschuppen
  brief: Sucht nach Allergie-Antikörpern gegen Katzenschuppen.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er ändert sich mit dem Kontakt im Lauf der Zeit. Antihistaminika beeinflussen ihn nicht.

dog_ige:
  name: IgE gegen Hundeschuppen
  brief: Sucht nach Allergie-Antikörpern gegen Hundeschuppen.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er ändert sich mit dem Kontakt im Lauf der Zeit. Antihistaminika beeinflussen ihn nicht.

birch_ige:
  name: IgE gegen Birkenpollen
  brief: Sucht nach Allergie-Antikörpern gegen Birkenpollen.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er kann während und nach der Pollensaison steigen. Auch verwandte Pflanzen können den Test anschlagen lassen.

timothy_grass_ige:
  name: IgE gegen Lieschgraspollen
  brief: Sucht nach Allergie-Antikörpern gegen Lieschgraspollen.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er kann während und nach der Pollensaison steigen. Auch verwandte Pflanzen können den Test anschlagen lassen.

mugwort_ige:
  name: IgE gegen Beifußpollen
  brief: Sucht nach Allergie-Antikörpern gegen Beifußpollen.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er kann während und nach der Pollensaison steigen. Auch verwandte Pflanzen können den Test anschlagen lassen.

ragweed_ige:
  name: IgE gegen Ambrosiapollen
  brief: Sucht nach Allergie-Antikörpern gegen Ambrosiapollen.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er kann während und nach der Pollensaison steigen. Auch verwandte Pflanzen können den Test anschlagen lassen.

alternaria_ige:
  name: IgE gegen Schimmelpilz Alternaria
  brief: Sucht nach Allergie-Antikörpern gegen den Schimmelpilz Alternaria.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Er ändert sich mit dem Kontakt im Lauf der Zeit. Antihistaminika beeinflussen ihn nicht.

egg_white_ige:
  name: IgE gegen Hühnereiweiß
  brief: Sucht nach Allergie-Antikörpern gegen Hühnereiweiß.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Erhöhte Werte ohne Beschwerden sind häufig, vor allem bei Neurodermitis. Holen Sie ärztlichen Rat, bevor Sie das Lebensmittel weglassen oder wieder essen.

milk_ige:
  name: IgE gegen Kuhmilch
  brief: Sucht nach Allergie-Antikörpern gegen Kuhmilch.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Erhöhte Werte ohne Beschwerden sind häufig, vor allem bei Neurodermitis. Holen Sie ärztlichen Rat, bevor Sie das Lebensmittel weglassen oder wieder essen.

wheat_ige:
  name: IgE gegen Weizen
  brief: Sucht nach Allergie-Antikörpern gegen Weizen.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Erhöhte Werte ohne Beschwerden sind häufig, vor allem bei Neurodermitis. Holen Sie ärztlichen Rat, bevor Sie das Lebensmittel weglassen oder wieder essen.

peanut_ige:
  name: IgE gegen Erdnuss
  brief: Sucht nach Allergie-Antikörpern gegen Erdnuss.
  about: Gemessen werden IgE-Antikörper, die dieses Allergen erkennen. Der Wert wird zusammen mit Ihren Beschwerden beurteilt.
  low: Ein niedriger Wert macht diese Allergie weniger wahrscheinlich, schließt sie aber nicht aus.
  high: Ein erhöhter Wert zeigt eine Sensibilisierung. Eine Allergie ist es nur, wenn der Kontakt Beschwerden auslöst. Wie stark eine Reaktion wäre, zeigt er nicht.
  factors: Erhöhte Werte ohne Beschwerden sind häufig, vor allem bei Neurodermitis. Holen Sie ärztlichen Rat, bevor Sie das Lebensmittel weglassen oder wieder essen.
