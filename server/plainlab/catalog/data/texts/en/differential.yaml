neutrophils_percent:
  name: Neutrophils, %
  brief: The share of white cells that fight bacteria.
  about: Neutrophils are the first white cells to reach an infection. This is their share of all white cells.
  low: A low share is common with viruses, or simply when lymphocytes make up more. The count says more.
  high: A high share often goes with a bacterial infection, inflammation or physical stress.
  factors: Hard exercise, stress and steroid medicines can raise them within hours.
  remarks:
  - flag: low
    audience: child
    text: Young children normally have a smaller share than adults.

neutrophils_count:
  name: Neutrophils, count
  brief: Counts the white cells that fight bacteria.
  about: Neutrophils are the first white cells to reach an infection, where they swallow germs.
  low: A low count can follow a virus or medicines, or be a harmless family trait. Very low counts make infections more likely.
  high: A high count often goes with a bacterial infection, inflammation or an injury.
  factors: Hard exercise, stress and steroid medicines can raise them within hours.
  remarks:
  - flag: high
    audience: adult
    text: Smoking often raises the count.

segmented_neutrophils_percent:
  name: Segmented neutrophils, %
  brief: The share of mature cells that fight bacteria.
  about: These are fully grown neutrophils, given as a share of all white cells.
  low: A low share often appears during or after a viral infection.
  high: A high share often reflects a response to bacteria or inflammation.
  factors: The share shifts when other white cells rise or fall. Stress and steroids raise it.

segmented_neutrophils_count:
  name: Segmented neutrophils, count
  brief: Counts the mature cells that fight bacteria.
  about: These fully grown neutrophils are the body's main defense against bacteria.
  low: A low count can follow a virus or medicines. Very low counts weaken the defense against germs.
  high: A high count often reflects a response to bacteria, inflammation or an injury.
  factors: Exercise, pain and steroid medicines raise the count for a short time.

band_neutrophils_percent:
  name: Band neutrophils, %
  brief: The share of young cells that fight bacteria.
  about: Bands are neutrophils that are almost mature. This is their share of all white cells.
  low: Few or none is a usual finding.
  high: More bands often mean the body is calling up reserves against an infection or inflammation.
  factors: Surgery or an injury can raise them. Results also vary with who counts the cells.

band_neutrophils_count:
  name: Band neutrophils, count
  brief: Counts the young cells that fight bacteria.
  about: Bands are almost mature neutrophils that the bone marrow sends out early when needed.
  low: Few or none is a usual finding.
  high: More bands often mean the body is calling up reserves against an infection or inflammation.
  factors: Surgery or an injury can raise them. Results also vary with who counts the cells.

lymphocytes_percent:
  name: Lymphocytes, %
  brief: The share of white cells that fight viruses.
  about: Lymphocytes fight viruses and make antibodies. This is their share of all white cells.
  low: A low share often just means that neutrophils are up, as with infection or stress.
  high: A high share is common during and after viral infections. The count says more.
  factors: Steroid medicines and physical stress lower them.
  remarks:
  - flag: high
    audience: child
    text: Young children normally have a larger share than adults.

lymphocytes_count:
  name: Lymphocytes, count
  brief: Counts the white cells that fight viruses.
  about: Lymphocytes fight viruses, make antibodies and remember germs that the body has met.
  low: A low count is often brief, after an illness. A lasting one can relate to medicines or the immune system.
  high: A high count most often goes with a viral infection. A lasting rise less often relates to a blood condition.
  factors: Steroid medicines and physical stress lower them.
  remarks:
  - flag: low
    audience: older_adult
    text: The count tends to fall a little with age.

monocytes_percent:
  name: Monocytes, %
  brief: The share of white cells that clean up.
  about: Monocytes clear away germs and worn-out cells. This is their share of all white cells.
  low: A low share on its own usually means nothing.
  high: A slightly high share is common while getting over an infection.
  factors: A recent illness, hard exercise and steroid medicines can shift them.

monocytes_count:
  name: Monocytes, count
  brief: Counts the white cells that clean up.
  about: Monocytes move into tissues, where they clear away germs and help with healing.
  low: A low count rarely matters when the other blood cells are in range.
  high: A high count often goes with recovery from infection or with lasting inflammation.
  factors: A recent illness, hard exercise and steroid medicines can shift them.

eosinophils_percent:
  name: Eosinophils, %
  brief: The share of white cells linked to allergies.
  about: Eosinophils take part in allergies and fight parasites. This is their share of all white cells.
  low: A low share, even zero, usually means nothing.
  high: A high share often goes with hay fever, asthma or eczema, and sometimes with parasites.
  factors: Pollen season and reactions to medicines raise them. Steroids lower them.

eosinophils_count:
  name: Eosinophils, count
  brief: Counts the white cells linked to allergies.
  about: Eosinophils take part in allergic reactions and defend against parasites such as worms.
  low: A low count is common and is rarely important.
  high: A high count often relates to allergies, asthma or parasites, and less often to other inflammation.
  factors: Pollen season and reactions to medicines raise them. Steroids lower them.

basophils_percent:
  name: Basophils, %
  brief: The share of your rarest white cells.
  about: Basophils release histamine in allergic reactions. This is their share of all white cells.
  low: Zero or close to it is a usual result.
  high: A slightly high share often means little, and can go with allergies or inflammation.
  factors: They are so few that results vary by chance. An old sample can falsely raise them.

basophils_count:
  name: Basophils, count
  brief: Counts your rarest white cells.
  about: Basophils release histamine and other signals in allergies and inflammation.
  low: Zero or close to it is a usual result.
  high: A high count can go with allergies or inflammation. Rarely, a lasting rise relates to the bone marrow.
  factors: They are so few that results vary by chance. An old sample can falsely raise them.

immature_granulocytes_percent:
  name: Immature granulocytes, %
  brief: The share of white cells released early.
  about: These young germ-fighting cells usually stay in the bone marrow. This is their share of all white cells.
  low: None or very few is the expected result.
  high: A rise often goes with infection or inflammation, and less often with a bone marrow condition.
  factors: Steroid medicines, surgery and injuries can raise them.
  remarks:
  - flag: high
    audience: childbearing_age
    text: A small rise is common in pregnancy.

immature_granulocytes_count:
  name: Immature granulocytes, count
  brief: Counts white cells that were released early.
  about: The bone marrow sends out these young germ-fighting cells when demand is high.
  low: None or very few is the expected result.
  high: A rise often goes with infection or inflammation, and less often with a bone marrow condition.
  factors: Steroid medicines, surgery and injuries can raise them.
  remarks:
  - flag: high
    audience: childbearing_age
    text: A small rise is common in pregnancy.

granulocytes_percent:
  name: Granulocytes, %
  brief: The share of your fast-acting white cells.
  about: Granulocytes are a group of white cells, mostly neutrophils, that attack germs first.
  low: A low share often goes with a virus, when lymphocytes make up more.
  high: A high share often goes with a bacterial infection or inflammation.
  factors: Physical effort, stress and steroid medicines raise them.

granulocytes_count:
  name: Granulocytes, count
  brief: Counts your fast-acting white cells.
  about: Granulocytes are a group of white cells, mostly neutrophils, that attack germs first.
  low: A low count can follow a virus or medicines. Very low counts make infections more likely.
  high: A high count is usually a response to infection, inflammation or an injury.
  factors: Physical effort, stress and steroid medicines raise them.

mid_cells_percent:
  name: Mid-sized white cells (MID), %
  brief: The combined share of less common white cells.
  about: Some lab devices count monocytes, eosinophils and basophils together as one group.
  low: A low result on its own usually means nothing.
  high: A high result can go with allergies or recovery from infection. It does not show which cell type rose.
  factors: Devices group these cells differently, so labs may not agree.

mid_cells_count:
  name: Mid-sized white cells (MID), count
  brief: Counts your less common white cells together.
  about: Some lab devices count monocytes, eosinophils and basophils together as one group.
  low: A low result on its own usually means nothing.
  high: A high result can go with allergies or recovery from infection. It does not show which cell type rose.
  factors: Devices group these cells differently, so labs may not agree.

reactive_lymphocytes_percent:
  name: Reactive lymphocytes, %
  brief: Shows immune cells that are busy responding.
  about: Lymphocytes grow larger and change their look when they respond to a germ.
  low: None or a few is the usual result.
  high: A higher share most often goes with a viral infection, such as mononucleosis (mono).
  factors: They can stay raised for weeks after an illness, or appear with a reaction to a medicine.

large_unstained_cells_percent:
  name: Large unstained cells (LUC), %
  brief: Large white cells that the device could not sort.
  about: These cells do not take up the device's dye. Most are active lymphocytes or monocytes.
  low: A low share is the usual result.
  high: A high share often goes with a virus, and rarely with a blood condition. A microscope shows what the cells are.
  factors: Only some devices report it, and an old sample can shift it.

myelocytes_percent:
  name: Myelocytes, %
  brief: Shows half-grown white cells in your blood.
  about: Myelocytes are a middle stage of germ-fighting cells. They normally stay in the bone marrow.
  low: Finding none is the usual result.
  high: They can appear with a strong infection or inflammation, and less often with a bone marrow condition.
  factors: Steroids and medicines that boost white cells can bring them into the blood.
  remarks:
  - flag: high
    audience: childbearing_age
    text: A few can appear in a healthy pregnancy.

metamyelocytes_percent:
  name: Metamyelocytes, %
  brief: Shows nearly grown white cells in your blood.
  about: These germ-fighting cells are at a late stage of growth and usually finish it in the bone marrow.
  low: Finding none is the usual result.
  high: A few often appear when the body fights an infection. A lasting rise can relate to the bone marrow.
  factors: Surgery, injuries and steroid medicines can bring them into the blood.

promyelocytes_percent:
  name: Promyelocytes, %
  brief: Shows very young white cells in your blood.
  about: These are an early stage of germ-fighting cells, normally found only in the bone marrow.
  low: Finding none is the usual result.
  high: They can relate to a severe infection or a bone marrow condition, so this finding needs prompt review.
  factors: Medicines that boost white cells and recovery from chemotherapy can bring them out.

blasts_percent:
  name: Blasts, %
  brief: Shows the earliest blood cells in your blood.
  about: Blasts are the cells from which blood cells grow. They normally stay in the bone marrow.
  low: Finding none is the usual result.
  high: Blasts in the blood need prompt review. They can relate to a bone marrow condition or, at times, a severe infection.
  factors: Devices can mistake active immune cells for blasts, so labs check with a microscope.

plasma_cells_percent:
  name: Plasma cells, %
  brief: Shows antibody-making cells in your blood.
  about: Plasma cells make antibodies. They mostly live in the bone marrow and lymph nodes.
  low: Finding none is the usual result.
  high: A few can appear during an infection. Larger or lasting numbers can relate to the bone marrow.
  factors: A recent virus or vaccination can bring them out for a short time.

neutrophil_lymphocyte_ratio:
  name: Neutrophil to lymphocyte ratio
  brief: Compares your two main kinds of white cells.
  about: It is a rough sign of inflammation or physical stress, and does not show the cause.
  low: A low ratio often goes with a virus and usually means little alone.
  high: A high ratio often goes with infection, inflammation or an injury.
  factors: Steroid medicines and hard exercise raise it.
  remarks:
  - flag: low
    audience: child
    text: A low ratio is normal in young children.
