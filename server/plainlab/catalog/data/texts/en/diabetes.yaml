glucose:
  name: Glucose
  brief: Shows your blood sugar at the time of testing.
  about: Glucose is the body's main fuel. The hormone insulin keeps its level steady.
  low: A low level can follow a long fast, hard exercise or diabetes medicines. With shaking, sweating or confusion, it needs urgent care.
  high: A high level can follow a meal or an illness. If it stays high when fasting, it can relate to prediabetes or diabetes.
  factors: Food, stress and steroid medicines raise it. It falls if the sample waits too long.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy, stricter limits apply.
  - flag: low
    audience: adult
    text: Alcohol on an empty stomach can lower it.
  - flag: high
    audience: child
    text: With strong thirst, frequent urination or weight loss, a child needs a doctor the same day.

glucose_1h:
  name: Glucose after 1 hour
  brief: Your blood sugar one hour after a sweet drink.
  about: It shows how high blood sugar climbs after a test drink or a meal.
  low: A low value usually means the sugar was cleared quickly or taken up slowly.
  high: A high value means the body is slow to handle a load of sugar.
  factors: The amount of sugar, exact timing and moving around during the test affect it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy, this test helps to look for gestational diabetes.

glucose_2h:
  name: Glucose after 2 hours
  brief: Shows how well your blood sugar comes back down.
  about: It is measured two hours after a sweet test drink or a meal.
  low: A slightly low value can follow a strong release of insulin, and is often harmless without symptoms.
  high: A high value means sugar is cleared slowly, which can relate to prediabetes or diabetes.
  factors: Illness, steroid medicines and eating very few carbs in the days before can raise it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy, this test helps to look for gestational diabetes.

hba1c:
  name: HbA1c
  brief: Shows your average blood sugar over three months.
  about: Sugar sticks to the hemoglobin in red cells. The coated share reflects the past two to three months.
  low: A low value often means little. It can follow blood loss, fast renewal of red cells or frequent low sugar.
  high: A high value means sugar has been raised for weeks, which can relate to prediabetes or diabetes.
  factors: Fasting does not affect it. Low iron, a transfusion or inherited hemoglobin types can distort it.
  remarks:
  - flag: high
    audience: older_adult
    text: It rises slightly with age, and targets are often set for each person.

estimated_average_glucose:
  name: Estimated average glucose
  brief: Your HbA1c expressed as everyday blood sugar.
  about: It is worked out from HbA1c and estimates the average over the past few months.
  low: A low value mirrors a low HbA1c and often means little.
  high: A high value suggests that blood sugar has been raised for weeks.
  factors: Anemia can distort it, and it may differ from readings on a home meter.

fructosamine:
  name: Fructosamine
  brief: Shows your average blood sugar over recent weeks.
  about: It measures sugar stuck to blood proteins and reflects the past two to three weeks.
  low: A low level often reflects low blood protein rather than low sugar.
  high: A high level suggests that blood sugar has been raised lately.
  factors: Protein loss, liver problems and thyroid changes can distort it.

insulin:
  name: Insulin
  brief: The hormone that moves sugar into your cells.
  about: The pancreas releases insulin to lower blood sugar. It is read together with glucose.
  low: A low level is common when fasting. With high sugar, it can mean the pancreas makes too little.
  high: A high level often means the body needs more insulin to do the same job, as with extra weight.
  factors: Any food raises it. Insulin injections and biotin supplements can alter the result.
  remarks:
  - flag: high
    audience: child
    text: It rises naturally for a while during puberty.

c_peptide:
  name: C-peptide
  brief: Shows how much insulin your own body makes.
  about: The pancreas releases it along with insulin. Injected insulin contains none.
  low: A low level can follow fasting or mean that the pancreas makes little insulin.
  high: A high level often goes with a weaker response to insulin, so the body makes more.
  factors: Meals, some diabetes pills and weaker kidneys raise it.

homa_ir:
  name: HOMA-IR
  brief: Estimates how well your body responds to insulin.
  about: It is worked out from fasting glucose and fasting insulin.
  low: A low value usually means the body responds well to insulin.
  high: A high value suggests a weaker response, often with extra weight or little activity.
  factors: It holds only for a fasting sample, and not during insulin treatment.
  remarks:
  - flag: high
    audience: child
    text: It rises naturally for a while during puberty.
  - flag: high
    audience: childbearing_age
    text: A high value is also common with polycystic ovary syndrome and in pregnancy.

gad_antibodies:
  name: GAD antibodies
  brief: Looks for an immune reaction to insulin-making cells.
  about: These antibodies target a protein in the pancreas. They help to tell types of diabetes apart.
  low: A low or negative result is usual, though it does not rule out type 1 diabetes.
  high: A raised result can relate to type 1 diabetes or a higher chance of it. Some healthy people have them too.
  factors: They are more common with immune thyroid conditions, and methods differ between labs.

beta_hydroxybutyrate:
  name: Blood ketones (beta-hydroxybutyrate)
  brief: Shows whether your body is burning fat for fuel.
  about: The liver makes this ketone from fat when cells cannot get enough sugar.
  low: A low level is usual when eating normally.
  high: It rises with fasting, vomiting or a low-carb diet. With diabetes, a high level can signal a lack of insulin that needs urgent care.
  factors: Long exercise and some diabetes pills raise it, even when blood sugar is normal.

leptin:
  name: Leptin
  brief: A hormone that signals your energy reserves.
  about: Fat tissue releases leptin to tell the brain how much energy is stored, which helps to steer hunger.
  low: A low level usually goes with little body fat or eating very little.
  high: A high level usually reflects more body fat.
  factors: Fasting, sleep and the time of day change it.
  remarks:
  - flag: high
    audience: woman
    text: Women naturally have higher levels than men.
