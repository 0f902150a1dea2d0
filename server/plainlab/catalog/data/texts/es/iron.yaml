ferritin:
  name: Ferritina
  brief: Muestra sus reservas de hierro.
  about: La ferritina es una proteína que almacena hierro. Indica cuánto tiene el cuerpo en reserva.
  low: Un nivel bajo suele indicar que las reservas se agotan por pérdida de sangre, dieta o mala absorción.
  high: Un nivel alto suele verse con inflamación o sobrecarga del hígado y, con menos frecuencia, con exceso de hierro.
  factors: Una infección reciente o los suplementos de hierro pueden elevarla durante semanas.
  remarks:
  - flag: low
    audience: menstruating_age
    text: Las reservas bajas son comunes en mujeres de su edad, a menudo por la menstruación.
  - flag: low
    audience: child
    text: Los niños gastan mucho hierro al crecer.
  - flag: high
    audience: adult
    text: El alcohol y el sobrepeso también pueden elevarla.

iron:
  name: Hierro
  brief: Muestra el hierro que circula en su sangre.
  about: El hierro sirve para fabricar glóbulos rojos. Esta prueba mide el que circula, no las reservas.
  low: Un nivel bajo suele acompañar a reservas escasas o a una infección.
  high: Un nivel alto suele deberse a suplementos y, menos a menudo, al hígado o a acumulación de hierro.
  factors: Varía con la hora y las comidas, así que un solo resultado dice poco.

transferrin:
  name: Transferrina
  brief: La proteína que transporta el hierro en la sangre.
  about: El hígado produce transferrina para llevar el hierro adonde hace falta.
  low: Un nivel bajo se ve con inflamación, sobrecarga del hígado, pérdida de proteínas o reservas de hierro muy llenas.
  high: Un nivel alto suele indicar que falta hierro y el cuerpo produce más transportadores.
  factors: Las infecciones la bajan y los medicamentos con estrógenos la suben.
  remarks:
  - flag: high
    audience: childbearing_age
    text: El embarazo y la píldora suelen elevarla.

transferrin_saturation:
  name: Saturación de transferrina
  brief: Muestra cuán llenos van los transportadores de hierro.
  about: Es la parte de la proteína transferrina que va cargada de hierro.
  low: Un valor bajo indica poco hierro disponible, a menudo por reservas escasas o inflamación.
  high: Un valor alto puede deberse a suplementos o a acumulación de hierro, a veces hereditaria.
  factors: Cambia con las comidas y la hora del día.

tibc:
  name: Capacidad total de fijación de hierro
  brief: Muestra cuánto hierro podría transportar su sangre.
  about: Es el máximo de hierro que pueden llevar las proteínas de la sangre.
  low: Un valor bajo se ve con inflamación, sobrecarga del hígado o reservas de hierro muy llenas.
  high: Un valor alto suele acompañar a reservas de hierro escasas.
  factors: Los estrógenos la suben y una dieta pobre en proteínas la baja.

uibc:
  name: Capacidad libre de fijación de hierro
  brief: Muestra el espacio libre en los transportadores de hierro.
  about: Indica cuánto hierro más podrían llevar las proteínas de la sangre.
  low: Poco espacio libre puede deberse a exceso de hierro o a menos transportadores por inflamación.
  high: Mucho espacio libre suele acompañar a la falta de hierro.
  factors: El hierro tomado poco antes del análisis la baja.

soluble_transferrin_receptor:
  name: Receptor soluble de transferrina
  brief: Muestra cuánto hierro piden sus células.
  about: Las células captan hierro con esta proteína y producen más cuando les falta.
  low: Un nivel bajo suele importar poco. Puede verse si se producen pocos glóbulos rojos.
  high: Un nivel alto suele relacionarse con falta de hierro o producción rápida de glóbulos rojos.
  factors: La inflamación le afecta menos que a la ferritina. Vivir a gran altitud lo eleva.

haptoglobin:
  name: Haptoglobina
  brief: Ayuda a ver si se rompen glóbulos rojos.
  about: Esta proteína del hígado retira la hemoglobina que sale de los glóbulos rojos rotos.
  low: Un nivel bajo puede deberse a que se rompen más glóbulos rojos o a que el hígado produce menos.
  high: Un nivel alto suele acompañar a una inflamación o infección.
  factors: Las carreras largas pueden bajarla y algunas personas nacen con poca.

erythropoietin:
  name: Eritropoyetina (EPO)
  brief: La hormona que pide nuevos glóbulos rojos.
  about: Los riñones la liberan para que la médula ósea fabrique glóbulos rojos.
  low: Un nivel bajo puede relacionarse con menor función renal o con tener ya muchos glóbulos rojos.
  high: Un nivel alto suele ser la respuesta a una anemia o a poco oxígeno.
  factors: La altitud, la pérdida de sangre y los fármacos con EPO la elevan.
