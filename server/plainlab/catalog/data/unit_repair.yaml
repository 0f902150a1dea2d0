# Regular expressions and replacements, applied in order, for damage that has only one reading.
substitutions:
  - ['^[|_:;''"‘’“”,]+|[|_:;''"‘’“”,]+$', '']
  - ['(?<=10)[°ºo]?[”"''’‘`?®%~AЛл^]+(?=3|6|9|12)', '^']
  - ['(?<=/)[1I|!\]]$', 'l']
  - ['(?<=/[dmnuµ])[1Ii|!\]]$', 'l']
  - ['(?<=[а-яА-Я]/)[nп]$', 'л']
  - ['^(I?U|[mnµ]?g|[mnpuµ]mol)[I1|]?([dm]?L)$', '\1/\2']
  - ['^[mмMМ]{2}/4$', 'мм/ч']
  - ['(?<=mo)[1I|](?=/)', 'l']
  - ['^(?:[pyuµ][uµ]|[uµ]p|y)(?=g/|mol/|[Il1]?U|kat)', 'µ']
  - ['^p(?=[Il1]?UI?/|kat)', 'µ']
  - ['(?<=./)[py](?=[lL]$)', 'µ']
  - ['^([muµk]?)[l1|](?=[UE]/)', '\1I']
  - ['^([muµk]?U)[l1|](?=/)', '\1I']
  - ['(?<=mm)[?°*’”®]$', '³']
  - ['(?<=73)(\s?[mм]t?)[?°*’”®]$', '\1²']
  - ['^(?:[°o0]/[o0]|Yo)$', '%']
  - ['^%[oо0]$', '‰']

# Each string is a set of lower-case characters that OCR confuses.
similar_characters: [aа, bвьъ6, cс, eе, hн, kк, mм, oо0, pр, tт, xх×, yу, rг, nлпji, l1|!, uμи, dд, gq]

# What OCR makes of each printed character or pair. Only guess_unit, which knows the analyte, relies on these.
misreadings:
  /: [l, i, '7', f, '']
  /l: [n, a, л, и, '4', '']
  l: [i, t, u, ']', '1.']
  г/: [и, п, н]
  г: [t, i]
  л: [a, l, я]
  д: [a, n]
  d: ['4', '9', a, o, cl]
  g: ['9', '8', '4', o, a, d]
  µ: [p, y, w, n, m, '']
  u: [v, l, '0']
  i: [l]
  m: [n, п, т]
  f: [t, r, l]
  e: [c]
  '%': ['5', '8', '9', '96', s, x, z, ь, '&']
  '2': ['?', '°', '']
  '3': ['?', '°', '%', '"', '5', '']
  '6': ['?', '°', '%', '8', '5', '']
  '9': ['?', '°', '%', '"', '3', '']
  '12': ['?', '°', '%', '"', '2', '']

# The spellings that damaged text is compared with.
spellings:
  ['%', sec, g/L, g/dL, mg/dL, mg/L, µg/L, µg/dL, µg/mL, ng/mL, ng/dL, ng/L, T/L, pg/mL, pg, fL, mmol/L, µmol/L, nmol/L, pmol/L,
   mmol/mol, mEq/L, U/L, U/mL, IU/L, IU/mL, UI/L, UI/mL, IE/mL, kU/L, mU/L, mIU/L, mIU/mL, mUI/mL, µIU/mL, µUI/mL,
   µU/mL, µkat/L, mm/h, mm/hr, mL/min, mL/min/1.73m², L/L, mg/g, mg/mmol, µg/g, mOsm/kg, /µL, /nL, /pL, /mm³, /cumm,
   /HPF, /LPF, 10^9/L, 10^12/L, 10^3/µL, 10^6/µL, 10^3/mm³, 10^6/mm³, x10^9/L, x10^12/L, x10^3/µL, x10^6/µL,
   x10^3/mm³, x10^6/mm³, x10E3/uL, x10E6/uL, mill/cumm, million/cumm, lakhs/cumm, thou/mm3, K/µL, M/µL,
   Tsd/µl, Mio/µl, Gpt/l, Tpt/l, mIE/l, µIE/ml, mil/mm³, mill/mm³, millones/µL, miles/µL, cells/cumm, Thousand/uL,
   Million/uL, cells/uL, 10*9/L, 10*12/L, /campo,
   г/л, г/дл, мг/л, мг/дл, мкг/л, мкг/дл, мкг/мл, нг/мл, нг/дл, нг/л, пг/мл, пг, фл, ммоль/л, мкмоль/л, нмоль/л,
   пмоль/л, ммоль/моль, Ед/л, Ед/мл, Е/л, Од/л, Од/мл, МЕ/л, МЕ/мл, МО/л, МО/мл, мМЕ/л, мМЕ/мл, мМО/л, мМО/мл,
   мкМЕ/мл, мкМО/мл, мЕд/л, мкЕд/мл, мкОд/мл, мм/ч, мм/час, мм/год, мл/мин, мл/мин/1.73м², мл/хв/1.73м², л/л, Т/л,
   10^9/л, 10^12/л, х10^9/л, х10^12/л, 10^9 клітин/л, 10^12 клітин/л, тыс/мкл, млн/мкл, тис/мкл, кл/мкл, сек,
   в п/зр, в п/з]
