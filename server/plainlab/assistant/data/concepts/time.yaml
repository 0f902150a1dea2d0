# The words of dates and periods.
month_1: >-
  january, jan, januar, janner, enero, январ*, січень, січн*
month_2: >-
  february, feb, februar, febrero, феврал*, лютий, лютого, лютому
month_3: >-
  march, marz, marzo, март*, березень, березн*
month_4: >-
  april, apr, abril, апрел*, квітень, квітн*, easter, ostern, semana santa, пасх*, великод*
month_5: >-
  in may, of may, last may, since may, from may, for may, my may, the may, mai, mayo, май, мая, мае, травень, травн*
month_6: >-
  june, jun, juni, junio, июн*, червень, червн*
month_7: >-
  july, jul, juli, julio, июл*, липень, липн*
month_8: >-
  august, aug, agosto, август*, серпень, серпн*
month_9: >-
  september, sep, sept, septiembre, setiembre, сентябр*, вересень, вересн*
month_10: >-
  october, oct, oktober, okt, octubre, октябр*, жовтень, жовтн*
month_11: >-
  november, nov, noviembre, ноябр*, листопад*, thanksgiving
month_12: >-
  december, dec, dezember, dez, diciembre, dic, декабр*, грудень, грудн*, christmas, weihnachten, navidad
spring: >-
  spring, fruhling, fruhjahr, primavera, весн*, навесні
summer: >-
  summer, sommer, verano, летом, лето, лета, літо, літа, влітку, улітку
autumn: >-
  autumn, last fall, the fall, this fall, herbst, otono, осени, осінь, восени, осенью, осень
winter: >-
  winter, invierno, зима, зимой, зиму, зимы, зими, взимку, узимку
day: >-
  day, days, tag, tage, tagen, dia, dias, день, дня, дней, дні, днів
week: >-
  week, weeks, woche, wochen, semana, semanas, недел*, тижд*, тижн*
month: >-
  month, months, monat*, mes, meses, месяц*, місяц*
year: >-
  year, years, jahr, jahre, jahren, jahres, vorjahr, ano, anos, год, года, году, годы, лет, рік, року, році, роки,
  років, торік
half_year: >-
  half a year, halbe* jahr*, medio ano, полгода, пів року, півроку
ago: >-
  ago, back, vor, hace, назад, тому
since: >-
  since, seit, desde, after, начиная, починаючи, после, після, с, со, з, із, зі
previous: >-
  last year, last month, last week, letztes jahr, letzten monat, letzte woche, vorjahr, vorige*, pasado, pasada,
  прошл*, минул*, торік
current: >-
  this year, this month, this week, dieses jahr, diesem jahr, diesen monat, diesem monat, diese woche, este ano,
  este mes, esta semana, этом году, этот год, этом месяце, этот месяц, этой неделе, эту неделю, цього року,
  цьому році, цього місяця, цього тижня
span: >-
  over the, in the last, in the past, past, letzten, ultim*, за, останн*, последн*, протягом
today: >-
  today, this morning, heute, hoy, esta manana, сегодня, сьогодні
yesterday: >-
  yesterday, last night, gestern, ayer, anoche, вчера, вчора, учора
earliest: >-
  first, oldest, earliest, erste*, alteste*, primer*, перв*, перш*, найперш*
count_2: >-
  two, couple, zwei, dos, два, две, дві, двух, двох, пару
count_3: >-
  three, drei, tres, три, трех, трьох
count_4: >-
  four, vier, cuatro, четыре, чотири
count_5: >-
  five, funf, cinco, пять
count_6: >-
  six, sechs, seis, шесть, шість
