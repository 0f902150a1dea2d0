urine_color:
  specimen: urine
  has_near_bound_margin: false
  group: urine_appearance
  aliases:
    en: [Urine color, Urine colour]
    es: [Color de orina]
    de: [Farbe Urin, Urinfarbe]
    uk: [Колір сечі, Забарвлення сечі]
    ru: [Цвет мочи, Окраска мочи]

urine_clarity:
  specimen: urine
  has_near_bound_margin: false
  group: urine_appearance
  aliases:
    en: [Urine clarity, Urine appearance, Urine transparency, Urine turbidity, Urine character]
    es: [Aspecto de orina, Turbidez de orina]
    de: [Aussehen Urin, Trübung Urin, Beschaffenheit Urin, Klarheit des Urins]
    uk: [Прозорість сечі, Прозорість, Каламутність сечі, Мутність сечі]
    ru: [Прозрачность мочи, Мутность мочи, Прозрачность]

urine_volume:
  specimen: urine
  unit: mL
  other_units: [mL/24h]
  plausible: {low: 0, high: 20000}
  has_near_bound_margin: false
  group: urine_appearance
  aliases:
    en: [Urine volume, Urine quantity, 24 hour urine volume]
    es: [Volumen de orina, Diuresis, Cantidad de orina, Diuresis de 24 horas]
    de: [Urinmenge, Sammelmenge, Menge Urin, Urinvolumen, Harnmenge, Sammelvolumen]
    uk: [Об’єм сечі, Діурез, Добовий діурез]
    ru: [Объем мочи, Диурез]

urine_specific_gravity:
  specimen: urine
  other_units: [g/mL]
  units_by_magnitude: {g/mL: {low: 0.9, high: 1.2}, g/L: {low: 900, high: 1200}}
  plausible: {low: 1, high: 1060}
  has_near_bound_margin: false
  group: urine_appearance
  aliases:
    any: [SG]
    en: [Specific gravity, Sp. gravity, Sp. Gr., Spec gravity, Spec grav, Relative density, Specific gravity UA]
    es: [Densidad, Gravedad específica, Peso específico, Densidad específica]
    de: [Spezifisches Gewicht, Spez. Gewicht, Dichte, Spez. Gew.]
    uk: [Питома вага, Відносна щільність, Відносна густина, Пит. вага]
    ru: [Удельный вес, Относительная плотность, Плотность, Уд. вес, Удельная плотность]

urine_ph:
  specimen: urine
  plausible: {low: 3.5, high: 10}
  has_near_bound_margin: false
  group: urine_appearance
  aliases:
    en: [Urine pH, Urine reaction, pH UA]
    es: [pH de orina, Reacción de orina]
    de: [pH Urin]
    uk: [Реакція сечі, pH сечі]
    ru: [Реакция мочи, Кислотность мочи]

urine_protein:
  specimen: urine
  unit: g/L
  plausible: {low: 0, high: 60}
  doctor_soon: {high: 3}
  has_near_bound_margin: false
  is_normally_negative: true
  group: kidney
  aliases:
    any: [PRO urine]
    en: [Urine protein, Proteinuria, Protein UA]
    es: [Proteínas en orina]
    de: [Eiweiß im Urin, Gesamteiweiß im Urin]
    uk: [Білок у сечі]
    ru: [Белок в моче, Протеинурия]

urine_glucose:
  specimen: urine
  unit: mmol/L
  molar_mass: 180.16
  plausible: {low: 0, high: 700}
  has_near_bound_margin: false
  is_normally_negative: true
  group: blood_sugar
  aliases:
    en: [Urine glucose, Glycosuria, Urine glucose F, Urine glucose postprandial, Corresponding urine glucose, Glucose UA]
    es: [Glucosa en orina, Glucosuria]
    de: [Glukose im Urin, Harnzucker, Urinzucker]
    uk: [Глюкоза в сечі]
    ru: [Глюкоза в моче]

urine_ketones:
  specimen: urine
  other_units: [mg/dL, mmol/L]
  has_near_bound_margin: false
  is_normally_negative: true
  group: blood_sugar
  aliases:
    any: [KET]
    en: [Ketones, Ketone bodies, Urine acetone, Ketones UA]
    es: [Cuerpos cetónicos, Cetonas, Cetonuria]
    de: [Ketone, Ketonkörper, Ketokörper]
    uk: [Кетони, Кетонові тіла]
    ru: [Кетоны, Кетоновые тела, Ацетон в моче]

urine_bilirubin:
  specimen: urine
  other_units: [mg/dL, mmol/L]
  has_near_bound_margin: false
  is_normally_negative: true
  group: liver
  aliases:
    any: [BIL urine]
    en: [Urine bilirubin, Bile pigments, Bilirubin UA]
    es: [Bilirrubina en orina, Pigmentos biliares, Bilirrubinuria]
    de: [Bilirubin im Urin]
    uk: [Білірубін у сечі, Жовчні пігменти]
    ru: [Билирубин в моче, Желчные пигменты]

urine_urobilinogen:
  specimen: urine
  unit: µmol/L
  molar_mass: 592.7
  plausible: {low: 0, high: 500}
  has_near_bound_margin: false
  group: liver
  aliases:
    any: [URO, UBG]
    en: [Urobilinogen]
    es: [Urobilinógeno, Urobilina]
    de: [Urobilinogen]
    uk: [Уробіліноген, Уробілінові тіла]
    ru: [Уробилиноген, Уробилин, Уробилиноиды, Уробилиновые тела]

urine_nitrite:
  specimen: urine
  other_units: [mg/dL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: urinary_tract
  aliases:
    any: [NIT]
    en: [Nitrite, Nitrite UA]
    es: [Nitritos]
    de: [Nitrit]
    uk: [Нітрити]
    ru: [Нитриты]

urine_blood:
  specimen: urine
  other_units: [/µL, mg/dL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: urinary_tract
  aliases:
    any: [BLD]
    en: [Urine blood, Urine occult blood, Urine hemoglobin]
    es: [Sangre en orina, Hemoglobina en orina, Hemoglobinuria, Thevenon en orina]
    de: [Blut im Urin]
    uk: [Кров у сечі]
    ru: [Кровь в моче]

urine_leukocyte_esterase:
  specimen: urine
  other_units: [/µL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: urinary_tract
  aliases:
    any: [LEU esterase]
    en: [Leukocyte esterase, Urine esterase, Leukocyte esterase UA]
    es: [Esterasa leucocitaria, Estearasa leucocitaria]
    de: [Leukozytenesterase]
    uk: [Лейкоцитарна естераза]
    ru: [Лейкоцитарная эстераза, Эстераза лейкоцитов]

urine_wbc:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf, U/mL]
  has_near_bound_margin: false
  group: urinary_tract
  aliases:
    any: [LEU urine]
    en: [Urine WBC, Urine pus cells, Pus cells, WBC UA]
    es: [Leucocitos en orina, Piocitos, Leucocituria]
    de: [Leukozyten im Urin]
    uk: [Лейкоцити в сечі]
    ru: [Лейкоциты в моче]

urine_rbc:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf, U/mL]
  has_near_bound_margin: false
  group: urinary_tract
  aliases:
    en: [Urine RBC, RBC UA]
    es: [Hematíes en orina, Eritrocitos isomórficos, Hematíes eumórficos]
    de: [Erythrozyten im Urin, Ery (isomorph) Urin]
    uk: [Еритроцити в сечі, Еритроцити незмінені в сечі]
    ru: [Эритроциты в моче, Эритроциты неизмененные в моче, Эритроциты свежие в моче, Эритроциты неизм. в моче]

urine_epithelial_cells:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    en: [Epithelial cells, Epi cells, Urine epithelial, Urine epithelium, Epith. cells]
    es: [Células epiteliales, Células de descamación, Cél. epiteliales, Células de epitelio]
    de: [Epithelien, Epithelzellen]
    uk: [Епітелій, Епітеліальні клітини]
    ru: [Эпителий, Эпителиальные клетки]

urine_squamous_cells:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    any: [SQEP]
    en: [Squamous epithelial cells, Squamous cells, Squamous epithelial, Squam epithelial]
    es: [Células epiteliales escamosas, Células escamosas, Células epiteliales planas, Células planas, Células pavimentosas, Epitelio plano,
      Células epiteliales bajas]
    de: [Plattenepithelien, Plattenepithel, Plattenepithelzellen]
    uk: [Епітелій плоский, Епітелій плаский, Клітини плоского епітелію]
    ru: [Эпителий плоский, Клетки плоского эпителия, Эпит. плоский, Плоские эпителиальные клетки]

urine_transitional_cells:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    en: [Transitional epithelial cells, Urothelial cells, Urine transitional cells]
    es: [Células transicionales, Células de transición, Células epiteliales de transición, Epitelio de transición]
    de: [Übergangsepithelien, Urothelzellen]
    uk: [Епітелій перехідний]
    ru: [Эпителий переходный, Клетки переходного эпителия]

urine_renal_cells:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    en: [Renal epithelial cells, Renal tubular cells, Urine kidney cells]
    es: [Células renales, Epitelio renal]
    de: [Nierenepithelien, Tubulusepithelien]
    uk: [Епітелій нирковий]
    ru: [Эпителий почечный, Клетки почечного эпителия]

urine_casts:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf, U/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: urine_sediment
  aliases:
    en: [Casts]
    es: [Cilindros]
    de: [Zylinder]
    uk: [Циліндри]
    ru: [Цилиндры]

urine_hyaline_casts:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    en: [Hyaline casts, Hyal cast]
    es: [Cilindros hialinos]
    de: [Hyaline Zylinder]
    uk: [Циліндри гіалінові]
    ru: [Цилиндры гиалиновые, Цил. гиалиновые]

urine_granular_casts:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  is_normally_negative: true
  group: urine_sediment
  aliases:
    en: [Granular casts]
    es: [Cilindros granulosos, Cilindros granulares]
    de: [Granulierte Zylinder]
    uk: [Циліндри зернисті]
    ru: [Цилиндры зернистые]

urine_cellular_casts:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  is_normally_negative: true
  group: urine_sediment
  aliases:
    en: [Cellular casts, Pathological casts]
    es: [Cilindros celulares]
    de: [Zell-Zylinder, Zellzylinder im Urin]
    uk: [Циліндри клітинні]
    ru: [Цилиндры клеточные, Цилиндры патологические]

urine_crystals:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    en: [Crystals]
    es: [Cristales]
    de: [Kristalle]
    uk: [Солі, Кристали]
    ru: [Соли, Кристаллы, Кристаллы солей, Неорганизованный осадок]

urine_bacteria:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  is_normally_negative: true
  group: urinary_tract
  aliases:
    any: [BACT]
    en: [Urine bacteria]
    es: [Bacterias en orina, Bacteriuria, Gérmenes en orina, Flora bacteriana en orina]
    de: [Bakterien im Urin]
    uk: [Бактерії в сечі]
    ru: [Бактерии в моче, Бактериурия]

urine_yeast:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  is_normally_negative: true
  group: urinary_tract
  aliases:
    en: [Urine yeast, Urine yeast cells, Budding yeast, Urine fungi, Yeast-like cells]
    es: [Levaduras en orina, Hongos en orina]
    de: [Hefen im Urin, Hefezellen im Urin, Hefepilze im Urin, Pilze im Urin, Sprosspilze im Urin]
    uk: [Дріжджові гриби в сечі, Гриби в сечі, Дріжджі в сечі, Дріжджоподібні гриби в сечі]
    ru: [Дрожжевые грибы в моче, Дрожжевые клетки в моче, Грибы в моче, Дрожжи в моче, Дрожжеподобные грибы в моче, Грибки в моче]

urine_mucus:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    en: [Urine mucus, Mucus threads, Mucous threads, Urine mucous]
    es: [Moco en orina, Filamento mucoso, Fibras mucosas, Filamentos de moco, Filamentos de mucina, Mucina en orina, Hilos de moco]
    de: [Schleim im Urin, Schleimfäden]
    uk: [Слиз у сечі]
    ru: [Слизь в моче]

urine_albumin:
  specimen: urine
  unit: mg/L
  other_units: [mg/24h, µg/min]
  plausible: {low: 0, high: 30000}
  doctor_soon: {high: 300}
  has_near_bound_margin: false
  group: kidney
  aliases:
    any: [MAU, mALB, Microalb, Micro albumin]
    en: [Urine albumin, Microalbumin, Microalbuminuria]
    es: [Albúmina en orina, Microalbúmina, Albuminuria]
    de: [Albumin im Urin, Mikroalbumin]
    uk: [Альбумін у сечі, Мікроальбумін, Мікроальбумінурія]
    ru: [Альбумин в моче, Микроальбумин, МАУ]

urine_creatinine:
  specimen: urine
  unit: mmol/L
  molar_mass: 113.12
  other_units: [g/24h, mmol/24h]
  plausible: {low: 0.1, high: 80}
  has_near_bound_margin: false
  group: kidney
  aliases:
    en: [Urine creatinine, 24 hour urine creatinine]
    es: [Creatinina en orina, Creatininuria, Creatininuria de 24 horas]
    de: [Kreatinin im Urin, Urinkreatinin]
    uk: [Креатинін у сечі]
    ru: [Креатинин в моче]

urine_albumin_creatinine_ratio:
  specimen: urine
  unit: mg/g
  equivalents: [{unit: mg/mmol, factor: 8.84}]
  plausible: {low: 0, high: 30000}
  doctor_soon: {high: 300}
  has_near_bound_margin: false
  group: kidney
  aliases:
    any: [ACR, UACR, Alb/creat]
    en: [Albumin/creatinine, Microalbumin/creatinine, Albumin creatinine ratio, Microalb/creat]
    es: [Albúmina/creatinina, RAC, Microalbuminuria/creatinina, Albuminuria/creatininuria, Microalbuminuria/creatininuria]
    de: [Albumin-Kreatinin-Quotient]
    uk: [Альбумін/креатинін, Альбумін-креатинінове співвідношення]
    ru: [Альбумин/креатинин, Альбумин-креатининовое соотношение, Микроальбумин/креатинин]

urine_protein_creatinine_ratio:
  specimen: urine
  unit: mg/g
  equivalents: [{unit: mg/mmol, factor: 8.84}]
  plausible: {low: 0, high: 50000}
  doctor_soon: {high: 1000}
  has_near_bound_margin: false
  group: kidney
  aliases:
    any: [UPCR]
    en: [Protein/creatinine, Protein creatinine ratio, P/C urine]
    es: [Proteínas/creatinina, Proteinuria/creatininuria]
    de: [Protein-Kreatinin-Quotient]
    uk: [Білок/креатинін]
    ru: [Белок/креатинин]

urine_protein_24h:
  specimen: urine
  unit: mg/24h
  plausible: {low: 0, high: 50000}
  doctor_soon: {high: 1000}
  has_near_bound_margin: false
  group: kidney
  aliases:
    en: [24 hour urine protein, Urine protein]
    es: [Proteinuria de 24 horas, Proteinuria]
    de: [Eiweiß im 24 h Urin, Eiweiß im 24-Stunden-Urin]
    uk: [Добова протеїнурія, Добова втрата білка]
    ru: [Суточная протеинурия, Белок в суточной моче, Суточная потеря белка]

urine_calcium_24h:
  specimen: urine
  unit: mg/24h
  equivalents: [{unit: mmol/24h, factor: 40.078}]
  plausible: {low: 0, high: 3000}
  has_near_bound_margin: false
  group: bone
  aliases:
    en: [24 hour urine calcium, Urine calcium]
    es: [Calciuria de 24 horas, Calciuria, Calcio en orina de 24 horas]
    de: [Calcium im 24 h Urin, Kalzium im 24-Stunden-Urin]
    uk: [Кальцій у добовій сечі]
    ru: [Кальций в суточной моче]

urine_cortisol_24h:
  specimen: urine
  unit: µg/24h
  equivalents: [{unit: nmol/24h, factor: 0.36246}]
  plausible: {low: 0, high: 30000}
  doctor_soon: {high_multiple: 3}
  has_near_bound_margin: false
  group: adrenal
  aliases:
    en: [24 hour urine cortisol, 24 hour urine free cortisol, Urine free cortisol, Urine cortisol]
    es: [Cortisol libre urinario, Cortisoluria]
    de: [Cortisol im 24 h Urin, Cortisol im 24-Stunden-Urin]
    uk: [Кортизол у добовій сечі]
    ru: [Кортизол в суточной моче]

urine_sodium:
  specimen: urine
  unit: mmol/L
  valence: 1
  other_units: [mmol/24h, mEq/24h]
  plausible: {low: 0, high: 500}
  has_near_bound_margin: false
  group: electrolytes
  aliases:
    any: [Na urine]
    en: [Urine sodium, 24 hour urine sodium]
    es: [Sodio en orina, Natriuria, Natriuresis]
    de: [Natrium im Urin]
    uk: [Натрій у сечі]
    ru: [Натрий в моче]

urine_potassium:
  specimen: urine
  unit: mmol/L
  valence: 1
  other_units: [mmol/24h, mEq/24h]
  plausible: {low: 0, high: 300}
  has_near_bound_margin: false
  group: electrolytes
  aliases:
    any: [K urine]
    en: [Urine potassium, 24 hour urine potassium]
    es: [Potasio en orina, Potasuria, Kaliuria]
    de: [Kalium im Urin]
    uk: [Калій у сечі]
    ru: [Калий в моче]

urine_iodine:
  specimen: urine
  unit: µg/L
  molar_mass: 126.9
  plausible: {low: 0, high: 50000}
  has_near_bound_margin: false
  group: thyroid
  aliases:
    en: [Urine iodine]
    es: [Yodo en orina, Yoduria]
    de: [Jod im Urin]
    uk: [Йод у сечі]
    ru: [Йод в моче]

urine_amylase:
  specimen: urine
  unit: U/L
  other_units: [g/L/h, mg/L/s]
  plausible: {low: 0, high: 100000}
  doctor_soon: {high_multiple: 3}
  has_near_bound_margin: false
  group: pancreas
  aliases:
    en: [Urine amylase, Urine alpha-amylase]
    es: [Amilasa en orina, Amilasuria]
    de: [Amylase im Urin]
    uk: [Діастаза, Амілаза сечі]
    ru: [Диастаза, Амилаза мочи, Альфа-амилаза в моче]

urine_bile_salts:
  specimen: urine
  has_near_bound_margin: false
  is_normally_negative: true
  group: liver
  aliases:
    en: [Bile salts]
    es: [Sales biliares]
    de: [Gallensalze]
    uk: [Жовчні кислоти в сечі]
    ru: [Желчные кислоты в моче]

urine_oxalate_crystals:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    en: [Calcium oxalate crystals, Calcium oxalate, Ca oxalate crystals, Oxalate crystals]
    es: [Cristales de oxalato de calcio, Oxalato de calcio, Cristales de oxalato cálcico]
    de: [Calciumoxalat-Kristalle, Oxalatkristalle, Calciumoxalat]
    uk: [Солі оксалати, Оксалати]
    ru: [Соли оксалаты, Оксалаты, Кристаллы оксалата кальция, Кристаллы оксалаты]

urine_amorphous_salts:
  specimen: urine
  unit: /hpf
  other_units: [/µL, /lpf]
  has_near_bound_margin: false
  group: urine_sediment
  aliases:
    en: [Amorphous urates, Amorphous phosphates, Amorphous deposits, Amorphous material, Amorphous crystals, Amorphous sediment]
    es: [Uratos amorfos, Fosfatos amorfos, Sales amorfas, Cristales de urato amorfo, Cristales de fosfato amorfo]
    de: [Amorphe Urate, Amorphe Phosphate, Amorphe Salze]
    uk: [Аморфні фосфати, Аморфні урати, Аморфні солі]
    ru: [Аморфные фосфаты, Аморфные ураты, Аморфные соли]
