iga:
  name: Inmunoglobulina A (IgA)
  brief: Anticuerpos que protegen el intestino y las vías respiratorias.
  about: La IgA protege las mucosas del cuerpo. La prueba mide su cantidad total en sangre.
  low: Un nivel bajo suele ser de nacimiento y no dar problemas, aunque a veces hay más infecciones. Puede dar un falso negativo en la prueba de celiaquía.
  high: Un nivel alto suele acompañar a inflamación duradera o problemas del hígado, y rara vez a un trastorno de la sangre.
  factors: Aumenta durante la infancia. La bajan algunos antiepilépticos y fármacos que frenan las defensas.

igg:
  name: Inmunoglobulina G (IgG)
  brief: Los principales anticuerpos de su sangre.
  about: La IgG guarda la memoria de infecciones y vacunas pasadas.
  low: Un nivel bajo puede deberse a fármacos, pérdida de proteínas o menor producción, y favorecer infecciones.
  high: Un nivel alto suele acompañar a infección o inflamación duraderas o a problemas del hígado, y menos veces a un trastorno de la sangre.
  factors: Los corticoides la bajan y las infusiones de anticuerpos la suben. Baja de forma natural en bebés pequeños.

igm:
  name: Inmunoglobulina M (IgM)
  brief: Los primeros anticuerpos ante una infección.
  about: El cuerpo produce IgM al principio, antes que otros anticuerpos más duraderos.
  low: Un nivel algo bajo es común y suele ser inofensivo. Uno muy bajo puede acompañar a infecciones frecuentes.
  high: Un nivel alto suele seguir a una infección reciente. Si persiste, puede relacionarse con el hígado, inflamación o un trastorno de la sangre.
  factors: Influyen la edad y los fármacos que frenan las defensas.

ige:
  name: IgE total
  brief: Anticuerpos que intervienen en las alergias.
  about: La IgE reacciona al polen, a alimentos o a parásitos. El total no indica a qué reacciona usted.
  low: Un nivel bajo es lo habitual, pero no descarta una alergia.
  high: Un nivel alto suele acompañar a rinitis alérgica, eccema o asma, y a veces a parásitos. No indica la gravedad de una alergia.
  factors: Varía con la edad y la época de polen, y es alta en algunas personas sanas.

complement_c3:
  name: Complemento C3
  brief: Proteína que ayuda a los anticuerpos contra los gérmenes.
  about: Es la pieza central del complemento, una cadena de proteínas de defensa que produce el hígado.
  low: Un nivel bajo puede indicar que se consume, como en algunos trastornos inmunitarios o renales, o que el hígado produce menos.
  high: Un nivel alto suele reflejar inflamación y dice poco por sí solo.
  factors: Influyen las infecciones recientes y el sobrepeso.

complement_c4:
  name: Complemento C4
  brief: Proteína de defensa que activan los anticuerpos.
  about: Actúa al inicio de la cadena del complemento, que elimina gérmenes. Se lee junto con el C3.
  low: Un nivel bajo puede ser un rasgo heredado inofensivo. También puede acompañar al lupus o a una causa rara de crisis de hinchazón.
  high: Un nivel alto suele reflejar solo inflamación.
  factors: Los genes fijan el nivel habitual, y los problemas del hígado pueden bajarlo.

rheumatoid_factor:
  name: Factor reumatoide
  brief: Anticuerpo ligado a la inflamación de las articulaciones.
  about: Es un anticuerpo dirigido contra los propios anticuerpos. Ayuda a estudiar articulaciones hinchadas o rígidas.
  low: Un resultado bajo o negativo es lo habitual, pero no descarta una artritis.
  high: Un nivel alto puede acompañar a la artritis reumatoide u otros trastornos inmunitarios, pero también se ve en personas sanas.
  factors: Pueden subirlo las infecciones, sobre todo las largas como la hepatitis C.
  remarks:
  - flag: high
    audience: older_adult
    text: Con la edad es más común una subida leve sin enfermedad.

anti_ccp:
  name: Anticuerpos anti-CCP
  brief: Anticuerpos muy ligados a la artritis reumatoide.
  about: Se dirigen contra proteínas algo modificadas de las articulaciones y son más específicos que el factor reumatoide.
  low: Lo habitual es un negativo, aunque algunas personas con artritis reumatoide nunca los tienen.
  high: Con articulaciones hinchadas, un positivo hace más probable la artritis reumatoide. Puede darse sin síntomas y por sí solo no es un diagnóstico.
  factors: El nivel cambia poco con los síntomas, y las escalas varían entre laboratorios.

ana:
  name: Anticuerpos antinucleares (ANA)
  brief: Busca anticuerpos contra sus propias células.
  about: Se dirigen contra el núcleo de las células. Es un primer paso para estudiar una enfermedad autoinmune.
  low: Lo habitual es un negativo, que hace poco probable el lupus.
  high: Muchas personas sanas dan un positivo débil. Uno fuerte y con síntomas puede relacionarse con lupus o algo parecido.
  factors: Las infecciones recientes y algunos fármacos pueden dar positivo.
  remarks:
  - flag: high
    audience: older_adult
    text: A edades mayores es más común un positivo sin enfermedad.

anti_dsdna:
  name: Anticuerpos anti-ADN de doble cadena
  brief: Anticuerpos para estudiar y seguir el lupus.
  about: Se dirigen contra el propio ADN y suelen pedirse tras unos ANA positivos.
  low: Lo habitual es un negativo, pero no descarta del todo el lupus.
  high: Una subida clara puede relacionarse con el lupus y su actividad. Una leve sin síntomas suele ser una falsa alarma.
  factors: Los métodos difieren mucho, y algunos fármacos inmunitarios pueden provocarlos.

anti_ssa:
  name: Anticuerpos anti-SSA (Ro)
  brief: Anticuerpos ligados a sequedad de ojos y boca.
  about: Se dirigen contra una proteína de las propias células. Ayudan a estudiar sequedad, sarpullidos y dolor articular.
  low: Lo habitual es un negativo, aunque no descarta del todo el síndrome de Sjögren.
  high: Un positivo puede relacionarse con síndrome de Sjögren o lupus. Hay quien los tiene sin enfermedad.
  factors: Suelen durar años y no varían con los síntomas.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Importan en el embarazo, porque en casos raros afectan al ritmo del corazón del bebé.

anti_ssb:
  name: Anticuerpos anti-SSB (La)
  brief: Anticuerpos que se leen junto con los anti-SSA.
  about: Se dirigen contra una proteína de las propias células y rara vez aparecen solos.
  low: Lo habitual es un negativo, también en muchas personas con síndrome de Sjögren.
  high: Junto con los anti-SSA pueden relacionarse con síndrome de Sjögren o lupus. Solos suelen decir poco.
  factors: Los resultados débiles pueden variar según el método.

anca:
  name: ANCA
  brief: Anticuerpos ligados a la inflamación de vasos pequeños.
  about: Se dirigen contra un tipo de glóbulo blanco. Las pruebas PR3 y MPO muestran de qué clase son.
  low: Lo habitual es un negativo, pero no descarta del todo una inflamación de los vasos.
  high: Un positivo puede relacionarse con inflamación de los vasos, el intestino o el hígado. Se valora con los síntomas y más pruebas.
  factors: Las infecciones y algunos fármacos para la tiroides o la presión pueden dar positivo.

anti_mitochondrial_antibodies:
  name: Anticuerpos antimitocondriales (AMA)
  brief: Anticuerpos ligados a los conductos biliares del hígado.
  about: Se dirigen contra las partes de la célula que producen energía. Ayudan a explicar unas pruebas hepáticas altas.
  low: Lo habitual es un negativo, que hace menos probable una causa inmunitaria en esos conductos.
  high: Un positivo con pruebas hepáticas altas puede indicar una inflamación lenta de los conductos biliares. Hay quien los tiene y sigue bien.
  factors: El nivel no indica cómo está el hígado, y un resultado débil puede desaparecer.

cardiolipin_igg:
  name: Anticardiolipina IgG
  brief: Anticuerpos que pueden favorecer los coágulos.
  about: Se unen a una grasa de las membranas de las células. Pese al nombre, no es una prueba del corazón.
  low: Lo habitual es un negativo.
  high: Un positivo débil suele ser pasajero. Uno claro que sigue meses después puede acompañar a una tendencia a los coágulos.
  factors: Las infecciones y algunos fármacos pueden provocarlos por un tiempo.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Un positivo que persiste importa al planear un embarazo.

cardiolipin_igm:
  name: Anticardiolipina IgM
  brief: Un tipo temprano de anticuerpo ligado a coágulos.
  about: Es una de varias pruebas que buscan una causa inmunitaria de los coágulos. Pesa menos que la IgG.
  low: Lo habitual es un negativo.
  high: Un positivo suele seguir a una infección y luego desaparece. Importa sobre todo si es alto y sigue meses después.
  factors: El factor reumatoide puede dar un resultado falso.

beta2_glycoprotein_igg:
  name: Anti-beta-2 glicoproteína IgG
  brief: Anticuerpos contra una proteína que regula la coagulación.
  about: Se leen con la anticardiolipina y el anticoagulante lúpico para buscar una causa inmunitaria de los coágulos.
  low: Lo habitual es un negativo.
  high: Un positivo que dura meses puede indicar más riesgo de coágulos, sobre todo si las otras dos pruebas también lo son.
  factors: Una infección puede subirlos por poco tiempo, y las escalas varían entre laboratorios.

beta2_glycoprotein_igm:
  name: Anti-beta-2 glicoproteína IgM
  brief: Una de varias pruebas de anticuerpos ligados a coágulos.
  about: Estos anticuerpos tempranos se dirigen contra una proteína que mantiene la coagulación en equilibrio.
  low: Lo habitual es un negativo.
  high: Un positivo aislado se relaciona poco con los coágulos. Cuenta más si persiste y otras pruebas afines son positivas.
  factors: Las infecciones recientes y el factor reumatoide pueden subir la lectura.

ttg_iga:
  name: Antitransglutaminasa IgA
  brief: El principal análisis para la celiaquía.
  about: Estos anticuerpos se forman cuando el intestino reacciona al gluten del trigo, la cebada y el centeno.
  low: Un negativo hace poco probable la celiaquía, siempre que coma gluten y su IgA total sea normal.
  high: Un positivo puede indicar celiaquía, más aún si es muy alto. Requiere confirmación.
  factors: Una dieta sin gluten los baja y puede ocultar la enfermedad en pruebas posteriores.

ttg_igg:
  name: Antitransglutaminasa IgG
  brief: Prueba de celiaquía para personas con IgA baja.
  about: Busca una reacción al gluten cuando el cuerpo produce poca IgA para la prueba habitual.
  low: Lo habitual es un negativo, pero por sí solo no descarta la celiaquía.
  high: Con IgA total baja, un positivo puede indicar celiaquía y requiere confirmación. Con IgA normal suele decir poco.
  factors: Baja despacio al quitar el gluten de la dieta.

gliadin_iga:
  name: Antigliadina IgA
  brief: Anticuerpos contra una parte del gluten.
  about: La gliadina forma parte del gluten del trigo. Complementa la prueba principal de celiaquía, la antitransglutaminasa IgA.
  low: Lo habitual es un negativo, pero puede no detectar la celiaquía, sobre todo con IgA total baja.
  high: Un positivo puede acompañar a la celiaquía, pero aislado suele ser una falsa alarma.
  factors: Comer poco gluten los baja. Las pruebas de gliadina desamidada (DGP) son más exactas.

gliadin_igg:
  name: Antigliadina IgG
  brief: Prueba adicional de reacción al gluten.
  about: Ayuda a buscar celiaquía cuando la IgA total es baja. No es una prueba de alergia al trigo.
  low: Lo habitual es un negativo, que solo es fiable si se está comiendo gluten.
  high: Un positivo puede acompañar a la celiaquía, pero también se ve en personas sanas. Requiere confirmación.
  factors: Las versiones antiguas dan más falsas alarmas que las de gliadina desamidada (DGP).

hla_b27:
  name: HLA-B27
  brief: Rasgo heredado ligado a la inflamación de espalda.
  about: Es una marca de las células con la que nacen algunas personas. Ayuda a estudiar una inflamación duradera de espalda, articulaciones u ojos.
  low: Un negativo hace menos probables esos problemas, pero no los descarta.
  high: Un positivo indica más probabilidad, no una enfermedad. La mayoría de quienes lo tienen nunca la desarrolla.
  factors: No cambia en toda la vida, y su frecuencia depende del origen familiar.

cd3_percent:
  name: Linfocitos T (CD3), %
  brief: La proporción de células T entre sus linfocitos.
  about: Son glóbulos blancos que dirigen las defensas y combaten los virus.
  low: Una proporción baja puede deberse a una infección, a fármacos o solo a que hay más linfocitos de otro tipo.
  high: Una proporción alta suele acompañar a una infección viral y rara vez importa por sí sola.
  factors: Cambia cuando varían otras células, así que el recuento dice más.

cd3_count:
  name: Linfocitos T (CD3), recuento
  brief: El número de células T en su sangre.
  about: Cuenta todas las células T, tanto las que dirigen las defensas como las que destruyen células infectadas.
  low: Un recuento bajo suele ser pasajero durante una enfermedad. Si persiste, puede deberse a fármacos o a defensas más débiles.
  high: Un recuento alto suele acompañar a una infección, y rara vez a un trastorno de la sangre.
  factors: Los corticoides lo bajan, y los niños pequeños tienen más.

cd4_percent:
  name: Linfocitos T CD4, %
  brief: La proporción de linfocitos que dirigen sus defensas.
  about: Los linfocitos T colaboradores indican a otras células de defensa qué hacer.
  low: Una proporción baja puede acompañar a infecciones virales, fármacos inmunitarios o defensas más débiles. No es una prueba de VIH.
  high: Una proporción alta suele decir poco por sí sola.
  factors: Varía menos de un día a otro que el recuento.

cd4_count:
  name: Linfocitos T CD4, recuento
  brief: Una medida de la fuerza de sus defensas.
  about: Cuenta las células que dirigen la respuesta inmunitaria. Suele usarse para seguir el VIH o tratamientos que bajan las defensas.
  low: Un recuento bajo puede deberse a enfermedad aguda, fármacos o infecciones como el VIH, pero no indica la causa. Uno muy bajo facilita las infecciones.
  high: Un recuento alto no suele preocupar.
  factors: Influyen la hora, el ejercicio y los corticoides, así que la evolución es lo que más dice.

cd8_percent:
  name: Linfocitos T CD8, %
  brief: La proporción de linfocitos que destruyen células infectadas.
  about: Los linfocitos T citotóxicos encuentran y eliminan las células con virus.
  low: Una proporción baja suele reflejar solo más linfocitos CD4.
  high: Una proporción alta suele acompañar a una infección viral reciente o duradera, o a menos linfocitos CD4.
  factors: Una infección pasada por citomegalovirus puede mantenerla más alta.

cd8_count:
  name: Linfocitos T CD8, recuento
  brief: El número de linfocitos que destruyen células infectadas.
  about: Se multiplican cuando el cuerpo combate un virus. Se leen junto con los linfocitos CD4.
  low: Un recuento bajo puede seguir a una enfermedad aguda o a fármacos inmunitarios, y suele decir poco por sí solo.
  high: Un recuento alto suele indicar que el cuerpo responde a un virus.
  factors: El ejercicio lo sube por poco tiempo, y tras una mononucleosis puede seguir alto semanas.

cd4_cd8_ratio:
  name: Cociente CD4/CD8
  brief: El equilibrio entre dos tipos de linfocitos T.
  about: Compara los linfocitos T colaboradores con los que destruyen células infectadas.
  low: Un cociente bajo suele acompañar a una infección viral reciente o duradera, y se ve en algunas personas sanas.
  high: Un cociente alto suele decir poco, y a veces acompaña a una inflamación.
  factors: Cualquiera de los dos tipos puede cambiarlo, así que se lee con ambos recuentos.

cd19_percent:
  name: Linfocitos B (CD19), %
  brief: La proporción de linfocitos que producen anticuerpos.
  about: Son glóbulos blancos que al madurar fabrican anticuerpos.
  low: Una proporción baja suele deberse a fármacos contra los linfocitos B, y rara vez a defensas débiles de nacimiento.
  high: Una proporción alta puede seguir a una infección. Si es grande y persiste, puede relacionarse con un trastorno de la sangre.
  factors: Los niños tienen más. El rituximab y fármacos parecidos los eliminan durante meses.

nk_cells_percent:
  name: Células NK, %
  brief: La proporción de sus células de defensa rápida.
  about: Las células NK destruyen células infectadas o alteradas sin haberlas visto antes.
  low: Una proporción algo baja es común y suele decir poco. Si es muy baja y persiste, puede acompañar a infecciones virales frecuentes.
  high: Una proporción alta suele seguir al ejercicio, al estrés o a un virus.
  factors: Puede variar en minutos, y una muestra vieja puede alterarla.

kappa_free_light_chains:
  name: Cadenas ligeras libres kappa
  brief: Piezas sobrantes de la fabricación de anticuerpos.
  about: Las células que fabrican anticuerpos sueltan dos tipos de cadena, kappa y lambda. Su cociente dice más que cada una.
  low: Un nivel bajo puede deberse a tratamientos que frenan esas células, y suele decir poco.
  high: Si lambda también está alta, suele ser por inflamación o función renal baja. Si solo sube kappa, puede haber un grupo de células demasiado activo.
  factors: La función renal influye mucho, y los métodos varían entre laboratorios.

lambda_free_light_chains:
  name: Cadenas ligeras libres lambda
  brief: Un tipo de piezas sobrantes de los anticuerpos.
  about: Proceden de las células de la médula ósea que fabrican anticuerpos. Se leen junto con las kappa.
  low: Un nivel bajo rara vez importa por sí solo y puede acompañar a una menor producción de anticuerpos.
  high: Si sube junto con kappa, suele reflejar inflamación o función renal baja. Si solo sube lambda, puede haber un grupo de células demasiado activo.
  factors: Las infecciones las suben un tiempo, y su eliminación depende de los riñones.

kappa_lambda_ratio:
  name: Cociente kappa/lambda
  brief: Indica si las células productoras de anticuerpos están equilibradas.
  about: Compara dos tipos de piezas sobrantes de anticuerpos. Un desvío claro puede indicar que un grupo de células produce de más.
  low: Un cociente bajo indica más lambda. Puede ser un cambio benigno que solo se vigila, o un trastorno de la médula ósea.
  high: Un cociente algo alto es común con función renal baja o inflamación. Uno mucho mayor puede relacionarse con un trastorno de la médula ósea.
  factors: La función renal y el método cambian el rango esperado.

tryptase:
  name: Triptasa
  brief: La liberan las células de las reacciones alérgicas.
  about: Procede de los mastocitos, células que causan picor e hinchazón en una alergia.
  low: Un nivel bajo es lo habitual, pero no descarta una reacción alérgica.
  high: Sube unas horas tras una reacción alérgica fuerte. Si sigue alta, suele ser un rasgo heredado y a veces indica más mastocitos.
  factors: Influye sobre todo el tiempo desde la reacción. También la suben una función renal baja.

eosinophil_cationic_protein:
  name: Proteína catiónica del eosinófilo (ECP)
  brief: Indica la actividad de las células de la alergia.
  about: Los eosinófilos, un tipo de glóbulo blanco, liberan esta proteína al activarse.
  low: Un nivel bajo es lo habitual, pero no descarta una alergia.
  high: Un nivel alto suele acompañar a asma, eccema o rinitis activos, y a veces a parásitos. No indica el desencadenante.
  factors: Los corticoides la bajan. Sube si la muestra espera mucho o se calienta.
