/** The map's whole web page. frontend/tools/buildMapPage.js writes it whenever Metro starts. */
export const pageHtml: string;
