# Catalog aliases that are also ordinary words.
# These name a test only in capitals: "GOT" but not "got".
capitals_only: [ace, ade, ana, ape, ama, amy, be, got, ha, ide, ist, fix, fai, mid, mon, mono, quick, ret, seg, tak, ves, нет, ка, тв, рф]
# This one is a word only in the given language.
by_language:
  de: [alt, alte, alter]
# These never name a test by themselves.
never: [blood, sangre, blut, кровь, крови, кров, крові, lead, bands, beta, gamma, alpha, color, colour, farbe, цвет, колір,
  aspecto, appearance, volume, volumen, menge, total, fat, grasa, fett, жир, mg, na, ne, la, p, k, юные, юні, количество,
  кількість, реакция, реакція, объем, обєм, форма, соли, солі, белки, білки, cantidad, forma, form,
  vitality, vitalidad, vitalität, sperm, movilidad, beweglichkeit, подвижность, рухливість]
