crp:
  name: C-reaktives Protein (CRP)
  brief: Zeigt, ob im Körper eine Entzündung besteht.
  about: Die Leber bildet CRP bei Entzündungen binnen Stunden. Ort und Ursache zeigt es nicht.
  low: Ein niedriger Wert ist üblich und spricht gegen eine starke Entzündung.
  high: Ein hoher Wert begleitet meist einen Infekt, eine Verletzung oder eine entzündliche Erkrankung.
  factors: Schon eine Erkältung, Impfung oder Operation erhöht ihn. Nach der Genesung sinkt er binnen Tagen.
  remarks:
  - flag: high
    audience: adult
    text: Rauchen und Übergewicht können ihn leicht erhöht halten.

hs_crp:
  name: Hochsensitives CRP
  brief: Erfasst schon leichte Entzündungen im Körper.
  about: Dieser feinere CRP-Test misst sehr kleine Mengen. Oft hilft er, das Herzrisiko einzuschätzen.
  low: Ein niedriger Wert ist günstig.
  high: Ein leichter, dauerhafter Anstieg geht mit höherem Herzrisiko einher. Ein starker kommt meist von Infekt oder Verletzung.
  factors: Eine Erkältung, entzündetes Zahnfleisch, intensiver Sport und Übergewicht erhöhen ihn.
  remarks:
  - flag: high
    audience: adult
    text: Auch Rauchen und Mittel mit Östrogen können ihn erhöhen.

esr:
  name: Blutsenkung (BSG)
  brief: Ein langsames, allgemeines Zeichen für Entzündung.
  about: Sie misst, wie weit rote Blutkörperchen in einer Stunde absinken. Bei Entzündung sinken sie schneller.
  low: Ein niedriger Wert bedeutet meist nichts.
  high: Ein hoher Wert kommt bei Infekten, Entzündungen oder Blutarmut vor. Die Ursache zeigt er nicht.
  factors: Er ändert sich langsam und kann nach einer Krankheit wochenlang hoch bleiben.
  remarks:
  - flag: high
    audience: older_adult
    text: Im Alter steigt er auch bei guter Gesundheit etwas.
  - flag: high
    audience: childbearing_age
    text: Periode, Schwangerschaft und Pille können ihn erhöhen.

esr_2h:
  name: Blutsenkung nach 2 Stunden
  brief: Die zweite Ablesung dieses allgemeinen Entzündungszeichens.
  about: Sie zeigt, wie weit rote Blutkörperchen nach zwei Stunden gesunken sind, und ergänzt den ersten Wert kaum.
  low: Ein niedriger Wert bedeutet meist nichts.
  high: Ein hoher Wert kommt bei Infekten, Entzündungen oder Blutarmut vor. Die Ursache zeigt er nicht.
  factors: Ein warmer Raum und ein schräges Röhrchen können den Wert erhöhen.

procalcitonin:
  name: Procalcitonin
  brief: Hilft, bakterielle Infekte von anderen Ursachen zu unterscheiden.
  about: Der Körper setzt es vor allem bei Bakterien frei, bei Viren viel weniger.
  low: Ein niedriger Wert macht einen ausgedehnten bakteriellen Infekt unwahrscheinlicher, schließt einen frühen oder örtlichen aber nicht aus.
  high: Ein hoher Wert kann mit einem bakteriellen Infekt zusammenhängen, der rasch behandelt werden muss.
  factors: Operationen, schwere Verletzungen und schwächere Nieren können ihn auch ohne Infekt erhöhen.
  remarks:
  - flag: high
    audience: child
    text: In den ersten Lebenstagen ist er von Natur aus hoch.

interleukin_6:
  name: Interleukin-6
  brief: Ein früher Botenstoff der Entzündung.
  about: Abwehrzellen setzen es zu Beginn einer Entzündung frei. Es löst Fieber und die Bildung von CRP aus.
  low: Ein niedriger oder nicht messbarer Wert ist üblich.
  high: Ein hoher Wert begleitet Infekte, Verletzungen oder entzündliche Erkrankungen, ohne sie zu unterscheiden.
  factors: Er ändert sich binnen Stunden. Intensiver Sport und Übergewicht erhöhen ihn.

antistreptolysin_o:
  name: Antistreptolysin O (ASL)
  brief: Zeigt kürzlichen Kontakt mit Streptokokken.
  about: Der Körper bildet diese Antikörper nach einem Infekt mit Streptokokken, etwa einer Mandelentzündung.
  low: Ein niedriger Wert macht einen kürzlichen Infekt unwahrscheinlicher, doch es kann noch zu früh sein.
  high: Ein hoher Wert weist auf Streptokokken in den letzten Wochen oder Monaten hin. Der Infekt muss nicht mehr bestehen.
  factors: Er ist einige Wochen nach dem Infekt am höchsten und kann monatelang erhöht bleiben.
  remarks:
  - flag: high
    audience: child
    text: Schulkinder haben oft höhere Werte, weil sie Streptokokken häufig begegnen.

seromucoids:
  name: Seromukoide
  brief: Ein älterer Test auf Entzündungen.
  about: Seromukoide sind zuckerhaltige Bluteiweiße, von denen die Leber bei Entzündungen mehr bildet.
  low: Ein niedriger Wert ist für sich allein selten von Bedeutung. Er kommt bei Lebererkrankungen oder Eiweißverlust vor.
  high: Ein hoher Wert spricht für eine Entzündung oder Gewebeschädigung, zeigt aber weder Ursache noch Ort.
  factors: Kürzliche Infekte, Operationen und Verletzungen erhöhen ihn. Methoden und Einheiten unterscheiden sich je nach Labor.
