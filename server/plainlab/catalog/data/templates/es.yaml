month_pattern: MMMM 'de' y
position:
  far_below: Muy por debajo del rango del laboratorio.
  below: Por debajo del rango del laboratorio.
  slightly_below: Un poco por debajo del rango del laboratorio.
  near_low: Dentro del rango, cerca del límite inferior.
  within: Dentro del rango del laboratorio.
  near_high: Dentro del rango, cerca del límite superior.
  slightly_above: Un poco por encima del rango del laboratorio.
  above: Por encima del rango del laboratorio.
  far_above: Muy por encima del rango del laboratorio.
  as_expected: Es el resultado que espera el laboratorio.
  not_as_expected: No coincide con lo que espera el laboratorio.
  positive: Esta prueba suele ser negativa; coméntelo con su médico.
  lab_marked: El laboratorio marcó este resultado; coméntelo con su médico.
  no_range: El laboratorio no indicó un rango con el que compararlo.
  no_matching_range: No está claro cuál de los rangos impresos corresponde.
  undetermined: No se puede comparar con exactitud con el rango del laboratorio.
result:
  far_below: El resultado, {value}, está muy por debajo del rango del laboratorio ({range}).
  below: El resultado, {value}, está por debajo del rango del laboratorio ({range}).
  slightly_below: El resultado, {value}, está un poco por debajo del rango del laboratorio ({range}).
  near_low: El resultado, {value}, está dentro del rango del laboratorio ({range}), cerca del límite inferior. Por sí solo, no suele ser motivo de preocupación.
  within: El resultado, {value}, está dentro del rango del laboratorio ({range}).
  near_high: El resultado, {value}, está dentro del rango del laboratorio ({range}), cerca del límite superior. Por sí solo, no suele ser motivo de preocupación.
  slightly_above: El resultado, {value}, está un poco por encima del rango del laboratorio ({range}).
  above: El resultado, {value}, está por encima del rango del laboratorio ({range}).
  far_above: El resultado, {value}, está muy por encima del rango del laboratorio ({range}).
  as_expected: El resultado, {value}, coincide con lo que espera el laboratorio ({range}).
  not_as_expected: El resultado, {value}, no coincide con lo que espera el laboratorio ({range}).
  positive: El resultado es {value}. Esta prueba suele ser negativa.
  lab_marked: El resultado es {value}. El laboratorio lo marcó para que se revise.
  no_range: El resultado es {value}. El laboratorio no indicó un rango, así que Plainlab no puede decir si es bajo o alto.
  no_matching_range: El resultado es {value}. No está claro cuál de los rangos del laboratorio corresponde ({range}).
  undetermined: El resultado, {value}, no se puede comparar con exactitud con el rango del laboratorio ({range}).
  word: "El resultado es {value}. El laboratorio no indicó un resultado esperado."
caveat:
  protection: "Aquí eso suele indicar protección, no enfermedad."
  no_protection: "La prueba no mostró protección."
  screening: "Una prueba de detección no es un diagnóstico y requiere otra prueba."
  pregnancy: "El nivel suele subir en el embarazo, así que este rango puede quedarse bajo."
range:
  female: Se usa el rango impreso para mujeres.
  male: Se usa el rango impreso para hombres.
  age: Se usa el rango impreso para la edad en el día del análisis.
  special_condition: "El laboratorio indicó este rango para un caso especial: {condition}. Puede no servir en otros casos."
  child: Los rangos infantiles cambian con la edad; compruebe que el laboratorio usó la edad correcta.
  alternative: "El resultado está dentro del rango ({range}) que el laboratorio indicó para un caso especial: {condition}."
cycle:
  follicular: Muestra tomada en la fase folicular del ciclo.
  ovulatory: Muestra tomada en la fase ovulatoria del ciclo.
  luteal: Muestra tomada en la fase lútea del ciclo.
  none: No hay datos del ciclo para esta fecha.
  pregnancy: Muestra tomada durante el embarazo.
  contraception: Muestra tomada durante el uso de anticonceptivos hormonales.
  fertility_treatment: Muestra tomada durante un tratamiento de fertilidad.
  menopause: Muestra tomada durante la menopausia o después de ella.
  log_period: Esta hormona cambia a lo largo del ciclo. Registre la menstruación o indique la fase en el informe para compararla con el rango adecuado.
  matching_range: Se usa el rango impreso para esa etapa.
  general_range: El laboratorio no indicó un rango propio para esa etapa, así que este puede no servir.
  different_phases: Los dos análisis se hicieron en fases distintas del ciclo, así que es normal que difieran.
change:
  rose: "Ha subido: el {date} era {previous}."
  fell: "Ha bajado: el {date} era {previous}."
  unchanged: Es igual que el {date}.
  not_comparable: No se puede comparar directamente con el resultado del {date}.
  back_in_range: Ha vuelto al rango desde el último análisis.
explanation:
  outside_catalog: Plainlab no tiene una descripción de esta prueba. Su médico o el laboratorio pueden explicarle qué mide.
  ask_doctor: Un médico puede decirle qué significa en este caso.
notice:
  soon: "{names}: conviene consultarlo pronto con un médico."
  critical: "{names}: póngase en contacto hoy con un médico o con el laboratorio."
  old: "{names}: asegúrese de que un médico haya visto este resultado."
question:
  low: "{name}: el valor salió bajo, {value}. ¿A qué podría deberse?"
  high: "{name}: el valor salió alto, {value}. ¿A qué podría deberse?"
  discuss: "{name}: el resultado fue {value}. ¿Qué significa en mi caso?"
  fell: "{name}: el valor bajó de {previous} a {value} desde {month}. ¿A qué podría deberse?"
  rose: "{name}: el valor subió de {previous} a {value} desde {month}. ¿A qué podría deberse?"
  still_low: "{name}: el valor volvió a salir bajo, {value}. ¿Conviene estudiarlo más a fondo?"
  still_high: "{name}: el valor volvió a salir alto, {value}. ¿Conviene estudiarlo más a fondo?"
  urgent: "{name}: el resultado fue {value}. ¿Con qué urgencia hay que estudiarlo?"
  group: "Llaman la atención a la vez: {names}. ¿Pueden estar relacionados y qué habría que revisar ahora?"
  unknown: "Con el informe no pude saber si esto está dentro del rango: {names}. ¿Está bien en mi caso?"
  retest: "{Names}: ¿cuándo debería repetir el análisis?"
  routine: ¿Cuándo debería hacerme los próximos análisis de rutina?
  pregnancy: "{name}: el resultado fue {value}. ¿Es lo esperado en esta etapa del embarazo?"
finding:
  low: "{name} ({value}, valor bajo)"
  high: "{name} ({value}, valor alto)"
  discuss: "{name} ({value})"
headline:
  critical: Un resultado necesita atención médica
  soon: Conviene mostrar un resultado a un médico
  all_in_range: Todos los resultados están dentro del rango
  most_in_range: La mayoría de los resultados está dentro del rango
  some_outside: Algunos resultados merecen atención
  unknown: Algunos resultados no se pueden comparar con un rango
  protection: "Algunos resultados sugieren protección"
summary:
  urgent:
    one: "Muestre a un médico el valor de {names}."
    other: "Muestre a un médico los valores de {names}."
  low:
    one: "El valor de {names} está bajo."
    other: "Los valores de {names} están bajos."
  high:
    one: "El valor de {names} está alto."
    other: "Los valores de {names} están altos."
  discuss:
    one: "Conviene comentar el resultado de {names}."
    other: "Conviene comentar los resultados de {names}."
  near_bound:
    one: "El valor de {names} está en rango, pero cerca de un límite."
    other: "Los valores de {names} están en rango, pero cerca de un límite."
  back_in_range:
    one: "El valor de {names} ha vuelto al rango."
    other: "Los valores de {names} han vuelto al rango."
  falling:
    one: "El valor de {names} ha ido bajando en los últimos {test_count} análisis y ahora está bajo."
    other: "Los valores de {names} han ido bajando en los últimos {test_count} análisis y ahora están bajos."
  rising:
    one: "El valor de {names} ha ido subiendo en los últimos {test_count} análisis y ahora está alto."
    other: "Los valores de {names} han ido subiendo en los últimos {test_count} análisis y ahora están altos."
  nothing_stands_out: Nada destaca frente a los rangos del laboratorio.
  unknown:
    one: "{count} resultado no se pudo comparar con un rango."
    other: "{count} resultados no se pudieron comparar con un rango."
  more: "{count} más"
  protection: "Hay señales de protección en {names}."
  no_protection: "No se vio protección en {names}."
  pregnancy: "Hay valores altos de {names}, algo común en el embarazo."
flag:
  in_range: dentro del rango
  low: bajo
  high: alto
  discuss: conviene comentarlo
  unknown: sin comparar con un rango
share:
  title: "Resultados de laboratorio: {details}"
  results: Resultados
  range: rango {range}
  changes: Cambios desde el análisis anterior
  questions: Preguntas para el médico
  unconfirmed: Estos valores aún no se han comprobado con el informe original.
  disclaimer: Explicado por Plainlab, que no diagnostica ni receta.
