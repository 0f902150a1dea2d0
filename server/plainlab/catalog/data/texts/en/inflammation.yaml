crp:
  name: C-reactive protein (CRP)
  brief: Shows whether there is inflammation in your body.
  about: The liver makes CRP within hours when there is inflammation. It does not show where or why.
  low: A low level is the usual result and makes strong inflammation unlikely.
  high: A high level most often goes with an infection, an injury or an inflammatory condition.
  factors: Even a cold, a vaccination or surgery raises it. It falls within days of recovery.
  remarks:
  - flag: high
    audience: adult
    text: Smoking and extra weight can keep it slightly raised.

hs_crp:
  name: High-sensitivity CRP
  brief: Picks up even slight inflammation in your body.
  about: This finer CRP test measures very small amounts. It is often used to help judge heart risk.
  low: A low level is favorable.
  high: A slight, lasting rise is linked to more heart risk. A large rise usually comes from an infection or injury.
  factors: A recent cold, gum problems, hard exercise and extra weight raise it.
  remarks:
  - flag: high
    audience: adult
    text: Smoking and medicines with estrogen can raise it too.

esr:
  name: Sedimentation rate (ESR)
  brief: A slow, general sign of inflammation.
  about: It measures how far red cells sink in a tube in one hour. Inflammation makes them sink faster.
  low: A low value usually means nothing.
  high: A high value can go with infection, inflammation or anemia. It does not show the cause.
  factors: It changes slowly and can stay high for weeks after an illness.
  remarks:
  - flag: high
    audience: older_adult
    text: It rises a little with age, even in good health.
  - flag: high
    audience: childbearing_age
    text: Periods, pregnancy and the pill can raise it.

esr_2h:
  name: Sedimentation rate after 2 hours
  brief: A second reading of this general inflammation sign.
  about: It shows how far red cells have sunk after two hours, and adds little to the one-hour value.
  low: A low value usually means nothing.
  high: A high value can go with infection, inflammation or anemia. It does not show the cause.
  factors: Room warmth and a tilted tube can raise the reading.

procalcitonin:
  name: Procalcitonin
  brief: Helps tell bacterial infections from other causes.
  about: The body releases it mainly in response to bacteria, and much less with viruses.
  low: A low level makes a widespread bacterial infection less likely, but does not rule out an early or local one.
  high: A high level can relate to a bacterial infection that needs prompt care.
  factors: Surgery, major injuries and weaker kidneys can raise it without an infection.
  remarks:
  - flag: high
    audience: child
    text: It is naturally high in the first days after birth.

interleukin_6:
  name: Interleukin-6
  brief: An early messenger of inflammation.
  about: Immune cells release it at the start of inflammation. It brings on fever and tells the liver to make CRP.
  low: A low or undetectable level is usual.
  high: A high level goes with infection, injury or inflammatory conditions, and does not show which.
  factors: It changes within hours. Hard exercise and extra weight raise it.

antistreptolysin_o:
  name: Antistreptolysin O (ASO)
  brief: Shows recent contact with strep bacteria.
  about: The body makes these antibodies after a strep infection, such as strep throat.
  low: A low level makes a recent strep infection less likely, though it can be too early to tell.
  high: A high level points to strep in the past weeks or months. It does not mean the infection is still active.
  factors: It peaks a few weeks after infection and can stay up for months.
  remarks:
  - flag: high
    audience: child
    text: Higher levels are common in schoolchildren, who meet strep often.

seromucoids:
  name: Seromucoids
  brief: An older test for inflammation.
  about: Seromucoids are sugar-bearing blood proteins that the liver makes more of during inflammation.
  low: A low level rarely matters by itself. It can go with liver conditions or protein loss.
  high: A high level points to inflammation or tissue injury, but not to its cause or place.
  factors: Recent infections, surgery and injuries raise it. Methods and units differ between labs.
