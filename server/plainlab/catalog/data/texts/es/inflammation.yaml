crp:
  name: Proteína C reactiva (PCR)
  brief: Muestra si hay inflamación en su cuerpo.
  about: El hígado la produce en horas cuando hay inflamación. No indica dónde ni por qué.
  low: Un nivel bajo es lo habitual y hace improbable una inflamación fuerte.
  high: Un nivel alto suele ir con una infección, una lesión o una afección inflamatoria.
  factors: Hasta un resfriado, una vacuna o una operación la elevan. Baja en días al recuperarse.
  remarks:
  - flag: high
    audience: adult
    text: El tabaco y el sobrepeso pueden mantenerla algo alta.

hs_crp:
  name: PCR ultrasensible
  brief: Detecta incluso una inflamación leve.
  about: Mide cantidades muy pequeñas de proteína C reactiva. Suele ayudar a valorar el riesgo cardíaco.
  low: Un nivel bajo es favorable.
  high: Una subida leve y duradera se asocia a más riesgo cardíaco. Una grande suele deberse a infección o lesión.
  factors: La elevan un resfriado reciente, los problemas de encías, el ejercicio intenso y el sobrepeso.
  remarks:
  - flag: high
    audience: adult
    text: El tabaco y los fármacos con estrógenos también pueden elevarla.

esr:
  name: Velocidad de sedimentación (VSG)
  brief: Una señal lenta y general de inflamación.
  about: Mide cuánto bajan los glóbulos rojos en un tubo en una hora. Con inflamación caen más rápido.
  low: Un valor bajo no suele significar nada.
  high: Un valor alto puede ir con infección, inflamación o anemia. No indica la causa.
  factors: Cambia despacio y puede seguir alta semanas después de una enfermedad.
  remarks:
  - flag: high
    audience: older_adult
    text: Sube un poco con la edad, incluso con buena salud.
  - flag: high
    audience: childbearing_age
    text: La menstruación, el embarazo y la píldora pueden elevarla.

esr_2h:
  name: VSG a las 2 horas
  brief: Una segunda lectura de esta señal de inflamación.
  about: Indica cuánto han bajado los glóbulos rojos en dos horas y añade poco al valor de la primera.
  low: Un valor bajo no suele significar nada.
  high: Un valor alto puede ir con infección, inflamación o anemia. No indica la causa.
  factors: El calor de la sala y un tubo inclinado pueden elevar la lectura.

procalcitonin:
  name: Procalcitonina
  brief: Ayuda a distinguir infecciones bacterianas de otras causas.
  about: El cuerpo la libera sobre todo ante bacterias y mucho menos ante virus.
  low: Un nivel bajo hace menos probable una infección bacteriana extendida, pero no descarta una inicial o local.
  high: Un nivel alto puede relacionarse con una infección bacteriana que requiere atención médica sin demora.
  factors: Una operación, lesiones graves o una menor función renal pueden elevarla sin infección.
  remarks:
  - flag: high
    audience: child
    text: Es alta por naturaleza en los primeros días de vida.

interleukin_6:
  name: Interleucina 6
  brief: Un mensajero temprano de la inflamación.
  about: Las defensas la liberan al inicio de una inflamación. Provoca fiebre y la producción de PCR.
  low: Lo habitual es un nivel bajo o indetectable.
  high: Un nivel alto va con infección, lesión o afecciones inflamatorias, sin indicar cuál.
  factors: Cambia en horas. El ejercicio intenso y el sobrepeso la elevan.

antistreptolysin_o:
  name: Antiestreptolisina O (ASLO)
  brief: Muestra contacto reciente con estreptococos.
  about: El cuerpo produce estos anticuerpos tras una infección por estreptococo, como la de garganta.
  low: Un nivel bajo hace menos probable una infección reciente, aunque puede ser pronto para saberlo.
  high: Un nivel alto apunta a estreptococos en las últimas semanas o meses. No significa que la infección siga activa.
  factors: Alcanza su máximo semanas después de la infección y puede seguir alta meses.
  remarks:
  - flag: high
    audience: child
    text: Los niveles más altos son comunes en escolares, que se exponen a menudo.

seromucoids:
  name: Seromucoides
  brief: Una prueba antigua de inflamación.
  about: Son proteínas de la sangre unidas a azúcares. El hígado fabrica más cuando hay inflamación.
  low: Un nivel bajo rara vez importa por sí solo. Puede acompañar a problemas del hígado o a pérdida de proteínas.
  high: Un nivel alto indica inflamación o lesión de tejidos, pero no su causa ni su lugar.
  factors: Lo elevan las infecciones, cirugías y lesiones recientes. Los métodos y las unidades varían entre laboratorios.
