hemoglobin:
  name: Hemoglobin
  brief: Carries oxygen around your body.
  about: Hemoglobin is the protein in red blood cells that takes oxygen from the lungs to the body.
  low: A low level often relates to a lack of iron or vitamins, blood loss or a long illness.
  high: A high level often comes from too little fluid, and less often from low oxygen or extra red cells.
  factors: High altitude raises it, and blood loss lowers it for weeks.
  remarks:
  - flag: low
    audience: childbearing_age
    text: Heavy periods and pregnancy are common reasons at your age.
  - flag: high
    audience: adult
    text: Smoking and pauses in breathing during sleep can raise it.

hematocrit:
  name: Hematocrit
  brief: The share of your blood made of red cells.
  about: It shows how much of the blood's volume is red cells. It usually moves with hemoglobin.
  low: A low value often relates to a lack of iron, blood loss or extra fluid in the body.
  high: A high value often comes from too little fluid, and less often from extra red cells.
  factors: Sweating, drinking and high altitude change it.

rbc:
  name: Red blood cells
  brief: Counts the cells that carry oxygen.
  about: Red cells are made in the bone marrow and carry oxygen for about four months.
  low: A low count often relates to blood loss or a lack of iron, vitamin B12 or folate.
  high: A high count is seen with too little fluid, low oxygen or small red cells that run in families.
  factors: Fluid intake, endurance sport and altitude affect the count.

wbc:
  name: White blood cells
  brief: Counts the cells that fight infection.
  about: White cells defend the body against germs. This is all their types added together.
  low: A low count often follows a virus or some medicines, and less often relates to the bone marrow.
  high: A high count most often goes with an infection or inflammation.
  factors: Stress, hard exercise and steroid medicines can raise it.
  remarks:
  - flag: high
    audience: adult
    text: Smoking often raises the count a little.
  - flag: high
    audience: child
    text: Young children normally have more white cells than adults.

platelets:
  name: Platelets
  brief: Counts the cells that help stop bleeding.
  about: Platelets are tiny cell pieces that stick together to seal a wound.
  low: A low count can relate to a virus, medicines, the immune system, the liver or the spleen. Very low counts make bleeding more likely.
  high: A high count is often a reaction to infection, inflammation or a lack of iron.
  factors: Platelets can clump in the tube, which makes the count look too low.

mcv:
  name: Red cell size (MCV)
  brief: Shows the average size of your red cells.
  about: The size of red cells gives a clue to whether they had what they need to grow.
  low: Small cells often relate to a lack of iron or an inherited trait.
  high: Large cells can relate to low vitamin B12 or folate, the liver or a slow thyroid.
  factors: Some medicines raise it. It changes slowly, over months.
  remarks:
  - flag: high
    audience: adult
    text: Regular alcohol is a common reason for larger cells.

mch:
  name: Hemoglobin per red cell (MCH)
  brief: Shows how much hemoglobin each red cell holds.
  about: This is the average amount of the oxygen-carrying protein in one red cell.
  low: A low value often relates to a lack of iron or an inherited trait.
  high: A high value usually goes with large cells, as with low vitamin B12 or folate.
  factors: It follows cell size. A lot of fat in the sample can falsely raise it.

mchc:
  name: Hemoglobin density (MCHC)
  brief: Shows how densely hemoglobin fills your red cells.
  about: It compares the hemoglobin in red cells with their size.
  low: A low value means paler cells, most often from a lack of iron.
  high: A slightly high value often means little. Rarely it relates to unusually round red cells.
  factors: A fatty, chilled or damaged sample can falsely raise it.

rdw_cv:
  name: Red cell size variation (RDW-CV)
  brief: Shows how much your red cells differ in size.
  about: It gives the spread of red cell sizes as a percent of their average size.
  low: A low value means cells of very even size and is not a concern.
  high: Mixed sizes often relate to a lack of iron, vitamin B12 or folate.
  factors: It can rise for a while after a transfusion or as anemia gets better.

rdw_sd:
  name: Red cell size spread (RDW-SD)
  brief: Shows the size gap between small and large red cells.
  about: It measures the spread of red cell sizes directly, as a volume.
  low: A low value alone usually means little. It is common when cells are small.
  high: A wide spread can relate to low vitamin B12, folate or iron, or to many young cells.
  factors: It can rise for a while after a transfusion or as anemia gets better.

mpv:
  name: Platelet size (MPV)
  brief: Shows the average size of your platelets.
  about: Platelets help stop bleeding, and young ones tend to be larger.
  low: Small platelets usually mean little when their count is in range.
  high: Large platelets often mean that the body is replacing them faster.
  factors: Platelets swell while the sample waits in the tube.

pdw_percent:
  name: Platelet size variation (PDW, %)
  brief: Shows how much your platelets differ in size.
  about: It gives the spread of platelet sizes as a percent.
  low: A low value means platelets of even size and is rarely important.
  high: A high value means a mix of sizes, as when platelets renew faster. Alone it says little.
  factors: It depends on the lab's device and on how long the sample waited.

pdw_sd:
  name: Platelet size spread (PDW, fL)
  brief: Shows the size gap between small and large platelets.
  about: It measures the spread of platelet sizes directly, as a volume.
  low: A low value means platelets of even size and is rarely important.
  high: A high value means a mix of sizes, as when platelets renew faster. Alone it says little.
  factors: It depends on the lab's device and on how long the sample waited.

plateletcrit:
  name: Plateletcrit
  brief: The share of your blood made of platelets.
  about: It combines the number and size of platelets, which help stop bleeding.
  low: A low value usually reflects fewer platelets.
  high: A high value usually reflects more platelets, as after an infection or with low iron.
  factors: Clumps in the tube can falsely lower it.

p_lcr:
  name: Large platelets, % (P-LCR)
  brief: The share of your platelets that are large.
  about: Large platelets are often young ones, fresh from the bone marrow.
  low: A low share rarely matters when the platelet count is in range.
  high: A high share often means faster renewal of platelets, or a family trait.
  factors: A long wait before testing makes platelets look larger.

p_lcc:
  name: Large platelets, count (P-LCC)
  brief: Counts the large platelets in your blood.
  about: Large platelets are often young ones, fresh from the bone marrow.
  low: A low count usually follows a low total of platelets and says little alone.
  high: A high count goes with more platelets overall or their faster renewal.
  factors: A long wait before testing makes platelets look larger.

color_index:
  name: Color index
  brief: Shows how rich red cells are in hemoglobin.
  about: This older measure is worked out from hemoglobin and the red cell count.
  low: A low value means pale cells, often from a lack of iron.
  high: A high value goes with large cells, as with low vitamin B12 or folate.
  factors: It is a rough figure, and rounding can shift it.

mentzer_index:
  name: Mentzer index
  brief: Hints at why red cells may be small.
  about: It divides red cell size by red cell count. It is useful only when the cells are small.
  low: With small cells, a low value leans toward an inherited trait called thalassemia.
  high: With small cells, a high value leans toward a lack of iron. Otherwise it means nothing.
  factors: A transfusion, or both causes at once, can make it misleading.

reticulocytes_percent:
  name: Reticulocytes, %
  brief: The share of your red cells that are new.
  about: Reticulocytes are young red cells. Their share shows how fast the blood is renewed.
  low: A low result means slow production, as with low iron or vitamins or weaker kidneys.
  high: A high result often means the body is replacing red cells that were lost or broken down.
  factors: They rise at high altitude and soon after treatment for anemia starts.

reticulocytes_count:
  name: Reticulocytes, count
  brief: Counts your newly made red cells.
  about: Reticulocytes are young red cells. Their number shows how many the bone marrow is making.
  low: A low result means slow production, as with low iron or vitamins or weaker kidneys.
  high: A high result often means the body is replacing red cells that were lost or broken down.
  factors: They rise at high altitude and soon after treatment for anemia starts.

reticulocyte_hemoglobin:
  name: Reticulocyte hemoglobin
  brief: Shows whether new red cells get enough iron.
  about: It measures hemoglobin in the youngest red cells, so it reflects the last few days.
  low: A low value is often an early sign that too little iron is available.
  high: A high value usually matters little and can go with large red cells.
  factors: It responds to iron treatment within days. Some inherited traits keep it low.

immature_reticulocyte_fraction:
  name: Immature reticulocytes
  brief: An early sign of red cell production.
  about: This is the share of young red cells that have only just left the bone marrow.
  low: A low share matters little without anemia. With it, it suggests slow production.
  high: A high share means production is speeding up, as after blood loss.
  factors: Altitude and treatment for anemia raise it within days.

nrbc_percent:
  name: Nucleated red cells, %
  brief: Compares immature red cells with white cells.
  about: These red cells still have a nucleus and normally stay in the bone marrow. They are counted per hundred white cells.
  low: Finding none is the usual result.
  high: They can appear when the marrow is under strain, as with marked anemia, low oxygen or serious illness.
  factors: They are normal in newborns and can appear after the spleen is removed.

nrbc_count:
  name: Nucleated red cells, count
  brief: Counts immature red cells in your blood.
  about: These red cells still have a nucleus and normally stay in the bone marrow until they mature.
  low: Finding none is the usual result.
  high: They can appear when the marrow is under strain, as with marked anemia, low oxygen or serious illness.
  factors: They are normal in newborns and can appear after the spleen is removed.

immature_platelet_fraction:
  name: Immature platelets
  brief: Shows how fast new platelets are made.
  about: This is the share of platelets that have just left the bone marrow.
  low: A low share matters mainly when platelets are few, and then suggests slow production.
  high: A high share often means platelets are being used up and replaced quickly.
  factors: It rises during recovery from illness and falls after a platelet transfusion.

hemoglobin_a:
  name: Hemoglobin A
  brief: The main type of hemoglobin after infancy.
  about: Hemoglobin comes in several types. This test shows the share of the most common one.
  low: A low share means other types are present, often from an inherited trait.
  high: A high share usually means nothing on its own.
  factors: It is naturally low in babies. A transfusion changes it for months.

hemoglobin_a2:
  name: Hemoglobin A2
  brief: A minor hemoglobin type that hints at inherited traits.
  about: Everyone has a little of it. Its share helps to find inherited differences in hemoglobin.
  low: A low share can go with a lack of iron or some inherited traits.
  high: A high share is often seen in carriers of beta thalassemia, who mostly feel well.
  factors: Low iron can hide a rise. Low vitamin B12 or an overactive thyroid can raise it.

hemoglobin_f:
  name: Fetal hemoglobin (HbF)
  brief: The type of hemoglobin made before birth.
  about: It is the main type in newborns and mostly fades during the first year.
  low: A very low share is usual after infancy.
  high: A higher share can be a harmless family trait or go with inherited conditions such as thalassemia.
  factors: Some medicines, such as hydroxyurea, raise it.

blood_smear:
  name: Blood smear
  brief: A look at your blood cells under a microscope.
  about: A specialist checks the size, shape and maturity of cells in a thin film of blood.
  low: A usual result means the cells look as expected.
  high: Unusual cells can relate to low iron or vitamins, an infection or, less often, a blood condition.
  factors: An old sample can change how the cells look.

abo_group:
  name: Blood group (ABO)
  brief: 'Shows your blood group: A, B, AB or O.'
  about: Your group depends on inherited markers on red cells. It matters for transfusions.
  low: Group O has neither the A nor the B marker, which is entirely normal.
  high: Groups A, B and AB carry one or both markers. No group is an illness.
  factors: It stays the same for life, though a recent transfusion can blur the test.

rh_factor:
  name: Rh factor
  brief: Shows whether your red cells carry the Rh marker.
  about: Rh is an inherited marker on red cells. It is matched for transfusions.
  low: Rh negative means the marker is absent. This is a normal trait.
  high: Rh positive means the marker is present, as in most people.
  factors: A weak form of the marker can be reported differently by different labs.
  remarks:
  - flag: low
    audience: childbearing_age
    text: In pregnancy, the care team takes a negative Rh into account.
