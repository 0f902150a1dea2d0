dust_mite_pteronyssinus_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [d1 D. pteronyssinus, D. pteronyssinus IgE, D. pteronyssinus specific IgE, d1 D. pteronyssinus (S), D. pteronyssinus,
      Dust mite D. pteronyssinus, d1 dust mite, d1 dust mite IgE]
    es: [D. pteronyssinus IgE]
    de: [D. pteronyssinus IgE]
    uk: [D. pteronyssinus IgE]
    ru: [D. pteronyssinus IgE]

dust_mite_farinae_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [d2 D. farinae, D. farinae IgE, D. farinae specific IgE, d2 D. farinae (S), D. farinae, Dust mite D. farinae, d2 dust mite,
      d2 dust mite IgE]
    es: [D. farinae IgE]
    de: [D. farinae IgE]
    uk: [D. farinae IgE]
    ru: [D. farinae IgE]

cat_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [e1 cat, cat IgE, cat specific IgE, e1 cat (S), Cat dander, cat epithelium, Cat dander IgE]
    es: [Caspa de gato IgE, Epitelio de gato]
    de: [Katzenschuppen IgE]
    uk: [Епітелій кота IgE]
    ru: [Эпителий кошки IgE, Эпителий кошки]

dog_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [e5 dog, dog IgE, dog specific IgE, e5 dog (S), Dog dander, dog epithelium, Dog dander IgE]
    es: [Caspa de perro IgE, Epitelio de perro]
    de: [Hundeschuppen IgE]
    uk: [Лупа собаки IgE]
    ru: [Перхоть собаки IgE, Эпителий собаки]

birch_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [t3 Birch, Birch IgE, Birch specific IgE, t3 Birch (S), Birch pollen]
    es: [Abedul IgE]
    de: [Birke IgE]
    uk: [Береза IgE]
    ru: [Берёза IgE]

timothy_grass_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [g6 Timothy grass, Timothy grass IgE, Timothy grass specific IgE, g6 Timothy grass (S), Timothy grass pollen, Timothy grass]
    es: [Hierba timotea IgE]
    de: [Lieschgras IgE]
    uk: [Тимофіївка IgE]
    ru: [Тимофеевка IgE]

mugwort_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [w6 Mugwort, Mugwort IgE, Mugwort specific IgE, w6 Mugwort (S), Mugwort pollen]
    es: [Artemisa IgE]
    de: [Beifuß IgE]
    uk: [Полин IgE]
    ru: [Полынь IgE]

ragweed_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [w1 Ragweed, Ragweed IgE, Ragweed specific IgE, w1 Ragweed (S), Ragweed pollen]
    es: [Ambrosía IgE]
    de: [Ambrosia IgE]
    uk: [Амброзія IgE]
    ru: [Амброзия IgE]

alternaria_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [m6 Alternaria alternata, Alternaria alternata IgE, Alternaria alternata specific IgE, m6 Alternaria alternata (S),
      Alternaria alternata]
    es: [Alternaria alternata IgE]
    de: [Alternaria alternata IgE]
    uk: [Alternaria alternata IgE]
    ru: [Alternaria alternata IgE]

egg_white_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [f1 Egg white, Egg white IgE, Egg white specific IgE, f1 Egg white (S)]
    es: [Clara de huevo IgE]
    de: [Hühnereiweiß IgE]
    uk: [Білок яєчний IgE]
    ru: [Яичный белок IgE]

milk_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [f2 Cow's milk, Cow's milk IgE, Cow's milk specific IgE, f2 Cow's milk (S)]
    es: [Leche de vaca IgE]
    de: [Kuhmilch IgE]
    uk: [Молоко коров’яче IgE]
    ru: [Молоко коровье IgE]

wheat_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [f4 Wheat, Wheat IgE, Wheat specific IgE, f4 Wheat (S)]
    es: [Trigo IgE, f4 Trigo]
    de: [Weizenmehl IgE]
    uk: [Пшениця IgE]
    ru: [Пшеница IgE]

peanut_ige:
  specimen: blood
  unit: kU/L
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: allergy
  aliases:
    en: [f13 Peanut, Peanut IgE, Peanut specific IgE, f13 Peanut (S)]
    es: [Cacahuete IgE]
    de: [Erdnuss IgE]
    uk: [Арахіс IgE]
    ru: [Арахис IgE]
