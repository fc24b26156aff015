/*
 * The navigators leave a covered tab reachable by keyboard, and take a covered
 * screen out of the layout, where a list measures its rows as 0 high and mounts them all.
 */
div[aria-hidden='true']:has([data-screen]) {
  display: flex !important;
  visibility: hidden;
}
