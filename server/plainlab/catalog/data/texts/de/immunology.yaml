iga:
  name: Immunglobulin A (IgA)
  brief: Antikörper, die Darm und Atemwege schützen.
  about: IgA schützt die Schleimhäute. Der Test misst die gesamte Menge im Blut.
  low: Ein niedriger Wert ist oft angeboren und harmlos, manche haben aber mehr Infekte. Er kann einen Zöliakie-Test falsch negativ machen.
  high: Ein hoher Wert begleitet oft anhaltende Entzündungen oder Leberleiden, selten eine Blutkrankheit.
  factors: Es steigt im Lauf der Kindheit. Manche Epilepsiemittel und Mittel, die die Abwehr dämpfen, senken es.

igg:
  name: Immunglobulin G (IgG)
  brief: Die wichtigsten Antikörper in Ihrem Blut.
  about: IgG ist das Gedächtnis des Körpers für frühere Infekte und Impfungen.
  low: Ein niedriger Wert kann an Medikamenten, Eiweißverlust oder geringerer Bildung liegen und Infekte begünstigen.
  high: Ein hoher Wert begleitet oft anhaltende Infekte, Entzündungen oder Leberleiden, seltener eine Blutkrankheit.
  factors: Kortison senkt es, Antikörperinfusionen erhöhen es. Bei jungen Babys sinkt es von Natur aus.

igm:
  name: Immunglobulin M (IgM)
  brief: Die ersten Antikörper bei einem Infekt.
  about: Der Körper bildet IgM früh, bevor langlebigere Antikörper übernehmen.
  low: Ein etwas niedriger Wert ist häufig und oft harmlos. Ein sehr niedriger kann mit vielen Infekten einhergehen.
  high: Ein hoher Wert folgt oft auf einen Infekt. Hält er an, kann er mit der Leber, einer Entzündung oder einer Blutkrankheit zusammenhängen.
  factors: Das Alter und Mittel, die die Abwehr dämpfen, beeinflussen ihn.

ige:
  name: Gesamt-IgE
  brief: Antikörper, die an Allergien beteiligt sind.
  about: IgE reagiert etwa auf Pollen, Lebensmittel und Parasiten. Der Gesamtwert zeigt nicht, worauf Sie reagieren.
  low: Ein niedriger Wert ist üblich, schließt eine Allergie aber nicht aus.
  high: Ein hoher Wert begleitet oft Heuschnupfen, Neurodermitis oder Asthma, manchmal Parasiten. Die Schwere einer Allergie zeigt er nicht.
  factors: Er schwankt mit Alter und Pollenzeit und ist auch bei manchen Gesunden hoch.

complement_c3:
  name: Komplement C3
  brief: Ein Eiweiß, das Antikörpern gegen Keime hilft.
  about: C3 ist der zentrale Teil des Komplements, einer Kette von Abwehreiweißen aus der Leber.
  low: Bei einem niedrigen Wert wird es verbraucht, etwa bei manchen Immun- oder Nierenleiden, oder die Leber bildet weniger.
  high: Ein hoher Wert zeigt meist eine Entzündung und sagt allein wenig.
  factors: Kürzliche Infekte und Übergewicht beeinflussen ihn.

complement_c4:
  name: Komplement C4
  brief: Ein Abwehreiweiß, das durch Antikörper aktiv wird.
  about: C4 wirkt früh in der Komplementkette, die Keime beseitigt. Es wird mit C3 beurteilt.
  low: Ein niedriger Wert kann harmlose Veranlagung sein. Er kommt auch bei Lupus oder einer seltenen Ursache von Schwellungsattacken vor.
  high: Ein hoher Wert zeigt meist nur eine Entzündung.
  factors: Die Gene bestimmen den üblichen Wert, und Leberleiden können ihn senken.

rheumatoid_factor:
  name: Rheumafaktor
  brief: Ein Antikörper, der mit Gelenkentzündung zusammenhängt.
  about: Er richtet sich gegen körpereigene Antikörper und hilft, geschwollene oder steife Gelenke abzuklären.
  low: Ein niedriges oder negatives Ergebnis ist üblich, schließt Rheuma aber nicht aus.
  high: Ein hoher Wert kommt bei rheumatoider Arthritis und anderen Immunkrankheiten vor, aber auch bei Gesunden.
  factors: Infektionen können ihn erhöhen, vor allem lang dauernde wie Hepatitis C.
  remarks:
  - flag: high
    audience: older_adult
    text: Ein leichter Anstieg ohne Krankheit wird im Alter häufiger.

anti_ccp:
  name: CCP-Antikörper
  brief: Antikörper, die eng mit Gelenkrheuma zusammenhängen.
  about: Sie richten sich gegen leicht veränderte Eiweiße in den Gelenken und sind treffsicherer als der Rheumafaktor.
  low: Negativ ist üblich, doch manche Menschen mit rheumatoider Arthritis haben sie nie.
  high: Bei geschwollenen Gelenken macht ein positiver Wert rheumatoide Arthritis wahrscheinlicher. Er kommt auch ohne Beschwerden vor und ist allein keine Diagnose.
  factors: Der Wert folgt den Beschwerden kaum, und Labore nutzen verschiedene Skalen.

ana:
  name: Antinukleäre Antikörper (ANA)
  brief: Sucht nach Antikörpern gegen eigene Zellen.
  about: ANA richten sich gegen den Zellkern. Der Test ist ein erster Schritt bei der Frage nach einer Autoimmunkrankheit.
  low: Negativ ist üblich und macht Lupus unwahrscheinlich.
  high: Viele Gesunde sind schwach positiv. Ein starkes Ergebnis mit Beschwerden kann mit Lupus oder einer ähnlichen Krankheit zusammenhängen.
  factors: Kürzliche Infekte und manche Medikamente können den Test positiv machen.
  remarks:
  - flag: high
    audience: older_adult
    text: Ein positives Ergebnis ohne Krankheit ist im Alter häufiger.

anti_dsdna:
  name: dsDNA-Antikörper
  brief: Antikörper zur Abklärung und Kontrolle von Lupus.
  about: Sie richten sich gegen das eigene Erbgut und werden meist nach positiven ANA bestimmt.
  low: Negativ ist üblich, schließt Lupus aber nicht ganz aus.
  high: Ein deutlicher Anstieg kann mit Lupus und seiner Aktivität zusammenhängen. Ein schwacher ohne Beschwerden ist oft ein Fehlalarm.
  factors: Die Methoden unterscheiden sich stark, und manche Immunmedikamente können sie auslösen.

anti_ssa:
  name: SSA-Antikörper (Ro)
  brief: Antikörper, die mit Augen- und Mundtrockenheit zusammenhängen.
  about: Sie richten sich gegen ein Eiweiß eigener Zellen und helfen, Trockenheit, Ausschlag und Gelenkschmerz abzuklären.
  low: Negativ ist üblich, schließt das Sjögren-Syndrom aber nicht ganz aus.
  high: Positiv kann mit dem Sjögren-Syndrom oder Lupus zusammenhängen. Manche haben sie, ohne krank zu sein.
  factors: Sie bleiben meist jahrelang und folgen den Beschwerden nicht.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft sind sie wichtig, weil sie in seltenen Fällen den Herzrhythmus des Kindes stören.

anti_ssb:
  name: SSB-Antikörper (La)
  brief: Werden zusammen mit SSA-Antikörpern beurteilt.
  about: Sie richten sich gegen ein Eiweiß eigener Zellen und treten selten allein auf.
  low: Negativ ist üblich, auch bei vielen Menschen mit Sjögren-Syndrom.
  high: Mit SSA-Antikörpern können sie auf das Sjögren-Syndrom oder Lupus hinweisen. Allein bedeuten sie oft wenig.
  factors: Schwache Ergebnisse können je nach Methode abweichen.

anca:
  name: ANCA
  brief: Antikörper, die mit entzündeten kleinen Gefäßen zusammenhängen.
  about: ANCA richten sich gegen bestimmte weiße Blutkörperchen. Die Folgetests PR3 und MPO zeigen ihre Art.
  low: Negativ ist üblich, schließt eine Gefäßentzündung aber nicht ganz aus.
  high: Positiv kann mit einer Entzündung von Gefäßen, Darm oder Leber zusammenhängen. Es wird mit Beschwerden und weiteren Tests beurteilt.
  factors: Infekte und manche Schilddrüsen- oder Blutdruckmittel können den Test positiv machen.

anti_mitochondrial_antibodies:
  name: Antimitochondriale Antikörper (AMA)
  brief: Antikörper, die mit den kleinen Gallengängen zusammenhängen.
  about: Sie richten sich gegen die Zellteile, die Energie erzeugen, und helfen, erhöhte Leberwerte zu erklären.
  low: Negativ ist üblich und macht eine Immunkrankheit der kleinen Gallengänge unwahrscheinlicher.
  high: Positiv kann bei erhöhten Leberwerten auf eine langsame Entzündung der Gallengänge hinweisen. Manche haben sie und bleiben gesund.
  factors: Die Höhe zeigt nicht, wie es der Leber geht, und schwache Befunde können verschwinden.

cardiolipin_igg:
  name: Cardiolipin-Antikörper IgG
  brief: Antikörper, die Gerinnsel begünstigen können.
  about: Sie binden an einen Fettstoff der Zellhüllen. Trotz des Namens ist das kein Herztest.
  low: Negativ ist der übliche Befund.
  high: Schwach positiv ist oft vorübergehend. Ein deutlicher Wert, der Monate später noch besteht, kann mit einer Neigung zu Gerinnseln einhergehen.
  factors: Infekte und manche Medikamente können sie zeitweise auslösen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Ein bleibend positiver Wert ist bei Kinderwunsch wichtig.

cardiolipin_igm:
  name: Cardiolipin-Antikörper IgM
  brief: Eine frühe Form gerinnungsfördernder Antikörper.
  about: Das ist einer von mehreren Tests auf eine Immunursache von Gerinnseln. Er wiegt weniger als der IgG-Typ.
  low: Negativ ist der übliche Befund.
  high: Positiv folgt oft auf einen Infekt und vergeht wieder. Wichtig ist vor allem ein hoher Wert, der Monate später noch besteht.
  factors: Der Rheumafaktor kann das Ergebnis verfälschen.

beta2_glycoprotein_igg:
  name: Beta-2-Glykoprotein-Antikörper IgG
  brief: Antikörper gegen ein Eiweiß, das die Gerinnung mitregelt.
  about: Mit Cardiolipin-Antikörpern und Lupus-Antikoagulans dienen sie der Suche nach einer Immunursache von Gerinnseln.
  low: Negativ ist der übliche Befund.
  high: Ein über Monate positiver Wert kann ein höheres Risiko für Gerinnsel bedeuten, vor allem wenn auch die beiden anderen Tests positiv sind.
  factors: Ein Infekt kann sie kurz erhöhen, und Labore nutzen verschiedene Skalen.

beta2_glycoprotein_igm:
  name: Beta-2-Glykoprotein-Antikörper IgM
  brief: Einer von mehreren Tests auf gerinnungsfördernde Antikörper.
  about: Diese frühen Antikörper richten sich gegen ein Bluteiweiß, das die Gerinnung im Gleichgewicht hält.
  low: Negativ ist der übliche Befund.
  high: Ein positiver Wert allein hängt nur schwach mit Gerinnseln zusammen. Er zählt mehr, wenn er bleibt und verwandte Tests positiv sind.
  factors: Kürzliche Infekte und der Rheumafaktor können den Messwert erhöhen.

ttg_iga:
  name: Transglutaminase-Antikörper IgA
  brief: Der wichtigste Bluttest auf Zöliakie.
  about: Diese Antikörper entstehen, wenn der Darm auf Gluten aus Weizen, Gerste und Roggen reagiert.
  low: Negativ macht Zöliakie unwahrscheinlich, sofern Sie Gluten essen und Ihr Gesamt-IgA normal ist.
  high: Positiv kann auf Zöliakie hinweisen, umso mehr bei sehr hohem Wert. Es braucht eine Bestätigung.
  factors: Glutenfreie Kost senkt den Wert und kann die Krankheit in späteren Tests verdecken.

ttg_igg:
  name: Transglutaminase-Antikörper IgG
  brief: Ein Zöliakie-Test für Menschen mit wenig IgA.
  about: Er sucht eine Reaktion auf Gluten, wenn der Körper zu wenig IgA für den üblichen Test bildet.
  low: Negativ ist üblich, schließt Zöliakie allein aber nicht aus.
  high: Bei niedrigem Gesamt-IgA kann positiv auf Zöliakie hinweisen und braucht eine Bestätigung. Bei normalem IgA bedeutet es oft wenig.
  factors: Bei glutenfreier Kost sinkt der Wert langsam.

gliadin_iga:
  name: Gliadin-Antikörper IgA
  brief: Antikörper gegen einen Teil des Glutens.
  about: Gliadin ist Teil des Glutens im Weizen. Der Test ergänzt den wichtigsten Zöliakie-Test, Transglutaminase-IgA.
  low: Negativ ist üblich, kann Zöliakie aber übersehen, vor allem bei niedrigem Gesamt-IgA.
  high: Positiv kommt bei Zöliakie vor, ist für sich allein aber oft ein Fehlalarm.
  factors: Wenig Gluten im Essen senkt den Wert. Neuere Tests auf deamidiertes Gliadin (DGP) sind genauer.

gliadin_igg:
  name: Gliadin-Antikörper IgG
  brief: Ein Zusatztest auf eine Reaktion gegen Gluten.
  about: Er hilft bei der Suche nach Zöliakie, wenn das Gesamt-IgA niedrig ist. Er ist kein Test auf Weizenallergie.
  low: Negativ ist üblich und nur verlässlich, solange Gluten gegessen wird.
  high: Positiv kommt bei Zöliakie vor, aber auch bei Gesunden. Es braucht eine Bestätigung.
  factors: Ältere Tests geben öfter Fehlalarm als solche auf deamidiertes Gliadin (DGP).

hla_b27:
  name: HLA-B27
  brief: Ein erbliches Merkmal, das mit Wirbelsäulenentzündung zusammenhängt.
  about: HLA-B27 ist ein angeborenes Merkmal auf den Zellen. Es hilft, anhaltende Entzündungen an Rücken, Gelenken oder Augen abzuklären.
  low: Negativ macht solche Krankheiten unwahrscheinlicher, schließt sie aber nicht aus.
  high: Positiv bedeutet eine höhere Wahrscheinlichkeit, keine Krankheit. Die meisten mit diesem Merkmal erkranken nie.
  factors: Es bleibt lebenslang gleich, und seine Häufigkeit hängt von der Herkunft ab.

cd3_percent:
  name: T-Zellen (CD3), %
  brief: Der Anteil der T-Zellen an Ihren Lymphozyten.
  about: T-Zellen sind weiße Blutkörperchen, die die Abwehr lenken und Viren bekämpfen.
  low: Ein niedriger Anteil kann auf Infekte oder Medikamente folgen oder nur mehr andere Lymphozyten anzeigen.
  high: Ein hoher Anteil begleitet oft einen Virusinfekt und ist allein selten wichtig.
  factors: Er verschiebt sich mit den anderen Zellarten, daher sagt die Anzahl mehr.

cd3_count:
  name: T-Zellen (CD3), Anzahl
  brief: Die Zahl der T-Zellen in Ihrem Blut.
  about: Gezählt werden alle T-Zellen, ob sie die Abwehr lenken oder befallene Zellen zerstören.
  low: Eine niedrige Zahl ist bei Krankheit oft vorübergehend. Bleibt sie, kann sie an Medikamenten oder einer schwächeren Abwehr liegen.
  high: Eine hohe Zahl begleitet meist einen Infekt, selten eine Blutkrankheit.
  factors: Kortison senkt sie, und kleine Kinder haben von Natur aus mehr.

cd4_percent:
  name: T-Helferzellen (CD4), %
  brief: Der Anteil der Lymphozyten, die Ihre Abwehr lenken.
  about: Helferzellen sagen anderen Abwehrzellen, was zu tun ist.
  low: Ein niedriger Anteil kommt bei Virusinfekten, Immunmedikamenten oder schwächerer Abwehr vor. Das ist kein HIV-Test.
  high: Ein hoher Anteil bedeutet allein meist wenig.
  factors: Er schwankt von Tag zu Tag weniger als die Anzahl.

cd4_count:
  name: T-Helferzellen (CD4), Anzahl
  brief: Ein Maß für die Stärke Ihrer Abwehr.
  about: Gezählt werden die Zellen, die die Abwehr lenken. Oft dient das der Kontrolle bei HIV oder abwehrdämpfender Behandlung.
  low: Eine niedrige Zahl kann von akuter Krankheit, Medikamenten oder Infektionen wie HIV kommen, zeigt die Ursache aber nicht. Eine sehr niedrige erhöht das Infektrisiko.
  high: Eine hohe Zahl ist meist unbedenklich.
  factors: Tageszeit, Sport und Kortison verändern sie, daher sagt der Verlauf am meisten.

cd8_percent:
  name: Zytotoxische T-Zellen (CD8), %
  brief: Der Anteil der Lymphozyten, die befallene Zellen zerstören.
  about: Diese T-Zellen finden und entfernen Zellen, die ein Virus tragen.
  low: Ein niedriger Anteil spiegelt oft nur mehr Helferzellen wider.
  high: Ein hoher Anteil begleitet oft einen frischen oder anhaltenden Virusinfekt oder weniger Helferzellen.
  factors: Eine frühere Infektion mit dem verbreiteten Virus CMV kann ihn höher halten.

cd8_count:
  name: Zytotoxische T-Zellen (CD8), Anzahl
  brief: Die Zahl der Lymphozyten, die befallene Zellen zerstören.
  about: Sie vermehren sich, wenn der Körper ein Virus bekämpft, und werden mit den Helferzellen beurteilt.
  low: Eine niedrige Zahl kann auf akute Krankheit oder Immunmedikamente folgen und bedeutet allein oft wenig.
  high: Eine hohe Zahl zeigt meist die Antwort auf ein Virus.
  factors: Sport erhöht sie kurz, und nach Drüsenfieber kann sie wochenlang hoch bleiben.

cd4_cd8_ratio:
  name: CD4/CD8-Quotient
  brief: Zeigt das Gleichgewicht zweier Arten von T-Zellen.
  about: Er vergleicht Helferzellen mit den T-Zellen, die befallene Zellen zerstören.
  low: Ein niedriger Quotient begleitet oft einen frischen oder anhaltenden Virusinfekt und kommt auch bei Gesunden vor.
  high: Ein hoher Quotient bedeutet meist wenig und begleitet manchmal eine Entzündung.
  factors: Beide Zellarten können ihn verschieben, daher zählen auch beide Einzelwerte.

cd19_percent:
  name: B-Zellen (CD19), %
  brief: Der Anteil der Lymphozyten, die Antikörper bilden.
  about: B-Zellen sind weiße Blutkörperchen, die zu Antikörperbildnern heranreifen.
  low: Ein niedriger Anteil kommt oft von Medikamenten gegen B-Zellen, selten von angeborener Abwehrschwäche.
  high: Ein hoher Anteil kann auf einen Infekt folgen. Ein starker, bleibender Anstieg kann mit einer Blutkrankheit zusammenhängen.
  factors: Kinder haben von Natur aus mehr. Rituximab und ähnliche Mittel entfernen sie für Monate.

nk_cells_percent:
  name: Natürliche Killerzellen (NK), %
  brief: Der Anteil Ihrer schnellen Abwehrzellen.
  about: NK-Zellen zerstören befallene oder veränderte Zellen, ohne sie vorher zu kennen.
  low: Ein etwas niedriger Anteil ist häufig und bedeutet meist wenig. Ein dauerhaft sehr niedriger kann mit vielen Virusinfekten einhergehen.
  high: Ein hoher Anteil folgt oft auf Sport, Stress oder ein Virus.
  factors: Er kann binnen Minuten schwanken, und alte Proben können ihn verfälschen.

kappa_free_light_chains:
  name: Freie Kappa-Leichtketten
  brief: Überzählige Teile aus der Bildung von Antikörpern.
  about: Antikörperbildende Zellen geben zwei Arten von Leichtketten ab, Kappa und Lambda. Ihr Verhältnis sagt mehr als jeder Einzelwert.
  low: Ein niedriger Wert kann auf eine Behandlung folgen, die diese Zellen bremst, und bedeutet oft wenig.
  high: Ist auch Lambda hoch, liegt es meist an einer Entzündung oder schwächeren Nieren. Steigt nur Kappa, kann eine Zellgruppe überaktiv sein.
  factors: Die Nierenfunktion wirkt sich stark aus, und Labore messen unterschiedlich.

lambda_free_light_chains:
  name: Freie Lambda-Leichtketten
  brief: Eine von zwei Arten überzähliger Antikörperteile.
  about: Sie stammen aus antikörperbildenden Zellen im Knochenmark und werden mit den Kappa-Ketten beurteilt.
  low: Ein niedriger Wert ist allein selten wichtig und kommt bei geringerer Antikörperbildung vor.
  high: Ein Anstieg zusammen mit Kappa zeigt meist eine Entzündung oder schwächere Nieren. Steigt nur Lambda, kann eine Zellgruppe überaktiv sein.
  factors: Infekte erhöhen sie zeitweise, und die Nieren bestimmen ihren Abbau.

kappa_lambda_ratio:
  name: Kappa/Lambda-Quotient
  brief: Zeigt, ob antikörperbildende Zellen im Gleichgewicht sind.
  about: Er vergleicht zwei Arten überzähliger Antikörperteile. Bei deutlicher Verschiebung bildet eine Zellgruppe vielleicht zu viel.
  low: Ein niedriger Quotient bedeutet mehr Lambda. Das kann eine gutartige Veränderung sein, die nur beobachtet wird, oder eine Krankheit des Knochenmarks.
  high: Ein leicht erhöhter Quotient ist bei schwächeren Nieren oder Entzündungen häufig. Ein viel höherer kann mit einer Krankheit des Knochenmarks zusammenhängen.
  factors: Nierenfunktion und Messmethode verschieben den erwarteten Bereich.

tryptase:
  name: Tryptase
  brief: Stammt aus Zellen, die allergische Reaktionen auslösen.
  about: Tryptase kommt aus Mastzellen, die bei Allergien Juckreiz und Schwellung verursachen.
  low: Ein niedriger Wert ist üblich, schließt eine allergische Reaktion aber nicht aus.
  high: Nach einer starken allergischen Reaktion steigt er für einige Stunden. Ein bleibender Anstieg ist oft Veranlagung und zeigt manchmal vermehrte Mastzellen.
  factors: Am meisten zählt die Zeit seit einer Reaktion. Auch schwächere Nieren erhöhen ihn.

eosinophil_cationic_protein:
  name: Eosinophiles kationisches Protein (ECP)
  brief: Zeigt, wie aktiv bestimmte Allergiezellen sind.
  about: Eosinophile, eine Art weißer Blutkörperchen, geben dieses Eiweiß ab, wenn sie aktiv werden.
  low: Ein niedriger Wert ist üblich, schließt eine Allergie aber nicht aus.
  high: Ein hoher Wert begleitet oft aktives Asthma, Neurodermitis oder Heuschnupfen, manchmal Parasiten. Den Auslöser zeigt er nicht.
  factors: Kortison senkt ihn. Er steigt, wenn die Probe zu lange oder zu warm steht.
