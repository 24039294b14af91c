import type { Picture, Placement, Sheet, Sketch } from './sheet';
import { escapeXml, RELATIONS, SCHEMAS } from './xml';

/** Drawings are measured in English Metric Units. */
const emu = (points: number) => Math.round(points * 12_700);

export function drawingXml({ picture, sketch }: Sheet): string {
  return [
    `<xdr:wsDr xmlns:xdr="${SCHEMAS}/drawingml/2006/spreadsheetDrawing"`,
    ` xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${RELATIONS}">`,
    picture ? anchorXml(picture, pictureXml(picture)) : '',
    sketch ? anchorXml(sketch, sketchXml(sketch)) : '',
    '</xdr:wsDr>',
  ].join('');
}

const size = ({ width, height }: Placement) => `cx="${emu(width)}" cy="${emu(height)}"`;
const frameXml = (place: Placement) =>
  `<a:xfrm><a:off x="0" y="0"/><a:ext ${size(place)}/></a:xfrm>`;
const nameXml = (id: number, { description }: Placement) =>
  `<xdr:cNvPr id="${id}" name="Drawing ${id}" descr="${escapeXml(description)}"/>`;

function anchorXml(place: Placement, content: string): string {
  return (
    `<xdr:oneCellAnchor><xdr:from><xdr:col>${place.column}</xdr:col><xdr:colOff>0</xdr:colOff>` +
    `<xdr:row>${place.row}</xdr:row><xdr:rowOff>0</xdr:rowOff></xdr:from>` +
    `<xdr:ext ${size(place)}/>${content}<xdr:clientData/></xdr:oneCellAnchor>`
  );
}

function pictureXml(picture: Picture): string {
  return (
    `<xdr:pic><xdr:nvPicPr>${nameXml(1, picture)}<xdr:cNvPicPr/></xdr:nvPicPr>` +
    '<xdr:blipFill><a:blip r:embed="rId1"/><a:stretch><a:fillRect/></a:stretch></xdr:blipFill>' +
    `<xdr:spPr>${frameXml(picture)}<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></xdr:spPr></xdr:pic>`
  );
}

function sketchXml(sketch: Sketch): string {
  const steps = sketch.strokes.flatMap((stroke) =>
    stroke.map(([x, y], index) => {
      const tag = index === 0 ? 'a:moveTo' : 'a:lnTo';
      return `<${tag}><a:pt x="${emu(x)}" y="${emu(y)}"/></${tag}>`;
    }),
  );
  return (
    `<xdr:sp><xdr:nvSpPr>${nameXml(2, sketch)}<xdr:cNvSpPr/></xdr:nvSpPr><xdr:spPr>${frameXml(sketch)}` +
    `<a:custGeom><a:pathLst><a:path w="${emu(sketch.width)}" h="${emu(sketch.height)}" fill="none">` +
    `${steps.join('')}</a:path></a:pathLst></a:custGeom><a:noFill/>` +
    `<a:ln w="${emu(1.25)}" cap="rnd"><a:solidFill><a:srgbClr val="000000"/></a:solidFill><a:round/></a:ln>` +
    '</xdr:spPr></xdr:sp>'
  );
}
