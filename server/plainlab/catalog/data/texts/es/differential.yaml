neutrophils_percent:
  name: Neutrófilos, %
  brief: La proporción de glóbulos blancos que combaten bacterias.
  about: Son los primeros glóbulos blancos en llegar a una infección. Esta es su proporción del total.
  low: Una proporción baja es común con virus o cuando hay más linfocitos. El recuento dice más.
  high: Una proporción alta suele acompañar a una infección bacteriana, inflamación o esfuerzo físico.
  factors: El ejercicio intenso, el estrés y los corticoides pueden elevarlos en horas.
  remarks:
  - flag: low
    audience: child
    text: Los niños pequeños suelen tener una proporción menor que los adultos.

neutrophils_count:
  name: Neutrófilos, recuento
  brief: Cuenta los glóbulos blancos que combaten bacterias.
  about: Son los primeros glóbulos blancos en llegar a una infección, donde engullen gérmenes.
  low: Un recuento bajo puede deberse a virus, fármacos o un rasgo familiar inofensivo. Si es muy bajo, facilita las infecciones.
  high: Un recuento alto suele acompañar a una infección bacteriana, inflamación o lesión.
  factors: El ejercicio intenso, el estrés y los corticoides pueden elevarlos en horas.
  remarks:
  - flag: high
    audience: adult
    text: Fumar suele elevar el recuento.

segmented_neutrophils_percent:
  name: Neutrófilos segmentados, %
  brief: La proporción de células maduras que combaten bacterias.
  about: Son neutrófilos ya maduros, expresados como parte de todos los glóbulos blancos.
  low: Una proporción baja suele verse durante o después de una infección viral.
  high: Una proporción alta suele reflejar una respuesta a bacterias o inflamación.
  factors: Cambia cuando otros glóbulos blancos suben o bajan. El estrés y los corticoides la elevan.

segmented_neutrophils_count:
  name: Neutrófilos segmentados, recuento
  brief: Cuenta las células maduras que combaten bacterias.
  about: Estos neutrófilos maduros son la principal defensa frente a las bacterias.
  low: Un recuento bajo puede deberse a virus o fármacos. Si es muy bajo, debilita las defensas.
  high: Un recuento alto suele reflejar una respuesta a bacterias, inflamación o una lesión.
  factors: El ejercicio, el dolor y los corticoides lo elevan por poco tiempo.

band_neutrophils_percent:
  name: Neutrófilos en banda, %
  brief: La proporción de células jóvenes que combaten bacterias.
  about: Las bandas o cayados son neutrófilos casi maduros. Esta es su proporción entre los glóbulos blancos.
  low: Es habitual que haya pocos o ninguno.
  high: Un aumento suele indicar que el cuerpo usa sus reservas ante una infección o inflamación.
  factors: Una operación o lesión puede elevarlos. También varían según quién cuente las células.

band_neutrophils_count:
  name: Neutrófilos en banda, recuento
  brief: Cuenta las células jóvenes que combaten bacterias.
  about: Son neutrófilos casi maduros que la médula ósea libera antes de tiempo si hacen falta.
  low: Es habitual que haya pocos o ninguno.
  high: Un aumento suele indicar que el cuerpo usa sus reservas ante una infección o inflamación.
  factors: Una operación o lesión puede elevarlos. También varían según quién cuente las células.

lymphocytes_percent:
  name: Linfocitos, %
  brief: La proporción de glóbulos blancos que combaten virus.
  about: Combaten virus y producen anticuerpos. Esta es su proporción entre los glóbulos blancos.
  low: Una proporción baja suele indicar solo que subieron los neutrófilos, como con infección o estrés.
  high: Una proporción alta es común durante y tras infecciones virales. El recuento dice más.
  factors: Los corticoides y el estrés físico los bajan.
  remarks:
  - flag: high
    audience: child
    text: Los niños pequeños suelen tener una proporción mayor que los adultos.

lymphocytes_count:
  name: Linfocitos, recuento
  brief: Cuenta los glóbulos blancos que combaten virus.
  about: Combaten virus, producen anticuerpos y recuerdan los gérmenes ya conocidos.
  low: Un recuento bajo suele ser pasajero tras una enfermedad. Si dura, puede relacionarse con fármacos o con las defensas.
  high: Un recuento alto suele ir con una infección viral. Si dura, a veces se relaciona con una afección de la sangre.
  factors: Los corticoides y el estrés físico los bajan.
  remarks:
  - flag: low
    audience: older_adult
    text: El recuento tiende a bajar un poco con la edad.

monocytes_percent:
  name: Monocitos, %
  brief: La proporción de glóbulos blancos que limpian restos.
  about: Retiran gérmenes y células gastadas. Esta es su proporción entre los glóbulos blancos.
  low: Una proporción baja aislada no suele significar nada.
  high: Una proporción algo alta es común al recuperarse de una infección.
  factors: Una enfermedad reciente, el ejercicio intenso y los corticoides pueden alterarlos.

monocytes_count:
  name: Monocitos, recuento
  brief: Cuenta los glóbulos blancos que limpian restos.
  about: Pasan a los tejidos, donde retiran gérmenes y ayudan a sanar.
  low: Un recuento bajo rara vez importa si las demás células están en rango.
  high: Un recuento alto suele ir con la recuperación de una infección o con inflamación duradera.
  factors: Una enfermedad reciente, el ejercicio intenso y los corticoides pueden alterarlos.

eosinophils_percent:
  name: Eosinófilos, %
  brief: La proporción de glóbulos blancos ligados a alergias.
  about: Participan en las alergias y combaten parásitos. Esta es su proporción entre los glóbulos blancos.
  low: Una proporción baja, incluso cero, no suele significar nada.
  high: Una proporción alta suele ir con rinitis alérgica, asma o eccema y, a veces, con parásitos.
  factors: El polen y las reacciones a fármacos los suben. Los corticoides los bajan.

eosinophils_count:
  name: Eosinófilos, recuento
  brief: Cuenta los glóbulos blancos ligados a alergias.
  about: Participan en las reacciones alérgicas y defienden de parásitos como las lombrices.
  low: Un recuento bajo es común y rara vez importa.
  high: Un recuento alto suele relacionarse con alergias, asma o parásitos y, menos a menudo, con otra inflamación.
  factors: El polen y las reacciones a fármacos los suben. Los corticoides los bajan.

basophils_percent:
  name: Basófilos, %
  brief: La proporción de sus glóbulos blancos más escasos.
  about: Liberan histamina en las reacciones alérgicas. Esta es su proporción entre los glóbulos blancos.
  low: Cero o casi cero es un resultado habitual.
  high: Una proporción algo alta suele importar poco y puede ir con alergias o inflamación.
  factors: Son tan pocos que el resultado varía por azar. Una muestra vieja puede elevarlos falsamente.

basophils_count:
  name: Basófilos, recuento
  brief: Cuenta sus glóbulos blancos más escasos.
  about: Liberan histamina y otras señales en las alergias y la inflamación.
  low: Cero o casi cero es un resultado habitual.
  high: Un recuento alto puede ir con alergias o inflamación. Rara vez, un aumento duradero se relaciona con la médula ósea.
  factors: Son tan pocos que el resultado varía por azar. Una muestra vieja puede elevarlos falsamente.

immature_granulocytes_percent:
  name: Granulocitos inmaduros, %
  brief: La proporción de glóbulos blancos liberados antes de tiempo.
  about: Son defensas jóvenes que suelen quedarse en la médula ósea. Esta es su proporción entre los glóbulos blancos.
  low: Lo esperado es que haya muy pocos o ninguno.
  high: Un aumento suele ir con infección o inflamación y, menos a menudo, con una afección de la médula.
  factors: Los corticoides, las operaciones y las lesiones pueden elevarlos.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Un pequeño aumento es común en el embarazo.

immature_granulocytes_count:
  name: Granulocitos inmaduros, recuento
  brief: Cuenta los glóbulos blancos liberados antes de tiempo.
  about: La médula ósea libera estas defensas jóvenes cuando hacen falta muchas.
  low: Lo esperado es que haya muy pocos o ninguno.
  high: Un aumento suele ir con infección o inflamación y, menos a menudo, con una afección de la médula.
  factors: Los corticoides, las operaciones y las lesiones pueden elevarlos.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Un pequeño aumento es común en el embarazo.

granulocytes_percent:
  name: Granulocitos, %
  brief: La proporción de glóbulos blancos de acción rápida.
  about: Son un grupo de glóbulos blancos, sobre todo neutrófilos, que atacan primero a los gérmenes.
  low: Una proporción baja suele ir con un virus, cuando predominan los linfocitos.
  high: Una proporción alta suele ir con una infección bacteriana o inflamación.
  factors: El esfuerzo físico, el estrés y los corticoides los elevan.

granulocytes_count:
  name: Granulocitos, recuento
  brief: Cuenta sus glóbulos blancos de acción rápida.
  about: Son un grupo de glóbulos blancos, sobre todo neutrófilos, que atacan primero a los gérmenes.
  low: Un recuento bajo puede deberse a virus o fármacos. Si es muy bajo, facilita las infecciones.
  high: Un recuento alto suele ser una respuesta a infección, inflamación o lesión.
  factors: El esfuerzo físico, el estrés y los corticoides los elevan.

mid_cells_percent:
  name: Células medias (MID), %
  brief: La proporción conjunta de glóbulos blancos menos comunes.
  about: Algunos equipos cuentan monocitos, eosinófilos y basófilos como un solo grupo.
  low: Un resultado bajo aislado no suele significar nada.
  high: Un resultado alto puede ir con alergias o con la recuperación de una infección. No indica qué tipo subió.
  factors: Cada equipo agrupa estas células a su modo, así que los laboratorios pueden diferir.

mid_cells_count:
  name: Células medias (MID), recuento
  brief: Cuenta juntos sus glóbulos blancos menos comunes.
  about: Algunos equipos cuentan monocitos, eosinófilos y basófilos como un solo grupo.
  low: Un resultado bajo aislado no suele significar nada.
  high: Un resultado alto puede ir con alergias o con la recuperación de una infección. No indica qué tipo subió.
  factors: Cada equipo agrupa estas células a su modo, así que los laboratorios pueden diferir.

reactive_lymphocytes_percent:
  name: Linfocitos reactivos, %
  brief: Muestra células de defensa en plena respuesta.
  about: Los linfocitos crecen y cambian de aspecto al responder a un germen.
  low: Lo habitual es que haya pocos o ninguno.
  high: Una proporción mayor suele ir con una infección viral, como la mononucleosis.
  factors: Pueden seguir altos semanas después de enfermar o aparecer por reacción a un fármaco.

large_unstained_cells_percent:
  name: Células grandes no teñidas (LUC), %
  brief: Glóbulos blancos grandes que el equipo no clasificó.
  about: No captan el tinte del equipo. La mayoría son linfocitos activos o monocitos.
  low: Una proporción baja es lo habitual.
  high: Una proporción alta suele ir con un virus y rara vez con una afección de la sangre. El microscopio aclara qué células son.
  factors: Solo algunos equipos las informan, y una muestra vieja puede alterarlas.

myelocytes_percent:
  name: Mielocitos, %
  brief: Muestra glóbulos blancos a medio madurar en la sangre.
  about: Son una etapa intermedia de las células que combaten gérmenes. Suelen quedarse en la médula ósea.
  low: Lo habitual es no encontrar ninguno.
  high: Pueden aparecer con infección o inflamación intensa y, menos a menudo, con una afección de la médula.
  factors: Los corticoides y los fármacos que estimulan los glóbulos blancos pueden hacerlos aparecer.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Pueden verse unos pocos en un embarazo sano.

metamyelocytes_percent:
  name: Metamielocitos, %
  brief: Muestra glóbulos blancos casi maduros en la sangre.
  about: Estas defensas están en una etapa avanzada y suelen terminar de madurar en la médula ósea.
  low: Lo habitual es no encontrar ninguno.
  high: Suelen aparecer unos pocos al combatir una infección. Un aumento duradero puede relacionarse con la médula.
  factors: Las operaciones, las lesiones y los corticoides pueden hacerlos aparecer.

promyelocytes_percent:
  name: Promielocitos, %
  brief: Muestra glóbulos blancos muy jóvenes en la sangre.
  about: Son una etapa temprana de las defensas y normalmente solo están en la médula ósea.
  low: Lo habitual es no encontrar ninguno.
  high: Pueden relacionarse con una infección grave o una afección de la médula, por lo que requieren revisión médica sin demora.
  factors: Pueden aparecer con fármacos que estimulan los glóbulos blancos o tras la quimioterapia.

blasts_percent:
  name: Blastos, %
  brief: Muestra las células sanguíneas más inmaduras.
  about: De los blastos nacen las células de la sangre. Normalmente se quedan en la médula ósea.
  low: Lo habitual es no encontrar ninguno.
  high: Su presencia requiere revisión médica sin demora. Puede relacionarse con una afección de la médula o, a veces, una infección grave.
  factors: Los equipos pueden confundirlos con defensas activas, por eso se comprueban al microscopio.

plasma_cells_percent:
  name: Células plasmáticas, %
  brief: Muestra células productoras de anticuerpos en la sangre.
  about: Producen anticuerpos y viven sobre todo en la médula ósea y los ganglios.
  low: Lo habitual es no encontrar ninguna.
  high: Pueden verse unas pocas durante una infección. Si son muchas o persisten, pueden relacionarse con la médula.
  factors: Un virus o una vacuna recientes pueden hacerlas aparecer por poco tiempo.

neutrophil_lymphocyte_ratio:
  name: Índice neutrófilos/linfocitos
  brief: Compara sus dos tipos principales de glóbulos blancos.
  about: Es una señal aproximada de inflamación o estrés físico y no indica la causa.
  low: Un índice bajo suele ir con un virus y por sí solo importa poco.
  high: Un índice alto suele ir con infección, inflamación o una lesión.
  factors: Los corticoides y el ejercicio intenso lo elevan.
  remarks:
  - flag: low
    audience: child
    text: Un índice bajo es normal en niños pequeños.
