prothrombin_time:
  name: Tiempo de protrombina (TP)
  brief: Indica lo rápido que coagula su sangre.
  about: Mide una vía de la coagulación que depende de proteínas que el hígado fabrica con vitamina K.
  low: Un tiempo algo corto no suele tener importancia.
  high: Un tiempo largo indica coagulación más lenta. Suele relacionarse con anticoagulantes, poca vitamina K o el hígado.
  factors: Influyen los antibióticos, el método y un tubo poco lleno.

prothrombin_activity:
  name: Actividad de protrombina (Quick)
  brief: Compara su coagulación con la habitual.
  about: Expresa en porcentaje el trabajo de varias proteínas de la coagulación que fabrica el hígado.
  low: Un valor bajo indica coagulación más lenta, a menudo por anticoagulantes, poca vitamina K o el hígado.
  high: Un valor alto no suele tener importancia.
  factors: Varía entre laboratorios, por lo que el INR sirve mejor para comparar.

prothrombin_index:
  name: Índice de protrombina
  brief: Compara su tiempo de coagulación con un control.
  about: El laboratorio divide el tiempo de una muestra de control entre el suyo y da un porcentaje.
  low: Un índice bajo indica coagulación más lenta, como con anticoagulantes, poca vitamina K o problemas del hígado.
  high: Un índice alto indica coagulación algo más rápida y rara vez importa por sí solo.
  factors: Depende del método y no equivale al valor de Quick.

inr:
  name: INR
  brief: Mide la coagulación; con warfarina o acenocumarol rige un objetivo propio.
  about: Permite comparar resultados entre laboratorios. Quien toma warfarina o acenocumarol tiene su propio objetivo, más alto.
  low: Un valor bajo no suele importar. Con anticoagulantes, estar por debajo del objetivo personal protege menos de los coágulos.
  high: Un valor alto indica coagulación más lenta y sangrado más fácil. Se relaciona con anticoagulantes, poca vitamina K o el hígado. Un sangrado que no cede, heces negras o un golpe en la cabeza son entonces una emergencia.
  factors: Influyen las verduras de hoja, los antibióticos, las hierbas y las enfermedades, sobre todo con anticoagulantes.

aptt:
  name: TTPa
  brief: Mide una de las vías de la coagulación.
  about: Revisa un grupo de proteínas de la coagulación y sirve para controlar la heparina.
  low: Un tiempo corto suele deberse a una extracción difícil o a inflamación.
  high: Un tiempo largo puede deberse a anticoagulantes, a un factor bajo o a anticuerpos que alteran la prueba.
  factors: Pueden alargarlo un tubo poco lleno, una muestra demorada o una infección reciente.

aptt_ratio:
  name: Ratio de TTPa
  brief: Compara su TTPa con el tiempo habitual.
  about: Su tiempo de coagulación TTPa se divide entre el de una muestra de control.
  low: Un valor bajo rara vez importa y suele deberse a la extracción.
  high: Un valor alto indica coagulación más lenta en la prueba, como con heparina, un factor bajo o ciertos anticuerpos.
  factors: Quien recibe heparina tiene su propio objetivo. Otros anticoagulantes también pueden subirlo.

thrombin_time:
  name: Tiempo de trombina
  brief: Mide el último paso de la coagulación.
  about: Indica lo rápido que el fibrinógeno se convierte en las hebras del coágulo.
  low: Un tiempo corto no suele tener importancia.
  high: Un tiempo largo suele deberse a anticoagulantes, y a veces a fibrinógeno bajo o alterado.
  factors: Incluso restos de heparina o dabigatrán lo alargan mucho.

fibrinogen:
  name: Fibrinógeno
  brief: La proteína con la que se forman los coágulos.
  about: Lo produce el hígado. Forma la red que cierra una herida y sube con la inflamación.
  low: Un nivel bajo puede deberse al hígado, a un gran sangrado o a un rasgo heredado, y facilita sangrar.
  high: Un nivel alto suele reflejar inflamación, infección o cicatrización.
  factors: Lo suben una cirugía o lesión reciente y los fármacos con estrógenos.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Sube de forma natural en el embarazo.

d_dimer:
  name: Dímero D
  brief: Un resto que queda al disolverse los coágulos.
  about: La prueba sirve sobre todo para descartar un coágulo en una vena o en los pulmones.
  low: Un nivel bajo hace poco probable un coágulo reciente, aunque los síntomas siguen contando.
  high: Un nivel alto puede deberse a un coágulo, pero a menudo a infección, lesión o inflamación. Por sí solo no lo demuestra. Con dolor de pecho, falta de aire o una pierna hinchada es una emergencia.
  factors: Una cirugía lo sube durante semanas y los anticoagulantes lo bajan. Las unidades varían entre laboratorios.
  remarks:
  - flag: high
    audience: older_adult
    text: Sube con la edad, por lo que suele aplicarse un límite más alto.
  - flag: high
    audience: childbearing_age
    text: Sube en el embarazo y tras el parto.

antithrombin:
  name: Antitrombina
  brief: Un freno natural de la coagulación.
  about: Esta proteína del hígado evita que los coágulos crezcan demasiado.
  low: Un nivel bajo puede favorecer los coágulos. Puede ser heredado o relacionarse con el hígado o los riñones.
  high: Un nivel alto no suele tener importancia.
  factors: La bajan la heparina y un coágulo reciente. Con otros anticoagulantes puede salir más alta.

protein_c:
  name: Proteína C de la coagulación
  brief: Ayuda a detener la coagulación.
  about: El hígado la produce con vitamina K. Frena la coagulación cuando la herida ya está cerrada.
  low: Un nivel bajo puede favorecer los coágulos. Puede ser heredado o deberse a poca vitamina K, al hígado o a una enfermedad aguda.
  high: No se conocen daños por un nivel alto.
  factors: La bajan la warfarina y el acenocumarol, y es más baja en la infancia.

protein_s:
  name: Proteína S
  brief: Limita los coágulos junto con la proteína C.
  about: Ayuda a la proteína C a frenar la coagulación. El cuerpo necesita vitamina K para producirla.
  low: Un nivel bajo puede favorecer los coágulos. A menudo es pasajero y a veces heredado.
  high: Un nivel alto no suele tener importancia.
  factors: La bajan la warfarina, el acenocumarol, los estrógenos y la inflamación.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Baja de forma natural en el embarazo y con la píldora.

factor_vii:
  name: Factor VII
  brief: La proteína que inicia la coagulación tras una herida.
  about: El hígado produce este factor con ayuda de la vitamina K.
  low: Un nivel bajo suele deberse a poca vitamina K o al hígado, y rara vez es heredado. Puede facilitar el sangrado.
  high: Un nivel alto suele decir poco por sí solo.
  factors: La warfarina y el acenocumarol lo bajan pronto. Lo suben los estrógenos y las grasas altas en sangre.

factor_viii:
  name: Factor VIII
  brief: Una proteína que ayuda a formar un coágulo firme.
  about: Acelera la coagulación y viaja en la sangre con el factor von Willebrand.
  low: Un nivel bajo puede facilitar el sangrado y relacionarse con hemofilia A o enfermedad de von Willebrand.
  high: Un nivel alto suele reflejar estrés o inflamación. Si persiste, puede favorecer los coágulos.
  factors: El ejercicio lo sube. El grupo O y una muestra demorada dan valores más bajos.

factor_ix:
  name: Factor IX
  brief: Proteína de la coagulación que necesita vitamina K.
  about: Lo produce el hígado y actúa con el factor VIII para detener el sangrado.
  low: Un nivel bajo puede relacionarse con poca vitamina K, el hígado o la hemofilia B, que es heredada.
  high: Un nivel alto suele decir poco, aunque puede favorecer algo los coágulos.
  factors: Lo bajan la warfarina y el acenocumarol, y es bajo de forma natural en bebés.

von_willebrand_antigen:
  name: Antígeno del factor von Willebrand
  brief: Ayuda a las plaquetas a pegarse a la herida.
  about: La prueba mide cuánto hay de esta proteína, no lo bien que funciona.
  low: Un nivel bajo puede acompañarse de moretones o sangrados de nariz, y suele ser heredado.
  high: Un nivel alto suele reflejar estrés, ejercicio o inflamación.
  factors: Varía de un día a otro y es más bajo con el grupo sanguíneo O.
  remarks:
  - flag: low
    audience: menstruating_age
    text: Un nivel bajo puede ser causa de reglas abundantes.

lupus_anticoagulant:
  name: Anticoagulante lúpico
  brief: Busca anticuerpos que pueden favorecer los coágulos.
  about: Pese al nombre, no es una prueba de lupus. Estos anticuerpos frenan la coagulación en el tubo, pero pueden favorecerla en el cuerpo.
  low: Lo habitual es un negativo.
  high: Un positivo suele ser pasajero tras una infección. Importa sobre todo si sigue meses después.
  factors: Los anticoagulantes y la inflamación pueden falsear el resultado.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Si persiste, importa al planear un embarazo.

bleeding_time:
  name: Tiempo de sangrado
  brief: Indica cuánto tarda en cerrarse un corte pequeño.
  about: Esta prueba antigua y aproximada refleja cómo colaboran las plaquetas y los vasos pequeños.
  low: Un tiempo corto no suele tener importancia.
  high: Un tiempo largo puede deberse a plaquetas escasas o poco activas, o a poco factor von Willebrand.
  factors: Lo alargan la aspirina y analgésicos parecidos, y la técnica influye mucho.

clotting_time:
  name: Tiempo de coagulación
  brief: Indica cuánto tarda la sangre en coagular en vidrio.
  about: Esta prueba sencilla da una idea general y puede pasar por alto problemas leves.
  low: Un tiempo corto suele deberse a cómo se tomó la muestra.
  high: Un tiempo largo puede deberse a anticoagulantes o a una falta marcada de factores de coagulación.
  factors: Influyen la temperatura ambiente y el método del laboratorio.

von_willebrand_activity:
  name: Actividad del factor von Willebrand
  brief: Indica cómo funciona una proteína de la coagulación.
  about: Este factor ayuda a las plaquetas a adherirse a un vaso lesionado. La prueba mide su función, no su cantidad.
  low: Una actividad baja puede acompañarse de moretones, sangrado nasal o reglas abundantes. Suele repetirse junto con la cantidad.
  high: Una actividad alta suele deberse a estrés, ejercicio o inflamación.
  factors: Es menor en el grupo sanguíneo O, y sube con el embarazo, los estrógenos y la edad.
