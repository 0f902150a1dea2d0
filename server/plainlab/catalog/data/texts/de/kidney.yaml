creatinine:
  name: Kreatinin
  brief: Zeigt, wie gut Ihre Nieren Abfallstoffe ausscheiden.
  about: Die Muskeln bilden ständig Kreatinin, und die Nieren filtern es heraus.
  low: Ein niedriger Wert spiegelt meist weniger Muskeln wider und ist selten bedenklich.
  high: Ein hoher Wert kann heißen, dass die Nieren langsamer filtern. Er kommt auch bei wenig Flüssigkeit oder vielen Muskeln vor.
  factors: Fleisch, Kreatinpräparate, intensiver Sport und manche Schmerzmittel können ihn erhöhen.
  remarks:
  - flag: low
    audience: child
    text: Kinder haben weniger Muskeln und daher niedrigere Werte.
  - flag: low
    audience: childbearing_age
    text: In der Schwangerschaft sinkt er normalerweise.

egfr:
  name: Filterleistung der Nieren (eGFR)
  brief: Schätzt, wie schnell Ihre Nieren das Blut filtern.
  about: Sie wird aus Kreatinin und Angaben wie Alter und Geschlecht berechnet. Höher ist meist besser.
  low: Ein niedriger Wert kann langsameres Filtern bedeuten. Das kann vorübergehen, etwa bei wenig Flüssigkeit, daher zählt der Verlauf.
  high: Ein hoher Wert ist meist unbedenklich. Wenig Muskelmasse kann ihn höher erscheinen lassen.
  factors: Viele Muskeln, Fleisch oder Kreatinpräparate können ihn niedriger erscheinen lassen.
  remarks:
  - flag: low
    audience: older_adult
    text: Mit dem Alter lässt die Filterleistung allmählich nach. Einen starken Abfall erklärt das allein aber nicht.
  - flag: low
    audience: child
    text: Kinder brauchen eine eigene Formel. Die Formel für Erwachsene kann täuschen.

egfr_cystatin_c:
  name: eGFR nach Cystatin C
  brief: Eine zweite Schätzung der Filterleistung Ihrer Nieren.
  about: Sie nutzt das Eiweiß Cystatin C und hängt daher kaum von Muskeln oder Ernährung ab.
  low: Ein niedriger Wert kann heißen, dass die Nieren langsamer filtern. Am meisten sagt der Verlauf über Monate.
  high: Ein hoher Wert heißt meist, dass die Nieren gut filtern.
  factors: Kortison, eine überaktive Schilddrüse und Entzündungen können ihn niedriger erscheinen lassen.
  remarks:
  - flag: low
    audience: older_adult
    text: Mit dem Alter lässt die Filterleistung allmählich nach. Einen starken Abfall erklärt das allein aber nicht.

cystatin_c:
  name: Cystatin C
  brief: Ein Eiweiß, das die Filterleistung der Nieren zeigt.
  about: Fast alle Zellen bilden dieses kleine Eiweiß, und die Nieren entfernen es aus dem Blut.
  low: Ein niedriger Wert ist meist unbedenklich.
  high: Ein hoher Wert kann heißen, dass die Nieren langsamer filtern.
  factors: Muskeln spielen kaum eine Rolle. Kortison, Übergewicht und eine überaktive Schilddrüse können ihn erhöhen.

urea:
  name: Harnstoff
  brief: Ein Abfallstoff, den Ihre Nieren ausscheiden.
  about: Er entsteht in der Leber beim Abbau von Eiweiß und geht über die Nieren in den Urin.
  low: Ein niedriger Wert liegt oft an eiweißarmer Kost oder viel Flüssigkeit, selten an der Leber.
  high: Ein hoher Wert liegt oft an wenig Flüssigkeit oder viel Eiweiß und kann langsamere Nieren anzeigen.
  factors: Entwässernde Mittel, Kortison und Fieber können ihn erhöhen.
  remarks:
  - flag: low
    audience: childbearing_age
    text: In der Schwangerschaft sinkt er normalerweise.

bun:
  name: Harnstoff-Stickstoff (BUN)
  brief: Zeigt Eiweißabfall, den Ihre Nieren ausscheiden.
  about: Gemessen wird der Stickstoff im Harnstoff, der beim Abbau von Eiweiß übrig bleibt.
  low: Ein niedriger Wert liegt oft an eiweißarmer Kost oder viel Flüssigkeit, selten an der Leber.
  high: Ein hoher Wert liegt oft an wenig Flüssigkeit oder viel Eiweiß und kann langsamere Nieren anzeigen.
  factors: Entwässernde Mittel, Kortison und Fieber können ihn erhöhen.
  remarks:
  - flag: low
    audience: childbearing_age
    text: In der Schwangerschaft sinkt er normalerweise.

bun_creatinine_ratio:
  name: BUN-Kreatinin-Quotient
  brief: Vergleicht zwei Abfallstoffe, die Ihre Nieren ausscheiden.
  about: Er vergleicht Harnstoff-Stickstoff mit Kreatinin und hilft zu klären, warum einer davon abweicht.
  low: Ein niedriger Wert liegt oft an eiweißarmer Kost oder vielen Muskeln.
  high: Ein hoher Wert passt oft zu Flüssigkeitsmangel, seltener zu einer Blutung im Verdauungstrakt. Sind beide Werte normal, bedeutet er wenig.
  factors: Eiweißreiches Essen, Kortison und wenig Muskelmasse erhöhen ihn.

urea_creatinine_ratio:
  name: Harnstoff-Kreatinin-Quotient
  brief: Hilft, Flüssigkeitsmangel von schwächeren Nieren zu unterscheiden.
  about: Bei Wassermangel steigt Harnstoff stärker als Kreatinin. Der Vergleich gibt daher einen Hinweis.
  low: Ein niedriger Wert liegt oft an eiweißarmer Kost oder vielen Muskeln.
  high: Ein hoher Wert passt oft zu Flüssigkeitsmangel, seltener zu einer Blutung im Verdauungstrakt. Sind beide Werte normal, bedeutet er wenig.
  factors: Eiweißreiches Essen, Kortison und wenig Muskelmasse erhöhen ihn.

uric_acid:
  name: Harnsäure
  brief: Ein Abfallstoff, der Kristalle bilden kann.
  about: Sie entsteht beim Abbau von Purinen aus Zellen und Nahrung. Das meiste scheiden die Nieren aus.
  low: Ein niedriger Wert ist meist harmlos und kann an Medikamenten liegen.
  high: Ein hoher Wert macht oft keine Beschwerden, begünstigt aber Gicht und Nierensteine.
  factors: Fleisch, Meeresfrüchte, süße Getränke, entwässernde Mittel und schwächere Nieren erhöhen ihn.
  remarks:
  - flag: high
    audience: adult
    text: Alkohol, vor allem Bier, erhöht den Wert.
  - flag: high
    audience: woman
    text: Nach den Wechseljahren steigt er oft.

creatinine_clearance:
  name: Kreatinin-Clearance
  brief: Zeigt, wie viel Blut Ihre Nieren pro Minute reinigen.
  about: Sie vergleicht Kreatinin in Blut und Sammelurin oder wird mit einer Formel geschätzt.
  low: Ein niedriger Wert kann langsameres Filtern bedeuten oder dass beim Sammeln Urin fehlte.
  high: Ein hoher Wert entsteht oft durch zu langes Sammeln und kommt bei hohem Blutzucker vor.
  factors: Genaues Sammeln zählt am meisten. Auch Fleisch, Sport und Körpergröße wirken darauf.
  remarks:
  - flag: low
    audience: older_adult
    text: Mit dem Alter lässt die Filterleistung allmählich nach. Einen starken Abfall erklärt das allein aber nicht.
  - flag: high
    audience: childbearing_age
    text: In der Schwangerschaft steigt sie normalerweise.
