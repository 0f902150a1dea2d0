creatinine:
  specimen: blood
  unit: µmol/L
  molar_mass: 113.12
  plausible: {low: 5, high: 3500}
  doctor_soon: {high_multiple: 2}
  group: kidney
  aliases:
    any: [CREA, SCr, CREJ]
    en: [Creatinine]
    es: [Creatinina, Creatininemia]
    de: [Kreatinin, Serumkreatinin]
    uk: [Креатинін]
    ru: [Креатинин]

egfr:
  specimen: blood
  unit: mL/min/1.73m²
  other_units: [mL/min]
  plausible: {low: 1, high: 250}
  doctor_soon: {low: 30, also_in_units: [mL/min]}
  has_near_bound_margin: false
  group: kidney
  aliases:
    any: [eGFR, GFR, CKD-EPI, MDRD, eGFRcr, eGFR creatinine, eGFRcreat, GFRe, IFG, IFGe, eTFG, eFG]
    en: [Glomerular filtration rate, eGFR using creatinine (CKD-EPI) per 1.73 square metres, eGFR non-African American,
      eGFR if NonAfricn Am, eGFR CKD-EPI 2021, eGFR non-Afr. American, eGFR CKD-EPI 2009, eGFR creatinine CKD-EPI, eGFR EPI, eGFR 1.73 m2,
      eGFR non-black, eGFR Schwartz]
    es: [Filtrado glomerular, Tasa de filtración glomerular, Velocidad de filtración glomerular, VFG, TFG, TFGe, FG, FGe, VFGe,
      Índice de filtrado glomerular, Filtración glomerular, MDRD-4, MDRD-4 IDMS, 'Filtrado glomerular 1,73 m²', Tasa de filtrado glomerular,
      Índice de filtración glomerular, Ritmo de filtración glomerular, F. glomerular, Filt. glomerular]
    de: [Glomeruläre Filtrationsrate, GFR nach CKD-EPI, GFR MDRD-Formel, GFR n. CKD-EPI, GFR n. MDRD, Filterleistung der Nieren (eGFR),
      Glom. Filtrationsrate, GFR nach MDRD, eGFR nach CKD-EPI]
    uk: [Швидкість клубочкової фільтрації, ШКФ, рШКФ]
    ru: [Скорость клубочковой фильтрации, СКФ, рСКФ, Клубочковая фильтрация]

egfr_cystatin_c:
  specimen: blood
  unit: mL/min/1.73m²
  other_units: [mL/min]
  plausible: {low: 1, high: 250}
  doctor_soon: {low: 30, also_in_units: [mL/min]}
  has_near_bound_margin: false
  group: kidney
  aliases:
    any: [eGFRcys, eGFR cystatin C, GFR cystatin C, eGFR CKD-EPI cystatin C]
    en: [Glomerular filtration rate cystatin C, eGFR cys]
    es: [Filtrado glomerular cistatina C, TFGe por cistatina C]
    de: [GFR (Cystatin C), eGFR nach Cystatin C]
    uk: [ШКФ за цистатином C]
    ru: [СКФ по цистатину C, Скорость клубочковой фильтрации по цистатину C]

cystatin_c:
  specimen: blood
  unit: mg/L
  plausible: {low: 0.1, high: 12}
  doctor_soon: {high_multiple: 2}
  group: kidney
  aliases:
    any: [CysC]
    en: [Cystatin C]
    es: [Cistatina C]
    de: [Cystatin C]
    uk: [Цистатин C]
    ru: [Цистатин C]

urea:
  specimen: blood
  unit: mmol/L
  molar_mass: 60.06
  plausible: {low: 0.2, high: 120}
  doctor_soon: {high_multiple: 3}
  group: kidney
  aliases:
    any: [HST]
    en: [Urea]
    es: [Urea, Uremia, Azoemia]
    de: [Harnstoff, Serumharnstoff]
    uk: [Сечовина]
    ru: [Мочевина]

bun:
  specimen: blood
  unit: mg/dL
  molar_mass: 28.014
  plausible: {low: 0.5, high: 330}
  doctor_soon: {high_multiple: 3}
  group: kidney
  aliases:
    any: [BUN]
    en: [Blood urea nitrogen, Urea nitrogen]
    es: [Nitrógeno ureico, Nitrógeno de urea, N. ureico, NUS]
    de: [Harnstoff-N, Harnstoff-Stickstoff]
    uk: [Азот сечовини]
    ru: [Азот мочевины]

bun_creatinine_ratio:
  specimen: blood
  plausible: {low: 1, high: 150}
  has_near_bound_margin: false
  group: kidney
  aliases:
    any: [BUN/creatinine]
    en: [Urea nitrogen/creatinine, BUN/Sr. creatinine]
    es: [Nitrógeno ureico/creatinina]
    de: [BUN/Kreatinin]
    uk: [Азот сечовини/креатинін, Співвідношення азоту сечовини й креатиніну]
    ru: [Азот мочевины/креатинин, Соотношение азота мочевины и креатинина]

urea_creatinine_ratio:
  specimen: blood
  plausible: {low: 1, high: 500}
  has_near_bound_margin: false
  group: kidney
  aliases:
    en: [Urea/creatinine, Urea/Sr. creatinine]
    es: [Urea/creatinina]
    de: [Harnstoff/Kreatinin]
    uk: [Сечовина/креатинін, Співвідношення сечовини й креатиніну]
    ru: [Мочевина/креатинин, Соотношение мочевины и креатинина]

uric_acid:
  specimen: blood
  unit: µmol/L
  molar_mass: 168.11
  plausible: {low: 5, high: 2500}
  doctor_soon: {high: 770}
  group: uric_acid
  aliases:
    any: [UA, URIC, HSR]
    en: [Uric acid, Urate]
    es: [Ácido úrico, Ac. úrico, Uricemia, Urato, A. úrico]
    de: [Harnsäure]
    uk: [Сечова кислота, Сеч. кислота]
    ru: [Мочевая кислота, Моч. кислота]

creatinine_clearance:
  specimen: urine
  unit: mL/min
  other_units: [mL/min/1.73m²]
  plausible: {low: 0, high: 350}
  doctor_soon: {low: 30, also_in_units: [mL/min/1.73m²]}
  group: kidney
  aliases:
    any: [CrCl, CCr, ClCr]
    en: [Creatinine clearance]
    es: [Aclaramiento de creatinina, Depuración de creatinina en orina de 24 horas, Depuración de creatinina endógena]
    de: [Kreatinin-Clearance]
    uk: [Кліренс креатиніну]
    ru: [Клиренс креатинина, Проба Реберга, Клиренс эндогенного креатинина]
