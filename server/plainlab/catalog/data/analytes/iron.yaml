ferritin:
  specimen: blood
  unit: µg/L
  equivalents: [{unit: pmol/L, factor: 0.445}]
  plausible: {low: 0, high: 150000}
  doctor_soon: {high: 1000}
  group: anemia
  aliases:
    any: [FERR, FER, FRT]
    en: [Ferritin]
    es: [Ferritina, Ferritinemia]
    de: [Ferritin, Serumferritin]
    uk: [Феритин]
    ru: [Ферритин]

iron:
  specimen: blood
  unit: µmol/L
  molar_mass: 55.845
  plausible: {low: 0.2, high: 250}
  group: anemia
  aliases:
    any: [Fe]
    en: [Iron]
    es: [Hierro, Sideremia, Ferremia, Fierro]
    de: [Eisen, Serumeisen, Ferrum]
    uk: [Залізо]
    ru: [Железо]

transferrin:
  specimen: blood
  unit: g/L
  molar_mass: 79570
  plausible: {low: 0.1, high: 8}
  group: anemia
  aliases:
    any: [TRF, TRSF, TRFE]
    en: [Transferrin]
    es: [Transferrina]
    de: [Transferrin]
    uk: [Трансферин]
    ru: [Трансферрин]

transferrin_saturation:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 130}
  group: anemia
  aliases:
    any: [TSAT, TfS, IST, ISAT]
    en: [Transferrin saturation, Iron saturation, Transferrin saturation index, Saturation, Trans sat, Transf. saturation, Fe saturation,
      TIBC saturation]
    es: [Índice de saturación de transferrina, Índice de saturación, Saturación de hierro, Coeficiente de saturación de transferrina]
    de: [Transferrinsättigung, Transf. Sättig. Grad, Eisensättigung]
    uk: [Насичення трансферину залізом, Коефіцієнт насичення трансферину залізом, Сатурація трансферину]
    ru: [Насыщение трансферрина железом, Коэффициент насыщения трансферрина железом, НТЖ, Коэффициент насыщения трансферрина,
      Насыщение трансферрина, Степень насыщения трансферрина железом, КНТ]

tibc:
  specimen: blood
  unit: µmol/L
  molar_mass: 55.845
  plausible: {low: 5, high: 200}
  group: anemia
  aliases:
    any: [TIBC, CTFH, TEBK, CTFF]
    en: [Total iron binding capacity, Iron bind. cap.]
    es: [Capacidad total de fijación de hierro, Capacidad de captación de hierro, Captación de hierro, Capacidad de unión de hierro,
      Capacidad de fijación de transferrina, Capacidad de saturación de hierro, Capacidad de fijación de fierro]
    de: [Eisenbindungskapazität, EBK]
    uk: [Загальна залізозв’язуюча здатність, Загальна залізозв’язувальна здатність, ЗЗЗС, ЗЗЗСК]
    ru: [Общая железосвязывающая способность, ОЖСС]

uibc:
  specimen: blood
  unit: µmol/L
  molar_mass: 55.845
  plausible: {low: 0, high: 180}
  group: anemia
  aliases:
    any: [UIBC]
    en: [Unsaturated iron binding capacity, Latent iron binding capacity, Unbound iron binding capacity]
    es: [Capacidad latente de fijación de hierro, Capacidad libre de fijación de hierro, Capacidad no saturada de fijación de hierro]
    de: [Latente Eisenbindungskapazität, Freie Eisenbindungskapazität]
    uk: [Латентна залізозв’язуюча здатність, Ненасичена залізозв’язуюча здатність, Ненасичена залізозв’язувальна здатність, ЛЗЗС, НЗЗС]
    ru: [Латентная железосвязывающая способность, Ненасыщенная железосвязывающая способность, ЛЖСС, НЖСС]

soluble_transferrin_receptor:
  specimen: blood
  unit: mg/L
  other_units: [nmol/L]
  plausible: {low: 0, high: 80}
  group: anemia
  aliases:
    any: [sTfR]
    en: [Soluble transferrin receptor]
    es: [Receptor soluble de transferrina]
    de: [Löslicher Transferrinrezeptor]
    uk: [Розчинні рецептори трансферину]
    ru: [Растворимые рецепторы трансферрина]

haptoglobin:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 12}
  group: anemia
  aliases:
    en: [Haptoglobin]
    es: [Haptoglobina]
    de: [Haptoglobin]
    uk: [Гаптоглобін]
    ru: [Гаптоглобин]

erythropoietin:
  specimen: blood
  unit: IU/L
  plausible: {low: 0, high: 20000}
  group: anemia
  aliases:
    any: [EPO]
    en: [Erythropoietin]
    es: [Eritropoyetina]
    de: [Erythropoetin]
    uk: [Еритропоетин]
    ru: [Эритропоэтин]
