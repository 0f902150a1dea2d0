neutrophils_percent:
  name: Neutrophile, %
  brief: Der Anteil weißer Blutkörperchen, die Bakterien bekämpfen.
  about: Neutrophile sind bei einem Infekt zuerst zur Stelle. Dies ist ihr Anteil an allen weißen Blutkörperchen.
  low: Ein niedriger Anteil ist bei Viren häufig oder wenn Lymphozyten überwiegen. Die Anzahl sagt mehr.
  high: Ein hoher Anteil begleitet oft bakterielle Infekte, Entzündungen oder körperliche Belastung.
  factors: Intensiver Sport, Stress und Kortison können sie binnen Stunden erhöhen.
  remarks:
  - flag: low
    audience: child
    text: Bei kleinen Kindern ist der Anteil von Natur aus geringer als bei Erwachsenen.

neutrophils_count:
  name: Neutrophile, Anzahl
  brief: Zählt die weißen Blutkörperchen, die Bakterien bekämpfen.
  about: Neutrophile sind bei einem Infekt zuerst zur Stelle und fressen Keime.
  low: Eine niedrige Zahl kann an Viren, Medikamenten oder einer harmlosen Anlage liegen. Sehr niedrige Zahlen begünstigen Infekte.
  high: Eine hohe Zahl begleitet oft bakterielle Infekte, Entzündungen oder Verletzungen.
  factors: Intensiver Sport, Stress und Kortison können sie binnen Stunden erhöhen.
  remarks:
  - flag: high
    audience: adult
    text: Rauchen erhöht die Zahl oft.

segmented_neutrophils_percent:
  name: Segmentkernige Neutrophile, %
  brief: Der Anteil reifer Zellen, die Bakterien bekämpfen.
  about: Das sind ausgereifte Neutrophile, angegeben als Anteil aller weißen Blutkörperchen.
  low: Ein niedriger Anteil zeigt sich oft während oder nach einem Virusinfekt.
  high: Ein hoher Anteil ist oft eine Antwort auf Bakterien oder eine Entzündung.
  factors: Er verschiebt sich, wenn andere Abwehrzellen zu- oder abnehmen. Stress und Kortison erhöhen ihn.

segmented_neutrophils_count:
  name: Segmentkernige Neutrophile, Anzahl
  brief: Zählt die reifen Zellen, die Bakterien bekämpfen.
  about: Diese ausgereiften Neutrophilen sind die wichtigste Abwehr gegen Bakterien.
  low: Eine niedrige Zahl kann auf Viren oder Medikamente folgen. Sehr niedrige Zahlen schwächen die Abwehr.
  high: Eine hohe Zahl ist oft eine Antwort auf Bakterien, Entzündung oder Verletzung.
  factors: Sport, Schmerzen und Kortison erhöhen die Zahl vorübergehend.

band_neutrophils_percent:
  name: Stabkernige Neutrophile, %
  brief: Der Anteil junger Zellen, die Bakterien bekämpfen.
  about: Stabkernige sind fast reife Neutrophile. Dies ist ihr Anteil an allen weißen Blutkörperchen.
  low: Wenige oder keine sind ein üblicher Befund.
  high: Mehr davon heißt oft, dass der Körper Reserven gegen einen Infekt oder eine Entzündung einsetzt.
  factors: Operationen und Verletzungen können sie erhöhen. Das Ergebnis hängt auch davon ab, wer zählt.

band_neutrophils_count:
  name: Stabkernige Neutrophile, Anzahl
  brief: Zählt die jungen Zellen, die Bakterien bekämpfen.
  about: Stabkernige sind fast reife Neutrophile, die das Knochenmark bei Bedarf früher losschickt.
  low: Wenige oder keine sind ein üblicher Befund.
  high: Mehr davon heißt oft, dass der Körper Reserven gegen einen Infekt oder eine Entzündung einsetzt.
  factors: Operationen und Verletzungen können sie erhöhen. Das Ergebnis hängt auch davon ab, wer zählt.

lymphocytes_percent:
  name: Lymphozyten, %
  brief: Der Anteil weißer Blutkörperchen, die Viren bekämpfen.
  about: Lymphozyten bekämpfen Viren und bilden Antikörper. Dies ist ihr Anteil an allen weißen Blutkörperchen.
  low: Ein niedriger Anteil heißt oft nur, dass Neutrophile zugenommen haben, etwa bei Infekt oder Stress.
  high: Ein hoher Anteil ist bei und nach Virusinfekten häufig. Die Anzahl sagt mehr.
  factors: Kortison und körperlicher Stress senken sie.
  remarks:
  - flag: high
    audience: child
    text: Bei kleinen Kindern ist der Anteil von Natur aus höher als bei Erwachsenen.

lymphocytes_count:
  name: Lymphozyten, Anzahl
  brief: Zählt die weißen Blutkörperchen, die Viren bekämpfen.
  about: Lymphozyten bekämpfen Viren, bilden Antikörper und merken sich Erreger.
  low: Nach einer Krankheit ist die Zahl oft kurz niedrig. Bleibt sie es, kann es an Medikamenten oder der Abwehr liegen.
  high: Eine hohe Zahl begleitet meist einen Virusinfekt. Seltener steckt hinter einem dauerhaften Anstieg eine Bluterkrankung.
  factors: Kortison und körperlicher Stress senken sie.
  remarks:
  - flag: low
    audience: older_adult
    text: Im Alter sinkt die Zahl oft etwas.

monocytes_percent:
  name: Monozyten, %
  brief: Der Anteil weißer Blutkörperchen, die aufräumen.
  about: Monozyten beseitigen Keime und alte Zellen. Dies ist ihr Anteil an allen weißen Blutkörperchen.
  low: Ein niedriger Anteil allein bedeutet meist nichts.
  high: Ein leicht hoher Anteil ist häufig, wenn ein Infekt abklingt.
  factors: Eine eben überstandene Krankheit, intensiver Sport und Kortison können sie verändern.

monocytes_count:
  name: Monozyten, Anzahl
  brief: Zählt die weißen Blutkörperchen, die aufräumen.
  about: Monozyten wandern ins Gewebe, beseitigen dort Keime und helfen beim Heilen.
  low: Eine niedrige Zahl ist selten wichtig, wenn die übrigen Blutzellen stimmen.
  high: Eine hohe Zahl passt oft zu einem abklingenden Infekt oder einer anhaltenden Entzündung.
  factors: Eine eben überstandene Krankheit, intensiver Sport und Kortison können sie verändern.

eosinophils_percent:
  name: Eosinophile, %
  brief: Der Anteil der Abwehrzellen, die bei Allergien mitwirken.
  about: Eosinophile wirken bei Allergien mit und bekämpfen Parasiten. Dies ist ihr Anteil an allen weißen Blutkörperchen.
  low: Ein niedriger Anteil, selbst null, bedeutet meist nichts.
  high: Ein hoher Anteil begleitet oft Heuschnupfen, Asthma oder Ekzeme, manchmal Parasiten.
  factors: Pollenflug und Reaktionen auf Medikamente erhöhen sie, Kortison senkt sie.

eosinophils_count:
  name: Eosinophile, Anzahl
  brief: Zählt die Abwehrzellen, die bei Allergien mitwirken.
  about: Eosinophile sind an allergischen Reaktionen beteiligt und wehren Parasiten wie Würmer ab.
  low: Eine niedrige Zahl ist häufig und selten wichtig.
  high: Eine hohe Zahl hängt oft mit Allergien, Asthma oder Parasiten zusammen, seltener mit anderen Entzündungen.
  factors: Pollenflug und Reaktionen auf Medikamente erhöhen sie, Kortison senkt sie.

basophils_percent:
  name: Basophile, %
  brief: Der Anteil Ihrer seltensten weißen Blutkörperchen.
  about: Basophile setzen bei Allergien Histamin frei. Dies ist ihr Anteil an allen weißen Blutkörperchen.
  low: Null oder fast null ist ein übliches Ergebnis.
  high: Ein leicht hoher Anteil bedeutet oft wenig und kommt bei Allergien oder Entzündungen vor.
  factors: Es sind so wenige, dass der Wert zufällig schwankt. Eine alte Probe kann ihn fälschlich erhöhen.

basophils_count:
  name: Basophile, Anzahl
  brief: Zählt Ihre seltensten weißen Blutkörperchen.
  about: Basophile setzen bei Allergien und Entzündungen Histamin und andere Botenstoffe frei.
  low: Null oder fast null ist ein übliches Ergebnis.
  high: Eine hohe Zahl kommt bei Allergien oder Entzündungen vor. Selten liegt ein dauerhafter Anstieg am Knochenmark.
  factors: Es sind so wenige, dass der Wert zufällig schwankt. Eine alte Probe kann ihn fälschlich erhöhen.

immature_granulocytes_percent:
  name: Unreife Granulozyten, %
  brief: Der Anteil früh freigesetzter weißer Blutkörperchen.
  about: Diese jungen Abwehrzellen bleiben sonst im Knochenmark. Dies ist ihr Anteil an allen weißen Blutkörperchen.
  low: Keine oder sehr wenige sind das erwartete Ergebnis.
  high: Ein Anstieg begleitet oft Infekte oder Entzündungen, seltener eine Erkrankung des Knochenmarks.
  factors: Kortison, Operationen und Verletzungen können sie erhöhen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft ist ein leichter Anstieg häufig.

immature_granulocytes_count:
  name: Unreife Granulozyten, Anzahl
  brief: Zählt früh freigesetzte weiße Blutkörperchen.
  about: Das Knochenmark schickt diese jungen Abwehrzellen bei hohem Bedarf ins Blut.
  low: Keine oder sehr wenige sind das erwartete Ergebnis.
  high: Ein Anstieg begleitet oft Infekte oder Entzündungen, seltener eine Erkrankung des Knochenmarks.
  factors: Kortison, Operationen und Verletzungen können sie erhöhen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft ist ein leichter Anstieg häufig.

granulocytes_percent:
  name: Granulozyten, %
  brief: Der Anteil Ihrer schnellen Abwehrzellen.
  about: Diese Gruppe weißer Blutkörperchen, meist Neutrophile, greift Keime als Erste an.
  low: Ein niedriger Anteil passt oft zu einem Virusinfekt, bei dem Lymphozyten überwiegen.
  high: Ein hoher Anteil begleitet oft bakterielle Infekte oder Entzündungen.
  factors: Anstrengung, Stress und Kortison erhöhen sie.

granulocytes_count:
  name: Granulozyten, Anzahl
  brief: Zählt Ihre schnellen Abwehrzellen.
  about: Diese Gruppe weißer Blutkörperchen, meist Neutrophile, greift Keime als Erste an.
  low: Eine niedrige Zahl kann auf Viren oder Medikamente folgen. Sehr niedrige Zahlen begünstigen Infekte.
  high: Eine hohe Zahl ist meist eine Antwort auf Infekt, Entzündung oder Verletzung.
  factors: Anstrengung, Stress und Kortison erhöhen sie.

mid_cells_percent:
  name: Mittelgroße Leukozyten (MID), %
  brief: Der gemeinsame Anteil seltenerer weißer Blutkörperchen.
  about: Manche Geräte zählen Monozyten, Eosinophile und Basophile als eine Gruppe.
  low: Ein niedriger Wert allein bedeutet meist nichts.
  high: Ein hoher Wert kommt bei Allergien oder nach Infekten vor. Er zeigt nicht, welche Zellart gestiegen ist.
  factors: Geräte gruppieren diese Zellen verschieden, daher können Labore abweichen.

mid_cells_count:
  name: Mittelgroße Leukozyten (MID), Anzahl
  brief: Zählt seltenere weiße Blutkörperchen zusammen.
  about: Manche Geräte zählen Monozyten, Eosinophile und Basophile als eine Gruppe.
  low: Ein niedriger Wert allein bedeutet meist nichts.
  high: Ein hoher Wert kommt bei Allergien oder nach Infekten vor. Er zeigt nicht, welche Zellart gestiegen ist.
  factors: Geräte gruppieren diese Zellen verschieden, daher können Labore abweichen.

reactive_lymphocytes_percent:
  name: Reaktive Lymphozyten, %
  brief: Zeigt Abwehrzellen, die gerade im Einsatz sind.
  about: Lymphozyten werden größer und sehen anders aus, wenn sie auf Erreger reagieren.
  low: Keine oder wenige sind das übliche Ergebnis.
  high: Ein höherer Anteil begleitet meist einen Virusinfekt wie das Pfeiffersche Drüsenfieber.
  factors: Sie können nach einer Krankheit wochenlang erhöht bleiben oder bei Reaktionen auf Medikamente auftreten.

large_unstained_cells_percent:
  name: Große ungefärbte Zellen (LUC), %
  brief: Große Abwehrzellen, die das Gerät nicht zuordnen konnte.
  about: Sie nehmen den Farbstoff des Geräts nicht an. Meist sind es aktive Lymphozyten oder Monozyten.
  low: Ein niedriger Anteil ist das übliche Ergebnis.
  high: Ein hoher Anteil begleitet oft Virusinfekte, selten eine Bluterkrankung. Das Mikroskop zeigt, welche Zellen es sind.
  factors: Nur manche Geräte melden den Wert, und eine alte Probe kann ihn verändern.

myelocytes_percent:
  name: Myelozyten, %
  brief: Zeigt halbreife weiße Blutkörperchen im Blut.
  about: Myelozyten sind eine Zwischenstufe der Abwehrzellen und bleiben sonst im Knochenmark.
  low: Üblicherweise findet man keine.
  high: Sie können bei starken Infekten oder Entzündungen auftreten, seltener bei Erkrankungen des Knochenmarks.
  factors: Kortison und Mittel, die die Bildung weißer Blutkörperchen anregen, können sie ins Blut bringen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Einzelne kommen auch in einer gesunden Schwangerschaft vor.

metamyelocytes_percent:
  name: Metamyelozyten, %
  brief: Zeigt fast reife weiße Blutkörperchen im Blut.
  about: Diese Abwehrzellen sind weit entwickelt und reifen sonst im Knochenmark zu Ende.
  low: Üblicherweise findet man keine.
  high: Einzelne treten oft bei Infekten auf. Ein dauerhafter Anstieg kann mit dem Knochenmark zusammenhängen.
  factors: Operationen, Verletzungen und Kortison können sie ins Blut bringen.

promyelocytes_percent:
  name: Promyelozyten, %
  brief: Zeigt sehr junge weiße Blutkörperchen im Blut.
  about: Diese frühe Stufe der Abwehrzellen findet sich sonst nur im Knochenmark.
  low: Üblicherweise findet man keine.
  high: Sie können mit einem schweren Infekt oder einer Erkrankung des Knochenmarks zusammenhängen und gehören rasch abgeklärt.
  factors: Mittel zur Anregung der Blutbildung und die Erholung nach einer Chemotherapie können sie ins Blut bringen.

blasts_percent:
  name: Blasten, %
  brief: Zeigt die frühesten Vorstufen der Blutzellen.
  about: Aus Blasten entstehen die Blutzellen. Normalerweise bleiben sie im Knochenmark.
  low: Üblicherweise findet man keine.
  high: Blasten im Blut gehören rasch abgeklärt. Sie können mit einer Erkrankung des Knochenmarks oder manchmal einem schweren Infekt zusammenhängen.
  factors: Geräte können aktive Abwehrzellen für Blasten halten, daher prüft das Labor am Mikroskop.

plasma_cells_percent:
  name: Plasmazellen, %
  brief: Zeigt Antikörper bildende Zellen im Blut.
  about: Plasmazellen bilden Antikörper. Sie leben vor allem im Knochenmark und in Lymphknoten.
  low: Üblicherweise findet man keine.
  high: Einzelne können bei Infekten auftreten. Sind es viele oder bleiben sie, kann es am Knochenmark liegen.
  factors: Nach einem Virusinfekt oder einer Impfung können sie kurz im Blut erscheinen.

neutrophil_lymphocyte_ratio:
  name: Neutrophilen-Lymphozyten-Quotient
  brief: Vergleicht Ihre zwei häufigsten Arten von Abwehrzellen.
  about: Er ist ein grobes Zeichen für Entzündung oder körperlichen Stress und nennt keine Ursache.
  low: Ein niedriger Wert kommt oft bei Viren vor und bedeutet allein meist wenig.
  high: Ein hoher Wert begleitet oft Infekte, Entzündungen oder Verletzungen.
  factors: Kortison und intensiver Sport erhöhen ihn.
  remarks:
  - flag: low
    audience: child
    text: Bei kleinen Kindern ist ein niedriger Wert normal.
