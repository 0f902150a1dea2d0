prothrombin_time:
  name: Prothrombin time (PT)
  brief: Shows how fast your blood starts to clot.
  about: It times one clotting pathway, which relies on proteins that the liver makes with vitamin K.
  low: A slightly short time usually means nothing.
  high: A long time means slower clotting. It often relates to blood thinners, low vitamin K or the liver.
  factors: Antibiotics, the lab's method and an underfilled tube can change it.

prothrombin_activity:
  name: Prothrombin activity (Quick)
  brief: Compares your clotting power with usual blood.
  about: It shows the work of several clotting proteins from the liver as a percentage.
  low: A low value means slower clotting, often from blood thinners, low vitamin K or liver strain.
  high: A high value usually means nothing.
  factors: Values differ between labs, so INR is better for comparing.

prothrombin_index:
  name: Prothrombin index
  brief: Compares your clotting time with a control sample.
  about: The lab divides the clotting time of a control sample by yours and gives a percentage.
  low: A low index means your blood clots more slowly, as with blood thinners, low vitamin K or liver strain.
  high: A high index means slightly faster clotting and rarely matters alone.
  factors: It depends on the lab's method, and is not the same as the Quick value.

inr:
  name: INR
  brief: Shows clotting speed; on warfarin, a personal target applies.
  about: INR makes clotting times comparable between labs. People on warfarin or a similar medicine have their own, higher target.
  low: A low value usually means nothing. On warfarin, a value below the personal target means less protection from clots.
  high: A high value means slower clotting and easier bleeding. It relates to blood thinners, low vitamin K or the liver. Bleeding that won't stop, black stool or a blow to the head is then an emergency.
  factors: Leafy greens, antibiotics, herbal products and illness shift it, above all on warfarin.

aptt:
  name: aPTT
  brief: Times one of the blood's clotting pathways.
  about: It checks a group of clotting proteins and is also used to follow the blood thinner heparin.
  low: A short time often comes from a difficult blood draw or inflammation.
  high: A long time can relate to blood thinners, a low clotting factor or antibodies that disturb the test.
  factors: An underfilled tube, a delayed sample or a recent infection can lengthen it.

aptt_ratio:
  name: aPTT ratio
  brief: Compares your aPTT with the lab's usual time.
  about: Your aPTT clotting time is divided by that of a control sample.
  low: A low ratio rarely matters and often comes from the blood draw.
  high: A high ratio means slower clotting in the test, as with heparin, a low clotting factor or certain antibodies.
  factors: People on heparin have their own target. Other blood thinners can raise it too.

thrombin_time:
  name: Thrombin time
  brief: Times the last step of clotting.
  about: It shows how fast the protein fibrinogen turns into the threads of a clot.
  low: A short time usually means nothing.
  high: A long time often comes from blood thinners, and sometimes from low or altered fibrinogen.
  factors: Even traces of heparin or dabigatran lengthen it a lot.

fibrinogen:
  name: Fibrinogen
  brief: The protein that clots are built from.
  about: The liver makes fibrinogen. It forms the mesh that seals a wound, and it rises with inflammation.
  low: A low level can relate to the liver, heavy bleeding or an inherited trait, and can make bleeding easier.
  high: A high level mostly reflects inflammation, infection or healing.
  factors: Recent surgery, injury and estrogen medicines raise it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: It rises naturally in pregnancy.

d_dimer:
  name: D-dimer
  brief: A fragment left when the body dissolves clots.
  about: The test mainly helps to rule out a clot in a vein or the lungs.
  low: A low level makes a fresh clot unlikely, though symptoms still count.
  high: A high level can come from a clot, but often from infection, injury or inflammation. It can't show a clot by itself. With chest pain, breathlessness or a swollen leg it is an emergency.
  factors: Surgery raises it for weeks, and blood thinners lower it. Labs use different units.
  remarks:
  - flag: high
    audience: older_adult
    text: It rises with age, so doctors often use a higher limit.
  - flag: high
    audience: childbearing_age
    text: It rises in pregnancy and after a birth.

antithrombin:
  name: Antithrombin
  brief: A natural brake on blood clotting.
  about: This protein from the liver keeps clots from growing too large.
  low: A low level can make clots more likely. It can be inherited or relate to the liver or kidneys.
  high: A high level usually means nothing.
  factors: Heparin and a fresh clot lower it. Some other blood thinners make it read higher.

protein_c:
  name: Protein C
  brief: Helps switch clotting off again.
  about: The liver makes protein C with vitamin K. It stops clotting once a wound is sealed.
  low: A low level can favor clots. It may be inherited, or come from low vitamin K, the liver or acute illness.
  high: A high level is not known to cause harm.
  factors: Warfarin lowers it, and it is naturally lower in childhood.

protein_s:
  name: Protein S
  brief: Works with protein C to limit clots.
  about: Protein S helps protein C slow clotting down. The body needs vitamin K to make it.
  low: A low level can favor clots. It is often temporary, and sometimes inherited.
  high: A high level usually means nothing.
  factors: Warfarin, estrogen medicines and inflammation lower it.
  remarks:
  - flag: low
    audience: childbearing_age
    text: It falls naturally in pregnancy and on the pill.

factor_vii:
  name: Factor VII
  brief: The protein that starts clotting after an injury.
  about: The liver makes this clotting factor with the help of vitamin K.
  low: A low level often relates to low vitamin K or the liver, and rarely is inherited. It can make bleeding easier.
  high: A high level usually means little alone.
  factors: Warfarin lowers it quickly. Estrogen and high blood fats raise it.

factor_viii:
  name: Factor VIII
  brief: A protein that helps build a firm clot.
  about: It speeds up clotting and travels in blood with von Willebrand factor.
  low: A low level can make bleeding easier, and can relate to hemophilia A or von Willebrand disease.
  high: A high level often reflects stress or inflammation. If it lasts, it can favor clots.
  factors: Exercise raises it. Blood group O and a delayed sample give lower values.

factor_ix:
  name: Factor IX
  brief: A clotting protein that needs vitamin K.
  about: The liver makes it, and it works with factor VIII to stop bleeding.
  low: A low level can relate to low vitamin K, the liver or inherited hemophilia B.
  high: A high level usually means little, though it may slightly favor clots.
  factors: Warfarin lowers it, and it is naturally low in babies.

von_willebrand_antigen:
  name: Von Willebrand factor antigen
  brief: The glue that helps platelets seal a wound.
  about: This test measures how much of the protein there is, not how well it works.
  low: A low level can go with easy bruising or nosebleeds, and is often inherited.
  high: A high level mostly reflects stress, exercise or inflammation.
  factors: It varies from day to day and is naturally lower with blood group O.
  remarks:
  - flag: low
    audience: menstruating_age
    text: A low level can be a reason for heavy periods.

lupus_anticoagulant:
  name: Lupus anticoagulant
  brief: Looks for antibodies that can favor clots.
  about: Despite the name, this is not a test for lupus. The antibodies slow clotting in the tube but can promote it in the body.
  low: Negative is the usual finding.
  high: A positive result is often temporary after an infection. It matters mainly if it is still there months later.
  factors: Blood thinners and inflammation can give a false result.
  remarks:
  - flag: high
    audience: childbearing_age
    text: If it lasts, it matters when planning a pregnancy.

bleeding_time:
  name: Bleeding time
  brief: Shows how fast a tiny cut stops bleeding.
  about: This older, rough test reflects how platelets and small blood vessels work together.
  low: A short time usually means nothing.
  high: A long time can relate to few or less sticky platelets, or low von Willebrand factor.
  factors: Aspirin and similar painkillers lengthen it, and technique matters a lot.

clotting_time:
  name: Clotting time
  brief: Shows how long blood takes to clot in glass.
  about: This simple test gives a rough overall picture and can miss mild problems.
  low: A short time mostly comes from how the sample was taken.
  high: A long time can relate to blood thinners or a marked lack of clotting factors.
  factors: Room temperature and the lab's method change it.

von_willebrand_activity:
  name: Von Willebrand factor activity
  brief: Shows how well a clotting protein works.
  about: Von Willebrand factor helps platelets stick to an injured vessel. This test measures its function, not its amount.
  low: Low activity can go with easy bruising, nosebleeds or heavy periods. It is usually rechecked together with the amount.
  high: High activity often follows stress, exercise or inflammation.
  factors: It runs lower in blood group O, and rises with pregnancy, estrogen and age.
