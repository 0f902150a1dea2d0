hemoglobin:
  name: Hemoglobina
  brief: Lleva el oxígeno por su cuerpo.
  about: Es la proteína de los glóbulos rojos que lleva el oxígeno de los pulmones al cuerpo.
  low: Un nivel bajo suele relacionarse con falta de hierro o vitaminas, pérdida de sangre o una enfermedad larga.
  high: Un nivel alto suele deberse a falta de líquido y, menos a menudo, a poco oxígeno o exceso de glóbulos rojos.
  factors: La altitud la eleva y perder sangre la baja durante semanas.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Las reglas abundantes y el embarazo son causas comunes a su edad.
  - flag: high
    audience: adult
    text: Fumar y las pausas al respirar durante el sueño pueden elevarla.

hematocrit:
  name: Hematocrito
  brief: La parte de su sangre formada por glóbulos rojos.
  about: Indica qué volumen de la sangre ocupan los glóbulos rojos. Suele variar con la hemoglobina.
  low: Un valor bajo suele relacionarse con falta de hierro, pérdida de sangre o exceso de líquido.
  high: Un valor alto suele deberse a falta de líquido y, menos a menudo, a exceso de glóbulos rojos.
  factors: El sudor, el agua que se bebe y la altitud lo modifican.

rbc:
  name: Glóbulos rojos
  brief: Cuenta las células que llevan oxígeno.
  about: Se forman en la médula ósea y llevan oxígeno durante unos cuatro meses.
  low: Un recuento bajo suele relacionarse con pérdida de sangre o falta de hierro, vitamina B12 o folato.
  high: Un recuento alto se ve con falta de líquido, poco oxígeno o glóbulos pequeños por herencia.
  factors: Influyen la hidratación, el deporte de resistencia y la altitud.

wbc:
  name: Glóbulos blancos
  brief: Cuenta las células que combaten infecciones.
  about: Los leucocitos defienden el cuerpo de los gérmenes. Aquí se suman todos sus tipos.
  low: Un recuento bajo suele seguir a un virus o a ciertos fármacos; menos a menudo se relaciona con la médula ósea.
  high: Un recuento alto suele acompañar a una infección o inflamación.
  factors: El estrés, el ejercicio intenso y los corticoides pueden elevarlo.
  remarks:
  - flag: high
    audience: adult
    text: Fumar suele elevar un poco el recuento.
  - flag: high
    audience: child
    text: Los niños pequeños suelen tener más glóbulos blancos que los adultos.

platelets:
  name: Plaquetas
  brief: Cuenta las células que ayudan a frenar sangrados.
  about: Son pequeños fragmentos de células que se unen para cerrar una herida.
  low: Un recuento bajo puede relacionarse con virus, fármacos, las defensas, el hígado o el bazo. Si es muy bajo, facilita los sangrados.
  high: Un recuento alto suele ser una reacción a infección, inflamación o falta de hierro.
  factors: Pueden agruparse en el tubo y dar un recuento falsamente bajo.

mcv:
  name: Tamaño de glóbulos rojos (VCM)
  brief: Muestra el tamaño medio de sus glóbulos rojos.
  about: Su tamaño da pistas de si tuvieron lo necesario para formarse.
  low: Los glóbulos pequeños suelen relacionarse con falta de hierro o un rasgo hereditario.
  high: Los grandes pueden relacionarse con poca vitamina B12 o folato, el hígado o una tiroides lenta.
  factors: Algunos fármacos lo elevan. Cambia despacio, en meses.
  remarks:
  - flag: high
    audience: adult
    text: El consumo habitual de alcohol es una causa común.

mch:
  name: Hemoglobina por glóbulo (HCM)
  brief: Muestra cuánta hemoglobina lleva cada glóbulo rojo.
  about: Es la cantidad media de la proteína que lleva oxígeno en un glóbulo rojo.
  low: Un valor bajo suele relacionarse con falta de hierro o un rasgo hereditario.
  high: Un valor alto suele ir con glóbulos grandes, como cuando falta vitamina B12 o folato.
  factors: Depende del tamaño celular. Mucha grasa en la muestra puede elevarla falsamente.

mchc:
  name: Concentración de hemoglobina (CHCM)
  brief: Muestra cuán concentrada está la hemoglobina en los glóbulos.
  about: Compara la hemoglobina de los glóbulos rojos con su tamaño.
  low: Un valor bajo indica glóbulos más pálidos, casi siempre por falta de hierro.
  high: Un valor algo alto suele importar poco. Rara vez se debe a glóbulos demasiado redondos.
  factors: Una muestra grasa, fría o dañada puede elevarla falsamente.

rdw_cv:
  name: Amplitud de distribución eritrocitaria (RDW-CV)
  brief: Muestra cuánto difieren en tamaño sus glóbulos rojos.
  about: Expresa la variedad de tamaños como porcentaje del tamaño medio.
  low: Un valor bajo indica glóbulos muy parejos y no es preocupante.
  high: Los tamaños desiguales suelen relacionarse con falta de hierro, vitamina B12 o folato.
  factors: Puede subir un tiempo tras una transfusión o al mejorar una anemia.

rdw_sd:
  name: Amplitud de distribución eritrocitaria (RDW-SD)
  brief: Muestra la diferencia entre glóbulos rojos pequeños y grandes.
  about: Mide la variedad de tamaños de forma directa, como volumen.
  low: Un valor bajo aislado suele importar poco. Es común con glóbulos pequeños.
  high: Un valor alto puede relacionarse con poca vitamina B12, folato o hierro, o con muchos glóbulos jóvenes.
  factors: Puede subir un tiempo tras una transfusión o al mejorar una anemia.

mpv:
  name: Tamaño de las plaquetas (VPM)
  brief: Muestra el tamaño medio de sus plaquetas.
  about: Las plaquetas frenan los sangrados, y las jóvenes suelen ser más grandes.
  low: Las plaquetas pequeñas suelen importar poco si su número está en rango.
  high: Las grandes suelen indicar que el cuerpo las renueva más rápido.
  factors: Se hinchan mientras la muestra espera en el tubo.

pdw_percent:
  name: Amplitud de distribución plaquetaria (PDW, %)
  brief: Muestra cuánto difieren en tamaño sus plaquetas.
  about: Expresa la variedad de tamaños de las plaquetas como porcentaje.
  low: Un valor bajo indica plaquetas parejas y rara vez importa.
  high: Un valor alto indica tamaños variados, como cuando se renuevan rápido. Por sí solo dice poco.
  factors: Depende del equipo del laboratorio y de cuánto esperó la muestra.

pdw_sd:
  name: Amplitud de distribución plaquetaria (PDW, fL)
  brief: Muestra la diferencia entre plaquetas pequeñas y grandes.
  about: Mide la variedad de tamaños de las plaquetas como volumen.
  low: Un valor bajo indica plaquetas parejas y rara vez importa.
  high: Un valor alto indica tamaños variados, como cuando se renuevan rápido. Por sí solo dice poco.
  factors: Depende del equipo del laboratorio y de cuánto esperó la muestra.

plateletcrit:
  name: Plaquetocrito
  brief: La parte de su sangre formada por plaquetas.
  about: Combina el número y el tamaño de las plaquetas, que frenan los sangrados.
  low: Un valor bajo suele reflejar menos plaquetas.
  high: Un valor alto suele reflejar más plaquetas, como tras una infección o con poco hierro.
  factors: Los grumos en el tubo pueden bajarlo falsamente.

p_lcr:
  name: Plaquetas grandes, % (P-LCR)
  brief: La proporción de sus plaquetas que son grandes.
  about: Las plaquetas grandes suelen ser jóvenes, recién salidas de la médula ósea.
  low: Una proporción baja rara vez importa si el recuento de plaquetas está en rango.
  high: Una proporción alta suele indicar renovación más rápida o un rasgo familiar.
  factors: Si el análisis se demora, las plaquetas parecen más grandes.

p_lcc:
  name: Plaquetas grandes, recuento (P-LCC)
  brief: Cuenta las plaquetas grandes de su sangre.
  about: Las plaquetas grandes suelen ser jóvenes, recién salidas de la médula ósea.
  low: Un recuento bajo suele ir con pocas plaquetas en total y por sí solo dice poco.
  high: Un recuento alto acompaña a más plaquetas en total o a su renovación rápida.
  factors: Si el análisis se demora, las plaquetas parecen más grandes.

color_index:
  name: Índice de color
  brief: Muestra cuán ricos en hemoglobina son sus glóbulos.
  about: Es una medida antigua que se calcula con la hemoglobina y los glóbulos rojos.
  low: Un valor bajo indica glóbulos pálidos, a menudo por falta de hierro.
  high: Un valor alto va con glóbulos grandes, como cuando falta vitamina B12 o folato.
  factors: Es aproximado y el redondeo puede alterarlo.

mentzer_index:
  name: Índice de Mentzer
  brief: Orienta sobre por qué hay glóbulos rojos pequeños.
  about: Divide el tamaño de los glóbulos rojos entre su número. Solo sirve si son pequeños.
  low: Con glóbulos pequeños, un valor bajo orienta a un rasgo hereditario llamado talasemia.
  high: Con glóbulos pequeños, un valor alto orienta a falta de hierro. Si no, no significa nada.
  factors: Una transfusión, o ambas causas a la vez, pueden falsearlo.

reticulocytes_percent:
  name: Reticulocitos, %
  brief: La proporción de glóbulos rojos nuevos.
  about: Son glóbulos rojos jóvenes. Su proporción indica a qué ritmo se renueva la sangre.
  low: Un resultado bajo indica producción lenta, como con poco hierro o vitaminas o menor función renal.
  high: Un resultado alto suele indicar que el cuerpo repone glóbulos perdidos o rotos.
  factors: Suben con la altitud y al empezar a tratar una anemia.

reticulocytes_count:
  name: Reticulocitos, recuento
  brief: Cuenta sus glóbulos rojos recién formados.
  about: Son glóbulos rojos jóvenes. Su número indica cuántos fabrica la médula ósea.
  low: Un resultado bajo indica producción lenta, como con poco hierro o vitaminas o menor función renal.
  high: Un resultado alto suele indicar que el cuerpo repone glóbulos perdidos o rotos.
  factors: Suben con la altitud y al empezar a tratar una anemia.

reticulocyte_hemoglobin:
  name: Hemoglobina reticulocitaria
  brief: Muestra si los glóbulos nuevos reciben suficiente hierro.
  about: Mide la hemoglobina de los glóbulos rojos más jóvenes y refleja los últimos días.
  low: Un valor bajo suele ser una señal temprana de poco hierro disponible.
  high: Un valor alto suele importar poco y puede ir con glóbulos grandes.
  factors: Responde en días al tratamiento con hierro. Algunos rasgos hereditarios la mantienen baja.

immature_reticulocyte_fraction:
  name: Reticulocitos inmaduros
  brief: Una señal temprana de la producción de glóbulos rojos.
  about: Es la parte de los glóbulos rojos jóvenes que acaba de salir de la médula ósea.
  low: Sin anemia, un valor bajo importa poco. Con ella, sugiere producción lenta.
  high: Un valor alto indica que la producción se acelera, como tras perder sangre.
  factors: La altitud y el tratamiento de la anemia los elevan en días.

nrbc_percent:
  name: Eritroblastos, %
  brief: Compara los glóbulos rojos inmaduros con los blancos.
  about: Son glóbulos rojos aún con núcleo que suelen quedarse en la médula ósea. Se cuentan por cada cien leucocitos.
  low: Lo habitual es no encontrar ninguno.
  high: Pueden aparecer si la médula se esfuerza, como con anemia marcada, poco oxígeno o enfermedad seria.
  factors: Son normales en recién nacidos y pueden verse tras extirpar el bazo.

nrbc_count:
  name: Eritroblastos, recuento
  brief: Cuenta los glóbulos rojos inmaduros en su sangre.
  about: Son glóbulos rojos aún con núcleo que suelen quedarse en la médula ósea hasta madurar.
  low: Lo habitual es no encontrar ninguno.
  high: Pueden aparecer si la médula se esfuerza, como con anemia marcada, poco oxígeno o enfermedad seria.
  factors: Son normales en recién nacidos y pueden verse tras extirpar el bazo.

immature_platelet_fraction:
  name: Plaquetas inmaduras
  brief: Muestra a qué ritmo se forman plaquetas nuevas.
  about: Es la proporción de plaquetas recién salidas de la médula ósea.
  low: Un valor bajo importa sobre todo si hay pocas plaquetas; entonces sugiere producción lenta.
  high: Un valor alto suele indicar que se gastan y se reponen deprisa.
  factors: Sube al recuperarse de una enfermedad y baja tras una transfusión de plaquetas.

hemoglobin_a:
  name: Hemoglobina A
  brief: El tipo principal de hemoglobina tras el primer año.
  about: Hay varios tipos de hemoglobina. Esta prueba muestra la proporción del más común.
  low: Una proporción baja indica que hay otros tipos, a menudo por un rasgo hereditario.
  high: Una proporción alta no suele significar nada por sí sola.
  factors: En los bebés es baja por naturaleza. Una transfusión la altera durante meses.

hemoglobin_a2:
  name: Hemoglobina A2
  brief: Una hemoglobina menor que orienta sobre rasgos hereditarios.
  about: Todos tenemos un poco. Su proporción ayuda a detectar diferencias hereditarias de la hemoglobina.
  low: Una proporción baja puede ir con falta de hierro o ciertos rasgos hereditarios.
  high: Una proporción alta es frecuente en portadores de beta talasemia, que suelen sentirse bien.
  factors: La falta de hierro puede ocultar un aumento. Poca B12 o una tiroides muy activa pueden elevarla.

hemoglobin_f:
  name: Hemoglobina fetal (HbF)
  brief: El tipo de hemoglobina producido antes de nacer.
  about: Es la principal en recién nacidos y casi desaparece durante el primer año.
  low: Una proporción muy baja es lo habitual tras el primer año.
  high: Una proporción alta puede ser un rasgo familiar inofensivo o ir con afecciones hereditarias como la talasemia.
  factors: Algunos fármacos, como la hidroxiurea, la elevan.

blood_smear:
  name: Frotis de sangre
  brief: Un examen de sus células sanguíneas al microscopio.
  about: Un especialista revisa el tamaño, la forma y la madurez de las células.
  low: Un resultado habitual indica que las células tienen el aspecto esperado.
  high: Las células inusuales pueden relacionarse con poco hierro o vitaminas, una infección o, menos a menudo, una afección de la sangre.
  factors: Una muestra vieja puede cambiar el aspecto de las células.

abo_group:
  name: Grupo sanguíneo (ABO)
  brief: 'Muestra su grupo: A, B, AB u O.'
  about: Depende de marcas heredadas en los glóbulos rojos. Importa en las transfusiones.
  low: El grupo O no tiene la marca A ni la B, y es del todo normal.
  high: Los grupos A, B y AB tienen una o ambas marcas. Ningún grupo es una enfermedad.
  factors: Es el mismo toda la vida, aunque una transfusión reciente puede confundir la prueba.

rh_factor:
  name: Factor Rh
  brief: Muestra si sus glóbulos rojos tienen la marca Rh.
  about: El Rh es una marca heredada de los glóbulos rojos. Se tiene en cuenta en las transfusiones.
  low: Rh negativo significa que la marca no está. Es un rasgo normal.
  high: Rh positivo significa que la marca está, como en la mayoría de las personas.
  factors: Una forma débil de la marca puede informarse distinto según el laboratorio.
  remarks:
  - flag: low
    audience: childbearing_age
    text: En el embarazo, el equipo médico tiene en cuenta el Rh negativo.
