en:
  subject: Your Plainlab sign-in code
  body: |
    Your code is {code}

    It works for {minutes} minutes. If you didn't ask for it, you can ignore this e-mail.
es:
  subject: Su código de acceso a Plainlab
  body: |
    Su código es {code}

    Es válido durante {minutes} minutos. Si no lo ha solicitado, puede ignorar este correo.
de:
  subject: Ihr Anmeldecode für Plainlab
  body: |
    Ihr Code lautet {code}

    Er gilt {minutes} Minuten. Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.
uk:
  subject: Ваш код для входу в Plainlab
  body: |
    Ваш код: {code}

    Він діє {minutes} хвилин. Якщо ви його не запитували, просто не зважайте на цей лист.
ru:
  subject: Ваш код для входа в Plainlab
  body: |
    Ваш код: {code}

    Он действует {minutes} минут. Если вы его не запрашивали, просто не обращайте внимания на это письмо.
