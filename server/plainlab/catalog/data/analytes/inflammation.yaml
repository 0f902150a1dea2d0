crp:
  specimen: blood
  unit: mg/L
  equivalents: [{unit: nmol/L, factor: 0.105}]
  plausible: {low: 0, high: 700}
  doctor_soon: {high: 100}
  group: inflammation
  aliases:
    any: [CRP]
    en: [C-reactive protein]
    es: [Proteína C reactiva, PCR]
    de: [C-reaktives Protein]
    uk: [С-реактивний білок, СРБ]
    ru: [С-реактивный белок, СРБ, СРП]

hs_crp:
  specimen: blood
  unit: mg/L
  equivalents: [{unit: nmol/L, factor: 0.105}]
  plausible: {low: 0, high: 700}
  doctor_soon: {high: 100}
  group: inflammation
  aliases:
    any: [hs-CRP, CRP us]
    en: [High sensitivity C-reactive protein, High sensitivity CRP, C-reactive protein cardiac, CRP ultrasensitive]
    es: [Proteína C reactiva ultrasensible, PCR ultrasensible, PCR us, Proteína C reactiva de alta sensibilidad]
    de: [CRP hochsensitiv, CRP sensitiv]
    uk: [С-реактивний білок високочутливий, СРБ високочутливий, С-реактивний білок ультрачутливий]
    ru: [С-реактивный белок высокочувствительный, С-реактивный белок ультрачувствительный, СРБ высокочувствительный,
      вчСРБ]

esr:
  specimen: blood
  unit: mm/h
  equivalents: [{unit: mm, factor: 1}]
  plausible: {low: 0, high: 180}
  doctor_soon: {high: 100}
  group: inflammation
  aliases:
    any: [ESR, VSG, VHS, BSG, BKS, BSR]
    en: [Erythrocyte sedimentation rate, Sedimentation rate, Sed rate, ESR 1 hour, ESR 1st hour]
    es: [Velocidad de sedimentación globular, Velocidad de sedimentación, Eritrosedimentación,
      Eritrosedimentación 1ª hora, VSG 1ª hora, Velocidad de eritrosedimentación, Velocidad de hemosedimentación, VES]
    de: [Blutsenkung, Blutsenkung 1 h, BSG 1 h, Blutsenkungsgeschwindigkeit, Senkung,
      Blutkörperchensenkungsgeschwindigkeit, BSG nach 1 Std]
    uk: [Швидкість осідання еритроцитів, ШОЕ]
    ru: [Скорость оседания эритроцитов, СОЭ, РОЭ, Скорость оседания]

esr_2h:
  specimen: blood
  unit: mm
  other_units: [mm/h]
  plausible: {low: 0, high: 200}
  group: inflammation
  aliases:
    en: [ESR 2 hour, Sedimentation rate after 2 hours]
    es: [VSG 2ª hora, Eritrosedimentación 2ª hora]
    de: [Blutsenkung 2 h, BSG 2 h, Blutsenkung nach 2 Stunden]
    uk: [ШОЕ 2 години]
    ru: [СОЭ 2 часа]

procalcitonin:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 1500}
  doctor_soon: {high: 0.5}
  group: inflammation
  aliases:
    any: [PCT]
    en: [Procalcitonin]
    es: [Procalcitonina]
    de: [Procalcitonin]
    uk: [Прокальцитонін]
    ru: [Прокальцитонин]

interleukin_6:
  specimen: blood
  unit: pg/mL
  plausible: {low: 0, high: 200000}
  group: inflammation
  aliases:
    any: [IL-6]
    en: [Interleukin 6]
    es: [Interleucina 6, Interleuquina 6]
    de: [Interleukin-6]
    uk: [Інтерлейкін-6]
    ru: [Интерлейкин-6, ИЛ-6]

antistreptolysin_o:
  specimen: blood
  unit: IU/mL
  plausible: {low: 0, high: 10000}
  has_near_bound_margin: false
  group: inflammation
  aliases:
    any: [ASO, ASLO, ASL, ASTO]
    en: [Antistreptolysin O, Anti-streptolysin O, ASO titer]
    es: [Antiestreptolisina O, Antiestreptolisinas]
    de: [Antistreptolysin, Antistreptolysintiter]
    uk: [Антистрептолізин-О]
    ru: [Антистрептолизин-О, АСЛ-О]
