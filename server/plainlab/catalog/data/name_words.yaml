# Each key is a term, and its list holds the words and phrases (up to four words) that stand for it in a test's name.
# Case, accents, look-alike letters and most endings need no entry of their own.

specimens:
  blood: [blood, whole blood, serum, ser, se, plasma, venous, capillary, arterial, sangre, suero, sérico, plasmático, sanguíneo, srm,
    pla, san, Blut, Vollblut, i.S., i.P., венозная, венозна, капиллярная, капілярна, кровь, крови, кров, сыворотка, сывороточный,
    сыв, в крови, в сыворотке, в плазме, в сироватці, в плазмі, сироватка, сироватці, сироватковий, плазма]
  urine: [urine, urinary, ur, orina, urinario, uri, Urin, Harn, i. Urin, i.U., Spontanurin, Sammelurin, моча, мочи, моче, в моче, сеча, сечі, в сечі, у сечі]
  stool: [stool, fecal, faecal, feces, faeces, heces, Stuhl, fäkal, кал, кала, кале, калу, калі, в кале, в калі, у калі, фекальный]
  saliva: [saliva, salivary, salival, Speichel, слюна, слина, в слюне, у слині]
  other: [CSF, cerebrospinal, marrow, semen, synovial, pleural, cefalorraquídeo, Liquor, KM, Knochenmark, Ejakulat,
    Punktat, ликвор, эякулят, волосы, волосся]

synonyms:
  percent: ['%', percent, percentage, rel, relative, porcentaje, relativo, Prozent, prozentual, отн, относительное, относит, відн, відносна, процент]
  absolute: ['#', abs, absolute, absoluto, абс, абсолютное]
  alpha: [alpha, альфа]
  beta: [beta, бета]
  gamma: [gamma, гамма, гама]
  vitamin: [vitamin, vit, витамин, вит, віт]
  d: [d, д]
  cholesterol: [cholesterol, chol, colesterol, col, Cholesterin, холестерин, холестерол, ХС]
  hdl: [HDL, high density lipoprotein, lipoproteínas de alta densidad, alta densidad, ЛПВП, ЛПВЩ, липопротеинов высокой плотности,
    липопротеидов высокой плотности, ліпопротеїдів високої щільності, ліпопротеїнів високої щільності]
  ldl: [LDL, low density lipoprotein, lipoproteínas de baja densidad, baja densidad, ЛПНП, ЛПНЩ, липопротеинов низкой плотности,
    липопротеидов низкой плотности, ліпопротеїдів низької щільності, ліпопротеїнів низької щільності]
  vldl: [VLDL, very low density lipoprotein, muy baja densidad, ЛПОНП, ЛПДНЩ, липопротеинов очень низкой плотности,
    липопротеидов очень низкой плотности, ліпопротеїдів дуже низької щільності, ліпопротеїнів дуже низької щільності]
  hemoglobin: [hemoglobin, haemoglobin, Hämoglobin, Hb, Hgb, гемоглобин]
  erythrocytes: [erythrocytes, RBC, RBCs, red blood cells, red blood cell, red cell, red cells, hematíes, glóbulos rojos, Ery, Erys,
    эритроциты, эритр, эр, ер, в эр, в эритроците, в эр-те, в еритроциті, в одном эритроците, в одному еритроциті]
  leukocytes: [leukocytes, white blood count, WBC, WBCs, white blood cells, white blood cell, white cell, white cells, glóbulos blancos, Leuko, лейкоциты]
  platelets: [platelets, PLT, thrombocytes, plaquetas, plaquetar, plaquetario, тромбоциты]
  mean: [mean, average, medio, media, mittleres, mittl, средний, ср, сред, средн, середній, сер]
  corpuscular: [corpuscular, corp, corpusc, korp, globular, корпускулярный]
  concentration: [concentration, conc, concentración, Konzentration, Konz, концентрация, конц, концентрація]
  volume: [volume, vol, Volumen, объем, объему, объёма, об’єм, об’ємом]
  distribution: [distribution, dist, distribut, distrib, distribución, распределения, распред, розподілу]
  neutrophils: [neutrophils, neutrophilic, neut, neu, neuts, neutro, нейтрофилы, нейтрофильные]
  lymphocytes: [lymphocytes, lymph, lymphs, lym, linfocitos, лимфоциты]
  granulocytes: [granulocytes, gran, grans, gra, granulo, гранулоциты]
  creatinine: [creatinine, creat, crea, Krea, креатинин]
  glucose: [glucose, glu, gluc, sugar, glucemia, glicemia, Blutzucker, Zucker, глюкоза, сахар, цукор]
  protein: [protein, Eiweiß, белок, белка, білок, протеин]
  hormone: [hormone, гормон]
  acid: [acid, кислота, к-та]
  time: [time, tiempo, Zeit, время, час]
  hepatitis: [hepatitis, hep, гепатит]
  cells: [cells, cell, células, Zellen, клетки, клітини]
  bloodgroup: [blood group, blood type, grupo sanguíneo, Blutgruppe, группа крови, група крові]
  occultblood: [occult blood, sangre oculta, okkultes Blut, скрытая кровь, реакция на кровь, прихована кров]
  plasmacells: [plasma cells, células plasmáticas, Plasmazellen, плазматические клетки, плазматичні клітини, плазмоциты]
  plcr: [P-LCR]
  ph: [pH]

# A name that holds one of these terms never matches an analyte whose aliases lack it.
distinguishing:
  free: [free, libre, frei, freies, свободный, своб, св, вільний, вільн]
  direct: [direct, dir, conjugated, conjugada, konjugiert, прямой, связанный, конъюгированный, зв’язаний, кон’югований]
  indirect: [indirect, ind, indir, unconjugated, no conjugada, unkonjugiert, непрямой, несвязанный, неконъюгированный, некон’югований]
  antibody: [antibody, antibodies, autoantibodies, ab, anti, anticuerpos, ac, acs, Antikörper, Autoantikörper, AK, антитела, анти, АТ, аутоантитела,
    антитела к, АТ к, аутоантитела к]
  antigen: [antigen, антиген]
  ratio: [ratio, index, relación, índice, cociente, razón, Quotient, Verhältnis, соотношение, отношение, индекс, коэффициент,
    співвідношення, відношення, коефіцієнт]
  iga: [IgA, lgA, Ig A, immunoglobulin A, inmunoglobulina A, Immunglobulin A, иммуноглобулин A, IgA к]
  igg: [IgG, lgG, Ig G, immunoglobulin G, inmunoglobulina G, Immunglobulin G, иммуноглобулин G, IgG к]
  igm: [IgM, lgM, Ig M, immunoglobulin M, inmunoglobulina M, Immunglobulin M, иммуноглобулин M, IgM к]
  ige: [IgE, lgE, Ig E, immunoglobulin E, inmunoglobulina E, Immunglobulin E, иммуноглобулин E, IgE к]
  non: [non, 'no', nicht, не]
  ionized: [ionized, ionised, ionic, iónico, ionizado, ionisiert, ионизированный, іонізований]
  corrected: [corrected, adjusted, corregido, korrigiert, korr, скорректированный, скоригований]
  glycated: [glycated, glycosylated, glicada, glicosilada, glucosilada, glykiert, glykosyliert, гликированный, гликозилированный, глікований, глікозильований]
  immature: [immature, inmaduros, unreife, незрелые, незрілі]
  reactive: [reactive, atypical, atípicos, atypische, реактивный, атипичные, атипові]
  receptor: [receptor, рецептор, рецепторам]
  clearance: [clearance, aclaramiento, depuración, клиренс]
  saturation: [saturation, sat, saturación, Sättigung, Sättig, насыщения, насичення]
  afterload: [postprandial, post prandial, post, pp, after, poscarga, postcarga, sobrecarga, nach, после, після, через]
  hour: [h, hr, hrs, hour, hours, hora, horas, Std, Stunden, ч, часа, часов, год, години]
  minute: [min, minutes, minutos, мин, минут, хв, хвилин]
  daily: [24 h, 24 hr, 24 hrs, 24 hour, 24 horas, 24 Std, суточная, добова]
  evening: [evening, afternoon, PM, vespertino, tarde, abends, nachmittags, вечер, вечером, вечерний, вечір, увечері, вечірній]
  mb: [MB]
  avidity: [avidity, avidez, Avidität, авидность, авідність]
  nucleicacid: [DNA, RNA, ADN, ARN, ДНК, РНК, ПЦР, ПЛР, viral load, carga viral, Viruslast]
  blot: [blot, immunoblot, inmunoblot, блот, иммуноблот]
  mom: [MoM]
  specific: [specific, específico, spezifisches, специфический, специфічний]
  fraction: [fraction, fracción, isoenzyme, isoenzima, фракция, изофермент]
  bone: [bone, ósea, Knochen, костная, кісткова]
  oxidized: [oxidized, oxidised, oxidada, oxidiert, small, particle, окисленные]
  cd: [CD]
  subclass: [subclass, subclase, Subklasse, подкласс, підклас]
  monomeric: [monomeric, monomérica, мономерный]

# Words that do not change which test is meant: fillers, methods and conditions of sampling.
ignored:
  [total, tot, totales, gesamt, ges, общий, общее, общая, общие, общего, общ, заг, загальний, суммарный, сумарні, count, recuento, conteo, cuenta, número, Zahl,
   Anzahl, количество, кол-во, число, кількість, содержание, содер, вміст, level, levels, value, nivel, Wert, Spiegel, уровень, рівень,
   test, screen, screening, estimation, assay, determinación, prueba, определение, визначення, анализ, исследование, method, método,
   метод, of, in, the, to, by, for, with, using, de, del, des, from, las, los, en, la, el, por, según, contra, im, der, gegen, до, по, за, на, у, из,
   для, класса, класу, class, virus, вирус, calculated, calc, derived, measured, calculado, berechnet, errechnet, rechnerisch, rech,
   расчет, расчетный, розрахунковий, розрахунок, estimated, est, estimado, geschätzt, fasting, random, basal, baseline, ayuno, ayunas,
   nüchtern, натощак, натще, quantitative, quant, qualitative, cuantitativa, cualitativa, количественно, колич, качественно,
   кількісний, кількісно, якісний, automated, auto, manual, mikroskopisch, microscopy, микроскопия, enzymatic, enzimático,
   photometric, colorimetric, kinetic, hexokinase, Jaffe, IFCC, NGSP, DCCT, standardised, standardized, HPLC, ISE, indirect ISE,
   direct ISE, CLIA, ECLIA, CMIA, ELISA, EIA, ИФА, ІФА, ИХЛА, LC-MS, NaF, EDTA, fluoride, фторид, Friedewald, Фридвальду, Westergren,
   Вестергрену, Панченкову, Clauss, Клауссу, c. subst, c. masa, c. massa, c. cat, c. nom, c. arb, c. sust, fr. vol, fr. nom, fr. subst,
   modified, qual, IA, MS, IFA, ion, estimación, Formel, formula, формула, формуле, формулою, enzymatisch, nü, nach Westergren,
   Lvl, observation, Rto, Semi-Qn, semiquantitative, n. CKD-EPI, i. Serum, i. Plasma, 3rd generation, 4th generation]

# Words of tests outside the catalog that are spelled almost like a word inside it. They are never corrected.
other_tests:
  [cortisone, кортизон, androsterone, андростерон, androstanediol, андростендиол, creatine, креатин, nitrate, нитраты, lactase, lactose,
   лактоза, лактаза, cystine, цистин, cysteine, цистеин, fructose, фруктоза, galactose, proinsulin, проинсулин, inulin, estriol,
   эстриол, leucine, lysine, serine, fibrin, фибрин, amylose, sulfate, sulfite, chlorate, barium, барий,
   gallium, галлий, радий, folin, thyronine, tyrosine, тирозин, thiamazole, melatonin, globin, pepsin, trypsin, трипсин, elastin,
   myosin, lectin, лектин, resistin, methylmalonyl, microcytes, микроциты, macrocytes, макроциты, myeloblasts, prolymphocytes,
   promonocytes, phosphatide, hemolysis, cadmium, кадмий]
