# A unit is a numerator and any number of denominators. Case, spaces, full stops and brackets are ignored.

prefixes:
  1: ['']
  1e3: [k, kilo, к, кило, кіло]
  1e-1: [d, deci, д, деци]
  1e-3: [m, milli, mili, м, милли, мілі]
  1e-6: [u, mc, mk, micro, mikro, мк, микро, мікро]
  1e-9: [n, nano, н, нано]
  1e-12: [p, pico, piko, п, пико, піко]
  1e-15: [f, femto, ф, фемто]

# Each of these combines with every prefix.
prefixed_terms:
  - {dimension: mass, scale: 1, spellings: [g, gm, gms, gr, grs, gram, grams, gramm, gramo, gramos, г, гр, грамм, грам]}
  - {dimension: amount, scale: 1, spellings: [mol, mole, moles, моль, мол]}
  - {dimension: charge, scale: 1, spellings: [eq, val, экв, екв]}
  - {dimension: volume, scale: 1, spellings: [l, lt, litre, litres, liter, liters, litro, litros, л, литр, літр]}
  - {dimension: activity, scale: 1, spellings: [u, iu, ui, ie, lu, unit, units, unidades, е, ед, од, ме, мо]}
  - {dimension: activity, scale: 6e7, spellings: [kat, кат]}
  - {dimension: osmoles, scale: 1, spellings: [osm, osmol, осм, осмоль]}

# These win over a prefixed term of the same spelling.
terms:
  - {dimension: activity, scale: 1, spellings: [МЕ, МО, E]}
  - {dimension: arbitrary, scale: 1, spellings: [AU, UA, RU, RE, AE, BAU, GPL, MPL, GPL-U, MPL-U, GPL U, MPL U, отн.ед, усл.ед, у.е, ум.од, відн.од, S-H, ед.S-H, од.S-H]}
  - {dimension: volume, scale: 1e-6, spellings: [mm3, mm^3, cumm, cmm, mmc, мм3, мм^3, куб.мм]}
  - {dimension: volume, scale: 1e-15, spellings: [um3, um^3, u3, u^3, cu.um, мкм3, мкм^3, куб.мкм]}
  - {dimension: volume, scale: 1e-3, spellings: [cc, cm3, cm^3]}
  - {dimension: volume, scale: 0.1, spellings: [100ml, 100мл]}
  - {dimension: count, scale: 1, spellings: ['1', cell, cells, cel, cels, células, celulas, Zellen, Ery, Leu, Leuko, RBC, WBC, кл, клеток, клітин, клет, шт]}
  - {dimension: fraction, scale: 0.01, spellings: ['%', percent, Prozent, por ciento, Vol%, '%CV', rel%, '%Hb', '% d. Norm', '% of total Hb', проц, процент, процентов]}
  - {dimension: fraction, scale: 0.001, spellings: [‰, promille, промилле, проміле]}
  - {dimension: time, scale: 1, spellings: [s, sec, secs, second, seconds, seg, segundos, sek, Sekunden, с, c, сек, секунд, секунды]}
  - {dimension: time, scale: 60, spellings: [min, mins, minute, minutes, minuto, minutos, Minuten, мин, минут, хв, хвилин]}
  - {dimension: time, scale: 3600, spellings: [h, hr, hrs, hour, hora, Std, Stunde, 1h, 1hr, 1st hr, 1st hour, 1 hour, 1ª hora, 1ªh, 1ra hora, 1.Std, ч, час, год, годину]}
  - {dimension: time, scale: 7200, spellings: [2h, 2hr, 2.Std, 2ª hora]}
  - {dimension: time, scale: 86400, spellings: [24h, 24hr, 24hrs, 24 hours, 24 horas, 24 Std, d, day, día, die, Tag, сут, сутки, 24ч, доб, добу, доба, 24год]}
  - {dimension: length, scale: 1, spellings: [mm, мм]}
  - {dimension: pressure, scale: 1, spellings: [mmHg, Torr, мм рт.ст.]}
  - {dimension: pressure, scale: 7.50062, spellings: [kPa, кПа]}
  - {dimension: field, scale: 1, spellings: [HPF, field, campo, cpo, GF, Gesichtsfeld, BF]}
  - {dimension: low_power_field, scale: 1, spellings: [LPF]}
  - dimension: body_surface
    scale: 1
    spellings: ['1.73', '1,73', 1.73m, '1,73m', 1.73m2, '1,73m2', 1.73m^2, '1,73m^2', 1.73m*2, 1.73sq.m, 1.73qm, '1,73qm', 1.73mt2,
      '1,73mt2', 1.73mt^2, '1,73mt^2', 1.73м2, '1,73м2', 1.73м^2, '1,73м^2', 1.73 кв.м, '1,73 кв.м', 1.73м, '1,73м']
  - dimension: dimensionless
    scale: 1
    spellings: [ratio, index, índice, indice, Quotient, pH, INR, COI, ICO, titer, titre, título, индекс, індекс, коэф, коеф,
      коэф.позитив, коэффициент, коефіцієнт, КП, ИП, титр, ед.pH, од.pH]

multipliers:
  1e3: [k, th, thou, thous, thousand, thousands, mil, miles, tsd, тыс, тысяч, тис]
  1e5: [lakh, lakhs, lac, lacs]
  1e6: [m, mill, mills, mln, million, millions, millon, millón, millones, mio, млн]
  1e9: [giga, gpt, млрд]
  1e12: [t, tera, tpt, т]

# Spellings that do not follow the pattern, by the unit that they stand for.
rewrites:
  /hpf: [HPF, в п.з., в п.зр., в п/зр, в п/з, п/зр, п/з, в поле зрения, в полі зору, у п/з, у п/зр, у полі зору, ед/п.зр, кл/п.зр, кл. в п/зр, ед. в п/зр, x campo, xc, p/campo, /c]
  /lpf: [LPF]
  /ul: [cumm, cmm, mm3, mm^3]
  mmol/l: [мМ/л, mM/L]
  umol/l: [мкМ/л, µM/L, µM]
  nmol/l: [нМ/л, nM/L, nM]
  g/dl: [g%, gm%, gms%, gr%, г%]
  mg/dl: [mg%, mgs%, мг%]
  ug/dl: [ug%, mcg%, мкг%]
  '%': [/100 WBC, /100 WBCs, /100 Leuko, /100 лейк, /100 лейкоцитов, на 100 лейкоцитов]
  index: [S/CO, OD ratio]
  mm/h: [mm in 1st hr, mm 1st hr, mm n.W., mm/h n.W.]
  pg: [pg/cell, pg/Ery, пг/кл]
  ml/min/173: [mL/min/BSA, mL/min/KOF, mL/min x 1.73m2, mL/min/1.73m2 KOF]

# Regular expressions for the few spellings whose case matters: G/l is 10^9/L, and мЕ is a thousandth of МЕ.
case_sensitive_rewrites:
  - ['^[(\[]?[GГ] ?/ ?[lLл][)\]]?$', 10^9/L]
  - ['^мЕ(?=/)', mU]
  - ['^(мк|м)?М(?:Ед|Од)', '\1МЕ']

division_words: [per, por, pro, на, в]

# Words that name what was measured and leave the unit unchanged.
annotations: [creatinine, creatinina, kreatinin, creat, crea, krea, креатинина, креатинин, креатиніну, креат, alb, h2o, stuhl, stool, heces, кала]

qualifiers:
  feu: [feu, uef, феу, фео]
  ddu: [ddu]
