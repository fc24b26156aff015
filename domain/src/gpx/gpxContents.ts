import { XMLParser } from 'fast-xml-parser';

import { asStored, type Segment, type TrackPoint } from '../gps/index.ts';
import { POINT_ELEMENTS } from './cutIntoPieces.ts';
import { type Attributes, takePlainPoints } from './plainPoints.ts';
import { createTimeReader } from './readTime.ts';
import { unescapeXml } from './xmlText.ts';

const TEXT = '#text';
const CDATA = '#cdata';
const ATTRIBUTES = ':@';

/** An element as the parser gives it: its children under its name. */
type XmlNode = {
  [TEXT]?: string;
  [ATTRIBUTES]?: Attributes;
} & { [name in ElementName]?: XmlNode[] };

type ElementName =
  | 'gpx'
  | 'trk'
  | 'trkseg'
  | 'trkpt'
  | 'rte'
  | 'rtept'
  | 'wpt'
  | 'name'
  | 'ele'
  | 'time'
  | typeof CDATA;

export interface GpxContents {
  hasRoot: boolean;
  trackName?: string;
  routeName?: string;
  trackSegments: Segment[];
  routes: Segment[];
  waypoints: number;
}

function textOf(children: XmlNode[] = []): string {
  return children
    .map((node) => node[CDATA]?.[0]?.[TEXT] ?? unescapeXml(node[TEXT] ?? ''))
    .join('')
    .trim();
}

/** Some exporters write their region's decimal comma. */
function readNumber(text: string | undefined): number {
  if (!text?.trim()) return NaN;
  const value = +text;
  return Number.isNaN(value) ? +text.replace(',', '.') : value;
}

/** The text of a child without markup in it, found without building its tree. */
function plainChild(inner: string, openingTag: string): string {
  const start = inner.indexOf(openingTag);
  if (start < 0) return '';
  const from = start + openingTag.length;
  return inner.slice(from, inner.indexOf('<', from)).trim();
}

/**
 * Collects a file's contents from its pieces, given in order. A piece may begin
 * or end inside a track, so only opening tags carry meaning here.
 */
export function createCollector(prefix: string) {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    processEntities: false,
    parseTagValue: false,
    trimValues: false,
    cdataPropName: CDATA,
    jPath: false,
    // Building a tree inside every point takes several times as long.
    // `..name` misses the top level, where most points of a piece lie.
    stopNodes: POINT_ELEMENTS.flatMap((name) => [name, `..${name}`]),
  });
  const readTime = createTimeReader();
  const eleTag = `<${prefix}ele>`;
  const timeTag = `<${prefix}time>`;
  const contents: GpxContents = {
    hasRoot: false,
    trackSegments: [],
    routes: [],
    waypoints: 0,
  };

  function pointOf(attributes: Attributes, inner: string): TrackPoint {
    let ele, time;
    if (inner.includes('<!')) {
      const nodes: XmlNode[] = parser.parse(inner);
      ele = textOf(nodes.find((child) => child.ele)?.ele);
      time = textOf(nodes.find((child) => child.time)?.time);
    } else {
      ele = plainChild(inner, eleTag);
      time = plainChild(inner, timeTag);
    }
    return asStored({
      lat: readNumber(attributes.lat),
      lon: readNumber(attributes.lon),
      ele: readNumber(ele),
      time: readTime(time),
    });
  }

  const readPoint = (node: XmlNode, children: XmlNode[]) =>
    pointOf(node[ATTRIBUTES] ?? {}, children[0]?.[TEXT] ?? '');

  const nameIn = (nodes: XmlNode[]) =>
    textOf(nodes.find((node) => node.name)?.name) || undefined;

  function visit(nodes: XmlNode[]) {
    const { trackSegments, routes } = contents;
    for (const node of nodes) {
      if (node.trkpt) {
        trackSegments.at(-1)?.push(readPoint(node, node.trkpt));
      } else if (node.rtept) {
        routes.at(-1)?.push(readPoint(node, node.rtept));
      } else if (node.wpt) {
        contents.waypoints++;
      } else if (node.trkseg) {
        trackSegments.push([]);
        visit(node.trkseg);
      } else if (node.trk) {
        contents.trackName ??= nameIn(node.trk);
        // Takes the points of a track that leaves out `trkseg`.
        trackSegments.push([]);
        visit(node.trk);
      } else if (node.rte) {
        contents.routeName ??= nameIn(node.rte);
        routes.push([]);
        visit(node.rte);
      } else if (node.gpx) {
        contents.hasRoot = true;
        visit(node.gpx);
      }
    }
  }

  function add(piece: string) {
    const segment = contents.trackSegments.at(-1);
    const rest = takePlainPoints(piece, `${prefix}trkpt`, (attributes, inner) =>
      segment?.push(pointOf(attributes, inner))
    );
    if (rest) visit(parser.parse(rest));
  }

  return { contents, add };
}
