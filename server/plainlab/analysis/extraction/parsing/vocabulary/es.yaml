# Model-written; includes Catalan. The topics are described in docs/reading-reports.md.
columns:
  name: [prueba*, examen*, analisis, determinacion*, parametro*, estudio*, analito*, magnitud*, descripcion, prova,
    proves, prestacion*, nombre, componente, practica, ensayo, determinacio, alergeno*, fraccion]
  result: [resultado*, resultat*, valor, valor hallado, valor obtenido, valor observado, valores hallados, actual,
    relativo*, absoluto*, porcentaje, valor relativo, valor absoluto, valores relativos, valores absolutos,
    concentracion, tu resultado, su resultado, tu valor, su valor]
  unit: [unidad*, unitat*, unid, uds, ud, u m, u medida, medida]
  range: [referencia*, valor de referencia, valor referencia*, valor ref, valor de ref, valor normal, valores, valors,
    val de referencia, rango*, intervalo*, limites, normalidad, v r, v n, vr]
  flag: [indicador, alerta, estado, marca, interpretacion]
  previous: [anterior*, previo*, historico*, ultimo, antes]
  other: [metodo*, tecnica, observacion*, comentario*, muestra, codigo, fecha, nota*, clase]
  low: [bajo, minimo, inferior, limite inferior, desde]
  high: [alto, sobre, maximo, superior, limite superior, hasta]
  normal: [dentro, dentro de rango, dentro de limites, en rango, dentro de referencia, dentro de ref, dentro de valores,
    dentro de intervalo, dentro del rango]
  abnormal: [fuera, fuera de rango, fuera de limites, anormal, fuera de referencia, fuera de ref, fuera de valores,
    fuera de intervalo, fuera del rango]
  target: [optimo*, deseable*]
range_labels:
  label: [referencia*, valor de referencia, valores de referencia, valores, valor, valores normales, valor normal, rango,
    rango de referencia, intervalo, intervalo de referencia, v r, vr, v n, vn, nivel, niveles]
  pointer: [ver nota, ver texto, ver abajo, ver comentario*, ver tabla, vease]
limits:
  less: [menor de, menor a, menor que, menores de, menores a, menor, menos de, inferior a, inferior, inf a, inf,
    por debajo de]
  at_most: [hasta, maximo, menor o igual a, menor o igual que, menor o igual de, igual o menor a, fins a]
  greater: [mayor de, mayor a, mayor que, mayores de, mayores a, mayor, mas de, superior a, superior, sup a, sup,
    por encima de, despues de]
  at_least: [desde, minimo, a partir de, mayor o igual a, mayor o igual que, mayor o igual de, igual o mayor a]
  or_less: [o menos, o menor, o inferior]
  or_more: [o mas, o mayor, o superior, y mas, en adelante]
connectors:
  from: [de, entre, desde]
  to: [a, hasta, y]
age_units:
  year: [anos, ano, anys, a]
  month: [meses, mes]
  week: [semanas, semana, sem]
  day: [dias, dia]
hours:
  hour: [hs, horas]
conditions:
  female: [mujer*, femenin*, fem, dona, dones, ninas]
  male: [hombre*, varon*, masculin*, masc, homes]
  adult: [adulto*, adulta*]
  child: [nino*, pediatric*, adolescente*, prepuber*]
  infant: [recien nacido*, neonato*, lactante*]
  follicular: [folicular]
  ovulatory: [ovula*, mitad de ciclo, mitad del ciclo, medio ciclo, ciclo medio, periovula*]
  luteal: [lutea, luteal, luteinica]
  menopause: [posmenopaus*]
  pregnancy: [embaraz*, gestante*, trimestre, gestacion*]
  contraception: [anticoncep*]
  default: [no gestante*, no embaraz*, no fumador*, ayuno, ayunas, fase, edad, edad fertil, pico, manana, matutin*]
  special: [fumador*, terapeutic*, tratamiento, anticoagula*, posprandial, tarde, vespertin*, objetivo*, buen control,
    mal control, prevencion secundaria]
tiers:
  normal: [normales, deseable*, optimo*, optima, suficien*, adecuado*, negativo, no reactivo, no diabet*, riesgo bajo,
    bajo riesgo, sin riesgo, recomend*, favorable, normalidad]
  abnormal: [alto*, bajo*, limitrofe, limite, elevad*, aumentad*, disminu*, deficit, insuficien*, carencia, casi optimo,
    cercano al optimo, sobre el optimo, suboptimo, riesgo, moderad*, leve*, grave, severo, positivo, reactivo, dudoso,
    indeterminado, intermedio, alterad*, patologic*, estadio, aceptable, exceso, cercano, zona gris]
flags:
  high: [alto, alta, elevado, aumentado]
  low: [bajo, baja, disminuido]
  abnormal: [anormal, alterado, patologico, critico, fuera de rango]
  none: [en rango]
qualitative:
  result: [negativ*, positiv*, negatiu, positiu, ausente*, ausencia, presente*, presencia, indicios, trazas, vestigios,
    no reactiv*, reactivo, reactiva, no detectado, no detectable, detectado, no se observa*, no se detecta*,
    no contiene, contiene, escas*, moderad*, abundante*, regular cantidad, algun*, aislad*, amarill*, ambar, claro,
    clara, transparente, limpido, turbi*, ligeramente, lig, pajizo, oscuro, dudoso, indeterminado, acida, alcalina,
    no se, no se observ*, poco, poca, pocos, pocas]
  missing: [pendiente, en curso, en proceso, no realizado, anulad*, ver nota, ver comentario*, ver informe, no procede]
labels:
  field: [paciente, nombre, apellido*, edad, sexo, fecha, hora, telefono, fono, pagina, pag, hoja, direccion, domicilio,
    medico, dra, doctora, solicitante, orden, folio, protocolo, peticion, historia, nhc, dni, d n i, rut, nit, cedula,
    muestra, tipo de muestra, validado, firmado, cama, servicio, peso, talla, importe, precio, informe, procedencia,
    expediente, matricula, entidad, convenio]
  note: [nota, notas, observacion*, comentario*, interpretacion, metodo*, tecnica, equipo, analizador, fuente, metode]
  generic: [resultado, resultat, valor, concentracion, actividad, valor hallado, valor obtenido, dosaje, tu resultado,
    su resultado, tu valor, su valor]
  legend: [clase, grado, categoria]
specimens:
  urine: [orina, urinari*, urianalisis, uroanalisis, sedimento, ego, uri]
  stool: [heces, copro*, materia fecal]
  saliva: [salival]
  other: [lcr, liquido cefalorraquideo, medula osea, espermograma, espermiograma, espermatograma, espermatobioscop*,
    seminograma, liquido seminal]
  blood: [sangre, sanguine*, suero, seric*, srm, hematologia, hemograma, biometria, bioquimica, quimica clinica,
    coagulacion, hemostasia, hormona*, endocrinologia, inmunologia, serologia, hepatic*, tiroide*, serie roja, serie blanca]
dates:
  collection: [toma, extraccion, extraccio, obtencion, recogida, recoleccion, muestreo, fecha de muestra, fecha muestra,
    fecha de la muestra, presa]
  order: [solicitud, peticion, orden, ingreso, atencion, admision, alta, fecha de analisis, fecha analisis, analitica]
  receipt: [recepcio*, recibid*, entrada]
  report: [informe, validacio*, validado, emision, emitido, entrega, finalizacion, edicion, liberacion, liberado, salida]
  print: [impresion, impreso, descargado, exportado, generado]
  birth: [nacimiento, nac, nacido, nacida, naixement, fn, f n, fdn]
  other: [anterior*, previo*, fum, fur, vencimiento, caducidad, vigencia, autorizado no, desde, vigente, certificacion, funcionamiento]
  generic: [fecha, data]
months:
  1: [enero, ene, gener, gen]
  2: [febrero, febrer, febr]
  3: [marzo, marc]
  4: [abril, abr]
  5: [mayo, maig]
  6: [junio, juny]
  7: [julio, juliol]
  8: [agosto, agost, ago, ag]
  9: [septiembre, setiembre, setembre, set]
  10: [octubre]
  11: [noviembre, novembre]
  12: [diciembre, desembre, dic, des]
date_order: {}
sex:
  label: [sexo, sexe, genero]
  female: [femenino, fem, mujer, dona, sra]
  male: [masculino, masc, hombre, varon]
organisations:
  lab: [laboratori*, analisis clinicos]
  clinic: [clinica, centro, sanatorio, instituto]
  document: [informe, resultado*, examenes, jefe]
language:
  common: [de, del, la, el, los, en, por, paciente, resultado, fecha, valores, referencia, unidades, muestra, sangre,
    edad, prueba, colesterol, glucosa, hemoglobina, leucocitos, creatinina, plaquetas, suero]
