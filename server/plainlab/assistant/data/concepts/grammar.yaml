# Question forms and other general concepts for the classifier. § stands for the name of a test.
when: >-
  when, what day, which day, wann, welchem tag, cuando, que dia, когда, какой день, коли, який день
how_much: >-
  how much, how many, how high, wie viel*, wieviel*, wie hoch, cuant*, сколько, скока, скільки
how_long: >-
  how long, wie lange, cuanto tiempo, cuanto dur*, cuanto me dur*, как долго, сколько дней, сколько длил*, як довго,
  скільки днів, скільки трива*
how_to: >-
  how do i, how can i, how to, how should, wie kann ich, wie bekomme, wie kriege, wie komme, wie senke, como puedo,
  como bajo, como subo, como hago, como se, как мне, как ~ снизить, как ~ поднять, как ~ повысить, как ~ слез*,
  як мені, як ~ знизити, як ~ підняти, як ~ підвищити, як ~ зліз*
definition: >-
  what is §, whats §, what are §, what does, what do, explain §, about §, was ist §, was sind §, was ist das,
  was bedeutet, was heisst, was misst, was zeigt, was sagt, que es, que son, que significa*, que mide, que indica,
  para que, что такое, что за, что значит, что означа*, что показывает, что это, это что, за что, о чем, для чего,
  що таке, що за, що означа*, що показує, що це, це що, за що, про що, для чого, the same, dasselbe, das gleiche,
  lo mismo, zu tun, que ver, одно и то же, одне й те саме, от чего, від чого, отчего
own_test: >-
  my §, my ~ §, mein* §, mein* ~ §, mi §, mis §, tengo ~ §, мой §, моя §, мои §, моим §, моего §, у меня ~ §, мій §,
  мої §, моїм §, мене ~ §
obligation: >-
  should, need, must, have to, soll*, muss*, brauch*, debo, deberia, debe, tengo que, hay que, necesit*, hace falta,
  conviene, нужн*, надо, стоит, следует, треба, потрібн*, варто, слід
permission: >-
  can i, may i, can he, can she, is it ok, is it safe, allowed, darf*, kann ich, erlaubt, puedo, se puede, можно,
  нельзя, можна
possibility: >-
  could, can a, can §, might, maybe, does, konnte, kann, vielleicht, puede, podria, sera, может, могут, вдруг,
  неужели, може, можуть, невже
having: >-
  do i have, have i got, does ~ have, am i, is it, is this, is that, habe ich, hab ich, bin ich, ist das, ist es,
  tengo, tiene, estoy, soy, у меня, это, у мене, в мене, це
past: >-
  was, were, did, had, war, waren, hatte*, lag, fue, era, estaba, tenia, tuve, estuve, был*, був, була, було, були
pronoun: >-
  it, that, this, them, das, der, den, er, es, davon, dazu, dafur, eso, esto, lo, он, она, оно, его, ее, него, это,
  этого, він, вона, його, її, нього, це, цього
continuation: >-
  and, what about, how about, also, too, und, auch, y, tambien, а, и, тоже, насчет, теж, щодо
which: >-
  which, what, welche*, cual*, какой, какая, какое, какие, каким, який, яка, яке, які, яким
anything: >-
  anything, something, any, etwas, irgend*, gibt es, algo, algun*, что то, что нибудь, есть ли, щось, чи є
values: >-
  values, numbers, levels, ones, markers, werte, werten, valores, niveles, показател*, значения, цифры, показник*,
  значення, цифри
effect: >-
  affect*, influenc*, impact*, effect on, push* up, raise, lower, spike, mess with, linked, related, relation*,
  connect*, depend*, beeinfluss*, einfluss, wirkt, auswirk*, erhohen, hangt, hangen, zusammenhang*, afect*, influ*,
  alter*, relaci*, depende*, влия*, повлия*, связан*, связь, завис*, вплив*, вплин*, повязан*, звязок, залеж*
lifestyle: >-
  exercise, gym, workout, work out, training, running, stress, alcohol, beer, wine, smok*, food*, eat*, drink*,
  sport*, alkohol, bier, rauch*, essen, trinken, ejercicio, gimnasio, deporte, estres, fumar, comer, comida, beber,
  спорт*, трениров*, стрес*, алкогол*, кури*, еда, есть, питани*, тренув*, палити, їжа, їсти, харчув*
testing: >-
  test, tests, tested, testing, draw, drawn, blood taken, sample, lab, blutabnahme, blutentnahme, abnehmen, testen,
  messen, bestimmen, labor, probe, prueba, extraccion, sacar*, muestra, laboratorio, hacerme, сда*, забор*, провер*,
  лаборатор*, здава*, здат*, здач*, здаю, забір, перевір*
relative: >-
  daughters, sons, childs, babys, brother*, sister*,
  mom*, mum*, mother*, dad*, father*, husband*, wife*, grandm*, grandp*, mama*, mutter, papa*, vater*, mann*, frau,
  oma*, opa*, madre, padre, marido, espos*, mujer, abuel*, мам*, пап*, отц*, отец, муж*, жена, жены, бабушк*, дедушк*,
  тат*, батьк*, чоловік*, дружин*, бабус*, дідус*
greeting: >-
  hi, hello, hey, hiya, good morning, good afternoon, good evening, hallo, moin, servus, guten, hola, buenas, buenos,
  привет*, здравств*, добрый, доброе, привіт*, вітаю, добрий, доброго
capability: >-
  can you, you do, help, kannst du, konnen sie, hilfe, helfen, puedes, sabes, ayud*, умеешь, можешь, умеете, помо*,
  вмієш, можеш, вмієте, допомо*
showing: >-
  show, tell me, give me, look up, zeig*, sag*, gib, muestr*, dime, dame, ensena*, покаж*, скажи*, подскаж*, дай,
  підкаж*
serious: >-
  serious*, dangerous*, sign of, point* to, suggest*, ernst*, gefahrlich*, deutet, anzeichen, hinweis, grave,
  peligros*, senal de, signo de, серьезн*, опасн*, признак*, похоже, серйозн*, небезпечн*, ознак*, схоже
complaint: >-
  tired, fatigue*, exhausted, hair, itch*, thirst*, mude, mudigkeit, erschopft, haar*, juck*, durst, cansad*,
  cansancio, pelo, picor, sed, устал*, устаю, волос*, зуд, жажд*, слабость, втом*, волосс*, сверб*, спраг*
unrelated: >-
  weather, rain, joke, poem, movie*, film*, song*, music*, football, soccer, game, recipe*, cook*, pizza, flight*,
  hotel*, train, car, phone, laptop, tax*, stock*, bitcoin, crypto*, president, capital, homework, translat*, news,
  wetter, witz, gedicht, lied, musik, fussball*, spiel, rezept fur, koch*, flug, zug, auto, handy, steuer*, aktie*,
  hauptstadt, ubersetz*, nachrichten, clima, llover, chiste, poema, pelicula*, cancion*, futbol, partido, receta de,
  cocin*, vuelo*, tren, coche, movil, impuesto*, dolar, traduc*, noticias, погод*, дожд*, дощ*, анекдот*, стих*,
  вірш*, фильм*, сериал*, песн*, пісн*, музык*, музик*, футбол*, матч*, рецепт, билет*, квит*, отел*, готел*, поезд*,
  потяг*, машин*, телефон*, налог*, податк*, курс, доллар*, столиц*, переведи, переклад*, новост*, новин*, президент*,
  dog, cat, puppy, hund, katze, perro, gato, кот, кошк*, собак*, кіт, кішк*, пес, корм
