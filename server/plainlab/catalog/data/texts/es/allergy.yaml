dust_mite_pteronyssinus_ige:
  name: IgE frente al ácaro D. pteronyssinus
  brief: Busca anticuerpos de alergia frente al ácaro D. pteronyssinus.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Cambia con la exposición a lo largo del tiempo. Los antihistamínicos no lo alteran.

dust_mite_farinae_ige:
  name: IgE frente al ácaro D. farinae
  brief: Busca anticuerpos de alergia frente al ácaro D. farinae.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Cambia con la exposición a lo largo del tiempo. Los antihistamínicos no lo alteran.

cat_ige:
  name: IgE frente a caspa de gato
  brief: Busca anticuerpos de alergia frente a caspa de gato.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Cambia con la exposición a lo largo del tiempo. Los antihistamínicos no lo alteran.

dog_ige:
  name: IgE frente a caspa de perro
  brief: Busca anticuerpos de alergia frente a caspa de perro.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Cambia con la exposición a lo largo del tiempo. Los antihistamínicos no lo alteran.

birch_ige:
  name: IgE frente al polen de abedul
  brief: Busca anticuerpos de alergia frente al polen de abedul.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Puede subir durante la época de polen y después. Otras plantas emparentadas también pueden elevarlo.

timothy_grass_ige:
  name: IgE frente al polen de hierba timotea
  brief: Busca anticuerpos de alergia frente al polen de hierba timotea.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Puede subir durante la época de polen y después. Otras plantas emparentadas también pueden elevarlo.

mugwort_ige:
  name: IgE frente al polen de artemisa
  brief: Busca anticuerpos de alergia frente al polen de artemisa.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Puede subir durante la época de polen y después. Otras plantas emparentadas también pueden elevarlo.

ragweed_ige:
  name: IgE frente al polen de ambrosía
  brief: Busca anticuerpos de alergia frente al polen de ambrosía.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Puede subir durante la época de polen y después. Otras plantas emparentadas también pueden elevarlo.

alternaria_ige:
  name: IgE frente al hongo Alternaria
  brief: Busca anticuerpos de alergia frente al hongo Alternaria.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Cambia con la exposición a lo largo del tiempo. Los antihistamínicos no lo alteran.

egg_white_ige:
  name: IgE frente a clara de huevo
  brief: Busca anticuerpos de alergia frente a clara de huevo.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Es común un nivel elevado sin síntomas, sobre todo con eccema. Consulte a un médico antes de retirar el alimento o volver a probarlo.

milk_ige:
  name: IgE frente a leche de vaca
  brief: Busca anticuerpos de alergia frente a leche de vaca.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Es común un nivel elevado sin síntomas, sobre todo con eccema. Consulte a un médico antes de retirar el alimento o volver a probarlo.

wheat_ige:
  name: IgE frente a trigo
  brief: Busca anticuerpos de alergia frente a trigo.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Es común un nivel elevado sin síntomas, sobre todo con eccema. Consulte a un médico antes de retirar el alimento o volver a probarlo.

peanut_ige:
  name: IgE frente a cacahuete
  brief: Busca anticuerpos de alergia frente a cacahuete.
  about: Mide los anticuerpos IgE que reconocen este alérgeno. Se interpreta junto con sus síntomas.
  low: Un nivel bajo hace menos probable esta alergia, pero no la descarta.
  high: Un nivel elevado indica sensibilización. Solo supone alergia si el contacto causa síntomas, y no indica lo fuerte que sería una reacción.
  factors: Es común un nivel elevado sin síntomas, sobre todo con eccema. Consulte a un médico antes de retirar el alimento o volver a probarlo.
