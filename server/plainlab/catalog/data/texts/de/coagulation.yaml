prothrombin_time:
  name: Prothrombinzeit (PT)
  brief: Zeigt, wie schnell Ihr Blut gerinnt.
  about: Sie misst einen Gerinnungsweg, dessen Eiweiße die Leber mit Vitamin K bildet.
  low: Eine etwas kurze Zeit ist meist ohne Bedeutung.
  high: Eine lange Zeit bedeutet langsamere Gerinnung. Oft liegt das an Gerinnungshemmern, wenig Vitamin K oder der Leber.
  factors: Antibiotika, die Messmethode und ein zu wenig gefülltes Röhrchen können sie verändern.

prothrombin_activity:
  name: Quick-Wert
  brief: Vergleicht Ihre Gerinnung mit der üblichen.
  about: Er zeigt in Prozent, wie gut mehrere Gerinnungseiweiße aus der Leber arbeiten.
  low: Ein niedriger Wert bedeutet langsamere Gerinnung, oft durch Gerinnungshemmer, wenig Vitamin K oder eine belastete Leber.
  high: Ein hoher Wert ist meist ohne Bedeutung.
  factors: Er unterscheidet sich von Labor zu Labor, daher eignet sich die INR besser zum Vergleich.

prothrombin_index:
  name: Prothrombinindex
  brief: Vergleicht Ihre Gerinnungszeit mit einer Kontrollprobe.
  about: Das Labor teilt die Gerinnungszeit einer Kontrollprobe durch Ihre und gibt Prozent an.
  low: Ein niedriger Index bedeutet langsamere Gerinnung, etwa durch Gerinnungshemmer, wenig Vitamin K oder die Leber.
  high: Ein hoher Index bedeutet etwas schnellere Gerinnung und ist allein selten wichtig.
  factors: Er hängt von der Methode ab und ist nicht dasselbe wie der Quick-Wert.

inr:
  name: INR
  brief: Misst die Gerinnung; mit Phenprocoumon oder Warfarin gilt ein eigenes Ziel.
  about: Die INR macht Gerinnungszeiten zwischen Laboren vergleichbar. Wer Phenprocoumon oder Warfarin nimmt, hat ein eigenes, höheres Ziel.
  low: Ein niedriger Wert ist meist ohne Bedeutung. Unter Gerinnungshemmern heißt ein Wert unter dem eigenen Ziel weniger Schutz vor Gerinnseln.
  high: Ein hoher Wert bedeutet langsamere Gerinnung und eine höhere Blutungsneigung. Er hängt mit Gerinnungshemmern, wenig Vitamin K oder der Leber zusammen. Eine anhaltende Blutung, schwarzer Stuhl oder ein Schlag auf den Kopf ist dann ein Notfall.
  factors: Blattgemüse, Antibiotika, pflanzliche Mittel und Krankheit verändern ihn, vor allem unter Gerinnungshemmern.

aptt:
  name: aPTT
  brief: Misst einen der Wege der Blutgerinnung.
  about: Sie prüft eine Gruppe von Gerinnungseiweißen und dient auch zur Kontrolle von Heparin.
  low: Eine kurze Zeit kommt oft von einer schwierigen Blutabnahme oder einer Entzündung.
  high: Eine lange Zeit kann an Gerinnungshemmern, einem niedrigen Gerinnungsfaktor oder störenden Antikörpern liegen.
  factors: Ein zu wenig gefülltes Röhrchen, langer Transport oder ein Infekt können sie verlängern.

aptt_ratio:
  name: aPTT-Ratio
  brief: Vergleicht Ihre aPTT mit der üblichen Zeit.
  about: Ihre Gerinnungszeit aPTT wird durch die einer Kontrollprobe geteilt.
  low: Ein niedriger Wert ist selten wichtig und liegt oft an der Blutabnahme.
  high: Ein hoher Wert bedeutet langsamere Gerinnung im Test, etwa durch Heparin, einen niedrigen Faktor oder bestimmte Antikörper.
  factors: Unter Heparin gilt ein eigenes Ziel. Auch andere Gerinnungshemmer können ihn erhöhen.

thrombin_time:
  name: Thrombinzeit
  brief: Misst den letzten Schritt der Gerinnung.
  about: Sie zeigt, wie schnell aus dem Eiweiß Fibrinogen die Fäden eines Gerinnsels werden.
  low: Eine kurze Zeit ist meist ohne Bedeutung.
  high: Eine lange Zeit kommt oft von Gerinnungshemmern, manchmal von wenig oder verändertem Fibrinogen.
  factors: Schon Spuren von Heparin oder Dabigatran verlängern sie stark.

fibrinogen:
  name: Fibrinogen
  brief: Das Eiweiß, aus dem Gerinnsel entstehen.
  about: Die Leber bildet Fibrinogen. Es formt das Netz, das Wunden verschließt, und steigt bei Entzündungen.
  low: Ein niedriger Wert kann an der Leber, starkem Blutverlust oder Veranlagung liegen und Blutungen begünstigen.
  high: Ein hoher Wert zeigt meist eine Entzündung, einen Infekt oder Wundheilung.
  factors: Operationen, Verletzungen und Östrogenmittel erhöhen ihn.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft steigt es von Natur aus.

d_dimer:
  name: D-Dimere
  brief: Bruchstücke, die beim Auflösen von Gerinnseln entstehen.
  about: Der Test hilft vor allem, ein Gerinnsel in einer Vene oder der Lunge auszuschließen.
  low: Ein niedriger Wert macht ein frisches Gerinnsel unwahrscheinlich, doch Beschwerden zählen weiterhin.
  high: Ein hoher Wert kann von einem Gerinnsel kommen, oft aber von Infekt, Verletzung oder Entzündung. Allein beweist er kein Gerinnsel. Mit Brustschmerz, Atemnot oder einem geschwollenen Bein ist das ein Notfall.
  factors: Operationen erhöhen ihn für Wochen, Gerinnungshemmer senken ihn. Labore nutzen verschiedene Einheiten.
  remarks:
  - flag: high
    audience: older_adult
    text: Der Wert steigt mit dem Alter, daher gilt oft eine höhere Grenze.
  - flag: high
    audience: childbearing_age
    text: Der Wert steigt in der Schwangerschaft und nach der Geburt.

antithrombin:
  name: Antithrombin
  brief: Eine natürliche Bremse der Gerinnung.
  about: Dieses Eiweiß aus der Leber verhindert, dass Gerinnsel zu groß werden.
  low: Ein niedriger Wert kann Gerinnsel begünstigen. Er kann erblich sein oder an Leber oder Nieren liegen.
  high: Ein hoher Wert ist meist ohne Bedeutung.
  factors: Heparin und ein frisches Gerinnsel senken ihn. Manche anderen Gerinnungshemmer lassen ihn höher erscheinen.

protein_c:
  name: Protein C
  brief: Hilft, die Gerinnung wieder zu stoppen.
  about: Die Leber bildet Protein C mit Vitamin K. Es beendet die Gerinnung, wenn eine Wunde verschlossen ist.
  low: Ein niedriger Wert kann Gerinnsel begünstigen. Er kann erblich sein oder an wenig Vitamin K, der Leber oder akuter Krankheit liegen.
  high: Von einem hohen Wert ist kein Schaden bekannt.
  factors: Phenprocoumon und Warfarin senken ihn, und in der Kindheit ist er von Natur aus niedriger.

protein_s:
  name: Protein S
  brief: Begrenzt Gerinnsel zusammen mit Protein C.
  about: Protein S hilft Protein C, die Gerinnung zu bremsen. Für seine Bildung ist Vitamin K nötig.
  low: Ein niedriger Wert kann Gerinnsel begünstigen. Er ist oft vorübergehend und manchmal erblich.
  high: Ein hoher Wert ist meist ohne Bedeutung.
  factors: Phenprocoumon, Warfarin, Östrogenmittel und Entzündungen senken ihn.
  remarks:
  - flag: low
    audience: childbearing_age
    text: In der Schwangerschaft und mit der Pille sinkt es üblicherweise.

factor_vii:
  name: Faktor VII
  brief: Startet die Gerinnung nach einer Verletzung.
  about: Die Leber bildet diesen Gerinnungsfaktor mithilfe von Vitamin K.
  low: Ein niedriger Wert liegt oft an wenig Vitamin K oder der Leber und ist selten erblich. Er kann Blutungen begünstigen.
  high: Ein hoher Wert bedeutet allein meist wenig.
  factors: Phenprocoumon und Warfarin senken ihn rasch. Östrogen und hohe Blutfette erhöhen ihn.

factor_viii:
  name: Faktor VIII
  brief: Hilft, ein festes Gerinnsel zu bilden.
  about: Er beschleunigt die Gerinnung und ist im Blut an den Von-Willebrand-Faktor gebunden.
  low: Ein niedriger Wert kann Blutungen begünstigen und mit Hämophilie A oder dem Von-Willebrand-Syndrom zusammenhängen.
  high: Ein hoher Wert zeigt oft Stress oder eine Entzündung. Hält er an, kann er Gerinnsel begünstigen.
  factors: Sport erhöht ihn. Blutgruppe 0 und langer Transport ergeben niedrigere Werte.

factor_ix:
  name: Faktor IX
  brief: Ein Gerinnungseiweiß, das Vitamin K braucht.
  about: Die Leber bildet ihn, und er stillt mit Faktor VIII Blutungen.
  low: Ein niedriger Wert kann mit wenig Vitamin K, der Leber oder der erblichen Hämophilie B zusammenhängen.
  high: Ein hoher Wert bedeutet meist wenig, kann Gerinnsel aber etwas begünstigen.
  factors: Phenprocoumon und Warfarin senken ihn, und bei Babys ist er von Natur aus niedrig.

von_willebrand_antigen:
  name: Von-Willebrand-Faktor-Antigen
  brief: Lässt Blutplättchen an einer Wunde haften.
  about: Der Test misst die Menge dieses Eiweißes, nicht seine Funktion.
  low: Ein niedriger Wert kann mit blauen Flecken oder Nasenbluten einhergehen und ist oft erblich.
  high: Ein hoher Wert zeigt meist Stress, Sport oder eine Entzündung.
  factors: Er schwankt von Tag zu Tag und ist bei Blutgruppe 0 niedriger.
  remarks:
  - flag: low
    audience: menstruating_age
    text: Ein niedriger Wert kann ein Grund für starke Perioden sein.

lupus_anticoagulant:
  name: Lupus-Antikoagulans
  brief: Sucht Antikörper, die Gerinnsel begünstigen können.
  about: Trotz des Namens ist das kein Test auf Lupus. Die Antikörper bremsen die Gerinnung im Röhrchen, können sie im Körper aber fördern.
  low: Negativ ist der übliche Befund.
  high: Ein positives Ergebnis ist nach Infekten oft vorübergehend. Wichtig ist es vor allem, wenn es Monate später noch besteht.
  factors: Gerinnungshemmer und Entzündungen können das Ergebnis verfälschen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Bleibt es bestehen, ist es bei Kinderwunsch wichtig.

bleeding_time:
  name: Blutungszeit
  brief: Zeigt, wie lange ein winziger Schnitt blutet.
  about: Dieser ältere, grobe Test zeigt das Zusammenspiel von Blutplättchen und kleinen Gefäßen.
  low: Eine kurze Zeit ist meist ohne Bedeutung.
  high: Eine lange Zeit kann an wenigen oder trägen Blutplättchen oder an wenig Von-Willebrand-Faktor liegen.
  factors: ASS und ähnliche Schmerzmittel verlängern sie, und die Technik spielt eine große Rolle.

clotting_time:
  name: Gerinnungszeit
  brief: Zeigt, wie schnell Blut im Glas gerinnt.
  about: Dieser einfache Test gibt nur ein grobes Bild und kann leichte Störungen übersehen.
  low: Eine kurze Zeit liegt meist an der Art der Abnahme.
  high: Eine lange Zeit kann an Gerinnungshemmern oder einem deutlichen Mangel an Gerinnungsfaktoren liegen.
  factors: Raumtemperatur und Messmethode verändern sie.

von_willebrand_activity:
  name: Von-Willebrand-Faktor-Aktivität
  brief: Zeigt, wie gut ein Gerinnungseiweiß arbeitet.
  about: Der Faktor hilft Blutplättchen, an einem verletzten Gefäß zu haften. Gemessen wird seine Funktion, nicht seine Menge.
  low: Eine niedrige Aktivität kann mit blauen Flecken, Nasenbluten oder starker Regelblutung einhergehen. Meist wird sie zusammen mit der Menge kontrolliert.
  high: Eine hohe Aktivität folgt oft auf Stress, Sport oder eine Entzündung.
  factors: Bei Blutgruppe 0 ist sie niedriger. Schwangerschaft, Östrogene und Alter erhöhen sie.
