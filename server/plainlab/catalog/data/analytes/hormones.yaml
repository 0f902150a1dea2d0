lh:
  specimen: blood
  unit: IU/L
  plausible: {low: 0, high: 300}
  is_cycle_dependent: true
  group: sex_hormones
  aliases:
    any: [LH]
    en: [Luteinizing hormone, Luteinising hormone, Lutropin]
    es: [Hormona luteinizante, H. luteinizante, Hormona luteoestimulante]
    de: [Luteinisierendes Hormon]
    uk: [Лютеїнізуючий гормон, ЛГ, Лютеїнізувальний гормон]
    ru: [Лютеинизирующий гормон, ЛГ, Лютропин]

fsh:
  specimen: blood
  unit: IU/L
  plausible: {low: 0, high: 350}
  is_cycle_dependent: true
  group: sex_hormones
  aliases:
    any: [FSH]
    en: [Follicle stimulating hormone, Follitropin, Follicular stimulating hormone]
    es: [Hormona folículo estimulante, Hormona foliculoestimulante, H. folículo estimulante, Foliculotropina]
    de: [Follikelstimulierendes Hormon]
    uk: [Фолікулостимулюючий гормон, ФСГ, Фолікулостимулювальний гормон]
    ru: [Фолликулостимулирующий гормон, ФСГ, Фоллитропин]

lh_fsh_ratio:
  specimen: blood
  plausible: {low: 0, high: 30}
  has_near_bound_margin: false
  is_cycle_dependent: true
  group: sex_hormones
  aliases:
    any: [LH/FSH]
    en: [LH/FSH ratio]
    es: [Cociente LH/FSH]
    de: [LH/FSH-Quotient]
    uk: [ЛГ/ФСГ]
    ru: [ЛГ/ФСГ]

estradiol:
  specimen: blood
  unit: pmol/L
  molar_mass: 272.38
  plausible: {low: 0, high: 400000}
  is_cycle_dependent: true
  is_raised_in_pregnancy: true
  group: sex_hormones
  aliases:
    any: [E2]
    en: [Estradiol, Oestradiol, 17-beta estradiol, Estradiol sensitive, 17b-estradiol]
    es: [Estradiol]
    de: [Östradiol, 17-beta-Östradiol, 17-ß-Östradiol]
    uk: [Естрадіол]
    ru: [Эстрадиол, 17-бета-эстрадиол]

estrone:
  specimen: blood
  unit: pmol/L
  molar_mass: 270.37
  plausible: {low: 0, high: 100000}
  is_cycle_dependent: true
  is_raised_in_pregnancy: true
  group: sex_hormones
  aliases:
    any: [E1]
    en: [Estrone]
    es: [Estrona]
    de: [Östron]
    uk: [Естрон]
    ru: [Эстрон]

free_estriol:
  specimen: blood
  unit: nmol/L
  molar_mass: 288.38
  plausible: {low: 0, high: 300}
  has_near_bound_margin: false
  group: pregnancy
  aliases:
    any: [uE3]
    en: [Free estriol, Unconjugated estriol]
    es: [Estriol libre]
    de: [Freies Östriol]
    uk: [Естріол вільний]
    ru: [Эстриол свободный]

progesterone:
  specimen: blood
  unit: nmol/L
  molar_mass: 314.46
  plausible: {low: 0, high: 2000}
  is_cycle_dependent: true
  is_raised_in_pregnancy: true
  group: sex_hormones
  aliases:
    any: [PROG, P4]
    en: [Progesterone]
    es: [Progesterona]
    de: [Progesteron]
    uk: [Прогестерон]
    ru: [Прогестерон]

hydroxyprogesterone_17:
  specimen: blood
  unit: nmol/L
  molar_mass: 330.46
  plausible: {low: 0, high: 2000}
  is_cycle_dependent: true
  is_raised_in_pregnancy: true
  group: sex_hormones
  aliases:
    any: [17-OHP]
    en: [17-OH progesterone, 17-hydroxyprogesterone, 17-alpha-hydroxyprogesterone, 17-alpha-OH progesterone]
    es: [17-hidroxiprogesterona]
    de: [17-OH-Progesteron]
    uk: [17-ОН-прогестерон, 17-гідроксипрогестерон]
    ru: [17-ОН-прогестерон, 17-оксипрогестерон, 17-ОП, 17-ОПГ]

prolactin:
  specimen: blood
  unit: ng/mL
  equivalents: [{unit: mIU/L, factor: 0.04717}]
  plausible: {low: 0, high: 30000}
  doctor_soon: {high_multiple: 5}
  is_raised_in_pregnancy: true
  group: sex_hormones
  aliases:
    any: [PRL]
    en: [Prolactin]
    es: [Prolactina, Prolactinemia]
    de: [Prolaktin]
    uk: [Пролактин]
    ru: [Пролактин, ПРЛ]

macroprolactin:
  specimen: blood
  unit: '%'
  other_units: [ng/mL, mIU/L]
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: sex_hormones
  aliases:
    en: [Macroprolactin]
    es: [Macroprolactina]
    de: [Makroprolaktin]
    uk: [Макропролактин]
    ru: [Макропролактин]

amh:
  specimen: blood
  unit: ng/mL
  equivalents: [{unit: pmol/L, factor: 0.14}]
  plausible: {low: 0, high: 1200}
  group: sex_hormones
  aliases:
    any: [AMH]
    en: [Anti-Müllerian hormone, Mullerian inhibiting substance]
    es: [Hormona antimülleriana]
    de: [Anti-Müller-Hormon]
    uk: [Антимюллерів гормон, АМГ, Антимюллерівський гормон]
    ru: [Антимюллеров гормон, Анти-Мюллеров гормон, АМГ]

inhibin_b:
  specimen: blood
  unit: pg/mL
  plausible: {low: 0, high: 5000}
  is_cycle_dependent: true
  group: sex_hormones
  aliases:
    en: [Inhibin B]
    es: [Inhibina B]
    de: [Inhibin B]
    uk: [Інгібін B]
    ru: [Ингибин B]

hcg:
  specimen: blood
  unit: IU/L
  plausible: {low: 0, high: 3000000}
  has_near_bound_margin: false
  is_read_by_cutoff: true
  is_raised_in_pregnancy: true
  group: pregnancy
  aliases:
    any: [hCG, Beta-hCG, b-hCG, ß-hCG]
    en: [Human chorionic gonadotropin, Chorionic gonadotropin, hCG beta subunit, Beta human chorionic gonadotropin, Chorionic gonadotrophin,
      Human chorionic gonadotrophin]
    es: [Gonadotropina coriónica, Gonadotropina coriónica humana, Gonadotropina coriónica subunidad beta, Subunidad beta hCG,
      Fracción beta de hCG, Gonadotrofina coriónica humana, Hormona gonadotropina coriónica]
    de: [Humanes Choriongonadotropin, Choriongonadotropin]
    uk: [ХГЛ, Бета-ХГЛ, Хоріонічний гонадотропін людини, Бета-субодиниця ХГЛ]
    ru: [ХГЧ, Бета-ХГЧ, Хорионический гонадотропин, Хорионический гонадотропин человека, Бета-субъединица ХГЧ,
      Бета-субъединица хорионического гонадотропина человека]

free_beta_hcg:
  specimen: blood
  unit: ng/mL
  other_units: [IU/L]
  plausible: {low: 0, high: 2000}
  has_near_bound_margin: false
  group: pregnancy
  aliases:
    any: [Free b-hCG]
    en: [Free beta-hCG, Free hCG beta subunit]
    es: [Beta-hCG libre, Subunidad beta libre de hCG]
    de: [Freies beta-hCG, Freies ß-hCG]
    uk: [Вільний бета-ХГЛ, Вільна бета-субодиниця ХГЛ]
    ru: [Свободный бета-ХГЧ, Свободная бета-субъединица ХГЧ]

papp_a:
  specimen: blood
  unit: IU/L
  other_units: [mg/L]
  plausible: {low: 0, high: 200}
  has_near_bound_margin: false
  group: pregnancy
  aliases:
    any: [PAPP-A]
    en: [Pregnancy-associated plasma protein A]
    es: [Proteína plasmática A asociada al embarazo]
    de: [PAPP-A]
    uk: [ПАПП-А]
    ru: [Ассоциированный с беременностью протеин A, ПАПП-А]

testosterone:
  specimen: blood
  unit: nmol/L
  molar_mass: 288.42
  plausible: {low: 0, high: 250}
  group: sex_hormones
  aliases:
    en: [Testosterone]
    es: [Testosterona]
    de: [Gesamttestosteron]
    uk: [Тестостерон]
    ru: [Тестостерон]

free_testosterone:
  specimen: blood
  unit: pmol/L
  molar_mass: 288.42
  other_units: ['%']
  plausible: {low: 0, high: 6000}
  group: sex_hormones
  aliases:
    en: [Free testosterone, Free testosterone (direct)]
    es: [Testosterona libre]
    de: [Freies Testosteron]
    uk: [Тестостерон вільний]
    ru: [Тестостерон свободный]

bioavailable_testosterone:
  specimen: blood
  unit: nmol/L
  molar_mass: 288.42
  other_units: ['%']
  plausible: {low: 0, high: 150}
  group: sex_hormones
  aliases:
    en: [Bioavailable testosterone]
    es: [Testosterona biodisponible]
    de: [Bioverfügbares Testosteron]
    uk: [Біодоступний тестостерон]
    ru: [Биодоступный тестостерон]

shbg:
  specimen: blood
  unit: nmol/L
  other_units: [µg/mL]
  plausible: {low: 1, high: 1200}
  is_raised_in_pregnancy: true
  group: sex_hormones
  aliases:
    any: [SHBG]
    en: [Sex hormone binding globulin, Sex horm binding glob]
    es: [Globulina transportadora de hormonas sexuales, Globulina fijadora de hormonas sexuales, Globulina ligadora de hormonas sexuales,
      Globulina de unión a hormonas sexuales]
    de: [Sexualhormon-bindendes Globulin]
    uk: ['Глобулін, що зв’язує статеві гормони', ГЗСГ, 'Глобулін, який зв’язує статеві гормони', СЗГ, Секс-стероїд-зв’язуючий глобулін]
    ru: ['Глобулин, связывающий половые гормоны', ГСПГ, Секс-связывающий глобулин, ГСПС, Секс-стероид-связывающий глобулин]

free_androgen_index:
  specimen: blood
  unit: '%'
  plausible: {low: 0, high: 600}
  has_near_bound_margin: false
  group: sex_hormones
  aliases:
    any: [FAI]
    en: [Free androgen index, Free testosterone index]
    es: [Índice de andrógenos libres]
    de: [Freier Androgenindex]
    uk: [Індекс вільного тестостерону, Індекс вільних андрогенів, ІВА]
    ru: [Индекс свободного тестостерона, Индекс свободных андрогенов, ИСА, ИСТ]

dihydrotestosterone:
  specimen: blood
  unit: pg/mL
  molar_mass: 290.44
  plausible: {low: 0, high: 10000}
  group: sex_hormones
  aliases:
    any: [DHT]
    en: [Dihydrotestosterone]
    es: [Dihidrotestosterona]
    de: [Dihydrotestosteron]
    uk: [Дигідротестостерон]
    ru: [Дигидротестостерон, ДГТ]

androstenedione:
  specimen: blood
  unit: nmol/L
  molar_mass: 286.41
  plausible: {low: 0, high: 300}
  group: sex_hormones
  aliases:
    en: [Androstenedione]
    es: [Androstenediona, Delta 4 androstenediona]
    de: [Androstendion]
    uk: [Андростендіон]
    ru: [Андростендион]

dhea_sulfate:
  specimen: blood
  unit: µmol/L
  molar_mass: 368.49
  plausible: {low: 0, high: 120}
  group: sex_hormones
  aliases:
    any: [DHEA-S, DHEA-SO4, SDHEA]
    en: [DHEA sulfate, Dehydroepiandrosterone sulfate]
    es: [Sulfato de dehidroepiandrosterona, Deshidroepiandrosterona sulfato]
    de: [DHEA-Sulfat]
    uk: [Дегідроепіандростерон-сульфат, ДГЕА-С, ДГЕА-сульфат]
    ru: [Дегидроэпиандростерон-сульфат, ДГЭА-С, ДГЭА-сульфат, ДЭА-SO4, ДЭА-С, ДГЭА-SO4, ДЭА-сульфат]

cortisol:
  specimen: blood
  unit: nmol/L
  molar_mass: 362.46
  plausible: {low: 0, high: 8000}
  doctor_soon: {low: 80}
  group: adrenal
  aliases:
    en: [Cortisol, Cortisol AM, Morning cortisol, Cortisol 8 AM, Cortisol 9 AM]
    es: [Cortisol matutino, Cortisolemia, Cortisol matinal, Cortisol mañana]
    de: [Kortisol morgens]
    uk: [Кортизол]
    ru: [Кортизол]

evening_cortisol:
  specimen: blood
  unit: nmol/L
  molar_mass: 362.46
  plausible: {low: 0, high: 8000}
  group: adrenal
  aliases:
    en: [Evening cortisol, Cortisol 4 PM, Cortisol 8 PM, Cortisol 11 PM]
    es: [Cortisol vespertino]
    de: [Kortisol abends]
    uk: [Кортизол вечірній]
    ru: [Кортизол вечерний]

salivary_cortisol:
  specimen: saliva
  unit: nmol/L
  molar_mass: 362.46
  plausible: {low: 0, high: 1000}
  group: adrenal
  aliases:
    en: [Salivary cortisol, Salivary free cortisol]
    es: [Cortisol en saliva]
    de: [Cortisol im Speichel]
    uk: [Кортизол у слині]
    ru: [Кортизол в слюне, Кортизол слюна, Свободный кортизол слюна]

acth:
  specimen: blood
  unit: pg/mL
  molar_mass: 4541
  plausible: {low: 0, high: 10000}
  group: adrenal
  aliases:
    any: [ACTH]
    en: [Adrenocorticotropic hormone, Corticotropin, Adrenocorticotrophic hormone]
    es: [Hormona adrenocorticotropa, Corticotrofina]
    de: [Adrenocorticotropes Hormon]
    uk: [Адренокортикотропний гормон, АКТГ]
    ru: [Адренокортикотропный гормон, АКТГ, Кортикотропин]

aldosterone:
  specimen: blood
  unit: pmol/L
  molar_mass: 360.44
  plausible: {low: 0, high: 30000}
  group: adrenal
  aliases:
    en: [Aldosterone]
    es: [Aldosterona]
    de: [Aldosteron]
    uk: [Альдостерон]
    ru: [Альдостерон]

renin:
  specimen: blood
  unit: mIU/L
  other_units: [ng/L]
  plausible: {low: 0, high: 20000}
  group: adrenal
  aliases:
    en: [Renin, Direct renin]
    es: [Renina]
    de: [Renin]
    uk: [Ренін]
    ru: [Ренин, Ренин прямой]

renin_activity:
  specimen: blood
  unit: ng/mL/h
  other_units: [nmol/L/h]
  plausible: {low: 0, high: 200}
  group: adrenal
  aliases:
    any: [PRA, ARP]
    en: [Plasma renin activity]
    es: [Actividad de renina]
    de: [Reninaktivität]
    uk: [Активність реніну]
    ru: [Активность ренина]

aldosterone_renin_ratio:
  specimen: blood
  has_near_bound_margin: false
  group: adrenal
  aliases:
    any: [ARR, ARQ]
    en: [Aldosterone/renin, Aldosterone-renin ratio]
    es: [Aldosterona/renina]
    de: [Aldosteron-Renin-Quotient]
    uk: [Альдостерон-ренінове співвідношення]
    ru: [Альдостерон-рениновое соотношение]

metanephrine:
  specimen: blood
  unit: pg/mL
  molar_mass: 197.23
  plausible: {low: 0, high: 30000}
  doctor_soon: {high_multiple: 3}
  group: adrenal
  aliases:
    en: [Metanephrine, Free metanephrine]
    es: [Metanefrina]
    de: [Metanephrin]
    uk: [Метанефрин]
    ru: [Метанефрин, Метанефрин свободный]

normetanephrine:
  specimen: blood
  unit: pg/mL
  molar_mass: 183.2
  plausible: {low: 0, high: 60000}
  doctor_soon: {high_multiple: 3}
  group: adrenal
  aliases:
    en: [Normetanephrine, Free normetanephrine]
    es: [Normetanefrina]
    de: [Normetanephrin]
    uk: [Норметанефрин]
    ru: [Норметанефрин, Норметанефрин свободный]

growth_hormone:
  specimen: blood
  unit: ng/mL
  equivalents: [{unit: mIU/L, factor: 0.333333}]
  plausible: {low: 0, high: 1000}
  has_near_bound_margin: false
  group: growth
  aliases:
    any: [GH, hGH, STH]
    en: [Growth hormone, Somatotropin, Human growth hormone]
    es: [Hormona de crecimiento, Somatotrofina]
    de: [Wachstumshormon]
    uk: [Соматотропний гормон, СТГ]
    ru: [Соматотропный гормон, Гормон роста, СТГ, Соматотропин]

igf1:
  specimen: blood
  unit: ng/mL
  molar_mass: 7649
  plausible: {low: 1, high: 2500}
  group: growth
  aliases:
    any: [IGF-1, IGF-I]
    en: [Insulin-like growth factor 1, Somatomedin C]
    es: [Factor de crecimiento insulínico tipo 1, Factor de crecimiento similar a la insulina 1]
    de: [Somatomedin C, Insulinähnlicher Wachstumsfaktor 1]
    uk: [Інсуліноподібний фактор росту 1, ІФР-1]
    ru: [Инсулиноподобный фактор роста 1, Соматомедин C, ИФР-1, Инсулиноподобный фактор роста I, ИПФР-1]

gastrin:
  specimen: blood
  unit: pg/mL
  molar_mass: 2098
  plausible: {low: 0, high: 200000}
  group: gastrin
  aliases:
    en: [Gastrin]
    es: [Gastrina]
    de: [Gastrin]
    uk: [Гастрин]
    ru: [Гастрин]
