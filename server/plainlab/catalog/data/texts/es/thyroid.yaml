tsh:
  name: TSH
  brief: La señal que hace trabajar a su tiroides.
  about: Una glándula bajo el cerebro libera TSH para dirigir la tiroides. Sube cuando falta hormona tiroidea.
  low: Un nivel bajo suele relacionarse con una tiroides muy activa o con su medicación y, rara vez, con la glándula que produce TSH.
  high: Un nivel alto suele indicar una tiroides lenta. Las subidas pequeñas a menudo se corrigen solas.
  factors: Varía con la hora y tras una enfermedad. La biotina puede hacerla parecer baja.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Suele bajar al inicio del embarazo.
  - flag: high
    audience: older_adult
    text: Los niveles algo más altos son comunes a edades avanzadas.
  - flag: high
    audience: child
    text: Los niños tienen niveles algo más altos que los adultos. En un bebé, un nivel alto requiere revisión médica sin demora.

free_t4:
  name: T4 libre
  brief: La principal hormona tiroidea, lista para usarse.
  about: La T4 regula el ritmo al que el cuerpo gasta energía. La parte libre es la que usan las células.
  low: Un nivel bajo suele relacionarse con una tiroides lenta, sobre todo si la TSH está alta.
  high: Un nivel alto suele relacionarse con una tiroides muy activa o inflamada, o con su medicación.
  factors: Tomar biotina, o la hormona tiroidea justo antes del análisis, puede elevar el resultado.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Tiende a bajar al avanzar el embarazo.

free_t3:
  name: T3 libre
  brief: La forma activa de la hormona tiroidea.
  about: El cuerpo obtiene casi toda la T3 de la T4. Influye en el pulso, el calor y la energía.
  low: Un nivel bajo es común con enfermedad o dieta estricta, y también con una tiroides lenta.
  high: Un nivel alto suele relacionarse con una tiroides muy activa, sobre todo si la TSH está baja.
  factors: Los fármacos con T3 y la biotina pueden elevar el resultado.
  remarks:
  - flag: high
    audience: child
    text: Los niños suelen tener niveles más altos que los adultos.

total_t4:
  name: T4 total
  brief: Toda la hormona tiroidea principal de su sangre.
  about: Incluye la T4 libre y la parte, mucho mayor, unida a proteínas.
  low: Un nivel bajo puede deberse a una tiroides lenta o solo a menos proteínas transportadoras.
  high: Un nivel alto puede deberse a una tiroides muy activa o solo a más proteínas transportadoras.
  factors: Cambia con los estrógenos, la medicación tiroidea y los problemas de hígado o riñón.
  remarks:
  - flag: high
    audience: childbearing_age
    text: El embarazo y la píldora suelen elevarla sin que haya un problema de tiroides.

total_t3:
  name: T3 total
  brief: Toda la hormona tiroidea activa de su sangre.
  about: Incluye la T3 libre y la unida a proteínas transportadoras.
  low: Un nivel bajo suele deberse a otra enfermedad o a comer poco y, menos a menudo, a una tiroides lenta.
  high: Un nivel alto puede deberse a una tiroides muy activa o a más proteínas transportadoras.
  factors: Los estrógenos la suben y los corticoides pueden bajarla.

reverse_t3:
  name: T3 inversa
  brief: Una forma inactiva de la hormona tiroidea.
  about: El cuerpo convierte en ella la T4 sobrante. Por sí sola dice poco de la tiroides.
  low: Un nivel bajo suele importar poco y puede acompañar a una T4 baja.
  high: Un nivel alto es común con enfermedad, ayuno o tras una lesión.
  factors: La elevan los corticoides y la amiodarona, un fármaco para el corazón.

t3_uptake:
  name: Captación de T3
  brief: Refleja las proteínas que transportan hormonas tiroideas.
  about: Pese a su nombre, no mide la T3. Indica cuán llenas van esas proteínas y ayuda a interpretar la T4 total.
  low: Un valor bajo puede deberse a más proteínas transportadoras o a una tiroides lenta.
  high: Un valor alto puede deberse a menos proteínas transportadoras o a una tiroides muy activa.
  factors: Los estrógenos la bajan; los corticoides y la pérdida de proteínas la suben.

tpo_antibodies:
  name: Anticuerpos anti-TPO
  brief: Busca una reacción de las defensas contra su tiroides.
  about: Se dirigen contra una enzima que la tiroides usa para fabricar sus hormonas.
  low: Lo habitual es un resultado bajo o negativo.
  high: Un nivel alto suele relacionarse con afecciones autoinmunes como la de Hashimoto. Muchas personas los tienen con función tiroidea normal.
  factors: Suelen ser de familia y pueden seguir altos durante años. Las cifras varían entre laboratorios.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Hacen más probables los cambios de tiroides durante y tras el embarazo.

thyroglobulin_antibodies:
  name: Anticuerpos antitiroglobulina
  brief: Busca anticuerpos contra una proteína de la tiroides.
  about: Se dirigen contra la tiroglobulina, donde la tiroides guarda sus hormonas.
  low: Lo habitual es un resultado bajo o negativo.
  high: Un nivel alto puede ir con afecciones autoinmunes de la tiroides y también se ve en personas sanas.
  factors: Pueden alterar la prueba de tiroglobulina, y los métodos varían entre laboratorios.

tsh_receptor_antibodies:
  name: Anticuerpos contra el receptor de TSH
  brief: Busca anticuerpos que pueden acelerar su tiroides.
  about: Se unen donde suele hacerlo la TSH y pueden hacer que la tiroides trabaje de más.
  low: Lo habitual es un resultado bajo o negativo.
  high: Un nivel alto suele relacionarse con la enfermedad de Graves, una causa autoinmune de tiroides muy activa.
  factors: Suelen bajar con tratamiento. La biotina puede elevar falsamente el resultado.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo pueden llegar al bebé, por eso se vigilan de cerca.

thyroglobulin:
  name: Tiroglobulina
  brief: Una proteína que solo produce el tejido tiroideo.
  about: Refleja cuánto tejido tiroideo hay. Se sigue sobre todo tras una operación de tiroides.
  low: Un nivel bajo es lo esperado tras extirpar la tiroides y puede deberse a tomar hormona tiroidea.
  high: Un nivel alto es común con tiroides grande o inflamada o con poco yodo. Tras extirparla, un aumento puede indicar que hay tejido tiroideo. Eso requiere estudio.
  factors: Sus anticuerpos pueden hacerla parecer baja. Una TSH alta o una biopsia reciente la elevan.

calcitonin:
  name: Calcitonina
  brief: Una hormona de células especiales de su tiroides.
  about: Procede de las células C de la tiroides. Se mide sobre todo al estudiar un nódulo o tras una operación.
  low: Un nivel bajo o indetectable es normal.
  high: Las subidas pequeñas suelen tener causas ajenas a la tiroides, como menor función renal. Una subida clara puede deberse a un crecimiento de células C y requiere estudio.
  factors: Los fármacos que reducen el ácido del estómago y las infecciones pueden elevarla.
  remarks:
  - flag: high
    audience: man
    text: Los hombres suelen tener niveles algo más altos que las mujeres.
  - flag: high
    audience: child
    text: Los bebés y niños pequeños suelen tener niveles más altos.
