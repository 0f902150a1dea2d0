# Regular expressions and replacements, applied in order to an OCR name that has no exact match.
substitutions:
  # A digit inside a word.
  - ['(?<=[^\W\d])0(?=[^\W\d]{3})|(?<=[^\W\d]{2})0(?=[^\W\d]{2})', o]
  - ['(?<=[^\W\d])1(?=[^\W\d]{3})|(?<=[^\W\d]{2})1(?=[^\W\d]{2})', l]
  - ['(?<=[^\W\d])5(?=[^\W\d]{3})|(?<=[^\W\d]{2})5(?=[^\W\d]{2})', s]
  # Short words with only one possible reading.
  - ['\b0[HН]\b', OH]
  - ['\b(?:[BВ][lI]|81)2\b', B12]
  - ['(?<![^\W\dfF])[TТ]З\b', T3]
  - ['\b[l1|]ron\b', Iron]
  - ['\b[l1|]NR\b', INR]
  - ['\bT5H\b', TSH]
  - ['\b([HLV]+D)[I1|]\b', '\1L']
  - ['J[Il1]', Л]
