total_cholesterol:
  name: Colesterol total
  brief: Muestra todo el colesterol de su sangre.
  about: El cuerpo usa colesterol para formar células y hormonas. El total incluye el LDL y el HDL.
  low: Un nivel bajo no suele preocupar. Si es muy bajo, puede relacionarse con mala nutrición, el hígado o una tiroides muy activa.
  high: Un nivel alto suele relacionarse con la dieta, la herencia o una tiroides lenta. Su efecto en el corazón depende del LDL y el HDL.
  factors: Influyen las grasas saturadas, la actividad y los fármacos para el colesterol.
  remarks:
  - flag: high
    audience: woman
    text: Suele subir en el embarazo y tras la menopausia.
  - flag: high
    audience: child
    text: En niños, un nivel claramente alto suele ser de familia.

ldl_cholesterol:
  name: Colesterol LDL
  brief: El colesterol que puede acumularse en las arterias.
  about: El LDL lleva colesterol a los tejidos. Suele llamarse colesterol malo.
  low: Un nivel bajo suele ser bueno para el corazón y los vasos.
  high: Con los años, un nivel alto puede estrechar las arterias. Suele relacionarse con la dieta, la herencia o una tiroides lenta.
  factors: Las grasas saturadas lo suben y los fármacos para el colesterol lo bajan. Si es calculado, pierde exactitud con triglicéridos altos.
  remarks:
  - flag: high
    audience: adult
    text: Su meta depende de otros riesgos, como la presión arterial, la diabetes y el tabaco.
  - flag: high
    audience: child
    text: En niños, un nivel claramente alto suele ser hereditario.

hdl_cholesterol:
  name: Colesterol HDL
  brief: El colesterol que vuelve a su hígado.
  about: El HDL recoge el colesterol sobrante. Suele llamarse colesterol bueno.
  low: Un nivel bajo se asocia a más riesgo cardíaco y suele ir con poca actividad, sobrepeso o triglicéridos altos.
  high: Un nivel alto no suele preocupar, aunque uno muy alto no protege más.
  factors: Influyen la herencia y el ejercicio regular. Baja durante una enfermedad.
  remarks:
  - flag: low
    audience: adult
    text: Fumar lo baja.
  - flag: high
    audience: woman
    text: Las mujeres suelen tener niveles más altos que los hombres.

non_hdl_cholesterol:
  name: Colesterol no HDL
  brief: Todo el colesterol que puede depositarse en las arterias.
  about: Es el colesterol total menos el HDL. Incluye el LDL y partículas parecidas.
  low: Un nivel bajo suele ser bueno para las arterias.
  high: Un nivel alto aumenta el riesgo cardíaco con el tiempo y suele relacionarse con dieta, peso o herencia.
  factors: Una comida reciente apenas lo cambia. Los fármacos para el colesterol lo bajan.

vldl_cholesterol:
  name: Colesterol VLDL
  brief: El colesterol de las partículas que transportan grasa.
  about: El hígado produce VLDL para repartir grasa. Suele estimarse a partir de los triglicéridos.
  low: Un nivel bajo no suele preocupar.
  high: Un nivel alto va con triglicéridos altos, a menudo por dulces, sobrepeso o azúcar alta en sangre.
  factors: Comer antes del análisis lo eleva.

triglycerides:
  name: Triglicéridos
  brief: Muestra la principal grasa de su sangre.
  about: El cuerpo convierte la energía sobrante de la comida en triglicéridos y los guarda.
  low: Un nivel bajo suele ser inofensivo y puede reflejar una dieta con poca grasa.
  high: Un nivel alto suele relacionarse con dulces, sobrepeso, azúcar alta o herencia. Si es muy alto, puede afectar al páncreas.
  factors: Suben durante horas tras comer, por eso importa el ayuno.
  remarks:
  - flag: high
    audience: adult
    text: El alcohol en los días previos puede elevarlos mucho.

cholesterol_hdl_ratio:
  name: Índice colesterol/HDL
  brief: Compara su colesterol total con el bueno.
  about: Divide el colesterol total entre el HDL y da una idea del riesgo cardíaco.
  low: Un índice bajo suele ser favorable.
  high: Un índice alto indica que solo una pequeña parte del colesterol es HDL, lo que se asocia a más riesgo cardíaco.
  factors: Cambia con la dieta, la actividad y los fármacos para el colesterol.

ldl_hdl_ratio:
  name: Índice LDL/HDL
  brief: Compara su colesterol malo con el bueno.
  about: Compara el colesterol que va a los tejidos con el que vuelve al hígado.
  low: Un índice bajo suele ser buena señal para las arterias.
  high: Un índice alto se debe a LDL alto, HDL bajo o ambos. Lo que más importa es el LDL.
  factors: Las grasas saturadas lo suben; el ejercicio y los fármacos para el colesterol lo bajan.

triglyceride_hdl_ratio:
  name: Índice triglicéridos/HDL
  brief: Compara su grasa en sangre con el colesterol bueno.
  about: Da una idea de cómo maneja el cuerpo la grasa y el azúcar.
  low: Un índice bajo suele ser favorable.
  high: Un índice alto suele ir con sobrepeso o menor respuesta a la insulina.
  factors: Una comida reciente lo eleva, y la cifra depende de las unidades del laboratorio.

atherogenic_coefficient:
  name: Coeficiente aterogénico
  brief: Muestra el equilibrio entre tipos de colesterol.
  about: Compara el colesterol que puede depositarse en las arterias con el HDL, el bueno.
  low: Un valor bajo indica mayor proporción de HDL y no preocupa.
  high: Un valor alto indica que predomina el que se deposita, lo que aumenta el riesgo cardíaco con el tiempo.
  factors: Es un cálculo, así que cambia con todo lo que altere el colesterol total o el HDL.

apolipoprotein_a1:
  name: Apolipoproteína A1
  brief: La proteína principal de su colesterol bueno.
  about: Forma las partículas HDL, que devuelven el colesterol sobrante al hígado.
  low: Un nivel bajo suele ir con HDL bajo y se asocia a más riesgo cardíaco.
  high: Un nivel alto no suele preocupar.
  factors: El ejercicio y los estrógenos la suben. La inflamación y los problemas del hígado la bajan.

apolipoprotein_b:
  name: Apolipoproteína B
  brief: Refleja cuántas partículas pueden obstruir las arterias.
  about: Cada partícula LDL o similar lleva una de estas proteínas, así que indica su número.
  low: Un nivel bajo suele ser bueno. Si es muy bajo, puede ser hereditario o deberse a mala absorción de grasas.
  high: Un nivel alto aumenta el riesgo cardíaco con el tiempo, aunque el LDL parezca correcto.
  factors: Influyen la dieta, el peso, la tiroides y los fármacos para el colesterol. El ayuno importa poco.

apob_apoa1_ratio:
  name: Índice ApoB/ApoA1
  brief: Compara partículas de colesterol dañinas y útiles.
  about: Compara la proteína principal del LDL con la del HDL.
  low: Un índice bajo se asocia a menor riesgo cardíaco.
  high: Un índice alto indica un exceso de partículas que pueden depositarse en las arterias.
  factors: Cambia con la actividad, el peso y los fármacos para el colesterol.

lipoprotein_a:
  name: Lipoproteína (a)
  brief: Una partícula hereditaria ligada al riesgo cardíaco.
  about: Se parece al LDL, con una proteína añadida. Su nivel depende sobre todo de los genes.
  low: Un nivel bajo es común y favorable.
  high: Un nivel alto suele ser de familia y, con los años, aumenta el riesgo para las arterias y una válvula del corazón.
  factors: La dieta y el ejercicio apenas la cambian. Los problemas renales y la inflamación pueden elevarla.

total_lipids:
  name: Lípidos totales
  brief: Muestra juntas todas las grasas de su sangre.
  about: Suma el colesterol, los triglicéridos y otras grasas. Cada valor por separado dice más.
  low: Un nivel bajo suele importar poco y puede reflejar una dieta con poca grasa o mala absorción.
  high: Un nivel alto suele deberse a colesterol o triglicéridos altos.
  factors: Comer antes del análisis los eleva.

omega3_index:
  name: Índice omega-3
  brief: Refleja su consumo de omega-3 de los últimos meses.
  about: Es la proporción de EPA y DHA, los omega-3 del pescado y las algas, entre las grasas de los glóbulos rojos.
  low: Un índice bajo suele reflejar que se come poco pescado azul. Se ha asociado al riesgo cardíaco, pero el objetivo ideal no está claro.
  high: Un índice alto suele reflejar mucho pescado o suplementos de omega-3.
  factors: Tarda de tres a cuatro meses en reflejar un cambio de dieta. Los métodos varían entre laboratorios.

beta_lipoproteins:
  name: Betalipoproteínas
  brief: Una medida antigua de las partículas que llevan colesterol.
  about: Refleja de forma aproximada las LDL y partículas afines. El colesterol LDL la ha sustituido en gran parte.
  low: Un nivel bajo no suele ser motivo de preocupación.
  high: Un nivel alto suele acompañar al colesterol LDL o los triglicéridos altos.
  factors: Lo cambian una comida reciente, la dieta, la tiroides y los fármacos para el colesterol.
