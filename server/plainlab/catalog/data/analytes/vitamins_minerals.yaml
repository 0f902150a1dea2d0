vitamin_d:
  specimen: blood
  unit: nmol/L
  molar_mass: 400.64
  plausible: {low: 1, high: 2000}
  doctor_soon: {high: 375}
  group: bone
  aliases:
    any: [25-OH-D, 25-OH-D3, 25(OH)D]
    en: [Vitamin D, Vitamin D3, 25-OH vitamin D, 25-OH vitamin D3, Vitamin D 25-hydroxy, 25-hydroxyvitamin D, 25-hydroxyvitamin D3,
      Calcidiol, 25-hydroxycholecalciferol, Vitamin D2 and D3 25-OH, 25-hydroxy vitamin D (D2+D3), 25-hydroxy D, 25-OH cholecalciferol,
      Vitamin D 25-OH D2 D3, 25-hydroxycalciferol]
    es: [Vitamina D 25-hidroxi, Calcifediol, 25-hidroxicolecalciferol, 25-OH colecalciferol]
    de: [25-Hydroxy-Vitamin D3]
    uk: [25-гідроксивітамін D, Вітамін D 25-гідрокси, 25-гідроксикальциферол, 25-гідроксивітамін D3]
    ru: [25-гидроксивитамин D, 25-OH витамин D (кальциферол), 25-гидроксикальциферол, 'Витамин D, 25-гидрокси', Витамин D3 25-OH,
      Кальцидиол, 25-гидроксихолекальциферол, Витамин D кальциферол]

calcitriol:
  specimen: blood
  unit: pmol/L
  molar_mass: 416.64
  plausible: {low: 1, high: 1500}
  group: bone
  aliases:
    any: ['1,25-(OH)2 vitamin D', '1,25-(OH)2 vitamin D3', '1,25 vitamin D', '1,25-OH vitamin D', '1,25-OH vitamin D3', '1,25-(OH)2 D3',
      '1,25-(OH)2 D']
    en: [Calcitriol, '1,25-dihydroxyvitamin D', 'Vitamin D 1,25 dihydroxy', '1,25-dihydroxycholecalciferol']
    es: ['1,25-dihidroxivitamina D']
    de: ['1,25-Dihydroxy-Vitamin D3']
    uk: [Кальцитріол]
    ru: [Кальцитриол, '1,25-дигидроксивитамин D', '1,25-дигидроксивитамин D3']

vitamin_b12:
  specimen: blood
  unit: pmol/L
  molar_mass: 1355.4
  plausible: {low: 10, high: 30000}
  doctor_soon: {low: 75}
  group: anemia
  aliases:
    any: [B12, VB12]
    en: [Vitamin B12, Cobalamin, Cyanocobalamin]
    es: [Vitamina B12, Cianocobalamina]
    de: [Vitamin B12]
    uk: [Вітамін B12, Ціанокобаламін]
    ru: [Витамин B12, Кобаламин, Цианокобаламин]

active_b12:
  specimen: blood
  unit: pmol/L
  plausible: {low: 0, high: 2000}
  group: anemia
  aliases:
    any: [Holo-TC]
    en: [Active B12, Active vitamin B12, Holotranscobalamin]
    es: [Holotranscobalamina, Vitamina B12 activa]
    de: [Holo-Transcobalamin]
    uk: [Активний вітамін B12]
    ru: [Активный витамин B12, Голотранскобаламин, Холотранскобаламин]

folate:
  specimen: blood
  unit: nmol/L
  molar_mass: 441.4
  plausible: {low: 0.3, high: 500}
  group: anemia
  aliases:
    any: [Vitamin B9, FOL]
    en: [Folate, Folic acid]
    es: [Ácido fólico, Ac. fólico, Folato, Á. fólico]
    de: [Folsäure]
    uk: [Фолієва кислота]
    ru: [Фолиевая кислота, Фолаты]

rbc_folate:
  specimen: blood
  unit: nmol/L
  molar_mass: 441.4
  plausible: {low: 20, high: 8000}
  group: anemia
  aliases:
    en: [RBC folate, RBC folic acid]
    es: [Folato eritrocitario, Ácido fólico intraeritrocitario]
    de: [Folsäure im Erythrozyten, Folat in roten Blutkörperchen]
    uk: [Фолієва кислота в еритроцитах, Фолати в еритроцитах]
    ru: [Фолиевая кислота в эритроцитах, Фолаты в эритроцитах]

methylmalonic_acid:
  specimen: blood
  unit: nmol/L
  molar_mass: 118.09
  plausible: {low: 10, high: 500000}
  group: anemia
  aliases:
    any: [MMA]
    en: [Methylmalonic acid]
    es: [Ácido metilmalónico]
    de: [Methylmalonsäure]
    uk: [Метилмалонова кислота]
    ru: [Метилмалоновая кислота]

vitamin_a:
  specimen: blood
  unit: µmol/L
  molar_mass: 286.45
  plausible: {low: 0, high: 30}
  group: vitamins
  aliases:
    en: [Vitamin A, Retinol]
    es: [Vitamina A]
    de: [Vitamin A]
    uk: [Вітамін A]
    ru: [Витамин A, Ретинол]

vitamin_b1:
  specimen: blood
  unit: nmol/L
  other_units: [µg/L]
  plausible: {low: 0, high: 3000}
  group: vitamins
  aliases:
    en: [Vitamin B1, Thiamine]
    es: [Vitamina B1, Tiamina]
    de: [Vitamin B1]
    uk: [Вітамін B1]
    ru: [Витамин B1, Тиамин]

vitamin_b2:
  specimen: blood
  unit: µg/L
  other_units: [nmol/L]
  plausible: {low: 0, high: 3000}
  group: vitamins
  aliases:
    en: [Vitamin B2, Riboflavin]
    es: [Vitamina B2]
    de: [Vitamin B2]
    uk: [Вітамін B2]
    ru: [Витамин B2, Рибофлавин]

vitamin_b6:
  specimen: blood
  unit: nmol/L
  molar_mass: 247.14
  plausible: {low: 0, high: 5000}
  group: vitamins
  aliases:
    any: [PLP]
    en: [Vitamin B6, Pyridoxine, Pyridoxal phosphate, Pyridoxal-5-phosphate]
    es: [Vitamina B6]
    de: [Vitamin B6, Vitamin B6 Pyridoxalphosphat]
    uk: [Вітамін B6]
    ru: [Витамин B6, Пиридоксин, Пиридоксаль-5-фосфат]

vitamin_c:
  specimen: blood
  unit: µmol/L
  molar_mass: 176.12
  plausible: {low: 0, high: 1500}
  group: vitamins
  aliases:
    en: [Vitamin C, Ascorbic acid]
    es: [Vitamina C]
    de: [Ascorbinsäure]
    uk: [Вітамін C]
    ru: [Витамин C, Аскорбиновая кислота]

vitamin_e:
  specimen: blood
  unit: µmol/L
  molar_mass: 430.71
  plausible: {low: 0, high: 300}
  group: vitamins
  aliases:
    en: [Vitamin E, Tocopherol, Alpha-tocopherol]
    es: [Vitamina E]
    de: [Vitamin E]
    uk: [Вітамін E]
    ru: [Витамин E, Токоферол, Альфа-токоферол]

vitamin_k:
  specimen: blood
  unit: nmol/L
  molar_mass: 450.7
  plausible: {low: 0, high: 200}
  group: vitamins
  aliases:
    en: [Vitamin K, Vitamin K1, Phylloquinone]
    es: [Vitamina K]
    de: [Vitamin K]
    uk: [Вітамін K]
    ru: [Витамин K, Филлохинон]

calcium:
  specimen: blood
  unit: mmol/L
  molar_mass: 40.078
  valence: 2
  plausible: {low: 0.7, high: 6}
  doctor_soon: {low: 1.9, high: 2.9}
  critical: {low: 1.65, high: 3.22}
  group: bone
  aliases:
    any: [Ca, tCa]
    en: [Calcium]
    es: [Calcio, Calcemia]
    de: [Kalzium, Gesamtcalcium, Serumcalcium]
    uk: [Кальцій]
    ru: [Кальций]

corrected_calcium:
  specimen: blood
  unit: mmol/L
  molar_mass: 40.078
  valence: 2
  plausible: {low: 0.7, high: 6}
  doctor_soon: {low: 1.9, high: 2.9}
  critical: {low: 1.65, high: 3.22}
  group: bone
  aliases:
    any: [Ca corrected]
    en: [Corrected calcium, Calcium adjusted for albumin, Adjusted calcium concentration, Albumin corrected calcium]
    es: [Calcio corregido, Calcio corregido por albúmina, Calcio corregido por proteínas]
    de: [Calcium korrigiert, Calcium albuminkorrigiert, Calcium eiweißkorrigiert]
    uk: [Кальцій скоригований]
    ru: [Кальций скорректированный, 'Кальций, скорректированный по альбумину', Кальций с поправкой на альбумин]

ionized_calcium:
  specimen: blood
  unit: mmol/L
  molar_mass: 40.078
  valence: 2
  plausible: {low: 0.3, high: 3}
  doctor_soon: {low: 0.95, high: 1.5}
  group: bone
  aliases:
    any: [iCa, Ca ionized, Ca2, cCa2, Cai]
    en: [Ionized calcium, Free calcium]
    es: [Calcio iónico, Calcemia iónica, Calcio libre]
    de: [Calcium ionisiert]
    uk: [Кальцій іонізований]
    ru: [Кальций ионизированный]

phosphate:
  specimen: blood
  unit: mmol/L
  molar_mass: 30.974
  plausible: {low: 0.05, high: 8}
  doctor_soon: {low: 0.4, high: 2.8}
  group: bone
  aliases:
    any: [P, PHOS, PO4]
    en: [Phosphate, Phosphorus, Phosphorous, Inorganic phosphate, Inorganic phosphorus, Phosphorous inorganic, Inorg. phosphorus,
      Inorg. phosphate]
    es: [Fósforo, Fosfatemia, Fósforo inorgánico, Fosfemia, Fosforemia, Fosfato no esterificado]
    de: [Phosphor, Phosphor anorg., Phosphat anorg., Anorganisches Phosphat, Anorganischer Phosphor]
    uk: [Фосфор, Фосфор неорганічний]
    ru: [Фосфор, Фосфор неорганический, Фосфаты, Фосфор неорг., Фосфат неорганический]

magnesium:
  specimen: blood
  unit: mmol/L
  molar_mass: 24.305
  valence: 2
  plausible: {low: 0.1, high: 6}
  doctor_soon: {low: 0.5, high: 2}
  differs_in_whole_blood: true
  group: electrolytes
  aliases:
    any: [Mg, Mg2]
    en: [Magnesium]
    es: [Magnesio, Magnesemia, Magnesiemia]
    de: [Magnesium]
    uk: [Магній]
    ru: [Магний]

zinc:
  specimen: blood
  unit: µmol/L
  molar_mass: 65.38
  plausible: {low: 0.5, high: 250}
  differs_in_whole_blood: true
  group: trace_elements
  aliases:
    any: [Zn]
    en: [Zinc]
    es: [Cinc]
    de: [Zink]
    uk: [Цинк]
    ru: [Цинк]

copper:
  specimen: blood
  unit: µmol/L
  molar_mass: 63.546
  plausible: {low: 0.2, high: 100}
  differs_in_whole_blood: true
  group: copper
  aliases:
    any: [Cu]
    en: [Copper]
    es: [Cobre, Cupremia]
    de: [Kupfer]
    uk: [Мідь]
    ru: [Медь]

selenium:
  specimen: blood
  unit: µg/L
  molar_mass: 78.97
  plausible: {low: 2, high: 3000}
  differs_in_whole_blood: true
  group: trace_elements
  aliases:
    en: [Selenium]
    es: [Selenio]
    de: [Selen]
    uk: [Селен]
    ru: [Селен]

lead:
  specimen: blood
  unit: µg/L
  molar_mass: 207.2
  plausible: {low: 0, high: 4000}
  doctor_soon: {high: 200}
  has_near_bound_margin: false
  group: heavy_metals
  aliases:
    any: [Pb]
    en: [Lead]
    es: [Plomo, Plombemia]
    de: [Blei]
    uk: [Свинець]
    ru: [Свинец]

mercury:
  specimen: blood
  unit: µg/L
  molar_mass: 200.59
  plausible: {low: 0, high: 3000}
  doctor_soon: {high: 50}
  has_near_bound_margin: false
  group: heavy_metals
  aliases:
    en: [Mercury]
    es: [Mercurio]
    de: [Quecksilber]
    uk: [Ртуть]
    ru: [Ртуть]

pth:
  specimen: blood
  unit: pg/mL
  molar_mass: 9425
  plausible: {low: 0, high: 6000}
  group: bone
  aliases:
    any: [PTH, iPTH, PTHi]
    en: [Parathyroid hormone, PTH intact, Parathyroid hormone intact, PTH 1-84]
    es: [Paratohormona, Hormona paratiroidea, Parathormona intacta, Paratirina, PTH molécula intacta]
    de: [Parathormon]
    uk: [Паратгормон, Паратиреоїдний гормон, ПТГ]
    ru: [Паратгормон, Паратиреоидный гормон, Паратгормон интактный, Паратирин]

osteocalcin:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 1500}
  group: bone
  aliases:
    en: [Osteocalcin, N-MID osteocalcin]
    es: [Osteocalcina]
    de: [Osteocalcin]
    uk: [Остеокальцин]
    ru: [Остеокальцин]

beta_ctx:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 12}
  group: bone
  aliases:
    any: [CTX, Beta-CTX, Beta-CrossLaps]
    en: [C-telopeptide]
    es: [Telopéptido C terminal]
    de: [CrossLaps]
    uk: [C-кінцеві телопептиди колагену]
    ru: [C-концевые телопептиды коллагена]

p1np:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 4000}
  group: bone
  aliases:
    any: [P1NP, PINP]
    en: [Procollagen type 1 N-terminal propeptide]
    es: [Propéptido aminoterminal del procolágeno tipo 1]
    de: [Prokollagen Typ 1 N-terminales Propeptid]
    uk: [Маркер формування кісткового матриксу]
    ru: [Маркер формирования костного матрикса]

coenzyme_q10:
  specimen: blood
  unit: mg/L
  molar_mass: 863.34
  plausible: {low: 0.01, high: 30}
  group: coenzyme_q10
  aliases:
    any: [CoQ10, Q10]
    en: [Coenzyme Q10, Ubiquinone]
    es: [Coenzima Q10]
    de: [Coenzym Q10, Ubichinon]
    uk: [Коензим Q10]
    ru: [Коэнзим Q10, Кофермент Q10, Убихинон]
