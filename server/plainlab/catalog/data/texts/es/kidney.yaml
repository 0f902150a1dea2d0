creatinine:
  name: Creatinina
  brief: Muestra cómo eliminan desechos sus riñones.
  about: Los músculos la producen a ritmo constante y los riñones la filtran.
  low: Un nivel bajo suele reflejar menos músculo y rara vez preocupa.
  high: Un nivel alto puede indicar que los riñones filtran más despacio. También se ve con falta de líquido o mucho músculo.
  factors: La carne, la creatina, el ejercicio intenso y algunos analgésicos pueden elevarla.
  remarks:
  - flag: low
    audience: child
    text: Los niños tienen menos músculo y, por eso, niveles más bajos.
  - flag: low
    audience: childbearing_age
    text: Es normal que baje en el embarazo.

egfr:
  name: Filtrado glomerular (TFGe)
  brief: Estima a qué ritmo filtran sus riñones.
  about: Se calcula con la creatinina y datos como edad y sexo. Más alto suele ser mejor.
  low: Un valor bajo puede indicar un filtrado más lento. Puede ser pasajero, como con falta de líquido, por eso importa la evolución.
  high: Un valor alto no suele preocupar. Tener poco músculo puede hacerlo parecer más alto.
  factors: Mucho músculo, la carne o la creatina pueden hacerlo parecer más bajo.
  remarks:
  - flag: low
    audience: older_adult
    text: El filtrado disminuye poco a poco con la edad, pero la edad sola no explica una gran bajada.
  - flag: low
    audience: child
    text: Los niños necesitan su propia fórmula; la de adultos puede confundir.

egfr_cystatin_c:
  name: TFGe por cistatina C
  brief: Otra forma de estimar el filtrado de sus riñones.
  about: Usa la proteína cistatina C, por lo que depende poco del músculo o la dieta.
  low: Un valor bajo puede indicar un filtrado más lento. Lo más útil es su evolución en meses.
  high: Un valor alto suele indicar que los riñones filtran bien.
  factors: Los corticoides, una tiroides muy activa y la inflamación pueden hacerlo parecer más bajo.
  remarks:
  - flag: low
    audience: older_adult
    text: El filtrado disminuye poco a poco con la edad, pero la edad sola no explica una gran bajada.

cystatin_c:
  name: Cistatina C
  brief: Una proteína que muestra cómo filtran sus riñones.
  about: Casi todas las células producen esta pequeña proteína y los riñones la retiran de la sangre.
  low: Un nivel bajo no suele preocupar.
  high: Un nivel alto puede indicar que los riñones filtran más despacio.
  factors: El músculo influye poco. Los corticoides, el sobrepeso y una tiroides muy activa pueden elevarla.

urea:
  name: Urea
  brief: Un desecho que eliminan sus riñones.
  about: El hígado la produce al descomponer proteínas y los riñones la pasan a la orina.
  low: Un nivel bajo suele reflejar poca proteína en la dieta o mucho líquido y, rara vez, un problema del hígado.
  high: Un nivel alto suele deberse a falta de líquido o mucha proteína, y puede indicar riñones más lentos.
  factors: Los diuréticos, los corticoides y la fiebre pueden elevarla.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Es normal que baje en el embarazo.

bun:
  name: Nitrógeno ureico (BUN)
  brief: Muestra desechos de proteínas que eliminan sus riñones.
  about: Mide el nitrógeno de la urea, el desecho que queda al descomponer proteínas.
  low: Un nivel bajo suele reflejar poca proteína en la dieta o mucho líquido y, rara vez, un problema del hígado.
  high: Un nivel alto suele deberse a falta de líquido o mucha proteína, y puede indicar riñones más lentos.
  factors: Los diuréticos, los corticoides y la fiebre pueden elevarlo.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Es normal que baje en el embarazo.

bun_creatinine_ratio:
  name: Índice BUN/creatinina
  brief: Compara dos desechos que eliminan sus riñones.
  about: Compara el nitrógeno ureico con la creatinina y ayuda a explicar por qué uno está alterado.
  low: Un índice bajo suele reflejar poca proteína en la dieta o mucho músculo.
  high: Un índice alto suele ir con falta de líquido y, menos a menudo, con sangrado digestivo. Importa poco si ambos valores están en rango.
  factors: Lo elevan las comidas ricas en proteína, los corticoides y tener poco músculo.

urea_creatinine_ratio:
  name: Índice urea/creatinina
  brief: Ayuda a distinguir falta de líquido de riñones lentos.
  about: Cuando falta agua, la urea sube más que la creatinina; compararlas da una pista.
  low: Un índice bajo suele reflejar poca proteína en la dieta o mucho músculo.
  high: Un índice alto suele ir con falta de líquido y, menos a menudo, con sangrado digestivo. Importa poco si ambos valores están en rango.
  factors: Lo elevan las comidas ricas en proteína, los corticoides y tener poco músculo.

uric_acid:
  name: Ácido úrico
  brief: Un desecho que puede formar cristales.
  about: Se forma al descomponer las purinas de las células y los alimentos. Los riñones eliminan la mayor parte.
  low: Un nivel bajo suele ser inofensivo y puede deberse a fármacos.
  high: Un nivel alto a menudo no da síntomas, pero hace más probables la gota y los cálculos renales.
  factors: Lo elevan la carne, el marisco, las bebidas azucaradas, los diuréticos y una menor función renal.
  remarks:
  - flag: high
    audience: adult
    text: El alcohol, sobre todo la cerveza, lo eleva.
  - flag: high
    audience: woman
    text: Suele subir tras la menopausia.

creatinine_clearance:
  name: Depuración de creatinina
  brief: Muestra cuánta sangre limpian sus riñones por minuto.
  about: Compara la creatinina de la sangre y de la orina recogida, o se estima con una fórmula.
  low: Un valor bajo puede indicar filtrado más lento o que faltó orina en la recogida.
  high: Un valor alto suele deberse a recoger orina de más y puede ir con azúcar alta.
  factors: Lo que más influye es una recogida exacta. También la carne, el ejercicio y el tamaño corporal.
  remarks:
  - flag: low
    audience: older_adult
    text: El filtrado disminuye poco a poco con la edad, pero la edad sola no explica una gran bajada.
  - flag: high
    audience: childbearing_age
    text: Es normal que suba en el embarazo.
