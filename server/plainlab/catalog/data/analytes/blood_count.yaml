hemoglobin:
  specimen: blood
  unit: g/L
  molar_mass: 16114
  plausible: {low: 15, high: 270}
  doctor_soon: {low: 90, high: 185}
  critical: {low: 66, high: 199}
  group: anemia
  aliases:
    any: [Hb]
    en: [Hemoglobin, Hb concentration]
    es: [Hemoglobina]
    de: [Hämoglobin, Roter Blutfarbstoff]
    uk: [Гемоглобін]
    ru: [Гемоглобин, Концентрация гемоглобина]

hematocrit:
  specimen: blood
  unit: '%'
  units_by_magnitude: {L/L: {low: 0.05, high: 0.85}, '%': {low: 5, high: 85}}
  plausible: {low: 5, high: 85}
  doctor_soon: {high: 56}
  group: anemia
  aliases:
    any: [HCT, Ht, Hkt, Hto, HK, PCV, Hcto, Htc, EVF]
    en: [Hematocrit, Haematocrit, Packed cell volume, Packed red cell volume, Erythrocyte volume fraction]
    es: [Hematocrito, Volumen globular, Microhematocrito]
    de: [Hämatokrit]
    uk: [Гематокрит, Гематокритна величина]
    ru: [Гематокрит, Гематокритное число]

rbc:
  specimen: blood
  unit: 10^12/L
  plausible: {low: 0.5, high: 10}
  group: anemia
  aliases:
    any: [RBC, RCC, TRBC]
    en: [Erythrocytes]
    es: [Hematíes, Cuenta roja, Hematimetría]
    de: [Erythrozyten, Rote Blutkörperchen]
    uk: [Еритроцити, Червоні кров’яні тільця]
    ru: [Эритроциты, Красные кровяные тельца]

wbc:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0.05, high: 600}
  doctor_soon: {low: 2.5, high: 20}
  critical: {low: 2.0, high: 37}
  group: white_cells
  aliases:
    any: [WBC, WCC, TLC, TWBC, TWCC, TWC]
    en: [Leukocytes, WBC (TC)]
    es: [Leucocitos, Cuenta blanca]
    de: [Leukozyten, Weiße Blutkörperchen]
    uk: [Лейкоцити]
    ru: [Лейкоциты]

platelets:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 1, high: 3000}
  doctor_soon: {low: 75, high: 600}
  critical: {low: 37, high: 910}
  group: platelets
  aliases:
    any: [PLT, PLTS]
    en: [Platelets]
    es: [Plaquetas]
    de: [Thrombozyten, Thrombos, Blutplättchen]
    uk: [Тромбоцити]
    ru: [Тромбоциты, Кровяные пластинки]

mcv:
  specimen: blood
  unit: fL
  plausible: {low: 40, high: 160}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [MCV, VCM, VGM]
    en: [Mean corpuscular volume, Mean cell volume, Mean RBC volume]
    es: [Volumen corpuscular medio, Volumen celular medio, V. corpuscular medio]
    de: [Mittleres Ery-Volumen, Mittleres Zellvolumen, Mittleres korpuskuläres Volumen, Größe roter Blutkörperchen (MCV),
      Mittleres Erythrozytenvolumen, Mittleres Erythrozyteneinzelvolumen]
    uk: [Середній об’єм еритроцитів]
    ru: [Средний объем эритроцитов]

mch:
  specimen: blood
  unit: pg
  equivalents: [{unit: fmol, factor: 16.114}]
  plausible: {low: 10, high: 55}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [MCH, HCM, CMH, HGM]
    en: [Mean corpuscular hemoglobin, Mean cell hemoglobin]
    es: [Hemoglobina corpuscular media, Hemoglobina globular media, Hemoglobina celular media]
    de: [Hb pro Erythrozyt, HbE, Mittlerer Hämoglobingehalt, Mittleres korpuskuläres Hämoglobin, Färbekoeffizient,
      Mittlerer korpuskulärer Hämoglobingehalt]
    uk: [Середній вміст гемоглобіну в еритроциті]
    ru: [Среднее содержание гемоглобина в эритроците, Среднее содержание Hb]

mchc:
  specimen: blood
  unit: g/L
  molar_mass: 16114
  equivalents: [{unit: '%', factor: 10}]
  plausible: {low: 200, high: 450}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [MCHC, CHCM, CCMH, CMHC, CMHG, CHGM]
    en: [Mean corpuscular hemoglobin concentration, Mean cell hemoglobin concentration, MCH concentration, Mean cell haemoglobin con]
    es: [Concentración de hemoglobina corpuscular media]
    de: [Mittlere Hb-Konzentration, Mittlere korpuskuläre Hämoglobinkonzentration, Mittlere Hämoglobinkonzentration,
      Mittlere zelluläre Hämoglobinkonzentration]
    uk: [Середня концентрація гемоглобіну в еритроциті]
    ru: [Средняя концентрация гемоглобина в эритроците, Средняя концентрация Hb, Средняя концентрация гемоглобина в клетке]

rdw_cv:
  specimen: blood
  unit: '%'
  plausible: {low: 7, high: 45}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [RDW, RDW-CV, ADE, IDE, EVB, RDWc]
    en: [Red cell distribution width, Red cell distribution width CV, RBC distribution width, Red distribution width, RDW RBC]
    es: [Ancho de distribución eritrocitaria, Anchura distribución hematíes, Amplitud de distribución eritrocitaria, ADE-CV,
      Ancho de distribución de eritrocitos, Amplitud de distribución de hematíes, Índice de distribución eritrocitaria,
      Índice de anisocitosis, Ancho de distribución G.R., Dispersión de hematíes, Dispersión de hematíes (volumen),
      Área de distribución eritrocitaria, Índice de dispersión eritrocitaria, Ancho de distribución G.R. C.V.]
    de: [Erythrozytenverteilungsbreite, Ery-Verteilungsbreite, Erythrozytenvolumenverteilungsbreite]
    uk: [Ширина розподілу еритроцитів за об’ємом, Показник анізоцитозу еритроцитів]
    ru: [Ширина распределения эритроцитов, Шир. распред. эритр, Индекс распределения эритроцитов, Анизоцитоз эритроцитов,
      'Ширина распределения эритроцитов по объему, коэффициент вариации', Показатель анизоцитоза эритроцитов,
      Показатель гетерогенности эритроцитов, Распределение эритроцитов по объему]

rdw_sd:
  specimen: blood
  unit: fL
  plausible: {low: 20, high: 130}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [RDW, RDW-SD, ADE, ADE-SD, RDWs, RDWa, IDE-SD]
    en: [Red cell distribution width, Red cell distribution width SD, Red distribution width]
    es: [Ancho de distribución eritrocitaria, Ancho de distribución de eritrocitos, Anchura distribución hematíes,
      Ancho de distribución G.R., Dispersión de hematíes, Dispersión de hematíes (volumen), Área de distribución eritrocitaria]
    de: [Erythrozytenverteilungsbreite, Erythrozyten-Verteilungsbreite (RDW-SD), Erythrozytenvolumenverteilungsbreite]
    uk: [Ширина розподілу еритроцитів за об’ємом]
    ru: [Ширина распределения эритроцитов, 'Ширина распределения эритроцитов по объему, стандартное отклонение', Шир. распред. эритр]

mpv:
  specimen: blood
  unit: fL
  plausible: {low: 3, high: 20}
  has_near_bound_margin: false
  group: platelets
  aliases:
    any: [MPV, VPM, VMP, MTV]
    en: [Mean platelet volume]
    es: [Volumen plaquetar medio]
    de: [Mittleres Thrombozytenvolumen, Größe der Blutplättchen (MPV), Mittleres Plättchenvolumen]
    uk: [Середній об’єм тромбоцитів]
    ru: [Средний объем тромбоцитов]

pdw_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 5, high: 90}
  has_near_bound_margin: false
  group: platelets
  aliases:
    any: [PDW, PDW-CV, PDWc, ADP, IDP]
    en: [Platelet distribution width]
    es: [Ancho de distribución plaquetaria, Dispersión de plaquetas (volumen), Dispersión de plaquetas]
    de: [Thrombozytenverteilungsbreite]
    uk: [Ширина розподілу тромбоцитів за об’ємом, Показник анізоцитозу тромбоцитів]
    ru: [Ширина распределения тромбоцитов, Индекс распределения тромбоцитов, Показатель анизоцитоза тромбоцитов,
      Показатель гетерогенности тромбоцитов, Распределение тромбоцитов по объему]

pdw_sd:
  specimen: blood
  unit: fL
  plausible: {low: 4, high: 35}
  has_near_bound_margin: false
  group: platelets
  aliases:
    any: [PDW, PDW-SD, PDWs]
    en: [Platelet distribution width]
    es: [Ancho de distribución plaquetaria, Dispersión de plaquetas (volumen), Dispersión de plaquetas, Índice de distribución plaquetaria]
    de: [Thrombozytenverteilungsbreite]
    uk: [Ширина розподілу тромбоцитів за об’ємом, Показник анізоцитозу тромбоцитів]
    ru: [Ширина распределения тромбоцитов, Показатель анизоцитоза тромбоцитов, Показатель гетерогенности тромбоцитов,
      Распределение тромбоцитов по объему]

plateletcrit:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 3}
  has_near_bound_margin: false
  group: platelets
  aliases:
    any: [PCT]
    en: [Plateletcrit, Thrombocrit, Platelet crit, Platelet hematocrit]
    es: [Plaquetocrito]
    de: [Thrombokrit, Plättchenkrit]
    uk: [Тромбокрит]
    ru: [Тромбокрит, Тромбоцитокрит]

p_lcr:
  specimen: blood
  unit: '%'
  plausible: {low: 1, high: 85}
  has_near_bound_margin: false
  group: platelets
  aliases:
    any: [P-LCR, PLCR, LPCR]
    en: [Platelet large cell ratio, Large platelets, Large platelet ratio]
    es: [Plaquetas grandes]
    de: [Große Thrombozyten]
    uk: [Коефіцієнт великих тромбоцитів, 'Великі тромбоцити, % (P-LCR)', Частка великих тромбоцитів]
    ru: [Коэффициент больших тромбоцитов, Крупные тромбоциты, Коэффициент крупных тромбоцитов, Большие тромбоциты]

p_lcc:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 800}
  has_near_bound_margin: false
  group: platelets
  aliases:
    any: [P-LCC]
    en: [Platelet large cell count, Large platelet count]
    es: [Plaquetas grandes]
    de: [Große Thrombozyten]
    uk: [Великі тромбоцити]
    ru: [Крупные тромбоциты, Большие тромбоциты]

color_index:
  specimen: blood
  plausible: {low: 0.3, high: 1.8}
  has_near_bound_margin: false
  group: anemia
  aliases:
    en: [Color index, Colour index]
    es: [Índice de color]
    de: [Färbeindex]
    uk: [Колірний показник, Кольоровий показник, КП, Кольор. показник, Колірний індекс]
    ru: [Цветовой показатель, Цветной показатель, ЦП, Цв. показатель, Цвет. показатель, Цветовой индекс, Цв. пок.]

mentzer_index:
  specimen: blood
  plausible: {low: 4, high: 80}
  has_near_bound_margin: false
  group: anemia
  aliases:
    en: [Mentzer index]
    es: [Índice de Mentzer]
    de: [Mentzer-Index]
    uk: [Індекс Ментцера]
    ru: [Индекс Ментцера]

reticulocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 50}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [RET, Retic]
    en: [Reticulocytes]
    es: [Reticulocitos]
    de: [Retikulozyten]
    uk: [Ретикулоцити]
    ru: [Ретикулоциты]

reticulocytes_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 1200}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [RET, Retic]
    en: [Reticulocytes]
    es: [Reticulocitos]
    de: [Retikulozyten]
    uk: [Ретикулоцити]
    ru: [Ретикулоциты]

reticulocyte_hemoglobin:
  specimen: blood
  unit: pg
  plausible: {low: 10, high: 55}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [RET-He, CHr, Ret-Hb]
    en: [Reticulocyte hemoglobin, Reticulocyte hemoglobin equivalent]
    es: [Hemoglobina reticulocitaria, Contenido de hemoglobina en reticulocitos]
    de: [Retikulozyten-Hämoglobin, Retikulozyten-Hb-Äquivalent]
    uk: [Гемоглобін в ретикулоцитах, Гемоглобін у ретикулоцитах]
    ru: [Гемоглобин в ретикулоцитах, Эквивалент гемоглобина в ретикулоцитах]

immature_reticulocyte_fraction:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [IRF]
    en: [Immature reticulocyte fraction]
    es: [Fracción de reticulocitos inmaduros]
    de: [Unreife Retikulozyten]
    uk: [Фракція незрілих ретикулоцитів, Незрілі ретикулоцити]
    ru: [Фракция незрелых ретикулоцитов, Незрелые ретикулоциты]

nrbc_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 500}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [NRBC]
    en: [Nucleated RBC, Normoblasts, Erythroblasts]
    es: [Eritroblastos, Eritrocitos nucleados]
    de: [Normoblasten, Kernhaltige Erythrozyten]
    uk: [Нормобласти, Ядерні еритроцити, Еритробласти]
    ru: [Нормобласты, Ядросодержащие эритроциты]

nrbc_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: anemia
  aliases:
    any: [NRBC]
    en: [Nucleated RBC, Normoblasts, Erythroblasts]
    es: [Eritroblastos, Eritrocitos nucleados]
    de: [Normoblasten, Kernhaltige Erythrozyten]
    uk: [Нормобласти, Ядерні еритроцити, Еритробласти]
    ru: [Нормобласты, Ядросодержащие эритроциты]

immature_platelet_fraction:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 80}
  has_near_bound_margin: false
  group: platelets
  aliases:
    any: [IPF]
    en: [Immature platelet fraction]
    es: [Fracción de plaquetas inmaduras]
    de: [Unreife Thrombozyten, Unreife Blutplättchen]
    uk: [Фракція незрілих тромбоцитів]
    ru: [Фракция незрелых тромбоцитов]

hemoglobin_a:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: hemoglobin_types
  aliases:
    any: [HbA, HbA0]
    en: [Hemoglobin A, Hb adult]
    es: [Hemoglobina A]
    de: [Hämoglobin A]
    uk: [Гемоглобін A]
    ru: [Гемоглобин A]

hemoglobin_a2:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 20}
  has_near_bound_margin: false
  group: hemoglobin_types
  aliases:
    any: [HbA2]
    en: [Hemoglobin A2]
    es: [Hemoglobina A2]
    de: [Hämoglobin A2]
    uk: [Гемоглобін A2]
    ru: [Гемоглобин A2]

hemoglobin_f:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: hemoglobin_types
  aliases:
    any: [HbF]
    en: [Hemoglobin F, Fetal hemoglobin, Foetal haemoglobin]
    es: [Hemoglobina fetal]
    de: [Fetales Hämoglobin]
    uk: [Фетальний гемоглобін]
    ru: [Фетальный гемоглобин]

blood_smear:
  specimen: blood
  has_near_bound_margin: false
  group: anemia
  aliases:
    en: [Blood smear, Peripheral smear, Blood film, RBC morphology]
    es: [Frotis de sangre periférica, Frotis sanguíneo]
    de: [Blutausstrich]
    uk: [Мазок крові, Морфологія еритроцитів]
    ru: [Мазок крови, Морфология эритроцитов]

abo_group:
  specimen: blood
  has_near_bound_margin: false
  group: blood_type
  aliases:
    any: [ABO, AB0]
    en: [Blood group, ABO group, ABO grouping, ABO type, ABO typing, Blood grouping]
    es: [Grupo ABO, Grupo hemático, Tipo de sangre, Tipificación ABO]
    de: [Blutgruppe]
    uk: [Група крові, Група крові за системою АВ0]
    ru: [Группа крови, Группа крови по системе АВО]

rh_factor:
  specimen: blood
  has_near_bound_margin: false
  group: blood_type
  aliases:
    any: [Rh, RhD, Rh D]
    en: [Rh factor, Rh type, Rh typing, Rhesus, Rhesus D, Rh group, Rh status, Rhesus factor]
    es: [Factor Rh, Grupo Rh, Tipo Rh]
    de: [Rhesusfaktor, Rhesusfaktor D]
    uk: [Резус-фактор, Резус-належність, Резус, Rh-фактор, Резус-приналежність]
    ru: [Резус-фактор, Резус-принадлежность]
