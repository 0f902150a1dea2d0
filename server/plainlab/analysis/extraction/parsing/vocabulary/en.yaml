# Model-written. The topics are described in docs/reading-reports.md.
columns:
  name: [test, tests, test name, test description, test parameter, investigation*, analyte*, parameter*, observation,
    component*, examination, description, assay, name, item, biomarker*, marker, procedure, particulars, determination,
    allergen*, antigen, antibody, fraction, hormone, exam]
  result: [result, results, value, values, observed value*, observed, your value, your result*, current result and flag,
    current, test result*, test value, patient value*, patient result*, finding*, measured value, latest, reading,
    relative, absolute, percent, percentage, concentration, your level, your reading]
  unit: [unit, units, uom, unit of measure*, units of measure*, si units]
  range: [reference, ref, range, ranges, interval*, reference value*, ref value*, normal value*, normal range*,
    normal limit*, biological, bio, standard range, expected, expected value*, expected result*, limits, norm,
    normals]
  flag: [flag, flags, status, indicator, abn, interpretation]
  previous: [previous*, prior, prev, last result, last value, historic*, earlier, past, last time]
  other: [method*, comment*, note, notes, remark*, lab, site, code, loinc, specimen, sample, technology, trend, delta,
    change, graph*, performed, date, time, sr no, s no, sl no, analyser, analyzer, class]
  low: [low, min, minimum, lower, lower limit, below, low limit, ref low, from]
  high: [high, max, maximum, upper, upper limit, above, high limit, ref high]
  normal: [normal, in range, within range, within]
  abnormal: [abnormal, out of range, outside range]
  target: [optimal, optimum, target, functional, desirable]
range_labels:
  label: [reference, ref, range, ranges, interval, normal range, normal value*, reference value*, ref value*,
    standard range, biological, expected, rr, nr, value, values, level, levels]
  pointer: [see below, see note*, see comment*, see text, see table, see interpretation]
limits:
  less: [less than, lower than, below, under, younger than, lt]
  at_most: [up to, upto, max, maximum, not more than, no more than, less than or equal to, at or below]
  greater: [greater than, more than, higher than, above, over, older than, after]
  at_least: [at least, min, minimum, greater than or equal to, at or above]
  or_less: [or less, or lower, or below, and below, and under]
  or_more: [or more, or greater, or higher, or above, and above, and over, and older, or older, and up]
connectors:
  from: [from, between]
  to: [to, and]
age_units:
  year: [years, year, yrs, yr, y]
  month: [months, month, mos, mo, mths]
  week: [weeks, week, wks, wk]
  day: [days, day, d]
hours:
  hour: [h, hr, hrs, hours]
conditions:
  female: [female*, women, woman, f, girls]
  male: [male, males, men, man, m, boys]
  adult: [adult*]
  child: [child*, paediatric*, pediatric*, adolescent*, prepubert*]
  infant: [newborn*, new born, neonat*, infant*, cord blood, premature]
  follicular: [follicular]
  ovulatory: [ovulat*, mid cycle, midcycle, periovulat*]
  luteal: [luteal]
  menopause: [postmenopaus*, post menopaus*, menopaus*]
  pregnancy: [pregnan*, trimester, gestation*]
  contraception: [contracepti*]
  default: [non pregnant, nonpregnant, not pregnant, premenopaus*, pre menopaus*, non smok*, nonsmok*, fasting, phase,
    age, aged, old, peak, morning, am, a m]
  special: [smoker*, therapeutic, therapy, anticoagula*, warfarin, non fasting, post prandial, postprandial, random,
    evening, afternoon, pm, p m, supine, upright, tanner, goal*, known diabet*, good control, fair control, poor control]
tiers:
  normal: [normal, desirable, optimal, optimum, sufficien*, adequate, negative, non reactive, nonreactive, non diabet*,
    nondiabet*, low risk, no risk, lower risk, healthy, recommended, ideal, target, euthyroid, replete, neg]
  abnormal: [high, low, borderline, elevated, increased, decreased, reduced, raised, deficien*, insufficien*, toxic*,
    intoxication, prediabet*, pre diabet*, diabet*, impaired, near optimal, above optimal, near or above optimal,
    suboptimal, sub optimal, risk, moderate*, mild*, severe*, positive, reactive, equivocal, indeterminate, critical,
    abnormal, undesirable, excess*, failure, stage, above desirable, acceptable, microalbuminuria, macroalbuminuria,
    pos, grey zone, gray zone]
flags:
  high: [h, hh, hi, high, above high reference limit, above high normal, above range, above normal, above reference range,
    elevated, critical high, alert high, raised, very high, abnormal high]
  low: [l, ll, lo, low, below low reference limit, below low normal, below range, below normal, below reference range,
    critical low, alert low, very low, abnormal low]
  abnormal: [a, aa, abn, abnormal, critical, alert, panic, borderline, out of range, outside reference range]
  none: [n, ok, in range, within range, final]
qualitative:
  result: [negative, neg, positive, pos, nil, absent, present, trace, traces, not detected, detected, none detected,
    non reactive, nonreactive, reactive, none seen, not seen, seen, none, normal, few, rare, occasional, moderate, many,
    scanty, plenty, numerous, small, large, clear, cloudy, turbid, hazy, slightly, yellow, pale, straw, amber, dark,
    light, colourless, colorless, brown, red, equivocal, indeterminate, weakly, no growth, acidic, alkaline, immune, not, abs]
  missing: [pending, to follow, not done, not performed, tnp, dnr, qns, cancelled, canceled, in progress, see below,
    see note*, see comment*, see report, see separate, see attached, n a, not applicable, awaited]
labels:
  field: [patient*, name, age, sex, gender, dob, date, time, born, phone, tel, fax, mobile, page, address, doctor, dr,
    physician, referred, ref by, ordered, ordering, order, account, accession, lab no, id, mrn, uhid, nhs, specimen,
    sample, primary sample, collected, received, reported, printed, registered, report, room, bed, ward, visit, invoice,
    amount, price, total due, weight, height, signed, verified, approved, authorised, authorized, pathologist,
    technician, technologist, end of report, barcode, status, client, location, requisition, npi, clia, fasting status,
    birthdate]
  note: [note, notes, comment*, remark*, interpretation*, method*, technique, technology, instrument*, analyser,
    analyzer, source, references, clinical, advice, advise*, disclaimer, please, calculated, performed, legend, key]
  generic: [result, results, value, your value, your result, concentration, activity, level, observed value,
    patient value, current result, test result, your level, your reading]
  legend: [class, grade, category, group, score]
specimens:
  urine: [urine, urinary, urinalysis, dipstick, sediment, cue]
  stool: [stool, faec*, fecal, feces]
  saliva: [saliva*]
  other: [semen, seminal, csf, cerebrospinal, bone marrow, synovial, pleural, swab]
  blood: [blood, serum, plasma, edta, haematology, hematology, haemogram, hemogram, cbc, fbc, biochemistry,
    clinical chemistry, metabolic, lipid*, liver, hepatic, renal, kidney, thyroid, electrolytes, coagulation, hormone*,
    endocrinology, immunology, serology, vitamin*, iron studies, differential, diabetes, tumour marker*, tumor marker*]
dates:
  collection: [collect*, coll, drawn, draw date, date of draw, sampled, sampling, sample date, specimen date, taken,
    date of sample, obtained, sample time, observation date, observed, extracted, withdrawn]
  order: [order*, request*, regist*, reg, referred, date of service, service date, visit, booking, booked, billed,
    test date, date of test, tested, exam date, time of analysis, analysis time, run time, analysed, analyzed,
    test time, bloods, labs from, labs on]
  receipt: [receiv*, recd, receipt, accession*, entered]
  report: [report*, result*, approved, released, authoris*, authoriz*, verified, validated, issued, signed, completed, final]
  print: [print*, generated, created, filed, downloaded, exported]
  birth: [dob, d o b, birth*, born]
  other: [previous*, prior, last, lmp, expir*, valid until, valid till, licen*, accredit*, updated, revised, rev,
    version, effective, since, next, due, admitted, admission]
  generic: [date, dated]
months:
  1: [january, jan]
  2: [february, feb]
  3: [march, mar]
  4: [april, apr]
  5: [may]
  6: [june, jun]
  7: [july, jul]
  8: [august, aug]
  9: [september, sept, sep]
  10: [october, oct]
  11: [november, nov]
  12: [december, dec]
date_order:
  day_first: [nhs, haemoglobin, haematology, haematocrit, india, delhi, mumbai, bengaluru, bangalore, chennai, kolkata,
    hyderabad, pune, nabl, uhid, cumm, lakh*, pvt, australia, nata, abn, united kingdom, london, ireland, malaysia,
    singapore, pakistan, dd mm]
  month_first: [clia no, clia number, clia id, npi, usa, united states, mm dd]
sex:
  label: [sex, gender]
  female: [female, f, mrs, ms, miss]
  male: [male, m, mr]
organisations:
  lab: [lab, labs, laborator*, patholog*, diagnostic*, pathlab*]
  clinic: [hospital*, clinic, medical, health*, surgery]
  document: [report*, result*, no, number, id, director, technician, test*, use, sample]
language:
  common: [the, and, of, for, with, patient, result, results, range, reference, test, blood, date, count, name, page,
    collected, units, high, low, level, serum, report, cholesterol, glucose]
