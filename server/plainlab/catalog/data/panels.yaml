# The panels in display order. Each has a file in analytes/ and in texts/<language>/.
blood_count: {en: Blood count, es: Hemograma, de: Blutbild, uk: Загальний аналіз крові, ru: Общий анализ крови}
differential: {en: White cell types, es: Fórmula leucocitaria, de: Differenzialblutbild, uk: Лейкоцитарна формула, ru: Лейкоцитарная формула}
chemistry: {en: Blood chemistry, es: Bioquímica, de: Klinische Chemie, uk: Біохімія крові, ru: Биохимия крови}
liver: {en: Liver, es: Hígado, de: Leber, uk: Печінка, ru: Печень}
kidney: {en: Kidneys, es: Riñones, de: Nieren, uk: Нирки, ru: Почки}
lipids: {en: Cholesterol and fats, es: Colesterol y grasas, de: Blutfette, uk: Холестерин і ліпіди, ru: Холестерин и липиды}
diabetes: {en: Blood sugar, es: Azúcar en sangre, de: Blutzucker, uk: Цукор у крові, ru: Сахар в крови}
iron: {en: Iron, es: Hierro, de: Eisen, uk: Обмін заліза, ru: Обмен железа}
vitamins_minerals: {en: Vitamins and minerals, es: Vitaminas y minerales, de: Vitamine und Mineralstoffe, uk: Вітаміни та мінерали, ru: Витамины и минералы}
thyroid: {en: Thyroid, es: Tiroides, de: Schilddrüse, uk: Щитоподібна залоза, ru: Щитовидная железа}
hormones: {en: Hormones, es: Hormonas, de: Hormone, uk: Гормони, ru: Гормоны}
inflammation: {en: Inflammation, es: Inflamación, de: Entzündung, uk: Запалення, ru: Воспаление}
cardiac: {en: Heart and muscle, es: Corazón y músculos, de: Herz und Muskeln, uk: Серце та м’язи, ru: Сердце и мышцы}
coagulation: {en: Blood clotting, es: Coagulación, de: Blutgerinnung, uk: Згортання крові, ru: Свёртывание крови}
immunology: {en: Immune system, es: Sistema inmunitario, de: Immunsystem, uk: Імунна система, ru: Иммунная система}
allergy: {en: Allergy tests, es: Pruebas de alergia, de: Allergietests, uk: Аналізи на алергію, ru: Анализы на аллергию}
serology: {en: Infections and immunity, es: Infecciones e inmunidad, de: Infektionen und Immunität, uk: Інфекції та імунітет, ru: Инфекции и иммунитет}
tumor_markers: {en: Tumor markers, es: Marcadores tumorales, de: Tumormarker, uk: Онкомаркери, ru: Онкомаркеры}
urine: {en: Urine, es: Orina, de: Urin, uk: Аналіз сечі, ru: Анализ мочи}
stool: {en: Stool, es: Heces, de: Stuhl, uk: Аналіз калу, ru: Анализ кала}
semen: {en: Semen analysis, es: Seminograma, de: Spermiogramm, uk: Спермограма, ru: Спермограмма}
