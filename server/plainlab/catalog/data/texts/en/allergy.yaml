dust_mite_pteronyssinus_ige:
  name: Dust mite (D. pteronyssinus) IgE
  brief: Looks for allergy antibodies to the house dust mite D. pteronyssinus.
  about: This measures IgE antibodies that recognize the house dust mite D. pteronyssinus. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It changes with exposure over time. Antihistamines do not affect it.

dust_mite_farinae_ige:
  name: Dust mite (D. farinae) IgE
  brief: Looks for allergy antibodies to the house dust mite D. farinae.
  about: This measures IgE antibodies that recognize the house dust mite D. farinae. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It changes with exposure over time. Antihistamines do not affect it.

cat_ige:
  name: Cat dander IgE
  brief: Looks for allergy antibodies to cat dander.
  about: This measures IgE antibodies that recognize cat dander. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It changes with exposure over time. Antihistamines do not affect it.

dog_ige:
  name: Dog dander IgE
  brief: Looks for allergy antibodies to dog dander.
  about: This measures IgE antibodies that recognize dog dander. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It changes with exposure over time. Antihistamines do not affect it.

birch_ige:
  name: Birch pollen IgE
  brief: Looks for allergy antibodies to birch pollen.
  about: This measures IgE antibodies that recognize birch pollen. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It can rise during and after the pollen season. Related plants can trigger the test too.

timothy_grass_ige:
  name: Timothy grass IgE
  brief: Looks for allergy antibodies to timothy grass pollen.
  about: This measures IgE antibodies that recognize timothy grass pollen. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It can rise during and after the pollen season. Related plants can trigger the test too.

mugwort_ige:
  name: Mugwort pollen IgE
  brief: Looks for allergy antibodies to mugwort pollen.
  about: This measures IgE antibodies that recognize mugwort pollen. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It can rise during and after the pollen season. Related plants can trigger the test too.

ragweed_ige:
  name: Ragweed pollen IgE
  brief: Looks for allergy antibodies to ragweed pollen.
  about: This measures IgE antibodies that recognize ragweed pollen. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It can rise during and after the pollen season. Related plants can trigger the test too.

alternaria_ige:
  name: Alternaria mold IgE
  brief: Looks for allergy antibodies to the mold Alternaria.
  about: This measures IgE antibodies that recognize the mold Alternaria. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: It changes with exposure over time. Antihistamines do not affect it.

egg_white_ige:
  name: Egg white IgE
  brief: Looks for allergy antibodies to egg white.
  about: This measures IgE antibodies that recognize egg white. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: A raised level without symptoms is common, above all with eczema. Talk to a doctor before you cut out the food or try it again.

milk_ige:
  name: Cow's milk IgE
  brief: Looks for allergy antibodies to cow's milk.
  about: This measures IgE antibodies that recognize cow's milk. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: A raised level without symptoms is common, above all with eczema. Talk to a doctor before you cut out the food or try it again.

wheat_ige:
  name: Wheat IgE
  brief: Looks for allergy antibodies to wheat.
  about: This measures IgE antibodies that recognize wheat. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: A raised level without symptoms is common, above all with eczema. Talk to a doctor before you cut out the food or try it again.

peanut_ige:
  name: Peanut IgE
  brief: Looks for allergy antibodies to peanut.
  about: This measures IgE antibodies that recognize peanut. It is read together with your symptoms.
  low: A low level makes this allergy less likely, but does not rule it out.
  high: A raised level shows sensitization. It means an allergy only if contact causes symptoms, and it does not show how strong a reaction would be.
  factors: A raised level without symptoms is common, above all with eczema. Talk to a doctor before you cut out the food or try it again.
