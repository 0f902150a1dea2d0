psa:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 20000}
  doctor_soon: {high: 10}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: prostate
  aliases:
    any: [PSA, tPSA, APE]
    en: [Prostate specific antigen, Prostate specific Ag, PSA ultrasensitive]
    es: [Antígeno prostático específico, Antígeno prostático]
    de: [Prostataspezifisches Antigen]
    uk: [ПСА, Простатспецифічний антиген, Простат-специфічний антиген, Простатичний специфічний антиген]
    ru: [ПСА, Простатический специфический антиген, Простатспецифический антиген]

free_psa:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 5000}
  has_near_bound_margin: false
  group: prostate
  aliases:
    any: [fPSA]
    en: [Free PSA, Free prostate specific antigen]
    es: [PSA libre, Antígeno prostático específico libre, APE libre, Antígeno prostático libre]
    de: [Freies PSA]
    uk: [ПСА вільний, Простатспецифічний антиген вільний]
    ru: [ПСА свободный, Простатический специфический антиген свободный, Простатспецифический антиген свободный,
      Простат-специфический антиген свободный]

complexed_psa:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 20000}
  doctor_soon: {high: 10}
  has_near_bound_margin: false
  group: prostate
  aliases:
    any: [cPSA]
    en: [Complexed PSA]
    es: [PSA complejado]
    de: [Komplexiertes PSA, kompl. PSA]
    uk: [ПСА зв’язаний]
    ru: [ПСА связанный]

free_psa_ratio:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: prostate
  aliases:
    any: [fPSA/PSA, fPSA/tPSA]
    en: [Free PSA/total PSA, Free PSA, Free PSA ratio]
    es: [PSA libre/PSA total, Índice PSA, PSA L/T]
    de: [PSA-Quotient, f/t-PSA]
    uk: [ПСА вільний/ПСА загальний, Індекс вільного ПСА, Співвідношення вільного й загального ПСА]
    ru: [ПСА свободный/ПСА общий, Соотношение свободного и общего ПСА]

cea:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 100000}
  doctor_soon: {high_multiple: 4}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: tumor_markers
  aliases:
    any: [CEA]
    en: [Carcinoembryonic antigen, Carcino embryonic antigen]
    es: [Antígeno carcinoembrionario, Antígeno carcinoembrionario ACE, Antígeno carcino embrionario]
    de: [Carcinoembryonales Antigen]
    uk: [Раково-ембріональний антиген, РЕА]
    ru: [Раково-эмбриональный антиген, РЭА, Карциноэмбриональный антиген]

afp:
  specimen: blood
  unit: ng/mL
  equivalents: [{unit: IU/mL, factor: 1.21}]
  plausible: {low: 0, high: 2000000}
  doctor_soon: {high: 400}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: tumor_markers
  aliases:
    any: [AFP]
    en: [Alpha-fetoprotein, a-Fetoprotein]
    es: [Alfafetoproteína]
    de: [Alpha-1-Fetoprotein]
    uk: [Альфа-фетопротеїн, АФП]
    ru: [Альфа-фетопротеин, АФП, а-Фетопротеин]

ca_125:
  specimen: blood
  unit: U/mL
  plausible: {low: 0, high: 100000}
  doctor_soon: {high_multiple: 5}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: tumor_markers
  aliases:
    any: [CA 125]
    en: [Cancer antigen 125]
    es: [Antígeno CA 125]
    de: [CA 12-5]
    uk: [Онкомаркер яєчників CA 125]
    ru: [Онкомаркер CA 125, Углеводный антиген CA 125, Раковый антиген CA 125]

ca_15_3:
  specimen: blood
  unit: U/mL
  plausible: {low: 0, high: 50000}
  doctor_soon: {high_multiple: 4}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: tumor_markers
  aliases:
    any: [CA 15-3]
    en: [Cancer antigen 15-3]
    es: [Antígeno CA 15-3]
    de: [CA 15-3]
    uk: [Онкомаркер молочної залози CA 15-3]
    ru: [Онкомаркер CA 15-3, Раковый антиген CA 15-3, Углеводный антиген CA 15-3]

ca_19_9:
  specimen: blood
  unit: U/mL
  plausible: {low: 0, high: 1000000}
  doctor_soon: {high_multiple: 5}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: tumor_markers
  aliases:
    any: [CA 19-9]
    en: [Cancer antigen 19-9, Carbohydrate antigen 19-9]
    es: [Antígeno CA 19-9]
    de: [CA 19-9]
    uk: [Онкомаркер підшлункової залози CA 19-9]
    ru: [Онкомаркер CA 19-9, Раковый антиген CA 19-9, Углеводный антиген CA 19-9]

ca_72_4:
  specimen: blood
  unit: U/mL
  plausible: {low: 0, high: 20000}
  doctor_soon: {high_multiple: 5}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: tumor_markers
  aliases:
    any: [CA 72-4]
    en: [Cancer antigen 72-4]
    es: [Antígeno CA 72-4]
    de: [CA 72-4]
    uk: [Онкомаркер шлунка CA 72-4]
    ru: [Онкомаркер CA 72-4]

he4:
  specimen: blood
  unit: pmol/L
  plausible: {low: 0, high: 30000}
  doctor_soon: {high_multiple: 3}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: tumor_markers
  aliases:
    any: [HE4]
    en: [Human epididymis protein 4]
    es: [Proteína epididimal humana 4]
    de: [HE4]
    uk: [Онкомаркер HE4]
    ru: [Онкомаркер HE4]

cyfra_21_1:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 5000}
  doctor_soon: {high_multiple: 4}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: tumor_markers
  aliases:
    any: [CYFRA 21-1]
    en: [Cytokeratin 19 fragment]
    es: [Fragmento de citoqueratina 19]
    de: [CYFRA 21-1]
    uk: [Фрагмент цитокератину 19]
    ru: [Фрагмент цитокератина 19]

nse:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 5000}
  doctor_soon: {high_multiple: 4}
  has_near_bound_margin: false
  group: tumor_markers
  aliases:
    any: [NSE]
    en: [Neuron-specific enolase]
    es: [Enolasa neuronal específica]
    de: [Neuronenspezifische Enolase]
    uk: [Нейронспецифічна енолаза]
    ru: [Нейронспецифическая енолаза, НСЕ]

scc_antigen:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 1000}
  doctor_soon: {high_multiple: 4}
  has_near_bound_margin: false
  group: tumor_markers
  aliases:
    any: [SCC, SCCA]
    en: [Squamous cell carcinoma antigen, SCC antigen]
    es: [Antígeno de carcinoma de células escamosas]
    de: [SCC-Antigen]
    uk: [Антиген плоскоклітинної карциноми]
    ru: [Антиген плоскоклеточной карциномы]

chromogranin_a:
  specimen: blood
  unit: ng/mL
  other_units: [nmol/L, U/L]
  plausible: {low: 0, high: 500000}
  doctor_soon: {high_multiple: 10}
  has_near_bound_margin: false
  group: tumor_markers
  aliases:
    any: [CgA]
    en: [Chromogranin A]
    es: [Cromogranina A]
    de: [Chromogranin A]
    uk: [Хромогранін A]
    ru: [Хромогранин A]

beta2_microglobulin:
  specimen: blood
  unit: mg/L
  plausible: {low: 0, high: 150}
  has_near_bound_margin: false
  group: tumor_markers
  aliases:
    any: [B2M]
    en: [Beta-2 microglobulin]
    es: [Beta-2 microglobulina]
    de: [Beta-2-Mikroglobulin]
    uk: [Бета-2-мікроглобулін]
    ru: [Бета-2-микроглобулин]
