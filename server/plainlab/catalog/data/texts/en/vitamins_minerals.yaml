vitamin_d:
  name: Vitamin D
  brief: Shows your stores of the sunshine vitamin.
  about: The skin makes vitamin D in sunlight. It helps the body take up calcium for bones and muscles.
  low: A low level is common and mostly relates to little sun, and sometimes to poor uptake in the gut.
  high: A high level nearly always comes from supplements, and can push calcium up.
  factors: It is lowest at the end of winter. Darker skin and extra weight go with lower levels.
  remarks:
  - flag: low
    audience: child
    text: Children need vitamin D for their growing bones.
  - flag: low
    audience: older_adult
    text: Older skin makes less of it, and a lack can weaken bones.

calcitriol:
  name: Active vitamin D (calcitriol)
  brief: The form of vitamin D that controls calcium.
  about: The kidneys turn stored vitamin D into this hormone. It does not show your vitamin D stores.
  low: A low level often relates to weaker kidneys or little parathyroid hormone.
  high: A high level can relate to extra parathyroid hormone or some inflammatory conditions, and even to low stores.
  factors: It changes within hours with calcium needs and with medicines that contain it.

vitamin_b12:
  name: Vitamin B12
  brief: A vitamin for your nerves and red cells.
  about: It comes from meat, fish, eggs and milk. The body needs it to make blood and keep nerves healthy.
  low: A low level often relates to eating few animal foods or to poor uptake in the stomach or gut.
  high: A high level most often comes from supplements or injections, and less often from the liver, kidneys or blood.
  factors: Long use of metformin or stomach acid blockers can lower it.
  remarks:
  - flag: low
    audience: older_adult
    text: The body takes it up less well with age.
  - flag: low
    audience: childbearing_age
    text: Pregnancy and the pill can lower the reading without a true lack.

active_b12:
  name: Active B12 (holotranscobalamin)
  brief: The part of vitamin B12 your cells can use.
  about: Only some of the B12 in blood is on the carrier that delivers it to cells. This test measures that part.
  low: A low level can be an early sign that B12 is running short.
  high: A high level usually follows supplements or injections.
  factors: Recent B12 intake and weaker kidneys raise it.

folate:
  name: Folate
  brief: A B vitamin needed to make new cells.
  about: Folate comes from leafy greens, beans and enriched foods. This test reflects recent intake.
  low: A low level often relates to diet, poor uptake in the gut or some medicines.
  high: A high level usually comes from supplements or enriched foods and is rarely a concern.
  factors: A recent meal or vitamin tablet raises it quickly.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Folate matters most before and in early pregnancy.
  - flag: low
    audience: adult
    text: Regular alcohol lowers it.

rbc_folate:
  name: Red cell folate
  brief: Shows your folate supply over recent months.
  about: Red cells store folate when they form, so they reflect the past three to four months.
  low: A low level suggests folate has been short for a while. Low vitamin B12 can also lower it.
  high: A high level usually reflects long use of supplements or enriched foods.
  factors: A single meal does not change it, but a transfusion can.

methylmalonic_acid:
  name: Methylmalonic acid (MMA)
  brief: Shows whether your cells get enough vitamin B12.
  about: The body needs B12 to break this substance down, so it builds up when B12 is short.
  low: A low level is the usual result and suggests enough B12.
  high: A high level often relates to a lack of B12, and rarely to an inherited condition.
  factors: Weaker kidneys and too little fluid raise it too.

vitamin_a:
  name: Vitamin A
  brief: A vitamin for your eyes, skin and defenses.
  about: It comes from liver, eggs, milk and orange vegetables, and is stored in the liver.
  low: A low level can relate to diet, poor uptake of fat or liver problems.
  high: A high level most often comes from supplements, and sometimes from weaker kidneys.
  factors: Infections lower it for a while. Light on the sample lowers it too.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Too much vitamin A can harm a baby during pregnancy.

vitamin_b1:
  name: Vitamin B1 (thiamine)
  brief: Helps your body turn food into energy.
  about: Nerves and the heart depend on it. It comes from whole grains, beans and pork.
  low: A low level can relate to a limited diet, long vomiting or stomach surgery.
  high: A high level usually comes from supplements and is rarely a concern.
  factors: The body stores little, so it can fall within weeks. Water pills lower it.
  remarks:
  - flag: low
    audience: adult
    text: Regular heavy drinking is a common reason.

vitamin_b2:
  name: Vitamin B2 (riboflavin)
  brief: A vitamin for energy, skin and eyes.
  about: It comes from milk, eggs and meat, and helps other B vitamins to work.
  low: A low level often relates to diet or poor uptake, and tends to come with a lack of other B vitamins.
  high: A high level usually follows supplements. The extra leaves in the urine.
  factors: Light breaks it down in the sample, which lowers the result.

vitamin_b6:
  name: Vitamin B6
  brief: A vitamin for your nerves and blood.
  about: It helps the body use protein and make hemoglobin. Fish, poultry and potatoes provide it.
  low: A low level can relate to diet, poor uptake, inflammation or some medicines.
  high: A high level nearly always comes from supplements. Too much for a long time can harm nerves.
  factors: Multivitamins, some magnesium products and energy drinks contain it and raise the result.

vitamin_c:
  name: Vitamin C
  brief: A vitamin for your skin, gums and healing.
  about: It comes from fruit and vegetables, and helps to heal wounds and take up iron.
  low: A low level usually relates to eating little fresh produce, or to an illness.
  high: A high level usually follows supplements. The extra leaves in the urine.
  factors: It reflects the last few days of eating and breaks down quickly in the sample.
  remarks:
  - flag: low
    audience: adult
    text: Smoking uses it up faster.

vitamin_e:
  name: Vitamin E
  brief: A vitamin that protects your cells.
  about: It comes from plant oils, nuts and seeds, and protects nerves and red cells from damage.
  low: A low level is uncommon and mostly relates to poor uptake of fat.
  high: A high level usually comes from supplements or high blood fats. A large excess can make bleeding more likely.
  factors: It travels with blood fats, so cholesterol and recent meals affect it.

vitamin_k:
  name: Vitamin K
  brief: A vitamin that helps your blood clot.
  about: It comes mainly from green vegetables and is needed for clotting and for bones.
  low: A low level can relate to diet, poor uptake of fat or long use of antibiotics.
  high: A high level usually reflects a recent meal or supplements and is rarely a concern.
  factors: It follows the last few days of eating and rises with triglycerides.

calcium:
  name: Calcium
  brief: A mineral for your bones, nerves and muscles.
  about: The body keeps blood calcium in a narrow range. It does not show how strong the bones are.
  low: A low level often reflects low albumin, and can relate to low vitamin D or magnesium, the kidneys or the parathyroid glands.
  high: A high level can relate to overactive parathyroid glands, supplements or too little fluid, and less often to other illness.
  factors: Some water pills and a tight band during the blood draw can raise it.
  remarks:
  - flag: high
    audience: child
    text: Growing children normally have slightly higher levels.

corrected_calcium:
  name: Corrected calcium
  brief: Your calcium, adjusted for blood protein.
  about: Much of the calcium in blood is held by albumin. This figure allows for a low or high albumin.
  low: A low value can relate to low vitamin D or magnesium, the kidneys or the parathyroid glands.
  high: A high value often relates to overactive parathyroid glands or supplements, and less often to other illness.
  factors: It is an estimate, and is less exact with very low albumin or kidney problems.

ionized_calcium:
  name: Ionized calcium
  brief: The active part of the calcium in your blood.
  about: This is calcium that is not bound to protein, so nerves, muscles and the heart can use it.
  low: A low value can relate to low vitamin D or magnesium, the kidneys or the parathyroid glands.
  high: A high value often relates to overactive parathyroid glands or supplements, and less often to other illness.
  factors: Fast breathing or air in the tube can lower it. A delay before testing can shift it too.

phosphate:
  name: Phosphate
  brief: A mineral for your bones and energy.
  about: Phosphate builds bone together with calcium and helps cells store energy. The kidneys control its level.
  low: A low level can relate to low vitamin D, overactive parathyroid glands or poor nutrition.
  high: A high level often relates to slower kidneys, and sometimes to too much vitamin D.
  factors: Meals and the time of day shift it. A damaged or delayed sample reads high.
  remarks:
  - flag: high
    audience: child
    text: Growing children normally have higher levels than adults.

magnesium:
  name: Magnesium
  brief: A mineral for your muscles, nerves and heartbeat.
  about: Most magnesium is inside cells and bone, so the blood shows only part of the supply.
  low: A low level often relates to diarrhea, diet or loss through the kidneys.
  high: A high level usually relates to slower kidneys, or to supplements and laxatives that contain it.
  factors: Water pills and long use of stomach acid blockers lower it.
  remarks:
  - flag: low
    audience: adult
    text: Regular alcohol can lower it.

zinc:
  name: Zinc
  brief: A mineral for your defenses, skin and taste.
  about: Zinc helps wounds heal and cells grow. It comes from meat, seafood, nuts and beans.
  low: A low level can relate to diet, poor uptake in the gut or long-lasting diarrhea.
  high: A high level usually comes from supplements, which over time can lower copper.
  factors: It falls after meals, later in the day and during infections.

copper:
  name: Copper
  brief: A mineral for your blood and nerves.
  about: Copper helps the body use iron and keep nerves healthy. It is read together with its carrier, ceruloplasmin.
  low: A low level can relate to poor uptake, a lot of zinc or, rarely, an inherited condition.
  high: A high level most often goes with inflammation, and sometimes with slow bile flow.
  factors: Infections and medicines with estrogen raise it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Pregnancy and the pill often raise it.

selenium:
  name: Selenium
  brief: A mineral that supports your thyroid and cells.
  about: The body needs tiny amounts to protect cells and activate thyroid hormone.
  low: A low level often relates to diet or poor uptake in the gut.
  high: A high level usually comes from supplements or many Brazil nuts. Too much can affect hair, nails and nerves.
  factors: It depends on the soil where food is grown, and drops during inflammation.

lead:
  name: Lead
  brief: Shows recent contact with this harmful metal.
  about: The body has no use for lead. It can harm the nerves, blood and kidneys.
  low: A low level is good. The lower, the better.
  high: A raised level points to contact with lead, as from old paint, old pipes, dust or some spices and remedies.
  factors: Lead on the skin can falsely raise a finger-prick result.
  remarks:
  - flag: high
    audience: child
    text: Children are more sensitive to lead, so even small rises matter.
  - flag: high
    audience: childbearing_age
    text: In pregnancy, lead can reach the baby.

mercury:
  name: Mercury
  brief: Shows recent contact with mercury.
  about: The body does not need this metal. Large amounts can harm the nerves and kidneys.
  low: A low level is the usual and preferred result.
  high: A raised level most often comes from large fish such as tuna or swordfish, and sometimes from vapor or skin-lightening creams.
  factors: Seafood in the days and weeks before the test raises it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: In pregnancy, mercury can reach the baby.

pth:
  name: Parathyroid hormone (PTH)
  brief: The hormone that keeps your calcium steady.
  about: Four small glands in the neck release it to raise blood calcium. It is read together with calcium.
  low: A low level can be a normal response to high calcium, or follow neck surgery or very low magnesium.
  high: A high level is often a response to low vitamin D or weaker kidneys. With high calcium, it can relate to an overactive gland.
  factors: It varies through the day. Biotin supplements can make it look low.

osteocalcin:
  name: Osteocalcin
  brief: Shows how actively your bones are renewed.
  about: Bone-building cells make this protein, and some of it enters the blood.
  low: A low level means slower bone renewal, often from steroids or medicines that protect bone.
  high: A high level means faster renewal, as with a healing break or an overactive thyroid or parathyroid gland.
  factors: It varies through the day, and weaker kidneys raise it.
  remarks:
  - flag: high
    audience: child
    text: Levels are naturally much higher during growth.
  - flag: high
    audience: woman
    text: It often rises after menopause.

beta_ctx:
  name: Beta-CrossLaps (CTX)
  brief: Shows how fast old bone is broken down.
  about: These small pieces of collagen enter the blood as the body removes old bone.
  low: A low level means slow breakdown, which is expected with medicines that protect bone.
  high: A high level means faster breakdown, as with bone loss, a recent break or low vitamin D.
  factors: It is highest in the early morning and drops after eating.
  remarks:
  - flag: high
    audience: child
    text: Levels are naturally much higher during growth.
  - flag: high
    audience: woman
    text: It often rises after menopause.

p1np:
  name: P1NP (bone formation)
  brief: Shows how fast new bone is built.
  about: This fragment is released when the body lays down collagen for new bone. It is often used to follow treatment.
  low: A low level is expected with medicines that slow bone renewal, and is also seen with steroids.
  high: A high level means active bone building, as after a break, with fast renewal or with bone-building medicines.
  factors: Meals affect it little. A broken bone can raise it for months.
  remarks:
  - flag: high
    audience: child
    text: Levels are naturally much higher during growth.

coenzyme_q10:
  name: Coenzyme Q10
  brief: A substance that helps cells make energy.
  about: The body makes most of its coenzyme Q10. In blood it travels with cholesterol, so the level says little about the tissues.
  low: A low level often goes with low cholesterol or with taking a statin. What it means for health is uncertain.
  high: A high level usually comes from supplements or high cholesterol.
  factors: Supplements, statins and blood fats change it.
