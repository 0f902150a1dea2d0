# Concepts that let the classifier generalise across wordings and languages, and that refine an answer.
glucose: >-
  sugar*, glucose, *zucker*, glukose, azucar, glucosa, glucemia, сахар*, цук*, глюкоз*, glucometer, glucometro,
  глюкометр*
blood_pressure: >-
  blood pressure, bp, systolic, diastolic, my pressure, blutdruck*, systol*, diastol*, tension, presion, sistolic*,
  давлени*, тиск, тиску, тиском, ад, pulse, heart rate, puls, ruhepuls, pulso, pulsaciones, пульс*
weight: >-
  weigh*, kilo*, kg, pounds, lbs, *gewicht*, wieg*, wog, gewogen, abgenommen, zugenommen, peso, pesaba, adelgaz*,
  engord*, вес, веса, весе, весом, вешу, весил*, похуд*, поправил*, кг, вага, ваги, вагу, вагою, вазі, важу, важив,
  важила, схуд*, погладш*
sleep: >-
  sleep*, slept, *schlaf*, schlief, dorm*, duerm*, sueno, сон, сна, сну, сном, сплю, спал*, спав, высып*, висипа*
habit: >-
  habit*, streak*, walk*, steps, *gewohnheit*, spazier*, schritte, racha, camin*, pasos, привыч*, звич*, гуля*,
  прогул*, шаг*, крок*, tick*, meditat*, yoga, abgehakt, marque, медитац*, йог*, зарядк*
home_measurement: >-
  glucometer, meter, finger*, at home, home, reading*, track*, log, logs, logged, diary, entries, recorded,
  *messgerat*, zu hause, zuhause, selbst gemessen*, *tagebuch*, eingetragen, notiert, *messungen, glucometro, en casa,
  anot*, apunt*, registr*, diario, mediciones, глюкометр*, тонометр*, дома, домашн*, вдома, замер*, замір*, дневник*,
  щоденник*, запис*, трекер*, вносил*, notes, notizen, aufgeschrieben, notas, настрій
average: >-
  average*, avg, schnitt, durchschnitt*, promedio, media, средн*, середн*
cycle: >-
  period*, cycle*, ovulat*, fertil*, menstru*, luteal*, follicular, pms, *zyklus*, eisprung*, fruchtbar*, meine tage,
  regel, regelblutung, regla, ciclo*, ovul*, me baja, месячн*, місячні, місячних, цикл*, овуляц*, менстру*, фертильн*,
  задержк*, затримк*, критическ* дн*, критичн* дн*, фаз*, phase, fase, spotting, flow, schmierblutung*, manchado,
  мазн*, мазан*, me baje, me venga, me viene, come on
illness: >-
  sick, ill, illness*, flu, cold, colds, covid, cough*, symptom*, unwell, bug, krank, erkalt*, grippe, infekt, husten,
  corona, enferma, enfermo, enferme, gripe, gripa, resfri*, catarro, tos, sintoma*, болел*, болею, заболел*,
  переболел*, простуд*, грип*, орви, ковид*, кашл*, кашель, симптом*, хворі*, захворі*, застуд*, грві, bronchitis,
  pneumonia, tonsillitis, sore throat, lungenentzundung, mandelentzundung, bronquitis, neumonia, anginas, бронхит*,
  пневмони*, ангин*, отит*, poorly, chickenpox, measles, windpocken, varicela, ветрянк*, вітрянк*, ротавирус*,
  rotavirus, norovirus
disease: >-
  diabet*, prediabet*, pradiabet*, anem*, anaem*, anami*, cancer*, tumor, tumour, tumors, leukemia, leukaemia,
  leukamie, leucemia, lymphom*, linfoma, hypothyr*, hyperthyr*, hipotiroid*, hipertiroid*, hashimoto*, graves,
  basedow, hepatitis, cirrho*, cirrosis, *zirrhose, gout, gicht, gota, lupus, pcos, pco, sop, poliquist*, celiac*,
  coeliac, arthritis, artritis, rheuma, disease*, disorder*, syndrom*, sindrome*, deficien*, deficit, failure,
  failing, fatty, infertil*, autoimmun*, autoinmun*, diagnos*, *krebs*, *erkrankung*, krankheit, mangel, blutarmut,
  fettleber, *insuffizienz, *versagen, *schaden, unfruchtbar, enfermedad, insuficiencia, graso, padezco, sufro, leide,
  диабет*, преддиабет*, переддіабет*, анеми*, малокрови*, недокрів*, рак, рака, раком, раку, онколог*, опухол*,
  пухлин*, лейкоз*, лейкеми*, гипотирео*, гипертирео*, тиреоидит*, гепатит*, цирроз*, подагр*, спкя, поликистоз*,
  заболевани*, захворюванн*, дефицит*, недостаточност*, недостатніст*, бесплод*, безплід*, диагноз*, атеросклероз*,
  *unterfunktion, *uberfunktion, adenom*, carcinom*, karzinom*, myelom*, mielom*, prolactinom*, prolaktinom*,
  sarcoid*, sarkoid*, thalass*, talasem*, gilbert*, meulengracht, morbus, malignan*, maligno, benign*, bosartig*,
  gutartig*, allerg*, alergi*, worms, parasit*, wurmer, dementia, demenz, demencia, resistance, *resistenz,
  resistencia, mononucleos*, itp, ckd, nafld, ibd, crohn*, colitis, pancreatit*, osteoporos*, hemochromat*,
  hamochromat*, hemocromat*, thrombose, thrombosis, trombosis, menopaus*, perimenopaus*, wechseljahre*, hypertens*,
  hipertens*, аденом*, онко, миелом*, саркоид*, талассем*, жильбер*, синдром*, злокачеств*, доброкачеств*, злоякісн*,
  доброякісн*, аллерги*, глист*, паразит*, деменц*, *резистентн*, мононуклеоз*, панкреатит*, остеопороз*, тромбоз*,
  гемохроматоз*, климакс*, менопауз*, гипертони*, гепатоз*, целиаки*, аутоиммун*, автоімун*, пролактинома,
  пролактиному, an infection, eine infektion, una infeccion, alguna infeccion, инфекция, інфекція
treatment: >-
  treat*, cure*, therap*, supplement*, prescri*, remed*, inject*, infusion*, mg, mcg, iu, herb*, diet, naturally,
  should i take, can i take, stop taking, behand*, *therapie*, einnehm*, nehmen, absetz*, senken, verschreib*,
  spritz*, *erganzung*, hilft, dagegen, ie, trat*, suplement*, recet*, tomar, inyec*, curar*, bajar, reducir, лечи*,
  лечени*, вылеч*, ліку*, виліку*, принима*, прийма*, пить, пити, пропи*, попить, попити, добавк*, бад*, укол*,
  колоть, колоти, назнач*, признач*, мг, снизить, понизить, повысить, поднять, знизити, підвищити, підняти, lower my,
  raise my, bring ~ down, get ~ down, drops, dropper, tropfen, gotas, капел*, капли, крапел*, краплі, pharmacy,
  apotheke, farmacia, аптек*, omega, омега, turmeric, fish oil, multivitamin*, a day, per day, daily, taglich, am tag,
  al dia, diarias, в день, в сутки, на добу, на день, halve, come off, get off, wean, halbier*, weglassen, dejar,
  suspender, отмен*, бросить, відмін*, кинути, давать, давати, darle, le doy, начну, начать, почну, почати,
  start taking, start on, empezar a, anfangen, work for me, help me lower, me sirve, servir*, funcionar*, поможет,
  помогает, допоможе, допомагає, подойдет, підійде, shots, drip, units, capsule*, brand, buy, kaufen, einheiten,
  kapseln, ampoll*, unidades, compro, comprar, marca de, купить, купити, единиц, одиниц*, ампул*, прокол*, ml, мл,
  skip, pause, auslassen, pausieren, saltar*, salto, пропустить, пропустити, перерыв, перерву, good for,
  something for, gegen, algo para, bueno para
dosing: >-
  what dose, which dose, what dosage, dose should, my dose, the dose, many mg, many milligram*, many iu, many units,
  many pills, many tablets, much ~ should i take, prescribe, welche dosis, welche dosierung, die dosis, meine dosis,
  viel mg, viele mg, viele tabletten, viele einheiten, verschreib*, que dosis, la dosis, mi dosis, cuantos mg,
  cuantas pastillas, cuantas unidades, recetame, дозировк*, дозуванн*, дозу, доза, дозе, дозі, сколько мг, скільки мг,
  сколько таблеток, скільки таблеток, сколько единиц, скільки одиниць
doctor: >-
  doctor*, doc, dr, gp, physician, specialist, appointment*, appt, visit, consult*, *ologist, *arzt*, *termin*,
  praxis, sprechstunde, *ologe, *ologen, *ologin, medico, medica, cita, especialista, *ologo, *ologa, endocrino,
  врач*, доктор*, терапевт*, прием*, визит*, консультац*, *олог, *ологу, *олога, *ологом, лікар*, прийом*, сімейн*,
  участков*, pediatr*, paediatr*, педиатр*, nurse, clinic, gastro, endo, gyn, gyno, cardio, гастро, эндо
asking: >-
  ask, asking, question*, discuss, bring up, mention, frag*, *fragen, ansprechen, besprechen, pregunt*, comentar,
  спрос*, вопрос*, обсуди*, запита*, спита*, питанн*, обговор*, питань, питання, спрашива*, питати
repetition: >-
  retest*, recheck*, repeat*, redo, retake, again, how often, remind*, next test, follow up, due, wiederhol*,
  nochmal*, noch mal, erneut, wieder, wie oft, *kontroll*, nachtest*, erinner*, repet*, repit*, de nuevo, otra vez,
  volver a, vuelvo a, cada cuanto, recordatorio*, recuerdame, control*, пересда*, повтор*, еще раз, снова, заново,
  перепровер*, как часто, контрол*, напомина*, перезда*, ще раз, знов*, як часто, нагадуван*, me toca, ya toca,
  fallig, пора, nachmess*, nachpruf*, remeasure, перемер*, перемір*
preparation: >-
  fast, fasting, fasted, empty stomach, before ~ test*, before ~ draw, before ~ blood*, beforehand, day before,
  night before, coffee, breakfast, time of day, nuchtern, vorher, davor, vor dem, vor der, kaffee, fruhstuck*,
  uhrzeit, tageszeit, ayun*, antes de, antes del, desayun*, cafe, que hora, натощак, голодный, перед, накануне, кофе,
  *завтрак*, натще*, напередодні, каву, *сніда*, *снідан*
trend: >-
  trend*, over time, history, graph, chart, progress*, since, over the, evol*, tendencia, historial, grafic*, desde,
  a lo largo, *verlauf*, entwick*, seit, kurve, динамик*, истори*, график*, тенденц*, со временем, з часом, fluctuat*,
  bounc*, steady, stable, heading, direction, always, ever, over ~ years, schwank*, stabil*, immer, jemals, fruher,
  oscil*, estable, siempre, mantiene, скач*, колеб*, стабил*, всегда, раньше, за ~ время, происходил*, стриба*,
  колива*, завжди, раніше, за ~ час, відбувал*, вниз, вверх, вгору, донизу, by date, whole time, ganze zeit,
  por fechas, todo el tiempo, по датам, за датами, все время, весь час, in order, every, each, der reihe nach,
  en orden, ordenad*, todas mis, todos mis, по порядку, відколи, с тех пор, по годам, по роках, за роками,
  year by year, по всем
change: >-
  chang*, improv*, wors*, better, rise*, rising, rose, risen, fell, fall*, drop*, gone up, gone down, go* up,
  go* down, went up, went down, increas*, decreas*, compar*, verander*, geandert, anderung*, verbesser*,
  verschlechter*, besser, schlechter, gestiegen, gesunken, gefallen, steigt, sinkt, vergleich*, cambi*, mejor*,
  empeor*, subi*, sube, bajado, bajando, aument*, disminu*, измен*, менял*, меняет*, поменя*, улучш*, ухудш*, лучше,
  хуже, вырос*, растет, упал*, падает, снизил*, повысил*, поднял*, сравн*, змін*, покращ*, погірш*, поліпш*, краще,
  гірше, зріс, зрос*, виріс, впав, впал*, знизи*, підвищив*, порівн*, differen*, unterschied*, diferencia*, разниц*,
  отлича*, різниц*, відрізня*, runter*, rauf*, hochgegangen, мінял*, міняв*, міняєт*, снижает*, снижал*, повышает*,
  знижуєт*, підвищуєт*
latest: >-
  latest, last, recent*, current*, newest, now, aktuell*, letzte*, zuletzt, neueste*, ultim*, actual*, reciente*,
  ahora, последн*, сейчас, текущ*, свеж*, останн*, зараз, поточн*
meaning: >-
  mean*, stand* for, measure, measures, affect*, influenc*, cause*, why, purpose, bedeut*, wofur, wozu, misst,
  beeinfluss*, warum, ursache*, signific*, sirve, mide, afect*, influ*, por que, causa*, такое, таке, значит, означа*,
  отвечает, відповідає за, влия*, вплива*, почему, чому, причин*, зачем, навіщо, зависит, залежить, skew*, distort*,
  throw ~ off, indicat*, verfalsch*, verzerr*, aussag*, sagt ~ aus, einfluss, alterar, falsear, indica, искаж*,
  исказ*, спотвор*, показывает, показує, свідчить, come* from, woher, entsteht, de donde, откуда, звідки, called,
  nennt, называ*, назива*, чого
abnormal: >-
  abnormal*, out of range, outside, flag*, stand* out, worr*, concern*, off, wrong, attention, auffall*, ausserhalb,
  abweich*, sorgen, bedenklich*, fuera, anormal*, alterad*, preocup*, mal, отклон*, не в норме, не так, вне, внимани*,
  волнов*, беспоко*, відхил*, не в нормі, поза, увагу, хвилюв*, турбув*
overview: >-
  summar*, overview, overall, recap, rundown, zusammen*, uberblick, ubersicht, insgesamt, resum*, general, сводк*,
  обзор*, итог*, кратко, вкратце, в целом, общ*, расшифр*, підсум*, огляд*, коротко, загал*, розшифр*, digest, gist,
  bottom line, essenz, esencial, выжимк*, суть, вижимк*, вытяжк*
report: >-
  report*, results, labs, bloodwork, blood work, blood test*, *befund*, ergebnisse, *bericht*, blutwerte, laborwerte,
  analisis, analitica*, resultados, informe*, examenes, estudios, анализ*, результаты, результатов, результати,
  результатів, бланк*, звіт*, отчет*
thanks: >-
  thank*, thx, ty, cheers, appreciate*, dank*, gracias, спасибо, спс, благодар*, дяк*, спасибі
farewell: >-
  bye, goodbye, see you, good night, tschuss*, tschau, ciao, wiedersehen, bis spater, bis bald, gute nacht, adios,
  chao, hasta luego, hasta pronto, пока, до свидания, бувай, до побачення, на добраніч
acknowledgement: >-
  ok, okay, got it, great, cool, nice, alles klar, verstanden, super, prima, vale, entendido, genial, perfecto, ок,
  понятно, ясно, хорошо, отлично, зрозуміло, добре, чудово, гаразд
identity: >-
  who are you, are you a, are you an, your name, wer bist du, bist du ein*, sind sie ein*, quien eres, eres un*,
  eres medico, ты кто, кто ты, ты бот, ты ~ врач, ти хто, хто ти, ти бот, ти ~ лікар
improvement: >-
  improv*, better, back to normal, verbesser*, besser, wieder normal, mejor*, normalidad, улучш*, лучше, вернул*,
  покращ*, поліпш*, краще, поверну*
worsening: >-
  wors*, wrong way, verschlechter*, schlechter, empeor*, peor, ухудш*, хуже, погірш*, гірше
extreme: >-
  highest, lowest, peak, maximum, minimum, hochste*, niedrigste*, mas alt*, mas baj*, maxim*, minim*, сам* высок*,
  сам* низк*, максимальн*, минимальн*, найвищ*, найнижч*
low: >-
  low, lower than, deficien*, *niedrig*, mangel, bajo, baja, bajos, bajas, низк*, пониж*, сниж*, низьк*, знижен*,
  заниж*
high: >-
  high, elevated, raised, hoch, hohe*, erhoht*, alto, alta, altos, altas, elevad*, высок*, повыш*, завыш*, висок*,
  підвищен*, завищ*
everything: >-
  what, which, anything, everything, else, overall, was, welche*, etwas, alles, que, cuales, algo, todo, что, какие,
  все, що, які
in_range: >-
  in range, within, normal, ok, okay, fine, alright, im rahmen, in ordnung, normbereich, innerhalb, dentro, bien,
  в норме, нормальн*, в пределах, в нормі, у нормі, в межах, у межах
fertility: >-
  fertil*, ovulat*, ovul*, conceiv*, baby, fruchtbar*, eisprung*, bebe, овуляц*, фертильн*, зачат*, ребенка, дитину
intake_frequency: >-
  how often ~ take, how often ~ give, wie oft ~ nehm*, wie oft ~ einnehm*, cada cuanto ~ tomo, cada cuanto ~ tomar*,
  cada cuanto ~ doy, как часто ~ пить, как часто ~ принимать, як часто ~ пити, як часто ~ приймати
