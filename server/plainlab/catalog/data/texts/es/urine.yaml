urine_color:
  name: Color de la orina
  brief: Refleja sobre todo cuánto bebe.
  about: La orina suele ir del amarillo claro al intenso. El color viene de pigmentos que el cuerpo elimina.
  low: La orina clara o amarilla es lo habitual. Si es muy pálida, suele ser por beber mucho.
  high: La orina oscura suele estar solo concentrada.
  factors: La remolacha, las vitaminas B y algunos fármacos cambian el color. El rojo o el marrón pueden venir de alimentos, sangre o pigmento de la bilis.

urine_clarity:
  name: Aspecto de la orina
  brief: Indica si la orina es clara o turbia.
  about: La orina fresca suele ser transparente. Pueden enturbiarla sales, moco, células o gérmenes.
  low: La orina transparente es lo habitual.
  high: La turbidez suele deberse a sales o moco inofensivos, y a veces a una infección.
  factors: La muestra se enturbia al enfriarse o reposar mucho tiempo.

urine_volume:
  name: Volumen de orina
  brief: La cantidad de orina recogida.
  about: En una muestra aislada es solo lo que había en el frasco. En una recogida de todo el día, indica cuánta orina produce.
  low: Una muestra aislada pequeña no significa nada. Poca orina al día puede deberse a beber poco, perder líquido o a los riñones.
  high: Mucha orina al día suele deberse a beber mucho, y a veces al azúcar alto.
  factors: Influyen el calor, los diuréticos y una recogida incompleta.

urine_specific_gravity:
  name: Densidad de la orina
  brief: Indica lo concentrada que está su orina.
  about: Compara la orina con el agua pura y refleja cómo regulan el líquido los riñones.
  low: La orina diluida suele deberse a beber mucho. Si persiste, quizá los riñones retengan menos agua.
  high: La orina concentrada suele deberse a beber poco o perder líquido, y a veces a azúcar en la orina.
  factors: Es mayor por la mañana y tras una prueba con contraste.

urine_ph:
  name: pH de la orina
  brief: Indica lo ácida que es su orina.
  about: Los riñones eliminan por la orina el ácido que sobra, así que el pH cambia durante el día.
  low: Una orina más ácida suele deberse a mucha carne, ayuno o pérdida de líquido.
  high: Una orina menos ácida suele deberse a alimentos vegetales o a una comida reciente, y a veces a una infección.
  factors: El pH sube si la muestra reposa mucho tiempo.

urine_protein:
  name: Proteínas en orina
  brief: Comprueba si los riñones dejan pasar proteínas.
  about: Los filtros del riñón retienen casi todas las proteínas en la sangre.
  low: Lo habitual es que no haya o haya muy pocas.
  high: Suelen aparecer de forma pasajera con fiebre o ejercicio. Si se repite, puede relacionarse con los filtros del riñón.
  factors: Pueden subirlas la orina concentrada, una infección o sangre en la muestra.
  remarks:
  - flag: high
    audience: child
    text: En adolescentes pueden aparecer sin daño tras horas de pie y faltar en la primera orina de la mañana.
  - flag: high
    audience: childbearing_age
    text: En el embarazo importa más, porque puede acompañar a la presión alta.

urine_glucose:
  name: Glucosa en orina
  brief: Busca azúcar en su orina.
  about: Los riñones suelen devolver el azúcar a la sangre. Pasa a la orina cuando hay demasiado.
  low: Lo habitual es que no haya, pero eso no descarta azúcar alto en sangre.
  high: Suele acompañar al azúcar alto en sangre. Algunos riñones lo dejan pasar también con niveles normales.
  factors: Algunos fármacos para la diabetes, el corazón o el riñón lo causan a propósito. La vitamina C puede ocultarlo.

urine_ketones:
  name: Cetonas en orina
  brief: Indica si su cuerpo quema grasa como energía.
  about: Se forman cuando el cuerpo usa grasa porque llega poco azúcar a las células.
  low: Lo habitual es que no haya.
  high: Suelen aparecer con ayuno, vómitos o dietas bajas en hidratos. Con diabetes o azúcar alto, pueden ser una señal urgente de falta de insulina.
  factors: Las suben la fiebre y el ejercicio intenso, y se pierden en una muestra vieja.

urine_bilirubin:
  name: Bilirrubina en orina
  brief: Busca pigmento de la bilis en su orina.
  about: Es un pigmento amarillo que normalmente sale por la bilis, no por la orina.
  low: Lo habitual es que no haya.
  high: Su presencia puede relacionarse con el hígado o un flujo lento de bilis. La tira da falsas alarmas con cierta frecuencia.
  factors: Los fármacos que tiñen la orina pueden imitarla. La luz y la vitamina C pueden ocultarla.

urine_urobilinogen:
  name: Urobilinógeno en orina
  brief: Un derivado del pigmento de la bilis.
  about: Las bacterias del intestino lo forman a partir de la bilirrubina. Es normal que haya un poco en la orina.
  low: Un resultado bajo o negativo no suele tener importancia.
  high: Un nivel alto puede relacionarse con el hígado o con una destrucción más rápida de glóbulos rojos.
  factors: Sube por la tarde y con el estreñimiento. Los antibióticos lo bajan.

urine_nitrite:
  name: Nitritos en orina
  brief: Señal de ciertas bacterias en la orina.
  about: Algunas bacterias convierten una sal natural de la orina en nitritos.
  low: Lo habitual es un negativo. No descarta una infección, pues no todas las bacterias los forman.
  high: Un positivo sugiere bacterias, a menudo por una infección urinaria.
  factors: La orina debe pasar unas horas en la vejiga para que se formen. Una muestra vieja puede dar un falso positivo.

urine_blood:
  name: Sangre en orina
  brief: Busca restos de sangre que no se ven.
  about: La tira reacciona al pigmento rojo de la sangre y a otro parecido del músculo.
  low: Lo habitual es que no haya.
  high: Un positivo puede deberse a una infección, un cálculo, los riñones o la vejiga. El microscopio muestra si de verdad hay glóbulos rojos.
  factors: El ejercicio intenso puede causarla por poco tiempo. La vitamina C puede ocultarla.
  remarks:
  - flag: high
    audience: menstruating_age
    text: La sangre de la regla pasa a menudo a la muestra.
  - flag: high
    audience: older_adult
    text: A edades mayores, la sangre en la orina debe estudiarse aunque no haya síntomas.

urine_leukocyte_esterase:
  name: Esterasa leucocitaria en orina
  brief: Señal de glóbulos blancos en la orina.
  about: La tira detecta una sustancia de los glóbulos blancos, que acuden donde hay inflamación.
  low: Lo habitual es un negativo, que hace menos probable una infección urinaria.
  high: Un positivo suele acompañar a una infección o irritación urinaria.
  factors: Pueden caer al frasco células de la piel o los genitales. Algunos antibióticos pueden ocultarla.

urine_wbc:
  name: Leucocitos en orina
  brief: Cuenta las células de defensa en su orina.
  about: Estos glóbulos blancos pasan a la orina cuando se inflaman la vejiga, los riñones o sus conductos.
  low: Lo habitual es que haya pocos o ninguno.
  high: Un número mayor suele acompañar a una infección urinaria, y a veces a un cálculo u otra irritación.
  factors: Lavarse antes y recoger la parte media del chorro evita células de fuera.

urine_rbc:
  name: Hematíes en orina
  brief: Cuenta los glóbulos rojos en su orina.
  about: Pueden venir de cualquier punto entre los riñones y la salida de la orina.
  low: Lo habitual es que haya pocos o ninguno.
  high: Un número mayor puede deberse a una infección o un cálculo. Si se repite, el origen puede estar en los riñones o la vejiga.
  factors: Pueden subirlos el ejercicio intenso, la fiebre o una sonda reciente.
  remarks:
  - flag: high
    audience: menstruating_age
    text: Una muestra tomada en los días de la regla suele tener más.
  - flag: high
    audience: older_adult
    text: A edades mayores, la sangre en la orina debe estudiarse aunque no haya síntomas.

urine_epithelial_cells:
  name: Células epiteliales en orina
  brief: Células de revestimiento que caen a la orina.
  about: El revestimiento de las vías urinarias se renueva y suelta algunas células viejas.
  low: Lo habitual es que haya pocas o ninguna.
  high: Si hay muchas, suelen venir de la piel al recoger la muestra, y menos veces de una irritación.
  factors: La parte media del chorro contiene menos.

urine_squamous_cells:
  name: Células escamosas en orina
  brief: Células planas de la salida de la orina.
  about: Vienen de la piel y del final de la uretra. Indican lo limpia que es la muestra.
  low: Pocas células sugieren una muestra bien recogida.
  high: Muchas suelen indicar que la muestra rozó la piel. Es inofensivo, pero resta certeza a otros hallazgos.
  factors: Lavarse antes y desechar el primer chorro las reduce.

urine_transitional_cells:
  name: Células transicionales en orina
  brief: Células del revestimiento de la vejiga.
  about: Recubren la vejiga y los conductos que le llegan desde los riñones.
  low: Lo habitual es que haya pocas o ninguna.
  high: Un número mayor puede acompañar a una infección, un cálculo u otra irritación.
  factors: Una sonda o una exploración de la vejiga desprenden más.

urine_renal_cells:
  name: Células renales en orina
  brief: Células de los pequeños tubos del riñón.
  about: Recubren los tubos donde el riñón convierte el líquido filtrado en orina.
  low: Lo habitual es que no haya o haya alguna aislada.
  high: Un número mayor puede indicar sobrecarga o daño de esos tubos.
  factors: Pueden aumentarlas la fiebre, una gran pérdida de líquido y algunos fármacos.

urine_casts:
  name: Cilindros en orina
  brief: Moldes diminutos que se forman en los riñones.
  about: Son restos de proteína moldeados en los tubos del riñón. Importa más el tipo que el número.
  low: Lo habitual es que no haya.
  high: Los transparentes suelen ser inofensivos. Los que llevan células o gránulos pueden relacionarse con el riñón.
  factors: Aumentan con el ejercicio, la fiebre y al beber poco.

urine_hyaline_casts:
  name: Cilindros hialinos en orina
  brief: Moldes transparentes, a menudo inofensivos.
  about: Se forman con una proteína normal de los tubos del riñón.
  low: Lo habitual es que haya pocos o ninguno.
  high: Un número mayor suele reflejar orina concentrada. Junto con proteínas en la orina, puede relacionarse con los riñones.
  factors: Aumentan con el ejercicio, el calor, la fiebre y los diuréticos.

urine_granular_casts:
  name: Cilindros granulosos en orina
  brief: Moldes con gránulos de los tubos del riñón.
  about: Contienen restos de células gastadas y proteínas.
  low: Lo habitual es que no haya.
  high: Unos pocos pueden aparecer de paso en personas sanas. Si son muchos o persisten, pueden indicar daño renal.
  factors: Pueden causarlos el ejercicio muy intenso, la fiebre y la pérdida de líquido.

urine_cellular_casts:
  name: Cilindros celulares en orina
  brief: Moldes con células de la sangre o del riñón.
  about: Indican que las células vienen del propio riñón y no de la vejiga.
  low: Lo habitual es que no haya.
  high: Pueden relacionarse con inflamación, infección o daño en los riñones. El tipo de célula ayuda a distinguirlo.
  factors: Se deshacen pronto y pueden no verse en una muestra vieja.

urine_crystals:
  name: Cristales en orina
  brief: Sales que se han vuelto sólidas en la orina.
  about: Sales como oxalatos, uratos y fosfatos pueden formar cristales diminutos.
  low: Lo habitual es que haya pocos o ninguno.
  high: Son comunes y casi siempre inofensivos. Si abundan una y otra vez, o son de tipo raro, pueden acompañar a cálculos.
  factors: Los favorecen la dieta, beber poco y que la muestra se enfríe.

urine_bacteria:
  name: Bacterias en orina
  brief: Busca bacterias en su orina.
  about: El laboratorio busca bacterias en la muestra. Solo un cultivo dice de qué tipo son.
  low: Lo habitual es que no haya o haya muy pocas.
  high: A menudo vienen de la piel. Con síntomas y leucocitos, pueden indicar una infección.
  factors: Se multiplican en una muestra tibia o vieja. Los antibióticos pueden ocultarlas.
  remarks:
  - flag: high
    audience: older_adult
    text: A edades mayores es común tener bacterias sin síntomas, y suele ser inofensivo.
  - flag: high
    audience: childbearing_age
    text: En el embarazo, las bacterias importan aunque no haya síntomas.

urine_yeast:
  name: Levaduras en orina
  brief: Busca hongos en su orina.
  about: Las levaduras son hongos que suelen vivir en la piel sin causar daño.
  low: Lo habitual es que no haya.
  high: Suelen venir de la piel o los genitales, y menos veces de una infección de vejiga.
  factors: Las favorecen los antibióticos, el azúcar alto y las sondas.

urine_mucus:
  name: Moco en orina
  brief: Hilos de la capa protectora de las vías urinarias.
  about: El revestimiento de las vías urinarias produce moco para protegerse.
  low: Lo habitual es que haya poco o nada.
  high: Más moco suele decir poco por sí solo. Con leucocitos, puede acompañar a una irritación.
  factors: Las secreciones que caen al frasco lo aumentan.

urine_albumin:
  name: Albúmina en orina
  brief: Un control temprano de los filtros del riñón.
  about: La albúmina es una proteína de la sangre. La prueba detecta fugas muy pequeñas a la orina.
  low: Un nivel bajo es lo esperado.
  high: Un nivel alto puede ser pasajero. Si persiste, puede ser una señal temprana de daño renal, a menudo por azúcar o presión altos.
  factors: La suben el ejercicio, la fiebre, una infección urinaria y la orina concentrada.

urine_creatinine:
  name: Creatinina en orina
  brief: Sirve de referencia para otros valores de orina.
  about: Es un desecho muscular que se elimina a ritmo constante. Permite corregir el efecto de una orina diluida o concentrada.
  low: Un nivel bajo suele reflejar orina diluida, menos músculo o una recogida incompleta.
  high: Un nivel alto suele reflejar orina concentrada o más músculo.
  factors: Influyen la carne, los suplementos de creatina y cuánto bebe.

urine_albumin_creatinine_ratio:
  name: Cociente albúmina/creatinina en orina
  brief: Detecta pequeñas fugas de proteína en los riñones.
  about: Mide la proteína albúmina teniendo en cuenta lo diluida que está la orina.
  low: Un cociente bajo indica que los filtros retienen bien la albúmina.
  high: Si sigue alto durante meses, puede ser una señal temprana de daño renal. Una subida aislada suele ser pasajera.
  factors: Lo suben el ejercicio intenso, la fiebre, las infecciones y la sangre en la muestra.

urine_protein_creatinine_ratio:
  name: Cociente proteína/creatinina en orina
  brief: Estima la pérdida diaria de proteínas con una muestra.
  about: Compara las proteínas de la orina con la creatinina, un desecho que sale a ritmo constante.
  low: Un cociente bajo indica poca pérdida de proteínas, como se espera.
  high: Un cociente alto indica que pasan más proteínas. Si persiste, puede relacionarse con un problema renal.
  factors: Lo suben la fiebre, el ejercicio y las infecciones. Con poco músculo sale más alto.

urine_protein_24h:
  name: Proteínas en orina de 24 horas
  brief: Indica cuánta proteína pierde en un día.
  about: Se recoge la orina de un día entero para ver si los riñones retienen bien las proteínas.
  low: Una cantidad baja es lo esperado.
  high: Una cantidad alta puede relacionarse con los filtros del riñón, por ejemplo por diabetes, presión alta o inflamación.
  factors: La suben la fiebre y el ejercicio intenso. Recoger de más o de menos la altera.

urine_calcium_24h:
  name: Calcio en orina de 24 horas
  brief: Indica cuánto calcio elimina en un día.
  about: Ayuda a explicar los cálculos, la pérdida de hueso o un calcio alterado en sangre.
  low: Una cantidad baja puede deberse a poco calcio en la dieta, vitamina D baja o un rasgo heredado.
  high: Una cantidad alta suele ser familiar o deberse a la sal, y a veces a unas paratiroides muy activas. Favorece los cálculos.
  factors: Influyen los suplementos de calcio y vitamina D y los diuréticos.

urine_cortisol_24h:
  name: Cortisol en orina de 24 horas
  brief: Suma la hormona del estrés de todo un día.
  about: Recoger la orina de un día compensa los altibajos naturales del cortisol.
  low: Una cantidad baja dice poco y puede deberse a una recogida incompleta o a función renal baja.
  high: Una subida leve suele acompañar al estrés o a una enfermedad. Subidas claras y repetidas pueden indicar un exceso de producción.
  factors: Influyen los corticoides y beber cantidades muy grandes.

urine_sodium:
  name: Sodio en orina
  brief: Indica cuánta sal eliminan sus riñones.
  about: Los riñones ajustan el sodio de la orina a lo que come y a lo que el cuerpo necesita.
  low: Un nivel bajo suele indicar poca sal en la dieta, o que el cuerpo la ahorra tras perder líquido.
  high: Un nivel alto suele reflejar comida salada o diuréticos, y menos veces una causa renal u hormonal.
  factors: Una muestra aislada varía mucho con las comidas y bebidas.

urine_potassium:
  name: Potasio en orina
  brief: Indica cuánto potasio eliminan sus riñones.
  about: Ayuda a explicar por qué el potasio en sangre está alto o bajo.
  low: Un nivel bajo puede indicar poco potasio en la dieta, o que los riñones lo ahorran tras una diarrea.
  high: Un nivel alto suele reflejar comida rica en potasio o diuréticos, y a veces hormonas suprarrenales.
  factors: Influyen los suplementos, el regaliz y los fármacos para la presión.

urine_iodine:
  name: Yodo en orina
  brief: Refleja el yodo que ha tomado hace poco.
  about: La tiroides necesita yodo para producir sus hormonas. Casi todo el yodo de la comida sale por la orina.
  low: Un nivel bajo sugiere poco yodo en las últimas comidas. Una muestra no demuestra una falta duradera.
  high: Un nivel alto suele deberse a algas, suplementos o una prueba con contraste.
  factors: Varía de un día a otro con la sal yodada, el pescado y los lácteos.

urine_amylase:
  name: Amilasa en orina
  brief: Una enzima digestiva que pasa a la orina.
  about: La amilasa del páncreas y las glándulas salivales digiere el almidón. Sigue alta más tiempo en orina que en sangre.
  low: Un nivel bajo suele decir poco, y puede deberse a orina diluida o función renal baja.
  high: Un nivel alto puede relacionarse con irritación del páncreas o las glándulas salivales.
  factors: La suben la orina concentrada o la saliva en la muestra.

urine_bile_salts:
  name: Sales biliares en orina
  brief: Busca componentes de la bilis en la orina.
  about: Las sales biliares pasan del hígado al intestino y apenas llegan a la orina.
  low: Lo habitual es que no haya.
  high: Pueden aparecer si la bilis no drena bien o el hígado está inflamado. Los análisis hepáticos en sangre informan más.
  factors: Los restos de jabón o detergente en el recipiente pueden dar positivo.

urine_oxalate_crystals:
  name: Cristales de oxalato de calcio
  brief: Los cristales más comunes en la orina.
  about: Se forman con calcio y oxalato, una sustancia de los alimentos y del metabolismo.
  low: Lo habitual es que no haya o haya pocos.
  high: Son comunes en personas sanas. Si abundan de forma repetida, pueden acompañar a una tendencia a los cálculos renales.
  factors: Aumentan al beber poco, con espinacas, ruibarbo, frutos secos o mucha vitamina C, y si la muestra reposa.

urine_amorphous_salts:
  name: Sales amorfas en orina
  brief: Gránulos finos de uratos o fosfatos.
  about: Las sales disueltas precipitan al enfriarse la orina. Los uratos se forman en orina ácida y los fosfatos en orina alcalina.
  low: Lo habitual es que no haya o haya pocas.
  high: Una cantidad mayor puede enturbiar la orina y rara vez importa por sí sola.
  factors: Aumentan al beber poco, según la dieta y si la muestra está fría o no es reciente.
