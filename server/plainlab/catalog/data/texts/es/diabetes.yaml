glucose:
  name: Glucosa
  brief: Muestra su azúcar en sangre al hacer el análisis.
  about: Es el combustible principal del cuerpo. La hormona insulina mantiene estable su nivel.
  low: Un nivel bajo puede deberse a ayuno largo, ejercicio intenso o fármacos para la diabetes. Con temblor, sudor o confusión, requiere atención urgente.
  high: Un nivel alto puede seguir a una comida o enfermedad. Si se repite en ayunas, puede relacionarse con prediabetes o diabetes.
  factors: La comida, el estrés y los corticoides la suben. Baja si la muestra espera demasiado.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo se usan límites más estrictos.
  - flag: low
    audience: adult
    text: El alcohol en ayunas puede bajarla.
  - flag: high
    audience: child
    text: Con mucha sed, orina frecuente o pérdida de peso, un niño necesita atención médica el mismo día.

glucose_1h:
  name: Glucosa a la hora
  brief: Su azúcar una hora después de una bebida dulce.
  about: Muestra cuánto sube el azúcar tras la bebida de la prueba o una comida.
  low: Un valor bajo suele indicar que el azúcar se usó rápido o se absorbió despacio.
  high: Un valor alto indica que al cuerpo le cuesta manejar una carga de azúcar.
  factors: Influyen la cantidad de azúcar, la hora exacta y moverse durante la prueba.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo, esta prueba ayuda a buscar diabetes gestacional.

glucose_2h:
  name: Glucosa a las 2 horas
  brief: Muestra cómo vuelve a bajar su azúcar.
  about: Se mide dos horas después de una bebida dulce o una comida.
  low: Un valor algo bajo puede seguir a una gran liberación de insulina y suele ser inofensivo sin síntomas.
  high: Un valor alto indica que el azúcar baja despacio, lo que puede relacionarse con prediabetes o diabetes.
  factors: Pueden elevarla una enfermedad, los corticoides y comer muy pocos carbohidratos los días previos.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo, esta prueba ayuda a buscar diabetes gestacional.

hba1c:
  name: Hemoglobina glicosilada (HbA1c)
  brief: Muestra su azúcar promedio de tres meses.
  about: El azúcar se pega a la hemoglobina. Esa proporción refleja los últimos dos o tres meses.
  low: Un valor bajo suele importar poco. Puede deberse a pérdida de sangre, renovación rápida de glóbulos o bajadas frecuentes de azúcar.
  high: Un valor alto indica azúcar elevada durante semanas, lo que puede relacionarse con prediabetes o diabetes.
  factors: El ayuno no influye. La falta de hierro, una transfusión o variantes hereditarias de hemoglobina pueden alterarla.
  remarks:
  - flag: high
    audience: older_adult
    text: Sube un poco con la edad, y las metas suelen fijarse para cada persona.

estimated_average_glucose:
  name: Glucosa media estimada
  brief: Su HbA1c expresada como azúcar en sangre.
  about: Se calcula a partir de la HbA1c y estima el promedio de los últimos meses.
  low: Un valor bajo refleja una HbA1c baja y suele importar poco.
  high: Un valor alto sugiere que el azúcar ha estado elevada durante semanas.
  factors: La anemia puede alterarla, y puede diferir de un medidor casero.

fructosamine:
  name: Fructosamina
  brief: Muestra su azúcar promedio de las últimas semanas.
  about: Mide el azúcar unido a proteínas de la sangre y refleja dos o tres semanas.
  low: Un nivel bajo suele reflejar pocas proteínas más que poco azúcar.
  high: Un nivel alto sugiere que el azúcar ha estado elevada últimamente.
  factors: La pérdida de proteínas y los problemas de hígado o tiroides pueden alterarla.

insulin:
  name: Insulina
  brief: La hormona que lleva el azúcar a sus células.
  about: El páncreas la libera para bajar el azúcar. Se interpreta junto con la glucosa.
  low: Un nivel bajo es común en ayunas. Con azúcar alta, puede indicar que el páncreas produce poca.
  high: Un nivel alto suele indicar que el cuerpo necesita más para el mismo efecto, como con sobrepeso.
  factors: Comer la eleva. La insulina inyectada y la biotina pueden alterar el resultado.
  remarks:
  - flag: high
    audience: child
    text: Sube de forma natural durante la pubertad.

c_peptide:
  name: Péptido C
  brief: Muestra cuánta insulina produce su cuerpo.
  about: El páncreas lo libera junto con la insulina. La insulina inyectada no lo contiene.
  low: Un nivel bajo puede deberse al ayuno o a que el páncreas produce poca insulina.
  high: Un nivel alto suele ir con menor respuesta a la insulina, por lo que el cuerpo produce más.
  factors: Lo elevan las comidas, algunas pastillas para la diabetes y una menor función renal.

homa_ir:
  name: Índice HOMA-IR
  brief: Estima cómo responde su cuerpo a la insulina.
  about: Se calcula con la glucosa y la insulina en ayunas.
  low: Un valor bajo suele indicar buena respuesta a la insulina.
  high: Un valor alto sugiere menor respuesta, a menudo con sobrepeso o poca actividad.
  factors: Solo es válido en ayunas y sin tratamiento con insulina.
  remarks:
  - flag: high
    audience: child
    text: Sube de forma natural durante la pubertad.
  - flag: high
    audience: childbearing_age
    text: Un valor alto también es común con ovario poliquístico y en el embarazo.

gad_antibodies:
  name: Anticuerpos anti-GAD
  brief: Busca una reacción contra las células productoras de insulina.
  about: Se dirigen contra una proteína del páncreas. Ayudan a distinguir tipos de diabetes.
  low: Lo habitual es un resultado bajo o negativo, aunque no descarta la diabetes tipo 1.
  high: Un resultado alto puede relacionarse con diabetes tipo 1 o más probabilidad de tenerla. También se ve en personas sanas.
  factors: Son más comunes con afecciones autoinmunes de la tiroides, y los métodos varían entre laboratorios.

beta_hydroxybutyrate:
  name: Cetonas en sangre (beta-hidroxibutirato)
  brief: Muestra si su cuerpo quema grasa como combustible.
  about: El hígado produce esta cetona a partir de grasa cuando a las células les falta azúcar.
  low: Un nivel bajo es lo habitual al comer con normalidad.
  high: Sube con ayuno, vómitos o pocos carbohidratos. Con diabetes, puede indicar una falta de insulina que requiere atención urgente.
  factors: El ejercicio largo y algunas pastillas para la diabetes lo elevan, incluso con azúcar normal.

leptin:
  name: Leptina
  brief: Una hormona que informa de sus reservas de energía.
  about: La grasa la libera para avisar al cerebro de cuánta energía hay, y así regula el hambre.
  low: Un nivel bajo suele ir con poca grasa corporal o con comer muy poco.
  high: Un nivel alto suele reflejar más grasa corporal.
  factors: Cambia con el ayuno, el sueño y la hora del día.
  remarks:
  - flag: high
    audience: woman
    text: Las mujeres tienen por naturaleza niveles más altos que los hombres.
