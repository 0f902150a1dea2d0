troponin_i:
  specimen: blood
  unit: ng/L
  plausible: {low: 0, high: 1000000}
  doctor_soon: {high_multiple: 1, is_positive: true}
  critical: {high: 120}
  has_near_bound_margin: false
  is_normally_negative: true
  group: heart
  aliases:
    any: [TnI, cTnI, hs-TnI, hs-cTnI, Trop I, hs Trop I]
    en: [Troponin I, Troponin I high sensitivity, hs troponin I, Cardiac troponin I]
    es: [Troponina I, Troponina I ultrasensible]
    de: [Troponin I hochsensitiv, Kardiales Troponin I]
    uk: [Тропонін I, Тропонін I високочутливий]
    ru: [Тропонин I, Тропонин I высокочувствительный, Тропонин I сердечный]

troponin_t:
  specimen: blood
  unit: ng/L
  plausible: {low: 0, high: 100000}
  doctor_soon: {high_multiple: 1, is_positive: true}
  critical: {high: 52}
  has_near_bound_margin: false
  is_normally_negative: true
  group: heart
  aliases:
    any: [TnT, cTnT, hs-TnT, hs-cTnT, Trop T, hs Trop T]
    en: [Troponin T, Troponin T high sensitivity, hs troponin T, Cardiac troponin T]
    es: [Troponina T, Troponina T ultrasensible]
    de: [Troponin T hochsensitiv, Kardiales Troponin T]
    uk: [Тропонін T, Тропонін T високочутливий]
    ru: [Тропонин T, Тропонин T высокочувствительный, Тропонин T сердечный]

creatine_kinase:
  specimen: blood
  unit: U/L
  plausible: {low: 1, high: 500000}
  doctor_soon: {high_multiple: 5}
  group: muscle
  aliases:
    any: [CK, CPK, CK-NAC]
    en: [Creatine kinase, Creatine phosphokinase, Creatinine kinase, Creatinine phosphokinase]
    es: [Creatina quinasa, Creatinquinasa, Creatinfosfoquinasa, Creatincinasa]
    de: [Kreatinkinase]
    uk: [Креатинкіназа, КФК]
    ru: [Креатинкиназа, Креатинфосфокиназа, КФК]

ck_mb:
  specimen: blood
  unit: U/L
  other_units: ['%']
  plausible: {low: 0, high: 5000}
  doctor_soon: {high_multiple: 2}
  group: heart
  aliases:
    any: [CK-MB, CPK-MB]
    en: [Creatine kinase MB, CK-MB activity]
    es: [Creatina quinasa MB, Creatinfosfoquinasa MB, CK fracción MB]
    de: [Kreatinkinase MB, CK-MB Aktivität]
    uk: [Креатинкіназа-МВ]
    ru: [Креатинкиназа-МВ, КФК-МВ, Креатинфосфокиназа-МВ, КК-МВ]

ck_mb_mass:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 2000}
  doctor_soon: {high_multiple: 2}
  group: heart
  aliases:
    any: [CK-MB, CPK-MB]
    en: [CK-MB mass, Creatine kinase MB]
    es: [CK-MB masa, Creatinquinasa MB, Creatinfosfoquinasa MB, CK fracción MB]
    de: [CK-MB-Masse]
    uk: [Креатинкіназа-МВ, КФК-МВ (маса)]
    ru: [Креатинкиназа-МВ, КФК-МВ масса, Креатинфосфокиназа-МВ, КК-МВ]

myoglobin:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 200000}
  doctor_soon: {high_multiple: 5}
  group: muscle
  aliases:
    en: [Myoglobin]
    es: [Mioglobina]
    de: [Myoglobin]
    uk: [Міоглобін]
    ru: [Миоглобин]

bnp:
  specimen: blood
  unit: pg/mL
  molar_mass: 3464
  plausible: {low: 0, high: 30000}
  doctor_soon: {high: 400}
  is_read_by_cutoff: true
  group: heart
  aliases:
    any: [BNP]
    en: [B-type natriuretic peptide, Brain natriuretic peptide]
    es: [Péptido natriurético tipo B, Péptido natriurético cerebral]
    de: [B-Typ natriuretisches Peptid]
    uk: [Мозковий натрійуретичний пептид]
    ru: [Мозговой натрийуретический пептид]

nt_probnp:
  specimen: blood
  unit: pg/mL
  molar_mass: 8457
  plausible: {low: 0, high: 200000}
  doctor_soon: {high: 2000}
  is_read_by_cutoff: true
  group: heart
  aliases:
    any: [NT-proBNP, NT-pro BNP, proBNP, NT-proBNP II]
    en: [N-terminal pro B-type natriuretic peptide, N-terminal proBNP, NT-pro B-type natriuretic peptide,
      N-terminal pro-brain natriuretic peptide]
    es: [Propéptido natriurético cerebral N-terminal]
    de: [NT-proBNP]
    uk: [N-кінцевий пропептид натрійуретичного гормону]
    ru: [N-концевой пропептид натрийуретического гормона, N-терминальный мозговой натрийуретический пропептид,
      Мозговой натрийуретический пропептид]

homocysteine:
  specimen: blood
  unit: µmol/L
  molar_mass: 135.18
  plausible: {low: 0.5, high: 600}
  doctor_soon: {high: 100}
  group: homocysteine
  aliases:
    any: [HCY]
    en: [Homocysteine]
    es: [Homocisteína]
    de: [Homocystein]
    uk: [Гомоцистеїн]
    ru: [Гомоцистеин]

hbdh:
  specimen: blood
  unit: U/L
  plausible: {low: 5, high: 10000}
  group: heart
  aliases:
    any: [HBDH, Alpha-HBDH]
    en: [Hydroxybutyrate dehydrogenase]
    es: [Hidroxibutirato deshidrogenasa]
    de: [Hydroxybutyratdehydrogenase]
    uk: [Гідроксибутиратдегідрогеназа]
    ru: [Гидроксибутиратдегидрогеназа, ЛДГ-1]
