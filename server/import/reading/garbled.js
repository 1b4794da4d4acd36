// Text that was read in the wrong encoding, here or by a program before. No decoder can be sure of
// a code page, so what it gives is checked for the things that no Western language writes.

const anyOf = (...patterns) => new RegExp(patterns.map(({ source }) => source).join('|'), 'u');

const IN_ANY_FILE = anyOf(
  // A byte with no meaning.
  /[\ufffd\u0080-\u009f]/u,
  // UTF-8 read as Windows-1252 or Mac Roman: KÃ¶ln, Å‚, â€™, K√∂ln.
  /[ÂÃ][¡-¿ŒœŠšŸŽžƒˆ˜–—‚„“”†‡•…‰‹›€™]|[ÄÅÐÑ][¡-¬¯-³µ-¿ƒˆ˜‚„†‡‰‹›€]|â€|√[^\s\d(]/u,
  // A sign in a letter's place: £ódŸ, Wroc³aw, Montr‚al, M¸nchen.
  /[£¥¤¦¨¬¯¸¾ˆ˜‰ƒ¶÷∏˙˚˝˛ˇ¢]\p{L}|\p{L}[¤¦¨¬¯¸¾ˆ˜‰ƒ¶÷∏˙˚˝˛ˇ‚„]/u,
  /\p{L}[§©ª«»±²³¹º¼½¿¡†‡‹›“”£¥¢]\p{Ll}|\p{Ll}{3}[³¹]/u,
  // An accented capital in mid-word: MŸnchen, MontrŽal.
  /\p{Ll}(?<!Ma?c|\b[dD][aeiu]|\b[lL][ae]|\b[hnt])[À-ÖØ-ÞŒŠŸŽ]|\p{Lu}(?<!\bO)[À-ÖØ-ÞŒŠŸŽ]\p{Ll}{2}/u,
  // What a program saves for a letter that its code page lacks: Wroc?aw.
  /\p{L}\?+\p{Ll}|(^|\s)\?\p{Ll}{2}/u,
);

// Rare, not impossible. So they count only where saving the file as Unicode settles the doubt.
const IN_A_CODE_PAGE = anyOf(
  // Another script altogether: Ìîñêâà.
  /[¡-ÿŒœŠšŸŽžƒ‚„†‡ˆ‰‹›˜]{3}/u,
  // Polish: Gdañsk, Dêbica, Koœcierzyna.
  /ñ(?![aeiouáéíóú])|ê([bdgk]|c[^h])|œ[cmnw]/u,
  // Czech and Croatian: Plzeò, Budìjovice, Dvùr, Pøerov, Èeské, Ivaniæ.
  /[aeu]ò(?!\p{L})|[ìù]\p{Ll}|[PTt]ø[ei]|[íáý]ø|ø[íáý]|[Èè][aeiuáí]|[ie]æ(?!\p{L})/u,
  // Hungarian and Romanian: Gyõr, Csõvár, Brãila.
  /yõ|õ(?!\p{L})|õ\p{L}{0,9}[áéó]|[áéó]\p{L}{0,9}õ(?!e)|ã(?![eosm])\p{Ll}/u,
  // Turkish and Baltic: Ýstanbul, Kýrklareli, Muðla, Eskiþehir, Ðiauliai, Cçsis.
  /Ý[sz]|[Kkçtd]ý[kmnrl]|oðl|uðl|\p{Ll}þ(?!ing)|Ð\p{Ll}|[B-DF-HJ-NP-TV-Z]ç/u,
  // Mac Roman taken for Windows-1252, and the other way round: Kšln, Malmš, …berg, Wπbrzeüno.
  /\b[B-DF-HJ-NQ-TVW]š[b-df-hj-np-tv]|mš(?!\p{L})|^…\p{Ll}|\p{L}[π∂∑∫≈≠≤≥∞◊‡]/u,
  // DOS: Malm”, ™rebro, ×le.
  /^[^“„"]*\p{L}”|(^|\s)[™×ª³¹º¼½]\p{Ll}{2}/u,
);

/** `codePage` says that the file was not saved as Unicode. */
export const looksGarbled = (text, codePage) =>
  /[?\P{ASCII}]/u.test(text) &&
  (IN_ANY_FILE.test(text) || (Boolean(codePage) && IN_A_CODE_PAGE.test(text)));
