tsh:
  name: TSH
  brief: Das Signal, das Ihre Schilddrüse antreibt.
  about: Die Hirnanhangdrüse steuert mit TSH die Schilddrüse. Es steigt, wenn Schilddrüsenhormon knapp wird.
  low: Ein niedriger Wert hängt oft mit einer Überfunktion oder Schilddrüsentabletten zusammen, selten mit der Hirnanhangdrüse.
  high: Ein hoher Wert heißt oft, dass die Schilddrüse träge arbeitet. Leichte Anstiege gehen häufig von selbst zurück.
  factors: Er schwankt mit der Tageszeit und nach Krankheit. Biotin kann ihn zu niedrig erscheinen lassen.
  remarks:
  - flag: low
    audience: childbearing_age
    text: In der frühen Schwangerschaft sinkt er oft.
  - flag: high
    audience: older_adult
    text: Im höheren Alter sind etwas höhere Werte häufig.
  - flag: high
    audience: child
    text: Kinder haben etwas höhere Werte als Erwachsene. Bei einem Baby gehört ein hoher Wert rasch abgeklärt.

free_t4:
  name: Freies T4 (fT4)
  brief: Das wichtigste Schilddrüsenhormon in nutzbarer Form.
  about: T4 bestimmt mit, wie schnell der Körper Energie verbraucht. Den freien Teil können Zellen aufnehmen.
  low: Ein niedriger Wert hängt oft mit einer Unterfunktion zusammen, vor allem bei hohem TSH.
  high: Ein hoher Wert hängt oft mit einer überaktiven oder entzündeten Schilddrüse oder mit Schilddrüsentabletten zusammen.
  factors: Schilddrüsentabletten kurz vor dem Test und Biotin können das Ergebnis erhöhen.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Später in der Schwangerschaft ist er meist niedriger.

free_t3:
  name: Freies T3 (fT3)
  brief: Die aktive Form des Schilddrüsenhormons.
  about: Der Körper bildet T3 größtenteils aus T4. Es wirkt auf Puls, Wärme und Energieverbrauch.
  low: Ein niedriger Wert ist bei Krankheit oder strenger Diät häufig und kommt auch bei Unterfunktion vor.
  high: Ein hoher Wert hängt oft mit einer Überfunktion zusammen, vor allem bei niedrigem TSH.
  factors: Biotin und Medikamente mit T3 können das Ergebnis erhöhen.
  remarks:
  - flag: high
    audience: child
    text: Kinder haben meist höhere Werte als Erwachsene.

total_t4:
  name: Gesamt-T4
  brief: Das gesamte T4 der Schilddrüse in Ihrem Blut.
  about: Es umfasst freies T4 und den viel größeren, an Eiweiße gebundenen Teil.
  low: Ein niedriger Wert kann an einer Unterfunktion oder nur an weniger Transporteiweiß liegen.
  high: Ein hoher Wert kann an einer Überfunktion oder nur an mehr Transporteiweiß liegen.
  factors: Östrogen, Schilddrüsentabletten sowie Leber- und Nierenprobleme verändern ihn.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Schwangerschaft und Pille erhöhen ihn oft, auch bei gesunder Schilddrüse.

total_t3:
  name: Gesamt-T3
  brief: Das gesamte aktive Schilddrüsenhormon in Ihrem Blut.
  about: Es umfasst freies und an Transporteiweiße gebundenes T3.
  low: Ein niedriger Wert begleitet oft andere Krankheiten oder knappes Essen, seltener eine Unterfunktion.
  high: Ein hoher Wert kann an einer Überfunktion oder an mehr Transporteiweiß liegen.
  factors: Mittel mit Östrogen erhöhen ihn, Kortison kann ihn senken.

reverse_t3:
  name: Reverses T3
  brief: Eine unwirksame Form des Schilddrüsenhormons.
  about: Der Körper wandelt überschüssiges T4 in diese Form um. Allein sagt sie wenig über die Schilddrüse.
  low: Ein niedriger Wert bedeutet meist wenig und kann einem niedrigen T4 folgen.
  high: Ein hoher Wert ist bei Krankheit, Fasten oder nach Verletzungen häufig.
  factors: Kortison und das Herzmittel Amiodaron erhöhen ihn.

t3_uptake:
  name: T3-Uptake
  brief: Spiegelt die Transporteiweiße der Schilddrüsenhormone wider.
  about: Trotz des Namens misst er kein T3. Er zeigt, wie voll die Träger sind, und hilft, das Gesamt-T4 einzuordnen.
  low: Ein niedriger Wert kann an mehr Transporteiweiß oder einer Unterfunktion liegen.
  high: Ein hoher Wert kann an weniger Transporteiweiß oder einer Überfunktion liegen.
  factors: Östrogen senkt ihn, Kortison und Eiweißverlust erhöhen ihn.

tpo_antibodies:
  name: TPO-Antikörper
  brief: Sucht eine Abwehrreaktion gegen Ihre Schilddrüse.
  about: Sie richten sich gegen ein Enzym, mit dem die Schilddrüse ihre Hormone bildet.
  low: Ein niedriges oder negatives Ergebnis ist üblich.
  high: Ein erhöhter Wert hängt oft mit Autoimmunerkrankungen wie Hashimoto zusammen. Bei vielen arbeitet die Schilddrüse trotzdem normal.
  factors: Sie liegen oft in der Familie und können jahrelang erhöht bleiben. Werte verschiedener Labore sind kaum vergleichbar.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Mit ihnen sind Schilddrüsenstörungen in und nach einer Schwangerschaft häufiger.

thyroglobulin_antibodies:
  name: Thyreoglobulin-Antikörper
  brief: Sucht Antikörper gegen ein Speichereiweiß der Schilddrüse.
  about: Sie richten sich gegen Thyreoglobulin, in dem die Schilddrüse ihre Hormone speichert.
  low: Ein niedriges oder negatives Ergebnis ist üblich.
  high: Ein erhöhter Wert kommt bei Autoimmunerkrankungen der Schilddrüse vor, aber auch bei Gesunden.
  factors: Sie können die Messung von Thyreoglobulin stören. Die Methoden unterscheiden sich je nach Labor.

tsh_receptor_antibodies:
  name: TSH-Rezeptor-Antikörper (TRAK)
  brief: Sucht Antikörper, die Ihre Schilddrüse antreiben können.
  about: Sie docken dort an, wo sonst TSH wirkt, und können die Schilddrüse zu stark anregen.
  low: Ein niedriges oder negatives Ergebnis ist üblich.
  high: Ein erhöhter Wert hängt meist mit Morbus Basedow zusammen, einer Überfunktion durch die eigene Abwehr.
  factors: Unter Behandlung sinken sie oft. Biotin kann das Ergebnis fälschlich erhöhen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft können sie das Kind erreichen und werden daher eng kontrolliert.

thyroglobulin:
  name: Thyreoglobulin
  brief: Ein Eiweiß, das nur im Schilddrüsengewebe entsteht.
  about: Es spiegelt die Menge an Schilddrüsengewebe wider und wird vor allem nach Operationen verfolgt.
  low: Nach Entfernung der Schilddrüse wird ein niedriger Wert erwartet. Auch Hormontabletten können ihn senken.
  high: Ein hoher Wert ist bei vergrößerter oder entzündeter Schilddrüse oder Jodmangel häufig. Nach einer Entfernung kann ein Anstieg Schilddrüsengewebe anzeigen. Das gehört abgeklärt.
  factors: Antikörper können ihn zu niedrig erscheinen lassen. Hohes TSH oder eine Gewebeprobe erhöhen ihn.

calcitonin:
  name: Calcitonin
  brief: Ein Hormon aus besonderen Zellen Ihrer Schilddrüse.
  about: Es stammt aus den C-Zellen und wird meist bei Schilddrüsenknoten oder nach einer Operation gemessen.
  low: Ein niedriger oder nicht messbarer Wert ist normal.
  high: Leichte Anstiege haben oft Gründe außerhalb der Schilddrüse, etwa schwächere Nieren. Ein deutlicher Anstieg kann an einer Vermehrung der C-Zellen liegen und gehört abgeklärt.
  factors: Magensäureblocker und Infekte können ihn erhöhen.
  remarks:
  - flag: high
    audience: man
    text: Männer haben meist etwas höhere Werte als Frauen.
  - flag: high
    audience: child
    text: Babys und Kleinkinder haben von Natur aus höhere Werte.
