/*
 * On a phone a covered screen keeps its layout. In a browser React Navigation removes it, so a
 * virtualized list would measure each row as 0 high and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
