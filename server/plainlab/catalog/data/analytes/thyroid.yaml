tsh:
  specimen: blood
  unit: mIU/L
  plausible: {low: 0, high: 1500}
  doctor_soon: {low: 0.05, high: 10}
  group: thyroid
  aliases:
    any: [TSH, TSH us, hsTSH, sTSH, uTSH, TSH3, TSH3-UL]
    en: [Thyroid stimulating hormone, Thyrotropin, TSH ultrasensitive, TSH sensitive, TSH w reflex to FT4, TSH with reflex to free T4,
      TSH reflex, Thyroid stimulating hormone ultrasensitive, Thyrotropin ultrasensitive, TSH progressive]
    es: [Tirotropina, Tirotrofina, Hormona estimulante de tiroides, Hormona tiroestimulante, H. tiroestimulante, TSH ultrasensible,
      Hormona estimulante de tiroides ultrasensible, Hormona tirotropa, Hormona estimulante del tiroides, Hormona estimuladora de tiroides,
      Hormona tiroidea estimulante, Tirotrofina ultrasensible]
    de: [Thyreotropin, TSH hypersensitiv, Thyreoidea-stimulierendes Hormon, Thyreoideastimulierendes Hormon, Thyreotropes Hormon,
      Schilddrüsenstimulierendes Hormon]
    uk: [Тиреотропний гормон, ТТГ, Тиреотропін, Тиреотропний гормон гіпофіза]
    ru: [Тиреотропный гормон, Тиреотропин, ТТГ чувствительный, Тиреостимулирующий гормон]

free_t4:
  specimen: blood
  unit: pmol/L
  molar_mass: 776.87
  plausible: {low: 0.3, high: 200}
  doctor_soon: {low: 5, high_multiple: 2}
  group: thyroid
  aliases:
    any: [FT4, T4L]
    en: [Free T4, Free thyroxine, T4 free (direct)]
    es: [T4 libre, Tiroxina libre, Tetrayodotironina libre, Tiroxina no unida a proteína]
    de: [Freies T4, Freies Tetrajodthyronin]
    uk: [Тироксин вільний, вТ4, Т4в, Т4 віл., Тироксин віл.]
    ru: [Тироксин свободный, свТ4, сТ4]

free_t3:
  specimen: blood
  unit: pmol/L
  molar_mass: 650.97
  plausible: {low: 0.3, high: 80}
  doctor_soon: {high_multiple: 2}
  group: thyroid
  aliases:
    any: [FT3, T3L]
    en: [Free T3, Free triiodothyronine, Free tri-iodothyronine]
    es: [T3 libre, Triyodotironina libre]
    de: [Freies Trijodthyronin]
    uk: [Трийодтиронін вільний, вТ3, Т3в, Т3 віл., Трийодтиронін віл.]
    ru: [Трийодтиронин свободный, свТ3, сТ3]

total_t4:
  specimen: blood
  unit: nmol/L
  molar_mass: 776.87
  plausible: {low: 1, high: 700}
  group: thyroid
  aliases:
    any: [T4, TT4]
    en: [Total T4, Thyroxine]
    es: [Tiroxina total, Tetrayodotironina]
    de: [Gesamt-Thyroxin]
    uk: [Тироксин загальний]
    ru: [Тироксин общий]

total_t3:
  specimen: blood
  unit: nmol/L
  molar_mass: 650.97
  plausible: {low: 0.05, high: 20}
  group: thyroid
  aliases:
    any: [T3, TT3]
    en: [Total T3, Triiodothyronine, Tri-iodothyronine]
    es: [Triyodotironina total]
    de: [Trijodthyronin]
    uk: [Трийодтиронін загальний]
    ru: [Трийодтиронин общий]

reverse_t3:
  specimen: blood
  unit: ng/dL
  molar_mass: 650.97
  plausible: {low: 0, high: 300}
  group: thyroid
  aliases:
    any: [rT3]
    en: [Reverse T3]
    es: [T3 reversa, T3 inversa]
    de: [Reverses T3]
    uk: [Реверсивний T3]
    ru: [Реверсивный T3]

t3_uptake:
  specimen: blood
  unit: '%'
  plausible: {low: 5, high: 80}
  has_near_bound_margin: false
  group: thyroid
  aliases:
    any: [T3U, T-uptake]
    en: [T3 uptake, Thyroid uptake]
    es: [Captación de T3, T3 captación]
    de: [T3-Uptake]
    uk: [Поглинання тиреоїдних гормонів, Тест поглинання Т3]
    ru: [Поглощение тиреоидных гормонов, Тест поглощения Т3]

tpo_antibodies:
  specimen: blood
  unit: IU/mL
  plausible: {low: 0, high: 50000}
  has_near_bound_margin: false
  is_normally_negative: true
  group: thyroid
  aliases:
    any: [Anti-TPO, TPO, aTPO, TPOAb]
    en: [Thyroid peroxidase antibodies, Microsomal antibodies, Antithyroid peroxidase antibodies]
    es: [Anticuerpos anti peroxidasa tiroidea, Anticuerpos antiperoxidasa, Anticuerpos antimicrosomales, Anti tiroperoxidasa,
      Ac. antiperoxidasa tiroidea, Anticuerpos antitiroperoxidasa, Anticuerpos antitiroideos peroxidasa, Anticuerpos anti peroxidasa,
      Anticuerpos microsomales tiroideos]
    de: [Thyreoperoxidase-Antikörper, MAK, Schilddrüsenperoxidase-Antikörper]
    uk: [Антитіла до тиреопероксидази, 'Пероксидаза щитоподібної залози, антитіла', АТПО, Антитіла до ТПО]
    ru: [Антитела к тиреоидной пероксидазе, Антитела к тиреопероксидазе, Анти-ТПО, антиТПО, Антитела к микросомальной тиреопероксидазе,
      Антитела к пероксидазе щитовидной железы]

thyroglobulin_antibodies:
  specimen: blood
  unit: IU/mL
  plausible: {low: 0, high: 50000}
  has_near_bound_margin: false
  is_normally_negative: true
  group: thyroid
  aliases:
    any: [Anti-Tg, TgAb, ATG]
    en: [Thyroglobulin antibodies, Antithyroglobulin antibodies]
    es: [Anticuerpos antitiroglobulina]
    de: [Thyreoglobulin-Antikörper, TAK]
    uk: [Антитіла до тиреоглобуліну, АТТГ]
    ru: [Антитела к тиреоглобулину, Анти-ТГ, антиТГ]

tsh_receptor_antibodies:
  specimen: blood
  unit: IU/L
  plausible: {low: 0, high: 1000}
  has_near_bound_margin: false
  is_normally_negative: true
  group: thyroid
  aliases:
    any: [TRAb, TRAK, Anti-TSHR]
    en: [TSH receptor antibodies, Thyrotropin receptor antibodies]
    es: [Anticuerpos anti receptor de TSH, Anticuerpos antirreceptor de TSH]
    de: [TSH-Rezeptor-Antikörper]
    uk: [Антитіла до рецепторів ТТГ, АТрТТГ]
    ru: [Антитела к рецепторам ТТГ, АТ к рТТГ, Антитела к рецепторам тиреотропного гормона]

thyroglobulin:
  specimen: blood
  unit: ng/mL
  plausible: {low: 0, high: 100000}
  has_near_bound_margin: false
  group: thyroid
  aliases:
    any: [TG]
    en: [Thyroglobulin]
    es: [Tiroglobulina]
    de: [Thyreoglobulin]
    uk: [Тиреоглобулін]
    ru: [Тиреоглобулин, ТГ]

calcitonin:
  specimen: blood
  unit: pg/mL
  molar_mass: 3418
  plausible: {low: 0, high: 100000}
  doctor_soon: {high: 100}
  has_near_bound_margin: false
  group: thyroid
  aliases:
    en: [Calcitonin]
    es: [Calcitonina]
    de: [Calcitonin]
    uk: [Кальцитонін]
    ru: [Кальцитонин]
