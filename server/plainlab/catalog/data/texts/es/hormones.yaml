lh:
  name: LH (hormona luteinizante)
  brief: Estimula los ovarios o los testículos.
  about: La LH sale de la hipófisis, una glándula bajo el cerebro. Dirige la producción de hormonas sexuales.
  low: Un nivel bajo puede acompañar al estrés, al bajo peso o a una hipófisis poco activa.
  high: Un nivel alto puede indicar que los ovarios o los testículos necesitan más estímulo.
  factors: Se libera a pulsos y cambia con la edad y los fármacos hormonales.
  remarks:
  - flag: high
    audience: woman
    text: La LH sube justo antes de ovular y sigue alta tras la menopausia.
  - flag: low
    audience: child
    text: Antes de la pubertad suele ser baja.

fsh:
  name: FSH (hormona foliculoestimulante)
  brief: Ayuda a madurar óvulos o espermatozoides.
  about: La FSH sale de la hipófisis, bajo el cerebro. Guía la pubertad y el trabajo de ovarios o testículos.
  low: Un nivel bajo puede acompañar al estrés, al bajo peso o a una hipófisis poco activa.
  high: Un nivel alto suele indicar que los ovarios o los testículos le responden menos.
  factors: Influyen la edad, los fármacos hormonales y los suplementos de biotina.
  remarks:
  - flag: high
    audience: woman
    text: La FSH varía con el ciclo y sube de forma natural con la menopausia.
  - flag: low
    audience: child
    text: Antes de la pubertad suele ser baja.

lh_fsh_ratio:
  name: Cociente LH/FSH
  brief: Compara dos hormonas que guían las glándulas sexuales.
  about: Es la LH dividida entre la FSH. Se lee junto con ambos valores.
  low: Un cociente bajo suele decir poco por sí solo.
  high: Un cociente alto indica que predomina la LH, a veces por un pico natural.
  factors: Cambia con la edad, el día de la prueba y los fármacos hormonales.
  remarks:
  - flag: high
    audience: menstruating_age
    text: Es alto cerca de la ovulación y, a veces, con ovarios poliquísticos.

estradiol:
  name: Estradiol
  brief: El principal de los estrógenos.
  about: El estradiol guía el desarrollo sexual y mantiene fuertes los huesos. Todas las personas lo producen.
  low: Un nivel bajo puede deberse a glándulas sexuales poco activas, bajo peso o ejercicio intenso.
  high: Un nivel alto puede relacionarse con fármacos hormonales, más grasa corporal o el hígado.
  factors: Depende mucho del sexo, la edad y el día de la prueba.
  remarks:
  - flag: low
    audience: woman
    text: Es bajo al inicio del ciclo, con la píldora y tras la menopausia.
  - flag: high
    audience: childbearing_age
    text: Sube antes de ovular y en el embarazo.
  - flag: low
    audience: child
    text: Antes de la pubertad son habituales los niveles bajos.

estrone:
  name: Estrona
  brief: Un estrógeno más suave.
  about: La estrona es un estrógeno que se forma en la grasa y las glándulas sexuales.
  low: Un nivel bajo puede acompañar a poca grasa corporal o glándulas sexuales poco activas.
  high: Un nivel alto suele relacionarse con más grasa corporal o fármacos con estrógenos.
  factors: Influyen el sexo, la edad y el peso.

free_estriol:
  name: Estriol libre
  brief: Un estrógeno propio del embarazo.
  about: Lo producen la placenta y el bebé. Forma parte del cribado prenatal, que solo estima probabilidades.
  low: Un nivel bajo suele indicar menos semanas de las calculadas. Se valora con otros marcadores y la ecografía.
  high: Un nivel alto puede deberse a gemelos o a más semanas, y rara vez preocupa.
  factors: Influyen la semana de embarazo, los corticoides y algunos antibióticos.

progesterone:
  name: Progesterona
  brief: Hormona sexual que sube tras la ovulación.
  about: Prepara el interior del útero. Las glándulas suprarrenales producen un poco en todas las personas.
  low: Un nivel bajo es habitual, salvo en los días que siguen a la ovulación.
  high: Un nivel alto suele deberse a la ovulación o a fármacos hormonales, y rara vez a las suprarrenales.
  factors: El día de la prueba es lo que más influye, y puede variar en horas.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Es alta en la segunda mitad del ciclo y en el embarazo.

hydroxyprogesterone_17:
  name: 17-OH progesterona
  brief: Materia prima de la hormona cortisol.
  about: Las glándulas suprarrenales, sobre los riñones, la convierten en cortisol.
  low: Un nivel bajo no suele tener importancia, o se debe a corticoides.
  high: Una subida leve suele deberse al estrés o al momento de la prueba. Una clara puede indicar una alteración congénita en la producción de cortisol.
  factors: Es más alta por la mañana y en recién nacidos.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Sube de forma natural tras ovular y en el embarazo.

prolactin:
  name: Prolactina
  brief: Hormona sensible al estrés y al sueño.
  about: Sale de la hipófisis, bajo el cerebro. Activa la producción de leche e influye en las hormonas sexuales.
  low: Un nivel bajo rara vez importa y suele deberse a medicamentos.
  high: Una subida leve suele deberse a estrés o fármacos. Si persiste, puede relacionarse con la tiroides o un nódulo de la hipófisis, casi siempre benigno.
  factors: La suben el sueño, el ejercicio y algunos fármacos para el ánimo o las náuseas.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Es alta de forma natural en el embarazo y la lactancia.

macroprolactin:
  name: Macroprolactina
  brief: Forma grande y casi inactiva de prolactina.
  about: Es prolactina unida a un anticuerpo. Puede hacer que la prolactina parezca alta sin tener efecto.
  low: Si hay poca, casi toda la prolactina medida es activa.
  high: Tener mucha suele ser inofensivo y puede explicar una prolactina alta.
  factors: Algunos laboratorios informan la prolactina que queda al retirarla (recuperación), que se lee al revés.

amh:
  name: Hormona antimülleriana (AMH)
  brief: Refleja la reserva de óvulos o la actividad testicular.
  about: Se produce en los ovarios o los testículos. En los ovarios orienta sobre el número de óvulos, no sobre su calidad.
  low: Un nivel bajo sugiere menor reserva de óvulos o testículos menos activos.
  high: Un nivel alto suele acompañar a muchos folículos pequeños en los ovarios, y es habitual en niños varones.
  factors: Influyen la edad, los fármacos hormonales y el método del laboratorio.
  remarks:
  - flag: low
    audience: woman
    text: Baja de forma natural con la edad y es muy baja en la menopausia.
  - flag: low
    audience: adult
    text: La AMH por sí sola no predice la fertilidad.

inhibin_b:
  name: Inhibina B
  brief: Refleja cómo trabajan los ovarios o los testículos.
  about: Procede de las células que nutren a óvulos o espermatozoides. Frena la hormona FSH.
  low: Un nivel bajo puede acompañar a una menor reserva de óvulos o a menos espermatozoides.
  high: Un nivel alto suele decir poco, y rara vez se relaciona con un bulto en un ovario.
  factors: Cambia con la edad, la pubertad y el día de la prueba.

hcg:
  name: hCG
  brief: Conocida como la hormona del embarazo.
  about: La produce la placenta. Fuera del embarazo, a veces sirve para seguir ciertos tumores raros.
  low: Un resultado bajo o negativo es lo habitual sin embarazo, pero puede no detectar uno muy reciente. En el embarazo, la evolución dice más que un valor.
  high: La hCG es alta en el embarazo. Sin embarazo, puede deberse a inyecciones de hCG, una lectura falsa o un tumor, por lo que hay que buscar la causa.
  factors: Influye sobre todo la semana de embarazo, y tarda semanas en bajar cuando este termina.
  remarks:
  - flag: high
    audience: man
    text: En hombres, un nivel alto requiere una revisión pronto, también de los testículos.

free_beta_hcg:
  name: Beta-hCG libre
  brief: Marcador del cribado del primer trimestre.
  about: Es una parte de la hormona hCG. Con la PAPP-A y la ecografía, estima la probabilidad de cambios en los cromosomas.
  low: Un nivel bajo se ve a menudo en embarazos sanos y solo cuenta en el resultado combinado.
  high: Un nivel alto no demuestra un problema. Puede deberse a gemelos o elevar la probabilidad estimada.
  factors: Influyen la semana exacta, el peso y los tratamientos de fertilidad.

papp_a:
  name: PAPP-A
  brief: Proteína de la placenta usada en el cribado prenatal.
  about: Con la beta-hCG libre y la ecografía, estima la probabilidad de cambios en los cromosomas al inicio del embarazo.
  low: Un nivel bajo puede elevar la probabilidad estimada o motivar controles de crecimiento. La mayoría de estos embarazos va bien.
  high: Un nivel alto no suele preocupar.
  factors: Influyen la semana exacta, el peso, los gemelos y el tabaco.

testosterone:
  name: Testosterona
  brief: Hormona sexual que mantiene músculos y huesos.
  about: Es la principal hormona de tipo masculino, y todas las personas la producen. La prueba suma la unida y la libre.
  low: Un nivel bajo puede acompañar a enfermedad, sobrepeso, mal sueño o glándulas sexuales poco activas.
  high: Un nivel alto puede deberse a productos hormonales o a glándulas sexuales o suprarrenales más activas.
  factors: Es más alta por la mañana y depende mucho del sexo y la edad.
  remarks:
  - flag: high
    audience: menstruating_age
    text: En mujeres, una subida leve suele acompañar a los ovarios poliquísticos.
  - flag: low
    audience: man
    text: En hombres baja despacio con la edad, y un valor bajo suele comprobarse de nuevo por la mañana.
  - flag: low
    audience: child
    text: Antes de la pubertad son habituales los niveles bajos.

free_testosterone:
  name: Testosterona libre
  brief: La testosterona lista para actuar.
  about: Es la pequeña parte de la testosterona que no va unida a proteínas.
  low: Un nivel bajo puede indicar que se produce menos o que la proteína SHBG retiene más.
  high: Un nivel alto puede deberse a SHBG baja o productos hormonales, y acompañarse de acné o más vello.
  factors: Influye la hora, y los métodos de laboratorio difieren mucho.

bioavailable_testosterone:
  name: Testosterona biodisponible
  brief: La testosterona que pueden usar sus tejidos.
  about: Suma la testosterona libre y la que va unida de forma débil.
  low: Un nivel bajo puede deberse a glándulas sexuales poco activas o a más proteína SHBG.
  high: Un nivel alto puede deberse a SHBG baja, productos hormonales o mayor producción.
  factors: Suele calcularse, por lo que influyen la SHBG y la albúmina.

shbg:
  name: SHBG
  brief: Proteína que transporta hormonas sexuales.
  about: La produce el hígado. Se une a la testosterona y los estrógenos y regula cuánto queda libre.
  low: Un nivel bajo suele acompañar al sobrepeso, a menor respuesta a la insulina o a una tiroides lenta.
  high: Un nivel alto puede acompañar al bajo peso, a una tiroides muy activa o a problemas del hígado.
  factors: La suben los estrógenos y algunos antiepilépticos, y la bajan los esteroides.
  remarks:
  - flag: high
    audience: childbearing_age
    text: La píldora y el embarazo suelen subirla mucho.

free_androgen_index:
  name: Índice de andrógenos libres
  brief: Estima cuánta testosterona está activa.
  about: Compara la testosterona total con su proteína de transporte, la SHBG.
  low: Un índice bajo refleja menos testosterona o más SHBG.
  high: Un índice alto refleja más testosterona o menos SHBG, a veces con acné o más vello.
  factors: Influyen el peso y los fármacos hormonales, y es menos fiable con SHBG muy baja.

dihydrotestosterone:
  name: Dihidrotestosterona (DHT)
  brief: Una forma más potente de testosterona.
  about: El cuerpo la forma a partir de la testosterona. Actúa en la piel, el pelo y los órganos sexuales.
  low: Un nivel bajo puede deberse a poca testosterona o, rara vez, a una dificultad congénita para convertirla.
  high: Un nivel alto puede acompañarse de acné, más vello o pérdida de cabello.
  factors: La bajan algunos fármacos contra la caída del pelo y la suben los geles de testosterona.

androstenedione:
  name: Androstenediona
  brief: Materia prima de las hormonas sexuales.
  about: La producen las glándulas suprarrenales y sexuales. El cuerpo la convierte en testosterona y estrógenos.
  low: Un nivel bajo suele decir poco, o se debe a corticoides.
  high: Un nivel alto puede relacionarse con ovarios o suprarrenales más activos.
  factors: Es más alta por la mañana y sube en la pubertad.

dhea_sulfate:
  name: Sulfato de DHEA
  brief: Una hormona de las glándulas suprarrenales.
  about: Las suprarrenales, sobre los riñones, lo producen como materia prima de las hormonas sexuales.
  low: Un nivel bajo suele decir poco, y a veces refleja suprarrenales menos activas.
  high: Una subida leve es común, a veces con acné o más vello. Una grande puede deberse a un trastorno suprarrenal.
  factors: Depende de la edad. Lo suben los suplementos de DHEA y lo bajan los corticoides.
  remarks:
  - flag: low
    audience: older_adult
    text: Baja de forma natural con la edad.

cortisol:
  name: Cortisol
  brief: La principal hormona del estrés.
  about: Lo producen las glándulas suprarrenales. Regula el azúcar, la presión arterial y la respuesta al estrés.
  low: Un nivel bajo puede deberse a una muestra tardía, a corticoides o a suprarrenales o hipófisis poco activas. Con vómitos, desmayo o mucha debilidad es una emergencia.
  high: Un nivel alto suele reflejar estrés, dolor o enfermedad, y rara vez un exceso duradero.
  factors: Es máximo por la mañana y mínimo de noche. Lo suben los fármacos con estrógenos.

evening_cortisol:
  name: Cortisol vespertino
  brief: La principal hormona del estrés, medida por la tarde.
  about: El cortisol suele bajar a lo largo del día. Una muestra de tarde o de noche indica si es así.
  low: Un nivel bajo es habitual al final del día, y los corticoides lo bajan más. Una muestra de mañana informa mejor de una falta de cortisol.
  high: Un nivel alto suele reflejar estrés, dolor, enfermedad o trabajo a turnos, y rara vez un exceso duradero.
  factors: Influyen la hora de la muestra y el horario de sueño. Lo suben los fármacos con estrógenos.

salivary_cortisol:
  name: Cortisol en saliva
  brief: La hormona del estrés activa, medida en saliva.
  about: Muestra el cortisol libre, a menudo de noche, cuando debería ser mínimo.
  low: De noche se espera un nivel bajo. Por la mañana puede reflejar suprarrenales poco activas.
  high: Un nivel alto puede deberse a estrés o mal sueño. Si se repite de noche, puede indicar exceso de cortisol.
  factors: Influyen los turnos de noche, el sangrado de encías, el regaliz y las cremas con corticoides.

acth:
  name: ACTH
  brief: Pide a las suprarrenales que produzcan cortisol.
  about: Sale de la hipófisis, bajo el cerebro. Se lee junto con el cortisol.
  low: Un nivel bajo puede deberse a corticoides, cortisol alto o una hipófisis poco activa.
  high: Un nivel alto puede acompañar al estrés, a suprarrenales que responden poco o, rara vez, a un exceso de producción.
  factors: Es máxima a primera hora y se degrada rápido si la muestra no se enfría.

aldosterone:
  name: Aldosterona
  brief: Ayuda a regular la sal y la presión.
  about: Esta hormona suprarrenal hace que los riñones retengan sal y eliminen potasio. Se lee con la renina.
  low: Un nivel bajo puede deberse a comida salada, algunos fármacos o suprarrenales poco activas.
  high: Un nivel alto puede deberse a pérdida de sal o líquido, o a suprarrenales muy activas.
  factors: Influyen estar de pie, la sal, los diuréticos y los fármacos para la presión.

renin:
  name: Renina
  brief: Señal del riñón que sostiene la presión.
  about: Los riñones la liberan cuando bajan la presión o la sal. La prueba mide su cantidad.
  low: Un nivel bajo puede acompañar a comida salada o a un exceso de aldosterona.
  high: Un nivel alto puede deberse a pérdida de líquido, diuréticos o menos riego de un riñón.
  factors: Influyen la postura, la hora y casi todos los fármacos para la presión.

renin_activity:
  name: Actividad de renina
  brief: Muestra con qué fuerza actúa la renina.
  about: La renina del riñón inicia una cadena que sube la presión. La prueba mide con qué rapidez.
  low: Una actividad baja puede deberse a mucha sal o a un exceso de aldosterona.
  high: Una actividad alta puede deberse a poca sal, pérdida de líquido o menos riego de un riñón.
  factors: Influyen la postura, los fármacos para la presión y el manejo de la muestra.

aldosterone_renin_ratio:
  name: Cociente aldosterona/renina
  brief: Busca una causa hormonal de la presión alta.
  about: Muestra si hay más aldosterona de la que explica su estímulo, la renina.
  low: Un cociente bajo no suele preocupar.
  high: Un cociente alto puede indicar que las suprarrenales producen aldosterona por su cuenta. Hace falta otra prueba para confirmarlo.
  factors: Los fármacos para la presión, el potasio y la postura pueden cambiarlo mucho.

metanephrine:
  name: Metanefrina
  brief: Un producto de desecho de la adrenalina.
  about: Muestra cuánta adrenalina producen las glándulas suprarrenales.
  low: Un nivel bajo no suele tener importancia.
  high: Una subida leve suele deberse a estrés o fármacos. Una grande puede deberse a un nódulo suprarrenal raro, por lo general benigno.
  factors: Pueden subirla la cafeína, el ejercicio, los anticatarrales y algunos antidepresivos.

normetanephrine:
  name: Normetanefrina
  brief: Un producto de desecho de la noradrenalina.
  about: Refleja la noradrenalina, una señal de estrés de los nervios y las suprarrenales.
  low: Un nivel bajo no suele tener importancia.
  high: Las subidas leves son comunes con estrés o mal sueño. Una grande puede deberse a un nódulo raro que produce hormonas.
  factors: La suben la extracción sin reposo previo, la cafeína y algunos antidepresivos.

growth_hormone:
  name: Hormona del crecimiento
  brief: Favorece el crecimiento, los músculos y los huesos.
  about: La hipófisis la libera en pulsos breves, así que un solo valor dice poco.
  low: Un nivel bajo es habitual entre pulsos y no demuestra una falta.
  high: Un nivel alto suele ser un pulso natural, y rara vez un exceso duradero.
  factors: La suben el sueño, el ejercicio, el ayuno y el estrés, y la baja el azúcar.

igf1:
  name: IGF-1
  brief: Señal estable de la hormona del crecimiento.
  about: El hígado lo produce en respuesta a la hormona del crecimiento. Apenas varía durante el día.
  low: Un nivel bajo puede deberse a comer poco, al hígado, a la tiroides o a poca hormona del crecimiento.
  high: Un nivel alto es habitual en el estirón; si no, puede indicar más hormona del crecimiento.
  factors: Depende mucho de la edad y la alimentación.

gastrin:
  name: Gastrina
  brief: Pide al estómago que produzca ácido.
  about: El estómago la libera tras comer y cuando hay poco ácido.
  low: Un nivel bajo suele decir poco y puede acompañar a mucho ácido.
  high: Un nivel alto suele deberse a fármacos contra la acidez o a un estómago inflamado, y rara vez a un tumor.
  factors: La suben una comida reciente, el H. pylori y una función renal baja.
