psa:
  name: PSA
  brief: Ein Eiweiß aus der Prostata.
  about: PSA steigt bei vielen Veränderungen der Prostata. Allein kann es Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist üblich, schließt eine Erkrankung der Prostata aber nicht ganz aus.
  high: Ein leichter Anstieg kommt oft von einer gutartigen Vergrößerung oder Entzündung, seltener von Krebs. Ein starker oder stetiger Anstieg sollte rasch abgeklärt werden.
  factors: Radfahren, ein Harnwegsinfekt oder ein Katheter können ihn erhöhen. Manche Prostata- und Haarwuchsmittel senken ihn.
  remarks:
  - flag: high
    audience: older_adult
    text: Die Prostata wächst mit dem Alter, und meist steigt dabei auch das PSA.
  - flag: high
    audience: man
    text: Ein Samenerguss in den zwei Tagen davor kann den Wert etwas erhöhen.

free_psa:
  name: Freies PSA
  brief: Der Teil des PSA, der ungebunden ist.
  about: Damit wird der freie Anteil am gesamten PSA berechnet. Allein kann es Krebs weder nachweisen noch ausschließen.
  low: Eine geringe Menge bedeutet wenig, solange das gesamte PSA nicht erhöht ist.
  high: Eine große Menge folgt meist einem hohen Gesamt-PSA. Ihr Anteil daran sagt mehr als die Menge.
  factors: Eine Tastuntersuchung kann es erhöhen, und bei langem Transport zerfällt es.

complexed_psa:
  name: Komplexiertes PSA
  brief: Der an Eiweiße gebundene Teil des PSA.
  about: Das meiste PSA liegt im Blut gebunden vor. Wie das gesamte PSA kann es Krebs allein weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist der übliche Befund.
  high: Ein leichter Anstieg kommt oft von einer vergrößerten oder entzündeten Prostata, seltener von Krebs. Ein starker oder stetiger Anstieg sollte rasch abgeklärt werden.
  factors: Ein Harnwegsinfekt oder ein Eingriff an der Prostata erhöht ihn. Manche Prostatamittel senken ihn.

free_psa_ratio:
  name: PSA-Quotient (frei/gesamt)
  brief: Hilft, ein leicht erhöhtes PSA einzuordnen.
  about: Er zeigt, welcher Anteil des PSA ungebunden ist. Bei unauffälligem Gesamt-PSA sagt er wenig.
  low: Bei erhöhtem PSA macht ein niedriger Anteil Krebs wahrscheinlicher, doch auch Entzündungen senken ihn. Allein beweist er nichts.
  high: Ein hoher Anteil passt eher zu einer gutartigen Vergrößerung, schließt Krebs aber nicht aus.
  factors: Eine kürzliche Untersuchung der Prostata und langer Transport können ihn verfälschen.

cea:
  name: CEA
  brief: Ein Marker, vor allem zur Verlaufskontrolle.
  about: Mit diesem Eiweiß werden bekannter Darmkrebs und einige andere Tumoren verfolgt. Allein kann es Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist üblich. Manche Tumoren bilden gar kein CEA.
  high: Ein leichter Anstieg kommt oft von Entzündungen in Darm, Leber oder Lunge. Ein starker oder stetiger wiegt schwerer.
  factors: Die Methoden unterscheiden sich, daher ist der Verlauf aus einem Labor am verlässlichsten.
  remarks:
  - flag: high
    audience: adult
    text: Wer raucht, hat oft höhere Werte.

afp:
  name: AFP (Alpha-Fetoprotein)
  brief: Ein Lebereiweiß, das vor der Geburt am höchsten ist.
  about: Mit AFP werden Leberleiden und bestimmte Tumoren von Leber, Hoden oder Eierstöcken verfolgt. Allein kann es Krebs weder nachweisen noch ausschließen.
  low: Nach dem Säuglingsalter ist ein niedriger Wert üblich.
  high: Ein Anstieg begleitet oft eine entzündete oder heilende Leber. Ein starker oder stetiger kann mit einem Tumor zusammenhängen.
  factors: Bei Babys ist es von Natur aus sehr hoch, in manchen Familien dauerhaft erhöht.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft steigt es von Natur aus und wird nach der Woche beurteilt.

ca_125:
  name: CA-125
  brief: Ein Marker, vor allem für die Eierstöcke.
  about: Dieses Eiweiß stammt aus der Auskleidung von Bauch und Becken. Allein kann es Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist üblich, doch ein früher Tumor erhöht ihn nicht immer.
  high: Ein leichter Anstieg kommt oft von harmlosen Zysten, Entzündungen oder Flüssigkeit im Bauch, seltener von Eierstockkrebs. Ein starker oder stetiger Anstieg sollte rasch abgeklärt werden.
  factors: Bauchoperationen sowie Leber- und Herzleiden erhöhen ihn.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Periode, Schwangerschaft, Myome und Endometriose erhöhen ihn oft.

ca_15_3:
  name: CA 15-3
  brief: Ein Marker zur Kontrolle einer Brustbehandlung.
  about: Er hilft, bekannten Brustkrebs zu verfolgen. Er ist kein Suchtest und kann Krebs allein weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist üblich und ersetzt keine Bildgebung der Brust.
  high: Ein leichter Anstieg kann von gutartigen Brustveränderungen, der Leber oder Entzündungen kommen. Ein stetiger über mehrere Tests wiegt schwerer.
  factors: Vitamin-B12-Mangel kann ihn erhöhen, und Labore messen unterschiedlich.

ca_19_9:
  name: CA 19-9
  brief: Ein Marker für Bauchspeicheldrüse und Gallenwege.
  about: Er dient vor allem zur Kontrolle bekannter Tumoren dieser Organe. Allein kann er Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist üblich. Manche Menschen bilden diesen Marker gar nicht.
  high: Ein leichter Anstieg kommt oft von Gallensteinen, Gallenstau oder Entzündungen, seltener von einem Tumor. Ein starker oder stetiger Anstieg sollte rasch abgeklärt werden.
  factors: Diabetes und Leberleiden können ihn erhöhen, und die Methoden unterscheiden sich stark.

ca_72_4:
  name: CA 72-4
  brief: Ein Marker zur Kontrolle einer Magenbehandlung.
  about: Er hilft, bekannte Tumoren von Magen oder Eierstöcken zu verfolgen. Allein kann er Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist üblich, sagt aber wenig über die Gesundheit des Magens.
  high: Ein leichter Anstieg hat oft harmlose Gründe wie eine gereizte Magenschleimhaut oder Zysten und kann von selbst zurückgehen. Ein starker oder stetiger Anstieg sollte rasch abgeklärt werden.
  factors: Gichtmittel, manche Schmerzmittel und einige Pilzpräparate können ihn stark erhöhen.

he4:
  name: HE4
  brief: Hilft, einen Befund am Eierstock einzuordnen.
  about: HE4 wird mit CA-125 und Ultraschall beurteilt, wenn am Eierstock etwas auffällt. Allein kann es Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist üblich, doch ein früher Tumor erhöht ihn nicht immer.
  high: Ein Anstieg kommt oft von schwächeren Nieren, kann aber auch mit einem Tumor von Eierstock oder Gebärmutter zusammenhängen.
  factors: Nierenfunktion, Alter und Messmethode beeinflussen ihn.
  remarks:
  - flag: high
    audience: woman
    text: Nach den Wechseljahren und bei Raucherinnen ist es höher.

cyfra_21_1:
  name: CYFRA 21-1
  brief: Ein Marker zur Kontrolle einer Lungenbehandlung.
  about: Es ist ein Eiweißbruchstück aus Deckzellen, etwa der Atemwege. Allein kann es Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist üblich und ersetzt keine Bildgebung der Lunge.
  high: Ein leichter Anstieg kommt oft von Entzündungen der Lunge oder von Nieren- oder Leberleiden. Ein starker oder stetiger wiegt schwerer.
  factors: Schwächere Nieren, eine frische Verletzung oder Speichel in der Probe können ihn erhöhen.

nse:
  name: NSE (neuronenspezifische Enolase)
  brief: Ein Enzym aus Nerven- und hormonbildenden Zellen.
  about: NSE hilft, bestimmte bekannte Tumoren von Lunge oder Nervengewebe zu verfolgen. Allein kann sie Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist der übliche Befund.
  high: Ein Anstieg kommt oft von Blutzellen, die im Röhrchen platzen. Er kann auch auf eine Hirnverletzung folgen oder mit einem Tumor zusammenhängen.
  factors: Eine schwierige Abnahme oder langer Transport erhöht ihn fälschlich.

scc_antigen:
  name: SCC-Antigen
  brief: Ein Eiweiß aus Haut- und ähnlichen Deckzellen.
  about: Es hilft, bekannte Tumoren von Gebärmutterhals, Lunge oder Rachen zu verfolgen. Allein kann es Krebs weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist der übliche Befund.
  high: Ein Anstieg kommt oft von Ekzemen, Schuppenflechte oder schwächeren Nieren. Ein stetiger Anstieg nach einer Behandlung wiegt schwerer.
  factors: Spuren von Speichel, Schweiß oder Haut in der Probe erhöhen ihn fälschlich.

chromogranin_a:
  name: Chromogranin A
  brief: Ein Eiweiß aus hormonbildenden Zellen.
  about: Es hilft, seltene Tumoren dieser Zellen zu verfolgen, oft im Darm. Allein kann es sie weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist der übliche Befund.
  high: Ein Anstieg kommt meist von Säureblockern, einer entzündeten Magenschleimhaut oder schwächeren Nieren. Ein starker oder stetiger Anstieg sollte rasch abgeklärt werden.
  factors: Säureblocker können ihn wochenlang hoch halten. Essen und Sport erhöhen ihn etwas.

beta2_microglobulin:
  name: Beta-2-Mikroglobulin
  brief: Spiegelt Abwehraktivität und Nierenfilterung wider.
  about: Zellen geben dieses Eiweiß ab, und die Nieren entfernen es. Es hilft, manche Blutkrebsarten zu verfolgen, kann sie allein aber weder nachweisen noch ausschließen.
  low: Ein niedriger Wert ist meist ohne Bedeutung.
  high: Ein Anstieg kommt oft von schwächeren Nieren, einem Virusinfekt oder einer Entzündung, seltener von einer Blutkrankheit.
  factors: Es hängt stark von den Nieren ab und wird daher mit Kreatinin beurteilt.
