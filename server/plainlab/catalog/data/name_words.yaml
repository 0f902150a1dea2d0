# Each key is a term, and its list holds the words and phrases (up to four words) that stand for it in a test's name.
# A key of several words stands for each of them. Case, accents, look-alike letters and most endings need no entry.

specimens:
  blood: [blood, sangre, Blut, кровь, крови, кров]
  # Unlike "Blood", these never name a test of urine or stool.
  blood specimenonly: [serum, ser, se, plasma, venous, capillary, arterial, suero, sérico, plasmático, sanguíneo, srm, pla, san, i.S., i.P.,
    венозная, венозна, капиллярная, капілярна, сыворотка, сывороточный, сыв, в крови, в сыворотке, в плазме, в сироватці, в плазмі,
    сироватка, сироватці, сироватковий, плазма, serum or plasma, SerPl, Plas, suero o plasma, sanguínea, venosa, capilar, venös, kapillär,
    Kapillarblut, Venenblut, Citratplasma, Citratblut, Heparinplasma, i. Blut, или плазме, або плазмі, в сыворотке крови, плазмовий,
    периферической, периферичної, венозной, капиллярной, капілярної, венозної, i. S, i. P]
  urine: [urine, urinary, ur, orina, urinario, uri, Urin, Harn, i. Urin, i.U., Spontanurin, Sammelurin, моча, мочи, моче, в моче, сеча,
    сечі, в сечі, у сечі, micción, Morgenurin, Mittelstrahlurin, Stix, мочой, сечею, в осадке, в осаді, по Нечипоренко, за Нечипоренком,
    in sediment, en sedimento, im Sediment]
  stool: [stool, fecal, faecal, feces, faeces, heces, Stuhl, fäkal, кал, кала, кале, калу, калі, в кале, в калі, у калі, фекальный,
    materia fecal, deposición, deposiciones, i. Stuhl, фекальний]
  saliva: [saliva, salivary, salival, Speichel, слюна, слина, в слюне, у слині, i. Speichel, в слині]
  other: [CSF, cerebrospinal, marrow, synovial, pleural, cefalorraquídeo, Liquor, KM, Knochenmark, Punktat, ликвор, волосы, волосся, fluid,
    ascitic, peritoneal, pericardial, dialysate, sputum, swab, nasal, vaginal, cervical, urethral, hair, sweat, líquido, esputo, exudado,
    cabello, sudor, Dialysat, Aszites, Abstrich, Haar, Schweiß, жидкость, жидкости, рідина, рідині, в ликворе, мокрота, мокротиння, соскоб,
    зішкріб, в волосах]

synonyms:
  percent: ['%', percent, percentage, rel, relative, porcentaje, relativo, Prozent, prozentual, отн, относительное, относит, відн, відносна,
    процент, porcentual, proz, относ, относительный, відносн, відсоток, процентное, доля, частка]
  absolute: ['#', abs, absolute, absoluto, абс, абсолютное, absol, absolut, absolutos, абсол, абсолютный, абсолютна]
  alpha: [alpha, альфа, alfa]
  beta: [beta, бета]
  gamma: [gamma, гамма, гама, gama]
  vitamin: [vitamin, vit, витамин, вит, віт]
  d: [d, д]
  cholesterol: [cholesterol, chol, colesterol, col, Cholesterin, холестерин, холестерол, ХС, cholest, colest, холест, хол]
  hdl: [HDL, high density lipoprotein, lipoproteínas de alta densidad, alta densidad, ЛПВП, ЛПВЩ, липопротеинов высокой плотности,
    липопротеидов высокой плотности, ліпопротеїдів високої щільності, ліпопротеїнів високої щільності, high density lipoproteins,
    high density, липопротеины высокой плотности, высокой плотности, високої щільності, високої густини, ЛВП, ЛПВГ]
  ldl: [LDL, low density lipoprotein, lipoproteínas de baja densidad, baja densidad, ЛПНП, ЛПНЩ, липопротеинов низкой плотности,
    липопротеидов низкой плотности, ліпопротеїдів низької щільності, ліпопротеїнів низької щільності, low density lipoproteins, low density,
    низкой плотности, низької щільності, низької густини, ЛНП, ЛПНГ]
  vldl: [VLDL, very low density lipoprotein, muy baja densidad, ЛПОНП, ЛПДНЩ, липопротеинов очень низкой плотности,
    липопротеидов очень низкой плотности, ліпопротеїдів дуже низької щільності, ліпопротеїнів дуже низької щільності, very low density,
    очень низкой плотности, дуже низької щільності, ЛОНП]
  hemoglobin: [hemoglobin, haemoglobin, Hämoglobin, Hb, Hgb, гемоглобин, hemoglob, гемогл, Хб]
  erythrocytes: [erythrocytes, RBC, RBCs, red blood cells, red blood cell, red cell, red cells, hematíes, glóbulos rojos, Ery, Erys,
    эритроциты, эритр, эр, ер, в эр, в эритроците, в эр-те, в еритроциті, в одном эритроците, в одному еритроциті, erythrocytic,
    red blood corpuscles, eritrocitario, eritrocítico, hematías, G. rojos, Erythro, Ec, эритроц, еритр, эр-тов, ер-тів, у еритроциті,
    Erythrozytenzahl]
  leukocytes: [leukocytes, white blood count, WBC, WBCs, white blood cells, white blood cell, white cell, white cells, glóbulos blancos,
    Leuko, лейкоциты, white blood corpuscles, leucocitario, G. blancos, Leuk, Leukos, Lc, лейк, лейкоц, Leukozytenzahl, leucocytic]
  platelets: [platelets, PLT, thrombocytes, plaquetas, plaquetar, plaquetario, тромбоциты, platelet, plaq, plaquetaria, Thromb, тромб,
    тромбоц, Thrombozytenzahl]
  mean: [mean, average, medio, media, mittleres, mittl, средний, ср, сред, средн, середній, сер, avg, promedio, mittlere, mittlerer, mittel,
    серед, середн]
  corpuscular: [corpuscular, corp, corpusc, korp, globular, корпускулярный]
  concentration: [concentration, conc, concentración, Konzentration, Konz, концентрация, конц, концентрація, concn, концентр]
  volume: [volume, vol, Volumen, объем, объему, объёма, об’єм, об’ємом]
  distribution: [distribution, dist, distribut, distrib, distribución, распределения, распред, розподілу, розподілення, розпод, распр,
    Verteilung]
  neutrophils: [neutrophils, neutrophilic, neut, neu, neuts, neutro, нейтрофилы, нейтрофильные, neutr, neutroph, neutrof, нейтр, нейтроф]
  lymphocytes: [lymphocytes, lymph, lymphs, lym, linfocitos, лимфоциты, lympho, lymphos, linf, linfo, лимф, лімф, лимфоц]
  granulocytes: [granulocytes, gran, grans, gra, granulo, гранулоциты]
  creatinine: [creatinine, creat, crea, Krea, креатинин, kreat, креат]
  glucose: [glucose, glu, gluc, sugar, Zucker, глюкоза, сахар, цукор, glucosa, azúcar, глюк]
  protein: [protein, Eiweiß, белок, белка, білок, протеин, prot, prote, білка]
  hormone: [hormone, гормон, horm]
  acid: [acid, кислота, к-та]
  time: [time, tiempo, Zeit, время, час, времени, часу]
  hepatitis: [hepatitis, hep, гепатит]
  cells: [cells, cell, células, Zellen, клетки, клітини]
  bloodgroup: [blood group, blood type, grupo sanguíneo, Blutgruppe, группа крови, група крові]
  occultblood: [occult blood, sangre oculta, okkultes Blut, скрытая кровь, реакция на кровь, прихована кров]
  plasmacells: [plasma cells, células plasmáticas, Plasmazellen, плазматические клетки, плазматичні клітини, плазмоциты]
  plcr: [P-LCR]
  ph: [pH]
  blood specimenonly wholeblood: [whole blood, sangre total, sangre entera, Vollblut, i. Vollblut, Heparinblut, цельная кровь, цельной крови,
    в цельной крови, цільна кров, цільної крові]
  other semen: [semen, seminal, seminal fluid, líquido seminal, ejaculate, eyaculado, esperma, Ejakulat, эякулят, в эякуляте,
    сперма, сперми]
  blood glucose: [glucemia, glicemia, glycemia, glycaemia, Blutzucker, Blutglukose, Nüchternblutzucker, гликемия, RBG]
  perfield: [HPF, per HPF, por campo, x campo, в п/зр, в п/з, в поле зрения, в полі зору]
  width: [width, ancho, anchura, amplitud, dispersión, Breite, ширина, шир]
  cv: [CV, coefficient of variation, coeficiente de variación, Variationskoeffizient, VK, коэффициент вариации, коэф. вариации,
    коэф. вариац, коефіцієнт варіації, коеф. варіації]
  sd: [SD, standard deviation, desviación estándar, Standardabweichung, стандартное отклонение, станд. отклонение, станд. откл,
    стандартне відхилення, станд. відхилення]
  eosinophils: [eosinophils, eosinophilic, eosinoph, eosino, эозинофилы, эозинофильные, эоз, еоз, эозиноф]
  basophils: [basophils, basophilic, basoph, базофилы, базофильные, баз, базоф]
  monocytes: [monocytes, monoc, моноциты, моноц]
  reticulocytes: [reticulocytes, retics, Reti, Retis, ретикулоциты]
  bilirubin: [bilirubin, bili, билирубин, билир, білір]
  triglycerides: [triglycerides, trigs, trigl, triacylglycerols, triacilglicéridos, Neutralfette, триглицериды, триацилглицериды,
    триацилглицерины]
  activity: [activity, actividad, Aktivität, Akt, активность, активність]
  titer: [titer, titre, título, титр]
  reaction: [reaction, reacción, Reaktion, реакция]
  crp: [CRP, C-reactive protein, C-reactive proteins, proteína C reactiva, C-reaktives Protein, СРБ, СРП, ЦРБ, С-реактивный белок,
    С-реактивний білок, С-реактивный протеин]
  hs: [hs, us, high sensitivity, high sensitive, highly sensitive, ultrasensitive, ultra sensitive, supersensitive, sensitive,
    ultrasensible, ultra sensible, alta sensibilidad, hochsensitiv, hochsensitives, hoch sensitiv, ultrasensitiv, hypersensitiv,
    высокочувствительный, ультрачувствительный, сверхчувствительный, чувствительный, вч, високочутливий, ультрачутливий, надчутливий]
  latex: [látex, латекс, латекс-тест]
  intact: [intact, intacta, intakt, интактный, інтактний]
  hepatitis b: [HBV, VHB, ВГВ]
  hepatitis c: [HCV, VHC, ВГС]
  hepatitis a: [HAV, VHA, ВГА]
  hiv: [HIV, VIH, ВИЧ, ВІЛ, human immunodeficiency, inmunodeficiencia humana, иммунодефицита человека, імунодефіциту людини]
  cmv: [CMV, cytomegalovirus, Zytomegalie, Zytomegalievirus, ЦМВ, цитомегаловирус]
  toxoplasma: [toxoplasma, Toxoplasma gondii, T. gondii, toxo, toxoplasmosis, Toxoplasmose, токсоплазма, токсоплазмоз]
  ebv: [EBV, VEB, Epstein-Barr, ВЭБ, ВЕБ, Эпштейна-Барр, Эпштейн-Барр]
  hcg: [hCG, GCH, HGC, ХГЧ, ХГЛ]
  psa: [PSA, ПСА]
  tsh: [TSH, ТТГ]
  sperm: [sperm, spermatozoa, espermatozoides, espermática, Spermien, Spermatozoen, сперматозоиды, сперматозоїдів]
  1 hour: [1 hs]
  2 hour: [2 hs]
  gamma globulin: [y-globulin, g-globulin, gammaglobulin, у-глобулины]
  beta globulin: [b-globulin, ß-Globulin, betaglobulin]
  stimulating: [stimulating, stim]
  dander: [dander, epithelium and dander, caspa, Schuppen, лупа, перхоть]
  pollen: [pollen, polen, пилок, пилку, пыльца]
  dustmite: [dust mite, house dust mite, mite, ácaro, ácaro del polvo, Hausstaubmilbe, Milbe, клещ, клещ домашней пыли, кліщ,
    кліщ домашнього пилу]
  pteronyssinus: [Dermatophagoides pteronyssinus, D. pteronyssinus, Derm. pteronyssinus, D. pteron]
  farinae: [Dermatophagoides farinae, D. farinae, Derm. farinae]
  cat: [cat, gato, Katze, Katzenschuppen, Katzenepithel, Katzenepithelien, Katzenhaare, кіт, кота, кішка, кошка]
  dog: [dog, perro, Hund, Hundeschuppen, собака]
  birch: [birch, silver birch, common silver birch, Betula verrucosa, abedul, Birke, Birkenpollen, береза, береза бородавчатая]
  timothygrass: [timothy, timothy grass, Phleum pratense, hierba timotea, Lieschgras, Wiesenlieschgras, тимофіївка, тимофіївка лучна,
    тимофеевка, тимофеевка луговая]
  mugwort: [mugwort, Artemisia vulgaris, artemisa, Beifuß, полин, полин звичайний, полынь обыкновенная]
  ragweed: [ragweed, common ragweed, short ragweed, ambrosía, Ambrosia elatior, Ambrosia artemisiifolia, амброзия, амброзия полыннолистная,
    амброзія полинолиста]
  alternaria: [Alternaria, Alternaria alternata, Alternaria tenuis, альтернария]
  eggwhite: [egg white, clara de huevo, Hühnereiweiß, Eiklar, білок яєчний, яєчний білок, яичный белок, белок яичный, белок куриного яйца]
  milk: [milk, cow's milk, cow milk, leche, leche de vaca, Milch, Kuhmilch, Milcheiweiß, молоко, молоко коров’яче, коров’яче молоко,
    молоко коровье, коровье молоко]
  wheat: [wheat, Weizen, Weizenmehl, пшеница, пшеничная мука, мука пшеничная, пшеничне борошно]
  peanut: [peanut, cacahuete, cacahuate, maní, Erdnuss, арахис]
  salmonella typhi: [S. typhi, Salmonella typhi, typhi, tífico, Eberth]
  salmonella paratyphi: [S. paratyphi, Salmonella paratyphi, paratyphi, paratífico]
  dengue: [dengue, DENV, Denguevirus, денге]
  motility: [motility, motile, movilidad, motilidad, móviles, Motilität, Beweglichkeit, bewegliche, подвижность, подвижные, рухливість,
    рухливі]
  progressive: [progressive, progressively, progresiva, progressiv, прогрессивная, прогрессивно, прогресивна, прогресивно]

# A name that holds one of these terms never matches an analyte whose aliases lack it.
distinguishing:
  free: [free, libre, frei, freies, свободный, своб, св, вільний, вільн, свободн, свободная, вільна]
  direct: [direct, dir, conjugated, conjugada, konjugiert, прямой, связанный, конъюгированный, зв’язаний, кон’югований, conj, esterificada,
    direktes, прям, кон’югов, конъюг]
  indirect: [indirect, ind, indir, unconjugated, no conjugada, unkonjugiert, непрямой, несвязанный, неконъюгированный, некон’югований,
    unconj, indirecta, непрям, непр]
  antibody: [antibody, antibodies, autoantibodies, ab, anti, anticuerpos, ac, acs, Antikörper, Autoantikörper, AK, антитела, анти, АТ,
    аутоантитела, антитела к, АТ к, аутоантитела к, antibod, anticuerpo, autoanticuerpos, autoantibody, Auto-AK, антитіла, антитіл, антител,
    антитела класса]
  antigen: [antigen, антиген]
  ratio: [ratio, index, relación, índice, cociente, razón, Quotient, Verhältnis, соотношение, отношение, индекс, коэффициент,
    співвідношення, відношення, коефіцієнт, indice, relac, Quot, коэф, коеф, коэфф, соотн]
  iga: [IgA, lgA, Ig A, immunoglobulin A, inmunoglobulina A, Immunglobulin A, иммуноглобулин A, IgA к, иммуноглобулины A, імуноглобулін A]
  igg: [IgG, lgG, Ig G, immunoglobulin G, inmunoglobulina G, Immunglobulin G, иммуноглобулин G, IgG к, класса G, класу G]
  igm: [IgM, lgM, Ig M, immunoglobulin M, inmunoglobulina M, Immunglobulin M, иммуноглобулин M, IgM к, класса M, класу M]
  ige: [IgE, lgE, Ig E, immunoglobulin E, inmunoglobulina E, Immunglobulin E, иммуноглобулин E, IgE к]
  non: [non, 'no', nicht, не]
  ionized: [ionized, ionised, ionic, iónico, ionizado, ionisiert, ионизированный, іонізований, ionis, ioniz, ионизир, іоніз]
  corrected: [corrected, adjusted, corregido, korrigiert, korr, скорректированный, скоригований, corr, adj, ajustado, korrigiertes]
  glycated: [glycated, glycosylated, glicada, glicosilada, glucosilada, glykiert, glykosyliert, гликированный, гликозилированный,
    глікований, глікозильований, glycosilated, glicosilado, glucosilado, glykiertes, glykosyliertes, гликир, глік]
  immature: [immature, inmaduros, unreife, незрелые, незрілі]
  reactive: [reactive, atypical, atípicos, atypische, реактивный, атипичные, атипові]
  receptor: [receptor, рецептор, рецепторам]
  clearance: [clearance, aclaramiento, depuración, клиренс]
  saturation: [saturation, sat, saturación, Sättigung, Sättig, насыщения, насичення]
  afterload: [postprandial, post prandial, post, pp, after, poscarga, postcarga, sobrecarga, nach, после, після, через, postprandiale,
    post meal, post lunch, post breakfast, post dose, post load, posprandial, después, постпрандиальная, постпрандіальна]
  hour: [h, hr, hrs, hour, hours, hora, horas, Std, Stunden, ч, часа, часов, год, години, Stunde, годин]
  minute: [min, minutes, minutos, мин, минут, хв, хвилин]
  daily: [24 h, 24 hr, 24 hrs, 24 hour, 24 horas, 24 Std, суточная, добова, 24 hs, 24 Stunden, 24 часа, 24 години, добовій, суточной]
  evening: [evening, afternoon, PM, vespertino, tarde, abends, nachmittags, вечер, вечером, вечерний, вечір, увечері, вечірній, night,
    midnight, nocturno, nachts, ночь, ніч, 15 00, 16 00, 17 00, 18 00, 20 00, 22 00, 23 00, 15 h, 16 h, 17 h, 18 h, 20 h, 22 h, 23 h,
    15 Uhr, 16 Uhr, 17 Uhr, 18 Uhr, 20 Uhr, 22 Uhr, 23 Uhr, 24 Uhr]
  mb: [MB]
  avidity: [avidity, avidez, Avidität, авидность, авідність]
  nucleicacid: [DNA, RNA, ADN, ARN, ДНК, РНК, ПЦР, ПЛР, viral load, carga viral, Viruslast]
  blot: [blot, immunoblot, inmunoblot, блот, иммуноблот]
  mom: [MoM]
  specific: [specific, específico, spezifisches, специфический, специфічний, allergen, alérgeno, аллерген, аллергену]
  fraction: [fraction, fracción, isoenzyme, isoenzima, фракция, изофермент, BB, macro, макро, esters, ésteres, эфиры]
  bone: [bone, ósea, Knochen, костная, кісткова]
  oxidized: [oxidized, oxidised, oxidada, oxidiert, small, particle, окисленные]
  cd: [CD]
  subclass: [subclass, subclase, Subklasse, подкласс, підклас]
  monomeric: [monomeric, monomérica, мономерный]
  control: [control, testigo, Kontrolle, контроль]
  dihydroxy: [1 25]
  binding: [binding]
  morphology: [dysmorphic, hypersegmented, giant, clumps, aggregates, dismórficos, agregados, dysmorphe, Aggregate, измененные, змінені,
    дисморфные, waxy, céreos, восковидные]
  stimulated: [dexamethasone, dexametasona, дексаметазон, Synacthen, stimulated, stimuliert, TRH, PEG, ПЭГ]
  remnant: [remnant, remanente, ремнантный]
  pattern: [pattern, patrón, Muster, тип свечения, тип світіння, genotype, genotipo, генотип]
  component: [recombinant, rBet, Bet v, rPhl, Phl p, Der p, rDer, nDer, Fel d, rFel, Ara h, rAra, Gal d, nGal, Bos d, nBos]
  abnormal: [abnormal, anormales, dead, muertos, toxic, tóxicos]
  immotile: [immotile, immotility, immotil, inmóviles, unbewegliche, неподвижные, нерухливі, nonprogressive, непрогрессивная, непрогресивна]
  mixture: [mix, mixture, mezcla, Mischung, смесь, суміш]
  tolerance: [GTT, OGTT, PTOG, ГТТ, ПГТТ, ОГТТ, 50 g, 75 g, 100 g, 75 г, с нагрузкой, з навантаженням]
  score: [SDS, z-score]
  subset: [large granular, naive, memory, regulatory, HLA-DR, fluorescence, peroxidase positive, round, placental, intestinal,
    transcutaneous, M-spike, PR3, MPO, inhibitor, carotene, related peptide, normal plasma, mean normal, nucleocapsid, цилиндрический]

# Words that do not change which test is meant: fillers, methods and conditions of sampling. A word that also stands
# alone as a heading does not belong here or under specimens, because the parser would join it to the name below.
ignored:
  [total, tot, totales, gesamt, ges, общий, общее, общая, общие, общего, общ, заг, загальний, суммарный, сумарні, count, recuento, conteo, cuenta, número, Zahl,
   Anzahl, количество, кол-во, число, кількість, содержание, содер, вміст, level, levels, value, nivel, Wert, Spiegel, уровень, рівень,
   test, screen, screening, estimation, assay, determinación, prueba, определение, визначення, анализ, исследование, method, método,
   метод, of, in, the, to, by, for, with, using, de, del, des, from, las, los, en, la, el, por, según, contra, im, der, gegen, до, по, за, на, у, из,
   для, класса, класу, class, virus, вирус, calculated, calc, derived, measured, calculado, berechnet, errechnet, rechnerisch, rech,
   расчет, расчетный, розрахунковий, розрахунок, estimated, est, estimado, geschätzt, fasting, random, basal, baseline, ayuno, ayunas,
   nüchtern, натощак, натще, quantitative, quant, qualitative, cuantitativa, cualitativa, количественно, колич, качественно,
   кількісний, кількісно, якісний, automated, auto, manual, mikroskopisch, microscopy, микроскопия, enzymatic, enzimático,
   photometric, colorimetric, kinetic, hexokinase, hexoquinasa, Jaffe, compensated, compensado, IFCC, NGSP, DCCT, standardised, standardized, HPLC, ISE, indirect ISE,
   direct ISE, CLIA, ECLIA, CMIA, ELISA, EIA, ИФА, ІФА, ИХЛА, LC-MS, NaF, EDTA, fluoride, фторид, Friedewald, Фридвальду, Westergren,
   Вестергрену, Панченкову, Clauss, Клауссу, c. subst, c. masa, c. massa, c. cat, c. nom, c. arb, c. sust, fr. vol, fr. nom, fr. subst,
   modified, qual, IA, MS, IFA, ion, estimación, Formel, formula, формула, формуле, формулою, enzymatisch, nü, nach Westergren,
   Lvl, observation, circulating, Rto, Semi-Qn, semiquantitative, n. CKD-EPI, i. Serum, i. Plasma, 3rd generation, 4th generation,
   dosaje, dosificación, dosage, medición, cuantificación, cuantitativo, valoración, investigación, detección, determination, measurement,
   quantification, detection, Bestimmung, Nachweis, quantitativ, qualitativ, измерение, подсчет, обнаружение, выявление, дослідження,
   виявлення, вимірювання, підрахунок, аналіз, тест, скрининг, количественный, количественное, качественный, полуколичественно, кільк,
   якісно, напівкількісно, сумм, сум, сумарний, суммарно, Rcto, Recto, contaje, cómputo, cnt, к-во, к-ть, сод, ber, berechn, calculation,
   cálculo, расч, розрах, методом, автоматизированного, автоматизованого, массовая концентрация, молярная концентрация,
   каталитическая концентрация, объемная доля, масова концентрація, молярна концентрація, mass concentration, substance concentration,
   c. catalítica, preprandial, pre prandial, nue, nücht, утро, утром, утренний, ранок, ранковий, вранці,
   на тощак, тощаковая, spot, aislada, al azar, ocasional, разовая, в разовой, разовій, порции, порції, vor HD, vor Dialyse, pre dialysis,
   predialysis, prediálisis, онкомаркер, enzym, enz, энзиматический,
   ферментативный, ферментативний, кинетический, кінетичний, колориметрический, фотометрия, Яффе, гексокиназный, глюкозооксидазный,
   photometry, Photometrie, Phot, fotometría, spectrophotometry, espectrofotometría, colorimetry, colorimétrico, cinético, kinetisch,
   turbidimetry, turbidimetric, Turbidimetrie, turbidimetría, Turb, immunoturbidimetry, immunoturbidimetric, inmunoturbidimetría,
   турбидиметрия, иммунотурбидиметрия, nephelometry, Nephelometrie, nefelometría, chemiluminescence, quimioluminiscencia,
   electroquimioluminiscencia, immunoassay, inmunoensayo, coagulometría, potentiometry, potenciometría, impedance, flow cytometry,
   citometría de flujo, NAC, FEIA, ImmunoCAP, RIA, IRMA, MEIA, ELFA, CLEIA, IFT, IIF, IFI, ИХА, ІХЛА, ЭХЛА, ВЭЖХ,
   ВЕРХ, ICP-MS, GC-MS, LC-MS/MS, AAS, IDMS, GOD-POD, GOD-PAP, CHOD-PAP, GPO-PAP, glucose oxidase, cholesterol oxidase, urease GLDH, ureasa GLDH, uricase,
   biuret, BCG, diazo, Arsenazo, ferrozine, ferrozina, Ferene, 37 C, Wintrobe, Sahli, Сали, Owren, nach Owren, Martin-Hopkins, Sampson,
   Фридевальду, Фрідевальдом, Панченковим, 2nd generation, 3rd gen, 4th gen, 5th generation, 3ra generación, 3ª generación,
   tercera generación, 4ta generación, 4ª generación, cuarta generación, 3. Generation, 4. Generation, 3-го поколения, 4-го поколения,
   3 поколения, 3-го покоління, 3 покоління, 4 покоління, в 1 мл,
   0 min, 0 мин, 0 хв, 7 h, 8 h, 9 h, 7 Uhr, 8 Uhr, 9 Uhr, 8 horas, 12 horas, DLC, lev, abbreviated, Fluoridplasma, n. IFCC, i. NaF, w/o K,
   уровня, рівня, вмісту, загального, niveles]

# Terms that are dropped when a name has no match with them: "ALT activity" is ALT, but "Renin activity" is not renin.
optional: [concentration, activity, titer, reaction, intact, latex]

# Words of tests outside the catalog that are spelled almost like a word inside it. They are never corrected.
other_tests:
  [cortisone, кортизон, androsterone, андростерон, androstanediol, андростендиол, creatine, креатин, nitrate, нитраты, lactase, lactose,
   лактоза, лактаза, cystine, цистин, cysteine, цистеин, fructose, фруктоза, galactose, proinsulin, проинсулин, inulin, estriol,
   эстриол, leucine, lysine, serine, fibrin, фибрин, amylose, sulfate, sulfite, chlorate, barium, барий,
   gallium, галлий, радий, folin, thyronine, tyrosine, тирозин, thiamazole, melatonin, globin, pepsin, trypsin, трипсин, elastin,
   myosin, lectin, лектин, resistin, methylmalonyl, microcytes, микроциты, macrocytes, макроциты, myeloblasts, prolymphocytes,
   promonocytes, phosphatide, hemolysis, cadmium, кадмий, manganese, Mangan, manganeso, марганец, digitoxin, pregnenolone, прегненолон,
   ovalbumin, овальбумин, lactalbumin, лактальбумин, lactoferrin, лактоферрин, hemopexin]
