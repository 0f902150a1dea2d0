semen_volume:
  name: Volumen del semen
  brief: La cantidad de semen de la muestra.
  about: Casi todo el líquido procede de las vesículas seminales y la próstata.
  low: Un volumen bajo suele deberse a poca abstinencia o a una muestra incompleta. Si se repite, puede relacionarse con los conductos, la eyaculación o las hormonas.
  high: Un valor alto no suele ser motivo de preocupación.
  factors: Influyen los días de abstinencia, una fiebre reciente y que la muestra esté incompleta o se haya enfriado. Varía mucho, por lo que suele repetirse.

sperm_concentration:
  name: Concentración de espermatozoides
  brief: El número de espermatozoides por mililitro.
  about: Refleja cuántos producen los testículos y cuánto líquido los diluye.
  low: Un valor bajo puede alargar el tiempo hasta lograr un embarazo, pero por sí solo no significa infertilidad.
  high: Un valor alto no suele ser motivo de preocupación.
  factors: Influyen los días de abstinencia, una fiebre reciente y que la muestra esté incompleta o se haya enfriado. Varía mucho, por lo que suele repetirse.

sperm_total_count:
  name: Recuento total de espermatozoides
  brief: El número de espermatozoides de toda la muestra.
  about: Es la concentración multiplicada por el volumen.
  low: Un valor bajo puede alargar el tiempo hasta lograr un embarazo, pero por sí solo no significa infertilidad.
  high: Un valor alto no suele ser motivo de preocupación.
  factors: Influyen los días de abstinencia, una fiebre reciente y que la muestra esté incompleta o se haya enfriado. Varía mucho, por lo que suele repetirse.

sperm_progressive_motility:
  name: Movilidad progresiva
  brief: La proporción de espermatozoides que avanzan.
  about: Los espermatozoides necesitan avanzar para llegar al óvulo.
  low: Un valor bajo puede alargar el tiempo hasta lograr un embarazo, pero por sí solo no significa infertilidad.
  high: Un valor alto no suele ser motivo de preocupación.
  factors: Influyen los días de abstinencia, una fiebre reciente y que la muestra esté incompleta o se haya enfriado. Varía mucho, por lo que suele repetirse.

sperm_total_motility:
  name: Movilidad total
  brief: La proporción de espermatozoides que se mueven.
  about: Incluye los que avanzan y los que se mueven sin desplazarse.
  low: Un valor bajo puede alargar el tiempo hasta lograr un embarazo, pero por sí solo no significa infertilidad.
  high: Un valor alto no suele ser motivo de preocupación.
  factors: Influyen los días de abstinencia, una fiebre reciente y que la muestra esté incompleta o se haya enfriado. Varía mucho, por lo que suele repetirse.

sperm_vitality:
  name: Vitalidad espermática
  brief: La proporción de espermatozoides vivos.
  about: Una tinción distingue los vivos que no se mueven de los muertos.
  low: Un valor bajo puede alargar el tiempo hasta lograr un embarazo, pero por sí solo no significa infertilidad.
  high: Un valor alto no suele ser motivo de preocupación.
  factors: Influyen los días de abstinencia, una fiebre reciente y que la muestra esté incompleta o se haya enfriado. Varía mucho, por lo que suele repetirse.

sperm_normal_forms:
  name: Formas normales de espermatozoides
  brief: La proporción de espermatozoides de forma típica.
  about: Los criterios son estrictos, así que incluso en hombres fértiles solo una pequeña parte los cumple.
  low: Un valor bajo puede alargar el tiempo hasta lograr un embarazo, pero por sí solo no significa infertilidad.
  high: Un valor alto no suele ser motivo de preocupación.
  factors: Influyen los días de abstinencia, una fiebre reciente y que la muestra esté incompleta o se haya enfriado. Varía mucho, por lo que suele repetirse.

semen_liquefaction_time:
  name: Tiempo de licuefacción
  brief: Lo que tarda el semen en volverse líquido.
  about: Al principio el semen es un gel. Las enzimas de la próstata lo licuan y los espermatozoides pueden nadar.
  low: Un tiempo corto no suele ser motivo de preocupación.
  high: Un tiempo largo puede dificultar el movimiento de los espermatozoides y relacionarse con la próstata.
  factors: Influyen los días de abstinencia, una fiebre reciente y que la muestra esté incompleta o se haya enfriado. Varía mucho, por lo que suele repetirse.
