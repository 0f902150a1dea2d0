stool_occult_blood:
  name: Hidden blood in stool
  brief: Looks for blood that you can't see.
  about: The test finds tiny amounts of blood from the gut. It does not show where the blood comes from.
  low: Negative is the usual finding. Bleeding can come and go, so one test can miss it.
  high: Positive often comes from hemorrhoids, a small tear, inflammation or polyps, and less often from cancer. The source still needs to be found.
  factors: Aspirin and blood thinners make bleeding more likely. Older tests also react to red meat.
  remarks:
  - flag: high
    audience: child
    text: In children, a small tear from hard stool or a gut infection is a common cause.
  - flag: high
    audience: menstruating_age
    text: Period blood can get into the sample.

stool_calprotectin:
  name: Stool calprotectin
  brief: Shows whether the gut lining is inflamed.
  about: White blood cells release this protein in an inflamed gut. It helps tell inflammation from a sensitive bowel.
  low: A low level makes active bowel inflammation unlikely.
  high: A high level can come from a gut infection or a lasting condition such as Crohn's disease or colitis. Mild rises often settle.
  factors: Painkillers like ibuprofen and acid blockers can raise it.
  remarks:
  - flag: high
    audience: child
    text: Healthy babies and young children often have higher levels.

stool_elastase:
  name: Stool pancreatic elastase
  brief: Shows how well the pancreas helps digestion.
  about: The pancreas makes this enzyme, and it passes through the gut unchanged.
  low: A low level can mean the pancreas releases too few enzymes to digest food well.
  high: A high level is a good sign that the pancreas makes enough.
  factors: Watery stool can make it falsely low. Enzyme capsules usually do not affect it.

stool_h_pylori_antigen:
  name: Stool H. pylori antigen
  brief: Checks for a stomach germ that is present now.
  about: The test finds pieces of H. pylori, a common germ that can irritate the stomach and cause ulcers.
  low: Negative means the germ was not found. After treatment, it suggests the germ is gone.
  high: Positive usually means a current infection. It is common, often silent and can be treated.
  factors: Recent antibiotics, bismuth or acid blockers can make it falsely negative.

stool_parasites:
  name: Stool parasites and eggs
  brief: Looks for worms and tiny gut parasites.
  about: The lab searches the sample for parasites and their eggs.
  low: None found is the usual result. They are not shed every day, so one sample can miss them.
  high: A finding means a parasite is in the gut. Some kinds are harmless, and most others respond well to treatment.
  factors: Recent antibiotics or barium can hide them. Pinworms show better on a tape test.

stool_ph:
  name: Stool pH
  brief: Shows how acidic your stool is.
  about: Gut bacteria make acids from sugars and fiber that were not digested.
  low: More acidic stool can mean that sugars, such as milk sugar, are not fully absorbed.
  high: Less acidic stool often follows a protein-rich diet and says little alone.
  factors: Antibiotics and an old sample change it. Breastfed babies naturally have acidic stool.

stool_color:
  name: Stool color
  brief: Reflects your food and the flow of bile.
  about: Bile pigments give stool its brown color.
  low: Any shade of brown is usual, and green or yellow is mostly harmless.
  high: An unusual color often comes from food.
  factors: Iron, bismuth, beets and blueberries change the color. Tar-black or red can mean bleeding and very pale can mean blocked bile, and these need prompt attention.

stool_consistency:
  name: Stool consistency
  brief: Describes how firm or loose your stool is.
  about: It depends on how much water stays in stool on its way through the gut.
  low: Soft, formed stool is the usual finding.
  high: Loose stool often goes with an infection or a food that does not agree with you. Hard stool goes with slow passage.
  factors: Fiber, fluids, laxatives and antibiotics change it from day to day.

stool_wbc:
  name: Stool white blood cells
  brief: Looks for signs of inflammation in the bowel.
  about: White blood cells enter stool when the lining of the bowel is inflamed.
  low: None or a rare one is usual. Many gut infections, above all viral ones, cause none.
  high: More cells can go with a bacterial gut infection or other bowel inflammation.
  factors: They break down quickly, so the sample needs to be fresh.

stool_fat:
  name: Stool fat
  brief: Shows how well you digest and absorb fat.
  about: Bile and pancreas enzymes break fat down so the gut can absorb it. Only a little is left in stool.
  low: Little or no fat is the usual finding.
  high: Extra fat can follow a rich meal. If it keeps appearing, it can relate to the pancreas, bile flow or the gut lining.
  factors: Oily laxatives, suppositories, creams and fat-blocking medicines raise it.

stool_rbc:
  name: Stool red blood cells
  brief: Looks for fresh blood under the microscope.
  about: Whole red cells in stool usually come from the lower bowel or the anus.
  low: None is the usual finding. It does not rule out bleeding higher up.
  high: They can come from hemorrhoids, a small tear, an infection or another bowel condition, and are worth raising with a doctor.
  factors: Menstrual blood can get into the sample.

stool_mucus:
  name: Stool mucus
  brief: Shows how much mucus the stool holds.
  about: The bowel makes mucus to protect its lining and ease the passage of stool.
  low: None or a little is usual.
  high: More can go with constipation, an irritable bowel, an infection or inflammation.
  factors: Laxatives, enemas and a recent stomach bug can raise it.
