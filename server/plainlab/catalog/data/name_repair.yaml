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
  - ['^[уy](?=-)', γ]
  - ['^[аa](?=-[АA])', α]
  - ['(?<=17-)[BВß](?=-)', β]
  - ['\blon\b', Ion]
  - ['A[lI|]c\b', A1c]
  - ['^[0О](?=-дим)', D]
  - ['\bШ$', III]
  - ['^[ВB](?=-(?:ХГ|[hH]CG))', β]
  - ['(?i)(?<=amin |амин |амін )[0О]\b', D]
  - ['(?i)(?<=amina )[0O]\b', D]

# The Latin letters that a Cyrillic model reads as each Cyrillic one. "Ш" also stands for "М/".
latin_letters:
  {А: A, В: BR, Е: EF, К: KR, М: MW, Н: H, О: ODG, Р: P, С: CG, Т: T, У: VY, Х: X, Ш: W, б: G, г: r, а: a, п: n}
