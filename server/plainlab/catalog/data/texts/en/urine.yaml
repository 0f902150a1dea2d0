urine_color:
  name: Urine color
  brief: Mostly reflects how much you drink.
  about: Urine is usually pale to deep yellow. Its color comes from pigments that the body clears.
  low: Pale or yellow urine is usual. Very pale urine often follows drinking a lot.
  high: Dark urine is often just concentrated.
  factors: Beets, B vitamins and some medicines change the color. Red or brown can come from food, blood or bile pigment.

urine_clarity:
  name: Urine clarity
  brief: Shows whether urine is clear or cloudy.
  about: Fresh urine is usually clear. Salts, mucus, cells or germs can cloud it.
  low: Clear urine is the usual finding.
  high: Cloudiness often comes from harmless salts or mucus, and sometimes from an infection.
  factors: A sample turns cloudy when it cools or stands for long.

urine_volume:
  name: Urine volume
  brief: The amount of urine that was collected.
  about: For a single sample, this is only what was in the cup. For a full-day collection, it shows how much urine you make.
  low: A small single sample means nothing. A low daily amount can come from drinking little, fluid loss or kidney strain.
  high: A high daily amount often follows drinking a lot, and sometimes high blood sugar.
  factors: Heat, water pills and missed portions change it.

urine_specific_gravity:
  name: Urine specific gravity
  brief: Shows how concentrated your urine is.
  about: It compares urine with pure water and reflects how the kidneys balance fluid.
  low: Dilute urine mostly follows drinking a lot. If it lasts, the kidneys may be holding on to less water.
  high: Concentrated urine mostly follows drinking little or losing fluid, and sometimes sugar in the urine.
  factors: It is higher in the morning and after contrast dye for a scan.

urine_ph:
  name: Urine pH
  brief: Shows how acidic your urine is.
  about: The kidneys pass spare acid into urine, so its pH changes through the day.
  low: More acidic urine often follows a lot of meat, fasting or fluid loss.
  high: Less acidic urine often follows plant foods or a meal, and sometimes an infection.
  factors: The pH rises when the sample stands for long.

urine_protein:
  name: Urine protein
  brief: Checks whether the kidneys let protein through.
  about: The kidneys' filters keep nearly all protein in the blood.
  low: No protein, or very little, is the usual finding.
  high: Protein often shows up briefly with fever or exercise. If it keeps appearing, it can relate to the kidneys' filters.
  factors: Concentrated urine, an infection or blood in the sample can raise it.
  remarks:
  - flag: high
    audience: child
    text: In teenagers, protein can appear harmlessly after hours upright and be gone in the first morning urine.
  - flag: high
    audience: childbearing_age
    text: In pregnancy it matters more, because it can go with high blood pressure.

urine_glucose:
  name: Urine glucose
  brief: Checks for sugar in your urine.
  about: The kidneys normally return sugar to the blood. It spills into urine when there is too much.
  low: No sugar is the usual finding, but it does not rule out raised blood sugar.
  high: Sugar in urine often goes with high blood sugar. Some kidneys let it through at usual levels too.
  factors: Some diabetes, heart and kidney medicines cause it on purpose. Vitamin C can hide it.

urine_ketones:
  name: Urine ketones
  brief: Shows whether your body is burning fat for fuel.
  about: Ketones form when the body uses fat because too little sugar reaches its cells.
  low: Usually there are no ketones.
  high: Ketones often follow fasting, vomiting or a low-carb diet. With diabetes or high blood sugar, they can be an urgent sign of too little insulin.
  factors: Fever and hard exercise raise them, and they fade in an old sample.

urine_bilirubin:
  name: Urine bilirubin
  brief: Checks for bile pigment in your urine.
  about: Bilirubin is a yellow pigment that normally leaves the body through bile, not urine.
  low: No bilirubin is the usual finding.
  high: Finding it can relate to the liver or slowed bile flow. False alarms on the test strip are fairly common.
  factors: Medicines that color urine can mimic it. Light and vitamin C can hide it.

urine_urobilinogen:
  name: Urine urobilinogen
  brief: A breakdown product of bile pigment.
  about: Gut bacteria make it from bilirubin. A small amount in urine is normal.
  low: A low or negative result usually means nothing.
  high: A high level can relate to liver strain or faster breakdown of red blood cells.
  factors: It is higher in the afternoon and with constipation. Antibiotics lower it.

urine_nitrite:
  name: Urine nitrite
  brief: A sign of certain bacteria in urine.
  about: Some bacteria turn a natural salt in urine into nitrite.
  low: Negative is the usual finding. It does not rule out an infection, as not all bacteria make nitrite.
  high: A positive result suggests bacteria, which often goes with a urinary infection.
  factors: Urine needs a few hours in the bladder for it to form. An old sample can be falsely positive.

urine_blood:
  name: Blood in urine
  brief: Checks for traces of blood you can't see.
  about: The test strip reacts to the red pigment of blood, and to a similar one from muscle.
  low: No blood is the usual finding.
  high: A positive result can come from an infection, a stone, or the kidneys or bladder. A microscope check shows whether red cells are really there.
  factors: Hard exercise can cause it for a short time. Vitamin C can hide it.
  remarks:
  - flag: high
    audience: menstruating_age
    text: Period blood often gets into the sample.
  - flag: high
    audience: older_adult
    text: In later life, blood in urine needs a check even without symptoms.

urine_leukocyte_esterase:
  name: Urine leukocyte esterase
  brief: A sign of white blood cells in urine.
  about: This strip test finds a substance from white blood cells, which gather where there is inflammation.
  low: Negative is the usual finding and makes a urinary infection less likely.
  high: A positive result often goes with a urinary infection or irritation.
  factors: Cells from the skin or genitals can get into the cup. Some antibiotics can hide it.

urine_wbc:
  name: Urine white blood cells
  brief: Counts infection-fighting cells in your urine.
  about: White blood cells enter urine when the bladder, kidneys or the tubes between them are inflamed.
  low: None or a few is the usual finding.
  high: More cells often go with a urinary infection, and sometimes with a stone or other irritation.
  factors: Washing first and catching the middle of the stream keeps outside cells out.

urine_rbc:
  name: Urine red blood cells
  brief: Counts red blood cells in your urine.
  about: These cells can come from anywhere between the kidneys and the urine opening.
  low: None or a few is the usual finding.
  high: More cells can come from an infection or a stone. If they keep appearing, the source may be in the kidneys or bladder.
  factors: Hard exercise, fever and a recent catheter can raise the count.
  remarks:
  - flag: high
    audience: menstruating_age
    text: A sample taken around a period often holds extra red cells.
  - flag: high
    audience: older_adult
    text: In later life, blood in urine needs a check even without symptoms.

urine_epithelial_cells:
  name: Urine epithelial cells
  brief: Lining cells that are shed into urine.
  about: The lining of the urinary tract renews itself, so a few old cells wash out.
  low: None or a few is the usual finding.
  high: Many cells mostly come from the skin during collection, and less often from irritation.
  factors: A sample from the middle of the stream holds fewer of them.

urine_squamous_cells:
  name: Urine squamous cells
  brief: Flat cells from near the urine opening.
  about: These cells come from the outer skin and the end of the urine tube. They show how clean the sample is.
  low: Few cells suggest a well-collected sample.
  high: Many cells usually mean the sample touched skin. This is harmless but makes other findings less certain.
  factors: Washing first and skipping the first part of the stream lowers the count.

urine_transitional_cells:
  name: Urine transitional cells
  brief: Cells from the lining of the bladder.
  about: They line the bladder and the tubes that lead to it from the kidneys.
  low: None or a few is the usual finding.
  high: More cells can go with an infection, a stone or other irritation of this lining.
  factors: A catheter or a bladder exam loosens extra cells.

urine_renal_cells:
  name: Urine kidney cells
  brief: Cells from the tiny tubes of the kidneys.
  about: These cells line the tubes in which the kidneys turn filtered fluid into urine.
  low: None, or a rare one, is the usual finding.
  high: More cells can be a sign of strain or injury in these tubes.
  factors: Fever, heavy fluid loss and some medicines can raise the count.

urine_casts:
  name: Urine casts
  brief: Tiny tube shapes that form in the kidneys.
  about: Casts are bits of protein molded in the kidneys' small tubes. Their type matters more than their number.
  low: Usually there are no casts.
  high: Clear casts are often harmless. Those with cells or grains can relate to kidney strain.
  factors: Exercise, fever and drinking little make more of them.

urine_hyaline_casts:
  name: Urine hyaline casts
  brief: Clear protein shapes that are often harmless.
  about: They form from a normal protein in the kidneys' small tubes.
  low: None or a few is the usual finding.
  high: More of them mostly reflect concentrated urine. Together with protein in urine, they can relate to the kidneys.
  factors: Exercise, heat, fever and water pills raise the count.

urine_granular_casts:
  name: Urine granular casts
  brief: Grainy shapes from the kidneys' small tubes.
  about: These casts hold bits of worn-out cells and protein.
  low: None is the usual finding.
  high: A few can appear briefly in healthy people. Many or lasting ones can relate to kidney injury.
  factors: Very hard exercise, fever and fluid loss can bring them on.

urine_cellular_casts:
  name: Urine cellular casts
  brief: Tube shapes that hold blood or kidney cells.
  about: They show that the cells come from the kidneys themselves, not the bladder.
  low: None is the usual finding.
  high: Finding them can relate to inflammation, infection or injury in the kidneys. The cell type helps tell which.
  factors: They fall apart quickly, so an old sample can miss them.

urine_crystals:
  name: Urine crystals
  brief: Salts that have turned solid in urine.
  about: Salts such as oxalates, urates and phosphates can form tiny crystals.
  low: None or a few is the usual finding.
  high: Crystals are common and mostly harmless. Large amounts again and again, or rare types, can go with kidney stones.
  factors: Food, drinking little and a cooled sample all favor them.

urine_bacteria:
  name: Urine bacteria
  brief: Looks for bacteria in your urine.
  about: The lab looks for bacteria in the sample. Only a culture can tell which kind they are.
  low: None or very few is the usual finding.
  high: Bacteria often get in from the skin. With symptoms and white blood cells, they can point to an infection.
  factors: They multiply in a warm or old sample. Antibiotics can hide them.
  remarks:
  - flag: high
    audience: older_adult
    text: Bacteria without symptoms are common in later life and often harmless.
  - flag: high
    audience: childbearing_age
    text: In pregnancy, bacteria matter even without symptoms.

urine_yeast:
  name: Urine yeast
  brief: Looks for yeast cells in your urine.
  about: Yeast is a fungus that often lives on the skin without doing harm.
  low: None is the usual finding.
  high: Yeast mostly gets in from the skin or genitals, and less often means a bladder infection.
  factors: Antibiotics, high blood sugar and catheters help it grow.

urine_mucus:
  name: Urine mucus
  brief: Threads from the urinary tract's protective coat.
  about: The lining of the urinary tract makes mucus to protect itself.
  low: None or a little is the usual finding.
  high: More mucus usually means little alone. With white blood cells, it can go with irritation.
  factors: Discharge that gets into the cup adds to it.

urine_albumin:
  name: Urine albumin
  brief: An early check of the kidneys' filters.
  about: Albumin is a blood protein. This test finds very small amounts that leak into urine.
  low: A low level is the expected finding.
  high: A high level can be brief. If it lasts, it can be an early sign of kidney strain, often from high blood sugar or pressure.
  factors: Exercise, fever, a urinary infection and concentrated urine raise it.

urine_creatinine:
  name: Urine creatinine
  brief: A yardstick for other urine results.
  about: Creatinine is muscle waste that leaves the body at a steady pace. Labs use it to allow for dilute or strong urine.
  low: A low level mostly reflects dilute urine, less muscle or an incomplete collection.
  high: A high level mostly reflects concentrated urine or more muscle.
  factors: Meat, creatine supplements and how much you drink change it.

urine_albumin_creatinine_ratio:
  name: Urine albumin/creatinine ratio
  brief: Finds small protein leaks in the kidneys.
  about: It measures the protein albumin while allowing for how dilute the urine is.
  low: A low ratio means the filters hold albumin back well.
  high: A high ratio that lasts over months can be an early sign of kidney damage. A single rise often passes.
  factors: Hard exercise, fever, infection and blood in the sample raise it.

urine_protein_creatinine_ratio:
  name: Urine protein/creatinine ratio
  brief: Estimates daily protein loss from one sample.
  about: It compares all protein in urine with creatinine, a waste that leaves at a steady pace.
  low: A low ratio means little protein is lost, as expected.
  high: A high ratio means more protein is getting through. If it lasts, it can relate to a kidney condition.
  factors: Fever, exercise and infection raise it. Little muscle makes it read higher.

urine_protein_24h:
  name: 24-hour urine protein
  brief: Shows how much protein you lose in a day.
  about: All urine from a full day is collected to see how well the kidneys keep protein in.
  low: A low amount is the expected finding.
  high: A high amount can relate to the kidneys' filters, for example with diabetes, high blood pressure or inflammation.
  factors: Fever and hard exercise raise it. Missed or extra portions distort it.

urine_calcium_24h:
  name: 24-hour urine calcium
  brief: Shows how much calcium leaves in a day.
  about: It helps explain kidney stones, bone loss or an unusual calcium level in blood.
  low: A low amount can go with little calcium in food, low vitamin D or an inherited trait.
  high: A high amount often runs in families or follows salty food, and can go with overactive parathyroid glands. It favors stones.
  factors: Calcium and vitamin D supplements and water pills change it.

urine_cortisol_24h:
  name: 24-hour urine cortisol
  brief: Adds up a day's worth of stress hormone.
  about: A full-day collection evens out the natural ups and downs of cortisol.
  low: A low amount says little alone, and can come from missed portions or weaker kidneys.
  high: A mild rise often goes with stress or illness. Repeated clear rises can point to too much cortisol being made.
  factors: Steroid medicines and drinking very large amounts change it.

urine_sodium:
  name: Urine sodium
  brief: Shows how much salt your kidneys release.
  about: The kidneys match the sodium in urine to what you eat and what the body needs.
  low: A low level often means little salt in food, or the body is saving it after fluid loss.
  high: A high level mostly reflects salty food or water pills, and less often a kidney or hormone cause.
  factors: A single sample varies a lot with meals and drinks.

urine_potassium:
  name: Urine potassium
  brief: Shows how much potassium your kidneys release.
  about: It helps explain why potassium in the blood is high or low.
  low: A low level can mean little potassium in food, or the kidneys are saving it after diarrhea.
  high: A high level often reflects food rich in potassium or water pills, and sometimes adrenal hormones.
  factors: Supplements, licorice and blood pressure medicines change it.

urine_iodine:
  name: Urine iodine
  brief: Reflects the iodine you took in recently.
  about: The thyroid needs iodine to make its hormones. Most of what you eat leaves in urine.
  low: A low level suggests little iodine in recent meals. One sample can't show a lasting shortage.
  high: A high level often follows seaweed, supplements or contrast dye.
  factors: It swings from day to day with iodized salt, fish and dairy.

urine_amylase:
  name: Urine amylase
  brief: A digestive enzyme that passes into urine.
  about: Amylase from the pancreas and saliva glands breaks down starch. It stays raised longer in urine than in blood.
  low: A low level usually means little, and can come from dilute urine or weaker kidneys.
  high: A high level can relate to an irritated pancreas or saliva glands.
  factors: Concentrated urine or saliva in the sample raises it.

urine_bile_salts:
  name: Urine bile salts
  brief: Looks for parts of bile in urine.
  about: Bile salts normally pass from the liver into the gut and hardly reach the urine.
  low: None is the usual finding.
  high: They can appear when bile does not drain well or the liver is inflamed. Blood tests of the liver show more.
  factors: Traces of soap or detergent in the container can trigger the test.

urine_oxalate_crystals:
  name: Calcium oxalate crystals
  brief: The most common crystals in urine.
  about: They form from calcium and oxalate, a substance from food and metabolism.
  low: None or a few is usual.
  high: They are common in healthy people. Many, found repeatedly, can go with a tendency to kidney stones.
  factors: Drinking little, spinach, rhubarb, nuts, high-dose vitamin C and a sample left standing raise them.

urine_amorphous_salts:
  name: Amorphous salts in urine
  brief: Fine grains of urates or phosphates.
  about: Dissolved salts settle out as urine cools. Urates form in acidic urine and phosphates in alkaline urine.
  low: None or a little is usual.
  high: A larger amount can cloud the urine and rarely matters by itself.
  factors: Drinking little, diet and a chilled or old sample raise them.
