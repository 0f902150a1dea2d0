vitamin_d:
  name: Vitamina D
  brief: Muestra sus reservas de la vitamina del sol.
  about: La piel la produce con el sol. Ayuda a absorber calcio para huesos y músculos.
  low: Un nivel bajo es común y suele deberse a poco sol y, a veces, a mala absorción.
  high: Un nivel alto casi siempre se debe a suplementos y puede elevar el calcio.
  factors: Es más baja al final del invierno. La piel oscura y el sobrepeso se asocian a niveles menores.
  remarks:
  - flag: low
    audience: child
    text: Los niños la necesitan para sus huesos en crecimiento.
  - flag: low
    audience: older_adult
    text: Con la edad la piel produce menos, y su falta puede debilitar los huesos.

calcitriol:
  name: Vitamina D activa (calcitriol)
  brief: La forma de vitamina D que regula el calcio.
  about: Los riñones convierten la vitamina D guardada en esta hormona. No muestra las reservas.
  low: Un nivel bajo suele relacionarse con menor función renal o poca hormona paratiroidea.
  high: Un nivel alto puede relacionarse con exceso de hormona paratiroidea, ciertas inflamaciones o incluso reservas bajas.
  factors: Cambia en horas según la necesidad de calcio y con fármacos que la contienen.

vitamin_b12:
  name: Vitamina B12
  brief: Una vitamina para sus nervios y glóbulos rojos.
  about: Viene de la carne, el pescado, los huevos y la leche. Sirve para formar sangre y cuidar los nervios.
  low: Un nivel bajo suele deberse a comer pocos alimentos de origen animal o a mala absorción.
  high: Un nivel alto suele deberse a suplementos o inyecciones y, menos a menudo, al hígado, los riñones o la sangre.
  factors: El uso prolongado de metformina o de fármacos contra la acidez puede bajarla.
  remarks:
  - flag: low
    audience: older_adult
    text: Con la edad se absorbe peor.
  - flag: low
    audience: childbearing_age
    text: El embarazo y la píldora pueden bajar la cifra sin que haya carencia.

active_b12:
  name: B12 activa (holotranscobalamina)
  brief: La parte de vitamina B12 que usan sus células.
  about: Solo parte de la B12 va unida a la proteína que la lleva a las células. Esta prueba mide esa parte.
  low: Un nivel bajo puede ser una señal temprana de que falta B12.
  high: Un nivel alto suele deberse a suplementos o inyecciones.
  factors: La elevan una toma reciente de B12 y una menor función renal.

folate:
  name: Folato (ácido fólico)
  brief: Una vitamina B necesaria para crear células.
  about: Viene de verduras de hoja, legumbres y alimentos enriquecidos. La prueba refleja el consumo reciente.
  low: Un nivel bajo suele relacionarse con la dieta, mala absorción o algunos fármacos.
  high: Un nivel alto suele deberse a suplementos o alimentos enriquecidos y rara vez preocupa.
  factors: Una comida o vitamina reciente lo eleva enseguida.
  remarks:
  - flag: low
    audience: childbearing_age
    text: El folato es muy importante antes del embarazo y en su inicio.
  - flag: low
    audience: adult
    text: El consumo habitual de alcohol lo baja.

rbc_folate:
  name: Folato en glóbulos rojos
  brief: Muestra su aporte de folato de los últimos meses.
  about: Los glóbulos rojos guardan folato al formarse y reflejan los últimos tres o cuatro meses.
  low: Un nivel bajo sugiere falta de folato desde hace tiempo. La falta de B12 también puede bajarlo.
  high: Un nivel alto suele reflejar uso prolongado de suplementos o alimentos enriquecidos.
  factors: Una sola comida no lo cambia, pero una transfusión sí puede.

methylmalonic_acid:
  name: Ácido metilmalónico
  brief: Muestra si sus células reciben suficiente vitamina B12.
  about: El cuerpo necesita B12 para descomponerlo, así que se acumula cuando falta.
  low: Un nivel bajo es lo habitual y sugiere suficiente B12.
  high: Un nivel alto suele relacionarse con falta de B12 y, rara vez, con una afección hereditaria.
  factors: También lo elevan una menor función renal y la falta de líquido.

vitamin_a:
  name: Vitamina A
  brief: Una vitamina para la vista, la piel y las defensas.
  about: Viene del hígado, los huevos, la leche y las verduras naranjas, y el cuerpo la almacena.
  low: Un nivel bajo puede relacionarse con la dieta, mala absorción de grasas o problemas del hígado.
  high: Un nivel alto suele deberse a suplementos y, a veces, a menor función renal.
  factors: Las infecciones la bajan un tiempo. La luz sobre la muestra también.
  remarks:
  - flag: high
    audience: childbearing_age
    text: El exceso de vitamina A puede dañar al bebé durante el embarazo.

vitamin_b1:
  name: Vitamina B1 (tiamina)
  brief: Ayuda a convertir la comida en energía.
  about: Los nervios y el corazón la necesitan. Viene de cereales integrales, legumbres y cerdo.
  low: Un nivel bajo puede relacionarse con dieta limitada, vómitos prolongados o cirugía de estómago.
  high: Un nivel alto suele deberse a suplementos y rara vez preocupa.
  factors: El cuerpo guarda poca y puede bajar en semanas. Los diuréticos la reducen.
  remarks:
  - flag: low
    audience: adult
    text: Beber mucho alcohol a menudo es una causa común.

vitamin_b2:
  name: Vitamina B2 (riboflavina)
  brief: Una vitamina para la energía, la piel y los ojos.
  about: Viene de la leche, los huevos y la carne, y ayuda a actuar a otras vitaminas B.
  low: Un nivel bajo suele deberse a la dieta o a mala absorción, y a menudo faltan otras vitaminas B.
  high: Un nivel alto suele deberse a suplementos. El exceso sale por la orina.
  factors: La luz la destruye en la muestra y baja el resultado.

vitamin_b6:
  name: Vitamina B6
  brief: Una vitamina para sus nervios y su sangre.
  about: Ayuda a usar las proteínas y a formar hemoglobina. Está en el pescado, las aves y los garbanzos.
  low: Un nivel bajo puede relacionarse con la dieta, mala absorción, inflamación o algunos fármacos.
  high: Un nivel alto casi siempre se debe a suplementos. Un exceso prolongado puede dañar los nervios.
  factors: La contienen multivitamínicos, algunos productos de magnesio y bebidas energéticas, que elevan el resultado.

vitamin_c:
  name: Vitamina C
  brief: Una vitamina para la piel, las encías y la cicatrización.
  about: Viene de frutas y verduras, y ayuda a cerrar heridas y absorber hierro.
  low: Un nivel bajo suele deberse a comer poca fruta y verdura, o a una enfermedad.
  high: Un nivel alto suele deberse a suplementos. El exceso sale por la orina.
  factors: Refleja la dieta de los últimos días y se degrada rápido en la muestra.
  remarks:
  - flag: low
    audience: adult
    text: Fumar la gasta más deprisa.

vitamin_e:
  name: Vitamina E
  brief: Una vitamina que protege sus células.
  about: Viene de aceites vegetales, frutos secos y semillas, y protege nervios y glóbulos rojos.
  low: Un nivel bajo es poco común y suele deberse a mala absorción de grasas.
  high: Un nivel alto suele deberse a suplementos o grasas altas en sangre. Un gran exceso puede facilitar sangrados.
  factors: Viaja con las grasas de la sangre, así que influyen el colesterol y las comidas recientes.

vitamin_k:
  name: Vitamina K
  brief: Una vitamina que ayuda a coagular la sangre.
  about: Viene sobre todo de verduras verdes y es necesaria para la coagulación y los huesos.
  low: Un nivel bajo puede relacionarse con la dieta, mala absorción de grasas o uso prolongado de antibióticos.
  high: Un nivel alto suele reflejar una comida reciente o suplementos y rara vez preocupa.
  factors: Depende de la dieta de los últimos días y sube con los triglicéridos.

calcium:
  name: Calcio
  brief: Un mineral para sus huesos, nervios y músculos.
  about: El cuerpo lo mantiene en un margen estrecho en la sangre. No indica la fortaleza de los huesos.
  low: Un nivel bajo suele reflejar albúmina baja y puede relacionarse con poca vitamina D o magnesio, los riñones o las paratiroides.
  high: Un nivel alto puede relacionarse con paratiroides muy activas, suplementos o falta de líquido y, menos a menudo, con otra enfermedad.
  factors: Algunos diuréticos y un torniquete apretado en la extracción pueden elevarlo.
  remarks:
  - flag: high
    audience: child
    text: Los niños en crecimiento suelen tener niveles algo más altos.

corrected_calcium:
  name: Calcio corregido
  brief: Su calcio, ajustado según las proteínas de la sangre.
  about: Gran parte del calcio va unido a la albúmina. Esta cifra compensa una albúmina baja o alta.
  low: Un valor bajo puede relacionarse con poca vitamina D o magnesio, los riñones o las paratiroides.
  high: Un valor alto suele relacionarse con paratiroides muy activas o suplementos y, menos a menudo, con otra enfermedad.
  factors: Es una estimación, menos exacta con albúmina muy baja o problemas renales.

ionized_calcium:
  name: Calcio iónico
  brief: La parte activa del calcio de su sangre.
  about: Es el calcio no unido a proteínas, que pueden usar los nervios, los músculos y el corazón.
  low: Un valor bajo puede relacionarse con poca vitamina D o magnesio, los riñones o las paratiroides.
  high: Un valor alto suele relacionarse con paratiroides muy activas o suplementos y, menos a menudo, con otra enfermedad.
  factors: Respirar rápido o el aire en el tubo pueden bajarlo. Una demora del análisis también lo altera.

phosphate:
  name: Fósforo
  brief: Un mineral para sus huesos y su energía.
  about: Forma hueso junto con el calcio y ayuda a guardar energía. Los riñones regulan su nivel.
  low: Un nivel bajo puede relacionarse con poca vitamina D, paratiroides muy activas o mala nutrición.
  high: Un nivel alto suele relacionarse con riñones más lentos y, a veces, con exceso de vitamina D.
  factors: Cambia con las comidas y la hora. Una muestra dañada o demorada lo eleva.
  remarks:
  - flag: high
    audience: child
    text: Los niños en crecimiento suelen tener niveles más altos que los adultos.

magnesium:
  name: Magnesio
  brief: Un mineral para músculos, nervios y ritmo cardíaco.
  about: Casi todo está en las células y los huesos, así que la sangre muestra solo una parte.
  low: Un nivel bajo suele relacionarse con diarrea, la dieta o pérdidas por los riñones.
  high: Un nivel alto suele relacionarse con riñones más lentos o con suplementos y laxantes que lo contienen.
  factors: Lo bajan los diuréticos y el uso prolongado de fármacos contra la acidez.
  remarks:
  - flag: low
    audience: adult
    text: El consumo habitual de alcohol puede bajarlo.

zinc:
  name: Zinc
  brief: Un mineral para las defensas, la piel y el gusto.
  about: Ayuda a cicatrizar y a crecer. Viene de la carne, el marisco, los frutos secos y las legumbres.
  low: Un nivel bajo puede relacionarse con la dieta, mala absorción o diarrea prolongada.
  high: Un nivel alto suele deberse a suplementos, que con el tiempo pueden bajar el cobre.
  factors: Baja tras las comidas, por la tarde y durante las infecciones.

copper:
  name: Cobre
  brief: Un mineral para su sangre y sus nervios.
  about: Ayuda a usar el hierro y a cuidar los nervios. Se interpreta con su transportador, la ceruloplasmina.
  low: Un nivel bajo puede relacionarse con mala absorción, mucho zinc o, rara vez, una afección hereditaria.
  high: Un nivel alto suele ir con inflamación y, a veces, con flujo lento de bilis.
  factors: Lo elevan las infecciones y los fármacos con estrógenos.
  remarks:
  - flag: high
    audience: childbearing_age
    text: El embarazo y la píldora suelen elevarlo.

selenium:
  name: Selenio
  brief: Un mineral para su tiroides y sus células.
  about: El cuerpo necesita muy poco para proteger las células y activar la hormona tiroidea.
  low: Un nivel bajo suele relacionarse con la dieta o con mala absorción.
  high: Un nivel alto suele deberse a suplementos o muchas nueces de Brasil. El exceso puede afectar al pelo, las uñas y los nervios.
  factors: Depende del suelo donde crecen los alimentos y baja con la inflamación.

lead:
  name: Plomo
  brief: Muestra contacto reciente con este metal dañino.
  about: El cuerpo no necesita plomo. Puede dañar los nervios, la sangre y los riñones.
  low: Un nivel bajo es bueno. Cuanto menos, mejor.
  high: Un nivel alto indica contacto con plomo, como por pintura o tuberías viejas, polvo o ciertas especias y remedios.
  factors: El plomo en la piel puede elevar falsamente una muestra del dedo.
  remarks:
  - flag: high
    audience: child
    text: Los niños son más sensibles al plomo, así que importan hasta las subidas pequeñas.
  - flag: high
    audience: childbearing_age
    text: En el embarazo, el plomo puede llegar al bebé.

mercury:
  name: Mercurio
  brief: Muestra contacto reciente con mercurio.
  about: El cuerpo no necesita este metal. En gran cantidad puede dañar nervios y riñones.
  low: Un nivel bajo es lo habitual y deseable.
  high: Un nivel alto suele venir de peces grandes, como atún o pez espada, y a veces de vapores o cremas aclarantes.
  factors: Comer pescado o marisco en los días y semanas previos lo eleva.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo, el mercurio puede llegar al bebé.

pth:
  name: Hormona paratiroidea (PTH)
  brief: La hormona que mantiene estable su calcio.
  about: Cuatro glándulas pequeñas del cuello la liberan para subir el calcio. Se interpretan juntos.
  low: Un nivel bajo puede ser una respuesta normal al calcio alto, o deberse a cirugía del cuello o magnesio muy bajo.
  high: Un nivel alto suele responder a poca vitamina D o menor función renal. Con calcio alto, puede deberse a una glándula muy activa.
  factors: Varía durante el día. La biotina puede hacerla parecer baja.

osteocalcin:
  name: Osteocalcina
  brief: Muestra a qué ritmo se renuevan sus huesos.
  about: Las células que forman hueso producen esta proteína, y parte pasa a la sangre.
  low: Un nivel bajo indica renovación más lenta, a menudo por corticoides o fármacos para los huesos.
  high: Un nivel alto indica renovación más rápida, como tras una fractura o con tiroides o paratiroides muy activas.
  factors: Varía durante el día y sube con una menor función renal.
  remarks:
  - flag: high
    audience: child
    text: Es mucho más alta por naturaleza durante el crecimiento.
  - flag: high
    audience: woman
    text: Suele subir tras la menopausia.

beta_ctx:
  name: Beta-CrossLaps (CTX)
  brief: Muestra a qué ritmo se retira el hueso viejo.
  about: Son pequeños trozos de colágeno que pasan a la sangre al eliminarse hueso viejo.
  low: Un nivel bajo indica un ritmo lento, lo esperado con fármacos que protegen el hueso.
  high: Un nivel alto indica un ritmo más rápido, como con pérdida de hueso, una fractura reciente o poca vitamina D.
  factors: Es más alto a primera hora y baja después de comer.
  remarks:
  - flag: high
    audience: child
    text: Es mucho más alto por naturaleza durante el crecimiento.
  - flag: high
    audience: woman
    text: Suele subir tras la menopausia.

p1np:
  name: P1NP (formación ósea)
  brief: Muestra a qué ritmo se forma hueso nuevo.
  about: Este fragmento se libera al fabricar colágeno para el hueso. Suele usarse para seguir un tratamiento.
  low: Un nivel bajo es lo esperado con fármacos que frenan la renovación ósea, y también se ve con corticoides.
  high: Un nivel alto indica formación activa, como tras una fractura, con renovación rápida o con fármacos que forman hueso.
  factors: Las comidas influyen poco. Una fractura puede elevarlo durante meses.
  remarks:
  - flag: high
    audience: child
    text: Es mucho más alto por naturaleza durante el crecimiento.

coenzyme_q10:
  name: Coenzima Q10
  brief: Una sustancia que ayuda a las células a producir energía.
  about: El cuerpo fabrica la mayor parte. En la sangre viaja con el colesterol, así que su nivel dice poco de los tejidos.
  low: Un nivel bajo suele acompañar al colesterol bajo o a las estatinas. Su significado para la salud es incierto.
  high: Un nivel alto suele deberse a suplementos o al colesterol alto.
  factors: Lo cambian los suplementos, las estatinas y las grasas de la sangre.
