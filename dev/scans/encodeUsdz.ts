import { strToU8, zipSync } from 'fflate';

import type { RoomData, Wall } from '@/domain/scans/roomData';

const LAYER_NAME = 'room.usda';
const DATA_ALIGNMENT_BYTES = 64;
/** A ZIP entry's local header, and the id and length of one extra field. */
const HEADER_BYTES = 30 + 4;
const PADDING_FIELD_ID = 0x1986;

const encodeWall = ({ start, end, elevationM, heightM }: Wall, index: number): string => {
    const topM = elevationM + heightM;
    const points = [
        [start.x, elevationM, start.y],
        [end.x, elevationM, end.y],
        [end.x, topM, end.y],
        [start.x, topM, start.y],
    ];
    return `    def Mesh "Wall${index + 1}"
    {
        uniform bool doubleSided = 1
        uniform token subdivisionScheme = "none"
        int[] faceVertexCounts = [4]
        int[] faceVertexIndices = [0, 1, 2, 3]
        point3f[] points = [${points.map((point) => `(${point.join(', ')})`).join(', ')}]
    }
`;
};

/** Encodes the walls as a USDZ: an uncompressed ZIP archive with one USD layer, aligned to 64 bytes. */
export const encodeUsdz = ({ walls }: RoomData): Uint8Array => {
    const layer = `#usda 1.0
(
    defaultPrim = "Room"
    metersPerUnit = 1
    upAxis = "Y"
)

def Xform "Room"
{
${walls.map(encodeWall).join('\n')}}
`;
    const padding = new Uint8Array(DATA_ALIGNMENT_BYTES - HEADER_BYTES - LAYER_NAME.length);
    return zipSync({ [LAYER_NAME]: [strToU8(layer), { level: 0, extra: { [PADDING_FIELD_ID]: padding } }] });
};
