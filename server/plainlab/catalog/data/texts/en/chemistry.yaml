sodium:
  name: Sodium
  brief: Shows the balance of salt and water.
  about: Sodium holds water in the blood and helps nerves and muscles work. It reflects water balance more than salt in food.
  low: A low level often means extra water in the body, or relates to vomiting, diarrhea or medicines.
  high: A high level usually means the body is short of water.
  factors: Water pills, some antidepressants, heavy sweating and very high blood sugar change it.
  remarks:
  - flag: low
    audience: older_adult
    text: Low levels are more common in later life, often from medicines.
  - flag: high
    audience: older_adult
    text: Thirst weakens with age, so a lack of water is more common.

potassium:
  name: Potassium
  brief: A mineral that keeps your heartbeat steady.
  about: Nerves, muscles and the heart need potassium in a narrow range. The kidneys control its level.
  low: A low level often relates to vomiting, diarrhea or water pills. A clear drop can affect the heartbeat.
  high: A high level can relate to slower kidneys or some blood pressure medicines. A clear rise can affect the heartbeat.
  factors: A damaged or delayed sample, or clenching the fist during the draw, can falsely raise it.

chloride:
  name: Chloride
  brief: A salt that helps balance fluids and acids.
  about: Chloride works with sodium to keep the body's water and acidity in balance.
  low: A low level often follows vomiting or water pills, or goes with low sodium.
  high: A high level often goes with too little fluid or diarrhea. A small change alone means little.
  factors: Salt-water drips raise it, and it usually moves with sodium.

bicarbonate:
  name: Bicarbonate
  brief: Keeps your blood from becoming too acidic.
  about: Bicarbonate neutralizes acid. The kidneys and lungs keep it in balance.
  low: A low level can relate to diarrhea, slower kidneys, acid build-up or fast breathing.
  high: A high level can follow vomiting or water pills, or offset long-term shallow breathing.
  factors: It escapes from an open or underfilled tube, which lowers the result.

anion_gap:
  name: Anion gap
  brief: Hints at extra acids in your blood.
  about: It is worked out from sodium, chloride and bicarbonate, and points to acids that are not measured directly.
  low: A low value is most often due to low albumin or small measuring differences.
  high: A high value can mean that acids such as lactate or ketones are building up, or that the kidneys are slower.
  factors: Fasting, hard exercise and a delayed sample can raise it.

osmolality:
  name: Blood osmolality
  brief: Shows how concentrated your blood is.
  about: It measures the dissolved particles in blood, mainly salts, sugar and urea.
  low: A low value means the blood is diluted, and usually goes with low sodium.
  high: A high value often relates to a lack of water, high blood sugar or high urea.
  factors: Drinking, sweating and water pills change it.
  remarks:
  - flag: high
    audience: adult
    text: Alcohol in the blood raises it.

total_protein:
  name: Total protein
  brief: Shows all the proteins in your blood serum.
  about: It adds up albumin and the globulins, which carry substances and fight infection.
  low: A low level can relate to poor nutrition, the liver, or protein loss through the kidneys or gut.
  high: A high level often comes from too little fluid or lasting inflammation, and less often from extra antibody protein.
  factors: Long standing or a tight band during the blood draw raises it a little.
  remarks:
  - flag: low
    audience: childbearing_age
    text: It normally falls in pregnancy.

albumin:
  name: Albumin
  brief: The main protein in your blood serum.
  about: The liver makes albumin. It keeps fluid inside blood vessels and carries hormones and medicines.
  low: A low level can relate to inflammation, the liver, poor nutrition or loss through the kidneys or gut.
  high: A high level nearly always means too little fluid at the time of the test.
  factors: Recent illness, surgery and drips lower it.
  remarks:
  - flag: low
    audience: childbearing_age
    text: It normally falls in pregnancy.

globulin:
  name: Globulins
  brief: A group of proteins that includes your antibodies.
  about: These are all the serum proteins other than albumin. They fight germs and carry substances.
  low: A low level can relate to fewer antibodies or to protein loss.
  high: A high level often goes with infection, lasting inflammation or the liver, and less often with one extra antibody protein.
  factors: It is worked out from total protein and albumin. Too little fluid raises it.

albumin_globulin_ratio:
  name: Albumin to globulin ratio
  brief: Compares your two main groups of blood proteins.
  about: It shows the balance between albumin from the liver and globulins, which include antibodies.
  low: A low ratio can relate to inflammation, extra antibodies, the liver or protein loss.
  high: A high ratio usually means little, and sometimes reflects fewer antibodies.
  factors: A recent infection can lower it for weeks.

prealbumin:
  name: Prealbumin
  brief: A liver protein that reacts quickly to illness.
  about: It carries thyroid hormone and vitamin A. It lasts only days, so it reflects recent changes.
  low: A low level most often goes with inflammation, and can relate to eating little or to the liver.
  high: A high level usually matters little and can go with slower kidneys.
  factors: Infections and surgery lower it, and steroid medicines raise it.

albumin_percent:
  name: Albumin, %
  brief: Albumin's share of your blood proteins.
  about: The lab sorts blood proteins into groups. Albumin, made by the liver, is normally the largest.
  low: A low share can relate to inflammation, the liver or protein loss, or to a rise in other groups.
  high: A high share usually means little and reflects smaller amounts of other proteins.
  factors: The share shifts whenever another protein group rises or falls.

alpha1_globulin_percent:
  name: Alpha-1 globulins, %
  brief: The share of proteins that react early to inflammation.
  about: This small group of blood proteins is mostly alpha-1 antitrypsin, which protects the lungs.
  low: A low result can relate to the liver or an inherited lack of alpha-1 antitrypsin.
  high: A high result usually goes with a recent infection, injury or inflammation.
  factors: Surgery and medicines with estrogen can raise them.

alpha2_globulin_percent:
  name: Alpha-2 globulins, %
  brief: The share of proteins that rise with inflammation.
  about: This group includes haptoglobin, which clears loose hemoglobin, and the copper carrier ceruloplasmin.
  low: A low result can relate to faster red cell breakdown or the liver.
  high: A high result often goes with inflammation, and sometimes with protein loss through the kidneys.
  factors: Steroid medicines and a damaged sample can raise them.

beta_globulin_percent:
  name: Beta globulins, %
  brief: The share of proteins that carry iron and fat.
  about: This group includes the iron carrier transferrin, fat carriers and some immune proteins.
  low: A low result can relate to poor nutrition, the liver or protein loss.
  high: A high result often goes with low iron or high cholesterol, and less often with an extra antibody protein.
  factors: Medicines with estrogen and a damaged sample can raise them.

gamma_globulin_percent:
  name: Gamma globulins, %
  brief: The share of your blood proteins that are antibodies.
  about: This group is mostly antibodies, which the immune system makes against germs.
  low: A low result can relate to making fewer antibodies or to protein loss.
  high: A high result often goes with lasting infection, inflammation or the liver. Less often, one group of cells makes too much of a single antibody.
  factors: Medicines that calm the immune system lower them, and antibody infusions raise them.

alpha1_globulin:
  name: Alpha-1 globulins
  brief: The amount of proteins that react early to inflammation.
  about: This small group of blood proteins is mostly alpha-1 antitrypsin, which protects the lungs.
  low: A low result can relate to the liver or an inherited lack of alpha-1 antitrypsin.
  high: A high result usually goes with a recent infection, injury or inflammation.
  factors: Surgery and medicines with estrogen can raise them.

alpha2_globulin:
  name: Alpha-2 globulins
  brief: The amount of proteins that rise with inflammation.
  about: This group includes haptoglobin, which clears loose hemoglobin, and the copper carrier ceruloplasmin.
  low: A low result can relate to faster red cell breakdown or the liver.
  high: A high result often goes with inflammation, and sometimes with protein loss through the kidneys.
  factors: Steroid medicines and a damaged sample can raise them.

beta_globulin:
  name: Beta globulins
  brief: The amount of proteins that carry iron and fat.
  about: This group includes the iron carrier transferrin, fat carriers and some immune proteins.
  low: A low result can relate to poor nutrition, the liver or protein loss.
  high: A high result often goes with low iron or high cholesterol, and less often with an extra antibody protein.
  factors: Medicines with estrogen and a damaged sample can raise them.

gamma_globulin:
  name: Gamma globulins
  brief: The amount of antibody proteins in your blood.
  about: This group is mostly antibodies, which the immune system makes against germs.
  low: A low result can relate to making fewer antibodies or to protein loss.
  high: A high result often goes with lasting infection, inflammation or the liver. Less often, one group of cells makes too much of a single antibody.
  factors: Medicines that calm the immune system lower them, and antibody infusions raise them.

ldh:
  name: Lactate dehydrogenase (LDH)
  brief: A general sign of strain on your cells.
  about: Nearly all cells contain this enzyme and release it when damaged. It does not show where.
  low: A low level usually means nothing.
  high: A high level can come from muscles, the liver, red cells or other tissues, and is read with other results.
  factors: A damaged sample is a common cause of a false rise. Hard exercise raises it too.
  remarks:
  - flag: high
    audience: child
    text: Children normally have higher levels than adults.

amylase:
  name: Amylase
  brief: An enzyme that helps you digest starch.
  about: It is made by the pancreas and the salivary glands.
  low: A low level often means little, and sometimes relates to a less active pancreas.
  high: A high level can relate to an irritated pancreas or salivary glands. Small rises without symptoms are often harmless.
  factors: Slower kidneys, vomiting and some medicines raise it.
  remarks:
  - flag: low
    audience: child
    text: Babies naturally have low levels.

pancreatic_amylase:
  name: Pancreatic amylase
  brief: The starch enzyme that comes from your pancreas.
  about: This test leaves out amylase from saliva, so it reflects the pancreas more closely.
  low: A low level can mean the pancreas makes fewer enzymes, but alone it says little.
  high: A high level can relate to an irritated pancreas or a blocked duct, especially with belly pain.
  factors: Slower kidneys and some medicines can raise it.

lipase:
  name: Lipase
  brief: A pancreas enzyme that helps you digest fat.
  about: The pancreas sends lipase into the gut. More enters the blood when the pancreas is irritated.
  low: A low level usually means little, and sometimes reflects a less active pancreas.
  high: A large rise, especially with belly pain, can relate to an inflamed pancreas. Small rises have many other causes.
  factors: Slower kidneys, gut infections and some diabetes or weight-loss medicines can raise it.
  remarks:
  - flag: high
    audience: adult
    text: Gallstones and alcohol are common reasons for an irritated pancreas.

lactate:
  name: Lactate
  brief: Rises when your cells run short of oxygen.
  about: Cells make lactate when they need energy faster than oxygen allows. The liver clears it.
  low: A low level is normal.
  high: A high level is expected after hard exercise. At rest it can relate to serious infection, poor blood flow or the liver.
  factors: A tight band during the draw, a delayed sample, metformin and asthma inhalers can raise it.

ammonia:
  name: Ammonia
  brief: A protein waste that your liver makes harmless.
  about: Ammonia forms when protein is broken down. The liver turns it into urea.
  low: A low level is not a concern.
  high: A high level can relate to the liver or, rarely, an inherited condition. With confusion or unusual sleepiness, it needs urgent care.
  factors: It rises quickly in a sample that is not chilled. Exercise and the medicine valproate raise it too.

blood_ph:
  name: Blood pH
  brief: Shows how acidic or alkaline your blood is.
  about: The lungs and kidneys keep the blood's acidity within a very narrow range.
  low: A low value means more acid, as with weak breathing, slower kidneys or a build-up of lactate or ketones.
  high: A high value means less acid, often from fast breathing, vomiting or water pills.
  factors: Blood from a vein reads a little lower than from an artery. Air or a delay alters the sample.

pco2:
  name: Carbon dioxide pressure (pCO2)
  brief: Shows how well you breathe out carbon dioxide.
  about: Cells make carbon dioxide and the lungs remove it. The level follows how deeply and fast you breathe.
  low: A low value means fast or deep breathing, as with worry, pain, low oxygen or extra acid in the blood.
  high: A high value means too little is breathed out, as with lung conditions or medicines that cause drowsiness.
  factors: It is higher in blood from a vein. Crying or breath-holding changes it within minutes.

po2:
  name: Oxygen pressure (pO2)
  brief: Shows how well oxygen gets into your blood.
  about: It measures oxygen dissolved in blood. It reflects the lungs best when taken from an artery.
  low: In blood from an artery, a low value can relate to the lungs or heart. In blood from a vein, it is normally much lower.
  high: A high value usually comes from extra oxygen or an air bubble in the sample.
  factors: High altitude and a delay before testing lower it.
  remarks:
  - flag: low
    audience: older_adult
    text: It falls a little with age.

base_excess:
  name: Base excess
  brief: Shows your blood's reserve against acid.
  about: It shows whether the blood has too much or too little of the substances that neutralize acid.
  low: A value below the range means extra acid or lost bicarbonate, as with diarrhea, ketones or slower kidneys.
  high: A value above the range often follows vomiting or water pills, or offsets long-term shallow breathing.
  factors: It is worked out from pH and carbon dioxide. Hard exercise lowers it briefly.

ace:
  name: Angiotensin-converting enzyme (ACE)
  brief: An enzyme that can reflect some kinds of inflammation.
  about: It helps control blood pressure. Clusters of immune cells also make it, so it is used to follow a condition called sarcoidosis.
  low: A low level usually comes from medicines and rarely matters.
  high: A high level can go with sarcoidosis, but also with an overactive thyroid, diabetes or liver problems.
  factors: Blood pressure medicines called ACE inhibitors lower it strongly, and steroids lower it too.
  remarks:
  - flag: high
    audience: child
    text: Children and teens normally have higher levels.

oxygen_saturation:
  name: Oxygen saturation
  brief: How fully your hemoglobin is loaded with oxygen.
  about: It is part of a blood gas test. Blood from a vein normally holds much less oxygen than blood from an artery.
  low: In arterial blood, a low value can relate to the lungs or heart and needs a doctor's review. In venous blood it is expected.
  high: A high value is not usually a concern, and is common with extra oxygen.
  factors: Altitude, extra oxygen, air in the sample and a delay before testing change it.
