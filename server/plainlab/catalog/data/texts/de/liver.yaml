alt:
  name: ALT (GPT)
  brief: Ein Enzym, das eine Belastung der Leber zeigt.
  about: ALT arbeitet in den Leberzellen. Sind sie gereizt, gelangt mehr davon ins Blut.
  low: Ein niedriger Wert bedeutet meist nichts.
  high: Ein hoher Wert hängt oft mit Leberfett, Medikamenten oder Viren zusammen. Leichte Anstiege sind häufig und oft vorübergehend.
  factors: Intensiver Sport, manche Schmerzmittel und pflanzliche Präparate können ihn erhöhen.
  remarks:
  - flag: high
    audience: adult
    text: Alkohol und Übergewicht sind häufige Gründe.

ast:
  name: AST (GOT)
  brief: Ein Enzym aus Leber und Muskeln.
  about: AST kommt in Leber, Muskeln und Herz vor. Meist beurteilt man es zusammen mit ALT.
  low: Ein niedriger Wert bedeutet meist nichts.
  high: Ein hoher Wert kann von der Leber oder beanspruchten Muskeln stammen. Ist auch ALT erhöht, spricht das eher für die Leber.
  factors: Hartes Training, manche Medikamente oder eine beschädigte Probe können ihn erhöhen.
  remarks:
  - flag: high
    audience: adult
    text: Regelmäßiger Alkoholkonsum erhöht AST oft stärker als ALT.
  - flag: high
    audience: child
    text: Kleine Kinder haben meist etwas höhere Werte.

ast_alt_ratio:
  name: De-Ritis-Quotient (AST/ALT)
  brief: Vergleicht zwei Ihrer Leberenzyme.
  about: Er deutet an, warum AST oder ALT erhöht ist. Sind beide normal, bedeutet er wenig.
  low: Bei erhöhten Enzymen passt ein niedriger Wert oft zu Leberfett oder einem Virus.
  high: Bei erhöhten Enzymen kann ein hoher Wert mit den Muskeln oder länger bestehenden Leberveränderungen zusammenhängen.
  factors: Intensiver Sport in den Tagen davor erhöht ihn.
  remarks:
  - flag: high
    audience: adult
    text: Regelmäßiger Alkoholkonsum ist ein häufiger Grund für einen hohen Wert.

ggt:
  name: Gamma-GT
  brief: Ein Enzym aus Leber und Gallenwegen.
  about: Es zeigt empfindlich an, wenn die Leber oder die Gallengänge belastet sind.
  low: Ein niedriger Wert ist unbedenklich.
  high: Ein hoher Wert hängt oft mit Leberfett, Medikamenten oder gestautem Gallenfluss zusammen.
  factors: Manche Mittel gegen Epilepsie und Übergewicht erhöhen ihn. Er sinkt erst über Wochen.
  remarks:
  - flag: high
    audience: adult
    text: Regelmäßiger Alkoholkonsum ist einer der häufigsten Gründe.

alkaline_phosphatase:
  name: Alkalische Phosphatase
  brief: Ein Enzym aus Gallenwegen und Knochen.
  about: Es stammt vor allem aus der Leber und dem Knochenaufbau. Die Gamma-GT hilft bei der Zuordnung.
  low: Ein niedriger Wert bedeutet oft wenig. Er kann an wenig Zink oder Magnesium, träger Schilddrüse oder einer seltenen Anlage liegen.
  high: Ein hoher Wert kann mit Gallenstau oder Knochenumbau zusammenhängen, etwa nach einem Bruch oder bei wenig Vitamin D.
  factors: Fettes Essen und manche Medikamente können ihn erhöhen.
  remarks:
  - flag: high
    audience: child
    text: Im Wachstum sind die Werte viel höher als bei Erwachsenen, daher gilt nur ein Bereich für das passende Alter.
  - flag: high
    audience: childbearing_age
    text: Später in der Schwangerschaft steigt er normalerweise.

total_bilirubin:
  name: Bilirubin gesamt
  brief: Ein gelber Farbstoff, den Ihre Leber ausscheidet.
  about: Bilirubin entsteht beim Abbau alter roter Blutkörperchen. Die Leber gibt es in die Galle ab.
  low: Ein niedriger Wert ist unbedenklich.
  high: Ein leichter Anstieg ist oft eine harmlose Anlage, das Gilbert-Syndrom. Er kann auch an Leber, Gallenfluss oder schnellerem Blutabbau liegen.
  factors: Fasten, Krankheit und intensiver Sport erhöhen ihn. Licht auf der Probe senkt ihn.
  remarks:
  - flag: high
    audience: child
    text: Bei Neugeborenen ist er oft hoch, wird nach Lebensstunden beurteilt und kann rasche Behandlung erfordern.

direct_bilirubin:
  name: Bilirubin direkt
  brief: Das Bilirubin, das Ihre Leber schon verarbeitet hat.
  about: Diese Form des gelben Farbstoffs kann den Körper mit der Galle verlassen.
  low: Ein niedriger Wert, selbst null, ist normal.
  high: Ein hoher Wert kann heißen, dass Galle schlecht abfließt, etwa bei Gallensteinen oder gereizter Leber.
  factors: Manche Medikamente erhöhen ihn. Kleine Mengen sind schwer genau zu messen.
  remarks:
  - flag: high
    audience: child
    text: Bei einem Baby gehört ein hoher Wert rasch abgeklärt, besonders bei hellem Stuhl.

indirect_bilirubin:
  name: Bilirubin indirekt
  brief: Das Bilirubin auf dem Weg zu Ihrer Leber.
  about: Diese Form stammt aus alten roten Blutkörperchen und ist noch nicht von der Leber verarbeitet.
  low: Ein niedriger Wert hat keine bekannte Bedeutung.
  high: Ein hoher Wert liegt oft am harmlosen Gilbert-Syndrom, seltener an schnellerem Abbau roter Blutkörperchen.
  factors: Ausgelassene Mahlzeiten, Infekte und große Blutergüsse können ihn erhöhen.
  remarks:
  - flag: high
    audience: child
    text: Bei Neugeborenen ist er oft hoch, wird nach Lebensstunden beurteilt und kann rasche Behandlung erfordern.

cholinesterase:
  name: Cholinesterase
  brief: Zeigt, wie gut Ihre Leber Eiweiße bildet.
  about: Die Leber bildet dieses Enzym, das auch manche Narkosemittel abbaut.
  low: Ein niedriger Wert kann an Leber, Mangelernährung, Pestiziden oder einer für Narkosen wichtigen Erbanlage liegen.
  high: Ein hoher Wert bedeutet meist wenig und begleitet oft Übergewicht oder Leberfett.
  factors: Östrogen und manche Medikamente senken ihn.

gldh:
  name: GLDH
  brief: Ein Enzym aus dem Inneren Ihrer Leberzellen.
  about: Es gelangt vor allem bei geschädigten Leberzellen ins Blut und stammt kaum aus Muskeln.
  low: Ein niedriger Wert ist das übliche Ergebnis.
  high: Ein hoher Wert kann mit Gallenstau, schlechter Durchblutung der Leber oder Schadstoffen zusammenhängen.
  factors: Manche Medikamente erhöhen ihn. Fällt die Ursache weg, sinkt er binnen Tagen.

bile_acids:
  name: Gallensäuren
  brief: Zeigt, wie gut die Galle aus der Leber abfließt.
  about: Die Leber bildet sie zur Fettverdauung und holt sie danach aus dem Blut zurück.
  low: Nüchtern ist ein niedriger Wert üblich.
  high: Ein hoher Wert kann Gallenstau oder eine belastete Leber anzeigen, manchmal mit Juckreiz.
  factors: Sie steigen nach dem Essen und durch Medikamente mit Gallensäuren.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft gehört ein hoher Wert rasch abgeklärt, besonders bei Juckreiz.

thymol_test:
  name: Thymoltest
  brief: Ein älterer Test für das Gleichgewicht der Bluteiweiße.
  about: Er misst, wie stark sich die Probe mit einer Testlösung trübt. Neuere Lebertests sind genauer.
  low: Ein niedriger Wert ist das übliche Ergebnis.
  high: Ein hoher Wert kommt bei Leberentzündung, Infekten oder Immunerkrankungen vor und nennt keine Ursache.
  factors: Fettes Essen vor dem Test kann ihn fälschlich erhöhen.

fib4_index:
  name: FIB-4-Index
  brief: Schätzt, wie wahrscheinlich Narben in der Leber sind.
  about: Er wird aus Alter, AST, ALT und Blutplättchen berechnet und dient nur als erste Einschätzung.
  low: Ein niedriger Wert macht eine fortgeschrittene Vernarbung unwahrscheinlich.
  high: Bei hohem Wert ist eine Vernarbung möglich, doch weitere Tests finden oft keine.
  factors: Eine akute Krankheit, intensiver Sport oder wenige Blutplättchen aus anderem Grund können ihn erhöhen.
  remarks:
  - flag: high
    audience: older_adult
    text: Schon das Alter erhöht den Wert, daher gelten später höhere Grenzen.
  - flag: high
    audience: child
    text: Für Kinder ist dieser Index nicht gedacht.
  - flag: low
    audience: child
    text: Für Kinder ist dieser Index nicht gedacht.

ceruloplasmin:
  name: Coeruloplasmin
  brief: Das Eiweiß, das Kupfer im Blut befördert.
  about: Die Leber bildet es, und es trägt das meiste Kupfer im Blut.
  low: Ein niedriger Wert kann an Kupfermangel, Eiweißverlust oder selten an erblicher Kupferspeicherung (Morbus Wilson) liegen.
  high: Ein hoher Wert begleitet meist eine Entzündung oder einen Infekt.
  factors: Östrogen erhöht ihn, viel Zink kann ihn senken.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Schwangerschaft und Pille erhöhen den Wert oft.

alpha1_antitrypsin:
  name: Alpha-1-Antitrypsin
  brief: Ein Eiweiß aus der Leber, das die Lunge schützt.
  about: Es verhindert, dass Enzyme bei Entzündungen eigenes Gewebe angreifen.
  low: Ein niedriger Wert kann erblich sein und Lunge oder Leber betreffen. Auch Eiweißverlust senkt ihn.
  high: Ein hoher Wert spiegelt meist eine Entzündung oder einen Infekt wider.
  factors: Infekte und Östrogen erhöhen ihn und können so einen Mangel verdecken.
  remarks:
  - flag: low
    audience: adult
    text: Bei niedrigem Wert schadet Rauchen der Lunge besonders.
