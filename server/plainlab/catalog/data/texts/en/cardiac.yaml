troponin_i:
  name: Troponin I
  brief: Checks for injury to heart muscle.
  about: Troponin I is a protein inside heart cells that leaks out when they are harmed.
  low: A low level is expected. In the first hours of chest pain, one low result can't rule out a heart attack.
  high: A high level shows heart muscle strain or injury, as with a heart attack, inflammation or severe illness. With chest pain or breathlessness it is an emergency.
  factors: Endurance sport and weaker kidneys can raise it. Results from different methods can't be compared.

troponin_t:
  name: Troponin T
  brief: A protein released by stressed heart muscle.
  about: Troponin T helps heart cells contract. Its change over a few hours shows whether an injury is new.
  low: A low level is expected. Very soon after symptoms start, it may not have risen yet.
  high: A high level can relate to a heart attack, inflammation or long-term strain on the heart. With chest pain or breathlessness it is an emergency.
  factors: Kidney or muscle disease and hard exercise can raise it. High-dose biotin can lower the reading.

creatine_kinase:
  name: Creatine kinase (CK)
  brief: Rises when muscles are strained or hurt.
  about: CK is an enzyme that supplies muscles with energy. It leaks into blood when they are strained.
  low: A low level usually just reflects less muscle or little activity.
  high: A high level most often follows exercise or an injury. It can also relate to muscle disease, a slow thyroid or the heart.
  factors: A workout can raise it for days. So can injections into muscle and cholesterol medicines.

ck_mb:
  name: CK-MB activity
  brief: A muscle enzyme found mostly in the heart.
  about: CK-MB is one form of creatine kinase. It is read as a share of total CK.
  low: A low level is the expected finding.
  high: A high level can come from the heart or from other muscles. Troponin tells the two apart better.
  factors: Hard exercise, a damaged sample and harmless enzyme variants can raise it.

ck_mb_mass:
  name: CK-MB mass
  brief: Measures the amount of a heart muscle enzyme.
  about: This test counts the CK-MB protein itself, which is more exact than measuring its activity.
  low: A low level is expected, though it takes a few hours to rise after an injury.
  high: A high level can relate to recent injury of the heart, or to heavy strain on other muscles.
  factors: Surgery and endurance sport raise it. It falls again within a few days.

myoglobin:
  name: Myoglobin
  brief: A protein that stores oxygen in muscles.
  about: It enters the blood quickly when any muscle, the heart included, is hurt.
  low: A low level usually means nothing.
  high: A high level points to recent muscle strain or injury, but not to which muscle. Very high levels can burden the kidneys.
  factors: Exercise, falls, injections into muscle and weaker kidneys raise it.

bnp:
  name: BNP
  brief: Shows how much strain the heart is under.
  about: The heart releases this hormone when its walls are stretched, to help the body shed salt and water.
  low: A low level is expected and makes a weak heart pump unlikely.
  high: A high level can relate to a heart that is working harder, an uneven heartbeat, or lung or kidney problems.
  factors: Extra body weight lowers it, and heart medicines can shift it either way.

nt_probnp:
  name: NT-proBNP
  brief: A marker of stretch in the heart's walls.
  about: It is released along with the heart hormone BNP. It helps find out whether breathlessness or swelling comes from the heart.
  low: A low level makes a weak heart pump unlikely.
  high: A high level can go with a strained heart, valve or rhythm problems, or weaker kidneys. It can't show the cause alone.
  factors: It depends on age. Severe infection raises it and extra body weight lowers it.
  remarks:
  - flag: high
    audience: older_adult
    text: It rises with age even in a healthy heart.

homocysteine:
  name: Homocysteine
  brief: A substance that B vitamins help clear.
  about: It forms when the body uses protein. Folate and vitamins B12 and B6 break it down.
  low: A low level usually means nothing.
  high: A high level often relates to low folate or B12, weaker kidneys or genes. It is linked with a higher risk for blood vessels.
  factors: A protein-rich meal, some medicines and a delayed sample raise it.
  remarks:
  - flag: high
    audience: adult
    text: Smoking, alcohol and a lot of coffee also raise it.

hbdh:
  name: HBDH
  brief: An enzyme from heart muscle and red cells.
  about: HBDH is a part of the enzyme LDH. It is an older test for damage to these cells.
  low: A low level usually means nothing.
  high: A high level can relate to the breakdown of red blood cells, or to heart muscle injury in the past days.
  factors: Red cells that burst during the blood draw often raise it falsely.
