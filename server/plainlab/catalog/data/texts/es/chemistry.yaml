sodium:
  name: Sodio
  brief: Muestra el equilibrio entre sal y agua.
  about: Retiene agua en la sangre y ayuda a nervios y músculos. Refleja más el agua del cuerpo que la sal de la dieta.
  low: Un nivel bajo suele indicar exceso de agua o relacionarse con vómitos, diarrea o fármacos.
  high: Un nivel alto suele indicar que al cuerpo le falta agua.
  factors: Lo alteran los diuréticos, algunos antidepresivos, sudar mucho y el azúcar muy alta.
  remarks:
  - flag: low
    audience: older_adult
    text: Los niveles bajos son más comunes en mayores, a menudo por fármacos.
  - flag: high
    audience: older_adult
    text: La sed disminuye con la edad y es más fácil que falte agua.

potassium:
  name: Potasio
  brief: Un mineral que mantiene estable su ritmo cardíaco.
  about: Los nervios, los músculos y el corazón lo necesitan en un margen estrecho. Lo regulan los riñones.
  low: Un nivel bajo suele relacionarse con vómitos, diarrea o diuréticos. Una bajada clara puede afectar al ritmo cardíaco.
  high: Un nivel alto puede relacionarse con riñones más lentos o fármacos para la presión. Una subida clara puede afectar al ritmo cardíaco.
  factors: Una muestra dañada o demorada, o apretar el puño en la extracción, puede elevarlo falsamente.

chloride:
  name: Cloruro
  brief: Una sal que equilibra líquidos y ácidos.
  about: Actúa con el sodio para mantener el equilibrio de agua y acidez.
  low: Un nivel bajo suele deberse a vómitos o diuréticos, o ir con sodio bajo.
  high: Un nivel alto suele ir con falta de líquido o diarrea. Un cambio pequeño aislado importa poco.
  factors: El suero salino lo eleva, y suele variar junto con el sodio.

bicarbonate:
  name: Bicarbonato
  brief: Evita que su sangre se vuelva demasiado ácida.
  about: Neutraliza los ácidos. Los riñones y los pulmones lo mantienen en equilibrio.
  low: Un nivel bajo puede relacionarse con diarrea, riñones más lentos, exceso de ácidos o respiración rápida.
  high: Un nivel alto puede deberse a vómitos o diuréticos, o compensar una respiración débil prolongada.
  factors: Se escapa de un tubo abierto o poco lleno, y eso baja el resultado.

anion_gap:
  name: Brecha aniónica
  brief: Orienta sobre un exceso de ácidos en la sangre.
  about: Se calcula con sodio, cloruro y bicarbonato, y señala ácidos que no se miden directamente.
  low: Un valor bajo suele deberse a albúmina baja o a pequeñas diferencias de medición.
  high: Un valor alto puede indicar acumulación de ácidos, como lactato o cetonas, o riñones más lentos.
  factors: El ayuno, el ejercicio intenso y una muestra demorada pueden elevarla.

osmolality:
  name: Osmolalidad en sangre
  brief: Muestra cuán concentrada está su sangre.
  about: Mide las partículas disueltas en la sangre, sobre todo sales, azúcar y urea.
  low: Un valor bajo indica sangre diluida y suele ir con sodio bajo.
  high: Un valor alto suele relacionarse con falta de agua o con azúcar o urea altas.
  factors: Cambia con lo que se bebe, el sudor y los diuréticos.
  remarks:
  - flag: high
    audience: adult
    text: El alcohol en la sangre la eleva.

total_protein:
  name: Proteínas totales
  brief: Muestra todas las proteínas de su suero.
  about: Suma la albúmina y las globulinas, que transportan sustancias y combaten infecciones.
  low: Un nivel bajo puede relacionarse con mala nutrición, el hígado o pérdidas por riñones o intestino.
  high: Un nivel alto suele deberse a falta de líquido o inflamación duradera y, menos a menudo, a exceso de anticuerpos.
  factors: Estar mucho de pie o un torniquete apretado las elevan un poco.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Es normal que bajen en el embarazo.

albumin:
  name: Albúmina
  brief: La proteína principal de su suero.
  about: La produce el hígado. Retiene el líquido en los vasos y transporta hormonas y fármacos.
  low: Un nivel bajo puede relacionarse con inflamación, el hígado, mala nutrición o pérdidas por riñones o intestino.
  high: Un nivel alto casi siempre indica falta de líquido al hacer el análisis.
  factors: La bajan una enfermedad reciente, una operación y los sueros.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Es normal que baje en el embarazo.

globulin:
  name: Globulinas
  brief: Un grupo de proteínas que incluye sus anticuerpos.
  about: Son todas las proteínas del suero salvo la albúmina. Combaten gérmenes y transportan sustancias.
  low: Un nivel bajo puede relacionarse con menos anticuerpos o pérdida de proteínas.
  high: Un nivel alto suele ir con infección, inflamación duradera o problemas del hígado y, menos a menudo, con exceso de un solo anticuerpo.
  factors: Se calculan con las proteínas totales y la albúmina. La falta de líquido las eleva.

albumin_globulin_ratio:
  name: Índice albúmina/globulina
  brief: Compara sus dos grupos principales de proteínas.
  about: Muestra el equilibrio entre la albúmina del hígado y las globulinas, que incluyen los anticuerpos.
  low: Un índice bajo puede relacionarse con inflamación, exceso de anticuerpos, el hígado o pérdida de proteínas.
  high: Un índice alto suele importar poco y a veces refleja menos anticuerpos.
  factors: Una infección reciente puede bajarlo durante semanas.

prealbumin:
  name: Prealbúmina
  brief: Una proteína del hígado que cambia rápido al enfermar.
  about: Transporta hormona tiroidea y vitamina A. Dura pocos días y refleja cambios recientes.
  low: Un nivel bajo suele ir con inflamación y puede relacionarse con comer poco o con el hígado.
  high: Un nivel alto suele importar poco y puede ir con riñones más lentos.
  factors: Las infecciones y operaciones la bajan, y los corticoides la suben.

albumin_percent:
  name: Albúmina, %
  brief: La proporción de albúmina entre sus proteínas.
  about: El laboratorio separa las proteínas en grupos. La albúmina, del hígado, suele ser el mayor.
  low: Una proporción baja puede relacionarse con inflamación, el hígado, pérdida de proteínas o aumento de otros grupos.
  high: Una proporción alta suele importar poco y refleja menos de otras proteínas.
  factors: Cambia siempre que otro grupo de proteínas sube o baja.

alpha1_globulin_percent:
  name: Alfa-1 globulinas, %
  brief: La proporción de proteínas que reaccionan pronto a la inflamación.
  about: Este pequeño grupo es sobre todo alfa-1 antitripsina, que protege los pulmones.
  low: Un resultado bajo puede relacionarse con el hígado o con falta hereditaria de alfa-1 antitripsina.
  high: Un resultado alto suele ir con una infección, lesión o inflamación reciente.
  factors: Una operación y los fármacos con estrógenos pueden elevarlas.

alpha2_globulin_percent:
  name: Alfa-2 globulinas, %
  brief: La proporción de proteínas que suben con la inflamación.
  about: Incluyen la haptoglobina, que retira hemoglobina suelta, y la ceruloplasmina, que lleva cobre.
  low: Un resultado bajo puede relacionarse con rotura de glóbulos rojos o con el hígado.
  high: Un resultado alto suele ir con inflamación y, a veces, con pérdida de proteínas por los riñones.
  factors: Los corticoides y una muestra dañada pueden elevarlas.

beta_globulin_percent:
  name: Betaglobulinas, %
  brief: La proporción de proteínas que llevan hierro y grasa.
  about: Incluyen la transferrina, que lleva hierro, transportadores de grasa y algunas proteínas de defensa.
  low: Un resultado bajo puede relacionarse con mala nutrición, el hígado o pérdida de proteínas.
  high: Un resultado alto suele ir con poco hierro o colesterol alto y, menos a menudo, con exceso de un anticuerpo.
  factors: Los estrógenos y una muestra dañada pueden elevarlas.

gamma_globulin_percent:
  name: Gammaglobulinas, %
  brief: La proporción de anticuerpos entre sus proteínas.
  about: Este grupo lo forman sobre todo anticuerpos, que las defensas producen contra los gérmenes.
  low: Un resultado bajo puede relacionarse con menor producción de anticuerpos o pérdida de proteínas.
  high: Un resultado alto suele ir con infección o inflamación duraderas o problemas del hígado. Menos a menudo, unas células producen un solo anticuerpo en exceso.
  factors: Los fármacos que frenan las defensas las bajan y las infusiones de anticuerpos las suben.

alpha1_globulin:
  name: Alfa-1 globulinas
  brief: La cantidad de proteínas que reaccionan pronto a la inflamación.
  about: Este pequeño grupo es sobre todo alfa-1 antitripsina, que protege los pulmones.
  low: Un resultado bajo puede relacionarse con el hígado o con falta hereditaria de alfa-1 antitripsina.
  high: Un resultado alto suele ir con una infección, lesión o inflamación reciente.
  factors: Una operación y los fármacos con estrógenos pueden elevarlas.

alpha2_globulin:
  name: Alfa-2 globulinas
  brief: La cantidad de proteínas que suben con la inflamación.
  about: Incluyen la haptoglobina, que retira hemoglobina suelta, y la ceruloplasmina, que lleva cobre.
  low: Un resultado bajo puede relacionarse con rotura de glóbulos rojos o con el hígado.
  high: Un resultado alto suele ir con inflamación y, a veces, con pérdida de proteínas por los riñones.
  factors: Los corticoides y una muestra dañada pueden elevarlas.

beta_globulin:
  name: Betaglobulinas
  brief: La cantidad de proteínas que llevan hierro y grasa.
  about: Incluyen la transferrina, que lleva hierro, transportadores de grasa y algunas proteínas de defensa.
  low: Un resultado bajo puede relacionarse con mala nutrición, el hígado o pérdida de proteínas.
  high: Un resultado alto suele ir con poco hierro o colesterol alto y, menos a menudo, con exceso de un anticuerpo.
  factors: Los estrógenos y una muestra dañada pueden elevarlas.

gamma_globulin:
  name: Gammaglobulinas
  brief: La cantidad de anticuerpos en su sangre.
  about: Este grupo lo forman sobre todo anticuerpos, que las defensas producen contra los gérmenes.
  low: Un resultado bajo puede relacionarse con menor producción de anticuerpos o pérdida de proteínas.
  high: Un resultado alto suele ir con infección o inflamación duraderas o problemas del hígado. Menos a menudo, unas células producen un solo anticuerpo en exceso.
  factors: Los fármacos que frenan las defensas las bajan y las infusiones de anticuerpos las suben.

ldh:
  name: Lactato deshidrogenasa (LDH)
  brief: Una señal general de daño en las células.
  about: Casi todas las células tienen esta enzima y la liberan al dañarse. No indica dónde.
  low: Un nivel bajo no suele significar nada.
  high: Un nivel alto puede venir de músculos, hígado, glóbulos rojos u otros tejidos, y se interpreta con otros resultados.
  factors: Una muestra dañada suele elevarla falsamente. El ejercicio intenso también la sube.
  remarks:
  - flag: high
    audience: child
    text: Los niños suelen tener niveles más altos que los adultos.

amylase:
  name: Amilasa
  brief: Una enzima que ayuda a digerir el almidón.
  about: La producen el páncreas y las glándulas salivales.
  low: Un nivel bajo suele importar poco y a veces se relaciona con un páncreas menos activo.
  high: Un nivel alto puede relacionarse con irritación del páncreas o las glándulas salivales. Las subidas leves sin síntomas suelen ser inofensivas.
  factors: La elevan una menor función renal, los vómitos y algunos fármacos.
  remarks:
  - flag: low
    audience: child
    text: Los bebés tienen niveles bajos por naturaleza.

pancreatic_amylase:
  name: Amilasa pancreática
  brief: La enzima del almidón que produce su páncreas.
  about: Esta prueba excluye la amilasa de la saliva y refleja mejor el páncreas.
  low: Un nivel bajo puede indicar que el páncreas produce menos enzimas, pero por sí solo dice poco.
  high: Un nivel alto puede relacionarse con irritación del páncreas o un conducto obstruido, sobre todo con dolor abdominal.
  factors: Una menor función renal y algunos fármacos pueden elevarla.

lipase:
  name: Lipasa
  brief: Una enzima del páncreas que digiere la grasa.
  about: El páncreas la envía al intestino. Pasa más a la sangre cuando se irrita.
  low: Un nivel bajo suele importar poco y a veces refleja un páncreas menos activo.
  high: Una gran subida, sobre todo con dolor abdominal, puede deberse a un páncreas inflamado. Las leves tienen muchas otras causas.
  factors: Pueden elevarla una menor función renal, infecciones intestinales y algunos fármacos para la diabetes o el peso.
  remarks:
  - flag: high
    audience: adult
    text: Los cálculos biliares y el alcohol son causas comunes de irritación del páncreas.

lactate:
  name: Lactato
  brief: Sube cuando a sus células les falta oxígeno.
  about: Las células lo producen cuando necesitan más energía de la que permite el oxígeno. El hígado lo elimina.
  low: Un nivel bajo es normal.
  high: Es esperable que suba tras ejercicio intenso. En reposo puede relacionarse con infección seria, mala circulación o el hígado.
  factors: Pueden elevarlo un torniquete apretado, una muestra demorada, la metformina y los inhaladores para el asma.

ammonia:
  name: Amonio
  brief: Un desecho de las proteínas que neutraliza su hígado.
  about: Se forma al descomponer proteínas. El hígado lo convierte en urea.
  low: Un nivel bajo no es preocupante.
  high: Un nivel alto puede relacionarse con el hígado o, rara vez, con una afección hereditaria. Con confusión o somnolencia inusual, requiere atención urgente.
  factors: Sube rápido si la muestra no se enfría. También lo elevan el ejercicio y el valproato.

blood_ph:
  name: pH de la sangre
  brief: Muestra cuán ácida o alcalina es su sangre.
  about: Los pulmones y los riñones mantienen la acidez en un margen muy estrecho.
  low: Un valor bajo indica más ácido, como con respiración débil, riñones más lentos o exceso de lactato o cetonas.
  high: Un valor alto indica menos ácido, a menudo por respiración rápida, vómitos o diuréticos.
  factors: En vena es algo más bajo que en arteria. El aire o una demora alteran la muestra.

pco2:
  name: Presión de dióxido de carbono (pCO2)
  brief: Muestra cómo expulsa el dióxido de carbono al respirar.
  about: Las células lo producen y los pulmones lo eliminan. Depende de la profundidad y el ritmo de la respiración.
  low: Un valor bajo indica respiración rápida o profunda, como con nervios, dolor, poco oxígeno o exceso de ácido.
  high: Un valor alto indica que se expulsa poco, como con afecciones pulmonares o fármacos sedantes.
  factors: Es más alta en sangre venosa. Llorar o aguantar la respiración la cambia en minutos.

po2:
  name: Presión de oxígeno (pO2)
  brief: Muestra cómo llega el oxígeno a su sangre.
  about: Mide el oxígeno disuelto en la sangre. Refleja mejor los pulmones si se extrae de una arteria.
  low: En sangre arterial, un valor bajo puede relacionarse con pulmones o corazón. En la venosa es normal que sea mucho menor.
  high: Un valor alto suele deberse a recibir oxígeno o a una burbuja de aire en la muestra.
  factors: La altitud y una demora del análisis la bajan.
  remarks:
  - flag: low
    audience: older_adult
    text: Baja un poco con la edad.

base_excess:
  name: Exceso de base
  brief: Muestra la reserva de su sangre frente al ácido.
  about: Indica si sobran o faltan las sustancias que neutralizan los ácidos.
  low: Un valor bajo indica más ácido o pérdida de bicarbonato, como con diarrea, cetonas o riñones más lentos.
  high: Un valor alto suele deberse a vómitos o diuréticos, o compensa una respiración débil prolongada.
  factors: Se calcula con el pH y el dióxido de carbono. El ejercicio intenso lo baja un rato.

ace:
  name: Enzima convertidora de angiotensina (ECA)
  brief: Una enzima que puede reflejar ciertas inflamaciones.
  about: Ayuda a regular la presión arterial. También la producen grupos de células de defensa, por eso sirve para seguir la sarcoidosis.
  low: Un nivel bajo suele deberse a fármacos y rara vez importa.
  high: Un nivel alto puede ir con sarcoidosis, pero también con tiroides muy activa, diabetes o problemas del hígado.
  factors: Los fármacos para la presión llamados IECA la bajan mucho, y los corticoides también la reducen.
  remarks:
  - flag: high
    audience: child
    text: Los niños y adolescentes suelen tener niveles más altos.

oxygen_saturation:
  name: Saturación de oxígeno
  brief: Cuánto oxígeno lleva su hemoglobina.
  about: Forma parte de la gasometría. La sangre venosa contiene normalmente mucho menos oxígeno que la arterial.
  low: En sangre arterial, un valor bajo puede relacionarse con los pulmones o el corazón y requiere valoración médica. En sangre venosa es lo esperable.
  high: Un valor alto no suele preocupar y es común al recibir oxígeno.
  factors: La cambian la altitud, el oxígeno suplementario, el aire en la muestra y la demora del análisis.
