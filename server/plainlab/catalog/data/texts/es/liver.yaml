alt:
  name: ALT (GPT)
  brief: Una enzima que muestra sobrecarga del hígado.
  about: Trabaja dentro de las células del hígado. Pasa más a la sangre cuando se irritan.
  low: Un nivel bajo no suele significar nada.
  high: Un nivel alto suele relacionarse con grasa en el hígado, fármacos o un virus. Las subidas pequeñas son comunes y a menudo pasajeras.
  factors: El ejercicio intenso, algunos analgésicos y los productos de hierbas pueden elevarla.
  remarks:
  - flag: high
    audience: adult
    text: El alcohol y el sobrepeso son causas comunes.

ast:
  name: AST (GOT)
  brief: Una enzima de su hígado y sus músculos.
  about: Está en el hígado, los músculos y el corazón. Suele interpretarse junto con la ALT.
  low: Un nivel bajo no suele significar nada.
  high: Un nivel alto puede venir del hígado o de músculos forzados. Una ALT alta apunta más al hígado.
  factors: Un entrenamiento duro, algunos fármacos o una muestra dañada pueden elevarla.
  remarks:
  - flag: high
    audience: adult
    text: El consumo habitual de alcohol suele elevar más la AST que la ALT.
  - flag: high
    audience: child
    text: Los niños pequeños suelen tener niveles algo más altos.

ast_alt_ratio:
  name: Índice AST/ALT
  brief: Compara dos enzimas de su hígado.
  about: Orienta sobre por qué sube la AST o la ALT. Si ambas están en rango, importa poco.
  low: Con enzimas altas, un índice bajo suele ir con grasa en el hígado o un virus.
  high: Con enzimas altas, un índice alto puede relacionarse con esfuerzo muscular o cambios duraderos del hígado.
  factors: El ejercicio intenso en los días previos lo eleva.
  remarks:
  - flag: high
    audience: adult
    text: El consumo habitual de alcohol es una causa común de un índice alto.

ggt:
  name: GGT
  brief: Una enzima del hígado y las vías biliares.
  about: Es una señal sensible de sobrecarga del hígado o de los conductos de la bilis.
  low: Un nivel bajo no es preocupante.
  high: Un nivel alto suele relacionarse con grasa en el hígado, fármacos o un flujo lento de bilis.
  factors: La elevan algunos antiepilépticos y el sobrepeso. Tarda semanas en bajar.
  remarks:
  - flag: high
    audience: adult
    text: El consumo habitual de alcohol es una de las causas más comunes.

alkaline_phosphatase:
  name: Fosfatasa alcalina
  brief: Una enzima de las vías biliares y los huesos.
  about: Procede sobre todo del hígado y del hueso en formación. La GGT ayuda a saber de cuál.
  low: Un nivel bajo suele importar poco. Puede deberse a poco zinc o magnesio, una tiroides lenta o un rasgo hereditario raro.
  high: Un nivel alto puede relacionarse con flujo lento de bilis o actividad del hueso, como tras una fractura o con poca vitamina D.
  factors: Una comida grasa y algunos fármacos pueden elevarla.
  remarks:
  - flag: high
    audience: child
    text: Por el crecimiento, los niveles son mucho más altos que en adultos, así que solo sirve un rango para su edad.
  - flag: high
    audience: childbearing_age
    text: Es normal que suba al avanzar el embarazo.

total_bilirubin:
  name: Bilirrubina total
  brief: Un pigmento amarillo que elimina su hígado.
  about: Se forma al descomponerse los glóbulos rojos viejos. El hígado la pasa a la bilis.
  low: Un nivel bajo no es preocupante.
  high: Una subida leve suele ser un rasgo inofensivo, el síndrome de Gilbert. También puede deberse al hígado, al flujo de bilis o a rotura de glóbulos rojos.
  factors: El ayuno, la enfermedad y el ejercicio intenso la suben. La luz sobre la muestra la baja.
  remarks:
  - flag: high
    audience: child
    text: En recién nacidos suele estar alta; se valora según sus horas de vida y puede requerir atención médica sin demora.

direct_bilirubin:
  name: Bilirrubina directa
  brief: La bilirrubina que su hígado ya procesó.
  about: Esta forma del pigmento amarillo está lista para salir con la bilis.
  low: Un nivel bajo, incluso cero, es normal.
  high: Un nivel alto puede indicar que la bilis sale despacio, como con cálculos o un hígado irritado.
  factors: Algunos fármacos la elevan, y las cantidades pequeñas son difíciles de medir.
  remarks:
  - flag: high
    audience: child
    text: En un bebé, un nivel alto requiere revisión médica sin demora, sobre todo con heces pálidas.

indirect_bilirubin:
  name: Bilirrubina indirecta
  brief: La bilirrubina que aún va camino del hígado.
  about: Procede de glóbulos rojos viejos y el hígado todavía no la ha procesado.
  low: Un nivel bajo no tiene importancia conocida.
  high: Un nivel alto suele deberse al síndrome de Gilbert, un rasgo inofensivo, y menos a menudo a rotura de glóbulos rojos.
  factors: Saltarse comidas, las infecciones y los moretones grandes pueden elevarla.
  remarks:
  - flag: high
    audience: child
    text: En recién nacidos suele estar alta; se valora según sus horas de vida y puede requerir atención médica sin demora.

cholinesterase:
  name: Colinesterasa
  brief: Muestra cómo fabrica proteínas su hígado.
  about: El hígado produce esta enzima, que también descompone algunos fármacos de la anestesia.
  low: Un nivel bajo puede relacionarse con el hígado, mala nutrición, pesticidas o un rasgo hereditario importante para la anestesia.
  high: Un nivel alto suele importar poco y a menudo va con sobrepeso o grasa en el hígado.
  factors: Los estrógenos y algunos fármacos la bajan.

gldh:
  name: Glutamato deshidrogenasa (GLDH)
  brief: Una enzima del interior de las células del hígado.
  about: Pasa a la sangre sobre todo si esas células se dañan, y apenas procede del músculo.
  low: Un nivel bajo es lo habitual.
  high: Un nivel alto puede relacionarse con bloqueo de la bilis, poco riego del hígado o sustancias dañinas.
  factors: Algunos fármacos la elevan. Baja en días cuando cesa la causa.

bile_acids:
  name: Ácidos biliares
  brief: Muestra cómo fluye la bilis desde su hígado.
  about: El hígado los produce para digerir la grasa y luego los recupera de la sangre.
  low: Un nivel bajo es lo habitual en ayunas.
  high: Un nivel alto puede indicar flujo lento de bilis o sobrecarga del hígado, a veces con picor.
  factors: Suben tras las comidas y con fármacos que contienen ácidos biliares.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo, un nivel alto requiere revisión médica sin demora, sobre todo con picor.

thymol_test:
  name: Prueba del timol
  brief: Una prueba antigua del equilibrio de sus proteínas.
  about: Mide cuánto se enturbia la muestra con un reactivo. Las pruebas actuales del hígado son más exactas.
  low: Un valor bajo es lo habitual.
  high: Un valor alto puede ir con inflamación del hígado, infecciones o afecciones inmunitarias, y no indica la causa.
  factors: Una comida grasa antes del análisis puede elevarla falsamente.

fib4_index:
  name: Índice FIB-4
  brief: Estima la probabilidad de cicatrices en su hígado.
  about: Se calcula con la edad, la AST, la ALT y las plaquetas. Es solo una primera orientación.
  low: Un valor bajo hace improbables las cicatrices avanzadas.
  high: Un valor alto indica que podría haber cicatrices, aunque otras pruebas a menudo no las encuentran.
  factors: Una enfermedad pasajera, el ejercicio intenso o las plaquetas bajas por otra causa pueden elevarlo.
  remarks:
  - flag: high
    audience: older_adult
    text: La edad por sí sola lo eleva, por eso se usan límites más altos en mayores.
  - flag: high
    audience: child
    text: Este índice no está pensado para niños.
  - flag: low
    audience: child
    text: Este índice no está pensado para niños.

ceruloplasmin:
  name: Ceruloplasmina
  brief: La proteína que transporta el cobre en la sangre.
  about: La produce el hígado y lleva casi todo el cobre de la sangre.
  low: Un nivel bajo puede relacionarse con falta de cobre, pérdida de proteínas o, rara vez, acumulación hereditaria de cobre (enfermedad de Wilson).
  high: Un nivel alto suele acompañar a inflamación o infección.
  factors: Los estrógenos la suben y mucho zinc puede bajarla.
  remarks:
  - flag: high
    audience: childbearing_age
    text: El embarazo y la píldora suelen elevarla.

alpha1_antitrypsin:
  name: Alfa-1 antitripsina
  brief: Una proteína del hígado que protege sus pulmones.
  about: Evita que las enzimas de la inflamación dañen los propios tejidos.
  low: Un nivel bajo puede ser hereditario y afectar a pulmones o hígado. La pérdida de proteínas también la baja.
  high: Un nivel alto suele reflejar inflamación o infección.
  factors: Las infecciones y los estrógenos la elevan y pueden ocultar un nivel bajo.
  remarks:
  - flag: low
    audience: adult
    text: Con un nivel bajo, fumar daña especialmente los pulmones.
