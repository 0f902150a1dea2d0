total_cholesterol:
  name: Total cholesterol
  brief: Shows all the cholesterol in your blood.
  about: The body uses cholesterol to build cells and hormones. This total includes both LDL and HDL.
  low: A low level is usually not a concern. Very low levels can relate to poor nutrition, the liver or an overactive thyroid.
  high: A high level often relates to diet, family traits or a slow thyroid. Its meaning for the heart depends on LDL and HDL.
  factors: Saturated fat in food, activity and cholesterol medicines change it.
  remarks:
  - flag: high
    audience: woman
    text: It often rises in pregnancy and after menopause.
  - flag: high
    audience: child
    text: In children, a clearly high level often runs in the family.

ldl_cholesterol:
  name: LDL cholesterol
  brief: The cholesterol that can build up in arteries.
  about: LDL carries cholesterol to the body's tissues. It is often called the bad cholesterol.
  low: A low level is generally good for the heart and blood vessels.
  high: Over years, a high level can narrow arteries. It often relates to diet, family traits or a slow thyroid.
  factors: Saturated fat raises it and cholesterol medicines lower it. A calculated LDL is less exact when triglycerides are high.
  remarks:
  - flag: high
    audience: adult
    text: Your own target depends on other risks, such as blood pressure, diabetes and smoking.
  - flag: high
    audience: child
    text: In children, a clearly high level is often inherited.

hdl_cholesterol:
  name: HDL cholesterol
  brief: The cholesterol being carried back to your liver.
  about: HDL collects spare cholesterol from the body. It is often called the good cholesterol.
  low: A low level is linked to more heart risk, and often goes with little activity, extra weight or high triglycerides.
  high: A high level is usually not a concern, though very high levels add no extra protection.
  factors: Family traits and regular exercise affect it. It drops during an illness.
  remarks:
  - flag: low
    audience: adult
    text: Smoking lowers it.
  - flag: high
    audience: woman
    text: Women tend to have higher levels than men.

non_hdl_cholesterol:
  name: Non-HDL cholesterol
  brief: All the cholesterol that can settle in arteries.
  about: This is total cholesterol minus HDL. It covers LDL and similar particles.
  low: A low level is generally good for the arteries.
  high: A high level adds to heart risk over time, and often relates to diet, weight or family traits.
  factors: A recent meal changes it little. Cholesterol medicines lower it.

vldl_cholesterol:
  name: VLDL cholesterol
  brief: Cholesterol in the particles that carry blood fats.
  about: The liver makes VLDL to send out fat. It is usually estimated from triglycerides.
  low: A low level is usually not a concern.
  high: A high level goes with high triglycerides, often from sugary food, extra weight or high blood sugar.
  factors: Eating before the test raises it.

triglycerides:
  name: Triglycerides
  brief: Shows the main fat in your blood.
  about: The body turns spare energy from food into triglycerides and stores them for later.
  low: A low level is usually harmless and can reflect a lean diet.
  high: A high level often relates to sugary food, extra weight, high blood sugar or family traits. Very high levels can strain the pancreas.
  factors: They rise for hours after a meal, so fasting matters.
  remarks:
  - flag: high
    audience: adult
    text: Alcohol in the days before the test can raise them a lot.

cholesterol_hdl_ratio:
  name: Cholesterol to HDL ratio
  brief: Compares your total cholesterol with the good kind.
  about: It divides total cholesterol by HDL and gives a rough view of heart risk.
  low: A low ratio is generally favorable.
  high: A high ratio means that little of the cholesterol is HDL, which is linked to more heart risk.
  factors: Diet, activity and cholesterol medicines shift it.

ldl_hdl_ratio:
  name: LDL to HDL ratio
  brief: Compares your bad and good cholesterol.
  about: It weighs cholesterol going out to tissues against cholesterol going back to the liver.
  low: A low ratio is generally a good sign for the arteries.
  high: A high ratio comes from high LDL, low HDL or both. LDL itself matters most.
  factors: Saturated fat raises it, while exercise and cholesterol medicines lower it.

triglyceride_hdl_ratio:
  name: Triglyceride to HDL ratio
  brief: Compares your blood fat with good cholesterol.
  about: It gives a rough hint of how well the body handles fat and sugar.
  low: A low ratio is generally favorable.
  high: A high ratio often goes with extra weight or a weaker response to insulin.
  factors: A recent meal raises it, and the number depends on the units the lab uses.

atherogenic_coefficient:
  name: Atherogenic coefficient
  brief: Shows the balance between types of cholesterol.
  about: It compares the cholesterol that can settle in arteries with HDL, the good kind.
  low: A low value means a larger share of HDL and is not a concern.
  high: A high value means the kinds that settle in arteries dominate, which adds to heart risk over time.
  factors: It is calculated, so anything that moves total cholesterol or HDL moves it too.

apolipoprotein_a1:
  name: Apolipoprotein A1
  brief: The main protein of your good cholesterol.
  about: It forms HDL particles, which carry spare cholesterol back to the liver.
  low: A low level usually goes with low HDL and is linked to more heart risk.
  high: A high level is usually not a concern.
  factors: Exercise and estrogen raise it. Inflammation and liver strain lower it.

apolipoprotein_b:
  name: Apolipoprotein B
  brief: Reflects how many particles can clog arteries.
  about: Each LDL or similar particle carries one of these proteins, so it shows their number.
  low: A low level is generally good. Very low levels can be inherited or relate to poor fat uptake.
  high: A high level adds to heart risk over time, even when LDL looks fine.
  factors: Diet, weight, the thyroid and cholesterol medicines affect it. Fasting matters little.

apob_apoa1_ratio:
  name: ApoB to ApoA1 ratio
  brief: Compares harmful and helpful cholesterol particles.
  about: It weighs the main protein of LDL against the main protein of HDL.
  low: A low ratio is linked to lower heart risk.
  high: A high ratio means more particles that can settle in arteries than is ideal.
  factors: Activity, weight and cholesterol medicines shift it.

lipoprotein_a:
  name: Lipoprotein(a)
  brief: An inherited cholesterol particle linked to heart risk.
  about: It is like LDL with an extra protein attached. Genes mostly set its level.
  low: A low level is common and favorable.
  high: A high level usually runs in families and adds to the risk for arteries and a heart valve over many years.
  factors: Diet and exercise barely change it. Kidney problems and inflammation can raise it.

total_lipids:
  name: Total lipids
  brief: Shows all the fats in your blood together.
  about: It adds up cholesterol, triglycerides and other fats. The single values say more.
  low: A low level often means little, and can reflect a lean diet or poor fat uptake.
  high: A high level usually comes from high cholesterol or triglycerides.
  factors: A meal before the test raises it.

omega3_index:
  name: Omega-3 index
  brief: Shows your omega-3 intake over recent months.
  about: It is the share of EPA and DHA, the omega-3 fats of fish and algae, among the fats of red blood cells.
  low: A low index usually reflects eating little oily fish. Studies link it to heart risk, but the best target is not settled.
  high: A high index usually reflects a lot of fish or omega-3 supplements.
  factors: It follows a change of diet over three to four months. Methods differ between labs.

beta_lipoproteins:
  name: Beta-lipoproteins
  brief: An older measure of cholesterol-carrying particles.
  about: It roughly reflects LDL and related particles. LDL cholesterol has largely replaced it.
  low: A low level is not usually a concern.
  high: A high level usually goes with high LDL cholesterol or triglycerides.
  factors: A recent meal, diet, thyroid function and cholesterol medicines change it.
