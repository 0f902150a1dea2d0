alt:
  specimen: blood
  unit: U/L
  other_units: [mmol/L/h]
  plausible: {low: 0, high: 20000}
  doctor_soon: {high_multiple: 5}
  group: liver
  aliases:
    any: [ALT, ALAT, GPT, SGPT, TGP, ALTL]
    en: [Alanine aminotransferase, Alanine transaminase, Alanine transferase, Alanine amino transferase]
    es: [Alanina aminotransferasa, Transaminasa glutámico pirúvica, Transaminasa pirúvica, Transaminasa GPT, Alanino aminotransferasa,
      Transaminasa glutámica pirúvica, Transaminasa TGP, Transaminasa ALT, Transaminasa G. pirúvica]
    de: [Alanin-Aminotransferase, Glutamat-Pyruvat-Transaminase]
    uk: [Аланінамінотрансфераза, АЛТ]
    ru: [Аланинаминотрансфераза, АЛТ, АлАТ, Аланиновая аминотрансфераза, Аланиновая трансаминаза, Аланинтрансаминаза]

ast:
  specimen: blood
  unit: U/L
  other_units: [mmol/L/h]
  plausible: {low: 0, high: 30000}
  doctor_soon: {high_multiple: 5}
  group: liver
  aliases:
    any: [AST, ASAT, GOT, SGOT, TGO, ASTL]
    en: [Aspartate aminotransferase, Aspartate transaminase, Aspartate transferase, Aspartate amino transferase,
      Glutamate oxaloacetate transaminase]
    es: [Aspartato aminotransferasa, Transaminasa glutámico oxalacética, Transaminasa oxalacética, Transaminasa GOT,
      Transaminasa glutámica oxalacética, Transaminasa glutámico oxaloacética, Transaminasa TGO, Transaminasa AST,
      Transaminasa oxaloacética, Transaminasa G. oxalacética]
    de: [Aspartat-Aminotransferase, Glutamat-Oxalacetat-Transaminase]
    uk: [Аспартатамінотрансфераза, АСТ]
    ru: [Аспартатаминотрансфераза, АСТ, АсАТ, Аспарагиновая аминотрансфераза, Аспарагиновая трансаминаза, Аспартаттрансаминаза,
      Аспарагинаминотрансфераза]

ast_alt_ratio:
  specimen: blood
  plausible: {low: 0, high: 30}
  has_near_bound_margin: false
  group: liver
  aliases:
    any: [AST/ALT, SGOT/SGPT, GOT/GPT, TGO/TGP, ASAT/ALAT]
    en: [De Ritis ratio]
    es: [Índice de De Ritis]
    de: [De-Ritis-Quotient]
    uk: [Коефіцієнт де Рітіса]
    ru: [Коэффициент де Ритиса, АСТ/АЛТ, АсАТ/АлАТ]

ggt:
  specimen: blood
  unit: U/L
  other_units: [mmol/L/h]
  plausible: {low: 0, high: 8000}
  doctor_soon: {high_multiple: 10}
  group: liver
  aliases:
    any: [GGT, GGTP, Gamma-GT, y-GT, g-GT, Gamma-GTP]
    en: [Gamma glutamyl transferase, Gamma glutamyl transpeptidase, Gamma-glutamyltransferase, g-Glutamyl transferase,
      y-Glutamyl transferase, G. glutamyl transpeptidase]
    es: [Gamma-glutamiltranspeptidasa, Gammaglutamiltranspeptidasa, Gammaglutamiltransferasa]
    de: [Gamma-Glutamyltransferase]
    uk: [Гамма-глутамілтрансфераза, ГГТ, Гамма-глутаматтрансфераза]
    ru: [Гамма-глутамилтранспептидаза, Гамма-глютамилтранспептидаза, Гамма-глютамилтрансфераза, Гаммаглутамилтрансфераза, Гамма-ГТ, ГГТП,
      ГГТ, Гамма-ГТП, Г-глутамилтрансфераза, у-глутамилтрансфераза, у-глутамилтранспептидаза]

alkaline_phosphatase:
  specimen: blood
  unit: U/L
  other_units: [mmol/L/h]
  plausible: {low: 2, high: 8000}
  doctor_soon: {high_multiple: 4}
  group: liver
  aliases:
    any: [ALP, AP, ALKP, FA, FAL, ALKPHOS, Alk PO4]
    en: [Alkaline phosphatase, Alk phos, Alk phosphatase, Alkaline phosphate]
    es: [Fosfatasa alcalina, F. alcalina, Fosf. alcalina, FALC]
    de: [Alkalische Phosphatase, Alkal. Phosphatase, Alk. Phosph., Alk. Phosphat.]
    uk: [Лужна фосфатаза, ЛФ, Луж. фосфатаза]
    ru: [Щелочная фосфатаза, ЩФ, Щел. фосфатаза, Щелоч. фосфатаза]

total_bilirubin:
  specimen: blood
  unit: µmol/L
  molar_mass: 584.66
  plausible: {low: 0, high: 1200}
  doctor_soon: {high_multiple: 3}
  group: liver
  aliases:
    any: [TBIL, T. Bili, Bili, BILT, TBILI, TSB]
    en: [Total bilirubin, T. bilirubin]
    es: [Bilirrubina total, Bilirrubinemia]
    de: [Gesamtbilirubin]
    uk: [Білірубін загальний]
    ru: [Билирубин общий, Бил. общий]

direct_bilirubin:
  specimen: blood
  unit: µmol/L
  molar_mass: 584.66
  plausible: {low: 0, high: 900}
  doctor_soon: {high_multiple: 5}
  group: liver
  aliases:
    any: [DBIL, D. Bili, BILD, DBILI]
    en: [Direct bilirubin, D. bilirubin]
    es: [Bilirrubina directa, Bilirrubina esterificada, Bilirrubinemia directa]
    de: [Bilirubin direkt]
    uk: [Білірубін прямий]
    ru: [Билирубин прямой]

indirect_bilirubin:
  specimen: blood
  unit: µmol/L
  molar_mass: 584.66
  plausible: {low: 0, high: 900}
  group: liver
  aliases:
    any: [IBIL]
    en: [Indirect bilirubin, I. bilirubin]
    es: [Bilirrubina indirecta, Bilirrubina no esterificada, Bilirrubinemia indirecta]
    de: [Bilirubin indirekt]
    uk: [Білірубін непрямий, Білірубін незв’язаний]
    ru: [Билирубин непрямой, Билирубин свободный, Билирубин непрямой свободный]

cholinesterase:
  specimen: blood
  unit: U/L
  plausible: {low: 50, high: 35000}
  group: liver
  aliases:
    any: [CHE, PCHE]
    en: [Cholinesterase, Pseudocholinesterase, Butyrylcholinesterase]
    es: [Colinesterasa, Seudocolinesterasa, Pseudocolinesterasa]
    de: [Cholinesterase]
    uk: [Холінестераза]
    ru: [Холинэстераза, Псевдохолинэстераза]

gldh:
  specimen: blood
  unit: U/L
  plausible: {low: 0, high: 5000}
  group: liver
  aliases:
    any: [GLDH]
    en: [Glutamate dehydrogenase]
    es: [Glutamato deshidrogenasa]
    de: [Glutamatdehydrogenase]
    uk: [Глутаматдегідрогеназа]
    ru: [Глутаматдегидрогеназа, ГлДГ]

bile_acids:
  specimen: blood
  unit: µmol/L
  plausible: {low: 0, high: 800}
  doctor_soon: {high: 40}
  group: liver
  aliases:
    en: [Bile acids]
    es: [Ácidos biliares]
    de: [Gallensäuren]
    uk: [Жовчні кислоти]
    ru: [Желчные кислоты]

thymol_test:
  specimen: blood
  group: liver
  aliases:
    en: [Thymol turbidity]
    es: [Prueba de timol]
    de: [Thymoltest]
    uk: [Тимолова проба]
    ru: [Тимоловая проба, Тимоловая]

fib4_index:
  specimen: blood
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: liver
  aliases:
    any: [FIB-4]
    en: [FIB-4 index, FIB-4 score, Fibrosis-4 index]
    es: [Índice FIB-4]
    de: [FIB-4-Score]
    uk: [Індекс FIB-4, Індекс фіброзу FIB-4]
    ru: [Индекс FIB-4]

ceruloplasmin:
  specimen: blood
  unit: mg/L
  plausible: {low: 5, high: 1500}
  group: copper
  aliases:
    en: [Ceruloplasmin]
    es: [Ceruloplasmina]
    de: [Coeruloplasmin]
    uk: [Церулоплазмін]
    ru: [Церулоплазмин]

alpha1_antitrypsin:
  specimen: blood
  unit: g/L
  molar_mass: 52000
  plausible: {low: 0, high: 8}
  group: liver
  aliases:
    any: [AAT, A1AT]
    en: [Alpha-1 antitrypsin]
    es: [Alfa-1 antitripsina]
    de: [Alpha-1-Antitrypsin]
    uk: [Альфа-1-антитрипсин]
    ru: [Альфа-1-антитрипсин]
