# A unit is a numerator and any number of denominators. Case, spaces, full stops and brackets are ignored.
# "*" also stands for "·" and "×".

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
  - {dimension: mass, scale: 1, spellings: [g, gm, gms, gr, grs, gram, grams, gramm, gramo, gramos, г, гр, грамм, грам, грамів]}
  - {dimension: amount, scale: 1, spellings: [mol, mole, moles, моль, мол]}
  - {dimension: charge, scale: 1, spellings: [eq, val, экв, екв]}
  - {dimension: volume, scale: 1, spellings: [l, lt, litre, litres, liter, liters, litro, litros, л, литр, літр]}
  - {dimension: activity, scale: 1, spellings: [u, iu, ui, ie, lu, unit, units, unidad, unidades, unid, Einheiten, intunit, intlunit, е, ед, од, ме, мо]}
  - {dimension: activity, scale: 6e7, spellings: [kat, кат]}
  - {dimension: osmoles, scale: 1, spellings: [osm, osmol, осм, осмоль]}

# These win over a prefixed term of the same spelling.
terms:
  - {dimension: activity, scale: 1, spellings: [МЕ, МО, E]}
  # Allergen-specific units, which labs also print as kU.
  - {dimension: activity, scale: 1e3, spellings: [kUA, kAU, кЕдА, кЕА, кОдА]}
  - dimension: arbitrary
    scale: 1
    spellings: [AU, UA, RU, UR, RE, AE, BAU, NTU, arb.U, GPL, MPL, APL, GPL-U, MPL-U, GPL U, MPL U, U GPL, U MPL, GPL-Ед, MPL-Ед, U Todd,
      Todd units, отн.ед, усл.ед, у.е, ум.од, у.о, відн.од, опт.ед, опт.од, ед.опт.пл, S-H, ед.S-H, од.S-H, ед.SH, од.SH, SH ед, SH од]
  - {dimension: colonies, scale: 1, spellings: [CFU, UFC, KBE, КОЕ, КУО]}
  - {dimension: multiple_of_median, scale: 1, spellings: [MoM]}
  - {dimension: copies, scale: 1, spellings: [copies, copias, Kopien, копий, копій]}
  - {dimension: volume, scale: 1e-6, spellings: [mm3, mm^3, cumm, cmm, mmc, cubic mm, mm cúbico, мм3, мм^3, куб.мм]}
  - {dimension: volume, scale: 1e-15, spellings: [um3, um^3, u3, u^3, cu.um, cu.micron, cu.microns, cubic microns, micras3, micras cúbicas, мкм3, мкм^3, куб.мкм]}
  - {dimension: volume, scale: 1e-3, spellings: [cc, cm3, cm^3, см3, см^3]}
  - {dimension: volume, scale: 0.1, spellings: [100ml, 100мл]}
  - {dimension: count, scale: 1, spellings: ['1', cell, cells, cel, cels, cél, céls, células, celulas, Zellen, Ery, Leu, Leuko, RBC, WBC,
      кл, клеток, клітин, клет, шт]}
  - {dimension: fraction, scale: 0.01, spellings: ['%', percent, Prozent, por ciento, Vol%, '%CV', rel%, '%Hb', '% d. Norm', '% der Norm', '% of normal',
      '% of total Hb', '% of total Hgb', '% total Hb', '% of Hb', '% Hb total', '% ges. Hb', '% NGSP', '% DCCT', проц, процент, процентов, відсотків]}
  - {dimension: fraction, scale: 0.001, spellings: [‰, promille, промилле, проміле]}
  - {dimension: time, scale: 1, spellings: [s, sec, secs, second, seconds, seg, segs, segundo, segundos, sek, Sekunden, с, c, сек, секунд, секунды]}
  - {dimension: time, scale: 60, spellings: [min, mins, minute, minutes, minuto, minutos, Minuten, мин, минут, хв, хвилин]}
  - {dimension: time, scale: 3600, spellings: [h, hr, hrs, hour, hora, Std, Stunde, 1h, 1hr, 1st hr, 1st hour, 1 hour, 1ª hora, 1ªh, 1ra hora, 1.Std, ч, час, год, годину]}
  # Sedimentation slows down, so its second hour does not convert to mm/h.
  - {dimension: second_hour, scale: 1, spellings: [2h, 2hr, 2.Std, 2ª hora]}
  - {dimension: time, scale: 86400, spellings: [24h, 24hr, 24hrs, 24 hours, 24 horas, 24 Std, d, day, día, die, Tag,
      сут, сутки, 24ч, доб, добу, доба, 24год]}
  - {dimension: length, scale: 1, spellings: [mm, мм]}
  - {dimension: pressure, scale: 1, spellings: [mmHg, Torr, мм рт.ст.]}
  - {dimension: pressure, scale: 7.50062, spellings: [kPa, кПа]}
  - {dimension: field, scale: 1, spellings: [HPF, high power field, field, campo, cpo, GF, Gesichtsfeld, BF]}
  - {dimension: low_power_field, scale: 1, spellings: [LPF, low power field]}
  - dimension: body_surface
    scale: 1
    spellings: ['1.73', '1,73', 1.73m, '1,73m', 1.73m2, '1,73m2', 1.73m^2, '1,73m^2', 1.73m*2, 1.73sq.m, 1.73qm, '1,73qm', 1.73mt2,
      '1,73mt2', 1.73mt^2, '1,73mt^2', 1.73м2, '1,73м2', 1.73м^2, '1,73м^2', 1.73 кв.м, '1,73 кв.м', 1.73м, '1,73м', 1.73sqm, 1.73 square metres,
      1.73m2 BSA, '1,73m2 KOF', '1,73m2 KO', 1.73m2 SC, '1,73m2 SC']
  - dimension: dimensionless
    scale: 1
    spellings: [ratio, index, índice, indice, Quotient, pH, INR, COI, ICO, titer, titre, título, индекс, індекс, коэф, коеф,
      коэф.позитив, коэффициент, коефіцієнт, КП, ИП, ІП, титр, ед.pH, од.pH]

# These are units only after a division sign. Alone, "1 мл" is a result and "2 horas" is part of a name.
denominator_terms:
  - {dimension: volume, scale: 1, spellings: [1л]}
  - {dimension: volume, scale: 0.1, spellings: [100cc]}
  - {dimension: volume, scale: 1e-3, spellings: [1мл, 1ml]}
  - {dimension: volume, scale: 1e-6, spellings: [1мкл, 1мм3, 1мм^3]}
  - dimension: time
    scale: 3600
    spellings: [1st h, Ist hr, Ist hour, first hour, 1 hora, 1° hora, 1º hora, 1°h, 1era hora, primera hora, 1.Stunde, 60min, 1ч, 1час, 1год]
  - {dimension: second_hour, scale: 1, spellings: [2nd hr, 2nd hour, 2da hora, 2 horas, 2.Stunde]}
  - {dimension: time, scale: 86400, spellings: [24hs, dia, 24 часа, 24 години, 24 Stunden]}
  - {dimension: field, scale: 1, spellings: [camp, Blickfeld, п.зр, п.з, поле зрения, полі зору]}

multipliers:
  1e3: [k, th, thou, thous, thousand, thousands, mil, miles, tsd, тыс, тысяч, тис]
  1e5: [lakh, lakhs, lac, lacs]
  1e6: [m, mill, mills, mln, mio, мільйонів, million, millions, millon, millón, millones, млн]
  1e9: [giga, gpt, млрд]
  1e12: [t, tera, tpt, т]

# Spellings that do not follow the pattern, by the unit that they stand for.
rewrites:
  /hpf: [HPF, в п.з., в п.зр., в п/зр, в п/з, п/зр, п/з, в поле зрения, в полі зору, у п/з, у п/зр, у полі зору, ед/п.зр, кл/п.зр, кл. в п/зр, ед. в п/зр, x campo, xc, x cpo,
    p/campo, /c, x/campo, в пз, кл/п/з, кл/п/зр, ед/п/з, од/п/з, од. в п/з, ед. в п/з, кл. в п/з, шт. в п/з, шт. в п/зр]
  /lpf: [LPF]
  /ul: [cumm, cmm, mm3, mm^3, x mm3, x mm^3, x mmc, x µL, cel x mm3, cel x mm^3, p/mm3, p/mm^3, p/mmc, Erys/µl, Leuk/µl,
    эр/мкл, ер/мкл, лейк/мкл, ед/мкл, од/мкл]
  10^3/ul: [mil x mm3, mil x mm^3, miles x mm3, miles x mm^3, 10^3 x mm3, 10^3 x mm^3, 10^3 µL, 10^3 mm3, 10^3 mm^3, x10^3 µL, x10^3 mm3, x10^3 mm^3]
  10^6/ul: [mill x mm3, mill x mm^3, millones x mm3, millones x mm^3, 10^6 x mm3, 10^6 x mm^3, 10^6 µL, 10^6 mm3, 10^6 mm^3, x10^6 µL, x10^6 mm3,
    x10^6 mm^3]
  10^6: [Mio/Ejakulat, million/ejaculate, millions/ejaculate, mill/ejaculate, 10^6/ejaculate, millones/eyaculado, mill/eyaculado, млн/эякулят, млн/еякулят]
  10^9/l: [E9/L]
  10^12/l: [E12/L]
  # A katal is a mole a second.
  ukat/l: [µmol/s*l, µmol/l*s, µmol/sl, µmol/s/l, µmol/l/s, мкмоль/с*л, мкмоль/л*с]
  nkat/l: [nmol/s*l, nmol/l*s, nmol/sl, nmol/s/l, нмоль/с*л, нмоль/л*с]
  # Enzyme activities by the older colorimetric methods, which do not convert to U/L.
  mmol/l/h: [ммоль/ч*л, ммоль/час*л, ммоль/год*л, ммоль/л*ч, ммоль/л*год, ммоль/ч/л, ммоль/год/л, ммоль/ч.л, ммоль/год.л, мкмоль/ч*мл,
    мкмоль/год*мл, мкмоль/мл*ч, мкмоль/мл*год]
  g/l/h: [г/ч*л, г/час*л, г/год*л, г/л*ч, г/л*год, мг/ч*мл, мг/год*мл, мг/мл*ч, мг/мл*год]
  mg/l/s: [мг/с*л, мг/л*с]
  mmol/l: [мМ/л, mM/L]
  umol/l: [мкМ/л, µM/L, µM]
  nmol/l: [нМ/л, nM/L, nM]
  g/dl: [g%, gm%, gms%, gr%, grs%, gram%, г%]
  ng/dl: [ng%]
  mg/dl: [mg%, mgs%, mgr%, mgm%, мг%]
  ug/dl: [ug%, mcg%, мкг%]
  '%': [/100 WBC, /100 WBCs, per 100 WBC, /100 cells, /100 Leu, /100 Leuk, /100 Leuko, /100 Leukos, /100 Lc, /100 leucocitos, /100 лейк,
    /100 лейкоцитов, /100 лейкоцитів, на 100 лейк, на 100 лейкоцитов, на 100 лейкоцитів, кл/100 лейк]
  ‰: [/1000 Ery, /1000 Erys, /1000 RBC, на 1000 эритроцитов, на 1000 еритроцитів]
  index: [S/CO, S/C, OD ratio, OD/CO, DO/CO, S/CO ratio, index value]
  mm/h: [mm in 1st hr, mm in 1st hour, mm in 1 hr, mm in 1 hour, mm 1st hr, mm 1st hour, mm at 1 hr, mm at 1 hour, mm at 1st hr, mm at 1st hour,
    mm at the end of 1 hour, mm at the end of 1 hr, mm at the end of 1st hour, mm at end of 1 hr, mm after 1 hour,
    mm fall, mm fall/hr, mm 1ª hora, mm 1ra hora, mm x hora, mm x h, mm en 1 hora, mm n.W., mm/h n.W., мм за годину, мм за час]
  pg: [pg/cell, pg/Ery, pg/Zelle, pg/RBC, pg/cel, µµg, пг/кл, пг/клітину]
  ml/min/173: [mL/min/BSA, mL/min/KOF, mL/min x 1.73m2, 'mL/min x 1,73m2', mL/min*1.73m2, 'mL/min*1,73m2', mL/min 1.73m2, mL/min 1.73m^2,
    'mL/min 1,73m2', mL/min/SC, mL/min/1.73m2 KOF]

# Regular expressions for the few spellings whose case matters: G/l is 10^9/L, and мЕ is a thousandth of МЕ.
case_sensitive_rewrites:
  - ['^[(\[]?[GГ] ?/ ?[lLл][)\]]?$', 10^9/L]
  - ['^[(\[]?мЕ(?= ?/)', mU]
  - ['^[(\[]?(мк|м)?М(?:Ед|Од)', '\1МЕ']

division_words: [per, por, pro, на, в]

# Words that name what was measured and leave the unit unchanged.
annotations: [creatinine, creatinina, kreatinin, creat, crea, krea, креатинина, креатинин, креатиніну, креатинін, креат, alb, h2o, stuhl, stool, heces, faeces, feces, кала, калу]

qualifiers:
  feu: [feu, uef, феу, фео]
  ddu: [ddu]
