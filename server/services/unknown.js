const UNKNOWN_MARKER =
  /^([-–—?.\s]*|#?n\.?\/?a\.?|#nv|unknown|unk\.?|not known|not recorded|none|null|nan|tb[acd]|unbekannt|inconnue?)$/i;

/** Whether `text` is one of the ways people write that they do not know, such as "n/a" or "?". */
export const meansUnknown = (text) => UNKNOWN_MARKER.test(text);
