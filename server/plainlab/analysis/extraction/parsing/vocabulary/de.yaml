# Model-written. The topics are described in docs/reading-reports.md.
columns:
  name: [untersuchung*, analyse, analysen, analyt, bezeichnung, laborwert*, messgrösse, messgröße, bestimmung,
    verfahren, testname, testbezeichnung, anforderung, fraktion]
  result: [ergebnis*, resultat*, messwert*, wert, werte, befund, ihr wert, aktuell*, istwert, neuester, relativ,
    absolut, konzentration, dein wert, dein ergebnis, ihr ergebnis, dein messwert, ihr messwert, aktueller wert]
  unit: [einheit*, einh, dimension, dim, masseinheit, maßeinheit]
  range: [referenz*, normbereich*, normwert*, normalwert*, normalbereich*, richtwert*, richtgrenze*, sollwert*, bereich,
    ref wert*, grenzwert*]
  flag: [bewertung, hinweis, kennz*, indikator, tendenz]
  previous: [vorwert*, vorbefund*, vorergebnis*, letzter wert, voriger, vorherig*, zuletzt]
  other: [methode*, material, bemerkung*, kommentar*, grafik, graphik, kürzel, verlauf, externes labor, datum,
    z log wert, klasse]
  low: [von, untergrenze, unterer, niedrig, norm von, referenz von, ref von, ref min]
  high: [bis, obergrenze, oberer, hoch, norm bis, referenz bis, ref bis, ref max]
  target: [zielbereich, zielwert*, optimalbereich, optimum, idealbereich]
range_labels:
  label: [referenz*, normbereich*, normwert*, normalwert*, normalbereich*, richtwert*, norm, sollwert*, bereich, nb]
  pointer: [siehe, s u, s text, s bem, siehe unten, siehe text, siehe befund*]
limits:
  less: [unter, kleiner als, kleiner, weniger als]
  at_most: [bis zu, bis, höchstens]
  greater: [über, grösser als, größer als, grösser, größer, mehr als]
  at_least: [ab, mindestens, mind]
  or_less: [oder weniger]
  or_more: [oder mehr, und mehr, und älter]
connectors:
  from: [von, zwischen]
  to: [bis, und]
age_units:
  year: [jahren, jahre, jahr, lj, j]
  month: [monaten, monate, monat, mon]
  week: [wochen, woche, ssw, wo]
  day: [tagen, tage, tag]
hours:
  hour: [uhr]
conditions:
  female: [frau, frauen, weibl*, w, mädchen]
  male: [mann, männer, männl*, jungen, knaben]
  adult: [erwachsene*, erw]
  child: [kind, kinder, ki, jugendliche*, präpubert*]
  infant: [neugeborene*, säugling*]
  follicular: [follikel*, follikul*]
  ovulatory: [zyklusmitte, mittzykl*, eisprung]
  luteal: [luteal*, gelbkörper*]
  pregnancy: [schwanger*, trimenon, gravid*]
  contraception: [kontrazep*, pille, ovulationshemmer]
  default: [nicht schwanger*, nichtschwanger*, prämenopaus*, nichtraucher*, nüchtern, alter, morgens, vormittags]
  special: [raucher*, therap*, antikoagul*, marcumar, abends, nachmittags, liegend, stehend]
tiers:
  normal: [ausreichend*, wünschenswert, erwünscht, negativ, kein diabetes, kein risiko, niedriges risiko,
    geringes risiko, unauffällig, empfohlen, zielwert, zielbereich, gute versorgung, günstig, stoffwechselgesund*]
  abnormal: [hoch, hohes, niedrig, erhöht*, erniedrigt, vermindert, grenzwertig, grenzbereich, graubereich, grauzone,
    mangel, unzureichend*, insuffizien*, toxisch, intoxikation, überdosierung, überversorgung, prädiabet*, risiko, leicht*,
    mässig*, mäßig*, schwer*, positiv, fraglich, pathologisch, stadium, verdacht, unterversorgung]
flags:
  high: [hoch, erhöht, zu hoch, kritisch erhöht, stark erhöht]
  low: [niedrig, tief, erniedrigt, vermindert, zu niedrig, kritisch erniedrigt, stark erniedrigt]
  abnormal: [auffällig, pathologisch, path, grenzwertig]
  none: [im normbereich]
qualitative:
  result: [nicht nachweisbar, nachweisbar, nicht nachgewiesen, nachgewiesen, nicht reaktiv, reaktiv, spur, spuren,
    vereinzelt*, wenig*, mässig, mäßig, reichlich, viele, massenhaft, keine, klar, trüb*, leicht, gelb, hellgelb,
    dunkelgelb, unauffällig, o b, schwach, fraglich, n n, nicht]
  missing: [folgt, in arbeit, ausstehend, storniert, entfällt, kein material, siehe, s u, s bem, s text, nicht durchgeführt]
labels:
  field: [patientin, vorname, alter, geschlecht, geb, geboren, geburtsdatum, datum, uhrzeit, telefon, seite, strasse,
    straße, plz, arzt, praxis, einsender, auftrag*, labor nr, labornummer, fall*, material, probe*, eingang*, entnahme*,
    abnahme*, befund*, endbefund, kasse, versicher*, station, gewicht, grösse, größe, betrag, validiert, freigabe,
    unterzeichnet, erfassung*, druck*, prüflabor, zyklustag, mit freundlichen, chefarzt, chefärztin, oberarzt,
    oberärztin, ärztin, facharzt, fachärztin, assistenzarzt, laborleit*]
  note: [hinweis*, bemerkung*, anmerkung*, kommentar*, beurteilung, methode, gerät, quelle, bitte, siehe, fussnote,
    fußnote, legende]
  generic: [ergebnis, resultat, wert, messwert, ihr wert, konzentration, aktivität, dein wert, dein ergebnis,
    ihr ergebnis, dein messwert, ihr messwert, aktueller wert]
  legend: [klasse, klassen, grad, stufe, kategorie]
specimens:
  urine: [urin*, harn, harnstatus, harnbefund, harnsediment, harnanalyse, harnstreifen*, spontanurin, sammelurin,
    mittelstrahl*, morgenurin]
  stool: [stuhl*]
  saliva: [speichel*]
  other: [liquor, knochenmark, ejakulat*, spermiogramm, spermatogramm, abstrich, punktat]
  blood: [blut, vollblut, blutbild, differentialblutbild, hämatologie, klinische chemie, biochemie, gerinnung*,
    hämostas*, stoffwechsel, fettstoffwechsel, eisenstoffwechsel, leber*, niere*, elektrolyte, schilddrüse*,
    endokrinologie, immunologie, serologie, tumormarker]
dates:
  collection: [entnahme*, abnahme*, probenentnahme*, probenahme*, probennahme*, blutentnahme*, blutabnahme*, gewinnung,
    entnommen, abgenommen, probendatum, probe vom, proben vom, material vom, probenabnahme*, materialabnahme*,
    materialentnahme*, probengewinnung]
  order: [auftrag*, anforderung*, untersuchungsdatum, erfass*, labor vom, laborwerte vom, laborwerte, laborergebnisse,
    laborparameter, ergebnisse vom, werte vom]
  receipt: [eingang*, probeneingang*, laboreingang*, materialeingang, eingegangen, einlangen*, eingelangt]
  report: [befund*, endbefund, bericht*, ausgang*, freigabe*, freigegeben, validiert, erstellt, erzeugt, unterzeichnet, laborbefund*, laborbericht*, teilbefund, erstbefund, gesamtbefund]
  print: [druck*, gedruckt, ausdruck*, exportiert, heruntergeladen]
  birth: [geb, geboren, geburt*, gebdat*]
  other: [vorwert*, vorbefund*, gültig*, stand, letzte*]
  generic: [datum, den]
months:
  1: [januar, jänner, jän]
  2: [februar, feber]
  3: [märz, mrz]
  5: [mai]
  6: [juni]
  7: [juli]
  10: [oktober, okt]
  12: [dezember, dez]
date_order: {}
sex:
  label: [geschlecht, geschl]
  female: [weiblich, w, patientin]
  male: [männlich]
organisations:
  lab: [labor, laborgemeinschaft, labormedizin*, laborzentrum, laborarzt*, hormonlabor, zentrallabor, mvz]
  clinic: [klinik*, spital, krankenhaus, praxis]
  document: [befund*, nr, einsender, auftrag*]
language:
  common: [der, die, und, von, für, bei, mit, im, ergebnis, einheit, befund, seite, referenzbereich, untersuchung,
    geburtsdatum, leukozyten, erythrozyten, thrombozyten, kreatinin, cholesterin, kalium, natrium, gesamt]
