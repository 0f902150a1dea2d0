glucose:
  specimen: blood
  unit: mmol/L
  molar_mass: 180.16
  plausible: {low: 0.3, high: 120}
  doctor_soon: {low: 3, high: 13.9}
  critical: {low: 2.6, high: 26.9}
  group: blood_sugar
  aliases:
    any: [FBS, FBG, FPG, RBS, RPG, BSF, BSL, FBSL, GLUF, GLUCF]
    en: [Glucose, Fasting blood sugar, Glucose (F), Blood glucose (FBS), Glucose R]
    es: [Glucosa, Glucemia en ayunas, Glucosa pre, Glucosa sérica]
    de: [Glukose, Nüchternblutzucker, Nüchternglukose, BZ, Blutglukose, Plasmaglukose, NBZ, Serumglukose]
    uk: [Глюкоза]
    ru: [Глюкоза]

glucose_1h:
  specimen: blood
  unit: mmol/L
  molar_mass: 180.16
  plausible: {low: 0.3, high: 80}
  doctor_soon: {low: 3, high: 16.7}
  critical: {low: 2.6, high: 26.9}
  group: blood_sugar
  aliases:
    en: [Glucose 1 hour, Glucose 60 min, Glucose after 1 hour, Glucose after 60 min, GTT 1 hour, OGTT 60 min, Glucose challenge 1 hour]
    es: [Glucosa 60 minutos, O'Sullivan, Glucosa a la hora, Glucosa a los 60 minutos]
    de: [Glukose nach 1 Std, oGTT 1 h]
    uk: [Глюкоза через 1 годину]
    ru: [Глюкоза через 1 час, Глюкоза после нагрузки через 1 час]

glucose_2h:
  specimen: blood
  unit: mmol/L
  molar_mass: 180.16
  plausible: {low: 0.3, high: 80}
  doctor_soon: {low: 3, high: 16.7}
  critical: {low: 2.6, high: 26.9}
  group: blood_sugar
  aliases:
    any: [PPBS, PPBG, PPG, PLBS, PPPG, BSPP, 2HPP, 2hPG]
    en: [Glucose 2 hour, Glucose 120 min, Glucose postprandial, Glucose after 2 hours, Glucose after 120 min, Glucose 2 hours ABF,
      GTT 2 hour, OGTT 120 min, Glucose 2 hours post 75 g, Glucose 2nd hour]
    es: [Glucosa 120 minutos, Glucosa poscarga, Glucosa a las 2 horas, Glucosa a los 120 minutos]
    de: [Glukose nach 2 Std, oGTT 2 h]
    uk: [Глюкоза через 2 години, Глюкоза після навантаження через 2 години, Глюкоза після їжі, Глюкоза після навантаження]
    ru: [Глюкоза через 2 часа, Глюкоза после нагрузки через 2 часа, Глюкоза после еды, Глюкоза после нагрузки]

hba1c:
  specimen: blood
  unit: '%'
  equivalents: [{unit: mmol/mol, factor: 0.09148, offset: 2.152}]
  plausible: {low: 2.5, high: 22}
  doctor_soon: {high: 9}
  has_near_bound_margin: false
  group: blood_sugar
  aliases:
    any: [HbA1c, A1c, HbAlc, HbAIc, HgbA1c]
    en: [Hemoglobin A1c, Glycated hemoglobin, Glycohemoglobin, Glycated Hb, GHb, Glyco Hb]
    es: [Hemoglobina glicada, Glicohemoglobina, Hemoglobina glicosilada fracción A1c]
    de: [Hämoglobin A1c, HbA1c Langzeitzucker, Langzeitzucker, Langzeitblutzucker, Glykohämoglobin]
    uk: [Глікований гемоглобін]
    ru: [Гликированный гемоглобин, Гликогемоглобин, Гликолизированный гемоглобин]

estimated_average_glucose:
  specimen: blood
  unit: mmol/L
  molar_mass: 180.16
  plausible: {low: 1, high: 35}
  has_near_bound_margin: false
  group: blood_sugar
  aliases:
    any: [eAG, ABG, MBG, MPG]
    en: [Estimated average glucose, 90 day average blood glucose]
    es: [Glucosa media estimada, Glucosa promedio]
    de: [Mittlere Glukose, Durchschnittlicher Blutzucker]
    uk: [Середня глюкоза]
    ru: [Средняя глюкоза]

fructosamine:
  specimen: blood
  unit: µmol/L
  plausible: {low: 50, high: 1200}
  group: blood_sugar
  aliases:
    en: [Fructosamine]
    es: [Fructosamina]
    de: [Fruktosamin]
    uk: [Фруктозамін]
    ru: [Фруктозамин]

insulin:
  specimen: blood
  unit: µIU/mL
  equivalents: [{unit: pmol/L, factor: 0.166667}]
  plausible: {low: 0, high: 2000}
  group: blood_sugar
  aliases:
    any: [IRI]
    en: [Insulin]
    es: [Insulina, Insulina pre, Insulinemia]
    de: [Insulin]
    uk: [Інсулін]
    ru: [Инсулин, Инсулин иммунореактивный]

c_peptide:
  specimen: blood
  unit: ng/mL
  molar_mass: 3020.3
  plausible: {low: 0, high: 60}
  group: blood_sugar
  aliases:
    en: [C-peptide]
    es: [Péptido C]
    de: [C-Peptid]
    uk: [C-пептид]
    ru: [C-пептид]

homa_ir:
  specimen: blood
  plausible: {low: 0, high: 150}
  has_near_bound_margin: false
  group: blood_sugar
  aliases:
    any: [HOMA, HOMA-IR]
    en: [HOMA index, HOMA-IR index, Insulin resistance index, HOMA insulin resistance, HOMA score]
    es: [Índice HOMA, Índice de resistencia a la insulina]
    de: [HOMA-Index]
    uk: [Індекс HOMA, Індекс інсулінорезистентності]
    ru: [Индекс HOMA, Индекс инсулинорезистентности]

gad_antibodies:
  specimen: blood
  unit: IU/mL
  has_near_bound_margin: false
  is_normally_negative: true
  group: blood_sugar
  aliases:
    any: [Anti-GAD, Anti-GAD65, GADA]
    en: [Glutamic acid decarboxylase antibodies]
    es: [Anticuerpos anti GAD]
    de: [GAD-Antikörper]
    uk: [Антитіла до глутаматдекарбоксилази, Антитіла до GAD]
    ru: [Антитела к глутаматдекарбоксилазе]

beta_hydroxybutyrate:
  specimen: blood
  unit: mmol/L
  molar_mass: 104.1
  plausible: {low: 0, high: 25}
  doctor_soon: {high: 1.5}
  group: blood_sugar
  aliases:
    any: [BHB]
    en: [Beta-hydroxybutyrate, Blood ketones]
    es: [Beta-hidroxibutirato, Cetonemia]
    de: [Beta-Hydroxybutyrat, Blutketone (Beta-Hydroxybutyrat)]
    uk: [Бета-гідроксибутират, Кетони крові (бета-гідроксибутират)]
    ru: [Бета-гидроксибутират, Кетоны крови (бета-гидроксибутират)]

leptin:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 400}
  group: leptin
  aliases:
    en: [Leptin]
    es: [Leptina]
    de: [Leptin]
    uk: [Лептин]
    ru: [Лептин]
