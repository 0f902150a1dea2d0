total_cholesterol:
  specimen: blood
  unit: mmol/L
  molar_mass: 386.65
  plausible: {low: 0.4, high: 40}
  doctor_soon: {high: 9}
  group: lipids
  aliases:
    any: [TC, TCHOL, T. cholesterol, TCHO]
    en: [Total cholesterol]
    es: [Colesterol total, Colesterolemia]
    de: [Gesamtcholesterin]
    uk: [Холестерин загальний, ЗХС]
    ru: [Холестерин общий, ОХС]

ldl_cholesterol:
  specimen: blood
  unit: mmol/L
  molar_mass: 386.65
  plausible: {low: 0, high: 30}
  doctor_soon: {high: 6.5}
  group: lipids
  aliases:
    any: [LDL, LDL-C, LDLc, cLDL]
    en: [LDL cholesterol, LDL cholesterol direct, LDL direct, LDL Chol Calc (NIH), Bad cholesterol, dLDL]
    es: [Colesterol LDL, Colesterol malo]
    de: [LDL-Cholesterin, LDL-Cholesterin nach Friedewald]
    uk: [Холестерин ЛПНЩ]
    ru: [Холестерин ЛПНП]

hdl_cholesterol:
  specimen: blood
  unit: mmol/L
  molar_mass: 386.65
  plausible: {low: 0.03, high: 6}
  group: lipids
  aliases:
    any: [HDL, HDL-C, HDLc, cHDL]
    en: [HDL cholesterol, HDL cholesterol direct, HDL direct, Good cholesterol]
    es: [Colesterol HDL, Colesterol bueno]
    de: [HDL-Cholesterin]
    uk: [Холестерин ЛПВЩ]
    ru: [Холестерин ЛПВП, Альфа-холестерин]

non_hdl_cholesterol:
  specimen: blood
  unit: mmol/L
  molar_mass: 386.65
  plausible: {low: 0.1, high: 38}
  doctor_soon: {high: 7.5}
  group: lipids
  aliases:
    any: [Non-HDL, Non-HDL-C]
    en: [Non-HDL cholesterol]
    es: [Colesterol no HDL]
    de: [Non-HDL-Cholesterin]
    uk: [ХС не-ЛПВЩ]
    ru: [Холестерин не-ЛПВП, 'Холестерин, не связанный с ЛПВП', 'Холестерин, не входящий в состав ЛПВП']

vldl_cholesterol:
  specimen: blood
  unit: mmol/L
  molar_mass: 386.65
  plausible: {low: 0, high: 20}
  group: lipids
  aliases:
    any: [VLDL, VLDL-C]
    en: [VLDL cholesterol, VLDL cholesterol cal]
    es: [Colesterol VLDL, Lipoproteínas de muy baja densidad, cVLDL]
    de: [VLDL-Cholesterin]
    uk: [Холестерин ЛПДНЩ]
    ru: [Холестерин ЛПОНП]

triglycerides:
  specimen: blood
  unit: mmol/L
  molar_mass: 885.7
  plausible: {low: 0.05, high: 150}
  doctor_soon: {high: 10}
  group: lipids
  aliases:
    any: [TG, TRIG, TGL, TRG, TGC]
    en: [Triglycerides]
    es: [Triglicéridos, Trigliceridemia]
    de: [Triglyzeride]
    uk: [Тригліцериди]
    ru: [Триглицериды, ТГ]

cholesterol_hdl_ratio:
  specimen: blood
  plausible: {low: 1, high: 50}
  has_near_bound_margin: false
  group: lipids
  aliases:
    any: [TC/HDL, CT/HDL, Chol/HDLC, TC/HDL-C, Cholesterol/HDL-C, CT/cHDL]
    en: [Cholesterol/HDL, Cholesterol/HDL cholesterol, T. Chol/HDL, TC/HDL cholesterol, Cardiac risk ratio, Coronary risk ratio,
      Chol/HDL risk]
    es: [Índice aterogénico, Índice de Castelli, Colesterol total/colesterol HDL, Riesgo aterogénico, Riesgo coronario I,
      Índice de Castelli I, Índice de riesgo coronario, Índice de aterogenicidad]
    de: [Cholesterin/HDL]
    uk: [Холестерин/ЛПВЩ, Співвідношення холестерину й ЛПВЩ]
    ru: [Холестерин/ЛПВП, Соотношение холестерина и ЛПВП]

ldl_hdl_ratio:
  specimen: blood
  plausible: {low: 0, high: 40}
  has_near_bound_margin: false
  group: lipids
  aliases:
    any: [LDL/HDL, LDL-C/HDL-C, cLDL/cHDL, LDLC/HDLC]
    en: [LDL cholesterol/HDL cholesterol, LDL/HDL cholesterol]
    es: [Colesterol LDL/colesterol HDL, Colesterol LDL/HDL, Índice de Castelli II, Riesgo coronario II]
    de: [LDL/HDL-Quotient]
    uk: [ЛПНЩ/ЛПВЩ, Співвідношення ЛПНЩ і ЛПВЩ]
    ru: [ЛПНП/ЛПВП, Соотношение ЛПНП и ЛПВП]

triglyceride_hdl_ratio:
  specimen: blood
  plausible: {low: 0, high: 200}
  has_near_bound_margin: false
  group: lipids
  aliases:
    any: [TG/HDL, TRIG/HDL]
    en: [Triglycerides/HDL, Triglycerides/HDL cholesterol]
    es: [Triglicéridos/HDL]
    de: [Triglyzeride/HDL]
    uk: [Тригліцериди/ЛПВЩ, Співвідношення тригліцеридів і ЛПВЩ]
    ru: [Триглицериды/ЛПВП, Соотношение триглицеридов и ЛПВП]

atherogenic_coefficient:
  specimen: blood
  plausible: {low: 0, high: 50}
  has_near_bound_margin: false
  group: lipids
  aliases:
    en: [Atherogenic coefficient]
    es: [Coeficiente aterogénico]
    de: [Atherogenitätskoeffizient, Atherogener Koeffizient]
    uk: [Коефіцієнт атерогенності]
    ru: [Коэффициент атерогенности, КА]

apolipoprotein_a1:
  specimen: blood
  unit: g/L
  plausible: {low: 0.02, high: 4.5}
  group: lipids
  aliases:
    any: [Apo A1, Apo A-I]
    en: [Apolipoprotein A1, Apolipoprotein A-I]
    es: [Apolipoproteína A1]
    de: [Apolipoprotein A1]
    uk: [Аполіпопротеїн A1]
    ru: [Аполипопротеин A1, Апо A1, Аполипопротеид A1]

apolipoprotein_b:
  specimen: blood
  unit: g/L
  plausible: {low: 0.02, high: 6}
  group: lipids
  aliases:
    any: [Apo B, Apo B-100]
    en: [Apolipoprotein B, Apolipoprotein B-100]
    es: [Apolipoproteína B]
    de: [Apolipoprotein B]
    uk: [Аполіпопротеїн B]
    ru: [Аполипопротеин B, Апо B, Аполипопротеид B]

apob_apoa1_ratio:
  specimen: blood
  plausible: {low: 0, high: 10}
  has_near_bound_margin: false
  group: lipids
  aliases:
    any: [Apo B/Apo A1, ApoB/ApoA1, Apo B/A1]
    en: [Apolipoprotein B/A1, Apolipoprotein B/apolipoprotein A1]
    es: [Apolipoproteína B/A1]
    de: [Apo B/Apo A-I]
    uk: [Аполіпопротеїн B/A1, Співвідношення АпоB й АпоA1]
    ru: [Апо B/Апо A1, Соотношение АпоB и АпоA1]

lipoprotein_a:
  specimen: blood
  unit: mg/dL
  other_units: [nmol/L]
  plausible: {low: 0, high: 700}
  group: lipids
  aliases:
    any: [Lp(a)]
    en: [Lipoprotein (a), Lipoprotein little a]
    es: [Lipoproteína (a)]
    de: [Lipoprotein (a)]
    uk: [Ліпопротеїн (a)]
    ru: [Липопротеин (a), Липопротеид (a), Лп(а)]

total_lipids:
  specimen: blood
  unit: g/L
  plausible: {low: 1, high: 100}
  group: lipids
  aliases:
    en: [Total lipids]
    es: [Lípidos totales]
    de: [Gesamtlipide]
    uk: [Загальні ліпіди]
    ru: [Общие липиды]

omega3_index:
  specimen: blood
  unit: '%'
  plausible: {low: 0.5, high: 25}
  has_near_bound_margin: false
  group: omega3
  aliases:
    en: [Omega-3 index, HS-Omega-3 index]
    es: [Índice omega-3]
    de: [Omega-3-Index]
    uk: [Омега-3 індекс]
    ru: [Омега-3 индекс]

beta_lipoproteins:
  specimen: blood
  other_units: [g/L, AU]
  group: lipids
  aliases:
    en: [Beta-lipoproteins]
    es: [Beta-lipoproteínas]
    de: [Beta-Lipoproteine]
    uk: [Бета-ліпопротеїди, Бета-ліпопротеїни, В-ліпопротеїди]
    ru: [Бета-липопротеиды, Бета-липопротеины]
