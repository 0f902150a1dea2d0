# The assistant's sentences and the visit PDF's labels. A test's name is never inflected, so no verb agrees with it.
value:
  latest: Die letzte Messung von {name} ist vom {date}.
  on_date: Hier ist die Messung von {name} vom {date}.
  nearest: Aus dieser Zeit habe ich kein Ergebnis für {name}. Am nächsten liegt das vom {date}.
  line: '• {name}: {value}, {flag} ({date})'
  list_latest: 'Das sind die neuesten Ergebnisse:'
  list_nearest: 'Diese Ergebnisse liegen dem Zeitpunkt am nächsten:'
  missing: In den bestätigten Befunden finde ich nichts zu {names}.
  related: Es gibt aber einen verwandten Wert.
  which_test: Welchen Wert meinen Sie? Schreiben Sie den Namen oder wählen Sie unten einen aus.
trend:
  rose: '{name}: Der Wert stieg von {previous} am {previous_date} auf {value} am {date}.'
  fell: '{name}: Der Wert sank von {previous} am {previous_date} auf {value} am {date}.'
  unchanged: '{name}: Der Wert lag am {previous_date} wie am {date} bei {value}.'
  not_comparable: '{name}: Das Ergebnis war {previous} am {previous_date} und {value} am {date}. Als Zahlen lässt sich das nicht vergleichen.'
  previous: Die Messung davor, am {date}, ergab {value}.
  extremes: Am niedrigsten war der Wert mit {low} am {low_date}, am höchsten mit {high} am {high_date}.
  single: Für einen Verlauf reicht ein Ergebnis noch nicht.
  none_in_period: Aus dieser Zeit gibt es keine Ergebnisse, daher zeige ich den Verlauf der vorhandenen.
source:
  profile: Ich sehe nur das Profil „{label}“. Für eine andere Person wechseln Sie bitte zu deren Profil.
  typed_number: Ich richte mich nach gespeicherten Ergebnissen, nicht nach hier getippten Zahlen. Tragen Sie ein neues Ergebnis ein, damit es geprüft wird, und rufen Sie in der Praxis an, wenn es Sie beunruhigt.
reports:
  none: Es gibt noch keine Ergebnisse. Fügen Sie einen Befund hinzu, dann antworte ich anhand seiner Werte.
  unconfirmed: Ein Befund wartet noch auf Ihre Prüfung; ich nutze ihn, sobald Sie ihn bestätigen.
  summary: Hier ist der Befund vom {date}. {headline}.
  nearest: Aus dieser Zeit habe ich keinen Befund. Am nächsten liegt der vom {date}.
findings:
  intro: 'Diese Ergebnisse fallen auf:'
  more: 'Außerdem: {names}.'
  reassurance: Ein Wert außerhalb des Bereichs bedeutet für sich allein keine Krankheit. Was hier zählt, klärt sich in der Praxis.
changes:
  intro: 'Das hat sich im Befund vom {date} bewegt:'
  improved: 'Im Befund vom {date} haben sich diese Werte dem Referenzbereich genähert:'
  worsened: 'Im Befund vom {date} haben sich diese Werte vom Referenzbereich entfernt:'
  no_improved: Im Befund vom {date} hat sich kein auffälliger Wert dem Referenzbereich genähert.
  no_worsened: Im Befund vom {date} hat kein Wert den Referenzbereich verlassen oder sich weiter von ihm entfernt.
  no_intro: Im Befund vom {date} sind die vergleichbaren Ergebnisse unverändert.
  line: '• {name}: {previous} ({previous_date}) → {value}, {flag}'
  first: Zum Befund vom {date} gibt es keine früheren Ergebnisse. Fügen Sie einen älteren hinzu, um Änderungen zu sehen.
appointment:
  intro: 'Nach den Ergebnissen könnten Sie das fragen:'
  closing: Sie können die Liste bearbeiten und als PDF mitnehmen.
  no_results: Noch gibt es keine Ergebnisse für Fragen, aber Sie können eine eigene Liste schreiben und als PDF mitnehmen.
retest:
  general: Wann ein Test wiederholt wird, hängt vom Anlass ab. Das entscheidet die Praxis.
  reminders: 'Diese Erinnerungen sind gesetzt:'
  set_reminder: Öffnen Sie ein Ergebnis, um eine Erinnerung dafür zu setzen.
preparation:
  fasting: Für {names} soll man oft nüchtern kommen und über Nacht nur Wasser trinken.
  morning: Bei {names} zählt die Tageszeit, daher wird meist morgens abgenommen.
  cycle_day: Bei {names} zählt der Zyklustag. Fragen Sie, welcher Tag gewünscht ist.
  no_fasting: Für {names} muss man meist nicht nüchtern sein.
  general: Viele Bluttests werden morgens nüchtern abgenommen. Wasser ist in Ordnung; Kaffee, Rauchen, Alkohol und harter Sport vorher können Werte verschieben.
  closing: Die Hinweise des Labors gehen vor. Lassen Sie Medikamente nur auf ärztlichen Rat weg.
  child: Kinder werden anders vorbereitet als Erwachsene. Fragen Sie im Labor oder in der Kinderarztpraxis nach, bevor Sie ein Kind nüchtern lassen.
diagnosis:
  intro: Ob eine Erkrankung vorliegt, kann ich nicht sagen. Das geht nur ärztlich, mit Blick auf Beschwerden und Vorgeschichte.
  results: 'Was ich zeigen kann, sind die Ergebnisse:'
  question: Können diese Ergebnisse oder Beschwerden auf etwas hinweisen, und wie ließe sich das klären?
treatment:
  intro: Das gehört in die Praxis oder Apotheke, wo man das Gesamtbild sieht. Bitte beginnen, beenden oder ändern Sie kein Medikament auf eigene Faust.
  value_question: '{name}: Das Ergebnis war {value} am {date}. Brauche ich eine Behandlung oder weitere Tests?'
  question: Brauche ich eine Behandlung oder eine Änderung, und woran merken wir, dass sie wirkt?
you_could_ask: 'Sie könnten fragen: „{question}“'
emergency:
  medical: "Das könnte ein Notfall sein. Bitte rufen Sie jetzt den Notruf (112 in Europa) und warten Sie nicht ab.\n\nBleiben Sie möglichst nicht allein und fahren Sie nicht selbst. Wurde etwas geschluckt, halten Sie die Verpackung bereit."
  self_harm: "Es tut mir sehr leid, dass es gerade so schwer ist, und gut, dass Sie es sagen. Dafür sollte jetzt ein Mensch da sein.\n\nWenn Sie oder jemand in Ihrer Nähe in Gefahr sind, rufen Sie den Notruf (112) oder die Telefonseelsorge an (0800 111 0 111 in Deutschland, 142 in Österreich, 143 in der Schweiz). Bitte sprechen Sie mit jemandem, dem Sie vertrauen, und bleiben Sie damit nicht allein."
  despair: Auch wenn Sie daran denken, sich etwas anzutun, hilft diese Nummer. Sie müssen da nicht allein durch.
urgent_hint: Wenn es dringend ist, rufen Sie den Notruf oder eine Praxis an.
talk:
  unsure: Ich bin nicht sicher, ob ich das verstanden habe. Meinen Sie eines davon? Sie können es auch anders formulieren.
  out_of_scope: Dabei kann ich nicht helfen. Ich kenne die Laborwerte und das Tagebuch dieses Profils und helfe beim Vorbereiten eines Arzttermins.
  greeting: Hallo! Fragen Sie mich nach einem Wert, nach Veränderungen oder was Sie in der Praxis fragen können.
  thanks: Gern. Ich bin da, wenn noch etwas ist.
  farewell: Alles Gute.
  acknowledgement: Möchten Sie sich noch etwas ansehen?
  identity: Ich bin der automatische Assistent von Plainlab, kein Arzt. Ich antworte nur anhand der Ergebnisse und des Tagebuchs dieses Profils.
  help: Ich kann Werte nachschlagen, ihren Verlauf zeigen, Tests erklären, im Tagebuch nachsehen und Fragen für den Arzttermin vorbereiten. Fragen Sie einfach in Ihren Worten.
cycle:
  unavailable: Den Zykluskalender gibt es nur in weiblichen Profilen.
  none: Noch ist keine Periode eingetragen. Tragen Sie eine im Tagebuch ein, dann nenne ich die Phase und schätze die nächste.
  last: Die letzte eingetragene Periode begann am {date}.
  paused: Wegen des Eintrags in den Zykluseinstellungen gibt es derzeit keine Vorhersagen.
  next: Die nächste wird um den {date} erwartet.
  overdue: Die nächste wurde um den {date} erwartet und ist noch nicht eingetragen.
  today:
    follicular: Heute ist Zyklustag {day}, in der Follikelphase.
    ovulatory: Heute ist Zyklustag {day}, vermutlich um den Eisprung.
    luteal: Heute ist Zyklustag {day}, vermutlich in der Lutealphase.
  average:
    one: Ein Zyklus dauert im Schnitt {count} Tag.
    other: Ein Zyklus dauert im Schnitt {count} Tage.
  fertile: Das fruchtbare Fenster liegt geschätzt vom {start} bis {end}. Das ist eine Schätzung, keine Verhütung.
tracker:
  name:
    bp: Blutdruck
    glucose: Glukose
    weight: Gewicht
    sleep: Schlaf
  unit:
    mmHg: mmHg
    mmol/L: mmol/l
    mg/dL: mg/dl
    kg: kg
    lb: lb
  duration: '{hours} Std. {minutes} Min.'
  latest: '{name}: Der letzte Eintrag ist {value}, vom {date}.'
  in_period: '{name}: Der letzte Eintrag aus dieser Zeit ist {value}, vom {date}.'
  average: Seit dem {date} (damals {first}) liegt der Schnitt bei {average}.
  extremes: 'Spanne: {span}.'
  none_in_period: Aus dieser Zeit gibt es keine Einträge.
  none: Dazu ist noch nichts eingetragen. Einträge können Sie im Tagebuch anlegen.
  habit:
    one: '{name}: an {count} Tag abgehakt, am {end}.'
    other: '{name}: an {count} Tagen zwischen dem {start} und dem {end} abgehakt.'
illness:
  none: Im Tagebuch ist keine Krankheit eingetragen.
  none_in_period: Für diese Zeit ist keine Krankheit eingetragen. Hier ist die letzte.
  ended: „{title}“ dauerte vom {start} bis {end}.
  ongoing: „{title}“ begann am {start} und dauert noch an.
  peak: Die höchste Temperatur war {value}, am {date}.
  last_temperature: Die zuletzt notierte war {value}, am {date}.
  symptoms: 'Beschwerden: {names}.'
  medications: 'Notierte Medikamente: {names}.'
  earlier: 'Davor:'
prompt:
  value_latest: Wie ist der letzte Wert für {name}?
  value_trend: Wie ist der Verlauf von {name}?
  analyte_meaning: Was bedeutet {name}?
  retest: Wann {name} erneut testen?
  test_preparation: Was muss ich vor der Blutabnahme beachten?
  out_of_range: Was fällt auf?
  changes: Was hat sich verändert?
  report_summary: Letzten Befund zusammenfassen
  appointment_questions: Termin vorbereiten
  cycle: Wann kommt meine nächste Periode?
  tracker: Was zeigen meine Messungen im Tagebuch?
  illness: Wann war ich zuletzt krank?
  small_talk: Was kannst du?
pdf:
  title: Übersicht für den Arzttermin
  patient:
    female: Weiblich, geboren am {date}
    male: Männlich, geboren am {date}
  prepared: Erstellt am {date}
  findings: Auffällige Ergebnisse
  no_results: Keine bestätigten Laborergebnisse.
  column:
    test: Test
    result: Zuletzt
    range: Referenz
    earlier: Früher
    trend: Verlauf
    average: Durchschnitt
    span: Spanne
    count: Einträge
    period: Zeitraum
  trackers: Zu Hause gemessen
  illness: Kürzliche Erkrankungen
  footer: Mit Plainlab aus eigenen Befunden und Tagebucheinträgen erstellt. Bitte mit den Originalen abgleichen. Plainlab stellt keine Diagnosen und verordnet nichts.
symptom:
  cramps: Krämpfe
  tired: Müdigkeit
  headache: Kopfschmerzen
  bloating: Blähbauch
  tender_breasts: Brustspannen
  mood_swings: Stimmungsschwankungen
  back_pain: Rückenschmerzen
  acne: Akne
  cough: Husten
  sore_throat: Halsschmerzen
  runny_nose: Schnupfen
  body_aches: Gliederschmerzen
  chills: Schüttelfrost
  nausea: Übelkeit
  diarrhoea: Durchfall
  rash: Ausschlag
