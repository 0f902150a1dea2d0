lh:
  name: LH (luteinisierendes Hormon)
  brief: Regt Eierstöcke oder Hoden an.
  about: LH stammt aus der Hirnanhangsdrüse. Es steuert die Bildung der Geschlechtshormone.
  low: Ein niedriger Wert kommt bei Stress, Untergewicht oder einer wenig aktiven Hirnanhangsdrüse vor.
  high: Ein hoher Wert kann heißen, dass Eierstöcke oder Hoden ein stärkeres Signal brauchen.
  factors: Es wird in Schüben frei und ändert sich mit Alter und Hormonmitteln.
  remarks:
  - flag: high
    audience: woman
    text: LH steigt kurz vor dem Eisprung und bleibt nach den Wechseljahren hoch.
  - flag: low
    audience: child
    text: Vor der Pubertät sind niedrige Werte üblich.

fsh:
  name: FSH (follikelstimulierendes Hormon)
  brief: Lässt Eizellen oder Spermien reifen.
  about: FSH stammt aus der Hirnanhangsdrüse. Es lenkt die Pubertät und die Arbeit von Eierstöcken oder Hoden.
  low: Ein niedriger Wert kommt bei Stress, Untergewicht oder einer wenig aktiven Hirnanhangsdrüse vor.
  high: Ein hoher Wert heißt oft, dass Eierstöcke oder Hoden schwächer darauf ansprechen.
  factors: Alter, Hormonmittel und Biotin können das Ergebnis verändern.
  remarks:
  - flag: high
    audience: woman
    text: FSH schwankt im Zyklus und steigt in den Wechseljahren von Natur aus.
  - flag: low
    audience: child
    text: Vor der Pubertät sind niedrige Werte üblich.

lh_fsh_ratio:
  name: LH/FSH-Quotient
  brief: Vergleicht zwei Steuerhormone der Keimdrüsen.
  about: Hier wird LH durch FSH geteilt. Der Quotient wird mit beiden Werten zusammen gelesen.
  low: Ein niedriger Quotient sagt allein meist wenig aus.
  high: Bei einem hohen Quotienten überwiegt LH, manchmal nur für kurze Zeit.
  factors: Alter, Tag der Blutabnahme und Hormonmittel verändern ihn.
  remarks:
  - flag: high
    audience: menstruating_age
    text: Er ist um den Eisprung hoch, manchmal auch bei polyzystischen Eierstöcken.

estradiol:
  name: Östradiol
  brief: Das wichtigste Östrogen.
  about: Östradiol lenkt die Geschlechtsentwicklung und hält die Knochen fest. Jeder Körper bildet es.
  low: Ein niedriger Wert kommt bei wenig aktiven Keimdrüsen, Untergewicht oder hartem Training vor.
  high: Ein hoher Wert kann mit Hormonmitteln, mehr Körperfett oder einer belasteten Leber zusammenhängen.
  factors: Es hängt stark von Geschlecht, Alter und Tag der Abnahme ab.
  remarks:
  - flag: low
    audience: woman
    text: Am Zyklusanfang, mit der Pille und nach den Wechseljahren ist es niedrig.
  - flag: high
    audience: childbearing_age
    text: Es steigt vor dem Eisprung und in der Schwangerschaft.
  - flag: low
    audience: child
    text: Vor der Pubertät sind niedrige Werte üblich.

estrone:
  name: Östron
  brief: Ein schwächeres Östrogen.
  about: Östron ist ein Östrogen aus dem Fettgewebe und den Keimdrüsen.
  low: Ein niedriger Wert kommt bei wenig Körperfett oder wenig aktiven Keimdrüsen vor.
  high: Ein hoher Wert hängt oft mit mehr Körperfett oder Östrogenmitteln zusammen.
  factors: Geschlecht, Alter und Gewicht prägen den Wert.

free_estriol:
  name: Freies Östriol
  brief: Ein Östrogen der Schwangerschaft.
  about: Plazenta und Kind bilden es gemeinsam. Es gehört zu einem Suchtest, der nur Wahrscheinlichkeiten schätzt.
  low: Bei einem niedrigen Wert ist die Schwangerschaft oft jünger als gedacht. Er wird mit anderen Werten und dem Ultraschall beurteilt.
  high: Ein hoher Wert kommt bei Zwillingen oder einer späteren Woche vor und ist selten bedenklich.
  factors: Schwangerschaftswoche, Kortison und manche Antibiotika verändern ihn.

progesterone:
  name: Progesteron
  brief: Ein Geschlechtshormon, das nach dem Eisprung steigt.
  about: Progesteron bereitet die Gebärmutterschleimhaut vor. Die Nebennieren bilden bei allen Menschen ein wenig davon.
  low: Ein niedriger Wert ist üblich, außer in den Tagen nach einem Eisprung.
  high: Ein hoher Wert folgt oft auf einen Eisprung oder Hormonmittel und kommt selten von den Nebennieren.
  factors: Der Tag der Abnahme zählt am meisten, und der Wert schwankt binnen Stunden.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der zweiten Zyklushälfte und in der Schwangerschaft ist es hoch.

hydroxyprogesterone_17:
  name: 17-OH-Progesteron
  brief: Eine Vorstufe des Hormons Cortisol.
  about: Die Nebennieren wandeln diesen Stoff in Cortisol um.
  low: Ein niedriger Wert ist meist ohne Bedeutung oder folgt auf Kortison.
  high: Ein leichter Anstieg liegt oft an Stress oder am Zeitpunkt. Ein deutlicher kann mit einer angeborenen Störung der Cortisolbildung zusammenhängen.
  factors: Morgens und bei Neugeborenen ist es am höchsten.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Nach dem Eisprung und in der Schwangerschaft steigt es von Natur aus.

prolactin:
  name: Prolaktin
  brief: Ein Hormon, das auf Stress und Schlaf reagiert.
  about: Prolaktin stammt aus der Hirnanhangsdrüse. Es regt die Milchbildung an und beeinflusst die Geschlechtshormone.
  low: Ein niedriger Wert ist selten wichtig und liegt oft an Medikamenten.
  high: Ein leichter Anstieg kommt oft von Stress oder Medikamenten. Ein anhaltender kann an der Schilddrüse oder einem meist gutartigen Knoten der Hirnanhangsdrüse liegen.
  factors: Schlaf, Sport und manche Mittel für die Psyche oder gegen Übelkeit erhöhen es.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In Schwangerschaft und Stillzeit ist es von Natur aus hoch.

macroprolactin:
  name: Makroprolaktin
  brief: Eine große, kaum wirksame Form von Prolaktin.
  about: Das ist an Antikörper gebundenes Prolaktin. Es kann den Prolaktinwert erhöhen, ohne zu wirken.
  low: Bei wenig Makroprolaktin ist das gemessene Prolaktin größtenteils wirksam.
  high: Viel Makroprolaktin ist meist harmlos und kann einen hohen Prolaktinwert erklären.
  factors: Manche Labore nennen das übrige Prolaktin (Wiederfindung), das umgekehrt zu lesen ist.

amh:
  name: AMH (Anti-Müller-Hormon)
  brief: Spiegelt Eizellvorrat oder Hodenfunktion wider.
  about: AMH entsteht in Eierstöcken oder Hoden. Es zeigt grob die Zahl der Eizellen, nicht ihre Qualität.
  low: Ein niedriger Wert spricht für weniger Eizellen oder weniger aktive Hoden.
  high: Ein hoher Wert passt oft zu vielen kleinen Eibläschen und ist bei kleinen Jungen üblich.
  factors: Alter, Hormonmittel und die Messmethode verändern ihn.
  remarks:
  - flag: low
    audience: woman
    text: AMH sinkt mit dem Alter und ist in den Wechseljahren sehr niedrig.
  - flag: low
    audience: adult
    text: AMH allein sagt die Fruchtbarkeit nicht voraus.

inhibin_b:
  name: Inhibin B
  brief: Zeigt die Arbeit von Eierstöcken oder Hoden.
  about: Es stammt aus den Zellen, die Eizellen oder Spermien versorgen, und bremst das Hormon FSH.
  low: Ein niedriger Wert kann zu weniger Eizellen oder geringerer Spermienbildung passen.
  high: Ein hoher Wert bedeutet oft wenig und hängt selten mit einer Geschwulst am Eierstock zusammen.
  factors: Alter, Pubertät und Tag der Abnahme verändern ihn.

hcg:
  name: hCG
  brief: Bekannt als das Schwangerschaftshormon.
  about: hCG wird von der Plazenta gebildet. Sonst dient es manchmal zur Kontrolle seltener Tumoren.
  low: Ohne Schwangerschaft ist ein niedriges oder negatives Ergebnis üblich, eine sehr frühe kann aber unerkannt bleiben. In der Schwangerschaft sagt der Verlauf mehr als ein Wert.
  high: In der Schwangerschaft ist hCG hoch. Sonst kann es an hCG-Spritzen, einer Fehlmessung oder einem Tumor liegen, daher muss die Ursache geklärt werden.
  factors: Am meisten zählt die Schwangerschaftswoche, und danach sinkt es erst über Wochen.
  remarks:
  - flag: high
    audience: man
    text: Bei Männern sollte ein erhöhter Wert rasch abgeklärt werden, auch mit Blick auf die Hoden.

free_beta_hcg:
  name: Freies Beta-hCG
  brief: Ein Wert aus dem Ersttrimester-Screening.
  about: Das ist ein Teil des Hormons hCG. Mit PAPP-A und Ultraschall hilft es, die Wahrscheinlichkeit von Chromosomenstörungen zu schätzen.
  low: Ein niedriger Wert kommt oft in gesunden Schwangerschaften vor und zählt nur im Gesamtergebnis.
  high: Ein hoher Wert allein zeigt kein Problem. Er kann zu Zwillingen passen oder die geschätzte Wahrscheinlichkeit erhöhen.
  factors: Genaue Woche, Gewicht und Kinderwunschbehandlung verändern ihn.

papp_a:
  name: PAPP-A
  brief: Ein Plazenta-Eiweiß aus dem Ersttrimester-Screening.
  about: Mit freiem Beta-hCG und Ultraschall hilft es, die Wahrscheinlichkeit von Chromosomenstörungen zu schätzen.
  low: Ein niedriger Wert kann die geschätzte Wahrscheinlichkeit erhöhen oder Anlass für Wachstumskontrollen sein. Meist verläuft die Schwangerschaft gut.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Genaue Woche, Gewicht, Zwillinge und Rauchen verändern ihn.

testosterone:
  name: Testosteron
  brief: Ein Geschlechtshormon, das Muskeln und Knochen stärkt.
  about: Es ist das wichtigste männliche Hormon, doch jeder Körper bildet es. Der Test erfasst die gebundene und die freie Form.
  low: Ein niedriger Wert kommt bei Krankheit, Übergewicht, Schlafmangel oder wenig aktiven Keimdrüsen vor.
  high: Ein hoher Wert kann von Hormonmitteln oder aktiveren Keimdrüsen oder Nebennieren kommen.
  factors: Es ist morgens am höchsten und hängt stark von Geschlecht und Alter ab.
  remarks:
  - flag: high
    audience: menstruating_age
    text: Bei Frauen geht ein leichter Anstieg oft mit polyzystischen Eierstöcken einher.
  - flag: low
    audience: man
    text: Bei Männern sinkt es langsam mit dem Alter, und ein niedriger Wert wird oft morgens nachgeprüft.
  - flag: low
    audience: child
    text: Vor der Pubertät sind niedrige Werte üblich.

free_testosterone:
  name: Freies Testosteron
  brief: Das Testosteron, das direkt wirken kann.
  about: Das ist der kleine Anteil des Testosterons, der nicht an Eiweiße gebunden ist.
  low: Bei einem niedrigen Wert wird weniger gebildet oder mehr vom Transporteiweiß SHBG festgehalten.
  high: Ein hoher Wert kann an wenig SHBG oder Hormonmitteln liegen und mit Akne oder mehr Körperhaar einhergehen.
  factors: Die Tageszeit zählt, und die Messmethoden unterscheiden sich stark.

bioavailable_testosterone:
  name: Bioverfügbares Testosteron
  brief: Das Testosteron, das Ihr Gewebe nutzen kann.
  about: Es umfasst das freie und das nur locker gebundene Testosteron.
  low: Ein niedriger Wert kommt bei wenig aktiven Keimdrüsen oder viel Transporteiweiß SHBG vor.
  high: Ein hoher Wert kann an wenig SHBG, Hormonmitteln oder stärkerer Bildung liegen.
  factors: Es wird oft berechnet, daher wirken sich SHBG und Albumin aus.

shbg:
  name: SHBG
  brief: Ein Transporteiweiß für Geschlechtshormone.
  about: Die Leber bildet SHBG. Es bindet Testosteron und Östrogen und bestimmt so, wie viel davon frei ist.
  low: Ein niedriger Wert geht oft mit Übergewicht, schwächerer Insulinwirkung oder einer trägen Schilddrüse einher.
  high: Ein hoher Wert kommt bei Untergewicht, überaktiver Schilddrüse oder belasteter Leber vor.
  factors: Östrogen und manche Epilepsiemittel erhöhen es, Steroide senken es.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Pille und Schwangerschaft erhöhen es oft stark.

free_androgen_index:
  name: Freier Androgenindex
  brief: Schätzt, wie viel Testosteron wirksam ist.
  about: Er vergleicht das gesamte Testosteron mit seinem Transporteiweiß SHBG.
  low: Ein niedriger Index zeigt weniger Testosteron oder mehr SHBG.
  high: Ein hoher Index zeigt mehr Testosteron oder weniger SHBG, manchmal mit Akne oder mehr Körperhaar.
  factors: Gewicht und Hormonmittel verändern ihn, und bei sehr wenig SHBG ist er ungenauer.

dihydrotestosterone:
  name: Dihydrotestosteron (DHT)
  brief: Eine stärkere Form von Testosteron.
  about: Der Körper bildet DHT aus Testosteron. Es wirkt auf Haut, Haare und Geschlechtsorgane.
  low: Ein niedriger Wert kann an wenig Testosteron oder selten an einer angeborenen Störung der Umwandlung liegen.
  high: Ein hoher Wert kann mit Akne, mehr Körperhaar oder dünnerem Kopfhaar einhergehen.
  factors: Manche Mittel gegen Haarausfall senken es, Testosterongele erhöhen es.

androstenedione:
  name: Androstendion
  brief: Eine Vorstufe der Geschlechtshormone.
  about: Nebennieren und Keimdrüsen bilden es. Der Körper macht daraus Testosteron und Östrogen.
  low: Ein niedriger Wert bedeutet oft wenig oder folgt auf Kortison.
  high: Ein hoher Wert kann mit aktiveren Eierstöcken oder Nebennieren zusammenhängen.
  factors: Es ist morgens am höchsten und steigt in der Pubertät.

dhea_sulfate:
  name: DHEA-Sulfat
  brief: Ein Hormon der Nebennieren.
  about: Die Nebennieren bilden es als Rohstoff für Geschlechtshormone.
  low: Ein niedriger Wert bedeutet oft wenig und passt manchmal zu weniger aktiven Nebennieren.
  high: Ein leichter Anstieg ist häufig, manchmal mit Akne oder mehr Körperhaar. Ein starker kann an einer Störung der Nebennieren liegen.
  factors: Es hängt vom Alter ab. DHEA-Präparate erhöhen es, Kortison senkt es.
  remarks:
  - flag: low
    audience: older_adult
    text: Es sinkt mit dem Alter von Natur aus.

cortisol:
  name: Cortisol
  brief: Das wichtigste Stresshormon.
  about: Die Nebennieren bilden Cortisol. Es regelt Blutzucker, Blutdruck und die Antwort auf Stress.
  low: Ein niedriger Wert kann an später Abnahme, Kortison oder einer Schwäche von Nebennieren oder Hirnanhangsdrüse liegen. Mit Erbrechen, Ohnmacht oder großer Schwäche ist das ein Notfall.
  high: Ein hoher Wert zeigt oft Stress, Schmerz oder Krankheit und selten einen dauerhaften Überschuss.
  factors: Es ist morgens am höchsten und nachts am niedrigsten. Östrogenmittel erhöhen es.

evening_cortisol:
  name: Cortisol am Abend
  brief: Das wichtigste Stresshormon, spät am Tag gemessen.
  about: Cortisol sinkt normalerweise im Lauf des Tages. Eine Probe am Nachmittag oder Abend zeigt, ob das so ist.
  low: Ein niedriger Wert ist spät am Tag üblich, und Kortison senkt ihn weiter. Über einen Mangel sagt eine Probe am Morgen mehr aus.
  high: Ein hoher Wert zeigt oft Stress, Schmerz, Krankheit oder Schichtarbeit und selten einen dauerhaften Überschuss.
  factors: Die Uhrzeit der Abnahme und der Schlafrhythmus beeinflussen den Wert. Östrogenmittel erhöhen ihn.

salivary_cortisol:
  name: Cortisol im Speichel
  brief: Das wirksame Stresshormon, im Speichel gemessen.
  about: Der Test zeigt freies Cortisol, oft spätabends, wenn es am niedrigsten sein sollte.
  low: Nachts ist ein niedriger Wert zu erwarten. Morgens kann er auf schwache Nebennieren hinweisen.
  high: Ein hoher Wert kann von Stress oder schlechtem Schlaf kommen. Wiederholt hohe Nachtwerte können auf zu viel Cortisol hinweisen.
  factors: Schichtarbeit, Zahnfleischbluten, Lakritz und Kortisoncremes können ihn verändern.

acth:
  name: ACTH
  brief: Regt die Nebennieren zur Cortisolbildung an.
  about: ACTH stammt aus der Hirnanhangsdrüse. Es wird zusammen mit Cortisol beurteilt.
  low: Ein niedriger Wert kann an Kortison, viel Cortisol oder einer wenig aktiven Hirnanhangsdrüse liegen.
  high: Ein hoher Wert kommt bei Stress, schwach ansprechenden Nebennieren oder selten einer Überproduktion vor.
  factors: Es ist frühmorgens am höchsten und zerfällt in ungekühlten Proben schnell.

aldosterone:
  name: Aldosteron
  brief: Regelt Salzhaushalt und Blutdruck mit.
  about: Dieses Nebennierenhormon lässt die Nieren Salz behalten und Kalium abgeben. Es wird mit Renin beurteilt.
  low: Ein niedriger Wert kommt bei salziger Kost, manchen Medikamenten oder wenig aktiven Nebennieren vor.
  high: Ein hoher Wert kann auf Salz- oder Flüssigkeitsverlust folgen oder von überaktiven Nebennieren kommen.
  factors: Stehen, Salz, Entwässerungs- und Blutdruckmittel verändern ihn.

renin:
  name: Renin
  brief: Ein Signal der Nieren für den Blutdruck.
  about: Die Nieren geben Renin ab, wenn Druck oder Salz knapp werden. Der Test misst seine Menge.
  low: Ein niedriger Wert kommt bei salziger Kost oder zu viel Aldosteron vor.
  high: Ein hoher Wert kommt bei Flüssigkeitsverlust, Entwässerungsmitteln oder einer schlechter durchbluteten Niere vor.
  factors: Körperhaltung, Tageszeit und die meisten Blutdruckmittel verändern ihn.

renin_activity:
  name: Reninaktivität
  brief: Zeigt, wie stark das Nierensignal Renin wirkt.
  about: Renin stößt eine Kette an, die den Blutdruck hebt. Der Test misst, wie schnell das geschieht.
  low: Eine niedrige Aktivität kommt bei viel Salz oder zu viel Aldosteron vor.
  high: Eine hohe Aktivität kommt bei wenig Salz, Flüssigkeitsverlust oder einer schlechter durchbluteten Niere vor.
  factors: Körperhaltung, Blutdruckmittel und der Umgang mit der Probe verändern sie.

aldosterone_renin_ratio:
  name: Aldosteron-Renin-Quotient
  brief: Sucht eine hormonelle Ursache für hohen Blutdruck.
  about: Er zeigt, ob Aldosteron höher ist, als sein Auslöser Renin erklärt.
  low: Ein niedriger Quotient ist meist unbedenklich.
  high: Ein hoher Quotient kann heißen, dass die Nebennieren von sich aus Aldosteron bilden. Das muss ein weiterer Test bestätigen.
  factors: Blutdruckmittel, Kalium und Körperhaltung können ihn stark verändern.

metanephrine:
  name: Metanephrin
  brief: Ein Abbauprodukt von Adrenalin.
  about: Es zeigt, wie viel Adrenalin die Nebennieren bilden.
  low: Ein niedriger Wert ist meist ohne Bedeutung.
  high: Ein leichter Anstieg kommt oft von Stress oder Medikamenten. Ein starker kann an einem seltenen, meist gutartigen Knoten der Nebenniere liegen.
  factors: Koffein, Sport, Erkältungsmittel und manche Antidepressiva können es erhöhen.

normetanephrine:
  name: Normetanephrin
  brief: Ein Abbauprodukt von Noradrenalin.
  about: Es spiegelt Noradrenalin wider, ein Stresssignal aus Nerven und Nebennieren.
  low: Ein niedriger Wert ist meist ohne Bedeutung.
  high: Leichte Anstiege sind bei Stress oder gestörtem Schlaf häufig. Ein starker kann an einem seltenen hormonbildenden Knoten liegen.
  factors: Eine Abnahme im Sitzen statt im Liegen, Koffein und manche Antidepressiva erhöhen es.

growth_hormone:
  name: Wachstumshormon
  brief: Fördert Wachstum, Muskeln und Knochen.
  about: Die Hirnanhangsdrüse schüttet es in kurzen Schüben aus, daher sagt ein Wert wenig.
  low: Zwischen den Schüben ist ein niedriger Wert üblich und beweist keinen Mangel.
  high: Ein hoher Wert ist oft nur ein natürlicher Schub und selten ein dauerhafter Überschuss.
  factors: Schlaf, Sport, Fasten und Stress erhöhen es, Zucker senkt es.

igf1:
  name: IGF-1
  brief: Ein stabiles Maß für die Wirkung des Wachstumshormons.
  about: Die Leber bildet IGF-1 als Antwort auf Wachstumshormon. Der Wert bleibt über den Tag gleich.
  low: Ein niedriger Wert kann an knapper Ernährung, Leber, Schilddrüse oder zu wenig Wachstumshormon liegen.
  high: Ein hoher Wert ist im Wachstumsschub üblich und kann sonst auf einen Überschuss an Wachstumshormon hinweisen.
  factors: Er hängt stark von Alter und Ernährung ab.

gastrin:
  name: Gastrin
  brief: Regt die Bildung von Magensäure an.
  about: Die Magenschleimhaut gibt Gastrin nach dem Essen und bei wenig Säure ab.
  low: Ein niedriger Wert bedeutet meist wenig und kommt bei reichlich Magensäure vor.
  high: Ein hoher Wert kommt oft von Säureblockern oder einer entzündeten Magenschleimhaut, selten von einem Tumor.
  factors: Eine Mahlzeit, H. pylori und schwächere Nieren erhöhen es.
