vitamin_d:
  name: Vitamin D
  brief: Zeigt Ihren Vorrat am Sonnenvitamin.
  about: Die Haut bildet es im Sonnenlicht. Es hilft, Kalzium für Knochen und Muskeln aufzunehmen.
  low: Ein niedriger Wert ist häufig und liegt meist an wenig Sonne, manchmal an schlechter Aufnahme im Darm.
  high: Ein hoher Wert kommt fast immer von Präparaten und kann das Kalzium erhöhen.
  factors: Am Ende des Winters ist er am niedrigsten. Dunkle Haut und Übergewicht gehen mit niedrigeren Werten einher.
  remarks:
  - flag: low
    audience: child
    text: Kinder brauchen Vitamin D für ihre wachsenden Knochen.
  - flag: low
    audience: older_adult
    text: Ältere Haut bildet weniger davon, und ein Mangel kann die Knochen schwächen.

calcitriol:
  name: Aktives Vitamin D (Calcitriol)
  brief: Die Form von Vitamin D, die Kalzium steuert.
  about: Die Nieren wandeln gespeichertes Vitamin D in dieses Hormon um. Den Vorrat zeigt es nicht.
  low: Ein niedriger Wert hängt oft mit schwächeren Nieren oder wenig Parathormon zusammen.
  high: Ein hoher Wert kann an viel Parathormon, bestimmten Entzündungen oder sogar an knappen Vorräten liegen.
  factors: Er ändert sich binnen Stunden mit dem Kalziumbedarf und durch Medikamente mit Calcitriol.

vitamin_b12:
  name: Vitamin B12
  brief: Ein Vitamin für Nerven und rote Blutkörperchen.
  about: Es steckt in Fleisch, Fisch, Eiern und Milch. Der Körper braucht es für Blutbildung und Nerven.
  low: Ein niedriger Wert liegt oft an wenig tierischer Kost oder schlechter Aufnahme in Magen und Darm.
  high: Ein hoher Wert kommt meist von Präparaten oder Spritzen, seltener von Leber, Nieren oder Blut.
  factors: Metformin oder Magensäureblocker können ihn auf Dauer senken.
  remarks:
  - flag: low
    audience: older_adult
    text: Im Alter nimmt der Körper es schlechter auf.
  - flag: low
    audience: childbearing_age
    text: Schwangerschaft und Pille können den Wert ohne echten Mangel senken.

active_b12:
  name: Aktives B12 (Holo-TC)
  brief: Der Teil von Vitamin B12, den Zellen nutzen können.
  about: Nur ein Teil des B12 hängt an dem Träger, der es zu den Zellen bringt. Diesen misst der Test.
  low: Ein niedriger Wert kann früh zeigen, dass B12 knapp wird.
  high: Ein hoher Wert folgt meist auf Präparate oder Spritzen.
  factors: Kürzlich eingenommenes B12 und schwächere Nieren erhöhen ihn.

folate:
  name: Folsäure (Folat)
  brief: Ein B-Vitamin für die Bildung neuer Zellen.
  about: Folat steckt in Blattgemüse, Hülsenfrüchten und angereicherten Lebensmitteln. Der Test zeigt die jüngste Zufuhr.
  low: Ein niedriger Wert hängt oft mit Ernährung, schlechter Aufnahme im Darm oder Medikamenten zusammen.
  high: Ein hoher Wert kommt meist von Präparaten oder angereicherter Kost und ist selten bedenklich.
  factors: Eine Mahlzeit oder Vitamintablette erhöht ihn rasch.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Vor und zu Beginn einer Schwangerschaft ist Folat besonders wichtig.
  - flag: low
    audience: adult
    text: Regelmäßiger Alkoholkonsum senkt den Wert.

rbc_folate:
  name: Folat in roten Blutkörperchen
  brief: Zeigt Ihre Folatversorgung der letzten Monate.
  about: Rote Blutkörperchen speichern Folat bei ihrer Bildung und spiegeln so drei bis vier Monate wider.
  low: Ein niedriger Wert spricht für länger knappes Folat. Auch wenig Vitamin B12 kann ihn senken.
  high: Ein hoher Wert spiegelt meist längere Einnahme von Präparaten oder angereicherte Kost wider.
  factors: Eine einzelne Mahlzeit ändert ihn nicht, eine Transfusion schon.

methylmalonic_acid:
  name: Methylmalonsäure (MMA)
  brief: Zeigt, ob Ihre Zellen genug Vitamin B12 bekommen.
  about: Für ihren Abbau braucht der Körper B12. Fehlt es, sammelt sie sich an.
  low: Ein niedriger Wert ist üblich und spricht für genug B12.
  high: Ein hoher Wert hängt oft mit B12-Mangel zusammen, selten mit einer Erbkrankheit.
  factors: Auch schwächere Nieren und zu wenig Flüssigkeit erhöhen ihn.

vitamin_a:
  name: Vitamin A
  brief: Ein Vitamin für Augen, Haut und Abwehr.
  about: Es stammt aus Leber, Eiern, Milch und orangefarbenem Gemüse und wird im Körper gespeichert.
  low: Ein niedriger Wert kann an Ernährung, schlechter Fettaufnahme oder Leberproblemen liegen.
  high: Ein hoher Wert kommt meist von Präparaten, manchmal von schwächeren Nieren.
  factors: Infekte senken ihn vorübergehend. Auch Licht auf der Probe senkt ihn.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Zu viel Vitamin A kann in der Schwangerschaft dem Kind schaden.

vitamin_b1:
  name: Vitamin B1 (Thiamin)
  brief: Hilft, Nahrung in Energie umzuwandeln.
  about: Nerven und Herz brauchen es. Es steckt in Vollkorn, Hülsenfrüchten und Schweinefleisch.
  low: Ein niedriger Wert kann an einseitiger Kost, langem Erbrechen oder einer Magenoperation liegen.
  high: Ein hoher Wert kommt meist von Präparaten und ist selten bedenklich.
  factors: Der Körper speichert wenig, daher kann er binnen Wochen sinken. Entwässernde Mittel senken ihn.
  remarks:
  - flag: low
    audience: adult
    text: Regelmäßig viel Alkohol ist ein häufiger Grund.

vitamin_b2:
  name: Vitamin B2 (Riboflavin)
  brief: Ein Vitamin für Energie, Haut und Augen.
  about: Es steckt in Milch, Eiern und Fleisch und unterstützt andere B-Vitamine.
  low: Ein niedriger Wert liegt oft an Ernährung oder schlechter Aufnahme. Meist fehlen dann auch andere B-Vitamine.
  high: Ein hoher Wert folgt meist auf Präparate. Der Überschuss geht in den Urin.
  factors: Licht zersetzt es in der Probe und senkt das Ergebnis.

vitamin_b6:
  name: Vitamin B6
  brief: Ein Vitamin für Nerven und Blut.
  about: Es hilft, Eiweiß zu verwerten und Hämoglobin zu bilden. Fisch, Geflügel und Kartoffeln liefern es.
  low: Ein niedriger Wert kann an Ernährung, schlechter Aufnahme, Entzündungen oder Medikamenten liegen.
  high: Ein hoher Wert kommt fast immer von Präparaten. Zu viel kann auf Dauer den Nerven schaden.
  factors: Multivitamine, manche Magnesiumpräparate und Energydrinks enthalten es und erhöhen den Wert.

vitamin_c:
  name: Vitamin C
  brief: Ein Vitamin für Haut, Zahnfleisch und Wundheilung.
  about: Es steckt in Obst und Gemüse und hilft bei Wundheilung und Eisenaufnahme.
  low: Ein niedriger Wert liegt meist an wenig frischer Kost oder an einer Krankheit.
  high: Ein hoher Wert folgt meist auf Präparate. Der Überschuss geht in den Urin.
  factors: Es spiegelt das Essen der letzten Tage wider und zerfällt rasch in der Probe.
  remarks:
  - flag: low
    audience: adult
    text: Rauchen verbraucht es schneller.

vitamin_e:
  name: Vitamin E
  brief: Ein Vitamin, das Ihre Zellen schützt.
  about: Es steckt in Pflanzenölen, Nüssen und Samen und schützt Nerven und rote Blutkörperchen.
  low: Ein niedriger Wert ist selten und liegt meist an schlechter Fettaufnahme.
  high: Ein hoher Wert kommt meist von Präparaten oder hohen Blutfetten. Ein großer Überschuss kann Blutungen begünstigen.
  factors: Es wird mit den Blutfetten befördert, daher wirken Cholesterin und Mahlzeiten darauf.

vitamin_k:
  name: Vitamin K
  brief: Ein Vitamin für die Blutgerinnung.
  about: Es stammt vor allem aus grünem Gemüse und wird für Gerinnung und Knochen gebraucht.
  low: Ein niedriger Wert kann an Ernährung, schlechter Fettaufnahme oder langer Einnahme von Antibiotika liegen.
  high: Ein hoher Wert spiegelt meist eine Mahlzeit oder Präparate wider und ist selten bedenklich.
  factors: Er folgt dem Essen der letzten Tage und steigt mit den Triglyceriden.

calcium:
  name: Kalzium
  brief: Ein Mineralstoff für Knochen, Nerven und Muskeln.
  about: Der Körper hält es im Blut in engen Grenzen. Wie fest die Knochen sind, zeigt es nicht.
  low: Ein niedriger Wert liegt oft an wenig Albumin, sonst an wenig Vitamin D oder Magnesium, den Nieren oder Nebenschilddrüsen.
  high: Ein hoher Wert kann an überaktiven Nebenschilddrüsen, Präparaten oder wenig Flüssigkeit liegen, seltener an anderen Krankheiten.
  factors: Manche entwässernden Mittel und langes Stauen bei der Blutabnahme können ihn erhöhen.
  remarks:
  - flag: high
    audience: child
    text: Kinder im Wachstum haben meist etwas höhere Werte.

corrected_calcium:
  name: Korrigiertes Kalzium
  brief: Ihr Kalzium, angepasst an das Bluteiweiß.
  about: Viel Kalzium im Blut haftet an Albumin. Dieser Wert gleicht niedriges oder hohes Albumin aus.
  low: Ein niedriger Wert kann an wenig Vitamin D oder Magnesium, den Nieren oder Nebenschilddrüsen liegen.
  high: Ein hoher Wert hängt oft mit überaktiven Nebenschilddrüsen oder Präparaten zusammen, seltener mit anderen Krankheiten.
  factors: Er ist eine Schätzung und bei sehr niedrigem Albumin oder Nierenproblemen ungenauer.

ionized_calcium:
  name: Ionisiertes Kalzium
  brief: Der wirksame Teil des Kalziums in Ihrem Blut.
  about: Dieses Kalzium ist nicht an Eiweiß gebunden und steht Nerven, Muskeln und Herz zur Verfügung.
  low: Ein niedriger Wert kann an wenig Vitamin D oder Magnesium, den Nieren oder Nebenschilddrüsen liegen.
  high: Ein hoher Wert hängt oft mit überaktiven Nebenschilddrüsen oder Präparaten zusammen, seltener mit anderen Krankheiten.
  factors: Schnelles Atmen oder Luft im Röhrchen können ihn senken. Auch eine späte Messung verändert ihn.

phosphate:
  name: Phosphat
  brief: Ein Mineralstoff für Knochen und Energie.
  about: Phosphat baut mit Kalzium Knochen auf und hilft, Energie zu speichern. Die Nieren regeln den Spiegel.
  low: Ein niedriger Wert kann an wenig Vitamin D, überaktiven Nebenschilddrüsen oder Mangelernährung liegen.
  high: Ein hoher Wert hängt oft mit schwächeren Nieren zusammen, manchmal mit zu viel Vitamin D.
  factors: Essen und Tageszeit verändern ihn. Eine beschädigte oder alte Probe ergibt zu hohe Werte.
  remarks:
  - flag: high
    audience: child
    text: Kinder im Wachstum haben höhere Werte als Erwachsene.

magnesium:
  name: Magnesium
  brief: Ein Mineralstoff für Muskeln, Nerven und Herzschlag.
  about: Das meiste steckt in Zellen und Knochen. Das Blut zeigt daher nur einen Teil des Vorrats.
  low: Ein niedriger Wert hängt oft mit Durchfall, Ernährung oder Verlust über die Nieren zusammen.
  high: Ein hoher Wert liegt meist an schwächeren Nieren oder an Präparaten und Abführmitteln mit Magnesium.
  factors: Entwässernde Mittel und lange eingenommene Magensäureblocker senken ihn.
  remarks:
  - flag: low
    audience: adult
    text: Regelmäßiger Alkoholkonsum kann den Wert senken.

zinc:
  name: Zink
  brief: Ein Spurenelement für Abwehr, Haut und Geschmack.
  about: Zink hilft bei Wundheilung und Wachstum. Es steckt in Fleisch, Meeresfrüchten, Nüssen und Hülsenfrüchten.
  low: Ein niedriger Wert kann an Ernährung, schlechter Aufnahme im Darm oder langem Durchfall liegen.
  high: Ein hoher Wert kommt meist von Präparaten, die auf Dauer das Kupfer senken können.
  factors: Er sinkt nach dem Essen, im Lauf des Tages und bei Infekten.

copper:
  name: Kupfer
  brief: Ein Spurenelement für Blut und Nerven.
  about: Kupfer hilft, Eisen zu nutzen, und hält Nerven gesund. Man beurteilt es mit seinem Träger Coeruloplasmin.
  low: Ein niedriger Wert kann an schlechter Aufnahme, viel Zink oder selten an einer Erbkrankheit liegen.
  high: Ein hoher Wert begleitet meist Entzündungen, manchmal einen Gallenstau.
  factors: Infekte und Mittel mit Östrogen erhöhen ihn.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Schwangerschaft und Pille erhöhen den Wert oft.

selenium:
  name: Selen
  brief: Ein Spurenelement für Schilddrüse und Zellen.
  about: Der Körper braucht winzige Mengen, um Zellen zu schützen und Schilddrüsenhormon zu aktivieren.
  low: Ein niedriger Wert hängt oft mit Ernährung oder schlechter Aufnahme im Darm zusammen.
  high: Ein hoher Wert kommt meist von Präparaten oder vielen Paranüssen. Zu viel kann Haaren, Nägeln und Nerven schaden.
  factors: Er hängt vom Boden ab, auf dem die Nahrung wächst, und sinkt bei Entzündungen.

lead:
  name: Blei
  brief: Zeigt kürzlichen Kontakt mit diesem schädlichen Metall.
  about: Der Körper braucht kein Blei. Es kann Nerven, Blut und Nieren schaden.
  low: Ein niedriger Wert ist gut. Je weniger, desto besser.
  high: Ein erhöhter Wert zeigt Kontakt mit Blei, etwa durch alte Farbe, alte Rohre, Staub oder manche Gewürze und Heilmittel.
  factors: Blei auf der Haut kann eine Probe aus dem Finger fälschlich erhöhen.
  remarks:
  - flag: high
    audience: child
    text: Kinder reagieren empfindlicher auf Blei, daher zählen schon kleine Anstiege.
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft kann Blei das Kind erreichen.

mercury:
  name: Quecksilber
  brief: Zeigt kürzlichen Kontakt mit Quecksilber.
  about: Der Körper braucht dieses Metall nicht. Große Mengen können Nerven und Nieren schaden.
  low: Ein niedriger Wert ist üblich und erwünscht.
  high: Ein erhöhter Wert kommt meist von großen Fischen wie Thun- oder Schwertfisch, manchmal von Dämpfen oder Bleichcremes.
  factors: Fisch und Meeresfrüchte in den Tagen und Wochen vor dem Test erhöhen ihn.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft kann Quecksilber das Kind erreichen.

pth:
  name: Parathormon (PTH)
  brief: Das Hormon, das Ihr Kalzium stabil hält.
  about: Die vier kleinen Nebenschilddrüsen am Hals heben damit das Kalzium an. Man beurteilt beide Werte zusammen.
  low: Ein niedriger Wert kann die normale Antwort auf hohes Kalzium sein oder auf eine Halsoperation oder sehr wenig Magnesium folgen.
  high: Ein hoher Wert ist oft eine Antwort auf wenig Vitamin D oder schwächere Nieren. Bei hohem Kalzium kann eine Drüse überaktiv sein.
  factors: Er schwankt über den Tag. Biotin kann ihn zu niedrig erscheinen lassen.

osteocalcin:
  name: Osteocalcin
  brief: Zeigt, wie rege sich Ihre Knochen erneuern.
  about: Knochenbildende Zellen stellen dieses Eiweiß her, und ein Teil gelangt ins Blut.
  low: Ein niedriger Wert zeigt langsameren Umbau, oft durch Kortison oder Mittel zum Knochenschutz.
  high: Ein hoher Wert zeigt schnelleren Umbau, etwa nach einem Bruch oder bei überaktiver Schilddrüse oder Nebenschilddrüse.
  factors: Er schwankt über den Tag und steigt bei schwächeren Nieren.
  remarks:
  - flag: high
    audience: child
    text: Im Wachstum sind die Werte von Natur aus viel höher.
  - flag: high
    audience: woman
    text: Nach den Wechseljahren steigt er oft.

beta_ctx:
  name: Beta-CrossLaps (CTX)
  brief: Zeigt, wie schnell alter Knochen abgebaut wird.
  about: Diese kleinen Kollagenstücke gelangen beim Knochenabbau ins Blut.
  low: Ein niedriger Wert zeigt langsamen Abbau, wie er bei Mitteln zum Knochenschutz erwartet wird.
  high: Ein hoher Wert zeigt schnelleren Abbau, etwa bei Knochenschwund, frischem Bruch oder wenig Vitamin D.
  factors: Frühmorgens ist er am höchsten, nach dem Essen sinkt er.
  remarks:
  - flag: high
    audience: child
    text: Im Wachstum sind die Werte von Natur aus viel höher.
  - flag: high
    audience: woman
    text: Nach den Wechseljahren steigt er oft.

p1np:
  name: P1NP (Knochenaufbau)
  brief: Zeigt, wie schnell neuer Knochen entsteht.
  about: Dieses Bruchstück wird frei, wenn Kollagen für neuen Knochen entsteht. Oft verfolgt man damit eine Behandlung.
  low: Ein niedriger Wert wird bei Mitteln erwartet, die den Knochenumbau bremsen, und kommt auch bei Kortison vor.
  high: Ein hoher Wert zeigt regen Aufbau, etwa nach einem Bruch, bei schnellem Umbau oder durch aufbauende Medikamente.
  factors: Essen beeinflusst ihn kaum. Ein Knochenbruch kann ihn monatelang erhöhen.
  remarks:
  - flag: high
    audience: child
    text: Im Wachstum sind die Werte von Natur aus viel höher.

coenzyme_q10:
  name: Coenzym Q10
  brief: Ein Stoff, der Zellen bei der Energiegewinnung hilft.
  about: Der Körper bildet das meiste selbst. Im Blut wird es mit dem Cholesterin transportiert, daher sagt der Wert wenig über das Gewebe.
  low: Ein niedriger Wert geht oft mit niedrigem Cholesterin oder Statinen einher. Seine Bedeutung für die Gesundheit ist unklar.
  high: Ein hoher Wert kommt meist von Präparaten oder hohem Cholesterin.
  factors: Nahrungsergänzungsmittel, Statine und Blutfette verändern ihn.
