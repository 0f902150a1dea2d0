total_cholesterol:
  name: Gesamtcholesterin
  brief: Zeigt das gesamte Cholesterin in Ihrem Blut.
  about: Der Körper baut aus Cholesterin Zellen und Hormone. Der Gesamtwert umfasst LDL und HDL.
  low: Ein niedriger Wert ist meist unbedenklich. Sehr niedrige Werte können an Mangelernährung, Leber oder überaktiver Schilddrüse liegen.
  high: Ein hoher Wert hängt oft mit Ernährung, Veranlagung oder träger Schilddrüse zusammen. Für das Herz zählen LDL und HDL.
  factors: Gesättigte Fette, Bewegung und Cholesterinsenker verändern ihn.
  remarks:
  - flag: high
    audience: woman
    text: In der Schwangerschaft und nach den Wechseljahren steigt er oft.
  - flag: high
    audience: child
    text: Bei Kindern liegt ein deutlich hoher Wert oft in der Familie.

ldl_cholesterol:
  name: LDL-Cholesterin
  brief: Das Cholesterin, das sich in Adern ablagern kann.
  about: LDL bringt Cholesterin ins Gewebe. Es wird oft das schlechte Cholesterin genannt.
  low: Ein niedriger Wert ist in der Regel gut für Herz und Gefäße.
  high: Ein hoher Wert kann über Jahre die Adern verengen. Oft liegt er an Ernährung, Veranlagung oder träger Schilddrüse.
  factors: Gesättigte Fette erhöhen ihn, Cholesterinsenker senken ihn. Berechnetes LDL ist bei hohen Triglyceriden ungenauer.
  remarks:
  - flag: high
    audience: adult
    text: Ihr Zielwert hängt von weiteren Risiken wie Blutdruck, Diabetes und Rauchen ab.
  - flag: high
    audience: child
    text: Bei Kindern ist ein deutlich hoher Wert oft erblich.

hdl_cholesterol:
  name: HDL-Cholesterin
  brief: Das Cholesterin auf dem Rückweg zur Leber.
  about: HDL sammelt überschüssiges Cholesterin ein. Es wird oft das gute Cholesterin genannt.
  low: Ein niedriger Wert geht mit höherem Herzrisiko einher, oft bei wenig Bewegung, Übergewicht oder hohen Triglyceriden.
  high: Ein hoher Wert ist meist unbedenklich. Sehr hohe Werte schützen aber nicht zusätzlich.
  factors: Veranlagung und regelmäßiger Sport beeinflussen ihn. Bei Krankheit sinkt er.
  remarks:
  - flag: low
    audience: adult
    text: Rauchen senkt den Wert.
  - flag: high
    audience: woman
    text: Frauen haben meist höhere Werte als Männer.

non_hdl_cholesterol:
  name: Non-HDL-Cholesterin
  brief: Alles Cholesterin, das sich in Adern ablagern kann.
  about: Das ist das Gesamtcholesterin ohne HDL. Es umfasst LDL und ähnliche Teilchen.
  low: Ein niedriger Wert ist in der Regel gut für die Adern.
  high: Ein hoher Wert steigert mit der Zeit das Herzrisiko und hängt oft mit Ernährung, Gewicht oder Veranlagung zusammen.
  factors: Eine Mahlzeit verändert ihn kaum. Cholesterinsenker senken ihn.

vldl_cholesterol:
  name: VLDL-Cholesterin
  brief: Cholesterin in den Teilchen, die Blutfette befördern.
  about: Mit VLDL verschickt die Leber Fett. Der Wert wird meist aus den Triglyceriden geschätzt.
  low: Ein niedriger Wert ist meist unbedenklich.
  high: Ein hoher Wert begleitet hohe Triglyceride, oft durch Süßes, Übergewicht oder hohen Blutzucker.
  factors: Essen vor dem Test erhöht ihn.

triglycerides:
  name: Triglyceride
  brief: Zeigt das wichtigste Fett in Ihrem Blut.
  about: Der Körper wandelt überschüssige Energie aus dem Essen in Triglyceride um und speichert sie.
  low: Ein niedriger Wert ist meist harmlos und kann an fettarmer Kost liegen.
  high: Ein hoher Wert hängt oft mit Süßem, Übergewicht, hohem Blutzucker oder Veranlagung zusammen. Sehr hohe Werte können die Bauchspeicheldrüse belasten.
  factors: Nach dem Essen steigen sie für Stunden, daher zählt, ob Sie nüchtern waren.
  remarks:
  - flag: high
    audience: adult
    text: Alkohol in den Tagen vor dem Test kann sie stark erhöhen.

cholesterol_hdl_ratio:
  name: Cholesterin-HDL-Quotient
  brief: Vergleicht Ihr gesamtes mit dem guten Cholesterin.
  about: Das Gesamtcholesterin wird durch HDL geteilt. Das gibt ein grobes Bild vom Herzrisiko.
  low: Ein niedriger Wert ist in der Regel günstig.
  high: Bei hohem Wert entfällt wenig Cholesterin auf HDL, was mit höherem Herzrisiko einhergeht.
  factors: Ernährung, Bewegung und Cholesterinsenker verschieben ihn.

ldl_hdl_ratio:
  name: LDL-HDL-Quotient
  brief: Vergleicht Ihr schlechtes und gutes Cholesterin.
  about: Er stellt das Cholesterin auf dem Weg ins Gewebe dem auf dem Rückweg zur Leber gegenüber.
  low: Ein niedriger Wert ist meist ein gutes Zeichen für die Adern.
  high: Ein hoher Wert entsteht durch hohes LDL, niedriges HDL oder beides. Am wichtigsten ist das LDL selbst.
  factors: Gesättigte Fette erhöhen ihn, Sport und Cholesterinsenker senken ihn.

triglyceride_hdl_ratio:
  name: Triglycerid-HDL-Quotient
  brief: Vergleicht Ihr Blutfett mit dem guten Cholesterin.
  about: Er deutet grob an, wie gut der Körper Fett und Zucker verarbeitet.
  low: Ein niedriger Wert ist in der Regel günstig.
  high: Ein hoher Wert begleitet oft Übergewicht oder eine schwächere Wirkung von Insulin.
  factors: Eine Mahlzeit erhöht ihn, und die Zahl hängt von den Einheiten des Labors ab.

atherogenic_coefficient:
  name: Atherogener Koeffizient
  brief: Zeigt das Gleichgewicht der Cholesterinarten.
  about: Er vergleicht Cholesterin, das sich in Adern ablagern kann, mit dem guten HDL.
  low: Ein niedriger Wert steht für einen größeren HDL-Anteil und ist unbedenklich.
  high: Bei hohem Wert überwiegen die Arten, die sich ablagern. Das steigert mit der Zeit das Herzrisiko.
  factors: Er wird berechnet und folgt daher dem Gesamtcholesterin und dem HDL.

apolipoprotein_a1:
  name: Apolipoprotein A1
  brief: Das wichtigste Eiweiß Ihres guten Cholesterins.
  about: Es bildet die HDL-Teilchen, die überschüssiges Cholesterin zur Leber bringen.
  low: Ein niedriger Wert begleitet meist niedriges HDL und geht mit höherem Herzrisiko einher.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Sport und Östrogen erhöhen ihn. Entzündungen und eine belastete Leber senken ihn.

apolipoprotein_b:
  name: Apolipoprotein B
  brief: Zeigt, wie viele Teilchen die Adern belasten können.
  about: Jedes LDL und jedes ähnliche Teilchen trägt eines dieser Eiweiße. So zeigt es deren Zahl.
  low: Ein niedriger Wert ist meist gut. Sehr niedrige Werte können erblich sein oder an schlechter Fettaufnahme liegen.
  high: Ein hoher Wert steigert mit der Zeit das Herzrisiko, auch bei unauffälligem LDL.
  factors: Ernährung, Gewicht, Schilddrüse und Cholesterinsenker wirken darauf. Eine Mahlzeit ändert wenig.

apob_apoa1_ratio:
  name: ApoB-ApoA1-Quotient
  brief: Vergleicht ungünstige und günstige Cholesterinteilchen.
  about: Er stellt das Haupteiweiß von LDL dem von HDL gegenüber.
  low: Ein niedriger Wert geht mit geringerem Herzrisiko einher.
  high: Ein hoher Wert zeigt vergleichsweise viele Teilchen, die sich in Adern ablagern können.
  factors: Bewegung, Gewicht und Cholesterinsenker verschieben ihn.

lipoprotein_a:
  name: Lipoprotein(a)
  brief: Ein erbliches Cholesterinteilchen mit Einfluss aufs Herzrisiko.
  about: Es ähnelt LDL, trägt aber ein weiteres Eiweiß. Vor allem die Gene bestimmen den Wert.
  low: Ein niedriger Wert ist häufig und günstig.
  high: Ein hoher Wert liegt meist in der Familie und steigert über viele Jahre das Risiko für Adern und eine Herzklappe.
  factors: Ernährung und Sport ändern ihn kaum. Nierenprobleme und Entzündungen können ihn erhöhen.

total_lipids:
  name: Gesamtlipide
  brief: Zeigt alle Fette in Ihrem Blut zusammen.
  about: Cholesterin, Triglyceride und andere Fette werden addiert. Die Einzelwerte sagen mehr.
  low: Ein niedriger Wert bedeutet oft wenig und kann an fettarmer Kost oder schlechter Fettaufnahme liegen.
  high: Ein hoher Wert entsteht meist durch hohes Cholesterin oder hohe Triglyceride.
  factors: Eine Mahlzeit vor dem Test erhöht ihn.

omega3_index:
  name: Omega-3-Index
  brief: Zeigt Ihre Omega-3-Zufuhr der letzten Monate.
  about: Er ist der Anteil von EPA und DHA, den Omega-3-Fetten aus Fisch und Algen, an den Fetten der roten Blutkörperchen.
  low: Ein niedriger Index zeigt meist, dass wenig fetter Fisch gegessen wird. Studien verbinden ihn mit dem Herzrisiko, der beste Zielwert ist aber offen.
  high: Ein hoher Index kommt meist von viel Fisch oder Omega-3-Präparaten.
  factors: Er folgt einer Ernährungsumstellung über drei bis vier Monate. Die Methoden der Labore unterscheiden sich.

beta_lipoproteins:
  name: Beta-Lipoproteine
  brief: Ein älteres Maß für cholesterintragende Teilchen.
  about: Es spiegelt grob LDL und verwandte Teilchen wider. Das LDL-Cholesterin hat es weitgehend abgelöst.
  low: Ein niedriger Wert ist meist unbedenklich.
  high: Ein hoher Wert geht meist mit hohem LDL-Cholesterin oder hohen Triglyzeriden einher.
  factors: Eine kürzliche Mahlzeit, Ernährung, Schilddrüse und Cholesterinsenker verändern ihn.
