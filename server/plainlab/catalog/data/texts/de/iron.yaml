ferritin:
  name: Ferritin
  brief: Zeigt Ihre Eisenvorräte.
  about: Ferritin ist ein Eiweiß, das Eisen speichert. Es zeigt, wie groß die Reserve im Körper ist.
  low: Ein niedriger Wert heißt oft, dass die Vorräte knapp werden, etwa durch Blutverlust, Ernährung oder schlechte Aufnahme im Darm.
  high: Ein hoher Wert kommt oft bei Entzündungen oder belasteter Leber vor, seltener bei zu viel Eisen.
  factors: Ein Infekt oder Eisenpräparate können den Wert wochenlang erhöhen.
  remarks:
  - flag: low
    audience: menstruating_age
    text: Knappe Vorräte sind bei Frauen Ihres Alters häufig, oft wegen der Periode.
  - flag: low
    audience: child
    text: Kinder verbrauchen im Wachstum viel Eisen.
  - flag: high
    audience: adult
    text: Auch Alkohol und Übergewicht können den Wert erhöhen.

iron:
  name: Eisen
  brief: Zeigt das Eisen, das gerade im Blut ist.
  about: Eisen wird für rote Blutkörperchen gebraucht. Der Test misst das Eisen im Blut, nicht die Vorräte.
  low: Ein niedriger Wert passt oft zu knappen Vorräten oder einem Infekt.
  high: Ein hoher Wert liegt oft an Eisenpräparaten, seltener an der Leber oder zu viel Speichereisen.
  factors: Der Wert schwankt mit Tageszeit und Essen und sagt allein wenig aus.

transferrin:
  name: Transferrin
  brief: Das Eiweiß, das Eisen im Blut befördert.
  about: Die Leber bildet Transferrin, um Eisen an seinen Einsatzort zu bringen.
  low: Ein niedriger Wert kommt bei Entzündung, belasteter Leber, Eiweißverlust oder sehr vollen Eisenspeichern vor.
  high: Ein hoher Wert heißt oft, dass Eisen fehlt und der Körper mehr Träger bildet.
  factors: Infekte senken den Wert, Mittel mit Östrogen erhöhen ihn.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Schwangerschaft und Pille erhöhen den Wert oft.

transferrin_saturation:
  name: Transferrinsättigung
  brief: Zeigt, wie voll Ihre Eisenträger sind.
  about: Das ist der Anteil des Transporteiweißes Transferrin, der mit Eisen beladen ist.
  low: Bei niedrigem Wert ist wenig Eisen verfügbar, oft durch knappe Vorräte oder Entzündung.
  high: Ein hoher Wert kann an Eisenpräparaten oder einer manchmal erblichen Eisenüberladung liegen.
  factors: Mahlzeiten und Tageszeit verändern den Wert.

tibc:
  name: Totale Eisenbindungskapazität
  brief: Zeigt, wie viel Eisen Ihr Blut tragen könnte.
  about: So viel Eisen können die Transporteiweiße im Blut höchstens aufnehmen.
  low: Ein niedriger Wert kommt bei Entzündung, belasteter Leber oder sehr vollen Eisenspeichern vor.
  high: Ein hoher Wert passt oft zu knappen Eisenvorräten.
  factors: Östrogene erhöhen den Wert, eiweißarme Kost senkt ihn.

uibc:
  name: Freie Eisenbindungskapazität
  brief: Zeigt den freien Platz auf Ihren Eisenträgern.
  about: So viel Eisen könnten die Transporteiweiße noch zusätzlich aufnehmen.
  low: Wenig freier Platz kann an viel Eisen liegen oder an weniger Trägern bei einer Entzündung.
  high: Viel freier Platz passt oft zu Eisenmangel.
  factors: Kurz vor dem Test eingenommenes Eisen senkt den Wert.

soluble_transferrin_receptor:
  name: Löslicher Transferrinrezeptor
  brief: Zeigt den Eisenbedarf Ihrer Zellen.
  about: Mit diesem Eiweiß nehmen Zellen Eisen auf. Bei Mangel bilden sie mehr davon.
  low: Ein niedriger Wert bedeutet meist wenig. Er kommt bei langsamer Blutbildung vor.
  high: Ein hoher Wert hängt oft mit Eisenmangel oder verstärkter Blutbildung zusammen.
  factors: Entzündungen beeinflussen ihn weniger als Ferritin. Leben in großer Höhe erhöht ihn.

haptoglobin:
  name: Haptoglobin
  brief: Gibt Hinweise auf vorzeitigen Zerfall roter Blutkörperchen.
  about: Dieses Eiweiß aus der Leber fängt Hämoglobin aus zerfallenen Blutkörperchen ab.
  low: Ein niedriger Wert kann an schnellerem Zerfall roter Blutkörperchen oder geringer Bildung in der Leber liegen.
  high: Ein hoher Wert begleitet meist eine Entzündung oder einen Infekt.
  factors: Lange Läufe können ihn senken. Manche Menschen haben von Geburt an wenig davon.

erythropoietin:
  name: Erythropoetin (EPO)
  brief: Das Hormon, das die Blutbildung anregt.
  about: Die Nieren geben es ab, damit das Knochenmark rote Blutkörperchen bildet.
  low: Ein niedriger Wert kann an schwächeren Nieren oder an bereits vielen roten Blutkörperchen liegen.
  high: Ein hoher Wert ist oft die Antwort auf Blutarmut oder wenig Sauerstoff.
  factors: Große Höhe, Blutverlust und EPO-Präparate erhöhen den Wert.
