hbsag:
  name: Antígeno de superficie de hepatitis B (HBsAg)
  brief: Busca una infección actual de hepatitis B.
  about: Es una proteína de la cubierta del virus de la hepatitis B, que afecta al hígado.
  low: Un negativo indica que no hay señal de infección actual. Un contagio de las últimas semanas o meses puede no verse aún.
  high: Un resultado reactivo puede indicar que el virus está presente y requiere confirmación. No dice desde cuándo.
  factors: La vacuna de la hepatitis B puede dar positivo unas semanas.

anti_hbs:
  name: Anticuerpos de superficie de hepatitis B (anti-HBs)
  brief: Comprueba si hay protección frente a la hepatitis B.
  about: El cuerpo los produce tras la vacuna o tras superar el virus.
  low: Un nivel bajo indica falta de vacuna, respuesta débil o anticuerpos que han bajado. La protección puede durar aunque bajen.
  high: Un resultado alto o positivo suele indicar protección y no es señal de enfermedad.
  factors: Bajan con los años. Una transfusión reciente puede aportarlos por un tiempo.

anti_hbc_total:
  name: Anticuerpos del core de hepatitis B (anti-HBc)
  brief: Indica si alguna vez tuvo contacto con hepatitis B.
  about: Se forman por contacto con el virus, no por la vacuna, y suelen durar toda la vida.
  low: Un negativo indica que no hay señal de contacto. Un contagio muy reciente puede no verse aún.
  high: Un positivo indica infección pasada o actual, y el HBsAg y los anti-HBs ayudan a distinguirlas. Aislado, puede ser una falsa alarma.
  factors: Una infusión reciente de anticuerpos puede dar positivo por un tiempo.

anti_hbc_igm:
  name: Hepatitis B, anti-HBc IgM
  brief: Busca una hepatitis B reciente.
  about: Estos anticuerpos tempranos aparecen en los primeros meses de la infección.
  low: Un negativo hace poco probable una infección reciente, pero no descarta una muy nueva o antigua.
  high: Un positivo puede indicar infección reciente o el brote de una antigua. Se confirma con otras pruebas de hepatitis B.
  factors: Desaparecen en unos seis meses. Los resultados débiles pueden ser falsos.

hbeag:
  name: Antígeno e de hepatitis B (HBeAg)
  brief: Indica lo activa que está una hepatitis B.
  about: El virus produce esta proteína al multiplicarse. La prueba es para quienes ya saben que lo tienen.
  low: Un negativo indica que no hay infección o que es menos activa. Algunas formas del virus se multiplican sin ella.
  high: Un positivo suele indicar que el virus se multiplica y se transmite con más facilidad. La carga viral lo confirma.
  factors: Cambia con la fase de la infección y con el tratamiento.

anti_hbe:
  name: Anticuerpos e de hepatitis B (anti-HBe)
  brief: Ayuda a conocer la fase de la hepatitis B.
  about: Suelen aparecer cuando el cuerpo empieza a controlar el virus.
  low: Sin infección, lo habitual es un negativo. Con ella, puede indicar una fase más temprana o activa.
  high: Un positivo suele indicar una infección más tranquila o pasada. No demuestra que el virus haya desaparecido.
  factors: Pueden aparecer con el tratamiento, pero no con la vacuna.

anti_hcv:
  name: Anticuerpos de hepatitis C
  brief: Busca contacto con la hepatitis C.
  about: La prueba detecta anticuerpos contra este virus del hígado, no el virus en sí.
  low: Un negativo indica que no hay señal de contacto. Un contagio de los últimos meses puede no verse aún.
  high: Un resultado reactivo puede indicar una infección actual, una ya superada o una falsa alarma. Hace falta una PCR del virus para saberlo.
  factors: Permanecen tras la curación. Unas defensas débiles pueden retrasarlos.

hepatitis_a_igg:
  name: Hepatitis A IgG
  brief: Comprueba si hay protección frente a la hepatitis A.
  about: Estos anticuerpos duraderos se forman tras la vacuna o la infección por este virus, que se transmite por agua y alimentos.
  low: Un negativo indica que no hay señal de protección. Un contagio muy nuevo puede no verse aún.
  high: Un positivo suele indicar protección duradera por la vacuna o una infección pasada.
  factors: Tardan unas semanas en aparecer tras la vacuna.

hepatitis_a_igm:
  name: Hepatitis A IgM
  brief: Busca una hepatitis A reciente.
  about: Estos anticuerpos tempranos aparecen al empezar los síntomas y desaparecen en meses.
  low: Un negativo hace poco probable una infección reciente, salvo que la prueba fuera muy temprana.
  high: Un positivo puede indicar infección reciente. Sin síntomas ni pruebas hepáticas altas suele ser una falsa alarma y requiere confirmación.
  factors: Una vacuna reciente de hepatitis A puede dar positivo.

hiv_screen:
  name: Prueba de detección del VIH
  brief: Una primera prueba para el VIH.
  about: Busca anticuerpos contra el VIH y, a menudo, también una proteína del virus.
  low: Un negativo indica que no hay señal de VIH. Un contagio de las últimas semanas, o de hasta tres meses según la prueba, puede no verse aún.
  high: Un resultado reactivo no es un diagnóstico, pues hay falsas alarmas, y siempre requiere confirmación. Si se confirma, el tratamiento actual permite una vida larga y sana.
  factors: Los fármacos que previenen el VIH pueden retrasar un positivo. Otras infecciones o trastornos inmunitarios pueden dar uno falso.

syphilis_antibodies:
  name: Anticuerpos de sífilis
  brief: Busca una sífilis pasada o actual.
  about: Detecta anticuerpos contra la bacteria de la sífilis, una infección que se cura.
  low: Un negativo indica que no hay señal de contacto. Un contagio de las últimas semanas puede no verse aún.
  high: Un resultado reactivo puede indicar una infección actual, una tratada hace tiempo o una falsa alarma. Requiere confirmación.
  factors: Suelen durar toda la vida, aun tras la curación. Los trastornos inmunitarios pueden dar un resultado falso.

rpr:
  name: RPR / VDRL (cribado de sífilis)
  brief: Busca sífilis activa y sigue su tratamiento.
  about: Detecta anticuerpos que suben con la sífilis, pero también con otros procesos.
  low: Un negativo hace poco probable una sífilis activa, pero puede no detectar una fase muy temprana o tardía.
  high: Un resultado reactivo debe confirmarse con una prueba específica, pues las falsas alarmas son bastante comunes.
  factors: Pueden hacerlo reactivo los virus, las vacunas recientes y los trastornos inmunitarios. Baja tras el tratamiento.
  remarks:
  - flag: high
    audience: childbearing_age
    text: El embarazo puede dar una falsa alarma, pero es cuando más importa confirmarlo pronto.

rubella_igg:
  name: Rubéola IgG
  brief: Comprueba si hay protección frente a la rubéola.
  about: Estos anticuerpos duraderos se forman tras la vacuna o tras pasar la rubéola, una infección viral con sarpullido.
  low: Un resultado bajo o negativo indica que falta protección o no se pudo demostrar.
  high: Un positivo suele indicar protección. Una cifra alta no es señal de enfermedad.
  factors: Pueden bajar con los años, y los límites varían entre laboratorios.
  remarks:
  - flag: low
    audience: childbearing_age
    text: La protección importa antes de un embarazo, pues la rubéola puede dañar al bebé.

rubella_igm:
  name: Rubéola IgM
  brief: Busca una rubéola reciente.
  about: Estos anticuerpos tempranos aparecen días después del sarpullido y bajan en semanas.
  low: Un negativo hace poco probable una infección reciente, pero puede no detectarla en los primeros días.
  high: Un positivo puede indicar infección o vacuna reciente. Donde la rubéola es rara abundan las falsas alarmas, así que requiere confirmación.
  factors: Otros virus y el factor reumatoide pueden hacer reaccionar la prueba.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo es importante aclararlo pronto.

toxoplasma_igg:
  name: Toxoplasma IgG
  brief: Comprueba si hubo contacto con el toxoplasma.
  about: Este parásito común se transmite por carne poco hecha, tierra y arena de gato. Casi nadie lo nota.
  low: Un negativo indica que no hay señal de contacto. Un contagio muy nuevo puede no verse aún.
  high: Un positivo suele indicar una infección antigua, que rara vez da problemas con defensas sanas.
  factors: Duran toda la vida. La IgM y la prueba de avidez ayudan a fechar la infección.

toxoplasma_igm:
  name: Toxoplasma IgM
  brief: Busca una toxoplasmosis reciente.
  about: Estos anticuerpos aparecen una o dos semanas tras el primer contacto con el parásito.
  low: Un negativo hace poco probable una infección reciente, salvo en sus primeros días.
  high: Un positivo puede indicar una infección reciente, anticuerpos residuales o una falsa alarma. Requiere confirmación.
  factors: Pueden durar más de un año, así que por sí solos no fechan la infección.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo importa comprobarlo pronto, pues una primera infección puede llegar al bebé.

cmv_igg:
  name: Citomegalovirus (CMV) IgG
  brief: Comprueba si hubo contacto con un virus muy común.
  about: La mayoría contrae el CMV alguna vez, a menudo sin síntomas. Luego queda dormido en el cuerpo.
  low: Un negativo indica que no hay señal de contacto. Un contagio muy nuevo puede no verse aún.
  high: Un positivo suele indicar una infección antigua. Una cifra alta no significa que el virus esté activo.
  factors: Duran toda la vida. Los bebés pueden llevar los de su madre durante meses.

cmv_igm:
  name: Citomegalovirus (CMV) IgM
  brief: Busca actividad reciente del CMV.
  about: Aparecen con la primera infección por CMV y, a veces, cuando el virus dormido despierta.
  low: Un negativo hace poco probable una infección reciente, pero puede no detectar una muy temprana.
  high: Un positivo puede indicar una infección nueva o reactivada, o una falsa alarma. Hacen falta más pruebas para saberlo.
  factors: Pueden durar meses, y el virus de Epstein-Barr puede hacer reaccionar la prueba.
  remarks:
  - flag: high
    audience: childbearing_age
    text: En el embarazo importa saber pronto si la infección es nueva.

ebv_vca_igg:
  name: Virus de Epstein-Barr VCA IgG
  brief: Comprueba si hubo contacto con el virus de la mononucleosis.
  about: Casi todo el mundo lo contrae alguna vez. Estos anticuerpos contra su cubierta duran toda la vida.
  low: Un negativo indica que no hay señal de contacto, o una prueba muy temprana.
  high: Un positivo suele indicar infección pasada. Una cifra alta no demuestra que esté activa.
  factors: Se lee con VCA IgM y EBNA IgG para fechar la infección.

ebv_vca_igm:
  name: Virus de Epstein-Barr VCA IgM
  brief: Busca una infección reciente por Epstein-Barr.
  about: Estos anticuerpos tempranos aparecen con la mononucleosis y bajan en pocos meses.
  low: Un negativo hace poco probable una infección reciente, pero puede no detectarla en los primeros días.
  high: Un positivo suele indicar infección reciente, sobre todo si EBNA IgG aún es negativo. Otras pruebas ayudan a confirmarlo.
  factors: El CMV y otros virus pueden dar un resultado falso.

ebv_ebna_igg:
  name: Virus de Epstein-Barr EBNA IgG
  brief: Comprueba si hubo una infección antigua por Epstein-Barr.
  about: Estos anticuerpos tardíos aparecen unos meses después de la infección y permanecen.
  low: Un negativo indica que aún no hubo contacto o que es reciente. Algunas personas nunca los producen.
  high: Un positivo indica que la primera infección fue hace meses o años. Es muy común.
  factors: Unas defensas debilitadas pueden bajarlos.

hsv_igg:
  name: Herpes simple IgG
  brief: Comprueba si hubo contacto con el virus del herpes.
  about: Este virus muy común causa el herpes labial y ampollas parecidas. Queda dormido en el cuerpo, a menudo sin síntomas.
  low: Un negativo indica que no hay señal de contacto. Un contagio de los últimos meses puede no verse aún.
  high: Un positivo indica contacto pasado, no un brote activo, y no dice cuándo ni dónde. Si es débil, puede requerir confirmación.
  factors: Unas pruebas distinguen los tipos 1 y 2, y otras los agrupan.

hsv_igm:
  name: Herpes simple IgM
  brief: Prueba orientativa de actividad reciente del herpes.
  about: Pueden aparecer en la primera infección o en un brote posterior. Una muestra de una ampolla reciente es más fiable.
  low: Un negativo no descarta una infección nueva ni un brote.
  high: Un positivo puede indicar actividad reciente, pero las falsas alarmas son comunes. No demuestra un contagio nuevo y requiere confirmación.
  factors: Virus emparentados, como el de la varicela o el de Epstein-Barr, pueden hacer reaccionar la prueba.

varicella_igg:
  name: Varicela IgG
  brief: Comprueba si hay protección frente a la varicela.
  about: Se forman tras la varicela o su vacuna. El mismo virus puede causar después el herpes zóster.
  low: Un negativo indica que no se pudo demostrar protección.
  high: Un positivo suele indicar protección frente a la varicela, aunque no frente al zóster.
  factors: La prueba puede no detectar los niveles más bajos que deja la vacuna.
  remarks:
  - flag: low
    audience: childbearing_age
    text: La protección importa antes de un embarazo, cuando la varicela tiene más riesgo.

measles_igg:
  name: Sarampión IgG
  brief: Comprueba si hay protección frente al sarampión.
  about: Estos anticuerpos duraderos se forman tras la vacuna o tras pasar el sarampión.
  low: Un resultado bajo o negativo indica que no se pudo demostrar protección. Con la vacunación completa aún puede haberla.
  high: Un positivo suele indicar protección, no una enfermedad actual.
  factors: Suelen ser más bajos tras la vacuna que tras la enfermedad.

borrelia_igg:
  name: Borrelia (Lyme) IgG
  brief: Comprueba si hubo contacto con la bacteria de Lyme.
  about: Estos anticuerpos tardan varias semanas en formarse tras la picadura de una garrapata infectada.
  low: Un negativo hace poco probable una infección antigua, pero puede no detectar una temprana.
  high: Un positivo puede indicar una infección pasada o actual, o una falsa alarma. Requiere confirmación y solo cuenta junto con los síntomas.
  factors: Pueden durar años tras la curación y no protegen de un nuevo contagio.

borrelia_igm:
  name: Borrelia (Lyme) IgM
  brief: Busca una infección de Lyme temprana.
  about: Son los primeros anticuerpos, y se forman unas semanas tras la picadura de una garrapata infectada.
  low: Un negativo no descarta una infección temprana. Una mancha roja que crece cuenta aunque la prueba sea negativa.
  high: Un positivo puede indicar infección reciente y requiere confirmación. Con síntomas de larga duración y sin IgG, suele ser una falsa alarma.
  factors: Los virus y los trastornos inmunitarios pueden dar positivo. Un antibiótico temprano puede dejarla negativa.

h_pylori_igg:
  name: H. pylori IgG
  brief: Comprueba si hubo contacto con una bacteria común del estómago.
  about: El H. pylori puede vivir en el estómago y causar irritación o úlceras. La prueba detecta anticuerpos contra él.
  low: Un negativo hace poco probable la infección, pero puede no detectar una reciente.
  high: Un positivo indica infección pasada o actual. Una prueba de aliento o de heces muestra si la bacteria sigue ahí.
  factors: Pueden durar años tras el tratamiento, así que no indican si funcionó.

sars_cov2_igg:
  name: COVID-19 (SARS-CoV-2) IgG
  brief: Comprueba si hubo infección o vacunación de COVID-19.
  about: Detecta anticuerpos contra el coronavirus. No dice si tiene la infección ahora.
  low: Un negativo indica que no se hallaron anticuerpos. Pueden haber bajado o no haberse formado aún.
  high: Un positivo indica infección pasada o vacunación. Ningún nivel garantiza protección.
  factors: Casi todas las vacunas generan solo anticuerpos contra la espícula, y cada prueba mide algo distinto.

widal_typhi_o:
  name: Reacción de Widal, S. Typhi O
  brief: Busca anticuerpos frente a la bacteria de la fiebre tifoidea.
  about: La reacción de Widal indica cuánto puede diluirse la sangre y seguir reaccionando con el antígeno S. Typhi O.
  low: Un título bajo no descarta una infección, sobre todo en la primera semana de fiebre.
  high: Un título elevado puede deberse a una infección actual o pasada, o a una vacuna. Un solo resultado no basta, y el hemocultivo es más fiable.
  factors: La malaria, el dengue y otras infecciones pueden elevarlo. Los títulos habituales varían por región, y los antibióticos tempranos pueden mantenerlo bajo.

widal_typhi_h:
  name: Reacción de Widal, S. Typhi H
  brief: Busca anticuerpos frente a la bacteria de la fiebre tifoidea.
  about: La reacción de Widal indica cuánto puede diluirse la sangre y seguir reaccionando con el antígeno S. Typhi H.
  low: Un título bajo no descarta una infección, sobre todo en la primera semana de fiebre.
  high: Un título elevado puede deberse a una infección actual o pasada, o a una vacuna. Un solo resultado no basta, y el hemocultivo es más fiable.
  factors: La malaria, el dengue y otras infecciones pueden elevarlo. Los títulos habituales varían por región, y los antibióticos tempranos pueden mantenerlo bajo.

widal_paratyphi_a:
  name: Reacción de Widal, S. Paratyphi A
  brief: Busca anticuerpos frente a la bacteria de la fiebre paratifoidea.
  about: La reacción de Widal indica cuánto puede diluirse la sangre y seguir reaccionando con el antígeno S. Paratyphi A.
  low: Un título bajo no descarta una infección, sobre todo en la primera semana de fiebre.
  high: Un título elevado puede deberse a una infección actual o pasada, o a una vacuna. Un solo resultado no basta, y el hemocultivo es más fiable.
  factors: La malaria, el dengue y otras infecciones pueden elevarlo. Los títulos habituales varían por región, y los antibióticos tempranos pueden mantenerlo bajo.

widal_paratyphi_b:
  name: Reacción de Widal, S. Paratyphi B
  brief: Busca anticuerpos frente a la bacteria de la fiebre paratifoidea.
  about: La reacción de Widal indica cuánto puede diluirse la sangre y seguir reaccionando con el antígeno S. Paratyphi B.
  low: Un título bajo no descarta una infección, sobre todo en la primera semana de fiebre.
  high: Un título elevado puede deberse a una infección actual o pasada, o a una vacuna. Un solo resultado no basta, y el hemocultivo es más fiable.
  factors: La malaria, el dengue y otras infecciones pueden elevarlo. Los títulos habituales varían por región, y los antibióticos tempranos pueden mantenerlo bajo.

dengue_ns1:
  name: Antígeno NS1 del dengue
  brief: Busca el dengue en los primeros días de fiebre.
  about: NS1 es una proteína del virus del dengue. Está en la sangre más o menos durante la primera semana de la enfermedad.
  low: Un negativo no descarta el dengue, sobre todo pasados los primeros días o en una segunda infección.
  high: Un positivo suele indicar una infección actual por dengue, que requiere seguimiento médico sin demora.
  factors: Lo que más influye es el día de la enfermedad en que se tomó la muestra.

dengue_igm:
  name: Dengue IgM
  brief: Busca una infección reciente por dengue.
  about: Estos anticuerpos aparecen hacia el quinto día de la enfermedad y duran unos tres meses.
  low: Un negativo no descarta el dengue en los primeros días de fiebre.
  high: Un positivo puede indicar una infección actual o reciente. Se interpreta con sus síntomas y otras pruebas.
  factors: Virus emparentados como el zika y las vacunas contra el dengue o la fiebre amarilla pueden dar positivo.

dengue_igg:
  name: Dengue IgG
  brief: Indica un contacto previo con el virus del dengue.
  about: Estos anticuerpos se forman hacia la segunda semana de una primera infección y duran años.
  low: Un negativo significa que no se hallaron anticuerpos. Pueden faltar al inicio de una infección.
  high: Un positivo suele reflejar una infección pasada, y aparece pronto en una reinfección. No implica protección frente a todos los tipos de dengue.
  factors: Virus emparentados como el zika y las vacunas contra el dengue o la fiebre amarilla pueden dar positivo.

chagas_antibodies:
  name: Anticuerpos de Chagas
  brief: Prueba de detección de la enfermedad de Chagas.
  about: Busca anticuerpos frente a Trypanosoma cruzi, un parásito que transmiten ciertos insectos en América y que pasa de madre a hijo.
  low: Un negativo significa que no se hallaron anticuerpos. Tardan unas semanas en formarse.
  high: Un positivo necesita una segunda prueba de otro tipo antes de sacar conclusiones.
  factors: Parásitos emparentados como Leishmania pueden dar positivo. Los bebés conservan durante meses los anticuerpos de la madre.

malaria_parasites:
  name: Gota gruesa (malaria)
  brief: Busca parásitos de la malaria en la sangre.
  about: Se tiñe una gota de sangre y se examina al microscopio.
  low: Un solo negativo no descarta la malaria. Suele repetirse mientras dura la fiebre.
  high: La presencia de parásitos apunta a malaria, que requiere atención médica el mismo día.
  factors: El número de parásitos sube y baja en horas, y los antipalúdicos pueden ocultarlos.
