alt:
  name: ALT
  brief: An enzyme that shows strain on your liver.
  about: ALT works inside liver cells. More of it enters the blood when they are irritated.
  low: A low level usually means nothing.
  high: A high level often relates to fat in the liver, medicines or a viral infection. Small rises are common and often pass.
  factors: Hard exercise, some painkillers and herbal supplements can raise it.
  remarks:
  - flag: high
    audience: adult
    text: Alcohol and extra weight are common reasons for a rise.

ast:
  name: AST
  brief: An enzyme from your liver and muscles.
  about: AST is found in the liver, muscles and heart. It is usually read together with ALT.
  low: A low level usually means nothing.
  high: A high level can come from the liver or from strained muscles. A raised ALT points more toward the liver.
  factors: A hard workout, some medicines or a damaged sample can raise it.
  remarks:
  - flag: high
    audience: adult
    text: Regular alcohol often raises AST more than ALT.
  - flag: high
    audience: child
    text: Young children normally have somewhat higher levels.

ast_alt_ratio:
  name: AST to ALT ratio
  brief: Compares two of your liver enzymes.
  about: It hints at why AST or ALT is raised. When both are in range, it means little.
  low: With raised enzymes, a low ratio often goes with fat in the liver or a virus.
  high: With raised enzymes, a high ratio can relate to muscle strain or longer-lasting liver changes.
  factors: Hard exercise in the days before raises it.
  remarks:
  - flag: high
    audience: adult
    text: Regular alcohol is a common reason for a high ratio.

ggt:
  name: GGT
  brief: An enzyme from your liver and bile ducts.
  about: GGT is a sensitive sign of strain on the liver or on the small tubes that drain bile.
  low: A low level is not a concern.
  high: A high level often relates to fat in the liver, medicines or slow bile flow.
  factors: Some seizure medicines and extra weight raise it. It takes weeks to come down.
  remarks:
  - flag: high
    audience: adult
    text: Regular alcohol is one of the most common reasons.

alkaline_phosphatase:
  name: Alkaline phosphatase
  brief: An enzyme from your bile ducts and bones.
  about: It comes mainly from the liver and from bone that is being built. GGT helps to tell which.
  low: A low level often means little. It can relate to low zinc or magnesium, a slow thyroid or a rare inherited trait.
  high: A high level can relate to slow bile flow or active bone change, as with a healing break or low vitamin D.
  factors: A fatty meal and some medicines can raise it.
  remarks:
  - flag: high
    audience: child
    text: Growing bones give much higher levels than in adults, so only a range for the right age applies.
  - flag: high
    audience: childbearing_age
    text: It normally rises later in pregnancy.

total_bilirubin:
  name: Total bilirubin
  brief: A yellow pigment that your liver clears.
  about: Bilirubin forms when old red cells are broken down. The liver passes it into bile.
  low: A low level is not a concern.
  high: A small rise is often a harmless trait called Gilbert's syndrome. It can also relate to the liver, bile flow or faster red cell breakdown.
  factors: Fasting, illness and hard exercise raise it. Light on the sample lowers it.
  remarks:
  - flag: high
    audience: child
    text: Newborns often have high levels, which are judged by their age in hours and can need prompt care.

direct_bilirubin:
  name: Direct bilirubin
  brief: The bilirubin that your liver has already processed.
  about: This form of the yellow pigment is ready to leave the body in bile.
  low: A low level, even zero, is normal.
  high: A high level can mean that bile drains slowly, as with gallstones or an irritated liver.
  factors: Some medicines raise it, and small amounts are hard to measure exactly.
  remarks:
  - flag: high
    audience: child
    text: In a baby, a high level needs prompt review, especially with pale stools.

indirect_bilirubin:
  name: Indirect bilirubin
  brief: The bilirubin still on its way to your liver.
  about: This form comes from old red cells and has not yet been processed by the liver.
  low: A low level has no known importance.
  high: A high level often comes from Gilbert's syndrome, a harmless trait, and less often from faster red cell breakdown.
  factors: Skipped meals, infections and large bruises can raise it.
  remarks:
  - flag: high
    audience: child
    text: Newborns often have high levels, which are judged by their age in hours and can need prompt care.

cholinesterase:
  name: Cholinesterase
  brief: Shows how well your liver makes proteins.
  about: The liver makes this enzyme, which also breaks down some medicines used in anesthesia.
  low: A low level can relate to the liver, poor nutrition, some pesticides or an inherited trait that matters for anesthesia.
  high: A high level usually matters little, and often goes with extra weight or fat in the liver.
  factors: Estrogen and some medicines lower it.

gldh:
  name: Glutamate dehydrogenase (GLDH)
  brief: An enzyme from deep inside your liver cells.
  about: It enters the blood mainly when liver cells are damaged, and hardly comes from muscle.
  low: A low level is the usual result.
  high: A high level can relate to blocked bile flow, poor blood flow to the liver or harmful substances.
  factors: Some medicines raise it. It falls within days once the cause has passed.

bile_acids:
  name: Bile acids
  brief: Shows how well bile flows from your liver.
  about: The liver makes bile acids to digest fat and then takes them back out of the blood.
  low: A low level is usual when fasting.
  high: A high level can mean slow bile flow or a strained liver, sometimes with itchy skin.
  factors: They rise after meals and with medicines that contain bile acids.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy, a high level needs prompt review, especially with itching.

thymol_test:
  name: Thymol test
  brief: An older check of your blood protein balance.
  about: It measures how cloudy the sample turns with a test fluid. Newer liver tests are more exact.
  low: A low value is the usual result.
  high: A high value can go with liver inflammation, infections or immune conditions, and does not show the cause.
  factors: A fatty meal before the test can falsely raise it.

fib4_index:
  name: FIB-4 index
  brief: Estimates the chance of scarring in your liver.
  about: It is worked out from age, AST, ALT and platelets. It is a first screen and cannot show scarring itself.
  low: A low value makes advanced scarring unlikely.
  high: A high value means scarring is possible, though further tests often find none.
  factors: A passing illness, hard exercise or low platelets from another cause can raise it.
  remarks:
  - flag: high
    audience: older_adult
    text: Age alone raises the score, so higher limits apply in later life.
  - flag: high
    audience: child
    text: This score is not designed for children.
  - flag: low
    audience: child
    text: This score is not designed for children.

ceruloplasmin:
  name: Ceruloplasmin
  brief: The protein that carries copper in your blood.
  about: The liver makes it, and it holds most of the copper in the blood.
  low: A low level can relate to too little copper, protein loss or, rarely, inherited copper build-up (Wilson's disease).
  high: A high level usually goes with inflammation or infection.
  factors: Estrogen raises it, and a lot of zinc can lower it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Pregnancy and the pill often raise it.

alpha1_antitrypsin:
  name: Alpha-1 antitrypsin
  brief: A liver protein that protects your lungs.
  about: It keeps enzymes released during inflammation from harming the body's own tissue.
  low: A low level can be inherited and may affect the lungs or liver. Protein loss also lowers it.
  high: A high level usually reflects inflammation or infection.
  factors: Infections and estrogen raise it, which can hide a low level.
  remarks:
  - flag: low
    audience: adult
    text: With a low level, smoking is especially hard on the lungs.
