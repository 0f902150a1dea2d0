sodium:
  specimen: blood
  unit: mmol/L
  molar_mass: 22.99
  valence: 1
  plausible: {low: 90, high: 200}
  doctor_soon: {low: 128, high: 152}
  critical: {low: 120, high: 158}
  group: electrolytes
  aliases:
    any: [Na]
    en: [Sodium]
    es: [Sodio, Natremia, Sodemia]
    de: [Natrium]
    uk: [Натрій]
    ru: [Натрий, Ионы натрия]

potassium:
  specimen: blood
  unit: mmol/L
  molar_mass: 39.098
  valence: 1
  plausible: {low: 1, high: 11}
  doctor_soon: {low: 3.1, high: 5.8}
  critical: {low: 2.8, high: 6.2}
  group: electrolytes
  aliases:
    any: [K]
    en: [Potassium]
    es: [Potasio, Kalemia, Potasemia, Kaliemia]
    de: [Kalium]
    uk: [Калій]
    ru: [Калий, Ионы калия]

chloride:
  specimen: blood
  unit: mmol/L
  molar_mass: 35.45
  valence: 1
  plausible: {low: 55, high: 160}
  group: electrolytes
  aliases:
    any: [Cl]
    en: [Chloride, Chlorine]
    es: [Cloro, Cloruro, Cloremia]
    de: [Chlorid, Chlor]
    uk: [Хлор, Хлориди]
    ru: [Хлор, Хлориды, Ионы хлора]

bicarbonate:
  specimen: blood
  unit: mmol/L
  valence: 1
  plausible: {low: 2, high: 65}
  doctor_soon: {low: 15, high: 40}
  group: acid_base
  aliases:
    any: [HCO3, CO2, TCO2, cHCO3, Bicarb, ECO2]
    en: [Bicarbonate, Carbon dioxide, Actual bicarbonate, CO2 content]
    es: [Bicarbonato, Dióxido de carbono, Bicarbonato real, Reserva alcalina]
    de: [Bikarbonat, Aktuelles Bikarbonat, Hydrogencarbonat]
    uk: [Бікарбонат, Гідрокарбонат]
    ru: [Бикарбонат]

anion_gap:
  specimen: blood
  unit: mmol/L
  valence: 1
  plausible: {low: -10, high: 60}
  has_near_bound_margin: false
  group: acid_base
  aliases:
    any: [AGAP]
    en: [Anion gap]
    es: [Brecha aniónica, Hiato aniónico, Anión restante]
    de: [Anionenlücke]
    uk: [Аніонний проміжок, Аніонна різниця]
    ru: [Анионный интервал, Анионная разница, Анионный промежуток]

osmolality:
  specimen: blood
  unit: mOsm/kg
  other_units: [mmol/kg, mOsm/L]
  plausible: {low: 190, high: 450}
  doctor_soon: {low: 260, high: 325}
  group: electrolytes
  aliases:
    en: [Osmolality, Osmolarity]
    es: [Osmolalidad, Osmolaridad]
    de: [Osmolalität]
    uk: [Осмоляльність]
    ru: [Осмоляльность, Осмолярность]

total_protein:
  specimen: blood
  unit: g/L
  plausible: {low: 20, high: 160}
  doctor_soon: {high: 100}
  group: proteins
  aliases:
    any: [TP, TPROT, T. protein]
    en: [Total protein]
    es: [Proteínas totales, Proteinemia, Protidemia, Prótidos totales]
    de: [Gesamteiweiß, Gesamtprotein, Totalprotein, Serumeiweiß]
    uk: [Загальний білок]
    ru: [Общий белок]

albumin:
  specimen: blood
  unit: g/L
  molar_mass: 66500
  plausible: {low: 5, high: 75}
  doctor_soon: {low: 25}
  group: proteins
  aliases:
    any: [ALB]
    en: [Albumin]
    es: [Albúmina, Albuminemia]
    de: [Albumin, Serumalbumin]
    uk: [Альбумін]
    ru: [Альбумин]

globulin:
  specimen: blood
  unit: g/L
  plausible: {low: 3, high: 120}
  group: proteins
  aliases:
    any: [GLOB]
    en: [Globulin]
    es: [Globulinas]
    de: [Globuline]
    uk: [Глобуліни]
    ru: [Глобулины]

albumin_globulin_ratio:
  specimen: blood
  plausible: {low: 0.1, high: 8}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [A/G, ALB/GLOB]
    en: [Albumin/globulin, AG ratio, Alb/Glo, Alb/Globulin]
    es: [Albúmina/globulina]
    de: [Albumin/Globulin]
    uk: [Альбумін/глобулін, А/Г, Альбумін-глобуліновий коефіцієнт]
    ru: [Альбумин/глобулин, Альбумин-глобулиновый коэффициент]

prealbumin:
  specimen: blood
  unit: mg/L
  plausible: {low: 10, high: 900}
  group: proteins
  aliases:
    en: [Prealbumin, Transthyretin]
    es: [Prealbúmina]
    de: [Präalbumin]
    uk: [Преальбумін]
    ru: [Преальбумин]

albumin_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 5, high: 90}
  has_near_bound_margin: false
  group: proteins
  aliases:
    en: [Albumin]
    es: [Albúmina]
    de: [Albumin]
    uk: [Альбумін]
    ru: [Альбумин]

alpha1_globulin_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 25}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [Alpha 1, a1-globulin]
    en: [Alpha-1 globulin]
    es: [Alfa-1 globulina]
    de: [Alpha-1-Globulin]
    uk: [Альфа-1-глобуліни]
    ru: [Альфа-1-глобулины, а1-глобулины]

alpha2_globulin_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 55}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [Alpha 2, a2-globulin]
    en: [Alpha-2 globulin]
    es: [Alfa-2 globulina]
    de: [Alpha-2-Globulin]
    uk: [Альфа-2-глобуліни]
    ru: [Альфа-2-глобулины, а2-глобулины]

beta_globulin_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 70}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [Beta]
    en: [Beta globulin]
    es: [Beta globulina]
    de: [Beta-Globulin]
    uk: [Бета-глобуліни]
    ru: [Бета-глобулины]

gamma_globulin_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 85}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [Gamma]
    en: [Gamma globulin]
    es: [Gammaglobulina]
    de: [Gamma-Globulin]
    uk: [Гамма-глобуліни]
    ru: [Гамма-глобулины]

alpha1_globulin:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 20}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [Alpha 1, a1-globulin]
    en: [Alpha-1 globulin]
    es: [Alfa-1 globulina]
    de: [Alpha-1-Globulin]
    uk: [Альфа-1-глобуліни]
    ru: [Альфа-1-глобулины, а1-глобулины]

alpha2_globulin:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 40}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [Alpha 2, a2-globulin]
    en: [Alpha-2 globulin]
    es: [Alfa-2 globulina]
    de: [Alpha-2-Globulin]
    uk: [Альфа-2-глобуліни]
    ru: [Альфа-2-глобулины, а2-глобулины]

beta_globulin:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 80}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [Beta]
    en: [Beta globulin]
    es: [Beta globulina]
    de: [Beta-Globulin]
    uk: [Бета-глобуліни]
    ru: [Бета-глобулины]

gamma_globulin:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 120}
  has_near_bound_margin: false
  group: proteins
  aliases:
    any: [Gamma]
    en: [Gamma globulin]
    es: [Gammaglobulina]
    de: [Gamma-Globulin]
    uk: [Гамма-глобуліни]
    ru: [Гамма-глобулины]

ldh:
  specimen: blood
  unit: U/L
  other_units: [mmol/L/h]
  plausible: {low: 10, high: 30000}
  doctor_soon: {high_multiple: 4}
  group: ldh
  aliases:
    any: [LDH, LD, DHL]
    en: [Lactate dehydrogenase, Lactic dehydrogenase]
    es: [Lactato deshidrogenasa, Deshidrogenasa láctica, Lactodeshidrogenasa, Lacticodeshidrogenasa]
    de: [Laktatdehydrogenase]
    uk: [Лактатдегідрогеназа, ЛДГ]
    ru: [Лактатдегидрогеназа, ЛДГ]

amylase:
  specimen: blood
  unit: U/L
  other_units: [g/L/h, mg/L/s]
  plausible: {low: 0, high: 30000}
  doctor_soon: {high_multiple: 3}
  group: pancreas
  aliases:
    any: [AMY, a-Amylase, AMYL, AMS]
    en: [Amylase, Alpha-amylase]
    es: [Amilasa, Amilasemia]
    de: [Alpha-Amylase]
    uk: [Амілаза, Альфа-амілаза]
    ru: [Амилаза, Альфа-амилаза, а-Амилаза]

pancreatic_amylase:
  specimen: blood
  unit: U/L
  plausible: {low: 0, high: 20000}
  doctor_soon: {high_multiple: 3}
  group: pancreas
  aliases:
    any: [P-amylase]
    en: [Pancreatic amylase]
    es: [Amilasa pancreática, Alfa-amilasa pancreática]
    de: [Pankreas-Amylase, Pankreatische Amylase, Amylase pankreasspezifisch]
    uk: [Амілаза панкреатична, Альфа-амілаза панкреатична, Амілаза підшлункової залози]
    ru: [Амилаза панкреатическая, Альфа-амилаза панкреатическая]

lipase:
  specimen: blood
  unit: U/L
  plausible: {low: 0, high: 50000}
  doctor_soon: {high_multiple: 3}
  group: pancreas
  aliases:
    any: [LIPA]
    en: [Lipase, Pancreatic lipase]
    es: [Lipasa, Lipasemia]
    de: [Lipase, Pankreaslipase, Pankreas-Lipase]
    uk: [Ліпаза]
    ru: [Липаза]

lactate:
  specimen: blood
  unit: mmol/L
  molar_mass: 90.08
  valence: 1
  plausible: {low: 0.1, high: 35}
  doctor_soon: {high: 4}
  group: acid_base
  aliases:
    any: [cLac]
    en: [Lactate, Lactic acid]
    es: [Lactato, Ácido láctico]
    de: [Laktat]
    uk: [Лактат, Молочна кислота]
    ru: [Лактат, Молочная кислота]

ammonia:
  specimen: blood
  unit: µmol/L
  molar_mass: 17.03
  plausible: {low: 1, high: 3000}
  doctor_soon: {high_multiple: 2}
  group: liver
  aliases:
    any: [NH3]
    en: [Ammonia]
    es: [Amonio, Amoníaco]
    de: [Ammoniak]
    uk: [Аміак]
    ru: [Аммиак]

blood_ph:
  specimen: blood
  plausible: {low: 6.5, high: 8}
  doctor_soon: {low: 7.25, high: 7.55}
  has_near_bound_margin: false
  group: acid_base
  aliases:
    en: [Blood pH]
    es: [pH sanguíneo]
    de: [pH Blut]
    uk: [pH крові]
    ru: [pH крови]

pco2:
  specimen: blood
  unit: mmHg
  plausible: {low: 5, high: 200}
  doctor_soon: {high: 60}
  group: acid_base
  aliases:
    any: [pCO2, PaCO2]
    en: [Partial pressure of carbon dioxide]
    es: [Presión parcial de CO2]
    de: [Kohlendioxidpartialdruck]
    uk: [Парціальний тиск вуглекислого газу]
    ru: [Парциальное давление углекислого газа]

po2:
  specimen: blood
  unit: mmHg
  plausible: {low: 5, high: 700}
  group: acid_base
  aliases:
    any: [pO2, PaO2]
    en: [Partial pressure of oxygen]
    es: [Presión parcial de oxígeno]
    de: [Sauerstoffpartialdruck]
    uk: [Парціальний тиск кисню]
    ru: [Парциальное давление кислорода]

base_excess:
  specimen: blood
  unit: mmol/L
  valence: 1
  plausible: {low: -40, high: 40}
  has_near_bound_margin: false
  group: acid_base
  aliases:
    any: [BE, BEecf, SBE, cBase]
    en: [Base excess, Standard base excess]
    es: [Exceso de base]
    de: [Basenüberschuss, Basenabweichung, Basenexzess]
    uk: [Надлишок основ]
    ru: [Избыток оснований]

ace:
  specimen: blood
  unit: U/L
  plausible: {low: 0, high: 1000}
  group: ace
  aliases:
    any: [ACE, ECA]
    en: [Angiotensin converting enzyme]
    es: [Enzima convertidora de angiotensina]
    de: [Angiotensin-Converting-Enzym]
    uk: [Ангіотензинперетворювальний фермент, АПФ]
    ru: [Ангиотензинпревращающий фермент, АПФ]

oxygen_saturation:
  specimen: blood
  unit: '%'
  plausible: {low: 5, high: 100}
  has_near_bound_margin: false
  group: acid_base
  aliases:
    any: [sO2, SaO2, O2 saturation, O2Sat]
    en: [Oxygen saturation]
    es: [Saturación de oxígeno]
    de: [Sauerstoffsättigung]
    uk: [Сатурація кисню, Насичення киснем]
    ru: [Сатурация кислорода, Насыщение кислородом]
