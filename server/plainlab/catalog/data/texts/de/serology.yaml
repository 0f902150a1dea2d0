hbsag:
  name: Hepatitis-B-Oberflächenantigen (HBsAg)
  brief: Sucht nach einer bestehenden Hepatitis B.
  about: HBsAg ist ein Eiweiß aus der Hülle des Hepatitis-B-Virus, das die Leber befällt.
  low: Negativ heißt, dass nichts auf eine bestehende Infektion hinweist. Eine Ansteckung der letzten Wochen oder Monate zeigt sich vielleicht noch nicht.
  high: Ein reaktives Ergebnis kann bedeuten, dass das Virus da ist, und braucht einen Bestätigungstest. Seit wann, zeigt es nicht.
  factors: Nach einer Hepatitis-B-Impfung kann es einige Wochen positiv sein.

anti_hbs:
  name: Hepatitis-B-Schutzantikörper (Anti-HBs)
  brief: Prüft den Schutz vor Hepatitis B.
  about: Der Körper bildet diese Antikörper nach einer Impfung oder einer überstandenen Infektion.
  low: Ein niedriger Wert bedeutet keine Impfung, eine schwache Antwort oder gesunkene Antikörper. Der Schutz kann trotz des Absinkens anhalten.
  high: Ein hohes oder positives Ergebnis bedeutet meist Schutz und ist kein Krankheitszeichen.
  factors: Der Wert sinkt über die Jahre. Blutprodukte können vorübergehend Antikörper übertragen.

anti_hbc_total:
  name: Hepatitis-B-Core-Antikörper (Anti-HBc)
  brief: Zeigt, ob Sie je Kontakt mit Hepatitis B hatten.
  about: Sie entstehen durch das Virus selbst, nicht durch die Impfung, und bleiben meist lebenslang.
  low: Negativ heißt, dass nichts auf einen Kontakt hinweist. Eine ganz frische Infektion zeigt sich vielleicht noch nicht.
  high: Positiv bedeutet eine frühere oder bestehende Infektion, was HBsAg und Anti-HBs klären helfen. Für sich allein kann es ein Fehlalarm sein.
  factors: Infusionen mit Antikörpern können es eine Zeit lang positiv machen.

anti_hbc_igm:
  name: Hepatitis B, Anti-HBc-IgM
  brief: Sucht nach einer frischen Hepatitis B.
  about: Diese frühen Antikörper treten in den ersten Monaten einer Infektion auf.
  low: Negativ spricht gegen eine frische Infektion, schließt eine ganz neue oder lange bestehende aber nicht aus.
  high: Positiv kann eine frische Infektion oder den Schub einer alten bedeuten. Weitere Hepatitis-B-Tests müssen das bestätigen.
  factors: Sie schwinden in etwa einem halben Jahr. Schwache Ergebnisse können falsch sein.

hbeag:
  name: Hepatitis-B-e-Antigen (HBeAg)
  brief: Zeigt, wie aktiv eine Hepatitis B ist.
  about: Das Virus bildet dieses Eiweiß, während es sich vermehrt. Der Test ist für Menschen mit bekannter Infektion gedacht.
  low: Negativ bedeutet keine oder eine weniger aktive Infektion. Manche Virusformen vermehren sich ohne dieses Eiweiß.
  high: Positiv heißt meist, dass sich das Virus vermehrt und leichter übertragen wird. Die Viruslast bestätigt das.
  factors: Es ändert sich mit der Phase der Infektion und der Behandlung.

anti_hbe:
  name: Hepatitis-B-e-Antikörper (Anti-HBe)
  brief: Hilft, die Phase einer Hepatitis B zu bestimmen.
  about: Diese Antikörper treten oft auf, wenn der Körper das Virus unter Kontrolle bringt.
  low: Ohne Infektion ist negativ üblich. Mit Infektion kann es eine frühere oder aktivere Phase anzeigen.
  high: Positiv bedeutet oft eine ruhigere oder überstandene Infektion. Es beweist nicht, dass das Virus weg ist.
  factors: Sie können unter Behandlung entstehen, nicht aber durch die Impfung.

anti_hcv:
  name: Hepatitis-C-Antikörper
  brief: Sucht nach einem Kontakt mit Hepatitis C.
  about: Der Test findet Antikörper gegen dieses Lebervirus, nicht das Virus selbst.
  low: Negativ heißt, dass nichts auf einen Kontakt hinweist. Eine Ansteckung der letzten Monate zeigt sich vielleicht noch nicht.
  high: Reaktiv kann eine bestehende oder ausgeheilte Infektion oder einen Fehlalarm bedeuten. Das klärt erst ein Test auf das Virus selbst (PCR).
  factors: Die Antikörper bleiben nach der Heilung. Eine schwache Abwehr kann sie verzögern.

hepatitis_a_igg:
  name: Hepatitis-A-IgG
  brief: Prüft den Schutz vor Hepatitis A.
  about: Diese bleibenden Antikörper entstehen nach Impfung oder Infektion mit dem Lebervirus, das über Essen und Wasser übertragen wird.
  low: Negativ heißt, dass kein Schutz erkennbar ist. Eine ganz neue Infektion zeigt sich vielleicht noch nicht.
  high: Positiv bedeutet meist dauerhaften Schutz durch Impfung oder frühere Infektion.
  factors: Nach einer Impfung erscheinen sie erst in einigen Wochen.

hepatitis_a_igm:
  name: Hepatitis-A-IgM
  brief: Sucht nach einer frischen Hepatitis A.
  about: Diese frühen Antikörper treten mit den ersten Beschwerden auf und schwinden binnen Monaten.
  low: Negativ spricht gegen eine frische Infektion, außer der Test kam sehr früh.
  high: Positiv kann eine frische Infektion bedeuten. Ohne Beschwerden oder erhöhte Leberwerte ist es oft ein Fehlalarm und muss bestätigt werden.
  factors: Eine kürzliche Hepatitis-A-Impfung kann es positiv machen.

hiv_screen:
  name: HIV-Suchtest
  brief: Ein erster Test auf HIV.
  about: Er sucht nach Antikörpern gegen HIV und oft auch nach einem Eiweiß des Virus.
  low: Negativ heißt, dass nichts auf HIV hinweist. Eine Ansteckung der letzten Wochen, je nach Test bis zu drei Monaten, zeigt sich vielleicht noch nicht.
  high: Ein reaktives Ergebnis ist keine Diagnose, denn Fehlalarme kommen vor, und es braucht immer einen Bestätigungstest. Bestätigt sich HIV, ermöglicht die heutige Behandlung ein langes, gesundes Leben.
  factors: Mittel zur HIV-Vorbeugung können ein positives Ergebnis verzögern. Andere Infekte oder Immunkrankheiten können ein falsches auslösen.

syphilis_antibodies:
  name: Syphilis-Antikörper
  brief: Sucht nach früherer oder bestehender Syphilis.
  about: Der Test findet Antikörper gegen den Erreger der Syphilis, einer heilbaren Infektion.
  low: Negativ heißt, dass nichts auf einen Kontakt hinweist. Eine Ansteckung der letzten Wochen zeigt sich vielleicht noch nicht.
  high: Reaktiv kann eine bestehende oder längst behandelte Infektion oder einen Fehlalarm bedeuten. Es braucht Bestätigungstests.
  factors: Die Antikörper bleiben meist lebenslang, auch nach der Heilung. Immunkrankheiten können das Ergebnis verfälschen.

rpr:
  name: RPR / VDRL (Syphilis-Test)
  brief: Sucht aktive Syphilis und prüft die Behandlung.
  about: Der Test findet Antikörper, die bei Syphilis, aber auch bei anderen Zuständen steigen.
  low: Negativ spricht gegen eine aktive Syphilis, kann ein sehr frühes oder spätes Stadium aber übersehen.
  high: Ein reaktives Ergebnis muss ein gezielter Syphilis-Test bestätigen, denn Fehlalarme sind recht häufig.
  factors: Virusinfekte, kürzliche Impfungen und Immunkrankheiten können ihn reaktiv machen. Nach einer Behandlung sinkt er.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Eine Schwangerschaft kann einen Fehlalarm auslösen, doch gerade dann ist rasche Klärung wichtig.

rubella_igg:
  name: Röteln-IgG
  brief: Prüft den Schutz vor Röteln.
  about: Diese bleibenden Antikörper entstehen nach der Impfung oder nach Röteln, einer Viruskrankheit mit Ausschlag.
  low: Ein niedriges oder negatives Ergebnis heißt, dass der Schutz fehlt oder nicht nachweisbar ist.
  high: Ein positives Ergebnis bedeutet meist Schutz. Eine hohe Zahl ist kein Krankheitszeichen.
  factors: Der Wert kann über die Jahre sinken, und Labore nutzen verschiedene Grenzen.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Der Schutz ist vor einer Schwangerschaft wichtig, da Röteln dem Ungeborenen schaden können.

rubella_igm:
  name: Röteln-IgM
  brief: Sucht nach frischen Röteln.
  about: Diese frühen Antikörper treten einige Tage nach dem Ausschlag auf und schwinden über Wochen.
  low: Negativ spricht gegen eine frische Infektion, kann sie in den ersten Tagen aber übersehen.
  high: Positiv kann eine frische Infektion oder Impfung bedeuten. Wo Röteln selten sind, sind Fehlalarme häufig, daher braucht es eine Bestätigung.
  factors: Andere Viren und der Rheumafaktor können den Test anschlagen lassen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft ist eine rasche Klärung wichtig.

toxoplasma_igg:
  name: Toxoplasma-IgG
  brief: Prüft auf früheren Kontakt mit Toxoplasmen.
  about: Dieser häufige Parasit wird über rohes Fleisch, Erde und Katzenkot übertragen. Die meisten bemerken ihn nie.
  low: Negativ heißt, dass nichts auf einen Kontakt hinweist. Eine ganz neue Infektion zeigt sich vielleicht noch nicht.
  high: Positiv bedeutet meist eine alte Infektion, die bei gesunder Abwehr selten Probleme macht.
  factors: Die Antikörper bleiben lebenslang. IgM und ein Aviditätstest helfen, den Zeitpunkt einzugrenzen.

toxoplasma_igm:
  name: Toxoplasma-IgM
  brief: Sucht nach einer frischen Toxoplasmose.
  about: Diese Antikörper treten ein bis zwei Wochen nach dem ersten Kontakt mit dem Parasiten auf.
  low: Negativ macht eine frische Infektion unwahrscheinlich, außer in den allerersten Tagen.
  high: Positiv kann eine frische Infektion, verbliebene Antikörper oder einen Fehlalarm bedeuten. Es braucht Bestätigungstests.
  factors: Sie können über ein Jahr bleiben und verraten allein nicht den Zeitpunkt der Infektion.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft ist rasche Klärung wichtig, da eine Erstinfektion das Kind erreichen kann.

cmv_igg:
  name: Zytomegalievirus (CMV) IgG
  brief: Prüft auf früheren Kontakt mit einem sehr häufigen Virus.
  about: Viele stecken sich irgendwann mit CMV an, oft ohne Beschwerden. Danach ruht es im Körper.
  low: Negativ heißt, dass nichts auf einen Kontakt hinweist. Eine ganz neue Infektion zeigt sich vielleicht noch nicht.
  high: Positiv bedeutet meist eine alte Infektion. Eine hohe Zahl heißt nicht, dass das Virus aktiv ist.
  factors: Die Antikörper bleiben lebenslang. Babys können monatelang die der Mutter tragen.

cmv_igm:
  name: Zytomegalievirus (CMV) IgM
  brief: Sucht nach frischer CMV-Aktivität.
  about: Diese Antikörper treten bei der ersten Infektion auf und manchmal, wenn das ruhende Virus erwacht.
  low: Negativ spricht gegen eine frische Infektion, kann eine sehr frühe aber übersehen.
  high: Positiv kann eine neue oder wieder erwachte Infektion oder einen Fehlalarm bedeuten. Das klären weitere Tests.
  factors: Sie können monatelang bleiben, und das Epstein-Barr-Virus kann den Test anschlagen lassen.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft ist es wichtig, bald zu klären, ob die Infektion neu ist.

ebv_vca_igg:
  name: Epstein-Barr-Virus VCA-IgG
  brief: Prüft auf Kontakt mit dem Erreger des Drüsenfiebers.
  about: Fast alle stecken sich irgendwann mit diesem Virus an. Die Antikörper gegen seine Kapsel bleiben lebenslang.
  low: Negativ bedeutet keinen erkennbaren Kontakt oder einen sehr frühen Test.
  high: Positiv bedeutet meist eine frühere Infektion. Eine hohe Zahl allein zeigt keine aktive an.
  factors: Zusammen mit VCA-IgM und EBNA-IgG lässt sich der Zeitpunkt eingrenzen.

ebv_vca_igm:
  name: Epstein-Barr-Virus VCA-IgM
  brief: Sucht nach einer frischen Epstein-Barr-Infektion.
  about: Diese frühen Antikörper treten beim Pfeifferschen Drüsenfieber auf und schwinden in wenigen Monaten.
  low: Negativ spricht gegen eine frische Infektion, kann sie in den ersten Tagen aber übersehen.
  high: Positiv bedeutet oft eine frische Infektion, vor allem wenn EBNA-IgG noch negativ ist. Weitere Tests helfen, das zu bestätigen.
  factors: CMV und andere Viren können das Ergebnis verfälschen.

ebv_ebna_igg:
  name: Epstein-Barr-Virus EBNA-IgG
  brief: Prüft auf eine länger zurückliegende Epstein-Barr-Infektion.
  about: Diese späten Antikörper treten einige Monate nach der Infektion auf und bleiben dann.
  low: Negativ bedeutet noch keinen Kontakt oder eine frische Infektion. Wenige Menschen bilden sie nie.
  high: Positiv heißt, dass die erste Infektion Monate oder Jahre zurückliegt. Das ist sehr häufig.
  factors: Eine geschwächte Abwehr kann sie senken.

hsv_igg:
  name: Herpes-simplex-IgG
  brief: Prüft auf früheren Kontakt mit dem Herpesvirus.
  about: Dieses sehr häufige Virus verursacht Lippenherpes und ähnliche Bläschen. Es ruht im Körper, oft ohne Beschwerden.
  low: Negativ heißt, dass nichts auf einen Kontakt hinweist. Eine Ansteckung der letzten Monate zeigt sich vielleicht noch nicht.
  high: Positiv bedeutet früheren Kontakt, keinen Ausbruch, und verrät weder Zeit noch Stelle. Schwache Ergebnisse brauchen manchmal eine Bestätigung.
  factors: Manche Tests trennen Typ 1 und 2, andere fassen sie zusammen.

hsv_igm:
  name: Herpes-simplex-IgM
  brief: Ein grober Test auf frische Herpesaktivität.
  about: Diese Antikörper können bei der ersten Infektion oder einem späteren Ausbruch auftreten. Ein Abstrich aus einem frischen Bläschen ist verlässlicher.
  low: Negativ schließt eine neue Infektion oder einen Ausbruch nicht aus.
  high: Positiv kann frische Aktivität bedeuten, doch Fehlalarme sind häufig. Es beweist keine neue Ansteckung und braucht eine Bestätigung.
  factors: Verwandte Viren wie das Windpocken- oder Epstein-Barr-Virus können den Test anschlagen lassen.

varicella_igg:
  name: Windpocken-IgG (Varizellen)
  brief: Prüft den Schutz vor Windpocken.
  about: Diese Antikörper entstehen nach Windpocken oder der Impfung. Dasselbe Virus kann später Gürtelrose auslösen.
  low: Negativ heißt, dass kein Schutz nachweisbar ist.
  high: Positiv bedeutet meist Schutz vor Windpocken, nicht aber vor Gürtelrose.
  factors: Der Test kann die niedrigeren Werte nach einer Impfung übersehen.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Der Schutz ist vor einer Schwangerschaft wichtig, da Windpocken dann riskanter sind.

measles_igg:
  name: Masern-IgG
  brief: Prüft den Schutz vor Masern.
  about: Diese bleibenden Antikörper entstehen nach der Impfung oder nach Masern.
  low: Bei einem niedrigen oder negativen Ergebnis ist kein Schutz nachweisbar. Vollständig Geimpfte können trotzdem geschützt sein.
  high: Ein positives Ergebnis bedeutet meist Schutz und keine bestehende Krankheit.
  factors: Nach der Impfung sind die Werte oft niedriger als nach der Krankheit.

borrelia_igg:
  name: Borrelien-IgG
  brief: Prüft auf Kontakt mit Borrelien aus Zecken.
  about: Diese Antikörper entstehen erst mehrere Wochen nach dem Stich einer infizierten Zecke.
  low: Negativ macht eine länger bestehende Infektion unwahrscheinlich, kann eine frühe aber übersehen.
  high: Positiv kann eine frühere oder bestehende Infektion oder einen Fehlalarm bedeuten. Es braucht einen Bestätigungstest und zählt nur zusammen mit Beschwerden.
  factors: Sie können nach der Heilung jahrelang bleiben und schützen nicht vor neuer Ansteckung.

borrelia_igm:
  name: Borrelien-IgM
  brief: Sucht nach einer frühen Borreliose.
  about: Das sind die ersten Antikörper, einige Wochen nach dem Stich einer infizierten Zecke.
  low: Negativ schließt eine frühe Infektion nicht aus. Eine Wanderröte zählt auch bei negativem Test.
  high: Positiv kann eine frische Infektion bedeuten und braucht einen Bestätigungstest. Bei langen Beschwerden ohne IgG ist es meist ein Fehlalarm.
  factors: Viren und Immunkrankheiten können den Test anschlagen lassen. Nach frühen Antibiotika kann er negativ bleiben.

h_pylori_igg:
  name: Helicobacter-pylori-IgG
  brief: Prüft auf Kontakt mit einem häufigen Magenkeim.
  about: H. pylori kann in der Magenschleimhaut leben und Reizungen oder Geschwüre auslösen. Der Test findet Antikörper dagegen.
  low: Negativ macht eine Infektion unwahrscheinlich, kann eine frische aber übersehen.
  high: Positiv bedeutet eine frühere oder bestehende Infektion. Ein Atem- oder Stuhltest zeigt, ob der Keim noch da ist.
  factors: Die Antikörper können nach einer Behandlung jahrelang bleiben und zeigen deren Erfolg daher nicht.

sars_cov2_igg:
  name: COVID-19 (SARS-CoV-2) IgG
  brief: Prüft auf eine frühere Corona-Infektion oder Impfung.
  about: Der Test findet Antikörper gegen das Coronavirus. Ob Sie gerade infiziert sind, zeigt er nicht.
  low: Negativ heißt, dass keine Antikörper gefunden wurden. Sie können geschwunden oder noch nicht gebildet sein.
  high: Positiv bedeutet eine frühere Infektion oder Impfung. Kein Wert garantiert Schutz.
  factors: Die meisten Impfstoffe erzeugen nur Antikörper gegen das Spike-Eiweiß, und die Tests messen Verschiedenes.

widal_typhi_o:
  name: Widal-Test, S. Typhi O
  brief: Sucht nach Antikörpern gegen Typhus-Bakterien.
  about: Der Widal-Test zeigt, wie stark sich Blut verdünnen lässt und noch mit dem Antigen S. Typhi O reagiert.
  low: Ein niedriger Titer schließt eine Infektion nicht aus, vor allem in der ersten Fieberwoche.
  high: Ein erhöhter Titer kann auf eine aktuelle oder frühere Infektion oder eine Impfung folgen. Ein einzelner Wert reicht nicht aus, eine Blutkultur ist zuverlässiger.
  factors: Malaria, Dengue und andere Infektionen können den Test anschlagen lassen. Übliche Titer hängen von der Region ab, frühe Antibiotika können ihn niedrig halten.

widal_typhi_h:
  name: Widal-Test, S. Typhi H
  brief: Sucht nach Antikörpern gegen Typhus-Bakterien.
  about: Der Widal-Test zeigt, wie stark sich Blut verdünnen lässt und noch mit dem Antigen S. Typhi H reagiert.
  low: Ein niedriger Titer schließt eine Infektion nicht aus, vor allem in der ersten Fieberwoche.
  high: Ein erhöhter Titer kann auf eine aktuelle oder frühere Infektion oder eine Impfung folgen. Ein einzelner Wert reicht nicht aus, eine Blutkultur ist zuverlässiger.
  factors: Malaria, Dengue und andere Infektionen können den Test anschlagen lassen. Übliche Titer hängen von der Region ab, frühe Antibiotika können ihn niedrig halten.

widal_paratyphi_a:
  name: Widal-Test, S. Paratyphi A
  brief: Sucht nach Antikörpern gegen Paratyphus-Bakterien.
  about: Der Widal-Test zeigt, wie stark sich Blut verdünnen lässt und noch mit dem Antigen S. Paratyphi A reagiert.
  low: Ein niedriger Titer schließt eine Infektion nicht aus, vor allem in der ersten Fieberwoche.
  high: Ein erhöhter Titer kann auf eine aktuelle oder frühere Infektion oder eine Impfung folgen. Ein einzelner Wert reicht nicht aus, eine Blutkultur ist zuverlässiger.
  factors: Malaria, Dengue und andere Infektionen können den Test anschlagen lassen. Übliche Titer hängen von der Region ab, frühe Antibiotika können ihn niedrig halten.

widal_paratyphi_b:
  name: Widal-Test, S. Paratyphi B
  brief: Sucht nach Antikörpern gegen Paratyphus-Bakterien.
  about: Der Widal-Test zeigt, wie stark sich Blut verdünnen lässt und noch mit dem Antigen S. Paratyphi B reagiert.
  low: Ein niedriger Titer schließt eine Infektion nicht aus, vor allem in der ersten Fieberwoche.
  high: Ein erhöhter Titer kann auf eine aktuelle oder frühere Infektion oder eine Impfung folgen. Ein einzelner Wert reicht nicht aus, eine Blutkultur ist zuverlässiger.
  factors: Malaria, Dengue und andere Infektionen können den Test anschlagen lassen. Übliche Titer hängen von der Region ab, frühe Antibiotika können ihn niedrig halten.

dengue_ns1:
  name: Dengue-NS1-Antigen
  brief: Sucht in den ersten Fiebertagen nach Dengue.
  about: NS1 ist ein Eiweiß des Dengue-Virus. Es ist etwa in der ersten Krankheitswoche im Blut.
  low: Negativ schließt Dengue nicht aus, vor allem nach den ersten Tagen oder bei einer Zweitinfektion.
  high: Positiv spricht meist für eine aktuelle Dengue-Infektion, die rasch ärztlich betreut werden sollte.
  factors: Am wichtigsten ist, an welchem Krankheitstag die Probe genommen wurde.

dengue_igm:
  name: Dengue-IgM
  brief: Sucht nach einer frischen Dengue-Infektion.
  about: Diese Antikörper erscheinen etwa am fünften Krankheitstag und bleiben rund drei Monate.
  low: Negativ schließt Dengue in den ersten Fiebertagen nicht aus.
  high: Positiv kann eine aktuelle oder kürzliche Infektion bedeuten. Beurteilt wird es mit Ihren Beschwerden und weiteren Tests.
  factors: Verwandte Viren wie Zika und Impfungen gegen Dengue oder Gelbfieber können den Test anschlagen lassen.

dengue_igg:
  name: Dengue-IgG
  brief: Zeigt früheren Kontakt mit dem Dengue-Virus.
  about: Diese Antikörper bilden sich etwa ab der zweiten Woche einer Erstinfektion und bleiben über Jahre.
  low: Negativ heißt, dass keine Antikörper gefunden wurden. Früh in einer Infektion können sie fehlen.
  high: Positiv zeigt meist eine frühere Infektion, bei einer erneuten steigt der Wert früh. Schutz vor allen Dengue-Typen bedeutet das nicht.
  factors: Verwandte Viren wie Zika und Impfungen gegen Dengue oder Gelbfieber können den Test anschlagen lassen.

chagas_antibodies:
  name: Chagas-Antikörper
  brief: Suchtest auf die Chagas-Krankheit.
  about: Gesucht werden Antikörper gegen Trypanosoma cruzi. Der Parasit wird in Amerika durch Raubwanzen und von der Mutter auf das Kind übertragen.
  low: Negativ heißt, dass keine Antikörper gefunden wurden. Sie brauchen einige Wochen, um sich zu bilden.
  high: Positiv muss erst durch einen zweiten Test anderer Art geprüft werden.
  factors: Verwandte Parasiten wie Leishmanien können den Test anschlagen lassen. Babys tragen monatelang die Antikörper der Mutter.

malaria_parasites:
  name: Malaria-Mikroskopie
  brief: Sucht im Blut nach Malaria-Erregern.
  about: Ein Tropfen Blut wird gefärbt und unter dem Mikroskop untersucht.
  low: Ein einzelner negativer Befund schließt Malaria nicht aus. Bei anhaltendem Fieber wird er oft wiederholt.
  high: Erreger im Blut sprechen für Malaria, die noch am selben Tag ärztlich versorgt werden muss.
  factors: Die Zahl der Erreger schwankt innerhalb von Stunden, und Malariamittel können sie verbergen.
