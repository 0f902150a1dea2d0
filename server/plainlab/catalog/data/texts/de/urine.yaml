urine_color:
  name: Urinfarbe
  brief: Zeigt vor allem, wie viel Sie trinken.
  about: Urin ist meist hell- bis dunkelgelb. Die Farbe stammt von Farbstoffen, die der Körper ausscheidet.
  low: Heller oder gelber Urin ist üblich. Sehr blass ist er oft nach reichlichem Trinken.
  high: Dunkler Urin ist oft nur konzentriert.
  factors: Rote Bete, B-Vitamine und manche Medikamente verändern die Farbe. Rot oder Braun kann von Speisen, Blut oder Gallenfarbstoff kommen.

urine_clarity:
  name: Klarheit des Urins
  brief: Zeigt, ob der Urin klar oder trüb ist.
  about: Frischer Urin ist meist klar. Salze, Schleim, Zellen oder Keime können ihn trüben.
  low: Klarer Urin ist der übliche Befund.
  high: Eine Trübung kommt oft von harmlosen Salzen oder Schleim, manchmal von einem Infekt.
  factors: Die Probe wird trüb, wenn sie abkühlt oder lange steht.

urine_volume:
  name: Urinmenge
  brief: Die Menge des gesammelten Urins.
  about: Bei einer Einzelprobe ist das nur der Inhalt des Bechers. Beim Sammelurin zeigt sie, wie viel Urin Sie am Tag bilden.
  low: Eine kleine Einzelprobe bedeutet nichts. Eine geringe Tagesmenge kann an wenig Trinken, Flüssigkeitsverlust oder den Nieren liegen.
  high: Eine große Tagesmenge folgt oft auf viel Trinken, manchmal auf hohen Blutzucker.
  factors: Hitze, Entwässerungsmittel und vergessene Portionen verändern sie.

urine_specific_gravity:
  name: Spezifisches Gewicht des Urins
  brief: Zeigt, wie konzentriert Ihr Urin ist.
  about: Es vergleicht Urin mit reinem Wasser und zeigt, wie die Nieren den Wasserhaushalt regeln.
  low: Dünner Urin folgt meist auf viel Trinken. Bleibt er so, halten die Nieren vielleicht weniger Wasser zurück.
  high: Konzentrierter Urin folgt meist auf wenig Trinken oder Flüssigkeitsverlust, manchmal auf Zucker im Urin.
  factors: Morgens und nach Kontrastmittel ist es höher.

urine_ph:
  name: pH-Wert des Urins
  brief: Zeigt, wie sauer Ihr Urin ist.
  about: Die Nieren geben überschüssige Säure in den Urin ab, daher schwankt der Wert über den Tag.
  low: Saurer Urin folgt oft auf viel Fleisch, Fasten oder Flüssigkeitsverlust.
  high: Weniger saurer Urin folgt oft auf Pflanzenkost oder eine Mahlzeit, manchmal auf einen Infekt.
  factors: Der Wert steigt, wenn die Probe lange steht.

urine_protein:
  name: Eiweiß im Urin
  brief: Prüft, ob die Nieren Eiweiß durchlassen.
  about: Die Nierenfilter halten fast alles Eiweiß im Blut zurück.
  low: Kein oder sehr wenig Eiweiß ist der übliche Befund.
  high: Eiweiß tritt oft kurz bei Fieber oder Sport auf. Kommt es wiederholt vor, kann es an den Nierenfiltern liegen.
  factors: Konzentrierter Urin, ein Infekt oder Blut in der Probe können den Wert erhöhen.
  remarks:
  - flag: high
    audience: child
    text: Bei Jugendlichen kann nach langem Stehen harmlos Eiweiß auftreten, das im Morgenurin fehlt.
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft ist es wichtiger, weil es mit hohem Blutdruck einhergehen kann.

urine_glucose:
  name: Zucker im Urin
  brief: Sucht nach Zucker in Ihrem Urin.
  about: Die Nieren holen Zucker normalerweise ins Blut zurück. Bei einem Überschuss gelangt er in den Urin.
  low: Üblicherweise findet sich kein Zucker. Das schließt erhöhten Blutzucker aber nicht aus.
  high: Zucker im Urin geht oft mit hohem Blutzucker einher. Manche Nieren lassen ihn auch bei normalen Werten durch.
  factors: Einige Diabetes-, Herz- und Nierenmittel bewirken das gezielt. Vitamin C kann ihn verdecken.

urine_ketones:
  name: Ketone im Urin
  brief: Zeigt, ob Ihr Körper Fett verbrennt.
  about: Ketone entstehen, wenn der Körper Fett nutzt, weil zu wenig Zucker in die Zellen gelangt.
  low: Üblicherweise finden sich keine Ketone.
  high: Ketone folgen oft auf Fasten, Erbrechen oder kohlenhydratarme Kost. Bei Diabetes oder hohem Blutzucker können sie ein dringendes Zeichen für Insulinmangel sein.
  factors: Fieber und harter Sport erhöhen sie, in alten Proben verfliegen sie.

urine_bilirubin:
  name: Bilirubin im Urin
  brief: Sucht nach Gallenfarbstoff in Ihrem Urin.
  about: Bilirubin ist ein gelber Farbstoff, der den Körper normalerweise über die Galle verlässt.
  low: Üblicherweise findet sich kein Bilirubin.
  high: Ein Nachweis kann mit der Leber oder gestauter Galle zusammenhängen. Der Teststreifen schlägt recht oft falsch an.
  factors: Färbende Medikamente können es vortäuschen. Licht und Vitamin C können es verdecken.

urine_urobilinogen:
  name: Urobilinogen im Urin
  brief: Ein Abbauprodukt des Gallenfarbstoffs.
  about: Darmbakterien bilden es aus Bilirubin. Eine kleine Menge im Urin ist normal.
  low: Ein niedriges oder negatives Ergebnis ist meist ohne Bedeutung.
  high: Ein hoher Wert kann mit einer belasteten Leber oder schnellerem Abbau roter Blutkörperchen zusammenhängen.
  factors: Nachmittags und bei Verstopfung ist es höher. Antibiotika senken es.

urine_nitrite:
  name: Nitrit im Urin
  brief: Ein Hinweis auf bestimmte Bakterien im Urin.
  about: Manche Bakterien wandeln ein natürliches Salz im Urin in Nitrit um.
  low: Negativ ist der übliche Befund. Das schließt einen Infekt nicht aus, denn nicht alle Bakterien bilden Nitrit.
  high: Ein positives Ergebnis spricht für Bakterien, oft bei einem Harnwegsinfekt.
  factors: Der Urin muss dafür einige Stunden in der Blase sein. Alte Proben können falsch positiv sein.

urine_blood:
  name: Blut im Urin
  brief: Sucht nach unsichtbaren Blutspuren.
  about: Der Teststreifen reagiert auf den roten Blutfarbstoff und einen ähnlichen Stoff aus den Muskeln.
  low: Üblicherweise findet sich kein Blut.
  high: Ein positives Ergebnis kann von einem Infekt, einem Stein, den Nieren oder der Blase kommen. Das Mikroskop zeigt, ob wirklich Blutzellen da sind.
  factors: Harter Sport kann es kurz auslösen. Vitamin C kann es verdecken.
  remarks:
  - flag: high
    audience: menstruating_age
    text: Während der Periode gelangt oft Blut in die Probe.
  - flag: high
    audience: older_adult
    text: Im Alter sollte Blut im Urin auch ohne Beschwerden abgeklärt werden.

urine_leukocyte_esterase:
  name: Leukozytenesterase im Urin
  brief: Ein Hinweis auf weiße Blutkörperchen im Urin.
  about: Der Teststreifen findet einen Stoff aus weißen Blutkörperchen, die sich bei Entzündungen sammeln.
  low: Negativ ist der übliche Befund und macht einen Harnwegsinfekt unwahrscheinlicher.
  high: Ein positives Ergebnis geht oft mit einem Infekt oder einer Reizung der Harnwege einher.
  factors: Zellen aus dem Intimbereich können in den Becher gelangen. Manche Antibiotika verdecken den Nachweis.

urine_wbc:
  name: Leukozyten im Urin
  brief: Zählt Abwehrzellen in Ihrem Urin.
  about: Weiße Blutkörperchen gelangen in den Urin, wenn Blase, Nieren oder Harnwege entzündet sind.
  low: Üblicherweise finden sich keine oder nur wenige.
  high: Mehr Zellen gehen oft mit einem Harnwegsinfekt einher, manchmal mit einem Stein oder einer anderen Reizung.
  factors: Vorheriges Waschen und Mittelstrahlurin halten fremde Zellen fern.

urine_rbc:
  name: Erythrozyten im Urin
  brief: Zählt rote Blutkörperchen in Ihrem Urin.
  about: Sie können von jeder Stelle zwischen Nieren und Harnröhre stammen.
  low: Üblicherweise finden sich keine oder nur wenige.
  high: Mehr Zellen können von einem Infekt oder Stein kommen. Treten sie wiederholt auf, kann die Quelle in Nieren oder Blase liegen.
  factors: Harter Sport, Fieber und ein Katheter können die Zahl erhöhen.
  remarks:
  - flag: high
    audience: menstruating_age
    text: Proben aus den Tagen um die Periode enthalten oft mehr davon.
  - flag: high
    audience: older_adult
    text: Im Alter sollte Blut im Urin auch ohne Beschwerden abgeklärt werden.

urine_epithelial_cells:
  name: Epithelzellen im Urin
  brief: Deckzellen, die in den Urin abgestoßen werden.
  about: Die Schleimhaut der Harnwege erneuert sich, dabei werden alte Zellen ausgespült.
  low: Üblicherweise finden sich keine oder nur wenige.
  high: Viele Zellen stammen meist von der Haut beim Auffangen, seltener von einer Reizung.
  factors: Mittelstrahlurin enthält weniger davon.

urine_squamous_cells:
  name: Plattenepithelien im Urin
  brief: Flache Zellen vom Ausgang der Harnröhre.
  about: Sie stammen von der Haut und dem Ende der Harnröhre. Sie zeigen, wie sauber die Probe ist.
  low: Wenige Zellen sprechen für eine gut gewonnene Probe.
  high: Viele Zellen bedeuten meist Hautkontakt der Probe. Das ist harmlos, macht andere Befunde aber unsicherer.
  factors: Waschen und das Verwerfen des ersten Strahls senken die Zahl.

urine_transitional_cells:
  name: Übergangsepithelien im Urin
  brief: Zellen aus der Schleimhaut der Blase.
  about: Sie kleiden die Blase und die Harnleiter aus.
  low: Üblicherweise finden sich keine oder nur wenige.
  high: Mehr Zellen kommen bei einem Infekt, einem Stein oder einer anderen Reizung vor.
  factors: Ein Katheter oder eine Blasenspiegelung löst zusätzliche Zellen.

urine_renal_cells:
  name: Nierenepithelien im Urin
  brief: Zellen aus den feinen Nierenkanälchen.
  about: Sie kleiden die Kanälchen aus, in denen die Nieren den Urin bilden.
  low: Üblicherweise finden sich keine oder nur vereinzelte.
  high: Mehr Zellen können eine Belastung oder Schädigung dieser Kanälchen anzeigen.
  factors: Fieber, starker Flüssigkeitsverlust und manche Medikamente können die Zahl erhöhen.

urine_casts:
  name: Zylinder im Urin
  brief: Winzige Ausgüsse der Nierenkanälchen.
  about: Zylinder sind Eiweißteilchen, die sich in den Nierenkanälchen formen. Ihre Art zählt mehr als ihre Zahl.
  low: Üblicherweise finden sich keine Zylinder.
  high: Klare Zylinder sind oft harmlos. Solche mit Zellen oder Körnchen können auf belastete Nieren hinweisen.
  factors: Sport, Fieber und wenig Trinken lassen mehr entstehen.

urine_hyaline_casts:
  name: Hyaline Zylinder im Urin
  brief: Klare Eiweißgebilde, die oft harmlos sind.
  about: Sie entstehen aus einem normalen Eiweiß der Nierenkanälchen.
  low: Üblicherweise finden sich keine oder nur wenige.
  high: Mehr davon zeigen meist konzentrierten Urin an. Zusammen mit Eiweiß im Urin können sie auf die Nieren hinweisen.
  factors: Sport, Hitze, Fieber und Entwässerungsmittel erhöhen die Zahl.

urine_granular_casts:
  name: Granulierte Zylinder im Urin
  brief: Körnige Gebilde aus den Nierenkanälchen.
  about: Diese Zylinder enthalten Reste von Zellen und Eiweiß.
  low: Üblicherweise finden sich keine.
  high: Wenige können kurz auch bei Gesunden auftreten. Viele oder anhaltende können auf einen Nierenschaden hinweisen.
  factors: Sehr harter Sport, Fieber und Flüssigkeitsverlust können sie auslösen.

urine_cellular_casts:
  name: Zellzylinder im Urin
  brief: Gebilde mit Blut- oder Nierenzellen.
  about: Sie zeigen, dass die Zellen aus den Nieren selbst stammen und nicht aus der Blase.
  low: Üblicherweise finden sich keine.
  high: Sie können mit einer Entzündung, Infektion oder Schädigung der Nieren zusammenhängen. Die Zellart hilft bei der Einordnung.
  factors: Sie zerfallen schnell und können in alten Proben fehlen.

urine_crystals:
  name: Kristalle im Urin
  brief: Salze, die im Urin fest geworden sind.
  about: Salze wie Oxalate, Urate und Phosphate können winzige Kristalle bilden.
  low: Üblicherweise finden sich keine oder nur wenige.
  high: Kristalle sind häufig und meist harmlos. Wiederholt große Mengen oder seltene Arten können mit Nierensteinen einhergehen.
  factors: Ernährung, wenig Trinken und eine abgekühlte Probe begünstigen sie.

urine_bacteria:
  name: Bakterien im Urin
  brief: Sucht nach Bakterien in Ihrem Urin.
  about: Das Labor sucht in der Probe nach Bakterien. Welche es sind, zeigt erst eine Kultur.
  low: Üblicherweise finden sich keine oder sehr wenige.
  high: Bakterien stammen oft von der Haut. Mit Beschwerden und weißen Blutkörperchen können sie auf einen Infekt hinweisen.
  factors: In warmen oder alten Proben vermehren sie sich. Antibiotika können sie verdecken.
  remarks:
  - flag: high
    audience: older_adult
    text: Bakterien ohne Beschwerden sind im Alter häufig und oft harmlos.
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft können Bakterien auch ohne Beschwerden wichtig sein.

urine_yeast:
  name: Hefepilze im Urin
  brief: Sucht nach Hefezellen in Ihrem Urin.
  about: Hefen sind Pilze, die oft auf der Haut leben, ohne zu schaden.
  low: Üblicherweise finden sich keine.
  high: Hefen stammen meist von der Haut oder aus dem Intimbereich, seltener aus einer Blaseninfektion.
  factors: Antibiotika, hoher Blutzucker und Katheter fördern ihr Wachstum.

urine_mucus:
  name: Schleim im Urin
  brief: Fäden aus der Schutzschicht der Harnwege.
  about: Die Harnwege bilden Schleim, um sich zu schützen.
  low: Kein oder wenig Schleim ist der übliche Befund.
  high: Mehr Schleim bedeutet allein meist wenig. Mit weißen Blutkörperchen kann er eine Reizung begleiten.
  factors: Ausfluss, der in den Becher gelangt, erhöht die Menge.

urine_albumin:
  name: Albumin im Urin
  brief: Ein früher Test der Nierenfilter.
  about: Albumin ist ein Bluteiweiß. Der Test findet schon sehr kleine Mengen im Urin.
  low: Ein niedriger Wert ist der erwartete Befund.
  high: Ein hoher Wert kann vorübergehen. Hält er an, kann er ein frühes Zeichen belasteter Nieren sein, oft durch hohen Blutzucker oder Blutdruck.
  factors: Sport, Fieber, ein Harnwegsinfekt und konzentrierter Urin erhöhen ihn.

urine_creatinine:
  name: Kreatinin im Urin
  brief: Ein Maßstab für andere Urinwerte.
  about: Kreatinin ist ein Abbaustoff der Muskeln und wird gleichmäßig ausgeschieden. Damit gleicht das Labor dünnen oder konzentrierten Urin aus.
  low: Ein niedriger Wert zeigt meist dünnen Urin, weniger Muskeln oder unvollständiges Sammeln.
  high: Ein hoher Wert zeigt meist konzentrierten Urin oder mehr Muskeln.
  factors: Fleisch, Kreatinpräparate und die Trinkmenge verändern ihn.

urine_albumin_creatinine_ratio:
  name: Albumin-Kreatinin-Quotient im Urin
  brief: Findet kleine Eiweißverluste der Nieren.
  about: Er misst das Eiweiß Albumin und berücksichtigt, wie verdünnt der Urin ist.
  low: Bei einem niedrigen Quotienten halten die Filter Albumin gut zurück.
  high: Bleibt er über Monate hoch, kann das früh einen Nierenschaden anzeigen. Ein einzelner Anstieg geht oft vorüber.
  factors: Harter Sport, Fieber, Infekte und Blut in der Probe erhöhen ihn.

urine_protein_creatinine_ratio:
  name: Protein-Kreatinin-Quotient im Urin
  brief: Schätzt den täglichen Eiweißverlust aus einer Probe.
  about: Er vergleicht das Eiweiß im Urin mit Kreatinin, das gleichmäßig ausgeschieden wird.
  low: Bei einem niedrigen Quotienten geht wie erwartet wenig Eiweiß verloren.
  high: Bei einem hohen Quotienten gelangt mehr Eiweiß in den Urin. Hält das an, kann es an den Nieren liegen.
  factors: Fieber, Sport und Infekte erhöhen ihn. Bei wenig Muskeln fällt er höher aus.

urine_protein_24h:
  name: Eiweiß im 24-Stunden-Urin
  brief: Zeigt Ihren Eiweißverlust an einem Tag.
  about: Der Urin eines ganzen Tages zeigt, wie gut die Nieren Eiweiß zurückhalten.
  low: Eine geringe Menge ist der erwartete Befund.
  high: Eine große Menge kann an den Nierenfiltern liegen, etwa bei Diabetes, Bluthochdruck oder einer Entzündung.
  factors: Fieber und harter Sport erhöhen sie. Sammelfehler verfälschen sie.

urine_calcium_24h:
  name: Kalzium im 24-Stunden-Urin
  brief: Zeigt Ihre Kalziumausscheidung an einem Tag.
  about: Der Wert hilft, Nierensteine, Knochenschwund oder auffälliges Kalzium im Blut zu erklären.
  low: Eine geringe Menge kann an kalziumarmer Kost, wenig Vitamin D oder Veranlagung liegen.
  high: Eine große Menge liegt oft in der Familie oder an salziger Kost, manchmal an überaktiven Nebenschilddrüsen. Sie begünstigt Steine.
  factors: Kalzium- und Vitamin-D-Präparate sowie Entwässerungsmittel verändern sie.

urine_cortisol_24h:
  name: Cortisol im 24-Stunden-Urin
  brief: Summiert das Stresshormon eines ganzen Tages.
  about: Der Sammelurin gleicht das natürliche Auf und Ab des Cortisols aus.
  low: Eine geringe Menge sagt allein wenig und kann an Sammelfehlern oder schwächeren Nieren liegen.
  high: Ein leichter Anstieg begleitet oft Stress oder Krankheit. Wiederholt deutliche Anstiege können auf eine Überproduktion hinweisen.
  factors: Kortison und sehr große Trinkmengen verändern den Wert.

urine_sodium:
  name: Natrium im Urin
  brief: Zeigt, wie viel Salz Ihre Nieren abgeben.
  about: Die Nieren passen das Natrium im Urin an Ernährung und Bedarf an.
  low: Ein niedriger Wert zeigt oft salzarme Kost, oder der Körper spart Salz nach Flüssigkeitsverlust.
  high: Ein hoher Wert liegt meist an salziger Kost oder Entwässerungsmitteln, seltener an Nieren oder Hormonen.
  factors: Eine Einzelprobe schwankt stark mit Essen und Trinken.

urine_potassium:
  name: Kalium im Urin
  brief: Zeigt, wie viel Kalium Ihre Nieren abgeben.
  about: Der Wert hilft zu erklären, warum das Kalium im Blut hoch oder niedrig ist.
  low: Ein niedriger Wert kann kaliumarme Kost zeigen, oder die Nieren sparen Kalium nach Durchfall.
  high: Ein hoher Wert liegt oft an kaliumreicher Kost oder Entwässerungsmitteln, manchmal an Nebennierenhormonen.
  factors: Nahrungsergänzung, Lakritz und Blutdruckmittel verändern ihn.

urine_iodine:
  name: Jod im Urin
  brief: Spiegelt Ihre jüngste Jodzufuhr wider.
  about: Die Schilddrüse braucht Jod für ihre Hormone. Das meiste Jod aus der Nahrung geht in den Urin.
  low: Ein niedriger Wert spricht für wenig Jod in den letzten Mahlzeiten. Eine Probe beweist keinen dauerhaften Mangel.
  high: Ein hoher Wert folgt oft auf Algen, Jodpräparate oder Kontrastmittel.
  factors: Er schwankt von Tag zu Tag mit Jodsalz, Fisch und Milchprodukten.

urine_amylase:
  name: Amylase im Urin
  brief: Ein Verdauungsenzym, das in den Urin gelangt.
  about: Amylase aus Bauchspeicheldrüse und Speicheldrüsen spaltet Stärke. Im Urin bleibt sie länger erhöht als im Blut.
  low: Ein niedriger Wert bedeutet meist wenig und kann an dünnem Urin oder schwächeren Nieren liegen.
  high: Ein hoher Wert kann mit einer Reizung der Bauchspeicheldrüse oder der Speicheldrüsen zusammenhängen.
  factors: Konzentrierter Urin oder Speichel in der Probe erhöhen ihn.

urine_bile_salts:
  name: Gallensalze im Urin
  brief: Sucht nach Bestandteilen der Galle im Urin.
  about: Gallensalze fließen aus der Leber in den Darm und gelangen kaum in den Urin.
  low: Üblicherweise sind keine nachweisbar.
  high: Sie können auftreten, wenn die Galle schlecht abfließt oder die Leber entzündet ist. Leberwerte im Blut zeigen mehr.
  factors: Reste von Seife oder Spülmittel im Gefäß können den Test anschlagen lassen.

urine_oxalate_crystals:
  name: Kalziumoxalat-Kristalle
  brief: Die häufigsten Kristalle im Urin.
  about: Sie entstehen aus Kalzium und Oxalat, einem Stoff aus Nahrung und Stoffwechsel.
  low: Keine oder wenige sind üblich.
  high: Sie sind bei Gesunden häufig. Wiederholt viele können mit einer Neigung zu Nierensteinen einhergehen.
  factors: Wenig Trinken, Spinat, Rhabarber, Nüsse, viel Vitamin C und langes Stehen der Probe vermehren sie.

urine_amorphous_salts:
  name: Amorphe Salze im Urin
  brief: Feine Körnchen aus Uraten oder Phosphaten.
  about: Gelöste Salze fallen aus, wenn Urin abkühlt. Urate bilden sich in saurem, Phosphate in basischem Urin.
  low: Keine oder wenige sind üblich.
  high: Eine größere Menge kann den Urin trüben und ist für sich allein selten von Bedeutung.
  factors: Wenig Trinken, die Ernährung und eine gekühlte oder ältere Probe vermehren sie.
