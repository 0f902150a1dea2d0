neutrophils_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  count_range_high: {low: 1.5, high: 18}
  group: white_cells
  aliases:
    any: [NEUT, NE, PMN, Polys]
    en: [Neutrophils, Polymorphs, Neutrophil granulocytes, Polymorphonuclear cells, Polymorphonuclear neutrophils,
      Polymorphonuclear leukocytes]
    es: [Neutrófilos, Polimorfonucleares, Polinucleares neutrófilos]
    de: [Neutrophile Granulozyten]
    uk: [Нейтрофіли]
    ru: [Нейтрофилы, Зрелые нейтрофилы]

neutrophils_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 300}
  doctor_soon: {low: 1}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [ANC, NEUT, NE, PMN, Polys]
    en: [Neutrophils, Polymorphs, Neutrophil granulocytes, Polymorphonuclear cells, Polymorphonuclear neutrophils,
      Polymorphonuclear leukocytes]
    es: [Neutrófilos, Polimorfonucleares, Polinucleares neutrófilos]
    de: [Neutrophile Granulozyten]
    uk: [Нейтрофіли]
    ru: [Нейтрофилы, Зрелые нейтрофилы]

segmented_neutrophils_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  count_range_high: {low: 1.5, high: 18}
  group: white_cells
  aliases:
    any: [Seg, Segs]
    en: [Segmented neutrophils, Segmenters, Segmented, Seg neutrophils]
    es: [Segmentados, Neutrófilos segmentados, Granulocitos segmentados, N. segmentados]
    de: [Segmentkernige, Segmentkernige Granulozyten, Segmentkernige Neutrophile, seg. Granulozyten, Segmentk., Segmentk. Neutrophile,
      Segmentierte]
    uk: [Сегментоядерні, Нейтрофіли сегментоядерні, Сегментоядерні гранулоцити]
    ru: [Сегментоядерные, Нейтрофилы сегментоядерные, Нейтрофилы сегм., Сегм., Нейтрофилы с/я, Сегменты, Сегментояд.,
      Нейтрофилы сегментояд.]

segmented_neutrophils_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 300}
  doctor_soon: {low: 1}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [Seg, Segs]
    en: [Segmented neutrophils, Segmenters, Segmented, Seg neutrophils]
    es: [Segmentados, Neutrófilos segmentados, Granulocitos segmentados, N. segmentados]
    de: [Segmentkernige, Segmentkernige Granulozyten, Segmentkernige Neutrophile, seg. Granulozyten, Segmentk., Segmentk. Neutrophile,
      Segmentierte]
    uk: [Сегментоядерні, Нейтрофіли сегментоядерні, Сегментоядерні гранулоцити]
    ru: [Сегментоядерные, Нейтрофилы сегментоядерные, Сегм., Сегменты, Сегментояд., Нейтрофилы сегментояд.]

band_neutrophils_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [Bands]
    en: [Band neutrophils, Band forms, Stab cells, Stabs, Band cells, Stab neutrophils]
    es: [Cayados, Bastones, Baciliformes, Neutrófilos en banda, Neutrófilos en cayado, Bandas, Abastonados, Neutrófilos baciliformes,
      Neutrófilos abastonados, N. abastonados, Neutrófilos no segmentados]
    de: [Stabkernige, Stabkernige Granulozyten, Stabkernige Neutrophile, Stabk., Stabk. Neutrophile]
    uk: [Паличкоядерні, Нейтрофіли паличкоядерні, Паличк., Нейтрофіли паличк., Паличкояд., Паличкоядерні гранулоцити]
    ru: [Палочкоядерные, Нейтрофилы палочкоядерные, Нейтрофилы палочк., Палочк., Нейтрофилы п/я, Палочкояд., Нейтрофилы палочкояд.]

band_neutrophils_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [Bands]
    en: [Band neutrophils, Band forms, Stab cells, Stabs, Band cells, Stab neutrophils]
    es: [Cayados, Bastones, Baciliformes, Neutrófilos en banda, Neutrófilos en cayado, Neutrófilos baciliformes, Neutrófilos abastonados,
      N. abastonados, Neutrófilos no segmentados, Abastonados]
    de: [Stabkernige, Stabkernige Granulozyten, Stabkernige Neutrophile, Stabk., Stabk. Neutrophile]
    uk: [Паличкоядерні, Нейтрофіли паличкоядерні, Паличк., Нейтрофіли паличк., Паличкояд., Паличкоядерні гранулоцити]
    ru: [Палочкоядерные, Нейтрофилы палочкоядерные, Палочкояд., Нейтрофилы палочкояд.]

lymphocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  count_range_high: {low: 1.5, high: 18}
  group: white_cells
  aliases:
    any: [LYM, LY]
    en: [Lymphocytes]
    es: [Linfocitos, Linfocitos típicos]
    de: [Lymphozyten]
    uk: [Лімфоцити]
    ru: [Лимфоциты]

lymphocytes_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 550}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [ALC, LYM, LY]
    en: [Lymphocytes]
    es: [Linfocitos]
    de: [Lymphozyten]
    uk: [Лімфоцити]
    ru: [Лимфоциты]

monocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  count_range_high: {low: 0.3, high: 2.4}
  group: white_cells
  aliases:
    any: [MONO, MON, MO, Monos]
    en: [Monocytes]
    es: [Monocitos]
    de: [Monozyten]
    uk: [Моноцити]
    ru: [Моноциты]

monocytes_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [AMC, MONO, MON, MO, Monos]
    en: [Monocytes]
    es: [Monocitos]
    de: [Monozyten]
    uk: [Моноцити]
    ru: [Моноциты]

eosinophils_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  count_range_high: {low: 0.2, high: 0.9}
  group: white_cells
  aliases:
    any: [EOS, EO]
    en: [Eosinophils]
    es: [Eosinófilos]
    de: [Eosinophile Granulozyten]
    uk: [Еозинофіли, Еозинофільні гранулоцити]
    ru: [Эозинофилы]

eosinophils_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 100}
  doctor_soon: {high: 5}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [AEC, EOS, EO]
    en: [Eosinophils]
    es: [Eosinófilos]
    de: [Eosinophile Granulozyten]
    uk: [Еозинофіли, Еозинофільні гранулоцити]
    ru: [Эозинофилы]

basophils_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  count_range_high: {low: 0.05, high: 0.4}
  group: white_cells
  aliases:
    any: [BASO, BAS, BA, Basos]
    en: [Basophils]
    es: [Basófilos]
    de: [Basophile Granulozyten]
    uk: [Базофіли, Базофільні гранулоцити]
    ru: [Базофилы]

basophils_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 50}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [BASO, BAS, BA, Basos]
    en: [Basophils]
    es: [Basófilos]
    de: [Basophile Granulozyten]
    uk: [Базофіли, Базофільні гранулоцити]
    ru: [Базофилы]

immature_granulocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [IG, IMG]
    en: [Immature granulocytes, Imm gran]
    es: [Granulocitos inmaduros]
    de: [Unreife Granulozyten]
    uk: [Незрілі гранулоцити]
    ru: [Незрелые гранулоциты]

immature_granulocytes_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 200}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [IG, IMG]
    en: [Immature granulocytes, Imm gran]
    es: [Granulocitos inmaduros]
    de: [Unreife Granulozyten]
    uk: [Незрілі гранулоцити]
    ru: [Незрелые гранулоциты]

granulocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  count_range_high: {low: 1.5, high: 18}
  group: white_cells
  aliases:
    any: [GRAN, GR]
    en: [Granulocytes]
    es: [Granulocitos]
    de: [Granulozyten]
    uk: [Гранулоцити]
    ru: [Гранулоциты]

granulocytes_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 300}
  doctor_soon: {low: 1}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [GRAN, GR]
    en: [Granulocytes]
    es: [Granulocitos]
    de: [Granulozyten]
    uk: [Гранулоцити]
    ru: [Гранулоциты]

mid_cells_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  count_range_high: {low: 0.3, high: 2.4}
  group: white_cells
  aliases:
    any: [MID, MXD]
    en: [Mid cells, Mixed cells, Mid-range cells, Mid-sized cells, Intermediate cells]
    es: [Células medias, Células mixtas, Células intermedias, Mixtos]
    de: [Mittelgroße Zellen, Mischzellen]
    uk: [Середні клітини, 'Суміш моноцитів, еозинофілів, базофілів']
    ru: [Средние клетки, 'Смесь моноцитов, эозинофилов, базофилов', Смешанные клетки]

mid_cells_count:
  specimen: blood
  unit: 10^9/L
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [MID, MXD]
    en: [Mid cells, Mixed cells, Mid-range cells, Mid-sized cells, Intermediate cells]
    es: [Células medias, Células mixtas, Células intermedias, Mixtos]
    de: [Mittelgroße Zellen, Mischzellen]
    uk: [Середні клітини, 'Суміш моноцитів, еозинофілів, базофілів']
    ru: [Средние клетки, 'Смесь моноцитов, эозинофилов, базофилов', Смешанные клетки]

reactive_lymphocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [ALY, ATL, RE-LYMP]
    en: [Reactive lymphocytes, Variant lymphocytes]
    es: [Linfocitos reactivos, Linfocitos activados]
    de: [Reaktive Lymphozyten, Lymphatische Reizformen, Aktivierte Lymphozyten]
    uk: [Реактивні лімфоцити, Віроцити]
    ru: [Реактивные лимфоциты, Атипичные мононуклеары]

large_unstained_cells_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [LUC]
    en: [Large unstained cells]
    es: [Células grandes no teñidas, Células LUC]
    de: [Große ungefärbte Zellen]
    uk: [Великі незабарвлені клітини]
    ru: [Большие неокрашенные клетки]

myelocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    en: [Myelocytes]
    es: [Mielocitos]
    de: [Myelozyten]
    uk: [Мієлоцити]
    ru: [Миелоциты, Нейтрофилы миелоциты]

metamyelocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    en: [Metamyelocytes]
    es: [Metamielocitos, Juveniles, Neutrófilos juveniles]
    de: [Metamyelozyten, Jugendliche]
    uk: [Метамієлоцити, Юні, Нейтрофіли юні]
    ru: [Метамиелоциты, Юные, Нейтрофилы юные]

promyelocytes_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  doctor_soon: {high: 0}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    en: [Promyelocytes]
    es: [Promielocitos]
    de: [Promyelozyten]
    uk: [Промієлоцити]
    ru: [Промиелоциты]

blasts_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  doctor_soon: {high: 0}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    en: [Blasts, Blast cells]
    es: [Blastos]
    de: [Blasten]
    uk: [Бласти]
    ru: [Бласты, Бластные клетки]

plasma_cells_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    en: [Plasma cells]
    es: [Células plasmáticas]
    de: [Plasmazellen]
    uk: [Плазматичні клітини]
    ru: [Плазматические клетки]

neutrophil_lymphocyte_ratio:
  specimen: blood
  plausible: {low: 0, high: 200}
  has_near_bound_margin: false
  group: white_cells
  aliases:
    any: [NLR]
    en: [Neutrophil/lymphocyte, Neutrophil-lymphocyte ratio]
    es: [Neutrófilos/linfocitos]
    de: [Neutrophile/Lymphozyten]
    uk: [Нейтрофіли/лімфоцити, Співвідношення нейтрофілів і лімфоцитів]
    ru: [Нейтрофилы/лимфоциты, Соотношение нейтрофилов и лимфоцитов]
