psa:
  name: PSA
  brief: Una proteína que produce la próstata.
  about: El PSA sube con muchos cambios de la próstata. Por sí solo no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual, aunque no descarta del todo un problema de próstata.
  high: Una subida leve suele deberse a un aumento benigno de la próstata o a inflamación, y menos veces a cáncer. Una subida grande o continua debe estudiarse pronto.
  factors: Pueden subirlo la bicicleta, una infección urinaria o una sonda. Lo bajan algunos fármacos para la próstata o el cabello.
  remarks:
  - flag: high
    audience: older_adult
    text: La próstata crece con la edad, y el PSA suele subir con ella.
  - flag: high
    audience: man
    text: Eyacular en los dos días previos puede subirlo un poco.

free_psa:
  name: PSA libre
  brief: La parte del PSA no unida a proteínas.
  about: Sirve para calcular la proporción libre del PSA total. Por sí solo no demuestra ni descarta un cáncer.
  low: Una cantidad baja dice poco si el PSA total no está alto.
  high: Una cantidad alta suele acompañar a un PSA total alto. Su proporción del total dice más que la cantidad.
  factors: Un tacto rectal puede subirlo, y se degrada si la muestra espera.

complexed_psa:
  name: PSA complejado
  brief: La parte del PSA unida a proteínas.
  about: Casi todo el PSA viaja así en la sangre. Como el total, por sí solo no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual.
  high: Una subida leve suele deberse a una próstata grande o inflamada, y menos veces a cáncer. Una subida grande o continua debe estudiarse pronto.
  factors: Lo suben una infección urinaria o una intervención en la próstata. Algunos fármacos para la próstata lo bajan.

free_psa_ratio:
  name: Cociente PSA libre/total
  brief: Ayuda a interpretar un PSA algo elevado.
  about: Indica qué parte del PSA va libre. Dice poco si el PSA total está en rango.
  low: Con el PSA alto, una proporción baja hace más probable un cáncer, pero la inflamación también la baja. Por sí sola no demuestra nada.
  high: Una proporción alta suele acompañar a un aumento benigno, aunque no descarta un cáncer.
  factors: Pueden alterarlo una exploración reciente de la próstata y una muestra demorada.

cea:
  name: CEA (antígeno carcinoembrionario)
  brief: Marcador usado sobre todo para seguir un tratamiento.
  about: Esta proteína sirve para seguir un cáncer ya conocido de intestino u otros. Por sí sola no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual. Algunos tumores no producen CEA.
  high: Una subida leve suele deberse a inflamación del intestino, el hígado o los pulmones. Una grande o continua tiene más peso.
  factors: Los métodos difieren, así que la evolución se ve mejor en un mismo laboratorio.
  remarks:
  - flag: high
    audience: adult
    text: Las personas que fuman suelen tener un nivel más alto.

afp:
  name: Alfafetoproteína (AFP)
  brief: Proteína del hígado, más alta antes de nacer.
  about: Sirve para seguir enfermedades del hígado y ciertos tumores de hígado, testículo u ovario. Por sí sola no demuestra ni descarta un cáncer.
  low: Pasada la primera infancia, lo habitual es un nivel bajo.
  high: Una subida suele acompañar a un hígado inflamado o que se regenera. Si es grande o continua, puede relacionarse con un tumor.
  factors: Es muy alta de forma natural en bebés, y alta en algunas familias.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Sube de forma natural en el embarazo, y entonces se lee según la semana.

ca_125:
  name: CA-125
  brief: Marcador usado sobre todo para los ovarios.
  about: Esta proteína procede del revestimiento del abdomen y la pelvis. Por sí sola no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual, aunque un tumor inicial puede no subirlo.
  high: Una subida leve suele deberse a quistes benignos, inflamación o líquido en el abdomen, y menos veces a cáncer de ovario. Una subida grande o continua debe estudiarse pronto.
  factors: Lo suben una cirugía abdominal reciente y los problemas de hígado o corazón.
  remarks:
  - flag: high
    audience: childbearing_age
    text: La regla, el embarazo, los miomas y la endometriosis suelen subirlo.

ca_15_3:
  name: CA 15-3
  brief: Marcador para seguir un tratamiento de mama.
  about: Ayuda a seguir un cáncer de mama ya conocido. No sirve como cribado y por sí solo no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual y no sustituye a las pruebas de imagen.
  high: Una subida leve puede deberse a cambios benignos de la mama, al hígado o a inflamación. Una subida continua en varias pruebas tiene más peso.
  factors: La falta de vitamina B12 puede subirlo, y varía entre laboratorios.

ca_19_9:
  name: CA 19-9
  brief: Marcador ligado al páncreas y las vías biliares.
  about: Sirve sobre todo para seguir tumores ya conocidos de esos órganos. Por sí solo no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual. Algunas personas no producen este marcador.
  high: Una subida leve suele deberse a cálculos biliares, flujo lento de bilis o inflamación, y menos veces a un tumor. Una subida grande o continua debe estudiarse pronto.
  factors: Pueden subirlo la diabetes y los problemas del hígado, y los métodos difieren mucho.

ca_72_4:
  name: CA 72-4
  brief: Marcador para seguir un tratamiento de estómago.
  about: Ayuda a seguir tumores ya conocidos de estómago u ovario. Por sí solo no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual, pero dice poco sobre la salud del estómago.
  high: Una subida leve suele tener causas benignas, como gastritis o quistes, y puede bajar sola. Una subida grande o continua debe estudiarse pronto.
  factors: Pueden subirlo mucho los fármacos para la gota, algunos analgésicos y ciertos suplementos de hongos.

he4:
  name: HE4
  brief: Marcador que ayuda a valorar un hallazgo ovárico.
  about: Se lee con el CA-125 y la ecografía cuando hay un bulto en un ovario. Por sí solo no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual, aunque un tumor inicial puede no subirlo.
  high: Una subida suele deberse a función renal baja, y también puede relacionarse con un tumor de ovario o útero.
  factors: Influyen la función renal, la edad y el método del laboratorio.
  remarks:
  - flag: high
    audience: woman
    text: Es más alto tras la menopausia y en quienes fuman.

cyfra_21_1:
  name: CYFRA 21-1
  brief: Marcador para seguir un tratamiento de pulmón.
  about: Es un fragmento de proteína de las células que recubren, por ejemplo, los bronquios. Por sí solo no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual y no sustituye a las pruebas de imagen.
  high: Una subida leve suele deberse a inflamación pulmonar o a problemas de riñón o hígado. Una grande o continua tiene más peso.
  factors: Pueden subirlo una función renal baja, una lesión reciente o saliva en la muestra.

nse:
  name: Enolasa neuronal específica (NSE)
  brief: Enzima de células nerviosas y productoras de hormonas.
  about: Ayuda a seguir ciertos tumores ya conocidos de pulmón o tejido nervioso. Por sí sola no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual.
  high: Una subida suele deberse a células de la sangre rotas en el tubo. También puede seguir a una lesión cerebral o relacionarse con un tumor.
  factors: Una extracción difícil o una muestra demorada dan subidas falsas.

scc_antigen:
  name: Antígeno SCC
  brief: Proteína de la piel y de mucosas parecidas.
  about: Ayuda a seguir tumores ya conocidos de cuello uterino, pulmón o garganta. Por sí solo no demuestra ni descarta un cáncer.
  low: Un nivel bajo es lo habitual.
  high: Una subida suele deberse a eccema, psoriasis o función renal baja. Una subida continua tras un tratamiento tiene más peso.
  factors: Los restos de saliva, sudor o piel en la muestra dan subidas falsas.

chromogranin_a:
  name: Cromogranina A
  brief: Proteína de las células que producen hormonas.
  about: Ayuda a seguir tumores raros de esas células, a menudo digestivos. Por sí sola no los demuestra ni los descarta.
  low: Un nivel bajo es lo habitual.
  high: Una subida suele deberse a fármacos contra la acidez, gastritis o función renal baja. Una subida grande o continua debe estudiarse pronto.
  factors: Los fármacos como el omeprazol pueden mantenerla alta semanas. La comida y el ejercicio la suben un poco.

beta2_microglobulin:
  name: Beta-2 microglobulina
  brief: Refleja la actividad inmunitaria y el filtrado renal.
  about: Las células sueltan esta proteína y los riñones la eliminan. Ayuda a seguir algunos cánceres de la sangre, pero sola no los demuestra ni descarta.
  low: Un nivel bajo no suele tener importancia.
  high: Una subida suele deberse a función renal baja, una infección viral o inflamación, y menos veces a una enfermedad de la sangre.
  factors: Depende mucho de la función renal, por lo que se lee con la creatinina.
