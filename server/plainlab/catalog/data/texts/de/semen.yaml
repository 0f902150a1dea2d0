semen_volume:
  name: Ejakulatvolumen
  brief: Die Menge des Ejakulats in der Probe.
  about: Die Flüssigkeit stammt vor allem aus den Samenbläschen und der Prostata.
  low: Wenig Volumen folgt oft auf kurze Karenz oder eine unvollständige Probe. Wiederholt es sich, kann es an Samenwegen, Ejakulation oder Hormonen liegen.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Karenzzeit, kürzliches Fieber und eine unvollständige oder abgekühlte Probe verändern den Wert. Er schwankt stark, daher wird der Test meist wiederholt.

sperm_concentration:
  name: Spermienkonzentration
  brief: Die Zahl der Spermien je Milliliter.
  about: Sie zeigt, wie viele Spermien die Hoden bilden und wie viel Flüssigkeit sie verdünnt.
  low: Bei einem niedrigen Wert kann eine Zeugung länger dauern. Für sich allein bedeutet er keine Unfruchtbarkeit.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Karenzzeit, kürzliches Fieber und eine unvollständige oder abgekühlte Probe verändern den Wert. Er schwankt stark, daher wird der Test meist wiederholt.

sperm_total_count:
  name: Gesamtzahl der Spermien
  brief: Die Zahl der Spermien in der ganzen Probe.
  about: Sie ist die Konzentration mal das Volumen.
  low: Bei einem niedrigen Wert kann eine Zeugung länger dauern. Für sich allein bedeutet er keine Unfruchtbarkeit.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Karenzzeit, kürzliches Fieber und eine unvollständige oder abgekühlte Probe verändern den Wert. Er schwankt stark, daher wird der Test meist wiederholt.

sperm_progressive_motility:
  name: Progressive Spermienbeweglichkeit
  brief: Der Anteil der Spermien, die vorwärts schwimmen.
  about: Spermien müssen sich vorwärts bewegen, um eine Eizelle zu erreichen.
  low: Bei einem niedrigen Wert kann eine Zeugung länger dauern. Für sich allein bedeutet er keine Unfruchtbarkeit.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Karenzzeit, kürzliches Fieber und eine unvollständige oder abgekühlte Probe verändern den Wert. Er schwankt stark, daher wird der Test meist wiederholt.

sperm_total_motility:
  name: Gesamtbeweglichkeit der Spermien
  brief: Der Anteil der Spermien, die sich bewegen.
  about: Gezählt werden vorwärts schwimmende und auf der Stelle bewegliche Spermien.
  low: Bei einem niedrigen Wert kann eine Zeugung länger dauern. Für sich allein bedeutet er keine Unfruchtbarkeit.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Karenzzeit, kürzliches Fieber und eine unvollständige oder abgekühlte Probe verändern den Wert. Er schwankt stark, daher wird der Test meist wiederholt.

sperm_vitality:
  name: Vitalität der Spermien
  brief: Der Anteil lebender Spermien.
  about: Eine Färbung unterscheidet lebende, unbewegliche Spermien von abgestorbenen.
  low: Bei einem niedrigen Wert kann eine Zeugung länger dauern. Für sich allein bedeutet er keine Unfruchtbarkeit.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Karenzzeit, kürzliches Fieber und eine unvollständige oder abgekühlte Probe verändern den Wert. Er schwankt stark, daher wird der Test meist wiederholt.

sperm_normal_forms:
  name: Normal geformte Spermien
  brief: Der Anteil der Spermien mit typischer Form.
  about: Die Kriterien sind streng. Auch bei fruchtbaren Männern erfüllt sie nur ein kleiner Teil.
  low: Bei einem niedrigen Wert kann eine Zeugung länger dauern. Für sich allein bedeutet er keine Unfruchtbarkeit.
  high: Ein hoher Wert ist meist unbedenklich.
  factors: Karenzzeit, kürzliches Fieber und eine unvollständige oder abgekühlte Probe verändern den Wert. Er schwankt stark, daher wird der Test meist wiederholt.

semen_liquefaction_time:
  name: Verflüssigungszeit
  brief: Wie lange das Ejakulat braucht, um flüssig zu werden.
  about: Zunächst ist es gelartig. Enzyme der Prostata verflüssigen es, sodass die Spermien schwimmen können.
  low: Eine kurze Zeit ist meist unbedenklich.
  high: Eine lange Zeit kann die Spermien in ihrer Bewegung hemmen und mit der Prostata zusammenhängen.
  factors: Karenzzeit, kürzliches Fieber und eine unvollständige oder abgekühlte Probe verändern den Wert. Er schwankt stark, daher wird der Test meist wiederholt.
