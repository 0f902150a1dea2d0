semen_volume:
  specimen: other
  unit: mL
  plausible: {low: 0, high: 20}
  has_near_bound_margin: false
  group: semen
  aliases:
    en: [Semen volume]
    es: [Volumen del eyaculado]
    de: [Ejakulatvolumen, Volumen Ejakulat]
    uk: [Об’єм еякуляту]
    ru: [Объем эякулята]

sperm_concentration:
  specimen: other
  unit: 10^6/mL
  plausible: {low: 0, high: 1500}
  has_near_bound_margin: false
  group: semen
  aliases:
    en: [Sperm concentration, Sperm count, Sperm density]
    es: [Concentración espermática, Espermatozoides por mL]
    de: [Spermienkonzentration, Spermiendichte]
    uk: [Концентрація сперматозоїдів]
    ru: [Концентрация сперматозоидов]

sperm_total_count:
  specimen: other
  unit: 10^6
  plausible: {low: 0, high: 10000}
  has_near_bound_margin: false
  group: semen
  aliases:
    en: [Total sperm count, Total sperm number, Sperm per ejaculate]
    es: [Recuento total de espermatozoides]
    de: [Gesamtspermienzahl, Spermiengesamtzahl]
    uk: [Загальна кількість сперматозоїдів]
    ru: [Общее количество сперматозоидов]

sperm_progressive_motility:
  specimen: other
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  has_subtypes: true
  group: semen
  aliases:
    en: [Progressive motility, Sperm progressive motility, Progressive motility PR, Progressive motility a+b]
    es: [Movilidad progresiva]
    de: [Progressive Motilität, Progressivmotilität]
    uk: [Прогресивна рухливість]
    ru: [Прогрессивная подвижность]

sperm_total_motility:
  specimen: other
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  has_subtypes: true
  group: semen
  aliases:
    en: [Total motility, Total sperm motility, Total motility PR+NP, Total motility a+b+c]
    es: [Movilidad total]
    de: [Gesamtmotilität, Gesamtbeweglichkeit]
    uk: [Загальна рухливість]
    ru: [Общая подвижность]

sperm_vitality:
  specimen: other
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: semen
  aliases:
    en: [Sperm vitality, Vitality, Live sperm, Sperm viability]
    es: [Vitalidad, Vitalidad espermática, Espermatozoides vivos]
    de: [Vitalität, Vitale Spermien]
    uk: [Життєздатність сперматозоїдів, Живі сперматозоїди]
    ru: [Жизнеспособность сперматозоидов, Живые сперматозоиды]

sperm_normal_forms:
  specimen: other
  unit: '%'
  plausible: {low: 0, high: 100}
  has_near_bound_margin: false
  group: semen
  aliases:
    en: [Normal forms, Sperm morphology normal forms, Normal sperm morphology]
    es: [Formas normales, Espermatozoides normales]
    de: [Normalformen, Morphologie Normalformen]
    uk: [Нормальні форми, Морфологічно нормальні сперматозоїди]
    ru: [Нормальные формы, Морфологически нормальные сперматозоиды]

semen_liquefaction_time:
  specimen: other
  unit: min
  plausible: {low: 0, high: 1440}
  has_near_bound_margin: false
  group: semen
  aliases:
    en: [Liquefaction time, Liquefaction]
    es: [Tiempo de licuefacción, Licuefacción]
    de: [Verflüssigungszeit]
    uk: [Час розрідження]
    ru: [Время разжижения]
