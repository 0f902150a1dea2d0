hemoglobin:
  name: Hämoglobin
  brief: Verteilt Sauerstoff in Ihrem Körper.
  about: Der rote Blutfarbstoff trägt Sauerstoff von der Lunge in den ganzen Körper.
  low: Ein niedriger Wert hängt oft mit Eisen- oder Vitaminmangel, Blutverlust oder langer Krankheit zusammen.
  high: Ein hoher Wert liegt oft an zu wenig Flüssigkeit, seltener an Sauerstoffmangel oder zu vielen roten Blutkörperchen.
  factors: Große Höhe steigert den Wert, Blutverlust senkt ihn für Wochen.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Starke Regelblutungen und Schwangerschaft sind in Ihrem Alter häufige Gründe.
  - flag: high
    audience: adult
    text: Rauchen und Atempausen im Schlaf können den Wert erhöhen.

hematocrit:
  name: Hämatokrit
  brief: Der Anteil roter Blutkörperchen an Ihrem Blut.
  about: Er zeigt, wie viel Raum die roten Blutkörperchen im Blut einnehmen. Meist folgt er dem Hämoglobin.
  low: Ein niedriger Wert hängt oft mit Eisenmangel, Blutverlust oder viel Wasser im Körper zusammen.
  high: Ein hoher Wert liegt oft an zu wenig Flüssigkeit, seltener an zu vielen roten Blutkörperchen.
  factors: Schwitzen, Trinkmenge und große Höhe verändern ihn.

rbc:
  name: Rote Blutkörperchen
  brief: Zählt die Zellen, die Sauerstoff tragen.
  about: Erythrozyten entstehen im Knochenmark und befördern etwa vier Monate lang Sauerstoff.
  low: Eine niedrige Zahl hängt oft mit Blutverlust oder Mangel an Eisen, Vitamin B12 oder Folat zusammen.
  high: Eine hohe Zahl kommt bei wenig Flüssigkeit, Sauerstoffmangel oder erblich kleinen Blutkörperchen vor.
  factors: Trinkmenge, Ausdauersport und Höhe beeinflussen die Zahl.

wbc:
  name: Weiße Blutkörperchen
  brief: Zählt die Zellen, die Infekte abwehren.
  about: Leukozyten schützen den Körper vor Keimen. Hier werden alle Arten zusammengezählt.
  low: Eine niedrige Zahl folgt oft auf Viren oder manche Medikamente, seltener liegt es am Knochenmark.
  high: Eine hohe Zahl begleitet meist einen Infekt oder eine Entzündung.
  factors: Stress, intensiver Sport und Kortison können die Zahl erhöhen.
  remarks:
  - flag: high
    audience: adult
    text: Rauchen erhöht die Zahl oft etwas.
  - flag: high
    audience: child
    text: Kleine Kinder haben von Natur aus mehr davon als Erwachsene.

platelets:
  name: Blutplättchen
  brief: Zählt die Zellen, die Blutungen stillen.
  about: Thrombozyten sind winzige Zellteile, die verkleben und so Wunden verschließen.
  low: Eine niedrige Zahl kann mit Viren, Medikamenten, der Abwehr, der Leber oder der Milz zusammenhängen. Sehr niedrige Zahlen begünstigen Blutungen.
  high: Eine hohe Zahl ist oft eine Reaktion auf Infekt, Entzündung oder Eisenmangel.
  factors: Verklumpen sie im Röhrchen, erscheint die Zahl zu niedrig.

mcv:
  name: Größe roter Blutkörperchen (MCV)
  brief: Zeigt die mittlere Größe Ihrer roten Blutkörperchen.
  about: Die Größe verrät, ob die Zellen beim Reifen alles Nötige hatten.
  low: Kleine Zellen hängen oft mit Eisenmangel oder einer erblichen Anlage zusammen.
  high: Große Zellen können an wenig Vitamin B12 oder Folat, der Leber oder einer trägen Schilddrüse liegen.
  factors: Manche Medikamente erhöhen den Wert. Er ändert sich erst über Monate.
  remarks:
  - flag: high
    audience: adult
    text: Regelmäßiger Alkoholkonsum ist ein häufiger Grund.

mch:
  name: Hämoglobin je Zelle (MCH)
  brief: Zeigt den Blutfarbstoff pro rotem Blutkörperchen.
  about: So viel Hämoglobin steckt im Mittel in einem einzelnen roten Blutkörperchen.
  low: Ein niedriger Wert hängt oft mit Eisenmangel oder einer erblichen Anlage zusammen.
  high: Ein hoher Wert passt meist zu großen Zellen, etwa bei wenig Vitamin B12 oder Folat.
  factors: Er folgt der Zellgröße. Viel Fett in der Probe kann ihn fälschlich erhöhen.

mchc:
  name: Hämoglobindichte (MCHC)
  brief: Zeigt, wie dicht Hämoglobin die Blutkörperchen füllt.
  about: Der Wert setzt den Blutfarbstoff ins Verhältnis zur Zellgröße.
  low: Ein niedriger Wert steht für blassere Zellen, meist durch Eisenmangel.
  high: Ein leicht hoher Wert bedeutet oft wenig. Selten liegt er an kugelförmigen Blutkörperchen.
  factors: Eine fettreiche, gekühlte oder beschädigte Probe kann ihn fälschlich erhöhen.

rdw_cv:
  name: Erythrozyten-Verteilungsbreite (RDW-CV)
  brief: Zeigt, wie verschieden groß rote Blutkörperchen sind.
  about: Der Wert gibt die Größenunterschiede in Prozent der mittleren Größe an.
  low: Ein niedriger Wert steht für sehr gleichmäßige Zellen und ist unbedenklich.
  high: Ungleiche Größen hängen oft mit Mangel an Eisen, Vitamin B12 oder Folat zusammen.
  factors: Nach einer Transfusion oder wenn sich eine Blutarmut bessert, kann er zeitweise steigen.

rdw_sd:
  name: Erythrozyten-Verteilungsbreite (RDW-SD)
  brief: Zeigt den Unterschied zwischen kleinen und großen Blutkörperchen.
  about: Der Wert misst die Größenunterschiede roter Blutkörperchen direkt als Volumen.
  low: Ein niedriger Wert allein bedeutet meist wenig. Bei kleinen Zellen ist er häufig.
  high: Ein hoher Wert kann an wenig Vitamin B12, Folat oder Eisen oder an vielen jungen Zellen liegen.
  factors: Nach einer Transfusion oder wenn sich eine Blutarmut bessert, kann er zeitweise steigen.

mpv:
  name: Größe der Blutplättchen (MPV)
  brief: Zeigt die mittlere Größe Ihrer Blutplättchen.
  about: Blutplättchen stillen Blutungen. Junge sind meist größer.
  low: Kleine Plättchen bedeuten meist wenig, wenn ihre Zahl stimmt.
  high: Große Plättchen zeigen oft, dass der Körper sie schneller ersetzt.
  factors: Sie quellen auf, wenn die Probe länger steht.

pdw_percent:
  name: Thrombozyten-Verteilungsbreite (PDW, %)
  brief: Zeigt, wie verschieden groß Ihre Blutplättchen sind.
  about: Der Wert gibt die Größenunterschiede der Plättchen in Prozent an.
  low: Ein niedriger Wert steht für gleichmäßige Plättchen und ist selten wichtig.
  high: Ein hoher Wert zeigt gemischte Größen, etwa bei rascher Erneuerung. Allein sagt er wenig.
  factors: Er hängt vom Messgerät und der Standzeit der Probe ab.

pdw_sd:
  name: Thrombozyten-Verteilungsbreite (PDW, fl)
  brief: Zeigt den Unterschied zwischen kleinen und großen Blutplättchen.
  about: Der Wert misst die Größenunterschiede der Plättchen direkt als Volumen.
  low: Ein niedriger Wert steht für gleichmäßige Plättchen und ist selten wichtig.
  high: Ein hoher Wert zeigt gemischte Größen, etwa bei rascher Erneuerung. Allein sagt er wenig.
  factors: Er hängt vom Messgerät und der Standzeit der Probe ab.

plateletcrit:
  name: Thrombokrit
  brief: Der Anteil der Blutplättchen an Ihrem Blut.
  about: Er verbindet Zahl und Größe der Plättchen, die Blutungen stillen.
  low: Ein niedriger Wert spiegelt meist weniger Plättchen wider.
  high: Ein hoher Wert spiegelt meist mehr Plättchen wider, etwa nach Infekten oder bei Eisenmangel.
  factors: Klümpchen im Röhrchen können ihn fälschlich senken.

p_lcr:
  name: Große Blutplättchen, % (P-LCR)
  brief: Der Anteil großer Plättchen an allen Blutplättchen.
  about: Große Plättchen sind oft jung und kommen frisch aus dem Knochenmark.
  low: Ein niedriger Anteil ist selten wichtig, wenn die Plättchenzahl stimmt.
  high: Ein hoher Anteil zeigt oft raschere Erneuerung oder eine familiäre Anlage.
  factors: Bei später Messung wirken die Plättchen größer.

p_lcc:
  name: Große Blutplättchen, Anzahl (P-LCC)
  brief: Zählt die großen Plättchen in Ihrem Blut.
  about: Große Plättchen sind oft jung und kommen frisch aus dem Knochenmark.
  low: Eine niedrige Zahl folgt meist der Gesamtzahl der Plättchen und sagt allein wenig.
  high: Eine hohe Zahl passt zu insgesamt mehr Plättchen oder rascherer Erneuerung.
  factors: Bei später Messung wirken die Plättchen größer.

color_index:
  name: Färbeindex
  brief: Zeigt, wie reich Blutkörperchen an Hämoglobin sind.
  about: Dieses ältere Maß wird aus Hämoglobin und der Zahl roter Blutkörperchen berechnet.
  low: Ein niedriger Wert steht für blasse Zellen, oft durch Eisenmangel.
  high: Ein hoher Wert passt zu großen Zellen, etwa bei wenig Vitamin B12 oder Folat.
  factors: Er ist ein grober Wert, den schon Rundungen verschieben.

mentzer_index:
  name: Mentzer-Index
  brief: Gibt Hinweise, warum rote Blutkörperchen klein sind.
  about: Die Zellgröße wird durch die Zellzahl geteilt. Das hilft nur bei kleinen Zellen.
  low: Bei kleinen Zellen spricht ein niedriger Wert eher für die erbliche Anlage Thalassämie.
  high: Bei kleinen Zellen spricht ein hoher Wert eher für Eisenmangel. Sonst bedeutet er nichts.
  factors: Eine Transfusion oder beide Ursachen zugleich können ihn verfälschen.

reticulocytes_percent:
  name: Retikulozyten, %
  brief: Der Anteil neuer roter Blutkörperchen.
  about: Retikulozyten sind junge rote Blutkörperchen. Ihr Anteil zeigt, wie schnell sich das Blut erneuert.
  low: Ein niedriger Wert zeigt langsame Bildung, etwa bei Eisen- oder Vitaminmangel oder schwächeren Nieren.
  high: Ein hoher Wert heißt oft, dass der Körper verlorene oder zerfallene Zellen ersetzt.
  factors: Sie steigen in großer Höhe und zu Beginn der Behandlung einer Blutarmut.

reticulocytes_count:
  name: Retikulozyten, Anzahl
  brief: Zählt Ihre neu gebildeten roten Blutkörperchen.
  about: Retikulozyten sind junge rote Blutkörperchen. Ihre Zahl zeigt, wie viele das Knochenmark bildet.
  low: Ein niedriger Wert zeigt langsame Bildung, etwa bei Eisen- oder Vitaminmangel oder schwächeren Nieren.
  high: Ein hoher Wert heißt oft, dass der Körper verlorene oder zerfallene Zellen ersetzt.
  factors: Sie steigen in großer Höhe und zu Beginn der Behandlung einer Blutarmut.

reticulocyte_hemoglobin:
  name: Retikulozyten-Hämoglobin
  brief: Zeigt, ob neue Blutkörperchen genug Eisen bekommen.
  about: Gemessen wird das Hämoglobin der jüngsten roten Blutkörperchen. Es spiegelt die letzten Tage wider.
  low: Ein niedriger Wert zeigt oft früh, dass zu wenig Eisen verfügbar ist.
  high: Ein hoher Wert bedeutet meist wenig und kommt bei großen Zellen vor.
  factors: Er reagiert binnen Tagen auf eine Eisentherapie. Manche Erbanlagen halten ihn niedrig.

immature_reticulocyte_fraction:
  name: Unreife Retikulozyten
  brief: Ein frühes Zeichen der Blutbildung.
  about: Das ist der Anteil junger roter Blutkörperchen, die das Knochenmark eben erst verlassen haben.
  low: Ohne Blutarmut bedeutet ein niedriger Anteil wenig. Mit ihr spricht er für langsame Bildung.
  high: Ein hoher Anteil zeigt, dass die Bildung anzieht, etwa nach Blutverlust.
  factors: Höhe und die Behandlung einer Blutarmut steigern ihn binnen Tagen.

nrbc_percent:
  name: Normoblasten, %
  brief: Vergleicht unreife rote mit weißen Blutkörperchen.
  about: Diese roten Blutkörperchen haben noch einen Kern und bleiben sonst im Knochenmark. Gezählt wird je hundert Leukozyten.
  low: Üblicherweise findet man keine.
  high: Sie können bei stark gefordertem Knochenmark auftreten, etwa bei deutlicher Blutarmut, Sauerstoffmangel oder schwerer Krankheit.
  factors: Bei Neugeborenen sind sie normal, auch nach Entfernung der Milz kommen sie vor.

nrbc_count:
  name: Normoblasten, Anzahl
  brief: Zählt unreife rote Blutkörperchen im Blut.
  about: Diese roten Blutkörperchen haben noch einen Kern und reifen sonst im Knochenmark aus.
  low: Üblicherweise findet man keine.
  high: Sie können bei stark gefordertem Knochenmark auftreten, etwa bei deutlicher Blutarmut, Sauerstoffmangel oder schwerer Krankheit.
  factors: Bei Neugeborenen sind sie normal, auch nach Entfernung der Milz kommen sie vor.

immature_platelet_fraction:
  name: Unreife Blutplättchen
  brief: Zeigt, wie schnell neue Blutplättchen entstehen.
  about: Das ist der Anteil der Plättchen, die frisch aus dem Knochenmark kommen.
  low: Ein niedriger Anteil zählt vor allem bei wenigen Plättchen und spricht dann für langsame Bildung.
  high: Ein hoher Anteil heißt oft, dass Plättchen rasch verbraucht und ersetzt werden.
  factors: Er steigt in der Erholung nach Krankheit und sinkt nach einer Plättchentransfusion.

hemoglobin_a:
  name: Hämoglobin A
  brief: Die Hauptform des Hämoglobins nach dem Säuglingsalter.
  about: Es gibt mehrere Formen von Hämoglobin. Der Test zeigt den Anteil der häufigsten.
  low: Bei niedrigem Anteil sind andere Formen vorhanden, oft durch eine Erbanlage.
  high: Ein hoher Anteil allein bedeutet meist nichts.
  factors: Bei Babys ist er von Natur aus niedrig. Eine Transfusion verändert ihn für Monate.

hemoglobin_a2:
  name: Hämoglobin A2
  brief: Eine Nebenform, die auf Erbanlagen hinweisen kann.
  about: Jeder Mensch hat etwas davon. Der Anteil hilft, erbliche Besonderheiten des Hämoglobins zu finden.
  low: Ein niedriger Anteil kommt bei Eisenmangel oder manchen Erbanlagen vor.
  high: Ein hoher Anteil findet sich oft bei der Anlage für Beta-Thalassämie, meist ohne Beschwerden.
  factors: Eisenmangel kann einen Anstieg verdecken. Wenig B12 oder eine überaktive Schilddrüse können ihn erhöhen.

hemoglobin_f:
  name: Fetales Hämoglobin (HbF)
  brief: Die Hämoglobinform aus der Zeit vor der Geburt.
  about: Bei Neugeborenen überwiegt sie und verschwindet im ersten Jahr weitgehend.
  low: Nach dem Säuglingsalter ist ein sehr niedriger Anteil üblich.
  high: Ein höherer Anteil kann eine harmlose Anlage sein oder zu Erbkrankheiten wie Thalassämie gehören.
  factors: Manche Medikamente wie Hydroxycarbamid erhöhen ihn.

blood_smear:
  name: Blutausstrich
  brief: Ein Blick auf Ihre Blutzellen unter dem Mikroskop.
  about: Eine Fachkraft prüft Größe, Form und Reife der Zellen in einem dünnen Blutfilm.
  low: Ein unauffälliger Befund heißt, dass die Zellen wie erwartet aussehen.
  high: Auffällige Zellen können mit Eisen- oder Vitaminmangel, einem Infekt oder seltener einer Bluterkrankung zusammenhängen.
  factors: In einer alten Probe können die Zellen anders aussehen.

abo_group:
  name: Blutgruppe (AB0)
  brief: 'Zeigt Ihre Blutgruppe: A, B, AB oder 0.'
  about: Sie beruht auf ererbten Merkmalen der roten Blutkörperchen und ist für Transfusionen wichtig.
  low: Gruppe 0 trägt weder Merkmal A noch B. Das ist völlig normal.
  high: Die Gruppen A, B und AB tragen ein oder beide Merkmale. Keine Gruppe ist eine Krankheit.
  factors: Sie bleibt lebenslang gleich, doch eine frische Transfusion kann den Test stören.

rh_factor:
  name: Rhesusfaktor
  brief: Zeigt, ob Ihre Blutkörperchen das Rhesusmerkmal tragen.
  about: Das ererbte Merkmal roter Blutkörperchen wird bei Transfusionen beachtet.
  low: Rhesus-negativ heißt, dass das Merkmal fehlt. Das ist eine normale Eigenschaft.
  high: Rhesus-positiv heißt, dass es vorhanden ist, wie bei den meisten Menschen.
  factors: Eine schwache Form des Merkmals kann je nach Labor anders angegeben werden.
  remarks:
  - flag: low
    audience: childbearing_age
    text: In einer Schwangerschaft wird ein negativer Rhesusfaktor besonders beachtet.
