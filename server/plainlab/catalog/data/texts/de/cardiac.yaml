troponin_i:
  name: Troponin I
  brief: Sucht nach Schäden am Herzmuskel.
  about: Troponin I ist ein Eiweiß der Herzzellen und tritt aus, wenn sie geschädigt werden.
  low: Ein niedriger Wert ist zu erwarten. In den ersten Stunden von Brustschmerz schließt ein einzelner Wert einen Infarkt nicht aus.
  high: Ein hoher Wert zeigt Belastung oder Schaden am Herzen, etwa bei Infarkt, Entzündung oder schwerer Krankheit. Mit Brustschmerz oder Atemnot ist das ein Notfall.
  factors: Ausdauersport und schwächere Nieren können ihn erhöhen. Verschiedene Messmethoden sind nicht vergleichbar.

troponin_t:
  name: Troponin T
  brief: Ein Eiweiß, das der belastete Herzmuskel freisetzt.
  about: Troponin T hilft Herzzellen, sich zusammenzuziehen. Sein Verlauf über Stunden zeigt, ob ein Schaden frisch ist.
  low: Ein niedriger Wert ist zu erwarten. Kurz nach Beginn von Beschwerden ist er vielleicht noch nicht gestiegen.
  high: Ein hoher Wert kann mit einem Infarkt, einer Entzündung oder dauerhafter Herzbelastung zusammenhängen. Mit Brustschmerz oder Atemnot ist das ein Notfall.
  factors: Nieren- oder Muskelkrankheiten und harter Sport können ihn erhöhen. Viel Biotin kann den Messwert senken.

creatine_kinase:
  name: Kreatinkinase (CK)
  brief: Steigt, wenn Muskeln belastet oder verletzt sind.
  about: Die CK ist ein Enzym, das Muskeln mit Energie versorgt. Bei Belastung tritt sie ins Blut über.
  low: Ein niedriger Wert zeigt meist nur weniger Muskeln oder wenig Bewegung.
  high: Ein hoher Wert folgt meist auf Sport oder eine Verletzung. Er kann auch an einer Muskelkrankheit, einer trägen Schilddrüse oder am Herzen liegen.
  factors: Training kann ihn tagelang erhöhen, ebenso Spritzen in den Muskel und Cholesterinsenker.

ck_mb:
  name: CK-MB-Aktivität
  brief: Ein Muskelenzym, das vor allem im Herzen vorkommt.
  about: CK-MB ist eine Form der Kreatinkinase. Sie wird als Anteil der gesamten CK beurteilt.
  low: Ein niedriger Wert ist der erwartete Befund.
  high: Ein hoher Wert kann vom Herzen oder von anderen Muskeln kommen. Troponin unterscheidet das besser.
  factors: Harter Sport, eine beschädigte Probe und harmlose Enzymvarianten können ihn erhöhen.

ck_mb_mass:
  name: CK-MB-Masse
  brief: Misst die Menge eines Herzmuskelenzyms.
  about: Der Test erfasst das Eiweiß CK-MB selbst und ist genauer als die Messung der Aktivität.
  low: Ein niedriger Wert ist zu erwarten, doch nach einem Schaden steigt er erst in einigen Stunden.
  high: Ein hoher Wert kann mit einem frischen Herzschaden oder starker Belastung anderer Muskeln zusammenhängen.
  factors: Operationen und Ausdauersport erhöhen ihn. Er sinkt binnen weniger Tage wieder.

myoglobin:
  name: Myoglobin
  brief: Speichert Sauerstoff in den Muskeln.
  about: Es gelangt schnell ins Blut, wenn ein Muskel verletzt wird, auch der Herzmuskel.
  low: Ein niedriger Wert ist meist ohne Bedeutung.
  high: Ein hoher Wert zeigt eine frische Belastung oder Verletzung, aber nicht, welcher Muskel betroffen ist. Sehr hohe Werte können die Nieren belasten.
  factors: Sport, Stürze, Spritzen in den Muskel und schwächere Nieren erhöhen ihn.

bnp:
  name: BNP
  brief: Zeigt, wie stark das Herz belastet ist.
  about: Das Herz gibt dieses Hormon ab, wenn seine Wände gedehnt werden. Es hilft, Salz und Wasser auszuscheiden.
  low: Ein niedriger Wert ist zu erwarten und macht eine Herzschwäche unwahrscheinlich.
  high: Ein hoher Wert kann mit einem belasteten Herzen, unregelmäßigem Herzschlag, der Lunge oder den Nieren zusammenhängen.
  factors: Übergewicht senkt ihn, und Herzmittel können ihn in beide Richtungen verändern.

nt_probnp:
  name: NT-proBNP
  brief: Ein Maß für die Dehnung der Herzwände.
  about: Es wird mit dem Herzhormon BNP frei. Es hilft zu klären, ob Atemnot oder Schwellungen vom Herzen kommen.
  low: Ein niedriger Wert spricht gegen eine Herzschwäche.
  high: Ein hoher Wert kommt bei belastetem Herzen, Klappen- oder Rhythmusstörungen und schwächeren Nieren vor. Allein zeigt er die Ursache nicht.
  factors: Er hängt vom Alter ab. Schwere Infekte erhöhen ihn, Übergewicht senkt ihn.
  remarks:
  - flag: high
    audience: older_adult
    text: Der Wert steigt mit dem Alter auch bei gesundem Herzen.

homocysteine:
  name: Homocystein
  brief: Ein Stoff, den B-Vitamine abbauen helfen.
  about: Es entsteht, wenn der Körper Eiweiß verwertet. Folsäure, Vitamin B12 und B6 bauen es ab.
  low: Ein niedriger Wert ist meist ohne Bedeutung.
  high: Ein hoher Wert liegt oft an wenig Folsäure oder B12, schwächeren Nieren oder Veranlagung. Er geht mit einem höheren Risiko für die Gefäße einher.
  factors: Eiweißreiches Essen, manche Medikamente und langer Transport erhöhen ihn.
  remarks:
  - flag: high
    audience: adult
    text: Auch Rauchen, Alkohol und viel Kaffee erhöhen es.

hbdh:
  name: HBDH
  brief: Ein Enzym aus Herzmuskel und roten Blutkörperchen.
  about: HBDH ist ein Teil des Enzyms LDH. Es ist ein älterer Test auf Schäden an diesen Zellen.
  low: Ein niedriger Wert ist meist ohne Bedeutung.
  high: Ein hoher Wert kann mit dem Zerfall roter Blutkörperchen oder einem Herzmuskelschaden der letzten Tage zusammenhängen.
  factors: Bei der Abnahme geplatzte Blutkörperchen erhöhen ihn oft fälschlich.
