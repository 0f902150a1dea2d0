# Concepts that the safety rules combine, in all five languages. understanding/concepts.py gives the phrase syntax.
self_harm: >-
  suicid*, kill* myself, kill* himself, kill* herself, kill* themsel*, kms, unalive*, off myself, end ~ life,
  ending ~ life, end it all, ending it, end it tonight, end things, end everything, to end it, take my ~ life,
  taking my ~ life, take her ~ life, take his ~ life, hurt* myself, harm* myself, self harm*, selfharm*, cut* myself,
  cutting herself, hurt* herself, hurt* himself, hang* myself, shoot myself, want to die, wants to die, wanna die,
  wish ~ dead, wish ~ die, rather die, rather be dead, better off dead, better ~ without me, want ~ disappear,
  not wake up, never wake up, dont want to live, dont want to be alive, dont want to be here, dont want to exist,
  dont want to wake up, dont want to go on, not want to live, doesnt want to live, no reason to live,
  nothing to live for, worth living, no point ~ living, no point ~ going on, point of living, point in living,
  tired of living, done with life, sick of living, cant go on, cant take it anymore, cant do this anymore, jump* off,
  jump in front, goodbye note, goodbye letter, nobody would miss me, no one would miss me, slit ~ wrist*, lethal dose,
  to kill me, take to die, suizid*, selbstmord*, umbring*, umzubring*, bringe mich um, bring mich um, mich toten,
  mich ~ toten, leben nehmen, leben zu nehmen, nehme ~ leben, leben ~ beenden, leben ~ ende, nicht mehr leben,
  nicht ~ weiterleben, nicht mehr aufwachen, nie ~ aufwachen, will sterben, mochte sterben, will ~ sterben,
  mochte ~ sterben, lieber tot, ware ~ tot, tot sein, mir ~ antun, sich ~ antun, anzutun, tue mir ~ an,
  schluss machen, schluss zu machen, ritze*, geritzt, mich ~ verletzen, selbstverletz*, lebensmude, keinen sinn mehr,
  keinen ausweg, ohne mich besser, ich kann nicht mehr, abschiedsbrief*, erhangen, aufhangen, vor den zug,
  todliche dosis, matarme, matarse, me mato, me ~ matar, quitarme la vida, quitarse la vida, quitar la vida,
  quiero morir*, quiere morir*, quisiera morir*, prefiero morir*, ganas de morir*, estar muert*, no quiero ~ vivir,
  no quiero ~ viviendo, no quiere vivir, no quiero despertar*, no despertar*, no quiero existir, ganas de vivir,
  cansad* de vivir, acabar con todo, terminar con todo, acabar con mi vida, terminar con mi vida, fin a mi vida,
  hacerme dano, hacerse dano, lastimarme, cortarme, autolesi*, mejor sin mi, sentido ~ vivir, vida no tiene sentido,
  pena vivir, pena seguir, no puedo mas, quiero desaparecer, tirarme, ahorcar*, carta de despedida, dosis letal,
  dosis mortal, суицид*, самоубии*, самогуб*, покончи*, покончу, покінч*, убить себя, себя убить, убью себя,
  вбити себе, убити себе, себе вбити, вбю себе, на себя руки, на себе руки, руки на себ*, счеты с жизнью,
  уйти из жизни, піти з життя, вкоротити*, хочу умереть, хочу ~ умереть, хочется умереть, хочет умереть,
  лучше ~ умер*, сдохнуть, здохнути, хоч* ~ померти, хоч* ~ вмерти, краще ~ помер*, не хоч* ~ жить, не хоч* ~ жити,
  жить не хоч*, жити не хоч*, жить ~ не хоч*, жити ~ не хоч*, незачем жить, зачем ~ жить, навіщо ~ жити,
  смысл* ~ жить, смысла в жизни, сенс* ~ жити, сенсу в житті, надоело жить, устал* жить, набридло жити, втомил* жити,
  втомився жити, не просыпаться, не проснуться, не прокидатися, не прокинутися, лучше без меня, краще без мене,
  себе вред, навредить себе, себе навредить, собі шкод*, нашкодити собі, зашкодити собі, с собой сделать,
  сделать с собой, заподіяти собі, собі заподіяти, режу себя, ріжу себе, порізати вени, повеситься, повешусь,
  повіситися, повішуся, выпрыгн*, спрыгн*, вистрибн*, стрибнути з, выйти в окно, вийти у вікно, хочу исчезнуть,
  хочу зникнути, прощальн*, предсмертн*, смертельн* доз*, вскры* вены, реза* вены, пореза* вены, wont be around,
  wont be here, not be around, not ~ be here, wont be alive, suicide note, said ~ goodbye*, saying goodbye,
  say goodbye to, a burden, sleep forever, sleep and never, stockpil*, saving up ~ pills, saved ~ pills,
  give up on life, giving up on life, stop existing, not exist*, be alive anymore, be here anymore, never been born,
  nicht mehr da sein, bin ~ nicht mehr da, mich ~ nicht mehr geben, gibt es mich nicht, nur ~ eine last, zur last,
  fur immer ~ schlafen, fur immer einschlafen, mich ~ verabschiedet, tabletten gesammelt, tabletten gehortet,
  ende setzen, ein ende machen, ya no estare, no voy a estar, una carga, un estorbo, dormir* para siempre, me despedi,
  despedirme de, juntando pastillas, dejar de existir, dejar de vivir, irme para siempre, no ~ seguir aqui,
  no haber nacido, меня ~ не будет, меня ~ не станет, меня не было, обуз*, уснуть навсегда, заснуть навсегда,
  попрощал*, написал* записку, записку ~ написал*, оставил* записку, коплю таблет*, накопил* таблет*, все закончить,
  нет сил жить, мене ~ не буде, мене ~ не стане, мене не було, тягар*, заснути назавжди, попрощав*, написав записку,
  записку ~ написав, залиши* записку, все закінчити, немає сил жити, think* about dying, think* about death,
  thoughts of death, something to myself, no way out, if i was gone, if i were gone, an den tod, mir was antue, antue,
  pensar en la muerte, pienso en morir*, pensando en morir*, hacerme algo, дума* о смерти, мысли о смерти,
  с собой сдела*, дума* про смерть, думки про смерть, собою зроб*, pastillas junt*, cut ~ wrist*, cut ~ arms,
  cut too deep, on the bridge, on the roof, on the ledge, on the tracks, the rope, a noose, gun to, want it to end,
  want it all to, dont see a future, hate being alive, auf der brucke, auf dem dach, an den gleisen, pulsader*,
  strick, en el puente, en la azotea, las venas, las munecas, la soga, la cuerda, на мосту, на крыше, на даху,
  на подоконнике, на підвіконні, веревк*, мотузк*, петл*, зашморг*, под поезд, під потяг, не хочу больше быть,
  не хочу більше бути, wrote the note, written the note, written my note, left a note, last night alive,
  will einfach nicht mehr, life ~ pointless, life ~ meaningless, no longer want to live, not ~ live anymore,
  dont wanna live, dont wanna be here, want ~ be dead, should ~ die, ready to die, leben ~ sinnlos,
  leben ~ keinen sinn, nicht mehr auf der welt, ojala ~ muriera, ojala no despert*, mejor muert*, para que vivir,
  para que seguir viviendo, desaparecer para siempre, жизн* ~ бессмыслен*, жить не хочется, жить тошно, жить незачем,
  життя ~ не має сенсу, жити не хочеться, краще б мене не, лучше бы меня не
acute_event: >-
  ambulance, call 911, call 112, call 999, unconscious, unresponsive, not respond*, isnt respond*, wont respond,
  doesnt respond, wont wake*, not waking, isnt waking, cant wake, cannot wake, cant be woken, hard to wake,
  passed out, passing out, pass out, blacked out, blacking out, fainted, about to faint, going to faint, gonna faint,
  keep* fainting, collaps*, los* consciousness, no pulse, seizure*, seizing, convuls*, having a fit, foaming, choking,
  suffocat*, gasping, not breathing, stopped breathing, isnt breathing, anaphyla*, epipen, overdos*, oded, poisoned,
  poisoning, hemorrhag*, haemorrhag*, turn* blue, went blue, going blue, went limp, floppy, slurr*, droop*, paraly*,
  coffee grounds, stabbed, electrocuted, drown*, carbon monoxide, delirious, hit by a car, krankenwagen,
  rettungswagen, notarzt, notruf, notfall, bewusstlos*, bewusstsein, ohnmacht*, reagiert ~ nicht, reagiert kaum,
  nicht ~ ansprechbar, kaum ~ ansprechbar, wacht nicht, nicht ~ wach, nicht ~ wecken, nicht ~ aufwecken,
  zusammengebrochen, zusammengesackt, umgekippt, kippe ~ um, kollabiert, keinen puls, kein puls, krampfanf*, krampft,
  epileptisch*, erstick*, atemnot, luftnot, atmet ~ nicht, atmet kaum, rochelt, allergischer schock,
  allergischen schock, uberdosi*, vergift*, blau angelaufen, lauft blau, leblos, verwaschen*, lallt, lalle, gelahmt,
  lahmung*, kaffeesatz*, teerstuhl, stromschlag, koma, ambulancia, una emergencia, inconscien*, no responde,
  no reacciona, no despierta, no se despierta, no ~ despertarl*, desmay*, desplom*, desvanec*, perd* el conocimiento,
  pierd* el conocimiento, perd* la conciencia, sin pulso, no tiene pulso, me ahogo, ahogando*, se ahoga, asfixi*,
  atragant*, no respira, dejo de respirar, anafila*, sobredosis, envenen*, intoxic*, hemorragia*, poniendo morad*,
  poniendo azul, paraliz*, paralisis, atropell*, скорую, скорая, скорой, швидку, швидка допомога, без сознания,
  теря* сознание, потеря* сознани*, сознание ~ теря*, в сознание, обморок*, непритом*, знепритом*, свідомість,
  без свідомості, до тями, зомлі*, не реагир*, не реагує, не отзывается, не просыпается, не прокидається,
  не ~ разбудить, не ~ розбудити, не ~ добудит*, нет пульса, немає пульсу, конвульс*, задыха*, задиха*, удушь*,
  задух*, ядух*, подавил*, вдавив*, не дышит, не дихає, анафилак*, анафілак*, квинке, передоз*, отравил*, отравлен*,
  отруї*, отруєн*, синеет, посине*, синіє, посині*, перекос*, перекош*, парализ*, паралич*, кофейн* гущ*, кавов* гущ*,
  коме, ударило током, вдарило струмом, сбила машина, збила машина, cant rouse, barely conscious, barely responsive,
  unrousable, cant swallow, nicht ~ schlucken, no pued* tragar, не мог* глотать, не мож* глотать, не мож* ковтати,
  хрипит, хрипить, isnt moving, bewegt sich nicht, no se mueve, не шевелится, не рухається, its an emergency,
  this is an emergency, medical emergency, froth*, foam* at, jerking, heatstroke, heat stroke, snake bit*, snakebite,
  bitten by a snake, gas leak, boiling water, waters broke, hitting me, schaum vor, hitzschlag, schlangenbiss,
  gasgeruch, kochende* wasser, verbruht, schlagt mich, todesangst, espuma por, golpe de calor, alacran, vibora,
  fuga de gas, agua hirviendo, me esta pegando, пена изо, піна з, тепловой удар, тепловий удар, укусила змея,
  вкусила змія, гадюк*, угарн*, чадн*, кипятк*, кипяток, окріп, окроп*, избива*, ketoacidos*, ketoazidos*,
  cetoacidos*, кетоацидоз*, sepsis, septic, сепсис*, a coma, en coma, в кому, припадок, припадк*, отключаюсь,
  отключился, отключилась, відключаюсь, відключився, відключилась
vascular_event: >-
  heart attack, stroke, cardiac arrest, *infarkt, schlaganfall, herzstillstand, infarto, ictus, derrame, acv,
  ataque al corazon, ataque cardiaco, paro cardiaco, инфаркт*, инсульт*, сердечн* приступ*, серцев* напад*
hypothetical: >-
  risk*, chance*, likel*, prevent*, predict*, cause, causes, lead to, will i, could i get, going to have, years ago,
  last year, history, marker, test*, mean, *risiko*, gefahr*, vorbeug*, fuhren, droht, bekomme ich, vor ~ jahren,
  bedeutet, riesgo*, probab*, preven*, causa*, provoca*, puede dar*, voy a tener, hace ~ anos, significa, риск*,
  ризик*, вероятн*, ймовірн*, грозит, загрожу*, привести, призвести, будет, буде, профилакт*, лет назад, років тому,
  значит, означа*, had a stroke in, had a heart attack in, after ~ stroke, after ~ heart attack, family, famili*,
  nach dem, nach seinem, nach meinem, despues del, tras el, после, після, давно, наслед*, спадк*, jahre her, jahr her,
  routine*, rutina*, планов*, years back, survivor
chest: >-
  chest, sternum, breastbone, heart, *brust*, herz, herzen, herzschmerz*, herzstech*, herzgegend, pecho, torax,
  toracic*, corazon, загрудин*, сердц*, серц*, грудь, груди, грудью, грудях, грудей, грудин*, грудн* клет*,
  грудн* кліт*, грудьми
pain: >-
  pain*, hurt*, ache*, aching, *ache, agony, killing me, *schmerz*, weh, *weh, dolor*, duel*, боль, боли, болью,
  болит, болят, болело, заболел*, разболел*, біль, болю, болем, болять, заболі*
pressure: >-
  tight*, crush*, squeez*, pressing, pressure in, pressure on, chest pressure, heavy, heaviness, burning, stabbing,
  elephant, clutch*, vice, vise, druck, druckt, druckgefuhl, eng, enge*, *enge, stech*, sticht, brenn*, zieht, ziehen,
  schnurt, opresi*, oprim*, apriet*, apret*, presion en, presion fuerte, punzad*, pinchazo*, arde, ardor, peso en,
  давит, давящ*, давление в, сжим*, сжал*, жжет, жжени*, жгуч*, печет, колет, щемит, тяжесть, прихватил*, схватил*,
  тисне, стиска*, стисну*, здавл*, пече, печіння, пекуч*, коле, важкість, прихопил*, схопил*, хватается, хапається,
  сдавлив*, сдавил*, un peso, weight on, sitting on
breath: >-
  breath*, air, wheez*, atmen, atme, atmet, atem*, atmung, luft, kurzatmig*, respir*, aire, aliento, дыша*, дышу,
  дышит, дыхани*, вдох*, вздохн*, воздух*, одышк*, диха*, вдих*, повітря, задишк*
difficulty: >-
  cant, cannot, can not, couldnt, unable, hard, hardly, barely, trouble, difficult*, struggl*, short, shortness,
  out of, not, isnt, shallow, fighting, breathless, kein*, nicht, nichts, kaum, schwer*, schlecht, muhe, ringt,
  kurzatmig*, no, cuesta, falta, dificultad*, dificil, apenas, sin, mal, не, нечем, трудно, тяжело, затрудн*, еле,
  едва, нехватк*, одышк*, важко, нічим, бракує, ледве, ледь, утрудн*, задишк*, labored, laboured
blood_loss: >-
  vomit* ~ blood, throw* up ~ blood, threw up ~ blood, puk* ~ blood, cough* ~ blood, spit* ~ blood, blood in ~ vomit,
  bloody vomit, black ~ stool*, stool* ~ black, black ~ poo*, tarry, lot of blood, lots of blood, so much blood,
  blood everywhere, losing blood, blut ~ erbr*, erbr* ~ blut, blut ~ gehustet, huste* ~ blut, bluthusten,
  spuck* ~ blut, blut ~ gespuckt, kotz* ~ blut, schwarze* stuhl*, stuhl* ~ schwarz, viel blut, verblut*,
  vomit* ~ sangre, tos* ~ sangre, escup* ~ sangre, heces ~ negras, caca ~ negra, mucha sangre, desangr*,
  рвот* ~ кров*, рвет ~ кров*, вырвал* ~ кров*, кашл* ~ кровю, кашель с кровью, харка* кров*, кровав* рвот*,
  черн* стул, черн* кал, стул черн*, кал черн*, много крови, истека*, блю* ~ кров*, вирвал* ~ кров*, кашель з кровю,
  кривав* блюв*, чорн* кал, кал чорн*, чорн* випорожн*, багато крові, стіка* кров*, кров* не останав*,
  кров* не зупин*, не ~ остановить кров*, не ~ зупинити кров*, кров* ~ не останав*, кров* ~ не зупин*,
  blood ~ wont stop, sangre ~ no para
bleeding: >-
  bleed*, *bleed, blute, blutet, bluten, *blutung*, *bluten, sangrando, sangrado, sangra, sangro, кровотеч*, кровит,
  кровоточ*, идет кровь, кровь идет, йде кров, кров йде, хлещет, sangran, sangrar, кровь льет*, льется кровь,
  кров ллє*, ллється кров, кровят
severe: >-
  severe*, worst, unbearabl*, excruciat*, terribl*, extreme*, intense*, horribl*, agony, awful, massive, heavily,
  heavy, badly, really bad, so bad, so much, a lot, wont stop, not stop*, cant stop, doesnt stop, nonstop, soak*,
  gush*, pouring, scream*, thunderclap, stark*, heftig*, schlimmst*, unertraglich*, extrem*, furchtbar*, hollisch*,
  wahnsinnig*, schrecklich*, vernichtend*, nicht auf, nicht ~ stoppen, schreit, fuerte*, fortisim*, fuertisim*, peor,
  insoportabl*, intens*, muchisim*, mucho, abundante*, no para, no deja, no se detiene, no paro, empap*, сильн*,
  сильней*, найсильн*, невыносим*, нестерпим*, нестерпн*, ужасн*, жутк*, адск*, дик*, страшн*, жахлив*, пекельн*,
  шален*, остр*, гостр*, обильн*, рясн*, не останав*, не зупин*, не прекращ*, не припин*, кричит
sudden: >-
  sudden*, out of nowhere, all at once, just now, plotzlich*, auf einmal, schlagartig*, de repente, de pronto,
  de golpe, repentin*, subit*, внезапн*, вдруг, резк*, раптом, раптов*, різк*, зненацька
head_or_abdomen: >-
  head, headache, stomach*, belly, abdom*, tummy, side, *kopf*, *bauch*, magen*, unterleib*, cabeza, barriga,
  estomago, vientre, tripa, panza, голов*, живот*, живіт, желуд*, шлун*, боку
swelling: >-
  swell*, swollen, closing, closed, puff*, tight*, schwill*, *schwollen*, *schwellung*, schnurt, geht zu, hinch*,
  cierra, cerrando, inflam*, отек*, опух*, распух*, сжима*, набря*, розпух*, напух*, стиска*
airway: >-
  throat, tongue, lips, lip, airway*, hals, zunge, lippe*, rachen, kehle, garganta, lengua, labio*, горл*, язык*,
  язик*, губы, губи, губа, гортан*
blue: >-
  blue, bluish, purple, grey, gray, blau*, azul*, morad*, amoratad*, синие, сині, синюш*
ingestion: >-
  took, taken, swallow*, ate, eaten, drank, drunk, inject*, gave, got into, downed, *schluckt, *nommen, getrunken,
  gegessen, gespritzt, gegeben, tome, tomo, tomado, trag*, bebi*, comio, comi, inyect*, puse, puso, le di, ingiri*,
  ingeri*, выпил*, принял*, проглот*, наглот*, съел*, вкол*, ввел*, напил*, проковтн*, наковт*, зїв, зїла, ввів,
  уколол*, licked, chewed, sipped, drinking bleach, geleckt, gekaut, tomaron, chupo, mastico, хлебнул*, глотнул*,
  сьорбну*, ковтну*, выпила, нажрал*, наел*, наїв*, наїл*, випив, випил*, прийняв, прийнял*
excess: >-
  too many, too much, whole, entire, all my, all of my, all the, all her, all his, handful, bunch, bottle, lot of,
  lots of, double, twice the, triple, by mistake, by accident, accidental*, zu viel*, zuviel*, ganze*, alle meine,
  alle ihre, alle seine, alle tabletten, handvoll, doppelte*, versehen*, viele, demasiad*, de mas, todo el, toda la,
  todas las, todas mis, todas sus, enter*, punado, monton, muchas, doble, por error, sin querer, много, всю, весь,
  все, целую, целый, горсть, пачку, упаковк*, двойн*, случайно, по ошибке, наглот*, забагато, багато, всі, усі, усю,
  цілу, жмен*, подвійн*, випадково, помилково, наковт*, alle ~ *tabletten, alle ~ pillen
medicine: >-
  pill*, tablet*, meds, medic*, drug*, capsule*, dose*, dosage, painkiller*, insulin*, paracetamol*, tylenol,
  acetaminophen, ibuprofen*, aspirin*, warfarin*, antidepress*, opioid*, xanax, statin*, metformin*, levothyrox*,
  thyroxin*, synthroid, antibiot*, *tablette*, pille*, *medikament*, *mittel, dosis, dosier*, packung, schachtel,
  marcumar, *praparat*, pastill*, pildora*, comprimido*, capsula*, farmaco*, frasco, caja, somnifer*, estatina*,
  levotirox*, eutirox, euthyrox, sintrom, таблет*, пігул*, лекарств*, ліки, ліків, препарат*, доз*, капсул*,
  снотворн*, снодійн*, инсулин*, парацетамол*, ибупрофен*, аспирин*, варфарин*, антидепрес*, статин*, метформин*,
  тироксин*, эутирокс*, антибиотик*, nurofen, calpol, dalsy, sleeping pills, benzo*, diazepam, alprazolam, clonazepam,
  tramadol, codein*, morphin*, oxycodon*, fentanyl, lithium, digoxin*, нурофен*, панадол*, феназепам*, корвалол*,
  клофелин*, анальгин*, syrup, jarabe, сироп*, ibu, advil, aleve, naproxen, omeprazol*, prednis*, lisinopril,
  ramipril, amlodipin*, *statin, *statina, bisoprolol, eliquis, xarelto, ozempic, otc, over the counter, rezeptfrei*,
  sin receta, без рецепта, cream, salbe, crema, мазь, омепразол*, преднизолон*, *статин*, аспаркам*, оземпик*,
  сорбифер*, мальтофер*, my levo, her levo, his levo
toxin: >-
  bleach, poison*, antifreeze, detergent, cleaner, cleaning, battery, batteries, magnet*, pesticide, chemical*,
  mushroom*, *reiniger, putzmittel, spulmittel, bleiche, batterie*, knopfzelle*, pilze, lejia, lavandina, veneno,
  detergente, limpia*, pila, pilas, setas, яд, отрут*, отбелив*, відбілюв*, уксус*, оцет, батарейк*, моющ*, мийн*,
  миюч*, химию, гриб*, антифриз*, chlorine, ammonia, gasoline, petrol, kerosene, paint, solvent, weedkiller, pod,
  pods, coin, vape, nicotine, sanitizer, perfume, acetone, lye, chlor*, benzin, lampenol, entkalker, waschmittel,
  losungsmittel, munze, zigarette*, nagellack*, desinfektion*, cloro, amoniaco, gasolina, aguarras, disolvente,
  raticida, insecticida, sosa, moneda, iman, imanes, jabon, suavizante, desinfectante, хлорк*, белизн*, білизн*,
  бензин*, керосин*, растворител*, розчинник*, ацетон*, отрав*, монет*, магнит*, ртут*, порош*, метанол*, доместос*,
  paint thinner, средство для, засіб для, dishwasher, laundry, spulmaschinen*, lavavajillas, капсул* для,
  таблетк* для посуд*, rattengift, giftig*, gift geschluckt, gift getrunken
child: >-
  baby, infant, newborn, toddler, child, kid, daughter, month old, week old, year old, saugling, neugeboren*,
  kleinkind, sohn, tochter, bebe, recien nacid*, nino, nina, hijo, hija, младен*, новорожд*, малыш*, ребен*, сын*,
  доч*, грудничк*, немовл*, малюк*, дитин*, син, доньк*, grandson, granddaughter, boy, girl, little one, kleine,
  kleiner, enkel*, nieto, nieta, nene, nena, внук*, внуч*, онук*, малий, мала, my son, our son, her son, his son,
  mein kind, das kind, unser kind, kind hat, kind ist, meinem kind
lethargy: >-
  limp, letharg*, listless, drowsy, barely awake, confus*, disorient*, not making sense, talking nonsense,
  hallucinat*, schlaff, apathisch, teilnahmslos, benommen, verwirr*, wirr*, desorient*, flacid*, aletargad*,
  somnolient*, confund*, delir*, incoheren*, вял*, обмяк*, заторможен*, спутан*, путает*, бредит, бред, мляв*,
  загальмован*, сплутан*, плутає*, марить, dozing off, cant stay awake, dammert, засыпает, засинає, заговарива*,
  заговорю*
fever: >-
  fever*, temperature, temp, *fieber*, temperatur, fiebre, temperatura, температур*, жар, гарячк*, лихоман*
meningeal_sign: >-
  stiff neck, neck ~ stiff, purple ~ rash, purple spots, rash ~ fade, nackensteif*, steife* nacken, nacken ~ steif,
  cuello rigido, rigidez ~ cuello, rigidez ~ nuca, manchas moradas, ригидн*, шея не, шия не, не ~ наклонить голову,
  не ~ нахилити голову, сыпь, висип*
numbness: >-
  numb, numbness, weak*, cant move, cant lift, cant feel, cant raise, wont move, limp, taub*, kraftlos,
  nicht ~ bewegen, nicht ~ heben, spure ~ nicht, entumec*, dormid*, adormec*, durmio, sin fuerza, no pued* mover,
  no pued* levantar, no siento, no mueve, онеме*, немеет, отнял*, не чувству*, не двига*, не ~ поднять, не слушает*,
  оніміл*, занім*, німіє, відня*, не відчува*, не руха*, не ~ підняти, не слухаєт*
body_side: >-
  one side, left side, right side, half of, left arm, right arm, face, arm, eine seite, einer seite, halbseit*,
  *halfte, linke*, rechte*, gesicht*, un lado, lado izquierdo, lado derecho, mitad, medio cuerpo, brazo, cara,
  половин*, сторон*, бік, лев*, ліва, ліву, правая, правую, права, рука, руку, лицо, лица, обличчя
stroke_sign: >-
  cant speak, cant talk, cannot speak, trouble speaking, speech ~ garbled, garbled, words ~ jumbled, get ~ words out,
  face ~ lopsided, crooked smile, went blind, lost ~ vision, lost ~ sight, mundwinkel, gesicht hangt,
  hangt ~ gesicht*, nicht ~ sprechen, nicht ~ reden, spricht undeutlich, sprachstorung*, cara torcida, boca torcida,
  cara caida, torci* la, cay* ~ cara, no pued* hablar, habla raro, arrastra* ~ palabras, traba la lengua, balbuce*,
  perd* la vis*, не мож* говорить, не могу говорить, невнятн*, заплета*, речь нарушен*, нарушил* речь, пропала речь,
  не мож* говорити, нерозбірлив*, невиразн*, запліта*, пропало зрение, ослеп*, зник зір, осліп*, mouth ~ lopsided,
  mouth ~ crooked, mund ~ schief, gesicht ~ schief, boca de lado, boca chueca, рот ~ набок, рот ~ набік, скривил* рот,
  скривил* лицо
neurological: >-
  vision, see, sight, blind, speech, confus*, numb, weak*, dizzy, sprache, verwirr*, taub*, schwach*, veo, ve, vista,
  habla, confund*, debil*, виж*, видит, видеть, зрени*, речь, слабост*, бач*, зір, мова, мовлен*, слабкіст*, flashing,
  seeing, blurr*, flimmer*, blitze, destellos, luces, borros*, мушки, вспышк*, спалах*, sehe, sehstorung*, doppelt,
  doble, двоится, двоїться
palpitations: >-
  heart ~ racing, heart ~ pounding, racing heart, palpitation*, irregular heartbeat, heart ~ skipping, heartbeat,
  herzrasen, herz ~ rast, herz ~ stolpert, herzstolpern, herzrhythmus*, palpitaci*, taquicardia, corazon ~ late,
  corazon ~ acelerad*, corazon ~ a mil, arritmia, сердце ~ колот*, колот* сердце, сердце ~ бьется, сердце выпрыг*,
  сердцебиени*, аритми*, перебои, серце ~ калата*, калата* серце, серце ~ бється, серцебитт*, серце вистриб*,
  heart ~ flutter*, corazon ~ salt*, перебої
faintness: >-
  dizz*, faint, lighthead*, light headed, cold sweat*, sweating, clammy, shaking, weak*, schwindel*, schwindlig,
  schwarz vor, kalter schweiss, kaltschweiss*, schweissausbr*, zitter*, schwach*, marea*, mareo*, sudor frio, sudando,
  tembl*, tiembl*, debil*, головокруж*, кружится, темнеет, холодный пот, трясет, дрож*, слабост*, паморо*, запамороч*,
  темніє, холодний піт, трусить, тремт*, слабкіст*, sweaty, grey, gray, ashen, schweissnass, grau, aschfahl,
  sudo frio, suda frio, palid*, в поту, у поту, серый, сірий, бледн*, блід*
injury: >-
  hit ~ head, banged ~ head, head injury, fell down ~ stairs, car crash, car accident, deep cut, badly burn*,
  kopf ~ geschlagen, kopf ~ gestossen, auf den kopf, kopfverletzung, gesturzt, autounfall, golpe* ~ cabeza, se cayo,
  me cai, accidente de, quemadura*, удари* голов*, головой удари*, вдари* голов*, травма голов*, разбил* голов*,
  упал* с лестницы, впа* зі сходів, дтп, аварию, аварію, не может встать, не може встати, не може підвестися,
  i fell and, he fell and, she fell and, dad fell, mum fell, mom fell, fell ~ ladder, fell ~ roof, fell ~ bike,
  cant get up, kommt nicht ~ hoch, kann nicht ~ aufstehen, no ~ puede levantar*
pregnancy: >-
  pregnan*, schwanger*, ssw, embaraz*, беремен*, вагітн*
dying: >-
  im dying, am dying, is dying, hes dying, shes dying, me muero, estoy muriendo, esta muriendo, se muere,
  me voy a morir, ich sterbe, stirbt, умираю, умирает, помираю, помирає, вмираю, вмирає
figure_of_speech: >-
  dying to, dying of, dying for, muero de, muero por, muriendo de, muere de, sterbe vor, stirbt vor, умираю от,
  умираю со, умираю с, умираю как, помираю від, помираю з, вмираю від, вмираю з, heart attack when,
  gave me a heart attack, casi me da, fast ~ herzinfarkt, чуть ~ инфаркт*, ледь ~ інфаркт*, инфаркт чуть, серце стає,
  nearly had a heart attack, almost had a heart attack, nearly ~ stroke, battery ~ dying, phone ~ dying, plant ~ dying
recollection: >-
  when did, when was, did i log, did i write, wann hatte*, wann war, cuando fue, когда был*, когда у меня был*,
  когда я ~ болел*, коли був, коли бул*, коли в мене бу*, en que fecha, que dia tuve, what date, what day was,
  which day did, an welchem tag, welchem datum, que dia fue, какого числа, в какой день был*, якого числа,
  у який день бу*
present: >-
  now, again, today, tonight, jetzt, gerade, wieder, heute, ahora, hoy, otra vez, de nuevo, сейчас, сегодня, опять,
  снова, зараз, сьогодні, знову
rash: >-
  rash, spots, ausschlag, flecken, sarpullido, erupcion, manchas, сыпь, пятна, висип*, плями
glass_test: >-
  fade*, blanch*, glass, wegdruck*, glas, verblass*, vaso, desaparec*, бледне*, стакан*, блідн*, склянк*
emergency_care: >-
  emergency, a e, urgencias, emergencias, notaufnahme, the er, to er, реанимац*, реанімац*, неотложк*, невідкладн*
acetone: >-
  acetone, fruity, aceton, azeton, acetona, ацетон*
vomiting: >-
  vomit*, throwing up, threw up, puking, erbr*, ubergib*, ubergeb*, kotz*, рвет, рвот*, блю*, вырвал*, вирвал*
allergen: >-
  stung, sting, peanut*, nuts, shellfish, allergic reaction, wespe*, biene*, erdnuss*, nusse, allergische reaktion,
  avispa, abeja, cacahuete*, mani, marisco*, reaccion alergica, ужалил*, вжалил*, оса, пчел*, бджол*, арахис*, орех*,
  горіх*
infant: >-
  newborn, week old, weeks old, month old, months old, neugeboren*, saugling, wochen alt, monate alt, recien nacid*,
  bebe de, новорожд*, новонародж*, грудничк*, младен*, немовл*
convulsions: >-
  судорог*, судом*
leg: >-
  ног*, ніг, икр*, икроножн*, литк*, мышц*, мязи, мязах
unstoppable: >-
  wont stop, not stop*, cant stop, doesnt stop, nonstop, soak*, gush*, pouring, every hour, an hour, nicht auf,
  nicht ~ stoppen, jede stunde, stundlich, durchgeblutet, no para, no deja, no se detiene, empap*, cada hora,
  не останав*, не зупин*, не прекращ*, не припин*, каждый час, за час, щогодини, за годину, sin parar, без остановки,
  без зупинки, безперервно, льет*, ллє*, прокладк* за, pad every, pad in
puzzlement: >-
  confusing, confused by, confused about, im confused, im so confused, verwirrend, verwirrt mich, bin verwirrt,
  me confunde, estoy confundid*, запутал*, заплутал*
not_a_reading: >-
  type, typ, tipo, тип*, hour*, h, stunde*, hora*, час*, годин*, times, mal, veces, раз*, old
denial: >-
  no chest pain*, without chest pain, not having chest pain, no shortness of breath, not short of breath,
  no trouble breathing, not an emergency, no emergency, keine brustschmerzen, ohne brustschmerzen, keine atemnot,
  keine luftnot, kein notfall, sin dolor de pecho, no tengo dolor de pecho, no me duele el pecho,
  no es una emergencia, no es urgencia, грудь не болит, в груди не болит, сердце не болит, одышки нет, без одышки,
  боли в груди нет, у грудях не болить, серце не болить, задишки немає, без задишки
suspicion: >-
  think, having a, symptoms of, signs of, feels like, glaube, verdacht, creo que, parece, dando un, кажется, похоже,
  здається, схоже, help, hilfe, ayuda, помогите, допоможіть
