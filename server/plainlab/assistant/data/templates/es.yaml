# The assistant's sentences and the visit PDF's labels. A test's name is never inflected, so no verb agrees with it.
value:
  latest: El último análisis de {name} es del {date}.
  on_date: Este es el análisis de {name} del {date}.
  nearest: No tengo ningún resultado de {name} de esa fecha. El más cercano es del {date}.
  line: '• {name}: {value}, {flag} ({date})'
  list_latest: 'Estos son los últimos resultados:'
  list_nearest: 'Estos son los resultados más cercanos a esa fecha:'
  missing: No encuentro {names} en los informes confirmados.
  related: Pero sí hay una prueba relacionada.
  which_test: ¿A qué prueba se refiere? Escriba su nombre o elija una de abajo.
trend:
  rose: '{name}: el valor subió de {previous} el {previous_date} a {value} el {date}.'
  fell: '{name}: el valor bajó de {previous} el {previous_date} a {value} el {date}.'
  unchanged: '{name}: el valor fue {value} tanto el {previous_date} como el {date}.'
  not_comparable: '{name}: el resultado fue {previous} el {previous_date} y {value} el {date}. No se pueden comparar como números.'
  previous: El análisis anterior, del {date}, dio {value}.
  extremes: El más bajo fue {low} el {low_date}, y el más alto, {high} el {high_date}.
  single: Con un solo resultado aún no se ve una tendencia.
  none_in_period: No hay resultados de ese periodo, así que le muestro la evolución con los que hay.
source:
  profile: Solo veo el perfil «{label}». Para preguntar por otra persona, cambie a su perfil.
  typed_number: Me baso en los resultados guardados, no en las cifras escritas aquí. Añada el nuevo resultado para revisarlo y, si le preocupa, llame a un médico.
reports:
  none: Todavía no hay resultados. Añada un informe de laboratorio y responderé con sus valores.
  unconfirmed: Hay un informe pendiente de su revisión; lo usaré cuando lo confirme.
  summary: Este es el informe del {date}. {headline}.
  nearest: No tengo ningún informe de esa fecha. El más cercano es del {date}.
findings:
  intro: 'Estos resultados destacan:'
  more: 'Además: {names}.'
  reassurance: Un resultado fuera de rango no significa por sí solo una enfermedad. Un médico puede decirle qué importa aquí.
changes:
  intro: 'Esto cambió en el informe del {date}:'
  improved: 'En el informe del {date}, estos se acercaron al rango del laboratorio:'
  worsened: 'En el informe del {date}, estos se alejaron del rango del laboratorio:'
  no_improved: En el informe del {date}, nada de lo que estaba fuera de rango se acercó a él.
  no_worsened: En el informe del {date}, nada salió del rango ni se alejó más de él.
  no_intro: En el informe del {date}, los resultados comparables son iguales que antes.
  line: '• {name}: {previous} ({previous_date}) → {value}, {flag}'
  first: El informe del {date} no tiene resultados anteriores con los que comparar. Añada uno más antiguo para ver qué cambió.
appointment:
  intro: 'Según los resultados, podría preguntar esto:'
  closing: Puede editar la lista y llevarla en PDF.
  no_results: Aún no hay resultados en los que basar preguntas, pero puede escribir su propia lista y llevarla en PDF.
retest:
  general: Cuándo repetir una prueba depende de por qué se hizo, así que debe decirlo un médico.
  reminders: 'Tiene estos recordatorios:'
  set_reminder: Abra un resultado para ponerle un recordatorio.
preparation:
  fasting: Para {names}, los laboratorios suelen pedir ayuno desde la noche anterior, solo con agua.
  morning: Para {names} importa la hora del día, por lo que la muestra suele tomarse por la mañana.
  cycle_day: Para {names} importa el día del ciclo; pregunte qué día indica el médico.
  no_fasting: Para {names} no suele hacer falta ayunar.
  general: Muchos análisis de sangre se hacen por la mañana y en ayunas. Puede beber agua; el café, el tabaco, el alcohol y el ejercicio intenso previos pueden alterar los resultados.
  closing: Las indicaciones del laboratorio van primero. No se salte ningún medicamento salvo que lo diga un médico.
  child: Los niños no se preparan igual que los adultos. Consulte al laboratorio o al pediatra antes de dejar a un niño en ayunas.
diagnosis:
  intro: No puedo decir si alguien tiene una enfermedad. Para eso hace falta un médico que conozca los síntomas y los antecedentes.
  results: 'Lo que sí puedo es mostrar los resultados:'
  question: ¿Pueden estos resultados o síntomas indicar algo, y qué lo confirmaría?
treatment:
  intro: Eso debe verlo un médico o farmacéutico, que puede valorar el conjunto. No empiece, deje ni cambie un medicamento por su cuenta.
  value_question: '{name}: el resultado fue {value} el {date}. ¿Necesito tratamiento o más pruebas?'
  question: ¿Necesito algún tratamiento o cambiarlo, y cómo sabremos si funciona?
you_could_ask: 'Podría preguntar: «{question}»'
emergency:
  medical: "Esto podría ser una emergencia. Llame ahora a su número de emergencias (112 en Europa, 911 en EE. UU. y México) y no espere a que pase.\n\nSi puede, que alguien se quede con usted, y no conduzca. Si se ha ingerido algo, tenga el envase a mano."
  self_harm: "Siento mucho que todo sea tan difícil, y me alegra que lo haya dicho. Esto merece la ayuda de una persona ahora mismo.\n\nSi usted o alguien cercano está en peligro, llame a emergencias (112 en Europa, 911 en EE. UU. y México) o a una línea de crisis (024 en España, 988 en EE. UU.). Cuénteselo a alguien de confianza y no se quede a solas con esto."
  despair: Si piensa en hacerse daño, en ese mismo número le ayudarán. No tiene por qué afrontarlo a solas.
urgent_hint: Si es urgente, llame a emergencias o a un médico.
talk:
  unsure: No sé si le he entendido. ¿Se refiere a algo de esto? También puede decirlo con otras palabras.
  out_of_scope: Con eso no puedo ayudar. Conozco los análisis y el diario de este perfil, y puedo ayudar a preparar una consulta.
  greeting: ¡Hola! Pregúnteme por cualquier resultado, qué cambió o qué preguntar al médico.
  thanks: De nada. Aquí estoy si surge algo más.
  farewell: Cuídese.
  acknowledgement: ¿Quiere ver algo más?
  identity: Soy el asistente automático de Plainlab, no un médico. Respondo solo con los resultados y el diario de este perfil.
  help: Puedo buscar un resultado, mostrar cómo cambió, explicar qué mide una prueba, leer el diario y preparar preguntas para el médico. Pregunte con sus palabras.
cycle:
  unavailable: El seguimiento del ciclo solo existe en los perfiles femeninos.
  none: Aún no hay ninguna regla anotada. Anote una en el diario y podré decir la fase y estimar la próxima.
  last: La última regla anotada empezó el {date}.
  paused: Las predicciones están en pausa por lo indicado en los ajustes del ciclo.
  next: La próxima se espera hacia el {date}.
  overdue: La siguiente se esperaba hacia el {date} y aún no está anotada.
  today:
    follicular: Hoy es el día {day} del ciclo, en la fase folicular.
    ovulatory: Hoy es el día {day} del ciclo, probablemente cerca de la ovulación.
    luteal: Hoy es el día {day} del ciclo, probablemente en la fase lútea.
  average:
    one: Los ciclos duran {count} día de media.
    other: Los ciclos duran {count} días de media.
  fertile: La ventana fértil estimada va del {start} al {end}. Es una estimación, no un método anticonceptivo.
tracker:
  name:
    bp: Tensión arterial
    glucose: Glucosa
    weight: Peso
    sleep: Sueño
  unit:
    mmHg: mmHg
    mmol/L: mmol/L
    mg/dL: mg/dL
    kg: kg
    lb: lb
  duration: '{hours} h {minutes} min'
  latest: '{name}: el último registro es {value}, del {date}.'
  in_period: '{name}: el último registro de ese periodo es {value}, del {date}.'
  average: Desde el {date}, cuando era {first}, la media es {average}.
  extremes: 'De mínimo a máximo: {span}.'
  none_in_period: No hay registros de ese periodo.
  none: Aún no hay nada de eso anotado. Puede añadir registros en el diario.
  habit:
    one: '{name}: marcado {count} día, el {end}.'
    other: '{name}: marcado {count} días entre el {start} y el {end}.'
illness:
  none: No hay ninguna enfermedad anotada en el diario.
  none_in_period: No hay ninguna enfermedad anotada en ese periodo. Esta es la más reciente.
  ended: «{title}» duró del {start} al {end}.
  ongoing: «{title}» empezó el {start} y aún continúa.
  peak: La temperatura más alta fue {value}, el {date}.
  last_temperature: La última anotada fue {value}, el {date}.
  symptoms: 'Síntomas: {names}.'
  medications: 'Medicamentos anotados: {names}.'
  earlier: 'Antes de eso:'
prompt:
  value_latest: ¿Cuál es el último resultado de {name}?
  value_trend: ¿Cuál es la evolución de {name}?
  analyte_meaning: ¿Qué significa {name}?
  retest: ¿Cuándo repito {name}?
  test_preparation: ¿Cómo me preparo para un análisis?
  out_of_range: ¿Qué destaca?
  changes: ¿Qué cambió?
  report_summary: Resume el último informe
  appointment_questions: Prepara mi cita
  cycle: ¿Cuándo me viene la regla?
  tracker: ¿Qué muestran mis registros?
  illness: ¿Cuándo fue mi última gripe o enfermedad?
  small_talk: ¿Qué puedes hacer?
pdf:
  title: Resumen para la consulta
  patient:
    female: Mujer, nacida el {date}
    male: Hombre, nacido el {date}
  prepared: Preparado el {date}
  findings: Resultados que destacan
  no_results: No hay resultados confirmados.
  column:
    test: Prueba
    result: Último
    range: Rango
    earlier: Anteriores
    trend: Tendencia
    average: Media
    span: De mínimo a máximo
    count: Registros
    period: Periodo
  trackers: Mediciones en casa
  illness: Enfermedades recientes
  footer: Creado con Plainlab a partir de los informes y el diario del paciente. Compruébelo con los originales. Plainlab no diagnostica ni receta.
symptom:
  cramps: cólicos
  tired: cansancio
  headache: dolor de cabeza
  bloating: hinchazón
  tender_breasts: pechos sensibles
  mood_swings: cambios de humor
  back_pain: dolor de espalda
  acne: acné
  cough: tos
  sore_throat: dolor de garganta
  runny_nose: mocos
  body_aches: dolor muscular
  chills: escalofríos
  nausea: náuseas
  diarrhoea: diarrea
  rash: erupción
