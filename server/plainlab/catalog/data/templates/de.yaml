month_pattern: MMMM y
position:
  far_below: Deutlich unter dem Referenzbereich.
  below: Unter dem Referenzbereich.
  slightly_below: Etwas unter dem Referenzbereich.
  near_low: Im Referenzbereich, nahe der unteren Grenze.
  within: Im Referenzbereich des Labors.
  near_high: Im Referenzbereich, nahe der oberen Grenze.
  slightly_above: Etwas über dem Referenzbereich.
  above: Über dem Referenzbereich.
  far_above: Deutlich über dem Referenzbereich.
  as_expected: Das entspricht dem erwarteten Ergebnis.
  not_as_expected: Das weicht vom erwarteten Ergebnis ab.
  positive: Dieser Test ist normalerweise negativ. Sprechen Sie das in der Praxis an.
  lab_marked: Das Labor hat dieses Ergebnis markiert. Sprechen Sie es in der Praxis an.
  no_range: Das Labor hat keinen Referenzbereich angegeben.
  no_matching_range: Keiner der angegebenen Bereiche passt eindeutig.
  undetermined: Lässt sich nicht genau mit dem Referenzbereich vergleichen.
result:
  far_below: Das Ergebnis liegt mit {value} deutlich unter dem Referenzbereich des Labors ({range}).
  below: Das Ergebnis liegt mit {value} unter dem Referenzbereich des Labors ({range}).
  slightly_below: Das Ergebnis liegt mit {value} etwas unter dem Referenzbereich des Labors ({range}).
  near_low: Das Ergebnis liegt mit {value} im Referenzbereich des Labors ({range}), nahe der unteren Grenze. Für sich allein ist das meist kein Grund zur Sorge.
  within: Das Ergebnis liegt mit {value} im Referenzbereich des Labors ({range}).
  near_high: Das Ergebnis liegt mit {value} im Referenzbereich des Labors ({range}), nahe der oberen Grenze. Für sich allein ist das meist kein Grund zur Sorge.
  slightly_above: Das Ergebnis liegt mit {value} etwas über dem Referenzbereich des Labors ({range}).
  above: Das Ergebnis liegt mit {value} über dem Referenzbereich des Labors ({range}).
  far_above: Das Ergebnis liegt mit {value} deutlich über dem Referenzbereich des Labors ({range}).
  as_expected: Das Ergebnis lautet {value} und entspricht dem, was das Labor erwartet ({range}).
  not_as_expected: Das Ergebnis lautet {value} und weicht von dem ab, was das Labor erwartet ({range}).
  positive: Das Ergebnis lautet {value}. Dieser Test ist normalerweise negativ.
  lab_marked: Das Ergebnis lautet {value}. Das Labor hat es als auffällig markiert.
  no_range: Das Ergebnis lautet {value}. Das Labor hat keinen Referenzbereich angegeben, daher kann Plainlab nicht sagen, ob es niedrig oder hoch ist.
  no_matching_range: Das Ergebnis lautet {value}. Es ist nicht klar, welcher Bereich des Labors gilt ({range}).
  undetermined: Das Ergebnis lautet {value} und lässt sich nicht genau mit dem Referenzbereich des Labors vergleichen ({range}).
  word: "Das Ergebnis lautet {value}. Das Labor hat kein erwartetes Ergebnis angegeben."
caveat:
  protection: "Hier bedeutet das meist Schutz, keine Krankheit."
  no_protection: "Der Test zeigt keinen Schutz."
  screening: "Ein Suchtest ist keine Diagnose und braucht eine weitere Untersuchung."
  pregnancy: "In der Schwangerschaft steigt der Wert meist, daher kann dieser Bereich zu niedrig sein."
range:
  female: Verwendet wird der Bereich für Frauen.
  male: Verwendet wird der Bereich für Männer.
  age: Verwendet wird der Bereich für das Alter am Tag der Untersuchung.
  special_condition: "Das Labor nennt diesen Bereich für einen Sonderfall: {condition}. Sonst gilt er möglicherweise nicht."
  child: Bei Kindern ändern sich die Bereiche mit dem Alter. Prüfen Sie, ob das Labor das richtige Alter verwendet hat.
  alternative: "Das Ergebnis liegt in dem Bereich ({range}), den das Labor für einen Sonderfall nennt: {condition}."
cycle:
  follicular: In der Follikelphase des Zyklus gemessen.
  ovulatory: In der Ovulationsphase des Zyklus gemessen.
  luteal: In der Lutealphase des Zyklus gemessen.
  none: Für dieses Datum gibt es keine Zyklusdaten.
  pregnancy: Während der Schwangerschaft gemessen.
  contraception: Unter hormoneller Verhütung gemessen.
  fertility_treatment: Während einer Kinderwunschbehandlung gemessen.
  menopause: In oder nach den Wechseljahren gemessen.
  log_period: Dieses Hormon schwankt im Zyklus. Tragen Sie die Periode ein oder legen Sie die Phase im Befund fest, damit der passende Bereich verwendet wird.
  matching_range: Verwendet wird der Bereich für diese Zeit.
  general_range: Das Labor nennt für diese Zeit keinen eigenen Bereich, daher passt dieser möglicherweise nicht.
  different_phases: Die beiden Messungen stammen aus verschiedenen Zyklusphasen, ein Unterschied ist also zu erwarten.
change:
  rose: "Der Wert ist gestiegen: Am {date} lag er bei {previous}."
  fell: "Der Wert ist gesunken: Am {date} lag er bei {previous}."
  unchanged: Der Wert ist derselbe wie am {date}.
  not_comparable: Mit dem Ergebnis vom {date} lässt er sich nicht direkt vergleichen.
  back_in_range: Seit der letzten Messung wieder im Referenzbereich.
explanation:
  outside_catalog: Zu diesem Test hat Plainlab keine Beschreibung. Ihre Arztpraxis oder das Labor kann Ihnen sagen, was er misst.
  ask_doctor: Was in diesem Fall zutrifft, kann Ihre Ärztin oder Ihr Arzt einordnen.
notice:
  soon: "{names}: Dazu sollten Sie bald ärztlichen Rat einholen."
  critical: "{names}: Bitte wenden Sie sich noch heute an eine Arztpraxis oder das Labor."
  old: "{names}: Bitte stellen Sie sicher, dass eine Ärztin oder ein Arzt dieses Ergebnis gesehen hat."
question:
  low: "{name}: Der Wert ist mit {value} niedrig. Woran könnte das liegen?"
  high: "{name}: Der Wert ist mit {value} erhöht. Woran könnte das liegen?"
  discuss: "{name}: Das Ergebnis lautet {value}. Was bedeutet das für mich?"
  fell: "{name}: Der Wert ist seit {month} von {previous} auf {value} gesunken. Woran könnte das liegen?"
  rose: "{name}: Der Wert ist seit {month} von {previous} auf {value} gestiegen. Woran könnte das liegen?"
  still_low: "{name}: Der Wert ist mit {value} erneut niedrig. Sollten wir dem weiter nachgehen?"
  still_high: "{name}: Der Wert ist mit {value} erneut erhöht. Sollten wir dem weiter nachgehen?"
  urgent: "{name}: Das Ergebnis lautet {value}. Wie bald sollte das abgeklärt werden?"
  group: "{Names} fallen zusammen auf. Kann das zusammenhängen, und was sollte als Nächstes untersucht werden?"
  unknown: "Hier konnte ich dem Befund nicht entnehmen, ob alles im Referenzbereich liegt: {names}. Ist das bei mir in Ordnung?"
  retest: Wann sollte ich {names} erneut messen lassen?
  routine: Wann ist meine nächste Routineuntersuchung sinnvoll?
  pregnancy: "{name}: Der Wert liegt bei {value}. Ist das in dieser Phase der Schwangerschaft zu erwarten?"
finding:
  low: "{name} ({value}, niedrig)"
  high: "{name} ({value}, erhöht)"
  discuss: "{name} ({value})"
headline:
  critical: Ein Ergebnis muss ärztlich abgeklärt werden
  soon: Ein Ergebnis sollte ärztlich besprochen werden
  all_in_range: Alle Werte liegen im Referenzbereich
  most_in_range: Die meisten Werte liegen im Referenzbereich
  some_outside: Bei einigen Werten lohnt ein genauerer Blick
  unknown: Einige Werte lassen sich mit keinem Bereich vergleichen
  protection: "Einige Ergebnisse sprechen für einen Schutz"
summary:
  urgent: "Bitte lassen Sie {names} ärztlich abklären."
  low:
    one: "Der Wert für {names} ist niedrig."
    other: "Die Werte für {names} sind niedrig."
  high:
    one: "Der Wert für {names} ist erhöht."
    other: "Die Werte für {names} sind erhöht."
  discuss: "Sprechen Sie {names} in der Praxis an."
  near_bound:
    one: "Der Wert für {names} liegt im Bereich, aber nahe an einer Grenze."
    other: "Die Werte für {names} liegen im Bereich, aber nahe an einer Grenze."
  back_in_range:
    one: "Der Wert für {names} liegt wieder im Bereich."
    other: "Die Werte für {names} liegen wieder im Bereich."
  falling:
    one: "Der Wert für {names} ist über {test_count} Messungen gesunken und jetzt niedrig."
    other: "Die Werte für {names} sind über {test_count} Messungen gesunken und jetzt niedrig."
  rising:
    one: "Der Wert für {names} ist über {test_count} Messungen gestiegen und jetzt erhöht."
    other: "Die Werte für {names} sind über {test_count} Messungen gestiegen und jetzt erhöht."
  nothing_stands_out: Gemessen an den Bereichen des Labors fällt nichts auf.
  unknown:
    one: "{count} Ergebnis ließ sich mit keinem Bereich vergleichen."
    other: "{count} Ergebnisse ließen sich mit keinem Bereich vergleichen."
  more: "{count} weitere"
  protection: "Für einen Schutz spricht das Ergebnis bei: {names}."
  no_protection: "Kein Schutz zeigt sich bei: {names}."
  pregnancy: "Die Werte für {names} sind erhöht, was in der Schwangerschaft häufig ist."
flag:
  in_range: im Bereich
  low: niedrig
  high: erhöht
  discuss: zum Besprechen
  unknown: mit keinem Bereich verglichen
share:
  title: "Laborwerte: {details}"
  results: Ergebnisse
  range: Bereich {range}
  changes: Veränderungen seit dem letzten Befund
  questions: Fragen für das Arztgespräch
  unconfirmed: Diese Werte wurden noch nicht mit dem Originalbefund abgeglichen.
  disclaimer: Erklärt von Plainlab. Plainlab stellt keine Diagnosen und verordnet nichts.
