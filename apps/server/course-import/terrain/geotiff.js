import { stat } from 'node:fs/promises';
import { fromFile } from 'geotiff';
import { calculateBounds } from '../bounds.js';
import { convertToPoint, convertToPosition } from '../geometry.js';
import { readRasterElevationsM } from './raster.js';
import { parseReferenceSystem } from './referenceSystem.js';

const PIXEL_IS_POINT = 2;

/** The reader fills a range past the end of the file with zeros, which would pass as sea level. */
async function checkFileSize(sizeBytes, { fileDirectory, isTiled }) {
  const offsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const byteCounts = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  if (offsets.some((offset, index) => Number(offset) + Number(byteCounts[index]) > sizeBytes)) {
    throw new Error(`is truncated: its pixels extend past its ${sizeBytes} bytes`);
  }
}

function checkImage(image) {
  if (!image.getGeoKeys()) {
    throw new Error('is a TIFF image without a coordinate system');
  }
  if (image.getSamplesPerPixel() !== 1 || image.getBitsPerSample() < 16) {
    throw new Error('is not an elevation model, which has one band of at least 16 bits');
  }
  const transformation = image.fileDirectory.getValue('ModelTransformation');
  if (transformation && (transformation[1] !== 0 || transformation[4] !== 0)) {
    throw new Error('has a rotated pixel grid; convert the file with gdalwarp');
  }
}

/** Returns conversions between points and pixel coordinates that are integral at pixel centers. */
function createPixelMapping(image, projection) {
  const [originX, originY] = image.getOrigin();
  // getResolution negates the y step of a ModelTransformation, which already has its sign.
  const transformation = image.fileDirectory.getValue('ModelTransformation');
  const [stepX, stepY] = transformation
    ? [transformation[0], transformation[5]]
    : image.getResolution();
  const centerOffset = image.getGeoKeys().GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;

  return {
    locatePixel(point) {
      const [x, y] = projection.forward(convertToPosition(point));
      return {
        row: (y - originY) / stepY - centerOffset,
        column: (x - originX) / stepX - centerOffset,
      };
    },

    locatePoint(row, column) {
      return convertToPoint(
        projection.inverse([
          originX + (column + centerOffset) * stepX,
          originY + (row + centerOffset) * stepY,
        ]),
      );
    },
  };
}

async function createSource(image) {
  const { projection, verticalUnitM } = parseReferenceSystem(image.getGeoKeys());
  const { locatePixel, locatePoint } = createPixelMapping(image, projection);
  const { SCALE: scale = 1, OFFSET: offset = 0 } = (await image.getGDALMetadata(0)) ?? {};
  const [width, height, noDataValue] = [image.getWidth(), image.getHeight(), image.getGDALNoData()];

  async function readWindow([left, top, right, bottom]) {
    const [values] = await image.readRasters({ window: [left, top, right, bottom] });
    return (row, column) => {
      const value = values[(row - top) * (right - left) + column - left];
      return value === noDataValue ? NaN : (value * Number(scale) + Number(offset)) * verticalUnitM;
    };
  }

  const outlinePoints = [0, height / 2, height].flatMap((row) =>
    [0, width / 2, width].map((column) => locatePoint(row, column)),
  );
  return {
    bounds: calculateBounds(outlinePoints),
    readElevationsM: (points) =>
      readRasterElevationsM({ width, height, locatePixel, readWindow }, points),
  };
}

/** Returns the terrain source of a GeoTIFF, with `close`. It reads only the pixels that it needs. */
export async function openGeoTiffFile(filePath) {
  const { size: sizeBytes } = await stat(filePath);
  const tiff = await fromFile(filePath).catch((error) => {
    throw new Error(`is not a GeoTIFF or an SRTM .hgt file: ${error.message}`, { cause: error });
  });

  try {
    const image = await tiff.getImage();
    checkImage(image);
    await checkFileSize(sizeBytes, image);
    return { ...(await createSource(image)), close: () => tiff.close() };
  } catch (error) {
    await tiff.close();
    throw error;
  }
}
