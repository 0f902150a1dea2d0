sodium:
  name: Natrium
  brief: Zeigt das Gleichgewicht von Salz und Wasser.
  about: Natrium hält Wasser im Blut und hilft Nerven und Muskeln. Es zeigt eher den Wasserhaushalt als das Salz im Essen.
  low: Ein niedriger Wert bedeutet oft zu viel Wasser im Körper oder liegt an Erbrechen, Durchfall oder Medikamenten.
  high: Ein hoher Wert heißt meist, dass dem Körper Wasser fehlt.
  factors: Entwässernde Mittel, manche Antidepressiva, starkes Schwitzen und sehr hoher Blutzucker verändern ihn.
  remarks:
  - flag: low
    audience: older_adult
    text: Im Alter sind niedrige Werte häufiger, oft durch Medikamente.
  - flag: high
    audience: older_adult
    text: Im Alter lässt der Durst nach, daher fehlt öfter Wasser.

potassium:
  name: Kalium
  brief: Ein Mineralstoff für einen gleichmäßigen Herzschlag.
  about: Nerven, Muskeln und Herz brauchen Kalium in engen Grenzen. Die Nieren regeln den Spiegel.
  low: Ein niedriger Wert liegt oft an Erbrechen, Durchfall oder entwässernden Mitteln. Ein deutlicher Abfall kann den Herzschlag stören.
  high: Ein hoher Wert kann an schwächeren Nieren oder Blutdruckmitteln liegen. Ein deutlicher Anstieg kann den Herzschlag stören.
  factors: Eine beschädigte oder alte Probe oder eine geballte Faust bei der Abnahme können ihn fälschlich erhöhen.

chloride:
  name: Chlorid
  brief: Ein Salz für den Wasser- und Säurehaushalt.
  about: Chlorid hält zusammen mit Natrium Wasser und Säuren im Gleichgewicht.
  low: Ein niedriger Wert folgt oft auf Erbrechen oder entwässernde Mittel oder begleitet niedriges Natrium.
  high: Ein hoher Wert passt oft zu Flüssigkeitsmangel oder Durchfall. Eine kleine Abweichung allein bedeutet wenig.
  factors: Infusionen mit Kochsalz erhöhen ihn. Meist folgt er dem Natrium.

bicarbonate:
  name: Bikarbonat
  brief: Schützt Ihr Blut vor zu viel Säure.
  about: Bikarbonat gleicht Säuren aus. Nieren und Lunge halten es im Gleichgewicht.
  low: Ein niedriger Wert kann an Durchfall, schwächeren Nieren, zu viel Säure oder schnellem Atmen liegen.
  high: Ein hoher Wert kann auf Erbrechen oder entwässernde Mittel folgen oder dauerhaft flache Atmung ausgleichen.
  factors: Aus einem offenen oder halb leeren Röhrchen entweicht es, was den Wert senkt.

anion_gap:
  name: Anionenlücke
  brief: Gibt Hinweise auf zusätzliche Säuren im Blut.
  about: Sie wird aus Natrium, Chlorid und Bikarbonat berechnet und zeigt Säuren an, die nicht direkt gemessen werden.
  low: Ein niedriger Wert liegt meist an wenig Albumin oder kleinen Messabweichungen.
  high: Ein hoher Wert kann heißen, dass sich Säuren wie Laktat oder Ketone ansammeln oder die Nieren langsamer arbeiten.
  factors: Fasten, intensiver Sport und eine spät gemessene Probe können ihn erhöhen.

osmolality:
  name: Osmolalität im Blut
  brief: Zeigt, wie konzentriert Ihr Blut ist.
  about: Sie misst die gelösten Teilchen im Blut, vor allem Salze, Zucker und Harnstoff.
  low: Ein niedriger Wert steht für verdünntes Blut und begleitet meist niedriges Natrium.
  high: Ein hoher Wert hängt oft mit Wassermangel, hohem Blutzucker oder viel Harnstoff zusammen.
  factors: Trinken, Schwitzen und entwässernde Mittel verändern ihn.
  remarks:
  - flag: high
    audience: adult
    text: Alkohol im Blut erhöht den Wert.

total_protein:
  name: Gesamteiweiß
  brief: Zeigt alle Eiweiße in Ihrem Blutserum.
  about: Es umfasst Albumin und die Globuline, die Stoffe befördern und Infekte abwehren.
  low: Ein niedriger Wert kann an Mangelernährung, der Leber oder Eiweißverlust über Nieren oder Darm liegen.
  high: Ein hoher Wert liegt oft an wenig Flüssigkeit oder anhaltender Entzündung, seltener an zu vielen Antikörpern.
  factors: Langes Stehen oder langes Stauen bei der Blutabnahme erhöht ihn etwas.
  remarks:
  - flag: low
    audience: childbearing_age
    text: In der Schwangerschaft sinkt er normalerweise.

albumin:
  name: Albumin
  brief: Das häufigste Eiweiß in Ihrem Blutserum.
  about: Die Leber bildet Albumin. Es hält Flüssigkeit in den Gefäßen und befördert Hormone und Medikamente.
  low: Ein niedriger Wert kann an Entzündung, Leber, Mangelernährung oder Verlust über Nieren oder Darm liegen.
  high: Ein hoher Wert heißt fast immer, dass beim Test Flüssigkeit fehlte.
  factors: Eine eben überstandene Krankheit, Operationen und Infusionen senken ihn.
  remarks:
  - flag: low
    audience: childbearing_age
    text: In der Schwangerschaft sinkt er normalerweise.

globulin:
  name: Globuline
  brief: Eine Gruppe von Eiweißen, zu der Antikörper gehören.
  about: Das sind alle Serumeiweiße außer Albumin. Sie wehren Keime ab und befördern Stoffe.
  low: Ein niedriger Wert kann an wenigen Antikörpern oder Eiweißverlust liegen.
  high: Ein hoher Wert begleitet oft Infekte, anhaltende Entzündungen oder Leberprobleme, seltener den Überschuss eines einzelnen Antikörpers.
  factors: Er wird aus Gesamteiweiß und Albumin berechnet. Zu wenig Flüssigkeit erhöht ihn.

albumin_globulin_ratio:
  name: Albumin-Globulin-Quotient
  brief: Vergleicht die zwei Hauptgruppen Ihrer Bluteiweiße.
  about: Er zeigt das Verhältnis von Albumin aus der Leber zu den Globulinen, zu denen Antikörper gehören.
  low: Ein niedriger Wert kann an Entzündung, vielen Antikörpern, der Leber oder Eiweißverlust liegen.
  high: Ein hoher Wert bedeutet meist wenig und spiegelt manchmal wenige Antikörper wider.
  factors: Ein Infekt kann ihn für Wochen senken.

prealbumin:
  name: Präalbumin
  brief: Ein Lebereiweiß, das rasch auf Krankheit reagiert.
  about: Es befördert Schilddrüsenhormon und Vitamin A. Da es nur Tage hält, zeigt es jüngste Veränderungen.
  low: Ein niedriger Wert begleitet meist Entzündungen und kann an knappem Essen oder der Leber liegen.
  high: Ein hoher Wert bedeutet meist wenig und kommt bei schwächeren Nieren vor.
  factors: Infekte und Operationen senken ihn, Kortison erhöht ihn.

albumin_percent:
  name: Albumin, %
  brief: Der Anteil von Albumin an Ihren Bluteiweißen.
  about: Das Labor trennt die Bluteiweiße in Gruppen. Albumin aus der Leber ist normalerweise die größte.
  low: Ein niedriger Anteil kann an Entzündung, Leber, Eiweißverlust oder am Anstieg anderer Gruppen liegen.
  high: Ein hoher Anteil bedeutet meist wenig und spiegelt weniger andere Eiweiße wider.
  factors: Er verschiebt sich, sobald eine andere Eiweißgruppe steigt oder fällt.

alpha1_globulin_percent:
  name: Alpha-1-Globuline, %
  brief: Der Anteil früh reagierender Entzündungseiweiße.
  about: Diese kleine Gruppe besteht vor allem aus Alpha-1-Antitrypsin, das die Lunge schützt.
  low: Ein niedriger Wert kann an der Leber oder einem erblichen Mangel an Alpha-1-Antitrypsin liegen.
  high: Ein hoher Wert begleitet meist einen frischen Infekt, eine Verletzung oder Entzündung.
  factors: Operationen und Mittel mit Östrogen können sie erhöhen.

alpha2_globulin_percent:
  name: Alpha-2-Globuline, %
  brief: Der Anteil der Eiweiße, die bei Entzündung steigen.
  about: Dazu gehören Haptoglobin, das freies Hämoglobin abfängt, und der Kupferträger Coeruloplasmin.
  low: Ein niedriger Wert kann an schnellerem Abbau roter Blutkörperchen oder der Leber liegen.
  high: Ein hoher Wert begleitet oft Entzündungen, manchmal Eiweißverlust über die Nieren.
  factors: Kortison und eine beschädigte Probe können sie erhöhen.

beta_globulin_percent:
  name: Beta-Globuline, %
  brief: Der Anteil der Eiweiße, die Eisen und Fett befördern.
  about: Dazu gehören der Eisenträger Transferrin, Fettträger und einige Abwehreiweiße.
  low: Ein niedriger Wert kann an Mangelernährung, der Leber oder Eiweißverlust liegen.
  high: Ein hoher Wert begleitet oft Eisenmangel oder hohes Cholesterin, seltener den Überschuss eines Antikörpers.
  factors: Mittel mit Östrogen und eine beschädigte Probe können sie erhöhen.

gamma_globulin_percent:
  name: Gamma-Globuline, %
  brief: Der Anteil der Antikörper an Ihren Bluteiweißen.
  about: Diese Gruppe besteht vor allem aus Antikörpern, die die Abwehr gegen Keime bildet.
  low: Ein niedriger Wert kann an geringer Bildung von Antikörpern oder Eiweißverlust liegen.
  high: Ein hoher Wert begleitet oft anhaltende Infekte, Entzündungen oder Leberprobleme. Seltener bildet eine Zellgruppe zu viel von einem einzigen Antikörper.
  factors: Mittel, die die Abwehr dämpfen, senken sie. Infusionen mit Antikörpern erhöhen sie.

alpha1_globulin:
  name: Alpha-1-Globuline
  brief: Die Menge früh reagierender Entzündungseiweiße.
  about: Diese kleine Gruppe besteht vor allem aus Alpha-1-Antitrypsin, das die Lunge schützt.
  low: Ein niedriger Wert kann an der Leber oder einem erblichen Mangel an Alpha-1-Antitrypsin liegen.
  high: Ein hoher Wert begleitet meist einen frischen Infekt, eine Verletzung oder Entzündung.
  factors: Operationen und Mittel mit Östrogen können sie erhöhen.

alpha2_globulin:
  name: Alpha-2-Globuline
  brief: Die Menge der Eiweiße, die bei Entzündung steigen.
  about: Dazu gehören Haptoglobin, das freies Hämoglobin abfängt, und der Kupferträger Coeruloplasmin.
  low: Ein niedriger Wert kann an schnellerem Abbau roter Blutkörperchen oder der Leber liegen.
  high: Ein hoher Wert begleitet oft Entzündungen, manchmal Eiweißverlust über die Nieren.
  factors: Kortison und eine beschädigte Probe können sie erhöhen.

beta_globulin:
  name: Beta-Globuline
  brief: Die Menge der Eiweiße, die Eisen und Fett befördern.
  about: Dazu gehören der Eisenträger Transferrin, Fettträger und einige Abwehreiweiße.
  low: Ein niedriger Wert kann an Mangelernährung, der Leber oder Eiweißverlust liegen.
  high: Ein hoher Wert begleitet oft Eisenmangel oder hohes Cholesterin, seltener den Überschuss eines Antikörpers.
  factors: Mittel mit Östrogen und eine beschädigte Probe können sie erhöhen.

gamma_globulin:
  name: Gamma-Globuline
  brief: Die Menge der Antikörper in Ihrem Blut.
  about: Diese Gruppe besteht vor allem aus Antikörpern, die die Abwehr gegen Keime bildet.
  low: Ein niedriger Wert kann an geringer Bildung von Antikörpern oder Eiweißverlust liegen.
  high: Ein hoher Wert begleitet oft anhaltende Infekte, Entzündungen oder Leberprobleme. Seltener bildet eine Zellgruppe zu viel von einem einzigen Antikörper.
  factors: Mittel, die die Abwehr dämpfen, senken sie. Infusionen mit Antikörpern erhöhen sie.

ldh:
  name: Laktatdehydrogenase (LDH)
  brief: Ein allgemeines Zeichen für belastete Zellen.
  about: Fast alle Zellen enthalten dieses Enzym und geben es bei Schäden ab. Den Ort zeigt es nicht.
  low: Ein niedriger Wert bedeutet meist nichts.
  high: Ein hoher Wert kann aus Muskeln, Leber, roten Blutkörperchen oder anderem Gewebe stammen und wird mit weiteren Werten beurteilt.
  factors: Eine beschädigte Probe erhöht ihn oft fälschlich. Auch intensiver Sport lässt ihn steigen.
  remarks:
  - flag: high
    audience: child
    text: Kinder haben meist höhere Werte als Erwachsene.

amylase:
  name: Amylase
  brief: Ein Enzym, das Stärke verdauen hilft.
  about: Es wird in der Bauchspeicheldrüse und den Speicheldrüsen gebildet.
  low: Ein niedriger Wert bedeutet oft wenig und liegt manchmal an einer weniger aktiven Bauchspeicheldrüse.
  high: Ein hoher Wert kann an gereizter Bauchspeicheldrüse oder Speicheldrüse liegen. Leichte Anstiege ohne Beschwerden sind oft harmlos.
  factors: Schwächere Nieren, Erbrechen und manche Medikamente erhöhen ihn.
  remarks:
  - flag: low
    audience: child
    text: Babys haben von Natur aus niedrige Werte.

pancreatic_amylase:
  name: Pankreas-Amylase
  brief: Das Stärkeenzym aus Ihrer Bauchspeicheldrüse.
  about: Der Test lässt die Amylase aus dem Speichel weg und zeigt so die Bauchspeicheldrüse genauer.
  low: Ein niedriger Wert kann auf weniger Enzymbildung hinweisen, sagt allein aber wenig.
  high: Ein hoher Wert kann an einer gereizten Drüse oder einem verlegten Gang liegen, vor allem bei Bauchschmerzen.
  factors: Schwächere Nieren und manche Medikamente können ihn erhöhen.

lipase:
  name: Lipase
  brief: Ein Enzym der Bauchspeicheldrüse für die Fettverdauung.
  about: Die Drüse gibt Lipase in den Darm ab. Ist sie gereizt, gelangt mehr ins Blut.
  low: Ein niedriger Wert bedeutet meist wenig und zeigt manchmal eine weniger aktive Drüse.
  high: Ein starker Anstieg, vor allem mit Bauchschmerzen, kann an einer entzündeten Drüse liegen. Leichte Anstiege haben viele andere Gründe.
  factors: Schwächere Nieren, Darminfekte und manche Mittel gegen Diabetes oder Übergewicht können ihn erhöhen.
  remarks:
  - flag: high
    audience: adult
    text: Gallensteine und Alkohol reizen die Bauchspeicheldrüse häufig.

lactate:
  name: Laktat
  brief: Steigt, wenn Ihren Zellen Sauerstoff fehlt.
  about: Zellen bilden Laktat, wenn der Sauerstoff für ihren Energiebedarf nicht reicht. Die Leber baut es ab.
  low: Ein niedriger Wert ist normal.
  high: Nach intensivem Sport ist ein hoher Wert zu erwarten. In Ruhe kann er an schwerem Infekt, schlechter Durchblutung oder der Leber liegen.
  factors: Langes Stauen, eine spät gemessene Probe, Metformin und Asthmasprays können ihn erhöhen.

ammonia:
  name: Ammoniak
  brief: Ein Eiweißabfall, den Ihre Leber unschädlich macht.
  about: Ammoniak entsteht beim Abbau von Eiweiß. Die Leber wandelt es in Harnstoff um.
  low: Ein niedriger Wert ist unbedenklich.
  high: Ein hoher Wert kann an der Leber oder selten an einer Erbkrankheit liegen. Bei Verwirrtheit oder ungewohnter Schläfrigkeit ist sofort Hilfe nötig.
  factors: In einer ungekühlten Probe steigt er rasch. Auch Sport und das Medikament Valproat erhöhen ihn.

blood_ph:
  name: pH-Wert des Blutes
  brief: Zeigt, wie sauer oder basisch Ihr Blut ist.
  about: Lunge und Nieren halten den Säuregrad des Blutes in sehr engen Grenzen.
  low: Ein niedriger Wert bedeutet mehr Säure, etwa bei schwacher Atmung, schwächeren Nieren oder viel Laktat oder Ketonen.
  high: Ein hoher Wert bedeutet weniger Säure, oft durch schnelles Atmen, Erbrechen oder entwässernde Mittel.
  factors: In Venenblut ist er etwas niedriger als in Arterienblut. Luft oder Wartezeit verändern die Probe.

pco2:
  name: Kohlendioxid-Partialdruck (pCO2)
  brief: Zeigt, wie gut Sie Kohlendioxid abatmen.
  about: Zellen bilden Kohlendioxid, und die Lunge gibt es ab. Der Wert folgt Tiefe und Tempo der Atmung.
  low: Ein niedriger Wert zeigt schnelles oder tiefes Atmen, etwa bei Aufregung, Schmerz, wenig Sauerstoff oder zu viel Säure.
  high: Bei hohem Wert wird zu wenig abgeatmet, etwa bei Lungenerkrankungen oder durch Beruhigungsmittel.
  factors: In Venenblut ist er höher. Weinen oder Luftanhalten ändert ihn binnen Minuten.

po2:
  name: Sauerstoff-Partialdruck (pO2)
  brief: Zeigt, wie gut Sauerstoff in Ihr Blut gelangt.
  about: Er misst den gelösten Sauerstoff. Über die Lunge sagt Blut aus einer Arterie am meisten.
  low: In Arterienblut kann ein niedriger Wert mit Lunge oder Herz zusammenhängen. In Venenblut ist er normalerweise viel niedriger.
  high: Ein hoher Wert kommt meist von zusätzlichem Sauerstoff oder einer Luftblase in der Probe.
  factors: Große Höhe und eine späte Messung senken ihn.
  remarks:
  - flag: low
    audience: older_adult
    text: Mit dem Alter sinkt er etwas.

base_excess:
  name: Basenabweichung (BE)
  brief: Zeigt die Reserve Ihres Blutes gegen Säure.
  about: Sie zeigt, ob zu viele oder zu wenige Stoffe da sind, die Säure ausgleichen.
  low: Ein niedriger Wert bedeutet mehr Säure oder Verlust von Bikarbonat, etwa bei Durchfall, Ketonen oder schwächeren Nieren.
  high: Ein hoher Wert folgt oft auf Erbrechen oder entwässernde Mittel oder gleicht dauerhaft flache Atmung aus.
  factors: Er wird aus pH-Wert und Kohlendioxid berechnet. Intensiver Sport senkt ihn kurz.

ace:
  name: Angiotensin-Converting-Enzym (ACE)
  brief: Ein Enzym, das bestimmte Entzündungen anzeigen kann.
  about: Es regelt den Blutdruck mit. Auch Knötchen aus Abwehrzellen bilden es, daher verfolgt man damit die Krankheit Sarkoidose.
  low: Ein niedriger Wert kommt meist von Medikamenten und ist selten wichtig.
  high: Ein hoher Wert kommt bei Sarkoidose vor, aber auch bei überaktiver Schilddrüse, Diabetes oder Leberproblemen.
  factors: Blutdruckmittel aus der Gruppe der ACE-Hemmer senken ihn stark, auch Kortison senkt ihn.
  remarks:
  - flag: high
    audience: child
    text: Kinder und Jugendliche haben meist höhere Werte.

oxygen_saturation:
  name: Sauerstoffsättigung
  brief: Wie vollständig Ihr Hämoglobin mit Sauerstoff beladen ist.
  about: Sie gehört zur Blutgasanalyse. Venöses Blut enthält normalerweise viel weniger Sauerstoff als arterielles.
  low: In arteriellem Blut kann ein niedriger Wert an Lunge oder Herz liegen und muss ärztlich beurteilt werden. In venösem Blut ist er zu erwarten.
  high: Ein hoher Wert ist meist unbedenklich und bei Sauerstoffgabe häufig.
  factors: Höhenlage, Sauerstoffgabe, Luft in der Probe und eine verzögerte Messung verändern sie.
