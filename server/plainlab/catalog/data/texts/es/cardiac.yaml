troponin_i:
  name: Troponina I
  brief: Busca daño en el músculo del corazón.
  about: Es una proteína de las células del corazón que sale a la sangre cuando sufren.
  low: Un nivel bajo es lo esperado. En las primeras horas de un dolor de pecho, un solo valor bajo no descarta un infarto.
  high: Un nivel alto indica sobrecarga o daño del corazón, como en un infarto, una inflamación o una enfermedad grave. Con dolor de pecho o falta de aire es una emergencia.
  factors: Pueden subirla el deporte de resistencia y una función renal baja. Los distintos métodos no son comparables.

troponin_t:
  name: Troponina T
  brief: Proteína que libera el corazón cuando sufre.
  about: Ayuda a contraerse a las células del corazón. Su cambio en unas horas indica si un daño es reciente.
  low: Un nivel bajo es lo esperado. Justo al empezar los síntomas puede no haber subido aún.
  high: Un nivel alto puede relacionarse con un infarto, una inflamación o una sobrecarga crónica del corazón. Con dolor de pecho o falta de aire es una emergencia.
  factors: Pueden subirla las enfermedades renales o musculares y el ejercicio intenso. Mucha biotina puede bajar la lectura.

creatine_kinase:
  name: Creatina cinasa (CK)
  brief: Sube cuando los músculos se fuerzan o lesionan.
  about: Es una enzima que da energía a los músculos. Pasa a la sangre cuando se sobrecargan.
  low: Un nivel bajo suele reflejar solo menos músculo o poca actividad.
  high: Un nivel alto suele deberse a ejercicio o a una lesión. También puede relacionarse con enfermedad muscular, tiroides lenta o el corazón.
  factors: Un entrenamiento puede subirla varios días, igual que las inyecciones en el músculo y los fármacos para el colesterol.

ck_mb:
  name: CK-MB (actividad)
  brief: Enzima muscular presente sobre todo en el corazón.
  about: Es una forma de la creatina cinasa. Se lee como parte de la CK total.
  low: Un nivel bajo es lo esperado.
  high: Un nivel alto puede venir del corazón o de otros músculos. La troponina lo distingue mejor.
  factors: Pueden subirla el ejercicio intenso, una muestra dañada y variantes inofensivas de la enzima.

ck_mb_mass:
  name: CK-MB (masa)
  brief: Mide la cantidad de una enzima del corazón.
  about: La prueba mide la propia proteína CK-MB, lo que es más exacto que medir su actividad.
  low: Un nivel bajo es lo esperado, aunque tarda unas horas en subir tras un daño.
  high: Un nivel alto puede relacionarse con un daño reciente del corazón o un gran esfuerzo de otros músculos.
  factors: La suben la cirugía y el deporte de resistencia. Vuelve a bajar en pocos días.

myoglobin:
  name: Mioglobina
  brief: Proteína que guarda oxígeno en los músculos.
  about: Pasa pronto a la sangre cuando se daña cualquier músculo, incluido el corazón.
  low: Un nivel bajo no suele tener importancia.
  high: Un nivel alto indica esfuerzo o daño muscular reciente, pero no de qué músculo. Si es muy alto, puede sobrecargar los riñones.
  factors: La suben el ejercicio, las caídas, las inyecciones en el músculo y una función renal baja.

bnp:
  name: BNP
  brief: Indica cuánta sobrecarga tiene el corazón.
  about: El corazón libera esta hormona cuando sus paredes se estiran, para eliminar sal y agua.
  low: Un nivel bajo es lo esperado y hace poco probable que el corazón bombee mal.
  high: Un nivel alto puede relacionarse con un corazón sobrecargado, un ritmo irregular o problemas de pulmón o riñón.
  factors: El sobrepeso lo baja, y los fármacos del corazón pueden subirlo o bajarlo.

nt_probnp:
  name: NT-proBNP
  brief: Marcador del estiramiento de las paredes del corazón.
  about: Se libera junto con la hormona BNP. Ayuda a saber si la falta de aire o la hinchazón vienen del corazón.
  low: Un nivel bajo hace poco probable que el corazón bombee mal.
  high: Un nivel alto puede acompañar a sobrecarga del corazón, problemas de válvulas o ritmo, o función renal baja. Por sí solo no indica la causa.
  factors: Depende de la edad. Una infección grave lo sube y el sobrepeso lo baja.
  remarks:
  - flag: high
    audience: older_adult
    text: Sube con la edad incluso con un corazón sano.

homocysteine:
  name: Homocisteína
  brief: Sustancia que las vitaminas B ayudan a eliminar.
  about: Se forma cuando el cuerpo usa proteínas. La descomponen el folato y las vitaminas B12 y B6.
  low: Un nivel bajo no suele tener importancia.
  high: Un nivel alto suele deberse a poco folato o B12, función renal baja o la herencia. Se asocia a más riesgo para los vasos sanguíneos.
  factors: La suben una comida rica en proteínas, algunos fármacos y una muestra demorada.
  remarks:
  - flag: high
    audience: adult
    text: También la suben el tabaco, el alcohol y mucho café.

hbdh:
  name: HBDH
  brief: Enzima del corazón y los glóbulos rojos.
  about: Es una parte de la enzima LDH. Es una prueba antigua de daño en esas células.
  low: Un nivel bajo no suele tener importancia.
  high: Un nivel alto puede relacionarse con rotura de glóbulos rojos o con un daño del corazón en los últimos días.
  factors: Los glóbulos rojos que se rompen en la extracción suelen dar una subida falsa.
