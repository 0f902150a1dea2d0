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
    es: [Proteína C reactiva, PCR, Prot. C reactiva, P. C reactiva]
    de: [C-reaktives Protein, C-reakt. Protein]
    uk: [С-реактивний білок, СРБ]
    ru: [С-реактивный белок, СРБ, СРП, С-реакт. белок]

hs_crp:
  specimen: blood
  unit: mg/L
  equivalents: [{unit: nmol/L, factor: 0.105}]
  plausible: {low: 0, high: 700}
  doctor_soon: {high: 100}
  group: inflammation
  aliases:
    any: [hs-CRP, CRP us, CRPhs, CRP-H]
    en: [High sensitivity C-reactive protein, High sensitivity CRP, C-reactive protein cardiac, CRP ultrasensitive, Cardio CRP]
    es: [Proteína C reactiva ultrasensible, PCR ultrasensible, PCR us, Proteína C reactiva de alta sensibilidad, PCRus, PCR-as]
    de: [CRP hochsensitiv, CRP sensitiv]
    uk: [С-реактивний білок високочутливий, СРБ високочутливий, С-реактивний білок ультрачутливий]
    ru: [С-реактивный белок высокочувствительный, С-реактивный белок ультрачувствительный, СРБ высокочувствительный, вчСРБ, СРБ ультра,
      СРБ кардио]

esr:
  specimen: blood
  unit: mm/h
  equivalents: [{unit: mm, factor: 1}]
  plausible: {low: 0, high: 180}
  doctor_soon: {high: 100}
  group: inflammation
  aliases:
    any: [ESR, VSG, VHS, BSG, BKS, BSR, ERS, VSE, BKSG]
    en: [Erythrocyte sedimentation rate, Sedimentation rate, Sed rate, ESR 1 hour, ESR 1st hour, ESR first hour, Erythrocyte sed rate]
    es: [Velocidad de sedimentación globular, Velocidad de sedimentación, Eritrosedimentación, Eritrosedimentación 1ª hora, VSG 1ª hora,
      Velocidad de eritrosedimentación, Velocidad de hemosedimentación, VES, VSG 1ra hora, VSG 1 hora, VSG primera hora, VSG 1era hora,
      Sedimentación globular, Velocidad de sedimentación eritrocitaria, Velocidad de sed. globular, Eritrosedimentación 1ra hora,
      VES 1ra hora, VES 1ª hora, VHS 1 hora, Velocidad de sedimentación globular 1ª hora, Velocidad de sedimentación 1ra hora]
    de: [Blutsenkung, Blutsenkung 1 h, BSG 1 h, Blutsenkungsgeschwindigkeit, Senkung, Blutkörperchensenkungsgeschwindigkeit, BSG nach 1 Std,
      Blutsenkungsreaktion, Senkungsreaktion, Blutkörperchensenkung, Senkung 1 h, Blutsenkung nach 1 Stunde]
    uk: [Швидкість осідання еритроцитів, ШОЕ, ШЗЕ, Швидкість зсідання еритроцитів]
    ru: [Скорость оседания эритроцитов, СОЭ, РОЭ, Скорость оседания, Реакция оседания эритроцитов]

esr_2h:
  specimen: blood
  unit: mm
  equivalents: [{unit: mm/2nd hr, factor: 1}]
  other_units: [mm/h]
  plausible: {low: 0, high: 200}
  group: inflammation
  aliases:
    en: [ESR 2 hour, Sedimentation rate after 2 hours, ESR 2nd hour, Sedimentation rate 2 hours]
    es: [VSG 2ª hora, Eritrosedimentación 2ª hora, VSG 2da hora, VSG segunda hora, VSG 2 horas, VES 2da hora, VES 2ª hora,
      Eritrosedimentación 2da hora, Eritrosedimentación 2 horas, Velocidad de sedimentación globular 2ª hora,
      Velocidad de sedimentación 2ª hora]
    de: [Blutsenkung 2 h, BSG 2 h, Blutsenkung nach 2 Stunden, BKS 2 h, Senkung 2 h, BSG nach 2 Std, Blutsenkungsgeschwindigkeit 2 h]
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
    any: [ASO, ASLO, ASL, ASTO, ASOT, AELO]
    en: [Antistreptolysin O, Anti-streptolysin O, ASO titer]
    es: [Antiestreptolisina O, Antiestreptolisinas, Anti estreptolisina O]
    de: [Antistreptolysin, Antistreptolysintiter, Anti-Streptolysin]
    uk: [Антистрептолізин-О]
    ru: [Антистрептолизин-О, АСЛ-О]

seromucoids:
  specimen: blood
  other_units: [g/L, AU]
  group: inflammation
  aliases:
    en: [Seromucoid]
    es: [Seromucoide, Mucoproteínas]
    de: [Seromukoid]
    uk: [Серомукоїди, Сіромукоїди, Сероглікоїди]
    ru: [Серомукоиды, Серогликоиды]
