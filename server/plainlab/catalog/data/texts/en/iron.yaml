ferritin:
  name: Ferritin
  brief: Shows your iron stores.
  about: Ferritin is a protein that stores iron. It shows how much your body has in reserve.
  low: A low level often means that iron stores are running down, from blood loss, diet or poor uptake in the gut.
  high: A high level is often seen with inflammation or liver strain, and less often with too much stored iron.
  factors: A recent infection or iron supplements can raise it for weeks.
  remarks:
  - flag: low
    audience: menstruating_age
    text: Low stores are common in women your age, often because of periods.
  - flag: low
    audience: child
    text: Children use up iron quickly while they grow.
  - flag: high
    audience: adult
    text: Alcohol and extra weight can also raise it.

iron:
  name: Iron
  brief: Shows the iron in your blood right now.
  about: Iron is needed to make red blood cells. This test shows the iron in the blood, not your stores.
  low: A low level often goes with low iron stores or an infection.
  high: A high level often follows iron supplements, and less often relates to the liver or iron build-up.
  factors: It swings through the day and with meals, so one result says little.

transferrin:
  name: Transferrin
  brief: The protein that carries iron in your blood.
  about: The liver makes transferrin to carry iron to where it is needed.
  low: A low level is seen with inflammation, liver strain, protein loss or very full iron stores.
  high: A high level often means the body is short of iron and makes more carriers.
  factors: Infections lower it, and medicines with estrogen raise it.
  remarks:
  - flag: high
    audience: childbearing_age
    text: Pregnancy and the pill often raise it.

transferrin_saturation:
  name: Transferrin saturation
  brief: Shows how full your iron carriers are.
  about: This is the share of the carrier protein transferrin that is loaded with iron.
  low: A low value means little iron is available, often from low stores or inflammation.
  high: A high value can follow iron supplements or relate to iron build-up, which may run in families.
  factors: Meals and the time of day change it.

tibc:
  name: Total iron-binding capacity
  brief: Shows how much iron your blood could carry.
  about: This is the most iron that the carrier proteins in your blood can hold.
  low: A low value is seen with inflammation, liver strain or very full iron stores.
  high: A high value often goes with low iron stores.
  factors: Medicines with estrogen raise it, and a diet poor in protein lowers it.

uibc:
  name: Unsaturated iron-binding capacity
  brief: Shows the free room on your iron carriers.
  about: This is how much more iron the carrier proteins in your blood could take on.
  low: Little free room can relate to extra iron, or to fewer carriers during inflammation.
  high: A lot of free room often goes with a lack of iron.
  factors: Iron taken shortly before the test lowers it.

soluble_transferrin_receptor:
  name: Soluble transferrin receptor
  brief: Shows how much your cells need iron.
  about: Cells use this protein to take in iron, and make more when they run short.
  low: A low level usually matters little. It can go with slow red cell production.
  high: A high level often relates to a lack of iron or fast red cell production.
  factors: Inflammation affects it less than ferritin. Living at high altitude raises it.

haptoglobin:
  name: Haptoglobin
  brief: Helps show whether red cells break down early.
  about: This liver protein clears away hemoglobin that leaks from broken red cells.
  low: A low level can relate to faster breakdown of red cells or to the liver making less.
  high: A high level usually goes with inflammation or infection.
  factors: Long runs can lower it, and some people are born with little.

erythropoietin:
  name: Erythropoietin (EPO)
  brief: The hormone that signals for new red cells.
  about: The kidneys release it to tell the bone marrow to make red blood cells.
  low: A low level can relate to weaker kidneys or to having many red cells already.
  high: A high level is often the body's response to anemia or low oxygen.
  factors: High altitude, blood loss and EPO medicines raise it.
