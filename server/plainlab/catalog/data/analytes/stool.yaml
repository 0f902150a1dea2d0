stool_occult_blood:
  specimen: stool
  other_units: [ng/mL, µg/g]
  doctor_soon: {high_multiple: 1, is_positive: true}
  has_near_bound_margin: false
  is_normally_negative: true
  positive_meaning: screening
  group: bowel
  aliases:
    any: [FOBT, FOB, iFOBT, FIT, gFOBT, SOMF, TSOH, qFIT]
    en: [Fecal occult blood, Occult blood, Fecal immunochemical test, Stool blood, Stool hemoglobin, Hidden blood in stool, Guaiac]
    es: [Sangre oculta en heces, SOH, Thevenon en heces, Hemorragias ocultas]
    de: [Okkultes Blut im Stuhl, Verborgenes Blut im Stuhl, Hämoccult, Immunologischer Stuhltest]
    uk: [Прихована кров у калі, Реакція Грегерсена]
    ru: [Скрытая кровь в кале, Реакция на скрытую кровь]

stool_calprotectin:
  specimen: stool
  unit: µg/g
  plausible: {low: 0, high: 30000}
  doctor_soon: {high: 250}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: bowel
  aliases:
    en: [Calprotectin]
    es: [Calprotectina]
    de: [Calprotectin]
    uk: [Кальпротектин]
    ru: [Кальпротектин]

stool_elastase:
  specimen: stool
  unit: µg/g
  plausible: {low: 0, high: 3000}
  doctor_soon: {low: 100}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: pancreas
  aliases:
    en: [Pancreatic elastase, Pancreatic elastase 1, Elastase]
    es: [Elastasa pancreática]
    de: [Pankreas-Elastase, Pankreas-Elastase 1]
    uk: [Панкреатична еластаза, Панкреатична еластаза 1]
    ru: [Панкреатическая эластаза, Панкреатическая эластаза 1]

stool_h_pylori_antigen:
  specimen: stool
  has_near_bound_margin: false
  is_normally_negative: true
  group: h_pylori
  aliases:
    any: [H. pylori Ag]
    en: [H. pylori antigen, Helicobacter pylori antigen, Stool Helicobacter pylori, H. pylori stool]
    es: [Antígeno de Helicobacter pylori]
    de: [Helicobacter-pylori-Antigen, Helicobacter-Antigen im Stuhl, Helicobacter-pylori-Ag]
    uk: [Антиген Helicobacter pylori]
    ru: [Антиген хеликобактер пилори, Хеликобактер пилори в кале]

stool_parasites:
  specimen: stool
  has_near_bound_margin: false
  is_normally_negative: true
  group: bowel
  aliases:
    en: [Ova and parasites, Stool parasites, Stool ova, Stool parasites and eggs, Ova and cysts, Helminth eggs]
    es: [Parásitos en heces, Coproparasitológico, Coproparasitoscópico, Parásitos y huevos en heces, Parasitológico, Examen parasitológico,
      Huevos de helmintos]
    de: [Wurmeier, Parasiten im Stuhl, Parasiten und Wurmeier im Stuhl]
    uk: [Яйця гельмінтів, Паразити та яйця гельмінтів у калі, Яйця глистів]
    ru: [Яйца гельминтов, Яйца глистов, Паразиты и яйца гельминтов в кале]

stool_ph:
  specimen: stool
  plausible: {low: 3, high: 10}
  has_near_bound_margin: false
  group: bowel
  aliases:
    en: [Stool pH, Stool reaction]
    es: [pH en heces]
    de: [pH Stuhl]
    uk: [pH калу, Реакція калу]
    ru: [pH кала, Реакция кала]

stool_color:
  specimen: stool
  has_near_bound_margin: false
  group: bowel
  aliases:
    en: [Stool color, Stool colour]
    es: [Color de heces]
    de: [Farbe Stuhl, Stuhlfarbe]
    uk: [Колір калу]
    ru: [Цвет кала]

stool_consistency:
  specimen: stool
  has_near_bound_margin: false
  group: bowel
  aliases:
    en: [Consistency]
    es: [Consistencia]
    de: [Konsistenz, Stuhlkonsistenz]
    uk: [Консистенція]
    ru: [Консистенция]

stool_wbc:
  specimen: stool
  other_units: [/hpf]
  has_near_bound_margin: false
  is_normally_negative: true
  group: bowel
  aliases:
    en: [Stool WBC, Stool pus cells]
    es: [Leucocitos en heces]
    de: [Leukozyten im Stuhl]
    uk: [Лейкоцити в калі]
    ru: [Лейкоциты в кале]

stool_fat:
  specimen: stool
  other_units: [g/24h, '%', g/g]
  has_near_bound_margin: false
  group: bowel
  aliases:
    en: [Fecal fat, Neutral fat, Stool fat globules]
    es: [Grasa en heces, Grasas neutras, Gotas de grasa en heces]
    de: [Fett im Stuhl]
    uk: [Нейтральний жир, Жир у калі]
    ru: [Нейтральный жир, Жир в кале]

stool_rbc:
  specimen: stool
  other_units: [/hpf]
  has_near_bound_margin: false
  is_normally_negative: true
  group: bowel
  aliases:
    en: [Stool RBC]
    es: [Hematíes en heces]
    de: [Erythrozyten im Stuhl]
    uk: [Еритроцити в калі]
    ru: [Эритроциты в кале]

stool_mucus:
  specimen: stool
  other_units: [/hpf]
  has_near_bound_margin: false
  group: bowel
  aliases:
    en: [Stool mucus]
    es: [Moco en heces]
    de: [Schleim im Stuhl]
    uk: [Слиз у калі]
    ru: [Слизь в кале]
