hbsag:
  specimen: blood
  other_units: [U/mL, AU/mL]
  doctor_soon: {high_multiple: 1, is_positive: true}
  has_near_bound_margin: false
  is_normally_negative: true
  positive_meaning: screening
  group: hepatitis_b
  aliases:
    any: [HBsAg, HBs Ag, HBs antigen, Hepatitis B HBsAg, Hepatitis B HBs antigen]
    en: [Hepatitis B surface antigen, Hepatitis B surface Ag, Australia antigen, Hepatitis Bs antigen]
    es: [Antígeno de superficie de hepatitis B, AgHBs, Ag de superficie VHB, HBsAg antígeno de superficie, VHB Ag HBs]
    de: [Hepatitis-B-Oberflächenantigen]
    uk: [Поверхневий антиген гепатиту B, Австралійський антиген]
    ru: [Поверхностный антиген гепатита B, Австралийский антиген]

anti_hbs:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  positive_meaning: protection
  is_read_by_cutoff: true
  group: hepatitis_b
  aliases:
    any: [Anti-HBs, HBsAb, Anti-HBsAg, Hepatitis B anti-HBs, Hepatitis B anti-HBsAg]
    en: [Hepatitis B surface antibody]
    es: [Anticuerpos anti antígeno de superficie de hepatitis B, Anticuerpos de superficie de hepatitis B, Anticuerpos anti HBs Ag]
    de: [HBs-Antikörper]
    uk: [Антитіла до HBsAg]
    ru: [Антитела к HBs-антигену, Антитела к поверхностному антигену гепатита B]

anti_hbc_total:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: hepatitis_b
  aliases:
    any: [Anti-HBc, HBcAb, Anti-HBcor, Anti-HBcore, Hepatitis B anti-HBc, Anti-HBc IgG IgM, Hepatitis B anti-HBcor]
    en: [Hepatitis B core antibody]
    es: [Anticuerpos anti core de hepatitis B, Anti-core total]
    de: [HBc-Antikörper]
    uk: [Антитіла до HBcAg]
    ru: [Антитела к HBcAg, Антитела к ядерному антигену гепатита B]

anti_hbc_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: hepatitis_b
  aliases:
    any: [Anti-HBc IgM, Anti-HBcor IgM, Anti-HBcore IgM]
    en: [Hepatitis B core IgM antibodies]
    es: [Anticuerpos core de hepatitis B IgM, 'Hepatitis B, anti-HBc IgM']
    de: [HBc-IgM-Antikörper, 'Hepatitis B, Anti-HBc-IgM']
    uk: [Антитіла IgM до HBcAg, 'Гепатит B, anti-HBc IgM']
    ru: [Антитела IgM к HBcAg, 'Гепатит B, anti-HBc IgM']

hbeag:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: hepatitis_b
  aliases:
    any: [HBeAg, HBe Ag, HBe antigen]
    en: [Hepatitis B e antigen]
    es: [Antígeno e de hepatitis B]
    de: [HBe-Antigen]
    uk: [HBe-антиген]
    ru: [HBe-антиген]

anti_hbe:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: hepatitis_b
  aliases:
    any: [Anti-HBe, HBeAb]
    en: [Hepatitis B e antibody]
    es: [Anticuerpos anti HBe]
    de: [HBe-Antikörper]
    uk: [Антитіла до HBeAg, Антитіла до антигену e гепатиту B (anti-HBe)]
    ru: [Антитела к HBeAg, Антитела к антигену e гепатита B (anti-HBe)]

anti_hcv:
  specimen: blood
  other_units: [U/mL, AU/mL]
  doctor_soon: {high_multiple: 1, is_positive: true}
  has_near_bound_margin: false
  is_normally_negative: true
  positive_meaning: screening
  group: hepatitis_c
  aliases:
    any: [Anti-HCV, HCV, Anti-VHC, Anti-HCV IgG, Anti-HCV IgG IgM, HCVAb, aHCV]
    en: [Hepatitis C antibody, Hepatitis C]
    es: [Anticuerpos anti hepatitis C]
    de: [HCV-Antikörper]
    uk: [Антитіла до гепатиту C]
    ru: [Антитела к гепатиту C]

hepatitis_a_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  positive_meaning: protection
  is_read_by_cutoff: true
  group: hepatitis_a
  aliases:
    any: [Anti-HAV IgG, Anti-VHA IgG]
    en: [Hepatitis A IgG antibodies]
    es: [Anticuerpos hepatitis A IgG]
    de: [Hepatitis-A-IgG-Antikörper]
    uk: [Антитіла IgG до гепатиту A]
    ru: [Антитела IgG к гепатиту A]

hepatitis_a_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: hepatitis_a
  aliases:
    any: [Anti-HAV IgM, Anti-VHA IgM]
    en: [Hepatitis A IgM antibodies]
    es: [Anticuerpos hepatitis A IgM]
    de: [Hepatitis-A-IgM-Antikörper]
    uk: [Антитіла IgM до гепатиту A]
    ru: [Антитела IgM к гепатиту A]

hiv_screen:
  specimen: blood
  other_units: [U/mL, AU/mL]
  doctor_soon: {high_multiple: 1, is_positive: true}
  has_near_bound_margin: false
  is_normally_negative: true
  positive_meaning: screening
  group: hiv
  aliases:
    any: [HIV, HIV 1 2, Anti-HIV, Anti-HIV 1 2, HIV Ag Ab, HIV 1 2 Ag Ab, HIV Ag Ab combo, HIV p24, HIV 1 2 p24 antigen, HIV 1 2 Ag p24,
      HIV Ag, HIV combo, HIV duo, HIV I II, HIV 1 and 2, HIV Ag Ab 1 2 combi]
    en: [HIV antibodies, HIV I and II, HIV 1 and 2 antibodies, HIV p24 antigen and antibodies, HIV Ab p24 Ag,
      HIV 1 and 2 antigen and antibodies, HIV rapid, HIV antigen and antibody]
    es: [VIH, VIH 1 2, Anticuerpos anti VIH, Anticuerpos anti VIH 1 2, Prueba de detección del VIH, VIH 1 y 2 antígeno anticuerpo]
    de: [HIV-Suchtest, HIV 1 2 Suchtest]
    uk: [ВІЛ, Антитіла до ВІЛ, Антитіла до ВІЛ 1 2, Скринінговий тест на ВІЛ, Антитіла до ВІЛ 1 2 та антиген p24, Антитіла до ВІЛ 1 2 типів]
    ru: [ВИЧ, Антитела к ВИЧ, Антитела к ВИЧ 1 2, Антитела к ВИЧ 1 и 2 и антиген ВИЧ 1 и 2, Скрининговый тест на ВИЧ,
      Антитела к ВИЧ 1 2 типов, Антитела и антиген ВИЧ]

syphilis_antibodies:
  specimen: blood
  other_units: [U/mL, AU/mL]
  doctor_soon: {high_multiple: 1, is_positive: true}
  has_near_bound_margin: false
  is_normally_negative: true
  positive_meaning: screening
  group: syphilis
  aliases:
    any: [TPHA, TPPA, FTA-ABS, Anti-TP, T. pallidum antibodies, Treponema pallidum IgG IgM, Syphilis IgG IgM]
    en: [Treponema pallidum antibodies, Syphilis antibodies, Syphilis, Treponema pallidum, Treponemal antibodies, Syphilis serology]
    es: [Anticuerpos anti Treponema pallidum, Sífilis, Anticuerpos treponémicos]
    de: [Lues-Suchtest, Lues-Serologie, Lues-Antikörper, Lues-Suchreaktion]
    uk: [Антитіла до блідої трепонеми, Сифіліс, Антитіла до збудника сифілісу]
    ru: [Антитела к бледной трепонеме, Сифилис, РПГА, Антитела к возбудителю сифилиса]

rpr:
  specimen: blood
  other_units: [U/mL, AU/mL]
  doctor_soon: {high_multiple: 1, is_positive: true}
  has_near_bound_margin: false
  is_normally_negative: true
  positive_meaning: screening
  group: syphilis
  aliases:
    any: [RPR, VDRL]
    en: [Rapid plasma reagin, Syphilis RPR, VDRL syphilis]
    es: [Reagina plasmática rápida, Serología luética, Serología VDRL, Reaginas]
    de: [Cardiolipin-Mikroflockungstest]
    uk: [Реакція мікропреципітації, Сифіліс RPR, Реакція Вассермана]
    ru: [Реакция микропреципитации, РМП, RW, Микрореакция на сифилис, ЭДС, Антикардиолипиновый тест]

rubella_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  positive_meaning: protection
  is_read_by_cutoff: true
  group: rubella
  aliases:
    en: [Rubella IgG antibodies]
    es: [Anticuerpos rubéola IgG]
    de: [Röteln-IgG-Antikörper, Rötelnvirus-IgG-Antikörper]
    uk: [Антитіла IgG до краснухи]
    ru: [Антитела IgG к краснухе]

rubella_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: rubella
  aliases:
    en: [Rubella IgM antibodies]
    es: [Anticuerpos rubéola IgM]
    de: [Röteln-IgM-Antikörper, Rötelnvirus-IgM-Antikörper]
    uk: [Антитіла IgM до краснухи]
    ru: [Антитела IgM к краснухе]

toxoplasma_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: toxoplasma
  aliases:
    any: [Anti-Toxo IgG]
    en: [Toxoplasma IgG antibodies, Toxoplasma gondii IgG antibodies]
    es: [Anticuerpos toxoplasmosis IgG]
    de: [Toxoplasmose-IgG-Antikörper]
    uk: [Антитіла IgG до токсоплазми]
    ru: [Антитела IgG к токсоплазме]

toxoplasma_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: toxoplasma
  aliases:
    any: [Anti-Toxo IgM]
    en: [Toxoplasma IgM antibodies, Toxoplasma gondii IgM antibodies]
    es: [Anticuerpos toxoplasmosis IgM]
    de: [Toxoplasmose-IgM-Antikörper]
    uk: [Антитіла IgM до токсоплазми]
    ru: [Антитела IgM к токсоплазме]

cmv_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: cmv
  aliases:
    any: [Anti-CMV IgG]
    en: [Cytomegalovirus IgG antibodies]
    es: [Anticuerpos citomegalovirus IgG]
    de: [Zytomegalie-IgG-Antikörper, Zytomegalievirus (CMV) IgG]
    uk: [Антитіла IgG до цитомегаловірусу]
    ru: [Антитела IgG к цитомегаловирусу, Антитела IgG к ЦМВ]

cmv_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: cmv
  aliases:
    any: [Anti-CMV IgM]
    en: [Cytomegalovirus IgM antibodies]
    es: [Anticuerpos citomegalovirus IgM]
    de: [Zytomegalie-IgM-Antikörper, Zytomegalievirus (CMV) IgM]
    uk: [Антитіла IgM до цитомегаловірусу]
    ru: [Антитела IgM к цитомегаловирусу, Антитела IgM к ЦМВ]

ebv_vca_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: ebv
  aliases:
    any: [Anti-EBV VCA IgG, Anti-VCA IgG]
    en: [Epstein-Barr VCA IgG antibodies, EBV capsid antigen IgG antibodies]
    es: [Anticuerpos VEB VCA IgG]
    de: [EBV-VCA-IgG-Antikörper]
    uk: [Антитіла IgG до капсидного антигену Епштейна-Барр, 'Вірус Епштейна — Барр, VCA IgG']
    ru: [Антитела IgG к капсидному антигену Эпштейна-Барр, 'Вирус Эпштейна — Барр, VCA IgG']

ebv_vca_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: ebv
  aliases:
    any: [Anti-EBV VCA IgM, Anti-VCA IgM]
    en: [Epstein-Barr VCA IgM antibodies, EBV capsid antigen IgM antibodies]
    es: [Anticuerpos VEB VCA IgM]
    de: [EBV-VCA-IgM-Antikörper]
    uk: [Антитіла IgM до капсидного антигену Епштейна-Барр, 'Вірус Епштейна — Барр, VCA IgM']
    ru: [Антитела IgM к капсидному антигену Эпштейна-Барр, 'Вирус Эпштейна — Барр, VCA IgM']

ebv_ebna_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: ebv
  aliases:
    any: [Anti-EBV EBNA IgG, Anti-EBNA IgG, Anti-EBNA-1 IgG]
    en: [Epstein-Barr EBNA IgG antibodies, EBV nuclear antigen IgG antibodies]
    es: [Anticuerpos VEB EBNA IgG]
    de: [EBV-EBNA-IgG-Antikörper]
    uk: [Антитіла IgG до ядерного антигену Епштейна-Барр, 'Вірус Епштейна — Барр, EBNA IgG']
    ru: [Антитела IgG к ядерному антигену Эпштейна-Барр, 'Вирус Эпштейна — Барр, EBNA IgG']

hsv_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_read_by_cutoff: true
  has_subtypes: true
  group: hsv
  aliases:
    any: [Anti-HSV IgG, Anti-HSV 1 2 IgG]
    en: [Herpes simplex IgG antibodies, Herpes simplex 1 2 IgG antibodies, HSV 1 and 2 IgG antibodies, HSV type 1 2 IgG,
      HSV type 1 and 2 IgG]
    es: [Anticuerpos herpes simple IgG, Anticuerpos herpes simple 1 y 2 IgG, Herpes simple tipo 1 y 2 IgG]
    de: [Herpes-simplex-IgG-Antikörper, HSV Typ 1 2 IgG]
    uk: [Антитіла IgG до простого герпесу, Антитіла IgG до простого герпесу 1 2 типу]
    ru: [Антитела IgG к простого герпеса, Антитела IgG к простого герпеса 1 и 2 типов]

hsv_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  has_subtypes: true
  group: hsv
  aliases:
    any: [Anti-HSV IgM, Anti-HSV 1 2 IgM]
    en: [Herpes simplex IgM antibodies, Herpes simplex 1 2 IgM antibodies, HSV 1 and 2 IgM antibodies, HSV type 1 2 IgM,
      HSV type 1 and 2 IgM]
    es: [Anticuerpos herpes simple IgM, Anticuerpos herpes simple 1 y 2 IgM, Herpes simple tipo 1 y 2 IgM]
    de: [Herpes-simplex-IgM-Antikörper, HSV Typ 1 2 IgM]
    uk: [Антитіла IgM до простого герпесу, Антитіла IgM до простого герпесу 1 2 типу]
    ru: [Антитела IgM к простого герпеса, Антитела IgM к простого герпеса 1 и 2 типов]

varicella_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  positive_meaning: protection
  is_read_by_cutoff: true
  group: varicella
  aliases:
    any: [Anti-VZV IgG]
    en: [Varicella IgG antibodies, Varicella zoster IgG antibodies, Chickenpox (varicella) IgG]
    es: [Anticuerpos varicela zóster IgG]
    de: [Varizellen-IgG-Antikörper, Windpocken-IgG (Varizellen)]
    uk: [Антитіла IgG до вітряної віспи, 'Вітряна віспа, IgG']
    ru: [Антитела IgG к ветряной оспы, 'Ветряная оспа, IgG']

measles_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  positive_meaning: protection
  is_read_by_cutoff: true
  group: measles
  aliases:
    en: [Measles IgG antibodies, Rubeola measles IgG antibodies]
    es: [Anticuerpos sarampión IgG]
    de: [Masern-IgG-Antikörper, Masernvirus-IgG-Antikörper]
    uk: [Антитіла IgG до кору, 'Кір, IgG']
    ru: [Антитела IgG к кори, 'Корь, IgG']

borrelia_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: borrelia
  aliases:
    en: [Borrelia IgG antibodies, Borrelia burgdorferi IgG antibodies, Lyme IgG antibodies, Lyme disease IgG antibodies]
    es: [Anticuerpos Borrelia IgG]
    de: [Borrelien-IgG-Antikörper]
    uk: [Антитіла IgG до борелій, 'Борелії (хвороба Лайма), IgG']
    ru: [Антитела IgG к боррелиям, 'Боррелии (болезнь Лайма), IgG']

borrelia_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: borrelia
  aliases:
    en: [Borrelia IgM antibodies, Borrelia burgdorferi IgM antibodies, Lyme IgM antibodies, Lyme disease IgM antibodies]
    es: [Anticuerpos Borrelia IgM]
    de: [Borrelien-IgM-Antikörper]
    uk: [Антитіла IgM до борелій, 'Борелії (хвороба Лайма), IgM']
    ru: [Антитела IgM к боррелиям, 'Боррелии (болезнь Лайма), IgM']

h_pylori_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: h_pylori
  aliases:
    any: [Anti-H. pylori IgG]
    en: [Helicobacter pylori IgG antibodies]
    es: [Anticuerpos Helicobacter pylori IgG]
    de: [Helicobacter-IgG-Antikörper]
    uk: [Антитіла IgG до хелікобактер пілорі, 'Гелікобактер (H. pylori), IgG']
    ru: [Антитела IgG к хеликобактер пилори, 'Хеликобактер (H. pylori), IgG', Хеликобактер IgG]

sars_cov2_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: sars_cov2
  aliases:
    any: [Anti-SARS-CoV-2 IgG]
    en: [COVID-19 IgG antibodies, SARS-CoV-2 spike IgG antibodies]
    es: [Anticuerpos SARS-CoV-2 IgG]
    de: [SARS-CoV-2-IgG-Antikörper]
    uk: [Антитіла IgG до коронавірусу SARS-CoV-2]
    ru: [Антитела IgG к коронавирусу SARS-CoV-2]

widal_typhi_o:
  specimen: blood
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: typhoid
  aliases:
    any: [S. Typhi O, S. Typhi TO, Widal O, Widal O antigen]
    en: [Widal S. Typhi O, S. Typhi O antigen]
    es: [Tífico O]
    de: [S. Typhi O Antikörper]
    uk: ['Реакція Відаля, S. Typhi O']
    ru: ['Реакция Видаля, S. Typhi O']

widal_typhi_h:
  specimen: blood
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: typhoid
  aliases:
    any: [S. Typhi H, S. Typhi TH, Widal H, Widal H antigen]
    en: [Widal S. Typhi H, S. Typhi H antigen]
    es: [Tífico H]
    de: [S. Typhi H Antikörper]
    uk: ['Реакція Відаля, S. Typhi H']
    ru: ['Реакция Видаля, S. Typhi H']

widal_paratyphi_a:
  specimen: blood
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: typhoid
  aliases:
    any: [S. Paratyphi A, S. Paratyphi AH]
    en: [Widal S. Paratyphi A, S. Paratyphi A antigen]
    es: [Paratífico A]
    de: [S. Paratyphi A Antikörper]
    uk: ['Реакція Відаля, S. Paratyphi A']
    ru: ['Реакция Видаля, S. Paratyphi A']

widal_paratyphi_b:
  specimen: blood
  has_near_bound_margin: false
  is_read_by_cutoff: true
  group: typhoid
  aliases:
    any: [S. Paratyphi B, S. Paratyphi BH]
    en: [Widal S. Paratyphi B, S. Paratyphi B antigen]
    es: [Paratífico B]
    de: [S. Paratyphi B Antikörper]
    uk: ['Реакція Відаля, S. Paratyphi B']
    ru: ['Реакция Видаля, S. Paratyphi B']

dengue_ns1:
  specimen: blood
  other_units: [U/mL, AU/mL]
  doctor_soon: {high_multiple: 1, is_positive: true}
  has_near_bound_margin: false
  is_normally_negative: true
  group: dengue
  aliases:
    any: [Dengue NS1, NS1 antigen, Dengue NS1 Ag]
    en: [Dengue NS1 antigen]
    es: [Antígeno NS1 de dengue]
    de: [Dengue-NS1-Antigen]
    uk: [Антиген NS1 вірусу денге]
    ru: [Антиген NS1 вируса денге]

dengue_igm:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: dengue
  aliases:
    en: [Dengue IgM antibodies]
    es: [Anticuerpos dengue IgM]
    de: [Dengue-IgM-Antikörper]
    uk: [Антитіла IgM до вірусу денге]
    ru: [Антитела IgM к вирусу денге]

dengue_igg:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  group: dengue
  aliases:
    en: [Dengue IgG antibodies]
    es: [Anticuerpos dengue IgG]
    de: [Dengue-IgG-Antikörper]
    uk: [Антитіла IgG до вірусу денге]
    ru: [Антитела IgG к вирусу денге]

chagas_antibodies:
  specimen: blood
  other_units: [U/mL, AU/mL]
  has_near_bound_margin: false
  is_normally_negative: true
  positive_meaning: screening
  group: chagas
  aliases:
    any: [Chagas, Chagas IgG, Trypanosoma cruzi antibodies, Trypanosoma cruzi IgG, T. cruzi IgG]
    en: [Chagas antibodies]
    es: [Chagas HAI, Serología para Chagas, Chagas hemaglutinación indirecta, Enfermedad de Chagas]
    de: [Chagas-Antikörper]
    uk: [Антитіла до збудника хвороби Шагаса]
    ru: [Антитела к возбудителю болезни Шагаса]

malaria_parasites:
  specimen: blood
  doctor_soon: {is_positive: true}
  has_near_bound_margin: false
  is_normally_negative: true
  group: malaria
  aliases:
    en: [Malaria parasites, Malarial parasites, Malaria smear, Smear for malarial parasites, Malaria thick film, MP smear]
    es: [Gota gruesa, Gota gruesa para malaria]
    de: [Dicker Tropfen, Plasmodien]
    uk: [Малярійні плазмодії]
    ru: [Малярийные плазмодии, Кровь на малярию]
