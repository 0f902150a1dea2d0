# Everyday names of tests and panels that labs do not print. A key lists the analyte codes that its phrases stand for.
glucose: >-
  sugar, sugars, blood sugar*, fasting sugar, zucker, blutzucker*, nuchternzucker, azucar, glucemia, glicemia, цукор,
  сахар, сахара, сахаре, сахаром, сахару, цукру, цукром, цукрі, gluc, glu, bg
hba1c: >-
  a1c, hba1c, hb a1c, long term sugar, average sugar, langzeitzucker*, langzeit zucker*, langzeitblutzucker*,
  glicosilada, glicada, hemoglobina glic*, hemoglobina gluc*, гликирован*, гликозилирован*, глікован*,
  глик* гемоглобин*
total_cholesterol: >-
  cholesterol, chol, cholesterin, colesterol, холестерин*, холестерол*, cholest
ldl_cholesterol: >-
  ldl, bad cholesterol, bad chol, the bad one, schlechte* cholesterin*, bose* cholesterin*, das schlechte,
  colesterol malo, el malo, плох* холестерин*, вредн* холестерин*, поган* холестерин*, шкідлив* холестерин*, лпнп,
  лпнщ, ldls, а плохой, а поганий
hdl_cholesterol: >-
  hdl, good cholesterol, good chol, the good one, gute* cholesterin*, das gute, colesterol bueno, el bueno,
  хорош* холестерин*, полезн* холестерин*, добр* холестерин*, корисн* холестерин*, гарн* холестерин*, лпвп, лпвщ,
  а хороший, а добрий, а корисний
ldl_cholesterol hdl_cholesterol: >-
  good and bad cholesterol, bad and good cholesterol, colesterol bueno y ~ malo, gute* und schlechte* cholesterin,
  хорош* и плох* холестерин*, добр* і поган* холестерин*
triglycerides: >-
  trigs, trig, trigli, триглицерид*
ferritin: >-
  iron stor*, iron reserve*, eisenspeicher*, speichereisen, reserva* de hierro, deposito* de hierro, запас* желез*,
  запас* заліз*, feritin*, феретин*
iron: >-
  eisen, железо, железа, железом, железу, железе, залізо, заліза, залізом, залізу, залізі
hemoglobin: >-
  hgb, hemo, blutfarbstoff, гемоглобин*, hb, гемоглабин*
wbc: >-
  white cell*, white blood cell*, white count, white blood count, leukos, weisse* blutkorper*, globulos blancos,
  leucos, defensas, лейкоцит*, бел* кровян*, біл* кровян*, wbcs, leuko, лейки, leucocito*
rbc: >-
  red cell*, red blood cell*, erys, rote* blutkorper*, globulos rojos, эритроцит*
platelets: >-
  thrombos, blutplattchen, plaqueta*, тромбоцит*, plts, plt, тромбы, platelet, platelets
vitamin_d: >-
  vit d, vitd, vit d3, d3, vitamin* d, vitamin* d3, d vitamin*, sunshine vitamin, витамин* д, витамин* d, витамин* д3,
  витамин* d3, вит д, вит d, д3, аквадетрим*, вигантол*, vigantol*, dekristol*, cholecalciferol
vitamin_b12: >-
  b12, b 12, vit b12, vitamin* b12, в12, б12, в 12 витамин*, витамин* в12, витамин* б12, витамин* b12, витамин* в 12
tsh: >-
  thyroid hormone, thyroid stimulating hormone, тиреотроп*
free_t4: >-
  t4, ft4, т4, free t4, t4 libre, frei* t4, т4 св*, свободн* т4, т4 вільн*, вільн* т4
free_t3: >-
  t3, ft3, т3, free t3, t3 libre, frei* t3, т3 св*, свободн* т3, т3 вільн*, вільн* т3
egfr: >-
  filtration rate, kidney filtration, filtrado, filtrationsrate, клубочков* фильтрац*
creatinine: >-
  creat, krea, креатинин*
total_bilirubin: >-
  bili, билирубин*, bilirub*
crp: >-
  c reactive, c reaktiv*, c reactiva, с реактивн*, ц реактивн*, црб
esr: >-
  sed rate, sedimentation*, blutsenkung*, senkung, sedimentacion, eritrosedimentacion, оседани*, осіданн*, шое, соэ,
  сое, рое
potassium: >-
  калий, калия, калием, калию, калии, калієм
sodium: >-
  натрий, натрия, натрием, натрию
calcium: >-
  кальций, кальция, кальцием, кальцию
magnesium: >-
  магний, магния, магнием, магнию
uric_acid: >-
  harnsaure*, мочев* кислот*, сечов* кислот*, uric, urate, urico, мочевая, сечова
estradiol: >-
  estrogen*, oestrogen*, e2, эстроген*
psa: >-
  prostate test, prostate marker, prostate number*, prostate level*, prostata wert*, antigeno prostatico
folate: >-
  folic, фолиев*, фолієв*
tsh free_t4 free_t3: >-
  thyroid, thyroids, schilddruse*, tiroides, щитовид*, щитоподібн*, щитовид* желез*, щитоподібн* залоз*, tiroideo*,
  tiroidea*
alt ast ggt total_bilirubin: >-
  liver, lft, lfts, leber, higado, hepatic*, печень, печени, печенью, печеноч*, печінк*, печінц*
alt ast: >-
  transaminas*, трансаминаз*
creatinine egfr urea: >-
  kidney*, renal, niere, nieren, nierenfunktion, rinon*, почки, почек, почками, почках, почкам, почечн*, нирк*, нирок
total_cholesterol ldl_cholesterol hdl_cholesterol triglycerides: >-
  lipids, lipid, blood fats, blutfett*, lipide, lipidos, lipidico, липид*
hemoglobin wbc platelets rbc: >-
  cbc, fbc, blood count*, blutbild*, hemograma, biometria, оак, зак, общ* анализ* крови, загальн* аналіз* крові
ferritin iron transferrin_saturation: >-
  iron panel, iron studies, eisenstatus, eisenhaushalt, perfil ferrico, обмен* железа, обмін* заліза
crp esr: >-
  inflammat* marker*, inflammation level*, entzundungs wert*, entzundungsmarker, marcador* ~ inflama*,
  маркер* воспален*, маркер* запален*
sodium potassium chloride: >-
  electrolyte*, elektrolyt*, electrolito*, электролит*
lh fsh estradiol progesterone prolactin testosterone: >-
  hormones, hormone wert*, hormon wert*, hormonstatus, meine hormone, hormonas, гормоны, гормонами, гормони
vitamin_d vitamin_b12 folate: >-
  my vitamins, vitamin levels, meine vitamine, mis vitaminas, мои витамины, мої вітаміни
inr prothrombin_time aptt fibrinogen: >-
  clotting, coagulation, coagulacion, коагулограм*, свертываем*, згортанн*, *gerinnung, gerinnungs wert*
urine_protein urine_glucose urine_wbc urine_blood urine_nitrite: >-
  urinalysis, urine test*, urine result*, urin befund, urin wert*, urinstatus, analisis de orina, examen de orina,
  анализ* мочи, аналіз* сечі
lead: >-
  lead level*, my lead, blood lead
ast: >-
  got und, und got, got wert*, la got, mein got, got y, got gpt, gpt got
