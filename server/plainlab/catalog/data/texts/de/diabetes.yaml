glucose:
  name: Blutzucker (Glukose)
  brief: Zeigt Ihren Blutzucker zum Zeitpunkt des Tests.
  about: Glukose ist der wichtigste Brennstoff des Körpers. Das Hormon Insulin hält den Spiegel stabil.
  low: Ein niedriger Wert kann auf langes Fasten, intensiven Sport oder Diabetesmittel folgen. Bei Zittern, Schwitzen oder Verwirrtheit ist sofort Hilfe nötig.
  high: Ein hoher Wert kann an Essen oder Krankheit liegen. Bleibt er nüchtern hoch, kann er mit Diabetes oder einer Vorstufe zusammenhängen.
  factors: Essen, Stress und Kortison erhöhen ihn. Steht die Probe zu lange, sinkt er.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft gelten strengere Grenzen.
  - flag: low
    audience: adult
    text: Alkohol auf leeren Magen kann ihn senken.
  - flag: high
    audience: child
    text: Bei starkem Durst, häufigem Wasserlassen oder Gewichtsverlust braucht ein Kind noch am selben Tag ärztliche Hilfe.

glucose_1h:
  name: Blutzucker nach 1 Stunde
  brief: Ihr Blutzucker eine Stunde nach einem Zuckergetränk.
  about: Er zeigt, wie hoch der Blutzucker nach dem Testgetränk oder einer Mahlzeit steigt.
  low: Ein niedriger Wert heißt meist, dass der Zucker rasch verwertet oder langsam aufgenommen wurde.
  high: Ein hoher Wert zeigt, dass der Körper viel Zucker nur langsam verarbeitet.
  factors: Zuckermenge, genauer Zeitpunkt und Bewegung während des Tests beeinflussen ihn.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft dient der Test der Suche nach Schwangerschaftsdiabetes.

glucose_2h:
  name: Blutzucker nach 2 Stunden
  brief: Zeigt, wie gut Ihr Blutzucker wieder sinkt.
  about: Er wird zwei Stunden nach einem Zuckergetränk oder einer Mahlzeit gemessen.
  low: Ein etwas niedriger Wert kann auf viel Insulin folgen und ist ohne Beschwerden oft harmlos.
  high: Bei hohem Wert wird Zucker langsam abgebaut. Das kann mit Diabetes oder einer Vorstufe zusammenhängen.
  factors: Krankheit, Kortison und sehr wenige Kohlenhydrate in den Tagen davor können ihn erhöhen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft dient der Test der Suche nach Schwangerschaftsdiabetes.

hba1c:
  name: Langzeitzucker (HbA1c)
  brief: Zeigt Ihren mittleren Blutzucker über drei Monate.
  about: Zucker haftet am roten Blutfarbstoff. Dieser Anteil spiegelt die letzten zwei bis drei Monate wider.
  low: Ein niedriger Wert bedeutet oft wenig. Er kann auf Blutverlust, rasche Bluterneuerung oder häufige Unterzuckerung folgen.
  high: Ein hoher Wert zeigt wochenlang erhöhten Zucker. Das kann mit Diabetes oder einer Vorstufe zusammenhängen.
  factors: Eine Mahlzeit ändert ihn nicht. Eisenmangel, Transfusionen oder erbliche Hämoglobinformen können ihn verfälschen.
  remarks:
  - flag: high
    audience: older_adult
    text: Im Alter steigt er leicht, und Zielwerte werden oft persönlich festgelegt.

estimated_average_glucose:
  name: Geschätzter mittlerer Blutzucker
  brief: Ihr HbA1c, umgerechnet in einen Blutzuckerwert.
  about: Er wird aus dem HbA1c berechnet und schätzt den Schnitt der letzten Monate.
  low: Ein niedriger Wert folgt einem niedrigen HbA1c und bedeutet oft wenig.
  high: Ein hoher Wert spricht für seit Wochen erhöhten Blutzucker.
  factors: Blutarmut kann ihn verfälschen, und er kann von eigenen Messungen abweichen.

fructosamine:
  name: Fruktosamin
  brief: Zeigt Ihren mittleren Blutzucker der letzten Wochen.
  about: Gemessen wird Zucker, der an Bluteiweißen haftet. Er spiegelt zwei bis drei Wochen wider.
  low: Ein niedriger Wert liegt oft eher an wenig Bluteiweiß als an wenig Zucker.
  high: Ein hoher Wert spricht für zuletzt erhöhten Blutzucker.
  factors: Eiweißverlust sowie Leber- und Schilddrüsenprobleme können ihn verfälschen.

insulin:
  name: Insulin
  brief: Das Hormon, das Zucker in die Zellen bringt.
  about: Die Bauchspeicheldrüse gibt Insulin ab, um den Blutzucker zu senken. Man beurteilt beide Werte zusammen.
  low: Nüchtern ist ein niedriger Wert häufig. Bei hohem Zucker kann er auf zu geringe Bildung hinweisen.
  high: Ein hoher Wert heißt oft, dass der Körper für dieselbe Wirkung mehr Insulin braucht, etwa bei Übergewicht.
  factors: Essen erhöht ihn. Gespritztes Insulin und Biotin können das Ergebnis verändern.
  remarks:
  - flag: high
    audience: child
    text: In der Pubertät steigt er vorübergehend von selbst.

c_peptide:
  name: C-Peptid
  brief: Zeigt, wie viel Insulin Ihr Körper selbst bildet.
  about: Die Bauchspeicheldrüse gibt es zusammen mit Insulin ab. Gespritztes Insulin enthält keines.
  low: Ein niedriger Wert kann am Fasten liegen oder an geringer eigener Insulinbildung.
  high: Ein hoher Wert begleitet oft eine schwächere Insulinwirkung, die der Körper mit mehr Insulin ausgleicht.
  factors: Mahlzeiten, manche Diabetestabletten und schwächere Nieren erhöhen ihn.

homa_ir:
  name: HOMA-Index
  brief: Schätzt, wie gut Ihr Körper auf Insulin anspricht.
  about: Er wird aus dem nüchtern gemessenen Blutzucker und Insulin berechnet.
  low: Ein niedriger Wert heißt meist, dass Insulin gut wirkt.
  high: Ein hoher Wert spricht für eine schwächere Wirkung, oft bei Übergewicht oder wenig Bewegung.
  factors: Er gilt nur für nüchterne Proben und nicht während einer Insulintherapie.
  remarks:
  - flag: high
    audience: child
    text: In der Pubertät steigt er vorübergehend von selbst.
  - flag: high
    audience: childbearing_age
    text: Auch beim PCO-Syndrom und in der Schwangerschaft ist er oft hoch.

gad_antibodies:
  name: GAD-Antikörper
  brief: Sucht eine Abwehrreaktion gegen Insulin bildende Zellen.
  about: Sie richten sich gegen ein Eiweiß der Bauchspeicheldrüse und helfen, Diabetesformen zu unterscheiden.
  low: Ein niedriges oder negatives Ergebnis ist üblich, schließt Typ-1-Diabetes aber nicht aus.
  high: Ein erhöhter Wert kann mit Typ-1-Diabetes oder einem höheren Risiko dafür zusammenhängen. Auch manche Gesunde haben sie.
  factors: Bei Autoimmunerkrankungen der Schilddrüse sind sie häufiger. Die Methoden unterscheiden sich je nach Labor.

beta_hydroxybutyrate:
  name: Blutketone (Beta-Hydroxybutyrat)
  brief: Zeigt, ob Ihr Körper Fett als Brennstoff nutzt.
  about: Die Leber bildet dieses Keton aus Fett, wenn den Zellen Zucker fehlt.
  low: Bei normalem Essen ist ein niedriger Wert üblich.
  high: Er steigt bei Fasten, Erbrechen oder wenig Kohlenhydraten. Bei Diabetes kann er einen Insulinmangel anzeigen, bei dem sofort Hilfe nötig ist.
  factors: Langer Sport und manche Diabetestabletten erhöhen ihn, auch bei normalem Blutzucker.

leptin:
  name: Leptin
  brief: Ein Hormon, das Ihre Energiereserven meldet.
  about: Das Fettgewebe meldet damit dem Gehirn, wie viel Energie gespeichert ist. Das steuert den Hunger mit.
  low: Ein niedriger Wert begleitet meist wenig Körperfett oder sehr knappes Essen.
  high: Ein hoher Wert spiegelt meist mehr Körperfett wider.
  factors: Fasten, Schlaf und Tageszeit verändern ihn.
  remarks:
  - flag: high
    audience: woman
    text: Frauen haben von Natur aus höhere Werte als Männer.
