# What people often mean when the named test itself has no result.
related:
  iron: [ferritin, transferrin_saturation]
  ferritin: [iron]
  glucose: [hba1c]
  hba1c: [glucose]
  total_cholesterol: [ldl_cholesterol, hdl_cholesterol]
  crp: [hs_crp]
  hs_crp: [crp]
  urea: [bun]
  bun: [urea]
  egfr: [egfr_cystatin_c, creatinine]
  free_t4: [total_t4]
  free_t3: [total_t3]
  vitamin_b12: [active_b12]
  calcium: [corrected_calcium, ionized_calcium]
  testosterone: [free_testosterone]
  albumin: [albumin_percent]
  alpha1_globulin_percent: [alpha1_globulin]
  alpha2_globulin_percent: [alpha2_globulin]
  beta_globulin_percent: [beta_globulin]
  gamma_globulin_percent: [gamma_globulin]
  neutrophils_percent: [neutrophils_count, segmented_neutrophils_percent]
  lymphocytes_percent: [lymphocytes_count]
  monocytes_percent: [monocytes_count]
  eosinophils_percent: [eosinophils_count]
  basophils_percent: [basophils_count]
# The usual preparation. A test that is not listed gets the general advice.
preparation:
  fasting: [glucose, insulin, c_peptide, homa_ir, triglycerides, total_cholesterol, ldl_cholesterol, hdl_cholesterol, iron,
    transferrin_saturation, homocysteine, gastrin, bile_acids, folate]
  morning: [cortisol, acth, testosterone, free_testosterone, prolactin, iron, tsh]
  cycle_day: [lh, fsh, estradiol, progesterone, hydroxyprogesterone_17]
  no_fasting: [hba1c, hemoglobin, wbc, rbc, platelets, tsh, free_t4, free_t3, vitamin_d, ferritin, crp, esr, psa, hcg, inr]
# The tests to show, without a verdict, when someone asks about a condition.
conditions:
  hemoglobin ferritin: anem*, anaem*, anami*, blutarmut, анеми*, малокрови*, недокрів*
  glucose hba1c: diabet*, prediabet*, pradiabet*, zuckerkrank*, диабет*, преддиабет*, переддіабет*
  tsh free_t4: hypothyr*, hyperthyr*, hipotiroid*, hipertiroid*, hashimoto*, гипотирео*, гипертирео*, тиреоидит*
  uric_acid: gout, gicht, gota, подагр*
