iga:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 120}
  group: immunoglobulins
  aliases:
    any: [IgA]
    en: [Immunoglobulin A]
    es: [Inmunoglobulina A]
    de: [Immunglobulin A, IgA (S)]
    uk: [Імуноглобулін A]
    ru: [Иммуноглобулин A]

igg:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 150}
  doctor_soon: {low: 3}
  group: immunoglobulins
  aliases:
    any: [IgG]
    en: [Immunoglobulin G]
    es: [Inmunoglobulina G]
    de: [Immunglobulin G, IgG (S)]
    uk: [Імуноглобулін G]
    ru: [Иммуноглобулин G]

igm:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 130}
  group: immunoglobulins
  aliases:
    any: [IgM]
    en: [Immunoglobulin M]
    es: [Inmunoglobulina M]
    de: [Immunglobulin M, IgM (S)]
    uk: [Імуноглобулін M]
    ru: [Иммуноглобулин M]

ige:
  specimen: blood
  unit: IU/mL
  equivalents: [{unit: ng/mL, factor: 0.416667}]
  plausible: {low: 0, high: 100000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: allergy
  aliases:
    any: [IgE]
    en: [Immunoglobulin E]
    es: [Inmunoglobulina E]
    de: [Immunglobulin E, Gesamt-IgE (S)]
    uk: [Імуноглобулін E]
    ru: [Иммуноглобулин E]

complement_c3:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 5}
  group: autoimmunity
  aliases:
    any: [C3, C3c]
    en: [Complement C3]
    es: [Complemento C3]
    de: [Komplement C3, Komplementfaktor C3]
    uk: [Комплемент C3]
    ru: [Компонент комплемента C3, C3 компонент системы комплемента]

complement_c4:
  specimen: blood
  unit: g/L
  plausible: {low: 0, high: 2}
  group: autoimmunity
  aliases:
    any: [C4]
    en: [Complement C4]
    es: [Complemento C4]
    de: [Komplement C4, Komplementfaktor C4]
    uk: [Комплемент C4]
    ru: [Компонент комплемента C4, C4 компонент системы комплемента]

rheumatoid_factor:
  specimen: blood
  unit: IU/mL
  plausible: {low: 0, high: 20000}
  has_near_bound_margin: false
  is_normally_negative: true
  group: autoimmunity
  aliases:
    any: [RF, FR]
    en: [Rheumatoid factor, RA factor, RA test, RF IgM, Rheumatoid factor IgM, Rheumatoid arthritis factor]
    es: [Factor reumatoide, Factor reumatoideo, Factor reumático, Artritest]
    de: [Rheumafaktor, Rheumafaktor IgM]
    uk: [Ревматоїдний фактор, РФ]
    ru: [Ревматоидный фактор, Ревмофактор, РФ]

anti_ccp:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: autoimmunity
  aliases:
    any: [Anti-CCP, CCP, ACPA, ACCP, Anti-CCP IgG, Anti-CCP2]
    en: [Cyclic citrullinated peptide antibodies]
    es: [Anticuerpos antipéptido cíclico citrulinado, Anti péptido citrulinado, Anticuerpos anti péptido cíclico citrulinado,
      Anticuerpos anticitrulina]
    de: [CCP-Antikörper]
    uk: [Антитіла до циклічного цитрулінового пептиду, АЦЦП, Антитіла до циклічного цитрулінованого пептиду]
    ru: [Антитела к циклическому цитруллинированному пептиду, АЦЦП, Антитела к ЦЦП (АЦЦП)]

ana:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: autoimmunity
  aliases:
    any: [ANA, ANA HEp-2, ANA IgG]
    en: [Antinuclear antibodies, Anti-nuclear antibodies, ANA titer, ANA IFA, Antinuclear factor]
    es: [Anticuerpos antinucleares]
    de: [Antinukleäre Antikörper]
    uk: [Антинуклеарні антитіла]
    ru: [Антинуклеарные антитела, Антинуклеарный фактор, АНФ, Антинуклеарный фактор на HEp-2,
      Антинуклеарный фактор на клеточной линии HEp-2]

anti_dsdna:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: autoimmunity
  aliases:
    any: [Anti-dsDNA, dsDNA, dsDNA IgG]
    en: [Double-stranded DNA antibodies, Anti-DNA (ds)]
    es: [Anticuerpos anti ADN de doble cadena, Anti ADN nativo]
    de: [dsDNS-Antikörper, Doppelstrang-DNA-Antikörper]
    uk: [Антитіла до двоспіральної ДНК]
    ru: [Антитела к двуспиральной ДНК, Антитела IgG к двуспиральной ДНК, Антитела к двухцепочечной ДНК]

anti_ssa:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: autoimmunity
  aliases:
    any: [Anti-SSA, SS-A, Anti-SS-A, Anti-Ro, Anti-Ro/SSA, Anti-SSA/Ro]
    en: [Sjögren's anti-SS-A, SSA (Ro) antibodies]
    es: [Anticuerpos anti Ro]
    de: [SS-A-Antikörper]
    uk: [Антитіла до SS-A]
    ru: [Антитела к SS-A]

anti_ssb:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: autoimmunity
  aliases:
    any: [Anti-SSB, SS-B, Anti-SS-B]
    en: [Sjögren's anti-SS-B, SSB (La) antibodies]
    es: [Anticuerpos anti SSB]
    de: [SS-B-Antikörper]
    uk: [Антитіла до SS-B]
    ru: [Антитела к SS-B]

anca:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: autoimmunity
  aliases:
    any: [ANCA]
    en: [Antineutrophil cytoplasmic antibodies]
    es: [Anticuerpos anticitoplasma de neutrófilos]
    de: [Antineutrophile zytoplasmatische Antikörper]
    uk: [Антинейтрофільні цитоплазматичні антитіла]
    ru: [Антитела к цитоплазме нейтрофилов, АНЦА]

anti_mitochondrial_antibodies:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: liver
  aliases:
    any: [AMA, AMA-M2]
    en: [Mitochondrial antibodies, Antimitochondrial antibodies]
    es: [Anticuerpos antimitocondriales]
    de: [Antimitochondriale Antikörper]
    uk: [Антимітохондріальні антитіла]
    ru: [Антитела к митохондриям]

cardiolipin_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: antiphospholipid
  aliases:
    any: [Anti-aCL IgG]
    en: [Cardiolipin IgG antibodies, Anticardiolipin IgG antibodies]
    es: [Anticuerpos anticardiolipina IgG]
    de: [Cardiolipin-IgG-Antikörper]
    uk: [Антитіла IgG до кардіоліпіну]
    ru: [Антитела IgG к кардиолипину]

cardiolipin_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: antiphospholipid
  aliases:
    any: [Anti-aCL IgM]
    en: [Cardiolipin IgM antibodies, Anticardiolipin IgM antibodies]
    es: [Anticuerpos anticardiolipina IgM]
    de: [Cardiolipin-IgM-Antikörper]
    uk: [Антитіла IgM до кардіоліпіну]
    ru: [Антитела IgM к кардиолипину]

beta2_glycoprotein_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: antiphospholipid
  aliases:
    any: [Anti-B2GP1 IgG]
    en: [Beta-2 glycoprotein IgG antibodies, Beta-2 glycoprotein I IgG antibodies, Beta-2 glycoprotein 1 IgG antibodies]
    es: [Anticuerpos beta-2 glicoproteína IgG]
    de: [Beta-2-Glykoprotein-IgG-Antikörper]
    uk: [Антитіла IgG до бета-2-глікопротеїну]
    ru: [Антитела IgG к бета-2-гликопротеину]

beta2_glycoprotein_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: antiphospholipid
  aliases:
    any: [Anti-B2GP1 IgM]
    en: [Beta-2 glycoprotein IgM antibodies, Beta-2 glycoprotein I IgM antibodies, Beta-2 glycoprotein 1 IgM antibodies]
    es: [Anticuerpos beta-2 glicoproteína IgM]
    de: [Beta-2-Glykoprotein-IgM-Antikörper]
    uk: [Антитіла IgM до бета-2-глікопротеїну]
    ru: [Антитела IgM к бета-2-гликопротеину]

ttg_iga:
  specimen: blood
  other_units: [U/mL, AU/mL]
  doctor_soon: {high_multiple: 10}
  has_near_bound_margin: false
  is_normally_negative: true
  group: celiac
  aliases:
    any: [Anti-tTG IgA]
    en: [Tissue transglutaminase IgA antibodies, Transglutaminase IgA antibodies, t-Transglutaminase IgA antibodies]
    es: [Anticuerpos antitransglutaminasa IgA, Anticuerpos transglutaminasa tisular IgA,
      Anticuerpos antitransglutaminasa tisular IgA]
    de: [Gewebstransglutaminase-IgA-Antikörper]
    uk: [Антитіла IgA до тканинної трансглутамінази]
    ru: [Антитела IgA к тканевой трансглутаминазе]

ttg_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: celiac
  aliases:
    any: [Anti-tTG IgG]
    en: [Tissue transglutaminase IgG antibodies, Transglutaminase IgG antibodies, t-Transglutaminase IgG antibodies]
    es: [Anticuerpos antitransglutaminasa IgG, Anticuerpos transglutaminasa tisular IgG,
      Anticuerpos antitransglutaminasa tisular IgG]
    de: [Gewebstransglutaminase-IgG-Antikörper]
    uk: [Антитіла IgG до тканинної трансглутамінази]
    ru: [Антитела IgG к тканевой трансглутаминазе]

gliadin_iga:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: celiac
  aliases:
    any: [Anti-DGP IgA]
    en: [Gliadin IgA antibodies, Deamidated gliadin IgA antibodies, Deamidated gliadin peptide IgA antibodies]
    es: [Anticuerpos antigliadina IgA, Anticuerpos gliadina deaminada IgA]
    de: [Gliadin-IgA-Antikörper]
    uk: [Антитіла IgA до гліадину]
    ru: [Антитела IgA к глиадину, Антитела IgA к деамидированным пептидам глиадина]

gliadin_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: celiac
  aliases:
    any: [Anti-DGP IgG]
    en: [Gliadin IgG antibodies, Deamidated gliadin IgG antibodies, Deamidated gliadin peptide IgG antibodies]
    es: [Anticuerpos antigliadina IgG, Anticuerpos gliadina deaminada IgG]
    de: [Gliadin-IgG-Antikörper]
    uk: [Антитіла IgG до гліадину]
    ru: [Антитела IgG к глиадину, Антитела IgG к деамидированным пептидам глиадина]

hla_b27:
  specimen: blood
  has_near_bound_margin: false
  is_normally_negative: true
  group: autoimmunity
  aliases:
    any: [HLA-B27]
    en: [HLA-B27 antigen]
    es: [Antígeno HLA-B27]
    de: [HLA-B27]
    uk: [Антиген HLA-B27]
    ru: [Антиген HLA-B27]

cd3_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [CD3]
    en: [T cells, T lymphocytes, CD3 lymphocytes, CD3 pos. lymph.]
    es: [Linfocitos T CD3]
    de: [T-Zellen]
    uk: [Т-лімфоцити]
    ru: [Т-лимфоциты]

cd3_count:
  specimen: blood
  unit: /µL
  plausible: {low: 0, high: 30000}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [CD3]
    en: [T cells, T lymphocytes, CD3 lymphocytes, CD3 pos. lymph.]
    es: [Linfocitos T CD3]
    de: [T-Zellen]
    uk: [Т-лімфоцити]
    ru: [Т-лимфоциты]

cd4_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [CD4, CD3 CD4]
    en: [CD4 helper, CD4 lymphocytes, CD4 T cells, CD4 pos. lymph., T helper cells]
    es: [Linfocitos T CD4]
    de: [T-Helferzellen]
    uk: [Т-хелпери]
    ru: [Т-хелперы]

cd4_count:
  specimen: blood
  unit: /µL
  plausible: {low: 0, high: 30000}
  doctor_soon: {low: 200}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [CD4, CD3 CD4]
    en: [CD4 helper, CD4 lymphocytes, CD4 T cells, CD4 pos. lymph., T helper cells]
    es: [Linfocitos T CD4]
    de: [T-Helferzellen]
    uk: [Т-хелпери]
    ru: [Т-хелперы]

cd8_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [CD8, CD3 CD8]
    en: [CD8 suppressor, CD8 lymphocytes, CD8 T cells, CD8 pos. lymph., Cytotoxic T cells]
    es: [Linfocitos T CD8]
    de: [Zytotoxische T-Zellen, T-Suppressorzellen]
    uk: [Т-цитотоксичні лімфоцити]
    ru: [Т-цитотоксические лимфоциты, Т-супрессоры]

cd8_count:
  specimen: blood
  unit: /µL
  plausible: {low: 0, high: 30000}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [CD8, CD3 CD8]
    en: [CD8 suppressor, CD8 lymphocytes, CD8 T cells, CD8 pos. lymph., Cytotoxic T cells]
    es: [Linfocitos T CD8]
    de: [Zytotoxische T-Zellen, T-Suppressorzellen]
    uk: [Т-цитотоксичні лімфоцити]
    ru: [Т-цитотоксические лимфоциты, Т-супрессоры]

cd4_cd8_ratio:
  specimen: blood
  plausible: {low: 0, high: 30}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [CD4/CD8]
    en: [Helper/suppressor]
    es: [Cociente CD4/CD8]
    de: [CD4/CD8-Quotient]
    uk: [Імунорегуляторний індекс]
    ru: [Иммунорегуляторный индекс]

cd19_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [CD19]
    en: [B cells, B lymphocytes, CD19 lymphocytes]
    es: [Linfocitos B CD19]
    de: [B-Zellen]
    uk: [В-лімфоцити]
    ru: [В-лимфоциты]

nk_cells_percent:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: lymphocyte_subsets
  aliases:
    any: [NK, CD16 CD56]
    en: [NK cells, Natural killer cells]
    es: [Linfocitos NK]
    de: [NK-Zellen, Natürliche Killerzellen]
    uk: [Натуральні кілери]
    ru: [Естественные киллеры, ЕК-клетки]

kappa_free_light_chains:
  specimen: blood
  unit: mg/L
  plausible: {low: 0, high: 100000}
  group: immunoglobulins
  aliases:
    any: [Free kappa, FLC kappa]
    en: [Kappa free light chains, Free kappa lt chains]
    es: [Cadenas ligeras libres kappa]
    de: [Freie Kappa-Leichtketten]
    uk: [Вільні легкі ланцюги каппа]
    ru: [Свободные легкие цепи каппа]

lambda_free_light_chains:
  specimen: blood
  unit: mg/L
  plausible: {low: 0, high: 100000}
  group: immunoglobulins
  aliases:
    any: [Free lambda, FLC lambda]
    en: [Lambda free light chains, Free lambda lt chains]
    es: [Cadenas ligeras libres lambda]
    de: [Freie Lambda-Leichtketten]
    uk: [Вільні легкі ланцюги лямбда]
    ru: [Свободные легкие цепи лямбда]

kappa_lambda_ratio:
  specimen: blood
  doctor_soon: {low: 0.125, high: 8}
  has_near_bound_margin: false
  group: immunoglobulins
  aliases:
    any: [Kappa/lambda]
    en: [Free kappa/lambda]
    es: [Cociente kappa/lambda, Kappa/lambda libres, Kappa libre/lambda libre]
    de: [Kappa/Lambda-Quotient]
    uk: [Каппа/лямбда]
    ru: [Каппа/лямбда]

tryptase:
  specimen: blood
  unit: µg/L
  plausible: {low: 0, high: 2000}
  group: allergy
  aliases:
    en: [Tryptase]
    es: [Triptasa]
    de: [Tryptase]
    uk: [Триптаза]
    ru: [Триптаза]

eosinophil_cationic_protein:
  specimen: blood
  unit: µg/L
  plausible: {low: 0, high: 1000}
  group: allergy
  aliases:
    any: [ECP]
    en: [Eosinophil cationic protein]
    es: [Proteína catiónica eosinofílica]
    de: [Eosinophiles kationisches Protein]
    uk: [Еозинофільний катіонний білок]
    ru: [Эозинофильный катионный белок]
