stool_occult_blood:
  name: Sangre oculta en heces
  brief: Busca sangre que no se ve.
  about: Detecta cantidades mínimas de sangre del tubo digestivo. No indica de dónde viene.
  low: Lo habitual es un negativo. El sangrado puede ir y venir, así que una sola prueba puede no detectarlo.
  high: Un positivo suele deberse a hemorroides, una fisura, inflamación o pólipos, y menos veces a cáncer. Aun así hay que buscar el origen.
  factors: La aspirina y los anticoagulantes facilitan el sangrado. Las pruebas antiguas también reaccionan a la carne roja.
  remarks:
  - flag: high
    audience: child
    text: En niños, son causas comunes una fisura por heces duras o una infección intestinal.
  - flag: high
    audience: menstruating_age
    text: La sangre de la regla puede pasar a la muestra.

stool_calprotectin:
  name: Calprotectina en heces
  brief: Indica si el intestino está inflamado.
  about: Los glóbulos blancos liberan esta proteína en un intestino inflamado. Ayuda a distinguir la inflamación de un intestino irritable.
  low: Un nivel bajo hace poco probable una inflamación intestinal activa.
  high: Un nivel alto puede deberse a una infección o a un problema duradero como Crohn o colitis. Las subidas leves suelen remitir.
  factors: Pueden subirla analgésicos como el ibuprofeno y los fármacos contra la acidez.
  remarks:
  - flag: high
    audience: child
    text: Los bebés y niños pequeños sanos suelen tener niveles más altos.

stool_elastase:
  name: Elastasa pancreática en heces
  brief: Indica cómo ayuda el páncreas a la digestión.
  about: El páncreas produce esta enzima, que atraviesa el intestino sin cambiar.
  low: Un nivel bajo puede indicar que el páncreas libera pocas enzimas para digerir bien.
  high: Un nivel alto es buena señal de que el páncreas produce suficiente.
  factors: Las heces líquidas pueden dar un valor bajo falso. Las cápsulas de enzimas no suelen influir.

stool_h_pylori_antigen:
  name: Antígeno de H. pylori en heces
  brief: Comprueba si hay ahora una bacteria en el estómago.
  about: Detecta restos de H. pylori, una bacteria común que puede irritar el estómago y causar úlceras.
  low: Un negativo indica que no se encontró. Tras un tratamiento, sugiere que ha desaparecido.
  high: Un positivo suele indicar infección actual. Es común, a menudo no da síntomas y tiene tratamiento.
  factors: El uso reciente de antibióticos, bismuto o fármacos como el omeprazol puede dar un falso negativo.

stool_parasites:
  name: Parásitos y huevos en heces
  brief: Busca lombrices y parásitos diminutos del intestino.
  about: El laboratorio busca en la muestra parásitos y sus huevos.
  low: Lo habitual es no encontrarlos. No se expulsan a diario, así que una sola muestra puede no mostrarlos.
  high: Un hallazgo indica que hay un parásito en el intestino. Algunos son inofensivos y casi todos los demás responden bien al tratamiento.
  factors: Los antibióticos o el bario recientes pueden ocultarlos. Los oxiuros se ven mejor con la prueba de la cinta.

stool_ph:
  name: pH de las heces
  brief: Indica lo ácidas que son sus heces.
  about: Las bacterias del intestino forman ácidos con los azúcares y la fibra no digeridos.
  low: Unas heces más ácidas pueden indicar que no se absorben bien azúcares como la lactosa.
  high: Unas heces menos ácidas suelen deberse a una dieta rica en proteínas y dicen poco por sí solas.
  factors: Influyen los antibióticos y una muestra vieja. Los bebés que toman pecho tienen heces ácidas.

stool_color:
  name: Color de las heces
  brief: Refleja su alimentación y el flujo de bilis.
  about: Los pigmentos de la bilis dan a las heces su color marrón.
  low: Cualquier tono marrón es habitual, y el verde o el amarillo suelen ser inofensivos.
  high: Un color raro suele venir de la comida.
  factors: El hierro, el bismuto, la remolacha y los arándanos cambian el color. El negro alquitrán o el rojo pueden indicar sangrado, y el muy pálido, bilis bloqueada, y conviene consultarlo pronto.

stool_consistency:
  name: Consistencia de las heces
  brief: Describe si sus heces son firmes o blandas.
  about: Depende del agua que queda en las heces al recorrer el intestino.
  low: Lo habitual son heces blandas y formadas.
  high: Las heces sueltas suelen deberse a una infección o a un alimento que sienta mal. Las duras, a un tránsito lento.
  factors: La fibra, los líquidos, los laxantes y los antibióticos la cambian de un día a otro.

stool_wbc:
  name: Leucocitos en heces
  brief: Busca señales de inflamación en el intestino.
  about: Estos glóbulos blancos pasan a las heces cuando el intestino está inflamado.
  low: Lo habitual es que no haya o haya alguno aislado. Muchas infecciones, sobre todo las virales, no los causan.
  high: Un número mayor puede acompañar a una infección por bacterias u otra inflamación intestinal.
  factors: Se deshacen pronto, así que la muestra debe ser fresca.

stool_fat:
  name: Grasa en heces
  brief: Indica si digiere y absorbe bien la grasa.
  about: La bilis y las enzimas del páncreas descomponen la grasa para que el intestino la absorba. En las heces queda muy poca.
  low: Lo habitual es que haya poca o ninguna.
  high: Puede haber más tras una comida grasa. Si se repite, puede relacionarse con el páncreas, la bilis o el intestino.
  factors: La aumentan los laxantes oleosos, los supositorios, las cremas y los fármacos que bloquean la grasa.

stool_rbc:
  name: Glóbulos rojos en heces
  brief: Busca sangre fresca al microscopio.
  about: Los glóbulos rojos enteros en las heces suelen venir del final del intestino o del ano.
  low: Lo habitual es que no haya. Eso no descarta un sangrado más arriba.
  high: Pueden deberse a hemorroides, una fisura, una infección u otro problema intestinal, y conviene comentarlo con un médico.
  factors: La sangre menstrual puede mezclarse con la muestra.

stool_mucus:
  name: Moco en heces
  brief: Indica cuánto moco contienen las heces.
  about: El intestino produce moco para proteger su pared y facilitar el paso de las heces.
  low: Lo habitual es que no haya o haya poco.
  high: Puede aumentar con el estreñimiento, el intestino irritable, una infección o una inflamación.
  factors: Los laxantes, los enemas y una gastroenteritis reciente pueden aumentarlo.
