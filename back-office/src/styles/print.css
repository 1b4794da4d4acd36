.letters {
  display: none;
}

/* Only the letters that were made last are printed. */
@media print {
  @page {
    margin: 25mm;
  }
  body:has(.letters) > :not(.letters:last-of-type) {
    display: none;
  }
  .letters {
    display: block;
    font-size: 13pt;
  }
  .letters article {
    display: grid;
    gap: 16pt;
    break-after: page;
  }
  .letters article:last-child {
    break-after: auto;
  }
  .letters li {
    margin-bottom: 8pt;
  }
  .letters svg {
    justify-self: center;
  }
}
