stool_occult_blood:
  name: Verborgenes Blut im Stuhl
  brief: Sucht nach unsichtbarem Blut.
  about: Der Test findet winzige Mengen Blut aus dem Darm. Woher es stammt, zeigt er nicht.
  low: Negativ ist der übliche Befund. Blutungen können kommen und gehen, daher kann ein Test sie übersehen.
  high: Positiv kommt oft von Hämorrhoiden, einem kleinen Riss, Entzündungen oder Polypen, seltener von Krebs. Die Quelle muss trotzdem gefunden werden.
  factors: ASS und Gerinnungshemmer begünstigen Blutungen. Ältere Tests reagieren auch auf rotes Fleisch.
  remarks:
  - flag: high
    audience: child
    text: Bei Kindern ist oft ein kleiner Riss durch harten Stuhl oder ein Darminfekt der Grund.
  - flag: high
    audience: menstruating_age
    text: Während der Periode kann Blut in die Probe gelangen.

stool_calprotectin:
  name: Calprotectin im Stuhl
  brief: Zeigt, ob die Darmschleimhaut entzündet ist.
  about: Weiße Blutkörperchen geben dieses Eiweiß im entzündeten Darm ab. Es hilft, eine Entzündung von einem Reizdarm zu unterscheiden.
  low: Ein niedriger Wert macht eine aktive Darmentzündung unwahrscheinlich.
  high: Ein hoher Wert kann von einem Darminfekt oder einer anhaltenden Krankheit wie Morbus Crohn oder Colitis kommen. Leichte Anstiege gehen oft zurück.
  factors: Schmerzmittel wie Ibuprofen und Säureblocker können ihn erhöhen.
  remarks:
  - flag: high
    audience: child
    text: Gesunde Babys und Kleinkinder haben oft höhere Werte.

stool_elastase:
  name: Pankreas-Elastase im Stuhl
  brief: Zeigt die Verdauungsleistung der Bauchspeicheldrüse.
  about: Die Bauchspeicheldrüse bildet dieses Enzym, das den Darm unverändert passiert.
  low: Ein niedriger Wert kann heißen, dass die Bauchspeicheldrüse zu wenig Enzyme für eine gute Verdauung abgibt.
  high: Ein hoher Wert ist ein gutes Zeichen dafür, dass die Bauchspeicheldrüse genug bildet.
  factors: Wässriger Stuhl kann ihn fälschlich senken. Enzymkapseln beeinflussen ihn meist nicht.

stool_h_pylori_antigen:
  name: Helicobacter-Antigen im Stuhl
  brief: Prüft, ob der Magenkeim gerade vorhanden ist.
  about: Der Test findet Teile von H. pylori, einem häufigen Keim, der den Magen reizen und Geschwüre auslösen kann.
  low: Negativ heißt, dass der Keim nicht gefunden wurde. Nach einer Behandlung spricht das für ihren Erfolg.
  high: Positiv bedeutet meist eine bestehende Infektion. Sie ist häufig, oft unbemerkt und behandelbar.
  factors: Kürzlich genommene Antibiotika, Bismut oder Säureblocker können den Test falsch negativ machen.

stool_parasites:
  name: Parasiten und Wurmeier im Stuhl
  brief: Sucht nach Würmern und winzigen Darmparasiten.
  about: Das Labor durchsucht die Probe nach Parasiten und ihren Eiern.
  low: Üblicherweise finden sich keine. Sie werden nicht täglich ausgeschieden, daher kann eine Probe sie verfehlen.
  high: Ein Fund bedeutet einen Parasiten im Darm. Manche Arten sind harmlos, die meisten anderen gut behandelbar.
  factors: Antibiotika oder Barium können sie verdecken. Madenwürmer zeigt ein Klebestreifentest besser.

stool_ph:
  name: pH-Wert des Stuhls
  brief: Zeigt, wie sauer Ihr Stuhl ist.
  about: Darmbakterien bilden Säuren aus unverdautem Zucker und Ballaststoffen.
  low: Saurer Stuhl kann heißen, dass Zucker wie Milchzucker nicht ganz aufgenommen wird.
  high: Weniger saurer Stuhl folgt oft auf eiweißreiche Kost und sagt allein wenig.
  factors: Antibiotika und alte Proben verändern ihn. Gestillte Babys haben von Natur aus sauren Stuhl.

stool_color:
  name: Stuhlfarbe
  brief: Spiegelt Ernährung und Gallenfluss wider.
  about: Gallenfarbstoffe geben dem Stuhl seine braune Farbe.
  low: Jeder Braunton ist üblich, und Grün oder Gelb ist meist harmlos.
  high: Eine ungewohnte Farbe kommt oft vom Essen.
  factors: Eisen, Bismut, Rote Bete und Heidelbeeren verändern die Farbe. Teerschwarz oder Rot kann eine Blutung anzeigen, sehr Helles einen Gallenstau, und beides gehört rasch abgeklärt.

stool_consistency:
  name: Stuhlkonsistenz
  brief: Beschreibt, wie fest oder weich Ihr Stuhl ist.
  about: Sie hängt davon ab, wie viel Wasser auf dem Weg durch den Darm im Stuhl bleibt.
  low: Weicher, geformter Stuhl ist der übliche Befund.
  high: Dünner Stuhl kommt oft von einem Infekt oder schlecht vertragenem Essen. Harter Stuhl spricht für einen trägen Darm.
  factors: Ballaststoffe, Trinken, Abführmittel und Antibiotika verändern sie von Tag zu Tag.

stool_wbc:
  name: Leukozyten im Stuhl
  brief: Sucht nach Zeichen einer Darmentzündung.
  about: Weiße Blutkörperchen gelangen in den Stuhl, wenn die Darmschleimhaut entzündet ist.
  low: Keine oder vereinzelte sind üblich. Bei vielen Darminfekten, vor allem durch Viren, fehlen sie.
  high: Mehr Zellen kommen bei einem bakteriellen Infekt oder einer anderen Darmentzündung vor.
  factors: Sie zerfallen schnell, daher muss die Probe frisch sein.

stool_fat:
  name: Fett im Stuhl
  brief: Zeigt, wie gut Sie Fett verdauen und aufnehmen.
  about: Galle und Enzyme der Bauchspeicheldrüse spalten Fett, damit der Darm es aufnehmen kann. Im Stuhl bleibt nur wenig.
  low: Wenig oder kein Fett ist der übliche Befund.
  high: Mehr Fett kann auf üppiges Essen folgen. Kommt es wiederholt vor, kann es an Bauchspeicheldrüse, Gallenfluss oder Darmschleimhaut liegen.
  factors: Ölige Abführmittel, Zäpfchen, Cremes und Fettblocker erhöhen es.

stool_rbc:
  name: Erythrozyten im Stuhl
  brief: Sucht unter dem Mikroskop nach frischem Blut.
  about: Intakte rote Blutkörperchen im Stuhl stammen meist aus dem unteren Darm oder vom After.
  low: Üblicherweise finden sich keine. Eine Blutung weiter oben schließt das nicht aus.
  high: Sie können von Hämorrhoiden, einem kleinen Riss, einem Infekt oder einer anderen Darmerkrankung stammen und sollten ärztlich besprochen werden.
  factors: Menstruationsblut kann in die Probe gelangen.

stool_mucus:
  name: Schleim im Stuhl
  brief: Zeigt, wie viel Schleim der Stuhl enthält.
  about: Der Darm bildet Schleim, der seine Wand schützt und den Stuhl gleiten lässt.
  low: Kein oder wenig Schleim ist üblich.
  high: Mehr kommt bei Verstopfung, Reizdarm, einem Infekt oder einer Entzündung vor.
  factors: Abführmittel, Einläufe und ein kürzlicher Magen-Darm-Infekt können ihn vermehren.
